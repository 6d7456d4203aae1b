package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

// receiveWrongLoad returns a disposed case whose one weighing raised weight_gap, head_gap and tag_mismatch.
func receiveWrongLoad(server *apitest.Server) api.Case {
	c := server.CreateCase(api.CaseStatusDelivered)
	server.Operator.MustSend(server.BuildReceipt(c).With(apitest.Fields{"receivedHead": 2, "receivedWeightKg": 420, "tagNos": []string{}}))
	return server.ReloadCase(c)
}

// shareCause gives the anomalies of cases one cause, as a weighing of a whole truck does.
func shareCause(server *apitest.Server, cases ...api.Case) {
	server.ExecSQL(`UPDATE anomalies SET cause_id = $1 WHERE case_id = ANY($2::text[]::uuid[])`, cases[0].ID, getCaseIDs(cases...))
}

// listOutcomes has "" for an open anomaly.
func listOutcomes(c api.Case) []api.Outcome {
	return apitest.Map(c.Anomalies, func(anomaly api.Anomaly) api.Outcome {
		if anomaly.Resolution == nil {
			return ""
		}
		return *anomaly.Resolution.Outcome
	})
}

func TestResolutionKeepsItsOutcomeNoteAuthorAndTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	resolution := buildResolution(flagCase(server, server.CreateCase(api.CaseStatusNew)))
	server.Clock.Advance(day)
	expected := api.AnomalyResolution{
		At: server.Clock.Now(), Outcome: new(api.OutcomeCleared), Note: new("Checked on site"),
		By: &api.Person{ID: "city-supervisor", Name: "city-supervisor"}, Level: new(api.RegionLevelCity),
	}

	actual := *apitest.Decode[api.Case](server.CitySupervisor.Send(resolution)).Anomalies[0].Resolution

	actual.At = actual.At.UTC()
	assert.Equal(t, expected, actual)
}

func TestInvalidResolutionFieldIsNamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	requireRefusals(t, server, server.CountySupervisor, buildResolution(flagCase(server, server.CreateCase(api.CaseStatusNew))),
		valuesByField{"outcome": {nil, "resolved"}, "note": {nil, " "}, "seenResolutionCount": {-1}})
}

func TestFlagIsNotResolvedBelowItsAuthorsLevel(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	resolution := buildResolution(flagCaseAs(server.CitySupervisor, server.CreateCase(api.CaseStatusNew)))

	server.CountySupervisor.Send(resolution).RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
	server.CitySupervisor.Send(resolution).RequireSuccess()
}

func TestFlagKeepsItsLevelWhenItsAuthorMoves(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	resolution := buildResolution(flagCaseAs(server.ProvinceSupervisor, server.CreateCase(api.CaseStatusNew)))

	server.ExecSQL(`UPDATE users SET region_id = 'county' WHERE id = 'province-supervisor'`)

	server.CitySupervisor.Send(resolution).RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
}

func TestSecondResolutionAtTheSameOrALowerLevelIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	flag := flagCase(server, server.CreateCase(api.CaseStatusNew))
	server.CitySupervisor.MustSend(buildRejection(flag))

	for _, supervisor := range []*apitest.Client{server.CountySupervisor, server.CitySupervisor} {
		supervisor.Send(buildResolution(flag)).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeAlreadyResolved)
	}
}

func TestHigherLevelOverturnsAResolutionAndBothStayOnRecord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	flag := flagCase(server, server.CreateCase(api.CaseStatusNew))
	first := apitest.Decode[api.Case](server.CountySupervisor.Send(buildResolution(flag))).Anomalies[0].Resolution

	actual := apitest.Decode[api.Case](server.CitySupervisor.Send(buildRejection(flag))).Anomalies[0]

	assert.Equal(t, api.OutcomeRejected, *actual.Resolution.Outcome)
	assert.Equal(t, []api.AnomalyResolution{*first}, actual.OverturnedResolutions)
}

func TestLastResolutionDecidesTheQuantities(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	flag := flagCase(server, server.CreateCase(api.CaseStatusDisposed))
	server.CountySupervisor.MustSend(buildResolution(flag))

	server.CitySupervisor.MustSend(buildRejection(flag))
	assert.Equal(t, 1, getReport(server.Dispatcher, todayQuery).Totals.RejectedHead)

	server.ProvinceSupervisor.MustSend(buildResolution(flag))
	assert.Equal(t, 1, getReport(server.Dispatcher, todayQuery).Totals.VerifiedHead)
}

