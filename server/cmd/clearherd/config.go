package main

import (
	"cmp"
	"fmt"
	"log/slog"
	"net/url"

	"github.com/caarlos0/env/v11"

	"clearherd/server/internal/api"
)

const minSigningKeyBytes = 32

type config struct {
	DatabaseURL       string     `env:"DATABASE_URL,notEmpty"`
	ReportDatabaseURL string     `env:"REPORT_DATABASE_URL"`
	ReportPoolSize    int32      `env:"REPORT_POOL_SIZE" envDefault:"2"`
	MetricsAddress    string     `env:"METRICS_ADDRESS"`
	Host              string     `env:"HOST" envDefault:"127.0.0.1"`
	Port              string     `env:"PORT" envDefault:"8080"`
	PhotoDirectory    string     `env:"PHOTO_DIRECTORY,notEmpty"`
	TokenSigningKey   string     `env:"TOKEN_SIGNING_KEY,notEmpty"`
	CORSOrigins       []string   `env:"CORS_ORIGINS"`
	TrustedProxies    []string   `env:"TRUSTED_PROXIES"`
	MapTileKey        string     `env:"MAP_TILE_KEY"`
	MapTileURLs       []string   `env:"MAP_TILE_URLS" envSeparator:" "`
	MapAttribution    string     `env:"MAP_ATTRIBUTION" envDefault:"© 天地图"`
	RequestLogLevel   slog.Level `env:"REQUEST_LOG_LEVEL" envDefault:"info"`
}

func loadConfig() (config, error) {
	loaded, err := env.ParseAs[config]()
	if err != nil {
		return config{}, err
	}
	if len(loaded.TokenSigningKey) < minSigningKeyBytes {
		return config{}, fmt.Errorf("TOKEN_SIGNING_KEY must have at least %d bytes", minSigningKeyBytes)
	}
	if loaded.ReportPoolSize < 1 {
		return config{}, fmt.Errorf("REPORT_POOL_SIZE must be at least 1, and is %d", loaded.ReportPoolSize)
	}
	loaded.ReportDatabaseURL = cmp.Or(loaded.ReportDatabaseURL, loaded.DatabaseURL)
	return loaded, nil
}

// buildSettings prefers MAP_TILE_URLS, then Tianditu. With neither, the app shows markers without tiles.
func (c config) buildSettings() api.Settings {
	settings := api.Settings{TileURLTemplates: []string{}, TileAttribution: c.MapAttribution}
	switch {
	case len(c.MapTileURLs) > 0:
		settings.TileURLTemplates = c.MapTileURLs
	case c.MapTileKey != "":
		settings.TileURLTemplates = []string{buildTiandituURL("vec", c.MapTileKey), buildTiandituURL("cva", c.MapTileKey)}
	}
	return settings
}

func buildTiandituURL(layer, key string) string {
	return "https://t{s}.tianditu.gov.cn/" + layer + "_w/wmts?SERVICE=WMTS&REQUEST=GetTile&VERSION=1.0.0&LAYER=" + layer +
		"&STYLE=default&TILEMATRIXSET=w&FORMAT=tiles&TILEMATRIX={z}&TILEROW={y}&TILECOL={x}&tk=" + url.QueryEscape(key)
}
