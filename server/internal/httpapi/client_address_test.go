package httpapi

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestClientAddressIsTheNearestThatIsNoTrustedProxy(t *testing.T) {
	t.Parallel()
	proxies, err := newTrustedProxies([]string{"192.0.2.0/24"})
	require.NoError(t, err)

	for _, example := range []struct{ name, peer, forwardedFor, expected string }{
		{"loopback proxy", "127.0.0.1:4000", "203.0.113.1", "203.0.113.1"},
		{"IPv6 loopback proxy", "[::1]:4000", "203.0.113.1", "203.0.113.1"},
		{"configured proxy", "192.0.2.7:4000", "203.0.113.1", "203.0.113.1"},
		{"two proxies", "127.0.0.1:4000", "203.0.113.1, 192.0.2.7", "203.0.113.1"},
		{"forged entry", "127.0.0.1:4000", "203.0.113.2, 203.0.113.1", "203.0.113.1"},
		{"peer that is no proxy", "198.51.100.9:4000", "203.0.113.1", "198.51.100.9"},
		{"entry that is no address", "127.0.0.1:4000", "unknown", "127.0.0.1"},
	} {
		request := &http.Request{RemoteAddr: example.peer, Header: http.Header{"X-Forwarded-For": {example.forwardedFor}}}

		assert.Equal(t, example.expected, proxies.getClientAddress(request), example.name)
	}
}

func TestTrustedProxyThatIsNoAddressIsRefused(t *testing.T) {
	t.Parallel()

	_, err := newTrustedProxies([]string{"proxy.example"})

	assert.ErrorContains(t, err, "proxy.example")
}
