package verification

import (
	"cmp"
	"slices"
	"time"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/geo"
	"clearherd/server/internal/tracking"
)

const (
	// tripKey tells a trip's route_gap and mock_location from an arrival's.
	tripKey            = "trip"
	maxTransitDuration = 24 * time.Hour
	// No truck makes more than this in a straight line over a whole leg.
	maxAverageSpeedKmh = 120
)

// getShortestDriveDuration returns the least time in which a truck gets from one place to another, as far as their positions tell.
func getShortestDriveDuration(from, to api.Position) time.Duration {
	distanceM := max(geo.MeasureDistanceM(from, to)-tracking.SiteRadiusM-tracking.PlantRadiusM, 0)
	return time.Duration(distanceM / 1000 / maxAverageSpeedKmh * float64(time.Hour))
}

// isTrackMissing allows for the last point before a phone was switched off at Collect.
func isTrackMissing(leg tracking.Leg) bool {
	return !leg.HasArrived && len(leg.GetRoute()) <= 1
}

// listGaps returns the leg's gaps. Without a track, a Deliver that is too early for the drive does not end the leg: it lasts
// for that drive, and until the server received Deliver.
func listGaps(leg tracking.Leg) []tracking.Gap {
	duration := leg.To.Sub(leg.From)
	if leg.Origin != nil && isTrackMissing(leg) {
		if driveDuration := getShortestDriveDuration(*leg.Origin, *leg.Destination); duration < driveDuration {
			duration = max(driveDuration, leg.UnloadingStoredAt.Sub(leg.From))
		}
	}
	return leg.GetRoute().ListGaps(leg.From, leg.From.Add(duration))
}

func checkGap(f facts, leg tracking.Leg) []anomaly.Finding {
	return describeLongestGap(f, leg, listGaps(leg))
}

// checkEarlierGap updates or resolves an open route_gap by the rule that raised it: from Collect to Deliver, on every point.
func checkEarlierGap(f facts) []anomaly.Finding {
	if !slices.ContainsFunc(f.Anomalies, func(a storedAnomaly) bool { return a.CauseKey == tripKey && !a.IsResolved }) {
		return nil
	}
	leg := f.legs[0]
	return describeLongestGap(f, leg, leg.StoredPoints.ListGaps(leg.LoadedAt, leg.UnloadedAt))
}

func describeLongestGap(f facts, leg tracking.Leg, gaps []tracking.Gap) []anomaly.Finding {
	if len(gaps) == 0 {
		return nil
	}
	gap := slices.MaxFunc(gaps, func(a, b tracking.Gap) int { return cmp.Compare(a.GetDuration(), b.GetDuration()) })
	// After a vehicle change, the silent vehicle is the one that has the load for most of the gap.
	vehicleID := leg.GetVehicleID(gap.StartedAt.Add(gap.GetDuration() / 2))
	finding := anomaly.Finding{CauseKey: tripKey, Figures: api.AnomalyFigures{
		GapMinutes: new(roundUpMinutes(gap.GetDuration())), GapStartedAt: new(gap.StartedAt.UTC()), GapEndedAt: new(gap.EndedAt.UTC()),
		VehiclePlate: new(f.PlateByVehicleID[vehicleID]),
	}}
	// A decision on the gap of a leg that never arrives also decides where that load went, so it covers no other load.
	if leg.HasArrived {
		finding.CauseID = deriveCauseID(api.AnomalyTypeRouteGap, vehicleID, gap.StartedAt, gap.EndedAt)
	}
	return []anomaly.Finding{finding}
}

// checkDestination requires the track to reach the plant, unless the vehicle could have been there during a gap.
func checkDestination(f facts, leg tracking.Leg) []anomaly.Finding {
	if leg.HasArrived || slices.ContainsFunc(listGaps(leg), func(gap tracking.Gap) bool { return canReachDuringGap(gap, *leg.Destination) }) {
		return nil
	}
	plant := api.Observation{Step: api.CheckedStepPlant, Position: leg.Destination}
	figures := api.AnomalyFigures{Observations: &[]api.Observation{plant}}
	if nearest, _ := leg.GetRoute().FindNearest(*leg.Destination); nearest != nil {
		figures = newDistanceFigures(plant, newTrackObservation(*nearest))
	}
	figures.VehiclePlate = new(f.PlateByVehicleID[leg.GetVehicleID(leg.To)])
	if plant := f.findPlace(*leg.Destination, func(p place) bool { return p.ID == f.PlantID }); plant != nil {
		figures.PlantName = &plant.Name
	}
	return []anomaly.Finding{{Figures: figures}}
}

