package report

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/xuri/excelize/v2"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/businessday"
	"clearherd/server/internal/database"
	"clearherd/server/internal/farm"
)

// lastYearID names the group of a farm's cases that are in its trend.
const lastYearID = "last year"

// farmCellsSQL has one cell per case, since a farm has few. A summary's own verification counts flags, which not every role may see.
const farmCellsSQL = `
	WITH cells AS (
		SELECT 1 AS case_count, s.status, s.species, s.reported_head, s.reported_weight::numeric, s.inspected_head, s.inspected_weight::numeric,
		       s.received_head, s.received_weight::numeric, NULL::text AS plant_id,
		       -- An earlier case gets bucket -1, since 0 is the key of the totals.
		       coalesce(nullif(width_bucket(s.created_at, @bucket_starts::timestamptz[]), 0), -1) AS bucket_number,
		       CASE WHEN s.created_at >= (@bucket_starts::timestamptz[])[1] THEN '` + lastYearID + `' ELSE 'earlier' END AS child_id,
		       (SELECT verification FROM decide_verification(c.id, @can_see_flags) WHERE s.status = 'disposed'),
		       s.is_epidemic_suspected::integer AS epidemic_case_count, 0 AS collection_seconds, 0 AS collection_count
		FROM cases c JOIN case_summaries s ON s.case_id = c.id WHERE c.farm_id = @farm_id)
	`

// SumFarm returns the figures of a farm that the actor may see. Its year is the month of now and the 11 before it.
func SumFarm(ctx context.Context, db database.Querier, actor auth.Actor, now time.Time, farmID uuid.UUID) (api.FarmFigures, error) {
	year, month, day := now.In(businessday.Zone).Date()
	_, months := buildEmptyTrend(time.Date(year, month-11, 1, 0, 0, 0, 0, time.UTC), time.Date(year, month, day, 0, 0, 0, 0, time.UTC))
	rows, err := database.SelectRows[group](ctx, db, farmCellsSQL+groupsSQL, pgx.NamedArgs{
		"farm_id": farmID, "bucket_starts": listBucketStarts(months), "can_see_flags": anomaly.CanSeeFlags(actor),
	})
	if err != nil {
		return api.FarmFigures{}, fmt.Errorf("sum cases of farm %s: %w", farmID, err)
	}
	groups := indexGroups(rows)
	figures := api.FarmFigures{
		Totals: groups[groupKey{}].ReportFigures, YearTotals: groups[groupKey{ChildID: lastYearID}].ReportFigures,
		BySpecies: []api.SpeciesRow{}, Months: months,
	}
	for _, species := range allSpecies {
		if sums, hasCases := groups[groupKey{Species: species}]; hasCases {
			figures.BySpecies = append(figures.BySpecies, api.SpeciesRow{Species: species, ReportFigures: sums.ReportFigures})
		}
	}
	for index := range months {
		months[index].ReportFigures = groups[groupKey{BucketNumber: index + 1}].ReportFigures
	}
	return figures, nil
}

// ExportFarm returns the workbook of a farm's whole history, which the caller closes.
func ExportFarm(ctx context.Context, pool *pgxpool.Pool, actor auth.Actor, now time.Time, farmID uuid.UUID, language *api.Language) (*excelize.File, error) {
	if err := actor.RequireRole(api.RoleDispatcher, api.RoleSupervisor); err != nil {
		return nil, err
	}
	book, err := newWorkbook(*cmp.Or(language, new(api.LanguageEn)))
	if err != nil {
		return nil, fmt.Errorf("create workbook: %w", err)
	}
	if err := pgx.BeginTxFunc(ctx, pool, snapshotOptions, func(tx pgx.Tx) error {
		subject, err := farm.Get(ctx, tx, actor, farmID)
		if err != nil {
			return err
		}
		figures, err := SumFarm(ctx, tx, actor, now, subject.ID)
		if err != nil {
			return err
		}
		address, err := database.SelectValue[string](ctx, tx, `
			SELECT string_agg(format_region_name(regions, $2), ' · ' ORDER BY level) FROM regions
			WHERE id IN (SELECT unnest(path) FROM regions WHERE id = $1) AND level >= 'county'`, subject.RegionID, string(book.language))
		if err != nil {
			return fmt.Errorf("read region names: %w", err)
		}
		if err := book.writeSummary(book.buildFarmRows(subject, address, figures, now)); err != nil {
			return fmt.Errorf("write summary sheet: %w", err)
		}
		filter := database.NewFilter()
		filter.AddCondition("c.farm_id = @farm_id", pgx.NamedArgs{"farm_id": subject.ID})
		return book.writeLedger(ctx, tx, actor, filter)
	}); err != nil {
		return nil, errors.Join(err, book.file.Close())
	}
	return book.file, nil
}

func (b *workbook) buildFarmRows(subject api.Farm, address string, figures api.FarmFigures, now time.Time) [][]any {
	noText := new("")
	rows := [][]any{
		{b.newHeading("keeper"), subject.KeeperName},
		{b.newHeading("other_names"), strings.Join(subject.OtherNames, "; ")},
		{b.newHeading("phones"), strings.ReplaceAll(strings.Join(subject.Phones, "; "), ",", "-")},
		{b.newHeading("region"), address},
		{b.newHeading("farm_kind"), b.translate(string(subject.Kind))},
		{b.newHeading("registration_no"), *cmp.Or(subject.RegistrationNo, noText)},
		{b.newHeading("insurer"), *cmp.Or(subject.Insurer, noText)},
		{b.newHeading("policy_no"), *cmp.Or(subject.PolicyNo, noText)},
		{b.newHeading("exported_at"), now},
		nil,
		b.buildFigureHeadings("species"),
	}
	for _, row := range figures.BySpecies {
		rows = append(rows, buildFigureRow(b.translate(string(row.Species)), row.ReportFigures))
	}
	rows = append(rows, buildFigureRow(b.translate("total"), figures.Totals), nil, b.buildFigureHeadings("period"))
	for _, row := range figures.Months {
		rows = append(rows, buildFigureRow(formatPeriod(row.From.Time, row.To.Time), row.ReportFigures))
	}
	return rows
}
