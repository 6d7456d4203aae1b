package tracking

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/businessday"
	"clearherd/server/internal/database"
)

// duty is the time for which one assignment kept a case on a vehicle.
type duty struct {
	AssignedAt time.Time
	// ArrivedAt is not before AssignedAt. It equals EndedAt if the collector never arrived.
	ArrivedAt time.Time
	EndedAt   time.Time
}

// selectDuties returns the duties of s.vehicleID that overlap s. One that has not ended runs to s.to.
func selectDuties(ctx context.Context, db database.Querier, s span) ([]duty, error) {
	args := pgx.NamedArgs{"vehicle_id": s.vehicleID, "from": s.from, "to": s.to, "max_assignment_age": maxAssignmentAge}
	duties, err := database.SelectRows[duty](ctx, db, `
		SELECT assignment.at AS assigned_at, greatest(assignment.at, least(arrival.at, release.at)) AS arrived_at, release.at AS ended_at
		FROM case_events assignment,
		LATERAL (SELECT min(at) AS at FROM case_events WHERE case_id = assignment.case_id AND to_status = 'on_site') arrival,
		LATERAL (SELECT coalesce(min(at), @to) AS at FROM case_events
		         WHERE case_id = assignment.case_id AND id > assignment.id
		           AND (vehicle_id IS NOT NULL OR to_status IN ('delivered', 'cancelled'))) release
		WHERE assignment.vehicle_id = @vehicle_id AND release.at >= @from
		  AND assignment.at BETWEEN @from::timestamptz - @max_assignment_age::interval AND @to`, args)
	if err != nil {
		return nil, fmt.Errorf("select duties of vehicle %s: %w", s.vehicleID, err)
	}
	return duties, nil
}

// listOffDutyPeriods returns the parts of gap that no duty covers.
func listOffDutyPeriods(gap api.TrackGap, duties []duty) []api.Period {
	var offDutyPeriods []api.Period
	startedAt := gap.StartedAt
	for _, onDuty := range listOnDutyPeriods(gap, duties) {
		offDutyPeriods = append(offDutyPeriods, api.Period{StartedAt: startedAt, EndedAt: onDuty.StartedAt})
		startedAt = onDuty.EndedAt
	}
	return slices.DeleteFunc(append(offDutyPeriods, api.Period{StartedAt: startedAt, EndedAt: gap.EndedAt}), isShorterThanGap)
}

// listOnDutyPeriods returns the parts of gap that duties cover, in time order and without overlaps.
func listOnDutyPeriods(gap api.TrackGap, duties []duty) []api.Period {
	// A case that is assigned in the evening waits for the morning, so overnight a duty starts at Arrive.
	isOvernight := !businessday.IsSameDay(gap.StartedAt, gap.EndedAt)
	var periods []api.Period
	for _, d := range duties {
		startedAt := d.AssignedAt
		if isOvernight {
			startedAt = d.ArrivedAt
		}
		period := api.Period{StartedAt: pickLater(startedAt.UTC(), gap.StartedAt), EndedAt: pickEarlier(d.EndedAt.UTC(), gap.EndedAt)}
		if period.StartedAt.Before(period.EndedAt) {
			periods = append(periods, period)
		}
	}
	return slices.DeleteFunc(mergePeriods(periods), isShorterThanGap)
}

func mergePeriods(periods []api.Period) (merged []api.Period) {
	slices.SortFunc(periods, func(a, b api.Period) int { return a.StartedAt.Compare(b.StartedAt) })
	for _, period := range periods {
		if lastIndex := len(merged) - 1; lastIndex >= 0 && !period.StartedAt.After(merged[lastIndex].EndedAt) {
			merged[lastIndex].EndedAt = pickLater(merged[lastIndex].EndedAt, period.EndedAt)
		} else {
			merged = append(merged, period)
		}
	}
	return merged
}

func isShorterThanGap(period api.Period) bool {
	return period.EndedAt.Sub(period.StartedAt) <= MaxPointInterval
}
