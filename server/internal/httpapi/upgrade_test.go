package httpapi_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/httpapi/apitest"
)

const storedCaseID = "00000000-0000-4000-8000-000000000001"

// version6SQL stores a cancelled case with one resolved anomaly.
const version6SQL = `
	INSERT INTO cases (id, case_no, county_id, region_id, lat, lng, reporter_name, reporter_phone, source_call_phone, source_call_at,
	                   species, reported_head, estimated_weight_kg, status, cancel_reason, created_by, created_at, updated_at)
	VALUES ('` + storedCaseID + `', '421182-20270110-001', 'county', 'village', 30, 115, '李桂芳', '13912345678', '13912345678',
	        '2027-01-10T01:00Z', 'pig', 2, 200, 'cancelled', 'Reported twice', 'dispatcher', '2027-01-10T01:00Z', '2027-01-10T01:00Z');
	INSERT INTO anomalies (case_id, type, figures, created_at, resolved_at) SELECT id, 'late_delivery', '{}', created_at, created_at FROM cases`

func TestUpgradeFromSchemaVersion6(t *testing.T) {
	t.Parallel()

	server := apitest.NewUpgradedServer(t, 6, version6SQL)

	server.RunSubtest("counts the stored closed cases", func(t *testing.T, server *apitest.Server) {
		assert.Equal(t, map[string]int{"cancelled": 1}, getStatusCounts(server.Dispatcher))
	})
	server.RunSubtest("finds the stored cases by search", func(t *testing.T, server *apitest.Server) {
		for _, text := range []string{"桂芳", "13912345678", "石牛"} {
			assert.Equal(t, []string{storedCaseID}, listIDs(server.Dispatcher, "/cases?searchText="+url.QueryEscape(text)), text)
		}
	})
	server.RunSubtest("reports the stored cases", func(t *testing.T, server *apitest.Server) {
		assert.Equal(t, 1, getReport(server.Dispatcher, todayQuery).Totals.CaseCount)
	})
	server.RunSubtest("lists the stored anomalies in their county", func(t *testing.T, server *apitest.Server) {
		assert.Len(t, listIDs(server.Dispatcher, "/anomalies?state=resolved"), 1)
	})
}
