-- Stamps each record with the write count of its case, which the write raised when it locked the case.
CREATE FUNCTION stamp_case_write_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.case_write_count := coalesce((SELECT write_count FROM cases WHERE id = NEW.case_id), 0);
    RETURN NEW;
END $$;

DO $$
DECLARE
    table_name text;
BEGIN
    FOREACH table_name IN ARRAY ARRAY['case_events', 'ear_tags', 'photos', 'disinfections', 'revisions', 'anomalies'] LOOP
        EXECUTE format('CREATE TRIGGER stamp_insert BEFORE INSERT ON %I FOR EACH ROW
                        EXECUTE FUNCTION stamp_case_write_count()', table_name);
        -- A phone never sees is_reserved, which a cancellation changes on every tag.
        EXECUTE format('CREATE TRIGGER stamp_update BEFORE UPDATE ON %I FOR EACH ROW
                        WHEN (to_jsonb(OLD) - %2$L <> to_jsonb(NEW) - %2$L)
                        EXECUTE FUNCTION stamp_case_write_count()', table_name, 'is_reserved');
    END LOOP;
END $$;
