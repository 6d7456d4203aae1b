package cases

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/tracking"
	"clearherd/server/internal/write"
)

// The checks on a load's time on the vehicle run at Deliver. Jobs repeat them as time passes and late points arrive.

// checkTransit runs once the delivery event is stored. lockedCase is the case before that event.
func (w Writer) checkTransit(ctx context.Context, lockedCase api.Case, deliveredAt time.Time) error {
	collectedAt := findEvent(lockedCase, api.CaseStatusCollected).At
	// An operator's time is compared with the collector's. A collection before its assignment shows that clock to be slow.
	if assignedAt := findEvent(lockedCase, api.CaseStatusAssigned).At; w.Actor.Role == api.RolePlant && collectedAt.Before(assignedAt) {
		collectedAt = assignedAt
	}
	if _, err := anomaly.ApplyCheck(ctx, w.Tx, lockedCase.ID, w.Now, anomaly.CheckDelivery(collectedAt, deliveredAt)); err != nil {
		return err
	}
	trip, err := tracking.GetTrip(ctx, w.Tx, lockedCase.ID, w.Now)
	if err != nil {
		return err
	}
	if _, err := checkMockedTrip(ctx, w.Tx, lockedCase.ID, trip, w.Now); err != nil {
		return err
	}
	_, err = checkRoute(ctx, w.Tx, lockedCase.ID, trip, w.Now)
	return err
}

func checkRoute(ctx context.Context, tx pgx.Tx, caseID uuid.UUID, trip *tracking.Trip, now time.Time) (isChanged bool, err error) {
	gap, err := trip.FindLongestGap(ctx, tx)
	if err != nil {
		return false, err
	}
	return anomaly.ApplyCheck(ctx, tx, caseID, now, anomaly.CheckTrackGap(gap.StartedAt, gap.EndedAt, gap.VehiclePlate))
}

// ListCasesWithLatePoints returns the cases that have received a point inside their open route_gap.
// That is the trip's longest gap, so no other point can change the anomaly.
func ListCasesWithLatePoints(ctx context.Context, db database.Querier, now time.Time) ([]uuid.UUID, error) {
	return database.SelectValue[[]uuid.UUID](ctx, db, `
		SELECT ARRAY(
			SELECT DISTINCT a.case_id FROM anomalies a
			JOIN case_events e ON e.case_id = a.case_id AND e.vehicle_id IS NOT NULL,
			LATERAL (SELECT FROM track_points WHERE vehicle_id = e.vehicle_id
			         AND ts > (a.figures ->> 'gapStartedAt')::timestamptz AND ts < (a.figures ->> 'gapEndedAt')::timestamptz
			         LIMIT 1) late_point
			WHERE a.resolved_at IS NULL AND a.created_at >= $1 AND a.type = 'route_gap' AND a.figures ? 'gapEndedAt')`,
		now.Add(-tracking.MaxPointAge))
}

// RecheckRoute updates or resolves the route_gap of a delivered case.
func RecheckRoute(ctx context.Context, tx pgx.Tx, caseID uuid.UUID, now time.Time) (isChanged bool, err error) {
	return recheckTrip(ctx, tx, caseID, now, checkRoute)
}

type tripCheck func(ctx context.Context, tx pgx.Tx, caseID uuid.UUID, trip *tracking.Trip, now time.Time) (isChanged bool, err error)

func recheckTrip(ctx context.Context, tx pgx.Tx, caseID uuid.UUID, now time.Time, check tripCheck) (isChanged bool, err error) {
	return write.RunScheduledCheck(ctx, tx, caseID, func(api.CaseStatus) (bool, error) {
		trip, err := tracking.GetTrip(ctx, tx, caseID, now)
		if trip == nil {
			return false, err
		}
		return check(ctx, tx, caseID, trip, now)
	})
}

// ListOverdueCases returns the undelivered loads that are due a late_delivery. The time runs from when the server
// received the collection, because the phone's time may come from a slow clock.
func ListOverdueCases(ctx context.Context, db database.Querier, now time.Time) ([]uuid.UUID, error) {
	return database.SelectValue[[]uuid.UUID](ctx, db, `
		SELECT ARRAY(
			SELECT c.id FROM cases c
			JOIN case_events e ON e.case_id = c.id AND e.from_status = 'on_site' AND e.to_status = 'collected'
			WHERE c.status = 'collected' AND e.received_at < $1
			  AND NOT EXISTS (SELECT FROM anomalies WHERE case_id = c.id AND type = 'late_delivery'))`,
		now.Add(-anomaly.MaxTransitDuration))
}

// RaiseLateDelivery raises late_delivery on a case from ListOverdueCases, unless it has been delivered since.
func RaiseLateDelivery(ctx context.Context, tx pgx.Tx, caseID uuid.UUID, now time.Time) (isChanged bool, err error) {
	return write.RunScheduledCheck(ctx, tx, caseID, func(status api.CaseStatus) (bool, error) {
		if status != api.CaseStatusCollected {
			return false, nil
		}
		collectedAt, err := database.SelectValue[time.Time](ctx, tx,
			`SELECT at FROM case_events WHERE case_id = $1 AND from_status = 'on_site' AND to_status = 'collected'`, caseID)
		if err != nil {
			return false, fmt.Errorf("read collection of case %s: %w", caseID, err)
		}
		return anomaly.ApplyCheck(ctx, tx, caseID, now, anomaly.CheckUndeliveredLoad(collectedAt, now))
	})
}
