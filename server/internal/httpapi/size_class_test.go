package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

// mixedHerd is 3 sows, 12 fatteners and 40 piglets.
var mixedHerd = apitest.Fields{"head": 55, "weightKg": 1820.3, "groups": []apitest.Fields{
	apitest.BuildGroup("sow", 3, 600.1), apitest.BuildGroup("fattener", 12, 1020.2), apitest.BuildGroup("piglet", 40, 200),
}}

func newServerWithClasses(t *testing.T) *apitest.Server {
	server := apitest.NewServer(t)
	server.AddPigClasses()
	return server
}

// inspectCase returns a new on-site case with an inspection that has fields.
func inspectCase(server *apitest.Server, fields apitest.Fields) api.Case {
	c := server.CreateCase(api.CaseStatusOnSite)
	server.Collector.MustSend(server.BuildInspection(c).With(fields))
	return server.ReloadCase(c)
}

func buildInspectionChange(c api.Case, fields apitest.Fields) apitest.Request {
	return apitest.Patch("/inspections", c.Inspection.ID, apitest.Fields{"version": c.Inspection.Version}).With(fields)
}

func buildOneGroup(sizeClassID string, weightKg float64) apitest.Fields {
	return apitest.Fields{"weightKg": weightKg, "groups": []apitest.Fields{apitest.BuildGroup(sizeClassID, 1, weightKg)}}
}

func listClassIDs(client *apitest.Client) []string {
	return apitest.Map(apitest.Decode[api.SizeClassList](client.Get("/size-classes")).Items, func(class api.SizeClass) string { return class.ID })
}

func listUnresolvedTypes(c api.Case) (types []api.AnomalyType) {
	for _, a := range c.Anomalies {
		if !a.Resolved {
			types = append(types, a.Type)
		}
	}
	return types
}

func TestCountyUsesTheActiveClassesOfItsNearestRegionForEachSpecies(t *testing.T) {
	t.Parallel()
	server := newServerWithClasses(t)
	server.ExecSQL(`UPDATE size_classes SET active = false WHERE id = 'sow'`)
	server.ExecSQL(`
		INSERT INTO size_classes (id, region_id, species, name, min_weight_kg)
		VALUES ('city-pig', 'city', 'pig', '猪', 0), ('city-cattle', 'city', 'cattle', '牛', 0)`)

	assert.Equal(t, []string{"piglet", "fattener", "city-cattle"}, listClassIDs(server.Collector))
	assert.Empty(t, listClassIDs(server.OtherDispatcher))
}

func TestInspectionKeepsItsGroupsWithTheirNames(t *testing.T) {
	t.Parallel()
	server := newServerWithClasses(t)

	actual := inspectCase(server, mixedHerd)

	assert.Equal(t, api.SizeGroups{
		{SizeClassID: "piglet", Name: "仔猪", EnglishName: new("Piglet"), Head: 40, WeightKg: 200},
		{SizeClassID: "fattener", Name: "育肥猪", EnglishName: new("Fattener"), Head: 12, WeightKg: 1020.2},
		{SizeClassID: "sow", Name: "种猪", EnglishName: new("Sow"), Head: 3, WeightKg: 600.1},
	}, actual.Inspection.ListGroups())
	assert.Empty(t, actual.Anomalies)
}

func TestInvalidGroupsAreRefused(t *testing.T) {
	t.Parallel()
	server := newServerWithClasses(t)
	server.ExecSQL(`INSERT INTO size_classes (id, region_id, species, name, min_weight_kg) VALUES ('foreign', 'other-county', 'pig', '猪', 0)`)
	c := server.CreateCase(api.CaseStatusOnSite)
	sow := apitest.BuildGroup("sow", 1, 250)

	for name, fields := range map[string]apitest.Fields{
		"head does not add up":    {"head": 2, "weightKg": 250, "groups": []apitest.Fields{sow}},
		"weight does not add up":  {"weightKg": 250.01, "groups": []apitest.Fields{sow}},
		"class is repeated":       {"head": 2, "groups": []apitest.Fields{sow, sow}},
		"class of other species":  {"species": "cattle", "weightKg": 250, "groups": []apitest.Fields{sow}},
		"class of another county": buildOneGroup("foreign", 500),
		"unknown class":           buildOneGroup("unknown", 500),
	} {
		server.RunSubtest(name, func(_ *testing.T, server *apitest.Server) {
			server.Collector.Send(server.BuildInspection(c).With(fields)).RequireInvalidField("groups")
		})
	}
}

func TestGroupOfARetiredClassIsAccepted(t *testing.T) {
	t.Parallel()
	server := newServerWithClasses(t)
	server.ExecSQL(`UPDATE size_classes SET active = false`)

	assert.Len(t, inspectCase(server, mixedHerd).Inspection.ListGroups(), 3)
}

func TestInspectionWithoutGroupsTakesTheClassOfItsAverageWeight(t *testing.T) {
	t.Parallel()
	server := newServerWithClasses(t)

	for weightKg, expected := range map[float64]string{89.99: "piglet", 90: "fattener", 900: "sow"} {
		assert.Equal(t, expected, inspectCase(server, apitest.Fields{"head": 3, "weightKg": weightKg}).Inspection.SizeClass.ID)
	}
	assert.Nil(t, inspectCase(server, apitest.Fields{"species": "cattle"}).Inspection.SizeClass)
}

