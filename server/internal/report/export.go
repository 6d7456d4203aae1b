package report

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/xuri/excelize/v2"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/problem"
)

// MaxExportRowCount is the most cases in one workbook: over a month of a province that has a million a year.
const MaxExportRowCount = 100_000

// Export returns the workbook of a report. Its rows are in a temporary file until the caller closes it.
func Export(ctx context.Context, pool *pgxpool.Pool, actor auth.Actor, now time.Time, params api.ExportReportParams) (*excelize.File, error) {
	book, err := newWorkbook(*cmp.Or(params.Language, new(api.LanguageEn)))
	if err != nil {
		return nil, fmt.Errorf("create workbook: %w", err)
	}
	reportParams := api.GetReportParams{Scope: params.Scope, From: params.From, To: params.To}
	if err := readSnapshot(ctx, pool, actor, reportParams, func(tx pgx.Tx, selected selection) error {
		summary, err := buildReport(ctx, tx, selected)
		if err != nil {
			return err
		}
		if summary.Totals.CaseCount > MaxExportRowCount {
			return problem.New(api.ProblemCodeExportTooLarge,
				"the report has %d cases, and a workbook holds at most %d", summary.Totals.CaseCount, MaxExportRowCount)
		}
		if err := book.translateRegionNames(ctx, tx, &summary); err != nil {
			return err
		}
		if err := book.writeSummary(book.buildSummaryRows(summary, selected, now)); err != nil {
			return fmt.Errorf("write summary sheet: %w", err)
		}
		return book.writeLedger(ctx, tx, actor, selected.buildFilter("s.created_at"))
	}); err != nil {
		return nil, errors.Join(err, book.file.Close())
	}
	return book.file, nil
}
