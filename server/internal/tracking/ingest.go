// Package tracking stores the points that vehicles send, and turns them into tracks for playback.
package tracking

import (
	"context"
	"errors"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
)

// MaxPointAge is how long after its own time a point is still accepted.
const MaxPointAge = 30 * 24 * time.Hour

const (
	// A phone's corrected clock can still be slightly ahead of the server's.
	maxClockLead     = time.Minute
	maxAssignmentAge = 30 * 24 * time.Hour
	maxSpeedKmh      = 1000
	maxAccuracyM     = 1_000_000
	// GPS counts weeks in 10 bits.
	gpsEpochDuration = 1024 * 7 * 24 * time.Hour
)

// CreatePartitions creates the missing monthly partitions, from two months before now to two months after it.
func CreatePartitions(ctx context.Context, db database.Querier, now time.Time) error {
	if _, err := db.Exec(ctx, `SELECT create_track_partitions($1)`, now); err != nil {
		return fmt.Errorf("create track partitions: %w", err)
	}
	return nil
}

// StoreBatch stores the valid points of batch and counts the others.
func StoreBatch(ctx context.Context, db database.Querier, actor auth.Actor, now time.Time, batch api.TrackBatch) (api.TrackBatchResult, error) {
	if err := requireVehicleUser(ctx, db, actor, now, batch.VehicleID); err != nil {
		return api.TrackBatchResult{}, err
	}
	points := slices.Clone(batch.Points)
	for index := range points {
		points[index].TS = correctWeekRollover(points[index].TS, now)
	}
	points = slices.DeleteFunc(points, func(p api.NewTrackPoint) bool { return !isValidPoint(p, now) })
	// Overlapping batches that insert in the same order cannot deadlock.
	slices.SortStableFunc(points, func(a, b api.NewTrackPoint) int { return a.TS.Compare(b.TS) })
	result := api.TrackBatchResult{AcceptedCount: len(points), RejectedCount: len(batch.Points) - len(points)}
	return result, insertPoints(ctx, db, now, batch.VehicleID, points)
}

func requireVehicleUser(ctx context.Context, db database.Querier, actor auth.Actor, now time.Time, vehicleID string) error {
	if err := actor.RequireRole(api.RoleCollector); err != nil {
		return err
	}
	isVehicleUser, err := database.SelectValue[bool](ctx, db, `
		SELECT v.driver_user_id IS NOT DISTINCT FROM $3
		       OR EXISTS (SELECT FROM case_events WHERE vehicle_id = v.id AND at >= $4 AND collector_id = $3)
		       OR EXISTS (SELECT FROM cases WHERE status IN ('assigned', 'on_site', 'collected')
		                  AND county_id = v.county_id AND vehicle_id = v.id AND collector_id = $3)
		FROM vehicles v WHERE v.id = $1 AND v.county_id = ANY($2::text[])`,
		vehicleID, actor.CountyIDs, actor.UserID, now.Add(-maxAssignmentAge))
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return problem.NewNotFound("vehicle", vehicleID).WithField("vehicleId")
	case err != nil:
		return fmt.Errorf("read vehicle %s: %w", vehicleID, err)
	case !isVehicleUser:
		return problem.New(api.ProblemCodeForbidden, "vehicle %s was not assigned to this user in the last 30 days", vehicleID)
	default:
		return nil
	}
}

// correctWeekRollover adds the whole GPS epochs by which a receiver with the week rollover fault dates a fix before now.
func correctWeekRollover(ts, now time.Time) time.Time {
	return ts.Add(max(now.Sub(ts).Round(gpsEpochDuration), 0))
}

// isValidPoint treats a coordinate of exactly 0 as missing: it is what a receiver without a fix reports.
func isValidPoint(p api.NewTrackPoint, now time.Time) bool {
	return p.Lat != 0 && math.Abs(p.Lat) <= 90 && p.Lng != 0 && math.Abs(p.Lng) <= 180 &&
		!p.TS.After(now.Add(maxClockLead)) && !p.TS.Before(now.Add(-MaxPointAge))
}

type readings = pgtype.FlatArray[pgtype.Float4]

// getValidReading returns NULL, for unknown, unless reading is between 0 and maxValue.
func getValidReading(reading *float64, maxValue float64) pgtype.Float4 {
	if reading == nil || *reading < 0 || *reading > maxValue {
		return pgtype.Float4{}
	}
	return pgtype.Float4{Float32: float32(*reading), Valid: true}
}

func insertPoints(ctx context.Context, db database.Querier, now time.Time, vehicleID string, points []api.NewTrackPoint) error {
	count := len(points)
	// pgx encodes a FlatArray without reflection.
	times, mockedFlags := make(pgtype.FlatArray[time.Time], count), make(pgtype.FlatArray[bool], count)
	lats, lngs := make(pgtype.FlatArray[float64], count), make(pgtype.FlatArray[float64], count)
	speeds, accuracies, headings := make(readings, count), make(readings, count), make(readings, count)
	for index, p := range points {
		times[index], lats[index], lngs[index], mockedFlags[index] = p.TS, p.Lat, p.Lng, p.IsMocked
		speeds[index] = getValidReading(p.SpeedKmh, maxSpeedKmh)
		accuracies[index] = getValidReading(p.AccuracyM, maxAccuracyM)
		headings[index] = getValidReading(p.HeadingDegrees, 360)
	}
	if _, err := db.Exec(ctx, `
		WITH inserted AS (
			INSERT INTO track_points (vehicle_id, received_at, ts, lat, lng, speed_kmh, accuracy_m, heading_degrees, is_mocked)
			SELECT $1, $2, * FROM unnest($3::timestamptz[], $4::float8[], $5::float8[], $6::real[], $7::real[], $8::real[], $9::boolean[])
			ON CONFLICT DO NOTHING
			RETURNING vehicle_id, ts, lat, lng, speed_kmh, heading_degrees
		), unchecked AS (
			INSERT INTO unchecked_track_ranges (vehicle_id, started_at, ended_at)
			SELECT vehicle_id, min(ts), max(ts) FROM inserted GROUP BY vehicle_id
		)
		INSERT INTO vehicle_positions AS stored (vehicle_id, ts, lat, lng, speed_kmh, heading_degrees)
		SELECT * FROM inserted ORDER BY ts DESC LIMIT 1
		ON CONFLICT (vehicle_id) DO UPDATE SET
			ts = excluded.ts, lat = excluded.lat, lng = excluded.lng,
			speed_kmh = excluded.speed_kmh, heading_degrees = excluded.heading_degrees
		WHERE excluded.ts > stored.ts`,
		vehicleID, now, times, lats, lngs, speeds, accuracies, headings, mockedFlags); err != nil {
		return fmt.Errorf("insert points of vehicle %s: %w", vehicleID, err)
	}
	return nil
}
