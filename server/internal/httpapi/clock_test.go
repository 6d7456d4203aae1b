package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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

func TestEveryReplacedTimeIsReturnedBesideTheOneThatCounts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sentAt := server.Clock.Now().Add(-31 * day)
	c := server.MoveCase(createCaseWith(server, apitest.Fields{"createdAt": sentAt, "sourceCallAt": sentAt}), api.CaseStatusAssigned)
	server.Collector.MustSend(server.BuildAcceptance(c).With(apitest.Fields{"at": sentAt}))
	server.Collector.MustSend(server.BuildInspection(c).With(apitest.Fields{"at": sentAt, "sourceCallAt": sentAt}))
	server.Collector.MustSend(server.BuildEarTag(c).With(apitest.Fields{"scannedAt": sentAt}))
	server.Collector.MustSend(server.BuildPhoto(c, api.PhotoKindCarcass).With(apitest.Fields{"takenAt": sentAt}))
	server.Collector.MustSend(server.BuildDisinfection(c).With(apitest.Fields{"at": sentAt}))
	delivered := server.CreateCase(api.CaseStatusDelivered)
	receipt := apitest.Decode[api.Receipt](server.Operator.Send(server.BuildReceipt(delivered).With(apitest.Fields{"disposedAt": sentAt})))

	c = server.ReloadCase(c)

	for name, actual := range map[string]*time.Time{
		"creation": c.Events[0].SentAt, "call": c.SourceCallSentAt, "acceptance": c.AcceptanceSentAt,
		"inspection": c.Inspection.SentAt, "inspection's call": c.Inspection.SourceCallSentAt, "tag": c.EarTags[0].SentAt,
		"photo": findPhoto(c, api.PhotoKindCarcass).SentAt, "disinfection": c.Disinfections[0].SentAt, "receipt": receipt.SentAt,
	} {
		require.NotNil(t, actual, name)
		assert.WithinDuration(t, sentAt, *actual, 0, name)
	}
}

func TestTimelyRecordsHaveOnlyTheirOwnTimes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusDisposed)

	actual := server.Dispatcher.Get("/cases/" + c.ID.String())

	assert.NotRegexp(t, `(?i)sentAt|receivedAt`, string(actual.Body))
}

func TestReceiptTimeIsReturnedAfterADelayOfOverAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)

	for delay, isExpected := range map[time.Duration]bool{time.Hour: false, time.Hour + time.Second: true} {
		scan := server.BuildEarTag(c).With(apitest.Fields{"scannedAt": server.Clock.Now().Add(-delay)})

		actual := apitest.Decode[api.EarTag](server.Collector.Send(scan))

		assert.Equal(t, isExpected, actual.ReceivedAt != nil, delay)
	}
}

func TestEditedTimeIsNotReturnedAsAReplacedOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := createCaseWithEvidence(server)
	edit := apitest.Patch("/disinfections", c.Disinfections[0].ID, apitest.Fields{"version": 1, "at": getTimeAtMinute(-5)})

	actual := apitest.Decode[api.Disinfection](server.Collector.Send(edit))

	assert.Nil(t, actual.SentAt)
}

func TestSentTimeBeyondTheYearsOfRFC3339LeavesTheCaseReadable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, sentAt := range []string{"0000-01-01T00:00:00+08:00", "9999-12-31T23:59:59-08:00"} {
		assert.NotNil(t, createCaseWith(server, apitest.Fields{"createdAt": sentAt}).Events[0].SentAt, sentAt)
	}
}
