package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func getLastEvent(c api.Case) api.CaseEvent {
	return c.Events[len(c.Events)-1]
}

func TestReceiptTimeReplacesOnlyAFutureOrMonthOldTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	now := server.Clock.Now()
	examples := map[string]struct{ sent, expected time.Time }{
		"one second ahead":    {now.Add(time.Second), now},
		"exactly 30 days old": {now.Add(-30 * day), now.Add(-30 * day)},
		"over 30 days old":    {now.Add(-30*day - time.Second), now},
		"the zero time":       {time.Time{}, now},
	}

	for name, example := range examples {
		actual := createCaseWith(server, apitest.Fields{"createdAt": example.sent})

		assert.WithinDuration(t, example.expected, actual.CreatedAt, 0, name)
	}
}

func TestWrongSentTimeIsKeptBesideTheReceiptTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	createCaseWith(server, apitest.Fields{"createdAt": "2035-01-01T00:00:00Z"})

	assert.Equal(t, 1, server.CountRows("case_events WHERE sent_at = '2035-01-01T00:00:00Z' AND received_at = '2027-01-10T02:00:00Z'"))
}

func TestEvidenceFromAFutureClockGetsTheReceiptTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)

	actual := apitest.Decode[api.EarTag](server.Collector.Send(server.BuildEarTag(c).With(apitest.Fields{"scannedAt": "2035-01-01T00:00:00Z"})))

	assert.WithinDuration(t, server.Clock.Now(), actual.ScannedAt, 0)
}

func TestEventIsNeverBeforeTheSameUsersPreviousOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusCollected)
	delivery := server.BuildTransition(c, api.CaseStatusDelivered).With(apitest.Fields{"at": server.Clock.Now().Add(-time.Hour)})

	actual := apitest.Decode[api.Case](server.Collector.Send(delivery))

	assert.WithinDuration(t, getLastEvent(c).At, getLastEvent(actual).At, 0)
}

func TestPhoneThatIs25HoursSlowCausesNoLateDelivery(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.AddEvidence(server.CreateCase(api.CaseStatusAssigned))

	for _, status := range []api.CaseStatus{api.CaseStatusOnSite, api.CaseStatusCollected, api.CaseStatusDelivered} {
		server.Clock.Advance(time.Hour)
		c = apitest.Decode[api.Case](server.Collector.Send(server.BuildTransition(c, status).With(apitest.Fields{"at": server.Clock.Now().Add(-25 * time.Hour)})))
	}

	assert.NotContains(t, getAnomalyFigures(c), api.AnomalyTypeLateDelivery)
}
