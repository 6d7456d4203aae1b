-- The rules that the database keeps on anomalies.

-- A county's newest anomalies come from one index. A case stays in the county of its number.
CREATE FUNCTION derive_anomaly_county() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.county_id := (SELECT county_id FROM cases WHERE id = NEW.case_id);
    RETURN NEW;
END $$;
CREATE TRIGGER derive_county BEFORE INSERT ON anomalies FOR EACH ROW EXECUTE FUNCTION derive_anomaly_county();

CREATE TRIGGER keep_notes BEFORE UPDATE ON anomalies FOR EACH ROW
    WHEN (OLD.resolved_at IS NOT NULL OR (OLD.note, OLD.flagged_by) IS DISTINCT FROM (NEW.note, NEW.flagged_by))
    EXECUTE FUNCTION refuse_trace_change();
