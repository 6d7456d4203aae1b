package cases

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/businessday"
	"clearherd/server/internal/database"
	"clearherd/server/internal/region"
)

const pageSize = 30

// listSource is a table that a list can be selected from. Its alias is c.
type listSource struct {
	table string
	// summaryConditionFormat wraps a condition on the case's summary, which holds the values that reports count.
	summaryConditionFormat string
}

var (
	caseSource    = listSource{"cases", "EXISTS (SELECT FROM case_summaries WHERE case_id = c.id AND %s)"}
	summarySource = listSource{"(SELECT case_id AS id, * FROM case_summaries)", "%s"}
)

// buildSummaryCondition returns condition, whose unqualified columns are those of case_summaries, as a condition on c.
func (s listSource) buildSummaryCondition(condition string) string {
	return fmt.Sprintf(s.summaryConditionFormat, condition)
}

// chooseSource reads a range of days from the narrow summaries, unless a condition needs a column that they lack.
func chooseSource(actor auth.Actor, params api.ListCasesParams) listSource {
	if params.From != nil && params.SearchText == nil && params.Since == nil && actor.Role != api.RolePlant {
		return summarySource
	}
	return caseSource
}

// List returns one page of the cases in the actor's scope that match params, newest first.
func List(ctx context.Context, db database.Querier, actor auth.Actor, params api.ListCasesParams) (api.CaseList, error) {
	var list api.CaseList
	var err error
	// Every transaction that the queries below cannot see has an id at or above this one,
	// so a later request with it as since skips nothing.
	list.SyncCursor, err = database.SelectValue[string](ctx, db, `SELECT pg_snapshot_xmin(pg_current_snapshot())::text`)
	if err != nil {
		return api.CaseList{}, fmt.Errorf("read sync cursor: %w", err)
	}

	source := chooseSource(actor, params)
	caseFilter, err := buildFilter(ctx, db, actor, source, params)
	if err != nil {
		return api.CaseList{}, err
	}
	if params.Cursor == nil && params.Since == nil {
		statusCounts, err := countByStatus(ctx, db, source, caseFilter)
		if err != nil {
			return api.CaseList{}, err
		}
		list.StatusCounts = &statusCounts
	}
	if params.Status != nil {
		caseFilter.AddCondition("c.status = ANY(@statuses)", pgx.NamedArgs{"statuses": formatStatuses(*params.Status)})
	}
	if params.Cursor != nil {
		if err := caseFilter.AddCursor("c", *params.Cursor); err != nil {
			return api.CaseList{}, err
		}
	}

	caseIDs, nextCursor, err := selectPage(ctx, db, source, caseFilter)
	if err != nil {
		return api.CaseList{}, err
	}
	list.NextCursor = nextCursor
	list.Items, err = selectCases(ctx, db, actor, "c.id = ANY(@case_ids)", pgx.NamedArgs{"case_ids": caseIDs})
	return list, err
}

// buildFilter covers the actor's scope and every parameter that also narrows the status counts.
func buildFilter(ctx context.Context, db database.Querier, actor auth.Actor, source listSource, params api.ListCasesParams) (*database.Filter, error) {
	caseFilter := database.NewFilter()
	caseFilter.AddCondition(actor.BuildCaseScope("c", caseFilter.Args), nil)
	if params.Scope != nil {
		scope, err := region.GetScope(ctx, db, actor.RegionID, *params.Scope)
		if err != nil {
			return nil, err
		}
		caseFilter.AddCondition(scope.BuildCondition("c"))
	}
	if params.SearchText != nil {
		caseFilter.AddCondition(`(strpos(replace(c.case_no, '-', ''), @text) > 0
			OR strpos(c.reporter_phone, @text) > 0
			OR strpos(translate(lower(c.reporter_name), ' -''', ''), @text) > 0
			OR c.region_id IN (
				SELECT id FROM regions WHERE path && @county_ids::text[]
				AND (strpos(name, @text) > 0 OR strpos(translate(lower(pinyin_name), ' -''', ''), @text) > 0)))`,
			pgx.NamedArgs{"text": normalizeSearchText(*params.SearchText), "county_ids": actor.CountyIDs})
	}
	if params.From != nil {
		caseFilter.AddCondition("c.created_at >= @from", pgx.NamedArgs{"from": businessday.GetStart(params.From.Time)})
	}
	if params.To != nil {
		caseFilter.AddCondition("c.created_at < @to", pgx.NamedArgs{"to": businessday.GetEnd(params.To.Time)})
	}
	if params.Since != nil {
		caseFilter.AddCondition("c.write_transaction_id >= @since::text::xid8", pgx.NamedArgs{"since": *params.Since})
	}
	if params.Species != nil {
		caseFilter.AddCondition(source.buildSummaryCondition("species = @species"), pgx.NamedArgs{"species": *params.Species})
	}
	if params.IsEpidemicSuspected != nil {
		caseFilter.AddCondition(source.buildSummaryCondition("is_epidemic_suspected = @is_epidemic_suspected"),
			pgx.NamedArgs{"is_epidemic_suspected": *params.IsEpidemicSuspected})
	}
	if params.Verification != nil {
		caseFilter.AddCondition(source.buildSummaryCondition("status = 'disposed' AND needs_review = @needs_review"),
			pgx.NamedArgs{"needs_review": *params.Verification == api.VerificationReview})
	}
	if params.PlantID != nil {
		caseFilter.AddCondition("c.plant_id = @plant_id", pgx.NamedArgs{"plant_id": *params.PlantID})
	}
	return caseFilter, nil
}

// formatStatuses returns plain strings, which pgx can send as an array of the enum. The planner could not
// estimate a cast from text.
func formatStatuses(statuses []api.CaseStatus) []string {
	texts := make([]string, len(statuses))
	for index, status := range statuses {
		texts[index] = string(status)
	}
	return texts
}

func countByStatus(ctx context.Context, db database.Querier, source listSource, caseFilter *database.Filter) (map[string]int, error) {
	return database.SelectValue[map[string]int](ctx, db, `
		SELECT coalesce(json_object_agg(status, case_count), '{}') FROM (
			SELECT status, count(*) AS case_count FROM `+source.table+` c WHERE `+caseFilter.BuildSQL()+` GROUP BY status) counts`,
		database.PlanForArguments, caseFilter.Args)
}

// selectPage selects only ids, so that the large query of selectCases is planned once and not for each request.
func selectPage(ctx context.Context, db database.Querier, source listSource, caseFilter *database.Filter) (caseIDs []uuid.UUID, nextCursor *string, err error) {
	type pageRow struct {
		ID        uuid.UUID
		CreatedAt time.Time
	}
	// The extra row shows whether another page follows.
	caseFilter.Args["row_limit"] = pageSize + 1
	rows, err := database.SelectRows[pageRow](ctx, db, `
		SELECT c.id, c.created_at FROM `+source.table+` c WHERE `+caseFilter.BuildSQL()+`
		ORDER BY c.created_at DESC, c.id DESC LIMIT @row_limit`, database.PlanForArguments, caseFilter.Args)
	if err != nil {
		return nil, nil, fmt.Errorf("select page of cases: %w", err)
	}
	if len(rows) > pageSize {
		rows = rows[:pageSize]
		nextCursor = new(database.FormatCursor(rows[pageSize-1].CreatedAt, rows[pageSize-1].ID))
	}
	for _, row := range rows {
		caseIDs = append(caseIDs, row.ID)
	}
	return caseIDs, nextCursor, nil
}
