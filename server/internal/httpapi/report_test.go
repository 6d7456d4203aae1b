package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

const todayQuery = "from=2027-01-10&to=2027-01-10"

func getReport(client *apitest.Client, query string) api.Report {
	return apitest.Decode[api.Report](client.Get("/reports?" + query))
}

func TestReportKeepsTheThreeQuantitiesApart(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusDelivered)
	server.Collector.MustSend(apitest.Patch("/inspections", c.Inspection.ID, apitest.Fields{"version": 1, "head": 2, "weightKg": 480.25}))
	server.Operator.MustSend(server.BuildReceipt(c).With(apitest.Fields{"receivedHead": 3, "receivedWeightKg": 420}))
	expected := api.ReportFigures{
		CaseCount: 1, ReportedHead: 1, ReportedWeightKg: 500, InspectedHead: 2, InspectedWeightKg: 480.25, ReceivedHead: 3, ReceivedWeightKg: 420,
		ReviewHead: 3, ReviewWeightKg: 420,
	}

	actual := getReport(server.CountySupervisor, todayQuery)

	assert.Equal(t, expected, actual.Totals)
}

func TestCancelledCaseAddsToNoQuantity(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.MoveCase(server.AddEvidence(server.CreateCase(api.CaseStatusOnSite)), api.CaseStatusCancelled)

	actual := getReport(server.CountySupervisor, todayQuery)

	assert.Equal(t, api.ReportFigures{CaseCount: 1}, actual.Totals)
}

func TestReportDefaultsToTheUsersRegion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateOtherCase()

	actual := getReport(server.CountySupervisor, todayQuery)

	assert.Equal(t, "county", actual.Scope.ID)
	assert.Zero(t, actual.Totals)
}

func TestCountyUserGetsNoReportOrExportBeyondTheCounty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, path := range []string{"/reports", "/reports/export", "/anomalies"} {
		for _, scope := range []string{"other-county", "other-village", "city", "province"} {
			server.CountySupervisor.Get(path+"?scope="+scope+"&"+todayQuery).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
		}
	}
}

func TestUnitsAreAllDirectChildrenOfTheScope(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expectedByScope := map[string][]string{
		"province": {"other-city", "city", "direct-county"},
		"county":   {"township", "direct-village"},
		"village":  {},
	}

	for scope, expected := range expectedByScope {
		actual := getReport(server.ProvinceSupervisor, todayQuery+"&scope="+scope).ByRegion

		assert.Equal(t, expected, apitest.Map(actual, func(row api.RegionRow) string { return row.Region.ID }), scope)
	}
}

func TestCaseIsReportedOnItsBusinessDayInChina(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createCaseWith(server, apitest.Fields{"createdAt": "2027-01-09T15:59:59Z", "reportedHead": 9})
	createCaseWith(server, apitest.Fields{"createdAt": "2027-01-09T16:00:00Z", "reportedHead": 10})

	trend := getReport(server.CountySupervisor, "from=2027-01-08&to=2027-01-10").Trend

	assert.Equal(t, []int{0, 9, 10}, apitest.Map(trend, func(row api.TrendRow) int { return row.ReportedHead }))
	assert.Equal(t, 10, getReport(server.CountySupervisor, todayQuery).Totals.ReportedHead)
}

func TestTrendBucketFollowsTheLengthOfTheRange(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	type trendShape struct {
		bucket        api.TrendBucket
		first, second string
	}
	formatRow := func(row api.TrendRow) string { return row.From.String() + " " + row.To.String() }
	expectedByQuery := map[string]trendShape{
		"from=2026-07-01&to=2026-07-31": {api.TrendBucketDay, "2026-07-01 2026-07-01", "2026-07-02 2026-07-02"},
		"from=2026-07-01&to=2026-08-01": {api.TrendBucketWeek, "2026-07-01 2026-07-05", "2026-07-06 2026-07-12"},
		"from=2026-01-31&to=2026-08-01": {api.TrendBucketMonth, "2026-01-31 2026-01-31", "2026-02-01 2026-02-28"},
	}

	for query, expected := range expectedByQuery {
		actual := getReport(server.CountySupervisor, query)

		assert.Equal(t, expected, trendShape{actual.TrendBucket, formatRow(actual.Trend[0]), formatRow(actual.Trend[1])}, query)
	}
}

func TestAverageTimeToCollectionCountsOnlyCollectedCases(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusNew)
	for _, delay := range []time.Duration{time.Hour, 2 * time.Hour} {
		c := server.AddEvidence(server.CreateCase(api.CaseStatusOnSite))
		server.Clock.Advance(delay)
		server.MoveCase(c, api.CaseStatusCollected)
	}

	actual := getReport(server.CountySupervisor, todayQuery)

	assert.Equal(t, new(90), actual.AverageCollectionMinutes)
}

func TestOpenAnomalyCountLeavesOutResolvedOnesAndOtherRegions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusNew)
	server.CountySupervisor.MustSend(buildResolution(flagCase(server, c)))
	flagCase(server, c)
	flagCase(server, server.CreateOtherCase())

	actual := getReport(server.CountySupervisor, todayQuery)

	assert.Equal(t, 1, actual.OpenAnomalyCount)
}

func TestAnomalyCountsInThePeriodOfItsCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusDisposed)
	server.Clock.Advance(day)
	flag := flagCase(server, c)

	for query, expected := range map[string][]string{todayQuery: {flag.ID.String()}, "from=2027-01-11&to=2027-01-11": {}} {
		assert.Len(t, expected, getReport(server.CountySupervisor, query).OpenAnomalyCount, query)
		assert.Equal(t, expected, listIDs(server.CountySupervisor, "/anomalies?state=open&"+query), query)
	}
}

func arriveFarFromThePin(server *apitest.Server) api.Case {
	arrival := server.BuildTransition(server.CreateCase(api.CaseStatusAssigned), api.CaseStatusOnSite)
	return apitest.Decode[api.Case](server.Collector.Send(arrival.With(apitest.Fields{"lat": 30.1, "reason": "Wrong pin"})))
}

func TestOpenAnomalyCountLeavesOutArrivalNotes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	arriveFarFromThePin(server)

	actual := getReport(server.CountySupervisor, todayQuery)

	assert.Zero(t, actual.OpenAnomalyCount)
}

func TestReportRangeIsAtMost1830Days(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.CountySupervisor.MustSend(apitest.Get("/reports?from=2022-01-07&to=2027-01-10"))
	server.CountySupervisor.Get("/reports?from=2022-01-06&to=2027-01-10").RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeRangeTooLong)
}

func TestReportRangeMustNotEndBeforeItStarts(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).CountySupervisor.Get("/reports?from=2027-01-10&to=2027-01-09").RequireInvalidField("to")
}

func TestMovedVillageCountsUnderItsNewTownship(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createCaseWith(server, apitest.Fields{"regionId": "direct-village"})

	server.ExecSQL(`UPDATE regions SET parent_id = 'township' WHERE id = 'direct-village'`)

	assert.Equal(t, 1, getReport(server.CountySupervisor, todayQuery).ByRegion[0].CaseCount)
}
