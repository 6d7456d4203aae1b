package verification_test

import (
	"slices"
	"testing"
	"time"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database/databasetest"
	"clearherd/server/internal/httpapi/apitest"
)

type fields = apitest.Fields

// The plant is north of the pin, and the yard as far south of it.
const plantNorthM, yardNorthM = 20_000, -20_000

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

// driver takes the collector's vehicle along the meridian of the pin, and moves the server's clock with it.
type driver struct {
	*apitest.Server
	northM       float64
	unsentPoints []api.NewTrackPoint
}

func newDriver(t *testing.T) *driver {
	server := apitest.NewServer(t)
	plant := apitest.BuildPoint(apitest.StartTime, plantNorthM, 0)
	server.ExecSQL(`UPDATE plants SET lat = $1, lng = $2 WHERE id = 'plant'`, plant.Lat, plant.Lng)
	return &driver{Server: server}
}

func (d *driver) recordPoints(duration time.Duration, speedKmh float64) {
	d.unsentPoints = append(d.unsentPoints, apitest.BuildPoints(d.Clock.Now(), d.Clock.Now().Add(duration), d.northM, speedKmh)...)
	d.Clock.Advance(duration)
}

func (d *driver) stand(duration time.Duration) {
	d.recordPoints(duration, 0)
}

func (d *driver) driveTo(northM float64) {
	duration := time.Duration(northM-d.northM) * time.Minute / 1000
	d.recordPoints(duration.Abs(), float64(60*duration/duration.Abs()))
	d.northM = northM
}

func (d *driver) visitYard() {
	d.driveTo(yardNorthM)
	d.stand(2 * time.Hour)
}

// driveToPlant returns the points that the phone has yet to upload.
func (d *driver) driveToPlant() []api.NewTrackPoint {
	d.driveTo(plantNorthM)
	d.stand(5 * time.Minute)
	points := d.unsentPoints
	d.unsentPoints = nil
	return points
}

// receive delivers a collected case and sends its receipt. Its queued checks have yet to run.
func (d *driver) receive(c api.Case) api.Case {
	c = d.MoveCase(d.ReloadCase(c), api.CaseStatusDelivered)
	d.RunPhotoJobs()
	d.Operator.MustSend(d.BuildReceipt(c))
	return d.ReloadCase(c)
}

// dispose takes a collected case to the plant with its whole track, checks it, and brings the vehicle back.
func (d *driver) dispose(c api.Case) api.Case {
	d.UploadPoints(d.driveToPlant()...)
	c = d.CheckCase(d.receive(c))
	d.returnToPin()
	return c
}

func (d *driver) returnToPin() {
	d.driveTo(0)
	d.stand(5 * time.Minute)
}

func (d *driver) collect(c api.Case) api.Case {
	return d.MoveCase(d.ReloadCase(c), api.CaseStatusCollected)
}

func (d *driver) editReport(c api.Case, changes fields) {
	d.Dispatcher.MustSend(apitest.Patch("/cases", c.ID, fields{"version": d.ReloadCase(c).Version}).With(changes))
}

// followUp has the collector arrive on a follow-up of original.
func (d *driver) followUp(original api.Case) api.Case {
	c := apitest.Decode[api.Case](d.Collector.Send(d.BuildCase().With(fields{"originalCaseId": original.ID})))
	return d.MoveCase(apitest.Decode[api.Case](d.Collector.Send(d.BuildTransition(c, api.CaseStatusAssigned))), api.CaseStatusOnSite)
}

func buildResolution(a api.Anomaly) apitest.Request {
	return apitest.Post("/anomalies/"+a.ID.String()+"/resolution", fields{"outcome": "cleared", "note": "Checked"})
}

func listOpenTypes(c api.Case) []api.AnomalyType {
	open := slices.DeleteFunc(slices.Clone(c.Anomalies), func(a api.Anomaly) bool { return a.Resolved })
	return apitest.Map(open, func(a api.Anomaly) api.AnomalyType { return a.Type })
}
