// Package database opens and migrates the PostgreSQL database.
package database

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"clearherd/server/migrations"
)

// DefaultPoolSize applies unless the URL has pool_max_conns. The default of pgx, one connection per core, leaves
// the cores idle while commits wait for the disk.
const DefaultPoolSize = 16

// Open connects to the database at url and brings its schema up to date.
func Open(ctx context.Context, url string) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	if !strings.Contains(url, "pool_max_conns") {
		config.MaxConns = DefaultPoolSize
	}
	config.ConnConfig.RuntimeParams["timezone"] = "UTC"
	// JIT compilation takes longer than any query of this server runs.
	config.ConnConfig.RuntimeParams["jit"] = "off"
	// An instance that freezes or loses its network in a transaction would keep its case locked for hours.
	config.ConnConfig.RuntimeParams["idle_in_transaction_session_timeout"] = "1min"
	// An attempt to connect outlives the request that began it, and holds one of the pool's slots.
	config.ConnConfig.ConnectTimeout = cmp.Or(config.ConnConfig.ConnectTimeout, acquireTimeout)
	config.ConnConfig.Tracer = acquireLimiter{}

	if err := applySchema(ctx, config.ConnConfig); err != nil {
		return nil, fmt.Errorf("migrate database %q: %w", config.ConnConfig.Database, err)
	}
	return pgxpool.NewWithConfig(ctx, config)
}

func applySchema(ctx context.Context, config *pgx.ConnConfig) error {
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	return Migrate(ctx, connection, migrations.Files)
}
