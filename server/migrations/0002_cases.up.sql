-- Cases and their trace. A record has three times: the one that counts (at, scanned_at, ...),
-- the one that the phone sent (sent_at) and the server's own (received_at).
-- Evidence with is_late arrived after its case was closed or reassigned, and counts in no rule or total.

CREATE TYPE species AS ENUM ('pig', 'cattle', 'sheep', 'poultry', 'other');
CREATE TYPE case_status AS ENUM ('new', 'assigned', 'on_site', 'collected', 'delivered', 'disposed', 'cancelled');
CREATE DOMAIN head_count AS integer CHECK (VALUE > 0);
CREATE DOMAIN positive_quantity AS numeric(8, 2) CHECK (VALUE > 0);

CREATE TABLE case_number_counters (
    county_id     key_text NOT NULL REFERENCES regions,
    business_date date NOT NULL,
    last_sequence integer NOT NULL,
    PRIMARY KEY (county_id, business_date)
);

CREATE TABLE cases (
    id                   uuid PRIMARY KEY,
    case_no              text NOT NULL UNIQUE CHECK (case_no ~ '^[0-9]+-[0-9]{8}-[0-9]{3,}$'),
    county_id            key_text NOT NULL,
    region_id            key_text NOT NULL,
    lat                  latitude NOT NULL,
    lng                  longitude NOT NULL,
    reporter_name        nonblank_text NOT NULL,
    reporter_phone       phone_number NOT NULL,
    source_call_phone    phone_number NOT NULL,
    source_call_at       timestamptz NOT NULL,
    species              species NOT NULL,
    reported_head        head_count NOT NULL,
    estimated_weight_kg  positive_quantity NOT NULL,
    status               case_status NOT NULL DEFAULT 'new',
    collector_id         key_text REFERENCES users,
    vehicle_id           key_text REFERENCES vehicles,
    plant_id             key_text REFERENCES plants,
    accepted_at          timestamptz,
    cancel_reason        nonblank_text,
    original_case_id     uuid REFERENCES cases,
    created_by           key_text NOT NULL REFERENCES users,
    created_at           timestamptz NOT NULL,
    updated_at           timestamptz NOT NULL,
    version              integer NOT NULL DEFAULT 1,
    -- Both are set by every write to the case or its records.
    write_count          integer NOT NULL DEFAULT 1,
    write_transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id(),
    CONSTRAINT village_is_in_the_county FOREIGN KEY (region_id, county_id) REFERENCES regions (id, county_id),
    CONSTRAINT assigned_case_has_collector_and_vehicle
        CHECK (status IN ('new', 'cancelled') OR (collector_id IS NOT NULL AND vehicle_id IS NOT NULL)),
    CONSTRAINT delivered_case_has_a_plant CHECK (status NOT IN ('delivered', 'disposed') OR plant_id IS NOT NULL),
    CONSTRAINT only_cancelled_case_has_a_reason CHECK ((status = 'cancelled') = (cancel_reason IS NOT NULL))
);
CREATE UNIQUE INDEX case_has_one_follow_up ON cases (original_case_id) WHERE original_case_id IS NOT NULL;
CREATE INDEX cases_newest ON cases (created_at, id);
CREATE INDEX cases_newest_by_county ON cases (county_id, created_at, id);
CREATE INDEX cases_newest_by_plant ON cases (plant_id, created_at, id);
CREATE INDEX cases_by_status ON cases (status, county_id);
CREATE INDEX cases_by_write ON cases (write_transaction_id);

CREATE TABLE case_events (
    id           bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    case_id      uuid NOT NULL REFERENCES cases,
    from_status  case_status,
    to_status    case_status NOT NULL,
    by_user_id   key_text NOT NULL REFERENCES users,
    at           timestamptz NOT NULL,
    sent_at      timestamptz NOT NULL,
    received_at  timestamptz NOT NULL,
    lat          latitude,
    lng          longitude,
    is_mocked    boolean,
    distance_m   integer CHECK (distance_m >= 0),
    reason       nonblank_text,
    collector_id key_text REFERENCES users,
    vehicle_id   key_text REFERENCES vehicles,
    CHECK ((lat IS NULL) = (lng IS NULL)),
    CHECK ((from_status IS NULL) = (to_status = 'new'))
);
CREATE INDEX case_events_by_case ON case_events (case_id);

