package cases

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
)

// revision is a record before and after an edit, each as its API type.
type revision struct {
	caseID     uuid.UUID
	recordType api.RecordType
	recordID   uuid.UUID
	before     any
	after      any
	// isLate marks an edit that changed nothing that counts.
	isLate bool
}

// storeRevision keeps the earlier and the new value of each field that differs. It stores nothing if none does.
func (w Writer) storeRevision(ctx context.Context, edit revision) error {
	if _, err := w.Tx.Exec(ctx, `
		INSERT INTO revisions (case_id, record_type, record_id, previous_values, new_values, by_user_id, at, is_late, case_status)
		SELECT @case_id, @record_type, @record_id,
		       jsonb_object_agg(key, before.value), jsonb_object_agg(key, after.value), @user_id, @now, @is_late,
		       (SELECT status FROM cases WHERE id = @case_id)
		FROM jsonb_each(@before) before FULL JOIN jsonb_each(@after) after USING (key)
		WHERE before.value IS DISTINCT FROM after.value AND key NOT IN ('version', 'updatedAt', 'farmId', 'sentAt', 'receivedAt', 'sourceCallSentAt')
		HAVING count(*) > 0`,
		pgx.StrictNamedArgs{
			"case_id": edit.caseID, "record_type": edit.recordType, "record_id": edit.recordID,
			"before": edit.before, "after": edit.after, "user_id": w.Actor.UserID, "now": w.Now, "is_late": edit.isLate,
		}); err != nil {
		return fmt.Errorf("insert revision of %s %s: %w", edit.recordType, edit.recordID, err)
	}
	return nil
}

// storeEvidenceRevision is storeRevision for evidence, which the actor's snapshot may hold too. changes are the columns that
// the stored row does not show.
func (w Writer) storeEvidenceRevision(ctx context.Context, edit revision, changes columns) error {
	if err := w.updateSnapshot(ctx, edit.caseID, edit.recordID, changes); err != nil {
		return err
	}
	return w.storeRevision(ctx, edit)
}
