package tracking

import (
	"math"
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
func thinLine(line []point) []point {
	spanStart := 0
	line[0].isRequired = true
	for index := 1; index < len(line); index++ {
		if line[index].isRequired || index == len(line)-1 || index-spanStart == maxSpanLength {
			line[index].isRequired = true
			markRequiredPoints(line[spanStart : index+1])
			spanStart = index
		}
	}
	return slices.DeleteFunc(line, func(p point) bool { return !p.isRequired })
}

// markRequiredPoints is the Douglas-Peucker algorithm on a span whose two ends are kept.
func markRequiredPoints(span []point) {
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
func measureRelativeError(start, end, p point) float64 {
	endEastM, endNorthM := geo.MeasureOffsetM(start.Position, end.Position)
	eastM, northM := geo.MeasureOffsetM(start.Position, p.Position)
	measureDistanceAtM := func(fraction float64) float64 {
		return math.Hypot(eastM-fraction*endEastM, northM-fraction*endNorthM)
	}

	nearestFraction := 0.0
	if squaredLength := endEastM*endEastM + endNorthM*endNorthM; squaredLength > 0 {
		nearestFraction = min(max((eastM*endEastM+northM*endNorthM)/squaredLength, 0), 1)
	}
	timeFraction := float64(p.ts.Sub(start.ts)) / float64(end.ts.Sub(start.ts))
	return max(measureDistanceAtM(nearestFraction)/lineToleranceM, measureDistanceAtM(timeFraction)/markerToleranceM)
}
