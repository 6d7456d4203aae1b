package simulation_test

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/geo"
	"clearherd/server/internal/httpapi/apitest"
)

const crewCount, casesPerCrew = 25, 40

// otherSpeciesShare is that of the loads after a trip's first.
const otherSpeciesShare = 0.1

// variation is one way in which honest work differs from the routine.
type variation struct {
	name        string
	probability float64
	apply       func(*load)
}

// caseVariations are drawn for each load.
var caseVariations = []variation{
	{"herd split by size, with a run of spare tags", 0.05, (*load).setMixedHerd},
	{"guessed pin", 0.3, func(l *load) { l.pin = l.pickPosition(l.site, 100, 3000) }},
	{"walk-in", 0.15, func(l *load) { l.reporter = l.collector }},
	{"evidence without positions", 0.2, (*load).omitEvidencePositions},
	{"arrival without a fix", 0.03, func(l *load) {
		l.arrive = func() {
			l.queueCollectorMove(api.CaseStatusOnSite, fields{"lat": nil, "lng": nil, "reason": "No signal"})
		}
	}},
	{"offline spell", 0.3, func(l *load) {
		l.arrive = runStages(func() { l.offlineUntil = l.now.Add(l.pickMinutes(10, 600)) }, l.arrive)
	}},
	{"fuel on the way", 0.1, func(l *load) {
		l.approach = func() {
			l.driveWithBreak(l.site, func() {
				l.makeSideTrip(l.pickPosition(l.position, 0, 5000), func() { l.standFor(l.pickMinutes(5, 15)) })
			})
		}
	}},
	{"meal on the way", 0.15, func(l *load) { l.approach = func() { l.driveWithBreak(l.site, l.eatMeal) } }},
	{"Collect tapped late", 0.05, func(l *load) {
		l.isCollectedAway = true
		l.collect = runStages(func() { l.driveTo(l.pickPosition(l.site, 500, 5000)) }, l.collect)
	}},
	{"corrected spelling", 0.05, func(l *load) {
		names := pickOne(l.crew, [2]string{"王建国", "汪健国"}, [2]string{"章伟", "张伟"}, [2]string{"李秀英", "李秀荚"}, [2]string{"Li Xiuyng", "Li Xiuying"})
		l.overrides["report"], l.overrides["follow-up"] = fields{"reporterName": names[0]}, fields{"reporterName": names[0]}
		l.collect = runStages(l.collect, func() { l.queueReportEdit(l.server.Dispatcher, fields{"reporterName": names[1]}) })
	}},
	{"replaced photo", 0.05, func(l *load) {
		l.collect = runStages(l.collect, func() {
			// A follow-up has copies of the photos, whose ids the plan does not know.
			if len(l.caseIDs) == 1 {
				l.voidPhoto(api.PhotoKindCarcass)
			}
			l.standFor(l.pickMinutes(1, 5))
			l.planPhoto(api.PhotoKindCarcass)
		})
	}},
	{"follow-up after a cancellation", 0.02, func(l *load) { l.recordEvidence = runStages(l.recordEvidence, l.planFollowUp) }},
}

// tripVariations are drawn for each trip, and applied to its last load.
var tripVariations = []variation{
	{"lost fixes", 1, func(l *load) { l.lostFixShare = 0.1 }},
	{"poor fixes", 0.3, func(l *load) { l.poorFixShare = l.pickNumber(0.05, 0.3) }},
	{"meal before the plant", 0.2, func(l *load) {
		l.haul = runStages(func() { l.driveWithBreak(plant, l.eatMeal) }, l.haul)
	}},
	{"vehicle change", 0.05, func(l *load) {
		l.haul = runStages(func() { l.driveWithBreak(plant, l.changeVehicle) }, l.haul)
	}},
	{"night in the yard", 0.25, func(l *load) {
		l.haul = runStages(func() { l.driveTo(l.yard); l.standFor(l.pickMinutes(8*60, 12*60)) }, l.haul)
	}},
	{"operator confirms first", 0.2, func(l *load) {
		for _, other := range l.trip {
			other.deliverer = l.server.Operator
		}
	}},
	{"Deliver tapped late", 0.15, func(l *load) {
		l.haul = runStages(l.haul, func() {
			for _, other := range l.trip {
				other.overrideTime("receipt", "disposedAt", l.now)
			}
			l.driveTo(pickOne(l.crew, l.yard, l.pickFarm(plant, 3000, 20_000)))
			l.standFor(l.pickMinutes(10, 14*60))
		})
	}},
}

// eatMeal stops at a restaurant up to 1.5 km from the road.
func (l *load) eatMeal() {
	l.makeSideTrip(l.pickPosition(l.position, 0, 1500), func() { l.standFor(l.pickMinutes(20, 60)) })
}

