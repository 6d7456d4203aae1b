package tracking

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
)

// Trip is the journey of a load from its collection to its delivery.
type Trip struct {
	from, to time.Time
	// legs has one entry per vehicle that carried the load, in time order.
	legs []leg
}

// leg is one vehicle's track between two inclusive times.
type leg struct {
	vehicleID string
	from, to  time.Time
}

// Gap is a part of a trip without a point.
type Gap struct {
	StartedAt, EndedAt time.Time
	VehiclePlate       string
}

type tripEvent struct {
	ID       int64
	ToStatus api.CaseStatus
	At       time.Time
	// VehicleID is set on an assignment, and SeenVehicleID on a collector's move that names its vehicle.
	VehicleID, SeenVehicleID *string
}

// GetTrip returns the trip of a case, or nil if it has not been collected. An undelivered load's trip ends at now.
func GetTrip(ctx context.Context, db database.Querier, caseID uuid.UUID, now time.Time) (*Trip, error) {
	events, err := database.SelectRows[tripEvent](ctx, db,
		`SELECT id, to_status, at, vehicle_id, seen_vehicle_id FROM case_events WHERE case_id = $1 ORDER BY id`, caseID)
	if err != nil {
		return nil, fmt.Errorf("read events of case %s: %w", caseID, err)
	}
	collection, isCollected := findEvent(events, api.CaseStatusCollected)
	if !isCollected {
		return nil, nil
	}
	delivery, isDelivered := findEvent(events, api.CaseStatusDelivered)
	if !isDelivered {
		delivery.At = now
	}

	// The collector's and the operator's clocks can disagree.
	trip := Trip{from: collection.At, to: pickLater(collection.At, delivery.At)}
	if err := trip.addLegs(ctx, db, listTripAssignments(events, collection, delivery), collection.SeenVehicleID != nil); err != nil {
		return nil, err
	}
	return &trip, nil
}

func findEvent(events []tripEvent, status api.CaseStatus) (event tripEvent, isFound bool) {
	index := slices.IndexFunc(events, func(event tripEvent) bool { return event.ToStatus == status })
	if index < 0 {
		return tripEvent{}, false
	}
	return events[index], true
}

func (t *Trip) getVehicleID(at time.Time) string {
	index := slices.IndexFunc(t.legs, func(l leg) bool { return !at.After(l.to) })
	return t.legs[index].vehicleID
}

// FindLongestGap returns the trip's longest time without a point. Both ends of the trip count as points.
func (t *Trip) FindLongestGap(ctx context.Context, db database.Querier) (Gap, error) {
	points, err := selectPoints(ctx, db, t.legs)
	if err != nil {
		return Gap{}, err
	}
	longest := Gap{StartedAt: t.from, EndedAt: t.from}
	previousTime := t.from
	for _, p := range append(points, point{ts: t.to}) {
		if p.ts.Sub(previousTime) > longest.EndedAt.Sub(longest.StartedAt) {
			longest.StartedAt, longest.EndedAt = previousTime, p.ts
		}
		previousTime = p.ts
	}
	// After a vehicle change, the silent vehicle is the one that has the load for most of the gap.
	midpoint := longest.StartedAt.Add(longest.EndedAt.Sub(longest.StartedAt) / 2)
	longest.VehiclePlate, err = database.SelectValue[string](ctx, db, `SELECT plate FROM vehicles WHERE id = $1`, t.getVehicleID(midpoint))
	return longest, err
}

// CountMockedPoints returns the number of the trip's points that the phone reported as mocked.
func (t *Trip) CountMockedPoints(ctx context.Context, db database.Querier) (int, error) {
	totalCount := 0
	for _, l := range t.legs {
		pointCount, err := database.SelectValue[int](ctx, db,
			`SELECT count(*) FROM track_points WHERE is_mocked AND vehicle_id = $1 AND ts BETWEEN $2 AND $3`, l.vehicleID, l.from, l.to)
		if err != nil {
			return 0, fmt.Errorf("count mocked points of vehicle %s: %w", l.vehicleID, err)
		}
		totalCount += pointCount
	}
	return totalCount, nil
}

func pickLater(a, b time.Time) time.Time {
	if a.After(b) {
		return a
	}
	return b
}

func pickEarlier(a, b time.Time) time.Time {
	if a.Before(b) {
		return a
	}
	return b
}
