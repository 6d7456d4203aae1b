// Package geo measures distances between WGS-84 positions.
package geo

import (
	"math"

	"clearherd/server/internal/api"
)

const (
	earthRadiusM     = 6_371_008.8
	radiansPerDegree = math.Pi / 180
)

// MeasureDistanceM returns the great-circle distance between two positions.
func MeasureDistanceM(from, to api.Position) float64 {
	latSine := math.Sin((to.Lat - from.Lat) * radiansPerDegree / 2)
	lngSine := math.Sin((to.Lng - from.Lng) * radiansPerDegree / 2)
	haversine := latSine*latSine + math.Cos(from.Lat*radiansPerDegree)*math.Cos(to.Lat*radiansPerDegree)*lngSine*lngSine
	return 2 * earthRadiusM * math.Asin(math.Sqrt(min(haversine, 1)))
}

// MeasureOffsetM returns how far position lies east and north of origin, on a plane that touches the earth at origin.
func MeasureOffsetM(origin, position api.Position) (eastM, northM float64) {
	const metresPerDegree = earthRadiusM * radiansPerDegree
	eastM = (position.Lng - origin.Lng) * metresPerDegree * math.Cos(origin.Lat*radiansPerDegree)
	return eastM, (position.Lat - origin.Lat) * metresPerDegree
}
