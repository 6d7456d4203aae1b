// Package photoqueue decodes uploaded photos outside their requests: it makes each one's thumbnail, and runs the checks
// that need its pixels. The queue is the table photo_jobs, which every server instance takes jobs from.
package photoqueue

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/photoreuse"
)

// A job that has not finished is due again after a delay, which doubles with each attempt.
const (
	firstRetryDelay = 30 * time.Second
	// This makes the longest delay 32 minutes.
	maxDoublingCount = 6
)

type job struct {
	photoreuse.Photo
	JobID int64
	Kind  api.PhotoKind
	// IsChecked is false for a photo that raises nothing: a late one, or one from before the queue existed.
	IsChecked bool
}

// Enqueue adds the job of a photo that tx has stored. A late photo needs another job if it comes to count.
// The caller holds the lock of the photo's case.
func Enqueue(ctx context.Context, tx database.Querier, photo api.Photo, now time.Time) error {
	var checkedCaseID *uuid.UUID
	if !photo.IsLate {
		checkedCaseID = &photo.CaseID
	}
	if _, err := tx.Exec(ctx, `INSERT INTO photo_jobs (photo_id, checked_case_id, due_at) VALUES ($1, $2, $3)`,
		photo.ID, checkedCaseID, now); err != nil {
		return fmt.Errorf("enqueue photo %s: %w", photo.ID, err)
	}
	return nil
}

// claimJob returns the oldest due job, the checked ones first, or nil if none is due. It postpones the job to its next
// attempt. That keeps other workers off it, and retries it after an error and after the death of its instance alike.
func claimJob(ctx context.Context, db database.Querier, now time.Time) (*job, error) {
	jobs, err := database.SelectRows[job](ctx, db, `
		UPDATE photo_jobs j SET attempt_count = attempt_count + 1, due_at = $1::timestamptz + $2::interval * 2 ^ least(attempt_count, $3)
		FROM photos p
		WHERE p.id = j.photo_id AND j.id = (
			SELECT id FROM photo_jobs WHERE due_at <= $1 ORDER BY checked_case_id IS NULL, due_at, id LIMIT 1 FOR UPDATE SKIP LOCKED)
		RETURNING j.id AS job_id, j.checked_case_id IS NOT NULL AS is_checked, p.id, p.case_id, p.remote_key, p.kind`,
		now, firstRetryDelay, maxDoublingCount)
	if err != nil {
		return nil, fmt.Errorf("claim photo job: %w", err)
	}
	if len(jobs) == 0 {
		return nil, nil
	}
	return &jobs[0], nil
}

func deleteJob(ctx context.Context, db database.Querier, jobID int64) error {
	if _, err := db.Exec(ctx, `DELETE FROM photo_jobs WHERE id = $1`, jobID); err != nil {
		return fmt.Errorf("delete photo job %d: %w", jobID, err)
	}
	return nil
}
