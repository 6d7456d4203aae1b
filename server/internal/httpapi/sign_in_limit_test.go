package httpapi_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

// These are from the ranges for documentation, and are only ever sent in X-Forwarded-For.
const officeAddress, homeAddress = "198.51.100.1", "198.51.100.2"

// signInAttempt is the collector's sign-in with the right password, unless a field says otherwise.
type signInAttempt struct {
	address, deviceToken, username string
	isWrong                        bool
}

func (a signInAttempt) buildRequest() apitest.Request {
	credentials := api.Credentials{Username: "collector", Password: apitest.Password, DeviceToken: a.deviceToken}
	if a.username != "" {
		credentials.Username = a.username
	}
	if a.isWrong {
		credentials.Password = "wrong"
	}
	return apitest.Post("/auth/login", credentials).WithHeader("X-Forwarded-For", a.address)
}

func sendSignIn(server *apitest.Server, attempt signInAttempt) apitest.Response {
	return server.Anonymous.Send(attempt.buildRequest())
}

func failSignIn(server *apitest.Server, attempt signInAttempt, attemptCount int) {
	attempt.isWrong = true
	for range attemptCount {
		sendSignIn(server, attempt).RequireProblem(http.StatusUnauthorized, api.ProblemCodeWrongPassword)
	}
}

func failSignInFromManyAddresses(server *apitest.Server, attemptCount int) {
	for number := range attemptCount {
		failSignIn(server, signInAttempt{address: fmt.Sprintf("203.0.113.%d", number)}, 1)
	}
}

func requireLocked(response apitest.Response) {
	response.RequireProblem(http.StatusTooManyRequests, api.ProblemCodeTooManyAttempts)
}

func obtainDeviceToken(server *apitest.Server, attempt signInAttempt) string {
	return apitest.Decode[api.Session](sendSignIn(server, attempt)).DeviceToken
}

func TestTenWrongPasswordsLockTheUsernameAtTheirAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	failSignIn(server, signInAttempt{address: officeAddress}, 10)

	requireLocked(sendSignIn(server, signInAttempt{address: officeAddress}))
}

func TestOneAddressCannotLockTheUsernameAtAnother(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for range 100 {
		sendSignIn(server, signInAttempt{address: officeAddress, isWrong: true})
	}

	sendSignIn(server, signInAttempt{address: homeAddress}).RequireSuccess()
}

func TestWrongPasswordsLockNoColleagueAtTheSameAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	failSignIn(server, signInAttempt{address: officeAddress}, 10)

	sendSignIn(server, signInAttempt{address: officeAddress, username: "dispatcher"}).RequireSuccess()
}

func TestAddressesOfOneIPv6SubscriberShareALock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	failSignIn(server, signInAttempt{address: "2001:db8::1"}, 10)

	requireLocked(sendSignIn(server, signInAttempt{address: "2001:db8::2"}))
}

func TestConcurrentGuessesDoNotExceedTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	guess := signInAttempt{address: officeAddress, isWrong: true}.buildRequest()

	responses := server.Anonymous.SendConcurrently(slices.Repeat([]apitest.Request{guess}, 30)...)

	actual := slices.DeleteFunc(responses, func(response apitest.Response) bool { return response.Status == http.StatusTooManyRequests })
	assert.Len(t, actual, 10)
}

func TestRetryAfterIsTheRestOfTheLock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	failSignIn(server, signInAttempt{address: officeAddress}, 10)
	server.Clock.Advance(5 * time.Minute)

	actual := sendSignIn(server, signInAttempt{address: officeAddress})

	assert.Equal(t, "600", actual.Header.Get("Retry-After"))
}

func TestSignInLockEndsAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	failSignIn(server, signInAttempt{address: officeAddress}, 10)

	server.Clock.Advance(15 * time.Minute)

	sendSignIn(server, signInAttempt{address: officeAddress}).RequireSuccess()
}

