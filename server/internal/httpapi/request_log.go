package httpapi

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/felixge/httpsnoop"
)

type loggedUserContextKey struct{}

// logRequests logs and counts each request by its route's pattern, and never by the URL, a header or a body: they hold
// tokens, passwords and phone numbers.
func (s *server) logRequests(routes *http.ServeMux, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		s.metrics.RequestsInProgress.Inc()
		defer s.metrics.RequestsInProgress.Dec()
		var userID string
		response := httpsnoop.CaptureMetrics(next, w, r.WithContext(context.WithValue(r.Context(), loggedUserContextKey{}, &userID)))
		_, route := routes.Handler(r)
		s.metrics.ObserveRequest(route, response.Code, response.Duration)
		s.logger.LogAttrs(r.Context(), slog.LevelInfo, "request",
			slog.String("route", route), slog.Int("status", response.Code), slog.Duration("duration", response.Duration),
			slog.Int64("bytes", response.Written), slog.String("user", userID))
	})
}

// setLoggedUser gives logRequests the user, who is known only after authentication.
func setLoggedUser(r *http.Request, userID string) {
	*r.Context().Value(loggedUserContextKey{}).(*string) = userID
}
