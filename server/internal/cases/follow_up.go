package cases

import (
	"context"
	"crypto/md5"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
)

// A follow-up case takes the animals that a collector loaded, although their case was cancelled or reassigned, on to the plant.

// takeover is the original of a new follow-up, and the actor's evidence on it.
type takeover struct {
	original api.Case
	records  evidenceList
}

// prepareTakeover locks the original, and refuses an actor who may not follow it up.
func (w Writer) prepareTakeover(ctx context.Context, originalID uuid.UUID) (takeover, error) {
	original, err := w.lockCase(ctx, originalID)
	if err != nil {
		return takeover{}, err
	}
	wasAssigned, wasTakenAway := w.getAssignmentHistory(original)
	if !wasAssigned {
		return takeover{}, problem.New(api.ProblemCodeForbidden, "case %s was never assigned to this user", original.CaseNo)
	}
	if !wasTakenAway {
		return takeover{}, problem.NewInvalidField("originalCaseId", "case %s was neither cancelled nor reassigned", original.CaseNo)
	}
	stored, err := w.listEvidence(ctx, originalID, w.Actor.UserID)
	if err != nil {
		return takeover{}, err
	}
	records := stored.filter(func(r evidenceRecord) bool { return !r.IsTakenByOwn }).filterByCollector()
	hasNewEvidence := slices.ContainsFunc(records, func(r evidenceRecord) bool { return r.IsOwn && !r.IsTaken })
	if hasFollowUp(original, w.Actor.UserID) && !hasNewEvidence {
		return takeover{}, problem.NewInvalidField("originalCaseId", "case %s already has a follow-up with this user's evidence", original.CaseNo)
	}
	return takeover{original, records}, nil
}

// getAssignmentHistory reports whether the actor ever had the case, and whether a cancellation or an assignment took it from them.
// A collector has their own walk-in from its creation, because they can have taken it while offline.
func (w Writer) getAssignmentHistory(c api.Case) (wasAssigned, wasTakenAway bool) {
	wasAssigned = w.Actor.Role == api.RoleCollector && c.CreatedBy == w.Actor.UserID
	for _, event := range c.Events {
		switch {
		case event.CollectorID != nil && *event.CollectorID == w.Actor.UserID:
			wasAssigned = true
		case wasAssigned && (event.CollectorID != nil || event.ToStatus == api.CaseStatusCancelled):
			wasTakenAway = true
		}
	}
	return wasAssigned, wasTakenAway
}

func hasFollowUp(c api.Case, collectorID string) bool {
	return slices.ContainsFunc(*c.FollowUpCases, func(link api.CaseLink) bool { return *link.CreatedBy == collectorID })
}

// completeTakeover moves the evidence to the follow-up. A tag that another case has reserved is logged and left out.
func (w Writer) completeTakeover(ctx context.Context, t takeover, followUpID uuid.UUID) error {
	if _, err := w.Tx.Exec(ctx, `INSERT INTO taken_evidence (record_id, follow_up_id) SELECT unnest($1::uuid[]), $2`,
		t.records.listIDs(), followUpID); err != nil {
		return fmt.Errorf("take evidence of case %s: %w", t.original.ID, err)
	}
	// The plant cannot receive a load without an inspection.
	keepsInspection := t.original.Status.WasCollected()
	if err := w.markLate(ctx, t.records.filter(func(r evidenceRecord) bool { return r.TableName != inspectionTable || !keepsInspection })); err != nil {
		return err
	}
	copyIDs, err := w.copyEvidence(ctx, t.records.filterNewest(), followUpID)
	if err != nil {
		return err
	}
	if _, err := w.logDuplicateTags(ctx, followUpID, t.records.listTagNos()); err != nil {
		return err
	}
	if err := w.checkFormerlyLateEvidence(ctx, followUpID, copyIDs); err != nil {
		return err
	}
	return w.getChecker().InheritAnomalies(ctx, t.original.ID, followUpID)
}

// copyEvidence leaves out a disinfection whose photo is not among records.
func (w Writer) copyEvidence(ctx context.Context, records evidenceList, followUpID uuid.UUID) (copyIDs []uuid.UUID, err error) {
	// A copy's id is derived from its source's, so that a disinfection can name the copy of its photo.
	deriveID := func(sourceID any) uuid.UUID { return md5.Sum(fmt.Append(nil, followUpID.String(), sourceID)) }
	for _, tableName := range evidenceTables {
		var rows []columns
		for _, r := range records.filterByTable(tableName) {
			// Each table ignores the columns that it lacks.
			row := r.copyFields(columns{
				"id": deriveID(r.FirstID), "case_id": followUpID, "is_late": false, "is_reserved": true, "corrected_id": nil, "version": 1,
			})
			if tableName == disinfectionTable {
				photoID := deriveID(r.Fields["photo_id"])
				if !slices.Contains(copyIDs, photoID) {
					continue
				}
				row["photo_id"] = photoID
			}
			rows, copyIDs = append(rows, row), append(copyIDs, deriveID(r.FirstID))
		}
		if err := w.insertEvidence(ctx, tableName, rows...); err != nil {
			return nil, err
		}
	}
	return copyIDs, nil
}

type relatedCase struct {
	ID     uuid.UUID
	Status api.CaseStatus
}

// listRelatedCases returns the other cases that stem from the same report: its first case, and all follow-ups of any of them.
func (w Writer) listRelatedCases(ctx context.Context, caseID uuid.UUID) ([]relatedCase, error) {
	related, err := database.SelectRows[relatedCase](ctx, w.Tx, `
		WITH RECURSIVE related AS (
			SELECT id, original_case_id, status FROM cases WHERE id = $1
			UNION
			SELECT linked.* FROM related, LATERAL (
				SELECT id, original_case_id, status FROM cases WHERE id = related.original_case_id
				UNION ALL SELECT id, original_case_id, status FROM cases WHERE original_case_id = related.id) linked)
		SELECT id, status FROM related WHERE id <> $1 ORDER BY id`, caseID)
	if err != nil {
		return nil, fmt.Errorf("select cases related to %s: %w", caseID, err)
	}
	return related, nil
}

// listCollectedRelatedIDs returns the other cases of the same report that have been collected.
func (w Writer) listCollectedRelatedIDs(ctx context.Context, lockedCase api.Case) (collectedIDs []uuid.UUID, err error) {
	if lockedCase.OriginalCase == nil && lockedCase.FollowUpCase == nil {
		return nil, nil
	}
	related, err := w.listRelatedCases(ctx, lockedCase.ID)
	for _, other := range related {
		if other.Status.WasCollected() {
			collectedIDs = append(collectedIDs, other.ID)
		}
	}
	return collectedIDs, err
}
