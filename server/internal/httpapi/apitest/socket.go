package apitest

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
)

// socketLifetime fails a test that waits for an event that never comes. Heartbeats would reset a timeout per read.
const socketLifetime = time.Minute

// Socket is a connection to /events.
type Socket struct {
	t          testing.TB
	connection *websocket.Conn
}

// OpenSocket connects to /events and sends the client's token.
func (c *Client) OpenSocket() *Socket {
	c.t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(c.serverURL, "http", "ws", 1)+"/events", http.Header{})
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(c.t, connection.SetReadDeadline(time.Now().Add(socketLifetime)))
	require.NoError(c.t, connection.WriteJSON(Fields{"token": c.GetToken()}))
	return &Socket{t: c.t, connection: connection}
}

// Subscribe opens a socket and waits for its ready event.
func (c *Client) Subscribe() *Socket {
	c.t.Helper()
	socket := c.OpenSocket()
	require.Equal(c.t, api.LiveEventTypeReady, socket.ReadEvent().Type)
	return socket
}

// ReadEvent returns the next event.
func (s *Socket) ReadEvent() api.LiveEvent {
	s.t.Helper()
	var event api.LiveEvent
	require.NoError(s.t, s.connection.ReadJSON(&event))
	require.True(s.t, event.Type.Valid(), "event type %q is not in openapi.yaml", event.Type)
	return event
}

// ReadChangedCaseID returns the case of the next case_changed event.
func (s *Socket) ReadChangedCaseID() api.ID {
	s.t.Helper()
	for {
		if event := s.ReadEvent(); event.Type == api.LiveEventTypeCaseChanged {
			return *event.CaseID
		}
	}
}

// ReadCloseCode discards events until the server closes the socket.
func (s *Socket) ReadCloseCode() int {
	s.t.Helper()
	for {
		_, _, err := s.connection.ReadMessage()
		if closeError, isClosed := errors.AsType[*websocket.CloseError](err); isClosed {
			return closeError.Code
		}
		require.NoError(s.t, err)
	}
}
