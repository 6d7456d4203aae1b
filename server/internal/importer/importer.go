// Package importer sets a province up from one workbook, and writes the stored data in the same form.
//
// Each kind of record is described by a sheet. An import loads the stored records as text, merges the workbook's rows over them,
// validates the result in memory so that it can list every error, and then stores the rows that differ.
package importer

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/xuri/excelize/v2"
)

// Options are the settings of one import.
type Options struct {
	// IsDryRun rolls the transaction back, and writes no passwords.
	IsDryRun bool
	// PasswordPath names the file to create for the first passwords of new users.
	PasswordPath string
}

// CellError is one error in a workbook. RowNumber and ColumnNumber count from 1, and are 0 where the error has none.
type CellError struct {
	Sheet                   string
	RowNumber, ColumnNumber int
	Heading, Cause          string
}

func (e CellError) String() string {
	if e.RowNumber == 0 {
		return fmt.Sprintf("%s: %s", e.Sheet, e.Cause)
	}
	cellName, err := excelize.CoordinatesToCellName(e.ColumnNumber, e.RowNumber)
	if err != nil {
		cellName = fmt.Sprint("row ", e.RowNumber)
	}
	return fmt.Sprintf("%s!%s (%s): %s", e.Sheet, cellName, e.Heading, e.Cause)
}

// InputError refuses a workbook, with all its errors in the order of their sheets and rows.
type InputError struct{ Errors []CellError }

func (e *InputError) Error() string {
	lines := make([]string, len(e.Errors))
	for index, cellError := range e.Errors {
		lines[index] = cellError.String()
	}
	return fmt.Sprintf("nothing was imported; error count: %d\n%s", len(e.Errors), strings.Join(lines, "\n"))
}

// Import adds and updates the records of the workbook in reader, in one transaction. It deletes none.
func Import(ctx context.Context, pool *pgxpool.Pool, reader io.Reader, options Options) (Result, error) {
	book, err := readWorkbook(reader)
	if err != nil {
		return Result{}, err
	}
	tx, err := pool.Begin(ctx)
	if err != nil {
		return Result{}, err
	}
	defer tx.Rollback(ctx) //nolint:errcheck // After a commit there is nothing to roll back.
	// A second import waits for this one. Validating a large workbook leaves the transaction idle.
	if _, err := tx.Exec(ctx, `
		SET LOCAL idle_in_transaction_session_timeout = '10min'; SET LOCAL work_mem = '256MB';
		SELECT pg_advisory_xact_lock(hashtext('import'))`); err != nil {
		return Result{}, fmt.Errorf("wait for another import: %w", err)
	}

	merged, err := mergeWorkbook(ctx, tx, book)
	if err != nil {
		// An ignored column can be the cause of an error.
		return Result{Notices: book.notices}, err
	}
	result := summarizeChanges(merged, book.notices)
	passwords, err := generateFirstPasswords(merged[userSheet.key])
	if err != nil {
		return Result{}, err
	}
	if len(passwords) > 0 && options.PasswordPath == "" && !options.IsDryRun {
		return Result{}, errors.New("nothing was imported: the workbook has new users, so name a file for their first passwords with --passwords")
	}
	if err := storeChanges(ctx, tx, merged, passwords); err != nil || options.IsDryRun {
		return result, err
	}
	return result, commitWithPasswords(ctx, tx, passwords, options.PasswordPath)
}

// mergeWorkbook returns the tables as they would be after the import, or an InputError.
func mergeWorkbook(ctx context.Context, tx pgx.Tx, book *workbook) (tables, error) {
	merged := tables{}
	for _, s := range sheets {
		t, err := loadTable(ctx, tx, s, merged)
		if err != nil {
			return nil, fmt.Errorf("select %s: %w", s.key, err)
		}
		merged[s.key] = t
		if source := book.sheetsByKey[s.key]; source != nil {
			t.mergeSource(source)
		}
		if s.key == regionSheet.key {
			indexRegionNames(t)
		}
	}
	for _, s := range sheets {
		if s.validate != nil {
			s.validate(merged)
		}
	}

	cellErrors := book.errors
	for _, s := range sheets {
		cellErrors = append(cellErrors, slices.SortedStableFunc(slices.Values(merged[s.key].errors), func(a, b CellError) int {
			return cmp.Or(cmp.Compare(a.RowNumber, b.RowNumber), cmp.Compare(a.ColumnNumber, b.ColumnNumber))
		})...)
	}
	if len(cellErrors) > 0 {
		return nil, &InputError{cellErrors}
	}
	return merged, nil
}

func storeChanges(ctx context.Context, tx pgx.Tx, merged tables, passwords []firstPassword) error {
	if err := copyPasswordHashes(ctx, tx, passwords); err != nil {
		return err
	}
	for _, s := range sheets {
		if err := merged[s.key].copyChangedRows(ctx, tx); err != nil {
			return err
		}
	}
	for _, s := range sheets {
		if len(merged[s.key].listChangedRows()) == 0 {
			continue
		}
		if _, err := tx.Exec(ctx, s.applySQL); err != nil {
			return fmt.Errorf("nothing was imported: store %s: %w", s.key, err)
		}
	}
	return nil
}

// createTemporaryTable creates a table of text columns that lasts until the transaction ends. It stores "" as NULL.
func createTemporaryTable(ctx context.Context, tx pgx.Tx, name string, columnNames []string, records [][]string) error {
	if _, err := tx.Exec(ctx, fmt.Sprintf(`CREATE TEMPORARY TABLE %s (%s text) ON COMMIT DROP`, name, strings.Join(columnNames, " text, "))); err != nil {
		return fmt.Errorf("create %s: %w", name, err)
	}
	if _, err := tx.CopyFrom(ctx, pgx.Identifier{name}, columnNames, pgx.CopyFromSlice(len(records), func(index int) ([]any, error) {
		values := make([]any, len(columnNames))
		for columnIndex, value := range records[index] {
			if value != "" {
				values[columnIndex] = value
			}
		}
		return values, nil
	})); err != nil {
		return fmt.Errorf("copy rows to %s: %w", name, err)
	}
	_, err := tx.Exec(ctx, `ANALYZE `+name)
	return err
}
