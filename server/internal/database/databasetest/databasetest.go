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

// Open creates a database on the server in DATABASE_URL and drops it when the test ends.
func Open(t testing.TB) *pgxpool.Pool {
	t.Helper()
	name := "clearherd_test_" + strings.ToLower(rand.Text())
	runMaintenanceStatement(t, "CREATE DATABASE "+name+" ENCODING 'UTF8' TEMPLATE template0")
	t.Cleanup(func() { runMaintenanceStatement(t, "DROP DATABASE "+name+" WITH (FORCE)") })

	pool, err := database.Open(t.Context(), buildURL(t, name))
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
	connection, err := pgx.Connect(ctx, buildURL(t, "postgres"))
	if err != nil {
		t.Fatalf("start PostgreSQL or set DATABASE_URL: %v", err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, sql); err != nil {
		t.Fatal(err)
	}
}

func buildURL(t testing.TB, databaseName string) string {
	t.Helper()
	address, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432"))
	if err != nil {
		t.Fatalf("parse DATABASE_URL: %v", err)
	}
	address.Path = databaseName
	return address.String()
}
