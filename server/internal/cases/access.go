package cases

import (
	"context"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
)

func (w Writer) isAssignedCollector(lockedCase api.Case) bool {
	return lockedCase.CollectorID != nil && *lockedCase.CollectorID == w.Actor.UserID
}

func (w Writer) requireAssignedCollector(lockedCase api.Case) error {
	if !w.isAssignedCollector(lockedCase) {
		return problem.New(api.ProblemCodeForbidden, "case %s is not assigned to this user", lockedCase.CaseNo)
	}
	return nil
}

// requireCollectorOrOperator admits the assigned collector, and the plant's operator once the load is collected.
func (w Writer) requireCollectorOrOperator(lockedCase api.Case) error {
	if w.Actor.Role != api.RolePlant {
		return w.requireAssignedCollector(lockedCase)
	}
	if !wasCollected(lockedCase) {
		return problem.New(api.ProblemCodeForbidden, "case %s has not been collected", lockedCase.CaseNo)
	}
	return nil
}

func (w Writer) requireAuthor(author api.Person) error {
	if author.ID != w.Actor.UserID {
		return problem.New(api.ProblemCodeForbidden, "the record was created by another user")
	}
	return nil
}

// requireAuthorOrAssignedCollector lets a collector correct the records of the one that they replaced.
func (w Writer) requireAuthorOrAssignedCollector(lockedCase api.Case, author api.Person) error {
	if w.isAssignedCollector(lockedCase) {
		return nil
	}
	return w.requireAuthor(author)
}

// wasEverAssigned reports whether the actor is the case's collector, or was before a reassignment.
func (w Writer) wasEverAssigned(ctx context.Context, caseID uuid.UUID) (bool, error) {
	return database.SelectValue[bool](ctx, w.Tx,
		`SELECT EXISTS (SELECT FROM case_events WHERE case_id = $1 AND collector_id = $2)`, caseID, w.Actor.UserID)
}

// admitEvidence decides whether the actor may add a record to the case, and whether that record is late.
// A collector who worked offline cannot know that the case was closed or reassigned, so their evidence is kept.
func (w Writer) admitEvidence(ctx context.Context, lockedCase api.Case) (isLate bool, err error) {
	accessError := w.requireCollectorOrOperator(lockedCase)
	if accessError == nil {
		return isClosed(lockedCase), nil
	}
	wasReplaced, err := w.wasEverAssigned(ctx, lockedCase.ID)
	if wasReplaced {
		return true, nil
	}
	return false, getFirstError(err, accessError)
}

func isClosed(c api.Case) bool {
	return c.Status == api.CaseStatusDisposed || c.Status == api.CaseStatusCancelled
}

func wasCollected(c api.Case) bool {
	return c.Status == api.CaseStatusCollected || c.Status == api.CaseStatusDelivered || c.Status == api.CaseStatusDisposed
}

func requireOpen(lockedCase api.Case) error {
	if isClosed(lockedCase) {
		return problem.New(api.ProblemCodeCaseClosed, "case %s is %s and read-only", lockedCase.CaseNo, lockedCase.Status)
	}
	return nil
}

// requireEditable lets the corrections that were queued behind a late record follow it into a closed case.
func requireEditable(lockedCase api.Case, isRecordLate bool) error {
	if isRecordLate {
		return nil
	}
	return requireOpen(lockedCase)
}
