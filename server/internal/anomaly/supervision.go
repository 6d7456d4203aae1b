package anomaly

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
)

// StoreFlag saves a supervisor's flag on a case whose row the caller has locked. Each flag is a cause of its own.
func StoreFlag(ctx context.Context, db database.Querier, userID string, now time.Time, flag api.NewFlag) error {
	if _, err := db.Exec(ctx, `
		INSERT INTO anomalies (id, case_id, type, cause_key, figures, note, flagged_by, created_at)
		VALUES ($1, $2, 'manual_flag', gen_random_uuid(), '{}', trim($3), $4, $5)`,
		flag.ID, flag.CaseID, flag.Note, userID, now); err != nil {
		return fmt.Errorf("insert flag: %w", err)
	}
	return nil
}

// Resolve saves a supervisor's resolution of an anomaly whose case the caller has locked.
func Resolve(ctx context.Context, db database.Querier, userID string, now time.Time, anomalyID uuid.UUID, note string) error {
	commandTag, err := db.Exec(ctx, `
		UPDATE anomalies SET resolved_at = $2, resolved_by = $3, resolution_note = trim($4)
		WHERE id = $1 AND resolved_at IS NULL`, anomalyID, now, userID, note)
	if err != nil {
		return fmt.Errorf("resolve anomaly %s: %w", anomalyID, err)
	}
	if commandTag.RowsAffected() == 0 {
		return problem.New(api.ProblemCodeAlreadyResolved, "anomaly %s is already resolved", anomalyID)
	}
	return nil
}
