package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/cases"
	"clearherd/server/internal/httpapi/apitest"
)

// createHerd returns an on-site case with all its evidence, and a tag for each of head.
func createHerd(server *apitest.Server, head int) api.Case {
	c := server.AddEvidence(server.CreateCase(api.CaseStatusOnSite))
	server.Collector.MustSend(apitest.Patch("/inspections", c.Inspection.ID, apitest.Fields{"version": 1, "head": head}))
	return server.InsertTags(c, head-len(c.EarTags))
}

func TestFullCaseRefusesOnlyANewTagNumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := createHerd(server, cases.MaxTagCount-1)
	lastTag := server.BuildEarTag(c)
	server.Collector.MustSend(lastTag)

	server.Collector.Send(server.BuildEarTag(c)).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeTagLimitReached)
	server.Collector.Send(server.BuildEarTag(c).With(apitest.Fields{"tagNo": c.EarTags[0].TagNo})).RequireSuccess()
}

func TestCollectRefusesMoreTagsThanAReceiptTakes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := createHerd(server, cases.MaxTagCount+1)

	response := server.Collector.Send(server.BuildTransition(c, api.CaseStatusCollected))

	response.RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeTagLimitReached)
}

func TestFullCaseIsCollectedDeliveredAndReceived(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.MoveCase(server.MoveCase(createHerd(server, cases.MaxTagCount), api.CaseStatusCollected), api.CaseStatusDelivered)

	server.Operator.MustSend(server.BuildReceipt(c))

	assert.Equal(t, cases.MaxTagCount, server.ReloadCase(c).Receipt.TagsMatched)
}

func TestBatchTakesAFullReceiptOfTheLongestNumbers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tagNos := make([]string, cases.MaxTagCount)
	for index := range tagNos {
		tagNos[index] = fmt.Sprintf("A%031d", index)
	}
	receipt := server.BuildReceipt(server.CreateCase(api.CaseStatusDelivered)).With(apitest.Fields{"tagNos": tagNos})

	assert.Equal(t, []api.ProblemCode{""}, listBatchCodes(server.Operator.Send(apitest.BuildBatch(receipt))))
}

func TestRunThatWouldOverfillItsCaseIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := createHerd(server, cases.MaxTagCount-1)

	response := server.Collector.Send(server.BuildTagRun(c, "B0001", "B0002"))

	response.RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeTagLimitReached)
}
