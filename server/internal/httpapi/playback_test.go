package httpapi_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

// buildDrive returns points at 60 km/h, which is 1,000 m a minute.
func buildDrive(fromMinute, toMinute, startNorthM float64) []api.NewTrackPoint {
	return apitest.BuildPoints(getTimeAtMinute(fromMinute), getTimeAtMinute(toMinute), startNorthM, 60)
}

// playBack uploads the parts of a track that ends within a day of the clock's time, and returns its playback.
func playBack(server *apitest.Server, parts ...[]api.NewTrackPoint) api.Track {
	server.Clock.Advance(day)
	server.UploadPoints(slices.Concat(parts...)...)
	return server.GetTrack()
}

func getPointMinutes(track api.Track) []float64 {
	return apitest.Map(track.Points, func(point api.TrackPoint) float64 { return point.TS.Sub(apitest.StartTime).Minutes() })
}

func getStopKinds(track api.Track) []api.StopKind {
	return apitest.Map(track.Stops, func(stop api.TrackStop) api.StopKind { return stop.Kind })
}

func TestRangeWithoutPointsGivesAnEmptyTrack(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusDelivered)

	actual := server.GetTrack()

	assert.Equal(t, api.Track{Points: []api.TrackPoint{}, Stops: []api.TrackStop{}, Gaps: []api.TrackGap{}, VehiclePlate: new("鄂J00001")}, actual)
}

func TestTrackOfARetiredVehicleHasItsPlate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecSQL(`UPDATE vehicles SET active = false WHERE id = 'vehicle'`)

	assert.Equal(t, new("鄂J00001"), server.GetTrack().VehiclePlate)
}

func TestPlaybackRangeIsAtMostSevenDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	from := apitest.StartTime.Add(-7 * day)

	server.Dispatcher.MustSend(apitest.BuildPlayback(from, apitest.StartTime))
	server.Dispatcher.Send(apitest.BuildPlayback(from, apitest.StartTime.Add(time.Second))).
		RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeRangeTooLong)
}

func TestPlaybackRangeMustNotEndBeforeItStarts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Dispatcher.Send(apitest.BuildPlayback(getTimeAtMinute(1), getTimeAtMinute(0))).RequireInvalidField("to")
}

func TestPlaybackOmitsOnlyTheOutlier(t *testing.T) {
	t.Parallel()
	examples := map[string]struct {
		outlierIndex    int
		expectedMinutes []float64
	}{"first": {0, []float64{0.25, 0.5}}, "middle": {1, []float64{0, 0.5}}, "last": {2, []float64{0, 0.25}}}

	for name, example := range examples {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			points := buildDrive(0, 0.5, 0)
			points[example.outlierIndex] = apitest.BuildPoint(points[example.outlierIndex].TS, 5000, 60)

			actual := playBack(apitest.NewServer(t), points)

			assert.Equal(t, example.expectedMinutes, getPointMinutes(actual))
			assert.Equal(t, 1, actual.OmittedPointCount)
		})
	}
}

func TestPlaybackOmitsARunOfOutliers(t *testing.T) {
	t.Parallel()

	actual := playBack(apitest.NewServer(t), buildDrive(0, 5, 0), buildParkedPoints(5.25, 6.25, 50_000), buildDrive(6.5, 10, 6500))

	assert.Equal(t, []float64{0, 10}, getPointMinutes(actual))
}

func TestLastingMoveThatNoTruckCouldMakeIsAGap(t *testing.T) {
	t.Parallel()

	actual := playBack(apitest.NewServer(t), buildDrive(0, 5, 0), buildDrive(5.25, 10, 50_000))

	assert.Equal(t, []time.Time{getTimeAtMinute(5)}, apitest.Map(actual.Gaps, func(gap api.TrackGap) time.Time { return gap.StartedAt }))
}

func TestOnlyOverTenMinutesWithoutAPointIsAGap(t *testing.T) {
	t.Parallel()
	expected := []api.TrackGap{{
		StartedAt: getTimeAtMinute(12), From: api.Position{Lat: 30.10792, Lng: 115},
		EndedAt: getTimeAtMinute(22.25), To: api.Position{Lat: 30.17986, Lng: 115},
	}}

	actual := playBack(apitest.NewServer(t), buildDrive(0, 1, 0), buildDrive(11, 12, 11_000), buildDrive(22.25, 23, 20_000))

	assert.Equal(t, expected, actual.Gaps)
}

func TestDistanceLeavesOutTheGaps(t *testing.T) {
	t.Parallel()

	actual := playBack(apitest.NewServer(t), buildDrive(0, 2, 0), buildDrive(30, 33, 20_000))

	assert.Equal(t, 5000, actual.DistanceM)
}

func TestThinningKeepsAChangeOfSpeedOnAStraightRoad(t *testing.T) {
	t.Parallel()

	actual := playBack(apitest.NewServer(t), buildDrive(0, 10, 0), apitest.BuildPoints(getTimeAtMinute(10), getTimeAtMinute(20), 10_000, 20))

	assert.Equal(t, []float64{0, 10, 20}, getPointMinutes(actual))
}

func TestUnknownSpeedIsDerivedFromThePositions(t *testing.T) {
	t.Parallel()
	points := buildDrive(0, 0.25, 0)
	points[1].SpeedKmh = nil

	actual := playBack(apitest.NewServer(t), points)

	assert.Equal(t, 60, actual.Points[1].SpeedKmh)
}

