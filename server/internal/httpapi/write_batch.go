package httpapi

import (
	"bytes"
	"compress/gzip"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"clearherd/server/internal/api"
	"clearherd/server/internal/cases"
	"clearherd/server/internal/problem"
	"clearherd/server/internal/write"
)

const (
	batchRoute = "POST /writes"
	// No write of a batch starts later than this, so that the response arrives before the app's timeout of 15 seconds.
	maxBatchDuration = 5 * time.Second
)

type batchContextKey struct{}

// getBatch returns the batch that r is a write of, or nil.
func getBatch(r *http.Request) *write.Batch {
	batch, _ := r.Context().Value(batchContextKey{}).(*write.Batch)
	return batch
}

// RunWriteBatch passes each write to the handler of its own route, so a write is validated, refused and replayed
// as it would be alone.
func (s *server) RunWriteBatch(w http.ResponseWriter, r *http.Request) {
	input, err := decodeJSON[api.WriteBatch](r)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	var batch write.Batch
	var response api.WriteBatchResult
	response.Results, err = s.runWrites(context.WithValue(r.Context(), batchContextKey{}, &batch), input.Writes)
	s.writes.AnnounceBatch(r.Context(), batch, getActor(r), input.Case)
	if err == nil && input.Case != nil {
		response.CaseDelta, err = cases.GetDelta(r.Context(), s.pool, getActor(r), *input.Case, false)
	}
	s.writeResult(w, r, response, err)
}

func (s *server) runWrites(ctx context.Context, writes []api.BatchedWrite) (results []api.WriteResult, err error) {
	start := time.Now()
	for _, batched := range writes {
		result, err := s.runWrite(ctx, batched)
		if err != nil {
			return nil, err
		}
		results = append(results, result)
		// After a server's failure the next write would fail too, and a server copy can have megabytes.
		isLast := result.Problem != nil && (result.Problem.Status >= http.StatusInternalServerError || result.Problem.ServerCopy != nil)
		if isLast || time.Since(start) > maxBatchDuration {
			break
		}
	}
	return results, nil
}

func (s *server) runWrite(ctx context.Context, batched api.BatchedWrite) (api.WriteResult, error) {
	method, path, _ := strings.Cut(batched.Route, " ")
	request, err := http.NewRequestWithContext(ctx, method, path, bytes.NewReader(batched.Body))
	if err != nil {
		return api.WriteResult{}, fmt.Errorf("build request for %s: %w", batched.Route, err)
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Idempotency-Key", batched.IdempotencyKey)

	response := bufferedResponse{header: http.Header{}}
	s.batchedRoutes.ServeHTTP(&response, request)
	var result api.WriteResult
	if response.status < http.StatusBadRequest {
		err = json.Unmarshal(response.body.Bytes(), &result.Record)
	} else {
		err = json.Unmarshal(response.body.Bytes(), &result.Problem)
	}
	return result, err
}

// newBatchFilter returns the middleware that admits only the operations of spec that have an Idempotency-Key and a JSON body.
func (s *server) newBatchFilter(spec *openapi3.T) api.MiddlewareFunc {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			method, path, _ := strings.Cut(r.Pattern, " ")
			operation := spec.Paths.Value(path).GetOperation(method)
			hasKey := operation.Parameters.GetByInAndName(openapi3.ParameterInHeader, "Idempotency-Key") != nil
			if !hasKey || operation.RequestBody.Value.Content["application/json"] == nil {
				s.writeError(w, r, problem.NewInvalidField("route", "%s cannot be part of a batch", r.Pattern))
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}

// decompressBatch turns a batch of type application/gzip into its JSON. The app cannot use Content-Encoding, which
// React Native removes from a binary body on Android.
func (s *server) decompressBatch(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if r.Pattern == batchRoute && r.Header.Get("Content-Type") == "application/gzip" {
			body, err := gzip.NewReader(http.MaxBytesReader(w, r.Body, maxBodyBytesByRoute[batchRoute]))
			if err != nil {
				s.writeError(w, r, describeInvalidRequest(err))
				return
			}
			r.Body = body
			r.Header.Set("Content-Type", "application/json")
		}
		next.ServeHTTP(w, r)
	})
}

// bufferedResponse is an http.ResponseWriter that keeps the response.
type bufferedResponse struct {
	header http.Header
	status int
	body   bytes.Buffer
}

func (b *bufferedResponse) Header() http.Header            { return b.header }
func (b *bufferedResponse) WriteHeader(status int)         { b.status = status }
func (b *bufferedResponse) Write(data []byte) (int, error) { return b.body.Write(data) }
