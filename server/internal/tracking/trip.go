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

const (
	// ClockTolerance is how far the times of two users, or a typed time and a measured one, may disagree.
	ClockTolerance = 15 * time.Minute
	// A load is looked for at its destination until this long after Deliver.
	maxDeliveryLead = 24 * time.Hour
)

// Trip is the journey of a load from its site to the plant.
type Trip struct {
	// Legs is in time order. A load that goes straight to the plant has one.
	Legs []Leg
}

type tripEvent struct {
	ID             int64
	ToStatus       api.CaseStatus
	At, ReceivedAt time.Time
	ByUserID       string
	Position       *api.Position
	// VehicleID is set on an assignment, and SeenVehicleID on a collector's move that names its vehicle.
	VehicleID, SeenVehicleID *string
	// PlantPosition is set on Deliver.
	PlantPosition *api.Position
}

// GetTrip returns the trip of a case, or nil if it has not been collected. An undelivered load's trip ends at now.
func GetTrip(ctx context.Context, db database.Querier, caseID uuid.UUID, now time.Time) (*Trip, error) {
	events, err := database.SelectRows[tripEvent](ctx, db, `
		SELECT e.id, to_status, received_at, by_user_id, e.vehicle_id, seen_vehicle_id,
		       CASE to_status WHEN 'disposed' THEN (SELECT disposed_at FROM receipts WHERE case_id = $1) ELSE at END AS at,
		       CASE WHEN lat IS NOT NULL THEN json_build_object('lat', lat, 'lng', lng) END AS position,
		       CASE to_status WHEN 'delivered' THEN (
		           SELECT json_build_object('lat', p.lat, 'lng', p.lng) FROM cases c JOIN plants p ON p.id = c.plant_id WHERE c.id = $1)
		       END AS plant_position
		FROM case_events e WHERE case_id = $1 ORDER BY id`, caseID)
	if err != nil {
		return nil, fmt.Errorf("read events of case %s: %w", caseID, err)
	}
	collection, isCollected := findEvent(events, api.CaseStatusCollected)
	if !isCollected {
		return nil, nil
	}
	arrival := findArrival(events, collection)
	delivery, isDelivered := findEvent(events, api.CaseStatusDelivered)
	if !isDelivered {
		delivery.At = now
	}
	plan := LegPlan{
		Origin: arrival.Position, ArrivedAt: arrival.At, LoadedAt: collection.At, LoadingPosition: collection.Position,
		Destination: delivery.PlantPosition, UnloadedAt: pickLater(collection.At, delivery.At), UnloadingStoredAt: delivery.ReceivedAt,
	}
	if disposal, isDisposed := findEvent(events, api.CaseStatusDisposed); isDisposed {
		plan.ReceivedAt = &disposal.At
	}

	visitSpans, err := divideAmongVehicles(ctx, db, events, arrival, collection)
	if err != nil {
		return nil, err
	}
	tripSpans, err := divideAmongVehicles(ctx, db, events, collection, delivery)
	if err != nil {
		return nil, err
	}
	spans := joinSpans(visitSpans, tripSpans, arrival.At.Add(-MaxPointInterval), plan.getLatestEnd())
	storedPoints, err := selectPoints(ctx, db, spans)
	if err != nil {
		return nil, err
	}
	leg := NewLeg(plan, storedPoints)
	leg.spans = spans
	return &Trip{Legs: []Leg{leg}}, nil
}

func findEvent(events []tripEvent, status api.CaseStatus) (event tripEvent, isFound bool) {
	index := slices.IndexFunc(events, func(event tripEvent) bool { return event.ToStatus == status })
	if index < 0 {
		return tripEvent{}, false
	}
	return events[index], true
}

// findArrival returns the arrival of the collector who made collection. An earlier release let a new collector do without one.
func findArrival(events []tripEvent, collection tripEvent) tripEvent {
	for _, event := range events {
		if event.ToStatus == api.CaseStatusOnSite && event.VehicleID == nil && event.ByUserID == collection.ByUserID {
			return event
		}
	}
	return collection
}