func canReachDuringGap(gap tracking.Gap, position api.Position) bool {
	var driveDuration time.Duration
	for _, end := range []*tracking.Point{gap.Before, gap.After} {
		if end != nil {
			driveDuration += getShortestDriveDuration(end.Position, position)
		}
	}
	return driveDuration <= gap.GetDuration()
}

// checkTransitDuration measures a delivered load by its track. Without that, a collector's Deliver is only as early as
// the server received it, since setting the clock back would otherwise undo the delay.
func checkTransitDuration(f facts) []anomaly.Finding {
	collection, delivery := f.findRecord(api.CheckedStepCollection), f.findRecord(api.CheckedStepDelivery)
	switch {
	case delivery == nil && f.now.Sub(collection.ReceivedAt) <= maxTransitDuration:
		return nil
	case delivery == nil:
		findings := checkTransitLimit(f.now.Sub(collection.At))
		findings[0].Figures.IsUndelivered = new(true)
		return findings
	case f.getLastLeg().HasArrived:
		return checkTransitLimit(f.getLastLeg().To.Sub(f.legs[0].From))
	}
	isByCollector := delivery.UserID == f.CollectorID
	duration := measureRecordedTransit(f.AssignedAt, collection.At, delivery.At, isByCollector)
	if isByCollector && duration <= maxTransitDuration {
		duration = delivery.ReceivedAt.Sub(collection.ReceivedAt)
	}
	return checkTransitLimit(duration)
}

// measureRecordedTransit compares an operator's time with the collector's. A collection before its assignment shows
// the collector's clock to be slow.
func measureRecordedTransit(assignedAt, collectedAt, deliveredAt time.Time, isDeliveredByCollector bool) time.Duration {
	if !isDeliveredByCollector && collectedAt.Before(assignedAt) {
		return deliveredAt.Sub(assignedAt)
	}
	return deliveredAt.Sub(collectedAt)
}

func checkTransitLimit(duration time.Duration) []anomaly.Finding {
	if duration <= maxTransitDuration {
		return nil
	}
	return []anomaly.Finding{{Type: api.AnomalyTypeLateDelivery, Figures: api.AnomalyFigures{TransitMinutes: new(roundUpMinutes(duration))}}}
}

// checkMockedTrip counts the mocked points from Arrive on, and the positions that were sent with Collect and Deliver.
func checkMockedTrip(f facts) []anomaly.Finding {
	mockedCount := 0
	for _, leg := range f.legs {
		mockedCount += countMockedPoints(leg, leg.ArrivedAt, slices.MaxFunc([]time.Time{leg.To, leg.UnloadedAt}, time.Time.Compare))
	}
	return describeMockedTrip(f, mockedCount)
}

// checkEarlierMockedTrip is checkMockedTrip from Collect to Deliver.
func checkEarlierMockedTrip(f facts) []anomaly.Finding {
	return describeMockedTrip(f, countMockedPoints(f.legs[0], f.legs[0].LoadedAt, f.legs[0].UnloadedAt))
}

func countMockedPoints(leg tracking.Leg, from, to time.Time) (mockedCount int) {
	for _, p := range leg.StoredPoints.Clip(from, to) {
		if p.IsMocked {
			mockedCount++
		}
	}
	return mockedCount
}

func describeMockedTrip(f facts, mockedCount int) []anomaly.Finding {
	for _, step := range []api.CheckedStep{api.CheckedStepCollection, api.CheckedStepDelivery} {
		if f.findRecord(step).IsMocked {
			mockedCount++
		}
	}
	if mockedCount == 0 {
		return nil
	}
	return []anomaly.Finding{{CauseKey: tripKey, Figures: api.AnomalyFigures{MockedStep: new(api.MockedStepTrip), MockedPointCount: &mockedCount}}}
}
