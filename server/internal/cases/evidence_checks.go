package cases

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
)

// Each check here runs after its write is stored, under the case's lock.

// checkInspection runs on a new inspection. c is the case with it.
func (w Writer) checkInspection(ctx context.Context, c api.Case, inspection api.Inspection) error {
	if inspection.IsLate {
		return w.checkIfCancelled(ctx, c)
	}
	return w.checkWeightPerHead(ctx, c)
}

// checkInspectionEdit runs on an edited inspection. c is the case with the edit.
func (w Writer) checkInspectionEdit(ctx context.Context, c api.Case, before, after api.Inspection) error {
	edits := anomaly.ListInspectionEdits(before, after)
	if len(edits) == 0 {
		return nil
	}
	if !after.IsLate {
		if err := w.storeEditsAfterCollection(ctx, getHeader(c), edits...); err != nil {
			return err
		}
	}
	return w.checkInspection(ctx, c, after)
}

func (w Writer) storeEditsAfterCollection(ctx context.Context, header Header, edits ...anomaly.Finding) error {
	if !wasCollected(header.Status) {
		return nil
	}
	return anomaly.Store(ctx, w.Tx, header.ID, w.Now, edits...)
}

// checkWeightPerHead lets only a correction before Collect resolve the anomaly, while the animals can be weighed again.
func (w Writer) checkWeightPerHead(ctx context.Context, c api.Case) error {
	resolvedCount := 0
	for _, stored := range c.Anomalies {
		if stored.Type == api.AnomalyTypeImplausibleWeight && stored.Resolved {
			resolvedCount++
		}
	}
	result := anomaly.CheckWeightPerHead(*c.Inspection, resolvedCount)
	if !result.IsViolated && wasCollected(c.Status) {
		return nil
	}
	_, err := anomaly.ApplyCheck(ctx, w.Tx, c.ID, w.Now, result)
	return err
}

func (w Writer) checkIfCancelled(ctx context.Context, c api.Case) error {
	if c.Status != api.CaseStatusCancelled {
		return nil
	}
	return w.checkCancellation(ctx, c)
}

// checkCancellation raises or resolves cancelled_after_inspection on a cancelled case.
func (w Writer) checkCancellation(ctx context.Context, c api.Case) error {
	inspection := c.Inspection
	if inspection == nil && len(c.LateInspections) > 0 {
		inspection = &c.LateInspections[len(c.LateInspections)-1]
	}
	if inspection == nil {
		return nil
	}
	isCarriedByFollowUp, err := database.SelectValue[bool](ctx, w.Tx, `
		SELECT EXISTS (SELECT FROM cases c JOIN inspections i ON i.case_id = c.id AND NOT i.is_late WHERE c.original_case_id = $1)`, c.ID)
	if err != nil {
		return fmt.Errorf("read follow-up of case %s: %w", c.ID, err)
	}
	_, err = anomaly.ApplyCheck(ctx, w.Tx, c.ID, w.Now, anomaly.CheckCancellation(*inspection, isCarriedByFollowUp))
	return err
}

// checkFormerlyLateEvidence checks the records that have just begun to count on a case, since a late record passes no check.
func (w Writer) checkFormerlyLateEvidence(ctx context.Context, caseID uuid.UUID, recordIDs []uuid.UUID) error {
	c, err := w.getCase(ctx, caseID)
	if err != nil {
		return err
	}
	for _, photo := range c.Photos {
		if !slices.Contains(recordIDs, photo.ID) {
			continue
		}
		if err := w.checkPhoto(ctx, photo); err != nil {
			return err
		}
	}
	if c.Inspection == nil || !slices.Contains(recordIDs, c.Inspection.ID) {
		return nil
	}
	return w.checkWeightPerHead(ctx, c)
}
