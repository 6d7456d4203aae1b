package report

import (
	"cmp"
	"context"
	_ "embed"
	"fmt"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/xuri/excelize/v2"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/database"
)

//go:embed ledger.sql
var ledgerSQL string

const defaultLedgerColumnWidth = 17

var (
	ledgerColumnWidths = map[string]float64{
		"case_no": 22, "tag_nos": 36, "size_classes": 36, "plant": 28, "open_anomalies": 28, "cleared_anomalies": 28, "rejected_anomalies": 28,
	}
	// These columns hold label keys, separated by spaces.
	translatedColumns = []string{
		"status", "origin", "species", "epidemic_suspected", "verification", "disposal_method", "open_anomalies", "cleared_anomalies", "rejected_anomalies",
	}
)

// writeLedger passes each row from the database to the sheet's temporary file, so memory holds one row at a time.
// It leaves out the column of size classes if no case has one.
func (b *workbook) writeLedger(ctx context.Context, tx pgx.Tx, actor auth.Actor, filter *database.Filter) error {
	hasSizeClasses, err := database.SelectValue[bool](ctx, tx, `
		SELECT EXISTS (SELECT FROM case_summaries s JOIN cases c ON c.id = s.case_id WHERE `+hasSizeClassSQL+` AND `+filter.BuildSQL()+`)`,
		database.PlanForArguments, filter.Args)
	if err != nil {
		return fmt.Errorf("look for size classes: %w", err)
	}
	filter.Args["can_read_flags"] = anomaly.CanReadFlags(actor)
	filter.Args["language"] = string(b.language)
	filter.Args["weight_unit"] = b.translate("kg")
	rows, err := tx.Query(ctx, ledgerSQL+`WHERE `+filter.BuildSQL()+` ORDER BY s.created_at, c.case_no`, database.PlanForArguments, filter.Args)
	if err != nil {
		return fmt.Errorf("select ledger: %w", err)
	}
	defer rows.Close()
	columns := rows.FieldDescriptions()
	omittedIndex := slices.IndexFunc(columns, func(column pgconn.FieldDescription) bool { return column.Name == "size_classes" && !hasSizeClasses })
	columns = omitColumn(columns, omittedIndex)
	sheet, err := b.startLedger(columns)
	if err != nil {
		return fmt.Errorf("start ledger sheet: %w", err)
	}

	for rowNumber := 2; rows.Next(); rowNumber++ {
		values, err := rows.Values()
		if err != nil {
			return fmt.Errorf("read ledger row %d: %w", rowNumber, err)
		}
		values = omitColumn(values, omittedIndex)
		for index, value := range values {
			if keys, isText := value.(string); isText && slices.Contains(translatedColumns, columns[index].Name) {
				values[index] = b.translateEach(strings.Fields(keys))
			}
		}
		if err := b.writeRow(sheet, rowNumber, values); err != nil {
			return fmt.Errorf("write ledger row %d: %w", rowNumber, err)
		}
	}
	if err := rows.Err(); err != nil {
		return fmt.Errorf("read ledger: %w", err)
	}
	return sheet.Flush()
}

// omitColumn returns row without the cell at index, or whole if index is -1.
func omitColumn[Cell any](row []Cell, index int) []Cell {
	if index < 0 {
		return row
	}
	return slices.Concat(row[:index], row[index+1:])
}

func (b *workbook) startLedger(columns []pgconn.FieldDescription) (*excelize.StreamWriter, error) {
	sheet, err := b.file.NewStreamWriter(b.translate("ledger"))
	if err != nil {
		return nil, err
	}
	headings := make([]any, len(columns))
	for index, column := range columns {
		headings[index] = b.newHeading(column.Name)
		if err := sheet.SetColWidth(index+1, index+1, cmp.Or(ledgerColumnWidths[column.Name], defaultLedgerColumnWidth)); err != nil {
			return nil, err
		}
	}
	if err := sheet.SetPanes(&excelize.Panes{Freeze: true, XSplit: 1, YSplit: 1, TopLeftCell: "B2", ActivePane: "bottomRight"}); err != nil {
		return nil, err
	}
	return sheet, b.writeRow(sheet, 1, headings)
}
