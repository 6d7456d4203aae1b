package cases

import (
	"math"

	"clearherd/server/internal/api"
	"clearherd/server/internal/geo"
	"clearherd/server/internal/problem"
)

// measureDistanceM returns the distance between two positions in whole metres.
func measureDistanceM(fromLat, fromLng, toLat, toLng float64) int {
	return int(math.Round(geo.MeasureDistanceM(api.Position{Lat: fromLat, Lng: fromLng}, api.Position{Lat: toLat, Lng: toLng})))
}

func requireWholePosition(lat, lng *float64) error {
	switch {
	case lat != nil && lng == nil:
		return problem.NewInvalidField("lng", "is required with lat")
	case lat == nil && lng != nil:
		return problem.NewInvalidField("lat", "is required with lng")
	default:
		return nil
	}
}
