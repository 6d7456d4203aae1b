package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func reportCase(server *apitest.Server, fields apitest.Fields) api.Case {
	return apitest.Decode[api.Case](server.Dispatcher.Send(server.BuildCase().With(fields)))
}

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

			first, second := reportCase(server, example.first), reportCase(server, example.second)

			assert.Equal(t, example.expectsOneFarm, *first.FarmID == *second.FarmID)
		})
	}
}

func TestCaseWithFarmIDJoinsThatFarmFromAnyPhone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := reportCase(server, nil).FarmID

	actual := reportCase(server, apitest.Fields{"farmId": expected, "reporterPhone": "13700000000"}).FarmID

	assert.Equal(t, expected, actual)
}

func TestCaseDoesNotJoinAFarmOfAnotherCounty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherFarmID := server.CreateOtherCase().FarmID

	actual := reportCase(server, apitest.Fields{"farmId": otherFarmID}).FarmID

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
	assert.Equal(t, stored[2].FarmID, reportCase(server, nil).FarmID)
}
