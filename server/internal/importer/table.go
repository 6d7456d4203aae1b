package importer

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// tables has each sheet's table by the sheet's key.
type tables map[string]*table

// table holds the stored records of one sheet, with the workbook's rows merged over them.
type table struct {
	*sheet
	all tables
	// source is nil if the workbook lacks the sheet.
	source         *sourceSheet
	rows           []*row
	rowsByIdentity map[string][]*row
	errors         []CellError
	notices        []string
}

func loadTable(ctx context.Context, tx pgx.Tx, s *sheet, all tables) (*table, error) {
	t := &table{sheet: s, all: all, rowsByIdentity: map[string][]*row{}}
	if err := forEachRecord(ctx, tx, s.selectSQL, func(values []string) error {
		t.addRow(&row{table: t, values: values, storedValues: values})
		return nil
	}); err != nil || s.selectMergedSQL == "" {
		return t, err
	}
	return t, forEachRecord(ctx, tx, s.selectMergedSQL, func(values []string) error {
		t.indexRow(&row{table: t, values: values, storedValues: values, isMerged: true})
		return nil
	})
}

// forEachRecord passes each row of sql to visit, with "" for NULL.
func forEachRecord(ctx context.Context, tx pgx.Tx, sql string, visit func(values []string) error) error {
	rows, err := tx.Query(ctx, sql)
	if err != nil {
		return err
	}
	defer rows.Close()
	for rows.Next() {
		values := make([]string, len(rows.RawValues()))
		for index, value := range rows.RawValues() {
			values[index] = string(value)
		}
		if err := visit(values); err != nil {
			return err
		}
	}
	return rows.Err()
}

func (t *table) addRow(r *row) {
	t.rows = append(t.rows, r)
	t.indexRow(r)
}

func (t *table) indexRow(r *row) {
	for _, identity := range r.listIdentities() {
		t.addIdentity(identity, r)
	}
}

func (t *table) addIdentity(identity string, r *row) {
	if !slices.Contains(t.rowsByIdentity[identity], r) {
		t.rowsByIdentity[identity] = append(t.rowsByIdentity[identity], r)
	}
}

// findRow returns the first row that has identity, or had it before this import.
func (t *table) findRow(identity string) *row {
	if rows := t.rowsByIdentity[identity]; len(rows) > 0 {
		return rows[0]
	}
	return nil
}

// findSameRecord returns the first row that one of identities shows to be the record of r.
func (t *table) findSameRecord(r *row, identities ...string) *row {
	for _, identity := range identities {
		for _, candidate := range t.rowsByIdentity[identity] {
			if t.isSameRecord == nil || t.isSameRecord(r, candidate) {
				return candidate
			}
		}
	}
	return nil
}

// mergeSource parses each row of source, and merges it over the stored record that it identifies.
func (t *table) mergeSource(source *sourceSheet) {
	t.source = source
	for _, cells := range source.rows {
		parsed, existing := t.parseRow(cells)
		switch {
		case existing == nil:
			t.addRow(parsed)
		case existing.isMerged:
			t.notices = append(t.notices, fmt.Sprintf("%s: row %d was ignored, because a dispatcher has merged its record into another.", source.name, cells.number))
		case existing.number == 0:
			*existing = *parsed
			t.requireUniqueIdentities(existing)
			t.indexRow(existing)
		case !parsed.hasError && !existing.hasError:
			t.requireSameValues(parsed, existing)
		}
	}
}

// parseRow returns the row of cells, and any row that the table already has for its record.
func (t *table) parseRow(cells sourceRow) (parsed, existing *row) {
	parsed = &row{table: t, values: make([]string, len(t.columns)), number: cells.number}
	parseErrors := make([]error, len(t.columns))
	for index, c := range t.columns {
		parsed.values[index], parseErrors[index] = c.parseCell(t.all, cells.texts[index])
	}
	existing = t.findSameRecord(parsed, parsed.listIdentities()...)

	for index, c := range t.columns {
		switch {
		// A record keeps its id and what the workbook leaves out. A stored value stays valid, also if it predates a rule.
		case existing != nil && (c.key == idColumn.key || !t.source.hasColumn(index) || cells.texts[index] == cleanText(existing.values[index])):
			parsed.values[index] = existing.values[index]
		case parseErrors[index] != nil:
			parsed.addError(c.key, "%s", parseErrors[index])
		case c.isRequired && parsed.values[index] == "":
			parsed.addError(c.key, "is required")
		case c.key == idColumn.key && parsed.values[index] == "":
			parsed.values[index] = uuid.NewString()
		}
	}
	if existing != nil {
		parsed.storedValues = existing.storedValues
	}
	if t.complete != nil {
		t.complete(parsed)
	}
	return parsed, existing
}

// requireUniqueIdentities refuses to give a stored record the name of another.
func (t *table) requireUniqueIdentities(r *row) {
	for _, identity := range r.listIdentities() {
		if other := t.findSameRecord(r, identity); other != nil && !other.isMerged && !slices.Contains(t.rowsByIdentity[identity], r) {
			r.addError(t.columns[0].key, "another record already has %q; check the %s", identity, idColumn.label.english)
		}
	}
}

// requireSameValues lets a workbook repeat a record, unless the two rows disagree.
func (t *table) requireSameValues(repeat, first *row) {
	for index, c := range t.columns {
		if repeat.values[index] != first.values[index] {
			repeat.addError(c.key, "row %d is the same record, and has %q", first.number, first.values[index])
			return
		}
	}
}

// listChangedRows returns the rows that add or change a record, and have no error so far.
func (t *table) listChangedRows() (rows []*row) {
	for _, r := range t.rows {
		if r.isChanged() && !r.hasError {
			rows = append(rows, r)
		}
	}
	return rows
}

// copyChangedRows creates the temporary table changed_<key>, with a text column for each of the sheet's.
func (t *table) copyChangedRows(ctx context.Context, tx pgx.Tx) error {
	var columnKeys []string
	for _, c := range t.columns {
		columnKeys = append(columnKeys, c.key)
	}
	var records [][]string
	for _, r := range t.listChangedRows() {
		records = append(records, r.values)
	}
	return createTemporaryTable(ctx, tx, "changed_"+t.key, columnKeys, records)
}
