package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

// accessColumns are the users of each row in accessTable. The empty name sends no token.
var accessColumns = [...]string{
	"collector", "second-collector", "dispatcher", "operator",
	"county-supervisor", "city-supervisor", "province-supervisor",
	"other-collector", "other-dispatcher", "other-operator", "other-supervisor",
	"",
}

type statuses [len(accessColumns)]int

// A case is in "county", created by the dispatcher and assigned to "collector".
// What a list holds for each user is tested beside that list.
var (
	everyUser                 = statuses{200, 200, 200, 200, 200, 200, 200, 200, 200, 200, 200, 401}
	everyUserNoContent        = statuses{204, 204, 204, 204, 204, 204, 204, 204, 204, 204, 204, 401}
	usersInScope              = statuses{200, 200, 200, 200, 200, 200, 200, 404, 404, 404, 404, 401}
	countyStaffCreate         = statuses{201, 201, 201, 403, 403, 403, 403, 404, 404, 403, 403, 401}
	dispatcherUpdates         = statuses{403, 403, 200, 403, 403, 403, 403, 404, 404, 404, 404, 401}
	collectorUpdates          = statuses{200, 403, 403, 403, 403, 403, 403, 404, 404, 404, 404, 401}
	collectorCreates          = statuses{201, 403, 403, 403, 403, 403, 403, 404, 404, 404, 404, 401}
	operatorCreates           = statuses{403, 403, 403, 201, 403, 403, 403, 404, 404, 404, 404, 401}
	collectorOrOperatorUpdate = statuses{200, 403, 403, 200, 403, 403, 403, 404, 404, 404, 404, 401}
	collectorOrOperatorCreate = statuses{201, 403, 403, 201, 403, 403, 403, 404, 404, 404, 404, 401}
	driverUploads             = statuses{200, 403, 403, 403, 403, 403, 403, 404, 403, 403, 403, 401}
	mapUsersInScope           = statuses{200, 200, 200, 403, 200, 200, 200, 404, 404, 403, 404, 401}
	reportUsersInScope        = statuses{403, 403, 200, 403, 200, 200, 200, 403, 404, 403, 404, 401}
	supervisorCreates         = statuses{403, 403, 403, 403, 201, 201, 201, 404, 404, 404, 404, 401}
	supervisorReads           = statuses{403, 403, 403, 403, 200, 200, 200, 403, 403, 403, 200, 401}
	supervisorUpdates         = statuses{403, 403, 403, 403, 200, 200, 200, 404, 404, 404, 404, 401}
	fieldStaffReads           = statuses{200, 200, 200, 403, 403, 403, 403, 200, 200, 403, 403, 401}
	dispatcherCreatesFarm     = statuses{403, 403, 201, 403, 403, 403, 403, 403, 404, 403, 403, 401}
	dispatcherUpdatesFarm     = statuses{403, 403, 200, 403, 403, 403, 403, 404, 404, 403, 404, 401}
	// The role of a photo's sender is checked before the body, which names the case, is read.
	collectorUploads          = statuses{201, 403, 403, 403, 403, 403, 403, 404, 403, 404, 403, 401}
	operatorUploads           = statuses{403, 403, 403, 201, 403, 403, 403, 404, 403, 404, 403, 401}
	collectorOrOperatorUpload = statuses{201, 403, 403, 201, 403, 403, 403, 404, 403, 404, 403, 401}
	// A dispatcher's transition to the current status is a reassignment. Another role's is an invalid move.
	dispatcherReassigns = statuses{422, 422, 200, 422, 403, 403, 403, 404, 404, 404, 404, 401}
	anyoneSignsIn       = statuses{200, 200, 200, 200, 200, 200, 200, 200, 200, 200, 200, 200}
	// Without an upgrade the request is refused for that alone. The socket checks its token in events_test.go.
	upgradeRequired = statuses{400, 400, 400, 400, 400, 400, 400, 400, 400, 400, 400, 400}
)

type requestBuilder func(server *apitest.Server) apitest.Request

