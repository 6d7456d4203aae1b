// Package region reads the administrative tree.
package region

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
)

const selectRegions = `SELECT id, code, name, pinyin_name, level, parent_id, lat, lng, NOT active AS is_retired FROM regions `

// Placement is a region's position in the tree.
type Placement struct {
	Level api.RegionLevel
	// CountyID is nil above the county level.
	CountyID *string
}

// GetPlacement returns the placement of regionID, or a not-found refusal that names field if the
// region is outside the subtree of scopeID.
func GetPlacement(ctx context.Context, db database.Querier, scopeID, field, regionID string) (Placement, error) {
	var placement Placement
	err := db.QueryRow(ctx, `SELECT level, county_id FROM regions WHERE id = $1 AND $2 = ANY(path)`, regionID, scopeID).
		Scan(&placement.Level, &placement.CountyID)
	if errors.Is(err, pgx.ErrNoRows) {
		return Placement{}, problem.NewNotFound("region", regionID).WithField(field)
	}
	if err != nil {
		return Placement{}, fmt.Errorf("read region %s: %w", regionID, err)
	}
	return placement, nil
}

// GetCountyOfVillage returns the county of the request's regionId, which must be a village in the subtree of scopeID.
func GetCountyOfVillage(ctx context.Context, db database.Querier, scopeID, regionID string) (string, error) {
	placement, err := GetPlacement(ctx, db, scopeID, "regionId", regionID)
	if err != nil {
		return "", err
	}
	if placement.Level != api.RegionLevelVillage {
		return "", problem.NewInvalidField("regionId", "%s is a %s, not a village", regionID, placement.Level)
	}
	return *placement.CountyID, nil
}

// ListSubtree returns rootID and its descendants down to maxLevel, ordered by code.
// rootID must be in the subtree of scopeID.
func ListSubtree(ctx context.Context, db database.Querier, scopeID, rootID string, maxLevel api.RegionLevel) ([]api.Region, error) {
	if _, err := GetPlacement(ctx, db, scopeID, "rootId", rootID); err != nil {
		return nil, err
	}
	return database.SelectRows[api.Region](ctx, db,
		selectRegions+`WHERE path @> ARRAY[$1::text] AND level <= $2 ORDER BY code COLLATE "C", id`, rootID, maxLevel)
}

// ListPath returns the regions from the province down to regionID.
func ListPath(ctx context.Context, db database.Querier, regionID string) ([]api.Region, error) {
	return database.SelectRows[api.Region](ctx, db,
		selectRegions+`WHERE id IN (SELECT unnest(path) FROM regions WHERE id = $1) ORDER BY level`, regionID)
}
