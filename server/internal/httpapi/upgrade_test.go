package httpapi_test

import (
	"encoding/json"
	"net/url"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi"
	"clearherd/server/internal/httpapi/apitest"
)

const storedCaseID = "00000000-0000-4000-8000-000000000001"

// version6SQL stores a cancelled case with one resolved anomaly.
const version6SQL = `
	INSERT INTO cases (id, case_no, county_id, region_id, lat, lng, reporter_name, reporter_phone, source_call_phone, source_call_at,
	                   species, reported_head, estimated_weight_kg, status, cancel_reason, created_by, created_at, updated_at)
	VALUES ('` + storedCaseID + `', '421182-20270110-001', 'county', 'village', 30, 115, '李桂芳', '13912345678', '13912345678',
	        '2027-01-10T01:00Z', 'pig', 2, 200, 'cancelled', 'Reported twice', 'dispatcher', '2027-01-10T01:00Z', '2027-01-10T01:00Z');
	INSERT INTO anomalies (case_id, type, figures, created_at, resolved_at) SELECT id, 'late_delivery', '{}', created_at, created_at FROM cases`

func TestUpgradeFromSchemaVersion6(t *testing.T) {
	t.Parallel()

	server := apitest.NewUpgradedServer(t, 6, version6SQL)

	server.RunSubtest("counts the stored closed cases", func(t *testing.T, server *apitest.Server) {
		assert.Equal(t, map[string]int{"cancelled": 1}, getStatusCounts(server.Dispatcher))
	})
	server.RunSubtest("finds the stored cases by search", func(t *testing.T, server *apitest.Server) {
		for _, text := range []string{"桂芳", "13912345678", "石牛"} {
			assert.Equal(t, []string{storedCaseID}, listIDs(server.Dispatcher, "/cases?searchText="+url.QueryEscape(text)), text)
		}
	})
	server.RunSubtest("reports the stored cases", func(t *testing.T, server *apitest.Server) {
		assert.Equal(t, 1, getReport(server.Dispatcher, todayQuery).Totals.CaseCount)
	})
	server.RunSubtest("lists the stored anomalies in their county", func(t *testing.T, server *apitest.Server) {
		assert.Len(t, listIDs(server.Dispatcher, "/anomalies?state=resolved"), 1)
	})
}

// version7Responses is what the release with schema 7 answered for the rows of testdata/schema7.
type version7Responses struct {
	Token                                      string
	Cases, Report, Anomalies, CreationResponse map[string]any
	CreationRequest                            apitest.Fields
}

func upgradeFromVersion7(t *testing.T) (*apitest.Server, version7Responses) {
	t.Helper()
	rows, err := os.ReadFile("testdata/schema7/rows.sql")
	require.NoError(t, err)
	responsesJSON, err := os.ReadFile("testdata/schema7/responses.json")
	require.NoError(t, err)
	var responses version7Responses
	require.NoError(t, json.Unmarshal(responsesJSON, &responses))

	server := apitest.NewUpgradedServer(t, 7, string(rows), func(options *httpapi.Options) {
		require.NoError(t, os.CopyFS(options.PhotoDirectory, os.DirFS("testdata/schema7/photos")))
	})
	server.Clock.Advance(2 * time.Hour)
	return server, responses
}

// removeNewFields returns the JSON value actual without the fields that expected lacks, at any depth.
func removeNewFields(expected, actual any) any {
	switch actual := actual.(type) {
	case map[string]any:
		expectedFields, _ := expected.(map[string]any)
		kept := map[string]any{}
		for name, expectedValue := range expectedFields {
			kept[name] = removeNewFields(expectedValue, actual[name])
		}
		return kept
	case []any:
		expectedItems, _ := expected.([]any)
		for index := range min(len(expectedItems), len(actual)) {
			actual[index] = removeNewFields(expectedItems[index], actual[index])
		}
	}
	return actual
}

func listStoredCases(server *apitest.Server) []api.Case {
	return apitest.Decode[api.CaseList](server.Dispatcher.Get("/cases")).Items
}

func findStoredCase(server *apitest.Server, reporterName string) api.Case {
	stored := listStoredCases(server)
	return stored[slices.IndexFunc(stored, func(c api.Case) bool { return c.ReporterName == reporterName })]
}

