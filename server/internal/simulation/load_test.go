package simulation_test

import (
	"fmt"
	"image"
	"maps"
	"math"
	"time"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
	"clearherd/server/internal/geo"
	"clearherd/server/internal/httpapi/apitest"
	"clearherd/server/internal/photo/phototest"
)

type fields = apitest.Fields

// stages are the steps of one case, in their order. Only the last load of a trip runs haul, for the whole truck.
type stages struct {
	approach, report, arrive, recordEvidence, collect, haul, deliver, receive func()
}

// load is one case and the truth about its animals.
type load struct {
	*crew
	stages
	// trip has every load of the truck, this one included.
	trip []*load
	// record has the id and the version of the case. caseIDs also has those of the cases that it follows up.
	record  api.Case
	caseIDs []uuid.UUID

	site, pin api.Position
	species   api.Species
	head      int
	weightKg  float64
	tagNos    []string
	// isTagRun is true if tagNos are consecutive spare tags, which are entered by their ends.
	isTagRun bool
	// arrival has the fields of the collector's first Arrive.
	arrival fields
	// isCollectedAway is true if the truck leaves the site before Collect.
	isCollectedAway bool
	// reporter is the dispatcher, or on a walk-in the collector. deliverer is the collector or the operator.
	reporter, deliverer *apitest.Client
	// overrides replace fields of a request, by the name that queueRequest gets.
	overrides map[string]fields
	// recordIDs has the newest record of each such name.
	recordIDs map[string]uuid.UUID
}

const maxScaleError = 0.05

var (
	allSpecies       = []api.Species{api.SpeciesPig, api.SpeciesPig, api.SpeciesCattle, api.SpeciesSheep, api.SpeciesPoultry, api.SpeciesOther}
	tagSpeciesDigits = map[api.Species]int{api.SpeciesPig: 1, api.SpeciesCattle: 2}
	typicalKgPerHead = map[api.Species][2]float64{
		api.SpeciesPig: {0.5, 300}, api.SpeciesCattle: {15, 900}, api.SpeciesSheep: {1.5, 110},
		api.SpeciesPoultry: {0.04, 6}, api.SpeciesOther: {0.2, 400},
	}
)

// newTrip returns loadCount routine loads from one part of the county.
func (c *crew) newTrip(loadCount int) []*load {
	area := c.pickPosition(plant, 15_000, 30_000)
	trip := make([]*load, loadCount)
	for index := range trip {
		l := &load{
			crew: c, trip: trip, site: c.pickFarm(area, 0, 8000), reporter: c.server.Dispatcher, deliverer: c.collector,
			overrides: map[string]fields{}, recordIDs: map[string]uuid.UUID{},
		}
		l.pin = c.pickPosition(l.site, 0, 100)
		if species := pickOne(c, allSpecies...); species == api.SpeciesPoultry {
			l.setAnimals(species, 10+c.random.IntN(500))
		} else {
			l.setAnimals(species, 1+c.random.IntN(3))
		}
		l.stages = stages{
			approach: func() { c.driveTo(l.site) }, report: l.planReport, arrive: l.planArrival, recordEvidence: l.planEvidence,
			collect: l.planCollection, haul: func() { l.haulTo(plant) }, deliver: l.planDelivery, receive: l.planReceipt,
		}
		trip[index] = l
	}
	return trip
}

// planTrip runs the stages of every load, and then takes the truck to its yard with the phone off.
func (c *crew) planTrip(trip []*load) {
	for _, l := range trip {
		runStages(l.approach, l.report, l.arrive, l.recordEvidence, l.collect)()
	}
	trip[len(trip)-1].haul()
	for _, l := range trip {
		l.deliver()
	}
	for _, l := range trip {
		l.receive()
	}
	c.queuePoints()
	c.truck, c.now = truck{vehicleID: c.id, position: c.yard}, c.now.Add(c.pickMinutes(90, 180))
}

// runStages returns a stage that runs each of steps. Without any, it leaves a stage out.
func runStages(steps ...func()) func() {
	return func() {
		for _, step := range steps {
			step()
		}
	}
}

func roundKg(weightKg float64) float64 {
	return math.Round(weightKg*100) / 100
}

func (l *load) setAnimals(species api.Species, head int) {
	l.species, l.head, l.tagNos = species, head, []string{}
	l.weightKg = roundKg(float64(head) * l.pickNumber(typicalKgPerHead[species][0], typicalKgPerHead[species][1]))
	for species.NeedsEarTags() && len(l.tagNos) < head {
		l.tagNos = append(l.tagNos, fmt.Sprintf("%d4%013d", tagSpeciesDigits[species], l.random.Int64N(1e13)))
	}
}

func toFields(position api.Position) fields {
	return fields{"lat": position.Lat, "lng": position.Lng}
}

func (l *load) queueRequest(name string, client *apitest.Client, request apitest.Request) {
	if id, hasID := request.Body.(fields)["id"].(uuid.UUID); hasID {
		l.recordIDs[name] = id
	}
	l.queueWrite(client, request.With(l.overrides[name]))
}

func (l *load) queueMove(client *apitest.Client, toStatus api.CaseStatus, moveFields fields) {
	l.queueRequest(string(toStatus), client, l.server.BuildTransition(l.record, toStatus).With(fields{"at": l.now}).With(moveFields))
	l.record.Version++
}

// queueCollectorMove sends what the app sends with a move.
func (l *load) queueCollectorMove(toStatus api.CaseStatus, moveFields fields) {
	moveFields["seenVehicleId"], moveFields["isMocked"] = l.vehicleID, false
	if _, hasPosition := moveFields["lat"]; !hasPosition {
		fix := l.takeFix()
		moveFields["lat"], moveFields["lng"] = fix.Lat, fix.Lng
	}
	if toStatus == api.CaseStatusOnSite && l.arrival == nil {
		l.arrival = fields{"at": l.now}
		maps.Copy(l.arrival, moveFields)
	}
	l.queueMove(l.collector, toStatus, moveFields)
}

