package database_test

import (
	"io/fs"
	"net/url"
	"os"
	"path/filepath"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"clearherd/server/internal/database"
	"clearherd/server/internal/database/databasetest"
	"clearherd/server/migrations"
)

const (
	laterMigration   = "9000_later.up.sql"
	laterDefinitions = "definitions/99_later.sql"

	cancelledCaseSQL = `
		INSERT INTO regions (id, parent_id, level, code, name) VALUES
			('province', NULL, 'province', '42', 'Province'), ('county', 'province', 'county', '421182', 'County');
		INSERT INTO users (id, username, name, phone, password_hash, role, region_id)
		VALUES ('user', 'user', 'User', '13900000000', crypt('password', gen_salt('bf', 4)), 'dispatcher', 'county');
		INSERT INTO cases (id, case_no, county_id, region_id, lat, lng, reporter_name, reporter_phone, source_call_phone, source_call_at,
		                   species, reported_head, estimated_weight_kg, status, cancel_reason, created_by, created_at, updated_at)
		VALUES (gen_random_uuid(), '421182-20270110-001', 'county', 'county', 30, 115, 'Keeper', '13912345678', '13912345678', now(),
		        'pig', 2, 200, 'cancelled', 'Reported twice', 'user', now(), now())`
)

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

func connect(t *testing.T, address *url.URL) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), address.String())
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close(t.Context()) })
	return connection
}

// addFile returns the current schema with one more file.
func addFile(t *testing.T, name, content string) fs.FS {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, migrations.Files))
	require.NoError(t, os.WriteFile(filepath.Join(directory, name), []byte(content), 0o600))
	return os.DirFS(directory)
}

func selectText(t *testing.T, connection *pgx.Conn, expression string) string {
	t.Helper()
	text, err := database.SelectValue[string](t.Context(), connection, "SELECT coalesce(("+expression+")::text, '')")
	require.NoError(t, err)
	return text
}

func TestUnchangedDefinitionsAreNotAppliedAgain(t *testing.T) {
	t.Parallel()
	connection := connect(t, databasetest.Create(t))
	expected := selectText(t, connection, `'people'::regclass::oid`)

	require.NoError(t, database.Migrate(t.Context(), connection, migrations.Files))

	assert.Equal(t, expected, selectText(t, connection, `'people'::regclass::oid`))
}

func TestChangedDefinitionsAreAppliedWithoutAMigration(t *testing.T) {
	t.Parallel()
	connection := connect(t, databasetest.Create(t))

	require.NoError(t, database.Migrate(t.Context(), connection, addFile(t, laterDefinitions, `CREATE VIEW later AS SELECT 7;`)))

	assert.Equal(t, "7", selectText(t, connection, `TABLE later`))
}

func TestRemovedDefinitionIsDropped(t *testing.T) {
	t.Parallel()
	connection := connect(t, databasetest.Create(t))
	require.NoError(t, database.Migrate(t.Context(), connection, addFile(t, laterDefinitions, `CREATE VIEW later AS SELECT 7;`)))

	require.NoError(t, database.Migrate(t.Context(), connection, migrations.Files))

	assert.Empty(t, selectText(t, connection, `to_regclass('later')`))
}

func TestMigrationAltersAColumnThatAViewAndATriggerRead(t *testing.T) {
	t.Parallel()
	connection := connect(t, databasetest.Create(t))

	err := database.Migrate(t.Context(), connection, addFile(t, laterMigration, `ALTER TABLE cases ALTER reported_head TYPE bigint;`))

	assert.NoError(t, err)
}

func TestMigrationHasTheDerivedTablesRebuilt(t *testing.T) {
	t.Parallel()
	connection := connect(t, databasetest.Create(t))
	migration := cancelledCaseSQL + `; INSERT INTO stale_tables VALUES ('case_summaries'), ('closed_case_counts');`

	require.NoError(t, database.Migrate(t.Context(), connection, addFile(t, laterMigration, migration)))

	assert.Equal(t, "cancelled", selectText(t, connection, `SELECT status FROM case_summaries`))
	assert.Equal(t, "1", selectText(t, connection, `SELECT case_count FROM closed_case_counts`))
}

func TestFailedMigrationChangesNothing(t *testing.T) {
	t.Parallel()
	connection := connect(t, databasetest.Create(t))
	const schemaState = `SELECT (version, dirty, 'people'::regclass::oid) FROM schema_migrations`
	expected := selectText(t, connection, schemaState)

	require.Error(t, database.Migrate(t.Context(), connection, addFile(t, laterMigration, `SELECT 1 / 0;`)))

	assert.Equal(t, expected, selectText(t, connection, schemaState))
}

func TestEarlierReleaseRefusesALaterSchema(t *testing.T) {
	t.Parallel()
	connection := connect(t, databasetest.Create(t))
	require.NoError(t, database.Migrate(t.Context(), connection, addFile(t, laterMigration, `SELECT;`)))

	assert.ErrorContains(t, database.Migrate(t.Context(), connection, migrations.Files), "9000")
}

func TestSeveralInstancesMigrateAtOnce(t *testing.T) {
	t.Parallel()
	address := databasetest.CreateAtVersion(t, 7, "")
	var instances errgroup.Group

	for range 4 {
		connection := connect(t, address)
		instances.Go(func() error { return database.Migrate(t.Context(), connection, migrations.Files) })
	}

	assert.NoError(t, instances.Wait())
}
