package httpapi

import (
	"net/http"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/time/rate"

	"clearherd/server/internal/api"
	"clearherd/server/internal/problem"
)

// Each instance counts for itself.
const (
	maxRequestsPerSecond = 50
	// A phone that has been offline for a week sends about 1,000 requests without a pause.
	maxRequestBurst       = 2000
	maxLimitedClientCount = 50_000
)

// rateLimiters holds a token bucket for each recent client.
type rateLimiters = lru.Cache[string, *rate.Limiter]

// limitRate refuses the requests of a client, as getClientKey names it, who is over the limit.
func (s *server) limitRate(getClientKey func(*http.Request) string, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if !isRequestAllowed(s.rateLimiters, getClientKey(r), s.now()) {
			s.writeError(w, r, problem.New(api.ProblemCodeTooManyRequests,
				"more than %d requests a second after a burst of %d", maxRequestsPerSecond, maxRequestBurst).WithRetryAfter(time.Second))
			return
		}
		next.ServeHTTP(w, r)
	})
}

func isRequestAllowed(limiters *rateLimiters, clientKey string, now time.Time) bool {
	limiter, isKnown := limiters.Get(clientKey)
	if !isKnown {
		limiter = rate.NewLimiter(maxRequestsPerSecond, maxRequestBurst)
		limiters.Add(clientKey, limiter)
	}
	return limiter.AllowN(now, 1)
}

func getUserKey(r *http.Request) string {
	return "user " + getActor(r).UserID
}

func (s *server) getAddressKey(r *http.Request) string {
	return "address " + getSubscriberAddress(s.proxies.getClientAddress(r))
}
