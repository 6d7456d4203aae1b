package verification

import (
	"testing"
	"time"

	"clearherd/server/internal/api"
	"clearherd/server/internal/geo"

	"github.com/stretchr/testify/assert"
)

// A stay includes the minute in which the truck drives through its radius.
func TestStopOfOver20MinutesIsLong(t *testing.T) {
	t.Parallel()
	for minutes, expected := range map[float64][]string{18.5: nil, 19.5: {"unexplained_stop"}} {
		f := newFixture().drive(15_000, 15_000).stand(minutes).driveToPlant().deliver()

		assert.Equal(t, expected, f.check(), minutes)
	}
}

func TestNightOnTheWayIsNoFinding(t *testing.T) {
	t.Parallel()
	f := newFixture().drive(0, 15_000).stand(12 * 60).driveToPlant().deliver()

	assert.Empty(t, f.check())
}

func TestMealMayAddAFifthToTheStraightLine(t *testing.T) {
	t.Parallel()
	for eastM, expected := range map[float64][]string{9800: nil, 10_100: {"unexplained_stop"}} {
		f := newFixture().drive(eastM, 15_000).stand(60).driveToPlant().deliver()

		assert.Equal(t, expected, f.check(), eastM)
	}
}

func TestStopOfOver75MinutesIsNoMeal(t *testing.T) {
	t.Parallel()
	for minutes, expected := range map[float64][]string{74: nil, 75: {"unexplained_stop"}} {
		f := newFixture().drive(8000, 15_000).stand(minutes).driveToPlant().deliver()

		assert.Equal(t, expected, f.check(), minutes)
	}
}

func TestLongStopMayBeAsFarOffAsTheRoadCanBend(t *testing.T) {
	t.Parallel()
	for eastM, expected := range map[float64][]string{5900: nil, 6100: {"unexplained_stop"}} {
		f := newFixture().drive(eastM, 15_000).stand(120).driveToPlant().deliver()

		assert.Equal(t, expected, f.check(), eastM)
	}
}

func TestSideTripMayBeThreeKilometresLong(t *testing.T) {
	t.Parallel()
	for eastM, expected := range map[float64][]string{2900: nil, 3300: {"unexplained_stop"}} {
		f := newFixture().drive(0, 15_000).drive(eastM, 15_000).stand(30).drive(0, 15_000).drive(0, 15_500).driveToPlant().deliver()

		assert.Equal(t, expected, f.check(), eastM)
	}
}

func TestDrivesRoundTheBlockDoNotSplitAStop(t *testing.T) {
	t.Parallel()
	f := newFixture()
	for range 3 {
		f.drive(15_000, 15_000).stand(10).drive(17_000, 15_000)
	}
	f.driveToPlant().deliver()

	assert.Equal(t, []string{"unexplained_stop"}, f.check())
}

func TestStopWithThePhoneOffIsAGapAndNothingMore(t *testing.T) {
	t.Parallel()
	f := newFixture().drive(15_000, 15_000).addPoint(getPosition(15_000, 15_000), 2*time.Hour).driveToPlant().deliver()

	assert.Equal(t, []string{"route_gap"}, f.check())
}

// newFixtureWithStop stands 15 km off the way from minute 41 to minute 161.
func newFixtureWithStop() *fixture {
	return newFixture().drive(15_000, 15_000).stand(120).driveToPlant().deliver()
}

func TestStopHasItsPlaceDurationAndOffset(t *testing.T) {
	t.Parallel()
	actual := newFixtureWithStop().listFindings()[0].Figures

	assert.InDelta(t, 0, geo.MeasureDistanceM(getPosition(15_000, 15_000), *actual.StopPosition), 5)
	assert.InDelta(t, 121, *actual.DurationMinutes, 1)
	assert.InDelta(t, 15_000, *actual.DistanceM, 50)
}

func TestEarlyDeliverDoesNotHideAStop(t *testing.T) {
	t.Parallel()
	f := newFixtureWithStop()
	f.getRecord(api.CheckedStepDelivery).At = getTime(21)

	assert.Equal(t, []string{"unexplained_stop"}, f.check())
}

func TestLateCollectDoesNotHideAStop(t *testing.T) {
	t.Parallel()
	f := newFixtureWithStop()
	f.getRecord(api.CheckedStepCollection).At = getTime(170)

	assert.Equal(t, []string{"unexplained_stop"}, f.check())
}

func TestStopAfterThePlantIsNoFinding(t *testing.T) {
	t.Parallel()
	f := newFixture().driveToPlant().drive(15_000, 15_000).stand(120).deliver()

	assert.Empty(t, f.check())
}

func TestStopBetweenTwoStaysAtThePlantIsAFinding(t *testing.T) {
	t.Parallel()
	f := newFixture().driveToPlant().drive(15_000, 15_000).stand(120).driveToPlant().deliver()

	assert.Equal(t, []string{"unexplained_stop"}, f.check())
}

func TestReceiptEndsTheTripBeforeTheNextStayAtThePlant(t *testing.T) {
	t.Parallel()
	f := newFixture().driveToPlant().drive(15_000, 15_000).stand(120).driveToPlant().deliver()
	f.getRecord(api.CheckedStepDisposal).At = getTime(60)

	assert.Empty(t, f.check())
}

func TestOnlyAConfirmedSiteExplainsAStop(t *testing.T) {
	t.Parallel()
	for isConfirmed, expected := range map[bool][]string{true: nil, false: {"unexplained_stop"}} {
		f := newFixtureWithStop()
		f.OtherVisits = []otherVisit{{Position: getPosition(15_000, 15_000), At: getTime(45), IsConfirmed: isConfirmed}}

		assert.Equal(t, expected, f.check(), isConfirmed)
	}
}

func TestMealOnTheWayToAnotherSiteIsNoFinding(t *testing.T) {
	t.Parallel()
	f := newFixture().drive(15_000, 0).stand(60).drive(30_000, 0).driveToPlant().deliver()
	f.OtherVisits = []otherVisit{{Position: getPosition(30_000, 0), At: getTime(110), IsConfirmed: true}}

	assert.Empty(t, f.check())
}

func TestApprovedPlaceExplainsAStopWithin500Metres(t *testing.T) {
	t.Parallel()
	for distanceM, expected := range map[float64][]string{480: nil, 520: {"unexplained_stop"}} {
		f := newFixtureWithStop()
		f.Places = append(f.Places, place{Position: getPosition(15_000+distanceM, 15_000), Step: api.CheckedStepApprovedPlace})

		assert.Equal(t, expected, f.check(), distanceM)
	}
}

func TestPlaceApprovedForAnotherVehicleExplainsNothing(t *testing.T) {
	t.Parallel()
	f := newFixtureWithStop()
	f.Places = append(f.Places, place{Position: getPosition(15_000, 15_000), Step: api.CheckedStepApprovedPlace, VehicleID: "other"})

	assert.Equal(t, []string{"unexplained_stop"}, f.check())
}

func TestStopKeepsItsKeyWhenLatePointsMoveItsStart(t *testing.T) {
	t.Parallel()
	f := newFixtureWithStop()
	f.Anomalies = []storedAnomaly{{Type: api.AnomalyTypeUnexplainedStop, CauseKey: "stored",
		Figures: api.AnomalyFigures{StopStartedAt: new(getTime(100)), StopEndedAt: new(getTime(161))}}}

	assert.Equal(t, "stored", f.listFindings()[0].CauseKey)
}
