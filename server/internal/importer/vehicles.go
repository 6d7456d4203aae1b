package importer

import (
	"fmt"
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"
)

var (
	plateSeparators = regexp.MustCompile(`[^A-Z0-9\x{4E00}-\x{9FFF}]`)
	platePattern    = regexp.MustCompile(`^[A-Z0-9\x{4E00}-\x{9FFF}]{4,12}$`)
	// A road vehicle's plate starts with its province and its city's letter. A farm vehicle's has other forms.
	roadPlate = regexp.MustCompile(`^(\p{Han}[A-Z])(.{5,6})$`)
)

var vehicleSheet = sheet{
	key: "vehicles", label: label{"Vehicles", "车辆"},
	columns: []column{
		{key: "plate", label: label{"Plate", "车牌号"}, aliases: []string{"车牌", "车牌号码"}, isRequired: true, parse: parsePlate},
		{key: "county_code", label: label{"County", "所属县"}, aliases: countyAliases, isRequired: true, parse: newRegionParser("county")},
		{key: "driver_username", label: label{"Driver", "驾驶员账号"}, aliases: []string{"driver username", "驾驶员", "司机"}, parse: parseExistingUsername},
		activeColumn, idColumn,
	},
	selectSQL: `
		SELECT plate, code, username, v.active::text, v.id
		FROM vehicles v JOIN regions r ON r.id = v.county_id LEFT JOIN users u ON u.id = driver_user_id ORDER BY code COLLATE "C", plate`,
	listIdentities: func(r *row) []string { return []string{compactPlate(r.get("plate"))} },
	complete:       completeVehicle,
	validate:       validateVehicles,
	applySQL: `
		-- Two vehicles can swap their drivers.
		UPDATE vehicles SET driver_user_id = NULL WHERE id IN (SELECT id FROM changed_vehicles);
		INSERT INTO vehicles (id, plate, county_id, driver_user_id, active)
		SELECT c.id, plate, r.id, u.id, c.active::boolean
		FROM changed_vehicles c JOIN current_regions r ON r.code = county_code LEFT JOIN users u ON username = driver_username
		ON CONFLICT (id) DO UPDATE
		SET plate = excluded.plate, county_id = excluded.county_id, driver_user_id = excluded.driver_user_id, active = excluded.active`,
}

// compactPlate is the same as the SQL function compact_plate.
func compactPlate(plate string) string {
	return plateSeparators.ReplaceAllString(strings.ToUpper(norm.NFKC.String(plate)), "")
}

func parsePlate(_ tables, text string) (string, error) {
	plate := compactPlate(text)
	if !platePattern.MatchString(plate) {
		return "", fmt.Errorf("%q is not a plate of 4 to 12 characters, such as 鄂J12345", text)
	}
	return roadPlate.ReplaceAllString(plate, "$1·$2"), nil
}

// completeVehicle keeps the stored spelling of a plate.
func completeVehicle(r *row) {
	if !r.isNew() && compactPlate(r.get("plate")) == compactPlate(r.getStored("plate")) {
		r.set("plate", r.getStored("plate"))
	}
}

func validateVehicles(t tables) {
	vehiclesByDriver := groupRows(t["vehicles"], "driver_username")
	for _, r := range t["vehicles"].listChangedRows() {
		driver := t["users"].findRow(r.get("driver_username"))
		if driver == nil || driver.hasError {
			continue
		}
		if !canDrive(driver, r) {
			r.addError("driver_username", "%s is not a collector of county %s", driver.get("username"), r.get("county_code"))
		}
		for _, other := range vehiclesByDriver[driver.get("username")] {
			if other != r {
				r.addError("driver_username", "%s also drives %s", driver.get("username"), other.get("plate"))
			}
		}
	}
}

func canDrive(user, vehicle *row) bool {
	return user.get("role") == "collector" && user.get("region_code") == vehicle.get("county_code")
}
