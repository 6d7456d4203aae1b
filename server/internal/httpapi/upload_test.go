package httpapi_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

// getTimeAtMinute returns the time minutes after the clock's start, which is 10:00.
func getTimeAtMinute(minutes float64) time.Time {
	return apitest.StartTime.Add(time.Duration(minutes * float64(time.Minute)))
}

func buildParkedPoints(fromMinute, toMinute, northM float64) []api.NewTrackPoint {
	return apitest.BuildPoints(getTimeAtMinute(fromMinute), getTimeAtMinute(toMinute), northM, 0)
}

func TestBatchWithNullIslandAndAncientPointsKeepsTheGoodOnes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Clock.Advance(time.Hour)
	points := buildParkedPoints(0, 4.5, 0)
	for index := 1; index <= 16; index++ {
		points[index].Lat, points[index].Lng = 0, 0
	}
	points[17].TS = points[17].TS.AddDate(-20, 0, 0)

	actual := server.UploadPoints(points...)

	assert.Equal(t, api.TrackBatchResult{AcceptedCount: 2, RejectedCount: 17}, actual)
	assert.Empty(t, server.GetTrack().Stops)
}

func TestPointDatedByAWeekRolloverIsStoredAtTheCorrectedTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.UploadPoints(apitest.BuildPoint(apitest.StartTime.AddDate(0, 0, -1024*7), 0, 0))

	assert.Equal(t, &apitest.StartTime, server.GetVehicle().LastSeenAt)
}

func TestOneBadPointNeverRefusesItsBatch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	goodPoint := apitest.BuildPoint(apitest.StartTime, 0, 0)

	for _, badPoint := range []string{
		`{"ts": "2027-01-10T02:00:00Z", "lat": 90.1, "lng": 115}`,
		`{"ts": "2027-01-10T02:00:00Z", "lat": 30, "lng": -180.1}`,
		`{"ts": "2027-01-10T02:00:00Z", "lat": 1e999, "lng": 115}`,
		`{"ts": "2027-01-10T02:00:00Z", "lat": null, "lng": 115}`,
		`{"ts": "2027-01-10T02:00:00Z", "lat": "30", "lng": 115}`,
		`{"ts": "2027-01-10T02:01:01Z", "lat": 30, "lng": 115}`,
		`{"ts": "2026-12-11T01:59:59Z", "lat": 30, "lng": 115}`,
		`{"ts": "Invalid Date", "lat": 30, "lng": 115}`,
		`{}`, `null`, `7`,
	} {
		request := apitest.BuildUpload().With(apitest.Fields{"points": []any{json.RawMessage(badPoint), goodPoint}})

		actual := apitest.Decode[api.TrackBatchResult](server.Collector.Send(request))

		assert.Equal(t, api.TrackBatchResult{AcceptedCount: 1, RejectedCount: 1}, actual, badPoint)
	}
}

func TestImpossibleReadingsAreStoredAsUnknown(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	point := apitest.BuildPoint(apitest.StartTime, 0, -1)
	point.AccuracyM, point.HeadingDegrees = new(1e300), new(361.0)

	server.UploadPoints(point)

	assert.Equal(t, 1, server.CountRows("track_points WHERE num_nulls(speed_kmh, accuracy_m, heading_degrees) = 3"))
}

func TestBatchHoldsAtMost5000Points(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Clock.Advance(day)
	points := buildParkedPoints(0, 1250, 0)

	assert.Equal(t, 5000, server.UploadPoints(points[:5000]...).AcceptedCount)
	server.Collector.Send(apitest.BuildUpload(points...)).RequireInvalidField("points")
}

func TestMalformedBatchNamesItsField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	requireRefusals(t, server, server.Collector, apitest.BuildUpload(buildParkedPoints(0, 0, 0)...), valuesByField{
		"vehicleId": {nil, "", "a\x00b", 7},
		"points":    {nil, "none"},
	})
}

func TestOverlappingConcurrentBatchesStoreEachPointOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Clock.Advance(day)
	points := buildParkedPoints(0, 500, 0)
	reversedPoints := slices.Clone(points)
	slices.Reverse(reversedPoints)

	responses := server.Collector.SendConcurrently(
		apitest.BuildUpload(points...), apitest.BuildUpload(reversedPoints...), apitest.BuildUpload(slices.Concat(points, points)...))

	assert.Equal(t, []int{200, 200, 200}, apitest.Map(responses, getStatus))
	assert.Equal(t, len(points), server.CountRows("track_points"))
}

func TestCollectorMayUploadForAVehicleUntil30DaysAfterItsAssignment(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusNew)
	assignment := server.BuildTransition(c, api.CaseStatusAssigned).With(apitest.Fields{"collectorId": "second-collector"})
	server.MoveCase(apitest.Decode[api.Case](server.Dispatcher.Send(assignment)), api.CaseStatusCancelled)
	upload := apitest.BuildUpload(buildParkedPoints(0, 0, 0)...)

	server.Clock.Advance(30 * day)
	onLastDay := server.SecondCollector.Send(upload)
	server.Clock.Advance(time.Second)
	afterLastDay := server.SecondCollector.Send(upload)

	assert.Equal(t, http.StatusOK, onLastDay.Status)
	assert.Equal(t, http.StatusForbidden, afterLastDay.Status)
}

func TestDatabaseRefusesToChangeTrackPoints(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.UploadPoints(buildParkedPoints(0, 0, 0)...)

	for _, table := range []string{"track_points", "track_points_2027_01"} {
		for _, sql := range []string{"DELETE FROM " + table, "TRUNCATE " + table, "UPDATE " + table + " SET lat = 31"} {
			assertRefusedByDatabase(t, server, pgerrcode.RestrictViolation, sql)
		}
	}
}
