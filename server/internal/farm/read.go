package farm

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
)

const maxLikelyDuplicateCount = 5

// namedDocumentSQL is the document of farm f with the names of its village and township.
const namedDocumentSQL = `document || (
	SELECT jsonb_build_object('village', village.region_name,
	                          'township', (SELECT region_name FROM region_names WHERE id = village.parent_id AND level = 'township'))
	FROM region_names village WHERE id = f.region_id)`

// newScopeFilter selects the rows of f that the actor may see. A plant's operator deals with loads and not with farms.
func newScopeFilter(actor auth.Actor) (*database.Filter, error) {
	filter := database.NewFilter()
	filter.AddCondition(actor.BuildCaseScope("f", filter.Args), nil)
	return filter, actor.RequireRole(api.RoleCollector, api.RoleDispatcher, api.RoleSupervisor)
}

// selectFarms returns documentSQL of the newest farms that pass filter. Only those get a document, which is slow to build.
func selectFarms(ctx context.Context, db database.Querier, documentSQL string, filter *database.Filter, rowLimit int) ([]api.Farm, error) {
	filter.Args["row_limit"] = rowLimit
	rows, err := db.Query(ctx, `
		SELECT `+documentSQL+` FROM farm_documents f WHERE id = ANY(ARRAY(
			SELECT id FROM farms f WHERE `+filter.BuildSQL()+` ORDER BY created_at DESC, id DESC LIMIT @row_limit))
		ORDER BY created_at DESC, id DESC`, database.PlanForArguments, filter.Args)
	if err != nil {
		return nil, fmt.Errorf("select farms: %w", err)
	}
	return pgx.CollectRows(rows, pgx.RowTo[api.Farm])
}

// Get returns a farm, or for an alias the farm that it was merged into. One outside the actor's scope is not found.
func Get(ctx context.Context, db database.Querier, actor auth.Actor, farmID uuid.UUID) (api.Farm, error) {
	filter, err := newScopeFilter(actor)
	if err != nil {
		return api.Farm{}, err
	}
	filter.AddCondition(`f.id = (SELECT coalesce(merged_into_id, id) FROM farms WHERE id = @id)`, pgx.NamedArgs{"id": farmID})
	found, err := selectFarms(ctx, db, namedDocumentSQL, filter, 1)
	if err != nil {
		return api.Farm{}, err
	}
	if len(found) == 0 {
		return api.Farm{}, problem.NewNotFound("farm", farmID)
	}
	return found[0], nil
}

// ListLikelyDuplicates returns the county's farms that share a phone with subject, or a name and the village. Two farms that are
// both registered are two. Only a dispatcher can merge, so any other actor gets none.
func ListLikelyDuplicates(ctx context.Context, db database.Querier, actor auth.Actor, subject api.Farm) ([]api.Farm, error) {
	if actor.Role != api.RoleDispatcher {
		return []api.Farm{}, nil
	}
	filter := database.NewFilter()
	filter.AddCondition(`
		f.id <> @id AND f.county_id = @county_id AND f.merged_into_id IS NULL AND (f.registration_no IS NULL OR NOT @is_registered)
		AND (f.phone_lines && list_phone_lines(@phones) OR (f.region_id = @region_id AND EXISTS (
			SELECT FROM unnest(f.keeper_name::text || f.other_names) other_name, unnest(@names::text[]) name
			WHERE compact_name(other_name) = compact_name(name))))`,
		pgx.NamedArgs{
			"id": subject.ID, "county_id": subject.CountyID, "region_id": subject.RegionID, "is_registered": subject.RegistrationNo != nil,
			"phones": subject.Phones, "names": append([]string{subject.KeeperName}, subject.OtherNames...),
		})
	return selectFarms(ctx, db, namedDocumentSQL, filter, maxLikelyDuplicateCount)
}

// ListRevisions returns the edits and merges of a farm and its aliases, newest first.
func ListRevisions(ctx context.Context, db database.Querier, farmID uuid.UUID) ([]api.FarmRevision, error) {
	revisions, err := database.SelectValue[[]api.FarmRevision](ctx, db, `
		SELECT coalesce(json_agg(json_build_object(
			'id', r.id::text, 'previousValues', previous_values, 'newValues', new_values, 'at', at,
			'by', (SELECT person FROM people WHERE id = by_user_id),
			'mergedFarm', (SELECT json_build_object('id', id, 'keeperName', keeper_name, 'caseCount', cardinality(moved_case_ids))
			               FROM farms WHERE id = merged_farm_id)) ORDER BY r.id DESC), '[]')
		FROM farm_revisions r WHERE farm_id IN (SELECT id FROM farms WHERE id = $1 OR merged_into_id = $1)`, farmID)
	if err != nil {
		return nil, fmt.Errorf("select revisions of farm %s: %w", farmID, err)
	}
	return revisions, nil
}
