package photoqueue

import (
	"context"
	"fmt"
	"log/slog"
	"runtime"
	"runtime/debug"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"clearherd/server/internal/events"
	"clearherd/server/internal/photo"
)

const (
	// pollInterval is how soon an idle worker finds a retry, or a job that it was not woken for.
	pollInterval = 5 * time.Second
	// maxConcurrency leaves most of the pool to the requests.
	maxConcurrency = 4
	// While the server is busy, the worker pauses after each job. It then takes about 1/pauseFactor of one core, and no
	// load stops the queue.
	pauseFactor       = 5
	busyCheckInterval = 200 * time.Millisecond

	cleanupInterval = time.Hour
)

// Worker runs the jobs of one server instance, on the cores that the requests leave free.
type Worker struct {
	pool   *pgxpool.Pool
	store  photo.Store
	events *events.Hub
	logger *slog.Logger
	now    func() time.Time

	wakeups chan struct{}
}

// NewWorker returns a worker that does nothing until Run or RunNextJob is called.
func NewWorker(pool *pgxpool.Pool, store photo.Store, hub *events.Hub, logger *slog.Logger, now func() time.Time) *Worker {
	return &Worker{pool, store, hub, logger, now, make(chan struct{}, 1)}
}

// Wake tells an idle worker that a job has been committed. It never blocks.
func (w *Worker) Wake() {
	select {
	case w.wakeups <- struct{}{}:
	default:
	}
}

// Run runs jobs, and deletes the files of interrupted uploads, until ctx is cancelled.
func (w *Worker) Run(ctx context.Context) {
	// One core is left to the requests.
	concurrency := min(max(runtime.GOMAXPROCS(0)-1, 1), maxConcurrency)
	var loops sync.WaitGroup
	for range concurrency {
		loops.Go(func() { w.runJobs(ctx, concurrency) })
	}
	for ; ctx.Err() == nil; waitForSignal(ctx, nil, cleanupInterval) {
		if err := w.store.DeleteAbandonedFiles(time.Now()); err != nil {
			w.logger.ErrorContext(ctx, "photo cleanup failed", "error", err)
		}
	}
	loops.Wait()
}

// runJobs is one of concurrency loops, each of which runs one job at a time.
func (w *Worker) runJobs(ctx context.Context, concurrency int) {
	for ctx.Err() == nil {
		start := time.Now()
		hasRun, err := w.RunNextJob(ctx)
		if err != nil && ctx.Err() == nil {
			w.logger.ErrorContext(ctx, "photo job failed", "error", err)
		}
		if hasRun {
			w.pauseWhileBusy(ctx, concurrency, min(time.Duration(pauseFactor*concurrency)*time.Since(start), pollInterval))
		} else {
			waitForSignal(ctx, w.wakeups, pollInterval)
		}
	}
}

// pauseWhileBusy waits for up to maxPause while several requests are in progress. Each other loop holds at most one connection.
func (w *Worker) pauseWhileBusy(ctx context.Context, concurrency int, maxPause time.Duration) {
	deadline := time.Now().Add(maxPause)
	for ctx.Err() == nil && time.Now().Before(deadline) && int(w.pool.Stat().AcquiredConns()) > concurrency {
		waitForSignal(ctx, nil, busyCheckInterval)
	}
}

func waitForSignal(ctx context.Context, signal <-chan struct{}, timeout time.Duration) {
	select {
	case <-signal:
	case <-time.After(timeout):
	case <-ctx.Done():
	}
}

// RunNextJob runs one job, and reports whether one was due. A job that returns an error is retried later.
func (w *Worker) RunNextJob(ctx context.Context) (hasRun bool, err error) {
	claimed, err := claimJob(ctx, w.pool, w.now())
	if claimed == nil {
		return false, err
	}
	// A file that makes a decoder panic must not end the server, and again at each retry.
	defer func() {
		if value := recover(); value != nil {
			hasRun, err = true, fmt.Errorf("panic on photo %s: %v\n%s", claimed.ID, value, debug.Stack())
		}
	}()
	return true, w.runJob(ctx, *claimed)
}
