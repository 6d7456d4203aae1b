package tracking

import (
	"math"

	"clearherd/server/internal/api"
	"clearherd/server/internal/geo"
)

// Five decimals of a degree are about a metre.
const coordinateScale = 1e5

// buildTrack turns stored points, in time order, into what playback draws.
func buildTrack(storedPoints []Point, visits []visit, plantPositions []api.Position) api.Track {
	points, outliers := cleanPoints(storedPoints)
	track := api.Track{
		Points: []api.TrackPoint{}, Stops: []api.TrackStop{}, Gaps: []api.TrackGap{},
		OmittedPointCount: len(outliers),
	}
	if len(points) == 0 {
		return track
	}

	var allStops []api.TrackStop
	var distanceM float64
	for _, segment := range splitAtGaps(points) {
		fillUnknownSpeeds(segment)
		collapsed, stops := collapseStops(segment)
		line := thinLine(collapsed)
		if len(track.Points) > 0 {
			track.Gaps = append(track.Gaps, newGap(track.Points[len(track.Points)-1], newTrackPoint(line[0])))
		}
		for _, p := range line {
			track.Points = append(track.Points, newTrackPoint(p))
		}
		distanceM += measureLengthM(line)
		allStops = append(allStops, stops...)
	}
	track.DistanceM = int(math.Round(distanceM))
	track.Stops = classifyStops(allStops, clipVisits(visits, points[0].Time, points[len(points)-1].Time), plantPositions)
	return track
}

// splitAtGaps returns the runs of points that the line may join.
func splitAtGaps(points []Point) [][]Point {
	var segments [][]Point
	startIndex := 0
	for index := 1; index < len(points); index++ {
		previous, current := points[index-1], points[index]
		if current.Time.Sub(previous.Time) > MaxPointInterval || !isReachable(previous, current) {
			segments = append(segments, points[startIndex:index])
			startIndex = index
		}
	}
	return append(segments, points[startIndex:])
}

func fillUnknownSpeeds(segment []Point) {
	for index := range segment {
		switch {
		case segment[index].speedKmh != unknownSpeed:
		case index == 0:
			segment[index].speedKmh = 0
		default:
			segment[index].speedKmh = measureSpeedKmh(segment[index-1], segment[index])
		}
	}
}

func measureSpeedKmh(from, to Point) float64 {
	return geo.MeasureDistanceM(from.Position, to.Position) / 1000 / to.Time.Sub(from.Time).Hours()
}

func measureLengthM(line []Point) float64 {
	var lengthM float64
	for index := 1; index < len(line); index++ {
		lengthM += geo.MeasureDistanceM(line[index-1].Position, line[index].Position)
	}
	return lengthM
}

func newTrackPoint(p Point) api.TrackPoint {
	return api.TrackPoint{TS: p.Time, Lat: roundCoordinate(p.Lat), Lng: roundCoordinate(p.Lng), SpeedKmh: int(math.Round(p.speedKmh))}
}

func newGap(from, to api.TrackPoint) api.TrackGap {
	return api.TrackGap{
		StartedAt: from.TS, From: api.Position{Lat: from.Lat, Lng: from.Lng},
		EndedAt: to.TS, To: api.Position{Lat: to.Lat, Lng: to.Lng},
	}
}

func roundCoordinate(degrees float64) float64 {
	return math.Round(degrees*coordinateScale) / coordinateScale
}