func TestResolutionThatItsAuthorDidNotSeeIsNotOverturned(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	flag := flagCase(server, server.CreateCase(api.CaseStatusNew))
	server.CountySupervisor.MustSend(buildRejection(flag))

	server.CitySupervisor.Send(buildResolution(flag).With(apitest.Fields{"seenResolutionCount": 0})).
		RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeAlreadyResolved)
	server.CitySupervisor.Send(buildResolution(flag).With(apitest.Fields{"seenResolutionCount": 1})).RequireSuccess()
}

func TestOneOfTwoSimultaneousResolutionsIsStored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	anomalies := receiveWrongLoad(server).Anomalies

	responses := server.CountySupervisor.SendConcurrently(buildResolution(anomalies[0]), buildRejection(anomalies[1]))

	actual := apitest.Map(responses, func(response apitest.Response) int { return response.Status })
	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, actual)
}

func TestAnomaliesOfOneWeighingAreResolvedInOneStep(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := receiveWrongLoad(server)
	flagCase(server, c)
	expected := []api.Outcome{api.OutcomeRejected, api.OutcomeRejected, api.OutcomeRejected, ""}

	actual := apitest.Decode[api.Case](server.CountySupervisor.Send(buildRejection(c.Anomalies[1])))

	assert.Equal(t, expected, listOutcomes(actual))
}

func TestAnomaliesOfOneWeighingAreOverturnedInOneStep(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	anomalies := receiveWrongLoad(server).Anomalies
	server.CountySupervisor.MustSend(buildRejection(anomalies[0]))

	actual := apitest.Decode[api.Case](server.CitySupervisor.Send(buildResolution(anomalies[2])))

	assert.Equal(t, []api.Outcome{api.OutcomeCleared, api.OutcomeCleared, api.OutcomeCleared}, listOutcomes(actual))
}

func TestResolutionOfOnlyOneAnomalyLeavesTheRestOfItsCauseOpen(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	resolution := buildResolution(receiveWrongLoad(server).Anomalies[1]).With(apitest.Fields{"isOnlyThisAnomaly": true})

	actual := apitest.Decode[api.Case](server.CountySupervisor.Send(resolution))

	assert.Equal(t, []api.Outcome{"", api.OutcomeCleared, ""}, listOutcomes(actual))
}

func TestCauseIsResolvedOnEachOfItsCases(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, second := receiveWrongLoad(server), receiveWrongLoad(server)
	shareCause(server, first, second)

	server.CountySupervisor.MustSend(buildRejection(first.Anomalies[0]))

	actual := server.ReloadCase(second)
	assert.Equal(t, new(api.VerificationRejected), actual.Verification)
	assert.Greater(t, actual.WriteCount, second.WriteCount)
}

func TestCauseStaysOpenOnACaseOutsideTheResolversScope(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c, otherCase := receiveWrongLoad(server), server.CreateOtherCase()
	server.ExecSQL(`INSERT INTO anomalies (case_id, type, figures, created_at) VALUES ($1, 'weight_gap', '{}', $2)`, otherCase.ID, apitest.StartTime)
	shareCause(server, c, otherCase)

	server.CountySupervisor.MustSend(buildResolution(c.Anomalies[0]))

	assert.Len(t, listIDs(server.OtherSupervisor, "/anomalies?state=open"), 1)
}

func resolveByLatePoints(server *apitest.Server) api.Case {
	c := deliverAfterHalfAnHour(server)
	server.UploadPoints(buildParkedPoints(0, 30, 0)...)
	server.RunChecks()
	return server.ReloadCase(c)
}

func TestServersResolutionIsCleared(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := resolveByLatePoints(server).Anomalies[0].Resolution

	require.NotNil(t, actual)
	assert.Equal(t, api.AnomalyResolution{At: actual.At, Outcome: new(api.OutcomeCleared)}, *actual)
}

func TestServersResolutionIsNotOverturned(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	rejection := buildRejection(resolveByLatePoints(server).Anomalies[0])

	server.ProvinceSupervisor.Send(rejection).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeAlreadyResolved)
}

func TestReplayedResolutionReturnsTheFirstResponse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	resolution := withKey(buildResolution(flagCase(server, server.CreateCase(api.CaseStatusNew))), "resolution")
	expected := server.CountySupervisor.MustSend(resolution)

	actual := server.CountySupervisor.MustSend(resolution)

	assert.Equal(t, expected.Body, actual.Body)
}

func TestLatePointsLeaveASupervisorsResolutionAsItIs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := apitest.Decode[api.Case](server.CountySupervisor.Send(buildResolution(deliverAfterHalfAnHour(server).Anomalies[0])))
	server.UploadPoints(buildParkedPoints(0, 30, 0)...)

	actual := checkTransit(server, expected)

	assert.Equal(t, expected.Anomalies, actual.Anomalies)
}
