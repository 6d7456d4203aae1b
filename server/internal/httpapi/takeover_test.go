package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

// listDuplicateCollections returns the other case number of each duplicate_collection that the case has now.
func listDuplicateCollections(server *apitest.Server, c api.Case) (caseNos []string) {
	for _, anomaly := range server.ReloadCase(c).Anomalies {
		if anomaly.Type == api.AnomalyTypeDuplicateCollection {
			caseNos = append(caseNos, *anomaly.OtherCaseNo)
		}
	}
	return caseNos
}

func assertDuplicateCollections(t *testing.T, server *apitest.Server, first, second api.Case) {
	t.Helper()
	assert.Equal(t, []string{second.CaseNo}, listDuplicateCollections(server, first))
	assert.Equal(t, []string{first.CaseNo}, listDuplicateCollections(server, second))
}

func collectAsSecondCollector(server *apitest.Server, c api.Case) api.Case {
	return moveAs(server, server.SecondCollector, c, api.CaseStatusOnSite, api.CaseStatusCollected)
}

func TestEvidenceThatAFollowUpTookNoLongerCountsOnTheOriginal(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := reassign(server, createCaseWithEvidence(server), server.SecondCollector)

	createFollowUp(server, server.Collector, original)

	actual := server.SecondCollector.Send(server.BuildTransition(original, api.CaseStatusCollected)).
		RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeCollectRequirementsMissing)
	assert.Len(t, actual.MissingRequirements, 6)
}

func TestFollowUpLeavesTheNewCollectorsEvidence(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := createCaseInspectedTwice(server)

	followUp := createFollowUp(server, server.Collector, original)

	assert.Equal(t, []string{"collector", "collector"}, listCountedAuthors(followUp))
	assert.Equal(t, []string{"second-collector", "second-collector"}, listCountedAuthors(server.ReloadCase(original)))
}

func TestFollowUpTakesAPredecessorsEvidenceThatCounted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := server.MoveCase(reassign(server, createCaseWithEvidence(server), server.SecondCollector), api.CaseStatusCancelled)

	actual := collectFollowUp(server, server.SecondCollector, original)

	assert.Equal(t, []string{"collector", "collector"}, listCountedAuthors(actual))
}

func TestFollowUpOfACollectorWhoTaggedEveryHeadLeavesThePredecessorsTags(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := server.MoveCase(reassign(server, createCaseWithEvidence(server), server.SecondCollector), api.CaseStatusCancelled)
	server.AddEvidenceAs(server.SecondCollector, original)

	actual := collectFollowUp(server, server.SecondCollector, original)

	assert.Equal(t, []string{"second-collector", "second-collector"}, listCountedAuthors(actual))
}

func TestFollowUpIgnoresTheNewCollectorsEditAndVoiding(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := reassign(server, createCaseWithEvidence(server), server.SecondCollector)
	correctInspection(server.SecondCollector, original, apitest.Fields{"head": 4})
	server.SecondCollector.MustSend(server.BuildVoiding("/eartags", original.EarTags[0].ID))
	server.SecondCollector.MustSend(server.BuildVoiding("/photos", findPhoto(original, api.PhotoKindSite).ID))

	actual := collectFollowUp(server, server.Collector, original)

	assert.Equal(t, 1, actual.Inspection.Head)
	assert.Equal(t, listCountedTagNos(original), listCountedTagNos(actual))
}

func TestFollowUpTakesTheLateCorrectionsAndVoidings(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := reassign(server, createCaseWithEvidence(server), server.SecondCollector)
	correctInspection(server.Collector, original, apitest.Fields{"weightKg": 480})
	server.Collector.MustSend(apitest.Patch("/disinfections", original.Disinfections[0].ID, apitest.Fields{"version": 1, "areaM2": 75}))
	server.Collector.MustSend(server.BuildVoiding("/eartags", original.EarTags[0].ID))

	actual := createFollowUp(server, server.Collector, original)

	assert.Equal(t, 480.0, actual.Inspection.WeightKg)
	assert.Equal(t, []float64{75}, apitest.Map(actual.Disinfections, func(record api.Disinfection) float64 { return record.AreaM2 }))
	assert.Empty(t, actual.EarTags)
}

func TestFollowUpTakesAnEditMadeAfterTheCaseCameBack(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := reassign(server, reassign(server, createCaseWithEvidence(server), server.SecondCollector), server.Collector)
	correctInspection(server.Collector, original, apitest.Fields{"weightKg": 480})

	actual := createFollowUp(server, server.Collector, original)

	assert.Equal(t, 480.0, actual.Inspection.WeightKg)
}

func TestFollowUpsEvidenceKeepsItsTimesAfterAMonth(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := server.MoveCase(createCaseWithEvidence(server), api.CaseStatusCancelled)
	server.Clock.Advance(31 * day)

	actual := createFollowUp(server, server.NewClient("collector"), original)

	assert.WithinDuration(t, apitest.StartTime, actual.EarTags[0].ScannedAt, 0)
	assert.WithinDuration(t, apitest.StartTime, actual.Inspection.At, 0)
}

func TestCollectedOriginalKeepsItsInspectionAndIsReceived(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := collectAsSecondCollector(server, reassign(server, createCaseWithEvidence(server), server.SecondCollector))
	createFollowUp(server, server.Collector, original)

	actual := server.MoveCase(moveAs(server, server.SecondCollector, original, api.CaseStatusDelivered), api.CaseStatusDisposed)

	assert.Equal(t, []string{"collector"}, listCountedAuthors(actual))
}

func TestFollowUpCollectedAfterTheOriginalWasDisposedRaisesDuplicateCollectionOnBoth(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := collectAsSecondCollector(server, createCaseInspectedTwice(server))
	server.MoveCase(moveAs(server, server.SecondCollector, original, api.CaseStatusDelivered), api.CaseStatusDisposed)

	followUp := collectFollowUp(server, server.Collector, original)

	assertDuplicateCollections(t, server, original, followUp)
}

func TestOriginalCollectedAfterItsFollowUpRaisesDuplicateCollectionOnBoth(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := createCaseInspectedTwice(server)
	followUp := collectFollowUp(server, server.Collector, original)

	collectAsSecondCollector(server, original)

	assertDuplicateCollections(t, server, original, followUp)
}

func TestTwoCollectedFollowUpsRaiseDuplicateCollectionOnBoth(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := server.MoveCase(createCaseInspectedTwice(server), api.CaseStatusCancelled)

	first, second := collectFollowUp(server, server.Collector, original), collectFollowUp(server, server.SecondCollector, original)

	assertDuplicateCollections(t, server, first, second)
}

func TestOriginalAndFollowUpCollectedAtOnceRaiseDuplicateCollectionOnBoth(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := moveAs(server, server.SecondCollector, createCaseInspectedTwice(server), api.CaseStatusOnSite)
	followUp := arriveAtFollowUp(server, server.Collector, original)
	release := server.LockTable("case_events")
	first := server.Collector.StartSending(server.BuildTransition(followUp, api.CaseStatusCollected))
	second := server.SecondCollector.StartSending(server.BuildTransition(original, api.CaseStatusCollected))
	server.WaitForBlockedTransactions(2)

	release()

	assertDuplicateCollections(t, server, apitest.Decode[api.Case](<-first), apitest.Decode[api.Case](<-second))
}
