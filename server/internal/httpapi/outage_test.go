package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database/databasetest"
	"clearherd/server/internal/httpapi/apitest"
)

func assertUnavailable(t *testing.T, actual apitest.Response) {
	t.Helper()
	actual.RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeServiceUnavailable)
	assert.Equal(t, "5", actual.Header.Get("Retry-After"))
}

func TestEveryRouteIsUnavailableWhilePostgreSQLRefusesConnections(t *testing.T) {
	t.Parallel()
	server, proxy := apitest.NewServerBehindProxy(t)
	var requests []apitest.Request
	for name, row := range accessTable {
		// A socket opens without the database, and then closes with "try again later".
		if name != "streamEvents" {
			requests = append(requests, row.build(server))
		}
	}

	proxy.Stop()

	for _, request := range requests {
		assertUnavailable(t, server.Collector.Send(request))
	}
}

func TestLargeUploadGetsItsResponseInAnOutage(t *testing.T) {
	t.Parallel()
	server, proxy := apitest.NewServerBehindProxy(t)
	upload := server.BuildPhoto(server.CreateCase(api.CaseStatusOnSite), api.PhotoKindSite).With(apitest.Fields{"file": make([]byte, 9<<20)})

	proxy.Stop()

	assertUnavailable(t, server.Collector.Send(upload))
}

func TestUploadThatLosesItsConnectionIsUnavailableAndCanBeSentAgain(t *testing.T) {
	t.Parallel()
	faults := map[string]func(*apitest.Server, *apitest.DatabaseProxy){
		"closed": func(_ *apitest.Server, proxy *apitest.DatabaseProxy) { proxy.CloseConnections() },
		"reset":  func(_ *apitest.Server, proxy *apitest.DatabaseProxy) { proxy.ResetConnections() },
		"shutting down": func(server *apitest.Server, _ *apitest.DatabaseProxy) {
			server.ExecSQL(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`)
		},
	}

	for name, causeFault := range faults {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, proxy := apitest.NewServerBehindProxy(t)
			upload := server.BuildPhoto(server.CreateCase(api.CaseStatusOnSite), api.PhotoKindSite)
			release := server.LockTable("photos")
			interrupted := server.Collector.StartSending(upload)
			server.WaitForBlockedTransactions(1)

			causeFault(server, proxy)

			assertUnavailable(t, <-interrupted)
			release()
			server.Collector.SendUntilAnswered(upload).RequireSuccess()
		})
	}
}

func TestWriteIsUnavailableOnAReadOnlyDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Dispatcher.GetToken()

	server.ExecSQL("ALTER DATABASE " + server.Pool.Config().ConnConfig.Database + " SET default_transaction_read_only = on")
	server.Pool.Reset()

	assertUnavailable(t, server.Dispatcher.Send(server.BuildCase()))
}

func TestRequestIsUnavailableWhenPostgreSQLTurnsNewConnectionsAway(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Dispatcher.GetToken()

	databasetest.RefuseConnections(t, server.Pool)

	assertUnavailable(t, server.Dispatcher.Get("/cases"))
}

func TestRequestIsUnavailableWhenThePoolStaysExhausted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Dispatcher.GetToken()

	for range server.Pool.Config().MaxConns {
		connection, err := server.Pool.Acquire(t.Context())
		require.NoError(t, err)
		defer connection.Release()
	}

	assertUnavailable(t, server.Dispatcher.Get("/cases"))
}
