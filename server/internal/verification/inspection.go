package verification

import (
	"cmp"
	"context"
	"math"
	"strconv"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
)

type weightRange struct{ minKgPerHead, maxKgPerHead float64 }

// The ranges are inclusive, and run from a stillborn animal to well above the heaviest breed.
var weightRangeBySpecies = map[api.Species]weightRange{
	api.SpeciesPig:     {0.2, 500},
	api.SpeciesCattle:  {8, 1500},
	api.SpeciesSheep:   {0.5, 200},
	api.SpeciesPoultry: {0.02, 25},
	api.SpeciesOther:   {0.01, 2000},
}

// CheckInspection runs on an inspection that is new, has other figures, or has begun to count.
func (c Checker) CheckInspection(ctx context.Context, inspected api.Case, inspection api.Inspection) error {
	switch {
	case !inspection.IsLate:
		return cmp.Or(c.checkWeightPerHead(ctx, inspected), c.checkSizeGroups(ctx, inspected))
	case inspected.Status == api.CaseStatusCancelled:
		return c.CheckCancellation(ctx, inspected.ID)
	// A late inspection can show more animals than were collected.
	case inspected.Status.WasDelivered():
		return Enqueue(ctx, c.Tx, inspected.ID, c.Now)
	default:
		return nil
	}
}

// checkWeightPerHead lets only a correction before Collect resolve the anomaly, while the animals can be weighed again.
func (c Checker) checkWeightPerHead(ctx context.Context, inspected api.Case) error {
	openCount, resolvedCount := 0, 0
	for _, stored := range inspected.Anomalies {
		switch {
		case stored.Type != api.AnomalyTypeImplausibleWeight:
		case stored.Resolved:
			resolvedCount++
		default:
			openCount++
		}
	}
	result := anomaly.CheckResult{Type: api.AnomalyTypeImplausibleWeight}
	if inspection := inspected.Inspection; !isWeightPlausible(inspection.Species, inspection.Head, inspection.WeightKg) {
		limits := weightRangeBySpecies[inspection.Species]
		// With the count in the key, a decision on one weight does not cover the next.
		result.Findings = []anomaly.Finding{{CauseKey: strconv.Itoa(resolvedCount), Figures: api.AnomalyFigures{
			Species: &inspection.Species, InspectedHead: &inspection.Head, InspectedWeightKg: &inspection.WeightKg,
			MinKgPerHead: &limits.minKgPerHead, MaxKgPerHead: &limits.maxKgPerHead,
		}}}
	} else if openCount == 0 || inspected.Status.WasCollected() {
		return nil
	}
	_, err := anomaly.ApplyChecks(ctx, c.Tx, inspected.ID, c.Now, result)
	return err
}

// isWeightPlausible compares whole hundredths of a kilogram, because binary fractions misjudge a weight at a limit.
func isWeightPlausible(species api.Species, head int, weightKg float64) bool {
	limits, weight := weightRangeBySpecies[species], math.Round(weightKg*100)
	return weight >= math.Round(limits.minKgPerHead*100)*float64(head) && weight <= math.Round(limits.maxKgPerHead*100)*float64(head)
}
