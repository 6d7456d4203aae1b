package httpapi_test

import (
	"fmt"
	"math"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

var (
	pathByVillage = map[string][]string{
		"village":        {"province", "city", "county", "township", "village"},
		"direct-village": {"province", "city", "county", "direct-village"},
		"other-village":  {"province", "other-city", "other-county", "other-village"},
	}
	allScopes = []string{"province", "city", "county", "township", "village", "other-city", "other-county", "direct-county"}
	// One range for each trend bucket. The first leaves out some cases at each end.
	propertyRanges = [][2]string{{"2026-12-28", "2027-01-06"}, {"2026-11-01", "2027-01-12"}, {"2026-01-01", "2027-01-12"}}
)

func filterCases(cases []api.Case, isMatch func(api.Case) bool) []api.Case {
	return slices.DeleteFunc(slices.Clone(cases), func(c api.Case) bool { return !isMatch(c) })
}

func filterByRegion(cases []api.Case, regionID string) []api.Case {
	return filterCases(cases, func(c api.Case) bool { return slices.Contains(pathByVillage[c.RegionID], regionID) })
}

func filterByDays(cases []api.Case, from, to string) []api.Case {
	return filterCases(cases, func(c api.Case) bool {
		businessDate := c.CreatedAt.UTC().Add(8 * time.Hour).Format(time.DateOnly)
		return businessDate >= from && businessDate <= to
	})
}

func filterByStatus(cases []api.Case, status api.CaseStatus) []api.Case {
	return filterCases(cases, func(c api.Case) bool { return c.Status == status })
}

func filterBySpecies(cases []api.Case, species api.Species) []api.Case {
	return filterCases(cases, func(c api.Case) bool {
		if c.Inspection != nil {
			return c.Inspection.Species == species
		}
		return c.Species == species
	})
}

// getCountedVerification returns the column of a report that has the case, or "" if the case is not disposed.
func getCountedVerification(c api.Case) api.Verification {
	switch {
	case c.Verification == nil:
		return ""
	case *c.Verification == api.VerificationPending:
		return api.VerificationReview
	default:
		return *c.Verification
	}
}

func filterByVerification(cases []api.Case, verification api.Verification) []api.Case {
	return filterCases(cases, func(c api.Case) bool { return getCountedVerification(c) == verification })
}

func countOpenAlarms(cases []api.Case) (openCount int) {
	for _, c := range cases {
		for _, anomaly := range c.Anomalies {
			if !anomaly.Resolved && *anomaly.Severity == api.AnomalySeverityAlarm {
				openCount++
			}
		}
	}
	return openCount
}

func isEpidemicSuspected(c api.Case) bool {
	return c.IsEpidemicSuspected || (c.Inspection != nil && c.Inspection.IsEpidemicSuspected)
}

func addFigures(a, b api.ReportFigures) api.ReportFigures {
	addKg := func(a, b float64) float64 { return math.Round((a+b)*100) / 100 }
	return api.ReportFigures{
		CaseCount:    a.CaseCount + b.CaseCount,
		ReportedHead: a.ReportedHead + b.ReportedHead, ReportedWeightKg: addKg(a.ReportedWeightKg, b.ReportedWeightKg),
		InspectedHead: a.InspectedHead + b.InspectedHead, InspectedWeightKg: addKg(a.InspectedWeightKg, b.InspectedWeightKg),
		ReceivedHead: a.ReceivedHead + b.ReceivedHead, ReceivedWeightKg: addKg(a.ReceivedWeightKg, b.ReceivedWeightKg),
		VerifiedHead: a.VerifiedHead + b.VerifiedHead, VerifiedWeightKg: addKg(a.VerifiedWeightKg, b.VerifiedWeightKg),
		ReviewHead: a.ReviewHead + b.ReviewHead, ReviewWeightKg: addKg(a.ReviewWeightKg, b.ReviewWeightKg),
		RejectedHead: a.RejectedHead + b.RejectedHead, RejectedWeightKg: addKg(a.RejectedWeightKg, b.RejectedWeightKg),
	}
}

func sumCases(cases []api.Case) (sum api.ReportFigures) {
	for _, c := range cases {
		figures := api.ReportFigures{CaseCount: 1, ReportedHead: c.ReportedHead, ReportedWeightKg: c.EstimatedWeightKg}
		if c.Inspection != nil {
			figures.InspectedHead, figures.InspectedWeightKg = c.Inspection.Head, c.Inspection.WeightKg
		}
		if c.Receipt != nil {
			figures.ReceivedHead, figures.ReceivedWeightKg = c.Receipt.ReceivedHead, c.Receipt.ReceivedWeightKg
		}
		switch getCountedVerification(c) {
		case api.VerificationRejected:
			figures.RejectedHead, figures.RejectedWeightKg = figures.ReceivedHead, figures.ReceivedWeightKg
		case api.VerificationReview:
			figures.ReviewHead, figures.ReviewWeightKg = figures.ReceivedHead, figures.ReceivedWeightKg
		default:
			figures.VerifiedHead, figures.VerifiedWeightKg = figures.ReceivedHead, figures.ReceivedWeightKg
		}
		if c.Status == api.CaseStatusCancelled {
			figures = api.ReportFigures{CaseCount: 1}
		}
		sum = addFigures(sum, figures)
	}
	return sum
}

func sumCasesByPlant(cases []api.Case) map[string]api.ReportFigures {
	sums := map[string]api.ReportFigures{}
	for _, c := range filterByStatus(cases, api.CaseStatusDisposed) {
		sums[c.Receipt.PlantID] = addFigures(sums[c.Receipt.PlantID], sumCases([]api.Case{c}))
	}
	return sums
}

func getFiguresByPlant(report api.Report) map[string]api.ReportFigures {
	figures := map[string]api.ReportFigures{}
	for _, row := range report.ByPlant {
		figures[row.Plant.ID] = row.ReportFigures
	}
	return figures
}

func computeAverageCollectionMinutes(cases []api.Case) *int {
	var totalMinutes, collectionCount float64
	for _, c := range cases {
		for _, event := range c.Events {
			if event.ToStatus == api.CaseStatusCollected {
				totalMinutes += event.At.Sub(c.SourceCallAt).Minutes()
				collectionCount++
			}
		}
	}
	if collectionCount == 0 {
		return nil
	}
	return new(int(math.Round(totalMinutes / collectionCount)))
}

// reportCheck compares one report with the cases in its scope and range.
type reportCheck func(t *testing.T, server *apitest.Server, query string, actual api.Report, cases []api.Case)

func checkPlainSums(t *testing.T, _ *apitest.Server, query string, actual api.Report, cases []api.Case) {
	assert.Equal(t, sumCases(cases), actual.Totals, query)
	assert.Equal(t, computeAverageCollectionMinutes(cases), actual.AverageCollectionMinutes, query)
	assert.Len(t, filterCases(cases, isEpidemicSuspected), actual.EpidemicCaseCount, query)
	assert.Equal(t, countOpenAlarms(cases), actual.OpenAnomalyCount, query)
	assert.Equal(t, sumCasesByPlant(cases), getFiguresByPlant(actual), query)
	for _, row := range actual.ByStatus {
		assert.Equal(t, sumCases(filterByStatus(cases, row.Status)), row.ReportFigures, "%s: %s", query, row.Status)
	}
	for _, row := range actual.BySpecies {
		assert.Equal(t, sumCases(filterBySpecies(cases, row.Species)), row.ReportFigures, "%s: %s", query, row.Species)
	}
	for _, row := range actual.ByRegion {
		assert.Equal(t, sumCases(filterByRegion(cases, row.Region.ID)), row.ReportFigures, "%s: %s", query, row.Region.ID)
	}
	for _, row := range actual.Trend {
		assert.Equal(t, sumCases(filterByDays(cases, row.From.String(), row.To.String())), row.ReportFigures, "%s: %s", query, row.From)
	}
}

func checkUnitsAddUp(t *testing.T, _ *apitest.Server, query string, actual api.Report, _ []api.Case) {
	var unitSum api.ReportFigures
	for _, row := range actual.ByRegion {
		unitSum = addFigures(unitSum, row.ReportFigures)
	}
	if actual.Scope.Level != api.RegionLevelVillage {
		assert.Equal(t, actual.Totals, unitSum, query)
	}
}

func checkCasesBehindFigures(t *testing.T, server *apitest.Server, query string, actual api.Report, cases []api.Case) {
	for _, row := range actual.BySpecies {
		list := apitest.Decode[api.CaseList](server.ProvinceSupervisor.Get("/cases?status=disposed&" + query + "&species=" + string(row.Species)))
		listedCount := 0
		for _, caseCount := range *list.StatusCounts {
			listedCount += caseCount
		}

		assert.Equal(t, row.CaseCount, listedCount, "%s: %s", query, row.Species)
		expected := filterByStatus(filterBySpecies(cases, row.Species), api.CaseStatusDisposed)
		assert.ElementsMatch(t, getCaseIDs(expected...), getCaseIDs(list.Items...), "%s: %s", query, row.Species)
	}
}

func checkFilteredLists(t *testing.T, server *apitest.Server, query string, _ api.Report, cases []api.Case) {
	for filter, expected := range map[string][]api.Case{
		"isEpidemicSuspected=true": filterCases(cases, isEpidemicSuspected),
		"verification=review":      filterByVerification(cases, api.VerificationReview),
		"verification=rejected":    filterByVerification(cases, api.VerificationRejected),
		"verification=verified":    filterByVerification(cases, api.VerificationVerified),
	} {
		actual := listIDs(server.ProvinceSupervisor, "/cases?"+query+"&"+filter)

		assert.ElementsMatch(t, getCaseIDs(expected...), actual, "%s: %s", query, filter)
	}
}

func checkEveryReport(writer *randomWriter, name string, check reportCheck) {
	writer.server.RunSubtest(name, func(t *testing.T, server *apitest.Server) {
		for _, scope := range allScopes {
			for _, days := range propertyRanges {
				query := fmt.Sprintf("scope=%s&from=%s&to=%s", scope, days[0], days[1])
				cases := filterByDays(filterByRegion(writer.cases, scope), days[0], days[1])
				check(t, server, query, getReport(server.ProvinceSupervisor, query), cases)
			}
		}
	})
}

func TestReportsAfterRandomWrites(t *testing.T) {
	t.Parallel()
	const roundCount, writesPerRound = 2, 150
	for _, seed := range []uint64{1, 2} {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			t.Parallel()
			writer := &randomWriter{server: apitest.NewServer(t), random: rand.New(rand.NewPCG(seed, 0))}

			for range roundCount {
				for range writesPerRound {
					writer.writeOnce()
				}
				checkEveryReport(writer, "equal a plain sum over the cases", checkPlainSums)
			}

			require.NotEmpty(t, filterByStatus(writer.cases, api.CaseStatusDisposed), "the writes reach the end of the lifecycle")
			require.NotEmpty(t, filterByStatus(writer.cases, api.CaseStatusCancelled), "the writes include a cancellation")
			checkEveryReport(writer, "have units that add up to their parent", checkUnitsAddUp)
			checkEveryReport(writer, "agree with the case list", checkCasesBehindFigures)
			checkEveryReport(writer, "agree with the epidemic and verification filters", checkFilteredLists)
		})
	}
}
