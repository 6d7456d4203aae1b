package anomaly

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/businessday"
	"clearherd/server/internal/database"
	"clearherd/server/internal/region"
)

const pageSize = 30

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
	// PostgreSQL drops a LEFT JOIN that no condition uses, as for a scope of whole counties.
	rows, err := db.Query(ctx, `
		WITH `+BuildViewerSQL(actor, filter.Args)+`, `+DocumentsSQL+`, `+listedAnomaliesSQL+`,
		page AS (
			SELECT a.id FROM (SELECT anomalies.*, c.region_id FROM anomalies LEFT JOIN cases c ON c.id = case_id) a
			WHERE `+filter.BuildSQL()+` ORDER BY a.created_at DESC, a.id DESC LIMIT @row_limit)
		SELECT document FROM listed_anomalies JOIN page USING (id) ORDER BY created_at DESC, id DESC`, database.PlanForArguments, filter.Args)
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
	businessday.AddRange(filter, "a.case_created_at", params.From, params.To)
	if params.Type != nil {
		filter.AddCondition("a.type = @type", pgx.NamedArgs{"type": *params.Type})
	}
	if params.Severity != nil {
		filter.AddCondition("a.severity = @severity", pgx.NamedArgs{"severity": *params.Severity})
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
