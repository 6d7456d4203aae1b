// Package restore ends the restore of a backup, so that phones and case numbers do not take the lost writes for stored ones.
package restore

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"clearherd/server/internal/database"
)

// Finish starts a new epoch and ends every session. The epoch is now in Unix milliseconds, because nothing in a backup
// tells its second restore from its first. Tokens, sync cursors, write counts and case numbers all derive from it.
func Finish(ctx context.Context, pool *pgxpool.Pool, now time.Time) (epoch int64, err error) {
	err = pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		if epoch, err = database.SelectValue[int64](ctx, tx,
			`UPDATE database_epoch SET epoch = greatest(epoch + 1, $1) RETURNING epoch`, now.UnixMilli()); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `
			DELETE FROM sessions;
			-- A dump keeps the transaction ids of its cluster. Each case would look newly written once this cluster reached its id.
			UPDATE cases SET write_transaction_id = '0' WHERE write_transaction_id >= pg_current_xact_id();
			UPDATE farms SET write_transaction_id = '0' WHERE write_transaction_id >= pg_current_xact_id();
			-- A dump has no planner statistics.
			ANALYZE`)
		return err
	})
	if err != nil {
		return 0, fmt.Errorf("finish restore: %w", err)
	}
	return epoch, nil
}
