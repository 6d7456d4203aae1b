package verification

import (
	"math"
	"time"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/geo"
	"clearherd/server/internal/tracking"
)

const pointInterval = 15 * time.Second

var (
	sitePosition  = getPosition(0, 0)
	plantPosition = getPosition(0, 30_000)
)

func getTime(minute float64) time.Time {
	return time.Date(2027, time.January, 10, 2, 0, 0, 0, time.UTC).Add(time.Duration(minute * float64(time.Minute)))
}

// getPosition returns the position eastM and northM from the site.
func getPosition(eastM, northM float64) api.Position {
	const metresPerDegree = 111_195.08
	return api.Position{Lat: 30 + northM/metresPerDegree, Lng: 115 + eastM/metresPerDegree/math.Cos(math.Pi/6)}
}

// fixture is a case of one pig whose collector arrives at minute 0, records the evidence at minute 10 and collects at
// minute 20. A test drives the truck on from there, and changes what matters to it.
type fixture struct {
	facts
	points tracking.Points
}

func newFixture() *fixture {
	f := &fixture{points: tracking.Points{{Position: sitePosition, Time: getTime(0)}}}
	f.Status, f.CalledAt, f.CollectorID, f.PlantID = api.CaseStatusDisposed, getTime(-60), "collector", "plant"
	f.Inspection.Species, f.Inspection.Head, f.TagNos = api.SpeciesPig, 1, []string{"142118200012345"}
	f.Places = []place{{Position: plantPosition, Step: api.CheckedStepPlant, ID: "plant"}}
	f.ReportHistories = []reportHistory{{
		IsCreatedByDispatcher: true,
		Current:               report{Position: sitePosition, ReporterName: "Wang Jianguo", ReporterPhone: "13800000000", Species: api.SpeciesPig},
	}}
	f.addRecord(api.CheckedStepArrival, getTime(0), &sitePosition)
	f.addRecord(api.CheckedStepCollection, getTime(20), nil)
	for _, step := range evidenceSteps {
		f.addRecord(step, getTime(10), nil)
	}
	return f.stand(20)
}

// newDeliveredFixture reaches the plant at minute 50, and is delivered and disposed of at minute 60.
func newDeliveredFixture() *fixture {
	return newFixture().driveToPlant().deliver()
}

func (f *fixture) addRecord(step api.CheckedStep, at time.Time, position *api.Position) {
	f.Records = append(f.Records, record{Step: step, UserID: f.CollectorID, At: at, ReceivedAt: at, Position: position})
}

// getRecord returns the first record of step, for the test to change.
func (f *fixture) getRecord(step api.CheckedStep) *record {
	for index := range f.Records {
		if f.Records[index].Step == step {
			return &f.Records[index]
		}
	}
	return nil
}

func (f *fixture) getLastPoint() tracking.Point {
	return f.points[len(f.points)-1]
}

func (f *fixture) addPoint(position api.Position, delay time.Duration) *fixture {
	f.points = append(f.points, tracking.Point{Position: position, Time: f.getLastPoint().Time.Add(delay)})
	return f
}

func (f *fixture) stand(minutes float64) *fixture {
	for range int(minutes * 4) {
		f.addPoint(f.getLastPoint().Position, pointInterval)
	}
	return f
}

func (f *fixture) driveAtSpeed(destination api.Position, speedKmh float64) *fixture {
	for f.getLastPoint().Position != destination {
		f.addPoint(geo.MoveTowards(f.getLastPoint().Position, destination, speedKmh*1000*pointInterval.Hours()+0.01), pointInterval)
	}
	return f
}

// drive goes in a straight line at 1,000 m a minute.
func (f *fixture) drive(eastM, northM float64) *fixture {
	return f.driveAtSpeed(getPosition(eastM, northM), 60)
}

func (f *fixture) driveToPlant() *fixture {
	return f.driveAtSpeed(plantPosition, 60).stand(10)
}

// deliver dates Deliver and the disposal at the time of the last point.
func (f *fixture) deliver() *fixture {
	f.addRecord(api.CheckedStepDelivery, f.getLastPoint().Time, nil)
	f.addRecord(api.CheckedStepDisposal, f.getLastPoint().Time, nil)
	return f
}

// editReport makes change to the newest case's report while that case has status.
func (f *fixture) editReport(status api.CaseStatus, isByDispatcher bool, change func(*report)) {
	history := &f.ReportHistories[len(f.ReportHistories)-1]
	history.Edits = append(history.Edits, reportEdit{history.Current, status, isByDispatcher})
	change(&history.Current)
}

// followUp makes the case a follow-up with its original's report.
func (f *fixture) followUp() *report {
	f.ReportHistories = append(f.ReportHistories, reportHistory{Current: f.ReportHistories[0].Current})
	return &f.ReportHistories[1].Current
}

func (f *fixture) listFindings() (findings []anomaly.Finding) {
	arrival, collection, delivery := f.getRecord(api.CheckedStepArrival), f.getRecord(api.CheckedStepCollection), f.getRecord(api.CheckedStepDelivery)
	f.legs = []tracking.Leg{tracking.NewLeg(tracking.LegPlan{
		Origin: arrival.Position, ArrivedAt: arrival.At, LoadedAt: collection.At, LoadingPosition: collection.Position,
		Destination: &plantPosition, UnloadedAt: delivery.At, UnloadingStoredAt: delivery.ReceivedAt,
		ReceivedAt: &f.getRecord(api.CheckedStepDisposal).At,
	}, f.points)}
	for _, result := range runChecks(f.facts) {
		for _, finding := range result.Findings {
			finding.Type = result.Type
			findings = append(findings, finding)
		}
	}
	return findings
}

// check runs every check, and names each finding by its cause, or without one by its type.
func (f *fixture) check() (names []string) {
	for _, finding := range f.listFindings() {
		if finding.Figures.Cause != nil {
			names = append(names, string(*finding.Figures.Cause))
		} else {
			names = append(names, string(finding.Type))
		}
	}
	return names
}
