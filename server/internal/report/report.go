// Package report sums the case summaries, which database triggers keep current, and exports them as a workbook.
package report

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/businessday"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
	"clearherd/server/internal/region"
)

const maxRangeDayCount = 1830

var (
	snapshotOptions = pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}

	statuses = []api.CaseStatus{
		api.CaseStatusNew, api.CaseStatusAssigned, api.CaseStatusOnSite, api.CaseStatusCollected,
		api.CaseStatusDelivered, api.CaseStatusDisposed, api.CaseStatusCancelled,
	}
	allSpecies = []api.Species{api.SpeciesPig, api.SpeciesCattle, api.SpeciesSheep, api.SpeciesPoultry, api.SpeciesOther}
)

// selection is the cases that a report covers: those created in scope between two inclusive business days.
type selection struct {
	scope             region.Scope
	firstDay, lastDay time.Time
}

// buildFilter selects the rows whose case was created in the range, by caseTimeColumn, and whose summary s is in the scope.
func (s selection) buildFilter(caseTimeColumn string) *database.Filter {
	filter := database.NewFilter()
	filter.AddCondition(s.scope.BuildCondition("s"))
	filter.AddCondition(caseTimeColumn+" >= @from AND "+caseTimeColumn+" < @to",
		pgx.NamedArgs{"from": businessday.GetStart(s.firstDay), "to": businessday.GetEnd(s.lastDay)})
	return filter
}

// Get returns the report on a region in the actor's subtree.
func Get(ctx context.Context, pool *pgxpool.Pool, actor auth.Actor, params api.GetReportParams) (api.Report, error) {
	var result api.Report
	err := readSnapshot(ctx, pool, actor, params, func(tx pgx.Tx, selected selection) (err error) {
		result, err = buildReport(ctx, tx, selected)
		return err
	})
	return result, err
}

// readSnapshot checks params and runs read on one snapshot, so that the figures of all its queries agree.
func readSnapshot(ctx context.Context, pool *pgxpool.Pool, actor auth.Actor, params api.GetReportParams, read func(pgx.Tx, selection) error) error {
	if err := actor.RequireRole(api.RoleDispatcher, api.RoleSupervisor); err != nil {
		return err
	}
	if params.To.Before(params.From.Time) {
		return problem.NewInvalidField("to", "is before from")
	}
	if countDays(params.From.Time, params.To.Time) > maxRangeDayCount {
		return problem.New(api.ProblemCodeRangeTooLong, "the range is over %d days", maxRangeDayCount).WithField("to")
	}
	return pgx.BeginTxFunc(ctx, pool, snapshotOptions, func(tx pgx.Tx) error {
		scope, err := region.GetScope(ctx, tx, actor.RegionID, *cmp.Or(params.Scope, &actor.RegionID))
		if err != nil {
			return err
		}
		return read(tx, selection{scope, params.From.Time, params.To.Time})
	})
}

func buildReport(ctx context.Context, tx pgx.Tx, selected selection) (api.Report, error) {
	result := api.Report{Scope: selected.scope.Region, ByRegion: []api.RegionRow{}, ExportRowLimit: MaxExportRowCount}
	result.TrendBucket, result.Trend = buildEmptyTrend(selected.firstDay, selected.lastDay)
	groups, err := sumSummaries(ctx, tx, selected, result.Trend)
	if err != nil {
		return api.Report{}, fmt.Errorf("sum case summaries: %w", err)
	}
	children, err := selected.scope.ListChildren(ctx, tx)
	if err != nil {
		return api.Report{}, fmt.Errorf("list children of %s: %w", selected.scope.ID, err)
	}

	totals := groups[groupKey{}]
	result.Totals, result.AverageCollectionMinutes = totals.ReportFigures, totals.AverageCollectionMinutes
	result.EpidemicCaseCount = totals.EpidemicCaseCount
	for _, status := range statuses {
		result.ByStatus = append(result.ByStatus, api.StatusRow{Status: status, ReportFigures: groups[groupKey{Status: status}].ReportFigures})
	}
	for _, species := range allSpecies {
		result.BySpecies = append(result.BySpecies, api.SpeciesRow{Species: species, ReportFigures: groups[groupKey{Species: species}].ReportFigures})
	}
	for _, child := range children {
		if sums, hasCases := groups[groupKey{ChildID: child.ID}]; hasCases || !child.IsRetired {
			result.ByRegion = append(result.ByRegion, api.RegionRow{Region: child, ReportFigures: sums.ReportFigures})
		}
	}
	for index := range result.Trend {
		result.Trend[index].ReportFigures = groups[groupKey{BucketNumber: index + 1}].ReportFigures
	}
	if result.ByPlant, err = buildPlantRows(ctx, tx, groups); err != nil {
		return api.Report{}, err
	}
	if result.BySizeClass, err = sumSizeClasses(ctx, tx, selected); err != nil {
		return api.Report{}, fmt.Errorf("sum size classes: %w", err)
	}
	result.OpenAnomalyCount, err = countOpenAnomalies(ctx, tx, selected)
	return result, err
}

// buildPlantRows returns a row for each plant that has a group, ordered by name.
func buildPlantRows(ctx context.Context, tx pgx.Tx, groups map[groupKey]group) ([]api.PlantRow, error) {
	plants, err := database.SelectRows[api.PlantName](ctx, tx, `SELECT id, name FROM plants ORDER BY name, id`)
	if err != nil {
		return nil, fmt.Errorf("list plants: %w", err)
	}
	rows := []api.PlantRow{}
	for _, plant := range plants {
		if sums, hasCases := groups[groupKey{PlantID: plant.ID}]; hasCases {
			rows = append(rows, api.PlantRow{Plant: plant, ReportFigures: sums.ReportFigures})
		}
	}
	return rows, nil
}

// countOpenAnomalies counts the alarms on the selected cases, whenever they were raised.
func countOpenAnomalies(ctx context.Context, tx pgx.Tx, selected selection) (int, error) {
	filter := selected.buildFilter("a.case_created_at")
	// PostgreSQL drops a LEFT JOIN that no condition uses, as for a whole province.
	return database.SelectValue[int](ctx, tx, `
		SELECT count(*) FROM anomalies a LEFT JOIN case_summaries s ON s.case_id = a.case_id
		WHERE a.resolved_at IS NULL AND a.severity = 'alarm' AND `+filter.BuildSQL(), database.PlanForArguments, filter.Args)
}
