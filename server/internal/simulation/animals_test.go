package simulation_test

import (
	"fmt"
	"strings"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

// setMixedHerd makes the load piglets and sows without tags, which get the next spare tags of their collector's range.
func (l *load) setMixedHerd() {
	pigletCount, sowCount := 5+l.random.IntN(40), 1+l.random.IntN(3)
	pigletKg, sowKg := roundKg(float64(pigletCount)*l.pickNumber(0.5, 30)), roundKg(float64(sowCount)*l.pickNumber(150, 300))
	l.species, l.head, l.weightKg = api.SpeciesPig, pigletCount+sowCount, roundKg(pigletKg+sowKg)
	l.overrides["inspection"] = fields{"groups": []fields{apitest.BuildGroup("piglet", pigletCount, pigletKg), apitest.BuildGroup("sow", sowCount, sowKg)}}

	prefix := strings.ToUpper(fmt.Sprintf("C%03sX", strings.TrimPrefix(l.id, "crew-")))
	if l.spareTagCount == 0 {
		l.server.IssueSpareTags(l.id, prefix+"0001", prefix+"9999")
	}
	l.tagNos, l.isTagRun = nil, true
	for range l.head {
		l.spareTagCount++
		l.tagNos = append(l.tagNos, fmt.Sprintf("%s%04d", prefix, l.spareTagCount))
	}
}

// shareVisit makes the load another species at the site of first. It sends what the app sends.
func (l *load) shareVisit(first *load) {
	l.site, l.approach = first.site, runStages()
	l.report = func() {
		l.record.SourceCallPhone, l.record.SourceCallAt = first.record.SourceCallPhone, first.record.SourceCallAt
		l.record.ID, l.record.Version = uuid.New(), 1
		l.caseIDs = append(l.caseIDs, l.record.ID)
		pin := toFields(first.pin)
		if first.arrival["lat"] != nil {
			pin = fields{"lat": first.arrival["lat"], "lng": first.arrival["lng"]}
		}
		l.queueRequest("report", l.collector, l.server.BuildCase().With(pin).With(fields{
			"id": l.record.ID, "visitCaseId": first.record.ID, "species": l.species, "reportedHead": l.head,
			"createdAt": first.arrival["at"], "sourceCallAt": l.record.SourceCallAt,
		}))
		l.queueMove(l.collector, api.CaseStatusAssigned, fields{"collectorId": l.id, "vehicleId": l.vehicleID, "at": first.arrival["at"]})
	}
	l.arrive = func() {
		l.arrival = first.arrival
		l.queueMove(l.collector, api.CaseStatusOnSite, l.arrival)
	}
	l.recordEvidence = func() {
		l.standFor(l.pickMinutes(3, 25))
		l.planInspection()
		l.planPhoto(api.PhotoKindCarcass)
		l.planTags()
	}
}

// addToEarlierVisit makes the load another species of a visit that its truck makes first.
func (l *load) addToEarlierVisit() {
	first := l.newTrip(1)[0]
	l.shareVisit(first)
	l.approach = runStages(first.approach, first.report, first.arrive, first.recordEvidence, first.collect)
	l.receive = runStages(l.receive, first.deliver, first.receive)
}

var animalFrauds = []fraud{
	{"piglets entered as fatteners", []string{"size_class_mismatch"}, func(l *load) {
		l.setPigs()
		l.weightKg = roundKg(float64(l.head) * l.pickNumber(2, 25))
		l.overrides["inspection"] = fields{"groups": []fields{apitest.BuildGroup("fattener", l.head, l.weightKg)}}
	}},
	{"herd split again after Collect", []string{"edited_after_collection"}, func(l *load) {
		l.setMixedHerd()
		l.editAfterCollection(func() {
			l.queueWrite(l.collector, apitest.Patch("/inspections", l.recordIDs["inspection"], fields{"version": 1, "groups": []fields{}}))
		})
	}},
	{"run of spare tags that nobody was issued", []string{"unissued_tag"}, func(l *load) {
		l.setMixedHerd()
		for index, tagNo := range l.tagNos {
			l.tagNos[index] = "Z" + tagNo[1:]
		}
	}},
	{"animals from elsewhere added to a visit as another species", []string{"site_unconfirmed evidence_elsewhere"}, func(l *load) {
		l.addToEarlierVisit()
		l.recordEvidence = runStages(func() { l.driveTo(l.pickFarm(l.site, 4000, 8000)) }, l.recordEvidence)
	}},
}
