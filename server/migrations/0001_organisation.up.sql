-- The tables that the administrator fills with psql, and the sessions of their users.

-- The administrator hashes passwords with pgcrypto's crypt().
CREATE EXTENSION IF NOT EXISTS pgcrypto;

CREATE DOMAIN key_text AS text CHECK (VALUE ~ '^[A-Za-z0-9_.:-]{1,64}$');
CREATE DOMAIN nonblank_text AS text CHECK (VALUE ~ '\S');
CREATE DOMAIN phone_number AS text CHECK (VALUE ~ '^[0-9]{7,12}$');
CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);

-- Declared from the root down, so that a parent's level is less than its child's.
CREATE TYPE region_level AS ENUM ('province', 'city', 'county', 'township', 'village');

CREATE TABLE regions (
    id          key_text PRIMARY KEY,
    parent_id   key_text REFERENCES regions,
    level       region_level NOT NULL,
    code        text NOT NULL UNIQUE CHECK (code ~ '^[0-9]{2,12}$'),
    name        nonblank_text NOT NULL,
    pinyin_name nonblank_text,
    lat         latitude,
    lng         longitude,
    -- Set by derive_region_ancestry: the ids from the province down to this region, and the county among them.
    path        text[] NOT NULL,
    county_id   key_text,
    CONSTRAINT only_province_has_no_parent CHECK ((level = 'province') = (parent_id IS NULL)),
    CONSTRAINT township_and_village_are_in_a_county CHECK (level < 'county' OR county_id IS NOT NULL),
    CONSTRAINT centre_has_both_coordinates CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX regions_path ON regions USING gin (path) WITH (fastupdate = off);
CREATE INDEX regions_counties ON regions (id) INCLUDE (path) WHERE level = 'county';

CREATE FUNCTION derive_region_ancestry() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    parent regions;
BEGIN
    SELECT * INTO parent FROM regions WHERE id = NEW.parent_id;
    IF NEW.parent_id IS NOT NULL AND NOT FOUND THEN
        RAISE foreign_key_violation USING MESSAGE =
            format('region %s: parent_id %s does not exist; list parents before their children', NEW.id, NEW.parent_id);
    END IF;
    IF parent.level >= NEW.level THEN
        RAISE check_violation USING MESSAGE =
            format('region %s: a %s cannot be under a %s', NEW.id, NEW.level, parent.level);
    END IF;
    NEW.path := parent.path || NEW.id::text;
    NEW.county_id := CASE WHEN NEW.level = 'county' THEN NEW.id ELSE parent.county_id END;
    -- Descendants and cases store this ancestry too. Only a village, within its county, can move without changing them.
    IF TG_OP = 'UPDATE' AND (NEW.id <> OLD.id OR NEW.level <> OLD.level OR NEW.county_id <> OLD.county_id
                             OR (NEW.path <> OLD.path AND NEW.level <> 'village')) THEN
        RAISE check_violation USING MESSAGE =
            format('region %s: id and level are fixed, and only a village can move, within its county', OLD.id);
    END IF;
    RETURN NEW;
END $$;
CREATE TRIGGER derive_ancestry BEFORE INSERT OR UPDATE ON regions
    FOR EACH ROW EXECUTE FUNCTION derive_region_ancestry();

-- A foreign key to (id, level) lets a table require a region of one level.
ALTER TABLE regions ADD UNIQUE (id, level), ADD UNIQUE (id, county_id);

CREATE TABLE plants (
    id   key_text PRIMARY KEY DEFAULT gen_random_uuid(),
    name nonblank_text NOT NULL UNIQUE,
    lat  latitude NOT NULL,
    lng  longitude NOT NULL
);

CREATE TABLE plant_counties (
    county_id    key_text NOT NULL,
    plant_id     key_text NOT NULL REFERENCES plants,
    is_default   boolean NOT NULL DEFAULT true,
    region_level region_level GENERATED ALWAYS AS ('county') STORED,
    PRIMARY KEY (county_id, plant_id),
    CONSTRAINT plant_serves_a_county FOREIGN KEY (county_id, region_level) REFERENCES regions (id, level)
);
CREATE UNIQUE INDEX county_has_one_default_plant ON plant_counties (county_id) WHERE is_default;

CREATE TYPE user_role AS ENUM ('collector', 'dispatcher', 'plant', 'supervisor');

CREATE TABLE users (
    id            key_text PRIMARY KEY DEFAULT gen_random_uuid(),
    username      text NOT NULL UNIQUE CONSTRAINT username_is_lower_case CHECK (username ~ '^[a-z0-9._-]{1,60}$'),
    password_hash text NOT NULL CONSTRAINT password_is_bcrypt CHECK (password_hash ~ '^\$2[aby]\$[0-9]{2}\$.{53}$'),
    name          nonblank_text NOT NULL,
    phone         phone_number NOT NULL,
    role          user_role NOT NULL,
    region_id     key_text NOT NULL REFERENCES regions,
    plant_id      key_text REFERENCES plants,
    active        boolean NOT NULL DEFAULT true,
    CONSTRAINT only_operator_has_a_plant CHECK ((role = 'plant') = (plant_id IS NOT NULL))
);
CREATE INDEX users_region ON users (region_id);

-- A user in the shape of the API's Person.
CREATE VIEW people AS SELECT id, json_build_object('id', id, 'name', name) AS person FROM users;

CREATE FUNCTION check_user_region() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    user_level region_level := (SELECT level FROM regions WHERE id = NEW.region_id);
BEGIN
    IF user_level > 'county' OR (user_level < 'county' AND NEW.role <> 'supervisor') THEN
        RAISE check_violation USING MESSAGE =
            format('user %s: role %s cannot belong to a %s', NEW.username, NEW.role, user_level);
    END IF;
    IF EXISTS (SELECT FROM vehicles WHERE driver_user_id = NEW.id AND (NEW.role <> 'collector' OR county_id <> NEW.region_id)) THEN
        RAISE check_violation USING MESSAGE =
            format('user %s: clear their vehicle''s driver_user_id before changing role or region_id', NEW.username);
    END IF;
    RETURN NEW;
END $$;
CREATE TRIGGER check_region BEFORE INSERT OR UPDATE OF role, region_id ON users
    FOR EACH ROW EXECUTE FUNCTION check_user_region();

CREATE TABLE vehicles (
    id             key_text PRIMARY KEY DEFAULT gen_random_uuid(),
    plate          nonblank_text NOT NULL UNIQUE,
    county_id      key_text NOT NULL,
    driver_user_id key_text UNIQUE REFERENCES users,
    active         boolean NOT NULL DEFAULT true,
    region_level   region_level GENERATED ALWAYS AS ('county') STORED,
    CONSTRAINT vehicle_is_in_a_county FOREIGN KEY (county_id, region_level) REFERENCES regions (id, level)
);
CREATE INDEX vehicles_county ON vehicles (county_id);

CREATE FUNCTION check_vehicle_driver() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NOT EXISTS (SELECT FROM users WHERE id = NEW.driver_user_id AND role = 'collector' AND region_id = NEW.county_id) THEN
        RAISE check_violation USING MESSAGE =
            format('vehicle %s: driver_user_id must be a collector of county %s', NEW.plate, NEW.county_id);
    END IF;
    RETURN NEW;
END $$;
CREATE TRIGGER check_driver BEFORE INSERT OR UPDATE OF driver_user_id, county_id ON vehicles
    FOR EACH ROW WHEN (NEW.driver_user_id IS NOT NULL) EXECUTE FUNCTION check_vehicle_driver();

CREATE TABLE sessions (
    id           uuid PRIMARY KEY,
    user_id      key_text NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

-- A socket and a phone's caches hold the scope that the user had at sign-in, so a change of access ends the sessions.
CREATE FUNCTION end_user_sessions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM sessions WHERE user_id = NEW.id;
    RETURN NEW;
END $$;
CREATE TRIGGER end_sessions_on_access_change AFTER UPDATE ON users FOR EACH ROW
    WHEN ((NEW.active, NEW.role, NEW.region_id, NEW.plant_id) IS DISTINCT FROM (OLD.active, OLD.role, OLD.region_id, OLD.plant_id))
    EXECUTE FUNCTION end_user_sessions();

-- Every server instance listens on this channel and closes the session's socket.
CREATE FUNCTION notify_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('session_ends', OLD.id::text);
    RETURN OLD;
END $$;
CREATE TRIGGER notify_end AFTER DELETE ON sessions FOR EACH ROW EXECUTE FUNCTION notify_session_end();

CREATE TABLE password_attempts (
    username          text PRIMARY KEY,
    window_started_at timestamptz NOT NULL,
    attempt_count     integer NOT NULL
);

CREATE TABLE idempotency_keys (
    user_id       key_text NOT NULL REFERENCES users,
    key           key_text NOT NULL,
    request_line  text NOT NULL,
    response_body bytea NOT NULL,
    created_at    timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, key)
);
