// Package fleet reads the staff, vehicles and plants of a set of counties.
package fleet

import (
	"context"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
)

// ListCollectors returns the active collectors of countyIDs, ordered by name.
func ListCollectors(ctx context.Context, db database.Querier, countyIDs []string) ([]api.Collector, error) {
	return database.SelectRows[api.Collector](ctx, db, `
		SELECT id, name, phone, region_id AS county_id FROM users
		WHERE region_id = ANY($1::text[]) AND role = 'collector' AND active ORDER BY name, id`, countyIDs)
}

// ListDispatchers returns the active dispatchers of countyIDs, ordered by name.
func ListDispatchers(ctx context.Context, db database.Querier, countyIDs []string) ([]api.Dispatcher, error) {
	return database.SelectRows[api.Dispatcher](ctx, db, `
		SELECT id, name, phone FROM users
		WHERE region_id = ANY($1::text[]) AND role = 'dispatcher' AND active ORDER BY name, id`, countyIDs)
}

// ListPlants returns the plants that serve any of countyIDs, ordered by name.
func ListPlants(ctx context.Context, db database.Querier, countyIDs []string) ([]api.Plant, error) {
	return database.SelectRows[api.Plant](ctx, db, `
		SELECT p.id, p.name, p.lat, p.lng, array_agg(s.county_id::text ORDER BY s.county_id) AS county_ids
		FROM plants p JOIN plant_counties s ON s.plant_id = p.id
		WHERE s.county_id = ANY($1::text[])
		GROUP BY p.id ORDER BY p.name`, countyIDs)
}
