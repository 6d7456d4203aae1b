package httpapi_test

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

// encodeSidewaysJPEG returns an 800×400 image, white on the left and black on the right, with EXIF orientation 6.
// Upright, it is a portrait with white on top.
func encodeSidewaysJPEG(t *testing.T) []byte {
	t.Helper()
	picture := image.NewGray(image.Rect(0, 0, 800, 400))
	draw.Draw(picture, image.Rect(0, 0, 400, 400), image.White, image.Point{}, draw.Src)
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, picture, nil))

	const exifSegment = "\xff\xe1\x00\x22Exif\x00\x00" + // APP1 marker and length
		"MM\x00\x2a\x00\x00\x00\x08\x00\x01" + // big-endian TIFF header, one entry
		"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + // Orientation = 6
		"\x00\x00\x00\x00" // no further directory
	const startMarkerLength = 2
	return slices.Insert(encoded.Bytes(), startMarkerLength, []byte(exifSegment)...)
}

func encodePNG(t *testing.T, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	picture := image.NewPaletted(image.Rect(0, 0, width, height), color.Palette{color.Black})
	require.NoError(t, png.Encode(&encoded, picture))
	return encoded.Bytes()
}

func hashFile(file []byte) string {
	return fmt.Sprintf("%x", sha256.Sum256(file))
}

func uploadFile(server *apitest.Server, file []byte) apitest.Response {
	return server.Collector.Send(server.BuildPhoto(server.CreateCase(api.CaseStatusOnSite), api.PhotoKindSite).With(apitest.Fields{"file": file}))
}

func TestOriginalPhotoIsServedAsUploaded(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	fileByContentType := map[string][]byte{"image/jpeg": encodeSidewaysJPEG(t), "image/png": encodePNG(t, 20, 10)}

	for contentType, expected := range fileByContentType {
		photo := apitest.Decode[api.Photo](uploadFile(server, expected))

		actual := server.Dispatcher.Get("/photos/" + photo.ID.String())
		assert.Equal(t, expected, actual.Body)
		assert.Equal(t, contentType, actual.Header.Get("Content-Type"))
		assert.Equal(t, hashFile(expected), photo.RemoteKey)
	}
}

func TestThumbnailIsTurnedUprightOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	photo := apitest.Decode[api.Photo](uploadFile(server, encodeSidewaysJPEG(t)))

	thumbnail := server.Dispatcher.Get("/photos/" + photo.ID.String() + "?size=thumbnail").Body

	actual, err := jpeg.Decode(bytes.NewReader(thumbnail))
	require.NoError(t, err)
	assert.Equal(t, image.Pt(180, 360), actual.Bounds().Size())
	topBrightness, _, _, _ := actual.At(90, 10).RGBA()
	bottomBrightness, _, _, _ := actual.At(90, 350).RGBA()
	assert.Greater(t, topBrightness, bottomBrightness)
	assert.NotContains(t, string(thumbnail), "Exif")
}

func TestPhotoWhoseEXIFTagClaimsABillionValuesIsAccepted(t *testing.T) {
	t.Parallel()
	const orientationEntry, oversizeEntry = "\x01\x12\x00\x03\x00\x00\x00\x01", "\x01\x12\x00\x04\x40\x00\x00\x01"
	file := bytes.Replace(encodeSidewaysJPEG(t), []byte(orientationEntry), []byte(oversizeEntry), 1)

	actual := uploadFile(apitest.NewServer(t), file)

	assert.Equal(t, http.StatusCreated, actual.Status)
}

func TestPhotoKeepsItsPosition(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	upload := server.BuildPhoto(server.CreateCase(api.CaseStatusOnSite), api.PhotoKindSite).With(apitest.Fields{"lat": 29.85, "lng": 115.56})

	actual := apitest.Decode[api.Photo](server.Collector.Send(upload))

	assert.Equal(t, new(29.85), actual.Lat)
	assert.Equal(t, new(115.56), actual.Lng)
}

func TestFileThatIsNotAUsableImageIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	jpegFile := encodeSidewaysJPEG(t)
	files := map[string][]byte{
		"text":            []byte("<html>not an image</html>"),
		"empty":           {},
		"truncated":       jpegFile[:len(jpegFile)/2],
		"too many pixels": encodePNG(t, 5001, 5000),
	}

	for name, file := range files {
		server.RunSubtest(name, func(t *testing.T, server *apitest.Server) {
			actual := uploadFile(server, file).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeInvalidImage)

			assert.Equal(t, "file", actual.Field)
			assert.Zero(t, server.CountRows("photos"))
		})
	}
}

func TestFileOverTenMebibytesIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	uploadFile(server, make([]byte, 10<<20+1)).RequireProblem(http.StatusRequestEntityTooLarge, api.ProblemCodeRequestTooLarge)
}
