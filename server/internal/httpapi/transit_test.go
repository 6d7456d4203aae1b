package httpapi_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
	"clearherd/server/internal/jobs"
)

func buildGapFigures(fromMinute, toMinute float64, gapMinutes int, plate string) figuresByType {
	return figuresByType{api.AnomalyTypeRouteGap: {
		GapStartedAt: new(getTimeAtMinute(fromMinute)), GapEndedAt: new(getTimeAtMinute(toMinute)),
		GapMinutes: &gapMinutes, VehiclePlate: &plate,
	}}
}

// checkTransit runs the queued checks, and returns the case with only the anomalies that these tests are about. Their
// tracks go to no plant.
func checkTransit(server *apitest.Server, c api.Case) api.Case {
	c = server.CheckCase(c)
	transitTypes := []api.AnomalyType{api.AnomalyTypeRouteGap, api.AnomalyTypeLateDelivery, api.AnomalyTypeMockLocation}
	c.Anomalies = slices.DeleteFunc(c.Anomalies, func(a api.Anomaly) bool { return !slices.Contains(transitTypes, a.Type) })
	return c
}

func checkOverdueCases(server *apitest.Server) {
	server.RunJob(jobs.EnqueueOverdueCases)
	server.RunChecks()
}

// deliverAfterHalfAnHour collects a load at 10:00, uploads points and delivers the load at 10:30.
func deliverAfterHalfAnHour(server *apitest.Server, parts ...[]api.NewTrackPoint) api.Case {
	c := server.CreateCase(api.CaseStatusCollected)
	server.Clock.Advance(30 * time.Minute)
	for _, points := range parts {
		server.UploadPoints(points...)
	}
	return checkTransit(server, server.MoveCase(c, api.CaseStatusDelivered))
}

func TestDeliveryRaisesTheTripsLongestGap(t *testing.T) {
	t.Parallel()
	examples := map[string]struct {
		parts    [][]api.NewTrackPoint
		expected figuresByType
	}{
		"exactly 10 minutes": {[][]api.NewTrackPoint{buildParkedPoints(10, 20, 0)}, figuresByType{}},
		"no track":           {nil, buildGapFigures(0, 30, 30, "鄂J00001")},
		"at the start":       {[][]api.NewTrackPoint{buildParkedPoints(10.25, 30, 0)}, buildGapFigures(0, 10.25, 11, "鄂J00001")},
		"at the end":         {[][]api.NewTrackPoint{buildParkedPoints(0, 15, 0)}, buildGapFigures(15, 30, 15, "鄂J00001")},
		"the longer of two": {
			[][]api.NewTrackPoint{buildParkedPoints(11, 12, 0), buildParkedPoints(26, 30, 0)}, buildGapFigures(12, 26, 14, "鄂J00001"),
		},
	}

	for name, example := range examples {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			actual := deliverAfterHalfAnHour(apitest.NewServer(t), example.parts...)

			assert.Equal(t, example.expected, getAnomalyFigures(actual))
		})
	}
}

// changeVehicleMidTrip collects a load at 10:00, moves it to the second vehicle at 10:15 and sets the clock to 10:30.
func changeVehicleMidTrip(server *apitest.Server) api.Case {
	c := server.CreateCase(api.CaseStatusCollected)
	server.Clock.Advance(15 * time.Minute)
	c = apitest.Decode[api.Case](server.Dispatcher.Send(server.BuildReassignment(c).With(apitest.Fields{"collectorId": nil})))
	server.Clock.Advance(15 * time.Minute)
	return c
}

func uploadToSecondVehicle(server *apitest.Server, points []api.NewTrackPoint) {
	server.Collector.MustSend(apitest.BuildUpload(points...).With(apitest.Fields{"vehicleId": "second-vehicle"}))
}

func TestTripWithAVehicleChangeJoinsEachVehiclesPart(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := changeVehicleMidTrip(server)
	server.UploadPoints(buildParkedPoints(0, 15, 0)...)
	uploadToSecondVehicle(server, buildParkedPoints(15, 30, 0))

	actual := checkTransit(server, server.MoveCase(c, api.CaseStatusDelivered))

	assert.Empty(t, actual.Anomalies)
}

