package importer_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
	"clearherd/server/internal/importer"
)

// importProvince returns the first password of each user.
func importProvince(t *testing.T, server *apitest.Server) map[string]string {
	t.Helper()
	options := importer.Options{PasswordPath: filepath.Join(t.TempDir(), "passwords.csv")}
	_, err := importer.Import(t.Context(), server.Pool, bytes.NewReader(buildProvince().encode(t)), options)
	require.NoError(t, err)
	content, err := os.ReadFile(options.PasswordPath)
	require.NoError(t, err)
	records, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	require.NoError(t, err)
	passwords := map[string]string{}
	for _, record := range records[1:] {
		passwords[record[0]] = record[1]
	}
	return passwords
}

func TestImportedCollectorCanLogACaseForAnImportedFarm(t *testing.T) {
	t.Parallel()
	server := apitest.NewEmptyServer(t)
	passwords := importProvince(t, server)

	session := apitest.Decode[api.Session](server.NewClientWithToken("").Send(apitest.Post("/auth/login",
		apitest.Fields{"username": "li.wei", "password": passwords["li.wei"], "newPassword": "a password of my own"})))
	actual := apitest.Decode[api.Case](server.NewClientWithToken(session.Token).Send(
		server.BuildCase().With(apitest.Fields{"regionId": "421182100201", "reporterPhone": "13971724406"})))

	assert.Equal(t, selectTexts(t, server, `SELECT id FROM farms`), []string{actual.FarmID.String()})
}

func TestImportedUserMustReplaceTheFirstPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewEmptyServer(t)
	passwords := importProvince(t, server)

	server.SignIn("li.wei", passwords["li.wei"]).RequireProblem(http.StatusForbidden, api.ProblemCodePasswordChangeRequired)
}

func TestSecondImportChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewEmptyServer(t)
	mustImport(t, server, buildProvince())
	expected := exportRows(t, server)

	result := mustImport(t, server, buildProvince())

	assert.Empty(t, listChanges(result))
	assert.Equal(t, expected, exportRows(t, server))
}

func TestExportFillsAnEmptyDatabaseWithTheSameData(t *testing.T) {
	t.Parallel()
	server := apitest.NewEmptyServer(t)
	mustImport(t, server, buildProvince())
	expected, content := exportRows(t, server), exportFile(t, server, api.LanguageZh)
	server.ExecSQL(`DELETE FROM spare_tag_ranges; DELETE FROM size_classes; DELETE FROM farms; DELETE FROM vehicles; DELETE FROM users;
		DELETE FROM plant_counties; DELETE FROM plants; DELETE FROM regions`)

	_, err := importFile(t, server, content)

	require.NoError(t, err)
	assert.Equal(t, expected, exportRows(t, server))
}

func TestExportOfDataFromSQLImportsWithoutAChange(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusNew)
	server.ExecSQL(`UPDATE users SET phone = '000000000', name = ' Two  spaces' WHERE id = 'collector'`)

	result, err := importFile(t, server, exportFile(t, server, api.LanguageEn))

	require.NoError(t, err)
	assert.Empty(t, listChanges(result))
}

func TestExportOfAnEmptyDatabaseIsATemplate(t *testing.T) {
	t.Parallel()
	server := apitest.NewEmptyServer(t)

	actual := exportRows(t, server)

	assert.Equal(t, [][]string{{"Plate *", "County *", "Driver", "Active", "System ID"}}, actual["Vehicles"])
}

func TestDryRunListsTheChangesAndStoresNone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := exportRows(t, server)
	book := workbook{"Users": {
		{"Username", "Name", "Phone", "Role", "Region"},
		{"collector", "collector", "13911111111", "Collector", "421182"},
		{"li.wei", "李伟", "13900000001", "Collector", "421182"},
	}}

	result, err := importer.Import(t.Context(), server.Pool, bytes.NewReader(book.encode(t)), importer.Options{IsDryRun: true})

	require.NoError(t, err)
	assert.Equal(t, []string{`row 2: update collector: Phone from "13900000000" to "13911111111"`, "row 3: add li.wei"}, listChanges(result))
	assert.Equal(t, expected, exportRows(t, server))
}

func TestEveryErrorIsListedAndNothingIsStored(t *testing.T) {
	t.Parallel()
	server := apitest.NewEmptyServer(t)
	book := buildProvince()
	book["Users"][1][2], book["Users"][2][3], book["Farms"][1][2] = "1390000000", "Boss", "石羊村"

	actual := listErrors(t, server, book)

	assert.Equal(t, []string{
		`Users!C2 (Phone): "1390000000" is not a mobile number of 11 digits, or a landline with its area code`,
		`Users!D3 (Role): "Boss" is not one of Collector, Dispatcher, Plant operator, Supervisor (收集员、调度员、处理厂操作员、监管员)`,
		`Farms!C2 (Village): no region has the code or name "石羊村"`,
	}, actual)
	assert.Zero(t, server.CountRows("regions"))
}

func TestNewUsersNeedAPasswordFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewEmptyServer(t)

	_, err := importer.Import(t.Context(), server.Pool, bytes.NewReader(buildProvince().encode(t)), importer.Options{})

	require.ErrorContains(t, err, "--passwords")
	assert.Zero(t, server.CountRows("users"))
}

func TestExistingPasswordFileIsNotOverwritten(t *testing.T) {
	t.Parallel()
	server := apitest.NewEmptyServer(t)
	path := filepath.Join(t.TempDir(), "passwords.csv")
	require.NoError(t, os.WriteFile(path, []byte("earlier passwords"), 0o600))

	_, err := importer.Import(t.Context(), server.Pool, bytes.NewReader(buildProvince().encode(t)), importer.Options{PasswordPath: path})

	require.ErrorIs(t, err, os.ErrExist)
	assert.Zero(t, server.CountRows("users"))
}

func TestFileThatIsNoWorkbookIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewEmptyServer(t)

	_, err := importFile(t, server, []byte("code,name\n42,湖北省\n"))

	assert.ErrorContains(t, err, "not an .xlsx workbook")
}

func TestCommandsImportTheirOwnExport(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	path := filepath.Join(t.TempDir(), "province.xlsx")
	output, err := deployment.RunCommand(t, "export-workbook", path, "--language", "zh")
	require.NoError(t, err, output)

	actual, err := deployment.RunCommand(t, "import", path, "--dry-run")

	require.NoError(t, err, actual)
	assert.Contains(t, actual, "车辆: 0 added, 0 updated, 3 unchanged")
}
