package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/database/databasetest"
	"clearherd/server/internal/httpapi"
	"clearherd/server/internal/httpapi/apitest"
)

const oneDayQuery = "?from=2027-01-01&to=2027-01-01"

func TestQueuedReportsLeaveTheMainPoolToOtherRequests(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Dispatcher.GetToken()
	server.CountySupervisor.GetToken()
	release := server.LockTableForReads("case_summaries")
	var pendingReports []<-chan apitest.Response
	for range 2 * server.Pool.Config().MaxConns {
		pendingReports = append(pendingReports, server.CountySupervisor.StartSending(apitest.Get("/reports"+oneDayQuery)))
	}
	server.WaitForMetric(fmt.Sprint("clearherd_http_requests_in_progress ", len(pendingReports)))
	server.WaitForBlockedTransactions(2)

	server.Dispatcher.Get("/collectors").RequireSuccess()
	assert.Equal(t, http.StatusNoContent, getProbeStatus(server, "/readyz"))

	release()
	for _, pending := range pendingReports {
		(<-pending).RequireSuccess()
	}
}

func TestOutageOfTheReportDatabaseStopsOnlyReportsAndExports(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(options *httpapi.Options) {
		options.ReportPool = databasetest.OpenForReports(t, databasetest.BuildURL("clearherd_missing"))
	})

	assertUnavailable(t, server.CountySupervisor.Get("/reports"+oneDayQuery))
	assertUnavailable(t, server.CountySupervisor.Get("/reports/export"+oneDayQuery))
	server.Dispatcher.Send(server.BuildCase()).RequireSuccess()
	assert.Equal(t, http.StatusNoContent, getProbeStatus(server, "/readyz"))
}
