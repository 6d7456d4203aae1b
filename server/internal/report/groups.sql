-- Every row of a report, as sums of the "cells" CTE that the caller defines.
SELECT coalesce(status::text, '') AS status, coalesce(species::text, '') AS species,
       coalesce(child_id, '') AS child_id, coalesce(plant_id, '') AS plant_id, coalesce(bucket_number, 0) AS bucket_number,
       coalesce(sum(case_count), 0) AS case_count,
       coalesce(sum(reported_head), 0) AS reported_head, coalesce(sum(reported_weight), 0) / 100 AS reported_weight_kg,
       coalesce(sum(inspected_head), 0) AS inspected_head, coalesce(sum(inspected_weight), 0) / 100 AS inspected_weight_kg,
       coalesce(sum(received_head), 0) AS received_head, coalesce(sum(received_weight), 0) / 100 AS received_weight_kg,
       coalesce(sum(received_head) FILTER (WHERE verification = 'verified'), 0) AS verified_head,
       coalesce(sum(received_weight) FILTER (WHERE verification = 'verified'), 0) / 100 AS verified_weight_kg,
       coalesce(sum(received_head) FILTER (WHERE verification IN ('pending', 'review')), 0) AS review_head,
       coalesce(sum(received_weight) FILTER (WHERE verification IN ('pending', 'review')), 0) / 100 AS review_weight_kg,
       coalesce(sum(received_head) FILTER (WHERE verification = 'rejected'), 0) AS rejected_head,
       coalesce(sum(received_weight) FILTER (WHERE verification = 'rejected'), 0) / 100 AS rejected_weight_kg,
       coalesce(sum(epidemic_case_count), 0) AS epidemic_case_count,
       round(sum(collection_seconds) / nullif(sum(collection_count), 0) / 60)::integer AS average_collection_minutes
FROM cells GROUP BY GROUPING SETS ((), (status), (species), (child_id), (plant_id), (bucket_number))
-- The cells that no plant has received would get the key of the totals.
HAVING grouping(plant_id) = 1 OR plant_id IS NOT NULL
