package httpapi

import (
	"context"
	"math/rand/v2"
	"time"

	"clearherd/server/internal/api"
	"clearherd/server/internal/problem"
)

// After a restore every phone downloads its cases at once. Those reads take turns, and leave the pool to the writes.
const (
	maxConcurrentFullSyncReads = 1
	// Below the app's timeout of 15 seconds.
	fullSyncQueueTimeout = 10 * time.Second
	// A refused phone is told a random delay of up to this, so that the phones do not return together.
	maxFullSyncRetryDelay = 30 * time.Second
)

// runQueued calls read, which first waits for its turn if it is part of a full sync.
func runQueued[Result any](ctx context.Context, s *server, isFullSync bool, read func() (Result, error)) (result Result, err error) {
	if !isFullSync {
		return read()
	}
	select {
	case s.fullSyncSemaphore <- struct{}{}:
		defer func() { <-s.fullSyncSemaphore }()
		return read()
	case <-ctx.Done():
		return result, ctx.Err()
	case <-time.After(fullSyncQueueTimeout):
		return result, problem.New(api.ProblemCodeServiceUnavailable, "other full syncs held the queue for %s", fullSyncQueueTimeout).
			WithRetryAfter(time.Second + rand.N(maxFullSyncRetryDelay))
	}
}
