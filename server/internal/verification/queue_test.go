package verification_test

import (
	"testing"
	"time"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
	"clearherd/server/internal/jobs"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestReceiptIsPendingEvenAfterDeliverWasChecked(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	c := d.CreateCase(api.CaseStatusCollected)
	d.UploadPoints(d.driveToPlant()...)
	c = d.CheckCase(d.MoveCase(c, api.CaseStatusDelivered))
	d.RunPhotoJobs()

	d.Operator.MustSend(d.BuildReceipt(c))

	assert.Equal(t, new(api.VerificationPending), d.ReloadCase(c).Verification)
	assert.Zero(t, getTotals(d).VerifiedHead)
}

func getTotals(d *driver) api.ReportFigures {
	return apitest.Decode[api.Report](d.CountySupervisor.Get("/reports?from=2027-01-10&to=2027-01-10")).Totals
}

func TestCheckedHonestCaseIsVerifiedInTheReport(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	actual := d.dispose(d.CreateCase(api.CaseStatusCollected))

	assert.Empty(t, actual.Anomalies)
	assert.Equal(t, new(api.VerificationVerified), actual.Verification)
	assert.Equal(t, 1, getTotals(d).VerifiedHead)
}

func TestEndOfPendingIsAnnounced(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	c := d.CreateCase(api.CaseStatusCollected)
	d.UploadPoints(d.driveToPlant()...)
	pending := d.receive(c)
	socket := d.StartInstance().Dispatcher.Subscribe()

	actual := d.CheckCase(c)

	assert.Equal(t, c.ID, socket.ReadChangedCaseID())
	assert.Greater(t, actual.WriteCount, pending.WriteCount)
}

func TestScheduleRunsTheChecks(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	c := d.CreateCase(api.CaseStatusCollected)
	d.UploadPoints(d.driveToPlant()...)
	d.receive(c)

	stop, err := d.NewJobRunner().Start(t.Context())
	require.NoError(t, err)
	defer stop()

	d.WaitUntil("the case is verified", func() bool { return *d.ReloadCase(c).Verification == api.VerificationVerified })
}

func TestFailedCheckStaysPendingAndIsRetried(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	c := d.CreateCase(api.CaseStatusCollected)
	d.UploadPoints(d.driveToPlant()...)
	d.receive(c)
	d.ExecSQL(`ALTER TABLE approved_places RENAME TO missing`)
	require.Error(t, d.NewJobRunner().RunJob(t.Context(), jobs.RunPendingChecks))
	d.ExecSQL(`ALTER TABLE missing RENAME TO approved_places`)
	assert.Equal(t, new(api.VerificationPending), d.CheckCase(c).Verification)

	d.Clock.Advance(30 * time.Second)

	assert.Equal(t, new(api.VerificationVerified), d.CheckCase(c).Verification)
}

func TestLatePointsVerifyACase(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	c := d.CreateCase(api.CaseStatusCollected)
	points := d.driveToPlant()
	d.CheckCase(d.receive(c))

	d.UploadPoints(points...)

	assert.Equal(t, new(api.VerificationVerified), d.CheckCase(c).Verification)
}

func TestLatePointsShowTheStopThatAClearedGapHid(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	c := d.CreateCase(api.CaseStatusCollected)
	d.visitYard()
	points := d.driveToPlant()
	d.CountySupervisor.MustSend(buildResolution(d.CheckCase(d.receive(c)).Anomalies[0]))

	d.UploadPoints(points...)

	assert.Equal(t, []api.AnomalyType{api.AnomalyTypeUnexplainedStop}, listOpenTypes(d.CheckCase(c)))
}

func TestLatePointsFromElsewhereRaiseAVerifiedCase(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	c := d.dispose(d.CreateCase(api.CaseStatusCollected))

	d.UploadPoints(apitest.BuildPoints(apitest.StartTime.Add(5*time.Minute+time.Second), apitest.StartTime.Add(10*time.Minute), yardNorthM, 0)...)

	assert.Equal(t, []api.AnomalyType{api.AnomalyTypeTimeConflict}, listOpenTypes(d.CheckCase(c)))
}

func TestPointsOfTheNextTripQueueNothing(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	expected := d.dispose(d.CreateCase(api.CaseStatusCollected))
	d.Clock.Advance(time.Hour)

	d.UploadPoints(apitest.BuildPoint(d.Clock.Now(), 0, 0))

	assert.Equal(t, expected, d.CheckCase(expected))
}

func TestTrackResolvesALateDeliveryThatSyncedLate(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	c := d.CreateCase(api.CaseStatusCollected)
	points := d.driveToPlant()
	delivery := d.BuildTransition(c, api.CaseStatusDelivered)
	d.Clock.Advance(48 * time.Hour)
	d.RunJob(jobs.EnqueueOverdueCases)
	require.Equal(t, []api.AnomalyType{api.AnomalyTypeLateDelivery}, listOpenTypes(d.CheckCase(c)))

	d.UploadPoints(points...)
	d.Collector.MustSend(delivery)

	assert.Empty(t, listOpenTypes(d.CheckCase(c)))
}

func TestCauseThatReturnsIsRaisedAgain(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	c := d.CreateCase(api.CaseStatusCollected)

	for _, phone := range []string{"13800000001", c.ReporterPhone, "13800000001"} {
		d.editReport(c, fields{"reporterPhone": phone})
		d.RunChecks()
	}

	assert.Equal(t, []bool{true, false}, apitest.Map(d.ReloadCase(c).Anomalies, func(a api.Anomaly) bool { return a.Resolved }))
}

func TestDecisionStandsThroughLaterChecks(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	c := d.CreateCase(api.CaseStatusCollected)
	d.editReport(c, fields{"reporterPhone": "13800000001"})
	d.CountySupervisor.MustSend(buildResolution(d.CheckCase(c).Anomalies[0]))

	actual := d.dispose(c)

	assert.Equal(t, new(api.VerificationVerified), actual.Verification)
}

func TestDecisionOnOneKeeperDoesNotCoverTheNext(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	c := d.CreateCase(api.CaseStatusCollected)
	d.editReport(c, fields{"reporterPhone": "13800000001"})
	d.CountySupervisor.MustSend(buildResolution(d.CheckCase(c).Anomalies[0]))

	d.editReport(c, fields{"reporterPhone": "13800000002"})

	assert.Equal(t, []api.AnomalyType{api.AnomalyTypeEditedAfterCollection}, listOpenTypes(d.CheckCase(c)))
}
