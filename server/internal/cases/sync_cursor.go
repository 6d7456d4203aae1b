package cases

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/database"
)

// A sync cursor tells which transactions a reader could see. Its numbers, joined by "_", are:
//
//   - The id of the last transaction that wrote a case. It is committed, so no id up to it is used again after a crash.
//   - The generation, a hash of the epoch, the cluster and its timeline. A restore, a move to another cluster and a
//     failover can each reuse ids, and each changes it. A restart does not.
//   - The lower ids that were still in progress.
const cursorSeparator = "_"

// readSyncCursor must run before the queries that it covers, so that a later request with it as since skips nothing.
func readSyncCursor(ctx context.Context, db database.Querier) (string, error) {
	cursor, err := database.SelectValue[string](ctx, db, `
		SELECT array_to_string(ARRAY[last_id::text, generation::text] || ARRAY(
			SELECT id::text FROM pg_snapshot_xip(pg_current_snapshot()) id WHERE id < last_id), $1)
		FROM (SELECT coalesce(max(write_transaction_id), '0') AS last_id FROM cases
		      WHERE write_transaction_id < pg_snapshot_xmax(pg_current_snapshot())) last_write,
		     (SELECT abs(hashtext(concat_ws(' ', epoch, system_identifier, timeline_id))::bigint) AS generation
		      FROM database_epoch, pg_control_system(), pg_control_checkpoint()) history`, cursorSeparator)
	if err != nil {
		return "", fmt.Errorf("read sync cursor: %w", err)
	}
	return cursor, nil
}

// buildSinceCondition selects the cases that a transaction wrote which since could not see, or every case if since is of
// another generation.
func buildSinceCondition(since, currentCursor string) (string, pgx.NamedArgs) {
	parts, currentGeneration := strings.Split(since, cursorSeparator), strings.Split(currentCursor, cursorSeparator)[1]
	if len(parts) < 2 || parts[1] != currentGeneration {
		return "true", nil
	}
	// A dump keeps the ids of the cluster that it came from, which this one may not have reached.
	return `(c.write_transaction_id > @last_id::text::xid8 AND c.write_transaction_id < pg_snapshot_xmax(pg_current_snapshot())
	         OR c.write_transaction_id = ANY(@in_progress_ids::text::xid8[]))`,
		pgx.NamedArgs{"last_id": parts[0], "in_progress_ids": "{" + strings.Join(parts[2:], ",") + "}"}
}