CREATE TABLE inspections (
    id                uuid PRIMARY KEY,
    case_id           uuid NOT NULL REFERENCES cases,
    is_late           boolean NOT NULL DEFAULT false,
    species           species NOT NULL,
    head              head_count NOT NULL,
    weight_kg         positive_quantity NOT NULL,
    cause             nonblank_text NOT NULL,
    notes             text NOT NULL DEFAULT '',
    source_call_phone phone_number NOT NULL,
    source_call_at    timestamptz NOT NULL,
    at                timestamptz NOT NULL,
    sent_at           timestamptz NOT NULL,
    received_at       timestamptz NOT NULL,
    lat               latitude,
    lng               longitude,
    by_user_id        key_text NOT NULL REFERENCES users,
    version           integer NOT NULL DEFAULT 1,
    CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE UNIQUE INDEX case_has_one_inspection ON inspections (case_id) WHERE NOT is_late;
CREATE INDEX late_inspections_by_case ON inspections (case_id) WHERE is_late;

CREATE TABLE ear_tags (
    id          uuid PRIMARY KEY,
    case_id     uuid NOT NULL REFERENCES cases,
    is_late     boolean NOT NULL DEFAULT false,
    tag_no      text NOT NULL CHECK (tag_no ~ '^[A-Z0-9]{4,32}$'),
    method      text NOT NULL CHECK (method IN ('scan', 'manual')),
    is_spare    boolean NOT NULL DEFAULT false,
    -- False for a late or voided tag, and for the tags of a cancelled case.
    is_reserved boolean NOT NULL DEFAULT true,
    void_reason nonblank_text,
    scanned_at  timestamptz NOT NULL,
    sent_at     timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    by_user_id  key_text NOT NULL REFERENCES users,
    version     integer NOT NULL DEFAULT 1,
    CHECK (NOT is_reserved OR (void_reason IS NULL AND NOT is_late))
);
CREATE UNIQUE INDEX ear_tags_reserved_once ON ear_tags (tag_no) WHERE is_reserved;
CREATE INDEX ear_tags_by_case ON ear_tags (case_id);

CREATE TABLE photos (
    id          uuid PRIMARY KEY,
    case_id     uuid NOT NULL REFERENCES cases,
    is_late     boolean NOT NULL DEFAULT false,
    kind        text NOT NULL CHECK (kind IN ('carcass', 'site', 'tag', 'disinfection', 'receipt')),
    remote_key  text NOT NULL CHECK (remote_key ~ '^[0-9a-f]{64}$'),
    void_reason nonblank_text,
    taken_at    timestamptz NOT NULL,
    sent_at     timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    lat         latitude,
    lng         longitude,
    by_user_id  key_text NOT NULL REFERENCES users,
    version     integer NOT NULL DEFAULT 1,
    UNIQUE (case_id, id),
    CHECK ((lat IS NULL) = (lng IS NULL))
);

CREATE TABLE disinfections (
    id          uuid PRIMARY KEY,
    case_id     uuid NOT NULL REFERENCES cases,
    is_late     boolean NOT NULL DEFAULT false,
    place       text NOT NULL CHECK (place IN ('site', 'vehicle', 'plant')),
    method      text NOT NULL CHECK (method IN ('spray', 'lime', 'other')),
    agent       nonblank_text NOT NULL,
    area_m2     positive_quantity NOT NULL,
    photo_id    uuid NOT NULL,
    at          timestamptz NOT NULL,
    sent_at     timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    by_user_id  key_text NOT NULL REFERENCES users,
    version     integer NOT NULL DEFAULT 1,
    FOREIGN KEY (case_id, photo_id) REFERENCES photos (case_id, id)
);
CREATE INDEX disinfections_by_case ON disinfections (case_id);

CREATE TABLE receipts (
    id                 uuid PRIMARY KEY,
    case_id            uuid NOT NULL UNIQUE REFERENCES cases,
    plant_id           key_text NOT NULL REFERENCES plants,
    received_head      head_count NOT NULL,
    received_weight_kg positive_quantity NOT NULL,
    tag_nos            text[] NOT NULL,
    tags_matched       integer NOT NULL CHECK (tags_matched BETWEEN 0 AND cardinality(tag_nos)),
    disposal_method    text NOT NULL CHECK (disposal_method IN ('rendering', 'incineration', 'burial')),
    disposed_at        timestamptz NOT NULL,
    by_user_id         key_text NOT NULL REFERENCES users
);

CREATE TABLE revisions (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    case_id         uuid NOT NULL REFERENCES cases,
    record_type     text NOT NULL CHECK (record_type IN ('case', 'inspection', 'ear_tag', 'photo', 'disinfection')),
    record_id       uuid NOT NULL,
    previous_values jsonb NOT NULL,
    new_values      jsonb NOT NULL,
    by_user_id      key_text NOT NULL REFERENCES users,
    at              timestamptz NOT NULL
);
CREATE INDEX revisions_by_case ON revisions (case_id);

CREATE TABLE anomalies (
    id            bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    case_id       uuid NOT NULL REFERENCES cases,
    type          text NOT NULL CHECK (type IN ('weight_gap', 'tag_duplicate', 'head_gap', 'route_gap', 'late_delivery')),
    -- Tells apart the causes of one type on one case, such as two duplicate tag numbers.
    cause_key     text NOT NULL DEFAULT '',
    figures       jsonb NOT NULL,
    other_case_id uuid REFERENCES cases,
    created_at    timestamptz NOT NULL,
    resolved      boolean NOT NULL DEFAULT false,
    UNIQUE (case_id, type, cause_key)
);

CREATE FUNCTION refuse_trace_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE restrict_violation USING MESSAGE = format('%s on %s is refused: trace data is permanent', TG_OP, TG_TABLE_NAME);
END $$;

DO $$
DECLARE
    table_name text;
BEGIN
    FOREACH table_name IN ARRAY ARRAY['cases', 'inspections', 'ear_tags', 'photos', 'disinfections', 'anomalies'] LOOP
        EXECUTE format('CREATE TRIGGER keep_rows BEFORE DELETE OR TRUNCATE ON %I
                        EXECUTE FUNCTION refuse_trace_change()', table_name);
    END LOOP;
    FOREACH table_name IN ARRAY ARRAY['case_events', 'revisions', 'receipts'] LOOP
        EXECUTE format('CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON %I
                        EXECUTE FUNCTION refuse_trace_change()', table_name);
    END LOOP;
END $$;
