package verification_test

import (
	"testing"
	"time"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
	"clearherd/server/internal/jobs"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestCollectedFollowUpLeavesTheCancellationOpen(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	original := d.MoveCase(d.AddEvidence(d.CreateCase(api.CaseStatusOnSite)), api.CaseStatusCancelled)

	d.collect(d.followUp(original))

	assert.Equal(t, []api.AnomalyType{api.AnomalyTypeCancelledAfterInspection}, listOpenTypes(d.CheckCase(original)))
}

func TestFollowUpWhoseTrackReachesThePlantResolvesTheCancellation(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	original := d.MoveCase(d.AddEvidence(d.CreateCase(api.CaseStatusOnSite)), api.CaseStatusCancelled)
	c := d.collect(d.followUp(original))
	d.UploadPoints(d.driveToPlant()...)

	d.MoveCase(c, api.CaseStatusDelivered)

	assert.Empty(t, listOpenTypes(d.CheckCase(original)))
}

func TestDeliverWithoutATrackLeavesTheCancellationOpen(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	original := d.MoveCase(d.AddEvidence(d.CreateCase(api.CaseStatusOnSite)), api.CaseStatusCancelled)
	c := d.collect(d.followUp(original))
	d.driveToPlant()

	d.MoveCase(c, api.CaseStatusDelivered)

	assert.Equal(t, []api.AnomalyType{api.AnomalyTypeCancelledAfterInspection}, listOpenTypes(d.CheckCase(original)))
}

func TestReceiptOfASecondFollowUpResolvesTheFirstCancellation(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	original := d.MoveCase(d.AddEvidence(d.CreateCase(api.CaseStatusOnSite)), api.CaseStatusCancelled)
	c := d.collect(d.followUp(d.MoveCase(d.followUp(original), api.CaseStatusCancelled)))
	d.driveToPlant()

	d.receive(c)

	assert.Empty(t, listOpenTypes(d.CheckCase(original)))
}

func TestFollowUpInheritsWhatTheArrivalShowed(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	original := d.CreateCase(api.CaseStatusAssigned)
	d.Collector.MustSend(d.BuildTransition(original, api.CaseStatusOnSite).With(fields{"isMocked": true, "lat": 30.01, "reason": "Road closed"}))

	actual := d.followUp(d.MoveCase(d.ReloadCase(original), api.CaseStatusCancelled))

	assert.Equal(t, []api.AnomalyType{api.AnomalyTypeMockLocation, api.AnomalyTypeRouteGap}, listOpenTypes(actual))
}

func TestFollowUpInheritsAnOpenFlag(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	original := d.MoveCase(d.AddEvidence(d.CreateCase(api.CaseStatusOnSite)), api.CaseStatusCancelled)
	d.CountySupervisor.MustSend(apitest.Post("/anomalies", fields{"id": uuid.New(), "caseId": original.ID, "note": "Tip-off"}))

	actual := d.dispose(d.collect(d.followUp(original)))

	assert.Equal(t, []api.AnomalyType{api.AnomalyTypeManualFlag}, listOpenTypes(actual))
}

func TestFollowUpInheritsNoSuccessorsMockedArrival(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	original := apitest.Decode[api.Case](d.Dispatcher.Send(d.BuildReassignment(d.AddEvidence(d.CreateCase(api.CaseStatusOnSite)))))
	d.SecondCollector.MustSend(d.BuildTransition(original, api.CaseStatusOnSite).With(fields{"isMocked": true}))

	actual := d.followUp(original)

	assert.Empty(t, actual.Anomalies)
}

func leaveUncollected(d *driver) api.Case {
	c := d.AddEvidence(d.CreateCase(api.CaseStatusOnSite))
	d.Clock.Advance(25 * time.Hour)
	d.RunJob(jobs.EnqueueOverdueCases)
	return d.CheckCase(c)
}

func TestInspectedCaseThatIsNeverCollectedIsRaised(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	actual := leaveUncollected(d)

	assert.Equal(t, []api.AnomalyType{api.AnomalyTypeUncollectedLoad}, listOpenTypes(actual))
}

func TestCollectResolvesAnUncollectedLoad(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	c := leaveUncollected(d)

	d.collect(c)

	assert.Empty(t, listOpenTypes(d.CheckCase(c)))
}

func TestCancellationReplacesAnUncollectedLoad(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	c := leaveUncollected(d)

	actual := d.MoveCase(c, api.CaseStatusCancelled)

	assert.Equal(t, []api.AnomalyType{api.AnomalyTypeCancelledAfterInspection}, listOpenTypes(actual))
}

func TestPredecessorsLateInspectionOfMoreAnimalsRaisesAVerifiedCase(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	c := d.CreateCase(api.CaseStatusAssigned)
	c = apitest.Decode[api.Case](d.Dispatcher.Send(d.BuildReassignment(c)))
	c = apitest.Decode[api.Case](d.Dispatcher.Send(d.BuildReassignment(c).With(fields{"collectorId": "collector", "vehicleId": "vehicle"})))
	c = d.dispose(d.collect(d.AddEvidence(d.MoveCase(c, api.CaseStatusOnSite))))

	d.SecondCollector.MustSend(d.BuildInspection(c).With(fields{"head": 4}))

	assert.Equal(t, []api.AnomalyType{api.AnomalyTypeUncollectedLoad}, listOpenTypes(d.CheckCase(c)))
}