func TestEditThatLeavesGroupsNotAddingUpIsRefused(t *testing.T) {
	t.Parallel()
	server := newServerWithClasses(t)
	c := inspectCase(server, mixedHerd)

	server.Collector.Send(buildInspectionChange(c, apitest.Fields{"head": 54})).RequireInvalidField("groups")
}

func TestEmptyGroupsReturnAnInspectionToTheClassOfItsAverage(t *testing.T) {
	t.Parallel()
	server := newServerWithClasses(t)
	c := inspectCase(server, mixedHerd)

	actual := apitest.Decode[api.Inspection](server.Collector.Send(buildInspectionChange(c, apitest.Fields{"groups": []any{}})))

	assert.Nil(t, actual.Groups)
	assert.Equal(t, "fattener", actual.SizeClass.ID)
	assert.Len(t, server.ReloadCase(c).Revisions[0].PreviousValues["groups"], 3)
}

func TestEditOfTheNotesKeepsAClassThatHasSinceChanged(t *testing.T) {
	t.Parallel()
	server := newServerWithClasses(t)
	c := inspectCase(server, nil)
	server.ExecSQL(`UPDATE size_classes SET active = false`)

	actual := apitest.Decode[api.Inspection](server.Collector.Send(buildInspectionChange(c, apitest.Fields{"notes": "In the yard"})))

	assert.Equal(t, "sow", actual.SizeClass.ID)
}

func TestGroupOutsideItsClassRaisesAnAnomaly(t *testing.T) {
	t.Parallel()
	server := newServerWithClasses(t)
	mismatch := []api.AnomalyType{api.AnomalyTypeSizeClassMismatch}

	for weightKg, expected := range map[float64][]api.AnomalyType{29.99: mismatch, 30: nil, 150: nil, 150.01: mismatch} {
		assert.Equal(t, expected, listUnresolvedTypes(inspectCase(server, buildOneGroup("fattener", weightKg))), weightKg)
	}
}

func TestCorrectionBeforeCollectResolvesASizeClassMismatch(t *testing.T) {
	t.Parallel()
	server := newServerWithClasses(t)
	c := inspectCase(server, buildOneGroup("sow", 20))

	server.Collector.MustSend(buildInspectionChange(c, apitest.Fields{"groups": []any{}}))

	assert.Empty(t, listUnresolvedTypes(server.ReloadCase(c)))
}

func TestChangeOfGroupsAfterCollectIsAnEditAfterCollection(t *testing.T) {
	t.Parallel()
	server := newServerWithClasses(t)
	c := server.CreateCase(api.CaseStatusCollected)

	server.Collector.MustSend(buildInspectionChange(c, buildOneGroup("sow", 500)))

	actual := server.ReloadCase(c).Anomalies
	require.Len(t, actual, 1)
	assert.Equal(t, api.EditedFieldGroups, *actual[0].Figures.EditedField)
	assert.Len(t, *actual[0].Figures.NewGroups, 1)
}

func TestFollowUpTakesOverTheGroups(t *testing.T) {
	t.Parallel()
	server := newServerWithClasses(t)
	original := server.MoveCase(inspectCase(server, mixedHerd), api.CaseStatusCancelled)

	actual := apitest.Decode[api.Case](server.Collector.Send(server.BuildCase().With(apitest.Fields{"originalCaseId": original.ID})))

	assert.Equal(t, original.Inspection.Groups, actual.Inspection.Groups)
}

func TestReportSumsGroupsAndAverageClassesWithoutCancelledCases(t *testing.T) {
	t.Parallel()
	server := newServerWithClasses(t)
	inspectCase(server, mixedHerd)
	server.MoveCase(inspectCase(server, mixedHerd), api.CaseStatusCancelled)
	server.CreateCase(api.CaseStatusDisposed)

	actual := apitest.Decode[api.Report](server.Dispatcher.Get("/reports?" + todayQuery)).BySizeClass

	assert.Equal(t, [][]any{{"piglet", 40, 200.0, 0, 0.0}, {"fattener", 12, 1020.2, 0, 0.0}, {"sow", 4, 1100.1, 1, 500.0}},
		apitest.Map(actual, func(row api.SizeClassRow) []any {
			return []any{row.SizeClass.ID, row.InspectedHead, row.InspectedWeightKg, row.VerifiedHead, row.VerifiedWeightKg}
		}))
}

func TestWorkbookListsTheSizeClasses(t *testing.T) {
	t.Parallel()
	server := newServerWithClasses(t)
	inspectCase(server, mixedHerd)

	workbook := exportWorkbook(t, server.CountySupervisor, api.LanguageEn)

	assert.Equal(t, "Piglet × 40, 200 kg; Fattener × 12, 1020.2 kg; Sow × 3, 600.1 kg", readLedger(t, workbook)[0]["Size classes"])
	summaryRows, err := workbook.GetRows("Summary")
	require.NoError(t, err)
	assert.Contains(t, summaryRows, []string{"Piglet", "Pig", "40", "200.00", "0", "0.00"})
}

func TestWorkbookWithoutSizeClassesHasNoColumnForThem(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	inspectCase(server, nil)

	actual, err := exportWorkbook(t, server.CountySupervisor, api.LanguageEn).GetRows("Ledger")

	require.NoError(t, err)
	assert.NotContains(t, actual[0], "Size classes")
}
