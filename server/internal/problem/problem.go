// Package problem defines the errors that are safe to return to a client.
package problem

import (
	"fmt"
	"net/http"
	"time"

	"clearherd/server/internal/api"
)

// Error is a refusal with a stable code. Any other error is reported as an internal error.
type Error struct {
	api.Problem
	// CommitsTransaction keeps what the write stored before it was refused.
	CommitsTransaction bool
	// RetryAfter is sent as the header Retry-After, unless it is 0.
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

// New returns a refusal with the HTTP status that belongs to code.
func New(code api.ProblemCode, detailFormat string, args ...any) *Error {
	status := getStatus(code)
	return &Error{Problem: api.Problem{
		Code:   code,
		Status: status,
		Title:  http.StatusText(status),
		Detail: fmt.Sprintf(detailFormat, args...),
	}}
}

// NewInvalidField returns a refusal of the value of one request field.
func NewInvalidField(field, detailFormat string, args ...any) *Error {
	return New(api.ProblemCodeInvalidField, "%s: %s", field, fmt.Sprintf(detailFormat, args...)).WithField(field)
}

// NewNotFound returns the refusal for a record that does not exist or is outside the user's scope.
func NewNotFound(recordName string, id any) *Error {
	return New(api.ProblemCodeNotFound, "%s %v was not found", recordName, id)
}

// WithField names the request field at fault.
func (e *Error) WithField(field string) *Error {
	e.Field = field
	return e
}

// WithRetryAfter tells the client to wait for delay before it tries again.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	e.RetryAfter = delay
	return e
}

func getStatus(code api.ProblemCode) int {
	switch code {
	case api.ProblemCodeInvalidRequest:
		return http.StatusBadRequest
	case api.ProblemCodeUnauthenticated, api.ProblemCodeWrongPassword:
		return http.StatusUnauthorized
	case api.ProblemCodeAccountNotEnabled, api.ProblemCodePasswordChangeRequired, api.ProblemCodeForbidden:
		return http.StatusForbidden
	case api.ProblemCodeNotFound:
		return http.StatusNotFound
	case api.ProblemCodeStaleVersion:
		return http.StatusConflict
	case api.ProblemCodeRequestTooLarge:
		return http.StatusRequestEntityTooLarge
	case api.ProblemCodeTooManyAttempts, api.ProblemCodeTooManyRequests:
		return http.StatusTooManyRequests
	case api.ProblemCodeInternalError:
		return http.StatusInternalServerError
	case api.ProblemCodeServiceUnavailable:
		return http.StatusServiceUnavailable
	default:
		return http.StatusUnprocessableEntity
	}
}
