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

// A case has one species. Another species at the same site gets a case of its own, which shares what is about the site.

// lockVisit locks every case of a visit, since each lists the others, and returns the one that input names. The actor may
// have lost that case while offline.
func (w Writer) lockVisit(ctx context.Context, input api.NewCase) (api.Case, error) {
	if input.OriginalCaseID != nil {
		return api.Case{}, problem.NewInvalidField("visitCaseId", "cannot be sent with originalCaseId")
	}
	visitIDs, err := database.SelectValue[[]uuid.UUID](ctx, w.Tx, `
		WITH visit AS (SELECT coalesce(visit_case_id, id) AS id FROM cases WHERE id = $1)
		SELECT ARRAY(TABLE visit UNION ALL SELECT id FROM cases WHERE visit_case_id = (TABLE visit))`, input.VisitCaseID)
	if err != nil {
		return api.Case{}, fmt.Errorf("select visit of case %s: %w", input.VisitCaseID, err)
	}
	source, err := w.lockCase(ctx, *input.VisitCaseID, visitIDs...)
	if err != nil {
		return api.Case{}, err
	}
	if wasAssigned, _ := w.getAssignmentHistory(source); !wasAssigned {
		return api.Case{}, problem.New(api.ProblemCodeForbidden, "case %s was never assigned to this user", source.CaseNo)
	}
	return source, nil
}

// joinVisit links a new case to the visit of source, and gives it copies of the actor's evidence of the site.
func (w Writer) joinVisit(ctx context.Context, source api.Case, caseID uuid.UUID) error {
	if _, err := w.Tx.Exec(ctx, `UPDATE cases SET visit_case_id = $2 WHERE id = $1`, caseID, cmp.Or(source.VisitCaseID, &source.ID)); err != nil {
		return fmt.Errorf("link case %s to its visit: %w", caseID, err)
	}
	stored, err := w.listEvidence(ctx, source.ID, w.Actor.UserID)
	if err != nil {
		return err
	}
	// A predecessor's records count for the present collector without being in a snapshot.
	for index, r := range stored {
		stored[index].IsInSnapshot = r.IsInSnapshot || (!r.IsLate && w.isAssignedCollector(getHeader(source)))
	}
	copyIDs, err := w.copyEvidence(ctx, stored.filterByCollector().filterNewest().filterSiteEvidence(), caseID)
	if err != nil {
		return err
	}
	if err := w.checkFormerlyLateEvidence(ctx, caseID, copyIDs); err != nil {
		return err
	}
	return w.getChecker().InheritMockedArrival(ctx, source.ID, caseID)
}

// filterSiteEvidence keeps the site photos, and the site disinfections with their photos.
func (l evidenceList) filterSiteEvidence() evidenceList {
	isSiteDisinfection := func(r evidenceRecord) bool { return r.Fields["place"] == string(api.DisinfectionPlaceSite) }
	disinfections := l.filter(isSiteDisinfection)
	return l.filter(func(r evidenceRecord) bool {
		isDisinfectionPhoto := slices.ContainsFunc(disinfections, func(d evidenceRecord) bool { return d.Fields["photo_id"] == r.ID.String() })
		return isSiteDisinfection(r) || isDisinfectionPhoto || r.Fields["kind"] == string(api.PhotoKindSite)
	})
}
