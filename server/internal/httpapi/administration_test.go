package httpapi_test

import (
	"net/http"
	"os"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

var (
	manualHeading = regexp.MustCompile(`(?m)^## `)
	sqlBlock      = regexp.MustCompile("(?s)```sql\n(.*?)```")
	csvBlock      = regexp.MustCompile("(?s)```csv\n(.*?)```")
	copyCommand   = regexp.MustCompile(`^\\copy (.+) FROM '.+' (WITH .+)`)
)

// readManual returns the sections of docs/administration.md in order. Each starts with its title.
func readManual(t *testing.T) []string {
	t.Helper()
	manual, err := os.ReadFile("../../../docs/administration.md")
	require.NoError(t, err)
	return manualHeading.Split(string(manual), -1)
}

// runManualSections runs the SQL blocks of each section whose title is in titles.
func runManualSections(t *testing.T, server *apitest.Server, titles ...string) {
	t.Helper()
	sections := readManual(t)
	for _, title := range titles {
		index := slices.IndexFunc(sections, func(section string) bool { return strings.HasPrefix(section, title+"\n") })
		require.GreaterOrEqual(t, index, 0, "the manual has no section %q", title)
		runManualSection(t, server, sections[index])
	}
}

// runManualSection sends psql's \copy as the COPY FROM STDIN that it stands for, with the section's CSV block.
func runManualSection(t *testing.T, server *apitest.Server, section string) {
	t.Helper()
	connection, err := server.Pool.Acquire(t.Context())
	require.NoError(t, err)
	defer connection.Release()
	for _, block := range sqlBlock.FindAllStringSubmatch(section, -1) {
		if command := copyCommand.FindStringSubmatch(block[1]); command != nil {
			rows := strings.NewReader(csvBlock.FindStringSubmatch(section)[1])
			_, err = connection.Conn().PgConn().CopyFrom(t.Context(), rows, "COPY "+command[1]+" FROM STDIN "+command[2])
		} else {
			_, err = connection.Exec(t.Context(), block[1])
		}
		require.NoError(t, err, block[1])
	}
}

// The manual's first collector.
const manualUsername, manualPassword = "li.wei", "first-password"

func setUpFromManual(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewEmptyServer(t)
	runManualSections(t, server, "Regions", "Plants", "Users", "Vehicles")
	return server
}

func TestEverySQLBlockOfTheManualRuns(t *testing.T) {
	t.Parallel()
	server := apitest.NewEmptyServer(t)

	for _, section := range readManual(t) {
		runManualSection(t, server, section)
	}
}

func TestManualSetsUpACollectorWhoCanTakeACase(t *testing.T) {
	t.Parallel()
	server := setUpFromManual(t)

	session := apitest.Decode[api.Session](server.SignIn(manualUsername, manualPassword))
	collector := server.NewClientWithToken(session.Token)
	walkIn := apitest.Decode[api.Case](collector.Send(server.BuildCase().With(apitest.Fields{"regionId": "421182100201"})))
	actual := apitest.Decode[api.Case](collector.Send(server.BuildTransition(walkIn, api.CaseStatusAssigned).
		With(apitest.Fields{"collectorId": session.User.ID, "vehicleId": listIDs(collector, "/vehicles")[0]})))

	assert.Equal(t, new("wuxue-plant"), actual.PlantID)
}

func TestManualsPasswordResetEndsTheSessions(t *testing.T) {
	t.Parallel()
	server := setUpFromManual(t)
	session := apitest.Decode[api.Session](server.SignIn(manualUsername, manualPassword))

	runManualSections(t, server, "Reset a password")

	server.NewClientWithToken(session.Token).Get("/auth/me").RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthenticated)
}

func TestManualsPasswordResetReplacesThePassword(t *testing.T) {
	t.Parallel()
	server := setUpFromManual(t)

	runManualSections(t, server, "Reset a password")

	server.SignIn(manualUsername, "second-password").RequireSuccess()
}

func TestManualLiftsASignInLock(t *testing.T) {
	t.Parallel()
	server := setUpFromManual(t)
	for range 10 {
		server.SignIn(manualUsername, "wrong")
	}

	runManualSections(t, server, "Lift a sign-in lock")

	server.SignIn(manualUsername, manualPassword).RequireSuccess()
}

func TestManualDisablesAUser(t *testing.T) {
	t.Parallel()
	server := setUpFromManual(t)

	runManualSections(t, server, "Disable a user")

	server.SignIn(manualUsername, manualPassword).RequireProblem(http.StatusForbidden, api.ProblemCodeAccountNotEnabled)
}