func (l *load) queueReportEdit(client *apitest.Client, changes fields) {
	l.queueWrite(client, apitest.Patch("/cases", l.record.ID, fields{"version": l.record.Version}).With(changes))
	l.record.Version++
}

func (l *load) planReport() {
	l.record.SourceCallPhone, l.record.SourceCallAt = "13800000000", l.now.Add(-l.pickMinutes(0, 120))
	l.createCase("report", l.reporter, nil)
}

func (l *load) createCase(name string, client *apitest.Client, caseFields fields) {
	l.record.ID, l.record.Version = uuid.New(), 1
	l.caseIDs = append(l.caseIDs, l.record.ID)
	l.queueRequest(name, client, l.server.BuildCase().With(toFields(l.pin)).With(caseFields).With(fields{
		"id": l.record.ID, "species": l.species, "reportedHead": l.head, "createdAt": l.now, "sourceCallAt": l.record.SourceCallAt,
	}))
	l.queueMove(client, api.CaseStatusAssigned, fields{"collectorId": l.collector.Username, "vehicleId": l.vehicleID})
}

// planFollowUp has the dispatcher cancel the inspected case, and the collector take its animals over on a follow-up.
func (l *load) planFollowUp() {
	l.queueMove(l.server.Dispatcher, api.CaseStatusCancelled, nil)
	l.createCase("follow-up", l.collector, fields{"originalCaseId": l.record.ID})
	l.planArrival()
}

func (l *load) planArrival() {
	l.planArrivalAt(l.takeFix())
}

func (l *load) planArrivalAt(fix api.Position) {
	arrival := toFields(fix)
	if geo.MeasureDistanceM(fix, l.pin) > 499 {
		arrival["reason"] = "The pin was a guess"
	}
	l.queueCollectorMove(api.CaseStatusOnSite, arrival)
}

func (l *load) planEvidence() {
	l.standFor(l.pickMinutes(1, 6))
	l.planInspection()
	l.planPhoto(api.PhotoKindCarcass)
	l.planPhoto(api.PhotoKindSite)
	l.planTags()
	l.standFor(l.pickMinutes(3, 20))
	l.planPhoto(api.PhotoKindDisinfection)
	l.queueRequest("site disinfection", l.collector, l.server.BuildDisinfectionWithPhoto(l.record, l.recordIDs["disinfection"]).With(fields{"at": l.now}))
	l.standFor(l.pickMinutes(1, 4))
}

func (l *load) planInspection() {
	l.queueRequest("inspection", l.collector, l.server.BuildInspection(l.record).With(toFields(l.takeFix())).
		With(fields{"species": l.species, "head": l.head, "weightKg": l.weightKg, "at": l.now}))
}

// planPhoto sends a blank picture, which the search for altered copies skips. That search is measured on real photographs,
// and would take most of the simulation's time.
func (l *load) planPhoto(kind api.PhotoKind) {
	// Bytes after the end of the image change its SHA-256, and decoders ignore them.
	file := append(phototest.EncodeJPEG(l.server.GetTest(), image.NewGray(image.Rect(0, 0, 8, 8))), uuid.NewString()...)
	l.queueRequest(string(kind), l.collector, l.server.BuildPhotoWithFile(l.record, kind, file).With(toFields(l.takeFix())).With(fields{"takenAt": l.now}))
}

func (l *load) planTags() {
	if l.isTagRun {
		l.queueRequest("run", l.collector, l.server.BuildTagRun(l.record, l.tagNos[0], l.tagNos[len(l.tagNos)-1]).With(fields{"scannedAt": l.now}))
		return
	}
	for _, tagNo := range l.tagNos {
		l.planTag(tagNo)
	}
}

func (l *load) planTag(tagNo string) {
	l.queueRequest("tag", l.collector, l.server.BuildEarTag(l.record).With(fields{"tagNo": tagNo, "scannedAt": l.now}))
}

func (l *load) voidPhoto(kind api.PhotoKind) {
	l.queueWrite(l.collector, l.server.BuildVoiding("/photos", l.recordIDs[string(kind)]))
}

func (l *load) omitEvidencePositions() {
	for _, name := range []string{"inspection", "carcass", "site", "disinfection"} {
		override := fields{"lat": nil, "lng": nil}
		maps.Copy(override, l.overrides[name])
		l.overrides[name] = override
	}
}

func (l *load) planCollection() {
	l.queueCollectorMove(api.CaseStatusCollected, fields{})
}

func (l *load) haulTo(destination api.Position) {
	l.driveTo(destination)
	l.standFor(l.pickMinutes(4, 20))
}

// planDelivery sends the phone's points first. An operator who confirms the arrival can be ahead of them.
func (l *load) planDelivery() {
	if l.deliverer != l.collector {
		l.queueMove(l.deliverer, api.CaseStatusDelivered, nil)
		return
	}
	l.queuePoints()
	l.queueCollectorMove(api.CaseStatusDelivered, fields{})
}

func (l *load) planReceipt() {
	l.queueRequest("receipt", l.server.Operator, l.server.BuildReceipt(l.record).With(fields{
		"receivedHead": l.head, "receivedWeightKg": roundKg(l.weightKg * l.pickNumber(1-maxScaleError, 1+maxScaleError)),
		"tagNos": l.tagNos, "disposedAt": l.now,
	}))
}

// overrideTime dates the next request of name, by its field timeField.
func (l *load) overrideTime(name, timeField string, at time.Time) {
	l.overrides[name] = fields{timeField: at}
}
