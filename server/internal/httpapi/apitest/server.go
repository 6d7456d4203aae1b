// Package apitest runs the whole API for one test: a database of its own, the organisation in organisation.sql,
// a clock that the test moves, and a client for each user. Every response is checked against openapi.yaml.
package apitest

import (
	"context"
	_ "embed"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/database"
	"clearherd/server/internal/database/databasetest"
	"clearherd/server/internal/events"
	"clearherd/server/internal/httpapi"
	"clearherd/server/internal/metrics"
	"clearherd/server/internal/photo"
	"clearherd/server/internal/photoqueue"
	"clearherd/server/internal/tracking"
)

// Password is the password of every user.
const Password = "test-password"

const (
	tokenSigningKey = "a signing key that only tests use"
	waitTimeout     = 20 * time.Second
	pollInterval    = 10 * time.Millisecond
)

//go:embed organisation.sql
var organisationSQL string

// Server is a running API. Its clients sign in on their first request.
type Server struct {
	Clock *Clock
	Pool  *pgxpool.Pool

	// The users whose scope includes "county", where CreateCase puts its cases.
	Collector, SecondCollector, Dispatcher, Operator     *Client
	CountySupervisor, CitySupervisor, ProvinceSupervisor *Client
	// The users of "other-county" and "other-city".
	OtherCollector, OtherDispatcher, OtherOperator, OtherSupervisor *Client
	// Anonymous sends no token.
	Anonymous *Client

	t       testing.TB
	url     string
	options httpapi.Options
}

// NewServer starts the API and stops it when the test ends. Each of configure may change its options.
func NewServer(t testing.TB, configure ...func(*httpapi.Options)) *Server {
	t.Helper()
	server := NewEmptyServer(t, configure...)
	server.ExecSQL(organisationSQL)
	return server
}

// NewEmptyServer is NewServer without any region or user.
func NewEmptyServer(t testing.TB, configure ...func(*httpapi.Options)) *Server {
	t.Helper()
	return startServer(t, databasetest.Create(t), configure...)
}

// NewUpgradedServer is NewServer on a database that had the schema of version, and the rows of dataSQL, before it started.
func NewUpgradedServer(t testing.TB, version int, dataSQL string, configure ...func(*httpapi.Options)) *Server {
	t.Helper()
	return startServer(t, databasetest.CreateAtVersion(t, version, organisationSQL+dataSQL), configure...)
}

func startServer(t testing.TB, databaseURL *url.URL, configure ...func(*httpapi.Options)) *Server {
	t.Helper()
	server := &Server{Clock: &Clock{now: StartTime}, Pool: databasetest.Open(t, databaseURL), t: t}
	server.options = httpapi.Options{
		Pool:            server.Pool,
		Logger:          slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:             server.Clock.Now,
		TokenSigningKey: []byte(tokenSigningKey),
		PhotoDirectory:  t.TempDir(),
	}
	server.options.ReportPool = databasetest.OpenForReports(t, databaseURL)
	server.options.Settings.TileURLTemplates = []string{}
	for _, apply := range configure {
		apply(&server.options)
	}
	require.NoError(t, tracking.CreatePartitions(t.Context(), server.Pool, StartTime))
	return server.StartInstance()
}

// StartInstance starts another instance of the API on the same database, photo directory and clock.
func (s *Server) StartInstance() *Server {
	s.t.Helper()
	instance := *s
	instance.options.Metrics = metrics.NewRegistry(s.options.Pool, s.options.ReportPool)
	instance.options.Events = events.NewHub(s.Pool, s.options.Logger)
	instance.options.PhotoWorker = photoqueue.NewWorker(
		s.Pool, photo.Store{Directory: s.options.PhotoDirectory}, instance.options.Events, s.options.Logger, s.Clock.Now)
	var listener sync.WaitGroup
	listener.Go(func() { instance.options.Events.Listen(s.t.Context()) })
	s.t.Cleanup(listener.Wait)

	handler, err := httpapi.NewHandler(instance.options)
	require.NoError(s.t, err)
	httpServer := httptest.NewServer(handler)
	s.t.Cleanup(httpServer.Close)
	instance.url = httpServer.URL
	return instance.bindTest(s.t)
}

