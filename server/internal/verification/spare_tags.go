package verification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
)

// unissuedTags are the spare tags of one write that are in no range of its collector.
type unissuedTags struct {
	ReceivedAt    time.Time
	CollectorName string
	TagNos        []string
}

// CheckSpareTags runs when the spare tags that count on a case with status have changed. A county without ranges has no rule.
func (c Checker) CheckSpareTags(ctx context.Context, caseID uuid.UUID, status api.CaseStatus) error {
	writes, err := database.SelectRows[unissuedTags](ctx, c.Tx, `
		SELECT received_at, min(u.name) AS collector_name, array_agg(tag_no ORDER BY tag_no) AS tag_nos
		FROM ear_tags t JOIN users u ON u.id = by_user_id
		WHERE case_id = $1 AND is_spare AND void_reason IS NULL AND NOT is_late
		  AND EXISTS (SELECT FROM spare_tag_ranges r JOIN users holder ON holder.id = collector_id
		              WHERE r.active AND holder.region_id = (SELECT county_id FROM cases WHERE id = $1))
		  AND NOT EXISTS (
		      SELECT FROM spare_tag_ranges r
		      WHERE r.active AND collector_id = t.by_user_id AND tag_no BETWEEN first_tag_no AND last_tag_no
		        AND length(tag_no) = length(first_tag_no) AND rtrim(tag_no, '0123456789') = rtrim(first_tag_no, '0123456789'))
		GROUP BY received_at ORDER BY received_at`, caseID)
	if err != nil {
		return fmt.Errorf("select unissued tags of case %s: %w", caseID, err)
	}
	findings := make([]anomaly.Finding, len(writes))
	for index, tags := range writes {
		findings[index] = anomaly.Finding{
			Type: api.AnomalyTypeUnissuedTag,
			// With one key per write, a decision on some tags does not cover the next ones.
			CauseKey: fmt.Sprint(tags.ReceivedAt.UnixMicro()),
			Figures: api.AnomalyFigures{
				TagNos: new(tags.TagNos[:min(len(tags.TagNos), maxListedTagCount)]), TagCount: new(len(tags.TagNos)), StaffName: &tags.CollectorName,
			},
		}
	}
	return c.applyCorrectableCheck(ctx, caseID, status, api.AnomalyTypeUnissuedTag, findings)
}
