-- Vehicle tracks, and what the checks on them need.

-- The server checks each point, because a constraint would refuse a whole batch for one bad point.
-- vehicle_positions holds the foreign key to vehicles, which here would be checked once per point.
CREATE TABLE track_points (
    ts              timestamptz NOT NULL,
    received_at     timestamptz NOT NULL,
    lat             double precision NOT NULL,
    lng             double precision NOT NULL,
    speed_kmh       real,
    accuracy_m      real,
    heading_degrees real,
    is_mocked       boolean NOT NULL DEFAULT false,
    vehicle_id      text COLLATE "C" NOT NULL,
    PRIMARY KEY (vehicle_id, ts)
) PARTITION BY RANGE (ts);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON track_points EXECUTE FUNCTION refuse_trace_change();

-- Creates the missing partitions, one per UTC month, from two months before center_time to two months after it.
CREATE FUNCTION create_track_partitions(center_time timestamptz) RETURNS void LANGUAGE plpgsql SET timezone = 'UTC' AS $$
DECLARE
    month_start timestamptz;
    partition_name text;
BEGIN
    -- Several server instances can start at once.
    PERFORM pg_advisory_xact_lock(hashtextextended('create_track_partitions', 0));
    FOR month_offset IN -2..2 LOOP
        month_start := date_trunc('month', center_time) + month_offset * interval '1 month';
        partition_name := 'track_points_' || to_char(month_start, 'YYYY_MM');
        CONTINUE WHEN EXISTS (SELECT FROM pg_class WHERE relname = partition_name);
        -- Unlike CREATE TABLE ... PARTITION OF, attaching a table blocks no upload or playback.
        EXECUTE format('CREATE TABLE %I (LIKE track_points INCLUDING ALL)', partition_name);
        EXECUTE format('CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON %I
                        EXECUTE FUNCTION refuse_trace_change()', partition_name);
        EXECUTE format('ALTER TABLE track_points ATTACH PARTITION %I FOR VALUES FROM (%L) TO (%L)',
                       partition_name, month_start, month_start + interval '1 month');
    END LOOP;
END $$;

-- Each vehicle's newest point. The free space lets an update stay in its page and write no index entry.
CREATE TABLE vehicle_positions (
    vehicle_id      key_text PRIMARY KEY REFERENCES vehicles,
    ts              timestamptz NOT NULL,
    lat             latitude NOT NULL,
    lng             longitude NOT NULL,
    speed_kmh       real,
    heading_degrees real
) WITH (fillfactor = 50);

CREATE INDEX assignments_by_vehicle ON case_events (vehicle_id, at) WHERE vehicle_id IS NOT NULL;

-- A phone creates the id of a flag, so ids are UUIDs. sequence_no keeps the order in which anomalies were raised.
ALTER TABLE anomalies RENAME id TO sequence_no;
ALTER TABLE anomalies DROP CONSTRAINT anomalies_pkey;
ALTER TABLE anomalies
    ADD id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    ADD resolved_at timestamptz,
    DROP resolved;
CREATE INDEX open_anomalies_newest ON anomalies (created_at, id) WHERE resolved_at IS NULL;
