-- The parts that the API's documents share.

-- A user in the shape of the API's Person.
CREATE VIEW people AS SELECT id, json_build_object('id', id, 'name', name) AS person FROM users;

-- A region in the shape of the API's RegionName.
CREATE VIEW region_names AS
SELECT id, parent_id, level, json_build_object('id', id, 'name', name, 'pinyinName', pinyin_name) AS region_name FROM regions;

-- The API's SentAt, or NULL. A phone's zone can move a time outside the years that RFC 3339 can write in UTC.
CREATE FUNCTION format_sent_at(sent_at timestamptz, at timestamptz) RETURNS json STABLE
    RETURN CASE WHEN sent_at <> at THEN to_json(least(greatest(sent_at, '0001-01-01Z'), '9999-12-31Z')) END;

-- The API's ReceivedAt, or NULL.
CREATE FUNCTION format_received_at(received_at timestamptz, at timestamptz) RETURNS json STABLE
    RETURN CASE WHEN received_at - at > interval '1 hour' THEN to_json(received_at) END;

-- A region's name as the app shows it in a language, 'en' or 'zh'.
CREATE FUNCTION format_region_name(region regions, language text) RETURNS text IMMUTABLE
    RETURN coalesce(CASE WHEN language = 'en' THEN region.pinyin_name::text END, region.short_name);
