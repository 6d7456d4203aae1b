package httpapi_test

import (
	"net/http"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/httpapi/apitest"
)

var allStatuses = []api.CaseStatus{
	api.CaseStatusNew, api.CaseStatusAssigned, api.CaseStatusOnSite, api.CaseStatusCollected,
	api.CaseStatusDelivered, api.CaseStatusDisposed, api.CaseStatusCancelled,
}

func getCaseIDs(cases ...api.Case) []string {
	return apitest.Map(cases, func(c api.Case) string { return c.ID.String() })
}

func createCaseWith(server *apitest.Server, fields apitest.Fields) api.Case {
	return apitest.Decode[api.Case](server.Dispatcher.Send(server.BuildCase().With(fields)))
}

func TestListHoldsOnlyTheUsersScope(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ownCase, otherCase := server.CreateCase(api.CaseStatusNew), server.CreateOtherCase()

	for _, client := range []*apitest.Client{server.Collector, server.Dispatcher, server.Operator, server.CountySupervisor, server.CitySupervisor} {
		assert.Equal(t, getCaseIDs(ownCase), listIDs(client, "/cases"), client.Username)
	}
	for _, client := range []*apitest.Client{server.OtherCollector, server.OtherDispatcher, server.OtherOperator, server.OtherSupervisor} {
		assert.Equal(t, getCaseIDs(otherCase), listIDs(client, "/cases"), client.Username)
	}
	assert.ElementsMatch(t, getCaseIDs(ownCase, otherCase), listIDs(server.ProvinceSupervisor, "/cases"))
}

