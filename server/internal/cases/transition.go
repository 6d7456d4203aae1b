package cases

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
	"clearherd/server/internal/geo"
	"clearherd/server/internal/problem"
)

// TransitionCase moves a case to its next status, cancels it or reassigns it.
func (w Writer) TransitionCase(ctx context.Context, caseID uuid.UUID, input api.Transition) (api.Case, error) {
	lockedCase, err := w.lockCaseForTransition(ctx, caseID, input.ToStatus)
	if err != nil {
		return api.Case{}, err
	}
	// The version comes before the rules: a client whose case was changed under it needs the server copy.
	if err := cmp.Or(
		w.Actor.RequireRole(api.RoleDispatcher, api.RoleCollector, api.RolePlant),
		requireVersion(lockedCase, lockedCase.Version, input.Version),
		geo.RequireWholePosition(input.Lat, input.Lng),
	); err != nil {
		return api.Case{}, err
	}

	e := w.newEvent(lockedCase, input.ToStatus, input.At)
	e.lat, e.lng, e.isMocked, e.reason = input.Lat, input.Lng, input.IsMocked, input.Reason
	if w.Actor.Role == api.RoleCollector {
		e.seenVehicleID = resolveVehicleID(lockedCase, input.SeenVehicleID)
	}

	switch {
	case w.isReassignment(lockedCase, input):
		err = w.reassignCase(ctx, lockedCase, input, e)
	case w.isNewCollectorsArrival(lockedCase, input):
		err = w.arriveAtSite(ctx, lockedCase, input.SeenPin, e)
	case !canTransition(lockedCase.Status, input.ToStatus):
		err = newInvalidTransition(lockedCase, input.ToStatus)
	case input.ToStatus == api.CaseStatusAssigned:
		err = w.assignCase(ctx, lockedCase, input, e)
	case input.ToStatus == api.CaseStatusOnSite:
		err = w.arriveAtSite(ctx, lockedCase, input.SeenPin, e)
	case input.ToStatus == api.CaseStatusCollected:
		err = w.collectLoad(ctx, lockedCase, e)
	case input.ToStatus == api.CaseStatusDelivered:
		err = w.deliverLoad(ctx, lockedCase, input.PlantID, e)
	case input.ToStatus == api.CaseStatusCancelled:
		err = w.cancelCase(ctx, lockedCase, e)
	default:
		err = problem.New(api.ProblemCodeInvalidTransition, "only POST /receipts moves a case to disposed").WithField("toStatus")
	}
	if err != nil {
		return api.Case{}, err
	}
	return w.getResultCase(ctx, caseID)
}

// lockCaseForTransition locks the related cases too for Collect, so that of two at the same time the second sees the first.
func (w Writer) lockCaseForTransition(ctx context.Context, caseID uuid.UUID, toStatus api.CaseStatus) (api.Case, error) {
	if toStatus != api.CaseStatusCollected || w.Actor.Role != api.RoleCollector {
		return w.lockCase(ctx, caseID)
	}
	related, err := w.listRelatedCases(ctx, caseID)
	if err != nil {
		return api.Case{}, err
	}
	relatedIDs := make([]uuid.UUID, len(related))
	for index, other := range related {
		relatedIDs[index] = other.ID
	}
	return w.lockCase(ctx, caseID, relatedIDs...)
}

func (w Writer) isNewCollectorsArrival(lockedCase api.Case, input api.Transition) bool {
	return input.ToStatus == api.CaseStatusOnSite && lockedCase.Status == api.CaseStatusOnSite &&
		w.isAssignedCollector(getHeader(lockedCase)) && isArrivalMissing(lockedCase)
}