// accessTable has a row for each operationId in openapi.yaml. Text after a space names a variant.
var accessTable = map[string]struct {
	expected statuses
	build    requestBuilder
}{
	"login":              {anyoneSignsIn, useRequest(apitest.Post("/auth/login", apitest.Fields{"username": "collector", "password": apitest.Password}))},
	"getCurrentUser":     {everyUser, useRequest(apitest.Get("/auth/me"))},
	"logout":             {everyUserNoContent, useRequest(apitest.Post("/auth/logout", nil))},
	"changePassword":     {everyUserNoContent, useRequest(buildPasswordChange(apitest.Password, "new-password"))},
	"getSettings":        {everyUser, useRequest(apitest.Get("/settings"))},
	"listRegions":        {usersInScope, useRequest(apitest.Get("/regions?rootId=county"))},
	"listVehicles":       {everyUser, useRequest(apitest.Get("/vehicles"))},
	"listCollectors":     {everyUser, useRequest(apitest.Get("/collectors"))},
	"listDispatchers":    {everyUser, useRequest(apitest.Get("/dispatchers"))},
	"listPlants":         {everyUser, useRequest(apitest.Get("/plants"))},
	"listCases":          {usersInScope, useRequest(apitest.Get("/cases?scope=county"))},
	"listCaseDeltas":     {everyUser, useCase(api.CaseStatusNew, func(_ *apitest.Server, c api.Case) apitest.Request { return apitest.BuildDeltaQuery(c) })},
	"runWriteBatch":      {everyUser, func(s *apitest.Server) apitest.Request { return apitest.BuildBatch(s.BuildCase()) }},
	"streamEvents":       {upgradeRequired, useRequest(apitest.Get("/events"))},
	"listSizeClasses":    {everyUser, useRequest(apitest.Get("/size-classes"))},
	"listSpareTagRanges": {everyUser, useRequest(apitest.Get("/spare-tag-ranges"))},

	"uploadTrack": {driverUploads, useRequest(apitest.BuildUpload(buildParkedPoints(0, 0, 0)...))},
	"getTrack":    {mapUsersInScope, useRequest(apitest.BuildPlayback(apitest.StartTime, apitest.StartTime))},

	"traceCases":      {everyUser, useRequest(apitest.Get("/trace?tag=2345"))},
	"getReport":       {reportUsersInScope, useRequest(apitest.Get("/reports?scope=county&" + todayQuery))},
	"exportReport":    {reportUsersInScope, useRequest(apitest.Get("/reports/export?scope=county&" + todayQuery))},
	"listAnomalies":   {reportUsersInScope, useRequest(apitest.Get("/anomalies?scope=county"))},
	"getAnomalyQueue": {supervisorReads, useRequest(apitest.Get("/anomalies/queue"))},
	"flagCase": {supervisorCreates, useCase(api.CaseStatusAssigned, func(_ *apitest.Server, c api.Case) apitest.Request {
		return buildFlag(c)
	})},
	"resolveAnomaly": {supervisorUpdates, useCase(api.CaseStatusAssigned, func(s *apitest.Server, c api.Case) apitest.Request {
		return buildResolution(flagCase(s, c))
	})},

	"listFarms":       {mapUsersInScope, useRequest(apitest.Get("/farms?scope=county"))},
	"listFarmChanges": {fieldStaffReads, useRequest(apitest.Get("/farms/changes"))},
	"getFarm": {mapUsersInScope, useCase(api.CaseStatusNew, func(_ *apitest.Server, c api.Case) apitest.Request {
		return apitest.Get("/farms/" + c.FarmID.String())
	})},
	"exportFarm": {reportUsersInScope, useCase(api.CaseStatusNew, func(_ *apitest.Server, c api.Case) apitest.Request {
		return apitest.Get("/farms/" + c.FarmID.String() + "/export")
	})},
	"createFarm": {dispatcherCreatesFarm, func(*apitest.Server) apitest.Request { return buildFarm() }},
	"editFarm": {dispatcherUpdatesFarm, func(s *apitest.Server) apitest.Request {
		return buildFarmEdit(createFarm(s, nil), apitest.Fields{"kind": "commercial"})
	}},
	"mergeFarm": {dispatcherUpdatesFarm, func(s *apitest.Server) apitest.Request {
		return buildMerge(createFarm(s, nil), createFarm(s, nil))
	}},

	"createCase": {countyStaffCreate, (*apitest.Server).BuildCase},
	"getCase": {usersInScope, useCase(api.CaseStatusNew, func(_ *apitest.Server, c api.Case) apitest.Request {
		return apitest.Get("/cases/" + c.ID.String())
	})},
	"editCase": {dispatcherUpdates, useCase(api.CaseStatusAssigned, func(_ *apitest.Server, c api.Case) apitest.Request {
		return apitest.Patch("/cases", c.ID, apitest.Fields{"version": c.Version, "reportedHead": 2})
	})},
	"acceptCase":              {collectorUpdates, useCase(api.CaseStatusAssigned, (*apitest.Server).BuildAcceptance)},
	"transitionCase assign":   {dispatcherUpdates, useTransition(api.CaseStatusNew, api.CaseStatusAssigned)},
	"transitionCase reassign": {dispatcherReassigns, useCase(api.CaseStatusAssigned, (*apitest.Server).BuildReassignment)},
	"transitionCase arrive":   {collectorUpdates, useTransition(api.CaseStatusAssigned, api.CaseStatusOnSite)},
	"transitionCase collect": {collectorUpdates, useEvidence(func(s *apitest.Server, c api.Case) apitest.Request {
		return s.BuildTransition(c, api.CaseStatusCollected)
	})},
	"transitionCase deliver": {collectorOrOperatorUpdate, useTransition(api.CaseStatusCollected, api.CaseStatusDelivered)},
	"transitionCase cancel":  {dispatcherUpdates, useTransition(api.CaseStatusAssigned, api.CaseStatusCancelled)},
	"createReceipt":          {operatorCreates, useCase(api.CaseStatusDelivered, (*apitest.Server).BuildReceipt)},

	"createInspection": {collectorCreates, useCase(api.CaseStatusOnSite, (*apitest.Server).BuildInspection)},
	"editInspection": {collectorUpdates, useEvidence(func(_ *apitest.Server, c api.Case) apitest.Request {
		return apitest.Patch("/inspections", c.Inspection.ID, apitest.Fields{"version": 1, "head": 2})
	})},
	"createEarTag": {collectorCreates, useCase(api.CaseStatusCollected, (*apitest.Server).BuildEarTag)},
	"createEarTagRun": {collectorCreates, useCase(api.CaseStatusOnSite, func(s *apitest.Server, c api.Case) apitest.Request {
		return s.BuildTagRun(c, "B0001", "B0003")
	})},
	"logRefusedTag": {collectorCreates, useCase(api.CaseStatusOnSite, func(s *apitest.Server, c api.Case) apitest.Request {
		return s.BuildTagRefusal(c, "142118200000001")
	})},
	"voidEarTag": {collectorUpdates, useEvidence(func(s *apitest.Server, c api.Case) apitest.Request {
		return s.BuildVoiding("/eartags", c.EarTags[0].ID)
	})},
	"createDisinfection site": {collectorCreates, useCase(api.CaseStatusDelivered, (*apitest.Server).BuildDisinfection)},
	"createDisinfection plant": {collectorOrOperatorCreate, useCase(api.CaseStatusDelivered, func(s *apitest.Server, c api.Case) apitest.Request {
		return s.BuildDisinfection(c).With(apitest.Fields{"place": "plant"})
	})},
	"editDisinfection": {collectorUpdates, useEvidence(func(_ *apitest.Server, c api.Case) apitest.Request {
		return apitest.Patch("/disinfections", c.Disinfections[0].ID, apitest.Fields{"version": 1, "areaM2": 50})
	})},
	"createPhoto carcass":      {collectorUploads, usePhotoKind(api.PhotoKindCarcass)},
	"createPhoto disinfection": {collectorOrOperatorUpload, usePhotoKind(api.PhotoKindDisinfection)},
	"createPhoto receipt":      {operatorUploads, usePhotoKind(api.PhotoKindReceipt)},
	"getPhotoImage": {usersInScope, useEvidence(func(_ *apitest.Server, c api.Case) apitest.Request {
		return apitest.Get("/photos/" + c.Photos[0].ID.String())
	})},
	"voidPhoto": {collectorUpdates, useEvidence(func(s *apitest.Server, c api.Case) apitest.Request {
		return s.BuildVoiding("/photos", findPhoto(c, api.PhotoKindSite).ID)
	})},
}

