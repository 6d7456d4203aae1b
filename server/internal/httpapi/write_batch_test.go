package httpapi_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

// listBatchCodes returns the problem code of each result, and "" for a success.
func listBatchCodes(response apitest.Response) []api.ProblemCode {
	return apitest.Map(apitest.Decode[api.WriteBatchResult](response).Results, func(result api.WriteResult) api.ProblemCode {
		if result.Problem == nil {
			return ""
		}
		return result.Problem.Code
	})
}

func TestRefusedWriteDoesNotStopItsBatch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)
	invalidTag := server.BuildEarTag(c).With(apitest.Fields{"method": "guess"})

	actual := listBatchCodes(server.Collector.Send(apitest.BuildBatch(server.BuildEarTag(c), invalidTag, server.BuildInspection(c))))

	assert.Equal(t, []api.ProblemCode{"", api.ProblemCodeInvalidField, ""}, actual)
	assert.Len(t, server.ReloadCase(c).EarTags, 1)
}

func TestStaleWriteEndsItsBatch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusAssigned)
	staleArrival := server.BuildTransition(c, api.CaseStatusOnSite).With(apitest.Fields{"version": 1})

	actual := listBatchCodes(server.Collector.Send(apitest.BuildBatch(staleArrival, server.BuildEarTag(c))))

	assert.Equal(t, []api.ProblemCode{api.ProblemCodeStaleVersion}, actual)
	assert.Empty(t, server.ReloadCase(c).EarTags)
}

func TestRepeatedBatchReturnsItsFirstResults(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusAssigned)
	batch := apitest.BuildCaseBatch(c, server.BuildTransition(c, api.CaseStatusOnSite), server.BuildInspection(c))
	expected := apitest.Decode[api.WriteBatchResult](server.Collector.Send(batch))

	actual := apitest.Decode[api.WriteBatchResult](server.Collector.Send(batch))

	assert.Equal(t, expected, actual)
	assert.Equal(t, &api.WrittenRecord{ID: c.ID.String(), Version: new(c.Version + 1)}, actual.Results[0].Record)
}

func TestBatchReplaysAWriteThatWasFirstSentAlone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusAssigned)
	arrival := server.BuildTransition(c, api.CaseStatusOnSite).WithNewIdempotencyKey()
	arrived := apitest.Decode[api.Case](server.Collector.Send(arrival))

	actual := apitest.Decode[api.WriteBatchResult](server.Collector.Send(apitest.BuildBatch(arrival)))

	assert.Equal(t, []api.WriteResult{{Record: &api.WrittenRecord{ID: c.ID.String(), Version: &arrived.Version}}}, actual.Results)
}

func TestBatchGivesNoAccessBeyondItsUsers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)

	response := server.OtherCollector.Send(apitest.BuildCaseBatch(c, server.BuildEarTag(c)))

	assert.Equal(t, []api.ProblemCode{api.ProblemCodeNotFound}, listBatchCodes(response))
	assert.Nil(t, apitest.Decode[api.WriteBatchResult](response).CaseDelta)
}

func TestBatchRefusesARouteThatIsNoKeyedJSONWrite(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, path := range []string{"/auth/login", "/auth/logout", "/writes", "/photos", "/tracks"} {
		actual := listBatchCodes(server.Collector.Send(apitest.BuildBatch(apitest.Post(path, apitest.Fields{}))))

		assert.Equal(t, []api.ProblemCode{api.ProblemCodeInvalidField}, actual, path)
	}
}

func TestBatchCanBeCompressed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	batch := apitest.BuildBatch(server.BuildCase()).WithCompression()

	assert.Equal(t, []api.ProblemCode{""}, listBatchCodes(server.Dispatcher.Send(batch)))
}

func TestBodyLimitAppliesToTheDecompressedBatch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Dispatcher.Send(apitest.Post("/writes", bytes.Repeat([]byte(" "), 2<<20)).WithCompression())

	response.RequireProblem(http.StatusRequestEntityTooLarge, api.ProblemCodeRequestTooLarge)
}

func TestBatchThatIsNotGzipIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Dispatcher.Send(apitest.BuildBatch(server.BuildCase()).WithHeader("Content-Type", "application/gzip"))

	response.RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)
}
