// Package metrics holds what one server instance shows to Prometheus. docs/deployment.md lists the metrics.
package metrics

import (
	"net/http"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// The last bucket is the longest wait of a report.
var durationBucketSeconds = []float64{0.005, 0.025, 0.1, 0.25, 1, 2.5, 5, 15, 60}

// Registry holds the metrics of one instance.
type Registry struct {
	RequestsInProgress prometheus.Gauge
	OpenSockets        prometheus.Gauge

	requestDurations *prometheus.HistogramVec
	registry         *prometheus.Registry
}

// NewRegistry returns the metrics of an instance with these pools. It reads the job queues through pool.
func NewRegistry(pool, reportPool *pgxpool.Pool) *Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		newPoolCollector("main", pool), newPoolCollector("report", reportPool), queueCollector{pool})
	factory := promauto.With(registry)
	return &Registry{
		RequestsInProgress: factory.NewGauge(prometheus.GaugeOpts{
			Name: "clearherd_http_requests_in_progress", Help: "Requests that have not ended, sockets included.",
		}),
		OpenSockets: factory.NewGauge(prometheus.GaugeOpts{Name: "clearherd_open_sockets", Help: "Open event sockets."}),
		requestDurations: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "clearherd_http_request_duration_seconds", Help: "Duration of the requests that have ended.", Buckets: durationBucketSeconds,
		}, []string{"route", "status"}),
		registry: registry,
	}
}

// ObserveRequest counts a request that has ended. route is its pattern, so that clients cannot add time series.
func (r *Registry) ObserveRequest(route string, status int, duration time.Duration) {
	r.requestDurations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// NewHandler serves GET /metrics. While the database is unavailable, it leaves out the job queues.
func (r *Registry) NewHandler() http.Handler {
	routes := http.NewServeMux()
	routes.Handle("GET /metrics", promhttp.HandlerFor(r.registry, promhttp.HandlerOpts{ErrorHandling: promhttp.ContinueOnError}))
	return routes
}
