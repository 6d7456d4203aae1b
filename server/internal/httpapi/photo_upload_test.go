package httpapi_test

import (
	"io/fs"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi"
	"clearherd/server/internal/httpapi/apitest"
)

// listPhotoFiles returns the names of the files under subdirectory of the photo directory.
func listPhotoFiles(t *testing.T, server *apitest.Server, subdirectory string) (names []string) {
	t.Helper()
	require.NoError(t, filepath.WalkDir(filepath.Join(server.GetPhotoDirectory(), subdirectory), func(_ string, entry fs.DirEntry, _ error) error {
		if entry != nil && !entry.IsDir() {
			names = append(names, entry.Name())
		}
		return nil
	}))
	return names
}

func uploadSitePhoto(server *apitest.Server, c api.Case) api.Photo {
	return apitest.Decode[api.Photo](server.Collector.Send(server.BuildPhoto(c, api.PhotoKindSite)))
}

func TestUploadStoresOnlyTheOriginal(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	photo := uploadSitePhoto(server, server.CreateCase(api.CaseStatusOnSite))

	assert.Equal(t, []string{photo.RemoteKey}, listPhotoFiles(t, server, ""))
}

func TestRoleIsRefusedBeforeTheFileIsWritten(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(options *httpapi.Options) { options.PhotoDirectory = createUnwritableDirectory(t) })

	actual := server.Dispatcher.Send(server.BuildPhoto(server.CreateCase(api.CaseStatusOnSite), api.PhotoKindSite))

	actual.RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
}

func TestRefusedUploadLeavesNoFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)
	stored := uploadSitePhoto(server, c)

	for name, fields := range map[string]apitest.Fields{
		"unknown case":          {"caseId": uuid.New()},
		"unassigned case":       {"caseId": server.CreateCase(api.CaseStatusNew).ID},
		"kind of another role":  {"kind": api.PhotoKindReceipt},
		"used id":               {"id": stored.ID},
		"half a position":       {"lat": 30},
		"invalid field":         {"takenAt": "yesterday"},
		"second file":           {"thumbnail": encodePNG(t, 8, 8)},
		"file that is no image": {"file": []byte("text")},
	} {
		actual := server.Collector.Send(server.BuildPhoto(c, api.PhotoKindSite).With(fields))

		assert.GreaterOrEqual(t, actual.Status, http.StatusBadRequest, name)
		assert.Equal(t, []string{stored.RemoteKey}, listPhotoFiles(t, server, ""), name)
	}
}

func TestRepeatedUploadAddsNoFileOrJob(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	upload := server.BuildPhoto(server.CreateCase(api.CaseStatusOnSite), api.PhotoKindSite).WithNewIdempotencyKey()
	server.Collector.MustSend(upload)

	server.Collector.MustSend(upload)

	assert.Len(t, listPhotoFiles(t, server, ""), 1)
	assert.Equal(t, 1, server.CountRows("photo_jobs"))
}

func TestFileIsSavedBeforeItsCaseIsLocked(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	upload := server.BuildPhoto(server.CreateCase(api.CaseStatusOnSite), api.PhotoKindSite)
	release := server.LockTable("cases")

	response := server.Collector.StartSending(upload)
	server.WaitForBlockedTransactions(1)

	assert.Len(t, listPhotoFiles(t, server, "original"), 1)
	release()
	(<-response).RequireSuccess()
}

func TestFormThatEndsInsideItsFileIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	body := append([]byte("--edge\r\nContent-Disposition: form-data; name=file; filename=a.png\r\n\r\n"), encodePNG(t, 8, 8)...)

	actual := server.Collector.Send(apitest.Post("/photos", body).WithHeader("Content-Type", "multipart/form-data; boundary=edge"))

	actual.RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)
	assert.Empty(t, listPhotoFiles(t, server, ""))
}
