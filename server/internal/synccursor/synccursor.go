// Package synccursor lets a phone fetch the rows of a table that were written since it last asked. The table stamps each
// row with a write_transaction_id.
//
// A sync cursor tells which transactions a reader could see. Its numbers, joined by "_", are:
//
//   - The id of the last transaction that wrote a row. It is committed, so no id up to it is used again after a crash.
//   - The generation, a hash of the epoch, the cluster and its timeline. A restore, a move to another cluster and a
//     failover can each reuse ids, and each changes it. A restart does not.
//   - The lower ids that were still in progress.
package synccursor

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/database"
)

const separator = "_"

// Read must run before the queries that it covers, so that a later request with it as since skips nothing.
func Read(ctx context.Context, db database.Querier, table string) (string, error) {
	cursor, err := database.SelectValue[string](ctx, db, `
		SELECT array_to_string(ARRAY[last_id::text, generation::text] || ARRAY(
			SELECT id::text FROM pg_snapshot_xip(pg_current_snapshot()) id WHERE id < last_id), $1)
		FROM (SELECT coalesce(max(write_transaction_id), '0') AS last_id FROM `+table+`
		      WHERE write_transaction_id < pg_snapshot_xmax(pg_current_snapshot())) last_write,
		     (SELECT abs(hashtext(concat_ws(' ', epoch, system_identifier, timeline_id))::bigint) AS generation
		      FROM database_epoch, pg_control_system(), pg_control_checkpoint()) history`, separator)
	if err != nil {
		return "", fmt.Errorf("read sync cursor of %s: %w", table, err)
	}
	return cursor, nil
}

// IsSameGeneration reports whether since still tells what its reader has. If it does not, the reader needs every row.
func IsSameGeneration(since, currentCursor string) bool {
	parts := strings.Split(since, separator)
	return len(parts) > 1 && parts[1] == strings.Split(currentCursor, separator)[1]
}

// BuildCondition selects the rows of tableAlias that a transaction wrote which since, of the current generation, could not see.
func BuildCondition(tableAlias, since string) (string, pgx.NamedArgs) {
	parts, column := strings.Split(since, separator), tableAlias+".write_transaction_id"
	// A dump keeps the ids of the cluster that it came from, which this one may not have reached.
	return fmt.Sprintf(`(%[1]s > @last_id::text::xid8 AND %[1]s < pg_snapshot_xmax(pg_current_snapshot())
	                     OR %[1]s = ANY(@in_progress_ids::text::xid8[]))`, column),
		pgx.NamedArgs{"last_id": parts[0], "in_progress_ids": "{" + strings.Join(parts[2:], ",") + "}"}
}
