package tracking

import (
	"slices"
	"time"

	"clearherd/server/internal/api"
	"clearherd/server/internal/geo"
)

const (
	// SiteRadiusM is how far apart the positions of one site can be. It allows for a large farm, and for a poor fix.
	SiteRadiusM = 2000
	// PlantRadiusM is how far from a plant's position a vehicle is at that plant.
	PlantRadiusM = 500
	// A vehicle that is at a plant for less than this may only have driven past it.
	minUnloadingDuration = 3 * time.Minute
)

// LegPlan is what users recorded of one leg.
type LegPlan struct {
	// Origin is where the collector arrived at ArrivedAt. It is nil if their phone had no position.
	Origin    *api.Position
	ArrivedAt time.Time
	// LoadedAt and LoadingPosition are those of Collect.
	LoadedAt        time.Time
	LoadingPosition *api.Position
	// Destination is nil while the load is on its way.
	Destination *api.Position
	// UnloadedAt is the time of Deliver, and never before LoadedAt.
	UnloadedAt time.Time
	// UnloadingStoredAt is when the server received Deliver.
	UnloadingStoredAt time.Time
	// ReceivedAt is the time on the destination's own record of the load, once it has one.
	ReceivedAt *time.Time
}

// Leg is the carriage of a load between two places, as its track shows it.
type Leg struct {
	LegPlan
	// From and To are when the load left and arrived. Where the track does not show that, they are the times of the plan.
	From, To   time.Time
	HasArrived bool
	// Track runs from before ArrivedAt to the last time at which the load could have arrived.
	Track Points
	// Outliers are the points that no truck could reach from Track.
	Outliers Points
	// StoredPoints are the points as they were uploaded.
	StoredPoints Points

	spans []span
}

// NewLeg finds the two ends of a leg in the points that its vehicles sent.
func NewLeg(plan LegPlan, storedPoints Points) Leg {
	leg := Leg{LegPlan: plan, To: plan.UnloadedAt, StoredPoints: storedPoints}
	leg.Track, leg.Outliers = cleanPoints(storedPoints)
	leg.From = leg.findDeparture()
	if arrivedAt, hasArrived := leg.findArrival(); hasArrived {
		leg.To, leg.HasArrived = arrivedAt, true
	}
	return leg
}

// getLatestEnd returns the last time at which the load can have reached its destination.
func (plan LegPlan) getLatestEnd() time.Time {
	if plan.Destination == nil {
		return plan.UnloadedAt
	}
	latestEnd := plan.UnloadedAt.Add(maxDeliveryLead)
	if plan.ReceivedAt == nil {
		return latestEnd
	}
	return pickEarlier(latestEnd, pickLater(plan.UnloadedAt, *plan.ReceivedAt).Add(ClockTolerance))
}

// findDeparture returns LoadedAt, unless the vehicle had left its origin by then. A late Collect then hides no part of the leg.
func (leg Leg) findDeparture() time.Time {
	origin := leg.Origin
	if p := leg.Track.FindAt(leg.ArrivedAt, MaxPointInterval); origin == nil && p != nil {
		origin = &p.Position
	}
	isAtOrigin := func(position api.Position) bool {
		return origin != nil && geo.MeasureDistanceM(*origin, position) <= SiteRadiusM
	}
	isSilentAtLoading := leg.Track.FindAt(leg.LoadedAt, time.Minute) == nil
	if isSilentAtLoading && leg.LoadingPosition != nil && isAtOrigin(*leg.LoadingPosition) {
		return leg.LoadedAt
	}
	for _, p := range slices.Backward(leg.Track.Clip(leg.ArrivedAt, leg.LoadedAt.Add(MaxPointInterval))) {
		if isAtOrigin(p.Position) {
			return pickEarlier(p.Time, leg.LoadedAt)
		}
	}
	// Without a point of the visit, a Collect that was made elsewhere leaves Arrive as the last record at the origin.
	if origin != nil && leg.LoadingPosition != nil && !isAtOrigin(*leg.LoadingPosition) && len(leg.Track.Clip(leg.ArrivedAt, leg.LoadedAt)) == 0 {
		return pickEarlier(leg.ArrivedAt, leg.LoadedAt)
	}
	return leg.LoadedAt
}

// findArrival returns the start of the vehicle's last stay at the destination before the load was recorded there, or else of
// its first stay after that. A vehicle that comes back may have kept the load.
func (leg Leg) findArrival() (arrivedAt time.Time, hasArrived bool) {
	if leg.Destination == nil {
		return time.Time{}, false
	}
	recordedAt := leg.UnloadedAt
	if leg.ReceivedAt != nil {
		recordedAt = pickEarlier(recordedAt, *leg.ReceivedAt)
	}
	points := leg.Track.Clip(leg.From, leg.getLatestEnd())
	for firstIndex := 0; firstIndex < len(points); firstIndex++ {
		endIndex := firstIndex
		for endIndex < len(points) && leg.isAtDestination(points[endIndex]) {
			endIndex++
		}
		if endIndex > firstIndex && leg.isUnloadingPossible(points[firstIndex], points[endIndex:]) {
			if hasArrived && points[firstIndex].Time.After(recordedAt) {
				break
			}
			arrivedAt, hasArrived = points[firstIndex].Time, true
		}
		firstIndex = endIndex
	}
	return arrivedAt, hasArrived
}

func (leg Leg) isAtDestination(p Point) bool {
	return geo.MeasureDistanceM(p.Position, *leg.Destination) <= PlantRadiusM
}

// isUnloadingPossible is false if the vehicle only drove past its destination, which it reached at first and left for laterPoints.
func (leg Leg) isUnloadingPossible(first Point, laterPoints Points) bool {
	if len(laterPoints) == 0 {
		return true
	}
	leftAt := laterPoints[0].Time
	return leftAt.Sub(first.Time) >= minUnloadingDuration || (!leg.UnloadedAt.Before(first.Time) && leg.UnloadedAt.Before(leftAt))
}

// GetRoute returns the points between From and To.
func (leg Leg) GetRoute() Points {
	return leg.Track.Clip(leg.From, leg.To)
}

// GetVehicleID returns the vehicle that had the load at a time of the leg.
func (leg Leg) GetVehicleID(at time.Time) (vehicleID string) {
	for _, s := range leg.spans {
		if vehicleID = s.vehicleID; !at.After(s.to) {
			break
		}
	}
	return vehicleID
}

// VehicleRange is a part of one vehicle's track.
type VehicleRange struct {
	VehicleID          string
	StartedAt, EndedAt time.Time
}

// ListRanges returns the parts of the tracks in which a new point can change the leg.
func (leg Leg) ListRanges() []VehicleRange {
	endedAt := leg.getLatestEnd()
	if leg.HasArrived {
		endedAt = pickLater(leg.To.Add(MaxPointInterval), leg.UnloadedAt)
	}
	ranges := make([]VehicleRange, len(leg.spans))
	for index, s := range leg.spans {
		// After a change, a late point of either vehicle can move the handover.
		ranges[index] = VehicleRange{s.vehicleID, leg.spans[0].from, endedAt}
	}
	return ranges
}
