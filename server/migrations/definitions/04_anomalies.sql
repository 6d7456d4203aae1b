-- The rules that the database keeps on anomalies.

-- A county's or a period's anomalies come from one index. A case keeps the county and the day of its number.
CREATE FUNCTION copy_case_columns() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT county_id, created_at INTO NEW.county_id, NEW.case_created_at FROM cases WHERE id = NEW.case_id;
    RETURN NEW;
END $$;
CREATE TRIGGER copy_case_columns BEFORE INSERT ON anomalies FOR EACH ROW EXECUTE FUNCTION copy_case_columns();

CREATE TRIGGER keep_notes BEFORE UPDATE ON anomalies FOR EACH ROW
    WHEN (OLD.resolved_at IS NOT NULL OR
          (OLD.note, OLD.flagged_by, OLD.flag_level) IS DISTINCT FROM (NEW.note, NEW.flagged_by, NEW.flag_level))
    EXECUTE FUNCTION refuse_trace_change();
