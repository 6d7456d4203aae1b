package httpapi_test

import (
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi"
	"clearherd/server/internal/httpapi/apitest"
)

// createUnwritableDirectory returns the path of a regular file, under which even root can write nothing.
func createUnwritableDirectory(t *testing.T) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "directory")
	require.NoError(t, os.WriteFile(path, nil, 0o600))
	return path
}

// buildLargeUpload returns the upload of a file that is still being sent when its first write fails.
func buildLargeUpload(t *testing.T, server *apitest.Server) apitest.Request {
	t.Helper()
	file := slices.Concat(encodeSidewaysJPEG(t), make([]byte, 1<<20))
	return server.BuildPhoto(server.CreateCase(api.CaseStatusAssigned), api.PhotoKindSite).With(apitest.Fields{"file": file}).
		WithNewIdempotencyKey().WithoutResponseValidation()
}

func TestPhotoThatCannotBeWrittenIsAServerErrorAndLeavesNoRow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(options *httpapi.Options) { options.PhotoDirectory = createUnwritableDirectory(t) })

	actual := server.Collector.Send(buildLargeUpload(t, server))

	actual.RequireProblem(http.StatusInternalServerError, api.ProblemCodeInternalError)
	assert.Zero(t, server.CountRows("photos"))
}

func TestFailedPhotoIsStoredWhenItIsSentAgainAfterTheDiskRecovers(t *testing.T) {
	t.Parallel()
	photoDirectory := createUnwritableDirectory(t)
	server := apitest.NewServer(t, func(options *httpapi.Options) { options.PhotoDirectory = photoDirectory })
	upload := buildLargeUpload(t, server)
	server.Collector.Send(upload).RequireProblem(http.StatusInternalServerError, api.ProblemCodeInternalError)
	require.NoError(t, os.Remove(photoDirectory))

	photo := apitest.Decode[api.Photo](server.Collector.Send(upload))

	assert.Equal(t, upload.Body.(apitest.Fields)["file"], server.Collector.Get("/photos/"+photo.ID.String()).Body)
}
