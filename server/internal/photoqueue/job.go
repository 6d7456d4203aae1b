package photoqueue

import (
	"context"
	"fmt"
	"image"
	"image/jpeg"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/photo"
	"clearherd/server/internal/photoreuse"
	"clearherd/server/internal/write"
)

// runJob can be repeated after any of its steps. The job's row goes last, so that its anomalies are stored before it ends.
func (w *Worker) runJob(ctx context.Context, j job) error {
	picture, err := w.readThumbnail(ctx, j.RemoteKey)
	switch {
	case photo.IsUnreadable(err):
		err = w.raiseUnreadable(ctx, j)
	case err == nil:
		err = w.raiseReuses(ctx, j, picture)
	}
	if err != nil {
		return err
	}
	return w.finishJob(ctx, j)
}

// readThumbnail makes the thumbnail if need be. The checks use it, so that no original is decoded twice.
func (w *Worker) readThumbnail(ctx context.Context, key string) (image.Image, error) {
	file, err := w.store.OpenThumbnail(ctx, key)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	picture, err := jpeg.Decode(file)
	if err != nil {
		return nil, fmt.Errorf("decode thumbnail %s: %w", key, err)
	}
	return picture, nil
}

func (w *Worker) raiseUnreadable(ctx context.Context, j job) error {
	if !j.IsChecked {
		return nil
	}
	return w.updateCase(ctx, j.CaseID, func(tx pgx.Tx) (bool, error) {
		isEvidence, err := database.SelectValue[bool](ctx, tx, `SELECT void_reason IS NULL AND NOT is_late FROM photos WHERE id = $1`, j.ID)
		if !isEvidence {
			return false, err
		}
		return anomaly.ApplyChecks(ctx, tx, j.CaseID, w.now(), NewReadabilityResult(j.ID, false))
	})
}

// NewReadabilityResult returns the result that raises photo_unreadable for a photo, or with isAcceptable resolves it.
func NewReadabilityResult(photoID uuid.UUID, isAcceptable bool) anomaly.CheckResult {
	result := anomaly.CheckResult{Type: api.AnomalyTypePhotoUnreadable, KeyPrefix: photoID.String()}
	if !isAcceptable {
		result.Findings = []anomaly.Finding{{CauseKey: photoID.String(), Figures: api.AnomalyFigures{PhotoID: &photoID}}}
	}
	return result
}

func (w *Worker) raiseReuses(ctx context.Context, j job, picture image.Image) error {
	if j.Kind == api.PhotoKindSignature {
		return nil
	}
	reuses, err := photoreuse.FindSimilar(ctx, w.pool, photoreuse.Subject{
		Photo: j.Photo, JobID: j.JobID, IsChecked: j.IsChecked && j.Kind == api.PhotoKindCarcass, Picture: picture,
	})
	if err != nil {
		return err
	}
	for _, reuse := range reuses {
		if err := w.updateCase(ctx, reuse.Later.CaseID, func(tx pgx.Tx) (bool, error) {
			return true, anomaly.Store(ctx, tx, reuse.Later.CaseID, w.now(), reuse.BuildFinding())
		}); err != nil {
			return err
		}
	}
	return nil
}

// finishJob deletes the job. Only a disposed case has a verification, so only there can a phone see that its last job has run.
// Under the case's lock, neither a receipt nor the end of another job can miss this one.
func (w *Worker) finishJob(ctx context.Context, j job) error {
	if !j.IsChecked {
		return deleteJob(ctx, w.pool, j.JobID)
	}
	return w.updateCase(ctx, j.CaseID, func(tx pgx.Tx) (bool, error) {
		if err := deleteJob(ctx, tx, j.JobID); err != nil {
			return false, err
		}
		return database.SelectValue[bool](ctx, tx, `
			SELECT status = 'disposed' AND NOT EXISTS (SELECT FROM photo_jobs WHERE checked_case_id = $1) FROM cases WHERE id = $1`, j.CaseID)
	})
}

// updateCase runs update under the case's lock. If update reports a change, it marks the case as written and announces it.
func (w *Worker) updateCase(ctx context.Context, caseID uuid.UUID, update func(pgx.Tx) (isChanged bool, err error)) error {
	var isChanged bool
	if err := pgx.BeginFunc(ctx, w.pool, func(tx pgx.Tx) (err error) {
		isChanged, err = write.RunScheduledCheck(ctx, tx, caseID, func(api.CaseStatus) (bool, error) { return update(tx) })
		return err
	}); err != nil {
		return fmt.Errorf("update case %s: %w", caseID, err)
	}
	if isChanged {
		w.events.PublishCaseChanges(ctx, []uuid.UUID{caseID})
	}
	return nil
}
