-- Report summaries, the supervisors' notes on anomalies, and the indexes of the trace search.

-- One narrow row per case. Weights are whole hundredths of a kilogram, because integers add up exactly and
-- faster than numeric. A quantity is NULL until it is recorded, and for a cancelled case.
CREATE TABLE case_summaries (
    case_id            uuid PRIMARY KEY,
    created_at         timestamptz NOT NULL,
    status             case_status NOT NULL,
    species            species NOT NULL,
    reported_head      integer,
    reported_weight    integer,
    inspected_head     integer,
    inspected_weight   integer,
    received_head      integer,
    received_weight    integer,
    collection_seconds integer,
    county_id          text NOT NULL,
    region_id          text NOT NULL
) WITH (fillfactor = 90);
CREATE INDEX case_summaries_by_time ON case_summaries (created_at);
CREATE INDEX case_summaries_by_county ON case_summaries (county_id, created_at);

-- What case_summaries must hold.
CREATE VIEW computed_case_summaries AS
SELECT c.id AS case_id, c.created_at, c.status, coalesce(i.species, c.species) AS species,
       CASE WHEN is_counted THEN c.reported_head::integer END AS reported_head,
       CASE WHEN is_counted THEN (c.estimated_weight_kg * 100)::integer END AS reported_weight,
       CASE WHEN is_counted THEN i.head::integer END AS inspected_head,
       CASE WHEN is_counted THEN (i.weight_kg * 100)::integer END AS inspected_weight,
       r.received_head::integer AS received_head, (r.received_weight_kg * 100)::integer AS received_weight,
       -- A slow phone can date the collection before the call.
       (SELECT greatest(extract(epoch FROM at - c.source_call_at), 0)::integer FROM case_events
        WHERE case_id = c.id AND to_status = 'collected' ORDER BY id LIMIT 1) AS collection_seconds,
       c.county_id::text AS county_id, c.region_id::text AS region_id
FROM cases c
CROSS JOIN LATERAL (SELECT c.status <> 'cancelled' AS is_counted) counting
LEFT JOIN inspections i ON i.case_id = c.id AND NOT i.is_late
LEFT JOIN receipts r ON r.case_id = c.id;

INSERT INTO case_summaries SELECT * FROM computed_case_summaries ORDER BY created_at;

-- Triggers call this inside the write's transaction, which holds the case's lock.
-- Rows are inserted in time order, so that a range of days is a range of pages.
CREATE FUNCTION refresh_case_summaries(case_ids uuid[]) RETURNS void LANGUAGE plpgsql STRICT AS $$
BEGIN
    INSERT INTO case_summaries AS stored
    SELECT * FROM computed_case_summaries WHERE case_id = ANY(case_ids) ORDER BY created_at
    ON CONFLICT (case_id) DO UPDATE SET
        created_at = excluded.created_at, status = excluded.status, species = excluded.species,
        reported_head = excluded.reported_head, reported_weight = excluded.reported_weight,
        inspected_head = excluded.inspected_head, inspected_weight = excluded.inspected_weight,
        received_head = excluded.received_head, received_weight = excluded.received_weight,
        collection_seconds = excluded.collection_seconds, county_id = excluded.county_id, region_id = excluded.region_id
    WHERE stored IS DISTINCT FROM excluded;
END $$;

-- Inserts are summarised once per statement, which keeps a bulk load quick.
CREATE FUNCTION summarize_inserted_rows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_TABLE_NAME = 'cases' THEN
        PERFORM refresh_case_summaries(array_agg(id)) FROM inserted_rows;
    ELSIF TG_TABLE_NAME = 'case_events' THEN
        PERFORM refresh_case_summaries(array_agg(case_id)) FROM inserted_rows WHERE to_status = 'collected';
    ELSE
        PERFORM refresh_case_summaries(array_agg(case_id)) FROM inserted_rows;
    END IF;
    RETURN NULL;
END $$;

DO $$
DECLARE
    table_name text;
BEGIN
    FOREACH table_name IN ARRAY ARRAY['cases', 'case_events', 'inspections', 'receipts'] LOOP
        EXECUTE format('CREATE TRIGGER summarize_insert AFTER INSERT ON %I REFERENCING NEW TABLE AS inserted_rows
                        EXECUTE FUNCTION summarize_inserted_rows()', table_name);
    END LOOP;
END $$;

CREATE FUNCTION summarize_updated_row() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_TABLE_NAME = 'cases' THEN
        PERFORM refresh_case_summaries(ARRAY[NEW.id]);
    ELSE
        PERFORM refresh_case_summaries(ARRAY[NEW.case_id]);
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER summarize_update
    AFTER UPDATE OF created_at, status, species, reported_head, estimated_weight_kg, source_call_at, county_id, region_id
    ON cases FOR EACH ROW EXECUTE FUNCTION summarize_updated_row();
CREATE TRIGGER summarize_update AFTER UPDATE ON inspections FOR EACH ROW EXECUTE FUNCTION summarize_updated_row();

ALTER TABLE anomalies
    DROP CONSTRAINT anomalies_type_check,
    ADD CHECK (type IN ('weight_gap', 'tag_duplicate', 'head_gap', 'route_gap', 'late_delivery', 'manual_flag')),
    ADD note nonblank_text,
    ADD flagged_by key_text REFERENCES users,
    ADD resolution_note nonblank_text,
    ADD resolved_by key_text REFERENCES users,
    ADD CONSTRAINT only_flag_has_note_and_author CHECK (num_nonnulls(note, flagged_by) = CASE type WHEN 'manual_flag' THEN 2 ELSE 0 END),
    ADD CONSTRAINT manual_resolution_has_note_author_and_time
        CHECK ((resolution_note IS NULL) = (resolved_by IS NULL) AND (resolved_by IS NULL OR resolved_at IS NOT NULL));
CREATE INDEX anomalies_newest ON anomalies (created_at, id);
CREATE TRIGGER keep_notes BEFORE UPDATE ON anomalies FOR EACH ROW
    WHEN (OLD.resolved_at IS NOT NULL OR (OLD.note, OLD.flagged_by) IS DISTINCT FROM (NEW.note, NEW.flagged_by))
    EXECUTE FUNCTION refuse_trace_change();

-- The last characters of a tag are a prefix of its reverse.
CREATE INDEX ear_tags_by_suffix ON ear_tags ((reverse(tag_no) COLLATE "C"));
CREATE INDEX cases_by_number_digits ON cases (replace(case_no, '-', ''));

CREATE INDEX regions_by_parent ON regions (parent_id);
