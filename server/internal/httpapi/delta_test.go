package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func getDelta(t *testing.T, client *apitest.Client, cachedCopy api.Case) api.CaseDelta {
	deltas := apitest.Decode[api.CaseDeltaList](client.Send(apitest.BuildDeltaQuery(cachedCopy))).Items
	require.Len(t, deltas, 1)
	return deltas[0]
}

func TestDeltaOfANewTagHasOnlyThatTag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.AddEvidence(server.CreateCase(api.CaseStatusOnSite))
	tag := apitest.Decode[api.EarTag](server.Collector.Send(server.BuildEarTag(c)))

	actual := getDelta(t, server.Dispatcher, c)

	expected := api.CaseDelta{
		ID: c.ID, BaseWriteCount: c.WriteCount, WriteCount: c.WriteCount + 1, SchemaVersion: *c.SchemaVersion, EarTags: []api.EarTag{tag},
	}
	assert.Equal(t, expected, actual)
}

func TestDeltaHasAnEarlierTagThatWasVoided(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.InsertTags(server.CreateCase(api.CaseStatusOnSite), 3)
	voided := apitest.Decode[api.EarTag](server.Collector.Send(server.BuildVoiding("/eartags", c.EarTags[0].ID)))

	assert.Equal(t, []api.EarTag{voided}, getDelta(t, server.Dispatcher, c).EarTags)
}

func TestDeltaOfAMoveHasTheDetailsAndNoEarlierRecord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.AddEvidence(server.CreateCase(api.CaseStatusOnSite))
	server.MoveCase(c, api.CaseStatusCollected)

	actual := getDelta(t, server.Dispatcher, c)

	assert.Equal(t, api.CaseStatusCollected, actual.Details.Status)
	assert.Len(t, actual.Events, 1)
	assert.Empty(t, actual.EarTags)
}

func TestDeltaOfACancellationHasNoTag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.AddEvidence(server.CreateCase(api.CaseStatusOnSite))
	server.MoveCase(c, api.CaseStatusCancelled)

	assert.Empty(t, getDelta(t, server.Dispatcher, c).EarTags)
}

func TestDeltaOfATagThatRaisesAnAnomalyHasTheDetails(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusCollected)
	server.Collector.MustSend(server.BuildEarTag(c))

	assert.Equal(t, server.ReloadCase(c).Anomalies, getDelta(t, server.Dispatcher, c).Details.Anomalies)
}

func TestDeltaFromZeroHasRecordsFromBeforeTheMigration(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusCollected)
	server.ExecSQL(`ALTER TABLE ear_tags DISABLE TRIGGER stamp_update; UPDATE ear_tags SET case_write_count = 0`)

	assert.Equal(t, c.EarTags, getDelta(t, server.Dispatcher, api.Case{ID: c.ID}).EarTags)
}

func TestDeltaAfterARestoreHasOnlyTheNewRecord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.AddEvidence(server.CreateCase(api.CaseStatusOnSite))
	server = finishRestore(t, server)
	c = server.ReloadCase(c)
	server.Collector.MustSend(server.BuildEarTag(c))

	assert.Len(t, getDelta(t, server.Dispatcher, c).EarTags, 1)
}

func TestDeltasLeaveOutACaseOfAnotherCounty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.OtherDispatcher.Send(apitest.BuildDeltaQuery(server.CreateCase(api.CaseStatusNew)))

	assert.Empty(t, apitest.Decode[api.CaseDeltaList](response).Items)
}

func TestDeltasNeedAWriteCountForEachID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Dispatcher.Get(apitest.BuildDeltaQuery(server.CreateCase(api.CaseStatusNew)).Path + ",1").RequireInvalidField("writeCounts")
}

func TestOneEventHasTheDeltaOfAWholeBatch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)
	socket := server.StartInstance().Dispatcher.SubscribeToDeltas()

	server.Collector.MustSend(apitest.BuildCaseBatch(c, server.BuildEarTag(c), server.BuildEarTag(c)))

	assert.Equal(t, new(getDelta(t, server.Dispatcher, c)), socket.ReadCaseChange().CaseDelta)
}

func TestSessionGetsNoEventForTheCaseThatItsBatchReturns(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)
	server = server.StartInstance()
	socket := server.Collector.SubscribeToDeltas()

	server.Collector.MustSend(apitest.BuildCaseBatch(c, server.BuildEarTag(c)))
	laterCase := server.CreateCase(api.CaseStatusNew)

	assert.Equal(t, laterCase.ID, socket.ReadChangedCaseID())
}

func TestEventLeavesOutADeltaThatIsTooLarge(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.InsertTags(server.CreateCase(api.CaseStatusOnSite), 500)
	server.MoveCase(c, api.CaseStatusCancelled)
	socket := server.StartInstance().Dispatcher.SubscribeToDeltas()

	followUp := apitest.Decode[api.Case](server.Collector.Send(buildFollowUp(server, c)))

	expected := []api.LiveEvent{
		{Type: api.LiveEventTypeCaseChanged, CaseID: &c.ID}, {Type: api.LiveEventTypeCaseChanged, CaseID: &followUp.ID},
	}
	assert.ElementsMatch(t, expected, []api.LiveEvent{socket.ReadCaseChange(), socket.ReadCaseChange()})
}

func TestEventShowsAFlagOnlyToThoseWhoMaySeeIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)
	server = server.StartInstance()
	supervisorSocket, collectorSocket := server.CountySupervisor.SubscribeToDeltas(), server.Collector.SubscribeToDeltas()

	flagCase(server, c)

	assert.Len(t, supervisorSocket.ReadCaseChange().CaseDelta.Details.Anomalies, 1)
	assert.Empty(t, collectorSocket.ReadCaseChange().CaseDelta.Details.Anomalies)
}
