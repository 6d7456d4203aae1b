package httpapi_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/httpapi/apitest"
	"clearherd/server/internal/ruleexamples"
)

func searchReporterNames(client *apitest.Client, text string) []string {
	found := apitest.Decode[api.CaseList](client.Get("/cases?searchText=" + url.QueryEscape(text))).Items
	return apitest.Map(found, func(c api.Case) string { return c.ReporterName })
}

func TestSearchesFindTheCasesOfTheSharedExamples(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	examples := ruleexamples.Load(t).CaseSearch
	for index, region := range examples.Regions {
		server.ExecSQL(`INSERT INTO regions (id, parent_id, level, code, name, pinyin_name) VALUES ($1, $2, $3, 100 + $4::integer, $5, $6)`,
			region.ID, region.ParentID, region.Level, index, region.Name, region.PinyinName)
	}
	for _, example := range examples.Cases {
		c := createCaseWith(server, apitest.Fields{
			"regionId": example.RegionID, "reporterName": example.ReporterName, "reporterPhone": example.ReporterPhone,
		})
		server.ExecSQL(`UPDATE cases SET case_no = $2, status = status WHERE id = $1`, c.ID, example.CaseNo)
	}

	for _, example := range examples.Searches {
		assert.ElementsMatch(t, example.Expected, searchReporterNames(server.Dispatcher, example.Text), example.Text)
	}
}

func TestRegionNamesAreShortenedAsInTheSharedExamples(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, example := range ruleexamples.Load(t).RegionNames {
		actual, err := database.SelectValue[string](t.Context(), server.Pool, `SELECT shorten_region_name($1)`, example.Name)

		require.NoError(t, err)
		assert.Equal(t, example.Expected, actual)
	}
}

func TestSearchFindsAVillageByTheNameThatTheAdministratorGaveIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := server.CreateCase(api.CaseStatusNew).ReporterName

	server.ExecSQL(`UPDATE regions SET name = '吴畈村村民委员会', pinyin_name = 'Wufan' WHERE id = 'village'`)

	assert.Equal(t, []string{expected}, searchReporterNames(server.Dispatcher, "wufancun"))
}

func TestCaseKeepsItsPhonesExtensionApart(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := createCaseWith(server, apitest.Fields{"reporterPhone": "0713-6221234-801"})

	assert.Equal(t, "07136221234,801", actual.ReporterPhone)
}

func TestLandlineWithoutItsAreaCodeDoesNotStopAnInspection(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.MoveCase(createCaseWith(server, apitest.Fields{"reporterPhone": "6225566", "sourceCallPhone": "6225566"}), api.CaseStatusAssigned)

	server.Collector.Send(server.BuildInspection(c)).RequireSuccess()
}
