package verification

import (
	"context"
	"fmt"
	"regexp"
	"slices"

	"github.com/google/uuid"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
)

const (
	maxListedTagCount = 20
	// Two farms' shorter numbers often differ by one character.
	minDistinctiveTagLength = 8
)

var (
	// The first digit of a national tag is its species.
	nationalTag          = regexp.MustCompile(`^\d{15}$`)
	speciesByNationalTag = map[byte]api.Species{'1': api.SpeciesPig, '2': api.SpeciesCattle, '3': api.SpeciesSheep}
)

// checkSpecies compares the inspected species with the tags and with the report.
func checkSpecies(f facts) []anomaly.Finding {
	species := f.Inspection.Species
	foreignTagNos := slices.DeleteFunc(slices.Clone(f.TagNos), func(tagNo string) bool {
		tagSpecies, hasSpecies := speciesByNationalTag[tagNo[0]]
		return !nationalTag.MatchString(tagNo) || !hasSpecies || tagSpecies == species
	})
	if len(foreignTagNos) > 0 {
		return newCauseFinding("", api.AnomalyCauseTagSpecies,
			api.AnomalyFigures{Species: &species, TagNos: new(foreignTagNos[:min(len(foreignTagNos), maxListedTagCount)])})
	}
	// A correction of the report counts if it was made before the collector saw the animals.
	reports := f.listReports()
	for _, r := range reports[findLastReport(reports, func(r report) bool { return r.isBeforeArrival }):] {
		if r.Species.NeedsEarTags() && !species.NeedsEarTags() {
			return newCauseFinding("", api.AnomalyCauseUntaggedSpecies,
				api.AnomalyFigures{Species: &species, ReportedSpecies: &r.Species, InspectedHead: &f.Inspection.Head})
		}
	}
	return nil
}

// similarTag is a tag of the case, and one that another case had first and that differs from it only slightly.
type similarTag struct {
	TagNo, OtherTagNo string
	OtherCaseID       uuid.UUID
	// HasSameParty is true if the two cases share their keeper or their collector.
	HasSameParty bool
}

// selectSimilarTags finds the numbers with one character more or less, and the national ones that letters imitate.
// The longer number of a pair is never a national one, so an index of the other numbers finds it.
func selectSimilarTags(ctx context.Context, db database.Querier, caseID uuid.UUID) ([]similarTag, error) {
	tags, err := database.SelectRows[similarTag](ctx, db, `
		SELECT own.tag_no, other.tag_no AS other_tag_no, other.case_id AS other_case_id, (
			SELECT a.reporter_phone = b.reporter_phone OR a.collector_id = b.collector_id FROM cases a, cases b
			WHERE a.id = own.case_id AND b.id = other.case_id) IS TRUE AS has_same_party
		FROM ear_tags own, LATERAL (
			SELECT * FROM ear_tags WHERE is_reserved AND tag_no !~ '^[0-9]{15}$' AND drop_each_character(tag_no) @> ARRAY[own.tag_no]
			UNION ALL
			SELECT * FROM ear_tags WHERE is_reserved AND own.tag_no !~ '^[0-9]{15}$' AND tag_no = ANY(
				drop_each_character(own.tag_no) || substring(translate(own.tag_no, 'OILZSB', '011258') FROM '^[0-9]{15}$'))) other
		WHERE own.case_id = $1 AND own.is_reserved AND other.case_id <> $1 AND other.received_at <= own.received_at
		ORDER BY own.tag_no, other.received_at, other.tag_no`, caseID)
	if err != nil {
		return nil, fmt.Errorf("select tags similar to those of case %s: %w", caseID, err)
	}
	return tags, nil
}

func checkSimilarTags(f facts) (findings []anomaly.Finding) {
	for _, tag := range f.similarTags {
		isDistinctive := min(len(tag.TagNo), len(tag.OtherTagNo)) >= minDistinctiveTagLength
		isListed := len(findings) > 0 && findings[len(findings)-1].CauseKey == tag.TagNo
		if (isDistinctive || tag.HasSameParty) && !isListed {
			findings = append(findings, anomaly.Finding{
				CauseKey: tag.TagNo, OtherCaseID: &tag.OtherCaseID, Figures: api.AnomalyFigures{TagNo: &tag.TagNo, OtherTagNo: &tag.OtherTagNo},
			})
		}
	}
	return anomaly.ShareCause(uuid.New(), findings...)
}

// NewDuplicateTag returns the finding for an attempt to add a tag that otherCaseID holds.
func NewDuplicateTag(tagNo string, otherCaseID uuid.UUID) anomaly.Finding {
	return anomaly.Finding{Type: api.AnomalyTypeTagDuplicate, CauseKey: tagNo, Figures: api.AnomalyFigures{TagNo: &tagNo}, OtherCaseID: &otherCaseID}
}
