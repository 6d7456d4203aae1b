package importer_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/httpapi/apitest"
)

func TestWorkbookAsAnOfficeTypesItGivesTheCleanResult(t *testing.T) {
	t.Parallel()
	server := apitest.NewEmptyServer(t)
	mustImport(t, server, buildProvince())

	for name, change := range map[string]func(workbook){
		"a title and blank rows": func(w workbook) {
			w["Users"] = slices.Concat([][]any{{"2027年人员名单"}, {}}, w["Users"][:2], [][]any{{" ", ""}}, w["Users"][2:], [][]any{{""}})
		},
		"an extra column": func(w workbook) {
			w["Vehicles"] = [][]any{{"序号", "Plate", "County", "Driver", "备注"}, {1, "鄂J12345", "421182", "li.wei", "冷藏车"}}
		},
		"headings in another order and case": func(w workbook) {
			w["Vehicles"] = [][]any{{" DRIVER", "plate*", "County："}, {"Li.Wei", "鄂J12345", "421182"}}
		},
		"Chinese names": func(w workbook) {
			delete(w, "Users")
			w["用户"] = [][]any{{"账号", "姓名", "手机号", "角色", "所属区划", "是否启用"}, {"li.wei", "李伟", "13900000001", "收集员", "武穴市", "是"}}
		},
		"children before their parents": func(w workbook) { slices.Reverse(w["Regions"][1:]) },
		"codes as numbers":              func(w workbook) { w["Regions"][4][0], w["Regions"][4][3] = 421182100201, 421182100.0 },
		"a code in scientific notation": func(w workbook) { w["Regions"][4][0] = "4.21182100201E11" },
		"phones as numbers":             func(w workbook) { w["Users"][1][2], w["Users"][2][2] = 13900000001, 7136221234 },
		"a pasted phone":                func(w workbook) { w["Users"][1][2] = "\u2068+86 139-0000-0001\u2069" },
		"full-width digits":             func(w workbook) { w["Vehicles"][1][1], w["Plants"][1][1] = "４２１１８２", "２９．９２" },
		"decimals as numbers":           func(w workbook) { w["Plants"][1][1], w["Size classes"][1][4] = 29.920000000000002, 15.0 },
		"a village by its name":         func(w workbook) { w["Farms"][1][2] = "梅川镇 石牛村" },
		"a repeated row":                func(w workbook) { w["Users"] = append(w["Users"], w["Users"][1]) },
	} {
		server.RunSubtest(name, func(t *testing.T, server *apitest.Server) {
			book := buildProvince()
			change(book)

			assert.Empty(t, listChanges(mustImport(t, server, book)))
		})
	}
}

