-- A CTE with each anomaly and its document in the shape of the API's Anomaly. The caller defines "visible_cases".
anomaly_documents AS NOT MATERIALIZED (
    SELECT a.*, jsonb_build_object(
        'id', id, 'caseId', case_id, 'type', type, 'createdAt', created_at,
        'figures', CASE WHEN (SELECT true FROM visible_cases WHERE id = a.other_case_id) THEN figures ELSE figures - 'otherPhotoId' END,
        'otherCaseNo', (SELECT case_no FROM visible_cases WHERE id = a.other_case_id),
        'note', note, 'flaggedBy', (SELECT person FROM people WHERE id = flagged_by),
        'resolved', resolved_at IS NOT NULL,
        'resolution', CASE WHEN resolved_at IS NOT NULL THEN jsonb_build_object(
            'at', resolved_at, 'note', resolution_note, 'by', (SELECT person FROM people WHERE id = resolved_by)) END) AS document
    FROM anomalies a)
