package cases

import (
	"context"
	_ "embed"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"clearherd/server/internal/database"
)

// A collector's evidence on a case is what they recorded, and what a predecessor recorded that counted when they
// lost the case. It counts again if the case comes back to them, and a follow-up case takes it over.

const (
	inspectionTable   = "inspections"
	earTagTable       = "ear_tags"
	photoTable        = "photos"
	disinfectionTable = "disinfections"
)

// evidenceTables has photos before the disinfections that refer to them.
var evidenceTables = []string{inspectionTable, earTagTable, photoTable, disinfectionTable}

//go:embed select_evidence.sql
var selectEvidenceSQL string

// columns is a row of an evidence table, as JSON values by column name.
type columns = map[string]any

// evidenceRecord is one record of any kind, as one collector last had it.
type evidenceRecord struct {
	TableName string
	ID        uuid.UUID
	// FirstID is the record that this one corrects, or else its own id.
	FirstID      uuid.UUID
	IsLate       bool
	IsOwn        bool
	IsInSnapshot bool
	// IsTaken is true once any follow-up case has the record, and IsTakenByOwn once one of this collector's has.
	IsTaken      bool
	IsTakenByOwn bool
	Fields       columns
}

// evidenceList is in the order in which the server received the records.
type evidenceList []evidenceRecord

func (w Writer) listEvidence(ctx context.Context, caseID uuid.UUID, collectorID string) (evidenceList, error) {
	records, err := database.SelectRows[evidenceRecord](ctx, w.Tx, selectEvidenceSQL, caseID, collectorID)
	if err != nil {
		return nil, fmt.Errorf("select evidence of case %s: %w", caseID, err)
	}
	return records, nil
}

// getKey is equal for the records of which only one can count on a case.
func (r evidenceRecord) getKey() string {
	switch r.TableName {
	case inspectionTable:
		return inspectionTable
	case earTagTable:
		return r.Fields["tag_no"].(string)
	default:
		return r.FirstID.String()
	}
}

// copyFields returns the record's row with changes.
func (r evidenceRecord) copyFields(changes columns) columns {
	row := maps.Clone(r.Fields)
	maps.Copy(row, changes)
	return row
}

func (l evidenceList) filter(isMatch func(evidenceRecord) bool) evidenceList {
	return slices.DeleteFunc(slices.Clone(l), func(r evidenceRecord) bool { return !isMatch(r) })
}

func (l evidenceList) filterByTable(tableName string) evidenceList {
	return l.filter(func(r evidenceRecord) bool { return r.TableName == tableName })
}

// filterByCollector keeps the collector's evidence that they have not voided. A collector who tagged every head
// themselves did not rely on a predecessor's tags, and one who inspected afresh did not rely on their inspection.
func (l evidenceList) filterByCollector() evidenceList {
	held := l.filter(func(r evidenceRecord) bool { return (r.IsOwn || r.IsInSnapshot) && r.Fields["void_reason"] == nil })
	newestByKey, ownByKey := held.indexByKey(), held.filter(func(r evidenceRecord) bool { return r.IsOwn }).indexByKey()
	hasOwnTagPerHead := held.filter(func(r evidenceRecord) bool { return r.IsOwn || r.TableName == inspectionTable }).hasTagPerHead()
	return held.filter(func(r evidenceRecord) bool {
		switch r.TableName {
		case inspectionTable:
			return r.IsOwn || r.FirstID == newestByKey[inspectionTable].FirstID
		case earTagTable:
			_, isOwnNumber := ownByKey[r.getKey()]
			return isOwnNumber || !hasOwnTagPerHead
		default:
			return true
		}
	})
}

// filterNewest leaves out each record that a later one replaces.
func (l evidenceList) filterNewest() evidenceList {
	newestByKey := l.indexByKey()
	return l.filter(func(r evidenceRecord) bool { return newestByKey[r.getKey()].ID == r.ID })
}

// indexByKey returns the newest record of each key.
func (l evidenceList) indexByKey() map[string]evidenceRecord {
	newestByKey := map[string]evidenceRecord{}
	for _, r := range l {
		newestByKey[r.getKey()] = r
	}
	return newestByKey
}

// hasTagPerHead reports whether the list has as many tag numbers as its newest inspection has heads.
func (l evidenceList) hasTagPerHead() bool {
	inspection, isInspected := l.indexByKey()[inspectionTable]
	return isInspected && len(l.listTagNos()) >= int(inspection.Fields["head"].(float64))
}

func (l evidenceList) listTagNos() []string {
	return slices.Sorted(maps.Keys(l.filterByTable(earTagTable).indexByKey()))
}

func (l evidenceList) listIDs() []uuid.UUID {
	ids := make([]uuid.UUID, len(l))
	for index, r := range l {
		ids[index] = r.ID
	}
	return ids
}

// insertEvidence stores whole rows. It skips a tag whose number is reserved.
func (w Writer) insertEvidence(ctx context.Context, tableName string, rows ...columns) error {
	if len(rows) == 0 {
		return nil
	}
	if _, err := w.Tx.Exec(ctx, `
		INSERT INTO `+tableName+` SELECT * FROM jsonb_populate_recordset(NULL::`+tableName+`, $1) ON CONFLICT DO NOTHING`, rows); err != nil {
		return fmt.Errorf("insert copies into %s: %w", tableName, err)
	}
	return nil
}

// markLate stops records from counting, and releases their tag numbers.
func (w Writer) markLate(ctx context.Context, records evidenceList) error {
	if _, err := w.Tx.Exec(ctx, `
		WITH late_inspections AS (UPDATE inspections SET is_late = true WHERE id = ANY($1)),
		     late_tags AS (UPDATE ear_tags SET is_late = true, is_reserved = false WHERE id = ANY($1)),
		     late_photos AS (UPDATE photos SET is_late = true WHERE id = ANY($1))
		UPDATE disinfections SET is_late = true WHERE id = ANY($1)`, records.listIDs()); err != nil {
		return fmt.Errorf("mark evidence as late: %w", err)
	}
	return nil
}
