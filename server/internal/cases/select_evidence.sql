-- Every evidence record of the case $1, oldest first, with its fields as the collector $2 last had them.
SELECT e.table_name, e.id, coalesce((e.fields ->> 'corrected_id')::uuid, e.id) AS first_id, e.is_late,
       e.by_user_id = $2 AS is_own, snapshot.fields IS NOT NULL AS is_in_snapshot,
       takers.is_taken, takers.is_taken_by_own, seen.fields
FROM evidence e
-- The LIMIT forces one index lookup per record. The planner expects a few rows, and would compare each pair.
LEFT JOIN LATERAL (
    SELECT fields FROM evidence_snapshots WHERE (case_id, collector_id, record_id) = ($1, $2, e.id) LIMIT 1) snapshot ON true,
LATERAL (SELECT e.fields || coalesce(snapshot.fields, '{}') AS fields) seen,
LATERAL (SELECT count(*) > 0 AS is_taken, count(*) FILTER (WHERE follow_up.created_by = $2) > 0 AS is_taken_by_own
         FROM taken_evidence JOIN cases follow_up ON follow_up.id = follow_up_id WHERE record_id = e.id) takers
WHERE e.case_id = $1
ORDER BY (e.fields ->> 'received_at')::timestamptz, is_own, e.fields ->> 'corrected_id' IS NOT NULL,
         (seen.fields ->> 'version')::integer, e.is_late, e.id
