package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

const day = 24 * time.Hour

func buildPasswordChange(currentPassword, newPassword string) apitest.Request {
	return apitest.Post("/auth/password", apitest.Fields{"currentPassword": currentPassword, "newPassword": newPassword})
}

func TestSignInReturnsTheProfileWithItsRegionPath(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := apitest.Decode[api.Session](server.SignIn("operator", apitest.Password)).User

	assert.Equal(t, api.RolePlant, actual.Role)
	assert.Equal(t, new("plant"), actual.PlantID)
	assert.Equal(t, []string{"province", "city", "county"}, apitest.Map(actual.RegionPath, getRegionID))
}

func TestSignInIgnoresTheCaseWidthAndPaddingOfTheUsername(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := apitest.Decode[api.Session](server.SignIn(" Ｃollector ", apitest.Password))

	assert.Equal(t, "collector", actual.User.Username)
}

func TestSignInRefusesUnknownAndDisabledAccountsAlike(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecSQL(`UPDATE users SET active = false WHERE id = 'collector'`)

	server.SignIn("collector", apitest.Password).RequireProblem(http.StatusForbidden, api.ProblemCodeAccountNotEnabled)
	server.SignIn("nobody", apitest.Password).RequireProblem(http.StatusForbidden, api.ProblemCodeAccountNotEnabled)
}

func TestSessionLastsThirtyDaysFromItsLastUse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Collector.Get("/auth/me").RequireSuccess()

	for range 2 {
		server.Clock.Advance(30 * day)
		server.Collector.Get("/auth/me").RequireSuccess()
	}

	server.Clock.Advance(30*day + time.Second)
	server.Collector.Get("/auth/me").RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthenticated)
}

func TestTokenWithAnotherSignatureIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	token := server.Collector.GetToken()
	alteredToken := token[:strings.LastIndex(token, ".")] + ".AAAA"

	server.NewClientWithToken(alteredToken).Get("/auth/me").RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthenticated)
}

func TestLogoutEndsOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	secondPhone := server.NewClient("collector")
	secondPhone.Get("/auth/me").RequireSuccess()

	server.Collector.MustSend(apitest.Post("/auth/logout", nil))

	server.Collector.Get("/auth/me").RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthenticated)
	secondPhone.Get("/auth/me").RequireSuccess()
}

func TestSessionStaysEndedWhenADisabledUserIsEnabledAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Collector.Get("/auth/me").RequireSuccess()

	server.ExecSQL(`UPDATE users SET active = false WHERE id = 'collector'`)
	server.ExecSQL(`UPDATE users SET active = true WHERE id = 'collector'`)

	server.Collector.Get("/auth/me").RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthenticated)
}

func TestPasswordChangeReplacesThePassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Collector.MustSend(buildPasswordChange(apitest.Password, "新的 password"))

	server.SignIn("collector", apitest.Password).RequireProblem(http.StatusUnauthorized, api.ProblemCodeWrongPassword)
	server.SignIn("collector", "新的 password").RequireSuccess()
}

func TestPasswordChangeEndsOnlyTheOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	secondPhone := server.NewClient("collector")
	secondPhone.Get("/auth/me").RequireSuccess()

	server.Collector.MustSend(buildPasswordChange(apitest.Password, "new-password"))

	secondPhone.Get("/auth/me").RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthenticated)
	server.Collector.Get("/auth/me").RequireSuccess()
}

func TestRefusedPasswordChangeNamesTheField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Collector.Send(buildPasswordChange("wrong", "new-password")).RequireInvalidField("currentPassword")
	server.Collector.Send(buildPasswordChange(apitest.Password, "short")).RequireInvalidField("newPassword")
	server.Collector.Send(buildPasswordChange(apitest.Password, strings.Repeat("密", 25))).RequireInvalidField("newPassword")
}

func TestPasswordChangeRefusesTheCurrentPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Collector.Send(buildPasswordChange(apitest.Password, apitest.Password)).RequireInvalidField("newPassword")
}
