package httpapi

import (
	"context"
	"encoding/json"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/cases"
	"clearherd/server/internal/database"
	"clearherd/server/internal/idempotency"
)

// serveCreation decodes the JSON body and runs a cases.Writer method that creates a record from it.
func serveCreation[Input, Result any](s *server, w http.ResponseWriter, r *http.Request, idempotencyKey *string,
	create func(cases.Writer, context.Context, Input) (Result, error),
) {
	input, err := decodeJSON[Input](r)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	s.serveWrite(w, r, idempotencyKey, http.StatusCreated, func(writer cases.Writer) (any, error) {
		return create(writer, r.Context(), input)
	})
}

// serveUpdate decodes the JSON body and runs a cases.Writer method that applies it to the record with id.
func serveUpdate[Input, Result any](s *server, w http.ResponseWriter, r *http.Request, idempotencyKey *string,
	id uuid.UUID, update func(cases.Writer, context.Context, uuid.UUID, Input) (Result, error),
) {
	input, err := decodeJSON[Input](r)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	s.serveWrite(w, r, idempotencyKey, http.StatusOK, func(writer cases.Writer) (any, error) {
		return update(writer, r.Context(), id, input)
	})
}

// serveWrite runs write in one transaction, which also stores the response under idempotencyKey,
// and then announces the cases that it wrote.
func (s *server) serveWrite(w http.ResponseWriter, r *http.Request, idempotencyKey *string, successStatus int,
	write func(cases.Writer) (any, error),
) {
	actor := getActor(r)
	var body []byte
	var writtenCaseIDs []uuid.UUID
	addWrittenCase := func(caseID uuid.UUID) { writtenCaseIDs = append(writtenCaseIDs, caseID) }
	err := database.RunInTransaction(r.Context(), s.pool, func(tx pgx.Tx) (err error) {
		writeAndEncode := func() ([]byte, error) {
			result, err := write(cases.Writer{Tx: tx, Actor: actor, Now: s.now(), OnCaseWritten: addWrittenCase})
			if err != nil {
				return nil, err
			}
			return json.Marshal(result)
		}
		if idempotencyKey == nil {
			body, err = writeAndEncode()
			return err
		}
		request := idempotency.Request{UserID: actor.UserID, Key: *idempotencyKey, Line: r.Method + " " + r.URL.Path}
		body, err = idempotency.RunOnce(r.Context(), tx, request, writeAndEncode)
		return err
	})
	if database.IsCommitted(err) {
		s.events.PublishCaseChanges(r.Context(), writtenCaseIDs)
	}
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	writeBody(w, successStatus, "application/json", body)
}
