package importer

import (
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"
)

const (
	// A title and notes can take the rows before the headings, up to this one.
	maxHeadingRowNumber = 20
	// 200,000 farms unzip to about 100 MB.
	maxUnzippedBytes = 1 << 30
)

// sourceSheet is the text of one sheet of the administrator's workbook.
type sourceSheet struct {
	*sheet
	name string
	// cellIndexes has the index in the workbook's rows of each of the sheet's columns, or -1 for an absent one.
	cellIndexes []int
	headings    []string
	rows        []sourceRow
}

// sourceRow has a text for each of the sheet's columns.
type sourceRow struct {
	number int
	texts  []string
}

// workbook is what could be read of a file.
type workbook struct {
	sheetsByKey map[string]*sourceSheet
	errors      []CellError
	notices     []string
}

func readWorkbook(reader io.Reader) (*workbook, error) {
	// Raw values keep every digit of a number that its format would round.
	file, err := excelize.OpenReader(reader, excelize.Options{RawCellValue: true, UnzipSizeLimit: maxUnzippedBytes})
	if err != nil {
		return nil, fmt.Errorf("the file is not an .xlsx workbook without a password; save it as one: %w", err)
	}
	defer file.Close()

	book := &workbook{sheetsByKey: map[string]*sourceSheet{}}
	for _, name := range file.GetSheetList() {
		index := slices.IndexFunc(sheets, func(s *sheet) bool { return s.label.matches(name, s.label.chinese+"表") })
		switch {
		case index < 0:
			book.notices = append(book.notices, fmt.Sprintf("The sheet %q was ignored.", name))
		case book.sheetsByKey[sheets[index].key] != nil:
			book.errors = append(book.errors, CellError{Sheet: name, Cause: "an earlier sheet has the same records; join the two"})
		default:
			if err := book.readSheet(file, &sourceSheet{sheet: sheets[index], name: name}); err != nil {
				return nil, fmt.Errorf("read sheet %q: %w", name, err)
			}
		}
	}
	if len(book.sheetsByKey) == 0 {
		return nil, fmt.Errorf("no sheet has a known name, such as %q or %q; export-workbook writes a template",
			userSheet.label.english, userSheet.label.chinese)
	}
	return book, nil
}

func (b *workbook) readSheet(file *excelize.File, source *sourceSheet) error {
	b.sheetsByKey[source.key] = source
	rows, err := file.Rows(source.name)
	if err != nil {
		return err
	}
	hasText := false
	for number := 1; rows.Next(); number++ {
		cells, err := rows.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return errors.Join(err, rows.Close())
		}
		if source.headings != nil {
			source.addRow(number, cells)
		} else if number <= maxHeadingRowNumber {
			b.readHeadings(source, number, cells)
		}
		hasText = hasText || len(cells) > 0
	}
	if source.headings == nil && hasText {
		first := source.columns[0].label
		b.errors = append(b.errors, CellError{Sheet: source.name, Cause: fmt.Sprintf(
			"none of the first %d rows has two known headings, such as %q or %q", maxHeadingRowNumber, first.english, first.chinese)})
	}
	return errors.Join(rows.Error(), rows.Close())
}

// readHeadings takes cells for the headings of source if at least two of them are known.
func (b *workbook) readHeadings(source *sourceSheet, rowNumber int, cells []string) {
	cellIndexes := slices.Repeat([]int{-1}, len(source.columns))
	var ignoredHeadings []string
	var repeats []CellError
	knownCount := 0
	for cellIndex, text := range cells {
		index := slices.IndexFunc(source.columns, func(c column) bool { return c.label.matches(text, c.aliases...) })
		switch {
		case index >= 0 && cellIndexes[index] >= 0:
			repeats = append(repeats, CellError{source.name, rowNumber, cellIndex + 1, cleanText(text),
				fmt.Sprintf("the column %q has the same meaning", cells[cellIndexes[index]])})
		case index >= 0:
			cellIndexes[index] = cellIndex
			knownCount++
		case cleanText(text) != "":
			ignoredHeadings = append(ignoredHeadings, cleanText(text))
		}
	}
	if knownCount < 2 {
		return
	}
	source.cellIndexes, source.headings = cellIndexes, cells
	b.errors = append(b.errors, repeats...)
	if len(ignoredHeadings) > 0 {
		b.notices = append(b.notices, fmt.Sprintf("%s: these columns were ignored: %s.", source.name, strings.Join(ignoredHeadings, ", ")))
	}
}

// addRow skips a row that is blank in every known column.
func (s *sourceSheet) addRow(number int, cells []string) {
	texts := make([]string, len(s.columns))
	for index, cellIndex := range s.cellIndexes {
		if cellIndex >= 0 && cellIndex < len(cells) {
			texts[index] = cleanText(cells[cellIndex])
		}
	}
	if slices.ContainsFunc(texts, func(text string) bool { return text != "" }) {
		s.rows = append(s.rows, sourceRow{number, texts})
	}
}

func (s *sourceSheet) hasColumn(columnIndex int) bool {
	return s.cellIndexes[columnIndex] >= 0
}

// newError locates an error in an absent column by its row alone.
func (s *sourceSheet) newError(rowNumber, columnIndex int, cause string) CellError {
	if !s.hasColumn(columnIndex) {
		missing := s.columns[columnIndex].label
		return CellError{s.name, rowNumber, 0, fmt.Sprintf("no column %s or %s", missing.english, missing.chinese), cause}
	}
	cellIndex := s.cellIndexes[columnIndex]
	return CellError{s.name, rowNumber, cellIndex + 1, cleanText(s.headings[cellIndex]), cause}
}
