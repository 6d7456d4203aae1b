package httpapi_test

import (
	"math"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

const (
	// A quarter of the phone's rate, which keeps the simulation quick and makes a gap no less likely.
	simulatedPointInterval = time.Minute
	gpsJitterM             = 30
	maxScaleError          = 0.05
)

var typicalKgPerHead = map[api.Species][2]float64{
	api.SpeciesPig: {0.5, 300}, api.SpeciesCattle: {15, 900}, api.SpeciesSheep: {1.5, 110},
	api.SpeciesPoultry: {0.04, 6}, api.SpeciesOther: {0.2, 400},
}

type queuedWrite struct {
	client  *apitest.Client
	request apitest.Request
	dueAt   time.Time
}

// load is a collected case with the receipt that the plant will send for it.
type load struct {
	c       api.Case
	receipt apitest.Fields
}

// honestCrew plans the writes of one collector and vehicle, and those of the dispatcher and the operator for their cases.
type honestCrew struct {
	server    *apitest.Server
	random    *rand.Rand
	id        string
	collector *apitest.Client

	now, offlineUntil time.Time
	northM            float64
	unsentPoints      []api.NewTrackPoint
	writes            []queuedWrite
}

func (crew *honestCrew) generateBetween(low, high float64) float64 {
	return low + crew.random.Float64()*(high-low)
}

func (crew *honestCrew) queueWrite(client *apitest.Client, request apitest.Request) {
	dueAt := crew.now
	if client == crew.collector && crew.offlineUntil.After(dueAt) {
		dueAt = crew.offlineUntil
	}
	crew.writes = append(crew.writes, queuedWrite{client, request.WithoutResponseValidation(), dueAt})
}

func (crew *honestCrew) queueTransition(client *apitest.Client, c *api.Case, toStatus api.CaseStatus, fields apitest.Fields) {
	crew.queueWrite(client, crew.server.BuildTransition(*c, toStatus).With(apitest.Fields{"at": crew.now}).With(fields))
	c.Version++
}

func (crew *honestCrew) queuePoints() {
	crew.queueWrite(crew.collector, apitest.BuildUpload(crew.unsentPoints...).With(apitest.Fields{"vehicleId": crew.id}))
	crew.unsentPoints = nil
}

// recordTrack moves the vehicle for a random duration. One fix in ten is lost, and one time in five the signal is.
func (crew *honestCrew) recordTrack(minMinutes, maxMinutes, speedKmh float64) {
	if crew.random.IntN(5) == 0 {
		crew.offlineUntil = crew.now.Add(time.Duration(crew.generateBetween(10, 600)) * time.Minute)
	}
	for range int(crew.generateBetween(minMinutes, maxMinutes)) {
		crew.now = crew.now.Add(simulatedPointInterval)
		crew.northM += speedKmh * 1000 * simulatedPointInterval.Hours()
		if crew.random.IntN(10) > 0 {
			crew.unsentPoints = append(crew.unsentPoints, apitest.BuildPoint(crew.now, crew.northM+crew.random.NormFloat64()*gpsJitterM, speedKmh))
		}
	}
}

// planTrip collects stopCount cases, parks overnight one time in four, and delivers them together.
func (crew *honestCrew) planTrip(stopCount int) {
	crew.northM = 0
	var loads []load
	for range stopCount {
		crew.recordTrack(10, 45, 40)
		loads = append(loads, crew.planStop())
	}
	if crew.random.IntN(4) == 0 {
		crew.recordTrack(10*60, 14*60, 0)
	}
	crew.recordTrack(20, 60, 40)

	// An operator who confirms the arrival can be ahead of the points on the collector's phone.
	deliverer := crew.server.Operator
	if crew.random.IntN(5) > 0 {
		deliverer = crew.collector
		crew.queuePoints()
	}
	for _, delivered := range loads {
		crew.queueTransition(deliverer, &delivered.c, api.CaseStatusDelivered, nil)
		crew.queueWrite(crew.server.Operator, crew.server.BuildReceipt(delivered.c).With(delivered.receipt).With(apitest.Fields{"disposedAt": crew.now}))
	}
	if deliverer != crew.collector {
		crew.queuePoints()
	}
}

func (crew *honestCrew) planStop() load {
	species := allSpecies[crew.random.IntN(len(allSpecies))]
	head := 1 + crew.random.IntN(3)
	if species == api.SpeciesPoultry {
		head = 10 + crew.random.IntN(500)
	}
	weightKg := math.Round(float64(head)*crew.generateBetween(typicalKgPerHead[species][0], typicalKgPerHead[species][1])*100) / 100

	c := crew.planArrival()
	crew.queueWrite(crew.collector, crew.server.BuildInspection(c).
		With(apitest.Fields{"species": species, "head": head, "weightKg": weightKg, "at": crew.now}))
	crew.planPhotosAndDisinfection(c)
	tagNos := []any{}
	for (species == api.SpeciesPig || species == api.SpeciesCattle) && len(tagNos) < head {
		request := crew.server.BuildEarTag(c).With(apitest.Fields{"scannedAt": crew.now})
		tagNos = append(tagNos, request.Body.(apitest.Fields)["tagNo"])
		crew.queueWrite(crew.collector, request)
	}
	crew.recordTrack(5, 25, 0)
	crew.queueTransition(crew.collector, &c, api.CaseStatusCollected, nil)

	receivedWeightKg := math.Round(weightKg*crew.generateBetween(1-maxScaleError, 1+maxScaleError)*100) / 100
	return load{c, apitest.Fields{"receivedHead": head, "receivedWeightKg": receivedWeightKg, "tagNos": tagNos}}
}

// planArrival takes a new case to on site. Three pins in ten are a guess from the call, up to 3 km off.
func (crew *honestCrew) planArrival() api.Case {
	c := api.Case{ID: uuid.New(), Version: 1, SourceCallPhone: "13800000000", SourceCallAt: crew.now}
	pinErrorM := crew.generateBetween(0, 100)
	if crew.random.IntN(10) < 3 {
		pinErrorM = crew.generateBetween(100, 3000)
	}
	pin := apitest.BuildPoint(crew.now, crew.northM+pinErrorM, 0)
	crew.queueWrite(crew.server.Dispatcher, crew.server.BuildCase().
		With(apitest.Fields{"id": c.ID, "lat": pin.Lat, "createdAt": crew.now, "sourceCallAt": crew.now}))
	crew.queueTransition(crew.server.Dispatcher, &c, api.CaseStatusAssigned, apitest.Fields{"collectorId": crew.id, "vehicleId": crew.id})

	fixErrorM := crew.random.NormFloat64() * gpsJitterM
	arrival := apitest.Fields{"lat": apitest.BuildPoint(crew.now, crew.northM+fixErrorM, 0).Lat, "isMocked": false}
	if math.Abs(pinErrorM-fixErrorM) > 499 {
		arrival["reason"] = "The pin was a guess"
	}
	crew.queueTransition(crew.collector, &c, api.CaseStatusOnSite, arrival)
	return c
}

func (crew *honestCrew) planPhotosAndDisinfection(c api.Case) {
	var lastPhotoID uuid.UUID
	for _, kind := range []api.PhotoKind{api.PhotoKindCarcass, api.PhotoKindSite, api.PhotoKindDisinfection} {
		lastPhotoID = uuid.New()
		crew.queueWrite(crew.collector, crew.server.BuildPhoto(c, kind).With(apitest.Fields{"id": lastPhotoID, "takenAt": crew.now}))
	}
	crew.queueWrite(crew.collector, apitest.Post("/disinfections", apitest.Fields{
		"id": uuid.New(), "caseId": c.ID, "place": "site", "method": "lime", "agent": "Quicklime", "areaM2": 20,
		"photoId": lastPhotoID, "at": crew.now,
	}))
}
