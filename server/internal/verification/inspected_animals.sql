-- What was inspected on case $1 and what became of it, in the shape of the Go type inspectedAnimals.
WITH RECURSIVE follow_ups AS (
    SELECT id, status FROM cases WHERE original_case_id = $1
    UNION ALL SELECT c.id, c.status FROM follow_ups f JOIN cases c ON c.original_case_id = f.id),
-- A successor can edit a collector's inspection. The snapshot has it as that collector left it.
versions AS (
    SELECT by_user_id::text, head::integer, weight_kg::numeric, received_at, false AS is_snapshot FROM inspections WHERE case_id = $1
    UNION ALL
    SELECT collector_id, (fields ->> 'head')::integer, (fields ->> 'weight_kg')::numeric, (fields ->> 'received_at')::timestamptz, true
    FROM evidence_snapshots WHERE case_id = $1 AND fields ? 'head' AND fields ->> 'by_user_id' = collector_id)
SELECT json_build_object(
    'status', status,
    'collectedHead', (SELECT head FROM inspections WHERE case_id = $1 AND NOT is_late),
    'inspections', ARRAY(
        SELECT DISTINCT ON (by_user_id) json_build_object(
            'head', head, 'weightKg', weight_kg, 'receivedAt', received_at, 'isByCollector', by_user_id = c.collector_id,
            'collectorName', (SELECT name FROM users WHERE id = by_user_id))
        FROM versions ORDER BY by_user_id, received_at DESC, is_snapshot DESC),
    'isFollowedUp', EXISTS (SELECT FROM follow_ups f JOIN inspections i ON i.case_id = f.id),
    -- Deliver alone is the collector's word. The checks of the follow-up, or the plant's receipt, confirm it.
    'deliveredFollowUpHead', (
        SELECT sum(head) FROM follow_ups f JOIN inspections i ON i.case_id = f.id AND NOT is_late
        WHERE f.status = 'disposed' OR (
            f.status = 'delivered' AND NOT EXISTS (SELECT FROM pending_checks WHERE case_id = f.id) AND NOT EXISTS (
                SELECT FROM anomalies WHERE case_id = f.id AND type IN ('route_gap', 'plant_unconfirmed')
                AND severity = 'alarm' AND resolved_at IS NULL))),
    'isReportedOnOriginal', EXISTS (
        SELECT FROM anomalies WHERE case_id = c.original_case_id AND type = 'cancelled_after_inspection' AND resolved_at IS NULL))
FROM cases c WHERE id = $1
