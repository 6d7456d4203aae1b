package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func TestSuspicionInTheReportOrTheInspectionListsTheCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	suspicion := apitest.Fields{"isEpidemicSuspected": true}
	expected := getCaseIDs(createCaseWith(server, suspicion), createInspectedCase(server, suspicion))
	createInspectedCase(server, nil)

	actual := listIDs(server.Dispatcher, "/cases?isEpidemicSuspected=true")

	assert.ElementsMatch(t, expected, actual)
}

func TestLateInspectionMakesNoCaseSuspected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Collector.MustSend(server.BuildInspection(server.CreateCase(api.CaseStatusDisposed)).With(apitest.Fields{"isEpidemicSuspected": true}))

	actual := getReport(server.CountySupervisor, todayQuery)

	assert.Zero(t, actual.EpidemicCaseCount)
}

func TestVehicleCaseShowsTheInspectionsSuspicion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createInspectedCase(server, apitest.Fields{"isEpidemicSuspected": true})

	actual := server.GetVehicle().CurrentCases[0]

	assert.True(t, actual.IsEpidemicSuspected)
}

func TestWithdrawnSuspicionIsKeptAsARevision(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := createCaseWith(server, apitest.Fields{"isEpidemicSuspected": true})

	edit := apitest.Patch("/cases", c.ID, apitest.Fields{"version": c.Version, "isEpidemicSuspected": false})
	actual := apitest.Decode[api.Case](server.Dispatcher.Send(edit)).Revisions[0]

	assert.Equal(t, map[string]any{"isEpidemicSuspected": true}, actual.PreviousValues)
	assert.Equal(t, map[string]any{"isEpidemicSuspected": false}, actual.NewValues)
}

func TestFollowUpKeepsTheInspectionsSuspicion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := server.MoveCase(createInspectedCase(server, apitest.Fields{"isEpidemicSuspected": true}), api.CaseStatusCancelled)

	actual := apitest.Decode[api.Case](server.Collector.Send(buildFollowUp(server, original)))

	assert.True(t, actual.Inspection.IsEpidemicSuspected)
}
