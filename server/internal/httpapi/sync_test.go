package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

// waitForEmptySync returns a cursor that repeats no case. An older transaction in any database delays one.
func waitForEmptySync(server *apitest.Server) (cursor string) {
	server.WaitUntil("a poll returns no case", func() bool {
		cursor = apitest.Decode[api.CaseList](server.Dispatcher.Get("/cases")).SyncCursor
		return len(listIDs(server.Dispatcher, "/cases?since="+cursor)) == 0
	})
	return cursor
}

func TestSinceReturnsOnlyTheCaseWhoseRecordWasWritten(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	written := server.CreateCase(api.CaseStatusOnSite)
	server.CreateCase(api.CaseStatusOnSite)
	cursor := waitForEmptySync(server)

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
	cursor := apitest.Decode[api.CaseList](server.Dispatcher.Get("/cases")).SyncCursor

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
	cursor := apitest.Decode[api.CaseList](server.Dispatcher.Get("/cases")).SyncCursor

	assert.Empty(t, listIDs(server.Dispatcher, "/cases?since="+cursor))
}
