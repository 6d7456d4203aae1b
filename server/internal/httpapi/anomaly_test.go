package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
	"clearherd/server/internal/jobs"
)

func buildFlag(c api.Case) apitest.Request {
	return apitest.Post("/anomalies", apitest.Fields{"id": uuid.New(), "caseId": c.ID, "note": "Same farm three days running"})
}

func buildResolution(anomaly api.Anomaly) apitest.Request {
	return apitest.Post("/anomalies/"+anomaly.ID.String()+"/resolution", apitest.Fields{"note": "Checked on site"})
}

func flagCase(server *apitest.Server, c api.Case) api.Anomaly {
	anomalies := apitest.Decode[api.Case](server.ProvinceSupervisor.Send(buildFlag(c))).Anomalies
	return anomalies[len(anomalies)-1]
}

func TestFlagKeepsItsIDNoteAndAuthor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusDisposed)
	expected := api.Anomaly{
		ID: uuid.New(), CaseID: c.ID, Type: api.AnomalyTypeManualFlag, CreatedAt: apitest.StartTime,
		Note: new("Same farm three days running"), FlaggedBy: &api.Person{ID: "county-supervisor", Name: "county-supervisor"},
	}

	actual := apitest.Decode[api.Case](server.CountySupervisor.Send(buildFlag(c).With(apitest.Fields{"id": expected.ID}))).Anomalies[0]

	actual.CreatedAt = actual.CreatedAt.UTC()
	assert.Equal(t, expected, actual)
}

func TestFlagLeavesTheCasesVersionAndRaisesItsWriteCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusAssigned)

	actual := apitest.Decode[api.Case](server.CountySupervisor.Send(buildFlag(c)))

	assert.Equal(t, c.Version, actual.Version)
	assert.Equal(t, c.WriteCount+1, actual.WriteCount)
}

func TestFlagWithAUsedIDIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	flag := buildFlag(server.CreateCase(api.CaseStatusNew))
	server.CountySupervisor.MustSend(flag)

	server.CountySupervisor.Send(flag).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeIDAlreadyUsed)
}

func TestInvalidFlagFieldIsNamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	requireRefusals(t, server, server.CountySupervisor, buildFlag(server.CreateCase(api.CaseStatusNew)),
		valuesByField{"note": {nil, " "}, "type": {"weight_gap"}})
}

func TestResolutionKeepsItsNoteAuthorAndTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	resolution := buildResolution(flagCase(server, server.CreateCase(api.CaseStatusNew)))
	server.Clock.Advance(day)
	expected := api.AnomalyResolution{
		At: server.Clock.Now(), Note: new("Checked on site"), By: &api.Person{ID: "city-supervisor", Name: "city-supervisor"},
	}

	actual := *apitest.Decode[api.Case](server.CitySupervisor.Send(resolution)).Anomalies[0].Resolution

	actual.At = actual.At.UTC()
	assert.Equal(t, expected, actual)
}

func TestSecondResolutionIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	resolution := buildResolution(flagCase(server, server.CreateCase(api.CaseStatusNew)))
	server.CountySupervisor.MustSend(resolution)

	server.CitySupervisor.Send(resolution).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeAlreadyResolved)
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

	server.RunJob(jobs.RecheckRouteGaps)

	assert.Equal(t, expected, server.ReloadCase(expected))
}

func TestDatabaseRefusesToRewriteNotes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusNew)
	server.CountySupervisor.MustSend(buildResolution(flagCase(server, c)))
	flagCase(server, c)

	assertRefusedByDatabase(t, server, pgerrcode.RestrictViolation, `UPDATE anomalies SET note = 'x' WHERE resolved_at IS NULL`)
	assertRefusedByDatabase(t, server, pgerrcode.RestrictViolation, `UPDATE anomalies SET resolution_note = 'x' WHERE resolved_at IS NOT NULL`)
}

func TestRefusedDuplicateTagIsListedWithItsCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createTaggedCase(server, tracedTagNo)
	c := server.CreateCase(api.CaseStatusOnSite)
	server.Collector.Send(server.BuildEarTag(c).With(apitest.Fields{"tagNo": tracedTagNo}))
	county := api.RegionName{ID: "county", Name: "武穴市", PinyinName: new("Wuxue")}
	expected := []api.ListedAnomaly{{Anomaly: server.ReloadCase(c).Anomalies[0], CaseNo: c.CaseNo, Village: c.Village, County: county}}

	actual := apitest.Decode[api.AnomalyList](server.CountySupervisor.Get("/anomalies"))

	assert.Equal(t, expected, actual.Items)
}

func TestAnomalyListAppliesEachFilter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := deliverAfterHalfAnHour(server)
	server.CountySupervisor.MustSend(buildResolution(c.Anomalies[0]))
	server.Clock.Advance(day)
	resolvedGapID, openFlagID := c.Anomalies[0].ID.String(), flagCase(server, server.CreateOtherCase()).ID.String()
	expectedByQuery := map[string][]string{
		"":                        {openFlagID, resolvedGapID},
		"scope=city":              {resolvedGapID},
		"scope=other-village":     {openFlagID},
		"from=2027-01-11":         {openFlagID},
		"to=2027-01-10":           {resolvedGapID},
		"type=manual_flag":        {openFlagID},
		"state=open":              {openFlagID},
		"state=resolved":          {resolvedGapID},
		"caseId=" + c.ID.String(): {resolvedGapID},
	}

	for query, expected := range expectedByQuery {
		assert.Equal(t, expected, listIDs(server.ProvinceSupervisor, "/anomalies?"+query), query)
	}
}

func TestAnomalyListHoldsOnlyTheUsersScope(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherCase := server.CreateOtherCase()
	flagCase(server, otherCase)

	assert.Empty(t, listIDs(server.CountySupervisor, "/anomalies"))
	assert.Empty(t, listIDs(server.CountySupervisor, "/anomalies?caseId="+otherCase.ID.String()))
}

func TestAnomalyPagesHoldEachAnomalyOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusNew)
	var expected []string
	for range 31 {
		expected = append(expected, flagCase(server, c).ID.String())
	}

	nextCursor := apitest.Decode[api.AnomalyList](server.CountySupervisor.Get("/anomalies")).NextCursor
	require.NotNil(t, nextCursor)
	actual := append(listIDs(server.CountySupervisor, "/anomalies"), listIDs(server.CountySupervisor, "/anomalies?cursor="+url.QueryEscape(*nextCursor))...)

	assert.ElementsMatch(t, expected, actual)
}
