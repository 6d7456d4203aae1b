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
	// A dispatcher's pin is a guess from a call. A collector who reports a case is there, or near it.
	maxDispatcherPinErrorM = 10_000
	maxCollectorPinErrorM  = 5000
	// A point this close in time says where the vehicle was at a record's time.
	maxPointDelay = 2 * time.Minute
	// Between a point and a visit without any, the vehicle is assumed to make this speed in a straight line.
	approachSpeedKmh = 80
	// A vehicle that never went slower than this has not stopped.
	minDrivingSpeedKmh = 10
)

// checkSite requires the arrival, the evidence and the track to agree on one site, which is no plant and is near the report.
func checkSite(f facts) []anomaly.Finding {
	site, isKnown := f.findSite()
	// Without any position the track is missing too, which the trip's checks report.
	if !isKnown {
		return nil
	}
	for _, checkRule := range []func(facts, api.Observation) []anomaly.Finding{
		checkSiteIsNoPlant, checkTrackAtSite, checkEvidenceAtSite, checkSiteNearPin,
	} {
		if findings := checkRule(f, site); findings != nil {
			return findings
		}
	}
	return nil
}

// findSite returns the position of the arrival, or else of the first evidence that has one, or else of the track.
func (f facts) findSite() (site api.Observation, isKnown bool) {
	if arrival := f.findArrival(); arrival != nil && arrival.Position != nil {
		return arrival.toObservation(), true
	}
	for _, r := range f.listEvidence() {
		if r.Position != nil {
			return r.toObservation(), true
		}
	}
	leg := f.legs[0]
	if p := leg.Track.FindAt(leg.From, tracking.MaxPointInterval); p != nil {
		return newTrackObservation(*p), true
	}
	return api.Observation{}, false
}

// findPlantAtSite also tries the track, so that an arrival a little way off does not hide a case that was typed at the gate.
func (f facts) findPlantAtSite(site api.Observation) (plant *place, sighting api.Observation) {
	sightings := []api.Observation{site}
	leg := f.legs[0]
	if p, distanceM := leg.Track.Clip(leg.ArrivedAt, leg.From).FindNearest(*site.Position); p != nil && distanceM <= tracking.SiteRadiusM {
		sightings = append(sightings, newTrackObservation(*p))
	}
	for _, sighting := range sightings {
		if plant := f.findPlace(*sighting.Position, func(p place) bool { return p.Step == api.CheckedStepPlant }); plant != nil {
			return plant, sighting
		}
	}
	return nil, site
}

func (f facts) findPlace(position api.Position, isMatch func(place) bool) *place {
	for _, p := range f.Places {
		if isMatch(p) && geo.MeasureDistanceM(p.Position, position) <= tracking.PlantRadiusM {
			return &p
		}
	}
	return nil
}

func (f facts) isSiteAtOwnPlant() bool {
	site, isKnown := f.findSite()
	if !isKnown {
		return false
	}
	plant, _ := f.findPlantAtSite(site)
	return plant != nil && plant.ID == f.PlantID
}

func checkSiteIsNoPlant(f facts, site api.Observation) []anomaly.Finding {
	plant, sighting := f.findPlantAtSite(site)
	if plant == nil || f.IsBroughtInByKeeper {
		return nil
	}
	figures := newDistanceFigures(sighting, api.Observation{Step: plant.Step, Position: &plant.Position})
	figures.PlantName = &plant.Name
	return newCauseFinding("", api.AnomalyCauseAtPlant, figures)
}

func checkTrackAtSite(f facts, site api.Observation) []anomaly.Finding {
	leg := f.legs[0]
	nearest, distanceM := leg.Track.Clip(leg.ArrivedAt, leg.LoadedAt).FindNearest(*site.Position)
	if nearest == nil {
		nearest = leg.Track.FindAt(leg.LoadedAt, tracking.MaxPointInterval)
		if nearest == nil {
			return nil
		}
		distanceM = geo.MeasureDistanceM(nearest.Position, *site.Position) - approachSpeedKmh*1000*nearest.Time.Sub(leg.LoadedAt).Abs().Hours()
	}
	plate := new(f.PlateByVehicleID[nearest.VehicleID])
	if distanceM > tracking.SiteRadiusM {
		figures := newDistanceFigures(site, newTrackObservation(*nearest))
		figures.VehiclePlate = plate
		return newCauseFinding("", api.AnomalyCauseTrackElsewhere, figures)
	}
	if isDrivingThroughout(leg.Track, leg.ArrivedAt.Add(-maxPointDelay), leg.LoadedAt.Add(maxPointDelay)) {
		return newCauseFinding("", api.AnomalyCauseNoStop, api.AnomalyFigures{Observations: &[]api.Observation{site}, VehiclePlate: plate})
	}
	return nil
}

