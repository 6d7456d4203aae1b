package tracking

import (
	"context"
	"slices"
	"time"

	"clearherd/server/internal/database"
)

// A phone records under the vehicle that it knows, so one that is offline goes on under the old vehicle after a change.

// A vehicle whose newest point is this close to the end of a trip has not stopped recording.
const maxRecordingDelay = time.Minute

// listTripAssignments returns the assignments from that of the vehicle that Collect names to that of the vehicle that Deliver names.
func listTripAssignments(events []tripEvent, collection, delivery tripEvent) []tripEvent {
	assignments := slices.DeleteFunc(slices.Clone(events), func(event tripEvent) bool { return event.VehicleID == nil })
	firstIndex, lastIndex := 0, len(assignments)-1
	for index, assignment := range assignments {
		if assignment.ID < collection.ID && collection.namesVehicle(*assignment.VehicleID) {
			firstIndex = index
		}
	}
	for index := firstIndex; index < len(assignments); index++ {
		if delivery.namesVehicle(*assignments[index].VehicleID) {
			lastIndex = index
		}
	}
	return assignments[firstIndex : lastIndex+1]
}

func (e tripEvent) namesVehicle(vehicleID string) bool {
	return e.SeenVehicleID != nil && *e.SeenVehicleID == vehicleID
}

// addLegs divides the trip among the vehicles of assignments. With isFirstVehicleSeen, the phone knew only the first one
// at Collect, and the points show when it learned of each later one. Otherwise a change applies from its own time.
func (t *Trip) addLegs(ctx context.Context, db database.Querier, assignments []tripEvent, isFirstVehicleSeen bool) (err error) {
	t.legs = []leg{{*assignments[0].VehicleID, t.from, t.to}}
	for _, assignment := range assignments[1:] {
		last := &t.legs[len(t.legs)-1]
		if *assignment.VehicleID == last.vehicleID {
			continue
		}
		next := leg{*assignment.VehicleID, pickLater(assignment.At, last.from), t.to}
		if isFirstVehicleSeen {
			if next.from, err = findHandoverTime(ctx, db, last.vehicleID, next); err != nil {
				return err
			}
		}
		switch {
		case !next.from.After(last.from):
			last.vehicleID = next.vehicleID
		case next.from.Before(t.to):
			// PostgreSQL stores microseconds, so the two legs share no point.
			last.to = next.from.Add(-time.Microsecond)
			t.legs = append(t.legs, next)
		}
	}
	return nil
}

// findHandoverTime returns when, within next, the old vehicle's track stops. If it runs to the end, perhaps from
// another phone, that is the time of the new vehicle's first point.
func findHandoverTime(ctx context.Context, db database.Querier, oldVehicleID string, next leg) (time.Time, error) {
	oldPoints, err := selectPoints(ctx, db, []leg{{oldVehicleID, next.from, next.to}})
	if err != nil {
		return time.Time{}, err
	}
	stoppedAt := next.from
	for _, p := range oldPoints {
		if p.ts.Sub(stoppedAt) > maxPointInterval {
			break
		}
		stoppedAt = p.ts.Add(time.Microsecond)
	}
	if next.to.Sub(stoppedAt) > maxRecordingDelay {
		return stoppedAt, nil
	}
	newPoints, err := selectPoints(ctx, db, []leg{next})
	if len(newPoints) == 0 {
		return next.to, err
	}
	return newPoints[0].ts, nil
}
