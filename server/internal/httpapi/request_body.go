package httpapi

import (
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"os"
	"sync"

	"github.com/felixge/httpsnoop"
)

const (
	// A body of this size or more waits in a temporary file until it is complete.
	maxBufferedBodyBytes = 64 << 10
	// maxDecodedBodyBytes bounds the sum of the large bodies that handlers work on. Decoding multiplies a body's size.
	maxDecodedBodyBytes = 8 << 20

	// streamedRoute has a handler that writes the body to the disk itself.
	streamedRoute = "POST /photos"
)

// receiveBody limits the size of a request's body, and calls next once all of it has arrived.
// A stalled sender therefore holds at most maxBufferedBodyBytes of memory, and delays no other request.
func (s *server) receiveBody(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		r.Body = http.MaxBytesReader(w, r.Body, cmp.Or(maxBodyBytesByRoute[r.Pattern], maxJSONBodyBytes))
		if r.ContentLength == 0 || r.Pattern == streamedRoute {
			next.ServeHTTP(w, r)
			return
		}
		start, err := io.ReadAll(io.LimitReader(r.Body, maxBufferedBodyBytes))
		switch {
		case err != nil:
			s.writeError(w, r, describeInvalidRequest(err))
		case len(start) < maxBufferedBodyBytes:
			r.Body = io.NopCloser(bytes.NewReader(start))
			next.ServeHTTP(w, r)
		default:
			if err := s.serveLargeBody(w, r, io.MultiReader(bytes.NewReader(start), r.Body), next); err != nil {
				s.writeError(w, r, err)
			}
		}
	})
}

// serveLargeBody stores body in a temporary file, and calls next when there is memory to decode it.
func (s *server) serveLargeBody(w http.ResponseWriter, r *http.Request, body io.Reader, next http.Handler) error {
	file, err := os.CreateTemp("", "clearherd-request-")
	if err != nil {
		return fmt.Errorf("create file for request body: %w", err)
	}
	// Without a name, the file cannot outlast a killed instance. Windows removes it only after it is closed.
	if os.Remove(file.Name()) != nil {
		defer os.Remove(file.Name())
	}
	defer file.Close()

	byteCount, err := io.Copy(file, body)
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return fmt.Errorf("store request body: %w", err)
	} else if err != nil {
		return describeInvalidRequest(err)
	}

	weight := min(byteCount, maxDecodedBodyBytes)
	if err := s.bodySemaphore.Acquire(r.Context(), weight); err != nil {
		return err
	}
	release := sync.OnceFunc(func() { s.bodySemaphore.Release(weight) })
	defer release()
	r.Body = io.NopCloser(io.NewSectionReader(file, 0, byteCount))
	// A client that is slow to read its response must not delay the other large bodies.
	next.ServeHTTP(httpsnoop.Wrap(w, httpsnoop.Hooks{
		WriteHeader: func(writeHeader httpsnoop.WriteHeaderFunc) httpsnoop.WriteHeaderFunc {
			return func(status int) {
				release()
				writeHeader(status)
			}
		},
	}), r)
	return nil
}
