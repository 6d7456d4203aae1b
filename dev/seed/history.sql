-- Ninety days of closed cases in every county. The temporary table sample_photos (kind, remote_key) names stored files.
SELECT setseed(0.42);

CREATE TEMPORARY TABLE county_staff ON COMMIT DROP AS
SELECT county.id AS county_id, county.code, plant_id,
       coalesce(county.lat, city.lat + (random() - 0.5) * 0.5) AS lat,
       coalesce(county.lng, city.lng + (random() - 0.5) * 0.5) AS lng,
       ARRAY(SELECT id::text FROM regions WHERE path @> ARRAY[county.id::text] AND level = 'village' ORDER BY id) AS village_ids,
       ARRAY(SELECT id::text FROM users
             WHERE region_id = county.id AND role = 'collector' AND active AND id <> 'collector2' ORDER BY id) AS collector_ids,
       (SELECT min(id) FROM users WHERE region_id = county.id AND role = 'dispatcher') AS dispatcher_id,
       (SELECT min(id) FROM users WHERE users.plant_id = plant_counties.plant_id) AS operator_id
FROM regions county
JOIN regions city ON city.id = county.parent_id
JOIN plant_counties ON plant_counties.county_id = county.id
WHERE county.level = 'county' ORDER BY county.id;

CREATE FUNCTION pg_temp.pick_random(options text[]) RETURNS text LANGUAGE sql VOLATILE
    RETURN options[1 + floor(random() * cardinality(options))];

CREATE TEMPORARY TABLE history ON COMMIT DROP AS
WITH slots AS (
    SELECT county_staff.*, (now() AT TIME ZONE 'Asia/Shanghai')::date - days_ago AS business_date, slot,
           random() AS chance, random() AS outcome, random() AS size,
           pg_temp.pick_random('{pig,pig,pig,pig,pig,pig,cattle,sheep,poultry,other}')::species AS species,
           pg_temp.pick_random(village_ids) AS village_id, pg_temp.pick_random(collector_ids) AS collector_id
    FROM county_staff, generate_series(1, 90) AS days_ago, generate_series(1, 6) AS slot
), calls AS (
    SELECT *, row_number() OVER (PARTITION BY county_id, business_date ORDER BY slot) AS sequence,
           row_number() OVER (ORDER BY business_date, county_id, slot) AS serial,
           1 + floor(size * CASE species WHEN 'poultry' THEN 150 WHEN 'cattle' THEN 1.3 ELSE 4 END)::integer AS head
    FROM slots WHERE chance < CASE county_id WHEN '421182' THEN 0.6 ELSE 0.15 END
    -- Wuxue's last days were made through the API, with their tracks.
    AND (county_id, business_date) NOT IN (SELECT county_id, business_date FROM case_number_counters)
)
SELECT gen_random_uuid() AS id, county_id, village_id, species, head, outcome, serial, sequence, business_date, code,
       dispatcher_id, collector_id, operator_id, plant_id,
       outcome < 0.03 AS is_cancelled,
       (business_date + interval '6 hours' + (slot + random()) * interval '80 minutes') AT TIME ZONE 'Asia/Shanghai' AS called_at,
       coalesce(township.lat, calls.lat) + (random() - 0.5) * 0.06 AS lat,
       coalesce(township.lng, calls.lng) + (random() - 0.5) * 0.06 AS lng,
       round(head * (0.7 + random() * 0.6) * CASE species WHEN 'pig' THEN 90 WHEN 'cattle' THEN 380 WHEN 'poultry' THEN 2 ELSE 35 END)
           AS weight_kg,
       '139' || (71000000 + floor(random() * 999999)) AS phone
FROM calls
JOIN LATERAL (SELECT parent.lat, parent.lng FROM regions village JOIN regions parent ON parent.id = village.parent_id
              WHERE village.id = village_id) AS township ON true;

-- Most calls repeat an earlier one of their county. A few of the first farms call often.
UPDATE history SET (village_id, lat, lng, phone) = (first_call.village_id, first_call.lat, first_call.lng, first_call.phone)
FROM (SELECT id, county_id, 1 + floor(power(serial * 0.618 % 1, 2) * count(*) OVER (PARTITION BY county_id) / 3) AS farm_number FROM history) repeat_call
JOIN (SELECT *, row_number() OVER (PARTITION BY county_id ORDER BY serial) AS farm_number FROM history) first_call USING (county_id, farm_number)
WHERE history.id = repeat_call.id;

