package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

var placeApproval = apitest.Fields{"approvesPlace": true}

// storeUnexplainedStop stores a stop of "vehicle" without the drive that would raise it.
func storeUnexplainedStop(server *apitest.Server) api.Anomaly {
	c := server.CreateCase(api.CaseStatusNew)
	server.ExecSQL(`INSERT INTO anomalies (case_id, type, figures, created_at) VALUES ($1, 'unexplained_stop', $2, $3)`, c.ID,
		api.AnomalyFigures{
			VehicleID: new("vehicle"), StopPosition: &api.Position{Lat: 30.2, Lng: 115.4},
			StopStartedAt: &apitest.StartTime, StopEndedAt: &apitest.StartTime,
		}, apitest.StartTime)
	return server.ReloadCase(c).Anomalies[0]
}

func TestClearingAStopCanApproveItsPlaceForItsVehicle(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.CountySupervisor.MustSend(buildResolution(storeUnexplainedStop(server)).With(placeApproval))

	assert.Equal(t, 1, server.CountRows("approved_places WHERE vehicle_id = 'vehicle' AND lat = 30.2 AND approved_by = 'county-supervisor'"))
}

func TestClearingAStopApprovesNoPlaceUnasked(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.CountySupervisor.MustSend(buildResolution(storeUnexplainedStop(server)))

	assert.Zero(t, server.CountRows("approved_places"))
}

func TestOnlyAClearedStopHasAPlaceToApprove(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	stop, flag := storeUnexplainedStop(server), flagCase(server, server.CreateCase(api.CaseStatusNew))

	for _, request := range []apitest.Request{buildRejection(stop), buildResolution(flag)} {
		server.CountySupervisor.Send(request.With(placeApproval)).RequireInvalidField("approvesPlace")
	}

	assert.Zero(t, server.CountRows("anomaly_resolutions"))
}

func TestOverturningAClearedStopWithdrawsItsPlace(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	stop := storeUnexplainedStop(server)
	server.CountySupervisor.MustSend(buildResolution(stop).With(placeApproval))

	server.CitySupervisor.MustSend(buildRejection(stop))

	assert.Zero(t, server.CountRows("approved_places"))
}
