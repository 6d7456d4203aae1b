-- The parts that the API's documents share.

-- A user in the shape of the API's Person.
CREATE VIEW people AS SELECT id, json_build_object('id', id, 'name', name) AS person FROM users;

-- A region in the shape of the API's RegionName.
CREATE VIEW region_names AS
SELECT id, parent_id, level, json_build_object('id', id, 'name', name, 'pinyinName', pinyin_name) AS region_name FROM regions;

-- Joins two objects that are not empty and share no key, since json_build_object takes at most 50 fields.
-- jsonb has an operator for this, but would sort and copy each of a case's thousands of tags.
CREATE FUNCTION merge_objects(first json, second json) RETURNS json IMMUTABLE
    RETURN (left(first::text, -1) || ',' || substr(second::text, 2))::json;

-- The API's SentAt, or NULL. A phone's zone can move a time outside the years that RFC 3339 can write in UTC.
CREATE FUNCTION format_sent_at(sent_at timestamptz, at timestamptz) RETURNS json STABLE
    RETURN CASE WHEN sent_at <> at THEN to_json(least(greatest(sent_at, '0001-01-01Z'), '9999-12-31Z')) END;

-- The API's ReceivedAt, or NULL.
CREATE FUNCTION format_received_at(received_at timestamptz, at timestamptz) RETURNS json STABLE
    RETURN CASE WHEN received_at - at > interval '1 hour' THEN to_json(received_at) END;

-- A region's name as the app shows it in a language, 'en' or 'zh'.
CREATE FUNCTION format_region_name(region regions, language text) RETURNS text IMMUTABLE
    RETURN coalesce(CASE WHEN language = 'en' THEN region.pinyin_name::text END, region.short_name);

-- A size class in the shape of the API's SizeClass.
CREATE VIEW size_class_documents AS
SELECT *, json_build_object('id', id, 'name', name, 'englishName', english_name, 'species', species,
                            'minWeightKg', min_weight_kg, 'maxWeightKg', max_weight_kg) AS document
FROM size_classes;

-- Each case with its inspection's figures. A load_ column has the inspected value, or the reported one until there is an inspection.
CREATE VIEW case_loads AS
SELECT c.*, i.head AS inspected_head, i.weight_kg AS inspected_weight_kg, i.size_class_id, i.groups,
       coalesce(i.species, c.species) AS load_species, coalesce(i.head, c.reported_head) AS load_head,
       coalesce(i.source_call_phone, c.source_call_phone) AS load_call_phone, coalesce(i.source_call_at, c.source_call_at) AS load_call_at,
       c.is_epidemic_suspected OR i.is_epidemic_suspected IS TRUE AS is_load_suspected
FROM cases c LEFT JOIN inspections i ON i.case_id = c.id AND NOT i.is_late;
