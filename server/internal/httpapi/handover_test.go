package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func reassign(server *apitest.Server, c api.Case, collector *apitest.Client) api.Case {
	return apitest.Decode[api.Case](server.Dispatcher.Send(server.BuildReassignment(c).With(apitest.Fields{"collectorId": collector.Username})))
}

func createCaseWithEvidence(server *apitest.Server) api.Case {
	return server.AddEvidence(server.CreateCase(api.CaseStatusOnSite))
}

// createReassignedCase returns a case that went to the second collector after the first had arrived.
func createReassignedCase(server *apitest.Server) api.Case {
	return reassign(server, server.CreateCase(api.CaseStatusOnSite), server.SecondCollector)
}

// createCaseInspectedTwice returns a reassigned case with the second collector's evidence, and the first one's as late.
func createCaseInspectedTwice(server *apitest.Server) api.Case {
	return server.AddEvidence(server.AddEvidenceAs(server.SecondCollector, createReassignedCase(server)))
}

func moveAs(server *apitest.Server, collector *apitest.Client, c api.Case, statuses ...api.CaseStatus) api.Case {
	for _, status := range statuses {
		c = apitest.Decode[api.Case](collector.Send(server.BuildTransition(c, status)))
	}
	return c
}

func listCountedTags(c api.Case) []api.EarTag {
	return slices.DeleteFunc(slices.Clone(c.EarTags), func(tag api.EarTag) bool { return tag.IsLate || tag.VoidReason != nil })
}

func listCountedTagNos(c api.Case) []string {
	return apitest.Map(listCountedTags(c), func(tag api.EarTag) string { return tag.TagNo })
}

// listCountedAuthors returns the author of the inspection, and of each tag that counts.
func listCountedAuthors(c api.Case) []string {
	return append([]string{c.Inspection.By.ID}, apitest.Map(listCountedTags(c), func(tag api.EarTag) string { return tag.By.ID })...)
}

func buildDistantArrival(server *apitest.Server, c api.Case) apitest.Request {
	return server.BuildTransition(c, api.CaseStatusOnSite).With(apitest.Fields{"lat": 30.2})
}

func TestNewCollectorCannotCollectWithoutArriving(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := reassign(server, createCaseWithEvidence(server), server.SecondCollector)

	actual := server.SecondCollector.Send(server.BuildTransition(c, api.CaseStatusCollected)).
		RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeCollectRequirementsMissing)

	assert.Equal(t, []api.CollectRequirement{api.CollectRequirementArrival}, actual.MissingRequirements)
}

func TestNewCollectorsArrivalIsAnEventWithoutACollector(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := getLastEvent(moveAs(server, server.SecondCollector, createReassignedCase(server), api.CaseStatusOnSite))

	assert.Equal(t, []api.CaseStatus{api.CaseStatusOnSite, api.CaseStatusOnSite}, []api.CaseStatus{*actual.FromStatus, actual.ToStatus})
	assert.Nil(t, actual.CollectorID)
}

func TestNewCollectorsDistantArrivalRequiresAReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.SecondCollector.Send(buildDistantArrival(server, createReassignedCase(server))).
		RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeReasonRequired)
}

func TestEachCollectorsDistantArrivalHasItsOwnNote(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reason := apitest.Fields{"reason": "The pin is wrong"}
	c := apitest.Decode[api.Case](server.Collector.Send(buildDistantArrival(server, server.CreateCase(api.CaseStatusAssigned)).With(reason)))
	c = reassign(server, c, server.SecondCollector)

	actual := apitest.Decode[api.Case](server.SecondCollector.Send(buildDistantArrival(server, c).With(reason)))

	assert.Len(t, actual.Anomalies, 2)
}

func TestLedgerHasTheNewCollectorsArrival(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := createReassignedCase(server)
	server.Clock.Advance(time.Hour)
	moveAs(server, server.SecondCollector, c, api.CaseStatusOnSite)

	actual := readLedger(t, exportWorkbook(t, server.Dispatcher, api.LanguageEn))

	assert.Contains(t, actual[0]["Arrived at"], "11:00")
}

func TestPlaybackHasTheNewCollectorsArrivalAsAStop(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := moveAs(server, server.SecondCollector, createReassignedCase(server), api.CaseStatusOnSite)
	server.SecondCollector.MustSend(apitest.BuildUpload(buildParkedPoints(-2, 0, 0)...).With(apitest.Fields{"vehicleId": "second-vehicle"}))
	playback := apitest.BuildPlayback(getTimeAtMinute(-2), getTimeAtMinute(0))
	playback.Path = strings.Replace(playback.Path, "=vehicle", "="+*c.VehicleID, 1)

	actual := apitest.Decode[api.Track](server.Dispatcher.Send(playback))

	assert.Equal(t, []api.StopKind{api.StopKindCase}, getStopKinds(actual))
}