func TestPointsOfTheReplacedVehicleDoNotCoverTheRestOfTheTrip(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := changeVehicleMidTrip(server)
	server.UploadPoints(buildParkedPoints(0, 30, 0)...)

	actual := checkTransit(server, server.MoveCase(c, api.CaseStatusDelivered))

	assert.Equal(t, buildGapFigures(14.75, 30, 16, "鄂J00002"), getAnomalyFigures(actual))
}

func TestLatePointsThatCloseAGapResolveItWithoutAnAuthor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := deliverAfterHalfAnHour(server, buildDrive(20, 30, 20_000))
	server.UploadPoints(buildDrive(0, 20, 0)...)
	server.UploadPoints(buildDrive(0, 20, 0)...)

	actual := checkTransit(server, c).Anomalies
	require.Len(t, actual, 1)
	assert.True(t, actual[0].Resolved)
	assert.Nil(t, actual[0].Resolution.By)
}

func TestPointsUploadedOutOfOrderAndTwicePlayBackInOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	deliverAfterHalfAnHour(server, buildDrive(20, 30, 20_000), buildDrive(0, 20, 0), buildDrive(0, 20, 0))

	assert.Equal(t, []float64{0, 30}, getPointMinutes(server.GetTrack()))
	assert.Equal(t, 30_000, server.GetTrack().DistanceM)
}

func TestLatePointsThatOnlyShortenAGapUpdateItsFigures(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := deliverAfterHalfAnHour(server)
	server.UploadPoints(buildParkedPoints(0, 12, 0)...)

	actual := checkTransit(server, c)
	assert.Equal(t, buildGapFigures(12, 30, 18, "鄂J00001"), getAnomalyFigures(actual))
	assert.False(t, actual.Anomalies[0].Resolved)
}

func TestRecheckThatChangesNothingDoesNotMarkTheCaseAsWritten(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := server.CheckCase(server.MoveCase(changeVehicleMidTrip(server), api.CaseStatusDelivered))
	server.UploadPoints(buildParkedPoints(20, 30, 0)...)

	server.RunChecks()

	assert.Equal(t, expected.WriteCount, server.ReloadCase(expected).WriteCount)
}

func TestLoadThatNeverArrivesIsRaisedAfter24Hours(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	overdueLoad := server.CreateCase(api.CaseStatusCollected)
	server.Clock.Advance(time.Minute)
	onTimeLoad := server.CreateCase(api.CaseStatusCollected)
	server.Clock.Advance(day)
	expected := figuresByType{api.AnomalyTypeLateDelivery: {TransitMinutes: new(24*60 + 1), IsUndelivered: new(true)}}

	checkOverdueCases(server)

	assert.Equal(t, expected, getAnomalyFigures(server.ReloadCase(overdueLoad)))
	assert.Empty(t, server.ReloadCase(onTimeLoad).Anomalies)
}

func TestDeliveryCompletesTheFiguresOfAScheduledLateDelivery(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusCollected)
	server.Clock.Advance(25 * time.Hour)
	checkOverdueCases(server)
	server.Clock.Advance(time.Hour)

	actual := checkTransit(server, server.MoveCase(c, api.CaseStatusDelivered))

	assert.Equal(t, api.AnomalyFigures{TransitMinutes: new(26 * 60)}, getAnomalyFigures(actual)[api.AnomalyTypeLateDelivery])
}

// collectWithSlowClock has a collector whose phone is 25 hours slow collect a load, and lets an hour pass.
func collectWithSlowClock(server *apitest.Server) api.Case {
	c := server.AddEvidence(server.CreateCase(api.CaseStatusAssigned))
	for _, status := range []api.CaseStatus{api.CaseStatusOnSite, api.CaseStatusCollected} {
		transition := server.BuildTransition(c, status).With(apitest.Fields{"at": server.Clock.Now().Add(-25 * time.Hour)})
		c = apitest.Decode[api.Case](server.Collector.Send(transition))
	}
	server.Clock.Advance(time.Hour)
	return c
}

func TestSlowPhoneCausesNoScheduledLateDelivery(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := collectWithSlowClock(server)

	checkOverdueCases(server)

	assert.Empty(t, server.ReloadCase(c).Anomalies)
}

func TestSlowPhoneCausesNoLateDeliveryWhenTheOperatorConfirms(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := collectWithSlowClock(server)

	actual := apitest.Decode[api.Case](server.Operator.Send(server.BuildTransition(c, api.CaseStatusDelivered)))

	assert.NotContains(t, getAnomalyFigures(actual), api.AnomalyTypeLateDelivery)
}
