// Package databasetest gives each test a migrated database of its own, on the server in DATABASE_URL.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"log"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/database"
)

// These keep a package's tests near 30 connections on any number of cores. PostgreSQL allows 100 by default.
const (
	maxOpenDatabases   = 4
	maxPoolConnections = "5"
)

var (
	databaseSemaphore = make(chan struct{}, maxOpenDatabases)
	templateName      string
)

// RunTests is the body of TestMain in a package that calls Open. It migrates one template database,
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
	pool, err := openPool(context.Background(), templateName)
	if err != nil {
		// Unlike log.Fatal, a panic lets the template be dropped.
		log.Panic(err)
	}
	pool.Close()
	m.Run()
}

// Open creates a database and drops it when the test ends.
// Subtests that share the database must not call t.Parallel: they could wait for tests that wait here.
func Open(t testing.TB) *pgxpool.Pool {
	t.Helper()
	require.NotEmpty(t, templateName, "the package's TestMain must call databasetest.RunTests")
	databaseSemaphore <- struct{}{}
	t.Cleanup(func() { <-databaseSemaphore })

	name := generateName()
	require.NoError(t, createDatabase(name, templateName))
	t.Cleanup(func() { require.NoError(t, dropDatabase(name)) })
	pool, err := openPool(t.Context(), name)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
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
	address, err := buildURL("postgres")
	if err != nil {
		return err
	}
	// t.Context is already cancelled when a cleanup function runs.
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, address.String())
	if err != nil {
		return fmt.Errorf("start PostgreSQL or set DATABASE_URL: %w", err)
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, sql)
	return err
}

func openPool(ctx context.Context, name string) (*pgxpool.Pool, error) {
	address, err := buildURL(name)
	if err != nil {
		return nil, err
	}
	query := address.Query()
	query.Set("pool_max_conns", maxPoolConnections)
	query.Set("synchronous_commit", "off")
	address.RawQuery = query.Encode()
	return database.Open(ctx, address.String())
}

func buildURL(databaseName string) (*url.URL, error) {
	address, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432"))
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	address.Path = databaseName
	return address, nil
}
