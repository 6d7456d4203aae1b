package httpapi_test

import (
	"net/http"
	"testing"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

const chosenPassword = "a password of my own"

func startServerWithFirstPassword(t *testing.T) *apitest.Server {
	server := apitest.NewServer(t)
	server.ExecSQL(`UPDATE users SET must_change_password = true WHERE id = 'collector'`)
	return server
}

func signInWithNewPassword(server *apitest.Server, password, newPassword string) apitest.Response {
	return server.NewClientWithToken("").Send(
		apitest.Post("/auth/login", apitest.Fields{"username": "collector", "password": password, "newPassword": newPassword}))
}

func TestFirstPasswordWorksOnce(t *testing.T) {
	t.Parallel()
	server := startServerWithFirstPassword(t)

	signInWithNewPassword(server, apitest.Password, chosenPassword).RequireSuccess()

	server.SignIn("collector", apitest.Password).RequireProblem(http.StatusUnauthorized, api.ProblemCodeWrongPassword)
	server.SignIn("collector", chosenPassword).RequireSuccess()
}

func TestFirstPasswordCannotBeKept(t *testing.T) {
	t.Parallel()
	server := startServerWithFirstPassword(t)

	signInWithNewPassword(server, apitest.Password, apitest.Password).RequireInvalidField("newPassword")
}

func TestWrongFirstPasswordSetsNoNewOne(t *testing.T) {
	t.Parallel()
	server := startServerWithFirstPassword(t)

	signInWithNewPassword(server, "wrong", chosenPassword).RequireProblem(http.StatusUnauthorized, api.ProblemCodeWrongPassword)

	server.SignIn("collector", chosenPassword).RequireProblem(http.StatusUnauthorized, api.ProblemCodeWrongPassword)
}