func TestCaseThatComesBackIsCollectedOnTheEarlierArrivalAndLateEvidence(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	c := reassign(server, server.AddEvidence(createReassignedCase(server)), server.Collector)

	server.Collector.Send(server.BuildTransition(c, api.CaseStatusCollected)).RequireSuccess()
}

func TestCaseThatComesBackReservesItsLateTags(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := createReassignedCase(server)
	addTag(server, c, sharedTagNo)

	reassign(server, c, server.Collector)

	server.Collector.Send(buildSharedTag(server, server.CreateCase(api.CaseStatusOnSite))).
		RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeTagDuplicate)
}

func TestLateTagThatAnotherCaseHoldsStaysLateAndIsLogged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := createReassignedCase(server)
	addTag(server, c, sharedTagNo)
	createTaggedCase(server, sharedTagNo)

	actual := reassign(server, c, server.Collector)

	assert.Empty(t, listCountedTags(actual))
	assert.Contains(t, getAnomalyFigures(actual), api.AnomalyTypeTagDuplicate)
}

func TestLateTagThatAnotherCaseIsReservingStaysLate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c, otherCase := createReassignedCase(server), server.CreateCase(api.CaseStatusOnSite)
	addTag(server, c, sharedTagNo)
	release := server.LockTable("idempotency_keys")
	scan := server.Collector.StartSending(buildSharedTag(server, otherCase).WithNewIdempotencyKey())
	server.WaitForBlockedTransactions(1)
	reassignment := server.Dispatcher.StartSending(server.BuildReassignment(c).With(apitest.Fields{"collectorId": "collector"}))
	server.WaitForBlockedTransactions(2)

	release()

	(<-scan).RequireSuccess()
	assert.Empty(t, listCountedTags(apitest.Decode[api.Case](<-reassignment)))
}

func TestReturningCollectorsInspectionAndTagsReplaceTheOthers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := reassign(server, createCaseInspectedTwice(server), server.Collector)

	assert.Equal(t, []string{"collector", "collector"}, listCountedAuthors(actual))
}

func TestReplacedInspectionAndTagsCountAgainWhenTheCaseGoesBack(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := reassign(server, createCaseInspectedTwice(server), server.Collector)

	actual := reassign(server, c, server.SecondCollector)

	assert.Equal(t, []string{"second-collector", "second-collector"}, listCountedAuthors(actual))
}

func TestCaseThatComesBackWithoutLateEvidenceKeepsTheOtherCollectors(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := reassign(server, server.AddEvidenceAs(server.SecondCollector, createReassignedCase(server)), server.Collector)

	assert.Equal(t, []string{"second-collector", "second-collector"}, listCountedAuthors(actual))
}

func TestCaseThatComesBackAfterAFollowUpCountsNoLateEvidence(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.AddEvidence(createReassignedCase(server))
	createFollowUp(server, server.Collector, c)

	actual := reassign(server, c, server.Collector)

	assert.Nil(t, actual.Inspection)
	assert.Empty(t, listCountedTags(actual))
}

func TestCaseThatComesBackCountsTheLateCorrection(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := reassign(server, createCaseWithEvidence(server), server.SecondCollector)
	correctInspection(server.Collector, c, apitest.Fields{"weightKg": 480})

	actual := reassign(server, c, server.Collector)

	assert.Equal(t, 480.0, actual.Inspection.WeightKg)
	assert.Equal(t, listCountedTagNos(c), listCountedTagNos(actual))
}

func TestEditOfTheFirstRecordReachesItsCorrectionOnceThatCounts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := reassign(server, createCaseWithEvidence(server), server.SecondCollector)
	correctInspection(server.Collector, c, apitest.Fields{"weightKg": 480})
	reassign(server, c, server.Collector)

	expected := correctInspection(server.Collector, c, apitest.Fields{"cause": "Heat"})

	assert.Equal(t, &expected, server.ReloadCase(c).Inspection)
	assert.Equal(t, 480.0, expected.WeightKg)
}

func TestCaseThatComesBackAppliesTheLateVoiding(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := reassign(server, createCaseWithEvidence(server), server.SecondCollector)
	server.Collector.MustSend(server.BuildVoiding("/eartags", c.EarTags[0].ID))
	addTag(server, c, sharedTagNo)

	actual := reassign(server, c, server.Collector)

	assert.Equal(t, []string{sharedTagNo}, listCountedTagNos(actual))
}

func TestLateInspectionIsCheckedWhenItCountsAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := createReassignedCase(server)
	server.Collector.MustSend(server.BuildInspection(c).With(apitest.Fields{"weightKg": 5000}))
	require.Empty(t, server.ReloadCase(c).Anomalies)

	actual := reassign(server, c, server.Collector)

	assert.Contains(t, getAnomalyFigures(actual), api.AnomalyTypeImplausibleWeight)
}
