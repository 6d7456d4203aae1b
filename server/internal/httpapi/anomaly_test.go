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
)

func buildFlag(c api.Case) apitest.Request {
	return apitest.Post("/anomalies", apitest.Fields{"id": uuid.New(), "caseId": c.ID, "note": "Same farm three days running"})
}

func buildResolution(anomaly api.Anomaly) apitest.Request {
	return apitest.Post("/anomalies/"+anomaly.ID.String()+"/resolution", apitest.Fields{"outcome": "cleared", "note": "Checked on site"})
}

func buildRejection(anomaly api.Anomaly) apitest.Request {
	return buildResolution(anomaly).With(apitest.Fields{"outcome": "rejected", "note": "Passed to enforcement"})
}

// flagCase flags c at the lowest level that has a supervisor.
func flagCase(server *apitest.Server, c api.Case) api.Anomaly {
	if c.CountyID == "county" {
		return flagCaseAs(server.CountySupervisor, c)
	}
	return flagCaseAs(server.OtherSupervisor, c)
}

func flagCaseAs(supervisor *apitest.Client, c api.Case) api.Anomaly {
	anomalies := apitest.Decode[api.Case](supervisor.Send(buildFlag(c))).Anomalies
	return anomalies[len(anomalies)-1]
}

func TestFlagKeepsItsIDNoteAndAuthor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusDisposed)
	expected := api.Anomaly{
		ID: uuid.New(), CaseID: c.ID, Type: api.AnomalyTypeManualFlag, CreatedAt: apitest.StartTime,
		Note: new("Same farm three days running"), FlaggedBy: &api.Person{ID: "county-supervisor", Name: "county-supervisor"},
		FlagLevel: new(api.RegionLevelCounty), Severity: new(api.AnomalySeverityAlarm), CauseCaseCount: new(1),
	}

	actual := apitest.Decode[api.Case](server.CountySupervisor.Send(buildFlag(c).With(apitest.Fields{"id": expected.ID}))).Anomalies[0]

	actual.CreatedAt, actual.CauseID = actual.CreatedAt.UTC(), nil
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

func TestDatabaseRefusesToRewriteNotes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusNew)
	server.CountySupervisor.MustSend(buildResolution(flagCase(server, c)))
	flagCase(server, c)

	assertRefusedByDatabase(t, server, pgerrcode.RestrictViolation, `UPDATE anomalies SET note = 'x' WHERE resolved_at IS NULL`)
	assertRefusedByDatabase(t, server, pgerrcode.RestrictViolation, `UPDATE anomaly_resolutions SET outcome = 'rejected'`)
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

func TestAnomalyListFiltersBySeverity(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := arriveFarFromThePin(server)
	flag := flagCase(server, c)

	assert.Equal(t, []string{c.Anomalies[0].ID.String()}, listIDs(server.CountySupervisor, "/anomalies?severity=note"))
	assert.Equal(t, []string{flag.ID.String()}, listIDs(server.CountySupervisor, "/anomalies?severity=alarm"))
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
