package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/businessday"
	"clearherd/server/internal/httpapi/apitest"
)

var (
	villageMerge = workbook{"Regions": {{"Code", "Merged into"}, {"421182100201", "421182400201"}}}
	townshipMove = workbook{"Regions": {{"Code", "Parent code"}, {"421182100", "420583"}}}
)

func listActiveRegionNames(client *apitest.Client) (names []string) {
	for _, region := range apitest.Decode[api.RegionList](client.Get("/regions")).Items {
		if !region.IsRetired {
			names = append(names, region.Name)
		}
	}
	return names
}

// countCasesByRegion returns today's report of scope, as the number of cases in each of its rows.
func countCasesByRegion(server *apitest.Server, scope string) map[string]int {
	today := server.Clock.Now().In(businessday.Zone).Format("2006-01-02")
	report := apitest.Decode[api.Report](server.NewClient("province-supervisor").Get("/reports?from=" + today + "&to=" + today + "&scope=" + scope))
	counts := map[string]int{}
	for _, row := range report.ByRegion {
		counts[row.Region.Name] = row.CaseCount
	}
	return counts
}

func TestRenamedVillageKeepsItsCases(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusNew)

	mustImport(t, server, workbook{"Regions": {{"Code", "Name"}, {"421182100201", "金牛村"}}})

	assert.Equal(t, map[string]int{"金牛村": 1}, countCasesByRegion(server, "township"))
}

func TestRenameWithoutPinyinDropsTheOldPinyin(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	mustImport(t, server, workbook{"Regions": {{"Code", "Name"}, {"421182100201", "金牛村"}}})

	assert.Equal(t, []string{"金牛村"}, selectTexts(t, server, `SELECT name FROM regions WHERE pinyin_name IS NULL`))
}

func TestMergedVillageLeavesThePicker(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	mustImport(t, server, villageMerge)

	assert.Equal(t, []string{"武穴市", "梅川镇", "万丈湖"}, listActiveRegionNames(server.Dispatcher))
}

func TestMergedVillageKeepsItsHistory(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusNew)

	mustImport(t, server, villageMerge)

	assert.Equal(t, map[string]int{"石牛村": 1}, countCasesByRegion(server, "township"))
}

func TestRetiredRegionWithoutACaseHasNoRowInAReport(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	mustImport(t, server, villageMerge)

	assert.Empty(t, countCasesByRegion(server, "township"))
}

func TestCaseThatWasQueuedForAMergedVillageJoinsItsFarm(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := server.CreateCase(api.CaseStatusNew).FarmID
	mustImport(t, server, villageMerge)

	actual := server.CreateCase(api.CaseStatusNew).FarmID

	assert.Equal(t, expected, actual)
}

func TestMovedTownshipIsOfferedInItsNewCountyOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	mustImport(t, server, townshipMove)

	assert.Equal(t, []string{"武穴市", "万丈湖"}, listActiveRegionNames(server.Dispatcher))
	assert.Equal(t, []string{"枝江市", "安福村", "梅川镇", "石牛村"}, listActiveRegionNames(server.NewClient("other-dispatcher")))
}

func TestMovedTownshipLeavesItsHistoryInItsOldCounty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusNew)

	mustImport(t, server, townshipMove)

	assert.Equal(t, map[string]int{"梅川镇": 1, "万丈湖": 0}, countCasesByRegion(server, "county"))
	assert.Equal(t, map[string]int{"梅川镇": 0, "安福村": 0}, countCasesByRegion(server, "other-county"))
}

func TestFarmFollowsItsMovedTownship(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusNew)

	mustImport(t, server, townshipMove)

	assert.Equal(t, []string{"other-county"}, selectTexts(t, server, `SELECT county_id FROM farms`))
}

func TestMoveAndMergeChangeNothingTheSecondTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mustImport(t, server, townshipMove)
	mustImport(t, server, villageMerge)

	fromExport, err := importFile(t, server, exportFile(t, server, api.LanguageEn))

	require.NoError(t, err)
	assert.Empty(t, listChanges(fromExport))
	assert.Empty(t, listChanges(mustImport(t, server, townshipMove)))
	assert.Empty(t, listChanges(mustImport(t, server, villageMerge)))
}

func TestTownshipMovesBack(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mustImport(t, server, townshipMove)

	mustImport(t, server, workbook{"Regions": {{"Code", "Parent code"}, {"421182100", "421182"}}})

	assert.Equal(t, []string{"武穴市", "梅川镇", "石牛村", "万丈湖"}, listActiveRegionNames(server.Dispatcher))
}

func TestVillageThatANewListLeavesOutIsNamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := mustImport(t, server, workbook{"Regions": {{"Code", "Name"}, {"421182", "武穴市"}, {"421182100", "梅川镇"}}}).Notices

	require.Len(t, actual, 1)
	assert.Contains(t, actual[0], "万丈湖 (421182400201)")
}

func TestCityWithoutCountiesImportsAsACounty(t *testing.T) {
	t.Parallel()
	server := apitest.NewEmptyServer(t)

	mustImport(t, server, workbook{"Regions": {
		{"Code", "Name", "Level", "Parent code"}, {44, "广东省", "省"}, {4419, "东莞市", "县", 44}, {441900003, "东城街道", "街道", 4419},
	}})

	assert.Equal(t, []string{"4419"}, selectTexts(t, server, `SELECT county_id FROM regions WHERE level = 'township'`))
}
