-- The queue of photos that have yet to be decoded, and the fingerprints that it makes.

-- A row is deleted when its job has run.
CREATE TABLE photo_jobs (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    photo_id        uuid NOT NULL REFERENCES photos,
    -- The case that the job can raise an anomaly on. NULL for a photo that others are only compared with.
    checked_case_id uuid,
    due_at          timestamptz NOT NULL,
    attempt_count   integer NOT NULL DEFAULT 0
);
CREATE INDEX photo_jobs_in_order ON photo_jobs ((checked_case_id IS NULL), due_at, id);
CREATE INDEX photo_jobs_by_case ON photo_jobs (checked_case_id) WHERE checked_case_id IS NOT NULL;

-- A signature, and a photo that is unreadable or featureless, has no row.
CREATE TABLE photo_fingerprints (
    -- The id of the photo's first job, which orders the photos of one received_at.
    id              bigint PRIMARY KEY,
    received_at     timestamptz NOT NULL,
    hash            bigint NOT NULL,
    photo_id        uuid NOT NULL UNIQUE REFERENCES photos,
    -- A county directly under the province is its own city.
    city_id         text NOT NULL,
    -- True for a carcass photo that can raise photo_reuse.
    is_checked      boolean NOT NULL,
    quadrant_hashes bigint[] NOT NULL CHECK (cardinality(quadrant_hashes) = 4)
) WITH (autovacuum_vacuum_insert_scale_factor = 0, autovacuum_vacuum_insert_threshold = 20000);
-- A search reads only these indexes, as long as vacuum keeps up with the newest rows.
CREATE INDEX photo_fingerprints_by_city ON photo_fingerprints (city_id, received_at, id) INCLUDE (hash);
CREATE INDEX checked_photo_fingerprints_by_city ON photo_fingerprints (city_id, received_at, id) INCLUDE (hash) WHERE is_checked;

-- No new photo is compared with one that is over 90 days older. The newest come first, since they stay in that range longest.
INSERT INTO photo_jobs (photo_id, due_at)
SELECT id, '-infinity' FROM photos
WHERE kind <> 'signature' AND received_at >= (SELECT max(received_at) FROM photos) - interval '90 days'
ORDER BY received_at DESC;

ALTER TABLE anomalies
    DROP CONSTRAINT anomalies_type_check,
    ADD CHECK (type IN ('weight_gap', 'tag_duplicate', 'head_gap', 'route_gap', 'late_delivery', 'manual_flag',
                        'tag_mismatch', 'edited_after_collection', 'cancelled_after_inspection', 'photo_reuse',
                        'mock_location', 'implausible_weight', 'duplicate_collection', 'photo_unreadable'));

-- A resolved anomaly never changes.
UPDATE anomalies a SET figures = figures || jsonb_build_object('isIdenticalPhoto', true, 'otherPhotoId', (
    SELECT id FROM photos WHERE case_id = a.other_case_id AND remote_key = a.cause_key AND kind <> 'signature'
    ORDER BY received_at LIMIT 1))
WHERE type = 'photo_reuse' AND resolved_at IS NULL;

ANALYZE photo_jobs;
