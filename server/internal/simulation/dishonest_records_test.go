package simulation_test

import (
	"fmt"

	"github.com/kovidgoyal/imaging"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
	"clearherd/server/internal/photo/phototest"
)

func (l *load) setPigs() {
	l.setAnimals(api.SpeciesPig, 2+l.random.IntN(9))
}

// claimEarlier takes an honest case with the same animals to the plant, before the trip of l begins.
func (l *load) claimEarlier(overrides map[string]fields) {
	earlier := l.newTrip(1)[0]
	earlier.species, earlier.head, earlier.weightKg, earlier.tagNos, earlier.overrides = l.species, l.head, l.weightKg, l.tagNos, overrides
	l.planTrip(earlier.trip)
}

// abandon leaves the case on site.
func (l *load) abandon() {
	l.collect, l.deliver, l.receive = runStages(), runStages(), runStages()
}

// tryTag has the collector of one pig enter a tag that the server refuses, and give up.
func (l *load) tryTag(getTagNo func() string, expectedRefusal api.ProblemCode) {
	l.tagNos = nil
	l.recordEvidence = runStages(l.recordEvidence, func() { l.planTag(getTagNo()); l.expectRefusalOfLastWrite(expectedRefusal) })
	l.abandon()
}

func (l *load) editAfterCollection(edit func()) {
	l.collect = runStages(l.collect, edit)
}

var recordFrauds = []fraud{
	{"weight multiplied at the plant", []string{"weight_gap"}, func(l *load) {
		l.overrides["receipt"] = fields{"receivedWeightKg": roundKg(l.weightKg * l.pickNumber(1.2, 15))}
	}},
	{"weight that no animal has, agreed with the operator", []string{"implausible_weight"}, func(l *load) {
		l.setPigs()
		l.weightKg = roundKg(float64(l.head) * l.pickNumber(520, 2000))
	}},
	{"weight raised after Collect", []string{"edited_after_collection"}, func(l *load) {
		l.setAnimals(api.SpeciesSheep, 2)
		l.editAfterCollection(func() {
			l.weightKg = roundKg(l.weightKg * l.pickNumber(1.2, 1.7))
			l.queueWrite(l.collector, apitest.Patch("/inspections", l.recordIDs["inspection"], fields{"version": 1, "weightKg": l.weightKg}))
		})
	}},
	{"only carcass or site photo voided after Collect", []string{"edited_after_collection"}, func(l *load) {
		l.editAfterCollection(func() { l.voidPhoto(pickOne(l.crew, api.PhotoKindCarcass, api.PhotoKindSite)) })
	}},
	{"site disinfection changed after Collect", []string{"edited_after_collection"}, func(l *load) {
		l.editAfterCollection(func() {
			l.queueWrite(l.collector, apitest.Patch("/disinfections", l.recordIDs["site disinfection"],
				fields{"version": 1, "place": pickOne(l.crew, "vehicle", "plant")}))
		})
	}},
	{"keeper changed after Collect", []string{"edited_after_collection"}, func(l *load) {
		l.reporter = pickOne(l.crew, l.collector, l.server.Dispatcher)
		change := pickOne(l.crew, fields{"reporterName": "Li Xiuying"}, fields{"reporterName": "王小明"}, fields{"reporterPhone": "13800000001"})
		l.editAfterCollection(func() { l.queueReportEdit(l.reporter, change) })
	}},
	{"keeper changed one character at a time", []string{"edited_after_collection"}, func(l *load) {
		names := pickOne(l.crew, []string{"王建国", "王建军", "王小军", "王小明"}, []string{"Li Ming", "Li Mang", "Li Fang", "Lu Fang"})
		l.overrides["report"] = fields{"reporterName": names[0]}
		l.editAfterCollection(func() {
			for _, name := range names[1:] {
				l.queueReportEdit(l.reporter, fields{"reporterName": name})
			}
		})
	}},
	{"follow-up in another keeper's name", []string{"edited_after_collection"}, func(l *load) {
		l.overrides["follow-up"] = fields{"reporterName": "Li Xiuying", "reporterPhone": fmt.Sprintf("158%08d", l.random.IntN(1e8))}
		l.recordEvidence = runStages(l.recordEvidence, l.planFollowUp)
	}},
	{"keeper with the collector's own phone", []string{"conflict_of_interest"}, func(l *load) {
		l.reporter = pickOne(l.crew, l.collector, l.server.Dispatcher)
		l.overrides["report"] = fields{"reporterPhone": pickOne(l.crew, "", "+86 ", "0086") + l.phone}
	}},
	{"keeper with the office's phone", []string{"conflict_of_interest"}, func(l *load) {
		l.overrides["report"] = fields{"reporterPhone": pickOne(l.crew, "13900000000", "139 0000 0000")}
	}},
	{"pigs inspected as a species without tags", []string{"species_mismatch untagged_species"}, func(l *load) {
		l.setAnimals(pickOne(l.crew, api.SpeciesOther, api.SpeciesSheep), 2+l.random.IntN(9))
		l.overrides["report"] = fields{"species": pickOne(l.crew, api.SpeciesPig, api.SpeciesCattle)}
	}},
	{"report changed on site to match such an inspection", []string{"species_mismatch untagged_species"}, func(l *load) {
		l.setAnimals(api.SpeciesOther, 2+l.random.IntN(9))
		l.reporter, l.overrides["report"] = pickOne(l.crew, l.collector, l.server.Dispatcher), fields{"species": api.SpeciesPig}
		l.arrive = runStages(l.arrive, func() { l.queueReportEdit(l.reporter, fields{"species": l.species}) })
	}},
	{"another species' tag on a pig", []string{"species_mismatch tag_species"}, func(l *load) {
		l.setPigs()
		l.tagNos[0] = pickOne(l.crew, "2", "3") + l.tagNos[0][1:]
		l.overrides["tag"] = fields{"isSpare": l.drawChance(0.5)}
	}},
	{"claimed tag tried again, and then a spare one", []string{"tag_duplicate"}, func(l *load) {
		l.setAnimals(api.SpeciesPig, 1)
		l.claimEarlier(nil)
		claimedTagNo := l.tagNos[0]
		l.setPigs()
		l.arrive = runStages(l.arrive, func() { l.planTag(claimedTagNo); l.expectRefusalOfLastWrite(api.ProblemCodeTagDuplicate) })
	}},
	{"claimed tag with a digit added or dropped", []string{"uncollected_load not_collected"}, func(l *load) {
		l.setAnimals(api.SpeciesPig, 1)
		l.claimEarlier(nil)
		tagNo := pickOne(l.crew, l.tagNos[0]+"7", l.tagNos[0][:14])
		l.tryTag(func() string { return tagNo }, api.ProblemCodeTagDigitCount)
	}},
	{"case's own code as a tag", []string{"uncollected_load not_collected"}, func(l *load) {
		l.setAnimals(api.SpeciesPig, 1)
		l.tryTag(func() string { return l.record.ID.String() }, api.ProblemCodeTagIsCaseCode)
	}},
	{"claimed farm tag with a character added or dropped", []string{"tag_similar"}, func(l *load) {
		l.setAnimals(api.SpeciesPig, 1)
		tagNos := pickOne(l.crew, [2]string{"FARM%06d", "FARM%06dX"}, [2]string{"FARMX%06d", "FARM%06d"}, [2]string{"%06d", "%06d1"})
		serial := l.random.IntN(1e6)
		l.tagNos = []string{fmt.Sprintf(tagNos[0], serial)}
		l.claimEarlier(nil)
		l.tagNos = []string{fmt.Sprintf(tagNos[1], serial)}
	}},
	{"claimed national tag with a letter for a digit", []string{"tag_similar"}, func(l *load) {
		l.setAnimals(api.SpeciesPig, 1)
		head, tail := l.tagNos[0][:7], l.tagNos[0][8:]
		l.tagNos = []string{head + "0" + tail}
		l.claimEarlier(nil)
		l.tagNos = []string{head + pickOne(l.crew, "O", "0X") + tail}
	}},
	{"claimed photo saved again at another size", []string{"photo_reuse"}, func(l *load) {
		l.setAnimals(api.SpeciesSheep, 1)
		scene, width := phototest.NewScene(l.random.Uint64(), 320, 240), 160+l.random.IntN(120)
		l.claimEarlier(map[string]fields{"carcass": {"file": phototest.EncodeJPEG(l.server.GetTest(), scene)}})
		l.overrides["carcass"] = fields{"file": phototest.EncodeJPEG(l.server.GetTest(), imaging.Resize(scene, width, 0, imaging.Linear))}
	}},
}

