package simulation_test

import (
	"cmp"
	"encoding/json"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

const casesPerFraud = 4

// fraud is one kind of dishonest case. It is applied to the last load of an otherwise honest trip.
type fraud struct {
	name string
	// expected is every open alarm of the case and of those that it follows up: its type, and its cause if it has one.
	expected []string
	apply    func(*load)
}

// planFraud returns the crew that commits f, and the loads that it commits it with.
func planFraud(server *apitest.Server, number int, f fraud) (*crew, []*load) {
	c := newCrew(server, number)
	var dishonestLoads []*load
	for range casesPerFraud {
		trip := c.newTrip(1 + c.random.IntN(2))
		l := trip[len(trip)-1]
		if c.drawChance(0.3) {
			c.offlineUntil = c.now.Add(c.pickMinutes(10, 300))
		}
		f.apply(l)
		c.planTrip(trip)
		dishonestLoads = append(dishonestLoads, l)
	}
	return c, dishonestLoads
}

func describeAlarm(alarm api.Anomaly) string {
	if alarm.Figures.Cause == nil {
		return string(alarm.Type)
	}
	return string(alarm.Type) + " " + string(*alarm.Figures.Cause)
}

func TestNoDishonestCaseEndsVerified(t *testing.T) {
	t.Parallel()
	assertFraudsAreCaught(t, apitest.NewServer(t), slices.Concat(siteFrauds, routeFrauds, timeFrauds, recordFrauds, diversionFrauds))
}

func TestNoDishonestCaseEndsVerifiedInACountyWithClassesAndRanges(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.AddPigClasses()
	assertFraudsAreCaught(t, server, animalFrauds)
}

func assertFraudsAreCaught(t *testing.T, server *apitest.Server, frauds []fraud) {
	crews, loadsByFraud := make([]*crew, len(frauds)), make([][]*load, len(frauds))
	for number, f := range frauds {
		crews[number], loadsByFraud[number] = planFraud(server, number, f)
	}

	runCrews(t, server, crews)

	for number, f := range frauds {
		server.RunSubtest(f.name, func(t *testing.T, server *apitest.Server) {
			for _, l := range loadsByFraud[number] {
				var alarms []api.Anomaly
				for _, caseID := range l.caseIDs {
					alarms = append(alarms, listOpenAlarms(server.ReloadCase(api.Case{ID: caseID}))...)
				}
				actual := slices.Compact(slices.Sorted(slices.Values(apitest.Map(alarms, describeAlarm))))
				figures, _ := json.Marshal(apitest.Map(alarms, func(a api.Anomaly) api.AnomalyFigures { return a.Figures }))
				assert.ElementsMatch(t, f.expected, actual, "%s", figures)
				assert.NotEqual(t, api.VerificationVerified, *cmp.Or(server.ReloadCase(l.record).Verification, new(api.Verification(""))))
			}
		})
	}
	t.Logf("%d kinds, %d cases", len(frauds), len(frauds)*casesPerFraud)
}
