// Package auth signs users in, and decides who makes a request and what they may see.
package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
)

const (
	sessionIdleTimeout = 30 * 24 * time.Hour
	// Storing the time of every use would turn each read into a write.
	lastUseResolution = time.Minute
)

// Service manages passwords and sessions. A token only names a session row, so deleting the row ends it at once.
type Service struct {
	Pool       *pgxpool.Pool
	SigningKey []byte
	Now        func() time.Time
}

// tokenClaims has no epoch in a token of an earlier release, which makes it 0.
type tokenClaims struct {
	jwt.RegisteredClaims
	Epoch int64 `json:"epoch"`
}

// Authenticate returns the actor of token's session and extends that session.
func (s Service) Authenticate(ctx context.Context, token string) (Actor, error) {
	var claims tokenClaims
	getKey := func(*jwt.Token) (any, error) { return s.SigningKey, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return Actor{}, problem.New(api.ProblemCodeUnauthenticated, "the bearer token is missing or invalid")
	}

	now := s.Now()
	var actor Actor
	var lastUsedAt time.Time
	err := s.Pool.QueryRow(ctx, `
		SELECT s.id, s.last_used_at, u.id, u.name, u.role, u.region_id, r.level, u.plant_id,
		       CASE WHEN u.role = 'plant' THEN ARRAY(SELECT county_id::text FROM plant_counties WHERE plant_id = u.plant_id)
		            WHEN r.level = 'county' THEN ARRAY[r.id::text]
		            ELSE ARRAY(SELECT id::text FROM regions WHERE level = 'county' AND r.id = ANY(path)) END
		FROM sessions s JOIN users u ON u.id = s.user_id JOIN regions r ON r.id = u.region_id
		WHERE s.id = $1 AND s.last_used_at >= $2 AND u.active`,
		claims.ID, now.Add(-sessionIdleTimeout),
	).Scan(&actor.SessionID, &lastUsedAt, &actor.UserID, &actor.Name, &actor.Role, &actor.RegionID, &actor.RegionLevel,
		&actor.PlantID, &actor.CountyIDs)
	if errors.Is(err, pgx.ErrNoRows) {
		return Actor{}, s.refuseEndedSession(ctx, claims.Epoch)
	}
	if err != nil {
		return Actor{}, fmt.Errorf("read session: %w", err)
	}

	if now.Sub(lastUsedAt) > lastUseResolution {
		if _, err := s.Pool.Exec(ctx, `UPDATE sessions SET last_used_at = $2 WHERE id = $1`, actor.SessionID, now); err != nil {
			return Actor{}, fmt.Errorf("extend session: %w", err)
		}
	}
	return actor, nil
}

func (s Service) refuseEndedSession(ctx context.Context, tokenEpoch int64) error {
	epoch, err := database.SelectValue[int64](ctx, s.Pool, `SELECT epoch FROM database_epoch`)
	if err != nil {
		return fmt.Errorf("read epoch: %w", err)
	}
	refusal := problem.New(api.ProblemCodeUnauthenticated, "the session has ended")
	refusal.IsAfterRestore = tokenEpoch != epoch
	return refusal
}

// EndSession signs the actor out on the device that made the request.
func (s Service) EndSession(ctx context.Context, actor Actor) error {
	if _, err := s.Pool.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, actor.SessionID); err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

func (s Service) startSession(ctx context.Context, user api.User, deviceToken string) (api.Session, error) {
	sessionID := uuid.New()
	epoch, err := database.SelectValue[int64](ctx, s.Pool, `
		INSERT INTO sessions (id, user_id, last_used_at) VALUES ($1, $2, $3) RETURNING (SELECT epoch FROM database_epoch)`,
		sessionID, user.ID, s.Now())
	if err != nil {
		return api.Session{}, fmt.Errorf("insert session: %w", err)
	}
	claims := tokenClaims{jwt.RegisteredClaims{ID: sessionID.String(), Subject: user.ID}, epoch}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.SigningKey)
	return api.Session{Token: token, User: user, Epoch: &epoch, DeviceToken: deviceToken}, err
}