func useRequest(request apitest.Request) requestBuilder {
	return func(*apitest.Server) apitest.Request { return request }
}

func useCase(status api.CaseStatus, build func(*apitest.Server, api.Case) apitest.Request) requestBuilder {
	return func(s *apitest.Server) apitest.Request { return build(s, s.CreateCase(status)) }
}

func useEvidence(build func(*apitest.Server, api.Case) apitest.Request) requestBuilder {
	return func(s *apitest.Server) apitest.Request {
		return build(s, s.AddEvidence(s.CreateCase(api.CaseStatusOnSite)))
	}
}

func useTransition(fromStatus, toStatus api.CaseStatus) requestBuilder {
	return func(s *apitest.Server) apitest.Request { return s.BuildTransition(s.CreateCase(fromStatus), toStatus) }
}

func usePhotoKind(kind api.PhotoKind) requestBuilder {
	return func(s *apitest.Server) apitest.Request {
		return s.BuildPhoto(s.CreateCase(api.CaseStatusDelivered), kind)
	}
}

func TestEveryRouteAnswersEveryUserAsTheAccessTableSays(t *testing.T) {
	t.Parallel()
	for name, row := range accessTable {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			request := row.build(server)

			for index, username := range accessColumns {
				client := server.Anonymous
				if username != "" {
					client = server.NewClient(username)
				}

				actual := client.Send(request)

				assert.Equal(t, row.expected[index], actual.Status, "user %q: %s", username, actual.Body)
				// A successful write uses up its id or version.
				if actual.Status < http.StatusBadRequest && request.Method != http.MethodGet {
					request = row.build(server)
				}
			}
		})
	}
}

func TestAccessTableHasEveryOperation(t *testing.T) {
	t.Parallel()
	spec, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	require.NoError(t, err)
	expected, actual := map[string]bool{}, map[string]bool{}

	for _, pathItem := range spec.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			expected[operation.OperationID] = true
		}
	}
	for name := range accessTable {
		actual[strings.Fields(name)[0]] = true
	}

	assert.Equal(t, expected, actual)
}