// isDrivingThroughout is false wherever the track is too sparse to rule a stop out.
func isDrivingThroughout(track tracking.Points, from, to time.Time) bool {
	points := track.Clip(from, to)
	if len(points) < 2 || points[0].Time.Sub(from) > time.Minute || to.Sub(points[len(points)-1].Time) > time.Minute {
		return false
	}
	for index, p := range points[1:] {
		interval := p.Time.Sub(points[index].Time)
		if interval > maxPointDelay || geo.MeasureDistanceM(points[index].Position, p.Position) < minDrivingSpeedKmh*1000*interval.Hours() {
			return false
		}
	}
	return true
}

// checkEvidenceAtSite locates each record by its own position and by the track, so leaving the position out hides nothing.
func checkEvidenceAtSite(f facts, site api.Observation) []anomaly.Finding {
	earlierArrivals := slices.DeleteFunc(f.listRecords(api.CheckedStepArrival), func(r record) bool { return r.UserID != f.CollectorID })
	for _, r := range slices.Concat(f.listEvidence(), earlierArrivals) {
		for _, position := range []*api.Position{r.Position, f.locateByTrack(r, *site.Position)} {
			if position != nil && geo.MeasureDistanceM(*position, *site.Position) > tracking.SiteRadiusM {
				return newCauseFinding("", api.AnomalyCauseEvidenceElsewhere, newDistanceFigures(site, newObservation(r.Step, r.At, position)))
			}
		}
	}
	return nil
}

// locateByTrack returns the vehicle's position nearest to site around the time of r, or nil if the track does not show it.
func (f facts) locateByTrack(r record, site api.Position) *api.Position {
	leg := f.legs[0]
	isOfVisit := r.UserID == f.CollectorID && !r.At.Before(leg.ArrivedAt) && !r.At.After(leg.LoadedAt)
	if !isOfVisit || leg.Track.FindAt(r.At, maxPointDelay) == nil {
		return nil
	}
	nearest, _ := leg.Track.Clip(r.At.Add(-maxPointDelay), r.At.Add(maxPointDelay)).FindNearest(site)
	return &nearest.Position
}

// checkSiteNearPin measures from a dispatcher's pins. A collector's own pin confirms nothing, and moving it undoes nothing.
func checkSiteNearPin(f facts, site api.Observation) []anomaly.Finding {
	if f.IsBroughtInByKeeper {
		return nil
	}
	reports := f.listReports()
	pin, maxErrorM, isDispatchersPin := reports[0].Position, float64(maxCollectorPinErrorM), false
	for index, r := range reports {
		isSetByDispatcher := r.isByDispatcher && (index == 0 || r.Position != reports[index-1].Position)
		isNearer := geo.MeasureDistanceM(r.Position, *site.Position) < geo.MeasureDistanceM(pin, *site.Position)
		if isSetByDispatcher && (isNearer || !isDispatchersPin) {
			pin, maxErrorM, isDispatchersPin = r.Position, maxDispatcherPinErrorM, true
		}
	}
	errorM := geo.MeasureDistanceM(pin, *site.Position)
	switch {
	case errorM > maxErrorM:
		return newCauseFinding("", api.AnomalyCauseFarFromPin, newDistanceFigures(site, api.Observation{Step: api.CheckedStepPin, Position: &pin}))
	// The track alone has nothing to agree with but a dispatcher's pin.
	case site.Step == api.CheckedStepTrack && (!isDispatchersPin || errorM > tracking.SiteRadiusM):
		return newCauseFinding("", api.AnomalyCauseNoPosition, api.AnomalyFigures{})
	default:
		return nil
	}
}
