package importer

import (
	_ "embed"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"clearherd/server/internal/plaintext"
)

// A notice names at most this many regions.
const maxNoticeRegionCount = 20

//go:embed regions.sql
var applyRegionsSQL string

var regionCode = regexp.MustCompile(`^\d{2,12}$`)

// levelChoices run from the root down.
var levelChoices = []choice{
	{"province", label{"Province", "省"}, []string{"省级"}},
	{"city", label{"City", "市"}, []string{"市级", "市州", "地级", "地市"}},
	{"county", label{"County", "县"}, []string{"县级", "区县", "区", "县市区"}},
	{"township", label{"Township", "乡镇"}, []string{"乡级", "乡", "镇", "街道", "town"}},
	{"village", label{"Village", "村"}, []string{"村级", "社区"}},
}

var regionSheet = sheet{
	key: "regions", label: label{"Regions", "行政区划"},
	columns: []column{
		{key: "code", label: label{"Code", "区划代码"}, aliases: []string{"代码", "行政区划代码", "统计用区划代码"}, isRequired: true, parse: parseRegionCode},
		{key: "name", label: label{"Name", "名称"}, aliases: []string{"区划名称"}, isRequired: true, parse: parseName},
		{key: "level", label: label{"Level", "级别"}, aliases: []string{"层级"}, isRequired: true, choices: levelChoices},
		{key: "parent_code", label: label{"Parent code", "上级代码"}, aliases: []string{"parent", "parent_id", "上级区划代码"}, parse: parseRegionCode},
		{key: "pinyin_name", label: label{"Pinyin", "拼音"}, aliases: []string{"pinyin_name"}, parse: parseName},
		newLatitudeColumn(false), newLongitudeColumn(false), activeColumn,
		{key: "successor_code", label: label{"Merged into", "并入"}, aliases: []string{"并入代码"}, parse: parseRegionCode},
	},
	selectSQL: `
		SELECT r.code, r.name, r.level::text, parent.code, r.pinyin_name, r.lat::text, r.lng::text, r.active::text, successor.code
		FROM current_regions r LEFT JOIN regions parent ON parent.id = r.parent_id LEFT JOIN regions successor ON successor.id = r.successor_id
		ORDER BY r.code COLLATE "C"`,
	listIdentities: func(r *row) []string { return []string{r.get("code")} },
	complete:       completeRegion,
	validate:       validateRegions,
	applySQL:       applyRegionsSQL,
}

func parseRegionCode(_ tables, text string) (string, error) {
	digits, err := restoreDigits(text)
	if err != nil {
		return "", err
	}
	if digits = plaintext.Compact(digits); !regionCode.MatchString(digits) {
		return "", fmt.Errorf("%q is not a region code of 2 to 12 digits", text)
	}
	return digits, nil
}

func completeRegion(r *row) {
	if r.get("successor_code") != "" {
		r.set(activeColumn.key, "false")
	}
	// Without a new pinyin name, the English interface shows the new Chinese name and not the old name's pinyin.
	if r.isUpdating("name") && !r.table.source.hasColumn(r.table.getColumnIndex("pinyin_name")) {
		r.set("pinyin_name", "")
	}
}

func validateRegions(t tables) {
	regions := t["regions"]
	activeChildByCode := map[string]*row{}
	for _, r := range regions.rows {
		if r.isActive() {
			activeChildByCode[r.get("parent_code")] = r
		}
	}
	for _, r := range regions.listChangedRows() {
		r.requirePosition()
		validateParent(regions, r)
		validateSuccessor(regions, r)
		if r.isUpdating("level") {
			r.addError("level", "is stored as %s, and cannot change", r.getStored("level"))
		}
		if child := activeChildByCode[r.get("code")]; child != nil && r.isUpdating(activeColumn.key) && !r.isActive() {
			r.addError("code", "still has active regions, such as %s; retire, merge or move each", describeRegion(child))
		}
	}
}

func validateParent(regions *table, r *row) {
	level, parentCode := r.get("level"), r.get("parent_code")
	parent := regions.findRow(parentCode)
	switch {
	case parentCode == "" && level == "province":
	case parentCode == "":
		r.addError("parent_code", "is required for a %s", level)
	case parent == nil:
		r.addError("parent_code", "no region has the code %s", parentCode)
	case parent.get("level") == "":
		// The parent's own row has that error.
	case getDepth(parent) >= getDepth(r):
		r.addError("parent_code", "a %s cannot be under the %s %s", level, parent.get("level"), describeRegion(parent))
	case isBelowCounty(r) && parent.get("level") != "county" && !isBelowCounty(parent):
		r.addError("parent_code", "a %s must be in a county; if %s has no counties, give it the level county", level, describeRegion(parent))
	case r.isUpdating("parent_code") && (!isBelowCounty(r) || !r.isActive()):
		r.addError("parent_code", "is stored as %s; only an active township or village can move", r.getStored("parent_code"))
	case r.isActive() && !parent.isActive():
		r.addError("parent_code", "%s is retired, and cannot have an active region", describeRegion(parent))
	}
}

