// Package geo measures distances between WGS-84 positions.
package geo

import (
	"math"

	"clearherd/server/internal/api"
	"clearherd/server/internal/problem"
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

// Interpolate returns the position at fraction of the straight line between two nearby positions.
func Interpolate(from, to api.Position, fraction float64) api.Position {
	return api.Position{Lat: from.Lat + (to.Lat-from.Lat)*fraction, Lng: from.Lng + (to.Lng-from.Lng)*fraction}
}

// MoveTowards returns the position maxDistanceM from start on the way to target, or target if that is nearer.
func MoveTowards(start, target api.Position, maxDistanceM float64) api.Position {
	distanceM := MeasureDistanceM(start, target)
	if distanceM <= maxDistanceM {
		return target
	}
	return Interpolate(start, target, maxDistanceM/distanceM)
}

// MeasureDistanceToLineM returns the distance of position from the straight line between start and end.
func MeasureDistanceToLineM(position, start, end api.Position) float64 {
	endEastM, endNorthM := MeasureOffsetM(start, end)
	eastM, northM := MeasureOffsetM(start, position)
	fraction := 0.0
	if squaredLength := endEastM*endEastM + endNorthM*endNorthM; squaredLength > 0 {
		fraction = min(max((eastM*endEastM+northM*endNorthM)/squaredLength, 0), 1)
	}
	return math.Hypot(eastM-fraction*endEastM, northM-fraction*endNorthM)
}

// RequireWholePosition refuses a request that has only one of lat and lng.
func RequireWholePosition(lat, lng *float64) error {
	switch {
	case lat != nil && lng == nil:
		return problem.NewInvalidField("lng", "is required with lat")
	case lat == nil && lng != nil:
		return problem.NewInvalidField("lat", "is required with lng")
	default:
		return nil
	}
}
