package verification

import (
	"context"
	"math"
	"slices"

	"github.com/google/uuid"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
)

// A gap of exactly this is within the rule.
const maxWeightGapPercent = 10

// Load is what one party counted and weighed of a case.
type Load struct {
	Head     int
	WeightKg float64
	TagNos   []string
}

// CheckReceipt compares what the plant received with what was collected. It also queues the case, so that the receipt's
// transaction never shows it as verified.
func (c Checker) CheckReceipt(ctx context.Context, caseID uuid.UUID, collected, received Load) error {
	if err := c.storeFindings(ctx, caseID, anomaly.ShareCause(uuid.New(), compareLoads(collected, received)...)...); err != nil {
		return err
	}
	return Enqueue(ctx, c.Tx, caseID, c.Now)
}

func compareLoads(collected, received Load) (findings []anomaly.Finding) {
	if hasWeightGap(collected.WeightKg, received.WeightKg) {
		findings = append(findings, anomaly.Finding{
			Type:    api.AnomalyTypeWeightGap,
			Figures: api.AnomalyFigures{InspectedWeightKg: &collected.WeightKg, ReceivedWeightKg: &received.WeightKg},
		})
	}
	if received.Head != collected.Head {
		findings = append(findings, anomaly.Finding{
			Type:    api.AnomalyTypeHeadGap,
			Figures: api.AnomalyFigures{InspectedHead: &collected.Head, ReceivedHead: &received.Head},
		})
	}
	missing, extra := subtractTagNos(collected.TagNos, received.TagNos), subtractTagNos(received.TagNos, collected.TagNos)
	if len(missing) > 0 || len(extra) > 0 {
		findings = append(findings, anomaly.Finding{
			Type:    api.AnomalyTypeTagMismatch,
			Figures: api.AnomalyFigures{MissingTagNos: &missing, ExtraTagNos: &extra},
		})
	}
	return findings
}

// hasWeightGap compares whole hundredths of a kilogram, because binary fractions misjudge a gap of exactly 10%.
func hasWeightGap(inspectedKg, receivedKg float64) bool {
	inspected, received := math.Round(inspectedKg*100), math.Round(receivedKg*100)
	return math.Abs(received-inspected)*100 > inspected*maxWeightGapPercent
}

// subtractTagNos returns the sorted numbers of tagNos that excludedTagNos lacks, and never nil.
func subtractTagNos(tagNos, excludedTagNos []string) []string {
	difference := []string{}
	sortedExcludedTagNos := slices.Sorted(slices.Values(excludedTagNos))
	for _, tagNo := range tagNos {
		if _, isExcluded := slices.BinarySearch(sortedExcludedTagNos, tagNo); !isExcluded {
			difference = append(difference, tagNo)
		}
	}
	slices.Sort(difference)
	return difference
}
