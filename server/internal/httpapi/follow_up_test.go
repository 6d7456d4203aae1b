package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func buildFollowUp(server *apitest.Server, original api.Case) apitest.Request {
	return server.BuildCase().With(apitest.Fields{"originalCaseId": original.ID})
}

func createFollowUp(server *apitest.Server, collector *apitest.Client, original api.Case) api.Case {
	return apitest.Decode[api.Case](collector.Send(buildFollowUp(server, original)))
}

func arriveAtFollowUp(server *apitest.Server, collector *apitest.Client, original api.Case) api.Case {
	c := createFollowUp(server, collector, original)
	assignment := server.BuildTransition(c, api.CaseStatusAssigned).With(apitest.Fields{"collectorId": collector.Username})
	return moveAs(server, collector, apitest.Decode[api.Case](collector.Send(assignment)), api.CaseStatusOnSite)
}

func collectFollowUp(server *apitest.Server, collector *apitest.Client, original api.Case) api.Case {
	return moveAs(server, collector, arriveAtFollowUp(server, collector, original), api.CaseStatusCollected)
}

func TestFollowUpAndOriginalNameEachOther(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := server.CreateCase(api.CaseStatusCancelled)

	followUp := apitest.Decode[api.Case](server.Collector.Send(buildFollowUp(server, original)))

	assert.Equal(t, &api.CaseLink{ID: original.ID, CaseNo: original.CaseNo, CreatedBy: new("dispatcher")}, followUp.OriginalCase)
	assert.Equal(t, &api.CaseLink{ID: followUp.ID, CaseNo: followUp.CaseNo, CreatedBy: new("collector")}, server.ReloadCase(original).FollowUpCase)
}

func TestFollowUpReachesThePlantOnTheOriginalsEvidence(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	originals := map[string]api.Case{
		"synced before the cancellation": server.MoveCase(createCaseWithEvidence(server), api.CaseStatusCancelled),
		"synced after the cancellation":  server.AddEvidence(server.CreateCase(api.CaseStatusCancelled)),
		"synced before the reassignment": reassign(server, createCaseWithEvidence(server), server.SecondCollector),
		"synced after the reassignment":  server.AddEvidence(createReassignedCase(server)),
		"given back":                     reassign(server, server.AddEvidence(createReassignedCase(server)), server.Collector),
	}

	for name, original := range originals {
		server.RunSubtest(name, func(t *testing.T, server *apitest.Server) {
			c := collectFollowUp(server, server.Collector, original)

			actual := server.MoveCase(server.MoveCase(c, api.CaseStatusDelivered), api.CaseStatusDisposed)

			assert.Equal(t, []string{original.EarTags[0].TagNo}, actual.Receipt.TagNos)
			assert.Empty(t, actual.Anomalies)
		})
	}
}

func TestFollowUpLogsATagThatAnotherCaseHasReserved(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := server.CreateCase(api.CaseStatusCancelled)
	server.Collector.MustSend(buildSharedTag(server, original))
	server.Collector.MustSend(buildSharedTag(server, server.CreateCase(api.CaseStatusOnSite)))

	actual := apitest.Decode[api.Case](server.Collector.Send(buildFollowUp(server, original)))

	assert.Empty(t, actual.EarTags)
	assert.Contains(t, getAnomalyFigures(actual), api.AnomalyTypeTagDuplicate)
}

func TestFollowUpRequiresAnOriginalThatWasTakenAway(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Collector.Send(buildFollowUp(server, server.CreateCase(api.CaseStatusOnSite))).RequireInvalidField("originalCaseId")
}

func TestSecondFollowUpWithoutNewEvidenceIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := server.AddEvidence(server.CreateCase(api.CaseStatusCancelled))
	server.Collector.MustSend(buildFollowUp(server, original))

	server.Collector.Send(buildFollowUp(server, original)).RequireInvalidField("originalCaseId")
}

func TestFollowUpRequiresACollectorOfTheOriginal(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.SecondCollector.Send(buildFollowUp(server, server.CreateCase(api.CaseStatusCancelled))).RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
}

func TestSecondFollowUpTakesOnlyTheNewEvidence(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := server.AddEvidence(server.CreateCase(api.CaseStatusCancelled))
	createFollowUp(server, server.Collector, original)
	addTag(server, original, sharedTagNo)

	actual := createFollowUp(server, server.Collector, original)

	assert.Equal(t, []string{sharedTagNo}, listCountedTagNos(actual))
	assert.Nil(t, actual.Inspection)
}

func TestTwoCollectorsEachHaveAFollowUp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := server.MoveCase(createReassignedCase(server), api.CaseStatusCancelled)

	expected := getCaseIDs(createFollowUp(server, server.SecondCollector, original), createFollowUp(server, server.Collector, original))

	actual := server.ReloadCase(original)
	assert.Equal(t, expected, apitest.Map(*actual.FollowUpCases, func(link api.CaseLink) string { return link.ID.String() }))
	assert.Equal(t, expected[0], actual.FollowUpCase.ID.String())
}

func TestFollowUpsMovesKeepTheirEarlierTimes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := server.AddEvidence(createReassignedCase(server))
	server.Clock.Advance(5 * time.Hour)
	c := createFollowUp(server, server.Collector, original)
	expected := []time.Time{getTimeAtMinute(10), getTimeAtMinute(20), getTimeAtMinute(30), getTimeAtMinute(40)}

	for index, status := range []api.CaseStatus{api.CaseStatusAssigned, api.CaseStatusOnSite, api.CaseStatusCollected, api.CaseStatusDelivered} {
		c = apitest.Decode[api.Case](server.Collector.Send(server.BuildTransition(c, status).With(apitest.Fields{"at": expected[index]})))
	}

	assert.Equal(t, expected, apitest.Map(c.Events[1:], func(event api.CaseEvent) time.Time { return event.At.UTC() }))
}

func TestFollowUpAnnouncesBothCases(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := createReassignedCase(server)
	socket := server.SecondCollector.Subscribe()

	followUp := createFollowUp(server, server.Collector, original)

	assert.ElementsMatch(t, []api.ID{original.ID, followUp.ID}, []api.ID{socket.ReadChangedCaseID(), socket.ReadChangedCaseID()})
}
