package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"clearherd/server/internal/api"
	"clearherd/server/internal/events"
	"clearherd/server/internal/problem"
)

const (
	closeCodeUnauthenticated = 4401
	maxSocketMessageBytes    = 4096
	socketTimeout            = 10 * time.Second
	// The app treats 5 seconds of silence as a dead socket, so one heartbeat may be late.
	heartbeatInterval = 2 * time.Second
)

func (s *server) StreamEvents(w http.ResponseWriter, r *http.Request) {
	upgrader := websocket.Upgrader{
		// The token is in a message and not in a cookie, so another origin gains nothing. Android sends its own Origin.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(w http.ResponseWriter, r *http.Request, _ int, reason error) {
			s.writeError(w, r, problem.New(api.ProblemCodeInvalidRequest, "%v", reason))
		},
	}
	socket, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		return
	}
	defer socket.Close()
	s.metrics.OpenSockets.Inc()
	defer s.metrics.OpenSockets.Dec()

	hello, err := readHello(socket)
	if err == nil {
		err = s.streamSessionEvents(r.Context(), socket, hello)
	}
	closeCode := websocket.CloseTryAgainLater
	if _, isRefusal := errors.AsType[*problem.Error](err); isRefusal {
		closeCode = closeCodeUnauthenticated
	}
	// The write fails only when the client has disconnected.
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(socketTimeout))
}

// socketHello is the client's first message.
type socketHello struct {
	Token         string `json:"token"`
	AcceptsDeltas bool   `json:"acceptsDeltas"`
}

func readHello(socket *websocket.Conn) (hello socketHello, err error) {
	socket.SetReadLimit(maxSocketMessageBytes)
	if err := socket.SetReadDeadline(time.Now().Add(socketTimeout)); err != nil {
		return hello, err
	}
	if err := socket.ReadJSON(&hello); err != nil {
		return hello, err
	}
	return hello, socket.SetReadDeadline(time.Time{})
}

// streamSessionEvents returns a refusal if the token is invalid or its session has ended.
func (s *server) streamSessionEvents(ctx context.Context, socket *websocket.Conn, hello socketHello) error {
	token := hello.Token
	actor, err := s.auth.Authenticate(ctx, token)
	if err != nil {
		return err
	}
	subscription := s.events.Subscribe(actor)
	defer s.events.Unsubscribe(subscription)
	// A session that ended just before Subscribe sent its notification too early for this subscription.
	if _, err := s.auth.Authenticate(ctx, token); err != nil {
		return err
	}

	go func() {
		discardMessages(socket)
		s.events.Unsubscribe(subscription)
	}()
	if err := writeEvents(socket, subscription, func(event events.Event) []byte {
		if !hello.AcceptsDeltas || event.Delta == nil {
			return nil
		}
		return event.Delta.GetMessage(func(base api.CaseStamp) []byte { return s.buildDeltaMessage(ctx, actor, base) })
	}); err != nil {
		return err
	}
	_, err = s.auth.Authenticate(ctx, token)
	return err
}

// discardMessages returns when the socket closes. Only a reader processes the client's control frames.
func discardMessages(socket *websocket.Conn) {
	for {
		if _, _, err := socket.NextReader(); err != nil {
			return
		}
	}
}

// writeEvents returns nil when the subscription ends. Heartbeats start after the first event, which is ready.
// An event for which getDeltaMessage returns nil is sent as it is.
func writeEvents(socket *websocket.Conn, subscription *events.Subscription, getDeltaMessage func(events.Event) []byte) error {
	var heartbeat <-chan time.Time
	for {
		event, isOpen := events.Event{LiveEvent: api.LiveEvent{Type: api.LiveEventTypeHeartbeat}}, true
		select {
		case event, isOpen = <-subscription.Events:
		case <-heartbeat:
		}
		if !isOpen {
			return nil
		}
		if err := writeEvent(socket, event.LiveEvent, getDeltaMessage(event)); err != nil {
			return err
		}
		heartbeat = time.After(heartbeatInterval)
	}
}

func writeEvent(socket *websocket.Conn, event api.LiveEvent, deltaMessage []byte) error {
	if err := socket.SetWriteDeadline(time.Now().Add(socketTimeout)); err != nil {
		return err
	}
	if deltaMessage == nil {
		return socket.WriteJSON(event)
	}
	return socket.WriteMessage(websocket.BinaryMessage, deltaMessage)
}
