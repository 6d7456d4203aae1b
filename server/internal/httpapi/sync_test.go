package httpapi_test

import (
	"context"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func getSyncCursor(server *apitest.Server) string {
	return apitest.Decode[api.CaseList](server.Dispatcher.Get("/cases")).SyncCursor
}

func TestSinceReturnsOnlyTheCaseWhoseRecordWasWritten(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	written := server.CreateCase(api.CaseStatusOnSite)
	server.CreateCase(api.CaseStatusOnSite)
	cursor := getSyncCursor(server)

	server.Collector.MustSend(server.BuildEarTag(written))

	assert.Equal(t, getCaseIDs(written), listIDs(server.Dispatcher, "/cases?since="+cursor))
}

func TestSinceReturnsAWriteThatStartedBeforeAPollAndCommittedAfterIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	slowCase := server.CreateCase(api.CaseStatusOnSite)
	release := server.LockTable("ear_tags")
	slowWrite := server.Collector.StartSending(server.BuildEarTag(slowCase))
	server.WaitForBlockedTransactions(1)
	server.CreateCase(api.CaseStatusNew)
	cursor := getSyncCursor(server)

	release()
	(<-slowWrite).RequireSuccess()

	assert.Contains(t, listIDs(server.Dispatcher, "/cases?since="+cursor), slowCase.ID.String())
}

func TestCursorFromBeforeARestoreSkipsNoCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusNew)

	for _, cursor := range []string{"900000000000_1700000000", "900000000000"} {
		assert.Equal(t, getCaseIDs(c), listIDs(server.Dispatcher, "/cases?since="+cursor), cursor)
	}
}

func TestCaseRestoredFromAnOlderClusterIsNotRepeatedInEveryPoll(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusNew)
	server.ExecSQL(`UPDATE cases SET write_transaction_id = '900000000000'`)
	cursor := getSyncCursor(server)

	assert.Empty(t, listIDs(server.Dispatcher, "/cases?since="+cursor))
}

func TestTransactionThatIsLeftOpenMakesSinceRepeatNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	openTransaction, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, openTransaction.Rollback(context.Background())) })
	_, err = openTransaction.Exec(t.Context(), `SELECT pg_current_xact_id()`)
	require.NoError(t, err)
	server.CreateCase(api.CaseStatusNew)

	assert.Empty(t, listIDs(server.Dispatcher, "/cases?since="+getSyncCursor(server)))
}

// After a crash PostgreSQL can reuse the id of a transaction that it rolled back.
func TestCursorDoesNotPassTheIDOfARefusedWrite(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusNew)
	expected, _, _ := strings.Cut(getSyncCursor(server), "_")

	server.Dispatcher.Send(server.BuildTransition(c, api.CaseStatusDelivered)).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeInvalidTransition)

	actual, _, _ := strings.Cut(getSyncCursor(server), "_")
	assert.Equal(t, expected, actual)
}

func TestBriefListHasOnlyTheWriteCountOfEachCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)
	server.CreateOtherCase()

	actual := apitest.Decode[api.CaseList](server.Dispatcher.Get("/cases?isBrief=true"))

	assert.Equal(t, []api.CaseStamp{{ID: c.ID, WriteCount: c.WriteCount}}, actual.Stamps)
	assert.Empty(t, actual.Items)
}
