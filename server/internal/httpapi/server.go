// Package httpapi serves openapi.yaml. A handler decodes the request, calls one function and encodes the result.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/klauspost/compress/gzhttp"
	"github.com/rs/cors"
	"golang.org/x/sync/semaphore"
	"golang.org/x/time/rate"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/events"
	"clearherd/server/internal/metrics"
	"clearherd/server/internal/photo"
	"clearherd/server/internal/photoqueue"
	"clearherd/server/internal/problem"
	"clearherd/server/internal/write"
)

const (
	corsPreflightMaxAge  = 2 * time.Hour
	maxConcurrentExports = 1
)

var loadSpec = sync.OnceValues(api.GetSpec)

// Options are the dependencies and settings of the API.
type Options struct {
	Pool *pgxpool.Pool
	// ReportPool serves reports and exports, and may be on a standby.
	ReportPool      *pgxpool.Pool
	Metrics         *metrics.Registry
	Events          *events.Hub
	Logger          *slog.Logger
	Now             func() time.Time
	TokenSigningKey []byte
	PhotoDirectory  string
	PhotoWorker     *photoqueue.Worker
	Settings        api.Settings
	CORSOrigins     []string
	// TrustedProxies are addresses or CIDR ranges. Loopback is always trusted.
	TrustedProxies []string
}

// server implements the generated api.ServerInterface.
type server struct {
	pool     *pgxpool.Pool
	events   *events.Hub
	writes   write.Runner
	logger   *slog.Logger
	now      func() time.Time
	auth     auth.Service
	photos   photo.Store
	settings api.Settings
	proxies  trustedProxies

	reportPool      *pgxpool.Pool
	metrics         *metrics.Registry
	photoWorker     *photoqueue.Worker
	bodySemaphore   *semaphore.Weighted
	exportSemaphore chan struct{}
	rateLimiters    *rateLimiters

	// batchedRoutes serves the writes of a batch.
	batchedRoutes     http.Handler
	fullSyncSemaphore chan struct{}
}

// NewHandler returns the whole API. Every route but sign-in and the health checks requires a session.
func NewHandler(options Options) (http.Handler, error) {
	spec, err := loadSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI specification: %w", err)
	}
	limiters, err := lru.New[string, *rate.Limiter](maxLimitedClientCount)
	if err != nil {
		return nil, err
	}
	proxies, err := newTrustedProxies(options.TrustedProxies)
	if err != nil {
		return nil, fmt.Errorf("parse trusted proxies: %w", err)
	}
	s := &server{
		pool:     options.Pool,
		events:   options.Events,
		writes:   write.Runner{Pool: options.Pool, Events: options.Events, Now: options.Now},
		logger:   options.Logger,
		now:      options.Now,
		auth:     auth.Service{Pool: options.Pool, SigningKey: options.TokenSigningKey, Now: options.Now},
		photos:   photo.Store{Directory: options.PhotoDirectory},
		settings: options.Settings,
		proxies:  proxies,

		reportPool:      options.ReportPool,
		metrics:         options.Metrics,
		photoWorker:     options.PhotoWorker,
		bodySemaphore:   semaphore.NewWeighted(maxDecodedBodyBytes),
		exportSemaphore: make(chan struct{}, maxConcurrentExports),
		rateLimiters:    limiters,

		fullSyncSemaphore: make(chan struct{}, maxConcurrentFullSyncReads),
	}
	s.batchedRoutes = s.buildRoutes(s.newRequestValidator(spec), s.newBatchFilter(spec))
	return allowOrigins(options.CORSOrigins, s.buildRouter(spec)), nil
}

// buildRoutes returns the operations of openapi.yaml behind middlewares, of which the last runs first.
func (s *server) buildRoutes(middlewares ...api.MiddlewareFunc) *http.ServeMux {
	routes := http.NewServeMux()
	routes.HandleFunc("/", func(w http.ResponseWriter, r *http.Request) {
		s.writeError(w, r, problem.NewNotFound("route", r.Method+" "+r.URL.Path))
	})
	api.HandlerWithOptions(s, api.StdHTTPServerOptions{
		BaseRouter:       routes,
		Middlewares:      middlewares,
		ErrorHandlerFunc: s.writeParameterError,
	})
	return routes
}

func (s *server) buildRouter(spec *openapi3.T) http.Handler {
	routes := s.buildRoutes(s.newRequestValidator(spec), s.receiveBody, s.decompressBatch)
	publicRoutes := s.logRequests(routes, s.limitRate(s.getAddressKey, routes))
	sessionRoutes := s.logRequests(routes, gzhttp.GzipHandler(s.requireSession(s.limitRate(getUserKey, routes))))

	root := http.NewServeMux()
	root.HandleFunc("GET /healthz", serveLiveness)
	root.HandleFunc("GET /readyz", s.serveReadiness)
	root.Handle("POST /auth/login", publicRoutes)
	// The socket authenticates in its first message, because a WebSocket client cannot always set headers.
	root.Handle("GET /events", publicRoutes)
	root.Handle("/", sessionRoutes)
	return root
}

func allowOrigins(origins []string, handler http.Handler) http.Handler {
	// The cors package allows every origin when its list is empty.
	if len(origins) == 0 {
		return handler
	}
	return cors.New(cors.Options{
		AllowedOrigins: origins,
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPatch},
		AllowedHeaders: []string{"Authorization", "Content-Type", "Idempotency-Key", "If-None-Match"},
		ExposedHeaders: []string{"Date", "ETag", "Retry-After"},
		MaxAge:         int(corsPreflightMaxAge.Seconds()),
	}).Handler(handler)
}
