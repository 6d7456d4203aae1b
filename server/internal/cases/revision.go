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
}

// storeRevision keeps the earlier and the new value of each field that differs. It stores nothing if none does.
func (w Writer) storeRevision(ctx context.Context, edit revision) error {
	if _, err := w.Tx.Exec(ctx, `
		INSERT INTO revisions (case_id, record_type, record_id, previous_values, new_values, by_user_id, at)
		SELECT @case_id, @record_type, @record_id,
		       jsonb_object_agg(key, before.value), jsonb_object_agg(key, after.value), @user_id, @now
		FROM jsonb_each(@before) before FULL JOIN jsonb_each(@after) after USING (key)
		WHERE before.value IS DISTINCT FROM after.value AND key NOT IN ('version', 'updatedAt')
		HAVING count(*) > 0`,
		pgx.StrictNamedArgs{
			"case_id": edit.caseID, "record_type": edit.recordType, "record_id": edit.recordID,
			"before": edit.before, "after": edit.after, "user_id": w.Actor.UserID, "now": w.Now,
		}); err != nil {
		return fmt.Errorf("insert revision of %s %s: %w", edit.recordType, edit.recordID, err)
	}
	return nil
}
