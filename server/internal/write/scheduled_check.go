package write

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
)

// Each starts a statement that makes phones fetch what changed on a case. The caller adds its WHERE clause.
const (
	// MarkRecordsWrittenSQL is for a write that changes only rows with a case_write_count.
	MarkRecordsWrittenSQL = `UPDATE cases SET write_count = write_count + 1, write_transaction_id = pg_current_xact_id() `
	// MarkCaseWrittenSQL is for any other write. Phones also fetch the case's details again.
	MarkCaseWrittenSQL = MarkRecordsWrittenSQL + `, details_write_count = write_count + 1 `
)

// RunScheduledCheck runs a job's check under the case's lock. Unlike a user's write, it marks the case as written only
// after a change, so that a check that finds nothing makes no phone fetch the case.
func RunScheduledCheck(ctx context.Context, tx pgx.Tx, caseID uuid.UUID, check func(api.CaseStatus) (bool, error)) (bool, error) {
	status, err := database.SelectValue[api.CaseStatus](ctx, tx, `SELECT status FROM cases WHERE id = $1 FOR NO KEY UPDATE`, caseID)
	if err != nil {
		return false, fmt.Errorf("lock case %s: %w", caseID, err)
	}
	if isChanged, err := check(status); !isChanged || err != nil {
		return false, err
	}
	if _, err := tx.Exec(ctx, MarkCaseWrittenSQL+`WHERE id = $1`, caseID); err != nil {
		return false, fmt.Errorf("mark case %s as written: %w", caseID, err)
	}
	return true, nil
}
