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
	if _, err := w.Tx.Exec(ctx, `
		INSERT INTO photos (id, case_id, kind, remote_key, taken_at, sent_at, received_at, lat, lng, by_user_id, is_late)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
		created.ID, created.CaseID, created.Kind, created.RemoteKey, created.TakenAt, input.TakenAt, w.Now,
		created.Lat, created.Lng, created.By.ID, created.IsLate); err != nil {
		return nil, fmt.Errorf("insert photo: %w", err)
	}
	if err := store.Save(image); err != nil {
		return nil, err
	}
	return &created, w.checkPhotoReuse(ctx, created)
}

// VoidPhoto marks a wrong photo. Its files stay.
func (w Writer) VoidPhoto(ctx context.Context, id uuid.UUID, input api.Voiding) (*api.Photo, error) {
	lockedCase, err := w.lockCaseOfRecord(ctx, "photos", id)
	if err != nil {
		return nil, err
	}
	before := findPhoto(lockedCase, id)
	if err := cmp.Or(
		w.requireAuthorOrAssignedCollector(getHeader(lockedCase), before.By),
		requireVersion(lockedCase, before.Version, input.Version),
		requireEditable(getHeader(lockedCase), before.IsLate),
		w.requirePhotoKindOfRole(before.Kind),
	); err != nil {
		return nil, err
	}
	if slices.ContainsFunc(lockedCase.Disinfections, func(record api.Disinfection) bool { return record.PhotoID == id }) {
		return nil, problem.New(api.ProblemCodePhotoInUse, "photo %s is the evidence of a disinfection record", id)
	}

	if _, err := w.Tx.Exec(ctx, `UPDATE photos SET void_reason = $2, version = version + 1 WHERE id = $1`,
		id, input.VoidReason); err != nil {
		return nil, fmt.Errorf("void photo %s: %w", id, err)
	}
	after := *before
	after.VoidReason, after.Version = &input.VoidReason, before.Version+1
	return &after, w.storeRevision(ctx, revision{lockedCase.ID, api.RecordTypePhoto, id, before, after})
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
