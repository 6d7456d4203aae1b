package importer

import (
	"fmt"
	"regexp"
	"strings"
)

// A username starts with a letter or a digit, so that a spreadsheet never reads it as a formula.
var usernamePattern = regexp.MustCompile(`^[a-z0-9][a-z0-9._-]{0,59}$`)

var userSheet = sheet{
	key: "users", label: label{"Users", "用户"},
	columns: []column{
		{key: "username", label: label{"Username", "账号"}, aliases: []string{"用户名", "登录名"}, isRequired: true, parse: parseUsername},
		{key: "name", label: label{"Name", "姓名"}, isRequired: true, parse: parseName},
		{key: "phone", label: label{"Phone", "电话"}, aliases: phoneAliases, isRequired: true, parse: parsePhone},
		{key: "role", label: label{"Role", "角色"}, isRequired: true, choices: []choice{
			{"collector", label{"Collector", "收集员"}, nil},
			{"dispatcher", label{"Dispatcher", "调度员"}, nil},
			{"plant", label{"Plant operator", "处理厂操作员"}, []string{"operator", "操作员", "处理厂"}},
			{"supervisor", label{"Supervisor", "监管员"}, []string{"监管人员"}},
		}},
		{
			key: "region_code", label: label{"Region", "所属区划"}, aliases: append([]string{"region code", "区划代码"}, countyAliases...),
			isRequired: true, parse: newRegionParser("county", "city", "province"),
		},
		{key: "plant_name", label: label{"Plant", "处理厂"}, aliases: []string{"所属处理厂"}, parse: parsePlantName},
		activeColumn, idColumn,
	},
	selectSQL: `
		SELECT username, u.name, phone, role::text, r.code, p.name, u.active::text, u.id
		FROM users u JOIN regions r ON r.id = u.region_id LEFT JOIN plants p ON p.id = u.plant_id ORDER BY r.code COLLATE "C", role, username`,
	listIdentities: func(r *row) []string { return []string{r.get("username")} },
	validate:       validateUsers,
	applySQL: `
		-- A driver's role and county can change only while they have no vehicle. The sheet of vehicles sets the drivers again.
		UPDATE vehicles SET driver_user_id = NULL WHERE id IN (SELECT id FROM changed_vehicles);
		CREATE TEMPORARY TABLE resolved_users ON COMMIT DROP AS
		SELECT c.id, username, c.name, phone, role::user_role, r.id AS region_id, p.id AS plant_id, c.active::boolean
		FROM changed_users c JOIN current_regions r ON r.code = region_code LEFT JOIN plants p ON p.name = plant_name;
		UPDATE users SET name = c.name, phone = c.phone, role = c.role, region_id = c.region_id, plant_id = c.plant_id, active = c.active
		FROM resolved_users c WHERE users.id = c.id;
		INSERT INTO users (id, username, name, phone, role, region_id, plant_id, active, password_hash, must_change_password)
		SELECT c.*, password_hash, true FROM resolved_users c JOIN first_passwords USING (username)`,
}

var (
	phoneAliases  = []string{"phone number", "mobile", "手机", "手机号", "手机号码", "电话号码", "联系电话"}
	countyAliases = []string{"county", "county code", "县", "区县", "所属县"}
)

func parseUsername(_ tables, text string) (string, error) {
	username, err := restoreDigits(text)
	if err != nil {
		return "", err
	}
	if username = strings.ToLower(username); !usernamePattern.MatchString(username) {
		return "", fmt.Errorf("%q is not up to 60 of the characters a-z 0-9 . _ -, with a letter or digit first", text)
	}
	return username, nil
}

// parseExistingUsername accepts a user who is stored or in the workbook.
func parseExistingUsername(t tables, text string) (string, error) {
	username, err := parseUsername(t, text)
	if err != nil || t["users"].findRow(username) == nil {
		return "", fmt.Errorf("no user has the username %q", text)
	}
	return username, nil
}

func validateUsers(t tables) {
	vehiclesByDriver := groupRows(t["vehicles"], "driver_username")
	for _, r := range t["users"].listChangedRows() {
		role, region := r.get("role"), t["regions"].findRow(r.get("region_code"))
		// A new username on a stored id would give one person another's password and records.
		if r.isUpdating("username") {
			r.addError("username", "this %s belongs to %s; clear it to add a user", idColumn.label.english, r.getStored("username"))
		}
		if role != "supervisor" && region.get("level") != "county" {
			r.addError("region_code", "%s is not a county, and only a supervisor belongs to a city or the province", describeRegion(region))
		}
		if (role == "plant") != (r.get("plant_name") != "") {
			r.addError("plant_name", "is required for a plant operator, and must be blank for other roles")
		}
		for _, vehicle := range vehiclesByDriver[r.get("username")] {
			if !vehicle.isChanged() && !canDrive(r, vehicle) {
				r.addError("username", "drives %s, and so must stay a collector of its county; change that vehicle's driver too", vehicle.get("plate"))
			}
		}
	}
}

// groupRows returns the rows of t by their value in one column.
func groupRows(t *table, columnKey string) map[string][]*row {
	groups := map[string][]*row{}
	for _, r := range t.rows {
		groups[r.get(columnKey)] = append(groups[r.get(columnKey)], r)
	}
	return groups
}