func TestSuccessfulSignInResetsTheCountOfItsAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	failSignIn(server, signInAttempt{address: officeAddress}, 9)

	sendSignIn(server, signInAttempt{address: officeAddress}).RequireSuccess()

	failSignIn(server, signInAttempt{address: officeAddress}, 10)
}

func TestFiftyWrongPasswordsLockTheUsernameAtEveryAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	failSignInFromManyAddresses(server, 50)

	requireLocked(sendSignIn(server, signInAttempt{address: homeAddress}))
}

func TestSuccessfulSignInLeavesTheCountOfTheUsernameAsItWas(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	failSignInFromManyAddresses(server, 49)

	sendSignIn(server, signInAttempt{address: homeAddress}).RequireSuccess()

	failSignIn(server, signInAttempt{address: officeAddress}, 1)
	requireLocked(sendSignIn(server, signInAttempt{address: homeAddress}))
}

func TestKnownPhoneSignsInWhileItsAddressAndUsernameAreLocked(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	deviceToken := obtainDeviceToken(server, signInAttempt{})

	failSignIn(server, signInAttempt{address: officeAddress}, 10)
	failSignInFromManyAddresses(server, 40)

	sendSignIn(server, signInAttempt{address: officeAddress, deviceToken: deviceToken}).RequireSuccess()
}

func TestTenWrongPasswordsLockAKnownPhoneAtEveryAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	deviceToken := obtainDeviceToken(server, signInAttempt{})

	failSignIn(server, signInAttempt{address: officeAddress, deviceToken: deviceToken}, 10)

	requireLocked(sendSignIn(server, signInAttempt{address: homeAddress, deviceToken: deviceToken}))
}

func TestDeviceTokenOfAnotherUserLiftsNoLock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	deviceToken := obtainDeviceToken(server, signInAttempt{username: "dispatcher"})

	failSignIn(server, signInAttempt{address: officeAddress}, 10)

	requireLocked(sendSignIn(server, signInAttempt{address: officeAddress, deviceToken: deviceToken}))
}

func TestSharedPhoneStaysKnownForItsEarlierUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firstToken := obtainDeviceToken(server, signInAttempt{})
	lastToken := obtainDeviceToken(server, signInAttempt{username: "dispatcher", deviceToken: firstToken})

	failSignIn(server, signInAttempt{address: officeAddress}, 10)

	sendSignIn(server, signInAttempt{address: officeAddress, deviceToken: lastToken}).RequireSuccess()
}

func TestDeviceTokenThatTheServerDidNotIssueIsReplaced(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := obtainDeviceToken(server, signInAttempt{deviceToken: "chosen"})

	assert.NotContains(t, []string{"", "chosen"}, actual)
}

func TestUserHasAtMostTenKnownPhones(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for range 12 {
		obtainDeviceToken(server, signInAttempt{})
	}

	assert.Equal(t, 10, server.CountRows("known_devices"))
}

func TestLockedUsernameCanChangeItsPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Collector.Get("/auth/me").RequireSuccess()

	failSignInFromManyAddresses(server, 50)

	server.Collector.Send(buildPasswordChange(apitest.Password, "new-password")).RequireSuccess()
}

func TestTenWrongCurrentPasswordsLockASessionsPasswordChange(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for range 10 {
		server.Collector.Send(buildPasswordChange("wrong", "new-password")).RequireInvalidField("currentPassword")
	}

	requireLocked(server.Collector.Send(buildPasswordChange(apitest.Password, "new-password")))
}

func TestRefusedSignInIsLoggedWithItsAddress(t *testing.T) {
	t.Parallel()
	server, readLog := newLoggingServer(t)

	failSignIn(server, signInAttempt{address: officeAddress}, 1)

	assert.Contains(t, readLog("POST /auth/login"), `level=WARN msg="sign-in refused" address=198.51.100.1 code=wrong_password username=collector`)
}