func (w Writer) arriveAtSite(ctx context.Context, lockedCase api.Case, seenPin *api.Position, e event) error {
	if err := w.requireAssignedCollector(getHeader(lockedCase)); err != nil {
		return err
	}
	if err := w.getChecker().CheckArrival(ctx, lockedCase.ID, e.toMove(lockedCase), e.isMocked != nil && *e.isMocked); err != nil {
		return err
	}
	if e.lat != nil {
		pin := resolvePin(lockedCase, seenPin)
		e.distanceM = new(measureDistanceM(*e.lat, *e.lng, pin.Lat, pin.Lng))
	}
	if isArrivalReasonRequired(e.distanceM) {
		if e.reason == nil {
			return newReasonRequired(fmt.Sprintf("an arrival that is not within %d m of the pin", maxArrivalDistanceM))
		}
		if err := w.getChecker().NoteDistantArrival(ctx, lockedCase.ID, e.distanceM, *e.reason); err != nil {
			return err
		}
	}
	return w.applyEvent(ctx, lockedCase.ID, e)
}

func (w Writer) collectLoad(ctx context.Context, lockedCase api.Case, e event) error {
	if err := w.requireAssignedCollector(getHeader(lockedCase)); err != nil {
		return err
	}
	if missing := listMissingRequirements(lockedCase); len(missing) > 0 {
		refusal := problem.New(api.ProblemCodeCollectRequirementsMissing, "case %s lacks %v", lockedCase.CaseNo, missing)
		refusal.MissingRequirements = missing
		return refusal
	}
	// Late tags that count again were never checked against the limit.
	if len(listValidTagNos(lockedCase)) > MaxTagCount {
		return newTagLimitReached(lockedCase.CaseNo)
	}
	if err := w.applyEvent(ctx, lockedCase.ID, e); err != nil {
		return err
	}
	collectedRelatedIDs, err := w.listCollectedRelatedIDs(ctx, lockedCase)
	if err != nil {
		return err
	}
	return w.getChecker().CheckCollection(ctx, lockedCase, e.toMove(lockedCase), collectedRelatedIDs)
}

func (w Writer) deliverLoad(ctx context.Context, lockedCase api.Case, plantID *string, e event) error {
	if err := w.requireCollectorOrOperator(getHeader(lockedCase)); err != nil {
		return err
	}
	// An operator confirms the arrival at their own plant and cannot send the load to another.
	if plantID != nil && w.Actor.Role == api.RoleCollector {
		if err := w.requirePlantOfCounty(ctx, lockedCase.CountyID, *plantID); err != nil {
			return err
		}
		e.plantID = plantID
	}
	if e.plantID == nil && lockedCase.PlantID == nil {
		if err := w.requireRow(ctx, "plantId", "is required, because the case's county has no default plant",
			`SELECT FROM plant_counties WHERE county_id = $1 AND is_default`, lockedCase.CountyID); err != nil {
			return err
		}
	}
	if err := w.applyEvent(ctx, lockedCase.ID, e); err != nil {
		return err
	}
	assignment, collection := findEvent(lockedCase, api.CaseStatusAssigned), findEvent(lockedCase, api.CaseStatusCollected)
	return w.getChecker().CheckDelivery(ctx, lockedCase.ID, assignment.At, collection.At, e.at)
}

func (w Writer) cancelCase(ctx context.Context, lockedCase api.Case, e event) error {
	if err := w.Actor.RequireRole(api.RoleDispatcher); err != nil {
		return err
	}
	if e.reason == nil {
		return newReasonRequired("a cancellation")
	}
	if err := w.storeSnapshot(ctx, lockedCase); err != nil {
		return err
	}
	if _, err := w.Tx.Exec(ctx, `UPDATE ear_tags SET is_reserved = false WHERE case_id = $1`, lockedCase.ID); err != nil {
		return fmt.Errorf("release ear tags: %w", err)
	}
	if err := w.applyEvent(ctx, lockedCase.ID, e); err != nil {
		return err
	}
	return w.getChecker().CheckCancellation(ctx, lockedCase.ID)
}

func newInvalidTransition(lockedCase api.Case, toStatus api.CaseStatus) error {
	return problem.New(api.ProblemCodeInvalidTransition,
		"case %s cannot move from %s to %s", lockedCase.CaseNo, lockedCase.Status, toStatus).WithField("toStatus")
}

func newReasonRequired(action string) error {
	return problem.New(api.ProblemCodeReasonRequired, "reason is required for %s", action).WithField("reason")
}
