-- Each row of the "page" CTE as one JSON document in the shape of the API's Case.
-- A single statement reads the case and its records from one snapshot.
-- The caller starts the WITH clause and defines "page", "viewer", "visible_cases" and "anomaly_documents" in it.
-- The five lists of records have only those written after the page's base_write_count, which is -1 for the whole case.
inspection_documents AS NOT MATERIALIZED (
    SELECT case_id, is_late, at, received_at, json_build_object(
        'id', id, 'caseId', case_id, 'species', species, 'head', head, 'weightKg', weight_kg, 'cause', cause,
        'groups', groups, 'sizeClass', (SELECT document FROM size_class_documents WHERE id = size_class_id),
        'notes', notes, 'sourceCallPhone', source_call_phone, 'sourceCallAt', source_call_at, 'at', at,
        'isEpidemicSuspected', is_epidemic_suspected, 'lat', lat, 'lng', lng, 'isLate', is_late, 'version', version,
        'sentAt', format_sent_at(sent_at, at), 'receivedAt', format_received_at(received_at, at),
        'sourceCallSentAt', format_sent_at(source_call_sent_at, source_call_at),
        'by', (SELECT person FROM people WHERE id = by_user_id)) AS document
    FROM inspections),
case_links AS NOT MATERIALIZED (
    SELECT id, original_case_id, json_build_object('id', id, 'caseNo', case_no, 'createdBy', created_by) AS link FROM visible_cases)
