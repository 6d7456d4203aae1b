package simulation_test

import (
	"flag"
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database/databasetest"
	"clearherd/server/internal/httpapi/apitest"
	"clearherd/server/internal/jobs"
)

var seed = flag.Uint64("seed", 1, "the seed of the simulations")

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

type queuedWrite struct {
	client  *apitest.Client
	request apitest.Request
	dueAt   time.Time
	// expectedRefusal is empty for a write that must succeed.
	expectedRefusal api.ProblemCode
}

// crew plans the writes of one collector, and those that others make for that collector's cases. They are sent in order.
type crew struct {
	server *apitest.Server
	random *rand.Rand
	// id is that of the collector and of their own vehicle.
	id, phone string
	collector *apitest.Client
	// relief is a second collector, whose id is also that of their vehicle.
	relief *apitest.Client
	yard   api.Position

	now, offlineUntil time.Time
	truck
	spareTagCount int
	writes        []queuedWrite
}

func newCrew(server *apitest.Server, number int) *crew {
	c := &crew{
		server: server, random: rand.New(rand.NewPCG(*seed, uint64(number))), now: apitest.StartTime,
		id: fmt.Sprint("crew-", number), phone: fmt.Sprintf("137%08d", number),
	}
	c.collector, c.relief = c.createCollector(c.id), c.createCollector(c.id+"-relief")
	c.yard = c.pickFarm(plant, 5000, 25_000)
	c.truck = truck{vehicleID: c.id, position: c.yard}
	return c
}

func (c *crew) createCollector(id string) *apitest.Client {
	c.server.ExecSQL(`
		INSERT INTO users (id, username, name, phone, password_hash, role, region_id)
		SELECT $1::text, $1::text, $1::text, $2, password_hash, role, region_id FROM users WHERE id = 'collector'`, id, c.phone)
	c.server.ExecSQL(`INSERT INTO vehicles (id, plate, county_id, driver_user_id) VALUES ($1::text, $1::text, 'county', $1::text)`, id)
	return c.server.NewClient(id)
}

func (c *crew) pickNumber(low, high float64) float64 {
	return low + c.random.Float64()*(high-low)
}

func (c *crew) pickMinutes(low, high float64) time.Duration {
	return time.Duration(c.pickNumber(low, high)) * time.Minute
}

func (c *crew) drawChance(probability float64) bool {
	return c.random.Float64() < probability
}

func pickOne[T any](c *crew, options ...T) T {
	return options[c.random.IntN(len(options))]
}

func (c *crew) queueWrite(client *apitest.Client, request apitest.Request) {
	dueAt := c.now
	if client == c.collector && c.offlineUntil.After(dueAt) {
		dueAt = c.offlineUntil
	}
	c.writes = append(c.writes, queuedWrite{client: client, request: request.WithoutResponseValidation(), dueAt: dueAt})
}

func (c *crew) expectRefusalOfLastWrite(code api.ProblemCode) {
	c.writes[len(c.writes)-1].expectedRefusal = code
}

func (c *crew) sendDueWrites(t *testing.T) {
	for len(c.writes) > 0 && !c.writes[0].dueAt.After(c.server.Clock.Now()) {
		write := c.writes[0]
		c.writes = c.writes[1:]
		response := write.client.Send(write.request)
		if write.expectedRefusal == "" {
			assert.Less(t, response.Status, http.StatusMultipleChoices, "%s: %s: %s", c.id, write.request.Path, response.Body)
		} else {
			assert.Contains(t, string(response.Body), `"`+write.expectedRefusal+`"`, c.id)
		}
	}
}

// runCrews advances the clock hour by hour, until two days after the last write. In each hour the crews send their writes,
// and then the jobs run.
func runCrews(t *testing.T, server *apitest.Server, crews []*crew) {
	for slices.ContainsFunc(crews, func(c *crew) bool { return len(c.writes) > 0 }) {
		server.Clock.Advance(time.Hour)
		var senders sync.WaitGroup
		for _, c := range crews {
			senders.Go(func() { c.sendDueWrites(t) })
		}
		senders.Wait()
		require.False(t, t.Failed(), "the server answers every write as expected")
		runJobs(server)
	}
	server.Clock.Advance(48 * time.Hour)
	runJobs(server)
}

func runJobs(server *apitest.Server) {
	server.RunPhotoJobs()
	server.RunJob(jobs.EnqueueOverdueCases)
	server.RunChecks()
}

func listOpenAlarms(c api.Case) []api.Anomaly {
	return slices.DeleteFunc(c.Anomalies, func(a api.Anomaly) bool { return a.Resolved || *a.Severity == api.AnomalySeverityNote })
}
