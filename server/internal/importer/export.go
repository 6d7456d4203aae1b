package importer

import (
	"context"
	"fmt"
	"io"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/xuri/excelize/v2"

	"clearherd/server/internal/api"
)

const (
	// Excel's built-in text format keeps the digits of a long code, and keeps "=1+1" from becoming a formula.
	textFormatID = 49
	columnWidth  = 22
)

type cellStyles struct{ heading, text int }

// Export writes the stored records as a workbook that Import reads. It holds no passwords.
func Export(ctx context.Context, pool *pgxpool.Pool, writer io.Writer, language api.Language) error {
	file := excelize.NewFile()
	defer file.Close()
	defaultSheetName := file.GetSheetName(0)
	styles, err := addStyles(file)
	if err != nil {
		return err
	}
	if err := pgx.BeginTxFunc(ctx, pool, pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}, func(tx pgx.Tx) error {
		for _, s := range sheets {
			if err := writeSheet(ctx, tx, file, s, styles, language); err != nil {
				return fmt.Errorf("write sheet %s: %w", s.key, err)
			}
		}
		return nil
	}); err != nil {
		return err
	}
	if err := file.DeleteSheet(defaultSheetName); err != nil {
		return err
	}
	return file.Write(writer)
}

func addStyles(file *excelize.File) (styles cellStyles, err error) {
	if styles.text, err = file.NewStyle(&excelize.Style{NumFmt: textFormatID}); err != nil {
		return cellStyles{}, err
	}
	styles.heading, err = file.NewStyle(&excelize.Style{
		NumFmt: textFormatID, Font: &excelize.Font{Bold: true}, Fill: excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{"E9EDF0"}},
	})
	return styles, err
}

func writeSheet(ctx context.Context, tx pgx.Tx, file *excelize.File, s *sheet, styles cellStyles, language api.Language) error {
	stream, err := startSheet(file, s, styles, language)
	if err != nil {
		return err
	}
	cells := make([]any, len(s.columns))
	for index, c := range s.columns {
		heading := c.label.translate(language)
		if c.isRequired {
			heading += " *"
		}
		cells[index] = excelize.Cell{StyleID: styles.heading, Value: heading}
	}
	if err := stream.SetRow("A1", cells); err != nil {
		return err
	}

	rowNumber := 1
	if err := forEachRecord(ctx, tx, s.selectSQL, func(values []string) error {
		for index, c := range s.columns {
			cells[index] = nil
			if values[index] != "" {
				cells[index] = excelize.Cell{StyleID: styles.text, Value: c.formatValue(values[index], language)}
			}
		}
		rowNumber++
		return stream.SetRow(fmt.Sprint("A", rowNumber), cells)
	}); err != nil {
		return err
	}
	return stream.Flush()
}

// startSheet adds a sheet of text columns under a frozen heading row, with a drop-down list for each column of choices.
func startSheet(file *excelize.File, s *sheet, styles cellStyles, language api.Language) (*excelize.StreamWriter, error) {
	name := s.label.translate(language)
	if _, err := file.NewSheet(name); err != nil {
		return nil, err
	}
	for index, c := range s.columns {
		if c.choices != nil {
			if err := addDropDownList(file, name, index+1, c.listChoiceLabels(language)); err != nil {
				return nil, err
			}
		}
	}
	stream, err := file.NewStreamWriter(name)
	if err != nil {
		return nil, err
	}
	if err := stream.SetColWidth(1, len(s.columns), columnWidth); err != nil {
		return nil, err
	}
	if err := stream.SetColStyle(1, len(s.columns), styles.text); err != nil {
		return nil, err
	}
	return stream, stream.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"})
}

func addDropDownList(file *excelize.File, sheetName string, columnNumber int, labels []string) error {
	columnName, err := excelize.ColumnNumberToName(columnNumber)
	if err != nil {
		return err
	}
	validation := excelize.NewDataValidation(true)
	validation.SetSqref(fmt.Sprintf("%s2:%s%d", columnName, columnName, excelize.TotalRows))
	if err := validation.SetDropList(labels); err != nil {
		return err
	}
	return file.AddDataValidation(sheetName, validation)
}
