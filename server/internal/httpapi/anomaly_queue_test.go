package httpapi_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func getQueue(supervisor *apitest.Client) api.AnomalyQueue {
	return apitest.Decode[api.AnomalyQueue](supervisor.Get("/anomalies/queue"))
}

func listQueuedCaseIDs(supervisor *apitest.Client) []uuid.UUID {
	return apitest.Map(getQueue(supervisor).Items, func(cause api.QueuedCause) uuid.UUID { return cause.Anomaly.CaseID })
}

func TestQueueHasOneItemForACause(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, second := receiveWrongLoad(server), receiveWrongLoad(server)
	shareCause(server, first, second)

	actual := getQueue(server.CountySupervisor)

	require.Len(t, actual.Items, 1)
	assert.Equal(t, 1, actual.TotalCount)
	assert.Equal(t, first.Anomalies[0].ID, actual.Items[0].Anomaly.ID)
	assert.Equal(t, []api.AnomalyType{api.AnomalyTypeWeightGap, api.AnomalyTypeHeadGap, api.AnomalyTypeTagMismatch}, actual.Items[0].Types)
	assert.Equal(t, 2, actual.Items[0].Head)
	assert.Equal(t, new(2), actual.Items[0].Anomaly.CauseCaseCount)
}

func TestQueueIsInTheOrderOfUrgencyAndThenOfAge(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	older := receiveWrongLoad(server)
	server.Clock.Advance(time.Hour)
	newer := receiveWrongLoad(server)
	flagged, onTheRoad := server.CreateCase(api.CaseStatusDisposed), server.CreateCase(api.CaseStatusCollected)
	flagCase(server, flagged)
	flagCase(server, onTheRoad)

	actual := listQueuedCaseIDs(server.CountySupervisor)

	assert.Equal(t, []uuid.UUID{onTheRoad.ID, flagged.ID, older.ID, newer.ID}, actual)
}

func TestLoadOfACancelledCaseIsNotAtAPlant(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.MoveCase(server.AddEvidence(server.CreateCase(api.CaseStatusOnSite)), api.CaseStatusCancelled)

	actual := getQueue(server.CountySupervisor).Items

	require.Len(t, actual, 1)
	assert.Equal(t, api.UrgencyNotAtPlant, actual[0].Urgency)
}

func TestQueueLeavesOutAFlagFromAHigherLevel(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	flagCaseAs(server.CitySupervisor, server.CreateCase(api.CaseStatusNew))

	assert.Empty(t, listQueuedCaseIDs(server.CountySupervisor))
	assert.Len(t, listQueuedCaseIDs(server.CitySupervisor), 1)
	assert.Len(t, listQueuedCaseIDs(server.ProvinceSupervisor), 1)
}

func TestQueueLeavesOutNotesResolvedAnomaliesAndOtherRegions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CitySupervisor.MustSend(buildResolution(flagCase(server, arriveFarFromThePin(server))))
	flagCase(server, server.CreateOtherCase())

	actual := getQueue(server.CitySupervisor)

	assert.Equal(t, api.AnomalyQueue{Items: []api.QueuedCause{}}, actual)
}

func TestQueueCountsTheCausesBeyondItsItems(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusNew)
	for range 31 {
		flagCase(server, c)
	}

	actual := getQueue(server.CountySupervisor)

	assert.Len(t, actual.Items, 30)
	assert.Equal(t, 31, actual.TotalCount)
}
