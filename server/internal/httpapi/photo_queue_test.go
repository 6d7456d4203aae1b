package httpapi_test

import (
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
	"clearherd/server/internal/photo/phototest"
)

func runNextPhotoJob(t *testing.T, server *apitest.Server) {
	t.Helper()
	hasRun, err := server.GetPhotoWorker().RunNextJob(t.Context())
	require.NoError(t, err)
	require.True(t, hasRun)
}

// failNextPhotoJob runs the next job while no thumbnail can be written, as on a full disk.
func failNextPhotoJob(t *testing.T, server *apitest.Server) {
	t.Helper()
	obstacle := filepath.Join(server.GetPhotoDirectory(), "incoming")
	require.NoError(t, os.Remove(obstacle))
	require.NoError(t, os.WriteFile(obstacle, nil, 0o600))
	_, err := server.GetPhotoWorker().RunNextJob(t.Context())
	require.Error(t, err)
	require.NoError(t, os.Remove(obstacle))
}

func uploadUnreadablePhoto(t *testing.T, server *apitest.Server, c api.Case) api.Photo {
	return apitest.Decode[api.Photo](server.Collector.Send(server.BuildPhotoWithFile(c, api.PhotoKindSite, phototest.EncodeUnreadablePNG(t))))
}

func TestRunningWorkerMakesTheThumbnailOfAnUpload(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.StartPhotoWorker()

	photo := uploadSitePhoto(server, server.CreateCase(api.CaseStatusOnSite))

	server.WaitUntil("the queue is empty", func() bool { return server.CountRows("photo_jobs") == 0 })
	assert.Equal(t, []string{photo.RemoteKey}, listPhotoFiles(t, server, "thumbnail"))
}

func TestQueueAdvancesWhileRequestsHoldMostOfThePool(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)
	// This is more than the worker runs at once, so that a job follows a pause.
	for range 5 {
		uploadSitePhoto(server, c)
	}
	for range server.Pool.Config().MaxConns - 1 {
		connection, err := server.Pool.Acquire(t.Context())
		require.NoError(t, err)
		defer connection.Release()
	}

	server.StartPhotoWorker()

	server.WaitUntil("the queue is empty", func() bool { return server.CountRows("photo_jobs") == 0 })
}

func TestInstancesRunEachJobOnce(t *testing.T) {
	t.Parallel()
	const expected = 12
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)
	for range expected {
		uploadSitePhoto(server, c)
	}

	var actual atomic.Int64
	var workers sync.WaitGroup
	for _, instance := range []*apitest.Server{server.StartInstance(), server.StartInstance(), server.StartInstance()} {
		workers.Go(func() {
			for {
				hasRun, err := instance.GetPhotoWorker().RunNextJob(t.Context())
				if !assert.NoError(t, err) || !hasRun {
					return
				}
				actual.Add(1)
			}
		})
	}
	workers.Wait()

	assert.EqualValues(t, expected, actual.Load())
}

func TestJobOfAKilledServerRunsAfterItsRestart(t *testing.T) {
	t.Parallel()
	process := apitest.NewDeployment(t).StartProcess(t)
	c := process.CreateCase(api.CaseStatusOnSite)
	release := process.LockTable("photo_fingerprints")
	uploadSitePhoto(process.Server, c)
	process.WaitForBlockedTransactions(1)

	process.KillAndRestart()
	release()
	// The process has no clock that a test can move past the retry delay.
	process.ExecSQL(`UPDATE photo_jobs SET due_at = now()`)

	process.WaitUntil("the queue is empty", func() bool { return process.CountRows("photo_jobs") == 0 })
	assert.Equal(t, 1, process.CountRows("photo_fingerprints"))
}

