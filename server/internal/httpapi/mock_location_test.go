package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func buildMockedPoints(fromMinute, toMinute float64) []api.NewTrackPoint {
	return apitest.Map(buildParkedPoints(fromMinute, toMinute, 0), func(point api.NewTrackPoint) api.NewTrackPoint {
		point.IsMocked = true
		return point
	})
}

func buildMockFigures(step api.MockedStep, mockedPointCount int) figuresByType {
	return figuresByType{api.AnomalyTypeMockLocation: {MockedStep: &step, MockedPointCount: &mockedPointCount}}
}

func moveWithMockedFlag(server *apitest.Server, c api.Case, toStatus api.CaseStatus, isMocked bool) api.Case {
	return apitest.Decode[api.Case](server.Collector.Send(server.BuildTransition(c, toStatus).With(apitest.Fields{"isMocked": isMocked})))
}

func TestMockedArrivalRaisesAnAnomaly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := moveWithMockedFlag(server, server.CreateCase(api.CaseStatusAssigned), api.CaseStatusOnSite, true)

	assert.Equal(t, buildMockFigures(api.MockedStepArrival, 1), getAnomalyFigures(actual))
}

func TestMockedArrivalIsMarkedOnItsEvent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := moveWithMockedFlag(server, server.CreateCase(api.CaseStatusAssigned), api.CaseStatusOnSite, true).Events

	assert.Equal(t, new(true), actual[len(actual)-1].IsMocked)
}

func TestArrivalThatIsNotMockedRaisesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := moveWithMockedFlag(server, server.CreateCase(api.CaseStatusAssigned), api.CaseStatusOnSite, false)

	assert.Empty(t, actual.Anomalies)
}

func TestDeliveryCountsTheMockedPointsOfItsTrip(t *testing.T) {
	t.Parallel()

	actual := deliverAfterHalfAnHour(apitest.NewServer(t), buildMockedPoints(10, 11), buildParkedPoints(0, 30, 0))

	assert.Equal(t, buildMockFigures(api.MockedStepTrip, 5), getAnomalyFigures(actual))
}

func TestMockedDeliveryPositionCountsForTheTrip(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	c := server.CreateCase(api.CaseStatusCollected)
	server.Clock.Advance(time.Minute)
	server.UploadPoints(buildParkedPoints(0, 1, 0)...)

	actual := checkTransit(server, moveWithMockedFlag(server, c, api.CaseStatusDelivered, true))

	assert.Equal(t, buildMockFigures(api.MockedStepTrip, 1), getAnomalyFigures(actual))
}

func TestMockedPointsThatArriveAfterDeliverAreAllCounted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := deliverAfterHalfAnHour(server, buildParkedPoints(5, 25, 0))

	for _, points := range [][]api.NewTrackPoint{buildMockedPoints(0, 1), buildMockedPoints(29, 30)} {
		server.UploadPoints(points...)
		server.RunChecks()
	}

	assert.Equal(t, buildMockFigures(api.MockedStepTrip, 10), getAnomalyFigures(checkTransit(server, c)))
}

func TestMockedPointsOutsideTheTripRaiseNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := deliverAfterHalfAnHour(server, buildMockedPoints(-5, -1), buildParkedPoints(0, 30, 0))

	assert.Empty(t, checkTransit(server, c).Anomalies)
}
