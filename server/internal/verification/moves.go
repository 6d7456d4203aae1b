package verification

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/write"
)

// A move that the server receives within this time cannot lie in a trip that has already been checked.
const maxLiveMoveDelay = time.Minute

// Checker has the checks that a write runs on a case that it has locked. They read little but that write, and leave the
// rest to the queue. Each takes the case as it was before a move, and as it is after a change of its evidence.
type Checker struct{ write.Context }

// Move is a collector's Arrive or Collect.
type Move struct {
	At        time.Time
	VehicleID string
}

func (c Checker) storeFindings(ctx context.Context, caseID uuid.UUID, findings ...anomaly.Finding) error {
	return anomaly.Store(ctx, c.Tx, caseID, c.Now, findings...)
}

// NoteDistantArrival records the reason for an arrival away from the pin. distanceM is nil without a position.
func (c Checker) NoteDistantArrival(ctx context.Context, caseID uuid.UUID, distanceM *int, reason string) error {
	return c.storeFindings(ctx, caseID, anomaly.Finding{
		Type: api.AnomalyTypeRouteGap, CauseKey: getArrivalKey(c.Actor.UserID), IsNote: true,
		Figures: api.AnomalyFigures{ArrivalDistanceM: distanceM, ArrivalReason: &reason},
	})
}

func getArrivalKey(collectorID string) string {
	return "arrival:" + collectorID
}

// CheckArrival runs at Arrive. isMocked is what the phone reported of its position.
func (c Checker) CheckArrival(ctx context.Context, caseID uuid.UUID, move Move, isMocked bool) error {
	if isMocked {
		if err := c.storeFindings(ctx, caseID, anomaly.Finding{
			Type: api.AnomalyTypeMockLocation, CauseKey: getArrivalKey(c.Actor.UserID),
			Figures: api.AnomalyFigures{MockedStep: new(api.MockedStepArrival), MockedPointCount: new(1)},
		}); err != nil {
			return err
		}
	}
	return c.recheckTripsAt(ctx, move)
}

// CheckCollection runs at Collect. collectedRelatedIDs are the locked cases of the same report that were collected too.
func (c Checker) CheckCollection(ctx context.Context, collected api.Case, move Move, collectedRelatedIDs []uuid.UUID) error {
	for _, otherID := range collectedRelatedIDs {
		for _, pair := range [][2]uuid.UUID{{collected.ID, otherID}, {otherID, collected.ID}} {
			finding := anomaly.Finding{Type: api.AnomalyTypeDuplicateCollection, CauseKey: pair[1].String(), OtherCaseID: &pair[1]}
			if err := c.storeFindings(ctx, pair[0], finding); err != nil {
				return err
			}
		}
	}
	if slices.ContainsFunc(collected.Anomalies, func(a api.Anomaly) bool { return a.Type == api.AnomalyTypeUncollectedLoad }) {
		if err := Enqueue(ctx, c.Tx, collected.ID, c.Now); err != nil {
			return err
		}
	}
	return c.recheckTripsAt(ctx, move)
}

// recheckTripsAt tells the vehicle's other loads of a move that synced late, which can explain a stop or contradict their track.
func (c Checker) recheckTripsAt(ctx context.Context, move Move) error {
	if c.Now.Sub(move.At) <= maxLiveMoveDelay {
		return nil
	}
	if _, err := c.Tx.Exec(ctx, `INSERT INTO unchecked_track_ranges (vehicle_id, started_at, ended_at) VALUES ($1, $2, $2)`,
		move.VehicleID, move.At); err != nil {
		return fmt.Errorf("mark track of vehicle %s as unchecked: %w", move.VehicleID, err)
	}
	return nil
}

// CheckDelivery runs at Deliver. It applies the time limit to the recorded times, which the queue then corrects by the track.
func (c Checker) CheckDelivery(ctx context.Context, caseID uuid.UUID, assignedAt, collectedAt, deliveredAt time.Time) error {
	duration := measureRecordedTransit(assignedAt, collectedAt, deliveredAt, c.Actor.Role == api.RoleCollector)
	if err := c.storeFindings(ctx, caseID, checkTransitLimit(duration)...); err != nil {
		return err
	}
	return Enqueue(ctx, c.Tx, caseID, c.Now)
}

// CheckCancellation runs once a case is cancelled.
func (c Checker) CheckCancellation(ctx context.Context, caseID uuid.UUID) error {
	animals, err := loadInspectedAnimals(ctx, c.Tx, caseID)
	if err != nil {
		return err
	}
	_, err = anomaly.ApplyChecks(ctx, c.Tx, caseID, c.Now, checkInspectedAnimals(animals, c.Now)...)
	return err
}

// CheckReportEdit runs on an edit of the report. Only one that the server stores after Collect can be a finding by itself.
func (c Checker) CheckReportEdit(ctx context.Context, edited api.Case) error {
	if !edited.Status.WasCollected() {
		return nil
	}
	return Enqueue(ctx, c.Tx, edited.ID, c.Now)
}

// InheritAnomalies gives a new follow-up what its original showed about the actor's arrival and the animals, and the original's
// flags. Otherwise a cancellation and a follow-up would clear them. One decision resolves an open anomaly and its copy.
func (c Checker) InheritAnomalies(ctx context.Context, originalID, followUpID uuid.UUID) error {
	if _, err := c.Tx.Exec(ctx, `
		INSERT INTO anomalies (case_id, type, cause_key, figures, other_case_id, severity, cause_id, note, flagged_by, flag_level, created_at)
		SELECT $2, type, cause_key, figures, other_case_id, severity, cause_id, note, flagged_by, flag_level, $4
		FROM anomalies a
		WHERE case_id = $1 AND (
		    type IN ('tag_duplicate', 'manual_flag')
		    -- An arrival that an earlier release stored has no collector in its key.
		    OR cause_key IN ($3, 'arrival')
		    OR (type = 'mock_location' AND cause_key IN (SELECT 'arrival:' || by_user_id FROM evidence WHERE case_id = $2)))
		  AND (resolved_at IS NULL OR EXISTS (SELECT FROM anomaly_outcomes WHERE id = a.id AND outcome = 'rejected'))
		ORDER BY sequence_no ON CONFLICT DO NOTHING`, originalID, followUpID, getArrivalKey(c.Actor.UserID), c.Now); err != nil {
		return fmt.Errorf("copy anomalies of case %s: %w", originalID, err)
	}
	return nil
}

// InheritMockedArrival gives a new case of a visit the mocked position of the arrival that it shares. One decision resolves both.
func (c Checker) InheritMockedArrival(ctx context.Context, sourceID, caseID uuid.UUID) error {
	if _, err := c.Tx.Exec(ctx, `
		INSERT INTO anomalies (case_id, type, cause_key, figures, cause_id, created_at)
		SELECT $2, type, cause_key, figures, cause_id, $4 FROM anomaly_outcomes
		WHERE case_id = $1 AND type = 'mock_location' AND cause_key = $3 AND outcome IS DISTINCT FROM 'cleared'`,
		sourceID, caseID, getArrivalKey(c.Actor.UserID), c.Now); err != nil {
		return fmt.Errorf("copy mocked arrival of case %s: %w", sourceID, err)
	}
	return nil
}
