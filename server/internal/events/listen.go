package events

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const (
	caseChangeChannel = "case_changes"
	// A trigger on the sessions table sends the id of each deleted session.
	sessionEndChannel = "session_ends"
	reconnectDelay    = time.Second
)

type caseChange struct {
	CaseID   uuid.UUID `json:"caseId"`
	CountyID string    `json:"countyId"`
	PlantID  string    `json:"plantId"`
	// BaseWriteCount is the case's write count before the change.
	BaseWriteCount    int        `json:"baseWriteCount"`
	ExcludedSessionID *uuid.UUID `json:"excludedSessionId"`
}

// Listen receives notifications until ctx is cancelled, and reconnects whenever its connection is lost.
func (h *Hub) Listen(ctx context.Context) {
	for {
		err := h.receiveNotifications(ctx)
		h.markNotListening()
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			h.logger.WarnContext(ctx, "reconnecting the notification listener", "error", err)
		}
	}
}

func (h *Hub) receiveNotifications(ctx context.Context) error {
	connection, err := pgx.ConnectConfig(ctx, h.pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "LISTEN "+caseChangeChannel+"; LISTEN "+sessionEndChannel); err != nil {
		return err
	}
	h.markListening()

	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		if notification.Channel == sessionEndChannel {
			h.endSubscriptions(func(s *Subscription) bool { return s.actor.SessionID.String() == notification.Payload })
			continue
		}
		var change caseChange
		if err := json.Unmarshal([]byte(notification.Payload), &change); err != nil {
			return fmt.Errorf("decode %s payload: %w", caseChangeChannel, err)
		}
		h.deliverCaseChange(change)
	}
}
