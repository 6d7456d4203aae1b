package apitest

import (
	"bytes"
	"encoding/json"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/jobs"
)

// PointInterval is the time between two points of a phone.
const PointInterval = 15 * time.Second

const metresPerDegreeOfLatitude = 111_195

// BuildPoint returns a point northM metres north of the pin of BuildCase.
func BuildPoint(ts time.Time, northM, speedKmh float64) api.NewTrackPoint {
	return api.NewTrackPoint{TS: ts, Lat: pinLat + northM/metresPerDegreeOfLatitude, Lng: pinLng, SpeedKmh: &speedKmh, AccuracyM: new(5.0)}
}

// BuildPoints returns the points of a steady drive north, from startNorthM at from until to inclusive.
func BuildPoints(from, to time.Time, startNorthM, speedKmh float64) []api.NewTrackPoint {
	var points []api.NewTrackPoint
	for ts := from; !ts.After(to); ts = ts.Add(PointInterval) {
		points = append(points, BuildPoint(ts, startNorthM+speedKmh*1000*ts.Sub(from).Hours(), speedKmh))
	}
	return points
}

// BuildUpload returns POST /tracks for "vehicle".
func BuildUpload(points ...api.NewTrackPoint) Request {
	return Post("/tracks", Fields{"vehicleId": "vehicle", "points": points})
}

// BuildPaddedUpload returns POST /tracks with spaces after batch, so that the body has byteCount bytes.
func BuildPaddedUpload(t testing.TB, byteCount int, batch api.TrackBatch) Request {
	body, err := json.Marshal(batch)
	require.NoError(t, err)
	return Post("/tracks", append(body, bytes.Repeat([]byte(" "), byteCount-len(body))...))
}

// BuildPlayback returns GET /tracks for "vehicle".
func BuildPlayback(from, to time.Time) Request {
	return Get("/tracks?" + url.Values{
		"vehicleId": {"vehicle"}, "from": {from.Format(time.RFC3339)}, "to": {to.Format(time.RFC3339)},
	}.Encode())
}

// UploadPoints has the collector upload points for "vehicle".
func (s *Server) UploadPoints(points ...api.NewTrackPoint) api.TrackBatchResult {
	s.t.Helper()
	return Decode[api.TrackBatchResult](s.Collector.Send(BuildUpload(points...)))
}

// GetTrack returns the track of "vehicle" from StartTime until now.
func (s *Server) GetTrack() api.Track {
	s.t.Helper()
	return Decode[api.Track](s.Dispatcher.Send(BuildPlayback(StartTime, s.Clock.Now())))
}

// GetVehicle returns "vehicle" as the dispatcher sees it.
func (s *Server) GetVehicle() api.Vehicle {
	s.t.Helper()
	return Decode[api.VehicleList](s.Dispatcher.Get("/vehicles")).Items[0]
}

// NewJobRunner returns this instance's job runner. No schedule runs in a test.
func (s *Server) NewJobRunner() jobs.Runner {
	return jobs.Runner{Pool: s.Pool, Events: s.options.Events, Logger: s.options.Logger, Now: s.Clock.Now}
}

// RunJob runs job once.
func (s *Server) RunJob(job jobs.Job) {
	s.t.Helper()
	require.NoError(s.t, s.NewJobRunner().RunJob(s.t.Context(), job))
}

// RunChecks runs the queued checks, and those that they queue, until none is due.
func (s *Server) RunChecks() {
	s.t.Helper()
	s.RunJob(jobs.RunPendingChecks)
	for s.CountRows("pending_checks WHERE due_at <= '"+s.Clock.Now().Format(time.RFC3339Nano)+"'") > 0 {
		s.RunJob(jobs.RunPendingChecks)
	}
}

// CheckCase runs the queued checks, and returns the case with their results.
func (s *Server) CheckCase(c api.Case) api.Case {
	s.t.Helper()
	s.RunChecks()
	return s.ReloadCase(c)
}

// SkipChecks takes a case off the queue as if its checks had found nothing, for a test whose case makes no trip.
func (s *Server) SkipChecks(c api.Case) {
	s.t.Helper()
	s.ExecSQL(`DELETE FROM pending_checks WHERE case_id = $1`, c.ID)
}
