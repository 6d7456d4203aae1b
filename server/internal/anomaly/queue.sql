-- The causes in the "waiting" CTE that the caller defines, most urgent first.
causes AS (
    -- An integer is quicker to group than the name. The order is that of the API's Urgency.
    SELECT cause_id, min(created_at) AS created_at, min(sequence_no) AS sequence_no,
           min(CASE WHEN type = 'cancelled_after_inspection' OR case_id IN (SELECT id FROM cases WHERE status < 'delivered') THEN 1
                    WHEN type = 'manual_flag' THEN 2 ELSE 3 END) AS urgency_number
    FROM waiting GROUP BY cause_id),
first_causes AS (
    SELECT *, count(*) OVER () AS total_count FROM causes ORDER BY urgency_number, created_at, sequence_no LIMIT @row_limit)
SELECT json_build_object('totalCount', coalesce(max(total_count), 0), 'items', coalesce(json_agg(json_build_object(
    'urgency', ('{not_at_plant,flagged,routine}'::text[])[urgency_number],
    'anomaly', (SELECT document FROM listed_anomalies WHERE cause_id = f.cause_id AND sequence_no = f.sequence_no),
    'types', ARRAY(SELECT type FROM waiting WHERE cause_id = f.cause_id GROUP BY type ORDER BY min(sequence_no)),
    'head', (SELECT sum(load_head) FROM case_loads WHERE id IN (SELECT case_id FROM waiting WHERE cause_id = f.cause_id))
) ORDER BY urgency_number, created_at, sequence_no), '[]'))
FROM first_causes f
