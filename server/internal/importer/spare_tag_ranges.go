package importer

import (
	"fmt"
	"regexp"
	"strings"

	"clearherd/server/internal/plaintext"
)

const minTagLength, maxTagLength = 4, 32

var spareTagPattern = regexp.MustCompile(`^([A-Z0-9]*[A-Z])?[0-9]{1,12}$`)

var spareTagRangeSheet = sheet{
	key: "spare_tag_ranges", label: label{"Spare-tag ranges", "备用耳标号段"},
	columns: []column{
		{key: "first_tag_no", label: label{"First tag", "起始号"}, aliases: []string{"first_tag_no", "起始耳标号"}, isRequired: true, parse: parseSpareTag},
		{key: "last_tag_no", label: label{"Last tag", "结束号"}, aliases: []string{"last_tag_no", "结束耳标号", "终止号"}, isRequired: true, parse: parseSpareTag},
		{key: "collector_username", label: label{"Collector", "收集员账号"}, aliases: []string{"username", "收集员", "账号"}, isRequired: true, parse: parseExistingUsername},
		activeColumn, idColumn,
	},
	selectSQL: `
		SELECT first_tag_no, last_tag_no, username, s.active::text, s.id
		FROM spare_tag_ranges s JOIN users u ON u.id = collector_id ORDER BY first_tag_no, username`,
	listIdentities: func(r *row) []string { return []string{r.get("collector_username") + " " + r.get("first_tag_no")} },
	validate:       validateSpareTagRanges,
	applySQL: `
		SET CONSTRAINTS spare_tag_ranges_do_not_overlap DEFERRED;
		INSERT INTO spare_tag_ranges (id, collector_id, first_tag_no, last_tag_no, active)
		SELECT c.id, u.id, first_tag_no, last_tag_no, c.active::boolean FROM changed_spare_tag_ranges c JOIN users u ON username = collector_username
		ON CONFLICT (id) DO UPDATE
		SET collector_id = excluded.collector_id, first_tag_no = excluded.first_tag_no, last_tag_no = excluded.last_tag_no, active = excluded.active;
		SET CONSTRAINTS spare_tag_ranges_do_not_overlap IMMEDIATE`,
}

func parseSpareTag(_ tables, text string) (string, error) {
	digits, err := restoreDigits(text)
	if err != nil {
		return "", err
	}
	tagNo := strings.ToUpper(plaintext.Compact(digits))
	if !spareTagPattern.MatchString(tagNo) || len(tagNo) < minTagLength || len(tagNo) > maxTagLength {
		return "", fmt.Errorf("%q is not %d to %d letters and digits that end in a serial of up to 12 digits", text, minTagLength, maxTagLength)
	}
	return tagNo, nil
}

func validateSpareTagRanges(t tables) {
	ranges := t["spare_tag_ranges"]
	for _, r := range ranges.listChangedRows() {
		first, last := r.get("first_tag_no"), r.get("last_tag_no")
		if user := t["users"].findRow(r.get("collector_username")); r.isActive() && !user.hasError && user.get("role") != "collector" {
			r.addError("collector_username", "%s is not a collector", user.get("username"))
		}
		switch {
		case !isSameTagSeries(first, last):
			r.addError("last_tag_no", "does not have the prefix and the length of %s", first)
		case last < first:
			r.addError("last_tag_no", "is before %s", first)
		case r.isActive():
			requireNoOverlap(ranges, r)
		}
	}
}

func requireNoOverlap(ranges *table, r *row) {
	first, last := r.get("first_tag_no"), r.get("last_tag_no")
	for _, other := range ranges.rows {
		otherFirst, otherLast := other.get("first_tag_no"), other.get("last_tag_no")
		if other != r && first <= otherLast && otherFirst <= last && isSameTagSeries(first, otherFirst) && other.isActive() && !other.hasError {
			r.addError("first_tag_no", "overlaps %s to %s of %s", otherFirst, otherLast, other.get("collector_username"))
		}
	}
}

// isSameTagSeries reports whether two tags have one prefix and length, so that their order as text is that of their serials.
func isSameTagSeries(first, second string) bool {
	return len(first) == len(second) && strings.TrimRight(first, "0123456789") == strings.TrimRight(second, "0123456789")
}
