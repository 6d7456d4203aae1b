-- A year of cases up to 9 January 2027, in 105 more counties. The setting benchmark.case_count gives their number.
SELECT setseed(0.5);

INSERT INTO regions (id, parent_id, level, code, name)
SELECT 'city-' || n, 'province', 'city', (5000 + n)::text, '市' || n FROM generate_series(0, 12) n;
INSERT INTO regions (id, parent_id, level, code, name)
SELECT (600000 + n)::text, 'city-' || n % 13, 'county', (600000 + n)::text, '县' || n FROM generate_series(0, 104) n;
INSERT INTO regions (id, parent_id, level, code, name)
SELECT code::text, (code / 1000000)::text, 'village', code::text, '村' || village
FROM generate_series(0, 104) county, generate_series(0, 99) village,
     LATERAL (SELECT (600000::bigint + county) * 1000000 + village AS code) numbered;
INSERT INTO vehicles (id, plate, county_id)
SELECT 'vehicle-' || n, '鄂A' || n, (600000 + n % 105)::text FROM generate_series(0, 1049) n;
INSERT INTO vehicle_positions (vehicle_id, ts, lat, lng, speed_kmh) SELECT id, '2027-01-10T01:59:00Z', 30, 115, 40 FROM vehicles;

CREATE TEMPORARY TABLE drafts ON COMMIT DROP AS
SELECT gen_random_uuid() AS id, n, 600000 + floor(random() * 105)::bigint AS county, floor(random() * 100)::integer AS village,
       timestamptz '2026-01-10T00:00:00+08' + n * interval '365 days' / (case_count + 1) AS at,
       ('{pig,pig,pig,pig,pig,pig,cattle,sheep,poultry,other}'::species[])[1 + floor(random() * 10)] AS species,
       1 + floor(random() * 4) AS head, round((50 + random() * 400)::numeric, 2) AS weight_kg,
       CASE WHEN n > case_count - 2000 THEN 'collected' WHEN random() < 0.03 THEN 'cancelled' ELSE 'disposed' END::case_status AS status
FROM (SELECT current_setting('benchmark.case_count')::integer AS case_count) setting, generate_series(1, case_count) n;

-- Summarising once at the end is quicker than once per table.
ALTER TABLE cases DISABLE TRIGGER summarize_insert;
ALTER TABLE case_events DISABLE TRIGGER summarize_insert;
ALTER TABLE inspections DISABLE TRIGGER summarize_insert;
ALTER TABLE receipts DISABLE TRIGGER summarize_insert;
ALTER TABLE anomalies DISABLE TRIGGER summarize_insert;

INSERT INTO cases (id, case_no, county_id, region_id, lat, lng, reporter_name, reporter_phone, source_call_phone, source_call_at,
                   species, reported_head, estimated_weight_kg, status, collector_id, vehicle_id, plant_id, cancel_reason,
                   created_by, created_at, updated_at)
SELECT id, county || to_char(at, '-YYYYMMDD-') || 100 + n, county, county * 1000000 + village, 30, 115, '王建国',
       13900000000 + n, 13900000000 + n, at, species, head, weight_kg, status, 'collector',
       'vehicle-' || county - 600000 + n % 10 * 105, 'plant', CASE status WHEN 'cancelled' THEN 'Reported twice' END, 'dispatcher', at, at
FROM drafts;

INSERT INTO case_events (case_id, from_status, to_status, by_user_id, at, sent_at, received_at, vehicle_id)
SELECT id, 'on_site', 'collected', 'collector', at + interval '80 minutes', at, at, 'vehicle-' || n % 1050
FROM drafts WHERE status <> 'cancelled';

INSERT INTO inspections (id, case_id, species, head, weight_kg, cause, source_call_phone, source_call_at, at, sent_at, received_at, by_user_id)
SELECT id, id, species, head, weight_kg, 'disease', '13900000000', at, at, at, at, 'collector' FROM drafts WHERE status <> 'cancelled';

INSERT INTO ear_tags (id, case_id, tag_no, method, scanned_at, sent_at, received_at, by_user_id)
SELECT id, id, '1' || county || 10000000 + n, 'scan', at, at, at, 'collector' FROM drafts WHERE status <> 'cancelled';

INSERT INTO receipts (id, case_id, plant_id, received_head, received_weight_kg, tag_nos, tags_matched, disposal_method, disposed_at, by_user_id)
SELECT id, id, 'plant', head, weight_kg, '{}', 0, 'rendering', at + interval '5 hours', 'operator' FROM drafts WHERE status = 'disposed';

INSERT INTO anomalies (case_id, type, figures, created_at)
SELECT id, 'weight_gap', '{"inspectedWeightKg": 500, "receivedWeightKg": 420}', at FROM drafts WHERE n % 40 = 0;

ANALYZE cases, case_events, inspections, receipts, anomalies;
INSERT INTO case_summaries SELECT * FROM computed_case_summaries ORDER BY created_at;