// RunSubtest runs a subtest that shares this server's data and reports failures as its own.
func (s *Server) RunSubtest(name string, run func(t *testing.T, server *Server)) {
	s.t.(*testing.T).Run(name, func(t *testing.T) { run(t, s.bindTest(t)) })
}

func (s *Server) bindTest(t testing.TB) *Server {
	bound := *s
	bound.t = t
	bound.Collector = bound.NewClient("collector")
	bound.SecondCollector = bound.NewClient("second-collector")
	bound.Dispatcher = bound.NewClient("dispatcher")
	bound.Operator = bound.NewClient("operator")
	bound.CountySupervisor = bound.NewClient("county-supervisor")
	bound.CitySupervisor = bound.NewClient("city-supervisor")
	bound.ProvinceSupervisor = bound.NewClient("province-supervisor")
	bound.OtherCollector = bound.NewClient("other-collector")
	bound.OtherDispatcher = bound.NewClient("other-dispatcher")
	bound.OtherOperator = bound.NewClient("other-operator")
	bound.OtherSupervisor = bound.NewClient("other-supervisor")
	bound.Anonymous = bound.NewClientWithToken("")
	return &bound
}

// GetTest returns the test that the server reports failures to.
func (s *Server) GetTest() testing.TB {
	return s.t
}

// GetMetrics returns what Prometheus would read from this instance.
func (s *Server) GetMetrics() string {
	s.t.Helper()
	response := httptest.NewRecorder()
	s.options.Metrics.NewHandler().ServeHTTP(response, httptest.NewRequestWithContext(s.t.Context(), http.MethodGet, "/metrics", nil))
	require.Equal(s.t, http.StatusOK, response.Code)
	return response.Body.String()
}

// WaitForMetric returns once GetMetrics has expectedLine.
func (s *Server) WaitForMetric(expectedLine string) {
	s.t.Helper()
	s.WaitUntil("the metrics have "+expectedLine, func() bool { return strings.Contains(s.GetMetrics(), "\n"+expectedLine+"\n") })
}

// ExecSQL runs sql as the administrator would.
func (s *Server) ExecSQL(sql string, args ...any) {
	s.t.Helper()
	_, err := s.Pool.Exec(s.t.Context(), sql, args...)
	require.NoError(s.t, err)
}

// CountRows returns the number of rows of source: a table name, with an optional WHERE clause.
func (s *Server) CountRows(source string) int {
	s.t.Helper()
	rowCount, err := database.SelectValue[int](s.t.Context(), s.Pool, "SELECT count(*) FROM "+source)
	require.NoError(s.t, err)
	return rowCount
}

// LockTable makes every write to table wait until release is called, so that a test can order transactions.
func (s *Server) LockTable(table string) (release func()) {
	s.t.Helper()
	return s.lockTable(table, "SHARE")
}

// LockTableForReads is LockTable for reads too.
func (s *Server) LockTableForReads(table string) (release func()) {
	s.t.Helper()
	return s.lockTable(table, "ACCESS EXCLUSIVE")
}

func (s *Server) lockTable(table, mode string) (release func()) {
	s.t.Helper()
	connection, err := pgx.ConnectConfig(s.t.Context(), s.Pool.Config().ConnConfig)
	require.NoError(s.t, err)
	release = func() { require.NoError(s.t, connection.Close(context.Background())) }
	s.t.Cleanup(release)
	_, err = connection.Exec(s.t.Context(), "BEGIN; LOCK TABLE "+table+" IN "+mode+" MODE")
	require.NoError(s.t, err)
	return release
}

// WaitForBlockedTransactions returns once expectedCount transactions wait for a lock.
func (s *Server) WaitForBlockedTransactions(expectedCount int) {
	s.t.Helper()
	s.WaitUntil("transactions wait for a lock", func() bool {
		return s.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") == expectedCount
	})
}

// WaitUntil polls isMet in the test's goroutine, and fails the test with description after a timeout.
func (s *Server) WaitUntil(description string, isMet func() bool) {
	s.t.Helper()
	waitUntil(s.t, description, isMet)
}

func waitUntil(t testing.TB, description string, isMet func() bool) {
	t.Helper()
	timeout, ticks := time.After(waitTimeout), time.Tick(pollInterval)
	for !isMet() {
		select {
		case <-ticks:
		case <-timeout:
			t.Fatalf("timed out after %s waiting until %s", waitTimeout, description)
		}
	}
}
