package apitest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
)

// Response is a response that conforms to openapi.yaml.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode requires a successful response and returns its body.
func Decode[T any](response Response) T {
	response.t.Helper()
	response.RequireSuccess()
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireSuccess stops the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.True(r.t, r.Status >= 200 && r.Status < 300, "expected success, actual %d %s", r.Status, r.Body)
}

// RequireProblem stops the test unless the response is a refusal with this status and code, and returns it.
func (r Response) RequireProblem(expectedStatus int, expectedCode api.ProblemCode) api.Problem {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "%s", r.Body)
	var actual api.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &actual))
	require.Equal(r.t, expectedCode, actual.Code, actual.Detail)
	return actual
}

// RequireInvalidField stops the test unless the response refuses the value of expectedField.
func (r Response) RequireInvalidField(expectedField string) {
	r.t.Helper()
	actual := r.RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeInvalidField)
	require.Equal(r.t, expectedField, actual.Field, actual.Detail)
}

func init() {
	openapi3filter.RegisterBodyDecoder("image/jpeg", openapi3filter.FileBodyDecoder)
	openapi3filter.RegisterBodyDecoder("image/png", openapi3filter.FileBodyDecoder)
	openapi3filter.RegisterBodyDecoder("application/vnd.openxmlformats-officedocument.spreadsheetml.sheet", openapi3filter.FileBodyDecoder)
}

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(spec)
})

func validateResponse(request *http.Request, response Response) error {
	router, err := loadRouter()
	if err != nil {
		return err
	}
	route, _, err := router.FindRoute(request)
	switch {
	case response.Status == http.StatusInternalServerError:
		return fmt.Errorf("status %d: %s", response.Status, response.Body)
	case err != nil && (response.Status == http.StatusNotFound || request.Method == http.MethodOptions):
		// An unknown route and a CORS preflight have no operation.
		return nil
	case err != nil:
		return err
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
}
