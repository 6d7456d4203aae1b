package region

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
)

// Scope is the subtree that a list or a report covers.
type Scope struct {
	api.Region
	// CountyIDs are the counties in the subtree, or the one that contains it.
	CountyIDs      []string
	HasAllCounties bool
}

// GetScope returns the subtree of regionID, or a not-found refusal if it is outside the subtree of actorRegionID.
func GetScope(ctx context.Context, db database.Querier, actorRegionID, regionID string) (Scope, error) {
	placement, err := GetPlacement(ctx, db, actorRegionID, "scope", regionID)
	if err != nil {
		return Scope{}, err
	}
	scopes, err := database.SelectRows[Scope](ctx, db, `
		SELECT * FROM (`+selectRegions+`WHERE id = $1) root, (
			SELECT coalesce(array_agg(id::text) FILTER (WHERE $1 = ANY(path) OR id = $2), '{}') AS county_ids,
			       coalesce(bool_and($1 = ANY(path)), false) AS has_all_counties
			FROM regions WHERE level = 'county') counties`, regionID, placement.CountyID)
	if err != nil {
		return Scope{}, fmt.Errorf("read scope %s: %w", regionID, err)
	}
	return scopes[0], nil
}

// IsAboveCounty reports whether the scope is a province or a city.
func (s Scope) IsAboveCounty() bool {
	return s.Level == api.RegionLevelProvince || s.Level == api.RegionLevelCity
}

// BuildCondition returns the SQL condition, and its arguments, for the rows of tableAlias that are in the scope.
// That table has a case's county_id and region_id.
func (s Scope) BuildCondition(tableAlias string) (string, pgx.NamedArgs) {
	switch {
	case s.HasAllCounties:
		return "true", nil
	case s.IsAboveCounty():
		return tableAlias + ".county_id = ANY(@scope_county_ids::text[])", pgx.NamedArgs{"scope_county_ids": s.CountyIDs}
	case s.Level == api.RegionLevelCounty:
		return tableAlias + ".county_id = @scope_id", pgx.NamedArgs{"scope_id": s.ID}
	default:
		return tableAlias + ".county_id = @scope_county_id AND " +
				tableAlias + ".region_id IN (SELECT id FROM regions WHERE path @> ARRAY[@scope_id::text])",
			pgx.NamedArgs{"scope_county_id": s.CountyIDs[0], "scope_id": s.ID}
	}
}

// ListChildren returns the direct children of the scope's root, ordered by code.
func (s Scope) ListChildren(ctx context.Context, db database.Querier) ([]api.Region, error) {
	return database.SelectRows[api.Region](ctx, db, selectRegions+`WHERE parent_id = $1 ORDER BY code COLLATE "C"`, s.ID)
}
