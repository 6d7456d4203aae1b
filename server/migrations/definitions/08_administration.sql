-- Rules on what the administrator stores.

-- A unique index would refuse the repeats that an earlier release stored.
CREATE FUNCTION refuse_repeated_plate() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    stored_plate text := (SELECT plate FROM vehicles WHERE compact_plate(plate) = compact_plate(NEW.plate) AND id <> NEW.id LIMIT 1);
BEGIN
    IF stored_plate IS NOT NULL AND compact_plate(NEW.plate) IS DISTINCT FROM compact_plate(OLD.plate) THEN
        RAISE unique_violation USING MESSAGE = format('vehicle %s: plate is already stored as %s', NEW.plate, stored_plate);
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER refuse_repeated_plate AFTER INSERT OR UPDATE OF plate ON vehicles FOR EACH ROW EXECUTE FUNCTION refuse_repeated_plate();

-- One region for each code: all but those that have moved and kept their code.
CREATE VIEW current_regions AS
SELECT * FROM regions r WHERE NOT EXISTS (SELECT FROM regions successor WHERE successor.id = r.successor_id AND successor.code = r.code);

-- The region that a chain of moves and merges ends in, which for an active region is itself.
CREATE FUNCTION get_final_successor(region_id text) RETURNS regions STABLE LANGUAGE plpgsql AS $$
BEGIN
    RETURN (
        WITH RECURSIVE chain AS (
            SELECT id, successor_id FROM regions WHERE id = region_id
            UNION SELECT next.id, next.successor_id FROM chain JOIN regions next ON next.id = chain.successor_id)
        SELECT regions FROM regions WHERE id = (SELECT id FROM chain WHERE successor_id IS NULL));
END $$;

-- The village of a report's farm. A phone that was offline can still report a village that has been merged.
CREATE FUNCTION get_farm_village(village_id text) RETURNS text STABLE LANGUAGE plpgsql AS $$
BEGIN
    RETURN coalesce((
        SELECT successor.id FROM regions reported, get_final_successor(reported.successor_id) successor
        WHERE reported.id = village_id AND reported.successor_id IS NOT NULL AND successor.county_id = reported.county_id), village_id);
END $$;
