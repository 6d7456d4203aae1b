package apitest

import (
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
)

// Unlike http.DefaultClient, httpClient keeps a connection for each concurrent request.
var httpClient = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 1000}}

// Client sends requests in one session.
type Client struct {
	// Username is also the user's id. It is empty for a client that was given its token.
	Username string
	// GetToken returns the session's token, and signs in if that has not happened yet.
	GetToken func() string

	t         testing.TB
	serverURL string
}

// NewClient returns a client with a session of its own, like another phone of the user.
func (s *Server) NewClient(username string) *Client {
	signIn := func() string {
		var session api.Session
		assert.NoError(s.t, json.Unmarshal(s.SignIn(username, Password).Body, &session))
		assert.NotEmpty(s.t, session.Token, "token of %s", username)
		return session.Token
	}
	return &Client{Username: username, GetToken: sync.OnceValue(signIn), t: s.t, serverURL: s.url}
}

// NewClientWithToken returns a client that sends token as it is.
func (s *Server) NewClientWithToken(token string) *Client {
	return &Client{GetToken: func() string { return token }, t: s.t, serverURL: s.url}
}

// SignIn sends POST /auth/login.
func (s *Server) SignIn(username, password string) Response {
	s.t.Helper()
	return s.Anonymous.Send(Post("/auth/login", api.Credentials{Username: username, Password: password}))
}

// Get sends a GET request for path.
func (c *Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(Get(path))
}

// Send returns the response to request. It never stops the test, so any goroutine may call it.
func (c *Client) Send(request Request) Response {
	c.t.Helper()
	response, err := c.exchange(request)
	assert.NoError(c.t, err, "%s %s", request.Method, request.Path)
	response.t = c.t
	return response
}

// MustSend sends a request that arranges a test, and stops the test unless it succeeds.
func (c *Client) MustSend(request Request) Response {
	c.t.Helper()
	response := c.Send(request)
	response.RequireSuccess()
	return response
}

// SendUntilAnswered sends request as a phone's outbox does: with an Idempotency-Key, and again after a network
// error or a 5xx.
func (c *Client) SendUntilAnswered(request Request) Response {
	c.t.Helper()
	request = request.WithNewIdempotencyKey()
	var response Response
	waitUntil(c.t, request.Path+" is answered", func() bool {
		var err error
		response, err = c.exchange(request)
		return err == nil && response.Status < http.StatusInternalServerError
	})
	response.t = c.t
	return response
}

// StartSending sends request in the background. The channel receives its response.
func (c *Client) StartSending(request Request) <-chan Response {
	pending := make(chan Response, 1)
	go func() { pending <- c.Send(request) }()
	return pending
}

// StartStalledUpload returns when all of request's body but its last byte is sent. finish sends that byte.
func (c *Client) StartStalledUpload(request Request) (finish func() Response) {
	stalled, resumed := make(chan struct{}), make(chan struct{})
	request.stall = func() {
		close(stalled)
		select {
		case <-resumed:
		case <-c.t.Context().Done():
		}
	}
	pending := c.StartSending(request)
	select {
	case <-stalled:
	case response := <-pending:
		assert.Fail(c.t, "the upload ended before its stall", "status %d: %s", response.Status, response.Body)
		return func() Response { return response }
	}
	return func() Response {
		close(resumed)
		return <-pending
	}
}

// SendConcurrently sends all requests at once and returns their responses in the same order.
func (c *Client) SendConcurrently(requests ...Request) []Response {
	responses := make([]Response, len(requests))
	var senders sync.WaitGroup
	for index, request := range requests {
		senders.Go(func() { responses[index] = c.Send(request) })
	}
	senders.Wait()
	return responses
}

func (c *Client) exchange(request Request) (Response, error) {
	body, contentType, err := request.encodeBody()
	if err != nil {
		return Response{}, err
	}
	httpRequest, err := http.NewRequestWithContext(c.t.Context(), request.Method, c.serverURL+request.Path, request.newBodyReader(body))
	if err != nil {
		return Response{}, err
	}
	httpRequest.ContentLength = int64(len(body))
	httpRequest.Header.Set("Content-Type", contentType)
	if token := c.GetToken(); token != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+token)
	}
	for name, value := range request.headers {
		httpRequest.Header.Set(name, value)
	}

	httpResponse, err := httpClient.Do(httpRequest)
	if err != nil {
		return Response{}, err
	}
	defer httpResponse.Body.Close()
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header}
	if response.Body, err = io.ReadAll(httpResponse.Body); err != nil {
		return Response{}, err
	}
	if request.skipsResponseValidation {
		return response, nil
	}
	return response, validateResponse(httpRequest, response)
}
