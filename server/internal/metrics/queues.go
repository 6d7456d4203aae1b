package metrics

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"

	"clearherd/server/internal/database"
)

// queueReadTimeout is well below Prometheus's default timeout for a scrape.
const queueReadTimeout = 2 * time.Second

const queueLengthsSQL = `
	SELECT 'photo_checks' AS name, count(*) AS length FROM photo_jobs WHERE checked_case_id IS NOT NULL
	UNION ALL SELECT 'photo_backfill', count(*) FROM photo_jobs WHERE checked_case_id IS NULL
	UNION ALL SELECT 'case_checks', count(*) FROM pending_checks
	UNION ALL SELECT 'track_checks', count(*) FROM unchecked_track_ranges`

var queueLength = prometheus.NewDesc("clearherd_job_queue_length", "Unfinished jobs of the whole deployment.", []string{"queue"}, nil)

// queueCollector counts the rows of the job queues at each scrape.
type queueCollector struct{ pool *pgxpool.Pool }

func (queueCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- queueLength
}

func (c queueCollector) Collect(metrics chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), queueReadTimeout)
	defer cancel()
	queues, err := database.SelectRows[struct {
		Name   string
		Length int
	}](ctx, c.pool, queueLengthsSQL)
	if err != nil {
		metrics <- prometheus.NewInvalidMetric(queueLength, err)
	}
	for _, queue := range queues {
		metrics <- prometheus.MustNewConstMetric(queueLength, prometheus.GaugeValue, float64(queue.Length), queue.Name)
	}
}
