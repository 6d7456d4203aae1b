package anomaly

import (
	"context"
	_ "embed"
	"fmt"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/database"
)

//go:embed queue.sql
var queueSQL string

// GetQueue returns the most urgent of the open causes that the actor may resolve, and the number of them all.
func GetQueue(ctx context.Context, db database.Querier, actor auth.Actor) (api.AnomalyQueue, error) {
	if err := actor.RequireRole(api.RoleSupervisor); err != nil {
		return api.AnomalyQueue{}, err
	}
	args := pgx.NamedArgs{"level": actor.RegionLevel, "row_limit": pageSize}
	// region_level is declared from the province down, so a greater value is a lower level.
	queue, err := database.SelectValue[api.AnomalyQueue](ctx, db, `
		WITH `+BuildViewerSQL(actor, args)+`, `+DocumentsSQL+`, `+listedAnomaliesSQL+`,
		waiting AS NOT MATERIALIZED (
			SELECT * FROM anomalies a
			WHERE resolved_at IS NULL AND severity = 'alarm' AND (flag_level IS NULL OR flag_level >= @level)
			  AND `+actor.BuildCaseScope("a", args)+`),
		`+queueSQL, database.PlanForArguments, args)
	if err != nil {
		return api.AnomalyQueue{}, fmt.Errorf("select anomaly queue: %w", err)
	}
	return queue, nil
}
