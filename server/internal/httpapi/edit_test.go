package httpapi_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func TestCaseEditKeepsTheEarlierValuesWithAuthorAndTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusNew)
	server.Clock.Advance(time.Hour)

	edit := apitest.Patch("/cases", c.ID, apitest.Fields{"version": c.Version, "reportedHead": 2, "species": "pig"})
	actual := apitest.Decode[api.Case](server.Dispatcher.Send(edit))

	assert.Equal(t, c.Version+1, actual.Version)
	require.Len(t, actual.Revisions, 1)
	assert.Equal(t, apitest.Fields{"reportedHead": 1.0}, actual.Revisions[0].PreviousValues)
	assert.Equal(t, apitest.Fields{"reportedHead": 2.0}, actual.Revisions[0].NewValues)
	assert.Equal(t, "dispatcher", actual.Revisions[0].By.ID)
	assert.WithinDuration(t, server.Clock.Now(), actual.Revisions[0].At, 0)
}

func TestSecondEditOfOneVersionReturnsTheServerCopy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusNew)
	edit := apitest.Patch("/cases", c.ID, apitest.Fields{"version": c.Version, "reportedHead": 2})
	expected := apitest.Decode[api.Case](server.Dispatcher.Send(edit))

	actual := server.NewClient("dispatcher").Send(edit.With(apitest.Fields{"reportedHead": 3})).RequireProblem(http.StatusConflict, api.ProblemCodeStaleVersion)

	assert.Equal(t, &expected, actual.ServerCopy)
	assert.Equal(t, expected, server.ReloadCase(c))
}

func TestCollectorEditsTheirOwnWalkIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := apitest.Decode[api.Case](server.Collector.Send(server.BuildCase()))

	actual := apitest.Decode[api.Case](server.Collector.Send(apitest.Patch("/cases", c.ID, apitest.Fields{"version": 1, "regionId": "direct-village"})))

	assert.Equal(t, "direct-village", actual.Village.ID)
}

func TestEditCannotMoveACaseToAnotherCounty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusNew)

	edit := apitest.Patch("/cases", c.ID, apitest.Fields{"version": 1, "regionId": "other-village"})

	server.Dispatcher.Send(edit).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

// buildRecordEdits returns an edit of each kind of record that AddEvidence stores.
func buildRecordEdits(server *apitest.Server, c api.Case) []apitest.Request {
	return []apitest.Request{
		apitest.Patch("/inspections", c.Inspection.ID, apitest.Fields{"version": 1, "weightKg": 480}),
		apitest.Patch("/disinfections", c.Disinfections[0].ID, apitest.Fields{"version": 1, "method": "lime"}),
		server.BuildVoiding("/eartags", c.EarTags[0].ID),
		server.BuildVoiding("/photos", findPhoto(c, api.PhotoKindSite).ID),
	}
}

func findPhoto(c api.Case, kind api.PhotoKind) api.Photo {
	return c.Photos[slices.IndexFunc(c.Photos, func(photo api.Photo) bool { return photo.Kind == kind })]
}

func TestRecordEditsKeepTheEarlierValues(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusDelivered)

	for _, edit := range buildRecordEdits(server, c) {
		server.Collector.MustSend(edit)
	}

	expected := []apitest.Fields{{"weightKg": 500.0}, {"method": "spray"}, {"voidReason": nil}, {"voidReason": nil}}
	actual := apitest.Map(server.ReloadCase(c).Revisions, func(revision api.Revision) apitest.Fields { return revision.PreviousValues })
	assert.Equal(t, expected, actual)
}

func TestStaleRecordEditsReturnTheServerCopy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.AddEvidence(server.CreateCase(api.CaseStatusOnSite))

	for _, edit := range buildRecordEdits(server, c) {
		server.Collector.MustSend(edit)

		actual := server.Collector.Send(edit).RequireProblem(http.StatusConflict, api.ProblemCodeStaleVersion)

		assert.Equal(t, new(server.ReloadCase(c)), actual.ServerCopy, edit.Path)
	}
}

func TestDisposedCaseIsReadOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusDisposed)

	server.Dispatcher.Send(apitest.Patch("/cases", c.ID, apitest.Fields{"version": c.Version, "reportedHead": 2})).
		RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeCaseClosed)
}

func TestNewCollectorVoidsATagOfTheReplacedOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.AddEvidence(server.CreateCase(api.CaseStatusOnSite))
	server.Dispatcher.MustSend(server.BuildReassignment(c))

	actual := apitest.Decode[api.EarTag](server.SecondCollector.Send(server.BuildVoiding("/eartags", c.EarTags[0].ID)))

	assert.NotNil(t, actual.VoidReason)
}
