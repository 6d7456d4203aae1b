package httpapi

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/felixge/httpsnoop"
)

type loggedUserContextKey struct{}

// logRequests logs the route's pattern and never the URL, a header or a body: they hold tokens, passwords and phone numbers.
func (s *server) logRequests(routes *http.ServeMux, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		var userID string
		metrics := httpsnoop.CaptureMetrics(next, w, r.WithContext(context.WithValue(r.Context(), loggedUserContextKey{}, &userID)))
		_, route := routes.Handler(r)
		s.logger.LogAttrs(r.Context(), slog.LevelInfo, "request",
			slog.String("route", route), slog.Int("status", metrics.Code), slog.Duration("duration", metrics.Duration),
			slog.Int64("bytes", metrics.Written), slog.String("user", userID))
	})
}

// setLoggedUser gives logRequests the user, who is known only after authentication.
func setLoggedUser(r *http.Request, userID string) {
	*r.Context().Value(loggedUserContextKey{}).(*string) = userID
}
