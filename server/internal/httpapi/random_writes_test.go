package httpapi_test

import (
	"math/rand/v2"
	"net/http"
	"slices"
	"time"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

var allSpecies = []api.Species{api.SpeciesPig, api.SpeciesCattle, api.SpeciesSheep, api.SpeciesPoultry, api.SpeciesOther}

// randomWriter makes random writes through the API. The server may refuse one, which must change no report.
type randomWriter struct {
	server *apitest.Server
	random *rand.Rand
	cases  []api.Case
}

func pickRandom[T any](w *randomWriter, options ...T) T {
	return options[w.random.IntN(len(options))]
}

func (w *randomWriter) generateWeightKg() float64 {
	return float64(10+w.random.IntN(100_000)) / 100
}

func (w *randomWriter) writeOnce() {
	w.server.Clock.Advance(time.Duration(w.random.IntN(120)) * time.Second)
	if len(w.cases) == 0 || w.random.IntN(8) == 0 {
		w.createCase()
		return
	}
	index := w.random.IntN(len(w.cases))
	c := w.cases[index]
	switch roll := w.random.IntN(20); {
	case roll < 2:
		w.editCase(c)
	case roll < 5:
		w.writeInspection(c)
	case roll == 5:
		w.getDispatcher(c).Send(w.server.BuildTransition(c, api.CaseStatusCancelled))
	case roll == 6 || (c.Receipt != nil && roll < 16):
		w.superviseCase(c)
	case c.CountyID == "county":
		w.advanceCase(c)
	}
	w.cases[index] = w.server.ReloadCase(c)
}

// superviseCase decides the case's anomalies at random levels, and flags it if none is open. Some decisions are refused.
func (w *randomWriter) superviseCase(c api.Case) {
	if countOpenAlarms([]api.Case{c}) == 0 {
		w.server.ProvinceSupervisor.MustSend(buildFlag(c))
	}
	for _, anomaly := range c.Anomalies {
		supervisor := pickRandom(w, w.server.CitySupervisor, w.server.ProvinceSupervisor, w.server.ProvinceSupervisor)
		supervisor.Send(pickRandom(w, buildResolution, buildResolution, buildResolution, buildRejection)(anomaly))
	}
}

func (w *randomWriter) getDispatcher(c api.Case) *apitest.Client {
	if c.CountyID == "county" {
		return w.server.Dispatcher
	}
	return w.server.OtherDispatcher
}

// createCase dates the case up to 20 days back, like one that a phone made offline.
func (w *randomWriter) createCase() {
	createdAt := w.server.Clock.Now().Add(-time.Duration(w.random.IntN(20*24*60)) * time.Minute)
	villageID, client := pickRandom(w, "village", "village", "direct-village", "other-village"), w.server.Dispatcher
	if villageID == "other-village" {
		client = w.server.OtherDispatcher
	}
	w.cases = append(w.cases, apitest.Decode[api.Case](client.Send(w.server.BuildCase().With(apitest.Fields{
		"regionId": villageID, "createdAt": createdAt, "sourceCallAt": createdAt, "species": pickRandom(w, allSpecies...),
		"reportedHead": 1 + w.random.IntN(50), "estimatedWeightKg": w.generateWeightKg(),
	}))))
}

func (w *randomWriter) editCase(c api.Case) {
	change := pickRandom(w,
		apitest.Fields{"regionId": pickRandom(w, "village", "direct-village")},
		apitest.Fields{"species": pickRandom(w, allSpecies...)},
		apitest.Fields{"reportedHead": 1 + w.random.IntN(50)},
		apitest.Fields{"estimatedWeightKg": w.generateWeightKg()},
		apitest.Fields{"isEpidemicSuspected": !c.IsEpidemicSuspected},
		apitest.Fields{"sourceCallAt": c.SourceCallAt.Add(-time.Hour)},
	)
	w.getDispatcher(c).Send(apitest.Patch("/cases", c.ID, apitest.Fields{"version": c.Version}).With(change))
}

// writeInspection edits the inspection of an open case. Otherwise it adds one, which is late on a closed case.
func (w *randomWriter) writeInspection(c api.Case) {
	fields := apitest.Fields{
		"species": pickRandom(w, allSpecies...), "head": 1 + w.random.IntN(2), "weightKg": w.generateWeightKg(),
		"isEpidemicSuspected": w.random.IntN(4) == 0,
	}
	request := w.server.BuildInspection(c)
	if c.Inspection != nil && c.Receipt == nil && c.CancelReason == nil {
		request = apitest.Patch("/inspections", c.Inspection.ID, apitest.Fields{"version": c.Inspection.Version})
	}
	w.server.Collector.Send(request.With(fields))
}

func (w *randomWriter) advanceCase(c api.Case) {
	switch c.Status {
	case api.CaseStatusNew, api.CaseStatusAssigned, api.CaseStatusCollected:
		w.server.MoveCase(c, allStatuses[slices.Index(allStatuses, c.Status)+1])
	case api.CaseStatusOnSite:
		if w.server.Collector.Send(w.server.BuildTransition(c, api.CaseStatusCollected)).Status != http.StatusOK {
			w.addEvidence(c)
		}
	case api.CaseStatusDelivered:
		w.server.Operator.MustSend(w.server.BuildReceipt(c).
			With(apitest.Fields{"receivedHead": 1 + w.random.IntN(3), "receivedWeightKg": w.generateWeightKg()}))
	}
}

func (w *randomWriter) addEvidence(c api.Case) {
	w.writeInspection(c)
	if len(c.EarTags) < 2 {
		w.server.Collector.MustSend(w.server.BuildEarTag(c))
	}
	if len(c.Photos) == 0 {
		w.server.Collector.MustSend(w.server.BuildPhoto(c, api.PhotoKindCarcass))
		w.server.Collector.MustSend(w.server.BuildPhoto(c, api.PhotoKindSite))
		w.server.Collector.MustSend(w.server.BuildDisinfection(c))
	}
}
