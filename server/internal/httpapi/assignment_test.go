package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func TestAssignmentRefusesStaffAndVehiclesThatCannotServeTheCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecSQL(`UPDATE users SET active = false WHERE id = 'second-collector'`)
	server.ExecSQL(`UPDATE vehicles SET active = false WHERE id = 'second-vehicle'`)
	assignment := server.BuildTransition(server.CreateCase(api.CaseStatusNew), api.CaseStatusAssigned)
	refusedValues := map[string][]any{
		"collectorId": {nil, "other-collector", "second-collector", "dispatcher"},
		"vehicleId":   {nil, "other-vehicle", "second-vehicle"},
		"plantId":     {"other-plant"},
	}

	for field, values := range refusedValues {
		for _, value := range values {
			server.RunSubtest(fmt.Sprint(field, "=", value), func(_ *testing.T, server *apitest.Server) {
				server.Dispatcher.Send(assignment.With(apitest.Fields{field: value})).RequireInvalidField(field)
			})
		}
	}
}

func TestCollectorTakesTheirOwnWalkIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	walkIn := apitest.Decode[api.Case](server.Collector.Send(server.BuildCase()))

	actual := apitest.Decode[api.Case](server.Collector.Send(server.BuildTransition(walkIn, api.CaseStatusAssigned)))

	assert.Equal(t, new("collector"), actual.CollectorID)
	assert.NotNil(t, actual.AcceptedAt)
}

func TestCollectorCannotAssignTheirWalkInToAnother(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	walkIn := apitest.Decode[api.Case](server.SecondCollector.Send(server.BuildCase()))

	server.SecondCollector.Send(server.BuildTransition(walkIn, api.CaseStatusAssigned)).RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
}

func TestReassignmentChangesTheCollectorAndKeepsTheStatus(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)

	actual := apitest.Decode[api.Case](server.Dispatcher.Send(server.BuildReassignment(c)))

	assert.Equal(t, api.CaseStatusOnSite, actual.Status)
	assert.Equal(t, new("second-collector"), actual.CollectorID)
	assert.Equal(t, new("Flat tyre"), getLastEvent(actual).Reason)
}

func TestReassignmentRequiresAReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusAssigned)

	server.Dispatcher.Send(server.BuildReassignment(c).With(apitest.Fields{"reason": nil})).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeReasonRequired)
}

func TestCollectorCannotChangeAfterCollect(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reassignment := server.BuildReassignment(server.CreateCase(api.CaseStatusCollected))

	server.Dispatcher.Send(reassignment).RequireInvalidField("collectorId")
}

func TestVehicleCanChangeAfterCollect(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reassignment := server.BuildReassignment(server.CreateCase(api.CaseStatusCollected))

	actual := apitest.Decode[api.Case](server.Dispatcher.Send(reassignment.With(apitest.Fields{"collectorId": nil})))

	assert.Equal(t, new("second-vehicle"), actual.VehicleID)
}

func TestReassignmentAfterDeliverIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusDelivered)

	server.Dispatcher.Send(server.BuildReassignment(c)).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeInvalidTransition)
}

func TestAcceptanceKeepsTheVersion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusAssigned)

	actual := apitest.Decode[api.Case](server.Collector.Send(server.BuildAcceptance(c)))

	assert.NotNil(t, actual.AcceptedAt)
	assert.Equal(t, c.Version, actual.Version)
}

func TestSecondAcceptanceKeepsTheFirstTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusAssigned)
	expected := apitest.Decode[api.Case](server.Collector.Send(server.BuildAcceptance(c))).AcceptedAt
	server.Clock.Advance(time.Hour)

	actual := apitest.Decode[api.Case](server.Collector.Send(server.BuildAcceptance(c))).AcceptedAt

	assert.Equal(t, expected, actual)
}

func TestArrivalImpliesAcceptance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	assigned := server.CreateCase(api.CaseStatusAssigned)

	arrived := server.MoveCase(assigned, api.CaseStatusOnSite)

	assert.Nil(t, assigned.AcceptedAt)
	assert.NotNil(t, arrived.AcceptedAt)
}

func TestReplacedCollectorsAcceptanceDoesNotCountForTheNewOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)
	server.Dispatcher.MustSend(server.BuildReassignment(c))

	actual := apitest.Decode[api.Case](server.Collector.Send(server.BuildAcceptance(c)))

	assert.Nil(t, actual.AcceptedAt)
}
