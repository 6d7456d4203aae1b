package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

// version7AnomaliesSQL stores a disposed case with anomalies, and a response with its flag for the collector and the dispatcher.
const version7AnomaliesSQL = `
	INSERT INTO cases (id, case_no, county_id, region_id, lat, lng, reporter_name, reporter_phone, source_call_phone, source_call_at,
	                   species, reported_head, estimated_weight_kg, status, collector_id, vehicle_id, plant_id, created_by, created_at, updated_at)
	VALUES ('` + storedCaseID + `', '421182-20270110-001', 'county', 'village', 30, 115, '李桂芳', '13912345678', '13912345678',
	        '2027-01-10T01:00Z', 'pig', 2, 200, 'disposed', 'collector', 'vehicle', 'plant', 'dispatcher', '2027-01-10T01:00Z', '2027-01-10T01:00Z');
	INSERT INTO receipts (id, case_id, plant_id, received_head, received_weight_kg, tag_nos, tags_matched, disposal_method, disposed_at, by_user_id)
	SELECT id, id, 'plant', 3, 3060, '{}', 0, 'rendering', created_at, 'operator' FROM cases;

	INSERT INTO anomalies (case_id, type, cause_key, figures, created_at, resolved_at, resolved_by, resolution_note, flagged_by, note)
	SELECT id, type, cause_key, figures::jsonb, created_at, CASE WHEN is_resolved THEN created_at END, resolved_by, resolution_note, flagged_by, note
	FROM cases, (VALUES
		('weight_gap',    '',        '{}',                       true,  'county-supervisor', 'Passed to enforcement on Monday', NULL, NULL),
		('tag_duplicate', '1',       '{}',                       true,  'county-supervisor', '已移交执法', NULL, NULL),
		('tag_duplicate', '2',       '{}',                       true,  'city-supervisor',   'Checked, no fraud', NULL, NULL),
		('late_delivery', '',        '{}',                       true,  NULL, NULL, NULL, NULL),
		('head_gap',      '',        '{}',                       false, NULL, NULL, NULL, NULL),
		('tag_mismatch',  '',        '{}',                       false, NULL, NULL, NULL, NULL),
		('route_gap',     'arrival', '{"arrivalReason": "Pin"}', false, NULL, NULL, NULL, NULL),
		('manual_flag',   'flag',    '{}',                       false, NULL, NULL, 'province-supervisor', 'Same farm')
	) AS stored (type, cause_key, figures, is_resolved, resolved_by, resolution_note, flagged_by, note);

	INSERT INTO idempotency_keys (user_id, key, request_line, response_body)
	SELECT unnest('{collector,dispatcher}'::text[]), 'stored-key', 'POST /cases/` + storedCaseID + `/transition', convert_to(
		'{"anomalies":[{"type":"head_gap"},{"flaggedBy":{"id":"province-supervisor"},"note":"Same farm",' ||
		'"resolution":{"at":"2027-01-10T01:00:00Z","by":{"id":"city-supervisor"},"note":"Checked"},"type":"manual_flag"}],"version":3}', 'UTF8')`

func upgradeAnomalies(t *testing.T) (*apitest.Server, api.Case) {
	t.Helper()
	server := apitest.NewUpgradedServer(t, 7, version7AnomaliesSQL)
	return server, server.ReloadCase(api.Case{ID: uuid.MustParse(storedCaseID)})
}

func TestAnomaliesFromSchemaVersion7(t *testing.T) {
	t.Parallel()

	server, c := upgradeAnomalies(t)

	server.RunSubtest("are rejected where the note passes them to enforcement", func(t *testing.T, _ *apitest.Server) {
		expected := []api.Outcome{api.OutcomeRejected, api.OutcomeRejected, api.OutcomeCleared, api.OutcomeCleared, "", "", "", ""}
		assert.Equal(t, expected, listOutcomes(c))
	})
	server.RunSubtest("move their case to the rejected quantities", func(t *testing.T, server *apitest.Server) {
		assert.Equal(t, 3060.0, getReport(server.Dispatcher, todayQuery).Totals.RejectedWeightKg)
	})
	server.RunSubtest("are notes where they hold an arrival's reason", func(t *testing.T, server *apitest.Server) {
		assert.Equal(t, []string{c.Anomalies[6].ID.String()}, listIDs(server.Dispatcher, "/anomalies?severity=note"))
	})
	server.RunSubtest("keep the level of a flag", func(_ *testing.T, server *apitest.Server) {
		server.CitySupervisor.Send(buildResolution(c.Anomalies[7])).RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
	})
	server.RunSubtest("keep the level of a resolution", func(_ *testing.T, server *apitest.Server) {
		server.CitySupervisor.Send(buildRejection(c.Anomalies[2])).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeAlreadyResolved)
	})
}

func TestRestOfAWeighingFromSchemaVersion7IsResolvedWithoutOverturningItsResolvedPart(t *testing.T) {
	t.Parallel()
	server, c := upgradeAnomalies(t)

	outcomes := listOutcomes(apitest.Decode[api.Case](server.CitySupervisor.Send(buildResolution(c.Anomalies[4]))))

	assert.Equal(t, api.OutcomeRejected, outcomes[0])
	assert.Equal(t, []api.Outcome{api.OutcomeCleared, api.OutcomeCleared}, outcomes[4:6])
}

func TestResponseStoredInSchemaVersion7HidesItsFlag(t *testing.T) {
	t.Parallel()
	server, c := upgradeAnomalies(t)
	replay := withKey(server.BuildTransition(c, api.CaseStatusDelivered), "stored-key").WithoutResponseValidation()

	assert.JSONEq(t, `{"anomalies": [{"type": "head_gap"}], "version": 3}`, string(server.Collector.MustSend(replay).Body))
	assert.JSONEq(t, `{"anomalies": [{"type": "head_gap"}, {"type": "manual_flag", "resolution": {"at": "2027-01-10T01:00:00Z"}}], "version": 3}`,
		string(server.Dispatcher.MustSend(replay).Body))
}
