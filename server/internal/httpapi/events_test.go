package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

const closeCodeUnauthenticated = 4401

func TestSocketWithAnInvalidTokenIsClosed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, token := range []string{"", "not-a-token"} {
		assert.Equal(t, closeCodeUnauthenticated, server.NewClientWithToken(token).OpenSocket().ReadCloseCode())
	}
}

func TestSocketAnnouncesAnAssignment(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusNew)
	// A new instance cannot still be delivering the creation's event.
	socket := server.StartInstance().Collector.Subscribe()

	server.MoveCase(c, api.CaseStatusAssigned)

	assert.Equal(t, c.ID, socket.ReadChangedCaseID())
}

func TestSocketAnnouncesOnlyTheUsersScope(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sockets := apitest.Map([]*apitest.Client{server.Collector, server.Operator, server.CitySupervisor}, (*apitest.Client).Subscribe)

	server.CreateOtherCase()
	expected := server.CreateCase(api.CaseStatusNew).ID

	for _, socket := range sockets {
		assert.Equal(t, expected, socket.ReadChangedCaseID())
	}
}

func TestSocketAnnouncesTheAnomalyOfARefusedTag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Collector.MustSend(buildSharedTag(server, server.CreateCase(api.CaseStatusOnSite)))
	c := server.CreateCase(api.CaseStatusOnSite)
	socket := server.StartInstance().Dispatcher.Subscribe()

	server.Collector.Send(buildSharedTag(server, c)).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeTagDuplicate)

	assert.Equal(t, c.ID, socket.ReadChangedCaseID())
}

func TestIdleSocketReceivesAHeartbeat(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := server.Collector.Subscribe().ReadEvent()

	assert.Equal(t, api.LiveEventTypeHeartbeat, actual.Type)
}

func TestLogoutClosesOnlyItsOwnSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket, secondPhoneSocket := server.Collector.Subscribe(), server.NewClient("collector").Subscribe()

	server.Collector.MustSend(apitest.Post("/auth/logout", nil))

	assert.Equal(t, closeCodeUnauthenticated, socket.ReadCloseCode())
	assert.Equal(t, server.CreateCase(api.CaseStatusNew).ID, secondPhoneSocket.ReadChangedCaseID())
}

func TestDisablingAUserClosesTheirSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := server.Collector.Subscribe()

	server.ExecSQL(`UPDATE users SET active = false WHERE id = 'collector'`)

	assert.Equal(t, closeCodeUnauthenticated, socket.ReadCloseCode())
}

func TestSocketAnnouncesAWriteOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := server.StartInstance().Collector.Subscribe()

	c := server.CreateCase(api.CaseStatusNew)

	assert.Equal(t, c.ID, socket.ReadChangedCaseID())
}

func cutListenerConnection(server *apitest.Server) {
	server.ExecSQL(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'`)
}

func TestSocketsCloseWhenTheListenerIsLost(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := server.Collector.Subscribe()

	cutListenerConnection(server)

	assert.Equal(t, websocket.CloseTryAgainLater, socket.ReadCloseCode())
}

func TestEventsResumeAfterTheListenerReconnects(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firstSocket := server.Collector.Subscribe()
	cutListenerConnection(server)
	firstSocket.ReadCloseCode()

	socket := server.Collector.Subscribe()

	assert.Equal(t, server.CreateCase(api.CaseStatusNew).ID, socket.ReadChangedCaseID())
}
