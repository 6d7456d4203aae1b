package anomaly

import (
	"math"
	"time"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
)

// A value exactly at a limit is within the rule.
const (
	maxWeightGapPercent = 10
	maxTrackGap         = 10 * time.Minute
	// MaxTransitDuration is the longest time from collection to delivery.
	MaxTransitDuration = 24 * time.Hour
)

// CheckReceipt compares what the plant received with what the collector inspected.
func CheckReceipt(inspection api.Inspection, receivedHead int, receivedWeightKg float64) []Finding {
	var findings []Finding
	if hasWeightGap(inspection.WeightKg, receivedWeightKg) {
		findings = append(findings, Finding{
			Type:    api.AnomalyTypeWeightGap,
			Figures: api.AnomalyFigures{InspectedWeightKg: &inspection.WeightKg, ReceivedWeightKg: &receivedWeightKg},
		})
	}
	if receivedHead != inspection.Head {
		findings = append(findings, Finding{
			Type:    api.AnomalyTypeHeadGap,
			Figures: api.AnomalyFigures{InspectedHead: &inspection.Head, ReceivedHead: &receivedHead},
		})
	}
	return findings
}

// CheckDelivery checks how long a load was on the vehicle.
func CheckDelivery(collectedAt, deliveredAt time.Time) CheckResult {
	transitDuration := deliveredAt.Sub(collectedAt)
	return CheckResult{
		IsViolated: transitDuration > MaxTransitDuration,
		Finding: Finding{
			Type:    api.AnomalyTypeLateDelivery,
			Figures: api.AnomalyFigures{TransitMinutes: new(roundUpMinutes(transitDuration))},
		},
	}
}

// CheckUndeliveredLoad is CheckDelivery for a load that is still on the vehicle.
func CheckUndeliveredLoad(collectedAt, now time.Time) CheckResult {
	result := CheckDelivery(collectedAt, now)
	result.Figures.IsUndelivered = new(true)
	return result
}

// CheckTrackGap checks a trip's longest time without a track point.
func CheckTrackGap(startedAt, endedAt time.Time, vehiclePlate string) CheckResult {
	gapDuration := endedAt.Sub(startedAt)
	return CheckResult{
		IsViolated: gapDuration > maxTrackGap,
		Finding: Finding{
			Type:     api.AnomalyTypeRouteGap,
			CauseKey: "trip",
			Figures: api.AnomalyFigures{
				GapMinutes: new(roundUpMinutes(gapDuration)), GapStartedAt: new(startedAt.UTC()), GapEndedAt: new(endedAt.UTC()),
				VehiclePlate: &vehiclePlate,
			},
		},
	}
}

// NewDistantArrival returns the note for a collector's arrival away from the pin. distanceM is nil without a position.
func NewDistantArrival(collectorID string, distanceM *int, reason string) Finding {
	return Finding{
		Type:     api.AnomalyTypeRouteGap,
		CauseKey: "arrival:" + collectorID,
		Figures:  api.AnomalyFigures{ArrivalDistanceM: distanceM, ArrivalReason: &reason},
		IsNote:   true,
	}
}

// NewDuplicateTag returns the finding for an attempt to add a tag that otherCaseID holds.
func NewDuplicateTag(tagNo string, otherCaseID uuid.UUID) Finding {
	return Finding{
		Type:        api.AnomalyTypeTagDuplicate,
		CauseKey:    tagNo,
		Figures:     api.AnomalyFigures{TagNo: &tagNo},
		OtherCaseID: &otherCaseID,
	}
}

// NewDuplicateCollection returns the finding for a report that was also collected on otherCaseID.
func NewDuplicateCollection(otherCaseID uuid.UUID) Finding {
	return Finding{Type: api.AnomalyTypeDuplicateCollection, CauseKey: otherCaseID.String(), OtherCaseID: &otherCaseID}
}

// hasWeightGap compares whole hundredths of a kilogram, because binary fractions misjudge a gap of exactly 10%.
func hasWeightGap(inspectedKg, receivedKg float64) bool {
	inspected, received := math.Round(inspectedKg*100), math.Round(receivedKg*100)
	return math.Abs(received-inspected)*100 > inspected*maxWeightGapPercent
}

// roundUpMinutes keeps a duration that is just over a limit from being shown as the limit itself.
func roundUpMinutes(duration time.Duration) int {
	return int(math.Ceil(duration.Minutes()))
}
