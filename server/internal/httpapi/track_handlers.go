package httpapi

import (
	"encoding/json"
	"net/http"

	"clearherd/server/internal/api"
	"clearherd/server/internal/problem"
	"clearherd/server/internal/tracking"
)

const maxBatchPointCount = 5000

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

// lenientPoint decodes a malformed point as the zero point, which the batch then counts as rejected.
type lenientPoint struct{ api.NewTrackPoint }

func (p *lenientPoint) UnmarshalJSON(text []byte) error {
	if json.Unmarshal(text, &p.NewTrackPoint) != nil {
		p.NewTrackPoint = api.NewTrackPoint{}
	}
	return nil
}

// decodeTrackBatch replaces the request validator, which would refuse a batch for one malformed point.
func decodeTrackBatch(r *http.Request) (api.TrackBatch, error) {
	body, err := decodeJSON[struct {
		VehicleID string         `json:"vehicleId"`
		Points    []lenientPoint `json:"points"`
	}](r)
	if err != nil {
		return api.TrackBatch{}, err
	}
	spec, err := loadSpec()
	if err != nil {
		return api.TrackBatch{}, err
	}
	if spec.Components.Schemas["Key"].Value.VisitJSON(body.VehicleID) != nil {
		return api.TrackBatch{}, problem.NewInvalidField("vehicleId", "is missing or malformed")
	}
	if body.Points == nil || len(body.Points) > maxBatchPointCount {
		return api.TrackBatch{}, problem.NewInvalidField("points", "is not a list of at most %d points", maxBatchPointCount)
	}

	batch := api.TrackBatch{VehicleID: body.VehicleID, Points: make([]api.NewTrackPoint, len(body.Points))}
	for index, point := range body.Points {
		batch.Points[index] = point.NewTrackPoint
	}
	return batch, nil
}
