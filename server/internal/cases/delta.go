package cases

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
)

// The API's write counts include the epoch. One that does not exceed it is older than every stored row.
const deltaPageSQL = `
	SELECT c.*, CASE WHEN @base_write_count::bigint > epoch THEN @base_write_count::bigint - epoch ELSE -1 END AS base_write_count
	FROM visible_cases c, (SELECT epoch FROM database_epoch LIMIT 1) history WHERE c.id = @case_id`

// GetDelta returns what was written to a case after base, or nil if the case is outside the actor's scope.
// With includesDetails, it has the details even if no write has changed them.
func GetDelta(ctx context.Context, db database.Querier, actor auth.Actor, base api.CaseStamp, includesDetails bool) (*api.CaseDelta, error) {
	rows, err := selectCaseRows(ctx, db, actor, deltaPageSQL, pgx.NamedArgs{"case_id": base.ID, "base_write_count": base.WriteCount})
	if err != nil || len(rows) == 0 {
		return nil, err
	}
	c := rows[0].Document
	delta := &api.CaseDelta{
		ID: c.ID, BaseWriteCount: base.WriteCount, WriteCount: c.WriteCount, SchemaVersion: database.SchemaVersion,
		Events: c.Events, EarTags: c.EarTags, Photos: c.Photos, Disinfections: c.Disinfections, Revisions: c.Revisions,
	}
	if rows[0].IsWhole {
		delta.BaseWriteCount = 0
	}
	if includesDetails || rows[0].HasNewDetails {
		c.Events, c.EarTags, c.Photos, c.Disinfections, c.Revisions = c.Events[:0], c.EarTags[:0], c.Photos[:0], c.Disinfections[:0], c.Revisions[:0]
		delta.Details = &c
	}
	return delta, nil
}

// ListDeltas returns the delta of each case in params that is in the actor's scope.
func ListDeltas(ctx context.Context, db database.Querier, actor auth.Actor, params api.ListCaseDeltasParams) (api.CaseDeltaList, error) {
	if len(params.WriteCounts) != len(params.IDs) {
		return api.CaseDeltaList{}, problem.NewInvalidField("writeCounts", "has %d values for %d ids", len(params.WriteCounts), len(params.IDs))
	}
	list := api.CaseDeltaList{Items: []api.CaseDelta{}}
	for index, caseID := range params.IDs {
		delta, err := GetDelta(ctx, db, actor, api.CaseStamp{ID: caseID, WriteCount: params.WriteCounts[index]}, params.IncludesDetails)
		if err != nil {
			return api.CaseDeltaList{}, err
		}
		if delta != nil {
			list.Items = append(list.Items, *delta)
		}
	}
	return list, nil
}

// selectStamps returns the write counts of caseIDs, newest case first.
func selectStamps(ctx context.Context, db database.Querier, caseIDs []uuid.UUID) ([]api.CaseStamp, error) {
	return database.SelectRows[api.CaseStamp](ctx, db, `
		SELECT id, write_count + (SELECT epoch FROM database_epoch) AS write_count FROM cases
		WHERE id = ANY($1) ORDER BY created_at DESC, id DESC`, caseIDs)
}