func TestSchemaVersion7OpensWhole(t *testing.T) {
	t.Parallel()

	server, stored := upgradeFromVersion7(t)

	server.RunSubtest("with the same cases, totals and anomalies", func(t *testing.T, server *apitest.Server) {
		delete(stored.Cases, "syncCursor")
		for path, expected := range map[string]any{"/cases": stored.Cases, "/reports?" + todayQuery: stored.Report, "/anomalies": stored.Anomalies} {
			assert.Equal(t, expected, removeNewFields(expected, apitest.Decode[any](server.Dispatcher.Get(path))), path)
		}
	})
	server.RunSubtest("with no time shown as replaced", func(t *testing.T, server *apitest.Server) {
		assert.NotRegexp(t, `(?i)sentAt`, string(server.Dispatcher.Get("/cases").Body))
	})
	server.RunSubtest("with every photo", func(t *testing.T, server *apitest.Server) {
		for _, c := range listStoredCases(server) {
			for _, photo := range c.Photos {
				assert.Equal(t, photo.RemoteKey, hashFile(server.Dispatcher.Get("/photos/"+photo.ID.String()).Body))
				server.Dispatcher.Get("/photos/" + photo.ID.String() + "?size=thumbnail").RequireSuccess()
			}
		}
	})
	server.RunSubtest("with its session", func(_ *testing.T, server *apitest.Server) {
		server.NewClientWithToken(stored.Token).Get("/auth/me").RequireSuccess()
	})
	server.RunSubtest("with its stored response", func(t *testing.T, server *apitest.Server) {
		actual := server.Dispatcher.Send(withKey(apitest.Post("/cases", stored.CreationRequest), "stored-key"))
		assert.Equal(t, stored.CreationResponse, apitest.Decode[map[string]any](actual))
	})
	server.RunSubtest("with its case numbers", func(t *testing.T, server *apitest.Server) {
		assert.Equal(t, "421182-20270110-010", server.CreateCase(api.CaseStatusNew).CaseNo)
	})
}

func TestQueueTakesThePhotosOfVersion7AndChangesNoCase(t *testing.T) {
	t.Parallel()
	server, _ := upgradeFromVersion7(t)
	expected := listStoredCases(server)
	require.NotZero(t, server.CountRows("photo_jobs"))

	server.RunPhotoJobs()

	assert.Equal(t, expected, listStoredCases(server))
}

func TestFollowUpOfACaseReassignedInVersion7TakesTheEvidenceAsItsCollectorHadIt(t *testing.T) {
	t.Parallel()
	server, _ := upgradeFromVersion7(t)

	actual := collectFollowUp(server, server.Collector, findStoredCase(server, "Reassigned"))

	assert.Equal(t, 500.0, actual.Inspection.WeightKg)
	assert.Len(t, listCountedTags(actual), 1)
}

func TestLateEvidenceFromVersion7CountsWhenItsCaseComesBack(t *testing.T) {
	t.Parallel()
	server, _ := upgradeFromVersion7(t)

	c := reassign(server, findStoredCase(server, "Reassigned with late evidence"), server.Collector)

	server.Collector.Send(server.BuildTransition(c, api.CaseStatusCollected)).RequireSuccess()
}

func TestEvidenceThatAFollowUpTookInVersion7IsNotTakenAgain(t *testing.T) {
	t.Parallel()
	server, _ := upgradeFromVersion7(t)

	server.Collector.Send(buildFollowUp(server, findStoredCase(server, "Cancelled"))).RequireInvalidField("originalCaseId")
}

func TestUpgradeNamesTheOtherPhotoOfAnOpenReuse(t *testing.T) {
	t.Parallel()

	server := apitest.NewUpgradedServer(t, 6, version6SQL+`;
		INSERT INTO photos (id, case_id, kind, remote_key, taken_at, sent_at, received_at, by_user_id)
		SELECT id, id, 'carcass', repeat('a', 64), created_at, created_at, created_at, 'collector' FROM cases;
		INSERT INTO anomalies (case_id, type, cause_key, other_case_id, figures, created_at)
		SELECT id, 'photo_reuse', repeat('a', 64), id, '{}', created_at FROM cases`)

	assert.Equal(t, 1, server.CountRows(`anomalies WHERE figures = '{"isIdenticalPhoto": true, "otherPhotoId": "`+storedCaseID+`"}'`))
}
