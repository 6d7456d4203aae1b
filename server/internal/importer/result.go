package importer

import (
	"fmt"
	"strings"
)

// Result is what an import changed, or in a dry run would change.
type Result struct {
	Sheets []SheetResult
	// Notices name what was ignored or left as it is.
	Notices []string
}

// SheetResult counts the records of one sheet of the workbook.
type SheetResult struct {
	Name                                     string
	AddedCount, UpdatedCount, UnchangedCount int
	// Changes describes each added or updated record in one line.
	Changes []string
}

func summarizeChanges(merged tables, notices []string) Result {
	result := Result{Notices: append(notices, describeUnlistedRegions(merged[regionSheet.key])...)}
	for _, s := range sheets {
		if t := merged[s.key]; t.source != nil {
			result.Sheets = append(result.Sheets, summarizeTable(t))
			result.Notices = append(result.Notices, t.notices...)
		}
	}
	return result
}

func summarizeTable(t *table) SheetResult {
	result := SheetResult{Name: t.source.name}
	for _, r := range t.rows {
		switch {
		case r.isNew():
			result.AddedCount++
			result.Changes = append(result.Changes, fmt.Sprintf("row %d: add %s", r.number, r.values[0]))
		case r.isChanged():
			result.UpdatedCount++
			result.Changes = append(result.Changes, fmt.Sprintf("row %d: update %s: %s", r.number, r.storedValues[0], describeUpdate(r)))
		case r.number > 0:
			result.UnchangedCount++
		}
	}
	return result
}

func describeUpdate(r *row) string {
	var changes []string
	for _, c := range r.table.columns {
		if r.isUpdating(c.key) {
			changes = append(changes, fmt.Sprintf("%s from %q to %q", c.label.english, r.getStored(c.key), r.get(c.key)))
		}
	}
	return strings.Join(changes, ", ")
}
