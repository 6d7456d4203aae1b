package cases

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/geo"
	"clearherd/server/internal/photo"
	"clearherd/server/internal/photoqueue"
	"clearherd/server/internal/photoreuse"
	"clearherd/server/internal/problem"
)

// CreatePhoto attaches upload to a case. The file is saved before the commit, so that no row ever lacks it, and before
// the case is locked, so that a slow disk delays no other write to the case.
func (w Writer) CreatePhoto(ctx context.Context, input api.NewPhoto, upload photo.Upload) (*api.Photo, error) {
	if err := w.admitPhoto(ctx, input); err != nil {
		return nil, err
	}
	if err := upload.Save(); err != nil {
		return nil, err
	}
	header, err := w.lockCaseForRecord(ctx, input.CaseID)
	if err != nil {
		return nil, err
	}
	isLate, err := w.admitEvidence(ctx, header)
	if err != nil {
		return nil, err
	}

	created := api.Photo{
		ID: input.ID, CaseID: input.CaseID, Kind: input.Kind, RemoteKey: upload.Key, TakenAt: w.ResolveTime(input.TakenAt),
		Lat: input.Lat, Lng: input.Lng, By: w.Actor.GetPerson(), IsLate: isLate, Version: 1, SignedFigures: input.SignedFigures,
	}
	if err := w.Tx.QueryRow(ctx, `
		INSERT INTO photos (id, case_id, kind, remote_key, taken_at, sent_at, received_at, lat, lng, by_user_id, is_late, signed_figures)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
		RETURNING format_sent_at(sent_at, taken_at), format_received_at(received_at, taken_at)`,
		created.ID, created.CaseID, created.Kind, created.RemoteKey, created.TakenAt, input.TakenAt, w.Now,
		created.Lat, created.Lng, created.By.ID, created.IsLate, created.SignedFigures).Scan(&created.SentAt, &created.ReceivedAt); err != nil {
		return nil, fmt.Errorf("insert photo: %w", err)
	}
	return &created, w.checkPhoto(ctx, created)
}

// admitPhoto makes every refusal of a photo, without a lock. A saved file cannot be deleted after a refusal, because
// a concurrent upload can have the same content.
func (w Writer) admitPhoto(ctx context.Context, input api.NewPhoto) error {
	header := Header{ID: input.CaseID}
	var isIDUsed bool
	args := pgx.NamedArgs{"case_id": input.CaseID, "photo_id": input.ID}
	err := w.Tx.QueryRow(ctx, `
		SELECT case_no, status, collector_id, EXISTS (SELECT FROM photos WHERE id = @photo_id)
		FROM cases WHERE id = @case_id AND `+w.Actor.BuildCaseScope("cases", args), args,
	).Scan(&header.CaseNo, &header.Status, &header.CollectorID, &isIDUsed)
	if errors.Is(err, pgx.ErrNoRows) {
		return problem.NewNotFound("case", input.CaseID)
	}
	if err != nil {
		return fmt.Errorf("read case %s: %w", input.CaseID, err)
	}
	_, accessError := w.admitEvidence(ctx, header)
	if err := cmp.Or(accessError, w.requirePhotoKindOfRole(input.Kind), geo.RequireWholePosition(input.Lat, input.Lng)); err != nil {
		return err
	}
	if isIDUsed {
		return problem.New(api.ProblemCodeIDAlreadyUsed, "photo %s already exists", input.ID).WithField("id")
	}
	return nil
}

// checkPhoto runs on each photo, of any kind, that a case gains: an upload, a copy, or a late one that comes to count.
// It raises the reuse of the same file at once, and queues the checks that need the pixels.
func (w Writer) checkPhoto(ctx context.Context, gained api.Photo) error {
	if err := photoqueue.Enqueue(ctx, w.Tx, gained, w.Now); err != nil {
		return err
	}
	if gained.Kind != api.PhotoKindCarcass || gained.IsLate {
		return nil
	}
	findings, err := photoreuse.FindIdentical(ctx, w.Tx, photoreuse.Photo{ID: gained.ID, CaseID: gained.CaseID, RemoteKey: gained.RemoteKey})
	if err != nil {
		return err
	}
	return anomaly.Store(ctx, w.Tx, gained.CaseID, w.Now, findings...)
}

// VoidPhoto marks a wrong photo. Its files stay. A late voiding returns the photo unchanged.
func (w Writer) VoidPhoto(ctx context.Context, id uuid.UUID, input api.Voiding) (*api.Photo, error) {
	lockedCase, err := w.lockCaseOfRecord(ctx, photoTable, id)
	if err != nil {
		return nil, err
	}
	before := findPhoto(lockedCase, id)
	isApplied, accessError := w.admitVoiding(lockedCase, recordState{id, before.By.ID, before.Version, before.IsLate}, before.VoidReason != nil, input.Version)
	if err := cmp.Or(accessError, w.requirePhotoKindOfRole(before.Kind)); err != nil {
		return nil, err
	}
	if isApplied && w.isPhotoInUse(lockedCase, id) {
		if w.canChangeCase(getHeader(lockedCase)) {
			return nil, problem.New(api.ProblemCodePhotoInUse, "photo %s is the evidence of a disinfection record", id)
		}
		isApplied = false
	}

	after := *before
	after.VoidReason, after.Version = &input.VoidReason, before.Version+1
	voiding := revision{lockedCase.ID, api.RecordTypePhoto, id, before, after, before.IsLate || !isApplied}
	if err := w.storeEvidenceRevision(ctx, voiding, columns{"void_reason": input.VoidReason}); err != nil || !isApplied {
		return before, err
	}
	if _, err := w.Tx.Exec(ctx, `UPDATE photos SET void_reason = $2, version = version + 1 WHERE id = $1`,
		id, input.VoidReason); err != nil {
		return nil, fmt.Errorf("void photo %s: %w", id, err)
	}
	// A voided photo is no evidence, so it need not be readable.
	if _, err := anomaly.ApplyChecks(ctx, w.Tx, lockedCase.ID, w.Now, photoqueue.NewReadabilityResult(id, true)); err != nil {
		return nil, err
	}
	return &after, nil
}

// isPhotoInUse leaves out the actor's own late disinfections, of which a correction may have replaced the photo.
func (w Writer) isPhotoInUse(c api.Case, photoID uuid.UUID) bool {
	return slices.ContainsFunc(c.Disinfections, func(record api.Disinfection) bool {
		return record.PhotoID == photoID && (!record.IsLate || record.By.ID != w.Actor.UserID)
	})
}

// requirePhotoKindOfRole keeps the site's evidence to the collector and the receipt's to the operator.
func (w Writer) requirePhotoKindOfRole(kind api.PhotoKind) error {
	switch kind {
	case api.PhotoKindDisinfection:
		return nil
	case api.PhotoKindReceipt:
		return w.Actor.RequireRole(api.RolePlant)
	default:
		return w.Actor.RequireRole(api.RoleCollector)
	}
}
