package httpapi_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

type valuesByField = map[string][]any

// A nil value leaves the field out.
var (
	invalidHeadCounts = []any{0, -5, 2.5, json.Number("2.0"), "3", 100_001, nil}
	invalidQuantities = []any{0, -5, 0.001, "1,5", 1e9, nil}
	invalidTexts      = []any{"", " ", "\u3000", "\v", "a\x00b", strings.Repeat("长", 501), 7, nil}
	invalidPhones     = []any{"", "call me", "1380000000", "138\x0000000000", 13800000000, nil}
	invalidTimes      = []any{"yesterday", "2027-02-30T00:00:00Z", "2027-01-10T10:00:00", 0, nil}
)

// requireRefusals sends request with each value in turn, and requires that the field is named and no case changes.
func requireRefusals(t *testing.T, server *apitest.Server, client *apitest.Client, request apitest.Request, invalid valuesByField) {
	t.Helper()
	expectedCases := apitest.Decode[api.CaseList](server.Dispatcher.Get("/cases")).Items
	for field, values := range invalid {
		for index, value := range values {
			server.RunSubtest(fmt.Sprint(field, " ", index), func(_ *testing.T, server *apitest.Server) {
				server.NewClientWithToken(client.GetToken()).Send(request.With(apitest.Fields{field: value})).RequireInvalidField(field)
			})
		}
	}
	assert.Equal(t, expectedCases, apitest.Decode[api.CaseList](server.Dispatcher.Get("/cases")).Items)
}

func TestInvalidCaseFieldIsNamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	requireRefusals(t, server, server.Dispatcher, server.BuildCase(), valuesByField{
		"id":                {"42", 42, nil},
		"regionId":          {"township", "a\x00b", nil},
		"lat":               {90.1, "30", json.RawMessage("null"), nil},
		"lng":               {-180.1},
		"reporterName":      invalidTexts,
		"reporterPhone":     invalidPhones,
		"sourceCallPhone":   invalidPhones,
		"species":           {"dragon", "", nil},
		"reportedHead":      invalidHeadCounts,
		"estimatedWeightKg": invalidQuantities,
		"createdAt":         invalidTimes,
		"status":            {"disposed"},
	})
}

func TestInvalidCaseEditFieldIsNamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	edit := apitest.Patch("/cases", server.CreateCase(api.CaseStatusNew).ID, apitest.Fields{"version": 1, "lat": 30, "lng": 115})

	requireRefusals(t, server, server.Dispatcher, edit, valuesByField{
		"version":       {"1", -1, nil},
		"lng":           {nil},
		"reporterName":  {"\u3000"},
		"reporterPhone": {"call me"},
		"caseNo":        {"421182-20270110-009"},
	})
}

func TestInvalidTransitionFieldIsNamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	arrival := server.BuildTransition(server.CreateCase(api.CaseStatusAssigned), api.CaseStatusOnSite)

	requireRefusals(t, server, server.Collector, arrival, valuesByField{
		"toStatus": {"lost", nil},
		"at":       invalidTimes,
		"lat":      {nil},
		"reason":   {"", "\u3000", "a\x00b"},
		"isMocked": {"no"},
	})
}

func TestInvalidInspectionFieldIsNamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	requireRefusals(t, server, server.Collector, server.BuildInspection(server.CreateCase(api.CaseStatusOnSite)), valuesByField{
		"head":            invalidHeadCounts,
		"weightKg":        invalidQuantities,
		"cause":           invalidTexts,
		"notes":           {"a\x00b"},
		"sourceCallPhone": invalidPhones,
	})
}

func TestInvalidEarTagFieldIsNamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	requireRefusals(t, server, server.Collector, server.BuildEarTag(server.CreateCase(api.CaseStatusOnSite)), valuesByField{
		"tagNo":  {"", "123", "=1+1", "AB\x00CD", 142118200012345, nil},
		"method": {"guess"},
	})
}

func TestInvalidDisinfectionFieldIsNamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	requireRefusals(t, server, server.Collector, server.BuildDisinfection(server.CreateCase(api.CaseStatusOnSite)), valuesByField{
		"agent":   invalidTexts,
		"areaM2":  invalidQuantities,
		"place":   {"road"},
		"photoId": {uuid.New(), nil},
	})
}

func TestInvalidPhotoPartIsNamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	upload := server.BuildPhoto(server.CreateCase(api.CaseStatusOnSite), api.PhotoKindSite).With(apitest.Fields{"lat": 30, "lng": 115})

	requireRefusals(t, server, server.Collector, upload, valuesByField{
		"id":       {"42", nil},
		"caseId":   {"42", nil},
		"kind":     {"portrait", nil},
		"takenAt":  invalidTimes,
		"lat":      {"NaN", 90.1, "", nil},
		"file":     {"text instead of a file", nil},
		"latitude": {30},
	})
}

func TestInvalidReceiptFieldIsNamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	requireRefusals(t, server, server.Operator, server.BuildReceipt(server.CreateCase(api.CaseStatusDelivered)), valuesByField{
		"receivedHead":     invalidHeadCounts,
		"receivedWeightKg": invalidQuantities,
		"tagNos":           {"142118200012345", nil},
		"disposalMethod":   {"sale"},
	})
}

func TestInvalidParameterIsNamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expectedFieldByPath := map[string]string{
		"/cases?status=lost":       "status",
		"/cases?searchText=%00":    "searchText",
		"/cases?searchText=%ff":    "searchText",
		"/cases?from=2027-02-30":   "from",
		"/cases?since=-1":          "since",
		"/cases?cursor=nonsense":   "cursor",
		"/cases/42":                "id",
		"/regions?maxLevel=street": "maxLevel",
	}

	for path, expectedField := range expectedFieldByPath {
		server.RunSubtest(path, func(_ *testing.T, server *apitest.Server) {
			server.Dispatcher.Get(path).RequireInvalidField(expectedField)
		})
	}
}

func TestBodyThatIsNotAJSONObjectIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, body := range []string{"", "{", "[]", "null"} {
		server.Dispatcher.Send(apitest.Post("/cases", []byte(body))).RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)
	}
}

func TestOversizeBodyIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	creation := server.BuildCase().With(apitest.Fields{"reporterName": strings.Repeat("a", 256<<10)})

	server.Dispatcher.Send(creation).RequireProblem(http.StatusRequestEntityTooLarge, api.ProblemCodeRequestTooLarge)
}

func TestUnknownRouteIsAProblem(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Dispatcher.Get("/unknown").RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestMarkupIsStoredAsPlainText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	const expected = `=1+1 </script><b> O'Neil`

	actual := createCaseWith(server, apitest.Fields{"reporterName": expected})

	assert.Equal(t, expected, actual.ReporterName)
}
