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

	token, err := readToken(socket)
	if err == nil {
		err = s.streamSessionEvents(r.Context(), socket, token)
	}
	closeCode := websocket.CloseTryAgainLater
	if _, isRefusal := errors.AsType[*problem.Error](err); isRefusal {
		closeCode = closeCodeUnauthenticated
	}
	// The write fails only when the client has disconnected.
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(socketTimeout))
}

func readToken(socket *websocket.Conn) (string, error) {
	socket.SetReadLimit(maxSocketMessageBytes)
	if err := socket.SetReadDeadline(time.Now().Add(socketTimeout)); err != nil {
		return "", err
	}
	var message struct {
		Token string `json:"token"`
	}
	if err := socket.ReadJSON(&message); err != nil {
		return "", err
	}
	return message.Token, socket.SetReadDeadline(time.Time{})
}

// streamSessionEvents returns a refusal if the token is invalid or its session has ended.
func (s *server) streamSessionEvents(ctx context.Context, socket *websocket.Conn, token string) error {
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
	if err := writeEvents(socket, subscription); err != nil {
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
func writeEvents(socket *websocket.Conn, subscription *events.Subscription) error {
	var heartbeat <-chan time.Time
	for {
		event, isOpen := api.LiveEvent{Type: api.LiveEventTypeHeartbeat}, true
		select {
		case event, isOpen = <-subscription.Events:
		case <-heartbeat:
		}
		if !isOpen {
			return nil
		}
		if err := socket.SetWriteDeadline(time.Now().Add(socketTimeout)); err != nil {
			return err
		}
		if err := socket.WriteJSON(event); err != nil {
			return err
		}
		heartbeat = time.After(heartbeatInterval)
	}
}
