package httpapi

import (
	"net/http"
	"slices"

	"clearherd/server/internal/api"
	"clearherd/server/internal/cases"
)

func (s *server) ListCases(w http.ResponseWriter, r *http.Request, params api.ListCasesParams) {
	isFullSync := params.IsBrief && params.Since == nil
	list, err := runQueued(r.Context(), s, isFullSync, func() (api.CaseList, error) {
		return cases.List(r.Context(), s.pool, getActor(r), params)
	})
	s.writeResult(w, r, list, err)
}

func (s *server) ListCaseDeltas(w http.ResponseWriter, r *http.Request, params api.ListCaseDeltasParams) {
	// One whole case is a new assignment, which must not wait.
	isFullSync := len(params.IDs) > 1 && slices.Contains(params.WriteCounts, 0)
	list, err := runQueued(r.Context(), s, isFullSync, func() (api.CaseDeltaList, error) {
		return cases.ListDeltas(r.Context(), s.pool, getActor(r), params)
	})
	s.writeResult(w, r, list, err)
}

func (s *server) GetCase(w http.ResponseWriter, r *http.Request, id api.RecordID) {
	found, err := cases.Get(r.Context(), s.pool, getActor(r), id)
	s.writeResult(w, r, found, err)
}

func (s *server) TraceCases(w http.ResponseWriter, r *http.Request, params api.TraceCasesParams) {
	list, err := cases.Trace(r.Context(), s.pool, getActor(r), s.now(), params)
	s.writeResult(w, r, list, err)
}

func (s *server) CreateCase(w http.ResponseWriter, r *http.Request, params api.CreateCaseParams) {
	serveCreation(s, w, r, params.IdempotencyKey, cases.Writer.CreateCase)
}

func (s *server) EditCase(w http.ResponseWriter, r *http.Request, id api.RecordID, params api.EditCaseParams) {
	serveUpdate(s, w, r, params.IdempotencyKey, id, cases.Writer.EditCase)
}

func (s *server) TransitionCase(w http.ResponseWriter, r *http.Request, id api.RecordID, params api.TransitionCaseParams) {
	serveUpdate(s, w, r, params.IdempotencyKey, id, cases.Writer.TransitionCase)
}

func (s *server) AcceptCase(w http.ResponseWriter, r *http.Request, id api.RecordID, params api.AcceptCaseParams) {
	serveUpdate(s, w, r, params.IdempotencyKey, id, cases.Writer.AcceptCase)
}

func (s *server) CreateReceipt(w http.ResponseWriter, r *http.Request, params api.CreateReceiptParams) {
	serveCreation(s, w, r, params.IdempotencyKey, cases.Writer.CreateReceipt)
}
