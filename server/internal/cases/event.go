package cases

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/verification"
)

// event is a row of the case's timeline. Its pointer fields are nil where they do not apply.
type event struct {
	fromStatus  *api.CaseStatus
	toStatus    api.CaseStatus
	at          time.Time
	sentAt      time.Time
	lat, lng    *float64
	isMocked    *bool
	distanceM   *int
	reason      *string
	collectorID *string
	vehicleID   *string
	plantID     *string
	// seenVehicleID is the vehicle that a collector's own move names.
	seenVehicleID *string
}

// newEvent returns an event from the case's current status. It is never earlier than the actor's previous one,
// even if their phone's clock was set back in between. A follow-up's moves were made before it was created and assigned.
func (w Writer) newEvent(lockedCase api.Case, toStatus api.CaseStatus, sentAt time.Time) event {
	at := w.ResolveTime(sentAt)
	for _, previous := range lockedCase.Events {
		isFollowUpSetup := lockedCase.OriginalCase != nil && (previous.ToStatus == api.CaseStatusNew || previous.CollectorID != nil)
		if previous.By.ID == w.Actor.UserID && previous.At.After(at) && !isFollowUpSetup {
			at = previous.At
		}
	}
	return event{fromStatus: &lockedCase.Status, toStatus: toStatus, at: at, sentAt: sentAt}
}

func (e event) toMove(lockedCase api.Case) verification.Move {
	return verification.Move{At: e.at, VehicleID: *cmp.Or(e.seenVehicleID, lockedCase.VehicleID)}
}

// applyEvent moves the case to the event's status and appends the event. A case that was created before
// its county had a plant gets the default one here.
func (w Writer) applyEvent(ctx context.Context, caseID uuid.UUID, e event) error {
	if _, err := w.Tx.Exec(ctx, `
		UPDATE cases c SET
			status = @status,
			collector_id = coalesce(@collector_id, collector_id),
			vehicle_id = coalesce(@vehicle_id, vehicle_id),
			plant_id = coalesce(@plant_id, plant_id,
			                    (SELECT plant_id FROM plant_counties WHERE county_id = c.county_id AND is_default)),
			-- A collector's own move shows that they have seen the case. A new collector has not.
			accepted_at = CASE WHEN @user_id = coalesce(@collector_id, collector_id) THEN coalesce(accepted_at, @at)
			                   WHEN @collector_id <> collector_id THEN NULL
			                   ELSE accepted_at END,
			acceptance_sent_at = CASE WHEN collector_id = coalesce(@collector_id, collector_id) THEN acceptance_sent_at END,
			cancel_reason = CASE WHEN @status = 'cancelled'::case_status THEN @reason END,
			version = version + 1, updated_at = @now
		WHERE id = @case_id`,
		pgx.StrictNamedArgs{
			"case_id": caseID, "status": e.toStatus, "collector_id": e.collectorID, "vehicle_id": e.vehicleID,
			"plant_id": e.plantID, "reason": e.reason, "user_id": w.Actor.UserID, "at": e.at, "now": w.Now,
		}); err != nil {
		return fmt.Errorf("move case %s to %s: %w", caseID, e.toStatus, err)
	}
	return w.insertEvent(ctx, caseID, e)
}

func (w Writer) insertEvent(ctx context.Context, caseID uuid.UUID, e event) error {
	if _, err := w.Tx.Exec(ctx, `
		INSERT INTO case_events (case_id, from_status, to_status, by_user_id, at, sent_at, received_at,
		                         lat, lng, is_mocked, distance_m, reason, collector_id, vehicle_id, seen_vehicle_id)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)`,
		caseID, e.fromStatus, e.toStatus, w.Actor.UserID, e.at, e.sentAt, w.Now,
		e.lat, e.lng, e.isMocked, e.distanceM, e.reason, e.collectorID, e.vehicleID, e.seenVehicleID); err != nil {
		return fmt.Errorf("insert %s event: %w", e.toStatus, err)
	}
	return nil
}
