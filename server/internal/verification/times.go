package verification

import (
	"slices"
	"time"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/geo"
	"clearherd/server/internal/tracking"
)

const (
	recordedTimesKey = "records:"
	trackTimesKey    = "track:"

	// Two positions of one vehicle at one time can be this far apart, if either is a poor fix.
	maxPositionErrorM = 5000
	// A receiver sends a few stray points. This many, and this share of the track, come from another phone.
	minSecondTrackPointCount = 10
	minSecondTrackShare      = 0.05
)

// checkRecordedTimes requires the times that users sent to be possible. A wrong clock breaks several rules, and is one cause.
func checkRecordedTimes(f facts) []anomaly.Finding {
	for _, checkRule := range []func(facts) []anomaly.Finding{checkReplacedTimes, checkOrder, checkEachLeg(checkAverageSpeed)} {
		if findings := checkRule(f); findings != nil {
			return findings
		}
	}
	return nil
}

func newTimeFigures(first, second api.Observation) api.AnomalyFigures {
	return api.AnomalyFigures{Observations: &[]api.Observation{first, second}, DurationMinutes: new(roundUpMinutes(second.At.Sub(*first.At).Abs()))}
}

// checkReplacedTimes finds a time that the server could not accept: in the future, over 30 days old, or before the same
// user's previous move. The replacement would pass the other rules.
func checkReplacedTimes(f facts) []anomaly.Finding {
	moves := slices.DeleteFunc(slices.Clone(f.Records), func(r record) bool { return slices.Contains(evidenceSteps, r.Step) })
	for _, r := range slices.Concat(moves, f.listEvidence()) {
		if r.SentAt != nil && r.SentAt.Sub(r.At).Abs() > tracking.ClockTolerance {
			return newCauseFinding(recordedTimesKey, api.AnomalyCauseTimeReplaced, newTimeFigures(r.toObservation(), newObservation(r.Step, *r.SentAt, nil)))
		}
	}
	return nil
}

// checkOrder reports the pair of steps that is furthest out of order.
func checkOrder(f facts) (findings []anomaly.Finding) {
	longestLead := tracking.ClockTolerance
	for _, pair := range f.listOrderedPairs() {
		if lead := pair[0].At.Sub(*pair[1].At); lead > longestLead {
			longestLead, findings = lead, newCauseFinding(recordedTimesKey, api.AnomalyCauseOutOfOrder, newTimeFigures(pair[0], pair[1]))
		}
	}
	return findings
}

// listOrderedPairs returns each step with one that must not be dated before it. Collect and Deliver can be tapped late,
// so what follows them is compared with the track's departure and arrival.
func (f facts) listOrderedPairs() [][2]api.Observation {
	call := newObservation(api.CheckedStepCall, f.CalledAt, nil)
	firstArrival := slices.MinFunc(f.listRecords(api.CheckedStepArrival), func(a, b record) int { return a.At.Compare(b.At) }).toObservation()
	collection := f.findRecord(api.CheckedStepCollection).toObservation()
	departure := newObservation(api.CheckedStepCollection, f.legs[0].From, f.legs[0].Origin)

	pairs := [][2]api.Observation{{call, firstArrival}, {departure, f.findRecord(api.CheckedStepDelivery).toObservation()}}
	for _, r := range f.listEvidence() {
		pairs = append(pairs, [2]api.Observation{call, r.toObservation()},
			[2]api.Observation{firstArrival, r.toObservation()}, [2]api.Observation{r.toObservation(), collection})
	}
	if disposal := f.findRecord(api.CheckedStepDisposal); disposal != nil {
		previous := departure
		if leg := f.getLastLeg(); leg.HasArrived && disposal.At.After(leg.From) {
			previous = newObservation(api.CheckedStepDelivery, leg.To, leg.Destination)
		}
		pairs = append(pairs, [2]api.Observation{previous, disposal.toObservation()})
	}
	return pairs
}

// checkAverageSpeed leaves a jump to checkTrackTimes, and a track that goes elsewhere to checkDestination.
func checkAverageSpeed(_ facts, leg tracking.Leg) []anomaly.Finding {
	route := leg.GetRoute()
	origin := leg.Origin
	if leg.HasArrived {
		origin = &route[0].Position
	}
	isJudgedByTrack := findJump(route) != nil || (!leg.HasArrived && !isTrackMissing(leg))
	if origin == nil || isJudgedByTrack || leg.To.Sub(leg.From) >= getShortestDriveDuration(*origin, *leg.Destination) {
		return nil
	}
	return describeImpossibleDrive(recordedTimesKey,
		newObservation(api.CheckedStepCollection, leg.From, origin), newObservation(api.CheckedStepDelivery, leg.To, leg.Destination))
}

func describeImpossibleDrive(keyPrefix string, from, to api.Observation) []anomaly.Finding {
	figures := newDistanceFigures(from, to)
	figures.DurationMinutes = new(roundUpMinutes(to.At.Sub(*from.At)))
	return newCauseFinding(keyPrefix, api.AnomalyCauseTooFast, figures)
}

// checkTrackTimes requires the leg's vehicle to be in one place at a time.
func checkTrackTimes(f facts, leg tracking.Leg) []anomaly.Finding {
	if findings := checkSecondTrack(leg); findings != nil {
		return findings
	}
	if jump := findJump(leg.GetRoute()); jump != nil {
		return describeImpossibleDrive(trackTimesKey, newTrackObservation(jump[0]), newTrackObservation(jump[1]))
	}
	return checkOtherVisits(f, leg)
}

// findJump returns the two ends of the first move that no truck could make, or nil.
func findJump(route tracking.Points) tracking.Points {
	for index := 1; index < len(route); index++ {
		if tracking.MeasureJumpM(route[index-1], route[index]) > tracking.SiteRadiusM {
			return route[index-1 : index+1]
		}
	}
	return nil
}

func checkSecondTrack(leg tracking.Leg) []anomaly.Finding {
	var figures api.AnomalyFigures
	distantCount := 0
	for _, outlier := range leg.Outliers.Clip(leg.From, leg.To) {
		if p := findDistantPoint(leg, outlier.Time, outlier.Position); p != nil {
			distantCount++
			figures = newDistanceFigures(newTrackObservation(*p), newTrackObservation(outlier))
		}
	}
	if distantCount < minSecondTrackPointCount || float64(distantCount) < minSecondTrackShare*float64(len(leg.GetRoute())) {
		return nil
	}
	return newCauseFinding(trackTimesKey, api.AnomalyCauseTwoPlaces, figures)
}

// checkOtherVisits compares the track with the arrivals that the collector made with the same vehicle on other cases.
func checkOtherVisits(f facts, leg tracking.Leg) []anomaly.Finding {
	for _, visit := range f.OtherVisits {
		if p := findDistantPoint(leg, visit.At, visit.Position); p != nil && visit.HasFix && p.VehicleID == visit.VehicleID {
			findings := newCauseFinding(trackTimesKey, api.AnomalyCauseTwoPlaces,
				newDistanceFigures(newTrackObservation(*p), newObservation(api.CheckedStepOtherCase, visit.At, &visit.Position)))
			findings[0].OtherCaseID = &visit.CaseID
			return findings
		}
	}
	return nil
}

// findDistantPoint returns the leg's point at a time, if the vehicle cannot have been at position then.
func findDistantPoint(leg tracking.Leg, at time.Time, position api.Position) *tracking.Point {
	p := leg.GetRoute().FindAt(at, maxPointDelay)
	if p == nil || geo.MeasureDistanceM(p.Position, position) <= maxPositionErrorM {
		return nil
	}
	return p
}
