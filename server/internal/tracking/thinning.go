package tracking

import (
	"slices"

	"clearherd/server/internal/geo"
)

const (
	// A removed point is at most this far from the drawn line.
	lineToleranceM = 5
	// At a removed point's time, the interpolated marker is at most this far from it.
	markerToleranceM = 50
	// Douglas-Peucker is quadratic at worst, so it runs on at most this many points at a time.
	maxSpanLength = 256
)

// thinLine removes the points that linear interpolation in time restores. It reuses the memory of line.
func thinLine(line []Point) []Point {
	spanStart := 0
	line[0].isRequired = true
	for index := 1; index < len(line); index++ {
		if line[index].isRequired || index == len(line)-1 || index-spanStart == maxSpanLength {
			line[index].isRequired = true
			markRequiredPoints(line[spanStart : index+1])
			spanStart = index
		}
	}
	return slices.DeleteFunc(line, func(p Point) bool { return !p.isRequired })
}

// markRequiredPoints is the Douglas-Peucker algorithm on a span whose two ends are kept.
func markRequiredPoints(span []Point) {
	worstIndex, worstError := 0, 1.0
	for index := 1; index < len(span)-1; index++ {
		if relativeError := measureRelativeError(span[0], span[len(span)-1], span[index]); relativeError > worstError {
			worstIndex, worstError = index, relativeError
		}
	}
	if worstIndex > 0 {
		span[worstIndex].isRequired = true
		markRequiredPoints(span[:worstIndex+1])
		markRequiredPoints(span[worstIndex:])
	}
}

// measureRelativeError returns how far p is from a straight, steady move between start and end. 1 is the tolerance.
func measureRelativeError(start, end, p Point) float64 {
	lineDistanceM := geo.MeasureDistanceToLineM(p.Position, start.Position, end.Position)
	marker := geo.Interpolate(start.Position, end.Position, float64(p.Time.Sub(start.Time))/float64(end.Time.Sub(start.Time)))
	return max(lineDistanceM/lineToleranceM, geo.MeasureDistanceM(p.Position, marker)/markerToleranceM)
}
