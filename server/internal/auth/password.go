package auth

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"

	"clearherd/server/internal/api"
	"clearherd/server/internal/problem"
)

type account struct {
	userID       string
	username     string
	passwordHash []byte
}

// SignIn checks credentials that a client at address has sent, and starts a session.
func (s Service) SignIn(ctx context.Context, credentials api.Credentials, address string) (api.Session, error) {
	found := account{username: strings.ToLower(strings.TrimSpace(norm.NFKC.String(credentials.Username)))}
	var mustChangePassword bool
	err := s.Pool.QueryRow(ctx, `SELECT id, password_hash, must_change_password FROM users WHERE username = $1 AND active`, found.username).
		Scan(&found.userID, &found.passwordHash, &mustChangePassword)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Session{}, problem.New(api.ProblemCodeAccountNotEnabled, "the account is unknown or disabled")
	}
	if err != nil {
		return api.Session{}, fmt.Errorf("read account: %w", err)
	}

	sender, err := s.identifyDevice(ctx, found.userID, credentials.DeviceToken)
	if err != nil {
		return api.Session{}, err
	}
	isMatch, err := s.checkPassword(ctx, found, credentials.Password, sender.getAttemptSource(address))
	if err != nil {
		return api.Session{}, err
	}
	if !isMatch {
		return api.Session{}, problem.New(api.ProblemCodeWrongPassword, "the password is wrong").WithField("password")
	}
	if credentials.NewPassword != nil {
		change := api.PasswordChange{CurrentPassword: credentials.Password, NewPassword: *credentials.NewPassword}
		if err := s.replacePassword(ctx, found.userID, change, uuid.Nil); err != nil {
			return api.Session{}, err
		}
	} else if mustChangePassword {
		return api.Session{}, problem.New(api.ProblemCodePasswordChangeRequired, "a first password requires newPassword").WithField("newPassword")
	}

	if err := s.storeKnownDevice(ctx, found.userID, sender); err != nil {
		return api.Session{}, err
	}
	user, err := s.GetUser(ctx, found.userID)
	if err != nil {
		return api.Session{}, err
	}
	return s.startSession(ctx, user, sender.token)
}

// ChangePassword replaces the actor's password and ends their other sessions.
func (s Service) ChangePassword(ctx context.Context, actor Actor, change api.PasswordChange) error {
	found := account{userID: actor.UserID}
	if err := s.Pool.QueryRow(ctx, `SELECT username, password_hash FROM users WHERE id = $1`, actor.UserID).
		Scan(&found.username, &found.passwordHash); err != nil {
		return fmt.Errorf("read account: %w", err)
	}
	source := attemptSource{key: "session " + actor.SessionID.String(), isKnown: true}
	isMatch, err := s.checkPassword(ctx, found, change.CurrentPassword, source)
	if err != nil {
		return err
	}
	if !isMatch {
		return problem.NewInvalidField("currentPassword", "does not match the stored password")
	}
	return s.replacePassword(ctx, actor.UserID, change, actor.SessionID)
}

// replacePassword stores change.NewPassword, and ends each of the user's sessions but keptSessionID.
func (s Service) replacePassword(ctx context.Context, userID string, change api.PasswordChange, keptSessionID uuid.UUID) error {
	if change.NewPassword == change.CurrentPassword {
		return problem.NewInvalidField("newPassword", "equals the current password")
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
		UPDATE users SET password_hash = $3, must_change_password = false WHERE id = $1`,
		userID, keptSessionID, string(newHash)); err != nil {
		return fmt.Errorf("store password: %w", err)
	}
	return nil
}

// checkPassword counts the attempt before it compares, so that concurrent guesses cannot exceed a limit.
func (s Service) checkPassword(ctx context.Context, found account, password string, source attemptSource) (isMatch bool, err error) {
	if err := s.countAttempt(ctx, found.username, source); err != nil {
		return false, err
	}
	if isMatch = bcrypt.CompareHashAndPassword(found.passwordHash, []byte(password)) == nil; !isMatch {
		return false, nil
	}
	return true, s.clearAttempts(ctx, found.username, source)
}