CREATE TEMPORARY VIEW disposed_history AS SELECT * FROM history WHERE NOT is_cancelled;

INSERT INTO case_number_counters SELECT county_id, business_date, max(sequence) FROM history GROUP BY 1, 2;

INSERT INTO cases (id, case_no, county_id, region_id, lat, lng, reporter_name, reporter_phone, source_call_phone,
                   source_call_at, species, reported_head, estimated_weight_kg, status, collector_id, vehicle_id, plant_id,
                   accepted_at, cancel_reason, created_by, created_at, updated_at, version)
SELECT id, code || to_char(business_date, '-YYYYMMDD-') || lpad(sequence::text, 3, '0'), county_id, village_id, lat, lng,
       ('{Wang,Li,Zhang,Hu,Xu,Guo,Yang,Huang,Zhu,Lu}'::text[])[1 + phone::bigint % 10] || ' '
           || ('{Jianguo,Dehua,Guoqing,Xiuying,Fugui,Meilan,Yongsheng,Chunhua}'::text[])[1 + phone::bigint / 10 % 8],
       phone, phone, called_at, species, head, ceil(weight_kg / 10) * 10,
       CASE WHEN is_cancelled THEN 'cancelled' ELSE 'disposed' END::case_status,
       collector_id, 'vehicle-' || collector_id, plant_id, called_at + interval '10 minutes',
       CASE WHEN is_cancelled THEN 'Reported twice' END, dispatcher_id, called_at, called_at + interval '5 hours',
       CASE WHEN is_cancelled THEN 3 ELSE 6 END
FROM history;

INSERT INTO case_events (case_id, from_status, to_status, by_user_id, at, sent_at, received_at, lat, lng, distance_m, reason,
                         collector_id, vehicle_id)
SELECT id, from_status::case_status, to_status::case_status, by_user_id, at, at, at,
       CASE to_status WHEN 'on_site' THEN lat + 0.0004 END, CASE to_status WHEN 'on_site' THEN lng END,
       CASE to_status WHEN 'on_site' THEN 44 END, CASE to_status WHEN 'cancelled' THEN 'Reported twice' END,
       CASE to_status WHEN 'assigned' THEN collector_id END, CASE to_status WHEN 'assigned' THEN 'vehicle-' || collector_id END
FROM history, LATERAL (VALUES
    (NULL, 'new', dispatcher_id, called_at, true),
    ('new', 'assigned', dispatcher_id, called_at + interval '7 minutes', true),
    ('assigned', 'cancelled', dispatcher_id, called_at + interval '25 minutes', is_cancelled),
    ('assigned', 'on_site', collector_id, called_at + interval '55 minutes', NOT is_cancelled),
    ('on_site', 'collected', collector_id, called_at + interval '80 minutes', NOT is_cancelled),
    ('collected', 'delivered', collector_id, called_at + interval '4 hours', NOT is_cancelled),
    ('delivered', 'disposed', operator_id, called_at + interval '5 hours', NOT is_cancelled)
) AS step (from_status, to_status, by_user_id, at, applies)
WHERE applies ORDER BY at;

INSERT INTO inspections (id, case_id, species, head, weight_kg, cause, source_call_phone, source_call_at,
                         at, sent_at, received_at, lat, lng, by_user_id, size_class_id)
SELECT gen_random_uuid(), id, species, head, weight_kg, pg_temp.pick_random('{disease,disease,injury,cold,unknown}'),
       phone, called_at, at, at, at, lat, lng, collector_id,
       (SELECT s.id FROM size_classes s WHERE (s.region_id, s.species) = (county_id, disposed_history.species)
        AND numrange(min_weight_kg, max_weight_kg) @> (weight_kg / head)::numeric)
FROM disposed_history, LATERAL (SELECT called_at + interval '65 minutes' AS at) AS inspected;

