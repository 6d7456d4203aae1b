package report

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/businessday"
	"clearherd/server/internal/database"
)

// groupKey names a row of the report by one of its fields. The zero key is the totals.
type groupKey struct {
	Status  api.CaseStatus
	Species api.Species
	ChildID string
	PlantID string
	// BucketNumber counts the rows of the trend from 1.
	BucketNumber int
}

type group struct {
	groupKey
	api.ReportFigures
	AverageCollectionMinutes *int
	EpidemicCaseCount        int
}

// sumSummaries returns every row of the report that has a case.
func sumSummaries(ctx context.Context, tx pgx.Tx, selected selection, trend []api.TrendRow) (map[groupKey]group, error) {
	bucketStarts := make([]time.Time, len(trend))
	for index, row := range trend {
		bucketStarts[index] = businessday.GetStart(row.From.Time)
	}
	filter := selected.buildFilter("s", "s")
	filter.Args["bucket_starts"], filter.Args["root_id"] = bucketStarts, selected.scope.ID
	unitColumn, unitCondition := "region_id", "path @> ARRAY[@root_id::text]"
	if selected.scope.IsAboveCounty() {
		unitColumn, unitCondition = "county_id", "level = 'county' AND @root_id = ANY(path)"
	}

	// PostgreSQL can run a plain GROUP BY in parallel, but not GROUPING SETS. So the summaries are read once,
	// into cells, and the report's rows are sums of cells.
	rows, err := database.SelectRows[group](ctx, tx, `
		WITH units AS (
			-- For a village, which has no child, child_id is the village itself.
			SELECT id AS unit_id, coalesce(path[array_position(path, @root_id) + 1], id) AS child_id FROM regions
			WHERE `+unitCondition+`
		), cells AS (
			SELECT status, species, child_id, width_bucket(created_at, @bucket_starts::timestamptz[]) AS bucket_number,
			       CASE WHEN status = 'disposed' THEN plant_id END AS plant_id,
			       count(*) AS case_count, sum(reported_head) AS reported_head, sum(reported_weight) AS reported_weight,
			       sum(inspected_head) AS inspected_head, sum(inspected_weight) AS inspected_weight,
			       sum(received_head) AS received_head, sum(received_weight) AS received_weight,
			       sum(received_head) FILTER (WHERE NOT needs_review) AS verified_head,
			       sum(received_weight) FILTER (WHERE NOT needs_review) AS verified_weight,
			       sum(received_head) FILTER (WHERE needs_review) AS review_head,
			       sum(received_weight) FILTER (WHERE needs_review) AS review_weight,
			       count(*) FILTER (WHERE is_epidemic_suspected) AS epidemic_case_count,
			       sum(collection_seconds) AS collection_seconds, count(collection_seconds) AS collection_count
			FROM case_summaries s JOIN units ON unit_id = s.`+unitColumn+`
			WHERE `+filter.BuildSQL()+` GROUP BY 1, 2, 3, 4, 5
		)
		SELECT coalesce(status::text, '') AS status, coalesce(species::text, '') AS species,
		       coalesce(child_id, '') AS child_id, coalesce(plant_id, '') AS plant_id, coalesce(bucket_number, 0) AS bucket_number,
		       coalesce(sum(case_count), 0) AS case_count,
		       coalesce(sum(reported_head), 0) AS reported_head, coalesce(sum(reported_weight), 0) / 100 AS reported_weight_kg,
		       coalesce(sum(inspected_head), 0) AS inspected_head, coalesce(sum(inspected_weight), 0) / 100 AS inspected_weight_kg,
		       coalesce(sum(received_head), 0) AS received_head, coalesce(sum(received_weight), 0) / 100 AS received_weight_kg,
		       coalesce(sum(verified_head), 0) AS verified_head, coalesce(sum(verified_weight), 0) / 100 AS verified_weight_kg,
		       coalesce(sum(review_head), 0) AS review_head, coalesce(sum(review_weight), 0) / 100 AS review_weight_kg,
		       coalesce(sum(epidemic_case_count), 0) AS epidemic_case_count,
		       round(sum(collection_seconds) / nullif(sum(collection_count), 0) / 60)::integer AS average_collection_minutes
		FROM cells GROUP BY GROUPING SETS ((), (status), (species), (child_id), (plant_id), (bucket_number))
		-- The cases that no plant has received would get the key of the totals.
		HAVING grouping(plant_id) = 1 OR plant_id IS NOT NULL`, filter.Args)

	groups := make(map[groupKey]group, len(rows))
	for _, row := range rows {
		groups[row.groupKey] = row
	}
	return groups, err
}
