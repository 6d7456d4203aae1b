package verification_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEditStoredBeforeALateCollectIsNoEditAfterCollection(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	c := d.AddEvidence(d.CreateCase(api.CaseStatusOnSite))
	points := d.driveToPlant()
	d.editReport(c, fields{"reporterName": "Li Xiuying"})
	d.Collector.MustSend(d.BuildTransition(d.ReloadCase(c), api.CaseStatusCollected).With(fields{"at": apitest.StartTime}))
	d.UploadPoints(points...)

	actual := d.CheckCase(d.receive(c))

	assert.Empty(t, actual.Anomalies)
}

func TestExtensionOrMissingAreaCodeHidesNoConflictOfInterest(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	d.ExecSQL(`UPDATE users SET phone = '07136221234' WHERE id = 'dispatcher'`)
	for _, phone := range []string{"0713-6221234-801", "6221234"} {
		c := d.AddEvidence(d.CreateCase(api.CaseStatusOnSite))
		d.editReport(c, fields{"reporterPhone": phone})

		actual := d.dispose(d.collect(c))

		assert.Equal(t, []api.AnomalyType{api.AnomalyTypeConflictOfInterest}, listOpenTypes(actual), phone)
	}
}

func TestOnlyTheCountysStaffHaveAConflictOfInterest(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	for index, example := range []struct {
		userID   string
		expected bool
	}{{"second-collector", true}, {"operator", true}, {"province-supervisor", true}, {"other-collector", false}, {"other-operator", false}} {
		phone := fmt.Sprint(13_700_000_000 + index)
		d.ExecSQL(`UPDATE users SET phone = $2 WHERE id = $1`, example.userID, phone)
		c := d.AddEvidence(d.CreateCase(api.CaseStatusOnSite))
		d.editReport(c, fields{"reporterPhone": phone})

		actual := d.dispose(d.collect(c))

		assert.Equal(t, example.expected, len(actual.Anomalies) > 0, example.userID)
	}
}

func deliverWithTag(d *driver, tagNo string) api.Case {
	c := d.AddEvidence(d.CreateCase(api.CaseStatusOnSite))
	d.Collector.MustSend(d.BuildVoiding("/eartags", c.EarTags[0].ID))
	d.Collector.MustSend(d.BuildEarTag(c).With(fields{"tagNo": tagNo}))
	c = d.collect(c)
	d.UploadPoints(d.driveToPlant()...)
	c = d.MoveCase(c, api.CaseStatusDelivered)
	d.returnToPin()
	return d.CheckCase(c)
}

func TestSimilarTagNamesTheCaseThatHadItFirst(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	for _, tagNos := range [][2]string{
		{"AB123456", "AB123X456"}, {"CD123X456", "CD123456"}, {"142118200012345", "1421182O0012345"}, {"1421182X00054321", "142118200054321"},
	} {
		first := deliverWithTag(d, tagNos[0])

		actual := deliverWithTag(d, tagNos[1]).Anomalies

		require.Len(t, actual, 1, tagNos)
		assert.Equal(t, api.AnomalyFigures{TagNo: &tagNos[1], OtherTagNo: &tagNos[0]}, actual[0].Figures)
		assert.Equal(t, &first.CaseNo, actual[0].OtherCaseNo)
	}
}

func TestEarlierTagIsNotRaisedForALaterOne(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	first := deliverWithTag(d, "AB123456")
	deliverWithTag(d, "AB123456X")

	d.Operator.MustSend(d.BuildReceipt(first).With(fields{"tagNos": []string{"AB123456"}}))

	assert.Empty(t, d.CheckCase(first).Anomalies)
}

func TestConsecutiveTagsAreNotSimilar(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	deliverWithTag(d, "AB123456")

	actual := deliverWithTag(d, "AB123457")

	assert.Empty(t, actual.Anomalies)
}

func TestOnlyADispatcherMarksACaseAsBroughtIn(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	mark := fields{"isBroughtInByKeeper": true}
	walkIn := apitest.Decode[api.Case](d.Collector.Send(d.BuildCase().With(fields{"isBroughtInByKeeper": false})))
	edit := apitest.Patch("/cases", walkIn.ID, fields{"version": walkIn.Version}).With(mark)

	d.Collector.Send(d.BuildCase().With(mark)).RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
	d.Collector.Send(edit).RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
	assert.True(t, apitest.Decode[api.Case](d.Dispatcher.Send(edit)).IsBroughtInByKeeper)
}

func TestFollowUpKeepsTheMarkOfItsOriginal(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	original := d.CreateCase(api.CaseStatusOnSite)
	d.editReport(original, fields{"isBroughtInByKeeper": true})

	actual := d.followUp(d.MoveCase(d.ReloadCase(original), api.CaseStatusCancelled))

	assert.True(t, actual.IsBroughtInByKeeper)
}

func TestMarkAfterDeliverResolvesASiteAtThePlant(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	d.ExecSQL(`UPDATE plants SET lat = 30 WHERE id = 'plant'`)
	c := d.CheckCase(d.CreateCase(api.CaseStatusDelivered))
	require.Equal(t, []api.AnomalyType{api.AnomalyTypeSiteUnconfirmed}, listOpenTypes(c))

	d.editReport(c, fields{"isBroughtInByKeeper": true})

	assert.Empty(t, listOpenTypes(d.CheckCase(c)))
}

func TestPoorFixesHideNoStop(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	c := d.CreateCase(api.CaseStatusCollected)
	d.visitYard()
	for index := 0; index < len(d.unsentPoints); index += 2 {
		d.unsentPoints[index].Lng, d.unsentPoints[index].AccuracyM = 115.012, new(1500.0)
	}

	actual := d.dispose(c)

	assert.Equal(t, []api.AnomalyType{api.AnomalyTypeUnexplainedStop}, listOpenTypes(actual))
}

func TestTraceEndsAtThePlantWhenDeliverIsLate(t *testing.T) {
	t.Parallel()
	d := newDriver(t)
	c := d.CreateCase(api.CaseStatusCollected)
	points := d.driveToPlant()
	d.visitYard()
	d.UploadPoints(append(points, d.unsentPoints...)...)
	d.receive(c)

	actual := apitest.Decode[api.TraceList](d.Dispatcher.Get("/trace?caseNo=" + c.CaseNo)).Items[0].Track

	assert.WithinDuration(t, apitest.StartTime.Add(20*time.Minute), actual.To, time.Minute)
}
