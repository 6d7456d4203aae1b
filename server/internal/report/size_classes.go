package report

import (
	"context"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
)

// hasSizeClassSQL is the condition of the index on the summaries s that have a class.
const hasSizeClassSQL = `(s.size_class_id IS NOT NULL OR s.groups IS NOT NULL)`

// sumSizeClasses returns a row for each class that has an inspected animal among the selected cases.
func sumSizeClasses(ctx context.Context, tx pgx.Tx, selected selection) ([]api.SizeClassRow, error) {
	filter := selected.buildFilter("s.created_at")
	return database.SelectRows[api.SizeClassRow](ctx, tx, `
		WITH sums AS (
			SELECT g.size_class_id, sum(head) AS inspected_head, sum(weight_kg) AS inspected_weight_kg,
			       coalesce(sum(head) FILTER (WHERE verification = 'verified'), 0) AS verified_head,
			       coalesce(sum(weight_kg) FILTER (WHERE verification = 'verified'), 0) AS verified_weight_kg
			FROM case_summaries s, list_size_groups(s) g
			WHERE `+hasSizeClassSQL+` AND `+filter.BuildSQL()+` GROUP BY 1)
		SELECT document AS size_class, inspected_head, inspected_weight_kg, verified_head, verified_weight_kg
		FROM sums JOIN size_class_documents ON id = size_class_id ORDER BY species, min_weight_kg, id`,
		database.PlanForArguments, filter.Args)
}

// buildSizeClassTable returns the summary sheet's rows for classRows, or none if there are no classRows.
func (b *workbook) buildSizeClassTable(classRows []api.SizeClassRow) [][]any {
	if len(classRows) == 0 {
		return nil
	}
	var headings []any
	for _, key := range []string{"size_class", "species", "inspected_head", "inspected_weight_kg", "verified_class_head", "verified_class_weight_kg"} {
		headings = append(headings, b.newHeading(key))
	}
	rows := [][]any{nil, headings}
	for _, row := range classRows {
		name := row.SizeClass.Name
		if b.language == api.LanguageEn && row.SizeClass.EnglishName != nil {
			name = *row.SizeClass.EnglishName
		}
		rows = append(rows, []any{
			name, b.translate(string(row.SizeClass.Species)), row.InspectedHead, row.InspectedWeightKg, row.VerifiedHead, row.VerifiedWeightKg,
		})
	}
	return rows
}
