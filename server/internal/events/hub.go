// Package events tells connected phones which cases changed. PostgreSQL's NOTIFY carries each change to
// every server instance.
package events

import (
	"cmp"
	"context"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
)

// The event that fills a queue has no delta, so the phone fetches every change, also those of the events that are then dropped.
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
	Events chan Event
}

// Event is a message for one socket.
type Event struct {
	api.LiveEvent
	// Delta is nil for an event that is sent as it is.
	Delta *SharedDelta
}

// SharedDelta is the delta of one change for all subscriptions that see the case alike, so that it is read only once.
type SharedDelta struct {
	base    api.CaseStamp
	once    sync.Once
	message []byte
}

// GetMessage returns what the first caller's build made of the state of the case before the change.
func (d *SharedDelta) GetMessage(build func(base api.CaseStamp) []byte) []byte {
	d.once.Do(func() { d.message = build(d.base) })
	return d.message
}

// Exclusion names a session that needs no event for one case.
type Exclusion struct {
	SessionID, CaseID uuid.UUID
}

// view is what decides how a user sees a case.
type view struct {
	role              api.Role
	regionID, plantID string
}

func getView(actor auth.Actor) view {
	return view{actor.Role, actor.RegionID, *cmp.Or(actor.PlantID, new(""))}
}

// NewHub returns a hub that delivers events once Listen runs.
func NewHub(pool *pgxpool.Pool, logger *slog.Logger) *Hub {
	return &Hub{pool: pool, logger: logger, subscriptions: map[*Subscription]struct{}{}}
}

// Subscribe starts the events of actor's scope. The first is ready, as soon as the hub is listening.
func (h *Hub) Subscribe(actor auth.Actor) *Subscription {
	subscription := &Subscription{actor: actor, Events: make(chan Event, subscriptionQueueLength)}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscriptions[subscription] = struct{}{}
	if h.isListening {
		subscription.offer(api.LiveEvent{Type: api.LiveEventTypeReady}, nil)
	}
	return subscription
}

// Unsubscribe ends subscription, unless the hub already has.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.endSubscriptions(func(candidate *Subscription) bool { return candidate == subscription })
}

// PublishCaseChanges announces committed writes. It runs after the commit, because a NOTIFY inside the
// transaction would serialise all commits. A lost announcement only delays phones until their next poll.
// caseIDs has a case once for each write to it.
func (h *Hub) PublishCaseChanges(ctx context.Context, caseIDs []uuid.UUID) {
	h.PublishCaseChangesExcept(ctx, caseIDs, Exclusion{})
}

// PublishCaseChangesExcept is PublishCaseChanges without the event that exclusion names.
func (h *Hub) PublishCaseChangesExcept(ctx context.Context, caseIDs []uuid.UUID, exclusion Exclusion) {
	if len(caseIDs) == 0 {
		return
	}
	// The write is committed even if its client has disconnected. If another has followed it, the base is too high for
	// the phones' copies, and they fetch the change instead.
	// PostgreSQL commits one NOTIFY at a time, and would wait for the disk whenever the read of a case pruned its page.
	if _, err := h.pool.Exec(context.WithoutCancel(ctx), `
		SELECT set_config('synchronous_commit', 'off', true), pg_notify($1, json_build_object(
			'caseId', id, 'countyId', county_id, 'plantId', plant_id, 'excludedSessionId', CASE WHEN id = $3 THEN $4::uuid END,
			'baseWriteCount', write_count + (SELECT epoch FROM database_epoch) - cardinality(array_positions($2, id)))::text)
		FROM cases WHERE id = ANY($2)`, caseChangeChannel, caseIDs, exclusion.CaseID, exclusion.SessionID); err != nil {
		h.logger.ErrorContext(ctx, "publish case changes", "error", err)
	}
}

func (h *Hub) deliverCaseChange(change caseChange) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	deltasByView := map[view]*SharedDelta{}
	for subscription := range h.subscriptions {
		actor := subscription.actor
		isExcluded := change.ExcludedSessionID != nil && *change.ExcludedSessionID == actor.SessionID
		if isExcluded || !actor.CanSeeCase(change.CountyID, change.PlantID) {
			continue
		}
		actorView := getView(actor)
		if deltasByView[actorView] == nil {
			deltasByView[actorView] = &SharedDelta{base: api.CaseStamp{ID: change.CaseID, WriteCount: change.BaseWriteCount}}
		}
		subscription.offer(api.LiveEvent{Type: api.LiveEventTypeCaseChanged, CaseID: &change.CaseID}, deltasByView[actorView])
	}
}

func (h *Hub) markListening() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = true
	for subscription := range h.subscriptions {
		subscription.offer(api.LiveEvent{Type: api.LiveEventTypeReady}, nil)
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
func (s *Subscription) offer(event api.LiveEvent, delta *SharedDelta) {
	if len(s.Events) >= subscriptionQueueLength-1 {
		delta = nil
	}
	select {
	case s.Events <- Event{event, delta}:
	default:
	}
}
