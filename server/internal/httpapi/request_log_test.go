package httpapi_test

import (
	"log/slog"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi"
	"clearherd/server/internal/httpapi/apitest"
)

// newLoggingServer also returns a function that waits for the line of lastRoute and returns the whole log.
func newLoggingServer(t *testing.T) (server *apitest.Server, readLog func(lastRoute string) string) {
	t.Helper()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, logFile.Close()) })
	server = apitest.NewServer(t, func(options *httpapi.Options) { options.Logger = slog.New(slog.NewTextHandler(logFile, nil)) })

	return server, func(lastRoute string) string {
		var log []byte
		server.WaitUntil(lastRoute+" is logged", func() bool {
			log, err = os.ReadFile(logFile.Name())
			require.NoError(t, err)
			return strings.Contains(string(log), lastRoute)
		})
		return string(log)
	}
}

func TestRequestLogNamesTheRouteStatusAndUser(t *testing.T) {
	t.Parallel()
	server, readLog := newLoggingServer(t)

	server.OtherCollector.Get("/cases/" + server.CreateCase(api.CaseStatusNew).ID.String())

	assert.Regexp(t, `route="GET /cases/{id}" status=404 duration=\S+ bytes=\d+ user=other-collector\n`, readLog("GET /cases/{id}"))
}

func TestRequestLogHoldsNoTokenPasswordOrPhoneNumber(t *testing.T) {
	t.Parallel()
	server, readLog := newLoggingServer(t)
	const phone = "13912345678"

	createCaseWith(server, apitest.Fields{"reporterPhone": phone})
	server.SignIn(phone, apitest.Password)
	for _, path := range []string{"/cases?searchText=" + phone, "/cases/" + phone, "/" + phone, "/auth/me"} {
		server.Dispatcher.Get(path)
	}

	actual := readLog("GET /auth/me")
	for _, secret := range []string{server.Dispatcher.GetToken(), apitest.Password, phone} {
		assert.NotContains(t, actual, secret)
	}
}
