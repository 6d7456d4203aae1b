package cases

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
)

// CreateDisinfection stores a disinfection of the site, the vehicle or the plant.
func (w Writer) CreateDisinfection(ctx context.Context, input api.NewDisinfection) (*api.Disinfection, error) {
	header, err := w.lockCaseForRecord(ctx, input.CaseID)
	if err != nil {
		return nil, err
	}
	isLate, accessError := w.admitEvidence(ctx, header)
	if err := cmp.Or(accessError, w.requirePlaceOfRole(input.Place), w.requireValidPhoto(ctx, input.CaseID, input.PhotoID, isLate)); err != nil {
		return nil, err
	}

	created := api.Disinfection{
		ID: input.ID, CaseID: input.CaseID, Place: input.Place, Method: input.Method, PhotoID: input.PhotoID,
		At: w.ResolveTime(input.At), By: w.Actor.GetPerson(), IsLate: isLate, Version: 1,
	}
	if err := w.Tx.QueryRow(ctx, `
		INSERT INTO disinfections (id, case_id, place, method, agent, area_m2, photo_id, at, sent_at, received_at,
		                           by_user_id, is_late)
		VALUES ($1, $2, $3, $4, trim($5), $6, $7, $8, $9, $10, $11, $12)
		RETURNING agent, area_m2, format_sent_at(sent_at, at), format_received_at(received_at, at)`,
		input.ID, input.CaseID, input.Place, input.Method, input.Agent, input.AreaM2, input.PhotoID,
		created.At, input.At, w.Now, w.Actor.UserID, isLate).Scan(&created.Agent, &created.AreaM2, &created.SentAt, &created.ReceivedAt); err != nil {
		return nil, fmt.Errorf("insert disinfection: %w", err)
	}
	return &created, nil
}

// EditDisinfection changes a disinfection record and keeps its earlier values. It returns the row that it changed,
// which may be a late copy.
func (w Writer) EditDisinfection(ctx context.Context, id uuid.UUID, edit api.DisinfectionEdit) (*api.Disinfection, error) {
	lockedCase, err := w.lockCaseOfRecord(ctx, disinfectionTable, id)
	if err != nil {
		return nil, err
	}
	addressed := findDisinfection(lockedCase, id)
	if err := w.requireAuthor(addressed.By.ID); err != nil {
		return nil, err
	}
	lockedCase, id, err = w.prepareEdit(ctx, lockedCase, recordState{id, addressed.By.ID, addressed.Version, addressed.IsLate}, edit.Version)
	if err != nil {
		return nil, err
	}
	before := findDisinfection(lockedCase, id)
	if err := cmp.Or(
		w.requirePlaceOfRole(*cmp.Or(edit.Place, &before.Place)),
		w.requireValidPhoto(ctx, lockedCase.ID, *cmp.Or(edit.PhotoID, &before.PhotoID), before.IsLate),
	); err != nil {
		return nil, err
	}

	if _, err := w.Tx.Exec(ctx, `
		UPDATE disinfections SET
			place = coalesce(@place, place), method = coalesce(@method, method), agent = coalesce(trim(@agent), agent),
			area_m2 = coalesce(@area_m2, area_m2), photo_id = coalesce(@photo_id, photo_id), at = coalesce(@at, at),
			sent_at = coalesce(@sent_at, sent_at), version = version + 1
		WHERE id = @id`,
		pgx.StrictNamedArgs{
			"id": id, "place": edit.Place, "method": edit.Method, "agent": edit.Agent,
			"area_m2": edit.AreaM2, "photo_id": edit.PhotoID, "at": w.ResolveOptionalTime(edit.At), "sent_at": edit.At,
		}); err != nil {
		return nil, fmt.Errorf("update disinfection %s: %w", id, err)
	}
	updatedCase, err := w.getCase(ctx, lockedCase.ID)
	if err != nil {
		return nil, err
	}
	after := findDisinfection(updatedCase, id)
	return after, w.storeEvidenceRevision(ctx, revision{lockedCase.ID, api.RecordTypeDisinfection, id, before, after, after.IsLate}, columns{})
}

func (w Writer) requirePlaceOfRole(place api.DisinfectionPlace) error {
	if place == api.DisinfectionPlaceSite {
		return w.Actor.RequireRole(api.RoleCollector)
	}
	return nil
}

// requireValidPhoto lets a late record name a voided photo, which its author's successor may have voided.
func (w Writer) requireValidPhoto(ctx context.Context, caseID, photoID uuid.UUID, isRecordLate bool) error {
	return w.requireRow(ctx, "photoId", "is not a photo of this case, or is voided",
		`SELECT FROM photos WHERE case_id = $1 AND id = $2 AND (void_reason IS NULL OR $3)`, caseID, photoID, isRecordLate)
}
