package verification

import (
	"testing"

	"clearherd/server/internal/api"

	"github.com/stretchr/testify/assert"
)

func TestCallMayBeDated15MinutesAfterTheArrival(t *testing.T) {
	t.Parallel()
	for minute, expected := range map[float64][]string{15: nil, 15.1: {"out_of_order"}} {
		f := newDeliveredFixture()
		f.CalledAt = getTime(minute)

		assert.Equal(t, expected, f.check(), minute)
	}
}

func TestEvidenceMayBeDated15MinutesBeforeTheArrival(t *testing.T) {
	t.Parallel()
	for minute, expected := range map[float64][]string{-15: nil, -15.1: {"out_of_order"}} {
		f := newDeliveredFixture()
		f.getRecord(api.CheckedStepDisinfection).At = getTime(minute)

		assert.Equal(t, expected, f.check(), minute)
	}
}

func TestEvidenceMayBeDated15MinutesAfterCollect(t *testing.T) {
	t.Parallel()
	for minute, expected := range map[float64][]string{35: nil, 35.1: {"out_of_order"}} {
		f := newDeliveredFixture()
		f.getRecord(api.CheckedStepInspection).At = getTime(minute)

		assert.Equal(t, expected, f.check(), minute)
	}
}

func TestOperatorsDeliverMayBeDated15MinutesBeforeCollect(t *testing.T) {
	t.Parallel()
	for minute, expected := range map[float64][]string{5: nil, 4.9: {"out_of_order"}} {
		f := newDeliveredFixture()
		f.getRecord(api.CheckedStepDelivery).At = getTime(minute)

		assert.Equal(t, expected, f.check(), minute)
	}
}

func TestDisposalMayBeDated15MinutesBeforeTheTruckArrives(t *testing.T) {
	t.Parallel()
	for minute, expected := range map[float64][]string{35: nil, 34: {"out_of_order"}} {
		f := newDeliveredFixture()
		f.getRecord(api.CheckedStepDisposal).At = getTime(minute)

		assert.Equal(t, expected, f.check(), minute)
	}
}

func TestDisposalMayBeDatedBeforeALateDeliver(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.getRecord(api.CheckedStepDelivery).At = getTime(600)

	assert.Empty(t, f.check())
}

func TestEvidenceMayFollowAPredecessorsArrival(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.CalledAt, f.getRecord(api.CheckedStepInspection).At = getTime(-300), getTime(-200)
	f.Records = append(f.Records, record{Step: api.CheckedStepArrival, UserID: "predecessor", At: getTime(-210)})

	assert.Empty(t, f.check())
}

func TestOrderNamesThePairThatIsFurthestApart(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.getRecord(api.CheckedStepEarTag).At, f.getRecord(api.CheckedStepDisinfection).At = getTime(-20), getTime(-3*24*60)
	expected := []api.Observation{
		newObservation(api.CheckedStepArrival, getTime(0), &sitePosition), newObservation(api.CheckedStepDisinfection, getTime(-3*24*60), nil),
	}

	assert.Equal(t, &expected, f.listFindings()[0].Figures.Observations)
}

func TestServerMayCorrectATimeBy15Minutes(t *testing.T) {
	t.Parallel()
	for minute, expected := range map[float64][]string{25: nil, 25.1: {"time_replaced"}} {
		f := newDeliveredFixture()
		f.getRecord(api.CheckedStepCarcassPhoto).SentAt = new(getTime(minute))

		assert.Equal(t, expected, f.check(), minute)
	}
}

func TestClockSetBackIsOneAnomaly(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	delivery := f.getRecord(api.CheckedStepDelivery)
	delivery.At, delivery.SentAt = getTime(20), new(getTime(-300))

	assert.Equal(t, []string{"time_replaced"}, f.check())
}

// The 30 km count as 27.5, less the radii of the site and the plant, and the leg ends 500 m before the plant.
func TestTruckMayAverage120KilometresAnHour(t *testing.T) {
	t.Parallel()
	for speedKmh, expected := range map[float64][]string{125: nil, 135: {"too_fast"}} {
		f := newFixture().driveAtSpeed(plantPosition, speedKmh).stand(10).deliver()

		assert.Equal(t, expected, f.check(), speedKmh)
	}
}

func TestTrackMayJumpTwoKilometresBeyondATrucksReach(t *testing.T) {
	t.Parallel()
	for distanceM, expected := range map[float64][]string{2600: nil, 2650: {"too_fast"}} {
		f := newFixture().addPoint(getPosition(0, distanceM), pointInterval).stand(5).driveToPlant().deliver()

		assert.Equal(t, expected, f.check(), distanceM)
	}
}

func TestTenStrayPointsAreASecondTrack(t *testing.T) {
	t.Parallel()
	for pointCount, expected := range map[int][]string{9: nil, 10: {"two_places"}} {
		f := newDeliveredFixture()
		for index := range pointCount {
			f.points[85+5*index].Position = getPosition(20_000, 0)
		}

		assert.Equal(t, expected, f.check(), pointCount)
	}
}

func TestTruckMayArriveOnAnotherCaseFiveKilometresFromItsTrack(t *testing.T) {
	t.Parallel()
	for eastM, expected := range map[float64][]string{4990: nil, 5050: {"two_places"}} {
		f := newDeliveredFixture()
		f.OtherVisits = []otherVisit{{Position: getPosition(eastM, 10_000), HasFix: true, At: getTime(30)}}

		assert.Equal(t, expected, f.check(), eastM)
	}
}

func TestPinOfAnArrivalWithoutAFixContradictsNoTrack(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.OtherVisits = []otherVisit{{Position: getPosition(20_000, 0), At: getTime(30)}}

	assert.Empty(t, f.check())
}
