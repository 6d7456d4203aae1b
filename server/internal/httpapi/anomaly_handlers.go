package httpapi

import (
	"net/http"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/cases"
)

func (s *server) ListAnomalies(w http.ResponseWriter, r *http.Request, params api.ListAnomaliesParams) {
	list, err := anomaly.List(r.Context(), s.pool, getActor(r), params)
	s.writeResult(w, r, list, err)
}

func (s *server) GetAnomalyQueue(w http.ResponseWriter, r *http.Request) {
	queue, err := anomaly.GetQueue(r.Context(), s.pool, getActor(r))
	s.writeResult(w, r, queue, err)
}

func (s *server) FlagCase(w http.ResponseWriter, r *http.Request, params api.FlagCaseParams) {
	serveCreation(s, w, r, params.IdempotencyKey, cases.Writer.FlagCase)
}

func (s *server) ResolveAnomaly(w http.ResponseWriter, r *http.Request, id api.RecordID, params api.ResolveAnomalyParams) {
	serveUpdate(s, w, r, params.IdempotencyKey, id, cases.Writer.ResolveAnomaly)
}
