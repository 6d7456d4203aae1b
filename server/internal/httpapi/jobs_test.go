package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/httpapi/apitest"
	"clearherd/server/internal/jobs"
)

func TestStartCreatesPartitionsFromTwoMonthsBackToTwoAhead(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Clock.Advance(365 * day)
	expected := []string{"2027_11", "2027_12", "2028_01", "2028_02", "2028_03"}

	stop, err := server.NewJobRunner().Start(t.Context())
	require.NoError(t, err)
	stop()

	actual, err := database.SelectValue[[]string](t.Context(), server.Pool, `
		SELECT array_agg(right(name, 7) ORDER BY name)
		FROM (SELECT inhrelid::regclass::text AS name FROM pg_inherits WHERE inhparent = 'track_points'::regclass) partitions
		WHERE name > 'track_points_2027_03'`)
	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestPartitionJobKeepsUploadsWorkingAsMonthsPass(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Clock.Advance(100 * day)

	server.RunJob(jobs.CreateTrackPartitions)

	assert.Equal(t, 1, server.UploadPoints(apitest.BuildPoint(server.Clock.Now(), 0, 0)).AcceptedCount)
}

func TestJobIsSkippedWhileAnotherInstanceRunsIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusCollected)
	server.Clock.Advance(2 * day)
	server.RunJob(jobs.EnqueueOverdueCases)
	release := server.LockTable("anomalies")
	firstRun := make(chan error, 1)
	go func() { firstRun <- server.NewJobRunner().RunJob(t.Context(), jobs.RunPendingChecks) }()
	server.WaitForBlockedTransactions(1)

	server.StartInstance().RunJob(jobs.RunPendingChecks)

	release()
	require.NoError(t, <-firstRun)
	assert.Equal(t, c.WriteCount+1, server.ReloadCase(c).WriteCount)
}

func TestJobReleasesItsLock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.RunChecks()

	assert.Zero(t, server.CountRows("pg_locks JOIN pg_database ON oid = database WHERE datname = current_database() AND locktype = 'advisory'"))
}

func TestJobAnnouncesTheCaseThatItChanged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusCollected)
	server.Clock.Advance(2 * day)
	server.RunJob(jobs.EnqueueOverdueCases)
	socket := server.StartInstance().Dispatcher.Subscribe()

	server.RunJob(jobs.RunPendingChecks)

	assert.Equal(t, c.ID, socket.ReadChangedCaseID())
}
