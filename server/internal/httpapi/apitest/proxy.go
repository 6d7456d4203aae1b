package apitest

import (
	"context"
	"io"
	"net"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/httpapi"
)

// DatabaseProxy stands between a server and its PostgreSQL, so that a test can break the network between them.
type DatabaseProxy struct {
	listener net.Listener

	mutex       sync.Mutex
	connections []*net.TCPConn
}

// NewServerBehindProxy is NewServer with a proxy before PostgreSQL. The test's own Pool bypasses it.
func NewServerBehindProxy(t testing.TB) (*Server, *DatabaseProxy) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &DatabaseProxy{listener: listener}
	t.Cleanup(proxy.Stop)

	return NewServer(t, func(options *httpapi.Options) {
		config := options.Pool.Config()
		go proxy.forwardConnections(pgconn.NetworkAddress(config.ConnConfig.Host, config.ConnConfig.Port))
		config.ConnConfig.DialFunc = func(ctx context.Context, _, _ string) (net.Conn, error) {
			return new(net.Dialer).DialContext(ctx, "tcp", listener.Addr().String())
		}
		options.Pool, err = pgxpool.NewWithConfig(t.Context(), config)
		require.NoError(t, err)
		t.Cleanup(options.Pool.Close)
	}), proxy
}

// Stop closes the open connections and refuses new ones.
func (p *DatabaseProxy) Stop() {
	_ = p.listener.Close()
	p.CloseConnections()
}

// CloseConnections ends the open connections, as when PostgreSQL is killed.
func (p *DatabaseProxy) CloseConnections() {
	p.closeEach(-1)
}

// ResetConnections ends the open connections with a TCP reset.
func (p *DatabaseProxy) ResetConnections() {
	p.closeEach(0)
}

func (p *DatabaseProxy) closeEach(lingerSeconds int) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		// Both fail on a connection that the server has closed.
		_ = connection.SetLinger(lingerSeconds)
		_ = connection.Close()
	}
	p.connections = nil
}

func (p *DatabaseProxy) forwardConnections(network, address string) {
	for {
		client, err := p.listener.Accept()
		if err != nil {
			return
		}
		p.mutex.Lock()
		p.connections = append(p.connections, client.(*net.TCPConn))
		p.mutex.Unlock()
		go forward(client, network, address)
	}
}

func forward(client net.Conn, network, address string) {
	defer client.Close()
	upstream, err := net.Dial(network, address)
	if err != nil {
		return
	}
	go func() {
		defer upstream.Close()
		_, _ = io.Copy(upstream, client)
	}()
	_, _ = io.Copy(client, upstream)
}
