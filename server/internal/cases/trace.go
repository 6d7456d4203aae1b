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

const (
	maxTraceCount      = 20
	maxRefusedTagCount = 100
)

// Trace returns the cases in the actor's scope that match any of params, each with the track of its trip.
func Trace(ctx context.Context, db database.Querier, actor auth.Actor, now time.Time, params api.TraceCasesParams) (api.TraceList, error) {
	if params == (api.TraceCasesParams{}) {
		return api.TraceList{}, problem.NewInvalidField("tag", "is required without caseNo or caseId")
	}
	caseIDs, err := findTracedCaseIDs(ctx, db, actor, params)
	if err != nil {
		return api.TraceList{}, fmt.Errorf("search cases: %w", err)
	}
	tracedIDs := caseIDs[:min(len(caseIDs), maxTraceCount)]
	found, err := selectCases(ctx, db, actor, "c.id = ANY(@case_ids)", pgx.NamedArgs{"case_ids": tracedIDs})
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
	list.RefusedTags, err = listRefusedTags(ctx, db, actor, getSearchedTagNo(params), tracedIDs)
	return list, err
}

// getSearchedTagNo returns nil, which matches nothing in SQL, unless params has text that can be a tag.
func getSearchedTagNo(params api.TraceCasesParams) *string {
	if params.Tag == nil {
		return nil
	}
	tagNo, err := normalizeEarTag("tag", *params.Tag)
	if err != nil {
		return nil
	}
	return &tagNo
}

// findTracedCaseIDs returns one id more than a trace holds. Whole matches come first, so that the limit never
// drops one in favour of a tag that only ends the same.
func findTracedCaseIDs(ctx context.Context, db database.Querier, actor auth.Actor, params api.TraceCasesParams) ([]uuid.UUID, error) {
	// A NULL argument matches nothing.
	args := pgx.NamedArgs{"case_id": params.CaseID, "tag_no": getSearchedTagNo(params), "case_no_digits": nil, "row_limit": maxTraceCount + 1}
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

// listRefusedTags returns the refused attempts to enter a tag that ends in searchedTagNo, or a tag of one of tracedIDs.
func listRefusedTags(ctx context.Context, db database.Querier, actor auth.Actor, searchedTagNo *string, tracedIDs []uuid.UUID) ([]api.RefusedTag, error) {
	args := pgx.NamedArgs{"tag_no": searchedTagNo, "traced_ids": tracedIDs, "row_limit": maxRefusedTagCount}
	refusedTags, err := database.SelectRows[api.RefusedTag](ctx, db, `
		WITH attempts AS NOT MATERIALIZED (
			SELECT case_id, created_at, figures ->> 'tagNo' AS tag_no, reverse(figures ->> 'tagNo') COLLATE "C" AS reversed_tag_no
			FROM anomalies WHERE type = 'tag_duplicate'
		), matches AS (
			SELECT * FROM attempts WHERE reversed_tag_no BETWEEN reverse(@tag_no) AND reverse(@tag_no) || '~'
			UNION
			SELECT attempts.* FROM ear_tags t JOIN attempts ON reversed_tag_no = reverse(t.tag_no)
			WHERE t.case_id = ANY(@traced_ids) AND t.void_reason IS NULL AND attempts.case_id <> t.case_id)
		SELECT m.tag_no, m.created_at AS logged_at, c.id AS case_id, c.case_no,
		       (SELECT region_name FROM region_names WHERE id = c.region_id) AS village
		FROM matches m JOIN cases c ON c.id = m.case_id
		WHERE `+actor.BuildCaseScope("c", args)+`
		ORDER BY m.created_at DESC, c.id, m.tag_no LIMIT @row_limit`, args)
	if err != nil {
		return nil, fmt.Errorf("select refused tags: %w", err)
	}
	return refusedTags, nil
}
