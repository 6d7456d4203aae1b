package httpapi

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"

	"clearherd/server/internal/api"
	"clearherd/server/internal/problem"
)

const maxBatchPointCount = 5000

// decodeTrackBatch replaces the request validator, which would refuse a batch for one malformed point.
func decodeTrackBatch(r *http.Request) (api.TrackBatch, error) {
	body, err := io.ReadAll(r.Body)
	if err != nil {
		return api.TrackBatch{}, describeInvalidRequest(err)
	}
	var batch api.TrackBatch
	if json.Unmarshal(body, &batch) != nil {
		if batch, err = decodePointByPoint(body); err != nil {
			return api.TrackBatch{}, err
		}
	}

	spec, err := loadSpec()
	if err != nil {
		return api.TrackBatch{}, err
	}
	if spec.Components.Schemas["Key"].Value.VisitJSON(batch.VehicleID) != nil {
		return api.TrackBatch{}, problem.NewInvalidField("vehicleId", "is missing or malformed")
	}
	if batch.Points == nil || len(batch.Points) > maxBatchPointCount {
		return api.TrackBatch{}, problem.NewInvalidField("points", "is not a list of at most %d points", maxBatchPointCount)
	}
	return batch, nil
}

// decodePointByPoint is the slower way to decode a batch. A malformed point becomes the zero point, which is rejected.
func decodePointByPoint(body []byte) (api.TrackBatch, error) {
	var rawBatch struct {
		VehicleID string            `json:"vehicleId"`
		Points    []json.RawMessage `json:"points"`
	}
	err := json.Unmarshal(body, &rawBatch)
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return api.TrackBatch{}, problem.NewInvalidField(typeError.Field, "has the wrong type")
	}
	if err != nil {
		return api.TrackBatch{}, describeInvalidRequest(err)
	}

	batch := api.TrackBatch{VehicleID: rawBatch.VehicleID, Points: make([]api.NewTrackPoint, len(rawBatch.Points))}
	for index, rawPoint := range rawBatch.Points {
		var point api.NewTrackPoint
		if json.Unmarshal(rawPoint, &point) == nil {
			batch.Points[index] = point
		}
	}
	return batch, nil
}
