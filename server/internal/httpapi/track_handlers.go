package httpapi

import (
	"net/http"

	"clearherd/server/internal/api"
	"clearherd/server/internal/tracking"
)

func (s *server) UploadTrack(w http.ResponseWriter, r *http.Request) {
	batch, err := decodeTrackBatch(r)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	result, err := tracking.StoreBatch(r.Context(), s.pool, getActor(r), s.now(), batch)
	s.writeResult(w, r, result, err)
}

func (s *server) GetTrack(w http.ResponseWriter, r *http.Request, params api.GetTrackParams) {
	track, err := tracking.GetTrack(r.Context(), s.pool, getActor(r), params)
	s.writeResult(w, r, track, err)
}
