package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func buildSharedPhoto(t *testing.T, server *apitest.Server, c api.Case, kind api.PhotoKind) apitest.Request {
	return server.BuildPhoto(c, kind).With(apitest.Fields{"file": encodePNG(t, 8, 8)})
}

func TestCarcassPhotoOfAnotherCaseIsAReuse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firstCase, secondCase := server.CreateCase(api.CaseStatusOnSite), server.CreateCase(api.CaseStatusOnSite)
	firstPhoto := apitest.Decode[api.Photo](server.Collector.Send(buildSharedPhoto(t, server, firstCase, api.PhotoKindCarcass)))

	photo := apitest.Decode[api.Photo](server.Collector.Send(buildSharedPhoto(t, server, secondCase, api.PhotoKindCarcass)))

	actual := server.ReloadCase(secondCase)
	expected := api.AnomalyFigures{PhotoID: &photo.ID, OtherPhotoID: &firstPhoto.ID, IsIdenticalPhoto: new(true)}
	require.Equal(t, figuresByType{api.AnomalyTypePhotoReuse: expected}, getAnomalyFigures(actual))
	assert.Equal(t, &firstCase.CaseNo, actual.Anomalies[0].OtherCaseNo)
}

// createOtherAssignedCase returns a case in "other-city" that server.OtherCollector can add photos to.
func createOtherAssignedCase(server *apitest.Server) api.Case {
	assignment := server.BuildAssignment(server.CreateOtherCase(), apitest.Crew{Collector: server.OtherCollector, VehicleID: "other-vehicle"})
	return apitest.Decode[api.Case](server.OtherDispatcher.Send(assignment))
}

func TestOtherPhotoIsNamedOnlyWithinTheUsersScope(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherPhoto := apitest.Decode[api.Photo](server.OtherCollector.Send(buildSharedPhoto(t, server, createOtherAssignedCase(server), api.PhotoKindCarcass)))
	c := server.CreateCase(api.CaseStatusOnSite)
	server.Collector.MustSend(buildSharedPhoto(t, server, c, api.PhotoKindCarcass))

	inProvince := server.ReloadCase(c).Anomalies[0].Figures
	inCounty := apitest.Decode[api.Case](server.CountySupervisor.Get("/cases/" + c.ID.String())).Anomalies[0].Figures

	assert.Equal(t, &otherPhoto.ID, inProvince.OtherPhotoID)
	assert.Nil(t, inCounty.OtherPhotoID)
}

func TestConcurrentUploadsOfOnePhotoAreAReuse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Collector.SendConcurrently(
		buildSharedPhoto(t, server, server.CreateCase(api.CaseStatusOnSite), api.PhotoKindCarcass),
		buildSharedPhoto(t, server, server.CreateCase(api.CaseStatusOnSite), api.PhotoKindCarcass))

	assert.Equal(t, 1, server.CountRows("anomalies WHERE type = 'photo_reuse'"))
}

func TestPhotoRepeatedWithinItsCaseIsNoReuse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)

	server.Collector.MustSend(buildSharedPhoto(t, server, c, api.PhotoKindCarcass))
	server.Collector.MustSend(buildSharedPhoto(t, server, c, api.PhotoKindCarcass))

	assert.Empty(t, server.ReloadCase(c).Anomalies)
}

func TestPhotoCarriedThroughTwoFollowUpsIsNoReuse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := server.AddEvidence(server.CreateCase(api.CaseStatusCancelled))
	followUp := apitest.Decode[api.Case](server.Collector.Send(buildFollowUp(server, original)))
	followUp = server.MoveCase(server.MoveCase(followUp, api.CaseStatusAssigned), api.CaseStatusCancelled)

	actual := apitest.Decode[api.Case](server.Collector.Send(buildFollowUp(server, followUp)))

	server.RunPhotoJobs()
	require.NotEmpty(t, actual.Photos)
	assert.Zero(t, server.CountRows("anomalies WHERE type = 'photo_reuse'"))
}

func TestFollowUpChecksALatePhotoForReuse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Collector.MustSend(buildSharedPhoto(t, server, server.CreateCase(api.CaseStatusOnSite), api.PhotoKindCarcass))
	original := server.CreateCase(api.CaseStatusCancelled)
	server.Collector.MustSend(buildSharedPhoto(t, server, original, api.PhotoKindCarcass))

	actual := apitest.Decode[api.Case](server.Collector.Send(buildFollowUp(server, original)))

	assert.Contains(t, getAnomalyFigures(actual), api.AnomalyTypePhotoReuse)
}

func TestSignatureIsNeverAReuse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, kind := range []api.PhotoKind{api.PhotoKindSignature, api.PhotoKindCarcass, api.PhotoKindSignature} {
		server.Collector.MustSend(buildSharedPhoto(t, server, server.CreateCase(api.CaseStatusOnSite), kind))
	}

	assert.Zero(t, server.CountRows("anomalies"))
}

func TestSignatureMeetsNoCollectRequirement(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)
	server.Collector.MustSend(server.BuildPhoto(c, api.PhotoKindSignature))

	actual := server.Collector.Send(server.BuildTransition(c, api.CaseStatusCollected)).
		RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeCollectRequirementsMissing)

	assert.Len(t, actual.MissingRequirements, 5)
}
