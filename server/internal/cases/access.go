package cases

import (
	"slices"

	"clearherd/server/internal/api"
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
func (w Writer) wasEverAssigned(lockedCase api.Case) bool {
	return slices.ContainsFunc(lockedCase.Events, func(event api.CaseEvent) bool {
		return event.CollectorID != nil && *event.CollectorID == w.Actor.UserID
	})
}

// admitEvidence decides whether the actor may add a record to the case, and whether that record is late.
// A collector who worked offline cannot know that the case was closed or reassigned, so their evidence is kept.
func (w Writer) admitEvidence(lockedCase api.Case) (isLate bool, err error) {
	if w.wasEverAssigned(lockedCase) {
		return isClosed(lockedCase) || !w.isAssignedCollector(lockedCase), nil
	}
	return isClosed(lockedCase), w.requireCollectorOrOperator(lockedCase)
}

func isClosed(c api.Case) bool {
	return c.Status == api.CaseStatusDisposed || c.Status == api.CaseStatusCancelled
}

func wasCollected(c api.Case) bool {
	return findEvent(c, api.CaseStatusCollected) != nil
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
