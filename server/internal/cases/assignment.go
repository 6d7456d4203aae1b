package cases

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
)

var reassignableStatuses = []api.CaseStatus{api.CaseStatusAssigned, api.CaseStatusOnSite, api.CaseStatusCollected}

// assignCase lets a dispatcher assign any collector, and a collector take a walk-in that they created.
func (w Writer) assignCase(ctx context.Context, lockedCase api.Case, input api.Transition, e event) error {
	isTakingOwnWalkIn := w.Actor.Role == api.RoleCollector && lockedCase.CreatedBy == w.Actor.UserID &&
		input.CollectorID != nil && *input.CollectorID == w.Actor.UserID
	if !isTakingOwnWalkIn {
		if err := w.Actor.RequireRole(api.RoleDispatcher); err != nil {
			return err
		}
	}
	if err := w.requireCollectorOfCounty(ctx, lockedCase.CountyID, input.CollectorID); err != nil {
		return err
	}
	e.collectorID, e.vehicleID, e.plantID = input.CollectorID, input.VehicleID, input.PlantID
	if err := w.applyAssignment(ctx, lockedCase, e); err != nil || *input.CollectorID != lockedCase.CreatedBy {
		return err
	}
	// A walk-in's evidence can have arrived, as late, before its creator's assignment.
	return w.restoreEvidence(ctx, lockedCase, lockedCase.CreatedBy)
}

// AcceptCase records that the collector has seen the assignment. A late acceptance changes nothing.
func (w Writer) AcceptCase(ctx context.Context, caseID uuid.UUID, input api.Acceptance) (api.Case, error) {
	lockedCase, err := w.lockCase(ctx, caseID)
	if err != nil {
		return api.Case{}, err
	}
	isLate, accessError := w.admitEvidence(ctx, getHeader(lockedCase))
	if err := cmp.Or(w.Actor.RequireRole(api.RoleCollector), accessError); err != nil {
		return api.Case{}, err
	}
	if isLate || lockedCase.AcceptedAt != nil {
		return lockedCase, nil
	}
	lockedCase.AcceptedAt = new(w.ResolveTime(input.At))
	if err := w.Tx.QueryRow(ctx, `
		UPDATE cases SET accepted_at = $2, acceptance_sent_at = $3 WHERE id = $1 RETURNING format_sent_at(acceptance_sent_at, accepted_at)`,
		caseID, lockedCase.AcceptedAt, input.At).Scan(&lockedCase.AcceptanceSentAt); err != nil {
		return api.Case{}, fmt.Errorf("accept case %s: %w", caseID, err)
	}
	return lockedCase, nil
}

func (w Writer) isReassignment(lockedCase api.Case, input api.Transition) bool {
	return w.Actor.Role == api.RoleDispatcher && input.ToStatus == lockedCase.Status &&
		slices.Contains(reassignableStatuses, lockedCase.Status)
}

// reassignCase changes the collector before Collect, or the vehicle before Deliver. The status stays.
func (w Writer) reassignCase(ctx context.Context, lockedCase api.Case, input api.Transition, e event) error {
	if e.reason == nil {
		return newReasonRequired("a reassignment")
	}
	e.collectorID = cmp.Or(input.CollectorID, lockedCase.CollectorID)
	e.vehicleID = cmp.Or(input.VehicleID, lockedCase.VehicleID)
	e.plantID = input.PlantID
	if *e.collectorID == *lockedCase.CollectorID {
		return w.applyAssignment(ctx, lockedCase, e)
	}
	if lockedCase.Status == api.CaseStatusCollected {
		return problem.NewInvalidField("collectorId", "cannot change after Collect")
	}
	if err := w.requireCollectorOfCounty(ctx, lockedCase.CountyID, e.collectorID); err != nil {
		return err
	}
	if err := w.applyAssignment(ctx, lockedCase, e); err != nil {
		return err
	}
	if err := w.storeSnapshot(ctx, lockedCase); err != nil {
		return err
	}
	return w.restoreEvidence(ctx, lockedCase, *e.collectorID)
}

func (w Writer) applyAssignment(ctx context.Context, lockedCase api.Case, e event) error {
	if err := w.requireVehicleOfCounty(ctx, lockedCase.CountyID, e.vehicleID); err != nil {
		return err
	}
	if e.plantID != nil {
		if err := w.requirePlantOfCounty(ctx, lockedCase.CountyID, *e.plantID); err != nil {
			return err
		}
	}
	return w.applyEvent(ctx, lockedCase.ID, e)
}

func (w Writer) requireCollectorOfCounty(ctx context.Context, countyID string, collectorID *string) error {
	return w.requireRow(ctx, "collectorId", "must be an active collector of the case's county",
		`SELECT FROM users WHERE id = $1 AND region_id = $2 AND role = 'collector' AND active`, collectorID, countyID)
}

func (w Writer) requireVehicleOfCounty(ctx context.Context, countyID string, vehicleID *string) error {
	return w.requireRow(ctx, "vehicleId", "must be an active vehicle of the case's county",
		`SELECT FROM vehicles WHERE id = $1 AND county_id = $2 AND active`, vehicleID, countyID)
}

func (w Writer) requirePlantOfCounty(ctx context.Context, countyID, plantID string) error {
	return w.requireRow(ctx, "plantId", "must be a plant that serves the case's county",
		`SELECT FROM plant_counties WHERE plant_id = $1 AND county_id = $2`, plantID, countyID)
}

// requireRow refuses field with detail unless sql selects a row.
func (w Writer) requireRow(ctx context.Context, field, detail, sql string, args ...any) error {
	exists, err := database.SelectValue[bool](ctx, w.Tx, "SELECT EXISTS ("+sql+")", args...)
	if err != nil {
		return fmt.Errorf("check %s: %w", field, err)
	}
	if !exists {
		return problem.NewInvalidField(field, "%s", detail)
	}
	return nil
}
