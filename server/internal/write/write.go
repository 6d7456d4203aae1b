// Package write runs one write of one user: its transaction, its idempotency key and the events that follow its commit.
package write

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/events"
	"clearherd/server/internal/idempotency"
	"clearherd/server/internal/problem"
)

// Context is what a feature needs to make a write. A feature declares `type Writer struct{ write.Context }`,
// with one method for each of its writes.
type Context struct {
	Tx    pgx.Tx
	Actor auth.Actor
	// Now is the time at which the server received the write.
	Now time.Time
	// IsBatched is true if only the id and version of the write's result are used.
	IsBatched bool

	changedCaseIDs *[]uuid.UUID
}

// AnnounceCase has the phones that can see the case told of it, once the write is committed.
func (c Context) AnnounceCase(caseID uuid.UUID) {
	*c.changedCaseIDs = append(*c.changedCaseIDs, caseID)
}

// Request is one write. It holds nothing of an HTTP request, which can therefore carry several.
type Request struct {
	Actor auth.Actor
	// IdempotencyKey is nil for a write that its client never repeats.
	IdempotencyKey *string
	// Line is the method and path of the write's own route.
	Line string
	// Body is the decoded input, with the hash of a file in place of its content.
	Body any
	// Batch is nil for a write that is sent alone.
	Batch *Batch
}

// Batch collects the cases that the writes of one request change, so that AnnounceBatch announces each once.
type Batch struct {
	changedCaseIDs []uuid.UUID
}

// Runner runs writes for one server instance.
type Runner struct {
	Pool   *pgxpool.Pool
	Events *events.Hub
	Now    func() time.Time
}

// Run calls apply in a transaction of its own and returns the result as JSON, or returns the stored result of a repeated request.
// An error rolls the transaction back, unless it is a refusal with CommitsTransaction.
func (r Runner) Run(ctx context.Context, request Request, apply func(Context) (any, error)) ([]byte, error) {
	var result []byte
	var writeError error
	var changedCaseIDs []uuid.UUID
	if err := pgx.BeginFunc(ctx, r.Pool, func(tx pgx.Tx) error {
		result, writeError = applyOnce(ctx, request, Context{tx, request.Actor, r.Now(), request.Batch != nil, &changedCaseIDs}, apply)
		if refusal, isRefusal := errors.AsType[*problem.Error](writeError); isRefusal && refusal.CommitsTransaction {
			return nil
		}
		return writeError
	}); err != nil {
		return nil, err
	}
	if request.Batch == nil {
		r.Events.PublishCaseChanges(ctx, changedCaseIDs)
	} else {
		request.Batch.changedCaseIDs = append(request.Batch.changedCaseIDs, changedCaseIDs...)
	}
	return result, writeError
}

// AnnounceBatch announces the changes of batch. The actor's session gets no event for returnedCase, which may be nil,
// because the response has its delta.
func (r Runner) AnnounceBatch(ctx context.Context, batch Batch, actor auth.Actor, returnedCase *api.CaseStamp) {
	var exclusion events.Exclusion
	if returnedCase != nil {
		exclusion = events.Exclusion{SessionID: actor.SessionID, CaseID: returnedCase.ID}
	}
	r.Events.PublishCaseChangesExcept(ctx, batch.changedCaseIDs, exclusion)
}

func applyOnce(ctx context.Context, request Request, writeContext Context, apply func(Context) (any, error)) ([]byte, error) {
	applyAndEncode := func() ([]byte, error) {
		result, err := apply(writeContext)
		if err != nil {
			return nil, err
		}
		encoded, err := json.Marshal(result)
		if err != nil || !writeContext.IsBatched {
			return encoded, err
		}
		var record api.WrittenRecord
		if err := json.Unmarshal(encoded, &record); err != nil {
			return nil, err
		}
		return json.Marshal(record)
	}
	if request.IdempotencyKey == nil {
		return applyAndEncode()
	}
	return idempotency.RunOnce(ctx, writeContext.Tx, idempotency.Request{
		UserID: request.Actor.UserID, Key: *request.IdempotencyKey, Line: request.Line, Body: request.Body,
	}, applyAndEncode)
}
