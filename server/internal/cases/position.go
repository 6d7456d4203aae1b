package cases

import (
	"math"

	"clearherd/server/internal/problem"
)

const earthRadiusM = 6_371_008.8

// measureDistanceM returns the great-circle distance between two positions, in whole metres.
func measureDistanceM(fromLat, fromLng, toLat, toLng float64) int {
	const radiansPerDegree = math.Pi / 180
	latSine := math.Sin((toLat - fromLat) * radiansPerDegree / 2)
	lngSine := math.Sin((toLng - fromLng) * radiansPerDegree / 2)
	haversine := latSine*latSine + math.Cos(fromLat*radiansPerDegree)*math.Cos(toLat*radiansPerDegree)*lngSine*lngSine
	return int(math.Round(2 * earthRadiusM * math.Asin(math.Sqrt(min(haversine, 1)))))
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
