package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func getFigures(anomaly api.Anomaly) api.AnomalyFigures { return anomaly.Figures }

func isResolved(anomaly api.Anomaly) bool { return anomaly.Resolved }

// editInspection has the collector edit the case's inspection, and returns the case after that.
func editInspection(server *apitest.Server, c api.Case, fields apitest.Fields) api.Case {
	server.Collector.MustSend(apitest.Patch("/inspections", c.Inspection.ID, apitest.Fields{"version": c.Inspection.Version}).With(fields))
	return server.ReloadCase(c)
}

func createInspectedCase(server *apitest.Server, fields apitest.Fields) api.Case {
	c := server.CreateCase(api.CaseStatusOnSite)
	server.Collector.MustSend(server.BuildInspection(c).With(fields))
	return server.ReloadCase(c)
}

func TestEachQuantityEditedAfterCollectRaisesAnAnomaly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusCollected)
	expected := []api.AnomalyFigures{
		{EditedField: new(api.EditedFieldSpecies), PreviousValue: new("pig"), NewValue: new("cattle")},
		{EditedField: new(api.EditedFieldHead), PreviousValue: new("1"), NewValue: new("2")},
		{EditedField: new(api.EditedFieldWeightKg), PreviousValue: new("500"), NewValue: new("420.5")},
	}

	actual := editInspection(server, c, apitest.Fields{"species": "cattle", "head": 2, "weightKg": 420.5})

	assert.Equal(t, expected, apitest.Map(actual.Anomalies, getFigures))
	assert.Equal(t, api.AnomalyTypeEditedAfterCollection, actual.Anomalies[0].Type)
}

func TestEditAfterAResolvedEditRaisesAnotherAnomaly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := editInspection(server, server.CreateCase(api.CaseStatusCollected), apitest.Fields{"weightKg": 490})
	server.CountySupervisor.MustSend(buildResolution(c.Anomalies[0]))

	actual := editInspection(server, c, apitest.Fields{"weightKg": 300})

	assert.Equal(t, []bool{true, false}, apitest.Map(actual.Anomalies, isResolved))
}

func TestTagSwappedAfterCollectNamesBothNumbers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusCollected)
	expected := []api.AnomalyFigures{
		{EditedField: new(api.EditedFieldEarTags), PreviousValue: &c.EarTags[0].TagNo},
		{EditedField: new(api.EditedFieldEarTags), NewValue: new("SWAPPED1")},
	}

	server.Collector.MustSend(server.BuildVoiding("/eartags", c.EarTags[0].ID))
	addTag(server, c, "SWAPPED1")

	assert.Equal(t, expected, apitest.Map(server.ReloadCase(c).Anomalies, getFigures))
}

func TestCorrectionsBeforeCollectRaiseNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.AddEvidence(server.CreateCase(api.CaseStatusOnSite))

	server.Collector.MustSend(server.BuildVoiding("/eartags", c.EarTags[0].ID))
	actual := editInspection(server, c, apitest.Fields{"weightKg": 420})

	assert.Empty(t, actual.Anomalies)
}

func TestEditAfterCollectThatKeepsTheQuantitiesRaisesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := editInspection(server, server.CreateCase(api.CaseStatusCollected), apitest.Fields{"notes": "Found at dawn", "weightKg": 500})

	assert.Empty(t, actual.Anomalies)
}

func TestRepeatScanAfterCollectRaisesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusCollected)

	addTag(server, c, c.EarTags[0].TagNo)

	assert.Empty(t, server.ReloadCase(c).Anomalies)
}

func TestWeightOutsideTheRangeOfItsSpeciesIsImplausible(t *testing.T) {
	t.Parallel()
	expected := figuresByType{api.AnomalyTypeImplausibleWeight: {
		Species: new(api.SpeciesPig), InspectedHead: new(1), InspectedWeightKg: new(1200.0), MinKgPerHead: new(0.2), MaxKgPerHead: new(500.0),
	}}

	actual := createInspectedCase(apitest.NewServer(t), apitest.Fields{"weightKg": 1200})

	assert.Equal(t, expected, getAnomalyFigures(actual))
}

func TestWeightOfStillbornPigletsIsPlausible(t *testing.T) {
	t.Parallel()

	actual := createInspectedCase(apitest.NewServer(t), apitest.Fields{"head": 3, "weightKg": 0.6})

	assert.Empty(t, actual.Anomalies)
}

func TestCorrectionBeforeCollectResolvesAnImplausibleWeight(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := createInspectedCase(server, apitest.Fields{"weightKg": 1200})

	actual := editInspection(server, c, apitest.Fields{"weightKg": 120})

	assert.Equal(t, []bool{true}, apitest.Map(actual.Anomalies, isResolved))
}

func TestImplausibleWeightThatReturnsAfterACorrectionIsRaisedAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := editInspection(server, createInspectedCase(server, apitest.Fields{"weightKg": 1200}), apitest.Fields{"weightKg": 120})

	actual := editInspection(server, c, apitest.Fields{"weightKg": 1200})

	assert.Equal(t, []bool{true, false}, apitest.Map(actual.Anomalies, isResolved))
}

func TestCorrectionAfterCollectLeavesAnImplausibleWeightOpen(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := editInspection(server, server.AddEvidence(server.CreateCase(api.CaseStatusOnSite)), apitest.Fields{"weightKg": 1200})
	c = server.MoveCase(c, api.CaseStatusCollected)

	actual := editInspection(server, c, apitest.Fields{"weightKg": 120}).Anomalies[0]

	require.Equal(t, api.AnomalyTypeImplausibleWeight, actual.Type)
	assert.False(t, actual.Resolved)
}

func TestFollowUpChecksTheWeightOfALateInspection(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := server.CreateCase(api.CaseStatusCancelled)
	server.Collector.MustSend(server.BuildInspection(original).With(apitest.Fields{"weightKg": 1200}))

	actual := apitest.Decode[api.Case](server.Collector.Send(buildFollowUp(server, original)))

	assert.Contains(t, getAnomalyFigures(actual), api.AnomalyTypeImplausibleWeight)
}

func TestInspectedCaseThatIsCancelledRaisesAnAnomaly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := figuresByType{api.AnomalyTypeCancelledAfterInspection: {InspectedHead: new(1), InspectedWeightKg: new(500.0)}}
	examples := map[string]api.Case{
		"synced before the cancellation": server.MoveCase(createInspectedCase(server, nil), api.CaseStatusCancelled),
		"synced after the cancellation":  server.AddEvidence(server.CreateCase(api.CaseStatusCancelled)),
	}

	for name, actual := range examples {
		assert.Equal(t, expected, getAnomalyFigures(actual), name)
	}
}

func TestCancellationWithoutAnInspectionRaisesNothing(t *testing.T) {
	t.Parallel()

	actual := apitest.NewServer(t).CreateCase(api.CaseStatusCancelled)

	assert.Empty(t, actual.Anomalies)
}

func TestFollowUpWithoutTheInspectionLeavesTheCancellationOpen(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := server.CreateCase(api.CaseStatusCancelled)
	server.Collector.MustSend(buildFollowUp(server, original))

	actual := server.AddEvidence(original)

	assert.Equal(t, []bool{false}, apitest.Map(actual.Anomalies, isResolved))
}
