-- One row per case, without its WHERE and ORDER BY clauses. Each column's name is the key of its heading.
-- The quantities come from the summaries, so that the columns add up to the report's totals.
SELECT c.case_no, s.status::text AS status, format_region_name(county, @language) AS county,
       format_region_name(township, @language) AS township, format_region_name(village, @language) AS village, c.reporter_name::text,
       replace(c.load_call_phone, ',', '-') AS source_call_phone, c.load_call_at AS source_call_at,
       s.species::text AS species, CASE WHEN s.is_epidemic_suspected THEN 'yes' END AS epidemic_suspected,
       tags.tag_count, tags.tag_nos,
       s.reported_head, s.reported_weight / 100::float8 AS reported_weight_kg,
       s.inspected_head, s.inspected_weight / 100::float8 AS inspected_weight_kg,
       CASE WHEN s.size_class_id IS NOT NULL OR s.groups IS NOT NULL THEN (
           SELECT string_agg(format('%s × %s, %s %s', coalesce(CASE WHEN @language = 'en' THEN english_name END, name),
                                    head, trim_scale(weight_kg), @weight_unit::text), '; ' ORDER BY min_weight_kg)
           FROM list_size_groups(s) JOIN size_classes ON id = size_class_id) END AS size_classes,
       s.received_head, s.received_weight / 100::float8 AS received_weight_kg,
       s.verification::text,
       collector.name::text AS collector, vehicle.plate::text, plant.name::text AS plant, r.disposal_method,
       c.created_at, times.assigned_at, times.arrived_at, times.collected_at, times.delivered_at, r.disposed_at,
       found.open_anomalies, found.cleared_anomalies, found.rejected_anomalies, c.cancel_reason::text,
       c.origin::text, (SELECT registration_no::text FROM farms WHERE id = c.farm_id)
FROM case_summaries s
JOIN case_loads c ON c.id = s.case_id
JOIN regions county ON county.id = c.county_id
JOIN regions village ON village.id = c.region_id
LEFT JOIN regions township ON township.id = village.parent_id AND township.level = 'township'
LEFT JOIN users collector ON collector.id = c.collector_id
LEFT JOIN vehicles vehicle ON vehicle.id = c.vehicle_id
LEFT JOIN plants plant ON plant.id = c.plant_id
LEFT JOIN receipts r ON r.case_id = c.id,
LATERAL (
    SELECT count(*)::integer AS tag_count, string_agg(tag_no, ' ' ORDER BY tag_no) AS tag_nos
    FROM ear_tags WHERE case_id = c.id AND void_reason IS NULL AND NOT is_late) tags,
LATERAL (
    SELECT min(at) FILTER (WHERE to_status = 'assigned') AS assigned_at,
           -- After a reassignment on site, the arrival is the new collector's once they have made one.
           coalesce(min(at) FILTER (WHERE to_status = 'on_site' AND by_user_id = c.collector_id),
                    min(at) FILTER (WHERE to_status = 'on_site')) AS arrived_at,
           min(at) FILTER (WHERE to_status = 'collected') AS collected_at, min(at) FILTER (WHERE to_status = 'delivered') AS delivered_at
    FROM case_events WHERE case_id = c.id AND (from_status <> to_status OR case_events.collector_id IS NULL)) times,
LATERAL (
    SELECT string_agg(label_key, ' ' ORDER BY sequence_no) FILTER (WHERE resolved_at IS NULL) AS open_anomalies,
           string_agg(label_key, ' ' ORDER BY sequence_no) FILTER (WHERE outcome = 'cleared') AS cleared_anomalies,
           string_agg(label_key, ' ' ORDER BY sequence_no) FILTER (WHERE outcome = 'rejected') AS rejected_anomalies
    FROM anomaly_outcomes,
    LATERAL (SELECT CASE WHEN severity = 'note' THEN 'distant_arrival'
                         WHEN type = 'manual_flag' AND NOT @can_read_flags THEN 'held' ELSE type END AS label_key) label
    WHERE case_id = c.id) found
