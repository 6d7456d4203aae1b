// Package database opens and migrates the PostgreSQL database.
package database

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"clearherd/server/migrations"
)

// DefaultPoolSize applies unless the URL has pool_max_conns. The default of pgx, one connection per core, leaves
// the cores idle while commits wait for the disk.
const DefaultPoolSize = 16

// Open connects to the database at url and applies the pending migrations.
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

	if err := applyMigrations(config.ConnConfig); err != nil {
		return nil, fmt.Errorf("migrate database %q: %w", config.ConnConfig.Database, err)
	}
	return pgxpool.NewWithConfig(ctx, config)
}

func applyMigrations(config *pgx.ConnConfig) error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDB(*config), &migratepgx.Config{})
	if err != nil {
		return err
	}
	defer driver.Close()

	migrator, err := migrate.NewWithInstance("iofs", source, "pgx", driver)
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}
