package httpapi_test

import (
	"encoding/json"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

const signedFiguresJSON = `{"keeperName": "王建国", "keeperPhone": "13871932057", "species": "pig", "head": 3, "weightKg": 285.5,
	"tagCount": 1, "tagChecksum": "0a1b2c3d", "tagNos": ["142118200012345"]}`

func buildSignature(server *apitest.Server, c api.Case, signedFigures string) apitest.Request {
	return server.BuildPhoto(c, api.PhotoKindSignature).With(apitest.Fields{"signedFigures": signedFigures})
}

func assertSignedFigures(t *testing.T, expectedJSON string, c api.Case) {
	t.Helper()
	require.Len(t, c.Photos, 1)
	actual, err := json.Marshal(c.Photos[0].SignedFigures)
	require.NoError(t, err)
	assert.JSONEq(t, expectedJSON, string(actual))
}

func TestSignatureKeepsTheFiguresThatThePhoneShowed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)

	server.Collector.MustSend(buildSignature(server, c, signedFiguresJSON))

	assertSignedFigures(t, signedFiguresJSON, server.ReloadCase(c))
}

func TestSignatureWithoutFiguresGetsNone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)

	server.Collector.MustSend(server.BuildPhoto(c, api.PhotoKindSignature))

	assertSignedFigures(t, "null", server.ReloadCase(c))
}

func TestFollowUpTakesOverASignatureWithItsFigures(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := server.CreateCase(api.CaseStatusCancelled)
	server.Collector.MustSend(buildSignature(server, original, signedFiguresJSON))

	actual := createFollowUp(server, server.Collector, original)

	assertSignedFigures(t, signedFiguresJSON, actual)
}

func TestLargestSignedFiguresFitTheForm(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	figures, err := json.Marshal(api.SignedFigures{
		KeeperName: strings.Repeat("𠮷", 60), KeeperPhone: strings.Repeat("1", 40), Species: api.SpeciesPoultry, Head: 100_000,
		WeightKg: 99_999.99, TagCount: 30, TagChecksum: "0a1b2c3d", TagNos: new(slices.Repeat([]string{strings.Repeat("A", 32)}, 30)),
	})
	require.NoError(t, err)

	server.Collector.Send(buildSignature(server, server.CreateCase(api.CaseStatusOnSite), string(figures))).RequireSuccess()
}

func TestMalformedSignedFiguresAreRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)

	for _, figures := range []string{
		"", "null", "{}", "[", strings.Repeat(" ", 5000) + signedFiguresJSON,
		strings.Replace(signedFiguresJSON, "pig", "horse", 1), strings.Replace(signedFiguresJSON, "138", `\u0000`, 1),
	} {
		server.Collector.Send(buildSignature(server, c, figures)).RequireInvalidField("signedFigures")
	}
}

func TestOnlyASignatureHasSignedFigures(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := buildSignature(server, server.CreateCase(api.CaseStatusOnSite), signedFiguresJSON)

	server.Collector.Send(request.With(apitest.Fields{"kind": api.PhotoKindCarcass})).RequireInvalidField("signedFigures")
}
