package cases

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
	"clearherd/server/internal/photo"
	"clearherd/server/internal/problem"
)

// CreatePhoto attaches image to a case. The files are saved before the commit, so no row ever lacks them.
func (w Writer) CreatePhoto(ctx context.Context, input api.NewPhoto, image photo.Image, store photo.Store) (*api.Photo, error) {
	header, err := w.lockCaseHeader(ctx, input.CaseID)
	if err != nil {
		return nil, err
	}
	isLate, accessError := w.admitEvidence(ctx, header)
	if err := cmp.Or(accessError, w.requirePhotoKindOfRole(input.Kind), requireWholePosition(input.Lat, input.Lng)); err != nil {
		return nil, err
	}

	created := api.Photo{
		ID: input.ID, CaseID: input.CaseID, Kind: input.Kind, RemoteKey: image.Key, TakenAt: w.ResolveTime(input.TakenAt),
		Lat: input.Lat, Lng: input.Lng, By: w.Actor.GetPerson(), IsLate: isLate, Version: 1,
	}
	if err := w.Tx.QueryRow(ctx, `
		INSERT INTO photos (id, case_id, kind, remote_key, taken_at, sent_at, received_at, lat, lng, by_user_id, is_late)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
		RETURNING format_sent_at(sent_at, taken_at), format_received_at(received_at, taken_at)`,
		created.ID, created.CaseID, created.Kind, created.RemoteKey, created.TakenAt, input.TakenAt, w.Now,
		created.Lat, created.Lng, created.By.ID, created.IsLate).Scan(&created.SentAt, &created.ReceivedAt); err != nil {
		return nil, fmt.Errorf("insert photo: %w", err)
	}
	if err := store.Save(image); err != nil {
		return nil, err
	}
	return &created, w.checkPhotoReuse(ctx, created)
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
