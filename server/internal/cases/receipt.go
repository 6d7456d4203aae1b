package cases

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"clearherd/server/internal/api"
	"clearherd/server/internal/verification"
)

// CreateReceipt stores what the plant received, raises the gaps to the inspection and moves the case to disposed.
func (w Writer) CreateReceipt(ctx context.Context, input api.NewReceipt) (*api.Receipt, error) {
	lockedCase, err := w.lockCase(ctx, input.CaseID)
	if err != nil {
		return nil, err
	}
	tagNos, tagError := normalizeEarTags("tagNos", input.TagNos)
	if err := cmp.Or(
		w.Actor.RequireRole(api.RolePlant),
		requireVersion(lockedCase, lockedCase.Version, input.Version),
		tagError,
	); err != nil {
		return nil, err
	}
	if !canTransition(lockedCase.Status, api.CaseStatusDisposed) {
		return nil, newInvalidTransition(lockedCase, api.CaseStatusDisposed)
	}

	if _, err := w.Tx.Exec(ctx, `
		INSERT INTO receipts (id, case_id, plant_id, received_head, received_weight_kg, tag_nos, tags_matched,
		                      disposal_method, disposed_at, by_user_id)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
		input.ID, input.CaseID, lockedCase.PlantID, input.ReceivedHead, input.ReceivedWeightKg,
		tagNos, countMatchingTags(lockedCase, tagNos), input.DisposalMethod, w.ResolveTime(input.DisposedAt),
		w.Actor.UserID); err != nil {
		return nil, fmt.Errorf("insert receipt: %w", err)
	}
	collected := verification.Load{Head: lockedCase.Inspection.Head, WeightKg: lockedCase.Inspection.WeightKg, TagNos: listValidTagNos(lockedCase)}
	received := verification.Load{Head: input.ReceivedHead, WeightKg: input.ReceivedWeightKg, TagNos: tagNos}
	if err := w.getChecker().CheckReceipt(ctx, input.CaseID, collected, received); err != nil {
		return nil, err
	}
	if err := w.applyEvent(ctx, input.CaseID, w.newEvent(lockedCase, api.CaseStatusDisposed, input.DisposedAt)); err != nil {
		return nil, err
	}
	updatedCase, err := w.getCase(ctx, input.CaseID)
	return updatedCase.Receipt, err
}

func countMatchingTags(c api.Case, sortedTagNos []string) int {
	matchCount := 0
	for _, tagNo := range listValidTagNos(c) {
		if _, isReceived := slices.BinarySearch(sortedTagNos, tagNo); isReceived {
			matchCount++
		}
	}
	return matchCount
}
