// Package verification holds the checks that decide whether a case's records agree. A Checker runs those that concern
// one write, inside that write. All others run from a queue, each time that one of their inputs has changed.
package verification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"clearherd/server/internal/database"
)

const (
	// One run claims at most this many cases, so that their changes are announced soon.
	maxClaimCount = 500
	// A claimed case is due again after this delay, in case its check failed or its instance died.
	retryDelay = 30 * time.Second
)

// Enqueue has the checks of a case run, and makes it pending until then. The caller holds the case's lock.
func Enqueue(ctx context.Context, db database.Querier, caseID uuid.UUID, now time.Time) error {
	if _, err := db.Exec(ctx, `
		INSERT INTO pending_checks (case_id, due_at) VALUES ($1, $2) ON CONFLICT (case_id) DO UPDATE SET due_at = $2`, caseID, now); err != nil {
		return fmt.Errorf("enqueue checks of case %s: %w", caseID, err)
	}
	return nil
}

// enqueueSelectedSQL ends a statement that defines the CTE selected_cases. It locks them in id order, as every write does.
const enqueueSelectedSQL = `,
	locked_cases AS (SELECT id FROM cases WHERE id = ANY(ARRAY(TABLE selected_cases)) ORDER BY id FOR NO KEY UPDATE)
	INSERT INTO pending_checks (case_id, due_at) SELECT id, $1 FROM locked_cases ON CONFLICT (case_id) DO NOTHING`

// ClaimDueCases queues the cases whose tracks have changed, and returns the oldest due ones. Only one caller at a time may
// claim and check cases: a second could take a changed range before the first had stored the range that it was checking.
func ClaimDueCases(ctx context.Context, db database.Querier, now time.Time) ([]uuid.UUID, error) {
	if _, err := db.Exec(ctx, `
		WITH changes AS (DELETE FROM unchecked_track_ranges RETURNING *),
		selected_cases AS (
			SELECT case_id FROM changes, LATERAL (
				SELECT case_id FROM checked_track_ranges
				WHERE vehicle_id = changes.vehicle_id AND ended_at >= changes.started_at AND started_at <= changes.ended_at
				-- This keeps the planner from reading every range.
				OFFSET 0) checked)`+enqueueSelectedSQL, now); err != nil {
		return nil, fmt.Errorf("enqueue cases with changed tracks: %w", err)
	}
	return database.SelectValue[[]uuid.UUID](ctx, db, `
		WITH claimed AS (
			UPDATE pending_checks SET due_at = $2 WHERE case_id = ANY(ARRAY(
				SELECT case_id FROM pending_checks WHERE due_at <= $1 ORDER BY due_at LIMIT $3 FOR UPDATE SKIP LOCKED))
			RETURNING case_id)
		SELECT ARRAY(TABLE claimed)`, now, now.Add(retryDelay), maxClaimCount)
}

// EnqueueOverdueCases queues the cases that may have waited too long for Deliver or for Collect, and do not say so yet.
// The time runs from when the server received the last step, because a phone's time may come from a slow clock.
func EnqueueOverdueCases(ctx context.Context, db database.Querier, now time.Time) error {
	if _, err := db.Exec(ctx, `
		WITH selected_cases AS (
			SELECT id FROM cases c WHERE status = 'collected'
			  AND EXISTS (SELECT FROM case_events WHERE case_id = c.id AND from_status = 'on_site' AND to_status = 'collected' AND received_at < $2)
			  AND NOT EXISTS (SELECT FROM anomalies WHERE case_id = c.id AND type = 'late_delivery')
			UNION ALL
			SELECT id FROM cases c WHERE status < 'collected'
			  AND EXISTS (SELECT FROM inspections WHERE case_id = c.id AND received_at < $3)
			  AND NOT EXISTS (SELECT FROM anomalies WHERE case_id = c.id AND type = 'uncollected_load'))`+enqueueSelectedSQL,
		now, now.Add(-maxTransitDuration), now.Add(-maxCollectionDelay)); err != nil {
		return fmt.Errorf("enqueue overdue cases: %w", err)
	}
	return nil
}
