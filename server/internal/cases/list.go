package cases

import (
	"context"
	"fmt"
	"strconv"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/businessday"
	"clearherd/server/internal/database"
	"clearherd/server/internal/region"
)

const (
	pageSize = 30
	// The summary has the species that reports count: the inspected one if there is an inspection.
	hasSpeciesSQL = "EXISTS (SELECT FROM case_summaries WHERE case_id = c.id AND species = @species)"
)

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

	caseFilter, err := buildFilter(ctx, db, actor, params)
	if err != nil {
		return api.CaseList{}, err
	}
	if params.Cursor == nil && params.Since == nil {
		statusCounts, err := countByStatus(ctx, db, actor, params, caseFilter)
		if err != nil {
			return api.CaseList{}, err
		}
		list.StatusCounts = &statusCounts
	}
	if params.Species != nil {
		caseFilter.AddCondition(hasSpeciesSQL, pgx.NamedArgs{"species": *params.Species})
	}
	if params.Status != nil {
		caseFilter.AddCondition("c.status = ANY(@statuses::text[]::case_status[])", pgx.NamedArgs{"statuses": *params.Status})
	}
	if params.Cursor != nil {
		if err := caseFilter.AddCursor("c", *params.Cursor); err != nil {
			return api.CaseList{}, err
		}
	}

	// The extra row shows whether another page follows.
	clauses := caseFilter.BuildSQL() + " ORDER BY c.created_at DESC, c.id DESC LIMIT " + strconv.Itoa(pageSize+1)
	list.Items, err = selectCases(ctx, db, actor, clauses, caseFilter.Args)
	if len(list.Items) > pageSize {
		list.Items = list.Items[:pageSize]
		lastCase := list.Items[pageSize-1]
		list.NextCursor = new(database.FormatCursor(lastCase.CreatedAt, lastCase.ID))
	}
	return list, err
}

// buildFilter returns the conditions on the table named c for every parameter but species, status and cursor.
func buildFilter(ctx context.Context, db database.Querier, actor auth.Actor, params api.ListCasesParams) (*database.Filter, error) {
	caseFilter := database.NewFilter()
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
	return caseFilter, nil
}

func countByStatus(ctx context.Context, db database.Querier, actor auth.Actor, params api.ListCasesParams, caseFilter *database.Filter) (map[string]int, error) {
	table, speciesCondition := "cases", hasSpeciesSQL
	// The cases behind a report's figure are counted from the narrow summaries, which have no text and no plant.
	if params.From != nil && params.SearchText == nil && actor.Role != api.RolePlant {
		table, speciesCondition = "case_summaries", "c.species = @species"
	}
	conditions := actor.BuildCaseScope("c", caseFilter.Args) + " AND " + caseFilter.BuildSQL()
	if params.Species != nil {
		conditions += " AND " + speciesCondition
		caseFilter.Args["species"] = *params.Species
	}
	return database.SelectValue[map[string]int](ctx, db, `
		SELECT coalesce(json_object_agg(status, case_count), '{}') FROM (
			SELECT status, count(*) AS case_count FROM `+table+` c WHERE `+conditions+` GROUP BY status) counts`,
		caseFilter.Args)
}
