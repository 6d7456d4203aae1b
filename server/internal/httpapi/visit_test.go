package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/kovidgoyal/imaging"
	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
	"clearherd/server/internal/photo/phototest"
)

func buildOtherSpecies(server *apitest.Server, source api.Case) apitest.Request {
	return server.BuildCase().With(apitest.Fields{"visitCaseId": source.ID, "species": "poultry"})
}

// addOtherSpecies returns a new case of the visit of source, on site.
func addOtherSpecies(server *apitest.Server, source api.Case) api.Case {
	c := apitest.Decode[api.Case](server.Collector.Send(buildOtherSpecies(server, source)))
	c = apitest.Decode[api.Case](server.Collector.Send(server.BuildTransition(c, api.CaseStatusAssigned)))
	return server.MoveCase(c, api.CaseStatusOnSite)
}

func TestOtherSpeciesNeedsOnlyItsOwnInspectionAndCarcassPhoto(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := addOtherSpecies(server, server.CreateCase(api.CaseStatusCollected))

	actual := server.Collector.Send(server.BuildTransition(c, api.CaseStatusCollected)).
		RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeCollectRequirementsMissing)

	assert.Equal(t, []api.CollectRequirement{api.CollectRequirementInspection, api.CollectRequirementCarcassPhoto}, actual.MissingRequirements)
}

func TestOtherSpeciesLeavesTheFirstCaseItsEvidence(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	source := server.AddEvidence(server.CreateCase(api.CaseStatusOnSite))

	addOtherSpecies(server, source)

	assert.Equal(t, api.CaseStatusCollected, server.MoveCase(source, api.CaseStatusCollected).Status)
}

func TestEachCaseOfAVisitListsTheOthers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := server.CreateCase(api.CaseStatusCollected)
	second := addOtherSpecies(server, first)
	third := addOtherSpecies(server, second)
	listCaseNos := func(c api.Case) []string {
		return apitest.Map(server.ReloadCase(c).VisitCases, func(other api.VisitCase) string { return other.CaseNo })
	}

	assert.Equal(t, []string{second.CaseNo, third.CaseNo}, listCaseNos(first))
	assert.Equal(t, []string{first.CaseNo, second.CaseNo}, listCaseNos(third))
}

func TestOtherSpeciesGetsTheSiteEvidenceOfACaseThatWasCancelledMeanwhile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	source := server.AddEvidence(server.CreateCase(api.CaseStatusCancelled))

	actual := addOtherSpecies(server, source)

	assert.Len(t, actual.Photos, 2)
	assert.False(t, actual.Disinfections[0].IsLate)
}

func TestOtherSpeciesGetsThePredecessorsSiteEvidence(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	source := server.AddEvidence(server.CreateCase(api.CaseStatusOnSite))
	server.Dispatcher.MustSend(server.BuildReassignment(source))

	actual := apitest.Decode[api.Case](server.NewClient("second-collector").Send(buildOtherSpecies(server, source)))

	assert.Len(t, actual.Disinfections, 1)
}

func TestOnlyACollectorOfTheCaseAddsASpeciesToItsVisit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	source := server.CreateCase(api.CaseStatusCollected)

	for _, client := range []*apitest.Client{server.NewClient("second-collector"), server.Dispatcher} {
		client.Send(buildOtherSpecies(server, source)).RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
	}
}

func TestOtherSpeciesSharesAMockedArrival(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	source := server.CreateCase(api.CaseStatusAssigned)
	server.Collector.MustSend(server.BuildTransition(source, api.CaseStatusOnSite).With(apitest.Fields{"isMocked": true}))

	actual := addOtherSpecies(server, source)

	assert.Equal(t, []api.AnomalyType{api.AnomalyTypeMockLocation}, listUnresolvedTypes(actual))
}

func TestCarcassPhotoOfAnotherSpeciesMayRepeatOnlyTheSiteOfItsVisit(t *testing.T) {
	t.Parallel()
	scene := phototest.NewScene(1, 320, 240)
	original := phototest.EncodeJPEG(t, scene)
	for kind, expected := range map[api.PhotoKind][]api.AnomalyType{api.PhotoKindSite: nil, api.PhotoKindCarcass: {api.AnomalyTypePhotoReuse}} {
		for _, repeated := range [][]byte{original, phototest.EncodeJPEG(t, imaging.Resize(scene, 240, 0, imaging.Linear))} {
			server := apitest.NewServer(t)
			source := server.CreateCase(api.CaseStatusOnSite)
			server.Collector.MustSend(server.BuildPhotoWithFile(source, kind, original))
			c := addOtherSpecies(server, source)

			server.Collector.MustSend(server.BuildPhotoWithFile(c, api.PhotoKindCarcass, repeated))
			server.RunPhotoJobs()

			assert.Equal(t, expected, listUnresolvedTypes(server.ReloadCase(c)), kind)
		}
	}
}
