package cases

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
)

func (w Writer) isAssignedCollector(header Header) bool {
	return header.CollectorID != nil && *header.CollectorID == w.Actor.UserID
}

func (w Writer) requireAssignedCollector(header Header) error {
	if !w.isAssignedCollector(header) {
		return problem.New(api.ProblemCodeForbidden, "case %s is not assigned to this user", header.CaseNo)
	}
	return nil
}

// requireCollectorOrOperator admits the assigned collector, and the plant's operator once the load is collected.
func (w Writer) requireCollectorOrOperator(header Header) error {
	if w.Actor.Role != api.RolePlant {
		return w.requireAssignedCollector(header)
	}
	if !header.Status.WasCollected() {
		return problem.New(api.ProblemCodeForbidden, "case %s has not been collected", header.CaseNo)
	}
	return nil
}

// canChangeCase reports whether the actor's writes to the case's evidence count.
func (w Writer) canChangeCase(header Header) bool {
	return !isClosed(header.Status) && w.requireCollectorOrOperator(header) == nil
}

func (w Writer) requireAuthor(authorID string) error {
	if authorID != w.Actor.UserID {
		return problem.New(api.ProblemCodeForbidden, "the record was created by another user")
	}
	return nil
}

// requireAuthorOrCollector lets a present or former collector of the case correct the records of another.
func (w Writer) requireAuthorOrCollector(c api.Case, authorID string) error {
	if wasAssigned, _ := w.getAssignmentHistory(c); wasAssigned {
		return nil
	}
	return w.requireAuthor(authorID)
}

// wasEverAssigned reports whether the actor is the case's collector or was before a reassignment, or created it as a walk-in.
func (w Writer) wasEverAssigned(ctx context.Context, caseID uuid.UUID) (bool, error) {
	return database.SelectValue[bool](ctx, w.Tx, `
		SELECT EXISTS (SELECT FROM case_events WHERE case_id = $1 AND (collector_id = $2 OR ($3 AND to_status = 'new' AND by_user_id = $2)))`,
		caseID, w.Actor.UserID, w.Actor.Role == api.RoleCollector)
}

// admitEvidence decides whether the actor may add a record to the case, and whether that record is late.
// A collector who worked offline cannot know that the case was closed or reassigned, so their evidence is kept.
func (w Writer) admitEvidence(ctx context.Context, header Header) (isLate bool, err error) {
	accessError := w.requireCollectorOrOperator(header)
	if accessError == nil {
		return isClosed(header.Status), nil
	}
	wasReplaced, err := w.wasEverAssigned(ctx, header.ID)
	if wasReplaced {
		return true, nil
	}
	return false, cmp.Or(err, accessError)
}

func isClosed(status api.CaseStatus) bool {
	return status == api.CaseStatusDisposed || status == api.CaseStatusCancelled
}

func requireOpen(header Header) error {
	if isClosed(header.Status) {
		return problem.New(api.ProblemCodeCaseClosed, "case %s is %s and read-only", header.CaseNo, header.Status)
	}
	return nil
}
