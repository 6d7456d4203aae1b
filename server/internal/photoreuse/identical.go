// Package photoreuse finds the carcass photos that another case had first, as the same file or as an altered copy.
package photoreuse

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
)

// lineageSQL defines the CTE lineage: case $1, the case that it descends from, and every follow-up of that one.
// They are about the same animals, so they share photos. The CTE visit has the cases of other species at the same visit.
const lineageSQL = `
	WITH RECURSIVE ancestors AS (
		SELECT id, original_case_id FROM cases WHERE id = $1
		UNION ALL
		SELECT c.id, c.original_case_id FROM cases c JOIN ancestors ON c.id = ancestors.original_case_id
	), lineage AS (
		SELECT id FROM ancestors WHERE original_case_id IS NULL
		UNION ALL
		SELECT c.id FROM cases c JOIN lineage ON c.original_case_id = lineage.id
	), first_cases AS (
		SELECT (SELECT coalesce(visit_case_id, id) FROM cases WHERE id = ancestors.id) AS id FROM ancestors WHERE original_case_id IS NULL
	), visit AS (
		TABLE first_cases UNION ALL SELECT id FROM cases WHERE visit_case_id = (TABLE first_cases))`

// isUnrelatedSQL is true for a photo p that the photo $2 of case $1 must not repeat. The cases of a visit share their site,
// and each has carcasses of its own.
const isUnrelatedSQL = `
	p.case_id NOT IN (TABLE lineage)
	AND (p.case_id NOT IN (TABLE visit) OR (p.kind = 'carcass' AND (SELECT kind FROM photos WHERE id = $2) = 'carcass'))`

// Photo identifies a stored photo and its file.
type Photo struct {
	ID        uuid.UUID
	CaseID    uuid.UUID
	RemoteKey string
}

// Reuse is a carcass photo and the earlier photo that it repeats.
type Reuse struct {
	Later, Earlier Photo
}

// BuildFinding returns the anomaly for the case of the later photo. One file is one cause, however often a case has it.
func (r Reuse) BuildFinding() anomaly.Finding {
	return anomaly.Finding{
		Type:        api.AnomalyTypePhotoReuse,
		CauseKey:    r.Later.RemoteKey,
		OtherCaseID: &r.Earlier.CaseID,
		Figures: api.AnomalyFigures{
			PhotoID: &r.Later.ID, OtherPhotoID: &r.Earlier.ID, IsIdenticalPhoto: new(r.Later.RemoteKey == r.Earlier.RemoteKey),
		},
	}
}

// FindIdentical looks for the file of a carcass photo that tx has stored, on every case in the province outside its lineage.
func FindIdentical(ctx context.Context, tx pgx.Tx, photo Photo) ([]anomaly.Finding, error) {
	// Without this lock, two cases that upload one file at the same time would not see each other's row.
	if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, photo.RemoteKey); err != nil {
		return nil, fmt.Errorf("lock photo key %s: %w", photo.RemoteKey, err)
	}
	others, err := database.SelectRows[Photo](ctx, tx, lineageSQL+`
		SELECT id, case_id, remote_key FROM photos p
		WHERE remote_key = $3 AND kind <> 'signature' AND case_id <> $1 AND `+isUnrelatedSQL+`
		ORDER BY received_at LIMIT 1`, photo.CaseID, photo.ID, photo.RemoteKey)
	if err != nil {
		return nil, fmt.Errorf("find other uses of photo %s: %w", photo.ID, err)
	}
	if len(others) == 0 {
		return nil, nil
	}
	return []anomaly.Finding{Reuse{Later: photo, Earlier: others[0]}.BuildFinding()}, nil
}
