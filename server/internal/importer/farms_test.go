package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func buildFarms(rows ...[]any) workbook {
	return workbook{"Farms": append([][]any{{"Keeper", "Phones", "Village", "Registration number", "Insurer"}}, rows...)}
}

func TestRowUpdatesTheFarmThatACaseCreated(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reported := server.CreateCase(api.CaseStatusNew)

	mustImport(t, server, buildFarms([]any{"胡国庆", reported.ReporterPhone, "石牛村", "R-1"}))

	assert.Equal(t, []string{"R1"}, selectTexts(t, server, `SELECT coalesce(registration_no, 'none') FROM farms`))
}

func TestRegistrationNumberFindsAFarmWithANewPhone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mustImport(t, server, buildFarms([]any{"胡国庆", "13971724406", "石牛村", "R-1"}))

	mustImport(t, server, buildFarms([]any{"胡国庆", "13900001111", "石牛村", "R-1"}))

	assert.Equal(t, []string{"{13900001111,13971724406}"}, selectTexts(t, server, `SELECT phones FROM farms`))
}

func TestRegistrationNumbersKeepTwoFarmsOfOnePhoneApart(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	mustImport(t, server, buildFarms([]any{"一场", "13971724406", "石牛村", "R-1"}, []any{"二场", "13971724406", "石牛村", "R-2"}))

	assert.Equal(t, 2, server.CountRows("farms"))
}

func TestBlankCellKeepsAFarmsStoredValue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mustImport(t, server, buildFarms([]any{"胡国庆", "13971724406", "石牛村", "", "人保财险"}))

	actual := mustImport(t, server, buildFarms([]any{"胡国庆", "13971724406", "石牛村"}))

	assert.Empty(t, listChanges(actual))
}

func TestCellHoldsSeveralPhones(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	mustImport(t, server, buildFarms([]any{"胡国庆", "139 7172 4406，13900001111 / 0713-6221234,801", "石牛村"}))

	assert.Equal(t, []string{`{13971724406,13900001111,"07136221234,801"}`}, selectTexts(t, server, `SELECT phones FROM farms`))
}

func TestFarmOfAMergedVillageIsNotAddedAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	book := buildFarms([]any{"胡国庆", "13971724406", "421182100201"})
	mustImport(t, server, book)
	book["Regions"] = villageMerge["Regions"]

	mustImport(t, server, book)

	assert.Equal(t, []string{"direct-village"}, selectTexts(t, server, `SELECT region_id FROM farms`))
}

func TestRowOfAMergedFarmIsIgnored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	book := buildFarms([]any{"胡国庆", "13971724406", "石牛村"}, []any{"胡国清", "13900001111", "万丈湖"})
	mustImport(t, server, book)
	server.ExecSQL(`UPDATE farms SET merged_into_id = (SELECT id FROM farms WHERE keeper_name = '胡国庆') WHERE keeper_name = '胡国清'`)

	actual := mustImport(t, server, book)

	assert.Empty(t, listChanges(actual))
	assert.Equal(t, []string{"Farms: row 3 was ignored, because a dispatcher has merged its record into another."}, actual.Notices)
}
