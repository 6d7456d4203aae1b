package cases

import (
	"math"

	"clearherd/server/internal/api"
	"clearherd/server/internal/geo"
)

// measureDistanceM returns the distance between two positions in whole metres.
func measureDistanceM(fromLat, fromLng, toLat, toLng float64) int {
	return int(math.Round(geo.MeasureDistanceM(api.Position{Lat: fromLat, Lng: fromLng}, api.Position{Lat: toLat, Lng: toLng})))
}
