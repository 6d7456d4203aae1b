// Package databasetest gives each test a migrated database of its own.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"clearherd/server/internal/database"
)

// These keep a package's tests near 30 connections on any number of cores. PostgreSQL allows 100 by default.
const (
	maxOpenDatabases   = 4
	maxPoolConnections = "5"
)

var databaseSemaphore = make(chan struct{}, maxOpenDatabases)

// Open creates a database on the server in DATABASE_URL and drops it when the test ends.
// Subtests that share the database must not call t.Parallel: they could wait for tests that wait here.
func Open(t testing.TB) *pgxpool.Pool {
	t.Helper()
	databaseSemaphore <- struct{}{}
	t.Cleanup(func() { <-databaseSemaphore })

	name := "clearherd_test_" + strings.ToLower(rand.Text())
	runMaintenanceStatement(t, "CREATE DATABASE "+name+" ENCODING 'UTF8' TEMPLATE template0")
	t.Cleanup(func() { runMaintenanceStatement(t, "DROP DATABASE "+name+" WITH (FORCE)") })

	address := buildURL(t, name)
	query := address.Query()
	query.Set("pool_max_conns", maxPoolConnections)
	query.Set("synchronous_commit", "off")
	address.RawQuery = query.Encode()
	pool, err := database.Open(t.Context(), address.String())
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(pool.Close)
	return pool
}

func runMaintenanceStatement(t testing.TB, sql string) {
	t.Helper()
	// t.Context is already cancelled when a cleanup function runs.
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, buildURL(t, "postgres").String())
	if err != nil {
		t.Fatalf("start PostgreSQL or set DATABASE_URL: %v", err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, sql); err != nil {
		t.Fatal(err)
	}
}

func buildURL(t testing.TB, databaseName string) *url.URL {
	t.Helper()
	address, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432"))
	if err != nil {
		t.Fatalf("parse DATABASE_URL: %v", err)
	}
	address.Path = databaseName
	return address
}
