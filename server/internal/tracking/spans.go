package tracking

import (
	"context"
	"slices"
	"time"

	"clearherd/server/internal/database"
)

// A phone records under the vehicle that it knows, so one that is offline goes on under the old vehicle after a change.

// A vehicle whose newest point is this close to the end of a period has not stopped recording.
const maxRecordingDelay = time.Minute

// span is one vehicle's track between two inclusive times.
type span struct {
	vehicleID string
	from, to  time.Time
}

// listAssignments returns the assignments from that of the vehicle that first names to that of the vehicle that last names.
func listAssignments(events []tripEvent, first, last tripEvent) []tripEvent {
	assignments := slices.DeleteFunc(slices.Clone(events), func(event tripEvent) bool { return event.VehicleID == nil })
	firstIndex, lastIndex := 0, len(assignments)-1
	for index, assignment := range assignments {
		if assignment.ID < first.ID && first.namesVehicle(*assignment.VehicleID) {
			firstIndex = index
		}
	}
	for index := firstIndex; index < len(assignments); index++ {
		if last.namesVehicle(*assignments[index].VehicleID) {
			lastIndex = index
		}
	}
	return assignments[firstIndex : lastIndex+1]
}

func (e tripEvent) namesVehicle(vehicleID string) bool {
	return e.SeenVehicleID != nil && *e.SeenVehicleID == vehicleID
}

// divideAmongVehicles returns the spans from the move first to the move last. If first names its vehicle, the phone knew
// only that one, and the points show when it learned of each later one. Otherwise a change applies from its own time.
func divideAmongVehicles(ctx context.Context, db database.Querier, events []tripEvent, first, last tripEvent) (spans []span, err error) {
	assignments := listAssignments(events, first, last)
	// The clocks of two users can disagree.
	to := pickLater(first.At, last.At)
	spans = []span{{*assignments[0].VehicleID, first.At, to}}
	for _, assignment := range assignments[1:] {
		current := &spans[len(spans)-1]
		if *assignment.VehicleID == current.vehicleID {
			continue
		}
		next := span{*assignment.VehicleID, pickLater(assignment.At, current.from), to}
		if first.SeenVehicleID != nil {
			if next.from, err = findHandoverTime(ctx, db, current.vehicleID, next); err != nil {
				return nil, err
			}
		}
		switch {
		case !next.from.After(current.from):
			current.vehicleID = next.vehicleID
		case next.from.Before(to):
			// PostgreSQL stores microseconds, so the two spans share no point.
			current.to = next.from.Add(-time.Microsecond)
			spans = append(spans, next)
		}
	}
	return spans, nil
}

// findHandoverTime returns when, within next, the old vehicle's track stops. If it runs to the end, perhaps from
// another phone, that is the time of the new vehicle's first point.
func findHandoverTime(ctx context.Context, db database.Querier, oldVehicleID string, next span) (time.Time, error) {
	oldPoints, err := selectPoints(ctx, db, []span{{oldVehicleID, next.from, next.to}})
	if err != nil {
		return time.Time{}, err
	}
	stoppedAt := next.from
	for _, p := range oldPoints {
		if p.Time.Sub(stoppedAt) > MaxPointInterval {
			break
		}
		stoppedAt = p.Time.Add(time.Microsecond)
	}
	if next.to.Sub(stoppedAt) > maxRecordingDelay {
		return stoppedAt, nil
	}
	newPoints, err := selectPoints(ctx, db, []span{next})
	if len(newPoints) == 0 {
		return next.to, err
	}
	return newPoints[0].Time, nil
}

// joinSpans appends later, which starts when earlier ends, and gives the result the times from and to.
func joinSpans(earlier, later []span, from, to time.Time) []span {
	joined := slices.Concat(earlier, later)
	joined[0].from, joined[len(joined)-1].to = from, to
	boundaryIndex := len(earlier) - 1
	if joined[boundaryIndex].vehicleID == later[0].vehicleID {
		joined[boundaryIndex].to = joined[boundaryIndex+1].to
		return slices.Delete(joined, boundaryIndex+1, boundaryIndex+2)
	}
	joined[boundaryIndex].to = later[0].from.Add(-time.Microsecond)
	return joined
}

// clipSpans returns the parts of spans between from and to.
func clipSpans(spans []span, from, to time.Time) []span {
	var clipped []span
	for _, s := range spans {
		if s.from, s.to = pickLater(s.from, from), pickEarlier(s.to, to); !s.to.Before(s.from) {
			clipped = append(clipped, s)
		}
	}
	return clipped
}

func pickLater(a, b time.Time) time.Time {
	if a.After(b) {
		return a
	}
	return b
}

func pickEarlier(a, b time.Time) time.Time {
	if a.Before(b) {
		return a
	}
	return b
}
