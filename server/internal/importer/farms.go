package importer

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"clearherd/server/internal/farm"
	"clearherd/server/internal/phone"
	"clearherd/server/internal/plaintext"
)

const (
	maxHerdSize   = 10_000_000
	maxPhoneCount = 50
)

const selectFarmsSQL = `
	SELECT keeper_name, array_to_string(phones, '; '), code, kind::text, registration_no, insurer, policy_no, f.lat::text, f.lng::text,
	       herd_sizes ->> 'pig', herd_sizes ->> 'cattle', herd_sizes ->> 'sheep', herd_sizes ->> 'poultry', herd_sizes ->> 'other', f.id::text
	FROM farms f JOIN regions village ON village.id = f.region_id `

var farmSheet = sheet{
	key: "farms", label: label{"Farms", "养殖场户"},
	columns: slices.Concat([]column{
		{key: "keeper_name", label: label{"Keeper", "养殖户"}, aliases: []string{"keeper name", "name", "姓名", "户主", "畜主", "养殖户姓名"}, isRequired: true, parse: parseName},
		{key: "phones", label: label{"Phones", "电话"}, aliases: append([]string{"phone"}, phoneAliases...), parse: parsePhoneList},
		{key: "village_code", label: label{"Village", "所在村"}, aliases: []string{"village code", "村", "村代码", "区划代码"}, isRequired: true, parse: parseFarmVillage},
		{key: "kind", label: label{"Kind", "类型"}, aliases: []string{"type"}, choices: []choice{
			{"household", label{"Household", "散养户"}, []string{"散养", "散户"}},
			{"commercial", label{"Commercial", "规模场"}, []string{"规模", "规模养殖场"}},
		}},
		{key: "registration_no", label: label{"Registration number", "备案号"}, aliases: []string{"registration_no", "畜禽养殖代码", "登记号"}, parse: parseRegistrationNo},
		{key: "insurer", label: label{"Insurer", "保险公司"}, aliases: []string{"承保公司"}, parse: parseName},
		{key: "policy_no", label: label{"Policy number", "保单号"}, aliases: []string{"policy_no"}, parse: parseDocumentNumber},
		newLatitudeColumn(false), newLongitudeColumn(false),
	}, listHerdColumns(), []column{{key: idColumn.key, label: idColumn.label, parse: parseUUID}}),
	selectSQL:       selectFarmsSQL + `WHERE merged_into_id IS NULL ORDER BY code COLLATE "C", f.created_at, f.id`,
	selectMergedSQL: selectFarmsSQL + `WHERE merged_into_id IS NOT NULL`,
	listIdentities:  listFarmIdentities,
	isSameRecord:    isSameFarm,
	complete:        completeFarm,
	validate:        validateFarms,
	applySQL: `
		INSERT INTO farms AS stored (
			id, county_id, region_id, keeper_name, phones, kind, herd_sizes, registration_no, insurer, policy_no, lat, lng)
		SELECT c.id::uuid, village.county_id, village.id, keeper_name, coalesce(string_to_array(phones, '; '), '{}'), kind::farm_kind,
		       jsonb_strip_nulls(jsonb_build_object('pig', pig_head::integer, 'cattle', cattle_head::integer, 'sheep', sheep_head::integer,
		                                            'poultry', poultry_head::integer, 'other', other_head::integer)),
		       registration_no, insurer, policy_no, c.lat::float8, c.lng::float8
		FROM changed_farms c JOIN current_regions village ON village.code = village_code
		ON CONFLICT (id) DO UPDATE SET
			county_id = excluded.county_id, region_id = excluded.region_id, keeper_name = excluded.keeper_name,
			other_names = array_remove(stored.other_names || stored.keeper_name::text, excluded.keeper_name::text),
			phones = excluded.phones, kind = excluded.kind, herd_sizes = excluded.herd_sizes, registration_no = excluded.registration_no,
			insurer = excluded.insurer, policy_no = excluded.policy_no, lat = excluded.lat, lng = excluded.lng,
			is_provisional = false, version = stored.version + 1;
		ANALYZE farms`,
}

