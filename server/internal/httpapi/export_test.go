package httpapi_test

import (
	"bytes"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
	"clearherd/server/internal/report"
)

func exportWorkbook(t *testing.T, client *apitest.Client, language api.Language) *excelize.File {
	t.Helper()
	response := client.MustSend(apitest.Get("/reports/export?" + todayQuery + "&language=" + string(language)))
	workbook, err := excelize.OpenReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, workbook.Close()) })
	return workbook
}

func readRows(t *testing.T, workbook *excelize.File, sheetName string) [][]string {
	t.Helper()
	rows, err := workbook.GetRows(sheetName)
	require.NoError(t, err)
	return rows
}

// readLedger returns the cells of each case that are not empty, by their heading.
func readLedger(t *testing.T, workbook *excelize.File) []map[string]string {
	t.Helper()
	rows := readRows(t, workbook, workbook.GetSheetName(1))
	return apitest.Map(rows[1:], func(row []string) map[string]string {
		cells := map[string]string{}
		for index, text := range row {
			if text != "" {
				cells[rows[0][index]] = text
			}
		}
		return cells
	})
}

func TestLedgerRowHoldsTheWholeCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := deliverAfterHalfAnHour(server)
	server.CountySupervisor.MustSend(buildResolution(c.Anomalies[0]))
	server.Clock.Advance(time.Hour)
	server.Operator.MustSend(server.BuildReceipt(c).With(apitest.Fields{"receivedHead": 2, "receivedWeightKg": 420.5}))
	expected := []map[string]string{{
		"Case number": "421182-20270110-001", "Status": "Disposed", "County": "Wuxue", "Township": "Meichuan", "Village": "Shi Niu",
		"Reporter": "Wang Jianguo", "Caller phone": "13800000000", "Call time": "2027-01-10 10:00",
		"Species": "Pig", "Tag count": "1", "Ear tags": c.EarTags[0].TagNo,
		"Reported head": "1", "Reported weight (kg)": "500.00", "Inspected head": "1", "Inspected weight (kg)": "500.00",
		"Received head": "2", "Received weight (kg)": "420.50", "Verification": "Needs review",
		"Collector": "collector", "Plate": "鄂J00001", "Plant": "Main plant", "Disposal method": "Rendering",
		"Created at": "2027-01-10 10:00", "Assigned at": "2027-01-10 10:00", "Arrived at": "2027-01-10 10:00",
		"Collected at": "2027-01-10 10:00", "Delivered at": "2027-01-10 10:30", "Disposed at": "2027-01-10 11:30",
		"Open anomalies": "Weight gap; Head count gap", "Origin": "Farm", "Cleared anomalies": "Route gap",
	}}

	actual := readLedger(t, exportWorkbook(t, server.CountySupervisor, api.LanguageEn))

	assert.Equal(t, expected, actual)
}

func TestLedgerHoldsTheSourceCallAsTheInspectionCorrectedIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)
	server.Collector.MustSend(server.BuildInspection(c).With(apitest.Fields{"sourceCallPhone": "13911112222"}))

	actual := readLedger(t, exportWorkbook(t, server.CountySupervisor, api.LanguageEn))

	assert.Equal(t, "13911112222", actual[0]["Caller phone"])
}

func TestLedgerKeepsAnExtensionApartFromItsNumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createCaseWith(server, apitest.Fields{"sourceCallPhone": "0713 6221234 转 801"})

	actual := readLedger(t, exportWorkbook(t, server.CountySupervisor, api.LanguageEn))

	assert.Equal(t, "07136221234-801", actual[0]["Caller phone"])
}

func TestEnglishSummaryNamesRegionsInPinyin(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	rows := readRows(t, exportWorkbook(t, server.CountySupervisor, api.LanguageEn), "Summary")

	assert.Subset(t, slices.Concat(rows...), []string{"Wuxue", "Meichuan", "Wanzhanghu"})
}

func TestChineseWorkbookShortensAnOfficialName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecSQL(`UPDATE regions SET name = '吴畈村村民委员会' WHERE id = 'direct-village'`)
	createCaseWith(server, apitest.Fields{"regionId": "direct-village"})

	workbook := exportWorkbook(t, server.CountySupervisor, api.LanguageZh)

	for _, sheetName := range workbook.GetSheetList() {
		assert.Contains(t, slices.Concat(readRows(t, workbook, sheetName)...), "吴畈村", sheetName)
	}
}

