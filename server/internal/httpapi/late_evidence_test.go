package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func TestEvidenceOnACancelledCaseIsStoredAsLate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := server.AddEvidence(server.CreateCase(api.CaseStatusCancelled))

	assert.Nil(t, actual.Inspection)
	assert.Len(t, actual.LateInspections, 1)
	assert.True(t, actual.EarTags[0].IsLate)
	assert.True(t, actual.Photos[0].IsLate)
	assert.True(t, actual.Disinfections[0].IsLate)
}

func TestLateInspectionLeavesThatOfADisposedCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusDisposed)

	server.Collector.MustSend(server.BuildInspection(c).With(apitest.Fields{"weightKg": 900}))

	assert.Equal(t, c.Inspection, server.ReloadCase(c).Inspection)
}

func TestReplacedCollectorsEvidenceCountsInNoRule(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := apitest.Decode[api.Case](server.Dispatcher.Send(server.BuildReassignment(server.CreateCase(api.CaseStatusOnSite))))
	server.AddEvidence(c)

	actual := server.SecondCollector.Send(server.BuildTransition(c, api.CaseStatusCollected)).
		RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeCollectRequirementsMissing)

	assert.Len(t, actual.MissingRequirements, 6)
}

func TestLateTagReservesNoNumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Collector.MustSend(buildSharedTag(server, server.CreateCase(api.CaseStatusCancelled)))

	server.Collector.Send(buildSharedTag(server, server.CreateCase(api.CaseStatusOnSite))).RequireSuccess()
}

func TestCorrectionFollowsALateRecordIntoAClosedCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.AddEvidence(server.CreateCase(api.CaseStatusCancelled))

	edit := apitest.Patch("/inspections", c.LateInspections[0].ID, apitest.Fields{"version": 1, "head": 2})
	actual := apitest.Decode[api.Inspection](server.Collector.Send(edit))

	assert.Equal(t, 2, actual.Head)
}

// createLostCases returns one case with evidence for each way in which its collector can lose it.
func createLostCases(server *apitest.Server) map[string]api.Case {
	return map[string]api.Case{
		"disposed":   server.CreateCase(api.CaseStatusDisposed),
		"cancelled":  server.MoveCase(createCaseWithEvidence(server), api.CaseStatusCancelled),
		"reassigned": reassign(server, createCaseWithEvidence(server), server.SecondCollector),
	}
}

func correctInspection(client *apitest.Client, c api.Case, fields apitest.Fields) api.Inspection {
	return apitest.Decode[api.Inspection](client.Send(apitest.Patch("/inspections", c.Inspection.ID, apitest.Fields{"version": 1}).With(fields)))
}

func TestInspectionCorrectionAfterTheCaseMovedOnIsALateCopy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for name, c := range createLostCases(server) {
		corrected := correctInspection(server.Collector, c, apitest.Fields{"weightKg": 480})

		expected := *c.Inspection
		expected.ID, expected.WeightKg, expected.IsLate, expected.Version = corrected.ID, 480, true, 2
		actual := server.ReloadCase(c)
		assert.Equal(t, []api.Inspection{expected}, actual.LateInspections, name)
		assert.Equal(t, c.Inspection, actual.Inspection, name)
	}
}

func TestDisinfectionCorrectionAfterTheCaseMovedOnIsALateCopy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for name, c := range createLostCases(server) {
		edit := apitest.Patch("/disinfections", c.Disinfections[0].ID, apitest.Fields{"version": 1, "areaM2": 75})
		corrected := apitest.Decode[api.Disinfection](server.Collector.Send(edit))

		expected := c.Disinfections[0]
		expected.ID, expected.AreaM2, expected.IsLate, expected.Version = corrected.ID, 75, true, 2
		assert.ElementsMatch(t, []api.Disinfection{c.Disinfections[0], expected}, server.ReloadCase(c).Disinfections, name)
	}
}