// changeVehicle waits by the road for the relief vehicle, and goes on under its id.
func (l *load) changeVehicle() {
	l.standFor(l.pickMinutes(20, 60))
	l.queuePoints()
	l.vehicleID = l.relief.Username
	for _, other := range l.trip {
		other.queueMove(l.server.Dispatcher, api.CaseStatusCollected, fields{"vehicleId": l.vehicleID, "reason": "Flat tyre"})
	}
}

func applyVariations(l *load, variations []variation, counts map[string]int) {
	for _, v := range variations {
		if l.drawChance(v.probability) {
			v.apply(l)
			counts[v.name]++
		}
	}
}

// planHonestCrew plans trips of 1 to 5 cases, and counts the variations that it draws.
func planHonestCrew(server *apitest.Server, number int, counts map[string]int) *crew {
	c := newCrew(server, number)
	for remainingCount := casesPerCrew; remainingCount > 0; {
		trip := c.newTrip(min(remainingCount, 1+c.random.IntN(5)))
		for index, l := range trip {
			applyVariations(l, caseVariations, counts)
			if index > 0 && l.drawChance(otherSpeciesShare) && !trip[index-1].isCollectedAway {
				l.shareVisit(trip[index-1])
				counts["another species at the same visit"]++
			}
		}
		applyVariations(trip[len(trip)-1], tripVariations, counts)
		c.planTrip(trip)
		remainingCount -= len(trip)
	}
	return c
}

func selectOpenAlarms(t *testing.T, server *apitest.Server) []api.Anomaly {
	alarms, err := database.SelectValue[[]api.Anomaly](t.Context(), server.Pool, `
		SELECT coalesce(json_agg(json_build_object('id', id, 'caseId', case_id, 'type', type, 'figures', figures) ORDER BY sequence_no), '[]')
		FROM anomalies WHERE resolved_at IS NULL AND severity = 'alarm'`)
	require.NoError(t, err)
	return alarms
}

// approveYards has the supervisor clear the first night of each crew, and approve its place. It returns how many that were.
func approveYards(t *testing.T, server *apitest.Server, crews []*crew) (approvalCount int) {
	alarms := selectOpenAlarms(t, server)
	for _, c := range crews {
		if index := slices.IndexFunc(alarms, func(a api.Anomaly) bool {
			return a.Type == api.AnomalyTypeUnexplainedStop && *a.Figures.VehicleID == c.id && geo.MeasureDistanceM(*a.Figures.StopPosition, c.yard) < 200
		}); index >= 0 {
			server.CountySupervisor.MustSend(apitest.Post("/anomalies/"+alarms[index].ID.String()+"/resolution",
				fields{"outcome": "cleared", "note": "The driver's yard", "approvesPlace": true}))
			approvalCount++
		}
	}
	server.RunChecks()
	return approvalCount
}

func formatCounts(counts map[string]int) string {
	return fmt.Sprint(apitest.Map(slices.Sorted(maps.Keys(counts)), func(name string) string { return fmt.Sprintf("%s: %d;", name, counts[name]) }))
}

func TestAtMostOnePercentOfHonestCasesNeedASupervisor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.AddPigClasses()
	variationCounts := map[string]int{}
	crews := make([]*crew, crewCount)
	for number := range crews {
		crews[number] = planHonestCrew(server, number, variationCounts)
	}

	runCrews(t, server, crews)
	unapprovedCount := server.CountRows("case_summaries WHERE verification <> 'verified'")
	approvalCount := approveYards(t, server, crews)

	require.Equal(t, crewCount*casesPerCrew, server.CountRows("receipts"))
	require.Zero(t, server.CountRows("case_summaries WHERE verification = 'pending'"))
	actual := server.CountRows("cases WHERE id IN (SELECT case_id FROM anomalies WHERE resolved_at IS NULL AND severity = 'alarm')")
	assert.LessOrEqual(t, actual, crewCount*casesPerCrew/100)

	alarmCounts := map[string]int{}
	for _, alarm := range selectOpenAlarms(t, server) {
		alarmCounts[fmt.Sprint(alarm.Type, " ", *cmp.Or(alarm.Figures.Cause, new(api.AnomalyCause(""))))]++
	}
	t.Logf("variations: %s", formatCounts(variationCounts))
	t.Logf("%d cases need a supervisor before %d yards are approved, and %d after: %s", unapprovedCount, approvalCount, actual, formatCounts(alarmCounts))
	t.Logf("%d arrival notes; late data resolved %d anomalies other than stops", server.CountRows("anomalies WHERE severity = 'note'"),
		server.CountRows("anomalies WHERE resolved_at IS NOT NULL AND type <> 'unexplained_stop'"))
}
