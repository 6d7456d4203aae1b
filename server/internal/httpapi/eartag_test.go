package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

const sharedTagNo = "142118200012345"

func buildSharedTag(server *apitest.Server, c api.Case) apitest.Request {
	return server.BuildEarTag(c).With(apitest.Fields{"tagNo": sharedTagNo})
}

func getStatus(response apitest.Response) int { return response.Status }

func TestRepeatScanInAnySpellingReturnsTheSameTag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)
	expected := apitest.Decode[api.EarTag](server.Collector.Send(buildSharedTag(server, c)))

	for _, text := range []string{sharedTagNo, "1-421182-00012345", "142118200012 345", "１４２１１８２０００１２３４５"} {
		actual := apitest.Decode[api.EarTag](server.Collector.Send(server.BuildEarTag(c).With(apitest.Fields{"tagNo": text})))

		assert.Equal(t, expected, actual, text)
	}
	assert.Empty(t, server.ReloadCase(c).Anomalies)
}

func TestRefusedDuplicateTagCommitsOneAnomaly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	holder, c := server.CreateCase(api.CaseStatusOnSite), server.CreateCase(api.CaseStatusOnSite)
	server.Collector.MustSend(buildSharedTag(server, holder))

	for range 3 {
		server.Collector.Send(buildSharedTag(server, c)).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeTagDuplicate)
	}

	actual := server.ReloadCase(c)
	assert.Empty(t, actual.EarTags)
	require.Len(t, actual.Anomalies, 1)
	assert.Equal(t, figuresByType{api.AnomalyTypeTagDuplicate: {TagNo: new(sharedTagNo)}}, getAnomalyFigures(actual))
}

func TestTagOfADisposedCaseIsRefusedWithThatCasesNumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	holder, c := server.CreateCase(api.CaseStatusDisposed), server.CreateCase(api.CaseStatusOnSite)

	actual := server.Collector.Send(server.BuildEarTag(c).With(apitest.Fields{"tagNo": holder.EarTags[0].TagNo})).
		RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeTagDuplicate)

	assert.Equal(t, &holder.CaseNo, actual.OtherCaseNo)
}

func TestDuplicateTagNamesTheOtherCaseOnlyWithinTheViewersScope(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	holder, c := server.CreateCase(api.CaseStatusOnSite), server.CreateOtherCase()
	server.Collector.MustSend(buildSharedTag(server, holder))
	server.OtherDispatcher.MustSend(server.BuildTransition(c, api.CaseStatusAssigned).
		With(apitest.Fields{"collectorId": "other-collector", "vehicleId": "other-vehicle"}))

	refusal := server.OtherCollector.Send(buildSharedTag(server, c)).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeTagDuplicate)

	path := "/cases/" + c.ID.String()
	assert.Nil(t, refusal.OtherCaseNo)
	assert.Nil(t, apitest.Decode[api.Case](server.OtherSupervisor.Get(path)).Anomalies[0].OtherCaseNo)
	assert.Equal(t, &holder.CaseNo, apitest.Decode[api.Case](server.ProvinceSupervisor.Get(path)).Anomalies[0].OtherCaseNo)
}

func TestConcurrentScansOfOneTagOnTwoCasesStoreOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, second := server.CreateCase(api.CaseStatusOnSite), server.CreateCase(api.CaseStatusOnSite)
	release := server.LockTable("ear_tags")
	firstScan := server.Collector.StartSending(buildSharedTag(server, first))
	secondScan := server.Collector.StartSending(buildSharedTag(server, second))
	server.WaitForBlockedTransactions(2)

	release()

	actual := []int{(<-firstScan).Status, (<-secondScan).Status}
	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusUnprocessableEntity}, actual)
	assert.Equal(t, 1, server.CountRows("ear_tags"))
	assert.Equal(t, 1, server.CountRows("anomalies"))
}

func TestCancellationBesideAScanReleasesTheTag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)
	release := server.LockTable("ear_tags")
	scan := server.Collector.StartSending(buildSharedTag(server, c))
	server.WaitForBlockedTransactions(1)
	cancellation := server.Dispatcher.StartSending(server.BuildTransition(c, api.CaseStatusCancelled))
	server.WaitForBlockedTransactions(2)

	release()
	(<-scan).RequireSuccess()
	(<-cancellation).RequireSuccess()

	server.Collector.Send(buildSharedTag(server, server.CreateCase(api.CaseStatusOnSite))).RequireSuccess()
}

func TestVoidingReleasesTheTag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tag := apitest.Decode[api.EarTag](server.Collector.Send(buildSharedTag(server, server.CreateCase(api.CaseStatusOnSite))))

	server.Collector.MustSend(server.BuildVoiding("/eartags", tag.ID))

	server.Collector.Send(buildSharedTag(server, server.CreateCase(api.CaseStatusOnSite))).RequireSuccess()
}

