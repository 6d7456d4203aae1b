package tracking

import (
	"math"
	"time"

	"clearherd/server/internal/api"
	"clearherd/server/internal/geo"
)

const (
	// Exactly this long between two points is not a gap.
	maxPointInterval = 10 * time.Minute
	unknownSpeed     = -1.0
	// Five decimals of a degree are about a metre.
	coordinateScale = 1e5
)

type point struct {
	api.Position
	ts       time.Time
	speedKmh float64
	// isRequired protects the point from thinning.
	isRequired bool
}

// buildTrack turns stored points, in time order, into what playback draws.
func buildTrack(storedPoints []point, visits []visit, plantPositions []api.Position) api.Track {
	points := removeJumps(storedPoints)
	track := api.Track{
		Points: []api.TrackPoint{}, Stops: []api.TrackStop{}, Gaps: []api.TrackGap{},
		OmittedPointCount: len(storedPoints) - len(points),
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
	track.Stops = classifyStops(allStops, clipVisits(visits, points[0].ts, points[len(points)-1].ts), plantPositions)
	return track
}

// splitAtGaps returns the runs of points that the line may join.
func splitAtGaps(points []point) [][]point {
	var segments [][]point
	startIndex := 0
	for index := 1; index < len(points); index++ {
		previous, current := points[index-1], points[index]
		if current.ts.Sub(previous.ts) > maxPointInterval || !isReachable(previous, current) {
			segments = append(segments, points[startIndex:index])
			startIndex = index
		}
	}
	return append(segments, points[startIndex:])
}

func fillUnknownSpeeds(segment []point) {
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

func measureSpeedKmh(from, to point) float64 {
	return geo.MeasureDistanceM(from.Position, to.Position) / 1000 / to.ts.Sub(from.ts).Hours()
}

func measureLengthM(line []point) float64 {
	var lengthM float64
	for index := 1; index < len(line); index++ {
		lengthM += geo.MeasureDistanceM(line[index-1].Position, line[index].Position)
	}
	return lengthM
}

func newTrackPoint(p point) api.TrackPoint {
	return api.TrackPoint{TS: p.ts, Lat: roundCoordinate(p.Lat), Lng: roundCoordinate(p.Lng), SpeedKmh: int(math.Round(p.speedKmh))}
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
