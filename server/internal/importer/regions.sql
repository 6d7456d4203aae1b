-- Stores changed_regions one level at a time, so that each parent exists before its children.
UPDATE regions SET name = c.name, pinyin_name = c.pinyin_name, lat = c.lat::float8, lng = c.lng::float8,
                   active = c.active::boolean, successor_id = NULL
FROM changed_regions c JOIN current_regions stored USING (code) WHERE regions.id = stored.id;

CREATE TEMPORARY TABLE moves (id text, parent_id text, successor_id text) ON COMMIT DROP;

DO $$
DECLARE
    current_level region_level;
BEGIN
    FOREACH current_level IN ARRAY enum_range(NULL::region_level) LOOP
        ANALYZE regions (id, level);
        -- A region moves if its row names another parent, or if its parent has just moved.
        TRUNCATE moves;
        INSERT INTO moves
        SELECT r.id, parent.id, r.code || '-' || (SELECT count(*) + 1 FROM regions WHERE code = r.code)
        FROM regions r JOIN regions stored_parent ON stored_parent.id = r.parent_id LEFT JOIN changed_regions c ON c.code = r.code
        JOIN current_regions parent ON parent.code = coalesce(c.parent_code, stored_parent.code)
        WHERE r.level = current_level AND r.active AND parent.id <> r.parent_id;

        UPDATE regions SET active = false FROM moves WHERE regions.id = moves.id;
        INSERT INTO regions (id, parent_id, level, code, name, pinyin_name, lat, lng)
        SELECT moves.successor_id, moves.parent_id, level, code, name, pinyin_name, lat, lng FROM moves JOIN regions ON regions.id = moves.id;
        UPDATE regions SET successor_id = moves.successor_id FROM moves WHERE regions.id = moves.id;

        INSERT INTO regions (id, parent_id, level, code, name, pinyin_name, lat, lng, active)
        SELECT c.code, parent.id, current_level, c.code, c.name, c.pinyin_name, c.lat::float8, c.lng::float8, c.active::boolean
        FROM changed_regions c LEFT JOIN current_regions parent ON parent.code = c.parent_code
        WHERE c.level = current_level::text AND NOT EXISTS (SELECT FROM regions WHERE code = c.code);
    END LOOP;
END $$;
ANALYZE regions;

UPDATE regions SET successor_id = successor.id
FROM changed_regions c JOIN current_regions stored USING (code) JOIN current_regions successor ON successor.code = c.successor_code
WHERE regions.id = stored.id;

-- A farm follows its village through each move and merge. Its cases stay where they were counted.
UPDATE farms SET region_id = successor.id, county_id = successor.county_id, version = version + 1
FROM regions retired, get_final_successor(retired.successor_id) successor
WHERE retired.successor_id IS NOT NULL AND farms.region_id = retired.id;
