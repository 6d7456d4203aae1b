package verification

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
	"clearherd/server/internal/write"
)

// ApproveStopPlace approves the place of an unexplained_stop for its vehicle, and has that vehicle's open stops checked
// again. It refuses any other anomaly. The caller checks the actor's role and scope, and needs no lock on the other cases.
func ApproveStopPlace(ctx context.Context, w write.Context, anomalyID uuid.UUID) error {
	stop, err := database.SelectValue[api.AnomalyFigures](ctx, w.Tx,
		`SELECT figures FROM anomalies WHERE id = $1 AND type = 'unexplained_stop'`, anomalyID)
	if errors.Is(err, pgx.ErrNoRows) {
		return problem.New(api.ProblemCodeInvalidField, "anomaly %s is not an unexplained_stop, so it has no place to approve", anomalyID)
	}
	if err != nil {
		return fmt.Errorf("read anomaly %s: %w", anomalyID, err)
	}
	if _, err := w.Tx.Exec(ctx, `
		WITH approval AS (
			INSERT INTO approved_places (vehicle_id, lat, lng, anomaly_id, approved_by, approved_at)
			VALUES ($1::text, $2, $3, $4, $5, $6) ON CONFLICT (anomaly_id) DO NOTHING)
		INSERT INTO unchecked_track_ranges (vehicle_id, started_at, ended_at)
		SELECT $1, (figures ->> 'stopStartedAt')::timestamptz, (figures ->> 'stopEndedAt')::timestamptz FROM anomalies
		WHERE resolved_at IS NULL AND type = 'unexplained_stop' AND figures ->> 'vehicleId' = $1`,
		stop.VehicleID, stop.StopPosition.Lat, stop.StopPosition.Lng, anomalyID, w.Actor.UserID, w.Now); err != nil {
		return fmt.Errorf("approve place of anomaly %s: %w", anomalyID, err)
	}
	return nil
}

// WithdrawStopPlace removes the place that was approved from an unexplained_stop, if there is one. It has the vehicle's
// trips checked again from its first such stop on, since the place may have explained any of them.
func WithdrawStopPlace(ctx context.Context, db database.Querier, anomalyID uuid.UUID) error {
	if _, err := db.Exec(ctx, `
		WITH withdrawn AS (DELETE FROM approved_places WHERE anomaly_id = $1 RETURNING vehicle_id)
		INSERT INTO unchecked_track_ranges (vehicle_id, started_at, ended_at)
		SELECT vehicle_id, (
			SELECT min((figures ->> 'stopStartedAt')::timestamptz) FROM anomalies
			WHERE type = 'unexplained_stop' AND figures ->> 'vehicleId' = withdrawn.vehicle_id), 'infinity'
		FROM withdrawn`, anomalyID); err != nil {
		return fmt.Errorf("withdraw place of anomaly %s: %w", anomalyID, err)
	}
	return nil
}
