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
)

// checkMockedTrip counts the mocked positions of a trip: its track points, and those sent with Collect and Deliver.
func checkMockedTrip(ctx context.Context, tx pgx.Tx, caseID uuid.UUID, trip *tracking.Trip, now time.Time) (isChanged bool, err error) {
	pointCount, err := trip.CountMockedPoints(ctx, tx)
	if err != nil {
		return false, err
	}
	eventCount, err := database.SelectValue[int](ctx, tx, `
		SELECT count(*) FROM case_events
		WHERE case_id = $1 AND is_mocked AND to_status IN ('collected', 'delivered') AND from_status <> to_status`, caseID)
	if err != nil {
		return false, fmt.Errorf("count mocked events of case %s: %w", caseID, err)
	}
	if pointCount+eventCount == 0 {
		return false, nil
	}
	finding := anomaly.NewMockedLocation(api.MockedStepTrip, pointCount+eventCount)
	return anomaly.ApplyCheck(ctx, tx, caseID, now, anomaly.CheckResult{Finding: finding, IsViolated: true})
}

// ListCasesWithMockedPoints returns the delivered cases whose vehicles have more mocked points between Collect and Deliver
// than their mock_location counts. It starts from the index of mocked points, which is nearly empty.
func ListCasesWithMockedPoints(ctx context.Context, db database.Querier, now time.Time) ([]uuid.UUID, error) {
	oldestPointTime := now.Add(-tracking.MaxPointAge)
	return database.SelectValue[[]uuid.UUID](ctx, db, `
		WITH assignments AS MATERIALIZED (
			SELECT case_id, array_agg(vehicle_id::text) AS vehicle_ids FROM case_events
			WHERE vehicle_id::text = ANY(ARRAY(SELECT DISTINCT vehicle_id COLLATE "default" FROM track_points WHERE is_mocked AND ts >= $1))
			  AND at >= $2
			GROUP BY case_id)
		SELECT ARRAY(
			SELECT assignments.case_id FROM assignments
			JOIN case_events collection ON collection.case_id = assignments.case_id AND collection.from_status = 'on_site' AND collection.to_status = 'collected'
			JOIN case_events delivery ON delivery.case_id = assignments.case_id AND delivery.from_status = 'collected' AND delivery.to_status = 'delivered'
			LEFT JOIN anomalies a ON a.case_id = assignments.case_id AND a.type = 'mock_location' AND a.cause_key = 'trip'
			WHERE a.resolved_at IS NULL AND coalesce((a.figures ->> 'mockedPointCount')::integer, 0) < (
				SELECT count(*) + (collection.is_mocked IS TRUE)::integer + (delivery.is_mocked IS TRUE)::integer FROM track_points
				WHERE is_mocked AND vehicle_id = ANY(vehicle_ids) AND ts BETWEEN collection.at AND delivery.at))`,
		// A case is assigned some time before the first point of its trip.
		oldestPointTime, oldestPointTime.Add(-tracking.MaxPointAge))
}

// RecheckMockedTrip raises or updates the mock_location of a delivered case's trip.
func RecheckMockedTrip(ctx context.Context, tx pgx.Tx, caseID uuid.UUID, now time.Time) (isChanged bool, err error) {
	return recheckTrip(ctx, tx, caseID, now, checkMockedTrip)
}
