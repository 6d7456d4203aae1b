package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func TestOnlyADisposedCaseHasAVerification(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Nil(t, server.CreateCase(api.CaseStatusDelivered).Verification)
	assert.Equal(t, new(api.VerificationVerified), server.CreateCase(api.CaseStatusDisposed).Verification)
}

func TestFlagPutsADisposedCaseUnderReview(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := server.CreateCase(api.CaseStatusDisposed)
	server.CreateCase(api.CaseStatusDisposed)

	flagCase(server, expected)

	assert.Equal(t, getCaseIDs(expected), listIDs(server.CountySupervisor, "/cases?verification=review"))
}

func TestResolutionOfTheLastOpenAnomalyVerifiesTheQuantities(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	flag := flagCase(server, server.CreateCase(api.CaseStatusDisposed))

	server.CountySupervisor.MustSend(buildResolution(flag))

	actual := getReport(server.CountySupervisor, todayQuery).Totals
	assert.Equal(t, 500.0, actual.VerifiedWeightKg)
	assert.Zero(t, actual.ReviewWeightKg)
}

func TestRejectionMovesTheQuantitiesToRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusDisposed)

	server.CountySupervisor.MustSend(buildRejection(flagCase(server, c)))

	actual := getReport(server.CountySupervisor, todayQuery).Totals
	assert.Equal(t, []float64{0, 0, 500}, []float64{actual.VerifiedWeightKg, actual.ReviewWeightKg, actual.RejectedWeightKg})
	assert.Equal(t, []int{0, 0, 1}, []int{actual.VerifiedHead, actual.ReviewHead, actual.RejectedHead})
}

func TestRejectedAnomalyOutweighsAnOpenOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusDisposed)
	server.CountySupervisor.MustSend(buildRejection(flagCase(server, c)))

	flagCase(server, c)

	assert.Equal(t, new(api.VerificationRejected), server.ReloadCase(c).Verification)
	assert.Equal(t, getCaseIDs(c), listIDs(server.CountySupervisor, "/cases?verification=rejected"))
	assert.Empty(t, listIDs(server.CountySupervisor, "/cases?verification=review"))
}

func TestRejectionBeforeDisposalCountsOnceTheCaseIsDisposed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusDelivered)
	server.CountySupervisor.MustSend(buildRejection(flagCase(server, c)))

	server.Operator.MustSend(server.BuildReceipt(c))

	assert.Equal(t, 1, getReport(server.CountySupervisor, todayQuery).Totals.RejectedHead)
}

func TestPlantFilterListsOnlyThatPlantsCases(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := server.CreateCase(api.CaseStatusCollected)
	server.Collector.MustSend(server.BuildTransition(expected, api.CaseStatusDelivered).With(apitest.Fields{"plantId": "second-plant"}))
	server.CreateCase(api.CaseStatusDelivered)

	for _, query := range []string{"plantId=second-plant", "plantId=second-plant&" + todayQuery} {
		assert.Equal(t, getCaseIDs(expected), listIDs(server.CountySupervisor, "/cases?"+query), query)
	}
}

// receiveBeforePhotoJobs returns a disposed case whose photos have yet to be checked.
func receiveBeforePhotoJobs(server *apitest.Server) api.Case {
	c := server.CreateCase(api.CaseStatusDelivered)
	server.Operator.MustSend(server.BuildReceipt(c))
	server.SkipChecks(c)
	return server.ReloadCase(c)
}

func TestCaseIsPendingUntilItsPhotoJobsHaveRun(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := receiveBeforePhotoJobs(server)
	assert.Equal(t, new(api.VerificationPending), c.Verification)

	server.RunPhotoJobs()

	assert.Equal(t, new(api.VerificationVerified), server.ReloadCase(c).Verification)
	assert.Equal(t, 1, getReport(server.CountySupervisor, todayQuery).Totals.VerifiedHead)
}

func TestCaseIsPendingWhileACheckIsQueued(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusDisposed)

	server.ExecSQL(`INSERT INTO pending_checks (case_id, due_at) VALUES ($1, $2)`, c.ID, apitest.StartTime)

	assert.Equal(t, getCaseIDs(c), listIDs(server.CountySupervisor, "/cases?verification=pending"))
}

func TestPendingCaseCountsWithThoseThatNeedReview(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	c := receiveBeforePhotoJobs(server)

	assert.Equal(t, 1, getReport(server.CountySupervisor, todayQuery).Totals.ReviewHead)
	assert.Equal(t, getCaseIDs(c), listIDs(server.CountySupervisor, "/cases?verification=review"))
}

func TestOpenAnomalyOutweighsAPendingJob(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := receiveBeforePhotoJobs(server)

	flagCase(server, c)

	assert.Equal(t, new(api.VerificationReview), server.ReloadCase(c).Verification)
}
