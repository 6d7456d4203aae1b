package verification

import (
	"cmp"
	"context"
	_ "embed"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
)

// Animals that a collector has inspected must reach a plant, on their own case or on a follow-up.

const maxCollectionDelay = 24 * time.Hour

//go:embed inspected_animals.sql
var inspectedAnimalsSQL string

type inspectedAnimals struct {
	Status api.CaseStatus
	// Inspections has the newest one of each collector, late or not.
	Inspections           []collectorInspection
	CollectedHead         int
	IsFollowedUp          bool
	DeliveredFollowUpHead int
	// IsReportedOnOriginal is true for a follow-up while its cancelled original says that the animals are missing.
	IsReportedOnOriginal bool
}

type collectorInspection struct {
	Head          int
	WeightKg      float64
	ReceivedAt    time.Time
	CollectorName string
	// IsByCollector is false for a collector who has lost the case to another.
	IsByCollector bool
}

func loadInspectedAnimals(ctx context.Context, db database.Querier, caseID uuid.UUID) (inspectedAnimals, error) {
	animals, err := database.SelectValue[inspectedAnimals](ctx, db, inspectedAnimalsSQL, caseID)
	if err != nil {
		return inspectedAnimals{}, fmt.Errorf("select inspections of case %s: %w", caseID, err)
	}
	return animals, nil
}

func checkInspectedAnimals(animals inspectedAnimals, now time.Time) []anomaly.CheckResult {
	cancelled := anomaly.CheckResult{Type: api.AnomalyTypeCancelledAfterInspection}
	uncollected := anomaly.CheckResult{Type: api.AnomalyTypeUncollectedLoad}
	inspections := animals.Inspections
	if animals.Status.WasCollected() {
		inspections = slices.DeleteFunc(slices.Clone(inspections), func(i collectorInspection) bool { return i.IsByCollector })
	}
	if len(inspections) == 0 {
		return []anomaly.CheckResult{cancelled, uncollected}
	}

	largest := slices.MaxFunc(inspections, func(a, b collectorInspection) int { return cmp.Compare(a.Head, b.Head) })
	figures := api.AnomalyFigures{InspectedHead: &largest.Head, InspectedWeightKg: &largest.WeightKg}
	switch {
	case animals.Status == api.CaseStatusCancelled:
		if largest.Head > animals.DeliveredFollowUpHead {
			cancelled.Findings = []anomaly.Finding{{Figures: figures}}
		}
	case animals.Status.WasCollected():
		if largest.Head > animals.CollectedHead+animals.DeliveredFollowUpHead {
			figures.StaffName, figures.CollectedHead = &largest.CollectorName, &animals.CollectedHead
			uncollected.Findings = newCauseFinding("", api.AnomalyCauseFewerCollected, figures)
		}
	case now.Sub(largest.ReceivedAt) > maxCollectionDelay && !animals.IsFollowedUp && !animals.IsReportedOnOriginal:
		uncollected.Findings = newCauseFinding("", api.AnomalyCauseNotCollected, figures)
	}
	return []anomaly.CheckResult{cancelled, uncollected}
}
