-- Regions that are retired, merged or moved, the spellings of a plate, and first passwords.

-- The same rule as before. PostgreSQL matches a bounded repetition many times more slowly, and a row has several keys.
ALTER DOMAIN key_text DROP CONSTRAINT key_text_check;
ALTER DOMAIN key_text ADD CONSTRAINT key_text_check CHECK (VALUE ~ '^[A-Za-z0-9_.:-]+$' AND length(VALUE) <= 64) NOT VALID;

-- A region's ancestry is part of its cases' history. So a region that moves is retired, and its successor is a new row,
-- which can have the same code. The successor of a merged region is the one that absorbed it.
ALTER TABLE regions
    ADD active boolean NOT NULL DEFAULT true,
    ADD successor_id key_text REFERENCES regions,
    ADD CONSTRAINT only_retired_region_has_a_successor CHECK (successor_id IS NULL OR (NOT active AND successor_id <> id)),
    DROP CONSTRAINT regions_code_key;
CREATE UNIQUE INDEX active_region_code_is_unique ON regions (code) WHERE active;
CREATE INDEX regions_by_code ON regions (code);

-- The same as compactPlate in the package importer.
CREATE FUNCTION compact_plate(plate text) RETURNS text IMMUTABLE
    RETURN regexp_replace(upper(normalize(plate, NFKC)), '[^A-Z0-9\u4E00-\u9FFF]', '', 'g');
CREATE INDEX vehicles_by_plate ON vehicles (compact_plate(plate));

ALTER TABLE users ADD must_change_password boolean NOT NULL DEFAULT false;
