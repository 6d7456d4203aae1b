package httpapi

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"sync"
	"time"

	"github.com/klauspost/compress/gzip"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/cases"
)

// The app treats 5 seconds of silence as a dead socket, so a message must be read, and cross a weak link, in less.
const (
	maxDeltaMessageBytes = 4 << 10
	deltaReadTimeout     = time.Second
)

// A gzip writer allocates about a megabyte.
var gzipWriters = sync.Pool{New: func() any { return gzip.NewWriter(nil) }}

// buildDeltaMessage returns the event with what was written to a case after base, as gzipped JSON. It returns nil if
// that is too large or cannot be read. The phone then gets the event without it, and fetches the change.
func (s *server) buildDeltaMessage(ctx context.Context, actor auth.Actor, base api.CaseStamp) []byte {
	ctx, cancel := context.WithTimeout(ctx, deltaReadTimeout)
	defer cancel()
	delta, err := cases.GetDelta(ctx, s.pool, actor, base, false)
	if delta == nil {
		if err != nil && ctx.Err() == nil {
			s.logger.WarnContext(ctx, "read delta for event", "case", base.ID, "error", err)
		}
		return nil
	}

	var message bytes.Buffer
	writer := gzipWriters.Get().(*gzip.Writer)
	defer gzipWriters.Put(writer)
	writer.Reset(&message)
	event := api.LiveEvent{Type: api.LiveEventTypeCaseChanged, CaseID: &base.ID, CaseDelta: delta}
	if errors.Join(json.NewEncoder(writer).Encode(event), writer.Close()) != nil || message.Len() > maxDeltaMessageBytes {
		return nil
	}
	return message.Bytes()
}
