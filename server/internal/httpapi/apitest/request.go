package apitest

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/klauspost/compress/gzip"
)

// Fields are the members of a request body.
type Fields = map[string]any

// Request is a value that a test can vary and send more than once.
type Request struct {
	Method string
	Path   string
	// Body is sent as JSON, or as it is if it is a []byte.
	Body any

	isMultipart             bool
	isCompressed            bool
	skipsResponseValidation bool
	headers                 map[string]string
	// stall is called before the last byte of the body is sent.
	stall func()
}

// Get returns a GET request.
func Get(path string) Request {
	return Request{Method: http.MethodGet, Path: path}
}

// Post returns a POST request.
func Post(path string, body any) Request {
	return Request{Method: http.MethodPost, Path: path, Body: body}
}

// Patch returns the PATCH request for the record with id in collection, such as "/cases".
func Patch(collection string, id fmt.Stringer, fields Fields) Request {
	return Request{Method: http.MethodPatch, Path: collection + "/" + id.String(), Body: fields}
}

// With returns a copy in which fields replace those of the body, which must be Fields. A nil value removes its field.
func (r Request) With(fields Fields) Request {
	body := maps.Clone(r.Body.(Fields))
	maps.Copy(body, fields)
	maps.DeleteFunc(body, func(_ string, value any) bool { return value == nil })
	r.Body = body
	return r
}

// WithHeader returns a copy with one more header.
func (r Request) WithHeader(name, value string) Request {
	headers := map[string]string{}
	maps.Copy(headers, r.headers)
	headers[name] = value
	r.headers = headers
	return r
}

// WithNewIdempotencyKey returns a copy with a key that no other request has.
func (r Request) WithNewIdempotencyKey() Request {
	return r.WithHeader("Idempotency-Key", uuid.NewString())
}

// WithCompression returns a copy whose body is sent as application/gzip.
func (r Request) WithCompression() Request {
	r.isCompressed = true
	return r
}

// WithoutResponseValidation returns a copy for a benchmark, or for a response that stays compressed.
func (r Request) WithoutResponseValidation() Request {
	r.skipsResponseValidation = true
	return r
}

// stallingReader is empty, and its Read returns when the function does.
type stallingReader func()

func (stall stallingReader) Read([]byte) (int, error) {
	stall()
	return 0, io.EOF
}

func (r Request) newBodyReader(body []byte) io.Reader {
	if r.stall == nil {
		return bytes.NewReader(body)
	}
	lastIndex := len(body) - 1
	return io.MultiReader(bytes.NewReader(body[:lastIndex]), stallingReader(r.stall), bytes.NewReader(body[lastIndex:]))
}

func (r Request) encodeBody() (body []byte, contentType string, err error) {
	if r.isCompressed {
		r.isCompressed = false
		if body, _, err = r.encodeBody(); err != nil {
			return nil, "", err
		}
		body, err = compress(body)
		return body, "application/gzip", err
	}
	if r.isMultipart {
		return encodeMultipart(r.Body.(Fields))
	}
	if rawBody, isRaw := r.Body.([]byte); isRaw || r.Body == nil {
		return rawBody, "application/json", nil
	}
	body, err = json.Marshal(r.Body)
	return body, "application/json", err
}

// compress uses the level that allocates least, since a benchmark's clients share the server's cores.
func compress(body []byte) ([]byte, error) {
	var compressed bytes.Buffer
	writer, err := gzip.NewWriterLevel(&compressed, gzip.StatelessCompression)
	if err != nil {
		return nil, err
	}
	_, err = writer.Write(body)
	err = errors.Join(err, writer.Close())
	return compressed.Bytes(), err
}

func encodeMultipart(fields Fields) (body []byte, contentType string, err error) {
	var encoded bytes.Buffer
	form := multipart.NewWriter(&encoded)
	for name, value := range fields {
		if err := writePart(form, name, value); err != nil {
			return nil, "", err
		}
	}
	err = form.Close()
	return encoded.Bytes(), form.FormDataContentType(), err
}

func writePart(form *multipart.Writer, name string, value any) error {
	switch value := value.(type) {
	case []byte:
		part, err := form.CreateFormFile(name, "photo.jpg")
		if err != nil {
			return err
		}
		_, err = part.Write(value)
		return err
	case time.Time:
		return form.WriteField(name, value.Format(time.RFC3339))
	default:
		return form.WriteField(name, fmt.Sprint(value))
	}
}
