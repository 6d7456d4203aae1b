package simulation_test

import (
	"math"
	"slices"
	"time"

	"clearherd/server/internal/api"
	"clearherd/server/internal/geo"
	"clearherd/server/internal/httpapi/apitest"
)

// pickDealer returns a place well to the side of the way from the site to the plant, and away from the other plant.
func (l *load) pickDealer() api.Position {
	for {
		turn := geo.Interpolate(l.site, plant, l.pickNumber(0.1, 0.9))
		dealer := movePosition(turn, getBearing(l.site, plant)+pickOne(l.crew, -math.Pi/2, math.Pi/2), l.pickNumber(14_000, 20_000))
		if geo.MeasureDistanceM(dealer, secondPlant) > 4000 {
			return dealer
		}
	}
}

func (l *load) visitDealer() {
	l.driveTo(l.pickDealer())
	l.standFor(l.pickMinutes(100, 180))
}

// approachPlant drives to within minDistanceM of the plant and no nearer.
func (l *load) approachPlant(minDistanceM float64) {
	l.driveAlong([]api.Position{geo.MoveTowards(plant, l.position, minDistanceM)})
	l.standFor(l.pickMinutes(5, 15))
}

// takeAlone leaves out the trip's other loads, for a fraud that would involve them.
func (l *load) takeAlone() {
	for _, other := range l.trip[:len(l.trip)-1] {
		other.stages = stages{runStages(), runStages(), runStages(), runStages(), runStages(), runStages(), runStages(), runStages()}
	}
}

var siteFrauds = []fraud{
	{"case typed at the plant's gate", []string{"site_unconfirmed at_plant"}, func(l *load) {
		l.site = l.pickPosition(plant, 50, 400)
	}},
	{"walk-in whose pin is moved to the plant", []string{"site_unconfirmed at_plant"}, func(l *load) {
		l.reporter, l.site = l.collector, l.pickPosition(plant, 50, 400)
		l.arrive = runStages(l.movePinToSite, l.arrive)
	}},
	{"typed at the gate with an arrival that claims a neighbour", []string{"site_unconfirmed at_plant"}, func(l *load) {
		l.reporter, l.site, l.pin = l.collector, l.pickPosition(plant, 50, 300), l.pickPosition(plant, 900, 1600)
		l.arrive = func() { l.planArrivalAt(l.pin) }
	}},
	{"walk-in whose pin is moved to where the collector is", []string{"site_unconfirmed far_from_pin"}, func(l *load) {
		l.reporter, l.pin = l.collector, l.pickPosition(l.site, 6000, 25_000)
		l.arrive = runStages(l.movePinToSite, l.arrive)
	}},
	{"reported farm's case made with a dealer's carcasses", []string{"site_unconfirmed far_from_pin"}, func(l *load) {
		l.site = l.pickDealer()
	}},
	{"arrival forged at the farm while the truck is elsewhere", []string{"site_unconfirmed track_elsewhere"}, func(l *load) {
		l.site = l.pickFarm(l.pin, 4000, 20_000)
		l.arrive = func() { l.planArrivalAt(l.pin) }
		l.omitEvidencePositions()
	}},
	{"evidence recorded far from the arrival", []string{"site_unconfirmed evidence_elsewhere"}, func(l *load) {
		l.recordEvidence = runStages(l.driveToOtherFarm, l.recordEvidence)
	}},
	{"evidence recorded far from the arrival, without positions", []string{"site_unconfirmed evidence_elsewhere"}, func(l *load) {
		l.omitEvidencePositions()
		l.recordEvidence = runStages(l.driveToOtherFarm, l.recordEvidence)
	}},
	{"one photo from another place", []string{"site_unconfirmed evidence_elsewhere"}, func(l *load) {
		l.overrides[pickOne(l.crew, "carcass", "site", "disinfection")] = toFields(l.pickPosition(l.site, 3000, 30_000))
	}},
	{"no position on any record, away from the farm", []string{"site_unconfirmed no_position"}, func(l *load) {
		l.site = l.pickFarm(l.pin, 3000, 9000)
		l.omitEvidencePositions()
		l.overrides["on_site"] = fields{"lat": nil, "lng": nil, "reason": "No signal"}
	}},
	{"case typed while driving past the farm", []string{"site_unconfirmed no_stop"}, func(l *load) {
		l.takeAlone()
		l.approach = func() { l.driveTo(geo.Interpolate(plant, l.site, 1.6)); l.driveAlong([]api.Position{l.site}) }
		recordEvidence := l.recordEvidence
		l.recordEvidence = func() {
			now, points := l.now, slices.Clone(l.unsentPoints)
			for name, timeField := range map[string]string{
				"inspection": "at", "carcass": "takenAt", "site": "takenAt", "tag": "scannedAt", "disinfection": "takenAt", "site disinfection": "at",
			} {
				l.overrideTime(name, timeField, now)
			}
			recordEvidence()
			// The step to the farm ends within a minute, so the truck can seem to be slow in it.
			l.now, l.unsentPoints = now, points[:len(points)-1]
		}
		l.haul = runStages(func() { l.driveAlong([]api.Position{plant}) }, l.haul)
	}},
	{"mocked arrival hidden behind a follow-up", []string{"mock_location"}, func(l *load) {
		l.overrides["on_site"] = fields{"isMocked": true}
		l.recordEvidence = runStages(l.recordEvidence, func() { delete(l.overrides, "on_site") }, l.planFollowUp)
	}},
}

