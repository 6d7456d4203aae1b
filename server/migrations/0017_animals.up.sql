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

-- groups is the API's SizeGroups. An inspection without them has the class of its average weight, if its county has one.
ALTER TABLE inspections
    ADD groups jsonb CHECK (jsonb_array_length(groups) > 0),
    ADD size_class_id key_text REFERENCES size_classes,
    ADD CONSTRAINT split_inspection_has_no_single_class CHECK (num_nonnulls(groups, size_class_id) <= 1);

ALTER TABLE case_summaries ADD size_class_id text, ADD groups jsonb;
CREATE INDEX classified_case_summaries ON case_summaries (created_at) WHERE size_class_id IS NOT NULL OR groups IS NOT NULL;

ALTER TABLE anomalies
    DROP CONSTRAINT anomalies_type_check,
    ADD CHECK (type IN ('weight_gap', 'tag_duplicate', 'head_gap', 'route_gap', 'late_delivery', 'manual_flag',
                        'tag_mismatch', 'edited_after_collection', 'cancelled_after_inspection', 'photo_reuse',
                        'mock_location', 'implausible_weight', 'duplicate_collection', 'photo_unreadable',
                        'site_unconfirmed', 'plant_unconfirmed', 'unexplained_stop', 'time_conflict',
                        'conflict_of_interest', 'species_mismatch', 'tag_similar', 'uncollected_load',
                        'size_class_mismatch', 'unissued_tag'));

-- The first case of the visit at which this one's species was also collected.
ALTER TABLE cases ADD visit_case_id uuid REFERENCES cases;
CREATE INDEX cases_by_visit ON cases (visit_case_id) WHERE visit_case_id IS NOT NULL;

ALTER TABLE ear_tags ADD weight_kg positive_quantity;