func TestStopAwayFromCasesIsMarkedFromTenMinutes(t *testing.T) {
	t.Parallel()
	expected := []api.TrackStop{{
		StartedAt: getTimeAtMinute(11), EndedAt: getTimeAtMinute(21), Lat: 30.01799, Lng: 115, Kind: api.StopKindOther, Cases: []api.StopCase{},
	}}

	actual := playBack(apitest.NewServer(t), buildParkedPoints(0, 9, 0), buildDrive(9, 11, 0), buildParkedPoints(11, 21, 2000))

	assert.Equal(t, expected, actual.Stops)
}

func TestStrayPositionDoesNotSplitAStop(t *testing.T) {
	t.Parallel()

	actual := playBack(apitest.NewServer(t), buildParkedPoints(0, 15, 0), buildParkedPoints(15.25, 15.25, 200), buildParkedPoints(15.5, 30, 0))

	assert.Equal(t, []float64{0, 30}, getPointMinutes(actual))
}

// degradeFixes moves every nth point 500 m to the east or to the west, and says that it can be 1,500 m off.
func degradeFixes(points []api.NewTrackPoint, n int) []api.NewTrackPoint {
	for index := 0; index < len(points); index += n {
		points[index].Lng, points[index].AccuracyM = 115+0.0052*float64(1-index/n%2*2), new(1500.0)
	}
	return points
}

func TestParkedHourWithPoorFixesIsOneStopWithoutADistance(t *testing.T) {
	t.Parallel()
	for _, n := range []int{8, 2, 1} {
		t.Run(fmt.Sprintf("1 in %d", n), func(t *testing.T) {
			t.Parallel()

			actual := playBack(apitest.NewServer(t), degradeFixes(buildParkedPoints(0, 60, 0), n))

			assert.Equal(t, []api.StopKind{api.StopKindOther}, getStopKinds(actual))
			assert.Zero(t, actual.DistanceM)
		})
	}
}

func TestPoorFixesAddNothingToADrive(t *testing.T) {
	t.Parallel()

	actual := playBack(apitest.NewServer(t), buildDrive(0, 1, 0), degradeFixes(buildDrive(1.25, 30, 1250), 8))

	assert.Equal(t, 30_000, actual.DistanceM)
}

func TestDriveWithOnlyPoorFixesHasNoGap(t *testing.T) {
	t.Parallel()

	actual := playBack(apitest.NewServer(t), buildDrive(0, 5, 0), degradeFixes(buildDrive(5.25, 25, 5250), 1), buildDrive(25.25, 30, 25_250))

	assert.Empty(t, actual.Gaps)
	assert.InEpsilon(t, 30_000, actual.DistanceM, 0.05)
}

func TestStopAtASiteNamesEveryCaseCollectedThere(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Clock.Advance(7 * time.Minute)
	first, second := server.CreateCase(api.CaseStatusCollected), server.CreateCase(api.CaseStatusOnSite)
	expected := []api.TrackStop{{
		StartedAt: getTimeAtMinute(5), EndedAt: getTimeAtMinute(9), Lat: 30, Lng: 115, Kind: api.StopKindCase,
		Cases: []api.StopCase{{ID: first.ID, CaseNo: first.CaseNo, Village: first.Village}, {ID: second.ID, CaseNo: second.CaseNo, Village: second.Village}},
	}}

	actual := playBack(server, buildDrive(0, 5, -5000), buildParkedPoints(5, 9, 0), buildDrive(9, 12, 0))

	assert.Equal(t, expected, actual.Stops)
}

func TestSiteWithoutSignalIsStillACaseStop(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Clock.Advance(20 * time.Minute)
	server.CreateCase(api.CaseStatusCollected)

	actual := playBack(server, buildDrive(0, 5, -10_000), buildDrive(40, 45, 5000))

	assert.Equal(t, []api.StopKind{api.StopKindCase}, getStopKinds(actual))
}

func TestCaseThatAnotherVehicleVisitedIsNotAStop(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := apitest.Decode[api.Case](server.Dispatcher.Send(server.BuildReassignment(server.CreateCase(api.CaseStatusAssigned))))
	server.SecondCollector.MustSend(server.BuildTransition(c, api.CaseStatusOnSite))

	actual := playBack(server, buildParkedPoints(0, 5, 0))

	assert.Empty(t, actual.Stops)
}

func TestStopNearAPlantIsAPlantStop(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecSQL(`UPDATE plants SET lat = 30.002, lng = 115 WHERE id = 'plant'`)

	actual := playBack(server, buildParkedPoints(0, 3, 0))

	assert.Equal(t, []api.StopKind{api.StopKindPlant}, getStopKinds(actual))
}

func TestDeliveriesAtTheEndOfATrackAreOnePlantStop(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, second := server.CreateCase(api.CaseStatusCollected), server.CreateCase(api.CaseStatusCollected)
	server.Clock.Advance(20 * time.Minute)
	server.MoveCase(first, api.CaseStatusDelivered)
	server.MoveCase(second, api.CaseStatusDelivered)

	actual := playBack(server, buildDrive(0, 19.75, 0))

	assert.Equal(t, []api.StopKind{api.StopKindCase, api.StopKindPlant}, getStopKinds(actual))
}
