// Package anomaly stores what the checks and the supervisors find on a case, and what is decided about it.
package anomaly

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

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
