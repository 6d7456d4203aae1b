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