INSERT INTO ear_tags (id, case_id, tag_no, method, scanned_at, sent_at, received_at, by_user_id)
SELECT gen_random_uuid(), id, CASE species WHEN 'pig' THEN '1' ELSE '2' END || code || (50000000 + serial * 10 + animal),
       'scan', at, at, at, collector_id
FROM disposed_history, generate_series(1, head) AS animal, LATERAL (SELECT called_at + (68 + animal) * interval '1 minute' AS at) AS scanned
WHERE species IN ('pig', 'cattle');

INSERT INTO photos (id, case_id, kind, remote_key, taken_at, sent_at, received_at, lat, lng, by_user_id)
SELECT gen_random_uuid(), id, kind, remote_key, at, at, at, lat, lng, collector_id
FROM disposed_history, sample_photos,
     LATERAL (SELECT called_at + CASE kind WHEN 'carcass' THEN 60 WHEN 'site' THEN 61 ELSE 76 END * interval '1 minute' AS at) AS taken;

INSERT INTO disinfections (id, case_id, place, method, agent, area_m2, photo_id, at, sent_at, received_at, by_user_id)
SELECT gen_random_uuid(), case_id, 'site', 'spray', 'Glutaraldehyde 2%', 60, photos.id, taken_at, taken_at, taken_at, by_user_id
FROM photos JOIN history ON history.id = case_id WHERE kind = 'disinfection';

-- About one load in forty arrives 16% lighter than it was inspected.
INSERT INTO receipts (id, case_id, plant_id, received_head, received_weight_kg, tag_nos, tags_matched, disposal_method,
                      disposed_at, by_user_id)
SELECT gen_random_uuid(), id, plant_id, head,
       round((weight_kg * CASE WHEN outcome > 0.975 THEN 0.84 ELSE 0.97 + random() * 0.05 END)::numeric, 1),
       tag_nos, cardinality(tag_nos), pg_temp.pick_random('{rendering,rendering,rendering,incineration}'),
       called_at + interval '5 hours', operator_id
FROM disposed_history
LEFT JOIN (SELECT case_id, array_agg(tag_no ORDER BY tag_no) AS tags FROM ear_tags GROUP BY case_id) AS tagged ON case_id = id,
LATERAL (SELECT coalesce(tags, '{}') AS tag_nos) AS rescanned;

INSERT INTO anomalies (case_id, type, figures, created_at)
SELECT case_id, 'weight_gap', jsonb_build_object('inspectedWeightKg', weight_kg, 'receivedWeightKg', received_weight_kg), disposed_at
FROM receipts JOIN history ON history.id = case_id WHERE outcome > 0.975;

-- The province has decided those of over two weeks ago.
WITH decided AS (
    UPDATE anomalies a SET resolved_at = a.created_at + interval '2 days' FROM history
    WHERE history.id = a.case_id AND a.created_at < now() - interval '14 days'
    RETURNING a.id, a.case_id, a.resolved_at, history.outcome > 0.993 AS is_rejected)
INSERT INTO anomaly_resolutions (anomaly_id, case_id, outcome, note, by_user_id, level, at)
SELECT id, case_id, CASE WHEN is_rejected THEN 'rejected' ELSE 'cleared' END,
       CASE WHEN is_rejected THEN 'Passed to enforcement' ELSE 'Fluid loss or scale error' END, 'province', 'province', resolved_at
FROM decided;

DROP VIEW disposed_history;

-- Wuxue's most frequent caller made their last two calls from a second phone, which leaves two farms to merge.
UPDATE cases SET reporter_phone = '13871936688', source_call_phone = '13871936688' WHERE id IN (
    SELECT id FROM history WHERE phone = (SELECT mode() WITHIN GROUP (ORDER BY phone) FROM history WHERE county_id = '421182')
    ORDER BY called_at DESC LIMIT 2);

SELECT rebuild_farms();

UPDATE farms SET kind = 'commercial', is_provisional = false, herd_sizes = jsonb_build_object('pig', case_count * 60),
                 registration_no = county_id || '01' || right(phones[1], 7), insurer = 'PICC', policy_no = 'PIAG' || right(phones[1], 8)
FROM (SELECT farm_id, count(*) AS case_count FROM cases GROUP BY farm_id) calls WHERE id = farm_id AND case_count >= 8;
