package metrics

import (
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
)

func newPoolCollector(poolName string, pool *pgxpool.Pool) prometheus.Collector {
	return prometheus.CollectorFunc(func(metrics chan<- prometheus.Metric) {
		send := func(name, help string, valueType prometheus.ValueType, value float64) {
			metrics <- prometheus.MustNewConstMetric(prometheus.NewDesc(name, help, nil, prometheus.Labels{"pool": poolName}), valueType, value)
		}
		stat := pool.Stat()
		send("clearherd_pool_max_connections", "Size of the pool.", prometheus.GaugeValue, float64(stat.MaxConns()))
		send("clearherd_pool_acquired_connections", "Connections in use.", prometheus.GaugeValue, float64(stat.AcquiredConns()))
		send("clearherd_pool_idle_connections", "Open connections that are not in use.", prometheus.GaugeValue, float64(stat.IdleConns()))
		send("clearherd_pool_acquires_total", "Successful acquires.", prometheus.CounterValue, float64(stat.AcquireCount()))
		send("clearherd_pool_cancelled_acquires_total", "Acquires that timed out, or whose client disconnected.",
			prometheus.CounterValue, float64(stat.CanceledAcquireCount()))
		send("clearherd_pool_wait_seconds_total", "Time that successful acquires waited for a connection.",
			prometheus.CounterValue, stat.EmptyAcquireWaitTime().Seconds())
	})
}
