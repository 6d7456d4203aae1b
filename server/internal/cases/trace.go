package cases

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
	"clearherd/server/internal/tracking"
)

const maxTraceCount = 20

// Trace returns the cases in the actor's scope that match any of params, each with the track of its trip.
func Trace(ctx context.Context, db database.Querier, actor auth.Actor, now time.Time, params api.TraceCasesParams) (api.TraceList, error) {
	if params == (api.TraceCasesParams{}) {
		return api.TraceList{}, problem.NewInvalidField("tag", "is required without caseNo or caseId")
	}
	caseIDs, err := findTracedCaseIDs(ctx, db, actor, params)
	if err != nil {
		return api.TraceList{}, fmt.Errorf("search cases: %w", err)
	}
	found, err := selectCases(ctx, db, actor, "c.id = ANY(@case_ids)", pgx.NamedArgs{"case_ids": caseIDs[:min(len(caseIDs), maxTraceCount)]})
	if err != nil {
		return api.TraceList{}, err
	}

	list := api.TraceList{Items: make([]api.Trace, len(found)), HasMore: len(caseIDs) > maxTraceCount}
	for index, c := range found {
		list.Items[index].Case = c
		if list.Items[index].Track, err = tracking.GetTripTrack(ctx, db, actor, c.ID, now); err != nil {
			return api.TraceList{}, err
		}
	}
	return list, nil
}

// findTracedCaseIDs returns one id more than a trace holds. Whole matches come first, so that the limit never
// drops one in favour of a tag that only ends the same.
func findTracedCaseIDs(ctx context.Context, db database.Querier, actor auth.Actor, params api.TraceCasesParams) ([]uuid.UUID, error) {
	// A NULL argument matches nothing.
	args := pgx.NamedArgs{"case_id": params.CaseID, "tag_no": nil, "case_no_digits": nil, "row_limit": maxTraceCount + 1}
	if params.Tag != nil {
		if tagNo, err := normalizeEarTag("tag", *params.Tag); err == nil {
			args["tag_no"] = tagNo
		}
	}
	if params.CaseNo != nil {
		args["case_no_digits"] = getCaseNoDigits(*params.CaseNo)
	}
	// "~" sorts after every character of a tag.
	return database.SelectValue[[]uuid.UUID](ctx, db, `
		SELECT ARRAY(
			SELECT c.id FROM (
				SELECT case_id, tag_no = @tag_no AS is_whole FROM ear_tags
				WHERE reverse(tag_no) COLLATE "C" BETWEEN reverse(@tag_no) AND reverse(@tag_no) || '~'
				UNION ALL SELECT id, true FROM cases WHERE replace(case_no, '-', '') = @case_no_digits
				UNION ALL SELECT @case_id::uuid, true
			) matches,
			LATERAL (SELECT id, created_at FROM cases WHERE id = matches.case_id AND `+actor.BuildCaseScope("cases", args)+` LIMIT 1) c
			GROUP BY c.id, c.created_at ORDER BY bool_or(is_whole) DESC, c.created_at DESC, c.id DESC LIMIT @row_limit)`, args)
}
