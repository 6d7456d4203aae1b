-- The queue of the checks that compare a case's records with each other and with its track.

ALTER TABLE cases ADD is_brought_in_by_keeper boolean NOT NULL DEFAULT false;

-- The cases whose checks have yet to run. A row is inserted and deleted under its case's lock.
CREATE TABLE pending_checks (
    case_id uuid PRIMARY KEY,
    due_at  timestamptz NOT NULL
);

-- The parts of tracks that have changed since the trips in them were checked.
CREATE TABLE unchecked_track_ranges (
    vehicle_id text NOT NULL,
    started_at timestamptz NOT NULL,
    ended_at   timestamptz NOT NULL
);

-- The part of each vehicle's track that a case's checks depend on.
CREATE TABLE checked_track_ranges (
    case_id    uuid NOT NULL,
    vehicle_id text NOT NULL,
    started_at timestamptz NOT NULL,
    ended_at   timestamptz NOT NULL,
    PRIMARY KEY (case_id, vehicle_id)
);
CREATE INDEX checked_track_ranges_by_vehicle ON checked_track_ranges (vehicle_id, ended_at);

-- Late points can still close a gap of a recent trip, or show it to be mocked.
INSERT INTO checked_track_ranges
SELECT DISTINCT delivery.case_id, assignment.vehicle_id, collection.at, delivery.at
FROM case_events delivery
JOIN case_events collection ON collection.case_id = delivery.case_id AND collection.from_status = 'on_site' AND collection.to_status = 'collected'
JOIN case_events assignment ON assignment.case_id = delivery.case_id AND assignment.vehicle_id IS NOT NULL
WHERE delivery.to_status = 'delivered' AND delivery.at >= (SELECT max(received_at) FROM case_events) - interval '30 days';

-- The new checks leave alone the cases that are already disposed of.
ALTER TABLE receipts ADD is_before_upgrade boolean NOT NULL DEFAULT true;
ALTER TABLE receipts ALTER is_before_upgrade SET DEFAULT false;

-- The status that the case had when the server stored the revision. NULL for an earlier one of a disposed case.
ALTER TABLE revisions ADD case_status case_status, DISABLE TRIGGER append_only;
UPDATE revisions r SET case_status = coalesce(
    (SELECT to_status FROM case_events WHERE case_id = r.case_id AND received_at < r.at ORDER BY id DESC LIMIT 1), 'new')
FROM cases c WHERE c.id = r.case_id AND c.status <> 'disposed';
ALTER TABLE revisions ENABLE TRIGGER append_only;

CREATE INDEX arrivals_by_collector ON case_events (by_user_id, at) WHERE to_status = 'on_site' AND collector_id IS NULL;
CREATE INDEX users_by_phone ON users (phone);

-- Every text that results from dropping one character of tag_no. An index uses it, so it is not among the definitions.
CREATE FUNCTION drop_each_character(tag_no text) RETURNS text[] IMMUTABLE STRICT PARALLEL SAFE
    RETURN ARRAY(SELECT overlay(tag_no PLACING '' FROM index FOR 1) FROM generate_series(1, length(tag_no)) AS index);
CREATE INDEX ear_tags_by_shorter_number ON ear_tags USING gin (drop_each_character(tag_no)) WITH (fastupdate = off)
    WHERE is_reserved AND tag_no !~ '^[0-9]{15}$';

-- Where a vehicle may stand with a load, such as its driver's yard.
CREATE TABLE approved_places (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    vehicle_id  key_text NOT NULL REFERENCES vehicles,
    lat         latitude NOT NULL,
    lng         longitude NOT NULL,
    -- The unexplained_stop that the place was approved from. NULL for a place that the administrator added.
    anomaly_id  uuid UNIQUE REFERENCES anomalies,
    approved_by key_text REFERENCES users,
    approved_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX approved_places_by_vehicle ON approved_places (vehicle_id);

ALTER TABLE anomalies
    DROP CONSTRAINT anomalies_type_check,
    ADD CHECK (type IN ('weight_gap', 'tag_duplicate', 'head_gap', 'route_gap', 'late_delivery', 'manual_flag',
                        'tag_mismatch', 'edited_after_collection', 'cancelled_after_inspection', 'photo_reuse',
                        'mock_location', 'implausible_weight', 'duplicate_collection', 'photo_unreadable',
                        'site_unconfirmed', 'plant_unconfirmed', 'unexplained_stop', 'time_conflict',
                        'conflict_of_interest', 'species_mismatch', 'tag_similar', 'uncollected_load'));
