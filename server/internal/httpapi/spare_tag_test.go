package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func newServerWithRanges(t *testing.T) *apitest.Server {
	server := apitest.NewServer(t)
	server.IssueSpareTags("collector", "B0001", "B0500")
	server.IssueSpareTags("second-collector", "B0501", "B0999")
	return server
}

func listStoredTagNos(server *apitest.Server, c api.Case) []string {
	return apitest.Map(server.ReloadCase(c).EarTags, func(tag api.EarTag) string { return tag.TagNo })
}

func buildSpareTag(server *apitest.Server, c api.Case, tagNo string) apitest.Request {
	return server.BuildEarTag(c).With(apitest.Fields{"tagNo": tagNo, "isSpare": true})
}

func TestCollectorListsOnlyTheirOwnActiveRanges(t *testing.T) {
	t.Parallel()
	server := newServerWithRanges(t)
	server.ExecSQL(`INSERT INTO spare_tag_ranges (collector_id, first_tag_no, last_tag_no, active) VALUES ('collector', 'A001', 'A100', false)`)
	listFirstTagNos := func(client *apitest.Client) []string {
		ranges := apitest.Decode[api.SpareTagRangeList](client.Get("/spare-tag-ranges")).Items
		return apitest.Map(ranges, func(r api.SpareTagRange) string { return r.FirstTagNo })
	}

	assert.Equal(t, []string{"B0001"}, listFirstTagNos(server.Collector))
	assert.Equal(t, []string{"B0001", "B0501"}, listFirstTagNos(server.Dispatcher))
	assert.Empty(t, listFirstTagNos(server.OtherDispatcher))
}

func TestRunAddsOneSpareTagPerNumberWithADerivedID(t *testing.T) {
	t.Parallel()
	server := newServerWithRanges(t)
	c := server.CreateCase(api.CaseStatusOnSite)

	server.Collector.MustSend(server.BuildTagRun(c, "b0099", "B 0101").With(apitest.Fields{"id": "11111111-00f0-4111-8111-111111111111"}))

	actual := server.ReloadCase(c)
	assert.Equal(t, []string{"B0099", "B0100", "B0101"}, listStoredTagNos(server, c))
	assert.Equal(t, uuid.MustParse("11111111-00f3-4111-8111-111111111111"), actual.EarTags[2].ID)
	assert.True(t, actual.EarTags[2].IsSpare)
	assert.Empty(t, actual.Anomalies)
}

func TestRunThatMeetsAUsedTagIsRefusedWholeAndNamesIt(t *testing.T) {
	t.Parallel()
	server := newServerWithRanges(t)
	holder, c := server.CreateCase(api.CaseStatusOnSite), server.CreateCase(api.CaseStatusOnSite)
	server.Collector.MustSend(server.BuildTagRun(holder, "B0017", "B0018"))

	actual := server.Collector.Send(server.BuildTagRun(c, "B0001", "B0040")).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeTagDuplicate)

	assert.Equal(t, "B0017", actual.TagNo)
	assert.Equal(t, holder.CaseNo, *actual.OtherCaseNo)
	assert.Empty(t, listStoredTagNos(server, c))
	assert.Equal(t, []api.AnomalyType{api.AnomalyTypeTagDuplicate}, listUnresolvedTypes(server.ReloadCase(c)))
}

func TestOnlyOneOfTwoOverlappingRunsIsStored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, second := server.CreateCase(api.CaseStatusOnSite), server.CreateCase(api.CaseStatusOnSite)

	server.Collector.SendConcurrently(server.BuildTagRun(first, "B0001", "B0200"), server.BuildTagRun(second, "B0101", "B0300"))

	assert.ElementsMatch(t, []int{0, 200}, []int{len(listStoredTagNos(server, first)), len(listStoredTagNos(server, second))})
}

func TestRunSkipsTheTagsThatItsCaseHas(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)
	server.Collector.MustSend(buildSpareTag(server, c, "B0002"))

	server.Collector.MustSend(server.BuildTagRun(c, "B0001", "B0003"))

	assert.ElementsMatch(t, []string{"B0001", "B0002", "B0003"}, listStoredTagNos(server, c))
}

func TestEndsThatMakeNoRunAreRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)

	for _, lastTagNo := range []string{"B0001", "C0040", "B00040", "B004X", "B1002"} {
		server.Collector.Send(server.BuildTagRun(c, "B0002", lastTagNo)).RequireInvalidField("lastTagNo")
	}
	server.Collector.Send(server.BuildTagRun(c, "142118200000001", "142118200000002")).RequireInvalidField("firstTagNo")
}

func TestLateRunReservesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	cancelled := server.CreateCase(api.CaseStatusCancelled)

	server.Collector.MustSend(server.BuildTagRun(cancelled, "B0001", "B0003"))

	assert.Equal(t, 3, server.CountRows("ear_tags WHERE is_late AND NOT is_reserved"))
}

func TestRunAfterCollectIsOneEditAfterCollection(t *testing.T) {
	t.Parallel()
	server := newServerWithRanges(t)
	c := server.CreateCase(api.CaseStatusCollected)

	server.Collector.MustSend(server.BuildTagRun(c, "B0001", "B0040"))

	assert.Equal(t, []api.AnomalyType{api.AnomalyTypeEditedAfterCollection}, listUnresolvedTypes(server.ReloadCase(c)))
}

func TestRunPastTheCollectorsRangeIsOneUnissuedTagAnomaly(t *testing.T) {
	t.Parallel()
	server := newServerWithRanges(t)
	c := server.CreateCase(api.CaseStatusOnSite)

	server.Collector.MustSend(server.BuildTagRun(c, "B0491", "B0530"))

	actual := server.ReloadCase(c).Anomalies
	require.Len(t, actual, 1)
	assert.Equal(t, api.AnomalyTypeUnissuedTag, actual[0].Type)
	assert.Equal(t, "B0501", (*actual[0].Figures.TagNos)[0])
	assert.Equal(t, 30, *actual[0].Figures.TagCount)
}

func TestSpareTagThatOnlySortsIntoARangeIsUnissued(t *testing.T) {
	t.Parallel()
	server := newServerWithRanges(t)

	for _, tagNo := range []string{"B00100", "B01X0"} {
		c := server.CreateCase(api.CaseStatusOnSite)
		server.Collector.MustSend(buildSpareTag(server, c, tagNo))
		assert.Equal(t, []api.AnomalyType{api.AnomalyTypeUnissuedTag}, listUnresolvedTypes(server.ReloadCase(c)), tagNo)
	}
}

func TestCountyWithoutRangesAcceptsAnySpareTag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.IssueSpareTags("other-collector", "B0001", "B0500")
	c := server.CreateCase(api.CaseStatusOnSite)

	server.Collector.MustSend(buildSpareTag(server, c, "X0001"))

	assert.Empty(t, server.ReloadCase(c).Anomalies)
}

func TestVoidingBeforeCollectResolvesAnUnissuedTag(t *testing.T) {
	t.Parallel()
	server := newServerWithRanges(t)
	c := server.CreateCase(api.CaseStatusOnSite)
	tag := apitest.Decode[api.EarTag](server.Collector.Send(buildSpareTag(server, c, "X0001")))

	server.Collector.MustSend(server.BuildVoiding("/eartags", tag.ID))

	assert.Empty(t, listUnresolvedTypes(server.ReloadCase(c)))
}

func TestFollowUpIsCheckedForTheUnissuedTagsThatItTakesOver(t *testing.T) {
	t.Parallel()
	server := newServerWithRanges(t)
	original := server.CreateCase(api.CaseStatusCancelled)
	server.Collector.MustSend(server.BuildTagRun(original, "X0001", "X0003"))

	actual := apitest.Decode[api.Case](server.Collector.Send(server.BuildCase().With(apitest.Fields{"originalCaseId": original.ID})))

	assert.Equal(t, []api.AnomalyType{api.AnomalyTypeUnissuedTag}, listUnresolvedTypes(actual))
}
