-- A CTE with each anomaly that the viewer may see, and its document in the shape of the API's Anomaly.
-- BuildViewerSQL defines "viewer" and "visible_cases".
anomaly_documents AS NOT MATERIALIZED (
    SELECT a.*, jsonb_build_object(
        'id', a.id, 'caseId', case_id, 'type', type, 'severity', severity, 'createdAt', created_at, 'causeId', cause_id,
        'figures', CASE WHEN other.id IS NULL THEN figures - 'otherPhotoId' ELSE figures END,
        'otherCaseId', other.id, 'otherCaseNo', other.case_no,
        'causeCaseCount', (SELECT count(DISTINCT case_id) FROM anomalies sibling JOIN visible_cases c ON c.id = sibling.case_id
                           WHERE sibling.cause_id = a.cause_id),
        'resolved', resolved_at IS NOT NULL,
        'resolution', CASE WHEN resolved_at IS NOT NULL THEN
            coalesce(resolutions.documents -> -1, jsonb_build_object('at', resolved_at, 'outcome', 'cleared')) END,
        'overturnedResolutions', resolutions.documents - -1)
        || CASE WHEN is_readable THEN jsonb_build_object(
            'note', note, 'flaggedBy', (SELECT person FROM people WHERE id = flagged_by), 'flagLevel', flag_level) ELSE '{}' END AS document
    FROM anomalies a
    LEFT JOIN (SELECT id, case_no FROM visible_cases) other ON other.id = a.other_case_id,
    LATERAL (SELECT type <> 'manual_flag' OR (SELECT can_read_flags FROM viewer) AS is_readable) access,
    LATERAL (
        SELECT jsonb_agg(jsonb_build_object('at', at, 'outcome', outcome) || CASE WHEN is_readable THEN jsonb_build_object(
            'note', r.note, 'level', level, 'by', (SELECT person FROM people WHERE id = by_user_id)) ELSE '{}' END ORDER BY r.id) AS documents
        FROM anomaly_resolutions r WHERE anomaly_id = a.id) resolutions
    WHERE type <> 'manual_flag' OR (SELECT can_see_flags FROM viewer))
