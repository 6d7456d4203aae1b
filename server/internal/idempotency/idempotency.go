// Package idempotency makes a repeated write return its first response.
package idempotency

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
)

// keyRetention outlasts any time that a phone stays offline between a write and its replay.
const keyRetention = 180 * 24 * time.Hour

// Request identifies one write of one user.
type Request struct {
	UserID string
	Key    string
	// Line is the method and path. It detects a key that is reused for another write.
	Line string
}

// RunOnce returns the stored response of request, or calls write and stores its response in tx.
// A refusal is not stored, so a corrected write can be sent with the same key.
func RunOnce(ctx context.Context, tx pgx.Tx, request Request, write func() ([]byte, error)) ([]byte, error) {
	var storedLine string
	var responseBody []byte
	var batch pgx.Batch
	// A retry can overtake the first attempt. The lock makes it wait for that attempt's commit.
	batch.Queue(`SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))`, request.UserID, request.Key)
	// After any error from a batch, even pgx.ErrNoRows, pgx prepares its statements again.
	batch.Queue(`SELECT request_line, response_body FROM idempotency_keys WHERE user_id = $1 AND key = $2`, request.UserID, request.Key).
		Query(func(rows pgx.Rows) error {
			if !rows.Next() {
				return rows.Err()
			}
			return rows.Scan(&storedLine, &responseBody)
		})
	if err := tx.SendBatch(ctx, &batch).Close(); err != nil {
		return nil, fmt.Errorf("read idempotency key: %w", err)
	}

	switch {
	case storedLine == "":
		return runAndStore(ctx, tx, request, write)
	case storedLine != request.Line:
		return nil, problem.New(api.ProblemCodeIdempotencyKeyReused,
			"Idempotency-Key %q was used for %s", request.Key, storedLine)
	default:
		return responseBody, nil
	}
}

func runAndStore(ctx context.Context, tx pgx.Tx, request Request, write func() ([]byte, error)) ([]byte, error) {
	responseBody, err := write()
	if err != nil {
		return nil, err
	}
	if _, err := tx.Exec(ctx,
		`INSERT INTO idempotency_keys (user_id, key, request_line, response_body) VALUES ($1, $2, $3, $4)`,
		request.UserID, request.Key, request.Line, responseBody); err != nil {
		return nil, fmt.Errorf("store idempotency key: %w", err)
	}
	return responseBody, nil
}

// DeleteExpired deletes the keys that are older than keyRetention at now.
func DeleteExpired(ctx context.Context, db database.Querier, now time.Time) error {
	if _, err := db.Exec(ctx, `DELETE FROM idempotency_keys WHERE created_at < $1`, now.Add(-keyRetention)); err != nil {
		return fmt.Errorf("delete expired idempotency keys: %w", err)
	}
	return nil
}
