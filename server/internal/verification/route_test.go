package verification

import (
	"testing"
	"time"

	"clearherd/server/internal/api"

	"github.com/stretchr/testify/assert"
)

func TestMissingTrackIsARouteGapAndNothingMore(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.points = nil

	assert.Equal(t, []string{"route_gap"}, f.check())
}

func TestCaseWithoutAnyPositionIsARouteGapAndNothingMore(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.points, f.getRecord(api.CheckedStepArrival).Position = nil, nil

	assert.Equal(t, []string{"route_gap"}, f.check())
}

func TestTrackThatDiesOnTheWayIsARouteGapAndNothingMore(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.points = f.points.Clip(getTime(0), getTime(30))

	assert.Equal(t, []string{"route_gap"}, f.check())
}

func TestGapThatCannotHideThePlantExcusesNoMissingPlant(t *testing.T) {
	t.Parallel()
	f := newFixture().addPoint(sitePosition, 11*time.Minute).drive(0, 10_000).deliver()

	assert.Equal(t, []string{"route_gap", "plant_unconfirmed"}, f.check())
}

func TestJunkPointsDoNotFillAGap(t *testing.T) {
	t.Parallel()
	f := newFixture().addPoint(getPosition(90_000, 0), 9*time.Minute).addPoint(sitePosition, 9*time.Minute).driveToPlant().deliver()
	f.getRecord(api.CheckedStepCollection).At = getTime(15)

	assert.Equal(t, []string{"route_gap"}, f.check())
}

func TestSilenceBeforeALateCollectIsAGap(t *testing.T) {
	t.Parallel()
	f := newFixture().addPoint(getPosition(0, 15_000), 3*time.Hour).driveToPlant().deliver()
	f.getRecord(api.CheckedStepCollection).At = getTime(200)

	assert.Equal(t, []string{"route_gap"}, f.check())
}

func TestCollectElsewhereAfterASilentVisitStartsTheTripAtArrive(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.points, f.getRecord(api.CheckedStepCollection).Position = f.points.Clip(getTime(29), getTime(60)), new(getPosition(0, 9000))

	assert.Equal(t, []string{"route_gap"}, f.check())
}

func TestSilenceAfterThePlantIsNoGap(t *testing.T) {
	t.Parallel()
	f := newFixture().driveToPlant().addPoint(sitePosition, 30*time.Hour).deliver()

	assert.Empty(t, f.check())
}

func TestTrackMustComeWithin500MetresOfThePlant(t *testing.T) {
	t.Parallel()
	for distanceM, expected := range map[float64][]string{490: nil, 510: {"plant_unconfirmed"}} {
		f := newFixture().drive(0, 30_000-distanceM).stand(10).deliver()

		assert.Equal(t, expected, f.check(), distanceM)
	}
}

func TestDrivingPastThePlantDoesNotReachIt(t *testing.T) {
	t.Parallel()
	for minutes, expected := range map[float64][]string{2: nil, 1: {"plant_unconfirmed"}} {
		f := newFixture().drive(0, 30_000).stand(minutes).drive(0, 35_000).deliver()

		assert.Equal(t, expected, f.check(), minutes)
	}
}

func TestDeliverMayBeTappedBeforeThePlant(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.getRecord(api.CheckedStepDelivery).At = getTime(20)

	assert.Empty(t, f.check())
}

func TestTruckMustReachThePlantWithin15MinutesOfTheReceipt(t *testing.T) {
	t.Parallel()
	for minute, expected := range map[float64][]string{35: nil, 34: {"plant_unconfirmed"}} {
		f := newDeliveredFixture()
		f.getRecord(api.CheckedStepDelivery).At, f.getRecord(api.CheckedStepDisposal).At = getTime(minute), getTime(minute)

		assert.Equal(t, expected, f.check(), minute)
	}
}

func TestTrackMustReachThePlantWithin24Hours(t *testing.T) {
	t.Parallel()
	for minutes, expected := range map[float64][]string{24*60 - 30: nil, 24*60 - 29: {"late_delivery"}} {
		f := newFixture().stand(minutes).driveToPlant().deliver()
		f.getRecord(api.CheckedStepDelivery).At = getTime(600)

		assert.Equal(t, expected, f.check(), minutes)
	}
}

func deliverWithoutTrackAfterTwoDays(userID string) *fixture {
	f := newDeliveredFixture()
	delivery := f.getRecord(api.CheckedStepDelivery)
	f.points, delivery.UserID, delivery.ReceivedAt = nil, userID, getTime(48*60)
	return f
}

func TestCollectorsTimeAloneDoesNotProveADeliveryInTime(t *testing.T) {
	t.Parallel()
	f := deliverWithoutTrackAfterTwoDays("collector")

	assert.Equal(t, []string{"route_gap", "late_delivery"}, f.check())
}

func TestOperatorsTimeProvesADeliveryInTime(t *testing.T) {
	t.Parallel()
	f := deliverWithoutTrackAfterTwoDays("operator")

	assert.Equal(t, []string{"route_gap"}, f.check())
}

func TestTripOfZeroSecondsHasAGapAndAnImpossibleSpeed(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.points, f.getRecord(api.CheckedStepDelivery).At = nil, getTime(20)

	assert.Equal(t, []string{"route_gap", "too_fast"}, f.check())
}

func TestMockedPointOnSiteCountsForTheTrip(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.points[4].IsMocked = true

	assert.Equal(t, []string{"mock_location"}, f.check())
}

func TestCaseDisposedBeforeTheUpgradeGetsNoNewAnomaly(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.points, f.getRecord(api.CheckedStepDelivery).At, f.TagNos, f.IsDisposedBeforeUpgrade = nil, getTime(20), []string{"242118200012345"}, true

	assert.Empty(t, f.check())
}
