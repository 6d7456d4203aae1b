package httpapi_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"math"
	"math/rand/v2"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

var extremeValues = []any{
	"", "a\x00b", "\xff", strings.Repeat("长", 5000), "NaN", "Infinity",
	"0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "0000-01-01", "9999-12-31",
	-1, math.SmallestNonzeroFloat64, math.MaxInt32 + 1, math.MaxInt64, math.MaxFloat64,
	json.RawMessage("null"), json.RawMessage("-1e999"), json.RawMessage(`"\ud800"`), json.RawMessage(strings.Repeat("[", 5000) + strings.Repeat("]", 5000)),
	true, []any{nil}, []string{"a\x00b"}, apitest.Fields{},
}

// requestVariant replaces one value of a request.
type requestVariant func(request apitest.Request, value any) apitest.Request

var recordIDInPath = regexp.MustCompile(`[0-9a-f-]{36}`)

// listVariants returns a variant for each body field and parameter in openapi.yaml, optional ones included, by name.
func listVariants(t *testing.T, operationID string) map[string]requestVariant {
	t.Helper()
	pathItem, operation := findOperation(t, operationID)
	variants := map[string]requestVariant{}
	for _, parameter := range slices.Concat(pathItem.Parameters, operation.Parameters) {
		variants[parameter.Value.In+" "+parameter.Value.Name] = func(request apitest.Request, value any) apitest.Request {
			return setParameter(request, parameter.Value, fmt.Sprint(value))
		}
	}
	if operation.RequestBody == nil {
		return variants
	}
	for _, content := range operation.RequestBody.Value.Content {
		for name := range content.Schema.Value.Properties {
			variants["body "+name] = func(request apitest.Request, value any) apitest.Request {
				return request.With(apitest.Fields{name: value})
			}
		}
	}
	return variants
}

func findOperation(t *testing.T, operationID string) (*openapi3.PathItem, *openapi3.Operation) {
	t.Helper()
	spec, err := api.GetSpec()
	require.NoError(t, err)
	for _, pathItem := range spec.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			if strings.EqualFold(operation.OperationID, operationID) {
				return pathItem, operation
			}
		}
	}
	t.Fatalf("openapi.yaml has no operation %s", operationID)
	return nil, nil
}

func setParameter(request apitest.Request, parameter *openapi3.Parameter, text string) apitest.Request {
	path, rawQuery, _ := strings.Cut(request.Path, "?")
	query, _ := url.ParseQuery(rawQuery)
	switch parameter.In {
	case openapi3.ParameterInHeader:
		// An HTTP client cannot send a control character in a header.
		request = request.WithHeader(parameter.Name, strings.ReplaceAll(text, "\x00", ""))
	case openapi3.ParameterInPath:
		path = recordIDInPath.ReplaceAllLiteralString(path, "x"+url.PathEscape(text))
	default:
		query.Set(parameter.Name, text)
	}
	request.Path = path + "?" + query.Encode()
	return request
}

// valuesByVariant are the replacements that one request gets.
type valuesByVariant map[string]any

// listReplacements returns each extreme value in each variant, and then seeded random pairs of them.
func listReplacements(variantNames []string) []valuesByVariant {
	const pairsPerVariant = 10
	random := rand.New(rand.NewPCG(1, 0))
	pickValue := func() any { return extremeValues[random.IntN(len(extremeValues))] }
	var replacements []valuesByVariant
	for _, name := range variantNames {
		for _, value := range extremeValues {
			replacements = append(replacements, valuesByVariant{name: value})
		}
		for range pairsPerVariant {
			otherName := variantNames[random.IntN(len(variantNames))]
			replacements = append(replacements, valuesByVariant{name: pickValue(), otherName: pickValue()})
		}
	}
	return replacements
}

func TestNoExtremeValueCausesAServerError(t *testing.T) {
	t.Parallel()
	for rowName, row := range accessTable {
		userIndex := slices.IndexFunc(row.expected[:], func(status int) bool { return status < http.StatusMultipleChoices })
		variants := listVariants(t, strings.Fields(rowName)[0])
		if userIndex < 0 || len(variants) == 0 {
			continue
		}
		t.Run(rowName, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			client := server.NewClient(accessColumns[userIndex])
			validRequest := row.build(server)

			for _, replacement := range listReplacements(slices.Sorted(maps.Keys(variants))) {
				// Otherwise the limit on password attempts would refuse the later values unread.
				server.Clock.Advance(2 * time.Minute)
				request := validRequest
				for name, value := range replacement {
					request = variants[name](request, value)
				}

				actual := client.Send(request).Status

				assert.Less(t, actual, http.StatusTooManyRequests, "%.200q", fmt.Sprint(replacement))
				// A successful write uses up its id or version.
				if actual < http.StatusMultipleChoices {
					validRequest = row.build(server)
				}
			}
		})
	}
}
