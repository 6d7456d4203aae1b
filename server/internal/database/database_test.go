package database_test

import (
	"testing"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/database"
	"clearherd/server/internal/database/databasetest"
)

func TestConnectionHasItsSettingsWithoutStartUpParameters(t *testing.T) {
	t.Parallel()
	pool := databasetest.OpenForReports(t, databasetest.Create(t))

	actual, err := database.SelectValue[map[string]string](t.Context(), pool, `
		SELECT json_object_agg(name, setting) FROM pg_settings WHERE source = 'session'`)

	require.NoError(t, err)
	assert.Equal(t, map[string]string{"TimeZone": "UTC", "jit": "off", "idle_in_transaction_session_timeout": "60000"}, actual)
}

func TestErrorsOfAStandbyAndOfPgBouncerAreOutages(t *testing.T) {
	t.Parallel()
	recoveryConflict := &pgconn.PgError{Severity: "ERROR", SeverityUnlocalized: "ERROR", Code: pgerrcode.SerializationFailure}
	lostServerConnection := &pgconn.PgError{Severity: "FATAL", Code: pgerrcode.ProtocolViolation}

	assert.True(t, database.IsUnavailable(recoveryConflict))
	assert.True(t, database.IsUnavailable(lostServerConnection))
}
