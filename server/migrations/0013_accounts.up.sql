-- Sign-in limits by source, phone numbers with an extension, and the spellings of a region.

-- source is an address, a known device or a session, or '' for the count of all the addresses of a username.
ALTER TABLE password_attempts ADD source text NOT NULL DEFAULT '', DROP CONSTRAINT password_attempts_pkey, ADD PRIMARY KEY (username, source);

-- The phones on which a user has signed in. A phone that several users share has one token.
CREATE TABLE known_devices (
    token_hash   bytea NOT NULL,
    user_id      key_text NOT NULL REFERENCES users ON DELETE CASCADE,
    signed_in_at timestamptz NOT NULL,
    PRIMARY KEY (token_hash, user_id)
);
CREATE INDEX known_devices_by_user ON known_devices (user_id);

-- A hotline has as few as 3 digits, and an extension follows a comma. Every stored number passes, so none is checked.
ALTER DOMAIN phone_number DROP CONSTRAINT phone_number_check;
ALTER DOMAIN phone_number ADD CONSTRAINT phone_number_check CHECK (VALUE ~ '^[0-9]{3,12}(,[0-9]{1,6})?$') NOT VALID;

-- The digits that a number has with and without its area code and its extension.
CREATE FUNCTION get_phone_suffix(phone text) RETURNS text IMMUTABLE PARALLEL SAFE RETURN right(split_part(phone, ',', 1), 7);
DROP INDEX users_by_phone;
CREATE INDEX users_by_phone_suffix ON users (get_phone_suffix(phone));

-- The functions below compute stored columns, so they cannot be definitions. src/domain/regionNames.ts has the same
-- rules, and testdata/rule_examples.json holds both to them.
ALTER TABLE regions DROP search_text;

-- The same as search.NormalizeText. PostgreSQL has no Unicode categories, so the dashes and invisible characters are listed.
CREATE OR REPLACE FUNCTION compact_name(name text) RETURNS text IMMUTABLE PARALLEL SAFE
    RETURN translate(
        regexp_replace(lower(normalize(name, NFKC)),
                       '[\s\u00AD\u034F\u061C\u180E\u200B-\u2015\u2028-\u202E\u2060-\u206F\u2212\uFE00-\uFE0F\uFEFF-]', '', 'g'),
        'ü''’·•.()', 'v');

-- The statistics bureau lists the committee that governs a place. People name the place.
CREATE FUNCTION shorten_region_name(name text) RETURNS text IMMUTABLE PARALLEL SAFE
    RETURN regexp_replace(regexp_replace(regexp_replace(name,
        '村?村民?委员?会$', '村'), '(社区居?|居)民?委员?会$', '社区'), '街道办事处$', '街道');

CREATE FUNCTION get_pinyin_initials(pinyin_name text) RETURNS text IMMUTABLE PARALLEL SAFE
    RETURN (SELECT string_agg(left(syllable[1], 1), '')
            FROM regexp_matches(translate(lower(pinyin_name), 'ü', 'v'),
                                '[b-df-hj-np-tw-z]*[aeiouv]+(?:(?:ng|n|r)(?![aeiouv]))?', 'g') syllable);

-- Every whole way to type a region's name. Its pinyin_name leaves out the suffix of its level.
CREATE FUNCTION list_region_spellings(level region_level, name text, pinyin_name text) RETURNS text[] IMMUTABLE PARALLEL SAFE
LANGUAGE plpgsql AS $$
DECLARE
    short_name text := compact_name(shorten_region_name(name));
    suffix text := coalesce(substring(short_name FROM '(?:村|社区|镇|乡|街道)$'), '');
    suffix_pinyin text := '{"村": "cun", "社区": "shequ", "镇": "zhen", "乡": "xiang", "街道": "jiedao"}'::jsonb ->> suffix;
    english_suffix text := CASE WHEN level = 'township' THEN 'township' WHEN suffix = '社区' THEN 'community' ELSE 'village' END;
    pinyin text := compact_name(pinyin_name);
    initials text := get_pinyin_initials(pinyin_name);
BEGIN
    RETURN array_remove(array_remove(ARRAY[
        short_name, left(short_name, length(short_name) - length(suffix)), nullif(compact_name(name), short_name),
        pinyin, pinyin || suffix_pinyin, pinyin || english_suffix, initials, initials || get_pinyin_initials(suffix_pinyin)], NULL), '');
END $$;

-- The texts in which any part is found, each after a line break.
CREATE FUNCTION build_region_search_text(name text, pinyin_name text) RETURNS text IMMUTABLE PARALLEL SAFE LANGUAGE plpgsql AS $$
DECLARE
    short_name text := compact_name(shorten_region_name(name));
BEGIN
    RETURN concat_ws(E'\n', '', short_name, split_characters(short_name), compact_name(pinyin_name), get_pinyin_initials(pinyin_name));
END $$;

ALTER TABLE regions
    ADD short_name text GENERATED ALWAYS AS (shorten_region_name(name)) STORED,
    ADD search_text text GENERATED ALWAYS AS (build_region_search_text(name, pinyin_name)) STORED,
    ADD spellings text[] GENERATED ALWAYS AS (list_region_spellings(level, name, pinyin_name)) STORED;
CREATE INDEX regions_by_text ON regions USING gin (search_text gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX regions_by_spelling ON regions USING gin (spellings) WITH (fastupdate = off);

-- A case is its collector's, and its creator's until it has one.
CREATE INDEX cases_newest_by_owner ON cases (coalesce(collector_id, created_by), created_at, id);
CREATE INDEX receipts_by_time ON receipts (disposed_at);

INSERT INTO stale_tables VALUES ('case_summaries');
ANALYZE regions, cases;