func validateSuccessor(regions *table, r *row) {
	code := r.get("successor_code")
	successor := regions.findRow(code)
	switch {
	case code == "":
	case successor == nil:
		r.addError("successor_code", "no region has the code %s", code)
	case successor.get("level") != r.get("level"):
		r.addError("successor_code", "%s is not a %s", describeRegion(successor), r.get("level"))
	case hasSuccessorCycle(regions, r):
		r.addError("successor_code", "the merges that start at %s form a cycle", describeRegion(r))
	}
}

// getFinalSuccessorCode follows the merges that start at code. In a cycle, it stops at a region that has a successor.
func getFinalSuccessorCode(regions *table, code string) string {
	var visitedCodes []string
	for r := regions.findRow(code); r != nil && r.get("successor_code") != "" && !slices.Contains(visitedCodes, code); r = regions.findRow(code) {
		visitedCodes = append(visitedCodes, code)
		code = r.get("successor_code")
	}
	return code
}

func hasSuccessorCycle(regions *table, r *row) bool {
	final := regions.findRow(getFinalSuccessorCode(regions, r.get("code")))
	return final != nil && final.get("successor_code") != ""
}

func getDepth(region *row) int {
	return slices.IndexFunc(levelChoices, func(c choice) bool { return c.value == region.get("level") })
}

func isBelowCounty(region *row) bool {
	return region.get("level") == "township" || region.get("level") == "village"
}

func describeRegion(region *row) string {
	return fmt.Sprintf("%s (%s)", region.get("name"), region.get("code"))
}

// describeUnlistedRegions names the stored regions that a new list leaves out although it has their parent and a sibling.
func describeUnlistedRegions(regions *table) (notices []string) {
	hasListedChild := map[string]bool{}
	for _, r := range regions.rows {
		if parent := regions.findRow(r.get("parent_code")); r.number > 0 && parent != nil && parent.number > 0 {
			hasListedChild[parent.get("code")] = true
		}
	}
	var names []string
	for _, r := range regions.rows {
		if r.number == 0 && r.isActive() && hasListedChild[r.get("parent_code")] {
			names = append(names, describeRegion(r))
		}
	}
	if len(names) == 0 {
		return nil
	}
	return []string{fmt.Sprintf(`%s: stored regions that the sheet leaves out stay active. To retire one, list it with "Merged into" or "Active". Count: %d, starting with %s.`,
		regions.source.name, len(names), strings.Join(names[:min(len(names), maxNoticeRegionCount)], ", "))}
}

// indexRegionNames lets other sheets name a region as 石牛村, 梅川镇石牛村 or 武穴市梅川镇石牛村, or by the pinyin of its name.
func indexRegionNames(regions *table) {
	for _, r := range regions.rows {
		if !r.isActive() {
			continue
		}
		regions.addIdentity(getNameIdentity(r.get("pinyin_name")), r)
		fullName, ancestor := "", r
		for range levelChoices {
			if ancestor == nil {
				break
			}
			fullName = ancestor.get("name") + fullName
			regions.addIdentity(getNameIdentity(fullName), r)
			ancestor = regions.findRow(ancestor.get("parent_code"))
		}
	}
}

func getNameIdentity(name string) string {
	return "name " + strings.ToLower(plaintext.Compact(name))
}

// newRegionParser returns a parser of the code or the name of a region of one of levels. It returns the code.
func newRegionParser(levels ...string) func(tables, string) (string, error) {
	return func(t tables, text string) (string, error) {
		if region := t["regions"].findRow(text); region != nil && slices.Contains(levels, region.get("level")) {
			return region.get("code"), nil
		}
		code, err := restoreDigits(text)
		if err != nil {
			return "", err
		}
		rowsByIdentity := t["regions"].rowsByIdentity
		candidates := slices.Concat(rowsByIdentity[plaintext.Compact(code)], rowsByIdentity[getNameIdentity(text)])
		matches := slices.DeleteFunc(slices.Clone(candidates), func(r *row) bool { return !slices.Contains(levels, r.get("level")) })
		switch {
		case len(candidates) == 0:
			return "", fmt.Errorf("no region has the code or name %q", text)
		case len(matches) == 0:
			return "", fmt.Errorf("%s is not a %s", describeRegion(candidates[0]), strings.Join(levels, " or "))
		case len(matches) > 1:
			return "", fmt.Errorf("%d regions are named %q, such as %s and %s; give the code, or put the parent's name first",
				len(matches), text, describeRegion(matches[0]), describeRegion(matches[1]))
		}
		return matches[0].get("code"), nil
	}
}