func TestJobIsRetriedAfterTheDiskRecovers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	uploadSitePhoto(server, server.CreateCase(api.CaseStatusOnSite))
	failNextPhotoJob(t, server)

	server.Clock.Advance(30 * time.Second)
	server.RunPhotoJobs()

	assert.Equal(t, 1, server.CountRows("photo_fingerprints"))
	assert.Zero(t, server.CountRows("anomalies"))
}

func TestFailedJobDoesNotBlockTheNext(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)
	uploadSitePhoto(server, c)
	nextPhoto := uploadSitePhoto(server, c)
	failNextPhotoJob(t, server)

	server.RunPhotoJobs()

	assert.Equal(t, []string{nextPhoto.RemoteKey}, listPhotoFiles(t, server, "thumbnail"))
}

func TestJobOfAnOpenCaseDoesNotMarkItAsWritten(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusDelivered)

	server.RunPhotoJobs()

	assert.Equal(t, c.WriteCount, server.ReloadCase(c).WriteCount)
}

func TestLastJobOfADisposedCaseMarksAndAnnouncesIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := receiveBeforePhotoJobs(server)
	socket := server.CountySupervisor.Subscribe()

	server.RunPhotoJobs()

	assert.Equal(t, c.WriteCount+1, server.ReloadCase(c).WriteCount)
	assert.Equal(t, c.ID, socket.ReadChangedCaseID())
}

func TestLatePhotoLeavesItsCaseNothingToWaitFor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	uploadSitePhoto(server, server.CreateCase(api.CaseStatusCancelled))

	assert.Equal(t, 1, server.CountRows("photo_jobs WHERE checked_case_id IS NULL"))
}

func TestFileThatDoesNotDecodeRaisesAnAnomalyOnEachOfItsCases(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	photos := []api.Photo{
		uploadUnreadablePhoto(t, server, server.CreateCase(api.CaseStatusOnSite)),
		uploadUnreadablePhoto(t, server, server.CreateCase(api.CaseStatusOnSite)),
	}

	server.RunPhotoJobs()

	for _, photo := range photos {
		expected := figuresByType{api.AnomalyTypePhotoUnreadable: {PhotoID: &photo.ID}}
		assert.Equal(t, expected, getAnomalyFigures(server.ReloadCase(api.Case{ID: photo.CaseID})))
	}
	assert.Zero(t, server.CountRows("photo_jobs"))
}

func TestThumbnailOfAnUnreadableFileIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	photo := uploadUnreadablePhoto(t, server, server.CreateCase(api.CaseStatusOnSite))

	actual := server.Dispatcher.Get("/photos/" + photo.ID.String() + "?size=thumbnail")

	actual.RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeInvalidImage)
}

func TestUnreadablePhotoThatWasVoidedRaisesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	photo := uploadUnreadablePhoto(t, server, server.CreateCase(api.CaseStatusOnSite))
	server.Collector.MustSend(server.BuildVoiding("/photos", photo.ID))

	server.RunPhotoJobs()

	assert.Zero(t, server.CountRows("anomalies"))
}

func TestVoidingAnUnreadablePhotoResolvesItsAnomaly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	photo := uploadUnreadablePhoto(t, server, server.CreateCase(api.CaseStatusOnSite))
	server.RunPhotoJobs()

	server.Collector.MustSend(server.BuildVoiding("/photos", photo.ID))

	assert.Equal(t, 1, server.CountRows("anomalies WHERE type = 'photo_unreadable' AND resolved_at IS NOT NULL"))
}

func TestLateUnreadablePhotoRaisesOnlyOnTheFollowUpThatTakesIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := server.CreateCase(api.CaseStatusCancelled)
	uploadUnreadablePhoto(t, server, original)
	followUp := apitest.Decode[api.Case](server.Collector.Send(buildFollowUp(server, original)))

	server.RunPhotoJobs()

	assert.Empty(t, server.ReloadCase(original).Anomalies)
	assert.Contains(t, getAnomalyFigures(server.ReloadCase(followUp)), api.AnomalyTypePhotoUnreadable)
}
