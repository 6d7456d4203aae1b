package httpapi_test

import (
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

// handoverFaults selects, for each rule, the rows that break it.
var handoverFaults = map[string]string{
	"a tag is reserved unless it is late, voided or cancelled": `ear_tags t JOIN cases c ON c.id = case_id
		WHERE is_reserved <> (NOT is_late AND void_reason IS NULL AND status <> 'cancelled')`,
	"a collected case has an inspection": `cases c WHERE status BETWEEN 'collected' AND 'disposed'
		AND NOT EXISTS (SELECT FROM inspections WHERE case_id = c.id AND NOT is_late)`,
	"what a follow-up took does not count on the original": `taken_evidence JOIN evidence e ON e.id = record_id JOIN cases c ON c.id = case_id
		WHERE NOT is_late AND NOT (table_name = 'inspections' AND status BETWEEN 'collected' AND 'disposed')`,
	"a disinfection and its correction do not both count": `(SELECT FROM disinfections WHERE NOT is_late
		GROUP BY coalesce(corrected_id, id) HAVING count(*) > 1) repeated`,
}

// sendRandomWrite has either collector, or the dispatcher, write to the case. Only a correction must be accepted.
func sendRandomWrite(server *apitest.Server, random *rand.Rand, c api.Case) {
	collector := []*apitest.Client{server.Collector, server.SecondCollector}[random.IntN(2)]
	inspections := slices.Clone(c.LateInspections)
	if c.Inspection != nil {
		inspections = append(inspections, *c.Inspection)
	}
	switch choice := random.IntN(20); {
	case choice < 4:
		server.Dispatcher.Send(server.BuildReassignment(c).With(apitest.Fields{"collectorId": collector.Username}))
	case choice < 7 && (c.Inspection == nil || *c.CollectorID != collector.Username):
		server.AddEvidenceAs(collector, c)
	case choice < 9:
		collector.Send(server.BuildEarTag(c).With(apitest.Fields{"tagNo": sharedTagNo}))
	case choice < 11 && len(inspections) > 0:
		edited := inspections[random.IntN(len(inspections))]
		collector.MustSend(apitest.Patch("/inspections", edited.ID, apitest.Fields{"version": edited.Version, "weightKg": 400 + random.IntN(100)}))
	case choice < 13 && len(c.Disinfections) > 0:
		edited := c.Disinfections[random.IntN(len(c.Disinfections))]
		if edited.By.ID == collector.Username {
			collector.MustSend(apitest.Patch("/disinfections", edited.ID, apitest.Fields{"version": edited.Version, "areaM2": 1 + random.IntN(100)}))
		}
	case choice < 15 && len(c.EarTags) > 0:
		voided := c.EarTags[random.IntN(len(c.EarTags))]
		collector.MustSend(server.BuildVoiding("/eartags", voided.ID).With(apitest.Fields{"version": voided.Version}))
	case choice < 16:
		collector.Send(buildFollowUp(server, c))
	case choice < 19:
		collector.Send(server.BuildTransition(c, api.CaseStatusCollected))
	default:
		server.Dispatcher.Send(server.BuildTransition(c, api.CaseStatusCancelled))
	}
}

func TestRandomHandoversLeaveConsistentEvidence(t *testing.T) {
	t.Parallel()
	const caseCount, writesPerCase = 20, 20
	server := apitest.NewServer(t)
	random := rand.New(rand.NewPCG(13, 0))

	for range caseCount {
		c := moveAs(server, server.SecondCollector, createReassignedCase(server), api.CaseStatusOnSite)
		for range writesPerCase {
			server.Clock.Advance(time.Minute)
			sendRandomWrite(server, random, server.ReloadCase(c))
		}
	}

	for rule, faultyRows := range handoverFaults {
		assert.Zero(t, server.CountRows(faultyRows), rule)
	}
}
