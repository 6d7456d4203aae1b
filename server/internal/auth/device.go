package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
)

// Each known device has password attempts of its own, so a user's number of them is bounded.
const maxKnownDeviceCount = 10

// device is the phone that a sign-in comes from. Its token grants no access.
type device struct {
	token     string
	tokenHash []byte
	// isKnown is true if the user has signed in on it before.
	isKnown bool
}

func newDevice(token string) device {
	tokenHash := sha256.Sum256([]byte(token))
	return device{token: token, tokenHash: tokenHash[:]}
}

// identifyDevice returns a device with a new token unless the server has issued sentToken, to any user.
func (s Service) identifyDevice(ctx context.Context, userID, sentToken string) (device, error) {
	sent := newDevice(sentToken)
	var isIssued bool
	if err := s.Pool.QueryRow(ctx, `
		SELECT count(*) > 0, count(*) FILTER (WHERE user_id = $2) > 0 FROM known_devices WHERE token_hash = $1`,
		sent.tokenHash, userID).Scan(&isIssued, &sent.isKnown); err != nil {
		return device{}, fmt.Errorf("read known device: %w", err)
	}
	if !isIssued {
		return newDevice(rand.Text()), nil
	}
	return sent, nil
}

func (d device) getAttemptSource(address string) attemptSource {
	if d.isKnown {
		return attemptSource{key: fmt.Sprintf("device %x", d.tokenHash), isKnown: true}
	}
	return attemptSource{key: "address " + address}
}

// storeKnownDevice also deletes the user's least recent devices beyond maxKnownDeviceCount.
func (s Service) storeKnownDevice(ctx context.Context, userID string, signedIn device) error {
	if _, err := s.Pool.Exec(ctx, `
		WITH evicted AS (
			DELETE FROM known_devices WHERE user_id = $2 AND token_hash IN (
				SELECT token_hash FROM known_devices WHERE user_id = $2 AND token_hash <> $1 ORDER BY signed_in_at DESC OFFSET $4))
		INSERT INTO known_devices (token_hash, user_id, signed_in_at) VALUES ($1, $2, $3)
		ON CONFLICT (token_hash, user_id) DO UPDATE SET signed_in_at = excluded.signed_in_at`,
		signedIn.tokenHash, userID, s.Now(), maxKnownDeviceCount-1); err != nil {
		return fmt.Errorf("store known device: %w", err)
	}
	return nil
}
