package tracking

import (
	"slices"
	"time"

	"clearherd/server/internal/api"
	"clearherd/server/internal/geo"
)

const (
	minOtherStopDuration = 10 * time.Minute
	// A stop belongs to a visit or a plant within this distance, which is also the rule for an arrival.
	maxStopDistanceM = 500
	// A collector taps Arrive or Deliver a little before or after the vehicle stands.
	visitTimeTolerance = 2 * time.Minute
)

// visit is a case's time on site, from Arrive to Collect, or its delivery.
type visit struct {
	api.Position
	Kind               api.StopKind
	StartedAt, EndedAt time.Time
	StopCase           api.StopCase
}

// clipVisits keeps the visits that overlap the track, and limits their times to the track's.
func clipVisits(visits []visit, trackStart, trackEnd time.Time) []visit {
	var clipped []visit
	for _, v := range visits {
		if v.overlaps(trackStart, trackEnd) {
			v.StartedAt = pickEarlier(pickLater(v.StartedAt.UTC(), trackStart), trackEnd)
			v.EndedAt = pickEarlier(pickLater(v.EndedAt.UTC(), trackStart), trackEnd)
			clipped = append(clipped, v)
		}
	}
	return clipped
}

func (v visit) overlaps(from, to time.Time) bool {
	return v.StartedAt.Sub(to) <= visitTimeTolerance && from.Sub(v.EndedAt) <= visitTimeTolerance
}

// classifyStops gives each stop its kind, and drops the short ones that are at neither a case nor a plant.
// A visit during which the points show no stop, because it was brief or had no signal, becomes a stop of its own.
func classifyStops(stops []api.TrackStop, visits []visit, plantPositions []api.Position) []api.TrackStop {
	for _, v := range visits {
		index := findStopOfVisit(stops, v)
		if index < 0 {
			index, stops = len(stops), append(stops, newStop(v.StartedAt, v.EndedAt, v.Position))
		}
		stop := &stops[index]
		stop.Kind = v.Kind
		isListed := slices.ContainsFunc(stop.Cases, func(c api.StopCase) bool { return c.ID == v.StopCase.ID })
		if v.Kind == api.StopKindCase && !isListed {
			stop.Cases = append(stop.Cases, v.StopCase)
		}
	}

	classified := []api.TrackStop{}
	for _, stop := range stops {
		isAtPlant := slices.ContainsFunc(plantPositions, func(plant api.Position) bool { return isStopNear(stop, plant) })
		if stop.Kind == api.StopKindOther && isAtPlant {
			stop.Kind = api.StopKindPlant
		}
		if stop.Kind != api.StopKindOther || stop.EndedAt.Sub(stop.StartedAt) >= minOtherStopDuration {
			classified = append(classified, stop)
		}
	}
	slices.SortStableFunc(classified, func(a, b api.TrackStop) int { return a.StartedAt.Compare(b.StartedAt) })
	return classified
}

// findStopOfVisit returns the index of the nearest stop at the visit's time and position, or -1.
func findStopOfVisit(stops []api.TrackStop, v visit) int {
	nearestIndex := -1
	for index, stop := range stops {
		hasMatchingKind := stop.Kind == api.StopKindOther || stop.Kind == v.Kind
		if !hasMatchingKind || !v.overlaps(stop.StartedAt, stop.EndedAt) || !isStopNear(stop, v.Position) {
			continue
		}
		if nearestIndex < 0 || measureStopDistanceM(stop, v.Position) < measureStopDistanceM(stops[nearestIndex], v.Position) {
			nearestIndex = index
		}
	}
	return nearestIndex
}

func isStopNear(stop api.TrackStop, position api.Position) bool {
	return measureStopDistanceM(stop, position) <= maxStopDistanceM
}

func measureStopDistanceM(stop api.TrackStop, position api.Position) float64 {
	return geo.MeasureDistanceM(api.Position{Lat: stop.Lat, Lng: stop.Lng}, position)
}
