package auth

import (
	"context"
	"fmt"
	"time"

	"clearherd/server/internal/database"
)

// DeleteExpired deletes the sessions and the counts of password attempts that no longer have an effect at now.
func DeleteExpired(ctx context.Context, db database.Querier, now time.Time) error {
	if _, err := db.Exec(ctx, `DELETE FROM sessions WHERE last_used_at < $1`, now.Add(-sessionIdleTimeout)); err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	if _, err := db.Exec(ctx, `DELETE FROM password_attempts WHERE window_started_at < $1`, now.Add(-passwordAttemptWindow)); err != nil {
		return fmt.Errorf("delete expired password attempts: %w", err)
	}
	return nil
}
