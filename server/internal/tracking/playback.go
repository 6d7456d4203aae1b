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
	plate, err := database.SelectValue[*string](ctx, db,
		`SELECT (SELECT plate FROM vehicles WHERE id = $1 AND county_id = ANY($2::text[]))`, params.VehicleID, actor.CountyIDs)
	if err != nil {
		return api.Track{}, fmt.Errorf("read vehicle %s: %w", params.VehicleID, err)
	}
	if plate == nil {
		return api.Track{}, problem.NewNotFound("vehicle", params.VehicleID).WithField("vehicleId")
	}
	requested := span{params.VehicleID, params.From, params.To}
	track, err := loadTrack(ctx, db, actor, []span{requested})
	if err != nil {
		return api.Track{}, err
	}
	duties, err := selectDuties(ctx, db, requested)
	if err != nil {
		return api.Track{}, err
	}
	track.VehiclePlate = plate
	for _, gap := range track.Gaps {
		track.OffDutyPeriods = append(track.OffDutyPeriods, listOffDutyPeriods(gap, duties)...)
	}
	return track, nil
}

// GetTripTrack returns the track of a case that the actor may see, or nil if the case has not been collected.
func GetTripTrack(ctx context.Context, db database.Querier, actor auth.Actor, caseID uuid.UUID, now time.Time) (*api.TripTrack, error) {
	trip, err := GetTrip(ctx, db, caseID, now)
	if trip == nil {
		return nil, err
	}
	from, lastLeg := trip.Legs[0].From, trip.Legs[len(trip.Legs)-1]
	to := lastLeg.To
	// A vehicle reaches the plant's radius before it stands there. Until it leaves, a later Deliver is part of the trip.
	if p := lastLeg.Track.FindAt(lastLeg.UnloadedAt, MaxPointInterval); lastLeg.HasArrived && p != nil && lastLeg.isAtDestination(*p) {
		to = pickLater(to, lastLeg.UnloadedAt)
	}
	to = pickEarlier(to, from.Add(maxPlaybackRange))
	var spans []span
	for _, leg := range trip.Legs {
		spans = append(spans, clipSpans(leg.spans, leg.From, to)...)
	}
	described, err := describeSpans(ctx, db, spans)
	if err != nil {
		return nil, err
	}
	track, err := loadTrack(ctx, db, actor, spans)
	return &api.TripTrack{Track: track, VehicleID: lastLeg.GetVehicleID(to), From: from.UTC(), To: to.UTC(), Legs: described}, err
}

func describeSpans(ctx context.Context, db database.Querier, spans []span) ([]api.TripLeg, error) {
	var described []api.TripLeg
	for _, s := range spans {
		plate, err := database.SelectValue[string](ctx, db, `SELECT plate FROM vehicles WHERE id = $1`, s.vehicleID)
		if err != nil {
			return nil, fmt.Errorf("read vehicle %s: %w", s.vehicleID, err)
		}
		described = append(described, api.TripLeg{VehicleID: s.vehicleID, VehiclePlate: plate, From: s.from.UTC(), To: s.to.UTC()})
	}
	return described, nil
}

func loadTrack(ctx context.Context, db database.Querier, actor auth.Actor, spans []span) (api.Track, error) {
	points, err := selectPoints(ctx, db, spans)
	if err != nil {
		return api.Track{}, err
	}
	if len(points) == 0 {
		return buildTrack(nil, nil, nil), nil
	}
	visits, err := selectVisits(ctx, db, actor, spans)
	if err != nil {
		return api.Track{}, err
	}
	plantPositions, err := database.SelectRows[api.Position](ctx, db, `SELECT lat, lng FROM plants`)
	if err != nil {
		return api.Track{}, fmt.Errorf("select plants: %w", err)
	}
	return buildTrack(points, visits, plantPositions), nil
}

// selectVisits returns the arrivals and deliveries that the spans' vehicles made for cases in the actor's scope.
func selectVisits(ctx context.Context, db database.Querier, actor auth.Actor, spans []span) ([]visit, error) {
	var visits []visit
	for _, s := range spans {
		args := pgx.NamedArgs{"vehicle_id": s.vehicleID, "from": s.from, "to": s.to, "max_assignment_age": maxAssignmentAge}
		spanVisits, err := database.SelectRows[visit](ctx, db, `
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
			return nil, fmt.Errorf("select visits of vehicle %s: %w", s.vehicleID, err)
		}
		visits = append(visits, spanVisits...)
	}
	return visits, nil
}
