package verification

import (
	"testing"

	"clearherd/server/internal/api"
	"clearherd/server/internal/tracking"

	"github.com/stretchr/testify/assert"
)

func TestRoutineCaseRaisesNothing(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()

	assert.Empty(t, f.check())
}

func TestEvidenceMayBeTwoKilometresFromTheArrival(t *testing.T) {
	t.Parallel()
	for distanceM, expected := range map[float64][]string{1990: nil, 2010: {"evidence_elsewhere"}} {
		f := newDeliveredFixture()
		f.getRecord(api.CheckedStepCarcassPhoto).Position = new(getPosition(distanceM, 0))

		assert.Equal(t, expected, f.check(), distanceM)
	}
}

func TestDistantEvidenceNamesItsStepAndDistance(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.getRecord(api.CheckedStepSitePhoto).Position = new(getPosition(0, 15_000))
	expected := api.AnomalyFigures{Cause: new(api.AnomalyCauseEvidenceElsewhere), DistanceM: new(15_000), Observations: &[]api.Observation{
		newObservation(api.CheckedStepArrival, getTime(0), &sitePosition),
		newObservation(api.CheckedStepSitePhoto, getTime(10), new(getPosition(0, 15_000))),
	}}

	assert.Equal(t, expected, f.listFindings()[0].Figures)
}

func TestEvidenceWithoutAPositionIsLocatedByTheTrack(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.getRecord(api.CheckedStepCollection).At, f.getRecord(api.CheckedStepEarTag).At = getTime(40), getTime(35)

	assert.Equal(t, []string{"evidence_elsewhere"}, f.check())
}

func TestPhotoThatWasVoidedBeforeCollectPlacesNothing(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.addRecord(api.CheckedStepCarcassPhoto, getTime(12), &sitePosition)
	voided := f.getRecord(api.CheckedStepCarcassPhoto)
	voided.Position, voided.IsVoided = &plantPosition, true

	assert.Empty(t, f.check())
}

func TestPhotoMayBeReplacedAtThePlant(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.getRecord(api.CheckedStepCarcassPhoto).IsVoided = true
	f.addRecord(api.CheckedStepCarcassPhoto, getTime(55), &plantPosition)

	assert.Empty(t, f.check())
}

func TestArrivalOnTheOriginalMustBeAtTheFollowUpsSite(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.Records = append(f.Records, record{Step: api.CheckedStepArrival, UserID: "collector", At: getTime(0), Position: &plantPosition, IsOfOriginal: true})

	assert.Equal(t, []string{"evidence_elsewhere"}, f.check())
}

func TestTrackMayBeTwoKilometresFromTheArrival(t *testing.T) {
	t.Parallel()
	for distanceM, expected := range map[float64][]string{1990: nil, 2010: {"track_elsewhere"}} {
		f := newDeliveredFixture()
		f.getRecord(api.CheckedStepArrival).Position = new(getPosition(0, -distanceM))

		assert.Equal(t, expected, f.check(), distanceM)
	}
}

func TestTrackMayBeginOnTheRoadAfterCollect(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.points = f.points.Clip(getTime(25), getTime(60))

	assert.Empty(t, f.check())
}

func TestTrackThatBeginsOutOfReachOfTheSiteContradictsIt(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.getRecord(api.CheckedStepArrival).Position = new(getPosition(9000, 0))
	f.points = f.points.Clip(getTime(21), getTime(60))

	assert.Equal(t, []string{"track_elsewhere"}, f.check())
}

func TestTruckMustStopAtTheSite(t *testing.T) {
	t.Parallel()
	for minutes, expected := range map[float64][]string{0.5: nil, 0: {"no_stop"}} {
		f := newFixture()
		f.points = tracking.Points{{Position: getPosition(0, -5000), Time: getTime(-5)}}
		for index := range f.Records {
			f.Records[index].At = getTime(0)
		}
		f.drive(0, 0).stand(minutes).driveToPlant().deliver()

		assert.Equal(t, expected, f.check(), minutes)
	}
}

func TestSiteMustBeOver500MetresFromAPlant(t *testing.T) {
	t.Parallel()
	for distanceM, expected := range map[float64][]string{510: nil, 490: {"at_plant"}} {
		f := newDeliveredFixture()
		f.Places = append(f.Places, place{Position: getPosition(distanceM, 0), Step: api.CheckedStepPlant, ID: "other"})

		assert.Equal(t, expected, f.check(), distanceM)
	}
}

func newFixtureAtPlant() *fixture {
	f := newFixture().deliver()
	f.getRecord(api.CheckedStepArrival).Position, f.points = &plantPosition, nil
	return f
}

func TestCaseTypedAtItsPlantRaisesOnlyThat(t *testing.T) {
	t.Parallel()
	f := newFixtureAtPlant()

	assert.Equal(t, []string{"at_plant"}, f.check())
}

func TestCaseBroughtInByTheKeeperNeedsNoTrip(t *testing.T) {
	t.Parallel()
	f := newFixtureAtPlant()
	f.IsBroughtInByKeeper = true

	assert.Empty(t, f.check())
}

func TestMarkOfTheKeeperExcusesNoTripFromAFarm(t *testing.T) {
	t.Parallel()
	f := newFixture().drive(0, 10_000).deliver()
	f.IsBroughtInByKeeper = true

	assert.Equal(t, []string{"plant_unconfirmed"}, f.check())
}

func TestDispatchersPinMayBeTenKilometresOff(t *testing.T) {
	t.Parallel()
	for distanceM, expected := range map[float64][]string{9990: nil, 10_010: {"far_from_pin"}} {
		f := newDeliveredFixture()
		f.ReportHistories[0].Current.Position = getPosition(distanceM, 0)

		assert.Equal(t, expected, f.check(), distanceM)
	}
}

func TestDispatcherMayCorrectAPin(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.ReportHistories[0].Current.Position = getPosition(20_000, 0)
	f.editReport(api.CaseStatusCollected, true, func(r *report) { r.Position = sitePosition })

	assert.Empty(t, f.check())
}

func TestCollectorMayMoveTheirOwnPinFiveKilometres(t *testing.T) {
	t.Parallel()
	for distanceM, expected := range map[float64][]string{4990: nil, 5010: {"far_from_pin"}} {
		f := newDeliveredFixture()
		f.ReportHistories[0].IsCreatedByDispatcher, f.ReportHistories[0].Current.Position = false, getPosition(distanceM, 0)
		f.editReport(api.CaseStatusAssigned, false, func(r *report) { r.Position = sitePosition })

		assert.Equal(t, expected, f.check(), distanceM)
	}
}

func TestFollowUpsOwnPinDoesNotReplaceTheDispatchers(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.ReportHistories[0].Current.Position = getPosition(20_000, 0)
	f.followUp().Position = sitePosition

	assert.Equal(t, []string{"far_from_pin"}, f.check())
}

func TestTrackAloneMustConfirmTheDispatchersPin(t *testing.T) {
	t.Parallel()
	for distanceM, expected := range map[float64][]string{1990: nil, 2010: {"no_position"}} {
		f := newDeliveredFixture()
		f.getRecord(api.CheckedStepArrival).Position, f.ReportHistories[0].Current.Position = nil, getPosition(distanceM, 0)

		assert.Equal(t, expected, f.check(), distanceM)
	}
}

func TestTrackAloneCannotConfirmAWalkIn(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.getRecord(api.CheckedStepArrival).Position, f.ReportHistories[0].IsCreatedByDispatcher = nil, false

	assert.Equal(t, []string{"no_position"}, f.check())
}
