package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/problem"
)

const (
	passwordAttemptWindow = 15 * time.Minute
	maxSourceAttemptCount = 10
	// This bounds the guesses from many addresses together. One address alone cannot reach it.
	maxUsernameAttemptCount = 50
	// allAddressesSource is the source of the row that maxUsernameAttemptCount applies to.
	allAddressesSource = ""
)

// attemptSource is where a password attempt comes from. Each has a count of its own for each username.
type attemptSource struct {
	key string
	// isKnown is true for a source that has shown the password before. Other sources' attempts never lock it.
	isKnown bool
}

// countAttempt refuses an attempt that is over a limit. A refused attempt counts in none, so it extends no lock.
func (s Service) countAttempt(ctx context.Context, username string, source attemptSource) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		lockDuration, err := s.raiseAttemptCount(ctx, tx, username, source.key, maxSourceAttemptCount)
		if err != nil {
			return err
		}
		if !source.isKnown {
			usernameLockDuration, err := s.raiseAttemptCount(ctx, tx, username, allAddressesSource, maxUsernameAttemptCount)
			if err != nil {
				return err
			}
			lockDuration = max(lockDuration, usernameLockDuration)
		}
		if lockDuration > 0 {
			return problem.New(api.ProblemCodeTooManyAttempts, "too many password attempts in %s", passwordAttemptWindow).
				WithRetryAfter(lockDuration)
		}
		return nil
	})
}

// raiseAttemptCount returns the rest of the window if the count is now over maxCount, and 0 otherwise.
func (s Service) raiseAttemptCount(ctx context.Context, tx pgx.Tx, username, sourceKey string, maxCount int) (time.Duration, error) {
	now := s.Now()
	var attemptCount int
	var windowStartedAt time.Time
	if err := tx.QueryRow(ctx, `
		INSERT INTO password_attempts AS a (username, source, window_started_at, attempt_count) VALUES ($1, $2, $3, 1)
		ON CONFLICT (username, source) DO UPDATE SET
			window_started_at = CASE WHEN a.window_started_at <= $4 THEN $3 ELSE a.window_started_at END,
			attempt_count = CASE WHEN a.window_started_at <= $4 THEN 1 ELSE a.attempt_count + 1 END
		RETURNING attempt_count, window_started_at`,
		username, sourceKey, now, now.Add(-passwordAttemptWindow)).Scan(&attemptCount, &windowStartedAt); err != nil {
		return 0, fmt.Errorf("count password attempt: %w", err)
	}
	if attemptCount <= maxCount {
		return 0, nil
	}
	return windowStartedAt.Add(passwordAttemptWindow).Sub(now), nil
}

// clearAttempts follows a right password. The username's count loses only that attempt, because the others may be a stranger's.
func (s Service) clearAttempts(ctx context.Context, username string, source attemptSource) error {
	if _, err := s.Pool.Exec(ctx, `DELETE FROM password_attempts WHERE username = $1 AND source = $2`, username, source.key); err != nil {
		return fmt.Errorf("reset password attempts: %w", err)
	}
	if source.isKnown {
		return nil
	}
	if _, err := s.Pool.Exec(ctx, `
		UPDATE password_attempts SET attempt_count = attempt_count - 1 WHERE username = $1 AND source = $2 AND attempt_count > 0`,
		username, allAddressesSource); err != nil {
		return fmt.Errorf("lower password attempts: %w", err)
	}
	return nil
}
