package database

import (
	"context"
	"errors"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// Querier is a pool or a transaction.
type Querier interface {
	Exec(ctx context.Context, sql string, args ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, args ...any) pgx.Row
}

// SelectRows scans every row into a T, matching snake_case columns to its fields.
func SelectRows[T any](ctx context.Context, db Querier, sql string, args ...any) ([]T, error) {
	rows, err := db.Query(ctx, sql, args...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByName[T])
}

// SelectValue returns the single column of the first row, or pgx.ErrNoRows.
func SelectValue[T any](ctx context.Context, db Querier, sql string, args ...any) (T, error) {
	var value T
	err := db.QueryRow(ctx, sql, args...).Scan(&value)
	return value, err
}

// IsDuplicatePrimaryKey reports whether err is an insert of an id that already exists.
func IsDuplicatePrimaryKey(err error) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == pgerrcode.UniqueViolation && strings.HasSuffix(pgError.ConstraintName, "_pkey")
}

// IsUniqueViolation reports whether err is the refusal of a value that a unique index already has.
func IsUniqueViolation(err error) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == pgerrcode.UniqueViolation
}
