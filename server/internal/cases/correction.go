package cases

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
)

// A collector who worked offline cannot know that their case was closed or reassigned. So an edit or a voiding that
// may no longer change what counts is kept as late, and never refused.

// recordState is what decides how a correction of a record is stored.
type recordState struct {
	id       uuid.UUID
	authorID string
	version  int
	isLate   bool
}

// chooseEditedRecord returns the id of the row that an edit of addressed changes: that record, the actor's earlier
// correction of it, or a new late copy. sentVersion is checked only where the edit overwrites the record that it names.
func (w Writer) chooseEditedRecord(ctx context.Context, lockedCase api.Case, addressed recordState, sentVersion int) (uuid.UUID, error) {
	canChangeCase := w.canChangeCase(getHeader(lockedCase))
	versionError := requireVersion(lockedCase, addressed.version, sentVersion)
	if canChangeCase && !addressed.isLate {
		return addressed.id, versionError
	}

	stored, err := w.listEvidence(ctx, lockedCase.ID, w.Actor.UserID)
	if err != nil {
		return uuid.Nil, err
	}
	firstID := stored[slices.IndexFunc(stored, func(r evidenceRecord) bool { return r.ID == addressed.id })].FirstID
	candidates := stored.filter(func(r evidenceRecord) bool {
		return r.ID == addressed.id || (r.IsOwn && r.FirstID == firstID && r.ID != firstID)
	})
	newest := candidates[len(candidates)-1]
	// A late record that is in the snapshot once counted, so another collector may have it too.
	isOwnLateRecord := newest.IsLate && newest.IsOwn && !newest.IsInSnapshot
	switch {
	case isOwnLateRecord && newest.ID == firstID:
		return newest.ID, versionError
	case isOwnLateRecord || (canChangeCase && !newest.IsLate):
		return newest.ID, nil
	default:
		copyID := uuid.New()
		return copyID, w.insertEvidence(ctx, newest.TableName, newest.copyFields(columns{
			"id": copyID, "corrected_id": firstID, "is_late": true, "by_user_id": w.Actor.UserID, "received_at": w.Now,
		}))
	}
}

// prepareEdit is chooseEditedRecord, and also returns the case with that row.
func (w Writer) prepareEdit(ctx context.Context, lockedCase api.Case, addressed recordState, sentVersion int) (api.Case, uuid.UUID, error) {
	editedID, err := w.chooseEditedRecord(ctx, lockedCase, addressed, sentVersion)
	if err != nil || editedID == addressed.id {
		return lockedCase, editedID, err
	}
	updatedCase, err := w.getCase(ctx, lockedCase.ID)
	return updatedCase, editedID, err
}

// admitVoiding decides whether a voiding changes its record. One that does not is only kept as a late revision.
func (w Writer) admitVoiding(lockedCase api.Case, record recordState, isVoided bool, sentVersion int) (isApplied bool, err error) {
	accessError := w.requireAuthorOrCollector(lockedCase, record.authorID)
	if w.canChangeCase(getHeader(lockedCase)) && !record.isLate {
		return true, cmp.Or(accessError, requireVersion(lockedCase, record.version, sentVersion))
	}
	if record.isLate {
		return !isVoided && record.authorID == w.Actor.UserID, accessError
	}
	return !isVoided && lockedCase.Status == api.CaseStatusCancelled, accessError
}
