package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi"
	"clearherd/server/internal/httpapi/apitest"
)

func getRegionID(region api.Region) string { return region.ID }

// listIDs returns the ids in a list response of any item type.
func listIDs(client *apitest.Client, path string) []string {
	type item struct{ ID string }
	list := apitest.Decode[struct{ Items []item }](client.Get(path))
	return apitest.Map(list.Items, func(listed item) string { return listed.ID })
}

func TestRegionsDefaultToTheUsersSubtree(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := listIDs(server.Collector, "/regions")

	assert.Equal(t, []string{"county", "township", "village", "direct-village"}, actual)
}

func TestRegionsStopAtMaxLevel(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := listIDs(server.ProvinceSupervisor, "/regions?maxLevel=county")

	assert.Equal(t, []string{"province", "other-city", "other-county", "city", "county", "direct-county"}, actual)
}

func TestRegionsStartAtRootID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := listIDs(server.CitySupervisor, "/regions?rootId=township")

	assert.Equal(t, []string{"township", "village"}, actual)
}

func TestRegionAboveTheUsersScopeIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.CountySupervisor.Get("/regions?rootId=city").RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestRegionETagMatchesUntilARegionChanges(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := apitest.Get("/regions").WithHeader("If-None-Match", server.Collector.Get("/regions").Header.Get("ETag"))

	beforeChange := server.Collector.Send(request)
	server.ExecSQL(`UPDATE regions SET name = '新村' WHERE id = 'village'`)
	afterChange := server.Collector.Send(request)

	assert.Equal(t, http.StatusNotModified, beforeChange.Status)
	assert.Equal(t, http.StatusOK, afterChange.Status)
}

func TestReferenceListsHoldOnlyTheUsersScope(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expectedByPath := map[string][]string{
		"/vehicles":    {"vehicle", "second-vehicle"},
		"/collectors":  {"collector", "second-collector"},
		"/dispatchers": {"dispatcher"},
		"/plants":      {"plant", "second-plant"},
	}

	for path, expected := range expectedByPath {
		for _, client := range []*apitest.Client{server.Dispatcher, server.Operator, server.CitySupervisor} {
			assert.Equal(t, expected, listIDs(client, path), "%s as %s", path, client.Username)
		}
	}
}

func TestReferenceListsLeaveOutInactiveRows(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.ExecSQL(`UPDATE users SET active = false WHERE id = 'collector'; UPDATE vehicles SET active = false WHERE id = 'vehicle'`)

	assert.Equal(t, []string{"second-collector"}, listIDs(server.Dispatcher, "/collectors"))
	assert.Equal(t, []string{"second-vehicle"}, listIDs(server.Dispatcher, "/vehicles"))
}

func TestSettingsAreTheConfiguredOnes(t *testing.T) {
	t.Parallel()
	expected := api.Settings{TileURLTemplates: []string{"https://tiles.example/{z}/{x}/{y}"}, TileAttribution: "© Example"}
	server := apitest.NewServer(t, func(options *httpapi.Options) { options.Settings = expected })

	actual := apitest.Decode[api.Settings](server.Collector.Get("/settings"))

	assert.Equal(t, expected, actual)
}
