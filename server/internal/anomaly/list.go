package anomaly

import (
	"context"
	_ "embed"
	"fmt"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/businessday"
	"clearherd/server/internal/database"
	"clearherd/server/internal/region"
)

const pageSize = 30

// DocumentsSQL defines the CTE anomaly_documents.
//
//go:embed documents.sql
var DocumentsSQL string

// List returns one page of the anomalies in the actor's scope that match params, newest first.
func List(ctx context.Context, db database.Querier, actor auth.Actor, params api.ListAnomaliesParams) (api.AnomalyList, error) {
	if err := actor.RequireRole(api.RoleDispatcher, api.RoleSupervisor); err != nil {
		return api.AnomalyList{}, err
	}
	filter, err := buildFilter(ctx, db, actor, params)
	if err != nil {
		return api.AnomalyList{}, err
	}
	// The extra row shows whether another page follows.
	filter.Args["row_limit"] = pageSize + 1
	rows, err := db.Query(ctx, `
		WITH visible_cases AS NOT MATERIALIZED (SELECT * FROM cases WHERE `+actor.BuildCaseScope("cases", filter.Args)+`),
		`+DocumentsSQL+`
		SELECT a.document || jsonb_build_object(
			'caseNo', a.case_no,
			'village', (SELECT region_name FROM region_names WHERE id = a.region_id),
			'county', (SELECT region_name FROM region_names WHERE id = a.county_id))
		FROM (SELECT d.*, c.case_no, c.region_id FROM anomaly_documents d JOIN cases c ON c.id = d.case_id) a
		WHERE `+filter.BuildSQL()+` ORDER BY a.created_at DESC, a.id DESC LIMIT @row_limit`, database.PlanForArguments, filter.Args)
	if err != nil {
		return api.AnomalyList{}, fmt.Errorf("select anomalies: %w", err)
	}

	var list api.AnomalyList
	list.Items, err = pgx.CollectRows(rows, pgx.RowTo[api.ListedAnomaly])
	if len(list.Items) > pageSize {
		list.Items = list.Items[:pageSize]
		lastItem := list.Items[pageSize-1]
		list.NextCursor = new(database.FormatCursor(lastItem.CreatedAt, lastItem.ID))
	}
	return list, err
}

func buildFilter(ctx context.Context, db database.Querier, actor auth.Actor, params api.ListAnomaliesParams) (*database.Filter, error) {
	filter := database.NewFilter()
	filter.AddCondition(actor.BuildCaseScope("a", filter.Args), nil)
	if params.Scope != nil {
		scope, err := region.GetScope(ctx, db, actor.RegionID, *params.Scope)
		if err != nil {
			return nil, err
		}
		filter.AddCondition(scope.BuildCondition("a"))
	}
	businessday.AddRange(filter, "a.created_at", params.From, params.To)
	if params.Type != nil {
		filter.AddCondition("a.type = @type", pgx.NamedArgs{"type": *params.Type})
	}
	if params.State != nil {
		filter.AddCondition(conditionByState[*params.State], nil)
	}
	if params.CaseID != nil {
		filter.AddCondition("a.case_id = @case_id", pgx.NamedArgs{"case_id": *params.CaseID})
	}
	if params.Cursor != nil {
		return filter, filter.AddCursor("a", *params.Cursor)
	}
	return filter, nil
}

var conditionByState = map[api.AnomalyState]string{
	api.AnomalyStateOpen:     "a.resolved_at IS NULL",
	api.AnomalyStateResolved: "a.resolved_at IS NOT NULL",
}
