// Package anomaly holds the checks that make a case suspect, and stores what they find.
package anomaly

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
)

// Finding is one cause of suspicion on a case.
type Finding struct {
	Type api.AnomalyType
	// CauseKey tells apart the findings of one type on one case.
	CauseKey    string
	Figures     api.AnomalyFigures
	OtherCaseID *uuid.UUID
	// IsNote marks a finding that is kept for the record, and that no supervisor has to resolve.
	IsNote bool
	// CauseID is set by ShareCause. Without one, the finding is a cause of its own.
	CauseID *uuid.UUID
}

func (f Finding) getSeverity() api.AnomalySeverity {
	if f.IsNote {
		return api.AnomalySeverityNote
	}
	return api.AnomalySeverityAlarm
}

// ShareCause returns findings as effects of one cause, which a supervisor resolves in one step. A cause that spans
// several cases passes the same causeID for each. The server generates causeID, so that no client can join two causes.
func ShareCause(causeID uuid.UUID, findings ...Finding) []Finding {
	shared := slices.Clone(findings)
	for index := range shared {
		shared[index].CauseID = &causeID
	}
	return shared
}

// Store saves findings on a case whose row the caller has locked. A cause that is already stored is skipped.
func Store(ctx context.Context, db database.Querier, caseID uuid.UUID, now time.Time, findings ...Finding) error {
	for _, finding := range findings {
		if _, err := db.Exec(ctx, `
			INSERT INTO anomalies (case_id, type, cause_key, figures, other_case_id, created_at, severity, cause_id)
			VALUES ($1, $2, $3, $4, $5, $6, $7, coalesce($8, gen_random_uuid())) ON CONFLICT (case_id, type, cause_key) DO NOTHING`,
			caseID, finding.Type, finding.CauseKey, finding.Figures, finding.OtherCaseID, now,
			finding.getSeverity(), finding.CauseID); err != nil {
			return fmt.Errorf("insert %s anomaly: %w", finding.Type, err)
		}
	}
	return nil
}

// CheckResult is the outcome of a check that is repeated when later data arrives.
type CheckResult struct {
	Finding
	IsViolated bool
}

// ApplyCheck raises the anomaly of result, updates its figures or resolves it, on a case whose row the caller has
// locked. A resolved anomaly stays as it is.
func ApplyCheck(ctx context.Context, db database.Querier, caseID uuid.UUID, now time.Time, result CheckResult) (isChanged bool, err error) {
	sql := `
		UPDATE anomalies SET resolved_at = @now
		WHERE case_id = @case_id AND type = @type AND cause_key = @cause_key AND resolved_at IS NULL`
	if result.IsViolated {
		sql = `
			INSERT INTO anomalies AS stored (case_id, type, cause_key, figures, created_at)
			VALUES (@case_id, @type, @cause_key, @figures, @now)
			ON CONFLICT (case_id, type, cause_key) DO UPDATE SET figures = excluded.figures
			WHERE stored.resolved_at IS NULL AND stored.figures <> excluded.figures`
	}
	commandTag, err := db.Exec(ctx, sql,
		pgx.NamedArgs{"case_id": caseID, "type": result.Type, "cause_key": result.CauseKey, "figures": result.Figures, "now": now})
	if err != nil {
		return false, fmt.Errorf("apply %s check: %w", result.Type, err)
	}
	return commandTag.RowsAffected() > 0, nil
}
