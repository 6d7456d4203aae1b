package httpapi_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func TestEvidenceRaisesTheWriteCountAndNotTheVersion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	before := server.CreateCase(api.CaseStatusOnSite)

	after := server.AddEvidence(before)

	assert.Equal(t, before.Version, after.Version)
	assert.Greater(t, after.WriteCount, before.WriteCount)
}

// preciseTime has a zone, and more digits than PostgreSQL stores.
const preciseTime = "2027-01-10T09:30:00.123456789+08:00"

func assertSameJSON(t *testing.T, expected any, actual apitest.Response) {
	t.Helper()
	expectedJSON, err := json.Marshal(expected)
	require.NoError(t, err)
	assert.JSONEq(t, string(expectedJSON), string(actual.Body))
}

func TestCreatedEarTagIsReturnedAsItIsStored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)

	actual := server.Collector.Send(server.BuildEarTag(c).With(apitest.Fields{"scannedAt": preciseTime, "tagNo": "ab-1234", "isSpare": true}))

	assertSameJSON(t, server.ReloadCase(c).EarTags[0], actual)
}

func TestCreatedPhotoIsReturnedAsItIsStored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)

	actual := server.Collector.Send(server.BuildPhoto(c, api.PhotoKindSite).With(apitest.Fields{"takenAt": preciseTime, "lat": 29.85, "lng": 115.56}))

	assertSameJSON(t, server.ReloadCase(c).Photos[0], actual)
}

func TestCreatedDisinfectionIsReturnedAsItIsStored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)

	actual := server.Collector.Send(server.BuildDisinfection(c).With(apitest.Fields{"at": preciseTime, "agent": " Lime ", "areaM2": 40.125}))

	assertSameJSON(t, server.ReloadCase(c).Disinfections[0], actual)
}

func TestAcceptedCaseIsReturnedAsItIsStored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusAssigned)

	actual := server.Collector.Send(server.BuildAcceptance(c).With(apitest.Fields{"at": preciseTime}))

	assertSameJSON(t, server.ReloadCase(c), actual)
}

func TestConcurrentEvidenceOnOneCaseIsAllStored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)

	responses := server.Collector.SendConcurrently(
		server.BuildInspection(c), server.BuildEarTag(c), server.BuildDisinfection(c), server.BuildPhoto(c, api.PhotoKindSite))

	assert.Equal(t, slices.Repeat([]int{http.StatusCreated}, 4), apitest.Map(responses, getStatus))
}

func TestInspectionKeepsItsOwnSourceCall(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)

	server.Collector.MustSend(server.BuildInspection(c).With(apitest.Fields{"sourceCallPhone": "0713 6221234"}))

	actual := server.ReloadCase(c)
	assert.Equal(t, "07136221234", actual.Inspection.SourceCallPhone)
	assert.Equal(t, c.SourceCallPhone, actual.SourceCallPhone)
}

func TestSecondInspectionIsRefusedWithTheServerCopy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := createInspectedCase(server, nil)

	actual := server.Collector.Send(server.BuildInspection(c)).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeInspectionExists)

	assert.Equal(t, &c, actual.ServerCopy)
}

func TestDisinfectionRefusesThePhotoOfAnotherCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c, otherCase := server.CreateCase(api.CaseStatusOnSite), server.CreateCase(api.CaseStatusOnSite)

	server.Collector.Send(server.BuildDisinfection(otherCase).With(apitest.Fields{"caseId": c.ID})).RequireInvalidField("photoId")
}

func TestDisinfectionsPhotoCannotBeVoided(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.AddEvidence(server.CreateCase(api.CaseStatusOnSite))

	server.Collector.Send(server.BuildVoiding("/photos", c.Disinfections[0].PhotoID)).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodePhotoInUse)
}

func TestOperatorAddsNoEvidenceBeforeCollect(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)

	server.Operator.Send(server.BuildPhoto(c, api.PhotoKindReceipt)).RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
}
