-- A phone names the write count of its copy of a case, and gets only what was written after it.
-- Existing rows keep 0: a copy from before this migration has a lower schema version, and is fetched whole.
ALTER TABLE cases ADD details_write_count integer NOT NULL DEFAULT 0;

DO $$
DECLARE
    table_name text;
BEGIN
    FOREACH table_name IN ARRAY ARRAY['case_events', 'ear_tags', 'photos', 'disinfections', 'revisions', 'anomalies'] LOOP
        EXECUTE format('ALTER TABLE %I ADD case_write_count integer NOT NULL DEFAULT 0', table_name);
    END LOOP;
END $$;

DROP INDEX ear_tags_by_case;
CREATE INDEX ear_tags_by_case ON ear_tags (case_id, case_write_count);
