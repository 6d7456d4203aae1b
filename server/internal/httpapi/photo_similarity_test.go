package httpapi_test

import (
	"fmt"
	"image"
	"image/color"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/kovidgoyal/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
	"clearherd/server/internal/photo/phototest"
)

const reuseRows = "anomalies WHERE type = 'photo_reuse'"

var (
	originalPicture = phototest.NewScene(1, 400, 300)
	copiedPicture   = imaging.Resize(originalPicture, 200, 150, imaging.Linear)
)

func buildPictureUpload(t *testing.T, server *apitest.Server, c api.Case, kind api.PhotoKind, picture image.Image) apitest.Request {
	return server.BuildPhotoWithFile(c, kind, phototest.EncodeJPEG(t, picture))
}

// uploadToNewCase has the collector add picture to a case of its own.
func uploadToNewCase(t *testing.T, server *apitest.Server, kind api.PhotoKind, picture image.Image) api.Photo {
	return apitest.Decode[api.Photo](server.Collector.Send(buildPictureUpload(t, server, server.CreateCase(api.CaseStatusOnSite), kind, picture)))
}

// assertOnlyReuse asserts that the province's one photo_reuse is on the case of copied, and names originalID.
func assertOnlyReuse(t *testing.T, server *apitest.Server, copied api.Photo, originalID uuid.UUID) {
	t.Helper()
	expected := figuresByType{api.AnomalyTypePhotoReuse: {PhotoID: &copied.ID, OtherPhotoID: &originalID, IsIdenticalPhoto: new(false)}}
	assert.Equal(t, expected, getAnomalyFigures(server.ReloadCase(api.Case{ID: copied.CaseID})))
	assert.Equal(t, 1, server.CountRows(reuseRows))
}

func TestCarcassPhotoSavedAtAnotherSizeIsAReuseOfAnyKindButASignature(t *testing.T) {
	t.Parallel()
	for _, kind := range []api.PhotoKind{api.PhotoKindCarcass, api.PhotoKindSite, api.PhotoKindTag, api.PhotoKindDisinfection} {
		t.Run(string(kind), func(t *testing.T) {
			server := apitest.NewServer(t)
			uploadToNewCase(t, server, api.PhotoKindSignature, originalPicture)
			original := uploadToNewCase(t, server, kind, originalPicture)
			copied := uploadToNewCase(t, server, api.PhotoKindCarcass, copiedPicture)

			server.RunPhotoJobs()

			assertOnlyReuse(t, server, copied, original.ID)
		})
	}
}

func TestCopiedSitePhotoIsNoReuse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	uploadToNewCase(t, server, api.PhotoKindSite, originalPicture)
	uploadToNewCase(t, server, api.PhotoKindSite, copiedPicture)

	server.RunPhotoJobs()

	assert.Zero(t, server.CountRows(reuseRows))
}

func TestCopyOfAVoidedPhotoIsAReuse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := uploadToNewCase(t, server, api.PhotoKindCarcass, originalPicture)
	server.Collector.MustSend(server.BuildVoiding("/photos", original.ID))
	copied := uploadToNewCase(t, server, api.PhotoKindCarcass, copiedPicture)

	server.RunPhotoJobs()

	assertOnlyReuse(t, server, copied, original.ID)
}

func TestCopyIsFoundUntil90DaysAfterItsOriginal(t *testing.T) {
	t.Parallel()
	for age, expected := range map[time.Duration]int{90 * day: 1, 90*day + time.Second: 0} {
		server := apitest.NewServer(t)
		uploadToNewCase(t, server, api.PhotoKindCarcass, originalPicture)
		server.Clock.Advance(age)
		// The first instance's clients hold sessions that have expired.
		uploadToNewCase(t, server.StartInstance(), api.PhotoKindCarcass, copiedPicture)

		server.RunPhotoJobs()

		assert.Equal(t, expected, server.CountRows(reuseRows), age)
	}
}

func TestCopyIsFoundOnlyWithinItsCity(t *testing.T) {
	t.Parallel()
	for cityID, expected := range map[string]int{"city": 1, "other-city": 0} {
		server := apitest.NewServer(t)
		server.ExecSQL(fmt.Sprintf(`
			INSERT INTO regions (id, parent_id, level, code, name) VALUES
				('third-county', '%s', 'county', '429999', '县'), ('third-village', 'third-county', 'village', '429999001', '村')`, cityID))
		original := uploadToNewCase(t, server, api.PhotoKindCarcass, originalPicture)
		server.ExecSQL(`UPDATE cases SET county_id = 'third-county', region_id = 'third-village' WHERE id = $1`, original.CaseID)
		uploadToNewCase(t, server, api.PhotoKindCarcass, copiedPicture)

		server.RunPhotoJobs()

		assert.Equal(t, expected, server.CountRows(reuseRows), cityID)
	}
}

func TestLaterPhotoGetsTheAnomalyWhenItsJobRunsFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := uploadToNewCase(t, server, api.PhotoKindSite, originalPicture)
	failNextPhotoJob(t, server)
	copied := uploadToNewCase(t, server, api.PhotoKindCarcass, copiedPicture)
	server.RunPhotoJobs()

	server.Clock.Advance(time.Minute)
	server.RunPhotoJobs()

	assertOnlyReuse(t, server, copied, original.ID)
}

func TestConcurrentJobsFindTheirPair(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := uploadToNewCase(t, server, api.PhotoKindCarcass, originalPicture)
	copied := uploadToNewCase(t, server, api.PhotoKindCarcass, copiedPicture)
	release := server.LockTable("photo_fingerprints")

	var workers sync.WaitGroup
	workers.Go(server.RunPhotoJobs)
	workers.Go(server.StartInstance().RunPhotoJobs)
	server.WaitForBlockedTransactions(2)
	release()
	workers.Wait()

	assertOnlyReuse(t, server, copied, original.ID)
}