SELECT merge_objects(json_build_object(
    'id', c.id, 'caseNo', c.case_no, 'countyId', c.county_id, 'regionId', c.region_id, 'farmId', c.farm_id, 'origin', c.origin,
    'village', village.region_name,
    'township', (SELECT region_name FROM region_names WHERE id = village.parent_id AND level = 'township'),
    'lat', c.lat, 'lng', c.lng, 'reporterName', coalesce(c.reporter_name::text, ''), 'reporterPhone', c.reporter_phone,
    'sourceCallPhone', c.source_call_phone, 'sourceCallAt', c.source_call_at,
    'sourceCallSentAt', format_sent_at(c.source_call_sent_at, c.source_call_at),
    'species', c.species, 'reportedHead', c.reported_head, 'estimatedWeightKg', c.estimated_weight_kg,
    'isEpidemicSuspected', c.is_epidemic_suspected, 'isBroughtInByKeeper', c.is_brought_in_by_keeper,
    'status', c.status, 'cancelReason', c.cancel_reason,
    'acceptedAt', c.accepted_at, 'acceptanceSentAt', format_sent_at(c.acceptance_sent_at, c.accepted_at),
    'originalCase', (SELECT link FROM case_links WHERE id = c.original_case_id),
    'visitCaseId', c.visit_case_id,
    'visitCases', (
        SELECT json_agg(json_build_object(
            'id', v.id, 'caseNo', v.case_no, 'status', v.status, 'species', (SELECT load_species FROM case_loads WHERE id = v.id)) ORDER BY v.case_no)
        FROM (SELECT * FROM visible_cases WHERE id = c.visit_case_id
              UNION ALL SELECT * FROM visible_cases WHERE visit_case_id = coalesce(c.visit_case_id, c.id) AND id <> c.id) v),
    'followUpCase', follow_ups.links -> 0, 'followUpCases', coalesce(follow_ups.links, '[]'),
    'collectorId', c.collector_id, 'collectorName', (SELECT name FROM users WHERE id = c.collector_id),
    'vehicleId', c.vehicle_id, 'vehiclePlate', (SELECT plate FROM vehicles WHERE id = c.vehicle_id),
    'plantId', c.plant_id, 'plantName', (SELECT name FROM plants WHERE id = c.plant_id),
    'createdBy', c.created_by, 'createdAt', c.created_at, 'updatedAt', c.updated_at,
    -- With the epoch, a restored case is newer than any copy that a phone holds from before the restore.
    'version', c.version, 'writeCount', c.write_count + (SELECT epoch FROM database_epoch)
), json_build_object(
    'events', ARRAY(
        SELECT json_build_object(
            'id', e.id::text, 'fromStatus', from_status, 'toStatus', to_status, 'at', at, 'lat', lat, 'lng', lng,
            'isMocked', nullif(is_mocked, false), 'distanceM', distance_m, 'reason', reason, 'collectorId', e.collector_id,
            'collectorName', (SELECT name FROM users WHERE id = e.collector_id),
            'vehicleId', e.vehicle_id, 'vehiclePlate', (SELECT plate FROM vehicles WHERE id = e.vehicle_id),
            'seenVehiclePlate', (SELECT plate FROM vehicles WHERE id = e.seen_vehicle_id),
            'sentAt', format_sent_at(sent_at, at), 'receivedAt', format_received_at(received_at, at),
            'by', (SELECT person FROM people WHERE id = by_user_id))
        FROM case_events e WHERE case_id = c.id AND case_write_count > c.base_write_count ORDER BY e.id),

    'inspection', (SELECT document FROM inspection_documents WHERE case_id = c.id AND NOT is_late),
    'lateInspections', ARRAY(SELECT document FROM inspection_documents WHERE case_id = c.id AND is_late ORDER BY at, received_at),

    'earTags', ARRAY(
        SELECT json_build_object(
            'id', id, 'caseId', case_id, 'tagNo', tag_no, 'method', method, 'isSpare', is_spare, 'weightKg', weight_kg,
            'scannedAt', scanned_at, 'voidReason', void_reason, 'isLate', is_late, 'version', version,
            'sentAt', format_sent_at(sent_at, scanned_at), 'receivedAt', format_received_at(received_at, scanned_at),
            'by', (SELECT person FROM people WHERE id = by_user_id))
        FROM ear_tags WHERE case_id = c.id AND case_write_count > c.base_write_count ORDER BY scanned_at, id),

    'photos', ARRAY(
        SELECT json_build_object(
            'id', id, 'caseId', case_id, 'kind', kind, 'remoteKey', remote_key, 'takenAt', taken_at, 'signedFigures', signed_figures,
            'lat', lat, 'lng', lng, 'voidReason', void_reason, 'isLate', is_late, 'version', version,
            'sentAt', format_sent_at(sent_at, taken_at), 'receivedAt', format_received_at(received_at, taken_at),
            'by', (SELECT person FROM people WHERE id = by_user_id))
        FROM photos WHERE case_id = c.id AND case_write_count > c.base_write_count ORDER BY taken_at, id),

    'disinfections', ARRAY(
        SELECT json_build_object(
            'id', id, 'caseId', case_id, 'place', place, 'method', method, 'agent', agent, 'areaM2', area_m2,
            'photoId', photo_id, 'at', at, 'isLate', is_late, 'version', version,
            'sentAt', format_sent_at(sent_at, at), 'receivedAt', format_received_at(received_at, at),
            'by', (SELECT person FROM people WHERE id = by_user_id))
        FROM disinfections WHERE case_id = c.id AND case_write_count > c.base_write_count ORDER BY at, id),

    'receipt', (
        SELECT json_build_object(
            'id', id, 'caseId', case_id, 'plantId', plant_id, 'receivedHead', received_head,
            'receivedWeightKg', received_weight_kg, 'tagNos', tag_nos, 'tagsMatched', tags_matched,
            'disposalMethod', disposal_method, 'disposedAt', disposed_at,
            'sentAt', format_sent_at(sent_at, disposed_at), 'receivedAt', format_received_at(received_at, disposed_at),
            'by', (SELECT person FROM people WHERE id = by_user_id))
        FROM receipts
        -- A receipt's other two times are those of the event that it wrote.
        LEFT JOIN (SELECT sent_at, received_at FROM case_events WHERE case_id = c.id AND to_status = 'disposed') disposal ON true
        WHERE case_id = c.id),

    'verification', CASE WHEN c.status = 'disposed' THEN (
        SELECT verification FROM viewer, decide_verification(c.id, viewer.can_see_flags)) END,
    'anomalies', ARRAY(SELECT document FROM anomaly_documents WHERE case_id = c.id ORDER BY sequence_no),

    'revisions', ARRAY(
        SELECT json_build_object(
            'id', r.id::text, 'recordType', record_type, 'recordId', record_id, 'previousValues', previous_values,
            'newValues', new_values, 'at', at, 'isLate', is_late, 'by', (SELECT person FROM people WHERE id = by_user_id))
        FROM revisions r WHERE case_id = c.id AND case_write_count > c.base_write_count ORDER BY r.id))
) AS document,
c.base_write_count < 0 AS is_whole,
c.details_write_count > c.base_write_count
    OR EXISTS (SELECT FROM anomalies WHERE case_id = c.id AND case_write_count > c.base_write_count) AS has_new_details
FROM page c JOIN region_names village ON village.id = c.region_id,
-- A follow-up can be dated before an earlier one, so their order is that of their first events.
LATERAL (SELECT json_agg(link ORDER BY (SELECT min(id) FROM case_events WHERE case_id = f.id)) AS links
         FROM case_links f WHERE original_case_id = c.id) follow_ups
ORDER BY c.created_at DESC, c.id DESC
