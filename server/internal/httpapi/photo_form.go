package httpapi

import (
	"encoding/json"
	"errors"
	"io"
	"io/fs"
	"math"
	"mime"
	"mime/multipart"
	"net/http"
	"net/url"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
	"clearherd/server/internal/photo"
	"clearherd/server/internal/problem"
)

const (
	photoFilePartName     = "file"
	maxTextPartBytes      = 100
	signedFiguresPartName = "signedFigures"
	maxSignedFiguresBytes = 4 << 10
	// The multipart package would hold 10 MB of a part's header in memory.
	maxPartHeaderBytes = 16 << 10
)

var photoTextPartNames = []string{"id", "caseId", "kind", "takenAt", "lat", "lng"}

// photoForm is the multipart body of POST /photos, whose parts come in any order.
type photoForm struct {
	texts url.Values
	// upload is nil until the file has been read.
	upload *photo.Upload
}

// read streams the file into store. The caller must call discardUpload, also after an error.
func (f *photoForm) read(r *http.Request, store photo.Store) error {
	err := f.readParts(r, store)
	if err == nil {
		return nil
	}
	// The sender of an invalid form would not receive the refusal while it is still writing.
	_, _ = io.Copy(io.Discard, r.Body)

	// A full disk is the server's failure, after which the phone sends the photo again.
	_, isDiskError := errors.AsType[*fs.PathError](err)
	if _, isRefusal := errors.AsType[*problem.Error](err); isRefusal || isDiskError {
		return err
	}
	return describeInvalidRequest(err)
}

func (f *photoForm) readParts(r *http.Request, store photo.Store) error {
	mediaType, parameters, err := mime.ParseMediaType(r.Header.Get("Content-Type"))
	if err != nil || mediaType != "multipart/form-data" {
		return http.ErrNotMultipart
	}
	body := &io.LimitedReader{R: r.Body}
	parts := multipart.NewReader(body, parameters["boundary"])
	for {
		body.N = maxPartHeaderBytes
		part, err := parts.NextPart()
		// A truncated body gives an error that wraps io.EOF.
		if err == io.EOF && body.N > 0 { //nolint:errorlint
			return nil
		}
		if err != nil {
			return err
		}
		body.N = math.MaxInt64
		if err := f.readPart(part, store); err != nil {
			return err
		}
	}
}

func (f *photoForm) readPart(part *multipart.Part, store photo.Store) error {
	switch name := part.FormName(); {
	case f.texts.Has(name), name == photoFilePartName && f.upload != nil:
		return problem.NewInvalidField(name, "is repeated")
	case name == photoFilePartName && part.FileName() == "":
		return problem.NewInvalidField(name, "is not a file")
	case name == photoFilePartName:
		upload, err := store.Receive(part)
		if err == nil {
			f.upload = &upload
		}
		return err
	case name == signedFiguresPartName:
		return f.readText(part, maxSignedFiguresBytes)
	case slices.Contains(photoTextPartNames, name):
		return f.readText(part, maxTextPartBytes)
	default:
		return problem.NewInvalidField(name, "is not a field of this request")
	}
}

func (f *photoForm) readText(part *multipart.Part, maxBytes int) error {
	text, err := io.ReadAll(io.LimitReader(part, int64(maxBytes)+1))
	if len(text) > maxBytes {
		return problem.NewInvalidField(part.FormName(), "is over %d bytes", maxBytes)
	}
	f.texts.Set(part.FormName(), string(text))
	return err
}

func (f *photoForm) discardUpload() {
	if f.upload != nil {
		f.upload.Discard()
	}
}

// decodeInput returns every part but the file, and checks that the form has one.
func (f *photoForm) decodeInput() (input api.NewPhoto, err error) {
	if input.ID, err = uuid.Parse(f.texts.Get("id")); err != nil {
		return input, problem.NewInvalidField("id", "is not a UUID")
	}
	if input.CaseID, err = uuid.Parse(f.texts.Get("caseId")); err != nil {
		return input, problem.NewInvalidField("caseId", "is not a UUID")
	}
	if input.Kind = api.PhotoKind(f.texts.Get("kind")); !input.Kind.Valid() {
		return input, problem.NewInvalidField("kind", "is not a photo kind")
	}
	if err := input.TakenAt.UnmarshalText([]byte(f.texts.Get("takenAt"))); err != nil {
		return input, problem.NewInvalidField("takenAt", "is not an RFC 3339 time")
	}
	if input.Lat, err = f.parseOptionalCoordinate("lat", 90); err != nil {
		return input, err
	}
	if input.Lng, err = f.parseOptionalCoordinate("lng", 180); err != nil {
		return input, err
	}
	if input.SignedFigures, err = f.parseSignedFigures(input.Kind); err != nil {
		return input, err
	}
	if f.upload == nil {
		return input, problem.NewInvalidField(photoFilePartName, "is missing")
	}
	return input, nil
}

func (f *photoForm) parseOptionalCoordinate(field string, maxDegrees float64) (coordinate *float64, err error) {
	if !f.texts.Has(field) {
		return nil, nil
	}
	degrees, err := strconv.ParseFloat(f.texts.Get(field), 64)
	if err != nil || math.IsNaN(degrees) || math.Abs(degrees) > maxDegrees {
		return nil, problem.NewInvalidField(field, "is not a number from -%v to %v", maxDegrees, maxDegrees)
	}
	return &degrees, nil
}

// parseSignedFigures returns nil if the form has none.
func (f *photoForm) parseSignedFigures(kind api.PhotoKind) (*api.SignedFigures, error) {
	if !f.texts.Has(signedFiguresPartName) {
		return nil, nil
	}
	if kind != api.PhotoKindSignature {
		return nil, problem.NewInvalidField(signedFiguresPartName, "is only for a signature")
	}
	spec, err := loadSpec()
	if err != nil {
		return nil, err
	}
	text := []byte(f.texts.Get(signedFiguresPartName))
	var value any
	var figures api.SignedFigures
	if json.Unmarshal(text, &value) != nil || spec.Components.Schemas["SignedFigures"].Value.VisitJSON(value) != nil ||
		json.Unmarshal(text, &figures) != nil {
		return nil, problem.NewInvalidField(signedFiguresPartName, "does not match the schema SignedFigures")
	}
	return &figures, nil
}
