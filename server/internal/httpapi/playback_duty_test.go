package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

// nextMorningMinute is 08:00 on the day after StartTime, which is 10:00 in UTC+8.
const nextMorningMinute = 22 * 60

// playBackGap returns the off-duty periods of a track whose only gap runs from minute 5 to endMinute.
func playBackGap(server *apitest.Server, endMinute float64) []api.Period {
	return playBack(server, buildDrive(0, 5, 0), buildDrive(endMinute, endMinute+5, 5000)).OffDutyPeriods
}

func buildPeriod(fromMinute, toMinute float64) api.Period {
	return api.Period{StartedAt: getTimeAtMinute(fromMinute), EndedAt: getTimeAtMinute(toMinute)}
}

func TestNightAfterADeliveryIsOffDuty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusCollected)
	server.Clock.Advance(6 * time.Minute)
	server.MoveCase(c, api.CaseStatusDelivered)

	assert.Equal(t, []api.Period{buildPeriod(5, nextMorningMinute)}, playBackGap(server, nextMorningMinute))
}

func TestNightWithACaseThatWaitsForTheMorningIsOffDuty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusAssigned)

	assert.Equal(t, []api.Period{buildPeriod(5, nextMorningMinute)}, playBackGap(server, nextMorningMinute))
}

func TestNightWithALoadIsNotOffDuty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusCollected)

	assert.Empty(t, playBackGap(server, nextMorningMinute))
}

func TestGapOnTheWayToAFarmIsNotOffDuty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusAssigned)

	assert.Empty(t, playBackGap(server, 30))
}

func TestGapIsOffDutyOnlyAfterTheLastDelivery(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, c := range []api.Case{server.CreateCase(api.CaseStatusCollected), server.CreateCase(api.CaseStatusCollected)} {
		server.Clock.Advance(time.Hour)
		server.MoveCase(c, api.CaseStatusDelivered)
	}

	assert.Equal(t, []api.Period{buildPeriod(120, nextMorningMinute)}, playBackGap(server, nextMorningMinute))
}

func TestGapIsOffDutyOnceTheCaseHasGoneToAnotherVehicle(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusAssigned)
	server.Clock.Advance(time.Hour)
	server.Dispatcher.MustSend(server.BuildReassignment(c))

	assert.Equal(t, []api.Period{buildPeriod(60, 120)}, playBackGap(server, 120))
}
