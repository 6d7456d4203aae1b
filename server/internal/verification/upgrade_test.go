package verification_test

import (
	"fmt"
	"testing"
	"time"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

// version7SQL stores two cases that were collected at 9:00 and delivered at 9:30, without a track and for a keeper with
// the staff's phone. Case 1 is disposed of with an open route_gap. Case 2 had its keeper changed after Collect.
const version7SQL = `
	CREATE TEMPORARY VIEW stored AS SELECT n, ('00000000-0000-4000-8000-00000000000' || n)::uuid AS id FROM generate_series(1, 2) n;
	INSERT INTO cases (id, case_no, county_id, region_id, lat, lng, reporter_name, reporter_phone, source_call_phone, source_call_at, species,
	                   reported_head, estimated_weight_kg, status, collector_id, vehicle_id, plant_id, created_by, created_at, updated_at)
	SELECT id, '421182-20270110-00' || n, 'county', 'village', 30, 115, 'Li Xiuying', '13900000000', '13900000000', '2027-01-10T00:00Z', 'sheep',
	       1, 50, (ARRAY['disposed', 'delivered'])[n]::case_status, 'collector', 'vehicle', 'plant', 'dispatcher', '2027-01-10T00:00Z', '2027-01-10T00:00Z'
	FROM stored;
	INSERT INTO case_events (case_id, from_status, to_status, by_user_id, at, sent_at, received_at, collector_id, vehicle_id)
	SELECT id, from_status::case_status, to_status::case_status, 'collector', at, at, at, collector_id, vehicle_id FROM stored, (VALUES
		(NULL, 'new', '2027-01-10T00:00Z'::timestamptz, NULL, NULL), ('new', 'assigned', '2027-01-10T00:10Z', 'collector', 'vehicle'),
		('assigned', 'on_site', '2027-01-10T00:50Z', NULL, NULL), ('on_site', 'collected', '2027-01-10T01:00Z', NULL, NULL),
		('collected', 'delivered', '2027-01-10T01:30Z', NULL, NULL), ('delivered', 'disposed', '2027-01-10T01:40Z', NULL, NULL)
	) AS step (from_status, to_status, at, collector_id, vehicle_id) WHERE n = 1 OR to_status <> 'disposed' ORDER BY at;
	INSERT INTO inspections (id, case_id, species, head, weight_kg, cause, source_call_phone, source_call_at, at, sent_at, received_at, by_user_id)
	SELECT id, id, 'sheep', 1, 50, 'Disease', '13900000000', at, at, at, at, 'collector' FROM stored, (SELECT '2027-01-10T00:55Z'::timestamptz AS at) t;
	INSERT INTO receipts SELECT id, id, 'plant', 1, 50, '{}', 0, 'rendering', '2027-01-10T01:40Z', 'operator' FROM stored WHERE n = 1;
	INSERT INTO anomalies (case_id, type, cause_key, figures, created_at)
	SELECT id, 'route_gap', 'trip', '{"gapMinutes": 30}', '2027-01-10T01:30Z' FROM stored WHERE n = 1;
	INSERT INTO revisions (case_id, record_type, record_id, previous_values, new_values, by_user_id, at)
	SELECT id, 'case', id, '{"reporterName": "Wang Jianguo"}', '{"reporterName": "Li Xiuying"}', 'dispatcher', '2027-01-10T01:10Z' FROM stored;
	DROP VIEW stored`

// uploadLatePoints has the truck of both cases stand at their pin for their whole trip, and returns the case of number.
func uploadLatePoints(t *testing.T, number int) api.Case {
	server := apitest.NewUpgradedServer(t, 7, version7SQL)
	server.UploadPoints(apitest.BuildPoints(apitest.StartTime.Add(-time.Hour), apitest.StartTime.Add(-30*time.Minute), 0, 0)...)
	return server.CheckCase(api.Case{ID: uuid.MustParse(fmt.Sprint("00000000-0000-4000-8000-00000000000", number))})
}

func TestLatePointsCloseTheGapOfACaseDisposedBeforeTheUpgradeAndRaiseNothing(t *testing.T) {
	t.Parallel()
	actual := uploadLatePoints(t, 1)

	assert.Equal(t, new(api.VerificationVerified), actual.Verification)
}

func TestCaseThatWasOpenAtTheUpgradeGetsTheNewChecks(t *testing.T) {
	t.Parallel()
	expected := []api.AnomalyType{api.AnomalyTypePlantUnconfirmed, api.AnomalyTypeEditedAfterCollection, api.AnomalyTypeConflictOfInterest}

	actual := uploadLatePoints(t, 2)

	assert.Subset(t, listOpenTypes(actual), expected)
}
