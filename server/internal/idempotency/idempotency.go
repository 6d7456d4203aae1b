// Package idempotency makes a repeated write return its first response.
package idempotency

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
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
	// Line is the method and path, and Body the decoded input. They detect a key that is reused for another write.
	Line string
	Body any
}

// RunOnce returns the stored response of request, or calls write and stores its response in tx.
// A refusal is not stored, so a corrected write can be sent with the same key.
func RunOnce(ctx context.Context, tx pgx.Tx, request Request, write func() ([]byte, error)) ([]byte, error) {
	bodyHash, err := hashBody(request.Body)
	if err != nil {
		return nil, err
	}
	var storedLine string
	var storedHash, responseBody []byte
	var batch pgx.Batch
	// A retry can overtake the first attempt. The lock makes it wait for that attempt's commit.
	batch.Queue(`SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))`, request.UserID, request.Key)
	// After any error from a batch, even pgx.ErrNoRows, pgx prepares its statements again.
	batch.Queue(`SELECT request_line, body_hash, response_body FROM idempotency_keys WHERE user_id = $1 AND key = $2`, request.UserID, request.Key).
		Query(func(rows pgx.Rows) error {
			if !rows.Next() {
				return rows.Err()
			}
			return rows.Scan(&storedLine, &storedHash, &responseBody)
		})
	if err := tx.SendBatch(ctx, &batch).Close(); err != nil {
		return nil, fmt.Errorf("read idempotency key: %w", err)
	}

	switch {
	case storedLine == "":
		return runAndStore(ctx, tx, request, bodyHash, write)
	case storedLine != request.Line:
		return nil, problem.New(api.ProblemCodeIdempotencyKeyReused,
			"Idempotency-Key %q was used for %s", request.Key, storedLine)
	// An earlier release stored no hash.
	case storedHash != nil && !bytes.Equal(storedHash, bodyHash):
		return nil, problem.New(api.ProblemCodeIdempotencyKeyReused, "Idempotency-Key %q was used with another body", request.Key)
	default:
		return responseBody, nil
	}
}

// hashBody encodes body again, so the client's key order and white space do not matter. An absent optional field is left out,
// which keeps a stored hash true when a later release adds one.
func hashBody(body any) ([]byte, error) {
	hash := sha256.New()
	if err := json.NewEncoder(hash).Encode(body); err != nil {
		return nil, fmt.Errorf("hash request body: %w", err)
	}
	return hash.Sum(nil), nil
}

func runAndStore(ctx context.Context, tx pgx.Tx, request Request, bodyHash []byte, write func() ([]byte, error)) ([]byte, error) {
	responseBody, err := write()
	if err != nil {
		return nil, err
	}
	if _, err := tx.Exec(ctx,
		`INSERT INTO idempotency_keys (user_id, key, request_line, body_hash, response_body) VALUES ($1, $2, $3, $4, $5)`,
		request.UserID, request.Key, request.Line, bodyHash, responseBody); err != nil {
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