func TestFurtherLateCorrectionBuildsOnTheFirstWithAnyVersion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusDisposed)
	expected := correctInspection(server.Collector, c, apitest.Fields{"weightKg": 480})
	expected.Head, expected.Version = 2, 3

	correctInspection(server.Collector, c, apitest.Fields{"head": 2, "version": 9})

	assert.Equal(t, []api.Inspection{expected}, server.ReloadCase(c).LateInspections)
}

func TestLateCorrectionLeavesOutTheNewCollectorsEdit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := reassign(server, createCaseWithEvidence(server), server.SecondCollector)
	correctInspection(server.SecondCollector, c, apitest.Fields{"head": 4})

	actual := correctInspection(server.Collector, c, apitest.Fields{"weightKg": 480})

	assert.Equal(t, 1, actual.Head)
}

func TestLateCorrectionOfAPredecessorsInspectionIsKept(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := reassign(server, reassign(server, createCaseWithEvidence(server), server.SecondCollector), server.Collector)

	actual := correctInspection(server.SecondCollector, c, apitest.Fields{"weightKg": 480})

	assert.True(t, actual.IsLate)
	assert.Equal(t, "second-collector", actual.By.ID)
}

func TestVoidingAfterDisposalIsOnlyALateRevision(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusDisposed)

	server.Collector.MustSend(server.BuildVoiding("/eartags", c.EarTags[0].ID))
	server.Collector.MustSend(server.BuildVoiding("/photos", findPhoto(c, api.PhotoKindSite).ID))

	actual := server.ReloadCase(c)
	assert.Equal(t, []bool{true, true}, apitest.Map(actual.Revisions, func(revision api.Revision) bool { return revision.IsLate }))
	actual.Revisions, actual.WriteCount = c.Revisions, c.WriteCount
	assert.Equal(t, c, actual)
}

func TestVoidingOnACancelledCaseIsApplied(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.MoveCase(createCaseWithEvidence(server), api.CaseStatusCancelled)

	server.Collector.MustSend(server.BuildVoiding("/eartags", c.EarTags[0].ID))

	assert.NotNil(t, server.ReloadCase(c).EarTags[0].VoidReason)
}

func TestReplacedCollectorsVoidingLeavesTheNewCollectorsTags(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := reassign(server, createCaseWithEvidence(server), server.SecondCollector)

	server.Collector.MustSend(server.BuildVoiding("/eartags", c.EarTags[0].ID))

	assert.Equal(t, c.EarTags, server.ReloadCase(c).EarTags)
}

func TestReplacedCollectorVoidsATagThatTheNewOneHasVoided(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := reassign(server, createCaseWithEvidence(server), server.SecondCollector)
	voiding := server.BuildVoiding("/eartags", c.EarTags[0].ID)
	server.SecondCollector.MustSend(voiding)

	server.Collector.Send(voiding).RequireSuccess()
}

func TestLateDisinfectionNamesAPhotoThatTheNewCollectorHasVoided(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)
	disinfection := server.BuildDisinfection(c)
	c = reassign(server, c, server.SecondCollector)
	server.SecondCollector.MustSend(server.BuildVoiding("/photos", c.Photos[0].ID))

	server.Collector.Send(disinfection).RequireSuccess()
}

func TestWalkInCreatorsEvidenceIsLateWhileTheCaseIsAnotherCollectors(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	walkIn := apitest.Decode[api.Case](server.SecondCollector.Send(server.BuildCase()))
	server.MoveCase(walkIn, api.CaseStatusAssigned)

	actual := apitest.Decode[api.Inspection](server.SecondCollector.Send(server.BuildInspection(walkIn)))

	assert.True(t, actual.IsLate)
}

func TestWalkInCreatorsEvidenceCountsOnceTheCaseIsAssignedToThem(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	walkIn := apitest.Decode[api.Case](server.Collector.Send(server.BuildCase()))
	server.Collector.MustSend(server.BuildInspection(walkIn))

	actual := server.MoveCase(walkIn, api.CaseStatusAssigned)

	assert.NotNil(t, actual.Inspection)
}