func TestIdenticalFileIsOneAnomalyAfterItsJob(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	uploadToNewCase(t, server, api.PhotoKindCarcass, originalPicture)
	uploadToNewCase(t, server, api.PhotoKindCarcass, originalPicture)

	server.RunPhotoJobs()

	assert.Equal(t, 1, server.CountRows(reuseRows))
}

func TestBlackPhotosAreNoReuse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	uploadToNewCase(t, server, api.PhotoKindCarcass, imaging.New(400, 300, color.Gray{Y: 3}))
	uploadToNewCase(t, server, api.PhotoKindCarcass, imaging.New(400, 300, color.Gray{Y: 9}))

	server.RunPhotoJobs()

	assert.Zero(t, server.CountRows(reuseRows))
}

func TestCasesOfOneLineageAreNotEachOthersReuse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := server.CreateCase(api.CaseStatusOnSite)
	followUp, sibling := server.CreateCase(api.CaseStatusOnSite), server.CreateCase(api.CaseStatusOnSite)
	server.ExecSQL(`UPDATE cases SET original_case_id = $1 WHERE id IN ($2, $3)`, original.ID, followUp.ID, sibling.ID)

	for _, c := range []api.Case{followUp, original, sibling} {
		server.Collector.MustSend(buildPictureUpload(t, server, c, api.PhotoKindCarcass, originalPicture))
		server.Collector.MustSend(buildPictureUpload(t, server, c, api.PhotoKindCarcass, copiedPicture))
	}
	server.RunPhotoJobs()

	assert.Zero(t, server.CountRows(reuseRows))
}

func TestLateCopyIsAReuseOnceItCounts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := uploadToNewCase(t, server, api.PhotoKindCarcass, originalPicture)
	c := reassign(server, server.CreateCase(api.CaseStatusOnSite), server.SecondCollector)
	copied := apitest.Decode[api.Photo](server.Collector.Send(buildPictureUpload(t, server, c, api.PhotoKindCarcass, copiedPicture)))
	server.RunPhotoJobs()
	require.Zero(t, server.CountRows(reuseRows))

	reassign(server, c, server.Collector)
	server.RunPhotoJobs()

	assertOnlyReuse(t, server, copied, original.ID)
}

// startWithStoredPhotos upgrades a database of schema version 7, in which each of pictures is the carcass photo of
// a case of its own, in that order. It returns the ids of the photos, which are also those of their cases.
func startWithStoredPhotos(t *testing.T, pictures ...image.Image) (server *apitest.Server, ids []uuid.UUID) {
	var dataSQL string
	fileByKey := map[string][]byte{}
	for index, picture := range pictures {
		id, file := uuid.New(), phototest.EncodeJPEG(t, picture)
		ids, fileByKey[hashFile(file)] = append(ids, id), file
		dataSQL += fmt.Sprintf(`
			INSERT INTO cases (id, case_no, county_id, region_id, lat, lng, reporter_name, reporter_phone, source_call_phone, source_call_at,
			                   species, reported_head, estimated_weight_kg, created_by, created_at, updated_at)
			VALUES ('%[1]s', '421182-20270109-10%[2]d', 'county', 'village', 30, 115, '李桂芳', '13912345678', '13912345678',
			        '2027-01-09T0%[2]d:00Z', 'pig', 2, 200, 'dispatcher', '2027-01-09T0%[2]d:00Z', '2027-01-09T0%[2]d:00Z');
			INSERT INTO photos (id, case_id, kind, remote_key, taken_at, sent_at, received_at, by_user_id)
			SELECT id, id, 'carcass', '%[3]s', created_at, created_at, created_at, 'collector' FROM cases WHERE id = '%[1]s';`,
			id, index, hashFile(file))
	}
	server = apitest.NewUpgradedServer(t, 7, dataSQL)
	for key, file := range fileByKey {
		path := filepath.Join(server.GetPhotoDirectory(), "original", key[:2], key[2:4], key)
		require.NoError(t, os.MkdirAll(filepath.Dir(path), 0o750))
		require.NoError(t, os.WriteFile(path, file, 0o600))
	}
	return server, ids
}

func TestCopyOfAPhotoFromBeforeTheUpgradeIsAReuse(t *testing.T) {
	t.Parallel()
	server, ids := startWithStoredPhotos(t, originalPicture)
	copied := uploadToNewCase(t, server, api.PhotoKindCarcass, copiedPicture)

	server.RunPhotoJobs()

	assertOnlyReuse(t, server, copied, ids[0])
}

func TestPhotosFromBeforeTheUpgradeRaiseNothing(t *testing.T) {
	t.Parallel()
	server, _ := startWithStoredPhotos(t, originalPicture, copiedPicture)

	server.RunPhotoJobs()

	assert.Equal(t, 2, server.CountRows("photo_fingerprints"))
	assert.Zero(t, server.CountRows("anomalies"))
}

func TestNewPhotoGoesBeforeThoseFromBeforeTheUpgrade(t *testing.T) {
	t.Parallel()
	server, _ := startWithStoredPhotos(t, originalPicture)
	photo := uploadSitePhoto(server, server.CreateCase(api.CaseStatusOnSite))

	runNextPhotoJob(t, server)

	assert.Equal(t, []string{photo.RemoteKey}, listPhotoFiles(t, server, "thumbnail"))
	assert.Zero(t, server.CountRows("photo_jobs WHERE checked_case_id IS NOT NULL"))
}
