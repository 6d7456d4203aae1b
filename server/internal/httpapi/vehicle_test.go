package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func TestVehicleShowsItsDriverAndNewestPoint(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	point := apitest.BuildPoint(apitest.StartTime, 0, 42)
	point.HeadingDegrees = new(135.0)
	expected := api.Vehicle{
		ID: "vehicle", Plate: "鄂J00001", CountyID: "county", Status: api.VehicleStatusMoving, CurrentCases: []api.VehicleCase{},
		DriverUserID: new("collector"), DriverName: new("collector"), DriverPhone: new("13900000000"),
		LastLat: &point.Lat, LastLng: &point.Lng, LastSeenAt: &point.TS, SpeedKmh: new(42.0), HeadingDegrees: new(135.0),
	}
	server.UploadPoints(point)

	actual := server.GetVehicle()

	actual.LastSeenAt = new(actual.LastSeenAt.UTC())
	assert.Equal(t, expected, actual)
}

func TestVehicleWithoutAPointIsOffline(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, api.VehicleStatusOffline, server.GetVehicle().Status)
}

func TestVehicleIsOfflineOnlyAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.UploadPoints(apitest.BuildPoint(apitest.StartTime, 0, 4.9))

	server.Clock.Advance(5 * time.Minute)
	atTimeout := server.GetVehicle().Status
	server.Clock.Advance(time.Second)
	afterTimeout := server.GetVehicle().Status

	assert.Equal(t, api.VehicleStatusIdle, atTimeout)
	assert.Equal(t, api.VehicleStatusOffline, afterTimeout)
}

func TestPointFromTheFutureNeitherMovesTheMarkerNorKeepsItOnline(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Clock.Advance(apitest.PointInterval)
	expected := apitest.BuildPoint(server.Clock.Now(), 200, 40)
	server.UploadPoints(apitest.BuildPoint(apitest.StartTime, 0, 40), apitest.BuildPoint(apitest.StartTime.AddDate(8, 0, 0), 100, 40), expected)
	server.Clock.Advance(6*time.Minute - apitest.PointInterval)

	actual := server.GetVehicle()

	assert.Equal(t, &expected.Lat, actual.LastLat)
	assert.Equal(t, api.VehicleStatusOffline, actual.Status)
}

func TestOldPointNeitherMovesTheMarkerNorMakesItLive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Clock.Advance(time.Hour)
	expected := apitest.BuildPoint(getTimeAtMinute(30), 500, 40)
	server.UploadPoints(expected)

	server.UploadPoints(buildParkedPoints(0, 20, 0)...)

	actual := server.GetVehicle()
	assert.Equal(t, &expected.Lat, actual.LastLat)
	assert.Equal(t, api.VehicleStatusOffline, actual.Status)
}

func TestCaseIsCurrentOnItsVehicleFromAssignmentUntilDelivery(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, status := range allStatuses {
		server.CreateCase(status)
	}
	expected := []api.CaseStatus{api.CaseStatusAssigned, api.CaseStatusOnSite, api.CaseStatusCollected}

	actual := server.GetVehicle().CurrentCases

	assert.ElementsMatch(t, expected, apitest.Map(actual, func(c api.VehicleCase) api.CaseStatus { return c.Status }))
}

func TestCurrentCaseShowsTheInspectedAnimals(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)
	server.Collector.MustSend(server.BuildInspection(c).With(apitest.Fields{"species": "sheep", "head": 3}))
	expected := []api.VehicleCase{
		{ID: c.ID, CaseNo: c.CaseNo, Status: c.Status, Village: c.Village, Township: c.Township, Lat: c.Lat, Lng: c.Lng, Species: api.SpeciesSheep, Head: 3},
	}

	actual := server.GetVehicle().CurrentCases

	assert.Equal(t, expected, actual)
}

func TestVehicleWithoutADriverNamesTheCollectorOfItsCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecSQL(`UPDATE vehicles SET driver_user_id = NULL`)
	server.CreateCase(api.CaseStatusAssigned)

	assert.Equal(t, new("collector"), server.GetVehicle().DriverName)
}

func TestVehicleNamesTheCollectorOfItsCaseBeforeItsRegisteredDriver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecSQL(`UPDATE vehicles SET driver_user_id = NULL`)
	server.ExecSQL(`UPDATE vehicles SET driver_user_id = 'second-collector' WHERE id = 'vehicle'`)
	server.CreateCase(api.CaseStatusAssigned)

	assert.Equal(t, new("collector"), server.GetVehicle().DriverName)
}

func TestVehicleNamesTheCollectorOfItsLoadBeforeThatOfANewerAssignment(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusCollected)
	server.Clock.Advance(time.Minute)
	newerCase := server.CreateCase(api.CaseStatusAssigned)
	server.ExecSQL(`UPDATE cases SET collector_id = 'second-collector' WHERE id = $1`, newerCase.ID)

	assert.Equal(t, new("collector"), server.GetVehicle().DriverName)
}

func TestBriefListNamesTheCollectorAndLeavesOutTheCases(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecSQL(`UPDATE vehicles SET driver_user_id = NULL`)
	server.CreateCase(api.CaseStatusAssigned)
	expected := server.GetVehicle()
	expected.CurrentCases = []api.VehicleCase{}

	actual := apitest.Decode[api.VehicleList](server.Dispatcher.Get("/vehicles?isBrief=true")).Items[0]

	assert.Equal(t, expected, actual)
}

func TestVehicleIDSelectsOneVehicleWithItsCases(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusAssigned)

	actual := apitest.Decode[api.VehicleList](server.Dispatcher.Get("/vehicles?vehicleId=vehicle")).Items

	assert.Equal(t, []api.Vehicle{server.GetVehicle()}, actual)
}

func TestVehicleIDOutsideTheScopeSelectsNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := apitest.Decode[api.VehicleList](server.OtherDispatcher.Get("/vehicles?vehicleId=vehicle")).Items

	assert.Empty(t, actual)
}

func TestPlantOperatorGetsNoVehiclePosition(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.UploadPoints(apitest.BuildPoint(apitest.StartTime, 0, 42))

	actual := server.Operator.MustSend(apitest.Get("/vehicles"))

	assert.NotRegexp(t, "lastLat|lastLng|lastSeenAt|speedKmh|headingDegrees", string(actual.Body))
}
