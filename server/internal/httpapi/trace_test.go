package httpapi_test

import (
	"fmt"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

const tracedTagNo = "142118200012345"

func getTrace(client *apitest.Client, parameter, text string) api.TraceList {
	return apitest.Decode[api.TraceList](client.Get("/trace?" + parameter + "=" + url.QueryEscape(text)))
}

func getTracedIDs(list api.TraceList) []string {
	return apitest.Map(list.Items, func(item api.Trace) string { return item.Case.ID.String() })
}

func addTag(server *apitest.Server, c api.Case, tagNo string) api.EarTag {
	return apitest.Decode[api.EarTag](server.Collector.Send(server.BuildEarTag(c).With(apitest.Fields{"tagNo": tagNo})))
}

func createTaggedCase(server *apitest.Server, tagNo string) api.Case {
	c := server.CreateCase(api.CaseStatusAssigned)
	addTag(server, c, tagNo)
	return c
}

func TestTraceFindsATagInAnySpellingAndByItsLastDigits(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := getCaseIDs(createTaggedCase(server, tracedTagNo))
	createTaggedCase(server, "142118212345000")

	for _, text := range []string{
		tracedTagNo, "1-421182-00012345", "142118200012 345", "１４２１１８２０００１２３４５",
		"https://tags.example/?no=142118200012345", "2345", "0001 2345",
	} {
		assert.Equal(t, expected, getTracedIDs(getTrace(server.CountySupervisor, "tag", text)), text)
	}
}

func TestTraceFindsACaseNumberInAnySpelling(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := getCaseIDs(server.CreateCase(api.CaseStatusNew))
	server.CreateCase(api.CaseStatusNew)

	for _, text := range []string{"421182-20270110-001", "42118220270110001", " 421182 20270110 1", "４２１１８２－２０２７０１１０－００１"} {
		assert.Equal(t, expected, getTracedIDs(getTrace(server.CountySupervisor, "caseNo", text)), text)
	}
}

func TestTraceFindsAScannedCaseCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusNew)

	actual := getTrace(server.CountySupervisor, "caseId", c.ID.String())

	assert.Equal(t, api.TraceList{Items: []api.Trace{{Case: c}}}, actual)
}

func TestTraceOfTextThatIsNoTagOrCaseNumberIsEmpty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createTaggedCase(server, tracedTagNo)

	for _, parameter := range []string{"tag", "caseNo"} {
		for _, text := range []string{"345", "%", "石牛村", "a\x00b"} {
			assert.Empty(t, getTrace(server.CountySupervisor, parameter, text).Items, "%s=%q", parameter, text)
		}
	}
}

func TestTraceNeedsAParameter(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).CountySupervisor.Get("/trace").RequireInvalidField("tag")
}

func TestTraceListsVoidedCancelledAndLateHoldersOfATag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	voided := server.CreateCase(api.CaseStatusAssigned)
	server.Collector.MustSend(server.BuildVoiding("/eartags", addTag(server, voided, tracedTagNo).ID))
	cancelled := server.MoveCase(createTaggedCase(server, tracedTagNo), api.CaseStatusCancelled)
	late := server.CreateCase(api.CaseStatusCancelled)
	addTag(server, late, tracedTagNo)
	current := createTaggedCase(server, tracedTagNo)

	actual := getTrace(server.CountySupervisor, "tag", tracedTagNo)

	assert.ElementsMatch(t, getCaseIDs(voided, cancelled, late, current), getTracedIDs(actual))
}

func TestTraceOverItsLimitKeepsTheWholeMatch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	wholeMatch := createTaggedCase(server, "2345")
	server.Clock.Advance(time.Minute)
	for index := range 20 {
		createTaggedCase(server, fmt.Sprintf("A%d2345", index))
	}

	actual := getTrace(server.CountySupervisor, "tag", "2345")

	assert.True(t, actual.HasMore)
	assert.Len(t, actual.Items, 20)
	assert.Contains(t, getTracedIDs(actual), wholeMatch.ID.String())
}

func TestTraceOutsideTheUsersScopeIsEmpty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := createTaggedCase(server, tracedTagNo)

	for _, client := range []*apitest.Client{server.OtherCollector, server.OtherDispatcher, server.OtherOperator, server.OtherSupervisor} {
		for parameter, text := range map[string]string{"tag": tracedTagNo, "caseNo": c.CaseNo, "caseId": c.ID.String()} {
			assert.Empty(t, getTrace(client, parameter, text).Items, "%s by %s", client.Username, parameter)
		}
	}
}

func TestOperatorTracesOnlyTheSegmentFromCollectionToDelivery(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := deliverAfterHalfAnHour(server)
	playBack(server, buildDrive(-20, 50, 0))

	actual := getTrace(server.Operator, "caseNo", c.CaseNo).Items[0].Track

	require.NotNil(t, actual)
	assert.Equal(t, []float64{0, 30}, getPointMinutes(actual.Track))
}

