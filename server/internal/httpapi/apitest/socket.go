package apitest

import (
	"compress/gzip"
	"encoding/json"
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
	return c.openSocket(Fields{"token": c.GetToken()})
}

func (c *Client) openSocket(hello Fields) *Socket {
	c.t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(c.serverURL, "http", "ws", 1)+"/events", http.Header{})
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(c.t, connection.SetReadDeadline(time.Now().Add(socketLifetime)))
	require.NoError(c.t, connection.WriteJSON(hello))
	return &Socket{t: c.t, connection: connection}
}

// Subscribe opens a socket and waits for its ready event.
func (c *Client) Subscribe() *Socket {
	c.t.Helper()
	return c.OpenSocket().waitUntilReady()
}

// SubscribeToDeltas is Subscribe as the app does it, with a delta in each event that can have one.
func (c *Client) SubscribeToDeltas() *Socket {
	c.t.Helper()
	return c.openSocket(Fields{"token": c.GetToken(), "acceptsDeltas": true}).waitUntilReady()
}

func (s *Socket) waitUntilReady() *Socket {
	s.t.Helper()
	require.Equal(s.t, api.LiveEventTypeReady, s.ReadEvent().Type)
	return s
}

// ReadEvent returns the next event.
func (s *Socket) ReadEvent() api.LiveEvent {
	s.t.Helper()
	var event api.LiveEvent
	messageType, message, err := s.connection.NextReader()
	require.NoError(s.t, err)
	if messageType == websocket.BinaryMessage {
		message, err = gzip.NewReader(message)
		require.NoError(s.t, err)
	}
	require.NoError(s.t, json.NewDecoder(message).Decode(&event))
	require.True(s.t, event.Type.Valid(), "event type %q is not in openapi.yaml", event.Type)
	return event
}

// ReadChangedCaseID returns the case of the next case_changed event.
func (s *Socket) ReadChangedCaseID() api.ID {
	s.t.Helper()
	return *s.ReadCaseChange().CaseID
}

// ReadCaseChange returns the next case_changed event.
func (s *Socket) ReadCaseChange() api.LiveEvent {
	s.t.Helper()
	for {
		if event := s.ReadEvent(); event.Type == api.LiveEventTypeCaseChanged {
			return event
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
