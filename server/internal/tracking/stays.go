package tracking

import (
	"time"

	"clearherd/server/internal/api"
	"clearherd/server/internal/geo"
)

const stayRadiusM = 500

// Stay is a time that a vehicle spent at one place. Unlike a stop of playback, it goes on through a move across
// the yard and through a short drive away and back.
type Stay struct {
	api.Position
	StartedAt, EndedAt time.Time
	VehicleID          string
}

// FindStays returns the stays that last over minDuration. A gap ends a stay.
func (points Points) FindStays(minDuration time.Duration) []Stay {
	var stays []Stay
	for index := 0; index < len(points); index++ {
		stay, lastIndex := growStay(points[index:])
		if stay.EndedAt.Sub(stay.StartedAt) > minDuration {
			stays = append(stays, stay)
			index += lastIndex
		}
	}
	return stays
}

// growStay takes each point that is near the mean of those taken before it, until none has been for MaxPointInterval.
func growStay(points Points) (stay Stay, lastIndex int) {
	first := points[0]
	stay = Stay{Position: first.Position, StartedAt: first.Time, EndedAt: first.Time, VehicleID: first.VehicleID}
	pointCount := 1.0
	for index := 1; index < len(points) && points[index].Time.Sub(stay.EndedAt) <= MaxPointInterval; index++ {
		if p := points[index]; geo.MeasureDistanceM(stay.Position, p.Position) <= stayRadiusM {
			pointCount++
			stay.Position = geo.Interpolate(stay.Position, p.Position, 1/pointCount)
			stay.EndedAt, lastIndex = p.Time, index
		}
	}
	stay.Lat, stay.Lng = roundCoordinate(stay.Lat), roundCoordinate(stay.Lng)
	return stay, lastIndex
}
