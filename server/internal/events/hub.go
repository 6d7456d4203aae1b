// Package events tells connected phones which cases changed. PostgreSQL's NOTIFY carries each change to
// every server instance.
package events

import (
	"context"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
)

// An event only prompts the phone to fetch what changed, so one that finds the queue full adds nothing.
const subscriptionQueueLength = 16

// Hub passes the database's notifications to the subscriptions of this server instance.
type Hub struct {
	pool   *pgxpool.Pool
	logger *slog.Logger

	mutex         sync.Mutex
	subscriptions map[*Subscription]struct{}
	isListening   bool
}

// Subscription is one socket's share of the events.
type Subscription struct {
	actor auth.Actor
	// Events is closed when the hub ends the subscription.
	Events chan api.LiveEvent
}

// NewHub returns a hub that delivers events once Listen runs.
func NewHub(pool *pgxpool.Pool, logger *slog.Logger) *Hub {
	return &Hub{pool: pool, logger: logger, subscriptions: map[*Subscription]struct{}{}}
}

// Subscribe starts the events of actor's scope. The first is ready, as soon as the hub is listening.
func (h *Hub) Subscribe(actor auth.Actor) *Subscription {
	subscription := &Subscription{actor: actor, Events: make(chan api.LiveEvent, subscriptionQueueLength)}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscriptions[subscription] = struct{}{}
	if h.isListening {
		subscription.offer(api.LiveEvent{Type: api.LiveEventTypeReady})
	}
	return subscription
}

// Unsubscribe ends subscription, unless the hub already has.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.endSubscriptions(func(candidate *Subscription) bool { return candidate == subscription })
}

// PublishCaseChanges announces committed writes. It runs after the commit, because a NOTIFY inside the
// transaction would serialise all commits. A lost announcement only delays phones until their next poll.
func (h *Hub) PublishCaseChanges(ctx context.Context, caseIDs []uuid.UUID) {
	if len(caseIDs) == 0 {
		return
	}
	// The write is committed even if its client has disconnected.
	if _, err := h.pool.Exec(context.WithoutCancel(ctx), `
		SELECT pg_notify($1, json_build_object('caseId', id, 'countyId', county_id, 'plantId', plant_id)::text)
		FROM cases WHERE id = ANY($2)`, caseChangeChannel, caseIDs); err != nil {
		h.logger.ErrorContext(ctx, "publish case changes", "error", err)
	}
}

func (h *Hub) deliverCaseChange(change caseChange) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscription := range h.subscriptions {
		if subscription.actor.CanSeeCase(change.CountyID, change.PlantID) {
			subscription.offer(api.LiveEvent{Type: api.LiveEventTypeCaseChanged, CaseID: &change.CaseID})
		}
	}
}

func (h *Hub) markListening() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = true
	for subscription := range h.subscriptions {
		subscription.offer(api.LiveEvent{Type: api.LiveEventTypeReady})
	}
}

// markNotListening ends every subscription, so that the phones poll until the hub can hear the database again.
func (h *Hub) markNotListening() {
	h.mutex.Lock()
	h.isListening = false
	h.mutex.Unlock()
	h.endSubscriptions(func(*Subscription) bool { return true })
}

func (h *Hub) endSubscriptions(isMatch func(*Subscription) bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscription := range h.subscriptions {
		if isMatch(subscription) {
			delete(h.subscriptions, subscription)
			close(subscription.Events)
		}
	}
}

// offer never blocks, so a slow socket cannot delay the others.
func (s *Subscription) offer(event api.LiveEvent) {
	select {
	case s.Events <- event:
	default:
	}
}
