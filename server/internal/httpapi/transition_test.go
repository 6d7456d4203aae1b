package httpapi_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
	"clearherd/server/internal/ruleexamples"
)

func TestEveryMoveAppendsAnEventWithItsAuthor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	c := server.CreateCase(api.CaseStatusDisposed)

	expected := []string{
		"new by dispatcher", "assigned by dispatcher", "on_site by collector",
		"collected by collector", "delivered by collector", "disposed by operator",
	}
	actual := apitest.Map(c.Events, func(event api.CaseEvent) string { return fmt.Sprintf("%s by %s", event.ToStatus, event.By.ID) })
	assert.Equal(t, expected, actual)
}

func TestMoveOutOfOrderIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	allowedByStatus := ruleexamples.Load(t).AllowedTransitions

	for _, fromStatus := range allStatuses {
		c := server.CreateCase(fromStatus)
		for _, toStatus := range allStatuses {
			if slices.Contains(allowedByStatus[fromStatus], toStatus) {
				continue
			}
			server.RunSubtest(fmt.Sprintf("%s to %s", fromStatus, toStatus), func(_ *testing.T, server *apitest.Server) {
				server.Collector.Send(server.BuildTransition(c, toStatus)).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeInvalidTransition)
			})
		}
	}
}

func TestOnlyAReceiptDisposesOfACase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusDelivered)

	server.Operator.Send(server.BuildTransition(c, api.CaseStatusDisposed)).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeInvalidTransition)
}

func TestCancellationKeepsItsReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, status := range []api.CaseStatus{api.CaseStatusNew, api.CaseStatusAssigned, api.CaseStatusOnSite} {
		actual := server.MoveCase(server.CreateCase(status), api.CaseStatusCancelled)

		assert.Equal(t, new("Reported twice"), actual.CancelReason, status)
	}
}

func TestCancellationRequiresAReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	cancellation := server.BuildTransition(server.CreateCase(api.CaseStatusNew), api.CaseStatusCancelled)

	server.Dispatcher.Send(cancellation.With(apitest.Fields{"reason": nil})).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeReasonRequired)
}

func TestArrivalAtExactly500MetresNeedsNoReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	arrival := server.BuildTransition(server.CreateCase(api.CaseStatusAssigned), api.CaseStatusOnSite)

	actual := apitest.Decode[api.Case](server.Collector.Send(arrival.With(apitest.Fields{"lat": 30.0044966})))

	assert.Equal(t, new(500), getLastEvent(actual).DistanceM)
	assert.Empty(t, actual.Anomalies)
}

func TestArrivalAt501MetresOrWithoutAPositionRequiresAReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	arrival := server.BuildTransition(server.CreateCase(api.CaseStatusAssigned), api.CaseStatusOnSite)

	server.Collector.Send(arrival.With(apitest.Fields{"lat": 30.0045056})).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeReasonRequired)
	server.Collector.Send(arrival.With(apitest.Fields{"lat": nil, "lng": nil})).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeReasonRequired)
}

func TestDistantArrivalIsNotedWithItsReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	arrival := server.BuildTransition(server.CreateCase(api.CaseStatusAssigned), api.CaseStatusOnSite)

	actual := apitest.Decode[api.Case](server.Collector.Send(arrival.With(apitest.Fields{"lat": 30.0045056, "reason": "Wrong pin"})))

	expected := api.AnomalyFigures{ArrivalDistanceM: new(501), ArrivalReason: new("Wrong pin")}
	assert.Equal(t, figuresByType{api.AnomalyTypeRouteGap: expected}, getAnomalyFigures(actual))
}

func TestCollectWithoutEvidenceListsEveryRequirement(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)

	actual := server.Collector.Send(server.BuildTransition(c, api.CaseStatusCollected)).
		RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeCollectRequirementsMissing)

	expected := []api.CollectRequirement{"inspection", "carcass_photo", "site_photo", "ear_tags", "site_disinfection"}
	assert.Equal(t, expected, actual.MissingRequirements)
}

func TestCollectRequiresATagForEachInspectedPig(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.AddEvidence(server.CreateCase(api.CaseStatusOnSite))
	server.Collector.MustSend(apitest.Patch("/inspections", c.Inspection.ID, apitest.Fields{"version": 1, "head": 3}))
	server.Collector.MustSend(server.BuildEarTag(c))

	actual := server.Collector.Send(server.BuildTransition(c, api.CaseStatusCollected)).
		RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeCollectRequirementsMissing)

	assert.Equal(t, []api.CollectRequirement{"ear_tags"}, actual.MissingRequirements)
}

func TestDeliveryToAPlantThatDoesNotServeTheCountyIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	delivery := server.BuildTransition(server.CreateCase(api.CaseStatusCollected), api.CaseStatusDelivered)

	server.Collector.Send(delivery.With(apitest.Fields{"plantId": "other-plant"})).RequireInvalidField("plantId")
}

func TestCollectorDeliversToAnotherPlantOfTheCounty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	delivery := server.BuildTransition(server.CreateCase(api.CaseStatusCollected), api.CaseStatusDelivered)

	actual := apitest.Decode[api.Case](server.Collector.Send(delivery.With(apitest.Fields{"plantId": "second-plant"})))

	assert.Equal(t, new("second-plant"), actual.PlantID)
}

func TestDeliveryInACountyWithoutADefaultPlantRequiresOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecSQL(`UPDATE plant_counties SET is_default = false`)
	c := server.CreateCase(api.CaseStatusCollected)

	server.Collector.Send(server.BuildTransition(c, api.CaseStatusDelivered)).RequireInvalidField("plantId")
}

func TestDeliveryUsesADefaultPlantThatWasSetAfterCollect(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecSQL(`UPDATE plant_counties SET is_default = false`)
	c := server.CreateCase(api.CaseStatusCollected)
	server.ExecSQL(`UPDATE plant_counties SET is_default = true WHERE plant_id = 'plant'`)

	actual := server.MoveCase(c, api.CaseStatusDelivered)

	assert.Equal(t, new("plant"), actual.PlantID)
}

func TestTransitionOfACaseCancelledMeanwhileReturnsTheServerCopy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	seenCase := server.CreateCase(api.CaseStatusAssigned)
	expected := server.MoveCase(seenCase, api.CaseStatusCancelled)

	actual := server.Collector.Send(server.BuildTransition(seenCase, api.CaseStatusOnSite)).RequireProblem(http.StatusConflict, api.ProblemCodeStaleVersion)

	assert.Equal(t, &expected, actual.ServerCopy)
}
