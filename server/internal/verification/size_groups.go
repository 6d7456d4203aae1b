package verification

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/sizeclass"
)

// checkSizeGroups finds each group of the inspection whose average weight is outside its class.
func (c Checker) checkSizeGroups(ctx context.Context, inspected api.Case) error {
	groups := inspected.Inspection.ListGroups()
	wasRaised := slices.ContainsFunc(inspected.Anomalies, func(a api.Anomaly) bool { return a.Type == api.AnomalyTypeSizeClassMismatch })
	if len(groups) == 0 && !wasRaised {
		return nil
	}
	classesByID, err := sizeclass.GetForGroups(ctx, c.Tx, groups)
	if err != nil {
		return err
	}
	var findings []anomaly.Finding
	for _, group := range groups {
		if class := classesByID[group.SizeClassID]; !sizeclass.IsAverageInClass(class, group.Head, group.WeightKg) {
			findings = append(findings, anomaly.Finding{
				Type: api.AnomalyTypeSizeClassMismatch,
				// With the quantities in the key, a decision on one split does not cover the next.
				CauseKey: fmt.Sprint(class.ID, " ", group.Head, " ", group.WeightKg),
				Figures:  api.AnomalyFigures{Group: &group, Species: &class.Species, MinKgPerHead: &class.MinWeightKg, MaxKgPerHead: class.MaxWeightKg},
			})
		}
	}
	return c.applyCorrectableCheck(ctx, inspected.ID, inspected.Status, api.AnomalyTypeSizeClassMismatch, findings)
}

// applyCorrectableCheck stores findings, which are all those of anomalyType on a case with status, as one cause. Before
// Collect the collector is still at the site, so an anomaly that is no longer found is resolved.
func (c Checker) applyCorrectableCheck(ctx context.Context, caseID uuid.UUID, status api.CaseStatus, anomalyType api.AnomalyType, findings []anomaly.Finding) error {
	findings = anomaly.ShareCause(uuid.NewSHA1(caseID, []byte(anomalyType)), findings...)
	if status.WasCollected() {
		return c.storeFindings(ctx, caseID, findings...)
	}
	_, err := anomaly.ApplyChecks(ctx, c.Tx, caseID, c.Now, anomaly.CheckResult{Type: anomalyType, Findings: findings})
	return err
}
