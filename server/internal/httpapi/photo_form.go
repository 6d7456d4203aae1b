package httpapi

import (
	"io"
	"math"
	"net/http"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
	"clearherd/server/internal/problem"
)

var photoPartNames = []string{"id", "caseId", "kind", "takenAt", "lat", "lng", "file"}

// decodeNewPhoto reads the multipart body of POST /photos. It returns the file part apart from the others.
func decodeNewPhoto(r *http.Request) (input api.NewPhoto, file []byte, err error) {
	if err := r.ParseMultipartForm(maxMultipartBodyBytes); err != nil {
		return input, nil, describeInvalidRequest(err)
	}
	for name := range r.PostForm {
		if !slices.Contains(photoPartNames, name) {
			return input, nil, problem.NewInvalidField(name, "is not a field of this request")
		}
	}
	if input.ID, err = uuid.Parse(r.PostFormValue("id")); err != nil {
		return input, nil, problem.NewInvalidField("id", "is not a UUID")
	}
	if input.CaseID, err = uuid.Parse(r.PostFormValue("caseId")); err != nil {
		return input, nil, problem.NewInvalidField("caseId", "is not a UUID")
	}
	if input.Kind = api.PhotoKind(r.PostFormValue("kind")); !input.Kind.Valid() {
		return input, nil, problem.NewInvalidField("kind", "is not a photo kind")
	}
	if err := input.TakenAt.UnmarshalText([]byte(r.PostFormValue("takenAt"))); err != nil {
		return input, nil, problem.NewInvalidField("takenAt", "is not an RFC 3339 time")
	}
	if input.Lat, err = parseOptionalCoordinate(r, "lat", 90); err != nil {
		return input, nil, err
	}
	if input.Lng, err = parseOptionalCoordinate(r, "lng", 180); err != nil {
		return input, nil, err
	}

	filePart, _, err := r.FormFile("file")
	if err != nil {
		return input, nil, problem.NewInvalidField("file", "is missing")
	}
	defer filePart.Close()
	file, err = io.ReadAll(filePart)
	return input, file, err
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
