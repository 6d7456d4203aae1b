-- Each row of the "page" CTE as one JSON document in the shape of the API's Case.
-- A single statement reads the case and its records from one snapshot.
-- The caller starts the WITH clause and defines "page", "visible_cases" and "anomaly_documents" in it.
inspection_documents AS NOT MATERIALIZED (
    SELECT case_id, is_late, at, json_build_object(
        'id', id, 'caseId', case_id, 'species', species, 'head', head, 'weightKg', weight_kg, 'cause', cause,
        'notes', notes, 'sourceCallPhone', source_call_phone, 'sourceCallAt', source_call_at, 'at', at,
        'isEpidemicSuspected', is_epidemic_suspected, 'lat', lat, 'lng', lng, 'isLate', is_late, 'version', version,
        'by', (SELECT person FROM people WHERE id = by_user_id)) AS document
    FROM inspections)
SELECT json_build_object(
    'id', c.id, 'caseNo', c.case_no, 'countyId', c.county_id, 'regionId', c.region_id,
    'village', village.region_name,
    'township', (SELECT region_name FROM region_names WHERE id = village.parent_id AND level = 'township'),
    'lat', c.lat, 'lng', c.lng, 'reporterName', c.reporter_name, 'reporterPhone', c.reporter_phone,
    'sourceCallPhone', c.source_call_phone, 'sourceCallAt', c.source_call_at,
    'species', c.species, 'reportedHead', c.reported_head, 'estimatedWeightKg', c.estimated_weight_kg,
    'isEpidemicSuspected', c.is_epidemic_suspected,
    'status', c.status, 'acceptedAt', c.accepted_at, 'cancelReason', c.cancel_reason,
    'originalCase', (SELECT json_build_object('id', id, 'caseNo', case_no) FROM visible_cases WHERE id = c.original_case_id),
    'followUpCase', (SELECT json_build_object('id', id, 'caseNo', case_no) FROM visible_cases WHERE original_case_id = c.id),
    'collectorId', c.collector_id, 'collectorName', (SELECT name FROM users WHERE id = c.collector_id),
    'vehicleId', c.vehicle_id, 'vehiclePlate', (SELECT plate FROM vehicles WHERE id = c.vehicle_id),
    'plantId', c.plant_id, 'plantName', (SELECT name FROM plants WHERE id = c.plant_id),
    'createdBy', c.created_by, 'createdAt', c.created_at, 'updatedAt', c.updated_at,
    'version', c.version, 'writeCount', c.write_count,

    'events', ARRAY(
        SELECT json_build_object(
            'id', e.id::text, 'fromStatus', from_status, 'toStatus', to_status, 'at', at, 'lat', lat, 'lng', lng,
            'distanceM', distance_m, 'reason', reason, 'collectorId', e.collector_id,
            'collectorName', (SELECT name FROM users WHERE id = e.collector_id),
            'vehiclePlate', (SELECT plate FROM vehicles WHERE id = e.vehicle_id),
            'by', (SELECT person FROM people WHERE id = by_user_id))
        FROM case_events e WHERE case_id = c.id ORDER BY e.id),

    'inspection', (SELECT document FROM inspection_documents WHERE case_id = c.id AND NOT is_late),
    'lateInspections', ARRAY(SELECT document FROM inspection_documents WHERE case_id = c.id AND is_late ORDER BY at),

    'earTags', ARRAY(
        SELECT json_build_object(
            'id', id, 'caseId', case_id, 'tagNo', tag_no, 'method', method, 'isSpare', is_spare,
            'scannedAt', scanned_at, 'voidReason', void_reason, 'isLate', is_late, 'version', version,
            'by', (SELECT person FROM people WHERE id = by_user_id))
        FROM ear_tags WHERE case_id = c.id ORDER BY scanned_at, id),

    'photos', ARRAY(
        SELECT json_build_object(
            'id', id, 'caseId', case_id, 'kind', kind, 'remoteKey', remote_key, 'takenAt', taken_at,
            'lat', lat, 'lng', lng, 'voidReason', void_reason, 'isLate', is_late, 'version', version,
            'by', (SELECT person FROM people WHERE id = by_user_id))
        FROM photos WHERE case_id = c.id ORDER BY taken_at, id),

    'disinfections', ARRAY(
        SELECT json_build_object(
            'id', id, 'caseId', case_id, 'place', place, 'method', method, 'agent', agent, 'areaM2', area_m2,
            'photoId', photo_id, 'at', at, 'isLate', is_late, 'version', version,
            'by', (SELECT person FROM people WHERE id = by_user_id))
        FROM disinfections WHERE case_id = c.id ORDER BY at, id),

    'receipt', (
        SELECT json_build_object(
            'id', id, 'caseId', case_id, 'plantId', plant_id, 'receivedHead', received_head,
            'receivedWeightKg', received_weight_kg, 'tagNos', tag_nos, 'tagsMatched', tags_matched,
            'disposalMethod', disposal_method, 'disposedAt', disposed_at,
            'by', (SELECT person FROM people WHERE id = by_user_id))
        FROM receipts WHERE case_id = c.id),

    'anomalies', ARRAY(SELECT document FROM anomaly_documents WHERE case_id = c.id ORDER BY sequence_no),

    'revisions', ARRAY(
        SELECT json_build_object(
            'id', r.id::text, 'recordType', record_type, 'recordId', record_id, 'previousValues', previous_values,
            'newValues', new_values, 'at', at, 'by', (SELECT person FROM people WHERE id = by_user_id))
        FROM revisions r WHERE case_id = c.id ORDER BY r.id)
)
FROM page c JOIN region_names village ON village.id = c.region_id
ORDER BY c.created_at DESC, c.id DESC
