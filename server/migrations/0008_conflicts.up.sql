-- What keeps field work through reassignments, cancellations and restores.

-- These now stand in the directory "definitions". CASCADE drops the triggers of the functions.
DROP VIEW people, region_names, computed_case_summaries, computed_closed_case_counts, case_counts;
DROP FUNCTION refresh_case_summaries, summarize_inserted_rows, summarize_updated_row, count_closed_case, derive_anomaly_county CASCADE;
DROP TRIGGER keep_notes ON anomalies;

-- A migration lists a derived table here. Once the definitions are applied, rebuild_<table_name>() runs.
CREATE TABLE stale_tables (table_name text NOT NULL);

-- The one row is 0, or the time at which the last restore was finished, in Unix milliseconds.
CREATE TABLE database_epoch (epoch bigint NOT NULL);
CREATE UNIQUE INDEX database_has_one_epoch ON database_epoch ((true));
INSERT INTO database_epoch VALUES (0);

-- NULL for a key from before this column, which matches any body.
ALTER TABLE idempotency_keys ADD body_hash bytea;

ALTER TABLE cases ADD source_call_sent_at timestamptz, ADD acceptance_sent_at timestamptz;
-- A late correction is a copy of its record, and corrected_id names the first record of that line.
ALTER TABLE inspections ADD source_call_sent_at timestamptz, ADD corrected_id uuid REFERENCES inspections;
ALTER TABLE disinfections ADD corrected_id uuid REFERENCES disinfections;
ALTER TABLE revisions ADD is_late boolean NOT NULL DEFAULT false;
-- The vehicle under which the collector's phone recorded its track at this move.
ALTER TABLE case_events ADD seen_vehicle_id key_text REFERENCES vehicles;

-- An edit of the time left sent_at as it was, which would now read as a time that the server replaced.
UPDATE disinfections SET sent_at = at
WHERE id IN (SELECT record_id FROM revisions WHERE record_type = 'disinfection' AND new_values ? 'at');

ALTER TABLE anomalies
    DROP CONSTRAINT anomalies_type_check,
    ADD CHECK (type IN ('weight_gap', 'tag_duplicate', 'head_gap', 'route_gap', 'late_delivery', 'manual_flag',
                        'tag_mismatch', 'edited_after_collection', 'cancelled_after_inspection', 'photo_reuse',
                        'mock_location', 'implausible_weight', 'duplicate_collection'));

DROP INDEX case_has_one_follow_up, late_inspections_by_case;
CREATE INDEX inspections_by_case ON inspections (case_id);
CREATE INDEX follow_ups_by_original ON cases (original_case_id) WHERE original_case_id IS NOT NULL;

-- The evidence that counted when a collector last lost a case, each row as that collector last had it.
CREATE TABLE evidence_snapshots (
    case_id      uuid NOT NULL REFERENCES cases,
    collector_id key_text NOT NULL REFERENCES users,
    record_id    uuid NOT NULL,
    fields       jsonb NOT NULL,
    PRIMARY KEY (case_id, collector_id, record_id)
);

-- The evidence of an original case that a follow-up case has taken over.
CREATE TABLE taken_evidence (
    record_id    uuid NOT NULL,
    follow_up_id uuid NOT NULL REFERENCES cases,
    PRIMARY KEY (record_id, follow_up_id)
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON taken_evidence EXECUTE FUNCTION refuse_trace_change();

-- Until now is_late never changed, so the times of receipt and the revisions give both tables for the stored cases.
CREATE FUNCTION pg_temp.list_evidence(owner_id uuid)
    RETURNS TABLE (id uuid, by_user_id text, is_late boolean, received_at timestamptz, fields jsonb) LANGUAGE sql STABLE AS $$
    SELECT id, by_user_id, is_late, received_at, to_jsonb(r) FROM inspections r WHERE case_id = owner_id
    UNION ALL SELECT id, by_user_id, is_late, received_at, to_jsonb(r) FROM ear_tags r WHERE case_id = owner_id
    UNION ALL SELECT id, by_user_id, is_late, received_at, to_jsonb(r) FROM photos r WHERE case_id = owner_id
    UNION ALL SELECT id, by_user_id, is_late, received_at, to_jsonb(r) FROM disinfections r WHERE case_id = owner_id
$$;

WITH losses AS (
    SELECT loss.case_id, assignment.collector_id, max(loss.received_at) AS lost_at
    FROM case_events loss,
    LATERAL (SELECT collector_id FROM case_events WHERE case_id = loss.case_id AND id < loss.id AND collector_id IS NOT NULL
             ORDER BY id DESC LIMIT 1) assignment
    WHERE (loss.to_status = 'cancelled' OR loss.from_status = loss.to_status)
      AND loss.collector_id IS DISTINCT FROM assignment.collector_id
    GROUP BY 1, 2)
INSERT INTO evidence_snapshots
SELECT case_id, collector_id, e.id, e.fields || coalesce((
    -- Undoes the later revisions of other users. Of two values for a column the last one stays, which is the oldest.
    SELECT jsonb_object_agg(lower(regexp_replace(key, '([A-Z])', '_\1', 'g')), value ORDER BY r.id DESC)
    FROM revisions r, jsonb_each(previous_values)
    WHERE r.case_id = losses.case_id AND record_id = e.id AND at > lost_at AND r.by_user_id <> collector_id), '{}')
FROM losses, pg_temp.list_evidence(case_id) e
WHERE NOT e.is_late AND e.received_at <= lost_at;

INSERT INTO taken_evidence
SELECT e.id, follow_up.id
FROM cases follow_up
JOIN case_events creation ON creation.case_id = follow_up.id AND creation.to_status = 'new',
pg_temp.list_evidence(follow_up.original_case_id) e
WHERE follow_up.original_case_id IS NOT NULL
  AND (NOT e.is_late OR e.by_user_id = follow_up.created_by) AND e.received_at <= creation.received_at;

DROP FUNCTION pg_temp.list_evidence;
