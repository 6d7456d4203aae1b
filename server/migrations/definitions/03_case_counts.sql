-- Keeps closed_case_counts. Closed cases are nearly all cases, so they are counted as they close.

-- What closed_case_counts must hold.
CREATE VIEW computed_closed_case_counts AS
SELECT county_id::text, coalesce(plant_id::text, '') AS plant_id, status, count(*) AS case_count
FROM cases WHERE status IN ('disposed', 'cancelled') GROUP BY 1, 2, 3;

CREATE FUNCTION rebuild_closed_case_counts() RETURNS void LANGUAGE sql AS $$
    TRUNCATE closed_case_counts;
    INSERT INTO closed_case_counts TABLE computed_closed_case_counts;
$$;

CREATE FUNCTION count_closed_case() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.status IN ('disposed', 'cancelled') THEN
        UPDATE closed_case_counts SET case_count = case_count - 1
        WHERE (county_id, plant_id, status) = (OLD.county_id, coalesce(OLD.plant_id::text, ''), OLD.status);
    END IF;
    IF NEW.status IN ('disposed', 'cancelled') THEN
        INSERT INTO closed_case_counts AS stored VALUES (NEW.county_id, coalesce(NEW.plant_id::text, ''), NEW.status, 1)
        ON CONFLICT (county_id, plant_id, status) DO UPDATE SET case_count = stored.case_count + 1;
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER count_closed AFTER INSERT OR UPDATE OF county_id, plant_id, status ON cases
    FOR EACH ROW EXECUTE FUNCTION count_closed_case();

-- The sum of case_count is the number of cases.
CREATE VIEW case_counts AS
SELECT * FROM closed_case_counts WHERE case_count > 0
UNION ALL
SELECT county_id::text, plant_id::text, status, 1::bigint FROM cases WHERE status < 'disposed';
