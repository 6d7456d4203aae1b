package httpapi

import (
	"bytes"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/problem"
)

func FuzzTrackBatchIsDecodedOrRefused(f *testing.F) {
	f.Add([]byte(`{"vehicleId": "vehicle", "points": [{"ts": "2027-01-10T02:00:00Z", "lat": 30, "lng": 115, "speedKmh": 4e1}]}`))
	f.Add([]byte(`{"vehicleId": "vehicle", "points": [null, 1, {"ts": 0, "lat": "30", "lng": 1e999}]}`))
	f.Add([]byte(`{"vehicleId": "\u0000", "points": {}}`))

	f.Fuzz(func(t *testing.T, body []byte) {
		actual, err := decodeTrackBatch(httptest.NewRequest(http.MethodPost, "/tracks", bytes.NewReader(body)))

		if err != nil {
			assert.IsType(t, &problem.Error{}, err)
			return
		}
		assert.Regexp(t, `^[A-Za-z0-9_.:-]{1,64}$`, actual.VehicleID)
	})
}
