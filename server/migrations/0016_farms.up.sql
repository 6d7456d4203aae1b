-- Farms, and each case's link to one.

-- The digits that one caller's numbers share, with and without an area code or an extension. A hotline passes on
-- everyone's calls, so it has none. The functions of this file compute stored columns, so they cannot be definitions.
CREATE FUNCTION get_phone_line(phone text) RETURNS text IMMUTABLE PARALLEL SAFE
    RETURN CASE WHEN phone !~ '^(0(10|2\d|[3-9]\d\d))?(11[09]|12[02]|(12|9[56])\d{3})$|^[48]00\d{7}$'
                THEN regexp_replace(split_part(phone, ',', 1), '^0(10|2\d|[3-9]\d\d)(?=[2-9]\d{6,7}$)', '') END;

CREATE FUNCTION list_phone_lines(phones text[]) RETURNS text[] IMMUTABLE PARALLEL SAFE LANGUAGE plpgsql AS $$
BEGIN
    RETURN array_remove(ARRAY(SELECT get_phone_line(phone) FROM unnest(phones) phone), NULL);
END $$;

-- One value per line, as in case_summaries. compact_name removes line breaks and keeps the bar.
CREATE FUNCTION build_farm_search_text(names text[], phones text[], registration_no text) RETURNS text IMMUTABLE PARALLEL SAFE
LANGUAGE plpgsql AS $$
DECLARE
    compact_names text := replace(compact_name(array_to_string(names, '|')), '|', E'\n');
BEGIN
    RETURN concat_ws(E'\n', compact_names, split_characters(compact_names),
                     replace(array_to_string(phones, E'\n'), ',', ''), compact_name(registration_no));
END $$;

CREATE TYPE farm_kind AS ENUM ('household', 'commercial');

CREATE TABLE farms (
    id                   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    county_id            key_text NOT NULL,
    region_id            key_text NOT NULL,
    keeper_name          nonblank_text NOT NULL,
    -- The other spellings under which the farm has reported, and the keepers of the farms merged into it.
    other_names          text[] NOT NULL DEFAULT '{}',
    -- In their normal form, the main one first. Empty for a farm that is known only through a hotline.
    phones               text[] NOT NULL CONSTRAINT phones_are_normalized
                             CHECK (array_to_string(phones, ' ', '?') ~ '^([0-9]{3,12}(,[0-9]{1,6})?( |$))*$'),
    kind                 farm_kind NOT NULL DEFAULT 'household',
    -- Head by species, such as {"pig": 200}.
    herd_sizes           jsonb NOT NULL DEFAULT '{}' CHECK (jsonb_typeof(herd_sizes) = 'object'),
    registration_no      nonblank_text,
    insurer              nonblank_text,
    policy_no            nonblank_text,
    -- The pin as it was reported, imported or corrected. pin_corrected_at is the time of a dispatcher's correction.
    lat                  latitude,
    lng                  longitude,
    pin_corrected_at     timestamptz,
    -- The newest arrival that confirms the farm's position. Set by refresh_farm_arrivals.
    arrival_lat          latitude,
    arrival_lng          longitude,
    arrived_at           timestamptz,
    -- True while the farm has only what its cases reported: nobody has entered, imported or edited it.
    is_provisional       boolean NOT NULL DEFAULT false,
    -- Set on an alias, which has no cases. It always names a farm that is no alias.
    merged_into_id       uuid REFERENCES farms CHECK (merged_into_id <> id),
    created_at           timestamptz NOT NULL DEFAULT now(),
    version              integer NOT NULL DEFAULT 1,
    -- A trigger sets it on every change.
    write_transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id(),
    phone_lines          text[] GENERATED ALWAYS AS (list_phone_lines(phones)) STORED,
    search_text          text GENERATED ALWAYS AS (build_farm_search_text(keeper_name::text || other_names, phones, registration_no)) STORED,
    CONSTRAINT village_is_in_the_county FOREIGN KEY (region_id, county_id) REFERENCES regions (id, county_id) ON UPDATE CASCADE,
    CONSTRAINT pin_has_both_coordinates CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE UNIQUE INDEX farm_has_its_own_registration_no ON farms (registration_no) WHERE merged_into_id IS NULL;
CREATE INDEX farms_newest ON farms (created_at, id);
CREATE INDEX farms_newest_by_county ON farms (county_id, created_at, id);
CREATE INDEX farms_by_village ON farms (region_id);
CREATE INDEX farms_by_write ON farms (write_transaction_id);
CREATE INDEX farms_by_merge ON farms (merged_into_id) WHERE merged_into_id IS NOT NULL;
-- With fastupdate, which keeps an import quick, a search also reads the pending entries. The limit in kB keeps them few.
CREATE INDEX farms_by_phone ON farms USING gin (phone_lines) WITH (gin_pending_list_limit = 512);
CREATE INDEX farms_by_text ON farms USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 512);

-- Each edit and merge by a dispatcher. Both maps have the changed fields' API names as keys.
CREATE TABLE farm_revisions (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    farm_id         uuid NOT NULL REFERENCES farms,
    -- For a merge, the farm that became an alias of farm_id, and the cases that it had.
    merged_farm_id  uuid REFERENCES farms,
    moved_case_ids  uuid[] NOT NULL DEFAULT '{}',
    previous_values jsonb NOT NULL,
    new_values      jsonb NOT NULL,
    by_user_id      key_text NOT NULL REFERENCES users,
    at              timestamptz NOT NULL
);
CREATE INDEX farm_revisions_by_farm ON farm_revisions (farm_id);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON farm_revisions EXECUTE FUNCTION refuse_trace_change();

CREATE TYPE case_origin AS ENUM ('farm', 'ownerless', 'cull');

ALTER TABLE cases
    ADD farm_id uuid REFERENCES farms,
    ADD origin case_origin NOT NULL DEFAULT 'farm',
    ALTER reporter_name DROP NOT NULL,
    ADD CONSTRAINT ownerless_case_has_no_farm CHECK (origin <> 'ownerless' OR farm_id IS NULL),
    ADD CONSTRAINT only_ownerless_case_lacks_a_name CHECK (origin = 'ownerless' OR reporter_name IS NOT NULL);
CREATE INDEX cases_newest_by_farm ON cases (farm_id, created_at, id);

-- rebuild_farms links the stored cases.
INSERT INTO stale_tables VALUES ('farms');
