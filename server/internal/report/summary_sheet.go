package report

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
)

const (
	labelColumnWidth  = 36
	figureColumnWidth = 20
)

var figureKeys = []string{
	"case_count", "reported_head", "reported_weight_kg", "inspected_head", "inspected_weight_kg", "received_head", "received_weight_kg",
	"verified_head", "verified_weight_kg", "review_head", "review_weight_kg", "rejected_head", "rejected_weight_kg",
}

// translateRegionNames replaces the names of summary's scope and rows with those of the workbook's language.
func (b *workbook) translateRegionNames(ctx context.Context, tx pgx.Tx, summary *api.Report) error {
	namesByID, err := database.SelectValue[map[string]string](ctx, tx,
		`SELECT json_object_agg(id, format_region_name(regions, $2)) FROM regions WHERE id = $1 OR parent_id = $1`,
		summary.Scope.ID, string(b.language))
	if err != nil {
		return fmt.Errorf("read region names: %w", err)
	}
	summary.Scope.Name = namesByID[summary.Scope.ID]
	for index, row := range summary.ByRegion {
		summary.ByRegion[index].Region.Name = namesByID[row.Region.ID]
	}
	return nil
}

func (b *workbook) writeSummary(rows [][]any) error {
	sheet, err := b.file.NewStreamWriter(b.translate("summary"))
	if err != nil {
		return err
	}
	if err := sheet.SetColWidth(1, 1, labelColumnWidth); err != nil {
		return err
	}
	if err := sheet.SetColWidth(2, 1+len(figureKeys), figureColumnWidth); err != nil {
		return err
	}
	for index, values := range rows {
		if err := b.writeRow(sheet, index+1, values); err != nil {
			return err
		}
	}
	return sheet.Flush()
}

func (b *workbook) buildSummaryRows(summary api.Report, selected selection, now time.Time) [][]any {
	var averageMinutes any
	if summary.AverageCollectionMinutes != nil {
		averageMinutes = *summary.AverageCollectionMinutes
	}
	rows := [][]any{
		{b.newHeading("region"), summary.Scope.Name},
		{b.newHeading("period"), formatPeriod(selected.firstDay, selected.lastDay)},
		{b.newHeading("exported_at"), now},
		{b.newHeading("average_collection_minutes"), averageMinutes},
		{b.newHeading("epidemic_case_count"), summary.EpidemicCaseCount},
		{b.newHeading("open_anomaly_count"), summary.OpenAnomalyCount},
		{b.newHeading("row_limit"), summary.ExportRowLimit},
	}
	startTable := func(key string) { rows = append(rows, nil, b.buildFigureHeadings(key)) }
	addFigures := func(label string, f api.ReportFigures) { rows = append(rows, buildFigureRow(label, f)) }

	startTable("region")
	for _, row := range summary.ByRegion {
		addFigures(row.Region.Name, row.ReportFigures)
	}
	addFigures(b.translate("total"), summary.Totals)
	startTable("plant")
	for _, row := range summary.ByPlant {
		addFigures(row.Plant.Name, row.ReportFigures)
	}
	startTable("status")
	for _, row := range summary.ByStatus {
		addFigures(b.translate(string(row.Status)), row.ReportFigures)
	}
	startTable("species")
	for _, row := range summary.BySpecies {
		addFigures(b.translate(string(row.Species)), row.ReportFigures)
	}
	rows = append(rows, b.buildSizeClassTable(summary.BySizeClass)...)
	startTable("period")
	for _, row := range summary.Trend {
		addFigures(formatPeriod(row.From.Time, row.To.Time), row.ReportFigures)
	}
	return rows
}

func (b *workbook) buildFigureHeadings(firstKey string) []any {
	headings := []any{b.newHeading(firstKey)}
	for _, figureKey := range figureKeys {
		headings = append(headings, b.newHeading(figureKey))
	}
	return headings
}

func buildFigureRow(label string, f api.ReportFigures) []any {
	return []any{
		label, f.CaseCount, f.ReportedHead, f.ReportedWeightKg, f.InspectedHead, f.InspectedWeightKg, f.ReceivedHead, f.ReceivedWeightKg,
		f.VerifiedHead, f.VerifiedWeightKg, f.ReviewHead, f.ReviewWeightKg, f.RejectedHead, f.RejectedWeightKg,
	}
}

func formatPeriod(firstDay, lastDay time.Time) string {
	if firstDay.Equal(lastDay) {
		return firstDay.Format(time.DateOnly)
	}
	return firstDay.Format(time.DateOnly) + " – " + lastDay.Format(time.DateOnly)
}
