package write

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
)

// MarkCaseWrittenSQL starts the statement that makes phones fetch a case again. The caller adds its WHERE clause.
const MarkCaseWrittenSQL = `UPDATE cases SET write_count = write_count + 1, write_transaction_id = pg_current_xact_id() `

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
