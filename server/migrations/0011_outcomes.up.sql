-- The outcome of a resolution, the levels that may decide it, the causes that anomalies share, and the notes among them.

-- Every resolution by a supervisor. An anomaly's last one stands. One that the server resolved has none, and is cleared.
CREATE TABLE anomaly_resolutions (
    id         bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    anomaly_id uuid NOT NULL REFERENCES anomalies,
    case_id    uuid NOT NULL REFERENCES cases,
    outcome    text NOT NULL CHECK (outcome IN ('cleared', 'rejected')),
    note       nonblank_text NOT NULL,
    by_user_id key_text NOT NULL REFERENCES users,
    -- The author's level at the time. A user can be moved to another region.
    level      region_level NOT NULL,
    at         timestamptz NOT NULL,
    UNIQUE (anomaly_id, level)
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON anomaly_resolutions EXECUTE FUNCTION refuse_trace_change();

-- The two texts are the app's preset for a referral. src/writes/item.ts has the same rule for queued resolutions.
INSERT INTO anomaly_resolutions (anomaly_id, case_id, outcome, note, by_user_id, level, at)
SELECT a.id, a.case_id, CASE WHEN a.resolution_note ~ 'Passed to enforcement|已移交执法' THEN 'rejected' ELSE 'cleared' END,
       a.resolution_note, a.resolved_by, r.level, a.resolved_at
FROM anomalies a JOIN users u ON u.id = a.resolved_by JOIN regions r ON r.id = u.region_id ORDER BY a.resolved_at;

ALTER TABLE anomalies
    DROP resolution_note,
    DROP resolved_by,
    ADD severity text NOT NULL DEFAULT 'alarm' CHECK (severity IN ('alarm', 'note')),
    -- The anomalies with one cause_id are resolved in one step. They can be on several cases.
    ADD cause_id uuid NOT NULL DEFAULT gen_random_uuid(),
    -- The level of a flag's author at the time.
    ADD flag_level region_level,
    ADD case_created_at timestamptz;

UPDATE anomalies a SET
    severity = CASE WHEN figures ? 'arrivalReason' THEN 'note' ELSE 'alarm' END,
    -- A case has one receipt.
    cause_id = CASE WHEN type IN ('weight_gap', 'head_gap', 'tag_mismatch') THEN md5('receipt:' || case_id)::uuid ELSE cause_id END,
    flag_level = (SELECT r.level FROM users u JOIN regions r ON r.id = u.region_id WHERE u.id = a.flagged_by),
    case_created_at = (SELECT created_at FROM cases WHERE id = a.case_id);

ALTER TABLE anomalies
    ALTER case_created_at SET NOT NULL,
    ADD CONSTRAINT only_flag_has_level CHECK ((flag_level IS NULL) = (flagged_by IS NULL));
CREATE INDEX anomalies_by_cause ON anomalies (cause_id);
-- Most open rows are arrival notes, which nobody has to resolve.
CREATE INDEX open_alarms_newest ON anomalies (created_at, id) WHERE resolved_at IS NULL AND severity = 'alarm';
CREATE INDEX open_alarms_by_case_time ON anomalies (case_created_at) WHERE resolved_at IS NULL AND severity = 'alarm';

-- A replayed write returns its stored response, which must not show a flag to a user who may no longer read it.
-- The first EXISTS skips the scan on a database without flags.
UPDATE idempotency_keys k SET response_body = (
    SELECT convert_to(jsonb_set(response, '{anomalies}', (
        SELECT coalesce(jsonb_agg(
            CASE WHEN is_flag THEN (anomaly - 'note' - 'flaggedBy') #- '{resolution,note}' #- '{resolution,by}' ELSE anomaly END
            ORDER BY position), '[]')
        FROM jsonb_array_elements(response -> 'anomalies') WITH ORDINALITY AS stored (anomaly, position),
        LATERAL (SELECT anomaly ->> 'type' = 'manual_flag' AS is_flag) kind
        WHERE u.role = 'dispatcher' OR NOT is_flag))::text, 'UTF8')
    FROM (SELECT convert_from(k.response_body, 'UTF8')::jsonb AS response) decoded)
FROM users u
WHERE EXISTS (SELECT FROM anomalies WHERE type = 'manual_flag')
  AND u.id = k.user_id AND u.role <> 'supervisor' AND position('"type":"manual_flag"' IN k.response_body) > 0;

-- NULL until the case is disposed. The rows are emptied first, so that the change of columns has nothing to rewrite.
CREATE TYPE verification AS ENUM ('verified', 'pending', 'review', 'rejected');
TRUNCATE case_summaries;
ALTER TABLE case_summaries DROP needs_review, ADD verification verification;
INSERT INTO stale_tables VALUES ('case_summaries');

ANALYZE anomalies, anomaly_resolutions;
