package httpapi

import (
	"net/http"

	"clearherd/server/internal/api"
)

func (s *server) Login(w http.ResponseWriter, r *http.Request) {
	credentials, err := decodeJSON[api.Credentials](r)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	session, err := s.auth.SignIn(r.Context(), credentials)
	s.writeResult(w, r, session, err)
}

func (s *server) GetCurrentUser(w http.ResponseWriter, r *http.Request) {
	user, err := s.auth.GetUser(r.Context(), getActor(r).UserID)
	s.writeResult(w, r, user, err)
}

func (s *server) Logout(w http.ResponseWriter, r *http.Request) {
	s.writeNoContent(w, r, s.auth.EndSession(r.Context(), getActor(r)))
}

func (s *server) ChangePassword(w http.ResponseWriter, r *http.Request) {
	change, err := decodeJSON[api.PasswordChange](r)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	s.writeNoContent(w, r, s.auth.ChangePassword(r.Context(), getActor(r), change))
}
