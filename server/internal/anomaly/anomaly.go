// Package anomaly holds the checks that make a case suspect, and stores what they find.
package anomaly

import (
	"context"
	"fmt"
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
}

// Store saves findings on a case whose row the caller has locked. A cause that is already stored is skipped.
func Store(ctx context.Context, db database.Querier, caseID uuid.UUID, now time.Time, findings ...Finding) error {
	for _, finding := range findings {
		if _, err := db.Exec(ctx, `
			INSERT INTO anomalies (case_id, type, cause_key, figures, other_case_id, created_at)
			VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (case_id, type, cause_key) DO NOTHING`,
			caseID, finding.Type, finding.CauseKey, finding.Figures, finding.OtherCaseID, now); err != nil {
			return fmt.Errorf("insert %s anomaly: %w", finding.Type, err)
		}
	}
	return nil
}
