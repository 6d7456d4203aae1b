package tracking

import (
	"time"

	"clearherd/server/internal/api"
	"clearherd/server/internal/geo"
)

const (
	minStopDuration = 2 * time.Minute
	// The positions of a parked phone scatter within this distance of their centre.
	stopRadiusM = 50
	// A stop begins and ends this close to its centre, so that the line keeps the approach and the departure.
	stopEdgeRadiusM = 15
	// Two stops at one position with at most this long between them were split by a stray position.
	maxStopInterruption = time.Minute
)

// cluster is a run of points, by inclusive indexes, during which the vehicle stood still.
type cluster struct {
	firstIndex, lastIndex int
	centre                api.Position
}

// collapseStops replaces the points of each stop with two at its centre: one for its start and one for its end.
func collapseStops(segment []Point) (collapsed []Point, stops []api.TrackStop) {
	nextIndex := 0
	for _, c := range findClusters(segment) {
		startedAt, endedAt := segment[c.firstIndex].Time, segment[c.lastIndex].Time
		collapsed = append(collapsed, segment[nextIndex:c.firstIndex]...)
		collapsed = append(collapsed,
			Point{Position: c.centre, Time: startedAt, isRequired: true},
			Point{Position: c.centre, Time: endedAt, isRequired: true})
		stops = append(stops, newStop(startedAt, endedAt, c.centre))
		nextIndex = c.lastIndex + 1
	}
	return append(collapsed, segment[nextIndex:]...), stops
}

func newStop(startedAt, endedAt time.Time, position api.Position) api.TrackStop {
	return api.TrackStop{
		StartedAt: startedAt, EndedAt: endedAt, Lat: roundCoordinate(position.Lat), Lng: roundCoordinate(position.Lng),
		Kind: api.StopKindOther, Cases: []api.StopCase{},
	}
}

func findClusters(segment []Point) []cluster {
	var clusters []cluster
	for index := 0; index < len(segment); index++ {
		c := growCluster(segment, index)
		if !c.isLongEnough(segment) {
			continue
		}
		index = c.lastIndex
		c.trimEdges(segment)
		switch lastIndex := len(clusters) - 1; {
		case !c.isLongEnough(segment):
		case lastIndex >= 0 && c.isContinuationOf(clusters[lastIndex], segment):
			clusters[lastIndex].lastIndex = c.lastIndex
		default:
			clusters = append(clusters, c)
		}
	}
	return clusters
}

// growCluster takes points from firstIndex on for as long as each is near the mean of those before it.
func growCluster(segment []Point, firstIndex int) cluster {
	c := cluster{firstIndex, firstIndex, segment[firstIndex].Position}
	for _, p := range segment[firstIndex+1:] {
		if geo.MeasureDistanceM(c.centre, p.Position) > stopRadiusM {
			break
		}
		c.lastIndex++
		c.centre = geo.Interpolate(c.centre, p.Position, 1/float64(c.lastIndex-firstIndex+1))
	}
	return c
}

func (c *cluster) trimEdges(segment []Point) {
	for c.firstIndex < c.lastIndex && geo.MeasureDistanceM(c.centre, segment[c.firstIndex].Position) > stopEdgeRadiusM {
		c.firstIndex++
	}
	for c.firstIndex < c.lastIndex && geo.MeasureDistanceM(c.centre, segment[c.lastIndex].Position) > stopEdgeRadiusM {
		c.lastIndex--
	}
}

func (c *cluster) isLongEnough(segment []Point) bool {
	return segment[c.lastIndex].Time.Sub(segment[c.firstIndex].Time) >= minStopDuration
}

func (c *cluster) isContinuationOf(previous cluster, segment []Point) bool {
	return segment[c.firstIndex].Time.Sub(segment[previous.lastIndex].Time) <= maxStopInterruption &&
		geo.MeasureDistanceM(previous.centre, c.centre) <= stopEdgeRadiusM
}
