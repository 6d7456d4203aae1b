package verification

import (
	"context"
	_ "embed"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/tracking"
)

//go:embed facts.sql
var factsSQL string

// facts is all that the queued checks know of a case. The exported fields come from facts.sql.
type facts struct {
	Status                  api.CaseStatus
	CalledAt, AssignedAt    time.Time
	CollectorID, PlantID    string
	Origin                  api.CaseOrigin
	IsBroughtInByKeeper     bool
	IsDisposedBeforeUpgrade bool
	// MayHaveUncollectedAnimals is false for a case that was collected with its only inspection.
	MayHaveUncollectedAnimals bool
	Inspection                struct {
		Species api.Species
		Head    int
	}
	TagNos           []string
	PlateByVehicleID map[string]string
	// Anomalies are the stored route gaps and stops.
	Anomalies []storedAnomaly
	// Records has the moves in the order in which they were stored, and then the evidence in time order.
	Records []record
	// ReportHistories runs from the first original to the case itself.
	ReportHistories []reportHistory
	// Staff are the county's users whose phone ends like one that the report has had.
	Staff []staffMember

	now         time.Time
	similarTags []similarTag
	// The rest is loaded once the case is delivered.
	legs []tracking.Leg
	surroundings
}

// record is a move or a piece of evidence.
type record struct {
	Step           api.CheckedStep
	UserID         string
	At, ReceivedAt time.Time
	// SentAt is set if the server replaced the sent time by At.
	SentAt             *time.Time
	Position           *api.Position
	IsMocked, IsVoided bool
	// IsOfOriginal marks an arrival on a case that this one follows up, or on the first case of its visit.
	IsOfOriginal bool
}

type storedAnomaly struct {
	Type       api.AnomalyType
	CauseKey   string
	Figures    api.AnomalyFigures
	IsResolved bool
}

// surroundings are the places and the other work that can explain or contradict a track.
type surroundings struct {
	Places []place
	// OtherVisits are the collector's arrivals on other cases during the trip.
	OtherVisits []otherVisit
}

// place is where a vehicle may stand with a load.
type place struct {
	api.Position
	Step api.CheckedStep
	// A plant has an ID and a Name, and an approved place a VehicleID.
	ID, Name, VehicleID string
}

type otherVisit struct {
	// Position is the arrival's, or without HasFix the pin.
	api.Position
	HasFix    bool
	CaseID    uuid.UUID
	VehicleID string
	At        time.Time
	// IsConfirmed is false if only the collector says that the site has animals.
	IsConfirmed bool
}

func loadFacts(ctx context.Context, db database.Querier, caseID uuid.UUID, originalIDs []uuid.UUID, now time.Time) (facts, error) {
	f, err := database.SelectValue[facts](ctx, db, factsSQL, caseID, originalIDs)
	if err != nil {
		return facts{}, fmt.Errorf("select facts of case %s: %w", caseID, err)
	}
	f.now = now
	if f.Status.WasCollected() && len(f.TagNos) > 0 {
		if f.similarTags, err = selectSimilarTags(ctx, db, caseID); err != nil {
			return facts{}, err
		}
	}
	if !f.Status.WasDelivered() {
		return f, nil
	}
	trip, err := tracking.GetTrip(ctx, db, caseID, now)
	if err != nil {
		return facts{}, err
	}
	f.legs = trip.Legs
	f.surroundings, err = selectSurroundings(ctx, db, caseID, f.legs[0].From, f.getLastLeg().To)
	return f, err
}

func selectSurroundings(ctx context.Context, db database.Querier, caseID uuid.UUID, from, to time.Time) (surroundings, error) {
	found, err := database.SelectValue[surroundings](ctx, db, `
		SELECT json_build_object(
			'places', ARRAY(
				SELECT json_build_object('step', 'plant', 'id', id, 'name', name, 'lat', lat, 'lng', lng) FROM plants
				UNION ALL
				SELECT json_build_object('step', 'approved_place', 'vehicleId', vehicle_id, 'lat', lat, 'lng', lng) FROM approved_places
				WHERE vehicle_id = ANY(ARRAY(SELECT vehicle_id FROM case_events WHERE case_id = $1))),
			'otherVisits', ARRAY(
				SELECT json_build_object(
					'caseId', other.id, 'at', e.at, 'hasFix', e.lat IS NOT NULL,
					'lat', coalesce(e.lat, other.lat), 'lng', coalesce(e.lng, other.lng),
					'vehicleId', coalesce(e.seen_vehicle_id, (
						SELECT vehicle_id FROM case_events WHERE case_id = other.id AND id < e.id AND vehicle_id IS NOT NULL ORDER BY id DESC LIMIT 1)),
					-- A collected case has checks of its own. A dispatcher's pin is an independent record.
					'isConfirmed', other.status IN ('collected', 'delivered', 'disposed')
						OR (other.created_by <> e.by_user_id AND coalesce(e.distance_m, 0) <= $4))
				FROM case_events e JOIN cases other ON other.id = e.case_id
				WHERE e.by_user_id = (SELECT collector_id FROM cases WHERE id = $1) AND e.to_status = 'on_site' AND e.collector_id IS NULL
				  AND e.at BETWEEN $2 AND $3 AND e.case_id <> $1
				ORDER BY e.at))`, caseID, from, to, maxPinErrorOfVisitM)
	if err != nil {
		return surroundings{}, fmt.Errorf("select surroundings of case %s: %w", caseID, err)
	}
	return found, nil
}

func (f facts) getLastLeg() tracking.Leg {
	return f.legs[len(f.legs)-1]
}

func (f facts) listRecords(step api.CheckedStep) (records []record) {
	for _, r := range f.Records {
		if r.Step == step {
			records = append(records, r)
		}
	}
	return records
}

// findRecord returns the move of a step that happens once, or nil if the case has not come that far.
func (f facts) findRecord(step api.CheckedStep) *record {
	if records := f.listRecords(step); len(records) > 0 {
		return &records[0]
	}
	return nil
}

// findArrival returns the arrival of the case's collector. An earlier release let a new collector do without one.
func (f facts) findArrival() *record {
	for _, arrival := range f.listRecords(api.CheckedStepArrival) {
		if arrival.UserID == f.CollectorID && !arrival.IsOfOriginal {
			return &arrival
		}
	}
	return nil
}

var evidenceSteps = []api.CheckedStep{
	api.CheckedStepInspection, api.CheckedStepCarcassPhoto, api.CheckedStepSitePhoto, api.CheckedStepEarTag, api.CheckedStepDisinfection,
}

// listEvidence returns the records that Collect relied on. Those that were added later, as the replacement of a photo is,
// count only for a kind that has no earlier one.
func (f facts) listEvidence() (evidence []record) {
	collectedAt := f.findRecord(api.CheckedStepCollection).At
	isAddedLater := func(r record) bool { return r.At.After(collectedAt) }
	isVoided := func(r record) bool { return r.IsVoided }
	for _, step := range evidenceSteps {
		evidence = append(evidence, omitUnlessAll(omitUnlessAll(f.listRecords(step), isAddedLater), isVoided)...)
	}
	return evidence
}

// omitUnlessAll returns records without those that match, or all of them if none would remain.
func omitUnlessAll(records []record, isMatch func(record) bool) []record {
	if remaining := slices.DeleteFunc(slices.Clone(records), isMatch); len(remaining) > 0 {
		return remaining
	}
	return records
}