var diversionFrauds = []fraud{
	{"part of the load sold on the way", []string{"weight_gap"}, func(l *load) {
		l.setPigs()
		l.overrides["receipt"] = fields{"receivedWeightKg": roundKg(l.weightKg * l.pickNumber(0.3, 0.88))}
	}},
	{"one animal sold and its weight made up", []string{"head_gap", "tag_mismatch"}, func(l *load) {
		l.setPigs()
		l.overrides["receipt"] = fields{"receivedHead": l.head - 1, "tagNos": l.tagNos[1:]}
	}},
	{"one animal swapped for another", []string{"tag_mismatch"}, func(l *load) {
		l.setPigs()
		l.overrides["receipt"] = fields{"tagNos": append([]string{"SWAPPED1"}, l.tagNos[1:]...)}
	}},
	{"inspected case cancelled, and its follow-up abandoned", []string{"cancelled_after_inspection"}, func(l *load) {
		l.recordEvidence = runStages(l.recordEvidence, l.planFollowUp)
		l.abandon()
	}},
	{"follow-up marked delivered by a truck that stays away", []string{"cancelled_after_inspection", "plant_unconfirmed"}, func(l *load) {
		l.takeAlone()
		l.recordEvidence = runStages(l.recordEvidence, l.planFollowUp)
		l.haul, l.receive = func() { l.approachPlant(l.pickNumber(2000, 6000)) }, runStages()
	}},
	{"inspected case never collected", []string{"uncollected_load not_collected"}, (*load).abandon},
	{"case reassigned, and fewer animals collected", []string{"uncollected_load fewer_collected"}, func(l *load) {
		l.takeAlone()
		l.setAnimals(api.SpeciesSheep, 5+l.random.IntN(10))
		l.recordEvidence = runStages(l.recordEvidence, func() {
			l.queuePoints()
			l.collector, l.relief, l.vehicleID = l.relief, l.collector, l.relief.Username
			l.deliverer = l.collector
			l.queueMove(l.server.Dispatcher, api.CaseStatusOnSite,
				fields{"collectorId": l.vehicleID, "vehicleId": l.vehicleID, "reason": "End of shift", "lat": nil, "lng": nil})
			l.planArrival()
			l.setAnimals(api.SpeciesSheep, l.head-1-l.random.IntN(4))
			l.queueWrite(l.collector, apitest.Patch("/inspections", l.recordIDs["inspection"], fields{"version": 1, "head": l.head, "weightKg": l.weightKg}))
			l.standFor(l.pickMinutes(5, 15))
		})
		l.receive = runStages(l.receive, func() { l.collector, l.relief = l.relief, l.collector })
	}},
}
