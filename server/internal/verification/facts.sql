-- The facts of case $1, whose originals are $2, as one JSON document in the shape of the Go type.
WITH c AS (SELECT * FROM cases WHERE id = $1),
lineage AS (
    SELECT l.*, (SELECT min(id) FROM case_events WHERE case_id = l.id) AS creation_order FROM cases l WHERE id = ANY($2::uuid[] || $1)),
edits AS (SELECT * FROM revisions WHERE case_id = ANY($2::uuid[] || $1) AND record_type = 'case'),
tags AS (SELECT * FROM ear_tags WHERE case_id = $1 AND is_reserved),
records AS (
    SELECT id AS sequence_no, case_id, by_user_id, at, sent_at, received_at, lat, lng, is_mocked, false AS is_voided,
           CASE to_status WHEN 'on_site' THEN 'arrival' WHEN 'collected' THEN 'collection' ELSE 'delivery' END AS step
    FROM case_events
    WHERE case_id = ANY($2::uuid[] || $1 || ARRAY(SELECT visit_case_id FROM lineage)) AND collector_id IS NULL
      AND (to_status = 'on_site' OR (case_id = $1 AND to_status IN ('collected', 'delivered')))
    UNION ALL
    SELECT e.id, $1, e.by_user_id, disposed_at, sent_at, received_at, NULL, NULL, NULL, false, 'disposal'
    FROM receipts JOIN case_events e USING (case_id) WHERE case_id = $1 AND to_status = 'disposed'
    UNION ALL
    SELECT NULL, $1, by_user_id, at, sent_at, received_at, lat, lng, NULL, false, 'inspection' FROM inspections WHERE case_id = $1 AND NOT is_late
    UNION ALL
    SELECT NULL, $1, by_user_id, taken_at, sent_at, received_at, lat, lng, NULL, void_reason IS NOT NULL, kind || '_photo'
    FROM photos WHERE case_id = $1 AND NOT is_late AND kind IN ('carcass', 'site')
    UNION ALL
    SELECT NULL, $1, by_user_id, scanned_at, sent_at, received_at, NULL, NULL, NULL, false, 'ear_tag' FROM tags
    UNION ALL
    -- A disinfection has no position of its own, and its photo has.
    SELECT NULL, $1, d.by_user_id, d.at, d.sent_at, d.received_at, p.lat, p.lng, NULL, false, 'disinfection'
    FROM disinfections d JOIN photos p ON p.id = d.photo_id WHERE d.case_id = $1 AND NOT d.is_late AND place = 'site')
SELECT json_build_object(
    'status', c.status, 'calledAt', c.source_call_at, 'collectorId', c.collector_id, 'plantId', c.plant_id,
    'origin', c.origin, 'isBroughtInByKeeper', c.is_brought_in_by_keeper,
    'isDisposedBeforeUpgrade', (SELECT is_before_upgrade FROM receipts WHERE case_id = $1),
    'mayHaveUncollectedAnimals', c.status NOT IN ('collected', 'delivered', 'disposed')
        OR EXISTS (SELECT FROM inspections WHERE case_id = $1 AND is_late)
        OR EXISTS (SELECT FROM evidence_snapshots WHERE case_id = $1)
        OR EXISTS (SELECT FROM anomalies WHERE case_id = $1 AND type = 'uncollected_load'),
    'assignedAt', (SELECT at FROM case_events WHERE case_id = $1 AND to_status = 'assigned' ORDER BY id LIMIT 1),
    'inspection', (SELECT json_build_object('species', species, 'head', head) FROM inspections WHERE case_id = $1 AND NOT is_late),
    'tagNos', ARRAY(SELECT tag_no FROM tags ORDER BY tag_no),
    'plateByVehicleId', (
        SELECT json_object_agg(id, plate) FROM vehicles WHERE id = ANY(ARRAY(SELECT vehicle_id FROM case_events WHERE case_id = $1))),
    'anomalies', ARRAY(
        SELECT json_build_object('type', type, 'causeKey', split_part(cause_key, '#', 1), 'figures', figures, 'isResolved', resolved_at IS NOT NULL)
        FROM anomalies WHERE case_id = $1 AND type IN ('route_gap', 'unexplained_stop')),

    'records', ARRAY(
        SELECT json_build_object(
            'step', step, 'userId', by_user_id, 'at', at, 'sentAt', format_sent_at(sent_at, at), 'receivedAt', received_at,
            'position', CASE WHEN lat IS NOT NULL THEN json_build_object('lat', lat, 'lng', lng) END,
            'isMocked', is_mocked, 'isVoided', is_voided, 'isOfOriginal', case_id <> $1)
        FROM records ORDER BY sequence_no, at, step),

    'reportHistories', ARRAY(
        SELECT json_build_object(
            'isCreatedByDispatcher', (SELECT role = 'dispatcher' FROM users WHERE id = l.created_by),
            'current', json_build_object(
                'reporterName', reporter_name, 'reporterPhone', reporter_phone, 'species', species, 'lat', lat, 'lng', lng),
            'edits', ARRAY(
                SELECT json_build_object(
                    'previousValues', previous_values, 'caseStatus', case_status,
                    'isByDispatcher', (SELECT role = 'dispatcher' FROM users WHERE id = by_user_id))
                FROM edits WHERE case_id = l.id ORDER BY id))
        FROM lineage l ORDER BY creation_order),

    -- The county's own staff, its supervisors at every level, and the operators of its plants.
    'staff', ARRAY(
        SELECT json_build_object('name', name, 'role', role, 'phone', phone) FROM users
        WHERE get_phone_suffix(phone) = ANY(
                  get_phone_suffix(c.reporter_phone) || ARRAY(SELECT get_phone_suffix(previous_values ->> 'reporterPhone') FROM edits))
          AND (active OR id IN (c.collector_id, c.created_by))
          AND (region_id IN (SELECT unnest(path) FROM regions WHERE id = c.county_id)
               OR plant_id IN (SELECT plant_id FROM plant_counties WHERE county_id = c.county_id))
        ORDER BY id = c.collector_id DESC, role, id))
FROM c
