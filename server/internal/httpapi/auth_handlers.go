package httpapi

import (
	"errors"
	"net/http"

	"clearherd/server/internal/api"
	"clearherd/server/internal/problem"
)

func (s *server) Login(w http.ResponseWriter, r *http.Request) {
	credentials, err := decodeJSON[api.Credentials](r)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	address := s.proxies.getClientAddress(r)
	session, err := s.auth.SignIn(r.Context(), credentials, getSubscriberAddress(address))
	if refusal, isRefused := errors.AsType[*problem.Error](err); isRefused {
		s.logRefusedSignIn(r, address, credentials.Username, refusal.Code)
	}
	s.writeResult(w, r, session, err)
}

// logRefusedSignIn leaves out a username that is no account's, because it can be a password in the wrong field.
func (s *server) logRefusedSignIn(r *http.Request, address, username string, code api.ProblemCode) {
	if code == api.ProblemCodeAccountNotEnabled {
		username = ""
	}
	s.logger.WarnContext(r.Context(), "sign-in refused", "address", address, "code", code, "username", username)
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
