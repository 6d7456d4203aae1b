// Command clearherd migrates the database and serves the ClearHerd API. With arguments, it runs an administrator's command.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"
	"time"

	"clearherd/server/internal/database"
	"clearherd/server/internal/events"
	"clearherd/server/internal/httpapi"
	"clearherd/server/internal/jobs"
	"clearherd/server/internal/metrics"
	"clearherd/server/internal/photo"
	"clearherd/server/internal/photoqueue"
)

const (
	// Go's default lets each stalled request hold a megabyte.
	maxHeaderBytes    = 64 << 10
	readHeaderTimeout = 10 * time.Second
	// A photo on a weak rural signal can take minutes.
	requestTimeout  = 5 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second

	// The live heap is a few megabytes, which Go's default would collect many times a second. Near the limit,
	// as while large photos are decoded, the collector runs as often as it must.
	gcPercent            = 400
	softMemoryLimitBytes = 200 << 20
)

func main() {
	if err := run(os.Args[1:]); err != nil {
		os.Exit(1)
	}
}

// run reports its own error: the server's in its log, and a command's as text, which can have many lines.
func run(args []string) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	logger := slog.New(slog.NewTextHandler(os.Stderr, nil))
	debug.SetGCPercent(gcPercent)

	if len(args) > 0 {
		if err = runCommand(ctx, logger, args[0], args[1:]); err != nil {
			fmt.Fprintln(os.Stderr, "clearherd:", err)
		}
		return err
	}
	debug.SetMemoryLimit(softMemoryLimitBytes)
	if err = runServer(ctx, logger); err != nil {
		logger.Error("server stopped", "error", err)
	}
	return err
}

func runServer(ctx context.Context, logger *slog.Logger) error {
	settings, err := loadConfig()
	if err != nil {
		return err
	}
	if err := os.MkdirAll(settings.PhotoDirectory, 0o750); err != nil {
		return fmt.Errorf("create PHOTO_DIRECTORY: %w", err)
	}
	pool, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	reportPool, err := database.OpenForReports(ctx, settings.ReportDatabaseURL, settings.ReportPoolSize)
	if err != nil {
		return fmt.Errorf("REPORT_DATABASE_URL: %w", err)
	}
	defer reportPool.Close()
	registry := metrics.NewRegistry(pool, reportPool)

	hub := events.NewHub(pool, logger)
	go hub.Listen(ctx)

	stopJobs, err := jobs.Runner{Pool: pool, Events: hub, Logger: logger, Now: time.Now}.Start(ctx)
	if err != nil {
		return err
	}
	defer stopJobs()

	photoWorker := photoqueue.NewWorker(pool, photo.Store{Directory: settings.PhotoDirectory}, hub, logger, time.Now)
	go photoWorker.Run(ctx)

	handler, err := httpapi.NewHandler(httpapi.Options{
		Pool:            pool,
		ReportPool:      reportPool,
		Metrics:         registry,
		Events:          hub,
		Logger:          slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.RequestLogLevel})),
		Now:             time.Now,
		TokenSigningKey: []byte(settings.TokenSigningKey),
		PhotoDirectory:  settings.PhotoDirectory,
		PhotoWorker:     photoWorker,
		Settings:        settings.buildSettings(),
		CORSOrigins:     settings.CORSOrigins,
		TrustedProxies:  settings.TrustedProxies,
	})
	if err != nil {
		return err
	}
	if settings.MetricsAddress != "" {
		if err := startMetricsServer(ctx, settings.MetricsAddress, registry, logger); err != nil {
			return err
		}
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(settings.Host, settings.Port))
	if err != nil {
		return err
	}
	logger.Info("listening", "address", listener.Addr().String())
	return serveUntilCancelled(ctx, listener, handler)
}

func startMetricsServer(ctx context.Context, address string, registry *metrics.Registry, logger *slog.Logger) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	logger.Info("serving metrics", "address", listener.Addr().String())
	go func() {
		if err := serveUntilCancelled(ctx, listener, registry.NewHandler()); err != nil {
			logger.Error("metrics server failed", "error", err)
		}
	}()
	return nil
}

// serveUntilCancelled lets the requests in progress finish after ctx is cancelled.
func serveUntilCancelled(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		MaxHeaderBytes:    maxHeaderBytes,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       requestTimeout,
		WriteTimeout:      requestTimeout,
		IdleTimeout:       idleTimeout,
	}
	serveError := make(chan error, 1)
	go func() { serveError <- server.Serve(listener) }()

	select {
	case err := <-serveError:
		return err
	case <-ctx.Done():
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	}
}
