package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

// supervisorsWords matches the notes and the authors of overturnFlag.
const supervisorsWords = `Same farm|Checked on site|Passed to enforcement|-supervisor`

// overturnFlag leaves a flag that was cleared and then rejected on c.
func overturnFlag(server *apitest.Server, c api.Case) {
	flag := flagCase(server, c)
	server.CountySupervisor.MustSend(buildResolution(flag))
	server.CitySupervisor.MustSend(buildRejection(flag))
}

// readCaseEverywhere returns the body of each read that has c, by its path.
func readCaseEverywhere(t *testing.T, client *apitest.Client, c api.Case, syncCursor string, otherPaths ...string) map[string]string {
	t.Helper()
	bodyByPath := map[string]string{}
	paths := []string{"/cases/" + c.ID.String(), "/cases", "/cases?since=" + url.QueryEscape(syncCursor), "/trace?caseId=" + c.ID.String()}
	for _, path := range append(paths, otherPaths...) {
		bodyByPath[path] = string(client.Get(path).Body)
		require.Contains(t, bodyByPath[path], c.CaseNo, path)
	}
	return bodyByPath
}

func TestFlagOnEveryRead(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	syncCursor := apitest.Decode[api.CaseList](server.Dispatcher.Get("/cases")).SyncCursor
	c := server.CreateCase(api.CaseStatusDisposed)

	overturnFlag(server, c)

	server.RunSubtest("is whole for a supervisor", func(t *testing.T, server *apitest.Server) {
		for path, actual := range readCaseEverywhere(t, server.CountySupervisor, c, syncCursor, "/anomalies") {
			for _, expected := range []string{"Same farm", "Checked on site", "Passed to enforcement", "city-supervisor"} {
				assert.Contains(t, actual, expected, path)
			}
		}
	})
	server.RunSubtest("has no note or author for a dispatcher", func(t *testing.T, server *apitest.Server) {
		for path, actual := range readCaseEverywhere(t, server.Dispatcher, c, syncCursor, "/anomalies") {
			assert.Contains(t, actual, "manual_flag", path)
			assert.NotRegexp(t, supervisorsWords, actual, path)
		}
	})
	server.RunSubtest("is absent for a collector and an operator", func(t *testing.T, server *apitest.Server) {
		for _, client := range []*apitest.Client{server.Collector, server.Operator} {
			for path, actual := range readCaseEverywhere(t, client, c, syncCursor) {
				assert.NotRegexp(t, "manual_flag|rejected|"+supervisorsWords, actual, path)
			}
		}
	})
}

func TestFlagChangesNoVerificationThatACollectorOrAnOperatorSees(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusDisposed)

	flagCase(server, c)

	for _, client := range []*apitest.Client{server.Collector, server.Operator} {
		assert.Equal(t, new(api.VerificationVerified), apitest.Decode[api.Case](client.Get("/cases/"+c.ID.String())).Verification)
		for _, query := range []string{"", "&" + todayQuery} {
			assert.Equal(t, getCaseIDs(c), listIDs(client, "/cases?verification=verified"+query))
			assert.Empty(t, listIDs(client, "/cases?verification=review"+query))
		}
	}
}

func TestFlagIsAbsentFromTheAnswersToACollectorsWrites(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusAssigned)
	arrival := server.BuildTransition(c, api.CaseStatusOnSite)

	flagCase(server, c)

	assert.Empty(t, apitest.Decode[api.Case](server.Collector.Send(arrival)).Anomalies)
	assert.Empty(t, server.Collector.Send(arrival).RequireProblem(http.StatusConflict, api.ProblemCodeStaleVersion).ServerCopy.Anomalies)
}

func TestDispatchersWorkbookSaysHeldForReview(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	flagCase(server, server.CreateCase(api.CaseStatusDisposed))

	actual := readLedger(t, exportWorkbook(t, server.Dispatcher, api.LanguageEn))

	assert.Equal(t, "Held for review", actual[0]["Open anomalies"])
}
