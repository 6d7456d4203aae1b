package httpapi_test

import (
	"net/http"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/httpapi/apitest"
)

const concurrentFlowCount = 24

// rowCountsPerFlow is what apitest.Server.RunCaseFlow stores.
var rowCountsPerFlow = map[string]int{
	"cases": 1, "case_events": 6, "inspections": 1, "ear_tags": 1, "photos": 3, "disinfections": 1, "receipts": 1, "idempotency_keys": 13,
}

// runFlowsThroughFaults kills the server and cuts its database connections in turn, each time that the flows have
// had two more writes acknowledged on average. The other flows are then in the middle of a write.
func runFlowsThroughFaults(process *apitest.Process) {
	acknowledgements := make(chan struct{})
	var flows sync.WaitGroup
	for range concurrentFlowCount {
		flows.Go(func() {
			process.RunCaseFlow(process.GetCrew(), func(client *apitest.Client, request apitest.Request) apitest.Response {
				response := client.SendUntilAnswered(request)
				acknowledgements <- struct{}{}
				return response
			})
		})
	}
	go func() {
		flows.Wait()
		close(acknowledgements)
	}()

	writeCount := 0
	for range acknowledgements {
		writeCount++
		switch writeCount % (4 * concurrentFlowCount) {
		case 2 * concurrentFlowCount:
			process.KillAndRestart()
		case 0:
			process.CutDatabaseConnections()
		}
	}
}

func TestCaseFlowsThroughKillsAndCutConnections(t *testing.T) {
	t.Parallel()
	process := apitest.NewDeployment(t).StartProcess(t)
	for _, client := range []*apitest.Client{process.Dispatcher, process.Collector, process.Operator} {
		client.GetToken()
	}

	runFlowsThroughFaults(process)

	process.RunSubtest("store every acknowledged write once", func(t *testing.T, server *apitest.Server) {
		for table, rowCount := range rowCountsPerFlow {
			assert.Equal(t, concurrentFlowCount*rowCount, server.CountRows(table), table)
		}
	})
	process.RunSubtest("leave no gap in the case numbers", func(t *testing.T, server *apitest.Server) {
		actual, err := database.SelectValue[int](t.Context(), server.Pool, `SELECT sum(last_sequence) FROM case_number_counters`)
		require.NoError(t, err)
		assert.Equal(t, concurrentFlowCount, actual)
	})
	process.RunSubtest("leave no photo row without its files", func(t *testing.T, server *apitest.Server) {
		for _, c := range apitest.Decode[api.CaseList](server.Dispatcher.Get("/cases")).Items {
			for _, photo := range c.Photos {
				assert.Equal(t, photo.RemoteKey, hashFile(server.Dispatcher.Get("/photos/"+photo.ID.String()).Body))
				server.Dispatcher.Get("/photos/" + photo.ID.String() + "?size=thumbnail").RequireSuccess()
			}
		}
	})
	process.RunSubtest("are followed by live events", func(_ *testing.T, server *apitest.Server) {
		socket := server.Collector.Subscribe()
		expected := server.CreateCase(api.CaseStatusNew).ID
		// The process's queues can still announce the flows' cases.
		server.WaitUntil("the new case is announced", func() bool { return socket.ReadChangedCaseID() == expected })
	})
}

func TestShutdownFinishesTheWriteInProgress(t *testing.T) {
	t.Parallel()
	process := apitest.NewDeployment(t).StartProcess(t)
	socket := process.Dispatcher.Subscribe()
	release := process.LockTable("cases")
	creation := process.Dispatcher.StartSending(process.BuildCase())
	process.WaitForBlockedTransactions(1)

	require.NoError(t, process.Command.Process.Signal(syscall.SIGTERM))
	// The sockets close as soon as the shutdown has begun.
	socket.ReadCloseCode()
	release()

	assert.Equal(t, http.StatusCreated, (<-creation).Status)
	assert.NoError(t, process.Command.Wait())
}
