-- A format whose one verb is the condition that search_text contains the query.
WITH containing AS (
    SELECT id, level, search_text FROM regions WHERE county_id = ANY(@county_ids::text[]) AND %s
), started AS (
    -- The query goes on after one of these regions' spellings.
    SELECT id, parent_id, level, spellings FROM regions WHERE county_id = ANY(@county_ids::text[]) AND spellings && @query_prefixes::text[]
), pairs AS (
    SELECT village.id AS village_id, village.spellings AS first_spellings, township.spellings AS second_spellings
    FROM started village LEFT JOIN regions township ON township.id = village.parent_id AND township.level = 'township'
    WHERE village.level = 'village'
    UNION ALL
    SELECT village.id, township.spellings, village.spellings
    FROM started township JOIN regions village ON village.parent_id = township.id WHERE township.level = 'township')
SELECT ARRAY(
    SELECT id::text FROM containing WHERE level = 'village'
    UNION
    -- A township has many cases, so only the start of its name counts.
    SELECT village.id FROM containing township JOIN regions village ON village.parent_id = township.id
    WHERE township.level = 'township' AND strpos(township.search_text, E'\n' || @query::text) > 0
    UNION
    SELECT village_id FROM pairs WHERE EXISTS (
        SELECT FROM unnest(first_spellings) first_spelling, unnest(second_spellings || ''::text) second_spelling
        WHERE starts_with(first_spelling || second_spelling, @query::text)))
