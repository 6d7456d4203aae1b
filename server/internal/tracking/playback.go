package tracking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
)

const maxPlaybackRange = 7 * 24 * time.Hour

// GetTrack returns the track of a vehicle in the actor's scope.
func GetTrack(ctx context.Context, db database.Querier, actor auth.Actor, params api.GetTrackParams) (api.Track, error) {
	if err := actor.RequireRole(api.RoleCollector, api.RoleDispatcher, api.RoleSupervisor); err != nil {
		return api.Track{}, err
	}
	if params.To.Before(params.From) {
		return api.Track{}, problem.NewInvalidField("to", "is before from")
	}
	if params.To.Sub(params.From) > maxPlaybackRange {
		return api.Track{}, problem.New(api.ProblemCodeRangeTooLong, "to is over 7 days after from").WithField("to")
	}
	isInScope, err := database.SelectValue[bool](ctx, db,
		`SELECT EXISTS (SELECT FROM vehicles WHERE id = $1 AND county_id = ANY($2::text[]))`, params.VehicleID, actor.CountyIDs)
	if err != nil {
		return api.Track{}, fmt.Errorf("read vehicle %s: %w", params.VehicleID, err)
	}
	if !isInScope {
		return api.Track{}, problem.NewNotFound("vehicle", params.VehicleID).WithField("vehicleId")
	}
	return loadTrack(ctx, db, actor, []leg{{params.VehicleID, params.From, params.To}})
}

// GetTripTrack returns the track of a case that the actor may see, or nil if the case has not been collected.
func GetTripTrack(ctx context.Context, db database.Querier, actor auth.Actor, caseID uuid.UUID, now time.Time) (*api.TripTrack, error) {
	trip, err := GetTrip(ctx, db, caseID, now)
	if trip == nil {
		return nil, err
	}
	to := pickEarlier(trip.to, trip.from.Add(maxPlaybackRange))
	for index := range trip.legs {
		trip.legs[index].to = pickEarlier(trip.legs[index].to, to)
	}
	legs, err := describeLegs(ctx, db, trip.legs)
	if err != nil {
		return nil, err
	}
	track, err := loadTrack(ctx, db, actor, trip.legs)
	return &api.TripTrack{Track: track, VehicleID: trip.getVehicleID(to), From: trip.from.UTC(), To: to.UTC(), Legs: legs}, err
}

// describeLegs leaves out a leg that starts after the range of a playback has ended.
func describeLegs(ctx context.Context, db database.Querier, legs []leg) ([]api.TripLeg, error) {
	var described []api.TripLeg
	for _, l := range legs {
		if l.from.After(l.to) {
			continue
		}
		plate, err := database.SelectValue[string](ctx, db, `SELECT plate FROM vehicles WHERE id = $1`, l.vehicleID)
		if err != nil {
			return nil, fmt.Errorf("read vehicle %s: %w", l.vehicleID, err)
		}
		described = append(described, api.TripLeg{VehicleID: l.vehicleID, VehiclePlate: plate, From: l.from.UTC(), To: l.to.UTC()})
	}
	return described, nil
}

func loadTrack(ctx context.Context, db database.Querier, actor auth.Actor, legs []leg) (api.Track, error) {
	points, err := selectPoints(ctx, db, legs)
	if err != nil {
		return api.Track{}, err
	}
	if len(points) == 0 {
		return buildTrack(nil, nil, nil), nil
	}
	visits, err := selectVisits(ctx, db, actor, legs)
	if err != nil {
		return api.Track{}, err
	}
	plantPositions, err := database.SelectRows[api.Position](ctx, db, `SELECT lat, lng FROM plants`)
	if err != nil {
		return api.Track{}, fmt.Errorf("select plants: %w", err)
	}
	return buildTrack(points, visits, plantPositions), nil
}

// selectPoints returns the stored points of legs in time order.
func selectPoints(ctx context.Context, db database.Querier, legs []leg) ([]point, error) {
	var points []point
	for _, l := range legs {
		rows, err := db.Query(ctx, `
			SELECT ts, lat, lng, coalesce(speed_kmh, $4)::float8 FROM track_points
			WHERE vehicle_id = $1 AND ts BETWEEN $2 AND $3 ORDER BY ts`, l.vehicleID, l.from, l.to, unknownSpeed)
		if err != nil {
			return nil, fmt.Errorf("select points of vehicle %s: %w", l.vehicleID, err)
		}
		var p point
		if _, err := pgx.ForEachRow(rows, []any{&p.ts, &p.Lat, &p.Lng, &p.speedKmh}, func() error {
			p.ts = p.ts.UTC()
			points = append(points, p)
			return nil
		}); err != nil {
			return nil, fmt.Errorf("read points of vehicle %s: %w", l.vehicleID, err)
		}
	}
	return points, nil
}

// selectVisits returns the arrivals and deliveries that the legs' vehicles made for cases in the actor's scope.
func selectVisits(ctx context.Context, db database.Querier, actor auth.Actor, legs []leg) ([]visit, error) {
	var visits []visit
	for _, l := range legs {
		args := pgx.NamedArgs{"vehicle_id": l.vehicleID, "from": l.from, "to": l.to, "max_assignment_age": maxAssignmentAge}
		legVisits, err := database.SelectRows[visit](ctx, db, `
			SELECT CASE e.to_status WHEN 'on_site' THEN 'case' ELSE 'plant' END AS kind, e.at AS started_at, visit.ended_at,
			       coalesce(e.lat, plant.lat, c.lat) AS lat, coalesce(e.lng, plant.lng, c.lng) AS lng,
			       json_build_object('id', c.id, 'caseNo', c.case_no, 'village', (SELECT region_name FROM region_names WHERE id = c.region_id)) AS stop_case
			FROM cases c
			JOIN case_events e ON e.case_id = c.id AND e.to_status IN ('on_site', 'delivered') AND e.collector_id IS NULL
			LEFT JOIN plants plant ON plant.id = c.plant_id AND e.to_status = 'delivered',
			LATERAL (SELECT greatest(e.at, min(at)) AS ended_at FROM case_events
			         WHERE case_id = c.id AND to_status = 'collected' AND e.to_status = 'on_site' AND by_user_id = e.by_user_id) visit
			WHERE c.id = ANY(ARRAY(SELECT case_id FROM case_events WHERE vehicle_id = @vehicle_id
			                       AND at BETWEEN @from::timestamptz - @max_assignment_age::interval
			                                  AND @to::timestamptz + @max_assignment_age::interval))
			  AND `+actor.BuildCaseScope("c", args)+` AND e.at <= @to AND visit.ended_at >= @from
			  AND @vehicle_id = coalesce(e.seen_vehicle_id, (
			      SELECT vehicle_id FROM case_events WHERE case_id = c.id AND id < e.id AND vehicle_id IS NOT NULL ORDER BY id DESC LIMIT 1))
			ORDER BY e.at, c.case_no`, args)
		if err != nil {
			return nil, fmt.Errorf("select visits of vehicle %s: %w", l.vehicleID, err)
		}
		visits = append(visits, legVisits...)
	}
	return visits, nil
}
