-- The API's SignedFigures. NULL for a signature from before this column.
ALTER TABLE photos ADD signed_figures jsonb;

-- Trace finds the refused attempts to enter a tag as it finds the tag: by its last characters.
CREATE INDEX refused_tags_by_suffix ON anomalies ((reverse(figures ->> 'tagNo') COLLATE "C")) WHERE type = 'tag_duplicate';
