package httpapi

import (
	"errors"
	"io/fs"
	"math"
	"mime/multipart"
	"net/http"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
	"clearherd/server/internal/problem"
)

var photoPartNames = []string{"id", "caseId", "kind", "takenAt", "lat", "lng", "file"}

// A larger file waits in TMPDIR, so that hundreds of slow uploads hold little memory.
const maxInMemoryFileBytes = 32 << 10

// photoForm is the multipart body of POST /photos.
type photoForm struct {
	input         api.NewPhoto
	file          multipart.File
	fileByteCount int64
}

// readPhotoForm leaves the file open. The caller closes it and calls removeFormFiles.
func readPhotoForm(r *http.Request) (photoForm, error) {
	err := r.ParseMultipartForm(maxInMemoryFileBytes)
	// A full TMPDIR is the server's failure, after which the phone sends the photo again.
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return photoForm{}, err
	}
	if err != nil {
		return photoForm{}, describeInvalidRequest(err)
	}
	input, err := decodeNewPhoto(r)
	if err != nil {
		return photoForm{}, err
	}
	fileParts := r.MultipartForm.File["file"]
	if len(fileParts) == 0 {
		return photoForm{}, problem.NewInvalidField("file", "is missing")
	}
	file, err := fileParts[0].Open()
	return photoForm{input, file, fileParts[0].Size}, err
}

// removeFormFiles is needed because net/http cleans up only its own request, and a handler has a middleware's copy.
func removeFormFiles(r *http.Request) {
	if r.MultipartForm != nil {
		_ = r.MultipartForm.RemoveAll()
	}
}

// decodeNewPhoto returns every part of a parsed form but the file.
func decodeNewPhoto(r *http.Request) (input api.NewPhoto, err error) {
	for name := range r.PostForm {
		if !slices.Contains(photoPartNames, name) {
			return input, problem.NewInvalidField(name, "is not a field of this request")
		}
	}
	if input.ID, err = uuid.Parse(r.PostFormValue("id")); err != nil {
		return input, problem.NewInvalidField("id", "is not a UUID")
	}
	if input.CaseID, err = uuid.Parse(r.PostFormValue("caseId")); err != nil {
		return input, problem.NewInvalidField("caseId", "is not a UUID")
	}
	if input.Kind = api.PhotoKind(r.PostFormValue("kind")); !input.Kind.Valid() {
		return input, problem.NewInvalidField("kind", "is not a photo kind")
	}
	if err := input.TakenAt.UnmarshalText([]byte(r.PostFormValue("takenAt"))); err != nil {
		return input, problem.NewInvalidField("takenAt", "is not an RFC 3339 time")
	}
	if input.Lat, err = parseOptionalCoordinate(r, "lat", 90); err != nil {
		return input, err
	}
	input.Lng, err = parseOptionalCoordinate(r, "lng", 180)
	return input, err
}

func parseOptionalCoordinate(r *http.Request, field string, maxDegrees float64) (coordinate *float64, err error) {
	if !r.PostForm.Has(field) {
		return nil, nil
	}
	degrees, err := strconv.ParseFloat(r.PostFormValue(field), 64)
	if err != nil || math.IsNaN(degrees) || math.Abs(degrees) > maxDegrees {
		return nil, problem.NewInvalidField(field, "is not a number from -%v to %v", maxDegrees, maxDegrees)
	}
	return &degrees, nil
}
