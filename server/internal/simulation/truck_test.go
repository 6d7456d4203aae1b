package simulation_test

import (
	"math"
	"slices"
	"time"

	"clearherd/server/internal/api"
	"clearherd/server/internal/geo"
	"clearherd/server/internal/httpapi/apitest"
)

const (
	// A quarter of the phone's rate, which keeps the simulation quick and makes a gap no less likely.
	pointInterval   = time.Minute
	gpsJitterM      = 20
	metresPerDegree = 111_195
	// The middle of a road lies beside its straight line by this share of its length, as one standard deviation, and so on
	// for each half. Roads are then about a fifth longer than the straight line.
	roadBendShare = 0.12
	minRoadPartM  = 1000
)

// The plants of the county in apitest's organisation.
var plant, secondPlant = api.Position{Lat: 29.9, Lng: 115.6}, api.Position{Lat: 30.1, Lng: 115.7}

// truck is a vehicle with the phone that records it.
type truck struct {
	vehicleID    string
	position     api.Position
	unsentPoints []api.NewTrackPoint

	lostFixShare, poorFixShare float64
	isPhoneOff                 bool
	// alterPoint, if set, changes each point that the phone records.
	alterPoint func(*api.NewTrackPoint)
}

func movePosition(start api.Position, bearing, distanceM float64) api.Position {
	return api.Position{
		Lat: start.Lat + distanceM*math.Cos(bearing)/metresPerDegree,
		Lng: start.Lng + distanceM*math.Sin(bearing)/metresPerDegree/math.Cos(start.Lat*math.Pi/180),
	}
}

func getBearing(from, to api.Position) float64 {
	return math.Atan2((to.Lng-from.Lng)*math.Cos(from.Lat*math.Pi/180), to.Lat-from.Lat)
}

func (c *crew) pickPosition(centre api.Position, minDistanceM, maxDistanceM float64) api.Position {
	return movePosition(centre, c.pickNumber(0, 2*math.Pi), c.pickNumber(minDistanceM, maxDistanceM))
}

// pickFarm is pickPosition away from the plants.
func (c *crew) pickFarm(centre api.Position, minDistanceM, maxDistanceM float64) api.Position {
	for {
		farm := c.pickPosition(centre, minDistanceM, maxDistanceM)
		if min(geo.MeasureDistanceM(farm, plant), geo.MeasureDistanceM(farm, secondPlant)) > 2000 {
			return farm
		}
	}
}

// planRoad returns the bends of a road, with its end and without its start.
func (c *crew) planRoad(from, to api.Position) []api.Position {
	lengthM := geo.MeasureDistanceM(from, to)
	if lengthM < minRoadPartM {
		return []api.Position{to}
	}
	middle := movePosition(geo.Interpolate(from, to, 0.5), getBearing(from, to)+math.Pi/2, c.random.NormFloat64()*roadBendShare*lengthM)
	return append(c.planRoad(from, middle), c.planRoad(middle, to)...)
}

func (c *crew) takeFix() api.Position {
	return movePosition(c.position, c.pickNumber(0, 2*math.Pi), c.random.NormFloat64()*gpsJitterM)
}

func (c *crew) recordPoint(speedKmh float64) {
	c.now = c.now.Add(pointInterval)
	if c.isPhoneOff || c.drawChance(c.lostFixShare) {
		return
	}
	fix, accuracyM := c.takeFix(), 10.0
	if c.drawChance(c.poorFixShare) {
		fix, accuracyM = c.pickPosition(c.position, 200, 1200), 1500
	}
	point := api.NewTrackPoint{TS: c.now, Lat: fix.Lat, Lng: fix.Lng, SpeedKmh: &speedKmh, AccuracyM: &accuracyM}
	if c.alterPoint != nil {
		c.alterPoint(&point)
	}
	c.unsentPoints = append(c.unsentPoints, point)
}

func (c *crew) driveTo(destination api.Position) {
	c.driveAlong(c.planRoad(c.position, destination))
}

func (c *crew) driveAlong(road []api.Position) {
	speedKmh := c.pickNumber(35, 60)
	stepM := speedKmh * 1000 * pointInterval.Hours()
	remainingM := stepM
	for _, bend := range road {
		for geo.MeasureDistanceM(c.position, bend) >= remainingM {
			c.position, remainingM = geo.MoveTowards(c.position, bend, remainingM), stepM
			c.recordPoint(speedKmh)
		}
		c.position, remainingM = bend, remainingM-geo.MeasureDistanceM(c.position, bend)
	}
	c.recordPoint(speedKmh)
}

// driveWithBreak drives to destination, and calls takeBreak at some point of the road.
func (c *crew) driveWithBreak(destination api.Position, takeBreak func()) {
	road := c.planRoad(c.position, destination)
	breakIndex := c.random.IntN(len(road))
	c.driveAlong(road[:breakIndex])
	takeBreak()
	c.driveAlong(road[breakIndex:])
}

// makeSideTrip drives to destination, calls stand there, and comes back by the same road.
func (c *crew) makeSideTrip(destination api.Position, stand func()) {
	road := append([]api.Position{c.position}, c.planRoad(c.position, destination)...)
	c.driveAlong(road)
	stand()
	slices.Reverse(road)
	c.driveAlong(road)
}

func (c *crew) standFor(duration time.Duration) {
	for range duration / pointInterval {
		c.recordPoint(0)
	}
}

func (c *crew) queuePoints() {
	for points := range slices.Chunk(c.unsentPoints, 5000) {
		c.queueWrite(c.collector, apitest.BuildUpload(points...).With(apitest.Fields{"vehicleId": c.vehicleID}))
	}
	c.unsentPoints = nil
}
