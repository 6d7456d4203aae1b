package anomaly

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
)

// A resolved anomaly never changes, so a cause that returns is stored under its key, this separator and a number.
const repeatSeparator = "#"

// CheckResult is all that one check finds on a case, for a check that is repeated when later data arrives.
type CheckResult struct {
	// Type and KeyPrefix select the stored anomalies that are this check's.
	Type      api.AnomalyType
	KeyPrefix string
	// Findings need no Type of their own.
	Findings []Finding
}

type storedAnomaly struct {
	ID         uuid.UUID
	Type       api.AnomalyType
	CauseKey   string
	IsResolved bool
	// IsDecided is true if a supervisor resolved it.
	IsDecided bool
}

func (a storedAnomaly) hasKey(finding Finding) bool {
	causeKey, _, _ := strings.Cut(a.CauseKey, repeatSeparator)
	return causeKey == finding.CauseKey
}

// ApplyChecks brings the anomalies of a case whose row the caller has locked in line with results. It raises new findings,
// updates the figures of open ones, and resolves those that are no longer found. A supervisor's decision on a cause stands.
func ApplyChecks(ctx context.Context, db database.Querier, caseID uuid.UUID, now time.Time, results ...CheckResult) (isChanged bool, err error) {
	stored, err := database.SelectRows[storedAnomaly](ctx, db, `
		SELECT id, type, cause_key, resolved_at IS NOT NULL AS is_resolved,
		       EXISTS (SELECT FROM anomaly_resolutions WHERE anomaly_id = a.id) AS is_decided
		FROM anomalies a WHERE case_id = $1 ORDER BY sequence_no`, caseID)
	if err != nil {
		return false, fmt.Errorf("select anomalies of case %s: %w", caseID, err)
	}
	var resolvedIDs []uuid.UUID
	for _, result := range results {
		for _, finding := range result.Findings {
			finding.Type = result.Type
			isApplied, err := applyFinding(ctx, db, caseID, now, finding, stored)
			if err != nil {
				return false, err
			}
			isChanged = isChanged || isApplied
		}
		for _, a := range stored {
			isOwn := a.Type == result.Type && strings.HasPrefix(a.CauseKey, result.KeyPrefix)
			if isOwn && !a.IsResolved && !slices.ContainsFunc(result.Findings, a.hasKey) {
				resolvedIDs = append(resolvedIDs, a.ID)
			}
		}
	}
	if len(resolvedIDs) == 0 {
		return isChanged, nil
	}
	if _, err := db.Exec(ctx, `UPDATE anomalies SET resolved_at = $2 WHERE id = ANY($1)`, resolvedIDs, now); err != nil {
		return false, fmt.Errorf("resolve anomalies of case %s: %w", caseID, err)
	}
	return true, nil
}

func applyFinding(ctx context.Context, db database.Querier, caseID uuid.UUID, now time.Time, finding Finding, stored []storedAnomaly) (isChanged bool, err error) {
	earlier := slices.DeleteFunc(slices.Clone(stored), func(a storedAnomaly) bool { return a.Type != finding.Type || !a.hasKey(finding) })
	if len(earlier) == 0 {
		return true, Store(ctx, db, caseID, now, finding)
	}
	switch newest := earlier[len(earlier)-1]; {
	case newest.IsDecided:
		return false, nil
	case newest.IsResolved:
		finding.CauseKey += fmt.Sprint(repeatSeparator, len(earlier)+1)
		return true, Store(ctx, db, caseID, now, finding)
	default:
		commandTag, err := db.Exec(ctx, `
			UPDATE anomalies SET figures = $2, other_case_id = $3, cause_id = coalesce($4, cause_id) WHERE id = $1 AND figures <> $2`,
			newest.ID, finding.Figures, finding.OtherCaseID, finding.CauseID)
		if err != nil {
			return false, fmt.Errorf("update anomaly %s: %w", newest.ID, err)
		}
		return commandTag.RowsAffected() > 0, nil
	}
}
