package fleet

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/database"
)

const (
	// A vehicle whose newest point is exactly this old is still online.
	offlineTimeout    = 5 * time.Minute
	minMovingSpeedKmh = 5
)

// ListVehicles returns the active vehicles in the actor's scope, ordered by plate. A plant operator gets no position.
func ListVehicles(ctx context.Context, db database.Querier, actor auth.Actor, now time.Time, params api.ListVehiclesParams) ([]api.Vehicle, error) {
	args := pgx.NamedArgs{
		"county_ids": actor.CountyIDs, "can_see_positions": actor.Role != api.RolePlant,
		"online_since": now.Add(-offlineTimeout), "min_moving_speed": minMovingSpeedKmh,
		"vehicle_id": params.VehicleID, "is_brief": params.IsBrief,
	}
	return database.SelectRows[api.Vehicle](ctx, db, `
		WITH current_cases AS NOT MATERIALIZED (
			SELECT * FROM cases c
			WHERE status IN ('assigned', 'on_site', 'collected') AND `+actor.BuildCaseScope("c", args)+`
			  AND (@vehicle_id::text IS NULL OR vehicle_id = @vehicle_id)
		), current_collectors AS MATERIALIZED (
			SELECT DISTINCT ON (vehicle_id) vehicle_id, collector_id FROM current_cases
			ORDER BY vehicle_id, status = 'assigned', created_at DESC, id
		), current_loads AS MATERIALIZED (
			SELECT c.vehicle_id,
			       json_agg(json_build_object(
			           'id', c.id, 'caseNo', c.case_no, 'status', c.status, 'lat', c.lat, 'lng', c.lng,
			           'species', c.load_species, 'head', c.load_head, 'isEpidemicSuspected', c.is_load_suspected,
			           'township', (SELECT region_name FROM region_names WHERE id = village.parent_id AND level = 'township'),
			           'village', village.region_name) ORDER BY c.created_at DESC, c.id) AS cases
			FROM current_cases JOIN case_loads c USING (id) JOIN region_names village ON village.id = c.region_id
			WHERE NOT @is_brief
			GROUP BY c.vehicle_id
		)
		SELECT v.id, v.plate, v.county_id, v.driver_user_id, driver.name AS driver_name, driver.phone AS driver_phone,
		       CASE WHEN newest.ts IS NULL OR newest.ts < @online_since THEN 'offline'
		            WHEN newest.speed_kmh >= @min_moving_speed THEN 'moving'
		            ELSE 'idle' END AS status,
		       shown.lat AS last_lat, shown.lng AS last_lng, shown.ts AS last_seen_at,
		       round(shown.speed_kmh) AS speed_kmh, round(shown.heading_degrees) AS heading_degrees,
		       coalesce(current_loads.cases, '[]') AS current_cases
		FROM vehicles v
		LEFT JOIN vehicle_positions newest ON newest.vehicle_id = v.id
		LEFT JOIN vehicle_positions shown ON shown.vehicle_id = v.id AND @can_see_positions
		LEFT JOIN current_loads ON current_loads.vehicle_id = v.id
		LEFT JOIN current_collectors ON current_collectors.vehicle_id = v.id
		LEFT JOIN users driver ON driver.id = coalesce(current_collectors.collector_id, v.driver_user_id)
		WHERE v.county_id = ANY(@county_ids::text[]) AND v.active AND (@vehicle_id::text IS NULL OR v.id = @vehicle_id)
		ORDER BY v.plate`, database.PlanForArguments, args)
}
