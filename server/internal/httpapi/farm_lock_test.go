package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func TestEditOfACollectedCaseLocksItsCountyBeforeItsFarm(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusCollected)
	// The edit's trigger writes the farm only if its arrival is out of date.
	server.ExecSQL(`UPDATE farms SET (arrival_lat, arrival_lng, arrived_at) = (1, 1, now())`)
	otherWrite, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = otherWrite.Exec(t.Context(), `SELECT pg_advisory_xact_lock(hashtextextended('farms of county', 0))`)
	require.NoError(t, err)
	response := server.Dispatcher.StartSending(apitest.Patch("/cases", c.ID, apitest.Fields{"version": c.Version, "reporterName": "Wang Jiangou"}))
	server.WaitForBlockedTransactions(1)

	_, farmLockError := otherWrite.Exec(t.Context(), `SELECT FROM farms FOR NO KEY UPDATE NOWAIT`)

	require.NoError(t, otherWrite.Rollback(t.Context()))
	require.NoError(t, farmLockError)
	(<-response).RequireSuccess()
}
