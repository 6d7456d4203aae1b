package httpapi_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/httpapi/apitest"
	"clearherd/server/internal/jobs"
)

const crewCount, casesPerCrew = 25, 40

// planHonestCrew creates a collector and a vehicle that share an id, and plans their trips of 1 to 5 stops.
func planHonestCrew(server *apitest.Server, seed uint64) *honestCrew {
	id := fmt.Sprintf("crew-%d", seed)
	server.ExecSQL(`
		INSERT INTO users (id, username, name, phone, password_hash, role, region_id)
		SELECT $1::text, $1::text, $1::text, phone, password_hash, role, region_id FROM users WHERE id = 'collector'`, id)
	server.ExecSQL(`INSERT INTO vehicles (id, plate, county_id, driver_user_id) VALUES ($1::text, $2, 'county', $1::text)`,
		id, fmt.Sprintf("鄂J1%04d", seed))
	crew := &honestCrew{server: server, random: rand.New(rand.NewPCG(seed, 0)), id: id, collector: server.NewClient(id), now: apitest.StartTime}
	for remainingCount := casesPerCrew; remainingCount > 0; {
		stopCount := min(remainingCount, 1+crew.random.IntN(5))
		crew.planTrip(stopCount)
		remainingCount -= stopCount
	}
	return crew
}

func sendDueWrites(t *testing.T, crew *honestCrew) {
	for len(crew.writes) > 0 && !crew.writes[0].dueAt.After(crew.server.Clock.Now()) {
		write := crew.writes[0]
		crew.writes = crew.writes[1:]
		response := write.client.Send(write.request)
		assert.Less(t, response.Status, http.StatusMultipleChoices, "%s: %s", write.request.Path, response.Body)
	}
}

// runCrews advances the clock hour by hour. In each hour the crews send their writes, and then the jobs run.
func runCrews(t *testing.T, server *apitest.Server, crews []*honestCrew) {
	for slices.ContainsFunc(crews, func(crew *honestCrew) bool { return len(crew.writes) > 0 }) {
		server.Clock.Advance(time.Hour)
		var senders sync.WaitGroup
		for _, crew := range crews {
			senders.Go(func() {
				sendDueWrites(t, crew)
				server.RunPhotoJobs()
			})
		}
		senders.Wait()
		require.False(t, t.Failed(), "the server accepts every honest write")
		for _, job := range []jobs.Job{jobs.RecheckRouteGaps, jobs.RecheckMockedTrips, jobs.RaiseLateDeliveries} {
			server.RunJob(job)
		}
	}
}

func TestThousandHonestCasesAllEndVerified(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	var crews []*honestCrew
	for seed := range uint64(crewCount) {
		crews = append(crews, planHonestCrew(server, seed))
	}

	runCrews(t, server, crews)

	actual := getReport(server.CountySupervisor, "from=2027-01-10&to=2027-02-10")
	require.Len(t, actual.ByPlant, 1)
	assert.Equal(t, crewCount*casesPerCrew, actual.ByPlant[0].CaseCount, "disposed cases")
	assert.Equal(t, actual.Totals.ReceivedHead, actual.Totals.VerifiedHead)
	assert.Zero(t, actual.OpenAnomalyCount)
	t.Logf("%d arrival notes; the server resolved %d route_gap and %d late_delivery",
		server.CountRows("anomalies WHERE cause_key = 'arrival'"),
		server.CountRows("anomalies WHERE type = 'route_gap' AND resolved_at IS NOT NULL"),
		server.CountRows("anomalies WHERE type = 'late_delivery' AND resolved_at IS NOT NULL"))
}