func TestWorkbookKeepsFormulasMarkupChineseAndLongTagsAsText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecSQL(`UPDATE regions SET pinyin_name = CASE WHEN id = 'village' THEN '</script><b>' END`)
	c := server.MoveCase(createCaseWith(server, apitest.Fields{"reporterName": "=1+1"}), api.CaseStatusAssigned)
	addTag(server, c, "012345678901234567")

	workbook := exportWorkbook(t, server.CountySupervisor, api.LanguageEn)

	for _, text := range []string{"=1+1", "</script><b>", "012345678901234567", "梅川镇"} {
		cellNames, err := workbook.SearchSheet("Ledger", text)
		require.NoError(t, err)
		require.Len(t, cellNames, 1, text)
		actual, err := workbook.GetCellType("Ledger", cellNames[0])
		require.NoError(t, err)
		assert.Equal(t, excelize.CellTypeInlineString, actual, text)
	}
}

func TestSummarySheetHoldsTheReportsTotals(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusDisposed)
	server.CreateCase(api.CaseStatusNew)

	actual := readRows(t, exportWorkbook(t, server.CountySupervisor, api.LanguageEn), "Summary")

	assert.Contains(t, actual, []string{"Total", "2", "2", "1,000.00", "1", "500.00", "1", "500.00", "1", "500.00", "0", "0.00", "0", "0.00"})
}

func TestSummarySheetStatesTheRowLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := readRows(t, exportWorkbook(t, server.CountySupervisor, api.LanguageEn), "Summary")

	assert.Contains(t, actual, []string{"Most cases in one export", "100,000"})
}

func TestSummarySheetSplitsEachPlantsQuantities(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusDisposed)
	server.CreateCase(api.CaseStatusDisposed)
	flagCase(server, server.CreateCase(api.CaseStatusDisposed))
	server.CountySupervisor.MustSend(buildRejection(flagCase(server, server.CreateCase(api.CaseStatusDisposed))))

	actual := readRows(t, exportWorkbook(t, server.CountySupervisor, api.LanguageEn), "Summary")

	assert.Contains(t, actual, []string{
		"Main plant", "4", "4", "2,000.00", "4", "2,000.00", "4", "2,000.00", "2", "1,000.00", "1", "500.00", "1", "500.00",
	})
}

func TestLedgerNamesARejectedCaseAndItsAnomaly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CountySupervisor.MustSend(buildRejection(flagCase(server, server.CreateCase(api.CaseStatusDisposed))))

	actual := readLedger(t, exportWorkbook(t, server.CountySupervisor, api.LanguageEn))[0]

	assert.Equal(t, "Rejected", actual["Verification"])
	assert.Equal(t, "Flagged by a supervisor", actual["Rejected anomalies"])
}

func TestLedgerMarksASuspectedEpidemic(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createCaseWith(server, apitest.Fields{"isEpidemicSuspected": true})

	actual := readLedger(t, exportWorkbook(t, server.CountySupervisor, api.LanguageEn))

	assert.Equal(t, "Yes", actual[0]["Suspected epidemic"])
}

func TestChineseWorkbookHasAChineseHeadingOnEveryColumn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	workbook := exportWorkbook(t, server.CountySupervisor, api.LanguageZh)

	assert.Equal(t, []string{"汇总", "台账"}, workbook.GetSheetList())
	for _, actual := range readRows(t, workbook, "台账")[0] {
		assert.Regexp(t, `^\p{Han}`, actual)
	}
}

func TestLedgerHoldsOnlyTheScopeAndRange(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := server.CreateCase(api.CaseStatusCancelled)
	server.CreateOtherCase()
	createCaseWith(server, apitest.Fields{"createdAt": apitest.StartTime.Add(-day)})

	actual := readLedger(t, exportWorkbook(t, server.CountySupervisor, api.LanguageEn))

	require.Len(t, actual, 1)
	assert.Equal(t, expected.CaseNo, actual[0]["Case number"])
}

func TestExportOverTheRowLimitIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecSQL(`
		INSERT INTO case_summaries (case_id, created_at, status, species, county_id, region_id)
		SELECT lpad(n::text, 32, '0')::uuid, $1, 'new', 'pig', 'county', 'village' FROM generate_series(1, $2::integer) n`,
		apitest.StartTime, report.MaxExportRowCount+1)

	actual := server.CountySupervisor.Get("/reports/export?" + todayQuery)

	actual.RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeExportTooLarge)
}
