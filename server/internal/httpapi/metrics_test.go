package httpapi_test

import (
	"io"
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database/databasetest"
	"clearherd/server/internal/httpapi/apitest"
)

func TestMetricsCountARequestByItsRoutePatternAndStatus(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusNew)

	server.OtherDispatcher.Get("/cases/" + c.ID.String())

	server.WaitForMetric(`clearherd_http_request_duration_seconds_count{route="GET /cases/{id}",status="404"} 1`)
	assert.NotContains(t, server.GetMetrics(), c.ID.String())
}

func TestMetricsCountASocketUntilItCloses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	socket := server.Dispatcher.Subscribe()
	server.WaitForMetric("clearherd_open_sockets 1")

	server.Dispatcher.MustSend(apitest.Post("/auth/logout", nil))
	socket.ReadCloseCode()
	server.WaitForMetric("clearherd_open_sockets 0")
}

func TestMetricsCountTheQueuedPhotos(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Collector.MustSend(server.BuildPhoto(server.CreateCase(api.CaseStatusAssigned), api.PhotoKindSite))

	assert.Contains(t, server.GetMetrics(), `clearherd_job_queue_length{queue="photo_checks"} 1`)
}

func TestMetricsShowThePoolsDuringADatabaseOutage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	databasetest.RefuseConnections(t, server.Pool)

	actual := server.GetMetrics()
	assert.Contains(t, actual, `clearherd_pool_max_connections{pool="main"} 5`)
	assert.Contains(t, actual, `clearherd_pool_max_connections{pool="report"} 2`)
	assert.NotContains(t, actual, "clearherd_job_queue_length")
}

func TestMetricsAreServedOnlyOnTheirOwnAddress(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	deployment.Environment = []string{"METRICS_ADDRESS=127.0.0.1:0"}
	process := deployment.StartProcess(t)
	address := regexp.MustCompile(`"serving metrics" address=(\S+)`).FindStringSubmatch(process.ReadLog(t))[1]

	response, err := http.Get("http://" + address + "/metrics")

	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	assert.Contains(t, string(body), "clearherd_open_sockets 0")
	assert.Equal(t, http.StatusNotFound, process.Dispatcher.Send(apitest.Get("/metrics").WithoutResponseValidation()).Status)
}
