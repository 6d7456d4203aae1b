package verification_test

import (
	"testing"
	"time"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"

	"github.com/stretchr/testify/assert"
)

func disposeAfterNightInYard(d *driver) api.Case {
	c := d.CreateCase(api.CaseStatusCollected)
	d.visitYard()
	return d.dispose(c)
}

func approveYard(d *driver, c api.Case) {
	d.CountySupervisor.MustSend(buildResolution(c.Anomalies[0]).With(fields{"approvesPlace": true}))
}

func TestApprovalResolvesTheVehiclesOtherStopsThere(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	first, second := disposeAfterNightInYard(d), disposeAfterNightInYard(d)

	approveYard(d, second)

	assert.Equal(t, new(api.VerificationVerified), d.CheckCase(first).Verification)
}

func TestLaterStopAtAnApprovedPlaceRaisesNothing(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	approveYard(d, disposeAfterNightInYard(d))

	actual := disposeAfterNightInYard(d)

	assert.Empty(t, actual.Anomalies)
}

func TestWithdrawnApprovalRaisesTheStopsThatItCovered(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	approved := disposeAfterNightInYard(d)
	approveYard(d, approved)
	covered := disposeAfterNightInYard(d)

	d.CitySupervisor.MustSend(buildResolution(approved.Anomalies[0]).With(fields{"outcome": "rejected"}))

	assert.Equal(t, []api.AnomalyType{api.AnomalyTypeUnexplainedStop}, listOpenTypes(d.CheckCase(covered)))
}

func TestOneDecisionCoversAStopForEveryLoadOnTheTruck(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	first, second := d.CreateCase(api.CaseStatusCollected), d.CreateCase(api.CaseStatusCollected)
	d.visitYard()
	d.UploadPoints(d.driveToPlant()...)
	d.receive(first)

	d.CountySupervisor.MustSend(buildResolution(d.CheckCase(d.receive(second)).Anomalies[0]))

	assert.Equal(t, new(api.VerificationVerified), d.ReloadCase(first).Verification)
}

func TestArrivalThatSyncsLateExplainsAStop(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	yard := apitest.BuildPoint(apitest.StartTime, yardNorthM, 0)
	other := d.MoveCase(apitest.Decode[api.Case](d.Dispatcher.Send(d.BuildCase().With(fields{"lat": yard.Lat}))), api.CaseStatusAssigned)
	c := disposeAfterNightInYard(d)

	d.Collector.MustSend(d.BuildTransition(other, api.CaseStatusOnSite).With(fields{"lat": yard.Lat, "at": apitest.StartTime.Add(25 * time.Minute)}))

	assert.Equal(t, new(api.VerificationVerified), d.CheckCase(c).Verification)
}
