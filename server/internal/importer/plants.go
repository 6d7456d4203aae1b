package importer

import (
	"fmt"
	"slices"
	"strings"
)

var plantSheet = sheet{
	key: "plants", label: label{"Plants", "处理厂"},
	columns: []column{
		{key: "name", label: label{"Name", "名称"}, aliases: []string{"plant", "处理厂", "处理厂名称"}, isRequired: true, parse: parseName},
		newLatitudeColumn(true), newLongitudeColumn(true),
		{key: "default_county_codes", label: label{"Default for counties", "默认服务县"}, aliases: []string{"counties", "county", "服务县"}, parse: parseCountyList},
		{key: "other_county_codes", label: label{"Also serves", "兼顾服务县"}, parse: parseCountyList},
		idColumn,
	},
	selectSQL: `
		SELECT p.name, p.lat::text, p.lng::text, string_agg(code, '; ' ORDER BY code COLLATE "C") FILTER (WHERE is_default),
		       string_agg(code, '; ' ORDER BY code COLLATE "C") FILTER (WHERE NOT is_default), p.id
		FROM plants p LEFT JOIN plant_counties ON plant_id = p.id LEFT JOIN regions county ON county.id = plant_counties.county_id
		GROUP BY p.id ORDER BY p.name`,
	listIdentities: func(r *row) []string { return []string{r.get("name")} },
	validate:       validatePlants,
	applySQL: `
		INSERT INTO plants (id, name, lat, lng) SELECT id, name, lat::float8, lng::float8 FROM changed_plants
		ON CONFLICT (id) DO UPDATE SET name = excluded.name, lat = excluded.lat, lng = excluded.lng;
		DELETE FROM plant_counties WHERE plant_id IN (SELECT id FROM changed_plants);
		INSERT INTO plant_counties (county_id, plant_id, is_default)
		SELECT county.id, c.id, county.code = ANY(string_to_array(coalesce(default_county_codes, ''), '; '))
		FROM changed_plants c JOIN current_regions county ON county.level = 'county'
		 AND county.code = ANY(string_to_array(concat_ws('; ', default_county_codes, other_county_codes), '; '))`,
}

// parseCountyList sorts the codes, as the stored list is sorted.
func parseCountyList(t tables, text string) (string, error) {
	codes, err := parseList(t, text, ",，;；、/", newRegionParser("county"))
	return strings.Join(slices.Sorted(slices.Values(splitList(codes))), storedListSeparator), err
}

func validatePlants(t tables) {
	for _, r := range t["plants"].listChangedRows() {
		for _, code := range splitList(r.get("default_county_codes")) {
			if slices.Contains(splitList(r.get("other_county_codes")), code) {
				r.addError("other_county_codes", "the plant is already the default of %s", code)
			}
			for _, other := range t["plants"].rows {
				if other != r && slices.Contains(splitList(other.get("default_county_codes")), code) {
					r.addError("default_county_codes", "county %s also has the default plant %s", code, other.get("name"))
				}
			}
		}
	}
}

func parsePlantName(t tables, text string) (string, error) {
	plant := t["plants"].findRow(text)
	if plant == nil {
		return "", fmt.Errorf("no plant has the name %q", text)
	}
	return plant.get("name"), nil
}
