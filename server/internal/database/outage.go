package database

import (
	"context"
	"errors"
	"io"
	"net"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

// Each is well below the phone's timeout for the request.
const (
	connectTimeout = 5 * time.Second
	// These are the longest waits for one of a pool's connections.
	requestAcquireTimeout = 5 * time.Second
	reportAcquireTimeout  = time.Minute
)

// IsUnavailable reports whether err means that PostgreSQL cannot be reached, or takes no writes for now.
func IsUnavailable(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		// PostgreSQL ends the connection after a fatal error, such as that of a shutdown.
		return pgError.SeverityUnlocalized == "FATAL" || pgError.SeverityUnlocalized == "PANIC" ||
			pgError.Code == pgerrcode.ReadOnlySQLTransaction ||
			// A standby cancels a query that delays its recovery.
			pgError.Code == pgerrcode.SerializationFailure ||
			// PgBouncer has lost its connection to PostgreSQL. Unlike PostgreSQL, it sends no unlocalized severity.
			(pgError.Code == pgerrcode.ProtocolViolation && pgError.SeverityUnlocalized == "")
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, context.DeadlineExceeded)
}

// acquireLimiter limits the wait for a connection. The pool has no such setting, but acquires with the context that
// its tracer returns.
type acquireLimiter struct{ timeout time.Duration }

type cancelContextKey struct{}

func (l acquireLimiter) TraceAcquireStart(ctx context.Context, _ *pgxpool.Pool, _ pgxpool.TraceAcquireStartData) context.Context {
	ctx, cancel := context.WithTimeout(ctx, l.timeout)
	return context.WithValue(ctx, cancelContextKey{}, cancel)
}

func (acquireLimiter) TraceAcquireEnd(ctx context.Context, _ *pgxpool.Pool, _ pgxpool.TraceAcquireEndData) {
	ctx.Value(cancelContextKey{}).(context.CancelFunc)()
}

// Every tracer must also have the two methods for queries.

func (acquireLimiter) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	return ctx
}

func (acquireLimiter) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}
