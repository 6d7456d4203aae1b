package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

type figuresByType = map[api.AnomalyType]api.AnomalyFigures

func getAnomalyFigures(c api.Case) figuresByType {
	figures := figuresByType{}
	for _, anomaly := range c.Anomalies {
		figures[anomaly.Type] = anomaly.Figures
	}
	return figures
}

func TestReceiptRaisesTheGapsToTheInspection(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	buildWeightGap := func(receivedKg float64) figuresByType {
		return figuresByType{api.AnomalyTypeWeightGap: {InspectedWeightKg: new(500.0), ReceivedWeightKg: &receivedKg}}
	}
	examples := map[string]struct {
		received apitest.Fields
		expected figuresByType
	}{
		"exactly 10% lighter": {apitest.Fields{"receivedWeightKg": 450}, figuresByType{}},
		"exactly 10% heavier": {apitest.Fields{"receivedWeightKg": 550}, figuresByType{}},
		"over 10% lighter":    {apitest.Fields{"receivedWeightKg": 449.99}, buildWeightGap(449.99)},
		"over 10% heavier":    {apitest.Fields{"receivedWeightKg": 550.01}, buildWeightGap(550.01)},
		"one more head": {
			apitest.Fields{"receivedHead": 2},
			figuresByType{api.AnomalyTypeHeadGap: {InspectedHead: new(1), ReceivedHead: new(2)}},
		},
	}

	for name, example := range examples {
		server.RunSubtest(name, func(t *testing.T, server *apitest.Server) {
			c := server.CreateCase(api.CaseStatusDelivered)

			server.Operator.MustSend(server.BuildReceipt(c).With(example.received))

			actual := server.ReloadCase(c)
			assert.Equal(t, api.CaseStatusDisposed, actual.Status)
			assert.Equal(t, example.expected, getAnomalyFigures(actual))
		})
	}
}

func TestDeliveryIsLateOnlyAfter24Hours(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	onTimeLoad, lateLoad := server.CreateCase(api.CaseStatusCollected), server.CreateCase(api.CaseStatusCollected)

	server.Clock.Advance(24 * time.Hour)
	onTimeLoad = server.MoveCase(onTimeLoad, api.CaseStatusDelivered)
	server.Clock.Advance(time.Second)
	lateLoad = server.MoveCase(lateLoad, api.CaseStatusDelivered)

	assert.NotContains(t, getAnomalyFigures(onTimeLoad), api.AnomalyTypeLateDelivery)
	assert.Equal(t, api.AnomalyFigures{TransitMinutes: new(24*60 + 1)}, getAnomalyFigures(lateLoad)[api.AnomalyTypeLateDelivery])
}

func TestDeliveryThatSyncsDaysLaterIsNotLate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusCollected)
	queuedDelivery := server.BuildTransition(c, api.CaseStatusDelivered)
	server.Clock.Advance(3 * day)

	actual := apitest.Decode[api.Case](server.Collector.Send(queuedDelivery))

	assert.Empty(t, actual.Anomalies)
}

func TestReceiptMatchesEachTagOfTheCaseOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusDelivered)
	tagNo := c.EarTags[0].TagNo
	scannedTexts := []string{tagNo, tagNo[:7] + "-" + tagNo[7:], "unknown1"}

	actual := apitest.Decode[api.Receipt](server.Operator.Send(server.BuildReceipt(c).With(apitest.Fields{"tagNos": scannedTexts})))

	assert.Equal(t, []string{tagNo, "UNKNOWN1"}, actual.TagNos)
	assert.Equal(t, 1, actual.TagsMatched)
}

func TestReceiptWithoutTagsIsStored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusDelivered)

	actual := apitest.Decode[api.Receipt](server.Operator.Send(server.BuildReceipt(c).With(apitest.Fields{"tagNos": []string{}})))

	assert.Zero(t, actual.TagsMatched)
}

func TestReceiptRequiresADeliveredCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, status := range []api.CaseStatus{api.CaseStatusOnSite, api.CaseStatusCollected, api.CaseStatusDisposed} {
		server.Operator.Send(server.BuildReceipt(server.CreateCase(status))).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeInvalidTransition)
	}
}

func TestStaleReceiptReturnsTheServerCopy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	seenCase := server.CreateCase(api.CaseStatusCollected)
	expected := server.MoveCase(seenCase, api.CaseStatusDelivered)

	actual := server.Operator.Send(server.BuildReceipt(seenCase)).RequireProblem(http.StatusConflict, api.ProblemCodeStaleVersion)

	assert.Equal(t, &expected, actual.ServerCopy)
}

func TestRescannedTagsThatDifferAreAMismatch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for name, rescannedTagNos := range map[string][]string{"another tag": {"SWAPPED1"}, "no tag": {}} {
		c := server.CreateCase(api.CaseStatusDelivered)
		expected := figuresByType{api.AnomalyTypeTagMismatch: {MissingTagNos: &[]string{c.EarTags[0].TagNo}, ExtraTagNos: &rescannedTagNos}}

		server.Operator.MustSend(server.BuildReceipt(c).With(apitest.Fields{"tagNos": rescannedTagNos}))

		assert.Equal(t, expected, getAnomalyFigures(server.ReloadCase(c)), name)
	}
}

func TestTagVoidedBeforeCollectIsNotMissingAtThePlant(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.AddEvidence(server.CreateCase(api.CaseStatusOnSite))
	server.Collector.MustSend(server.BuildVoiding("/eartags", addTag(server, c, "MISTYPED1").ID))
	delivered := server.MoveCase(server.MoveCase(c, api.CaseStatusCollected), api.CaseStatusDelivered)

	server.Operator.MustSend(server.BuildReceipt(delivered).With(apitest.Fields{"tagNos": []string{c.EarTags[0].TagNo}}))

	assert.Empty(t, server.ReloadCase(c).Anomalies)
}
