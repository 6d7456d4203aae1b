package httpapi

import (
	"net/http"

	"clearherd/server/internal/api"
	"clearherd/server/internal/cases"
	"clearherd/server/internal/sizeclass"
	"clearherd/server/internal/sparetag"
)

func (s *server) ListSizeClasses(w http.ResponseWriter, r *http.Request) {
	classes, err := sizeclass.List(r.Context(), s.pool, getActor(r).CountyIDs)
	s.writeResult(w, r, api.SizeClassList{Items: classes}, err)
}

func (s *server) ListSpareTagRanges(w http.ResponseWriter, r *http.Request) {
	ranges, err := sparetag.ListRanges(r.Context(), s.pool, getActor(r))
	s.writeResult(w, r, api.SpareTagRangeList{Items: ranges}, err)
}

func (s *server) CreateEarTagRun(w http.ResponseWriter, r *http.Request, params api.CreateEarTagRunParams) {
	serveCreation(s, w, r, params.IdempotencyKey, cases.Writer.CreateEarTagRun)
}
