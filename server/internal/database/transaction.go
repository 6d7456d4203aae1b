package database

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"clearherd/server/internal/problem"
)

// RunInTransaction commits if run succeeds or returns a refusal with CommitsTransaction, and rolls back otherwise.
func RunInTransaction(ctx context.Context, pool *pgxpool.Pool, run func(tx pgx.Tx) error) error {
	var runError error
	if err := pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		if runError = run(tx); IsCommitted(runError) {
			return nil
		}
		return runError
	}); err != nil {
		return err
	}
	return runError
}

// IsCommitted reports whether RunInTransaction committed when it returned err.
func IsCommitted(err error) bool {
	refusal, isRefusal := errors.AsType[*problem.Error](err)
	return err == nil || (isRefusal && refusal.CommitsTransaction)
}
