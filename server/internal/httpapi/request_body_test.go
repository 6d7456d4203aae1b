package httpapi_test

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

const largestTrackBodyBytes = 2 << 20

func buildOnePointUpload(t *testing.T, byteCount int) apitest.Request {
	t.Helper()
	points := []api.NewTrackPoint{apitest.BuildPoint(apitest.StartTime, 0, 40)}
	return apitest.BuildPaddedUpload(t, byteCount, api.TrackBatch{VehicleID: "vehicle", Points: points})
}

func TestBodyArrivesWholeOnEitherSideOfTheMemoryLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, byteCount := range []int{64<<10 - 1, 64 << 10, 64<<10 + 1, largestTrackBodyBytes} {
		server.Collector.Send(buildOnePointUpload(t, byteCount)).RequireSuccess()
	}
}

func TestStalledUploadsDelayNoOtherLargeUpload(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	upload := buildOnePointUpload(t, largestTrackBodyBytes)
	var finishers []func() apitest.Response
	for range 10 {
		finishers = append(finishers, server.Collector.StartStalledUpload(upload))
	}

	actual := apitest.Decode[api.TrackBatchResult](server.Collector.Send(upload))

	assert.Equal(t, 1, actual.AcceptedCount)
	for _, finish := range finishers {
		finish().RequireSuccess()
	}
}

func TestPhotoFormWithAHugePartHeaderIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	_, err := form.CreateFormFile("file", strings.Repeat("a", 100_000))
	require.NoError(t, err)
	require.NoError(t, form.Close())

	actual := server.Collector.Send(apitest.Post("/photos", body.Bytes()).WithHeader("Content-Type", form.FormDataContentType()))

	actual.RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)
}
