package anomaly

import (
	"fmt"
	"math"
	"slices"
	"strconv"

	"github.com/google/uuid"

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

// CheckWeightPerHead checks an inspection's weight against its species and head count. A resolved anomaly is final,
// so resolvedCount, the case's resolved anomalies of this type, makes a later violation a new cause.
func CheckWeightPerHead(inspection api.Inspection, resolvedCount int) CheckResult {
	limits := weightRangeBySpecies[inspection.Species]
	return CheckResult{
		IsViolated: !isWeightPlausible(inspection.Species, inspection.Head, inspection.WeightKg),
		Finding: Finding{
			Type:     api.AnomalyTypeImplausibleWeight,
			CauseKey: strconv.Itoa(resolvedCount),
			Figures: api.AnomalyFigures{
				Species: &inspection.Species, InspectedHead: &inspection.Head, InspectedWeightKg: &inspection.WeightKg,
				MinKgPerHead: &limits.minKgPerHead, MaxKgPerHead: &limits.maxKgPerHead,
			},
		},
	}
}

// isWeightPlausible compares whole hundredths of a kilogram, because binary fractions misjudge a weight at a limit.
func isWeightPlausible(species api.Species, head int, weightKg float64) bool {
	limits, weight := weightRangeBySpecies[species], math.Round(weightKg*100)
	return weight >= math.Round(limits.minKgPerHead*100)*float64(head) && weight <= math.Round(limits.maxKgPerHead*100)*float64(head)
}

// CheckReceiptTags compares the tags that the plant re-scanned with those that were collected.
func CheckReceiptTags(collectedTagNos, rescannedTagNos []string) []Finding {
	missing, extra := subtractTagNos(collectedTagNos, rescannedTagNos), subtractTagNos(rescannedTagNos, collectedTagNos)
	if len(missing) == 0 && len(extra) == 0 {
		return nil
	}
	return []Finding{{Type: api.AnomalyTypeTagMismatch, Figures: api.AnomalyFigures{MissingTagNos: &missing, ExtraTagNos: &extra}}}
}

// subtractTagNos returns the sorted numbers of tagNos that excludedTagNos lacks, and never nil.
func subtractTagNos(tagNos, excludedTagNos []string) []string {
	difference := []string{}
	for _, tagNo := range tagNos {
		if !slices.Contains(excludedTagNos, tagNo) {
			difference = append(difference, tagNo)
		}
	}
	slices.Sort(difference)
	return difference
}

// ListInspectionEdits returns one finding for each of species, head and weight that differs between two versions.
func ListInspectionEdits(before, after api.Inspection) []Finding {
	var findings []Finding
	compareField := func(field api.EditedField, previousValue, newValue string) {
		if previousValue != newValue {
			findings = append(findings, newEdit(fmt.Sprintf("%s:%d", field, after.Version), field, &previousValue, &newValue))
		}
	}
	compareField(api.EditedFieldSpecies, string(before.Species), string(after.Species))
	compareField(api.EditedFieldHead, strconv.Itoa(before.Head), strconv.Itoa(after.Head))
	compareField(api.EditedFieldWeightKg, formatWeightKg(before.WeightKg), formatWeightKg(after.WeightKg))
	return findings
}

func formatWeightKg(weightKg float64) string {
	return strconv.FormatFloat(weightKg, 'f', -1, 64)
}

// NewAddedTag returns the finding for a tag that was added after Collect.
func NewAddedTag(tagID uuid.UUID, tagNo string) Finding {
	return newEdit("added:"+tagID.String(), api.EditedFieldEarTags, nil, &tagNo)
}

// NewVoidedTag returns the finding for a tag that was voided after Collect.
func NewVoidedTag(tagID uuid.UUID, tagNo string) Finding {
	return newEdit("voided:"+tagID.String(), api.EditedFieldEarTags, &tagNo, nil)
}

func newEdit(causeKey string, field api.EditedField, previousValue, newValue *string) Finding {
	return Finding{
		Type:     api.AnomalyTypeEditedAfterCollection,
		CauseKey: causeKey,
		Figures:  api.AnomalyFigures{EditedField: &field, PreviousValue: previousValue, NewValue: newValue},
	}
}

// CheckCancellation checks that the animals inspected on a cancelled case go on to the plant in a follow-up case.
func CheckCancellation(inspection api.Inspection, isCarriedByFollowUp bool) CheckResult {
	return CheckResult{
		IsViolated: !isCarriedByFollowUp,
		Finding: Finding{
			Type:    api.AnomalyTypeCancelledAfterInspection,
			Figures: api.AnomalyFigures{InspectedHead: &inspection.Head, InspectedWeightKg: &inspection.WeightKg},
		},
	}
}

// NewUnreadablePhoto returns the finding for a photo whose file does not decode.
func NewUnreadablePhoto(photoID uuid.UUID) Finding {
	return Finding{Type: api.AnomalyTypePhotoUnreadable, CauseKey: photoID.String(), Figures: api.AnomalyFigures{PhotoID: &photoID}}
}

// NewMockedArrival returns the finding for a collector's arrival at a position that the phone reported as mocked.
func NewMockedArrival(collectorID string) Finding {
	finding := NewMockedLocation(api.MockedStepArrival, 1)
	finding.CauseKey += ":" + collectorID
	return finding
}

// NewMockedLocation returns the finding for a step with mockedPointCount positions that the phone reported as mocked.
func NewMockedLocation(step api.MockedStep, mockedPointCount int) Finding {
	return Finding{
		Type:     api.AnomalyTypeMockLocation,
		CauseKey: string(step),
		Figures:  api.AnomalyFigures{MockedStep: &step, MockedPointCount: &mockedPointCount},
	}
}
