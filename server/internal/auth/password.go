package auth

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
)

// Attempts are counted per username and not per address, because a county office shares one address.
const (
	maxPasswordAttempts   = 10
	passwordAttemptWindow = 15 * time.Minute
)

type account struct {
	userID       string
	username     string
	passwordHash []byte
}

// SignIn checks credentials and starts a session.
func (s Service) SignIn(ctx context.Context, credentials api.Credentials) (api.Session, error) {
	found := account{username: strings.ToLower(strings.TrimSpace(norm.NFKC.String(credentials.Username)))}
	err := s.Pool.QueryRow(ctx, `SELECT id, password_hash FROM users WHERE username = $1 AND active`, found.username).
		Scan(&found.userID, &found.passwordHash)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Session{}, problem.New(api.ProblemCodeAccountNotEnabled, "the account is unknown or disabled")
	}
	if err != nil {
		return api.Session{}, fmt.Errorf("read account: %w", err)
	}

	isMatch, err := s.checkPassword(ctx, found, credentials.Password)
	if err != nil {
		return api.Session{}, err
	}
	if !isMatch {
		return api.Session{}, problem.New(api.ProblemCodeWrongPassword, "the password is wrong").WithField("password")
	}

	user, err := s.GetUser(ctx, found.userID)
	if err != nil {
		return api.Session{}, err
	}
	return s.startSession(ctx, user)
}

// ChangePassword replaces the actor's password and ends their other sessions.
func (s Service) ChangePassword(ctx context.Context, actor Actor, change api.PasswordChange) error {
	found := account{userID: actor.UserID}
	if err := s.Pool.QueryRow(ctx, `SELECT username, password_hash FROM users WHERE id = $1`, actor.UserID).
		Scan(&found.username, &found.passwordHash); err != nil {
		return fmt.Errorf("read account: %w", err)
	}
	isMatch, err := s.checkPassword(ctx, found, change.CurrentPassword)
	if err != nil {
		return err
	}
	if !isMatch {
		return problem.NewInvalidField("currentPassword", "does not match the stored password")
	}

	newHash, err := bcrypt.GenerateFromPassword([]byte(change.NewPassword), bcrypt.DefaultCost)
	if errors.Is(err, bcrypt.ErrPasswordTooLong) {
		return problem.NewInvalidField("newPassword", "is longer than 72 bytes")
	}
	if err != nil {
		return fmt.Errorf("hash password: %w", err)
	}
	if _, err := s.Pool.Exec(ctx, `
		WITH ended AS (DELETE FROM sessions WHERE user_id = $1 AND id <> $2)
		UPDATE users SET password_hash = $3 WHERE id = $1`,
		actor.UserID, actor.SessionID, string(newHash)); err != nil {
		return fmt.Errorf("store password: %w", err)
	}
	return nil
}

// checkPassword counts the attempt before it compares, so that concurrent guesses cannot exceed the limit.
func (s Service) checkPassword(ctx context.Context, found account, password string) (isMatch bool, err error) {
	now := s.Now()
	attemptCount, err := database.SelectValue[int](ctx, s.Pool, `
		INSERT INTO password_attempts AS a (username, window_started_at, attempt_count) VALUES ($1, $2, 1)
		ON CONFLICT (username) DO UPDATE SET
			window_started_at = CASE WHEN a.window_started_at < $3 THEN $2 ELSE a.window_started_at END,
			attempt_count = CASE WHEN a.window_started_at < $3 THEN 1 ELSE a.attempt_count + 1 END
		RETURNING attempt_count`,
		found.username, now, now.Add(-passwordAttemptWindow))
	if err != nil {
		return false, fmt.Errorf("count password attempt: %w", err)
	}
	if attemptCount > maxPasswordAttempts {
		return false, problem.New(api.ProblemCodeTooManyAttempts,
			"more than %d password attempts in %s", maxPasswordAttempts, passwordAttemptWindow)
	}

	if isMatch = bcrypt.CompareHashAndPassword(found.passwordHash, []byte(password)) == nil; !isMatch {
		return false, nil
	}
	if _, err := s.Pool.Exec(ctx, `DELETE FROM password_attempts WHERE username = $1`, found.username); err != nil {
		return false, fmt.Errorf("reset password attempts: %w", err)
	}
	return true, nil
}
