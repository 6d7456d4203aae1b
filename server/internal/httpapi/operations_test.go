package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/httpapi"
	"clearherd/server/internal/httpapi/apitest"
	"clearherd/server/internal/jobs"
)

func getProbeStatus(server *apitest.Server, path string) int {
	return server.Anonymous.Send(apitest.Get(path).WithoutResponseValidation()).Status
}

func TestInstanceWithItsDatabaseIsReady(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, http.StatusNoContent, getProbeStatus(server, "/readyz"))
}

func TestInstanceWithoutItsDatabaseIsLiveButNotReady(t *testing.T) {
	t.Parallel()
	var pool *pgxpool.Pool
	server := apitest.NewEmptyServer(t, func(options *httpapi.Options) {
		var err error
		pool, err = pgxpool.NewWithConfig(t.Context(), options.Pool.Config())
		require.NoError(t, err)
		options.Pool = pool
	})

	pool.Close()

	assert.Equal(t, http.StatusNoContent, getProbeStatus(server, "/healthz"))
	assert.Equal(t, http.StatusServiceUnavailable, getProbeStatus(server, "/readyz"))
}

func TestCleanUpDeletesOnlyExpiredSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignIn("collector", apitest.Password).RequireSuccess()
	server.Clock.Advance(29 * day)
	server.SignIn("dispatcher", apitest.Password).RequireSuccess()
	server.Clock.Advance(2 * day)

	server.RunJob(jobs.DeleteExpiredRows)

	assert.Zero(t, server.CountRows("sessions WHERE user_id = 'collector'"))
	assert.Equal(t, 1, server.CountRows("sessions WHERE user_id = 'dispatcher'"))
}

func TestCleanUpKeepsAnIdempotencyKeyFor180Days(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for key, ageDays := range map[string]int{"kept": 179, "expired": 181} {
		server.Collector.MustSend(withKey(server.BuildCase(), key))
		server.ExecSQL(`UPDATE idempotency_keys SET created_at = $1 WHERE key = $2`, apitest.StartTime.AddDate(0, 0, -ageDays), key)
	}

	server.RunJob(jobs.DeleteExpiredRows)

	assert.Zero(t, server.CountRows("idempotency_keys WHERE key = 'expired'"))
	assert.Equal(t, 1, server.CountRows("idempotency_keys WHERE key = 'kept'"))
}
