package cases

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/geo"
	"clearherd/server/internal/problem"
	"clearherd/server/internal/sizeclass"
)

// CreateInspection stores the one inspection of a case.
func (w Writer) CreateInspection(ctx context.Context, input api.NewInspection) (*api.Inspection, error) {
	header, err := w.lockCaseHeader(ctx, input.CaseID)
	if err != nil {
		return nil, err
	}
	sourceCallPhone, phoneError := normalizePhone("sourceCallPhone", input.SourceCallPhone)
	isLate, accessError := w.admitEvidence(ctx, header)
	if err := cmp.Or(
		w.Actor.RequireRole(api.RoleCollector),
		accessError,
		geo.RequireWholePosition(input.Lat, input.Lng),
		phoneError,
	); err != nil {
		return nil, err
	}
	load := api.Load{Species: input.Species, Head: input.Head, WeightKg: input.WeightKg}
	sizes, err := sizeclass.Classify(ctx, w.Tx, w.Actor.RegionID, load, *cmp.Or(input.Groups, &api.SizeGroups{}))
	if err != nil {
		return nil, err
	}

	commandTag, err := w.Tx.Exec(ctx, `
		INSERT INTO inspections (id, case_id, species, head, weight_kg, cause, notes, source_call_phone, source_call_at,
		                         source_call_sent_at, is_epidemic_suspected, at, sent_at, received_at, lat, lng, by_user_id, is_late,
		                         groups, size_class_id)
		VALUES (@id, @case_id, @species, @head, @weight_kg, trim(@cause), coalesce(@notes, ''), @source_call_phone,
		        @source_call_at, @source_call_sent_at, @is_epidemic_suspected, @at, @sent_at, @now, @lat, @lng, @user_id, @is_late,
		        @groups, @size_class_id)
		ON CONFLICT (case_id) WHERE NOT is_late DO NOTHING`,
		pgx.StrictNamedArgs{
			"id": input.ID, "case_id": input.CaseID, "species": input.Species, "head": input.Head,
			"weight_kg": input.WeightKg, "cause": input.Cause, "notes": input.Notes, "is_epidemic_suspected": input.IsEpidemicSuspected,
			"source_call_phone": sourceCallPhone, "source_call_at": w.ResolveTime(input.SourceCallAt),
			"at": w.ResolveTime(input.At), "sent_at": input.At, "source_call_sent_at": input.SourceCallAt, "now": w.Now,
			"lat": input.Lat, "lng": input.Lng, "user_id": w.Actor.UserID, "is_late": isLate,
			"groups": sizes.Groups, "size_class_id": sizes.ClassID,
		})
	if err != nil {
		return nil, fmt.Errorf("insert inspection: %w", err)
	}
	updatedCase, err := w.getCase(ctx, input.CaseID)
	if err != nil {
		return nil, err
	}
	if commandTag.RowsAffected() == 0 {
		return nil, addServerCopy(problem.New(api.ProblemCodeInspectionExists, "case %s already has an inspection", header.CaseNo), updatedCase)
	}
	inspection := findInspection(updatedCase, input.ID)
	return inspection, w.getChecker().CheckInspection(ctx, updatedCase, *inspection)
}

// EditInspection changes an inspection and keeps its earlier values. It returns the row that it changed, which may be a late copy.
func (w Writer) EditInspection(ctx context.Context, id uuid.UUID, edit api.InspectionEdit) (*api.Inspection, error) {
	lockedCase, err := w.lockCaseOfRecord(ctx, inspectionTable, id)
	if err != nil {
		return nil, err
	}
	addressed := findInspection(lockedCase, id)
	sourceCallPhone, phoneError := normalizeOptionalPhone("sourceCallPhone", edit.SourceCallPhone)
	if err := cmp.Or(w.requireAuthorOrCollector(lockedCase, addressed.By.ID), phoneError); err != nil {
		return nil, err
	}
	lockedCase, id, err = w.prepareEdit(ctx, lockedCase, recordState{id, addressed.By.ID, addressed.Version, addressed.IsLate}, edit.Version)
	if err != nil {
		return nil, err
	}
	before := findInspection(lockedCase, id)
	if err := w.classifyEdit(ctx, lockedCase.CountyID, *before, edit); err != nil {
		return nil, err
	}

	if _, err := w.Tx.Exec(ctx, `
		UPDATE inspections SET
			species = coalesce(@species, species), head = coalesce(@head, head),
			weight_kg = coalesce(@weight_kg, weight_kg), cause = coalesce(trim(@cause), cause),
			notes = coalesce(@notes, notes), source_call_phone = coalesce(@source_call_phone, source_call_phone),
			source_call_at = coalesce(@source_call_at, source_call_at),
			source_call_sent_at = coalesce(@source_call_sent_at, source_call_sent_at),
			is_epidemic_suspected = coalesce(@is_epidemic_suspected, is_epidemic_suspected), version = version + 1
		WHERE id = @id`,
		pgx.StrictNamedArgs{
			"id": id, "species": edit.Species, "head": edit.Head, "weight_kg": edit.WeightKg, "cause": edit.Cause,
			"notes": edit.Notes, "source_call_phone": sourceCallPhone, "source_call_at": w.ResolveOptionalTime(edit.SourceCallAt),
			"source_call_sent_at": edit.SourceCallAt, "is_epidemic_suspected": edit.IsEpidemicSuspected,
		}); err != nil {
		return nil, fmt.Errorf("update inspection %s: %w", id, err)
	}
	updatedCase, err := w.getCase(ctx, lockedCase.ID)
	if err != nil {
		return nil, err
	}
	after := findInspection(updatedCase, id)
	if err := w.getChecker().CheckInspectionEdit(ctx, updatedCase, *before, *after); err != nil {
		return nil, err
	}
	return after, w.storeEvidenceRevision(ctx, revision{lockedCase.ID, api.RecordTypeInspection, id, before, after, after.IsLate}, columns{})
}

// classifyEdit stores the size classes that an inspection has after edit. Other edits keep its classes, which the
// administrator may have changed since.
func (w Writer) classifyEdit(ctx context.Context, countyID string, before api.Inspection, edit api.InspectionEdit) error {
	load := api.Load{
		Species: *cmp.Or(edit.Species, &before.Species), Head: *cmp.Or(edit.Head, &before.Head), WeightKg: *cmp.Or(edit.WeightKg, &before.WeightKg),
	}
	groups := *cmp.Or(edit.Groups, new(before.ListGroups()))
	if load == before.GetLoad() && sizeclass.AreSameGroups(groups, before.ListGroups()) {
		return nil
	}
	sizes, err := sizeclass.Classify(ctx, w.Tx, countyID, load, groups)
	if err != nil {
		return err
	}
	if _, err := w.Tx.Exec(ctx, `UPDATE inspections SET groups = $2, size_class_id = $3 WHERE id = $1`, before.ID, sizes.Groups, sizes.ClassID); err != nil {
		return fmt.Errorf("update size classes of inspection %s: %w", before.ID, err)
	}
	return nil
}
