// Package database opens and migrates the PostgreSQL database.
package database

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"clearherd/server/migrations"
)

// DefaultPoolSize applies unless the URL has pool_max_conns. The default of pgx, one connection per core, leaves
// the cores idle while commits wait for the disk.
const DefaultPoolSize = 16

// sessionSettingsSQL runs on each new connection. PgBouncer refuses these settings as start-up parameters.
const sessionSettingsSQL = `
	SET timezone = 'UTC';
	-- JIT compilation takes longer than any query of this server runs.
	SET jit = off;
	-- An instance that freezes or loses its network in a transaction would keep its case locked for hours.
	SET idle_in_transaction_session_timeout = '1min'`

// Open connects to the database at url and brings its schema up to date.
func Open(ctx context.Context, url string) (*pgxpool.Pool, error) {
	config, err := parseConfig(url, requestAcquireTimeout)
	if err != nil {
		return nil, err
	}
	if !strings.Contains(url, "pool_max_conns") {
		config.MaxConns = DefaultPoolSize
	}
	if err := applySchema(ctx, config.ConnConfig); err != nil {
		return nil, fmt.Errorf("migrate database %q: %w", config.ConnConfig.Database, err)
	}
	return pgxpool.NewWithConfig(ctx, config)
}

// OpenForReports returns a pool whose callers queue for its poolSize connections. It changes nothing in the
// database and connects only when it is first used, so url can be that of a standby, also one that is down.
func OpenForReports(ctx context.Context, url string, poolSize int32) (*pgxpool.Pool, error) {
	config, err := parseConfig(url, reportAcquireTimeout)
	if err != nil {
		return nil, err
	}
	// url may have the sizes of the main pool.
	config.MaxConns, config.MinConns, config.MinIdleConns = poolSize, 0, 0
	return pgxpool.NewWithConfig(ctx, config)
}

func parseConfig(url string, acquireTimeout time.Duration) (*pgxpool.Config, error) {
	config, err := pgxpool.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	config.ConnConfig.AfterConnect = applySessionSettings
	// An attempt to connect outlives the request that began it, and holds one of the pool's slots.
	config.ConnConfig.ConnectTimeout = cmp.Or(config.ConnConfig.ConnectTimeout, connectTimeout)
	config.ConnConfig.Tracer = acquireLimiter{acquireTimeout}
	return config, nil
}

// applySessionSettings has a timeout of its own, because PgBouncer accepts a client before it has a connection for it.
func applySessionSettings(ctx context.Context, connection *pgconn.PgConn) error {
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	return connection.Exec(ctx, sessionSettingsSQL).Close()
}

func applySchema(ctx context.Context, config *pgx.ConnConfig) error {
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	return Migrate(ctx, connection, migrations.Files)
}
