package verification

import (
	"testing"

	"clearherd/server/internal/api"

	"github.com/stretchr/testify/assert"
)

var inspectionOfThree = []collectorInspection{{Head: 3, ReceivedAt: getTime(0)}}

func listViolatedTypes(animals inspectedAnimals, minute float64) (types []api.AnomalyType) {
	for _, result := range checkInspectedAnimals(animals, getTime(minute)) {
		if len(result.Findings) > 0 {
			types = append(types, result.Type)
		}
	}
	return types
}

func TestFollowUpsMustDeliverEveryHeadOfACancelledCase(t *testing.T) {
	t.Parallel()
	for head, expected := range map[int][]api.AnomalyType{3: nil, 2: {api.AnomalyTypeCancelledAfterInspection}} {
		animals := inspectedAnimals{Status: api.CaseStatusCancelled, DeliveredFollowUpHead: head, Inspections: inspectionOfThree}

		assert.Equal(t, expected, listViolatedTypes(animals, 0), head)
	}
}

func TestInspectedAnimalsMayWait24Hours(t *testing.T) {
	t.Parallel()
	for minute, expected := range map[float64][]api.AnomalyType{24 * 60: nil, 24*60 + 1: {api.AnomalyTypeUncollectedLoad}} {
		animals := inspectedAnimals{Status: api.CaseStatusOnSite, Inspections: inspectionOfThree}

		assert.Equal(t, expected, listViolatedTypes(animals, minute), minute)
	}
}

func TestSuccessorMustCollectEveryHeadThatNoFollowUpDelivers(t *testing.T) {
	t.Parallel()
	for head, expected := range map[int][]api.AnomalyType{2: nil, 1: {api.AnomalyTypeUncollectedLoad}} {
		animals := inspectedAnimals{Status: api.CaseStatusDisposed, CollectedHead: head, DeliveredFollowUpHead: 1, Inspections: inspectionOfThree}

		assert.Equal(t, expected, listViolatedTypes(animals, 0), head)
	}
}

func TestOriginalLeavesItsWaitingAnimalsToItsFollowUp(t *testing.T) {
	t.Parallel()
	for isFollowedUp, expected := range map[bool][]api.AnomalyType{true: nil, false: {api.AnomalyTypeUncollectedLoad}} {
		animals := inspectedAnimals{Status: api.CaseStatusOnSite, IsFollowedUp: isFollowedUp, Inspections: inspectionOfThree}

		assert.Equal(t, expected, listViolatedTypes(animals, 48*60), isFollowedUp)
	}
}
