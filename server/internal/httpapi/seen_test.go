package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func TestArrivalIsMeasuredAgainstTheSeenPinIfTheCaseEverHadIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	examples := map[string]struct {
		seenPin  api.Position
		expected bool
	}{
		"the first pin":                     {api.Position{Lat: 30, Lng: 115}, true},
		"the pin between two edits":         {api.Position{Lat: 30.123456789, Lng: 115}, true},
		"the current pin":                   {api.Position{Lat: 30.123456789, Lng: 115.2}, true},
		"a pin that the case has not had":   {api.Position{Lat: 31, Lng: 116}, false},
		"coordinates of two different pins": {api.Position{Lat: 30, Lng: 115.2}, false},
	}

	for name, example := range examples {
		c := server.CreateCase(api.CaseStatusAssigned)
		for _, lng := range []float64{115, 115.2} {
			c = apitest.Decode[api.Case](server.Dispatcher.Send(apitest.Patch("/cases", c.ID, apitest.Fields{"version": c.Version, "lat": 30.123456789, "lng": lng})))
		}

		arrived := apitest.Decode[api.Case](server.Collector.Send(server.BuildTransition(c, api.CaseStatusOnSite).
			With(apitest.Fields{"seenPin": example.seenPin, "lat": example.seenPin.Lat, "lng": example.seenPin.Lng, "reason": "At the gate"})))

		assert.Equal(t, example.expected, *getLastEvent(arrived).DistanceM == 0, name)
	}
}

// deliverAfterVehicleChange changes the vehicle at changeMinute, and at 10:45 syncs a trip from 10:00 to 10:45.
// Its Collect names the first vehicle.
func deliverAfterVehicleChange(server *apitest.Server, changeMinute float64, deliveryVehicleID string, uploadPoints func()) api.Case {
	c := createCaseWithEvidence(server)
	server.Clock.Advance(45 * time.Minute)
	change := server.BuildReassignment(c).With(apitest.Fields{"collectorId": nil, "at": getTimeAtMinute(changeMinute)})
	c = apitest.Decode[api.Case](server.Dispatcher.Send(change))
	uploadPoints()
	collection := server.BuildTransition(c, api.CaseStatusCollected).With(apitest.Fields{"at": apitest.StartTime, "seenVehicleId": "vehicle"})
	c = apitest.Decode[api.Case](server.Collector.Send(collection))
	server.Collector.MustSend(server.BuildTransition(c, api.CaseStatusDelivered).With(apitest.Fields{"seenVehicleId": deliveryVehicleID}))
	return checkTransit(server, c)
}

func TestTripFollowsTheVehiclesThatCollectAndDeliverName(t *testing.T) {
	t.Parallel()
	examples := map[string]struct {
		changeMinute      float64
		deliveryVehicleID string
		first, second     []api.NewTrackPoint
		expected          figuresByType
	}{
		"changed before Collect and never seen": {0, "vehicle", buildParkedPoints(0, 45, 0), nil, figuresByType{}},
		"changed on the way and never seen":     {5, "vehicle", buildParkedPoints(0, 45, 0), nil, figuresByType{}},
		"seen later on the way":                 {5, "second-vehicle", buildParkedPoints(0, 25, 0), buildParkedPoints(25.25, 45, 0), figuresByType{}},
		"seen at the plant":                     {5, "second-vehicle", buildParkedPoints(0, 45, 0), nil, figuresByType{}},
		"the new vehicle recorded another trip before": {
			5, "second-vehicle", buildParkedPoints(0, 30, 0), append(buildParkedPoints(0, 8, 0), buildParkedPoints(30, 45, 0)...), figuresByType{},
		},
		"the new vehicle is silent": {5, "second-vehicle", buildParkedPoints(0, 20, 0), nil, buildGapFigures(20, 45, 25, "鄂J00002")},
		"the old vehicle does not cover the new one's gap": {
			5, "second-vehicle", buildParkedPoints(0, 45, 0), buildParkedPoints(5, 20, 0), buildGapFigures(20, 45, 25, "鄂J00002"),
		},
		"the unseen vehicle does not cover the old one's gap": {
			5, "vehicle", buildParkedPoints(0, 20, 0), buildParkedPoints(0, 45, 0), buildGapFigures(20, 45, 25, "鄂J00001"),
		},
	}

	for name, example := range examples {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)

			actual := deliverAfterVehicleChange(server, example.changeMinute, example.deliveryVehicleID, func() {
				server.UploadPoints(example.first...)
				uploadToSecondVehicle(server, append([]api.NewTrackPoint{}, example.second...))
			})

			assert.Equal(t, example.expected, getAnomalyFigures(actual))
		})
	}
}

func TestLatePointsOfTheSeenVehicleResolveTheGap(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := deliverAfterVehicleChange(server, 5, "second-vehicle", func() { uploadToSecondVehicle(server, buildParkedPoints(25, 45, 0)) })
	server.UploadPoints(buildParkedPoints(0, 25, 0)...)

	assert.Equal(t, []bool{true}, apitest.Map(checkTransit(server, c).Anomalies, isResolved))
}

func TestVehicleThatTheCaseNeverHadDoesNotCoverTheTrip(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := createCaseWithEvidence(server)
	seenVehicle := apitest.Fields{"seenVehicleId": "second-vehicle"}
	c = apitest.Decode[api.Case](server.Collector.Send(server.BuildTransition(c, api.CaseStatusCollected).With(seenVehicle)))
	server.Clock.Advance(30 * time.Minute)
	server.SecondCollector.MustSend(apitest.BuildUpload(buildParkedPoints(0, 30, 0)...).With(apitest.Fields{"vehicleId": "second-vehicle"}))

	server.Collector.MustSend(server.BuildTransition(c, api.CaseStatusDelivered).With(seenVehicle))

	assert.Equal(t, buildGapFigures(0, 30, 30, "鄂J00001"), getAnomalyFigures(checkTransit(server, c)))
}
