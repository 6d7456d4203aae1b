package cases

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/database"
	"clearherd/server/internal/synccursor"
)

const (
	casePageSize  = 30
	stampPageSize = 300
)

// List returns one page of the cases in the actor's scope that match params, newest first.
func List(ctx context.Context, db database.Querier, actor auth.Actor, params api.ListCasesParams) (api.CaseList, error) {
	syncCursor, err := synccursor.Read(ctx, db, "cases")
	if err != nil {
		return api.CaseList{}, err
	}
	list := api.CaseList{Items: []api.Case{}, SyncCursor: syncCursor, SchemaVersion: new(database.SchemaVersion)}

	source := chooseSource(actor, params)
	caseFilter, err := buildFilter(ctx, db, actor, source, params)
	if err != nil {
		return api.CaseList{}, err
	}
	if params.Cursor == nil && params.Since == nil && !params.IsBrief {
		statusCounts, err := countByStatus(ctx, db, chooseCountTable(source, params), caseFilter)
		if err != nil {
			return api.CaseList{}, err
		}
		list.StatusCounts = &statusCounts
	}
	if params.Since != nil && synccursor.IsSameGeneration(*params.Since, syncCursor) {
		caseFilter.AddCondition(synccursor.BuildCondition("c", *params.Since))
	}
	if params.Status != nil {
		caseFilter.AddCondition("c.status = ANY(@statuses)", pgx.NamedArgs{"statuses": formatStatuses(*params.Status)})
	}
	if params.Cursor != nil {
		if err := caseFilter.AddCursor("c", *params.Cursor); err != nil {
			return api.CaseList{}, err
		}
	}

	pageSize := casePageSize
	if params.IsBrief {
		pageSize = stampPageSize
	}
	caseIDs, nextCursor, err := selectPage(ctx, db, source, caseFilter, pageSize)
	if err != nil {
		return api.CaseList{}, err
	}
	list.NextCursor = nextCursor
	switch {
	case len(caseIDs) == 0:
	case params.IsBrief:
		list.Stamps, err = selectStamps(ctx, db, caseIDs)
	default:
		list.Items, err = selectCases(ctx, db, actor, "c.id = ANY(@case_ids)", pgx.NamedArgs{"case_ids": caseIDs})
	}
	return list, err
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

// chooseCountTable returns a table with a case_count. The stored counts serve a list that only the actor's scope narrows.
func chooseCountTable(source listSource, params api.ListCasesParams) string {
	if params == (api.ListCasesParams{Status: params.Status}) {
		return "case_counts"
	}
	return "(SELECT *, 1 AS case_count FROM " + source.table + " counted)"
}

func countByStatus(ctx context.Context, db database.Querier, countTable string, caseFilter *database.Filter) (map[string]int, error) {
	return database.SelectValue[map[string]int](ctx, db, `
		SELECT coalesce(json_object_agg(status, case_count), '{}') FROM (
			SELECT status, sum(case_count) AS case_count FROM `+countTable+` c WHERE `+caseFilter.BuildSQL()+` GROUP BY status) counts`,
		database.PlanForArguments, caseFilter.Args)
}

// selectPage selects only ids, so that the large query of selectCases is planned once and not for each request.
func selectPage(ctx context.Context, db database.Querier, source listSource, caseFilter *database.Filter, pageSize int,
) (caseIDs []uuid.UUID, nextCursor *string, err error) {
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
