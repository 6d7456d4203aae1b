package cases

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
)

// storeSnapshot keeps the evidence that counts for the collector who is losing the case. They may be working on it
// offline, so what a successor does to that evidence must not reach their follow-up.
func (w Writer) storeSnapshot(ctx context.Context, lockedCase api.Case) error {
	if lockedCase.CollectorID == nil {
		return nil
	}
	var batch pgx.Batch
	batch.Queue(`DELETE FROM evidence_snapshots WHERE case_id = $1 AND collector_id = $2`, lockedCase.ID, lockedCase.CollectorID)
	batch.Queue(`
		INSERT INTO evidence_snapshots (case_id, collector_id, record_id, fields)
		SELECT case_id, $2, id, fields FROM evidence WHERE case_id = $1 AND NOT is_late`, lockedCase.ID, lockedCase.CollectorID)
	if err := w.Tx.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("store evidence snapshot of case %s: %w", lockedCase.ID, err)
	}
	return nil
}

// updateSnapshot gives the actor's snapshot, if it has the record, the stored row with changes.
func (w Writer) updateSnapshot(ctx context.Context, caseID, recordID uuid.UUID, changes columns) error {
	if _, err := w.Tx.Exec(ctx, `
		UPDATE evidence_snapshots SET fields = (SELECT fields FROM evidence WHERE id = $3) || $4
		WHERE case_id = $1 AND collector_id = $2 AND record_id = $3`, caseID, w.Actor.UserID, recordID, changes); err != nil {
		return fmt.Errorf("update snapshot of record %s: %w", recordID, err)
	}
	return nil
}

// restoreEvidence makes the late evidence of the collector who is getting the case count again, unless they have a follow-up.
func (w Writer) restoreEvidence(ctx context.Context, lockedCase api.Case, collectorID string) error {
	if hasFollowUp(lockedCase, collectorID) {
		return nil
	}
	stored, err := w.listEvidence(ctx, lockedCase.ID, collectorID)
	if err != nil {
		return err
	}
	held := stored.filter(func(r evidenceRecord) bool { return !r.IsTaken }).filterByCollector()
	restored := held.filterNewest().filter(func(r evidenceRecord) bool { return r.IsLate })

	if err := w.markLate(ctx, listReplacedRecords(stored, held, restored)); err != nil {
		return err
	}
	if _, err := w.Tx.Exec(ctx, `
		WITH restored_inspections AS (UPDATE inspections SET is_late = false WHERE id = ANY($1)),
		     restored_photos AS (UPDATE photos SET is_late = false WHERE id = ANY($1))
		UPDATE disinfections SET is_late = false WHERE id = ANY($1)`, restored.listIDs()); err != nil {
		return fmt.Errorf("restore evidence of case %s: %w", lockedCase.ID, err)
	}
	if err := w.applyLateVoidings(ctx, lockedCase.ID, collectorID); err != nil {
		return err
	}
	if err := w.reserveTagsAgain(ctx, lockedCase.ID, restored.filterByTable(earTagTable)); err != nil {
		return err
	}
	return w.checkFormerlyLateEvidence(ctx, lockedCase.ID, restored.listIDs())
}

// listReplacedRecords returns the stored records that stop counting when restored, a part of a collector's held records,
// count again. Other collectors' tags belong to other animals if restored has an inspection, or completes the held tags.
func listReplacedRecords(stored, held, restored evidenceList) evidenceList {
	heldByKey, restoredByKey := held.indexByKey(), restored.indexByKey()
	_, hasInspection := restoredByKey[inspectionTable]
	replacesTags := hasInspection || (len(restored.listTagNos()) > 0 && held.hasTagPerHead())
	return stored.filter(func(r evidenceRecord) bool {
		_, isHeld := heldByKey[r.getKey()]
		_, isReplaced := restoredByKey[r.getKey()]
		return !r.IsLate && (isReplaced || (replacesTags && r.TableName == earTagTable && !isHeld))
	})
}

// applyLateVoidings voids the tags and photos that the collector voided while another had the case.
func (w Writer) applyLateVoidings(ctx context.Context, caseID uuid.UUID, collectorID string) error {
	if _, err := w.Tx.Exec(ctx, `
		WITH voidings AS (
			SELECT record_id, fields ->> 'void_reason' AS reason FROM evidence_snapshots
			WHERE case_id = $1 AND collector_id = $2 AND fields ->> 'void_reason' IS NOT NULL
		), voided_tags AS (
			UPDATE ear_tags SET void_reason = reason, is_reserved = false, version = version + 1
			FROM voidings WHERE id = record_id AND void_reason IS NULL
		)
		UPDATE photos SET void_reason = reason, version = version + 1
		FROM voidings WHERE id = record_id AND void_reason IS NULL
		  AND NOT EXISTS (SELECT FROM disinfections WHERE case_id = $1 AND photo_id = record_id AND NOT is_late)`,
		caseID, collectorID); err != nil {
		return fmt.Errorf("apply late voidings of case %s: %w", caseID, err)
	}
	return nil
}

// reserveTagsAgain makes late tags count. One whose number another case holds stays late and is logged.
func (w Writer) reserveTagsAgain(ctx context.Context, caseID uuid.UUID, tags evidenceList) error {
	for {
		// An UPDATE has no ON CONFLICT. If another case reserves a number meanwhile, the next attempt sees that.
		err := pgx.BeginFunc(ctx, w.Tx, func(savepoint pgx.Tx) error {
			_, err := savepoint.Exec(ctx, `
				UPDATE ear_tags t SET is_late = false, is_reserved = true
				WHERE id = ANY($1) AND void_reason IS NULL AND NOT EXISTS (SELECT FROM ear_tags WHERE tag_no = t.tag_no AND is_reserved)`,
				tags.listIDs())
			return err
		})
		if database.IsUniqueViolation(err) {
			continue
		}
		if err != nil {
			return fmt.Errorf("reserve ear tags of case %s: %w", caseID, err)
		}
		_, err = w.logDuplicateTags(ctx, caseID, tags.listTagNos())
		return err
	}
}

// checkFormerlyLateEvidence checks the records that have just begun to count on a case, since a late record passes no check.
func (w Writer) checkFormerlyLateEvidence(ctx context.Context, caseID uuid.UUID, recordIDs []uuid.UUID) error {
	c, err := w.getCase(ctx, caseID)
	if err != nil {
		return err
	}
	for _, photo := range c.Photos {
		if !slices.Contains(recordIDs, photo.ID) {
			continue
		}
		if err := w.checkPhoto(ctx, photo); err != nil {
			return err
		}
	}
	if slices.ContainsFunc(c.EarTags, func(tag api.EarTag) bool { return tag.IsSpare }) {
		if err := w.getChecker().CheckSpareTags(ctx, caseID, c.Status); err != nil {
			return err
		}
	}
	if c.Inspection == nil || !slices.Contains(recordIDs, c.Inspection.ID) {
		return nil
	}
	return w.getChecker().CheckInspection(ctx, c, *c.Inspection)
}