func TestBadInputIsRefusedWithItsCellAndCause(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	regions := []any{"Code", "Name", "Level", "Parent code"}
	users := []any{"Username", "Name", "Phone", "Role", "Region", "Plant", "System ID"}
	vehicles := []any{"Plate", "County", "Driver"}
	classes := []any{"Name", "Region", "Species", "Minimum weight", "Maximum weight"}
	ranges := []any{"First tag", "Last tag", "Collector"}

	for expected, book := range map[string]workbook{
		"Regions!A2 (Code): 4.21182E+11 has lost digits":                      {"Regions": {regions, {"4.21182E+11", "新村", "Village", "421182100"}}},
		"Regions!D2 (Parent code): no region has the code 421199":             {"Regions": {regions, {"421199100", "新镇", "Township", "421199"}}},
		"Regions!D2 (Parent code): a township must be in a county; if 黄冈市":    {"Regions": {regions, {"421100001", "新镇", "Township", "4211"}}},
		"Regions!D2 (Parent code): is stored as 4211; only an active":         {"Regions": {regions, {"421182", "武穴市", "County", "4205"}}},
		"Regions!row 2 (no column Level or 级别): is required":                  {"Regions": {{"Code", "Name"}, {"43", "湖南省"}}},
		"Regions!A2 (Code): still has active regions, such as 石牛村":            {"Regions": {{"Code", "Active"}, {"421182100", "No"}}},
		"Regions!B2 (Merged into): 梅川镇 (421182100) is not a village":          {"Regions": {{"Code", "Merged into"}, {"421182100201", "421182100"}}},
		"Regions!B2 (Merged into): the merges that start at 石牛村":              {"Regions": {{"Code", "Merged into"}, {"421182100201", "421182100201"}}},
		"Regions!C1 (名称): the column \"Name\" has the same meaning":           {"Regions": {{"Code", "Name", "名称"}}},
		"Regions: none of the first 20 rows has two known headings":           {"Regions": {{"42", "湖北省"}}},
		"Plants!B2 (Latitude): \"115.6\" is not a decimal number from -90":    {"Plants": {{"Name", "Latitude", "Longitude"}, {"New", 115.6, 29.9}}},
		"Plants!B2 (Counties): county 421182 also has the default plant Main": {"Plants": {{"Name", "Counties"}, {"Other plant", "武穴市、枝江市"}}},
		"Users!E2 (Region): 黄冈市 (4211) is not a county":                       {"Users": {users, {"new", "新", "13900000001", "Collector", "4211"}}},
		"Users!F2 (Plant): is required for a plant operator":                  {"Users": {users, {"new", "新", "13900000001", "Plant operator", "421182"}}},
		"Users!A2 (Username): this System ID belongs to dispatcher":           {"Users": {users, {"new", "新", "13900000001", "Dispatcher", "421182", "", "dispatcher"}}},
		"Users!A2 (Username): drives 鄂J00001":                                 {"Users": {{"Username", "Role"}, {"collector", "Dispatcher"}}},
		"Users!B3 (Name): row 2 is the same record, and has \"李伟\"":           {"Users": {{"Username", "Name"}, {"collector", "李伟"}, {"Collector", "王芳"}}},
		"Vehicles!C2 (Driver): dispatcher is not a collector":                 {"Vehicles": {vehicles, {"鄂J12345", "421182", "dispatcher"}}},
		"Vehicles!C2 (Driver): collector also drives 鄂J00001":                 {"Vehicles": {vehicles, {"鄂J12345", "421182", "collector"}}},
		"Vehicles!A2 (Plate): another record already has \"鄂J00002\"":         {"Vehicles": {{"Plate", "System ID"}, {"鄂J00002", "vehicle"}}},
		"Farms!C2 (Phone): a hotline":                                         {"Farms": {{"Keeper", "Village", "Phone"}, {"胡", "石牛村", 12345}}},
		"Farms!C2 (Pigs): \"2.5\" is not a whole number":                      {"Farms": {{"Keeper", "Village", "Pigs"}, {"胡", "石牛村", 2.5}}},
		"Size classes!D2 (Minimum weight): the weights overlap those of 大":    {"Size classes": {classes, {"小", "42", "Pig", 0, 20}, {"大", "42", "Pig", 15}}},
		"Spare-tag ranges!B2 (Last tag): does not have the prefix":            {"Spare-tag ranges": {ranges, {"B0001", "C0100", "collector"}}},
		"Spare-tag ranges!A2 (First tag): overlaps B0100 to B0200":            {"Spare-tag ranges": {ranges, {"B0001", "B0100", "collector"}, {"B0100", "B0200", "second-collector"}}},
	} {
		server.RunSubtest(expected, func(t *testing.T, server *apitest.Server) {
			actual := listErrors(t, server, book)

			assert.Len(t, actual, 1)
			assert.True(t, strings.HasPrefix(actual[0], expected), actual[0])
		})
	}
}

func TestIgnoredSheetsAndColumnsAreNamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := mustImport(t, server, workbook{"Notes": {{"text"}}, "Vehicles": {{"Plate", "County", "Drivr"}}}).Notices

	assert.ElementsMatch(t, []string{`The sheet "Notes" was ignored.`, "Vehicles: these columns were ignored: Drivr."}, actual)
}
