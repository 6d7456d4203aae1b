package report

import (
	"errors"
	"time"

	"github.com/xuri/excelize/v2"

	"clearherd/server/internal/api"
	"clearherd/server/internal/businessday"
)

// Excel's built-in number formats.
const (
	integerFormatID = 3
	decimalFormatID = 4
	textFormatID    = 49
)

// workbook is a file with a summary sheet and a ledger sheet, in one language.
type workbook struct {
	file     *excelize.File
	language api.Language

	headingStyle, textStyle, integerStyle, decimalStyle, timeStyle int
}

// heading is text that is shown as the heading of a row or column.
type heading string

func newWorkbook(language api.Language) (*workbook, error) {
	book := &workbook{file: excelize.NewFile(), language: language}
	var errs []error
	addStyle := func(style excelize.Style) int {
		styleID, err := book.file.NewStyle(&style)
		errs = append(errs, err)
		return styleID
	}
	book.headingStyle = addStyle(excelize.Style{
		Font:      &excelize.Font{Bold: true},
		Fill:      excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{"E9EDF0"}},
		Alignment: &excelize.Alignment{Vertical: "center", WrapText: true},
	})
	// The text format keeps a long tag or "=1+1" as text even after someone edits the cell.
	book.textStyle = addStyle(excelize.Style{NumFmt: textFormatID})
	book.integerStyle = addStyle(excelize.Style{NumFmt: integerFormatID})
	book.decimalStyle = addStyle(excelize.Style{NumFmt: decimalFormatID})
	book.timeStyle = addStyle(excelize.Style{CustomNumFmt: new("yyyy-mm-dd hh:mm")})

	errs = append(errs, book.file.SetSheetName(book.file.GetSheetName(0), book.translate("summary")))
	_, err := book.file.NewSheet(book.translate("ledger"))
	return book, errors.Join(append(errs, err)...)
}

// writeRow writes values, each in the format of its type, to the row with rowNumber, which counts from 1.
func (b *workbook) writeRow(sheet *excelize.StreamWriter, rowNumber int, values []any) error {
	cells := make([]any, len(values))
	for index, value := range values {
		cells[index] = b.newCell(value)
	}
	firstCellName, err := excelize.CoordinatesToCellName(1, rowNumber)
	if err != nil {
		return err
	}
	return sheet.SetRow(firstCellName, cells)
}

// newCell returns nil, for an empty cell, unless value is a heading, text, a number or a time.
func (b *workbook) newCell(value any) any {
	switch value := value.(type) {
	case heading:
		return excelize.Cell{StyleID: b.headingStyle, Value: string(value)}
	case string:
		return excelize.Cell{StyleID: b.textStyle, Value: value}
	case int, int32:
		return excelize.Cell{StyleID: b.integerStyle, Value: value}
	case float64:
		return excelize.Cell{StyleID: b.decimalStyle, Value: value}
	case time.Time:
		return excelize.Cell{StyleID: b.timeStyle, Value: value.In(businessday.Zone)}
	default:
		return nil
	}
}

func (b *workbook) newHeading(key string) heading {
	return heading(b.translate(key))
}
