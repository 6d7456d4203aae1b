package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// setEnvironment sets the required variables and empties the others.
func setEnvironment(t *testing.T) {
	t.Helper()
	t.Setenv("DATABASE_URL", "postgres://localhost/clearherd")
	t.Setenv("PHOTO_DIRECTORY", "photos")
	t.Setenv("TOKEN_SIGNING_KEY", strings.Repeat("k", minSigningKeyBytes))
	for _, name := range []string{
		"REPORT_DATABASE_URL", "REPORT_POOL_SIZE", "METRICS_ADDRESS", "HOST", "PORT", "TRUSTED_PROXIES", "CORS_ORIGINS", "MAP_TILE_KEY", "MAP_TILE_URLS",
	} {
		t.Setenv(name, "")
	}
}

func TestConfigDefaultsToNoOriginAndNoTiles(t *testing.T) {
	setEnvironment(t)

	actual, err := loadConfig()

	require.NoError(t, err)
	assert.Equal(t, "8080", actual.Port)
	assert.Empty(t, actual.CORSOrigins)
	assert.Equal(t, []string{}, actual.buildSettings().TileURLTemplates)
}

func TestConfigDefaultsToLoopbackAndNoOtherProxy(t *testing.T) {
	setEnvironment(t)

	actual, err := loadConfig()

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1", actual.Host)
	assert.Empty(t, actual.TrustedProxies)
}

func TestConfigDefaultsToReportsOnTheMainDatabaseAndNoMetrics(t *testing.T) {
	setEnvironment(t)

	actual, err := loadConfig()

	require.NoError(t, err)
	assert.Equal(t, actual.DatabaseURL, actual.ReportDatabaseURL)
	assert.Empty(t, actual.MetricsAddress)
}

func TestConfigRefusesAnEmptyReportPool(t *testing.T) {
	setEnvironment(t)
	t.Setenv("REPORT_POOL_SIZE", "0")

	_, err := loadConfig()

	assert.ErrorContains(t, err, "REPORT_POOL_SIZE")
}

func TestConfigNamesAMissingRequiredVariable(t *testing.T) {
	for _, name := range []string{"DATABASE_URL", "PHOTO_DIRECTORY", "TOKEN_SIGNING_KEY"} {
		setEnvironment(t)
		t.Setenv(name, "")

		_, err := loadConfig()

		assert.ErrorContains(t, err, name)
	}
}

func TestConfigRefusesAShortSigningKey(t *testing.T) {
	setEnvironment(t)
	t.Setenv("TOKEN_SIGNING_KEY", strings.Repeat("k", minSigningKeyBytes-1))

	_, err := loadConfig()

	assert.ErrorContains(t, err, "TOKEN_SIGNING_KEY")
}

func TestTileKeySelectsTianditusTwoLayers(t *testing.T) {
	actual := config{MapTileKey: "a&b"}.buildSettings().TileURLTemplates

	require.Len(t, actual, 2)
	assert.Regexp(t, `/vec_w/.*&tk=a%26b$`, actual[0])
	assert.Regexp(t, `/cva_w/.*&tk=a%26b$`, actual[1])
}

func TestTileURLsReplaceTianditu(t *testing.T) {
	setEnvironment(t)
	t.Setenv("MAP_TILE_KEY", "key")
	t.Setenv("MAP_TILE_URLS", "https://tiles.example/base/{z},{x},{y} https://tiles.example/labels/{z},{x},{y}")

	actual, err := loadConfig()

	require.NoError(t, err)
	expected := []string{"https://tiles.example/base/{z},{x},{y}", "https://tiles.example/labels/{z},{x},{y}"}
	assert.Equal(t, expected, actual.buildSettings().TileURLTemplates)
}
