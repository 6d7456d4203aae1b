// Package databasetest gives each test a migrated database of its own, on the server in DATABASE_URL.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"log"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/database"
	"clearherd/server/migrations"
)

// These keep a package's tests near 30 connections on any number of cores. PostgreSQL allows 100 by default.
const (
	maxOpenDatabases   = 4
	maxPoolConnections = "5"
	reportPoolSize     = 2
)

var (
	databaseSemaphore = make(chan struct{}, maxOpenDatabases)
	templateName      string
)

// RunTests is the body of TestMain in a package that calls Create. It migrates one template database,
// because copying that is several times faster than migrating for each test.
func RunTests(m *testing.M) {
	templateName = generateName()
	if err := createDatabase(templateName, "template0"); err != nil {
		log.Fatal(err)
	}
	defer func() {
		if err := dropDatabase(templateName); err != nil {
			log.Fatal(err)
		}
	}()
	pool, err := openPool(context.Background(), *BuildURL(templateName))
	if err != nil {
		// Unlike log.Fatal, a panic lets the template be dropped.
		log.Panic(err)
	}
	pool.Close()
	m.Run()
}

// Create returns the URL of a new database, and drops it when the test ends.
// Subtests that share the database must not call t.Parallel: they could wait for tests that wait here.
func Create(t testing.TB) *url.URL {
	t.Helper()
	require.NotEmpty(t, templateName, "the package's TestMain must call databasetest.RunTests")
	return createFromTemplate(t, templateName)
}

// CreateAtVersion is Create for a database that has only the migrations up to version, as an earlier release left it.
// It then runs dataSQL.
func CreateAtVersion(t testing.TB, version int, dataSQL string) *url.URL {
	t.Helper()
	address := createFromTemplate(t, "template0")
	connection, err := pgx.Connect(t.Context(), address.String())
	require.NoError(t, err)
	defer connection.Close(t.Context())
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)

	script := fmt.Sprintf("CREATE TABLE schema_migrations AS SELECT %d::bigint AS version, false AS dirty;\n", version)
	for _, fileName := range fileNames[:version] {
		migration, err := migrations.Files.ReadFile(fileName)
		require.NoError(t, err)
		script += string(migration)
	}
	_, err = connection.Exec(t.Context(), script+dataSQL)
	require.NoError(t, err)
	return address
}

func createFromTemplate(t testing.TB, template string) *url.URL {
	t.Helper()
	databaseSemaphore <- struct{}{}
	t.Cleanup(func() { <-databaseSemaphore })

	name := generateName()
	require.NoError(t, createDatabase(name, template))
	t.Cleanup(func() { require.NoError(t, dropDatabase(name)) })
	return BuildURL(name)
}

// CreateIfMissing returns the URL of the database with name, which outlasts the test.
func CreateIfMissing(t testing.TB, name string) *url.URL {
	t.Helper()
	err := createDatabase(name, templateName)
	if pgError, ok := errors.AsType[*pgconn.PgError](err); !ok || pgError.Code != pgerrcode.DuplicateDatabase {
		require.NoError(t, err)
	}
	return BuildURL(name)
}

// Open returns a small pool whose commits do not wait for the disk, and closes it when the test ends.
func Open(t testing.TB, address *url.URL) *pgxpool.Pool {
	t.Helper()
	pool, err := openPool(t.Context(), *address)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

// OpenForReports returns a pool for reports, and closes it when the test ends.
func OpenForReports(t testing.TB, address *url.URL) *pgxpool.Pool {
	t.Helper()
	pool, err := database.OpenForReports(t.Context(), address.String(), reportPoolSize)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

// RefuseConnections has PostgreSQL answer each new connection to the pool's database with a fatal error, as it does
// while it starts up or has no free slot, and closes the pool's open ones.
func RefuseConnections(t testing.TB, pool *pgxpool.Pool) {
	t.Helper()
	require.NoError(t, runMaintenanceStatement("ALTER DATABASE "+pool.Config().ConnConfig.Database+" ALLOW_CONNECTIONS false"))
	pool.Reset()
}

func generateName() string {
	return "clearherd_test_" + strings.ToLower(rand.Text())
}

func createDatabase(name, template string) error {
	return runMaintenanceStatement("CREATE DATABASE " + name + " ENCODING 'UTF8' TEMPLATE " + template)
}

func dropDatabase(name string) error {
	return runMaintenanceStatement("DROP DATABASE " + name + " WITH (FORCE)")
}

func runMaintenanceStatement(sql string) error {
	// t.Context is already cancelled when a cleanup function runs.
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, BuildURL("postgres").String())
	if err != nil {
		return fmt.Errorf("start PostgreSQL or set DATABASE_URL: %w", err)
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, sql)
	return err
}

func openPool(ctx context.Context, address url.URL) (*pgxpool.Pool, error) {
	query := address.Query()
	query.Set("pool_max_conns", maxPoolConnections)
	query.Set("synchronous_commit", "off")
	address.RawQuery = query.Encode()
	return database.Open(ctx, address.String())
}

// BuildURL returns the URL of the database with databaseName, which need not exist.
func BuildURL(databaseName string) *url.URL {
	address, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432"))
	if err != nil {
		log.Fatalf("parse DATABASE_URL: %v", err)
	}
	address.Path = databaseName
	return address
}
