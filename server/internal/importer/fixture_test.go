package importer_test

import (
	"bytes"
	"fmt"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/database/databasetest"
	"clearherd/server/internal/httpapi/apitest"
	"clearherd/server/internal/importer"
)

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

// workbook has the rows of each sheet by its name.
type workbook map[string][][]any

func buildProvince() workbook {
	return workbook{
		"Regions": {
			{"Code", "Name", "Level", "Parent code", "Pinyin"},
			{"42", "湖北省", "Province", "", "Hubei"},
			{"421182", "武穴市", "County", "42", "Wuxue"},
			{"421182100", "梅川镇", "Township", "421182", "Meichuan"},
			{"421182100201", "石牛村", "Village", "421182100", "Shiniu"},
		},
		"Plants": {{"Name", "Latitude", "Longitude", "Default for counties"}, {"武穴处理厂", "29.92", "115.61", "421182"}},
		"Users": {
			{"Username", "Name", "Phone", "Role", "Region", "Plant"},
			{"li.wei", "李伟", "13900000001", "Collector", "421182"},
			{"wang.fang", "王芳", "07136221234", "Dispatcher", "421182"},
			{"chen.jun", "陈军", "13900000003", "Plant operator", "421182", "武穴处理厂"},
		},
		"Vehicles": {{"Plate", "County", "Driver"}, {"鄂J12345", "421182", "li.wei"}},
		"Farms":    {{"Keeper", "Phones", "Village", "Pig herd"}, {"胡国庆", "13971724406", "421182100201", "40"}},
		"Size classes": {
			{"Name", "Region", "Species", "Minimum weight (kg)", "Maximum weight (kg)"},
			{"仔猪", "42", "Pig", "0", "15"}, {"育肥猪", "42", "Pig", "15"},
		},
		"Spare-tag ranges": {{"First tag", "Last tag", "Collector"}, {"B0001", "B0500", "li.wei"}},
	}
}

func (w workbook) encode(t testing.TB) []byte {
	t.Helper()
	file := excelize.NewFile()
	for name, rows := range w {
		_, err := file.NewSheet(name)
		require.NoError(t, err)
		for index, values := range rows {
			require.NoError(t, file.SetSheetRow(name, fmt.Sprint("A", index+1), &values))
		}
	}
	require.NoError(t, file.DeleteSheet("Sheet1"))
	content, err := file.WriteToBuffer()
	require.NoError(t, err)
	return content.Bytes()
}

func importFile(t testing.TB, server *apitest.Server, content []byte) (importer.Result, error) {
	options := importer.Options{PasswordPath: filepath.Join(t.TempDir(), "passwords.csv")}
	return importer.Import(t.Context(), server.Pool, bytes.NewReader(content), options)
}

func mustImport(t testing.TB, server *apitest.Server, book workbook) importer.Result {
	t.Helper()
	result, err := importFile(t, server, book.encode(t))
	require.NoError(t, err)
	return result
}

// listErrors imports a workbook that must be refused.
func listErrors(t testing.TB, server *apitest.Server, book workbook) []string {
	t.Helper()
	_, err := importFile(t, server, book.encode(t))
	var inputError *importer.InputError
	require.ErrorAs(t, err, &inputError)
	return apitest.Map(inputError.Errors, importer.CellError.String)
}

func listChanges(result importer.Result) (changes []string) {
	for _, sheet := range result.Sheets {
		changes = append(changes, sheet.Changes...)
	}
	return changes
}

func exportFile(t testing.TB, server *apitest.Server, language api.Language) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, importer.Export(t.Context(), server.Pool, &content, language))
	return content.Bytes()
}

// exportRows returns the rows of each sheet of the English export.
func exportRows(t testing.TB, server *apitest.Server) map[string][][]string {
	t.Helper()
	file, err := excelize.OpenReader(bytes.NewReader(exportFile(t, server, api.LanguageEn)))
	require.NoError(t, err)
	rowsBySheet := map[string][][]string{}
	for _, name := range file.GetSheetList() {
		rowsBySheet[name], err = file.GetRows(name)
		require.NoError(t, err)
	}
	return rowsBySheet
}

// selectTexts returns the one column of sql, sorted.
func selectTexts(t testing.TB, server *apitest.Server, sql string) []string {
	t.Helper()
	texts, err := database.SelectValue[[]string](t.Context(), server.Pool, `SELECT ARRAY(SELECT value::text COLLATE "C" FROM (`+sql+`) selected (value) ORDER BY 1)`)
	require.NoError(t, err)
	return texts
}
