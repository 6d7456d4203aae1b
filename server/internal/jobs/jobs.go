// Package jobs runs the scheduled work. Every server instance has the same schedule, and an advisory lock
// lets only one of them run a job at a time.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/robfig/cron/v3"

	"clearherd/server/internal/auth"
	"clearherd/server/internal/database"
	"clearherd/server/internal/events"
	"clearherd/server/internal/idempotency"
	"clearherd/server/internal/tracking"
	"clearherd/server/internal/verification"
)

// Job is one kind of scheduled work. Running it again changes nothing.
type Job struct {
	name     string
	interval time.Duration
	run      runFunc
}

// runFunc returns the cases that it changed, also when it failed on others.
type runFunc func(ctx context.Context, connection *pgx.Conn, now time.Time) (changedCaseIDs []uuid.UUID, err error)

// The jobs.
var (
	CreateTrackPartitions = Job{"create track partitions", time.Hour, createTrackPartitions}
	DeleteExpiredRows     = Job{"delete expired rows", time.Hour, deleteExpiredRows}
	EnqueueOverdueCases   = Job{"enqueue overdue cases", time.Minute, enqueueOverdueCases}
	RunPendingChecks      = Job{"run pending checks", time.Second, runPendingChecks}
)

// Runner runs jobs for one server instance.
type Runner struct {
	Pool   *pgxpool.Pool
	Events *events.Hub
	Logger *slog.Logger
	Now    func() time.Time
}

// Start creates the track partitions, which uploads need at once, and schedules every job.
// The returned function ends the schedule and waits for the jobs that are running.
func (r Runner) Start(ctx context.Context) (stop func(), err error) {
	if err := tracking.CreatePartitions(ctx, r.Pool, r.Now()); err != nil {
		return nil, err
	}
	scheduler := cron.New(cron.WithChain(cron.Recover(cron.DefaultLogger)))
	for _, job := range []Job{CreateTrackPartitions, DeleteExpiredRows, EnqueueOverdueCases, RunPendingChecks} {
		scheduler.Schedule(cron.Every(job.interval), cron.FuncJob(func() {
			if err := r.RunJob(ctx, job); err != nil && ctx.Err() == nil {
				r.Logger.ErrorContext(ctx, "job failed", "job", job.name, "error", err)
			}
		}))
	}
	scheduler.Start()
	return func() { <-scheduler.Stop().Done() }, nil
}

// RunJob runs job once and announces the cases that it changed. It does nothing if job is already running anywhere.
func (r Runner) RunJob(ctx context.Context, job Job) error {
	var changedCaseIDs []uuid.UUID
	err := r.Pool.AcquireFunc(ctx, func(connection *pgxpool.Conn) error {
		isLocked, err := database.SelectValue[bool](ctx, connection, `SELECT pg_try_advisory_lock(hashtextextended($1, 0))`, job.name)
		if !isLocked {
			return err
		}
		// The lock belongs to the connection, so that the job can commit case by case. It ends if the instance dies.
		defer func() {
			if _, err := connection.Exec(ctx, `SELECT pg_advisory_unlock_all()`); err != nil {
				_ = connection.Conn().Close(ctx)
			}
		}()
		changedCaseIDs, err = job.run(ctx, connection.Conn(), r.Now())
		return err
	})
	r.Events.PublishCaseChanges(ctx, changedCaseIDs)
	return err
}

func createTrackPartitions(ctx context.Context, connection *pgx.Conn, now time.Time) ([]uuid.UUID, error) {
	return nil, tracking.CreatePartitions(ctx, connection, now)
}

func deleteExpiredRows(ctx context.Context, connection *pgx.Conn, now time.Time) ([]uuid.UUID, error) {
	return nil, errors.Join(auth.DeleteExpired(ctx, connection, now), idempotency.DeleteExpired(ctx, connection, now))
}

func enqueueOverdueCases(ctx context.Context, connection *pgx.Conn, now time.Time) ([]uuid.UUID, error) {
	return nil, verification.EnqueueOverdueCases(ctx, connection, now)
}

// runPendingChecks checks each case in a transaction of its own, so that a failure on one case does not stop the others.
func runPendingChecks(ctx context.Context, connection *pgx.Conn, now time.Time) (changedCaseIDs []uuid.UUID, err error) {
	caseIDs, err := verification.ClaimDueCases(ctx, connection, now)
	if err != nil {
		return nil, err
	}
	var caseErrors []error
	for _, caseID := range caseIDs {
		isChanged, err := checkCase(ctx, connection, caseID, now)
		if isChanged {
			changedCaseIDs = append(changedCaseIDs, caseID)
		}
		caseErrors = append(caseErrors, err)
	}
	return changedCaseIDs, errors.Join(caseErrors...)
}

func checkCase(ctx context.Context, connection *pgx.Conn, caseID uuid.UUID, now time.Time) (isChanged bool, err error) {
	// A panic would otherwise end the run at this case, and again at each retry.
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic on case %s: %v\n%s", caseID, value, debug.Stack())
		}
	}()
	err = pgx.BeginFunc(ctx, connection, func(tx pgx.Tx) (err error) {
		isChanged, err = verification.CheckCase(ctx, tx, caseID, now)
		return err
	})
	return isChanged, err
}
