package database

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"

	"github.com/golang-migrate/migrate/v4"
	migratedatabase "github.com/golang-migrate/migrate/v4/database"
	"github.com/golang-migrate/migrate/v4/source"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"

	"clearherd/server/migrations"
)

// SchemaVersion is this release's last migration. It is not read from the database, which during an upgrade can be
// ahead of the fields that this instance returns.
var SchemaVersion = getLatestVersion(migrations.Files)

// Migrate brings the database to the schema in files, which has the layout of migrations.Files. It drops the definitions,
// runs the pending migrations and applies the definitions again. That is one transaction, so no running instance
// ever writes without the triggers. It changes nothing if the database is up to date.
func Migrate(ctx context.Context, connection *pgx.Conn, files fs.FS) error {
	currentDefinitions, err := readDefinitions(files)
	if err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, connection, func(tx pgx.Tx) error {
		// Several instances can start at once. The later ones wait here, and then find nothing to do.
		if _, err := tx.Exec(ctx, `
			SELECT pg_advisory_xact_lock(hashtextextended('migrate', 0));
			CREATE TABLE IF NOT EXISTS schema_migrations (version bigint PRIMARY KEY, dirty boolean NOT NULL);
			CREATE TABLE IF NOT EXISTS schema_definitions (checksum text NOT NULL, drop_statements text[] NOT NULL)`); err != nil {
			return fmt.Errorf("lock schema: %w", err)
		}
		isUpToDate, err := SelectValue[bool](ctx, tx, `
			SELECT EXISTS (SELECT FROM schema_migrations, schema_definitions WHERE version = $1 AND NOT dirty AND checksum = $2)`,
			getLatestVersion(files), currentDefinitions.checksum)
		if isUpToDate || err != nil {
			return err
		}
		if err := dropDefinitions(ctx, tx); err != nil {
			return err
		}
		if err := runMigrations(ctx, tx, files); err != nil {
			return err
		}
		return currentDefinitions.apply(ctx, tx)
	})
}

// getLatestVersion returns the highest number of a migration in files. Like golang-migrate, it ignores any other name.
func getLatestVersion(files fs.FS) int {
	// Glob fails only on a malformed pattern.
	fileNames, _ := fs.Glob(files, "*.sql")
	latestVersion := 0
	for _, fileName := range fileNames {
		if migration, err := source.Parse(fileName); err == nil {
			latestVersion = max(latestVersion, int(migration.Version))
		}
	}
	return latestVersion
}

func runMigrations(ctx context.Context, tx pgx.Tx, files fs.FS) error {
	sourceDriver, err := iofs.New(files, ".")
	if err != nil {
		return err
	}
	migrator, err := migrate.NewWithInstance("iofs", sourceDriver, "transaction", transactionDriver{ctx, tx})
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}

// transactionDriver runs golang-migrate inside the transaction of Migrate, which already holds the lock.
// The library's own PostgreSQL drivers commit after each migration.
type transactionDriver struct {
	ctx context.Context
	tx  pgx.Tx
}

func (d transactionDriver) Run(migration io.Reader) error {
	sql, err := io.ReadAll(migration)
	if err != nil {
		return err
	}
	if _, err := d.tx.Exec(d.ctx, string(sql)); err != nil {
		return fmt.Errorf("run migration: %w", err)
	}
	return nil
}

func (d transactionDriver) Version() (version int, isDirty bool, err error) {
	err = d.tx.QueryRow(d.ctx, `SELECT version, dirty FROM schema_migrations`).Scan(&version, &isDirty)
	if errors.Is(err, pgx.ErrNoRows) {
		return migratedatabase.NilVersion, false, nil
	}
	return version, isDirty, err
}

func (d transactionDriver) SetVersion(version int, isDirty bool) error {
	if _, err := d.tx.Exec(d.ctx, `DELETE FROM schema_migrations`); err != nil {
		return err
	}
	_, err := d.tx.Exec(d.ctx, `INSERT INTO schema_migrations (version, dirty) VALUES ($1, $2)`, version, isDirty)
	return err
}

func (transactionDriver) Lock() error   { return nil }
func (transactionDriver) Unlock() error { return nil }
func (transactionDriver) Close() error  { return nil }
func (transactionDriver) Drop() error   { return errors.ErrUnsupported }

func (transactionDriver) Open(string) (migratedatabase.Driver, error) {
	return nil, errors.ErrUnsupported
}
