package cases

import (
	"slices"

	"clearherd/server/internal/api"
)

// A move that was made offline names the pin and the vehicle that its user saw. Each applies only if the case ever had it.

func resolvePin(c api.Case, seenPin *api.Position) api.Position {
	if seenPin != nil && slices.Contains(listPins(c), *seenPin) {
		return *seenPin
	}
	return api.Position{Lat: c.Lat, Lng: c.Lng}
}

// listPins returns every pin that the case has had, newest first. A revision holds only a coordinate that changed.
func listPins(c api.Case) []api.Position {
	pin := api.Position{Lat: c.Lat, Lng: c.Lng}
	pins := []api.Position{pin}
	for _, edit := range slices.Backward(c.Revisions) {
		if edit.RecordType != api.RecordTypeCase {
			continue
		}
		if lat, isChanged := edit.PreviousValues["lat"].(float64); isChanged {
			pin.Lat = lat
		}
		if lng, isChanged := edit.PreviousValues["lng"].(float64); isChanged {
			pin.Lng = lng
		}
		pins = append(pins, pin)
	}
	return pins
}

// resolveVehicleID returns nil for a move that names no vehicle.
func resolveVehicleID(c api.Case, seenVehicleID *string) *string {
	if seenVehicleID == nil || slices.ContainsFunc(c.Events, func(event api.CaseEvent) bool {
		return event.VehicleID != nil && *event.VehicleID == *seenVehicleID
	}) {
		return seenVehicleID
	}
	return c.VehicleID
}
