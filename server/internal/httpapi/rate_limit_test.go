package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

const requestBurst = 2000

func exhaustUserLimit(client *apitest.Client) {
	for range requestBurst {
		client.MustSend(apitest.Get("/settings"))
	}
}

func buildSignInVia(forwardedFor, username string) apitest.Request {
	return apitest.Post("/auth/login", api.Credentials{Username: username, Password: apitest.Password}).WithHeader("X-Forwarded-For", forwardedFor)
}

func exhaustAddressLimit(server *apitest.Server, address string) {
	for range requestBurst {
		server.Anonymous.Send(buildSignInVia(address, "nobody")).RequireProblem(http.StatusForbidden, api.ProblemCodeAccountNotEnabled)
	}
}

func TestRequestAfterABurstOf2000IsRefusedWithRetryAfter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	exhaustUserLimit(server.Collector)

	actual := server.Collector.Get("/settings")

	actual.RequireProblem(http.StatusTooManyRequests, api.ProblemCodeTooManyRequests)
	assert.Equal(t, "1", actual.Header.Get("Retry-After"))
}

func TestLimitedUserMayMake50RequestsASecondLater(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	exhaustUserLimit(server.Collector)

	server.Clock.Advance(time.Second)

	for range 50 {
		server.Collector.Get("/settings").RequireSuccess()
	}
	server.Collector.Get("/settings").RequireProblem(http.StatusTooManyRequests, api.ProblemCodeTooManyRequests)
}

func TestLimitedUserDoesNotLimitAColleagueAtTheSameAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	exhaustUserLimit(server.Collector)

	server.Dispatcher.Get("/settings").RequireSuccess()
}

func TestLimitedAddressDoesNotLimitAnotherBehindTheSameProxy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	exhaustAddressLimit(server, "203.0.113.1")

	server.Anonymous.Send(buildSignInVia("203.0.113.2", "collector")).RequireSuccess()
}

func TestLimitedAddressCannotSignInByClaimingAnother(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	exhaustAddressLimit(server, "203.0.113.1")

	actual := server.Anonymous.Send(buildSignInVia("203.0.113.2, 203.0.113.1", "collector"))

	actual.RequireProblem(http.StatusTooManyRequests, api.ProblemCodeTooManyRequests)
}
