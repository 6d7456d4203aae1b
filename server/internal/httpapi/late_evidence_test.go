package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func buildFollowUp(server *apitest.Server, original api.Case) apitest.Request {
	return server.BuildCase().With(apitest.Fields{"originalCaseId": original.ID})
}

func TestEvidenceOnACancelledCaseIsStoredAsLate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := server.AddEvidence(server.CreateCase(api.CaseStatusCancelled))

	assert.Nil(t, actual.Inspection)
	assert.Len(t, actual.LateInspections, 1)
	assert.True(t, actual.EarTags[0].IsLate)
	assert.True(t, actual.Photos[0].IsLate)
	assert.True(t, actual.Disinfections[0].IsLate)
}

func TestLateInspectionLeavesThatOfADisposedCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusDisposed)

	server.Collector.MustSend(server.BuildInspection(c).With(apitest.Fields{"weightKg": 900}))

	assert.Equal(t, c.Inspection, server.ReloadCase(c).Inspection)
}

func TestReplacedCollectorsEvidenceCountsInNoRule(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := apitest.Decode[api.Case](server.Dispatcher.Send(server.BuildReassignment(server.CreateCase(api.CaseStatusOnSite))))
	server.AddEvidence(c)

	actual := server.SecondCollector.Send(server.BuildTransition(c, api.CaseStatusCollected)).
		RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeCollectRequirementsMissing)

	assert.Len(t, actual.MissingRequirements, 5)
}

func TestLateTagReservesNoNumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Collector.MustSend(buildSharedTag(server, server.CreateCase(api.CaseStatusCancelled)))

	server.Collector.Send(buildSharedTag(server, server.CreateCase(api.CaseStatusOnSite))).RequireSuccess()
}

func TestCorrectionFollowsALateRecordIntoAClosedCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.AddEvidence(server.CreateCase(api.CaseStatusCancelled))

	edit := apitest.Patch("/inspections", c.LateInspections[0].ID, apitest.Fields{"version": 1, "head": 2})
	actual := apitest.Decode[api.Inspection](server.Collector.Send(edit))

	assert.Equal(t, 2, actual.Head)
}

func TestFollowUpAndOriginalNameEachOther(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := server.CreateCase(api.CaseStatusCancelled)

	followUp := apitest.Decode[api.Case](server.Collector.Send(buildFollowUp(server, original)))

	assert.Equal(t, &api.CaseLink{ID: original.ID, CaseNo: original.CaseNo}, followUp.OriginalCase)
	assert.Equal(t, &api.CaseLink{ID: followUp.ID, CaseNo: followUp.CaseNo}, server.ReloadCase(original).FollowUpCase)
}

func TestFollowUpReachesThePlantOnTheOriginalsEvidence(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	originals := map[string]api.Case{
		"synced before the cancellation": server.MoveCase(server.AddEvidence(server.CreateCase(api.CaseStatusOnSite)), api.CaseStatusCancelled),
		"synced after the cancellation":  server.AddEvidence(server.CreateCase(api.CaseStatusCancelled)),
	}

	for name, original := range originals {
		server.RunSubtest(name, func(t *testing.T, server *apitest.Server) {
			c := apitest.Decode[api.Case](server.Collector.Send(buildFollowUp(server, original)))
			for _, status := range []api.CaseStatus{api.CaseStatusAssigned, api.CaseStatusOnSite, api.CaseStatusCollected, api.CaseStatusDelivered} {
				c = apitest.Decode[api.Case](server.Collector.Send(server.BuildTransition(c, status)))
			}

			actual := server.MoveCase(c, api.CaseStatusDisposed)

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

func TestFollowUpRequiresACancelledOriginal(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Collector.Send(buildFollowUp(server, server.CreateCase(api.CaseStatusOnSite))).RequireInvalidField("originalCaseId")
}

func TestSecondFollowUpIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := server.CreateCase(api.CaseStatusCancelled)
	server.Collector.MustSend(buildFollowUp(server, original))

	server.Collector.Send(buildFollowUp(server, original)).RequireInvalidField("originalCaseId")
}

func TestFollowUpRequiresACollectorOfTheOriginal(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.SecondCollector.Send(buildFollowUp(server, server.CreateCase(api.CaseStatusCancelled))).RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
}
