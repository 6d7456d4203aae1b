package httpapi

import (
	"net"
	"net/http"
	"slices"

	realclientip "github.com/realclientip/realclientip-go"
)

// One IPv6 subscriber has every address with a prefix of this length.
const subscriberPrefixBitCount = 64

var loopbackRanges = []string{"127.0.0.0/8", "::1"}

// trustedProxies are the only peers whose X-Forwarded-For is believed.
type trustedProxies struct {
	ranges   []net.IPNet
	strategy realclientip.Strategy
}

// newTrustedProxies returns loopback and the addresses or CIDR ranges in configured.
func newTrustedProxies(configured []string) (trustedProxies, error) {
	ranges, err := realclientip.AddressesAndRangesToIPNets(slices.Concat(loopbackRanges, configured)...)
	if err != nil {
		return trustedProxies{}, err
	}
	strategy, err := realclientip.NewRightmostTrustedRangeStrategy("X-Forwarded-For", ranges)
	return trustedProxies{ranges, realclientip.NewChainStrategy(strategy, realclientip.RemoteAddrStrategy{})}, err
}

// getClientAddress returns the nearest address that is no trusted proxy. A client can forge every earlier entry of the header.
func (p trustedProxies) getClientAddress(r *http.Request) string {
	peerAddress := realclientip.RemoteAddrStrategy{}.ClientIP(r.Header, r.RemoteAddr)
	isPeerInRange := func(trusted net.IPNet) bool { return trusted.Contains(net.ParseIP(peerAddress)) }
	if !slices.ContainsFunc(p.ranges, isPeerInRange) {
		return peerAddress
	}
	return p.strategy.ClientIP(r.Header, r.RemoteAddr)
}

// getSubscriberAddress returns what the limits count address under: itself, or its IPv6 prefix.
func getSubscriberAddress(address string) string {
	ip := net.ParseIP(address)
	if ip == nil || ip.To4() != nil {
		return address
	}
	return ip.Mask(net.CIDRMask(subscriberPrefixBitCount, 8*net.IPv6len)).String()
}
