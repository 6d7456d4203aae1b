package httpapi

import (
	"context"
	"net/http"
	"strings"

	"clearherd/server/internal/auth"
)

type actorContextKey struct{}

func (s *server) requireSession(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		actor, err := s.auth.Authenticate(r.Context(), strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer "))
		if err != nil {
			s.writeError(w, r, err)
			return
		}
		setLoggedUser(r, actor.UserID)
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), actorContextKey{}, actor)))
	})
}

// getActor returns the user that requireSession authenticated.
func getActor(r *http.Request) auth.Actor {
	return r.Context().Value(actorContextKey{}).(auth.Actor)
}
