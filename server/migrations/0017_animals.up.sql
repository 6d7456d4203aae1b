-- Size classes, and the ranges of spare tags that are issued to collectors. A row is retired with active = false.

-- Lets an exclusion constraint compare ids as well as ranges.
CREATE EXTENSION IF NOT EXISTS btree_gist;

-- For each species, a county uses the active classes of the nearest region that has any: its own, its city's or its province's.
-- A class runs from min_weight_kg per head up to max_weight_kg, where the next one can begin. NULL is no upper limit.
CREATE TABLE size_classes (
    id            key_text PRIMARY KEY DEFAULT gen_random_uuid(),
    region_id     key_text NOT NULL REFERENCES regions,
    species       species NOT NULL,
    name          nonblank_text NOT NULL,
    english_name  nonblank_text,
    min_weight_kg numeric(8, 2) NOT NULL,
    max_weight_kg numeric(8, 2),
    active        boolean NOT NULL DEFAULT true,
    CONSTRAINT size_class_weights_ascend CHECK (min_weight_kg >= 0 AND (max_weight_kg IS NULL OR max_weight_kg > min_weight_kg)),
    CONSTRAINT size_class_name_is_unique UNIQUE (region_id, species, name),
    -- Deferrable, so that one transaction can move the boundary between two classes.
    CONSTRAINT size_classes_do_not_overlap
        EXCLUDE USING gist (region_id WITH =, species WITH =, numrange(min_weight_kg, max_weight_kg) WITH &&) WHERE (active) DEFERRABLE
);

-- A spare tag is a prefix and a serial of up to 12 digits. Both ends of a range have the same prefix and length.
CREATE TABLE spare_tag_ranges (
    id           key_text PRIMARY KEY DEFAULT gen_random_uuid(),
    collector_id key_text NOT NULL REFERENCES users,
    first_tag_no text COLLATE "C" NOT NULL,
    last_tag_no  text COLLATE "C" NOT NULL,
    active       boolean NOT NULL DEFAULT true,
    CONSTRAINT spare_tag_ends_in_a_serial
        CHECK (first_tag_no ~ '^([A-Z0-9]*[A-Z])?[0-9]{1,12}$' AND length(first_tag_no) BETWEEN 4 AND 32),
    CONSTRAINT spare_tag_range_has_one_pattern CHECK (
        length(first_tag_no) = length(last_tag_no) AND rtrim(first_tag_no, '0123456789') = rtrim(last_tag_no, '0123456789')),
    CONSTRAINT spare_tag_range_ascends CHECK (first_tag_no <= last_tag_no),
    CONSTRAINT spare_tag_ranges_do_not_overlap EXCLUDE USING gist (
        rtrim(first_tag_no, '0123456789') WITH =, length(first_tag_no) WITH =,
        int8range(substring(first_tag_no FROM '[0-9]+$')::bigint, substring(last_tag_no FROM '[0-9]+$')::bigint, '[]') WITH &&)
        WHERE (active) DEFERRABLE
);
CREATE INDEX spare_tag_ranges_by_collector ON spare_tag_ranges (collector_id);
