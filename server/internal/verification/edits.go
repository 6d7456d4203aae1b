package verification

import (
	"context"
	"fmt"
	"slices"
	"strconv"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/sizeclass"
)

const lostEvidenceKey = "lost:"

// CheckInspectionEdit runs on an edited inspection.
func (c Checker) CheckInspectionEdit(ctx context.Context, edited api.Case, before, after api.Inspection) error {
	edits := listInspectionEdits(before, after)
	if len(edits) == 0 {
		return nil
	}
	if edited.Status.WasCollected() && !after.IsLate {
		if err := c.storeFindings(ctx, edited.ID, edits...); err != nil {
			return err
		}
	}
	return c.CheckInspection(ctx, edited, after)
}

// CheckTagChange runs on a tag that has been added to a case with status, or voided.
func (c Checker) CheckTagChange(ctx context.Context, status api.CaseStatus, tag api.EarTag) error {
	if tag.IsSpare {
		if err := c.CheckSpareTags(ctx, tag.CaseID, status); err != nil {
			return err
		}
	}
	switch {
	case !status.WasCollected():
		return nil
	case tag.VoidReason == nil:
		return c.storeFindings(ctx, tag.CaseID, newEdit("added:"+tag.ID.String(), api.EditedFieldEarTags, nil, &tag.TagNo))
	default:
		return c.storeFindings(ctx, tag.CaseID, newEdit("voided:"+tag.ID.String(), api.EditedFieldEarTags, &tag.TagNo, nil))
	}
}

// CheckTagRun runs on a run of spare tags that has been added to a case with status.
func (c Checker) CheckTagRun(ctx context.Context, status api.CaseStatus, run api.EarTagRun) error {
	if err := c.CheckSpareTags(ctx, run.CaseID, status); err != nil || !status.WasCollected() {
		return err
	}
	return c.storeFindings(ctx, run.CaseID, newEdit("added:"+run.ID.String(), api.EditedFieldEarTags, nil, new(run.FirstTagNo+"–"+run.LastTagNo)))
}

// listInspectionEdits returns one finding for each of species, head, weight and groups that differs between two versions.
func listInspectionEdits(before, after api.Inspection) []anomaly.Finding {
	var findings []anomaly.Finding
	compareField := func(field api.EditedField, previousValue, newValue string) {
		if previousValue != newValue {
			findings = append(findings, newEdit(fmt.Sprintf("%s:%d", field, after.Version), field, &previousValue, &newValue))
		}
	}
	compareField(api.EditedFieldSpecies, string(before.Species), string(after.Species))
	compareField(api.EditedFieldHead, strconv.Itoa(before.Head), strconv.Itoa(after.Head))
	compareField(api.EditedFieldWeightKg, formatWeightKg(before.WeightKg), formatWeightKg(after.WeightKg))
	if previousGroups, newGroups := before.ListGroups(), after.ListGroups(); !sizeclass.AreSameGroups(previousGroups, newGroups) {
		finding := newEdit(fmt.Sprintf("%s:%d", api.EditedFieldGroups, after.Version), api.EditedFieldGroups, nil, nil)
		finding.Figures.PreviousGroups, finding.Figures.NewGroups = &previousGroups, &newGroups
		findings = append(findings, finding)
	}
	return findings
}

func formatWeightKg(weightKg float64) string {
	return strconv.FormatFloat(weightKg, 'f', -1, 64)
}

func newEdit(causeKey string, field api.EditedField, previousValue, newValue *string) anomaly.Finding {
	return anomaly.Finding{
		Type:     api.AnomalyTypeEditedAfterCollection,
		CauseKey: causeKey,
		Figures:  api.AnomalyFigures{EditedField: &field, PreviousValue: previousValue, NewValue: newValue},
	}
}

// checkRequiredEvidence finds what Collect required and the case no longer has. A replacement is as good as the original.
func checkRequiredEvidence(f facts) (findings []anomaly.Finding) {
	for _, required := range []struct {
		step  api.CheckedStep
		field api.EditedField
	}{
		{api.CheckedStepCarcassPhoto, api.EditedFieldCarcassPhoto},
		{api.CheckedStepSitePhoto, api.EditedFieldSitePhoto},
		{api.CheckedStepDisinfection, api.EditedFieldSiteDisinfection},
	} {
		if !slices.ContainsFunc(f.listRecords(required.step), func(r record) bool { return !r.IsVoided }) {
			findings = append(findings, newEdit(lostEvidenceKey+string(required.field), required.field, nil, nil))
		}
	}
	return findings
}
