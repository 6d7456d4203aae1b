package apitest

import (
	"github.com/google/uuid"

	"clearherd/server/internal/api"
)

// AddPigClasses gives "county" the size classes "piglet" (up to 30 kg), "fattener" (up to 150 kg) and "sow".
func (s *Server) AddPigClasses() {
	s.t.Helper()
	s.ExecSQL(`
		INSERT INTO size_classes (id, region_id, species, name, english_name, min_weight_kg, max_weight_kg) VALUES
			('piglet', 'county', 'pig', '仔猪', 'Piglet', 0, 30),
			('fattener', 'county', 'pig', '育肥猪', 'Fattener', 30, 150),
			('sow', 'county', 'pig', '种猪', 'Sow', 150, NULL)`)
}

// BuildGroup returns one element of an inspection's groups.
func BuildGroup(sizeClassID string, head int, weightKg float64) Fields {
	return Fields{"sizeClassId": sizeClassID, "head": head, "weightKg": weightKg}
}

// IssueSpareTags gives a collector a range of spare tags.
func (s *Server) IssueSpareTags(collectorID, firstTagNo, lastTagNo string) {
	s.t.Helper()
	s.ExecSQL(`INSERT INTO spare_tag_ranges (collector_id, first_tag_no, last_tag_no) VALUES ($1, $2, $3)`, collectorID, firstTagNo, lastTagNo)
}

// BuildTagRun returns POST /eartags/range.
func (s *Server) BuildTagRun(c api.Case, firstTagNo, lastTagNo string) Request {
	return Post("/eartags/range", Fields{"id": uuid.New(), "caseId": c.ID, "firstTagNo": firstTagNo, "lastTagNo": lastTagNo, "scannedAt": s.Clock.Now()})
}
