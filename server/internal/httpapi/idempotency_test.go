package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func withKey(request apitest.Request, key string) apitest.Request {
	return request.WithHeader("Idempotency-Key", key)
}

func TestReplayedWriteReturnsTheFirstResponseAndStoresNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusAssigned)
	writes := map[string]apitest.Request{
		"cases":         server.BuildCase(),
		"case_events":   server.BuildTransition(c, api.CaseStatusOnSite),
		"inspections":   server.BuildInspection(c),
		"photos":        server.BuildPhoto(c, api.PhotoKindSite),
		"disinfections": server.BuildDisinfection(c),
	}

	for table, write := range writes {
		expected := server.Collector.MustSend(withKey(write, table))
		expectedRowCount := server.CountRows(table)

		actual := server.Collector.Send(withKey(write, table))

		assert.Equal(t, expected.Status, actual.Status, table)
		assert.JSONEq(t, string(expected.Body), string(actual.Body), table)
		assert.Equal(t, expectedRowCount, server.CountRows(table), table)
	}
}

func TestReplayIsAnsweredBeforeTheVersionCheck(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusAssigned)
	arrival := withKey(server.BuildTransition(c, api.CaseStatusOnSite), "arrival")
	expected := apitest.Decode[api.Case](server.Collector.Send(arrival))
	server.MoveCase(expected, api.CaseStatusCancelled)

	actual := apitest.Decode[api.Case](server.Collector.Send(arrival))

	assert.Equal(t, expected, actual)
}

func TestReplayThatOvertakesItsFirstAttemptWaitsForIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	creation := withKey(server.BuildCase(), "creation")
	release := server.LockTable("cases")
	firstAttempt, replay := server.Dispatcher.StartSending(creation), server.Dispatcher.StartSending(creation)
	server.WaitForBlockedTransactions(2)

	release()

	assert.Equal(t, apitest.Decode[api.Case](<-firstAttempt), apitest.Decode[api.Case](<-replay))
	assert.Equal(t, 1, server.CountRows("cases"))
}

func TestRefusedTagCanBeCorrectedUnderTheSameKey(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Collector.MustSend(buildSharedTag(server, server.CreateCase(api.CaseStatusOnSite)))
	scan := withKey(buildSharedTag(server, server.CreateCase(api.CaseStatusOnSite)), "scan")
	server.Collector.Send(scan).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeTagDuplicate)

	actual := apitest.Decode[api.EarTag](server.Collector.Send(scan.With(apitest.Fields{"tagNo": "142118200012346"})))

	assert.Equal(t, "142118200012346", actual.TagNo)
}

func TestIdempotencyKeyBelongsToOneUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Dispatcher.MustSend(withKey(server.BuildCase(), "creation"))

	actual := apitest.Decode[api.Case](server.Collector.Send(withKey(server.BuildCase(), "creation")))

	assert.Equal(t, "collector", actual.CreatedBy)
}

func TestIdempotencyKeyOfAnotherRouteIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := apitest.Decode[api.Case](server.Dispatcher.Send(withKey(server.BuildCase(), "key")))

	server.Dispatcher.Send(withKey(server.BuildTransition(c, api.CaseStatusAssigned), "key")).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeIdempotencyKeyReused)
}

func TestIdempotencyKeyWithAnotherFieldValueIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	creation := withKey(server.BuildCase(), "creation")
	server.Dispatcher.MustSend(creation)

	server.Dispatcher.Send(creation.With(apitest.Fields{"reportedHead": 2})).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeIdempotencyKeyReused)
}

func TestIdempotencyKeyWithAnotherFileIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	upload := withKey(server.BuildPhoto(server.CreateCase(api.CaseStatusOnSite), api.PhotoKindSite), "upload")
	server.Collector.MustSend(upload)

	server.Collector.Send(upload.With(apitest.Fields{"file": encodePNG(t, 8, 8)})).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeIdempotencyKeyReused)
}

func TestReplayMatchesInAnyKeyOrderAndSpacing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	edit := withKey(apitest.Patch("/cases", server.CreateCase(api.CaseStatusNew).ID, nil), "edit")
	edit.Body = []byte(`{"version":1,"estimatedWeightKg":40}`)
	expected := server.Dispatcher.MustSend(edit)

	edit.Body = []byte(`{ "estimatedWeightKg": 40.0, "version": 1 }`)
	actual := server.Dispatcher.Send(edit)

	assert.Equal(t, expected.Body, actual.Body)
}

func TestKeyStoredWithoutAHashMatchesAnyBody(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := server.Dispatcher.MustSend(withKey(server.BuildCase(), "creation"))
	server.ExecSQL(`UPDATE idempotency_keys SET body_hash = NULL`)

	actual := server.Dispatcher.Send(withKey(server.BuildCase(), "creation"))

	assert.Equal(t, expected.Body, actual.Body)
}