func TestSpareTagIsMarked(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)

	actual := apitest.Decode[api.EarTag](server.Collector.Send(server.BuildEarTag(c).With(apitest.Fields{"isSpare": true})))

	assert.True(t, actual.IsSpare)
}

func TestTagRefusedOfflineIsLoggedWhileAnotherCaseHoldsIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createTaggedCase(server, sharedTagNo)
	c := server.CreateCase(api.CaseStatusOnSite)

	actual := apitest.Decode[api.TagRefusal](server.Collector.Send(server.BuildTagRefusal(c, sharedTagNo)))

	assert.True(t, actual.IsLogged)
	assert.Equal(t, figuresByType{api.AnomalyTypeTagDuplicate: {TagNo: new(sharedTagNo)}}, getAnomalyFigures(server.ReloadCase(c)))
}

func TestTagRefusedOfflineIsNotAddedOnceItsNumberIsFree(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.MoveCase(createTaggedCase(server, sharedTagNo), api.CaseStatusCancelled)
	c := server.CreateCase(api.CaseStatusOnSite)

	actual := apitest.Decode[api.TagRefusal](server.Collector.Send(server.BuildTagRefusal(c, sharedTagNo)))

	assert.False(t, actual.IsLogged)
	assert.Empty(t, server.ReloadCase(c).EarTags)
}

func TestMiscountedTagIsRefusedWithItsDigitCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.BuildEarTag(server.CreateCase(api.CaseStatusOnSite)).With(apitest.Fields{"tagNo": sharedTagNo + "7"})

	actual := server.Collector.Send(request).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeTagDigitCount)

	assert.Equal(t, 16, actual.DigitCount)
}

func TestCasesOwnCodeAndNumberAreNoTags(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)

	for _, text := range []string{c.ID.String(), c.CaseNo} {
		server.Collector.Send(server.BuildEarTag(c).With(apitest.Fields{"tagNo": text})).
			RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeTagIsCaseCode)
	}
}

func TestAnotherCasesNumberWithADigitAddedOrDroppedIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	holder, c := createTaggedCase(server, "WX20270001"), server.CreateCase(api.CaseStatusOnSite)

	for _, tagNo := range []string{"WX202700015", "WX2027001"} {
		actual := server.Collector.Send(server.BuildEarTag(c).With(apitest.Fields{"tagNo": tagNo})).
			RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeTagNearDuplicate)

		assert.Equal(t, &holder.CaseNo, actual.OtherCaseNo)
	}
}

func TestOneCaseCanHoldNumbersThatDifferByADigit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := createTaggedCase(server, "WX202710")

	server.Collector.Send(server.BuildEarTag(c).With(apitest.Fields{"tagNo": "WX2027100"})).RequireSuccess()
}

func TestDuplicateOfAFarmsOwnNumberSaysToUseASpareTag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createTaggedCase(server, "5504")
	request := server.BuildEarTag(server.CreateCase(api.CaseStatusOnSite)).With(apitest.Fields{"tagNo": "5504"})

	actual := server.Collector.Send(request).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeTagDuplicate)

	assert.Contains(t, actual.Detail, "use a spare tag")
}

// miscountedTagNo is refused as a new tag, but a database from version 1.0.0 can hold it.
const miscountedTagNo = "14218268280219"

func createCaseWithMiscountedTag(server *apitest.Server, status api.CaseStatus) api.Case {
	c := server.CreateCase(status)
	server.ExecSQL(`UPDATE ear_tags SET tag_no = $2 WHERE id = $1`, c.EarTags[0].ID, miscountedTagNo)
	return server.ReloadCase(c)
}

func TestStoredMiscountedTagIsFoundInTrace(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := getCaseIDs(createCaseWithMiscountedTag(server, api.CaseStatusCollected))

	actual := getTracedIDs(getTrace(server.CountySupervisor, "tag", miscountedTagNo))

	assert.Equal(t, expected, actual)
}

func TestStoredMiscountedTagCanBeVoided(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := createCaseWithMiscountedTag(server, api.CaseStatusCollected)

	actual := apitest.Decode[api.EarTag](server.Collector.Send(server.BuildVoiding("/eartags", c.EarTags[0].ID)))

	assert.NotNil(t, actual.VoidReason)
}

func TestReceiptMatchesAStoredMiscountedTag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := createCaseWithMiscountedTag(server, api.CaseStatusDelivered)

	actual := apitest.Decode[api.Receipt](server.Operator.Send(server.BuildReceipt(c)))

	assert.Equal(t, len(c.EarTags), actual.TagsMatched)
}
