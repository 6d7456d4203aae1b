package cases

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/database"
)

// A sync cursor is a transaction id and a generation: the time at which PostgreSQL started, plus the epoch. A failover
// can reuse transaction ids and a restore undoes writes, and each changes the generation.

// readSyncCursor must run before the queries that it covers. Every transaction that they cannot see has an id at or
// above the cursor's, so a later request with it as since skips nothing.
func readSyncCursor(ctx context.Context, db database.Querier) (string, error) {
	cursor, err := database.SelectValue[string](ctx, db, `
		SELECT pg_snapshot_xmin(pg_current_snapshot()) || '_' || (extract(epoch FROM pg_postmaster_start_time())::bigint + epoch)
		FROM database_epoch`)
	if err != nil {
		return "", fmt.Errorf("read sync cursor: %w", err)
	}
	return cursor, nil
}

// buildSinceCondition selects the cases written after since, or every case if since is of another generation.
func buildSinceCondition(since, currentCursor string) (string, pgx.NamedArgs) {
	transactionID, generation, _ := strings.Cut(since, "_")
	if _, currentGeneration, _ := strings.Cut(currentCursor, "_"); generation != currentGeneration {
		return "true", nil
	}
	// A dump keeps the ids of the cluster that it came from, which this one may not have reached.
	return "c.write_transaction_id >= @since::text::xid8 AND c.write_transaction_id < pg_snapshot_xmax(pg_current_snapshot())",
		pgx.NamedArgs{"since": transactionID}
}
