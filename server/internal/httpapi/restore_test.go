package httpapi_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
	"clearherd/server/internal/restore"
)

// finishRestore returns the server with clients that have yet to sign in.
func finishRestore(t *testing.T, server *apitest.Server) *apitest.Server {
	t.Helper()
	_, err := restore.Finish(t.Context(), server.Pool, server.Clock.Now())
	require.NoError(t, err)
	return server.StartInstance()
}

func getEpoch(server *apitest.Server) int64 {
	return *apitest.Decode[api.Session](server.SignIn("collector", apitest.Password)).Epoch
}

func isRefusedAfterRestore(client *apitest.Client) bool {
	return client.Get("/cases").RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthenticated).IsAfterRestore
}

// runTwoRestores calls use on a new database, and then on two restores of that database's first state, a minute apart.
func runTwoRestores(t *testing.T, use func(*apitest.Server)) {
	for restoreCount, name := range []string{"before the restore", "after the first restore", "after the second restore"} {
		t.Run(name, func(t *testing.T) {
			server := apitest.NewServer(t)
			server.Clock.Advance(time.Duration(restoreCount) * time.Minute)
			if restoreCount > 0 {
				server = finishRestore(t, server)
			}
			use(server)
		})
	}
}

func TestEachRestoreOfOneBackupHasItsOwnEpoch(t *testing.T) {
	t.Parallel()
	var actual []int64

	runTwoRestores(t, func(server *apitest.Server) { actual = append(actual, getEpoch(server)) })

	assert.Zero(t, actual[0])
	assert.IsIncreasing(t, actual)
}

func TestNoRestoreOfOneBackupIssuesACaseNumberAgain(t *testing.T) {
	t.Parallel()
	var actual []string

	runTwoRestores(t, func(server *apitest.Server) {
		for _, age := range []time.Duration{0, 0, day, 30 * day} {
			actual = append(actual, createCaseWith(server, apitest.Fields{"createdAt": server.Clock.Now().Add(-age)}).CaseNo)
		}
	})

	assert.ElementsMatch(t, slices.Compact(slices.Sorted(slices.Values(actual))), actual)
}

func TestRestoreMovesTheNumbersOfADayThatTheBackupHas(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusNew)

	actual := finishRestore(t, server).CreateCase(api.CaseStatusNew)

	assert.Equal(t, "421182-20270110-360001", actual.CaseNo)
}

func TestDayAfterARestoreIsNumberedFromOne(t *testing.T) {
	t.Parallel()
	server := finishRestore(t, apitest.NewServer(t))
	server.Clock.Advance(day)

	assert.Equal(t, "421182-20270111-001", server.CreateCase(api.CaseStatusNew).CaseNo)
}

func TestTokenFromBeforeARestoreIsRefusedAsSuch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Collector.GetToken()

	finishRestore(t, server)

	assert.True(t, isRefusedAfterRestore(server.Collector))
}

func TestTokenWithoutAnEpochIsFromBeforeTheFirstRestore(t *testing.T) {
	t.Parallel()
	server, stored := upgradeFromVersion7(t)

	finishRestore(t, server)

	assert.True(t, isRefusedAfterRestore(server.NewClientWithToken(stored.Token)))
}

func TestOtherRefusedTokensAreNotBlamedOnARestore(t *testing.T) {
	t.Parallel()
	server := finishRestore(t, apitest.NewServer(t))
	server.Collector.MustSend(apitest.Post("/auth/logout", nil))

	assert.False(t, isRefusedAfterRestore(server.Collector), "signed out")
	assert.False(t, isRefusedAfterRestore(server.NewClientWithToken("not-a-token")), "malformed")
}

func TestCursorFromBeforeARestoreIntoTheSameClusterSelectsEveryCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusNew)
	cursor := getSyncCursor(server)

	server = finishRestore(t, server)

	assert.Equal(t, getCaseIDs(c), listIDs(server.Dispatcher, "/cases?since="+cursor))
}

func TestRestoredCaseIsNewerThanAnyCopyFromBeforeTheRestore(t *testing.T) {
	t.Parallel()
	server := finishRestore(t, apitest.NewServer(t))
	lostCopy := server.CreateCase(api.CaseStatusDisposed)
	server.ExecSQL(`UPDATE cases SET write_count = 1; UPDATE database_epoch SET epoch = 0`)
	server.Clock.Advance(time.Minute)

	actual := finishRestore(t, server).ReloadCase(lostCopy)

	assert.Greater(t, actual.WriteCount, lostCopy.WriteCount)
}

func TestRestoreForgetsTransactionIDsThatItsClusterHasNotReached(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusNew)
	server.ExecSQL(`UPDATE cases SET write_transaction_id = '900000000000'`)

	finishRestore(t, server)

	assert.Zero(t, server.CountRows(`cases WHERE write_transaction_id >= pg_current_xact_id()`))
}

func TestFinishRestoreCommand(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	process := deployment.StartProcess(t)
	process.Collector.GetToken()

	t.Run("is not run by a misspelling", func(t *testing.T) {
		output, err := deployment.RunCommand(t, "finish-restor")

		assert.Error(t, err)
		assert.Contains(t, output, `unknown command "finish-restor"`)
	})
	t.Run("ends the sessions of the earlier epoch", func(t *testing.T) {
		output, err := deployment.RunCommand(t, "finish-restore")

		require.NoError(t, err, output)
		assert.True(t, isRefusedAfterRestore(process.Collector))
	})
}
