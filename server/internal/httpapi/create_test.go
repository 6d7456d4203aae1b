package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func TestNewCaseRecordsItsSourceCall(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	calledAt := apitest.StartTime.Add(-time.Hour)

	actual := createCaseWith(server, apitest.Fields{"sourceCallPhone": "+86 138-0000-0001", "sourceCallAt": calledAt})

	assert.Equal(t, api.CaseStatusNew, actual.Status)
	assert.Equal(t, "13800000001", actual.SourceCallPhone)
	assert.WithinDuration(t, calledAt, actual.SourceCallAt, 0)
}

func TestNewCaseIsBoundForTheCountysDefaultPlant(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := server.CreateCase(api.CaseStatusNew)

	assert.Equal(t, new("plant"), actual.PlantID)
}

func TestCaseNamesATownshipOnlyIfItsVillageHasOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	underTownship := createCaseWith(server, apitest.Fields{"regionId": "village"})
	underCounty := createCaseWith(server, apitest.Fields{"regionId": "direct-village"})

	assert.Equal(t, "梅川镇", underTownship.Township.Name)
	assert.Nil(t, underCounty.Township)
}

func TestFiftyConcurrentCreationsGetConsecutiveNumbers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	var requests []apitest.Request
	var expected []string
	for index := range 50 {
		requests = append(requests, server.BuildCase())
		expected = append(expected, fmt.Sprintf("421182-20270110-%03d", index+1))
	}

	responses := server.Dispatcher.SendConcurrently(requests...)

	actual := apitest.Map(responses, func(response apitest.Response) string { return apitest.Decode[api.Case](response).CaseNo })
	assert.ElementsMatch(t, expected, actual)
}

func TestNumberingRestartsAtMidnightInChina(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	beforeMidnight := createCaseWith(server, apitest.Fields{"createdAt": "2027-01-09T15:59:59Z"})
	atMidnight := createCaseWith(server, apitest.Fields{"createdAt": "2027-01-09T16:00:00Z"})

	assert.Equal(t, "421182-20270109-001", beforeMidnight.CaseNo)
	assert.Equal(t, "421182-20270110-001", atMidnight.CaseNo)
}

func TestEachCountyHasItsOwnNumbers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusNew)

	actual := server.CreateOtherCase()

	assert.Equal(t, "420583-20270110-001", actual.CaseNo)
}

func TestCreationWithAUsedIDLeavesNoGapInTheNumbers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := server.CreateCase(api.CaseStatusNew)

	server.Dispatcher.Send(server.BuildCase().With(apitest.Fields{"id": first.ID})).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeIDAlreadyUsed)

	assert.Equal(t, "421182-20270110-002", server.CreateCase(api.CaseStatusNew).CaseNo)
}
