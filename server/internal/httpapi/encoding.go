package httpapi

import (
	"encoding/json"
	"errors"
	"io"
	"math"
	"net/http"
	"strconv"
	"time"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
)

const outageRetryDelay = 5 * time.Second

// decodeJSON reads a body that the request validator has accepted.
func decodeJSON[T any](r *http.Request) (T, error) {
	var body T
	err := json.NewDecoder(r.Body).Decode(&body)
	// The schema accepts 2.0 as an integer, and encoding/json does not.
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return body, problem.NewInvalidField(typeError.Field, "is not written as a value of type %s", typeError.Type)
	}
	if err != nil {
		return body, describeInvalidRequest(err)
	}
	return body, nil
}

// writeResult sends result with status 200, or err if there is one.
func (s *server) writeResult(w http.ResponseWriter, r *http.Request, result any, err error) {
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	s.writeJSON(w, r, http.StatusOK, "application/json", result)
}

// writeNoContent sends status 204, or err if there is one.
func (s *server) writeNoContent(w http.ResponseWriter, r *http.Request, err error) {
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	w.WriteHeader(http.StatusNoContent)
}

// writeError sends a refusal as it is. Any other error is logged, and the client learns nothing of it.
func (s *server) writeError(w http.ResponseWriter, r *http.Request, err error) {
	refusal, isRefusal := errors.AsType[*problem.Error](err)
	switch {
	case isRefusal:
	case database.IsDuplicatePrimaryKey(err):
		refusal = problem.New(api.ProblemCodeIDAlreadyUsed, "a record with this id exists").WithField("id")
	case database.IsUnavailable(err):
		s.logger.WarnContext(r.Context(), "database unavailable", "route", r.Pattern, "error", err)
		// A client or proxy that is still sending a photo would see a broken connection, and not this response.
		_, _ = io.CopyN(io.Discard, r.Body, maxMultipartBodyBytes)
		refusal = problem.New(api.ProblemCodeServiceUnavailable, "the server cannot reach its database").WithRetryAfter(outageRetryDelay)
	default:
		if r.Context().Err() == nil {
			s.logger.ErrorContext(r.Context(), "request failed", "route", r.Pattern, "error", err)
		}
		refusal = problem.New(api.ProblemCodeInternalError, "the server could not complete the request")
	}
	if refusal.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(refusal.RetryAfter.Seconds()))))
	}
	s.writeJSON(w, r, refusal.Status, "application/problem+json", refusal.Problem)
}

func (s *server) writeJSON(w http.ResponseWriter, r *http.Request, status int, contentType string, value any) {
	body, err := json.Marshal(value)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	writeBody(w, status, contentType, body)
}

func writeBody(w http.ResponseWriter, status int, contentType string, body []byte) {
	w.Header().Set("Content-Type", contentType)
	w.Header().Set("Cache-Control", "no-store")
	w.WriteHeader(status)
	// A write fails only when the client has disconnected.
	_, _ = w.Write(body)
}
