-- The checks on evidence, suspected epidemics, the keeper's signature and the verified quantities.

ALTER TABLE cases ADD is_epidemic_suspected boolean NOT NULL DEFAULT false;
ALTER TABLE inspections ADD is_epidemic_suspected boolean NOT NULL DEFAULT false;

ALTER TABLE photos
    DROP CONSTRAINT photos_kind_check,
    ADD CHECK (kind IN ('carcass', 'site', 'tag', 'disinfection', 'receipt', 'signature'));
CREATE INDEX photos_by_content ON photos (remote_key);

CREATE INDEX mocked_track_points ON track_points (vehicle_id, ts) WHERE is_mocked;

ALTER TABLE anomalies
    DROP CONSTRAINT anomalies_type_check,
    ADD CHECK (type IN ('weight_gap', 'tag_duplicate', 'head_gap', 'route_gap', 'late_delivery', 'manual_flag',
                        'tag_mismatch', 'edited_after_collection', 'cancelled_after_inspection', 'photo_reuse',
                        'mock_location', 'implausible_weight'));

-- needs_review is false until the case has a receipt.
ALTER TABLE case_summaries
    ADD is_epidemic_suspected boolean NOT NULL DEFAULT false,
    ADD needs_review boolean NOT NULL DEFAULT false,
    ADD plant_id text;

CREATE OR REPLACE VIEW computed_case_summaries AS
SELECT c.id AS case_id, c.created_at, c.status, coalesce(i.species, c.species) AS species,
       CASE WHEN is_counted THEN c.reported_head::integer END AS reported_head,
       CASE WHEN is_counted THEN (c.estimated_weight_kg * 100)::integer END AS reported_weight,
       CASE WHEN is_counted THEN i.head::integer END AS inspected_head,
       CASE WHEN is_counted THEN (i.weight_kg * 100)::integer END AS inspected_weight,
       r.received_head::integer AS received_head, (r.received_weight_kg * 100)::integer AS received_weight,
       -- A slow phone can date the collection before the call.
       (SELECT greatest(extract(epoch FROM at - c.source_call_at), 0)::integer FROM case_events
        WHERE case_id = c.id AND to_status = 'collected' ORDER BY id LIMIT 1) AS collection_seconds,
       c.county_id::text AS county_id, c.region_id::text AS region_id,
       c.is_epidemic_suspected OR coalesce(i.is_epidemic_suspected, false) AS is_epidemic_suspected,
       -- The note on a distant arrival is no alarm.
       r.id IS NOT NULL AND EXISTS (
           SELECT FROM anomalies WHERE case_id = c.id AND resolved_at IS NULL AND NOT figures ? 'arrivalReason') AS needs_review,
       c.plant_id::text AS plant_id
FROM cases c
CROSS JOIN LATERAL (SELECT c.status <> 'cancelled' AS is_counted) counting
LEFT JOIN inspections i ON i.case_id = c.id AND NOT i.is_late
LEFT JOIN receipts r ON r.case_id = c.id;

-- Unlike an update of every row, a reload keeps the rows in time order.
TRUNCATE case_summaries;
INSERT INTO case_summaries SELECT * FROM computed_case_summaries ORDER BY created_at;

CREATE OR REPLACE FUNCTION refresh_case_summaries(case_ids uuid[]) RETURNS void LANGUAGE plpgsql STRICT AS $$
BEGIN
    INSERT INTO case_summaries AS stored
    SELECT * FROM computed_case_summaries WHERE case_id = ANY(case_ids) ORDER BY created_at
    ON CONFLICT (case_id) DO UPDATE SET
        created_at = excluded.created_at, status = excluded.status, species = excluded.species,
        reported_head = excluded.reported_head, reported_weight = excluded.reported_weight,
        inspected_head = excluded.inspected_head, inspected_weight = excluded.inspected_weight,
        received_head = excluded.received_head, received_weight = excluded.received_weight,
        collection_seconds = excluded.collection_seconds, county_id = excluded.county_id, region_id = excluded.region_id,
        is_epidemic_suspected = excluded.is_epidemic_suspected, needs_review = excluded.needs_review,
        plant_id = excluded.plant_id
    WHERE stored IS DISTINCT FROM excluded;
END $$;

DROP TRIGGER summarize_update ON cases;
CREATE TRIGGER summarize_update
    AFTER UPDATE OF created_at, status, species, reported_head, estimated_weight_kg, source_call_at, county_id, region_id,
                    is_epidemic_suspected, plant_id
    ON cases FOR EACH ROW EXECUTE FUNCTION summarize_updated_row();
CREATE TRIGGER summarize_insert AFTER INSERT ON anomalies REFERENCING NEW TABLE AS inserted_rows
    EXECUTE FUNCTION summarize_inserted_rows();
CREATE TRIGGER summarize_update AFTER UPDATE OF resolved_at ON anomalies FOR EACH ROW EXECUTE FUNCTION summarize_updated_row();
