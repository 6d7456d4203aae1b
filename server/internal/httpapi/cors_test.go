package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/httpapi"
	"clearherd/server/internal/httpapi/apitest"
)

func getAllowedOrigin(server *apitest.Server, origin string) string {
	preflight := apitest.Request{Method: http.MethodOptions, Path: "/cases"}.
		WithHeader("Origin", origin).
		WithHeader("Access-Control-Request-Method", http.MethodPost).
		WithHeader("Access-Control-Request-Headers", "authorization,idempotency-key")
	return server.Anonymous.Send(preflight).Header.Get("Access-Control-Allow-Origin")
}

func TestCORSAllowsNoOriginByDefault(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Empty(t, getAllowedOrigin(server, "https://preview.example"))
}

func TestCORSAllowsOnlyTheConfiguredOrigins(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(options *httpapi.Options) { options.CORSOrigins = []string{"https://preview.example"} })

	assert.Equal(t, "https://preview.example", getAllowedOrigin(server, "https://preview.example"))
	assert.Empty(t, getAllowedOrigin(server, "https://other.example"))
}
