-- The four kinds of evidence as one list. fields is the whole row, so a copy made from it has every column.
CREATE VIEW evidence AS
SELECT 'inspections' AS table_name, id, case_id, by_user_id, is_late, to_jsonb(r) AS fields FROM inspections r
UNION ALL SELECT 'ear_tags', id, case_id, by_user_id, is_late, to_jsonb(r) FROM ear_tags r
UNION ALL SELECT 'photos', id, case_id, by_user_id, is_late, to_jsonb(r) FROM photos r
UNION ALL SELECT 'disinfections', id, case_id, by_user_id, is_late, to_jsonb(r) FROM disinfections r;