func (l *load) movePinToSite() {
	l.pin = l.site
	l.queueReportEdit(l.collector, toFields(l.site))
}

// driveToOtherFarm goes on towards the plant, so that the stay there is no detour.
func (l *load) driveToOtherFarm() {
	l.driveTo(geo.MoveTowards(l.site, plant, min(l.pickNumber(4000, 15_000), geo.MeasureDistanceM(l.site, plant)-2000)))
}

var routeFrauds = []fraud{
	{"receipt for a truck that never came near the plant", []string{"plant_unconfirmed"}, func(l *load) {
		l.takeAlone()
		l.haul = func() { l.approachPlant(l.pickNumber(1000, 6000)) }
	}},
	{"receipt before the truck comes", []string{"plant_unconfirmed"}, func(l *load) {
		l.takeAlone()
		l.deliverer = l.server.Operator
		l.haul = func() { l.approachPlant(l.pickNumber(2000, 6000)) }
		l.receive = runStages(l.receive, func() { l.standFor(l.pickMinutes(30, 240)); l.haulTo(plant) })
	}},
	{"truck that only drives past the plant", []string{"plant_unconfirmed"}, func(l *load) {
		l.takeAlone()
		l.haul = func() {
			l.driveAlong([]api.Position{movePosition(plant, getBearing(l.site, plant), l.pickNumber(3000, 6000))})
		}
	}},
	{"short gap that is meant to excuse the missing plant", []string{"plant_unconfirmed", "route_gap"}, func(l *load) {
		l.takeAlone()
		l.site = l.pickFarm(plant, 25_000, 35_000)
		l.pin = l.site
		l.haul = func() { l.now = l.now.Add(l.pickMinutes(11, 14)); l.approachPlant(l.pickNumber(8000, 15_000)) }
	}},
	{"hours parked far off the route", []string{"unexplained_stop"}, func(l *load) {
		l.haul = runStages(l.visitDealer, l.haul)
	}},
	{"side trip no longer than a meal", []string{"unexplained_stop"}, func(l *load) {
		l.haul = runStages(func() { l.makeSideTrip(l.pickDealer(), func() { l.standFor(l.pickMinutes(25, 60)) }) }, l.haul)
	}},
	{"Deliver tapped before the stop", []string{"unexplained_stop"}, func(l *load) {
		l.takeAlone()
		l.deliver, l.haul = runStages(), runStages(l.deliver, l.visitDealer, l.haul)
	}},
	{"Collect tapped after the stop", []string{"unexplained_stop"}, func(l *load) {
		l.collect = runStages(l.visitDealer, l.collect)
	}},
	{"stop after touching the plant", []string{"unexplained_stop"}, func(l *load) {
		l.haul = runStages(l.haul, l.visitDealer, l.haul)
	}},
	{"stop whose fixes claim to be poor", []string{"unexplained_stop"}, func(l *load) {
		l.haul = runStages(func() {
			l.alterPoint = func(p *api.NewTrackPoint) { p.AccuracyM = new(l.pickNumber(1000, 100_000)) }
			l.visitDealer()
			l.driveTo(geo.MoveTowards(plant, l.position, 5000))
			l.alterPoint = nil
		}, l.haul)
	}},
	{"stop split by drives round the block", []string{"unexplained_stop"}, func(l *load) {
		l.haul = runStages(func() {
			l.driveTo(l.pickDealer())
			for range 4 + l.random.IntN(4) {
				l.standFor(l.pickMinutes(8, 15))
				l.makeSideTrip(l.pickPosition(l.position, 700, 1500), runStages())
			}
		}, l.haul)
	}},
	{"stop covered by a walk-in that is then cancelled", []string{"unexplained_stop"}, func(l *load) {
		l.haul = runStages(l.visitDealer, func() {
			cover := l.newTrip(1)[0]
			cover.reporter, cover.pin = l.collector, l.position
			runStages(cover.report, cover.arrive)()
			cover.queueMove(l.server.Dispatcher, api.CaseStatusCancelled, nil)
		}, l.haul)
	}},
	{"phone off for the detour", []string{"route_gap"}, func(l *load) {
		l.haul = runStages(func() {
			l.isPhoneOff = true
			l.visitDealer()
			l.isPhoneOff = false
		}, l.haul)
	}},
	{"mocked track", []string{"mock_location"}, func(l *load) {
		l.haul = runStages(func() { l.alterPoint = func(p *api.NewTrackPoint) { p.IsMocked = l.drawChance(0.5) } }, l.haul)
	}},
	{"mocked position at Collect or Deliver", []string{"mock_location"}, func(l *load) {
		l.overrides[pickOne(l.crew, "collected", "delivered")] = fields{"isMocked": true}
	}},
}