func listHerdColumns() (columns []column) {
	for _, species := range speciesChoices {
		columns = append(columns, column{
			key: species.value + "_head", label: label{species.label.english + " herd", species.label.chinese + "存栏"},
			aliases: append([]string{species.label.english, species.label.chinese}, species.aliases...), parse: parseHerdSize,
		})
	}
	return columns
}

// parseHerdSize stores no herd of 0.
func parseHerdSize(_ tables, text string) (string, error) {
	digits, err := restoreDigits(strings.ReplaceAll(text, ",", ""))
	head, conversionErr := strconv.Atoi(digits)
	switch {
	case err != nil || conversionErr != nil || head < 0 || head > maxHerdSize:
		return "", fmt.Errorf("%q is not a whole number from 0 to %d", text, maxHerdSize)
	case head == 0:
		return "", nil
	}
	return strconv.Itoa(head), nil
}

func parseDocumentNumber(t tables, text string) (string, error) {
	number, err := restoreDigits(text)
	if err != nil {
		return "", err
	}
	return parseName(t, number)
}

func parseRegistrationNo(t tables, text string) (string, error) {
	number, err := parseDocumentNumber(t, text)
	return farm.NormalizeRegistrationNo(number), err
}

func parseUUID(_ tables, text string) (string, error) {
	id, err := uuid.Parse(text)
	if err != nil {
		return "", fmt.Errorf("%q is not the id of a farm; leave it blank for a new one", text)
	}
	return id.String(), nil
}

// parsePhoneList splits at a comma only if the item is no number with an extension.
func parsePhoneList(t tables, text string) (string, error) {
	return parseList(t, text, ";；、/", func(t tables, item string) (string, error) {
		if number, err := parsePhone(t, item); err == nil || !strings.ContainsAny(item, ",，") {
			return number, err
		}
		return parseList(t, item, ",，", parsePhone)
	})
}

func parseFarmVillage(t tables, text string) (string, error) {
	code, err := newRegionParser("village")(t, text)
	return getFinalSuccessorCode(t["regions"], code), err
}

// listFarmIdentities follows the rule by which a case finds its farm.
func listFarmIdentities(r *row) []string {
	identities := []string{r.get("registration_no")}
	villageCode := getFinalSuccessorCode(r.table.all["regions"], r.get("village_code"))
	numbers := splitList(r.get("phones"))
	for _, number := range numbers {
		mainNumber, _, _ := strings.Cut(number, ",")
		identities = append(identities, cmp.Or(phone.GetLocalNumber(mainNumber), mainNumber)+" in "+villageCode)
	}
	if len(numbers) == 0 {
		identities = append(identities, plaintext.Compact(r.get("keeper_name"))+" in "+villageCode)
	}
	return identities
}

// isSameFarm lets farms share a phone and a village if their registration numbers or their ids tell them apart.
func isSameFarm(r, candidate *row) bool {
	number, candidateNumber := r.get("registration_no"), candidate.get("registration_no")
	switch {
	case r.get(idColumn.key) == candidate.get(idColumn.key):
		return true
	case number != "" && candidateNumber != "":
		return number == candidateNumber
	}
	return r.get(idColumn.key) == ""
}

// completeFarm removes no stored value or phone, because dispatchers add them in the app.
func completeFarm(r *row) {
	if r.isNew() {
		r.set("kind", cmp.Or(r.get("kind"), "household"))
		return
	}
	for index, value := range r.values {
		r.values[index] = cmp.Or(value, r.storedValues[index])
	}
	numbers := splitList(r.get("phones"))
	for _, storedNumber := range splitList(r.getStored("phones")) {
		if !slices.ContainsFunc(numbers, func(number string) bool { return phone.IsSameLine(number, storedNumber) }) {
			numbers = append(numbers, storedNumber)
		}
	}
	r.set("phones", strings.Join(numbers, storedListSeparator))
}

func validateFarms(t tables) {
	for _, r := range t["farms"].listChangedRows() {
		r.requirePosition()
		numbers := splitList(r.get("phones"))
		if len(numbers) > maxPhoneCount {
			r.addError("phones", "the farm would have %d phones, and the limit is %d", len(numbers), maxPhoneCount)
		}
		if slices.ContainsFunc(numbers, phone.IsHotline) {
			r.addError("phones", "a hotline is no farm's own number")
		}
	}
}
