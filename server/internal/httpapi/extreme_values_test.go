package httpapi_test

import (
	"fmt"
	"math"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/httpapi/apitest"
)

var extremeValues = []any{
	"", "a\x00b", "\xff", strings.Repeat("长", 5000), "NaN", "Infinity",
	"0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "0000-01-01", "9999-12-31",
	-1, math.SmallestNonzeroFloat64, math.MaxInt32 + 1, math.MaxInt64, math.MaxFloat64,
	true, []any{nil}, []string{"a\x00b"}, apitest.Fields{},
}

// requestVariant replaces one value of a request.
type requestVariant func(request apitest.Request, value any) apitest.Request

// listVariants returns a variant for each body field and query parameter of request, by name.
func listVariants(t *testing.T, request apitest.Request) map[string]requestVariant {
	t.Helper()
	variants := map[string]requestVariant{}
	fields, _ := request.Body.(apitest.Fields)
	for name := range fields {
		variants[name] = func(request apitest.Request, value any) apitest.Request {
			return request.With(apitest.Fields{name: value})
		}
	}
	target, err := url.Parse(request.Path)
	require.NoError(t, err)
	for name := range target.Query() {
		variants[name] = func(request apitest.Request, value any) apitest.Request {
			query := target.Query()
			query.Set(name, fmt.Sprint(value))
			request.Path = target.Path + "?" + query.Encode()
			return request
		}
	}
	return variants
}

func TestNoExtremeValueCausesAServerError(t *testing.T) {
	t.Parallel()
	for operation, row := range accessTable {
		userIndex := slices.IndexFunc(row.expected[:], func(status int) bool { return status < http.StatusMultipleChoices })
		if userIndex < 0 {
			continue
		}
		t.Run(operation, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			client := server.NewClient(accessColumns[userIndex])
			request := row.build(server)

			for name, applyVariant := range listVariants(t, request) {
				for _, value := range extremeValues {
					actual := client.Send(applyVariant(request, value)).Status

					assert.Less(t, actual, http.StatusInternalServerError, "%s = %.40q", name, fmt.Sprint(value))
					if actual < http.StatusMultipleChoices {
						request = row.build(server)
					}
				}
			}
		})
	}
}
