package farm

import (
	"context"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/database"
	"clearherd/server/internal/phone"
	"clearherd/server/internal/region"
	"clearherd/server/internal/search"
	"clearherd/server/internal/synccursor"
)

const (
	pageSize       = 30
	changePageSize = 1000
)

// List returns one page of the farms in the actor's scope that match params, newest first.
func List(ctx context.Context, db database.Querier, actor auth.Actor, params api.ListFarmsParams) (list api.FarmList, err error) {
	filter, err := newScopeFilter(actor)
	if err != nil {
		return list, err
	}
	filter.AddCondition("f.merged_into_id IS NULL", nil)
	if params.Scope != nil {
		scope, err := region.GetScope(ctx, db, actor.RegionID, *params.Scope)
		if err != nil {
			return list, err
		}
		filter.AddCondition(scope.BuildCondition("f"))
	}
	if params.SearchText != nil {
		condition, args, err := buildSearchCondition(ctx, db, actor, *params.SearchText)
		if err != nil {
			return list, err
		}
		filter.AddCondition(condition, args)
	}
	list.Items, list.NextCursor, err = selectPage(ctx, db, namedDocumentSQL, filter, params.Cursor, pageSize)
	return list, err
}

// buildSearchCondition returns the condition on farms for a keeper, phone, registration number, village or township.
func buildSearchCondition(ctx context.Context, db database.Querier, actor auth.Actor, searchText string) (string, pgx.NamedArgs, error) {
	// PostgreSQL expects many farms per number. Without the subquery it would read all farms in order, to stop at a page.
	const phoneCondition = `id = ANY(ARRAY(SELECT id FROM farms WHERE phone_lines @> ARRAY[get_phone_line(@phone)]))`
	number, isPhone := phone.Normalize(searchText)
	// Any three digits occur in thousands of farms, so a whole number has an index of its own.
	if phone.IsMobile(number) {
		return phoneCondition, pgx.NamedArgs{"phone": number}, nil
	}
	query := search.NormalizeQuery(searchText)
	condition, args := search.BuildTextCondition(query)
	if isPhone {
		args["phone"] = number
		return "(" + condition + " OR " + phoneCondition + ")", args, nil
	}
	villageIDs, err := search.FindVillageIDs(ctx, db, actor.CountyIDs, query)
	args["village_ids"] = villageIDs
	return "(" + condition + " OR region_id = ANY(@village_ids::text[]))", args, err
}

// ListChanges returns one page of the farms and aliases of the actor's county that were written after params.Since.
func ListChanges(ctx context.Context, db database.Querier, actor auth.Actor, params api.ListFarmChangesParams) (changes api.FarmChanges, err error) {
	if err := actor.RequireRole(api.RoleCollector, api.RoleDispatcher); err != nil {
		return changes, err
	}
	if changes.SyncCursor, err = synccursor.Read(ctx, db, "farms"); err != nil {
		return changes, err
	}
	filter := database.NewFilter()
	filter.AddCondition("f.county_id = @county_id", pgx.NamedArgs{"county_id": actor.RegionID})
	changes.IsWhole = params.Since == nil || !synccursor.IsSameGeneration(*params.Since, changes.SyncCursor)
	if !changes.IsWhole {
		filter.AddCondition(synccursor.BuildCondition("f", *params.Since))
	}
	changes.Items, changes.NextCursor, err = selectPage(ctx, db, "document", filter, params.Cursor, changePageSize)
	return changes, err
}

func selectPage(ctx context.Context, db database.Querier, documentSQL string, filter *database.Filter, cursor *string, size int,
) (farms []api.Farm, nextCursor *string, err error) {
	if cursor != nil {
		if err := filter.AddCursor("f", *cursor); err != nil {
			return nil, nil, err
		}
	}
	// The extra row shows whether another page follows.
	farms, err = selectFarms(ctx, db, documentSQL, filter, size+1)
	if err != nil || len(farms) <= size {
		return farms, nil, err
	}
	return farms[:size], new(database.FormatCursor(farms[size-1].CreatedAt, farms[size-1].ID)), nil
}