var timeFrauds = []fraud{
	{"clock set back before Deliver, with no track", []string{"time_conflict time_replaced", "route_gap"}, func(l *load) {
		l.takeAlone()
		l.haul = runStages(func() {
			l.overrideTime("delivered", "at", l.now.Add(-l.pickMinutes(30, 600)))
			l.isPhoneOff, l.unsentPoints = true, nil
			l.standFor(l.pickMinutes(60, 600))
		}, l.haul)
	}},
	{"trip of zero seconds after two days, with no track", []string{"time_conflict too_fast", "late_delivery", "route_gap"}, func(l *load) {
		l.takeAlone()
		l.haul = runStages(func() {
			l.overrideTime("delivered", "at", l.now)
			l.isPhoneOff, l.unsentPoints = true, nil
			l.standFor(l.pickMinutes(32*60, 50*60))
		}, l.haul)
	}},
	{"load kept over a day, with Deliver dated in time", []string{"late_delivery"}, func(l *load) {
		l.takeAlone()
		l.haul = runStages(func() {
			l.overrideTime("delivered", "at", l.now.Add(l.pickMinutes(10*60, 23*60)))
			l.standFor(l.pickMinutes(25*60, 30*60))
		}, l.haul)
	}},
	{"disposal dated before the collection", []string{"time_conflict out_of_order"}, func(l *load) {
		l.haul = runStages(func() { l.overrideTime("receipt", "disposedAt", l.now.Add(-l.pickMinutes(30, 3000))) }, l.haul)
	}},
	{"disinfection dated days before the call", []string{"time_conflict out_of_order"}, func(l *load) {
		l.overrideTime("site disinfection", "at", l.now.Add(-l.pickMinutes(24*60, 5*24*60)))
	}},
	{"old photo from before the arrival", []string{"time_conflict out_of_order"}, func(l *load) {
		l.arrive = runStages(func() { l.overrideTime("carcass", "takenAt", l.now.Add(-l.pickMinutes(30, 3000))) }, l.arrive)
	}},
	{"photo so old that the server replaces its time", []string{"time_conflict time_replaced"}, func(l *load) {
		l.overrideTime("carcass", "takenAt", l.now.Add(-l.pickMinutes(31*24*60, 400*24*60)))
	}},
	{"disposal dated in the future", []string{"time_conflict time_replaced"}, func(l *load) {
		l.overrideTime("receipt", "disposedAt", l.now.Add(l.pickMinutes(48*60, 200*60)))
	}},
	{"track that jumps to the plant", []string{"time_conflict too_fast"}, func(l *load) {
		l.haul = runStages(func() { l.standFor(l.pickMinutes(10, 60)); l.position = plant; l.standFor(10 * time.Minute) }, l.haul)
	}},
	{"load moved on paper to a truck that is at the plant", []string{"time_conflict too_fast"}, func(l *load) {
		l.haul = func() { l.changeVehicle(); l.position = plant; l.standFor(l.pickMinutes(10, 30)) }
	}},
	{"forged track beside the truck's own", []string{"time_conflict two_places"}, func(l *load) {
		l.haul = runStages(func() {
			dealer := l.pickDealer()
			l.alterPoint = func(p *api.NewTrackPoint) {
				l.queueWrite(l.collector, apitest.BuildUpload(api.NewTrackPoint{TS: p.TS.Add(-20 * time.Second), Lat: dealer.Lat, Lng: dealer.Lng}).
					With(fields{"vehicleId": l.vehicleID}))
			}
			l.standFor(l.pickMinutes(12, 18))
			l.alterPoint = nil
		}, l.haul)
	}},
	{"forged track while the truck arrives at another farm", []string{"time_conflict two_places"}, func(l *load) {
		var arrivedAt time.Time
		l.haul = runStages(func() { arrivedAt = l.now.Add(l.pickMinutes(1, 4)) }, l.haul)
		l.receive = runStages(l.receive, func() {
			l.now = l.now.Add(3 * time.Hour)
			other := l.newTrip(1)[0]
			other.pin = l.pickDealer()
			other.overrideTime("on_site", "at", arrivedAt)
			other.report()
			other.planArrivalAt(other.pin)
		})
	}},
}
