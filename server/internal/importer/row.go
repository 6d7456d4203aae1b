package importer

import (
	"fmt"
	"slices"
)

// row is one record. Its values are in their stored form, in the order of the sheet's columns.
type row struct {
	table  *table
	values []string
	// storedValues is nil for a new record.
	storedValues []string
	// number is the row's number in the workbook, or 0 for a record that is only stored.
	number   int
	hasError bool
	// isMerged marks a row of selectMergedSQL, which is only in rowsByIdentity.
	isMerged bool
}

func (r *row) get(columnKey string) string {
	return r.values[r.table.getColumnIndex(columnKey)]
}

func (r *row) set(columnKey, value string) {
	r.values[r.table.getColumnIndex(columnKey)] = value
}

// getStored requires a row that is not new.
func (r *row) getStored(columnKey string) string {
	return r.storedValues[r.table.getColumnIndex(columnKey)]
}

func (r *row) isNew() bool {
	return r.storedValues == nil
}

func (r *row) isChanged() bool {
	return !slices.Equal(r.values, r.storedValues)
}

// isUpdating reports whether the row gives a stored record another value in one column.
func (r *row) isUpdating(columnKey string) bool {
	return !r.isNew() && r.get(columnKey) != r.getStored(columnKey)
}

func (r *row) isActive() bool {
	return r.get(activeColumn.key) == "true"
}

func (r *row) listIdentities() (identities []string) {
	if index := r.table.getColumnIndex(idColumn.key); index >= 0 && r.values[index] != "" {
		identities = append(identities, "id "+r.values[index])
	}
	return append(identities, slices.DeleteFunc(r.table.listIdentities(r), func(identity string) bool { return identity == "" })...)
}

func (r *row) addError(columnKey, causeFormat string, args ...any) {
	r.hasError = true
	r.table.errors = append(r.table.errors, r.table.source.newError(r.number, r.table.getColumnIndex(columnKey), fmt.Sprintf(causeFormat, args...)))
}

// requirePosition refuses one of the columns lat and lng without the other.
func (r *row) requirePosition() {
	if (r.get("lat") == "") != (r.get("lng") == "") {
		r.addError("lat", "a position needs both a latitude and a longitude")
	}
}