func TestOperatorsTraceNamesNoCaseOfAnotherPlant(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherPlantsCase := server.CreateCase(api.CaseStatusCollected)
	server.Collector.MustSend(server.BuildTransition(otherPlantsCase, api.CaseStatusDelivered).With(apitest.Fields{"plantId": "second-plant"}))
	c := deliverAfterHalfAnHour(server, buildParkedPoints(0, 30, 0))

	actual := server.Operator.MustSend(apitest.Get("/trace?caseNo=" + c.CaseNo))

	assert.NotContains(t, string(actual.Body), otherPlantsCase.CaseNo)
}

func TestTraceOfALoadOnItsWayJoinsEachVehiclesPartUntilNow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := changeVehicleMidTrip(server)
	server.UploadPoints(buildDrive(0, 15, 0)...)
	uploadToSecondVehicle(server, buildDrive(15, 30, 15_000))

	actual := getTrace(server.CountySupervisor, "caseNo", c.CaseNo).Items[0].Track

	expected := &api.TripTrack{Track: actual.Track, VehicleID: "second-vehicle", From: apitest.StartTime, To: server.Clock.Now(), Legs: actual.Legs}
	assert.Equal(t, expected, actual)
	assert.Equal(t, 30_000, actual.DistanceM)
}

func TestTraceOfALoadThatNeverArrivesCoversSevenDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusCollected)
	server.Clock.Advance(20 * day)

	actual := getTrace(server.CountySupervisor, "caseNo", c.CaseNo).Items[0].Track

	assert.Equal(t, apitest.StartTime.Add(7*day), actual.To)
}

func TestTraceNamesTheVehicleAndTimesOfEachLeg(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := changeVehicleMidTrip(server)
	changed, changedAt := c.Events[len(c.Events)-1], apitest.StartTime.Add(15*time.Minute)

	actual := getTrace(server.CountySupervisor, "caseNo", c.CaseNo).Items[0].Track.Legs

	expected := []api.TripLeg{
		{VehicleID: *c.Events[1].VehicleID, VehiclePlate: *c.Events[1].VehiclePlate, From: apitest.StartTime, To: changedAt.Add(-time.Microsecond)},
		{VehicleID: *changed.VehicleID, VehiclePlate: *changed.VehiclePlate, From: changedAt, To: server.Clock.Now()},
	}
	assert.Equal(t, expected, actual)
}

func TestMoveNamesTheVehicleThatItsCollectorSaw(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	seen := server.CreateCase(api.CaseStatusAssigned)
	c := apitest.Decode[api.Case](server.Dispatcher.Send(server.BuildReassignment(seen).With(apitest.Fields{"collectorId": nil})))

	c = apitest.Decode[api.Case](server.Collector.Send(
		server.BuildTransition(c, api.CaseStatusOnSite).With(apitest.Fields{"seenVehicleId": seen.VehicleID})))

	assert.Equal(t, seen.VehiclePlate, c.Events[len(c.Events)-1].SeenVehiclePlate)
}

// refuseTagInOtherCounty gives tracedTagNo to holder, and has a case of the other county try to enter it.
func refuseTagInOtherCounty(server *apitest.Server) (holder, refused api.Case) {
	holder, refused = createTaggedCase(server, tracedTagNo), server.CreateOtherCase()
	server.OtherDispatcher.MustSend(server.BuildTransition(refused, api.CaseStatusAssigned).
		With(apitest.Fields{"collectorId": "other-collector", "vehicleId": "other-vehicle"}))
	server.OtherCollector.Send(server.BuildEarTag(refused).With(apitest.Fields{"tagNo": tracedTagNo}))
	return holder, refused
}

func TestTraceOfATagOrItsHolderListsTheRefusedAttempt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	holder, refused := refuseTagInOtherCounty(server)
	expected := []api.RefusedTag{
		{TagNo: tracedTagNo, LoggedAt: server.Clock.Now(), CaseID: refused.ID, CaseNo: refused.CaseNo, Village: refused.Village},
	}

	for parameter, text := range map[string]string{"tag": "2345", "caseNo": holder.CaseNo, "caseId": holder.ID.String()} {
		assert.Equal(t, expected, getTrace(server.ProvinceSupervisor, parameter, text).RefusedTags, parameter)
	}
}

func TestTraceOfATagListsARefusedAttemptWithoutItsHolderInScope(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	refuseTagInOtherCounty(server)

	actual := getTrace(server.OtherSupervisor, "tag", tracedTagNo)

	assert.Empty(t, actual.Items)
	assert.Len(t, actual.RefusedTags, 1)
}

func TestTraceListsNoRefusedAttemptOutsideTheUsersScope(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	refuseTagInOtherCounty(server)

	actual := getTrace(server.CountySupervisor, "tag", tracedTagNo)

	assert.Empty(t, actual.RefusedTags)
}
