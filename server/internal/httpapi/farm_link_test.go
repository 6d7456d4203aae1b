package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func TestCaseJoinsTheFarmWithItsPhoneAndVillage(t *testing.T) {
	t.Parallel()

	for name, example := range map[string]struct {
		first, second  apitest.Fields
		expectsOneFarm bool
	}{
		"another spelling":  {nil, apitest.Fields{"reporterName": "王建国", "reporterPhone": "+86 138 0000 0000"}, true},
		"another phone":     {nil, apitest.Fields{"reporterPhone": "13800000001"}, false},
		"another village":   {nil, apitest.Fields{"regionId": "direct-village"}, false},
		"an unknown farmId": {nil, apitest.Fields{"farmId": uuid.New()}, true},
		"an area code and an extension": {
			apitest.Fields{"reporterPhone": "6221234"}, apitest.Fields{"reporterPhone": "0713 6221234-801"}, true,
		},
		"a hotline and the same keeper": {apitest.Fields{"reporterPhone": "12345"}, apitest.Fields{"reporterPhone": "95518"}, true},
		"a hotline and another keeper": {
			apitest.Fields{"reporterPhone": "12345"}, apitest.Fields{"reporterPhone": "12345", "reporterName": "Li Guifang"}, false,
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)

			first, second := createCaseWith(server, example.first), createCaseWith(server, example.second)

			assert.Equal(t, example.expectsOneFarm, *first.FarmID == *second.FarmID)
		})
	}
}

func TestCaseWithFarmIDJoinsThatFarmFromAnyPhone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := createCaseWith(server, nil).FarmID

	actual := createCaseWith(server, apitest.Fields{"farmId": expected, "reporterPhone": "13700000000"}).FarmID

	assert.Equal(t, expected, actual)
}

func TestCaseDoesNotJoinAFarmOfAnotherCounty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherFarmID := server.CreateOtherCase().FarmID

	actual := createCaseWith(server, apitest.Fields{"farmId": otherFarmID}).FarmID

	assert.NotEqual(t, otherFarmID, actual)
}

func TestConcurrentFirstCallsCreateOneFarm(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, response := range server.Dispatcher.SendConcurrently(server.BuildCase(), server.BuildCase(), server.BuildCase()) {
		response.RequireSuccess()
	}

	assert.Equal(t, 1, server.CountRows("farms"))
}

func TestUpgradeLinksTheStoredCasesByPhoneAndVillage(t *testing.T) {
	t.Parallel()

	server := apitest.NewUpgradedServer(t, 7, `
		INSERT INTO cases (id, case_no, county_id, region_id, lat, lng, reporter_name, reporter_phone, source_call_phone, source_call_at,
		                   species, reported_head, estimated_weight_kg, created_by, created_at, updated_at)
		SELECT gen_random_uuid(), '421182-20270109-00' || sequence_no, 'county', village_id, 30, 115, name, phone, phone, at,
		       'pig', 1, 100, 'dispatcher', at, at
		FROM (VALUES (4, 'village', '王建国', '07136221234'), (3, 'village', '王健国', '6221234'),
		             (2, 'village', '王建国', '13800000000'), (1, 'direct-village', '王建国', '13800000000')) calls (sequence_no, village_id, name, phone),
		     LATERAL (SELECT timestamptz '2027-01-09Z' + sequence_no * interval '1 hour' AS at) times`)

	stored := listStoredCases(server)
	require.Equal(t, 3, server.CountRows("farms"))
	assert.Equal(t, stored[0].FarmID, stored[1].FarmID)
	assert.Equal(t, 1, server.CountRows(`farms WHERE keeper_name = '王建国' AND other_names = '{王健国}' AND phones = '{07136221234}'`))
	assert.Equal(t, stored[2].FarmID, createCaseWith(server, nil).FarmID)
}

func editCaseReport(server *apitest.Server, c api.Case, fields apitest.Fields) api.Case {
	return apitest.Decode[api.Case](server.Dispatcher.Send(apitest.Patch("/cases", c.ID, apitest.Fields{"version": c.Version}).With(fields)))
}

func TestCorrectionOfAFirstCallCorrectsItsFarm(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := createCaseWith(server, nil)

	editCaseReport(server, c, apitest.Fields{"reporterName": "Li Guifang", "reporterPhone": "13700000000"})

	actual := getFarm(server.Dispatcher, *c.FarmID)
	assert.Equal(t, "Li Guifang", actual.KeeperName)
	assert.Equal(t, []string{"13700000000"}, actual.Phones)
}

func TestCorrectedPhoneMovesTheCaseAndLeavesNoFarmBehind(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := createCaseWith(server, nil).FarmID
	mistyped := createCaseWith(server, apitest.Fields{"reporterPhone": "13800000009"})

	actual := editCaseReport(server, mistyped, apitest.Fields{"reporterPhone": "13800000000"})

	assert.Equal(t, expected, actual.FarmID)
	assert.Equal(t, []string{expected.String()}, listIDs(server.Dispatcher, "/farms"))
}

func TestCorrectionOfOneCallLeavesTheFarmOfTheOthers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, second := createCaseWith(server, nil), createCaseWith(server, nil)

	actual := editCaseReport(server, second, apitest.Fields{"reporterPhone": "13700000000"})

	assert.NotEqual(t, first.FarmID, actual.FarmID)
	assert.Equal(t, []string{"13800000000"}, getFarm(server.Dispatcher, *first.FarmID).Phones)
}

func TestChosenFarmSurvivesACorrectionOfTheCallersPhone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := createCaseWith(server, nil).FarmID
	c := createCaseWith(server, apitest.Fields{"farmId": expected, "reporterPhone": "13700000000"})

	actual := editCaseReport(server, c, apitest.Fields{"reporterPhone": "13700000001"})

	assert.Equal(t, expected, actual.FarmID)
}

var ownerlessReport = apitest.Fields{"origin": "ownerless", "reporterName": "", "reporterPhone": "12345"}

func TestOwnerlessCaseNeedsNoKeeperAndHasNoFarm(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := createCaseWith(server, ownerlessReport)

	assert.Equal(t, api.CaseOriginOwnerless, *actual.Origin)
	assert.Nil(t, actual.FarmID)
	assert.Zero(t, server.CountRows("farms"))
}

func TestCullNeedsAKeeper(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Dispatcher.Send(server.BuildCase().With(apitest.Fields{"origin": "cull", "reporterName": " "})).RequireInvalidField("reporterName")
}

func TestOwnerlessCaseJoinsAFarmWhenItsKeeperIsFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := createCaseWith(server, nil).FarmID

	actual := editCaseReport(server, createCaseWith(server, ownerlessReport),
		apitest.Fields{"origin": "farm", "reporterName": "Wang Jianguo", "reporterPhone": "13800000000"})

	assert.Equal(t, expected, actual.FarmID)
}

func TestCaseLeavesItsFarmWhenItProvesOwnerless(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := editCaseReport(server, createCaseWith(server, nil), ownerlessReport)

	assert.Nil(t, actual.FarmID)
}

func TestOriginCannotChangeAfterCollect(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusCollected)

	server.Dispatcher.Send(apitest.Patch("/cases", c.ID, apitest.Fields{"version": c.Version, "origin": "cull"})).RequireInvalidField("origin")
}