func TestListFiltersSelectTheMatchingCases(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := createCaseWith(server, apitest.Fields{"createdAt": "2027-01-09T15:59:59Z", "reporterName": "李桂芳", "species": "sheep"})
	second := server.MoveCase(createCaseWith(server, apitest.Fields{
		"createdAt": "2027-01-09T16:00:00Z", "regionId": "direct-village", "reporterPhone": "13912345678",
	}), api.CaseStatusAssigned)
	search := func(text string) string { return "searchText=" + url.QueryEscape(text) }
	expectedByQuery := map[string][]api.Case{
		"status=new":                {first},
		"status=new,assigned":       {second, first},
		"status=disposed":           {},
		"species=sheep":             {first},
		"scope=township":            {first},
		"scope=county":              {second, first},
		"to=2027-01-09":             {first},
		"from=2027-01-10":           {second},
		search("桂芳"):                {first},
		search("李桂芳"):               {first},
		search("芳"):                 {first},
		search("李芳"):                {},
		search("石牛村"):               {first},
		search("0109-001"):          {first},
		search("_"):                 {},
		search(`\`):                 {},
		search("wang JIAN"):         {second},
		search("石牛"):                {first},
		search("shiniu"):            {first},
		search("1234 5678"):         {second},
		search("+86 139-1234-5678"): {second},
		search(first.CaseNo):        {first},
		search("%"):                 {},
	}

	for query, expected := range expectedByQuery {
		assert.Equal(t, getCaseIDs(expected...), listIDs(server.Dispatcher, "/cases?"+query), query)
	}
}

func TestOwnListHoldsACollectorsCasesAndUntakenWalkIns(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	assigned := server.CreateCase(api.CaseStatusAssigned)
	walkIn := apitest.Decode[api.Case](server.Collector.Send(server.BuildCase()))
	server.CreateCase(api.CaseStatusNew)
	server.SecondCollector.MustSend(server.BuildCase())
	reassign(server, server.MoveCase(apitest.Decode[api.Case](server.Collector.Send(server.BuildCase())), api.CaseStatusAssigned), server.SecondCollector)

	for _, query := range []string{"isOwn=true", "isOwn=true&searchText=wang"} {
		assert.ElementsMatch(t, getCaseIDs(assigned, walkIn), listIDs(server.Collector, "/cases?"+query), query)
	}
}

func TestStatusCountsOfTheOwnListLeaveOutColleaguesCases(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusDisposed)
	server.CreateCase(api.CaseStatusNew)

	actual := apitest.Decode[api.CaseList](server.Collector.Get("/cases?isOwn=true")).StatusCounts

	assert.Equal(t, &map[string]int{"disposed": 1}, actual)
}

func TestDisposedFromSelectsByTheDayOfDisposal(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusDisposed)
	server.CreateCase(api.CaseStatusDelivered)
	expected := server.CreateCase(api.CaseStatusDelivered)
	server.Clock.Advance(day)

	server.Operator.MustSend(server.BuildReceipt(expected))

	assert.Equal(t, getCaseIDs(expected), listIDs(server.Operator, "/cases?disposedFrom=2027-01-11"))
}

func TestSpeciesFilterUsesTheInspectedSpecies(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)

	server.Collector.MustSend(server.BuildInspection(c).With(apitest.Fields{"species": "sheep"}))

	assert.Equal(t, getCaseIDs(c), listIDs(server.Dispatcher, "/cases?species=sheep"))
	assert.Empty(t, listIDs(server.Dispatcher, "/cases?species=pig"))
}

func TestScopeFilterOutsideTheUsersScopeIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.CitySupervisor.Get("/cases?scope=other-county").RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestStatusCountsFollowEveryFilterButStatus(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusNew)
	server.CreateCase(api.CaseStatusAssigned)
	createCaseWith(server, apitest.Fields{"species": "sheep"})
	server.CreateOtherCase()

	actual := apitest.Decode[api.CaseList](server.Dispatcher.Get("/cases?status=new&species=pig")).StatusCounts

	assert.Equal(t, &map[string]int{"new": 1, "assigned": 1}, actual)
}

func getStatusCounts(client *apitest.Client) map[string]int {
	return *apitest.Decode[api.CaseList](client.Get("/cases")).StatusCounts
}

func TestStatusCountsCoverTheOpenAndClosedCasesOfTheUsersScope(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, status := range []api.CaseStatus{api.CaseStatusDelivered, api.CaseStatusDisposed, api.CaseStatusDisposed, api.CaseStatusCancelled} {
		server.CreateCase(status)
	}
	server.CreateOtherCase()

	for _, client := range []*apitest.Client{server.Dispatcher, server.Operator, server.CitySupervisor} {
		assert.Equal(t, map[string]int{"delivered": 1, "disposed": 2, "cancelled": 1}, getStatusCounts(client), client.Username)
	}
	for _, client := range []*apitest.Client{server.OtherDispatcher, server.OtherOperator} {
		assert.Equal(t, map[string]int{"new": 1}, getStatusCounts(client), client.Username)
	}
}

func TestStatusCountsFollowAnAdministratorsChangeToAClosedCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusDisposed)

	server.ExecSQL(`UPDATE cases SET plant_id = 'other-plant'`)

	assert.Empty(t, getStatusCounts(server.Operator))
	assert.Equal(t, map[string]int{"disposed": 1}, getStatusCounts(server.OtherOperator))
}

func TestPagesCoverCasesOfOneInstantOnceWhileNewOnesArrive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	var expected []api.Case
	for range 31 {
		expected = append(expected, server.CreateCase(api.CaseStatusNew))
	}

	firstPage := apitest.Decode[api.CaseList](server.Dispatcher.Get("/cases"))
	server.Clock.Advance(time.Minute)
	server.CreateCase(api.CaseStatusNew)
	secondPage := apitest.Decode[api.CaseList](server.Dispatcher.Get("/cases?cursor=" + url.QueryEscape(*firstPage.NextCursor)))

	assert.Len(t, firstPage.Items, 30)
	assert.Nil(t, secondPage.NextCursor)
	assert.ElementsMatch(t, getCaseIDs(expected...), getCaseIDs(slices.Concat(firstPage.Items, secondPage.Items)...))
}

func TestListSelectsTheGivenIDsInScope(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusNew)
	selected, outOfScope := server.CreateCase(api.CaseStatusNew), server.CreateOtherCase()

	actual := listIDs(server.Dispatcher, "/cases?ids="+selected.ID.String()+","+outOfScope.ID.String())

	assert.Equal(t, getCaseIDs(selected), actual)
}

func TestListAndItsCasesNameTheLastMigration(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusNew)
	expected, err := database.SelectValue[*int](t.Context(), server.Pool, `SELECT version FROM schema_migrations`)
	require.NoError(t, err)

	actual := apitest.Decode[api.CaseList](server.Dispatcher.Get("/cases"))

	assert.Equal(t, expected, actual.SchemaVersion)
	assert.Equal(t, expected, actual.Items[0].SchemaVersion)
}
