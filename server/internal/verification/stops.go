package verification

import (
	"math"
	"slices"
	"time"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/geo"
	"clearherd/server/internal/tracking"
)

const (
	// Fuel and a purchase take less than the first, and a meal less than the second.
	maxShortStopDuration = 20 * time.Minute
	maxMealDuration      = 75 * time.Minute
	// A stop that is this far off the way is out of it.
	maxOffsetM = 3000
	// A longer road bends further from its straight line: by this share of that line, up to maxRoadBendM. A meal is out
	// of the way only if it makes the line longer by this share.
	maxRoadBendShare = 0.2
	maxRoadBendM     = 6000
	// A vehicle that is this close to its way in, at maxOffsetM on its way out, has turned back.
	maxReturnOffsetM = 1000
	// An arrival confirms the site of an uncollected case if it is this close to the dispatcher's pin.
	maxPinErrorOfVisitM = 3000
)

// checkStops finds the long stops that took the vehicle out of its way from one known place to the next.
func checkStops(f facts, leg tracking.Leg) (findings []anomaly.Finding) {
	route := leg.GetRoute()
	if len(route) == 0 {
		return nil
	}
	waypoints := f.listWaypoints(leg)
	for _, stay := range route.FindStays(maxShortStopDuration) {
		// The first and the last waypoint enclose every stay.
		nextIndex := 1 + slices.IndexFunc(waypoints[1:], func(w api.Observation) bool { return !w.At.Before(stay.StartedAt) })
		previous, next := waypoints[nextIndex-1], waypoints[nextIndex]
		if offsetM := measureOffsetM(stay, route.Clip(*previous.At, *next.At), *previous.Position, *next.Position); offsetM > 0 {
			findings = append(findings, f.describeStop(stay, offsetM, previous, next))
		}
	}
	return findings
}

// listWaypoints returns the places at which the vehicle had a reason to be, in time order.
func (f facts) listWaypoints(leg tracking.Leg) []api.Observation {
	route := leg.GetRoute()
	var waypoints []api.Observation
	for _, visit := range f.OtherVisits {
		if visit.IsConfirmed && !visit.At.Before(leg.From) && !visit.At.After(leg.To) {
			waypoints = append(waypoints, newObservation(api.CheckedStepOtherCase, visit.At, &visit.Position))
		}
	}
	for _, stay := range route.FindStays(maxPointDelay) {
		isAllowed := func(p place) bool { return p.VehicleID == "" || p.VehicleID == stay.VehicleID }
		if p := f.findPlace(stay.Position, isAllowed); p != nil {
			waypoints = append(waypoints, newObservation(p.Step, stay.StartedAt, &p.Position))
		}
	}
	slices.SortStableFunc(waypoints, func(a, b api.Observation) int { return a.At.Compare(*b.At) })

	origin, destination := leg.Origin, leg.Destination
	// Where the track is not at the site, checkSite says so. The vehicle's own place is then not reported again as a stop.
	if isStartRecorded := route[0].Time.Sub(leg.From) <= maxPointDelay; origin == nil || isStartRecorded {
		origin = &route[0].Position
	}
	return slices.Concat([]api.Observation{newObservation(api.CheckedStepCollection, leg.From, origin)}, waypoints,
		[]api.Observation{newObservation(api.CheckedStepPlant, leg.To, destination)})
}

// measureOffsetM returns how far stay is off the way from previous to next, which route covers, or 0 if it is on that way.
func measureOffsetM(stay tracking.Stay, route tracking.Points, previous, next api.Position) float64 {
	offsetM := geo.MeasureDistanceToLineM(stay.Position, previous, next)
	directM := geo.MeasureDistanceM(previous, next)
	detourM := geo.MeasureDistanceM(previous, stay.Position) + geo.MeasureDistanceM(stay.Position, next) - directM
	isLongerThanMeal := stay.EndedAt.Sub(stay.StartedAt) > maxMealDuration
	switch {
	case isLongerThanMeal && offsetM > min(max(directM*maxRoadBendShare, maxOffsetM), maxRoadBendM),
		offsetM > maxOffsetM && detourM > directM*maxRoadBendShare:
		return offsetM
	case isAtEndOfSideTrip(stay, route):
		return max(offsetM, maxOffsetM)
	default:
		return 0
	}
}

// isAtEndOfSideTrip reports whether the vehicle left stay by the road that it came on, for over maxOffsetM.
func isAtEndOfSideTrip(stay tracking.Stay, route tracking.Points) bool {
	var wayIn, wayOut *api.Position
	for _, p := range route {
		if geo.MeasureDistanceM(stay.Position, p.Position) <= maxOffsetM {
			continue
		}
		crossing := geo.MoveTowards(stay.Position, p.Position, maxOffsetM)
		if p.Time.After(stay.StartedAt) {
			wayOut = &crossing
			break
		}
		wayIn = &crossing
	}
	return wayIn != nil && wayOut != nil && geo.MeasureDistanceM(*wayIn, *wayOut) <= maxReturnOffsetM
}

func (f facts) describeStop(stay tracking.Stay, offsetM float64, previous, next api.Observation) anomaly.Finding {
	return anomaly.Finding{
		CauseKey: f.getStopKey(stay),
		CauseID:  deriveCauseID(api.AnomalyTypeUnexplainedStop, stay.VehicleID, stay.StartedAt, stay.EndedAt),
		Figures: api.AnomalyFigures{
			StopPosition: &stay.Position, StopStartedAt: &stay.StartedAt, StopEndedAt: &stay.EndedAt,
			DurationMinutes: new(roundUpMinutes(stay.EndedAt.Sub(stay.StartedAt))), DistanceM: new(int(math.Round(offsetM))),
			VehicleID: &stay.VehicleID, VehiclePlate: new(f.PlateByVehicleID[stay.VehicleID]),
			Observations: &[]api.Observation{previous, next},
		},
	}
}

// getStopKey returns the key of the stored anomaly that stay overlaps, because late points can move the start of a stop.
func (f facts) getStopKey(stay tracking.Stay) string {
	for _, a := range f.Anomalies {
		if a.Type == api.AnomalyTypeUnexplainedStop && a.Figures.StopStartedAt.Before(stay.EndedAt) && a.Figures.StopEndedAt.After(stay.StartedAt) {
			return a.CauseKey
		}
	}
	return stay.StartedAt.Format(time.RFC3339)
}
