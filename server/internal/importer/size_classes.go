package importer

import (
	"math"
	"strconv"
	"strings"
)

const maxClassWeightKg = 10_000

var speciesChoices = []choice{
	{"pig", label{"Pig", "猪"}, []string{"pigs", "生猪"}},
	{"cattle", label{"Cattle", "牛"}, nil},
	{"sheep", label{"Sheep", "羊"}, nil},
	{"poultry", label{"Poultry", "家禽"}, []string{"禽", "禽类"}},
	{"other", label{"Other", "其他"}, []string{"其它"}},
}

var sizeClassSheet = sheet{
	key: "size_classes", label: label{"Size classes", "规格"},
	columns: []column{
		{key: "name", label: label{"Name", "名称"}, aliases: []string{"规格", "规格名称"}, isRequired: true, parse: parseName},
		{key: "english_name", label: label{"English name", "英文名称"}, parse: parseName},
		{key: "region_code", label: label{"Region", "适用区划"}, aliases: []string{"region code", "区划代码"}, isRequired: true, parse: newRegionParser("county", "city", "province")},
		{key: "species", label: label{"Species", "畜种"}, aliases: []string{"种类"}, isRequired: true, choices: speciesChoices},
		{key: "min_weight_kg", label: label{"Minimum weight (kg)", "重量下限（公斤）"}, aliases: []string{"min weight", "min_weight_kg"}, isRequired: true, parse: newDecimalParser(0, maxClassWeightKg, 2)},
		{key: "max_weight_kg", label: label{"Maximum weight (kg)", "重量上限（公斤）"}, aliases: []string{"max weight", "max_weight_kg"}, parse: newDecimalParser(0, maxClassWeightKg, 2)},
		activeColumn, idColumn,
	},
	selectSQL: `
		SELECT s.name, english_name, code, species::text, trim_scale(min_weight_kg)::text, trim_scale(max_weight_kg)::text, s.active::text, s.id
		FROM size_classes s JOIN regions r ON r.id = s.region_id ORDER BY code COLLATE "C", species, min_weight_kg, s.name`,
	listIdentities: func(r *row) []string {
		return []string{strings.Join([]string{r.get("region_code"), r.get("species"), r.get("name")}, " ")}
	},
	validate: validateSizeClasses,
	applySQL: `
		SET CONSTRAINTS size_classes_do_not_overlap DEFERRED;
		INSERT INTO size_classes (id, region_id, species, name, english_name, min_weight_kg, max_weight_kg, active)
		SELECT c.id, r.id, species::species, c.name, english_name, min_weight_kg::numeric, max_weight_kg::numeric, c.active::boolean
		FROM changed_size_classes c JOIN current_regions r ON r.code = region_code
		ON CONFLICT (id) DO UPDATE SET name = excluded.name, english_name = excluded.english_name,
			min_weight_kg = excluded.min_weight_kg, max_weight_kg = excluded.max_weight_kg, active = excluded.active;
		SET CONSTRAINTS size_classes_do_not_overlap IMMEDIATE`,
}

func validateSizeClasses(t tables) {
	classesByRegion := groupRows(t["size_classes"], "region_code")
	for _, r := range t["size_classes"].listChangedRows() {
		for _, columnKey := range []string{"region_code", "species"} {
			if r.isUpdating(columnKey) {
				r.addError(columnKey, "is stored as %s, and cannot change; clear the %s to add a class", r.getStored(columnKey), idColumn.label.english)
			}
		}
		minimum, maximum := getWeightRange(r)
		if maximum <= minimum {
			r.addError("max_weight_kg", "is not above the minimum weight")
		}
		for _, other := range classesByRegion[r.get("region_code")] {
			otherMinimum, otherMaximum := getWeightRange(other)
			isComparable := other != r && other.get("species") == r.get("species") && r.isActive() && other.isActive() && !other.hasError
			if isComparable && minimum < otherMaximum && otherMinimum < maximum {
				r.addError("min_weight_kg", "the weights overlap those of %s", other.get("name"))
			}
		}
	}
}

// getWeightRange returns infinity for a class without a maximum.
func getWeightRange(r *row) (minimum, maximum float64) {
	minimum, _ = strconv.ParseFloat(r.get("min_weight_kg"), 64)
	maximum, err := strconv.ParseFloat(r.get("max_weight_kg"), 64)
	if err != nil {
		return minimum, math.Inf(1)
	}
	return minimum, maximum
}
