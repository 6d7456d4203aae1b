package httpapi

import (
	"errors"
	"net/http"
	"regexp"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"

	"clearherd/server/internal/api"
	"clearherd/server/internal/photo"
	"clearherd/server/internal/problem"
)

const (
	maxJSONBodyBytes      = 256 << 10
	maxMultipartBodyBytes = photo.MaxFileBytes + maxJSONBodyBytes
	maxTrackBodyBytes     = 2 << 20
	// A receipt can have cases.MaxTagCount numbers of 32 characters, and a batch can have such a receipt.
	maxReceiptBodyBytes = 1 << 20
)

// maxBodyBytesByRoute has the routes whose limit is not maxJSONBodyBytes.
var maxBodyBytesByRoute = map[string]int64{
	"POST /photos": maxMultipartBodyBytes, "POST /tracks": maxTrackBodyBytes, "POST /receipts": maxReceiptBodyBytes, batchRoute: maxReceiptBodyBytes,
}

// isBodyCheckedByHandler has the routes whose bodies the validator leaves alone. It would read the parts of a photo form
// as JSON values, and refuse a whole track for one malformed point.
var isBodyCheckedByHandler = map[string]bool{"POST /photos": true, "POST /tracks": true}

// The validator names an unknown property only in its message.
var unknownPropertyMessage = regexp.MustCompile(`^property "(.*)" is unsupported`)

// The formats are checked with the parsers that decode them later, so that a bad value is reported with its field.
func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	openapi3.DefineStringFormatValidator("date-time", openapi3.NewCallbackValidator(func(text string) error {
		return new(time.Time).UnmarshalText([]byte(text))
	}))
}

// newRequestValidator returns the middleware that checks a request against its operation in spec.
func (s *server) newRequestValidator(spec *openapi3.T) api.MiddlewareFunc {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if err := validateRequest(spec, r); err != nil {
				s.writeError(w, r, err)
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}

func validateRequest(spec *openapi3.T, r *http.Request) error {
	for name, values := range r.URL.Query() {
		if !utf8.ValidString(strings.Join(values, " ")) {
			return problem.NewInvalidField(name, "is not UTF-8")
		}
	}

	method, path, _ := strings.Cut(r.Pattern, " ")
	pathItem := spec.Paths.Value(path)
	operation := pathItem.GetOperation(method)

	// requireSession has authenticated the request. Without security requirements the validator skips that step.
	unsecuredOperation := *operation
	unsecuredOperation.Security = openapi3.NewSecurityRequirements()
	err := openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request:    r,
		PathParams: map[string]string{"id": r.PathValue("id")},
		Route:      &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: &unsecuredOperation},
		Options:    &openapi3filter.Options{ExcludeRequestBody: isBodyCheckedByHandler[r.Pattern], SkipSettingDefaults: true},
	})
	if err != nil {
		return describeInvalidRequest(err)
	}
	return nil
}

// describeInvalidRequest turns an error from reading or validating a request into a refusal.
// The refusal never repeats a value, which could be a password.
func describeInvalidRequest(err error) error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return problem.New(api.ProblemCodeRequestTooLarge, "the request body is over %d bytes", tooLarge.Limit)
	}
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		if isSchemaError {
			return problem.NewInvalidField(requestError.Parameter.Name, "%s", schemaError.Reason)
		}
		return problem.NewInvalidField(requestError.Parameter.Name, "is empty or malformed")
	}
	if isSchemaError {
		if match := unknownPropertyMessage.FindStringSubmatch(schemaError.Reason); match != nil {
			return problem.NewInvalidField(match[1], "is not a field of this request")
		}
		if field := strings.Join(schemaError.JSONPointer(), "."); field != "" {
			return problem.NewInvalidField(field, "%s", schemaError.Reason)
		}
	}
	return problem.New(api.ProblemCodeInvalidRequest, "the request body is missing, malformed or of the wrong Content-Type")
}

// writeParameterError reports a parameter that the generated routes could not parse.
func (s *server) writeParameterError(w http.ResponseWriter, r *http.Request, err error) {
	if formatError, ok := errors.AsType[*api.InvalidParamFormatError](err); ok {
		s.writeError(w, r, problem.NewInvalidField(formatError.ParamName, "is malformed"))
		return
	}
	s.writeError(w, r, problem.New(api.ProblemCodeInvalidRequest, "%v", err))
}
