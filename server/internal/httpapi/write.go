package httpapi

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"clearherd/server/internal/write"
)

// featureWriter is the Writer type of any feature package.
type featureWriter interface{ ~struct{ write.Context } }

// serveCreation decodes the JSON body and runs a feature's method that creates a record from it.
func serveCreation[Writer featureWriter, Input, Result any](s *server, w http.ResponseWriter, r *http.Request, idempotencyKey *string,
	create func(Writer, context.Context, Input) (Result, error),
) {
	input, err := decodeJSON[Input](r)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	s.serveWrite(w, r, idempotencyKey, input, http.StatusCreated, func(writeContext write.Context) (any, error) {
		return create(Writer{writeContext}, r.Context(), input)
	})
}

// serveUpdate decodes the JSON body and runs a feature's method that applies it to the record with id.
func serveUpdate[Writer featureWriter, Input, Result any](s *server, w http.ResponseWriter, r *http.Request, idempotencyKey *string,
	id uuid.UUID, update func(Writer, context.Context, uuid.UUID, Input) (Result, error),
) {
	input, err := decodeJSON[Input](r)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	s.serveWrite(w, r, idempotencyKey, input, http.StatusOK, func(writeContext write.Context) (any, error) {
		return update(Writer{writeContext}, r.Context(), id, input)
	})
}

// serveWrite answers a request that is one write. A repeat of idempotencyKey must have the same body.
func (s *server) serveWrite(w http.ResponseWriter, r *http.Request, idempotencyKey *string, body any, successStatus int,
	apply func(write.Context) (any, error),
) {
	request := write.Request{
		Actor: getActor(r), IdempotencyKey: idempotencyKey, Line: r.Method + " " + r.URL.Path, Body: body, Batch: getBatch(r),
	}
	result, err := s.writes.Run(r.Context(), request, apply)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	writeBody(w, successStatus, "application/json", result)
}
