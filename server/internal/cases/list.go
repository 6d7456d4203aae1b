package cases

import (
	"context"
	"fmt"
	"maps"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
	"clearherd/server/internal/region"
)

const pageSize = 30

// filter is a conjunction of SQL conditions on the cases table, named c.
type filter struct {
	conditions []string
	args       pgx.NamedArgs
}

func (f *filter) addCondition(condition string, args pgx.NamedArgs) {
	f.conditions = append(f.conditions, condition)
	maps.Copy(f.args, args)
}

func (f *filter) buildSQL() string {
	return strings.Join(f.conditions, " AND ")
}

// List returns one page of the cases in the actor's scope that match params, newest first.
func List(ctx context.Context, db database.Querier, actor auth.Actor, params api.ListCasesParams) (api.CaseList, error) {
	var list api.CaseList
	var err error
	// Every transaction that the queries below cannot see has an id at or above this one,
	// so a later request with it as since skips nothing.
	list.SyncCursor, err = database.SelectValue[string](ctx, db, `SELECT pg_snapshot_xmin(pg_current_snapshot())::text`)
	if err != nil {
		return api.CaseList{}, fmt.Errorf("read sync cursor: %w", err)
	}

	caseFilter, err := buildFilter(ctx, db, actor, params)
	if err != nil {
		return api.CaseList{}, err
	}
	if params.Cursor == nil && params.Since == nil {
		statusCounts, err := countByStatus(ctx, db, actor, caseFilter)
		if err != nil {
			return api.CaseList{}, err
		}
		list.StatusCounts = &statusCounts
	}
	if params.Status != nil {
		caseFilter.addCondition("c.status = ANY(@statuses::text[]::case_status[])", pgx.NamedArgs{"statuses": *params.Status})
	}
	if params.Cursor != nil {
		createdAt, caseID, err := parseCursor(*params.Cursor)
		if err != nil {
			return api.CaseList{}, err
		}
		caseFilter.addCondition("(c.created_at, c.id) < (@cursor_time, @cursor_id)",
			pgx.NamedArgs{"cursor_time": createdAt, "cursor_id": caseID})
	}

	// The extra row shows whether another page follows.
	clauses := caseFilter.buildSQL() + " ORDER BY c.created_at DESC, c.id DESC LIMIT " + strconv.Itoa(pageSize+1)
	list.Items, err = selectCases(ctx, db, actor, clauses, caseFilter.args)
	if len(list.Items) > pageSize {
		list.Items = list.Items[:pageSize]
		list.NextCursor = new(formatCursor(list.Items[pageSize-1]))
	}
	return list, err
}

// buildFilter covers every parameter that also narrows the status counts.
func buildFilter(ctx context.Context, db database.Querier, actor auth.Actor, params api.ListCasesParams) (*filter, error) {
	caseFilter := &filter{conditions: []string{"true"}, args: pgx.NamedArgs{}}
	if params.Scope != nil {
		if _, err := region.GetPlacement(ctx, db, actor.RegionID, "scope", *params.Scope); err != nil {
			return nil, err
		}
		caseFilter.addCondition("c.region_id IN (SELECT id FROM regions WHERE path @> ARRAY[@scope::text])",
			pgx.NamedArgs{"scope": *params.Scope})
	}
	if params.SearchText != nil {
		caseFilter.addCondition(`(strpos(replace(c.case_no, '-', ''), @text) > 0
			OR strpos(c.reporter_phone, @text) > 0
			OR strpos(translate(lower(c.reporter_name), ' -''', ''), @text) > 0
			OR c.region_id IN (
				SELECT id FROM regions WHERE path && @county_ids::text[]
				AND (strpos(name, @text) > 0 OR strpos(translate(lower(pinyin_name), ' -''', ''), @text) > 0)))`,
			pgx.NamedArgs{"text": normalizeSearchText(*params.SearchText), "county_ids": actor.CountyIDs})
	}
	if params.From != nil {
		caseFilter.addCondition("c.created_at >= @from", pgx.NamedArgs{"from": getBusinessDayStart(params.From.Time)})
	}
	if params.To != nil {
		caseFilter.addCondition("c.created_at < @to", pgx.NamedArgs{"to": getBusinessDayStart(params.To.AddDate(0, 0, 1))})
	}
	if params.Species != nil {
		caseFilter.addCondition("coalesce((SELECT species FROM inspections WHERE case_id = c.id AND NOT is_late), c.species) = @species",
			pgx.NamedArgs{"species": *params.Species})
	}
	if params.Since != nil {
		caseFilter.addCondition("c.write_transaction_id >= @since::text::xid8", pgx.NamedArgs{"since": *params.Since})
	}
	return caseFilter, nil
}

func countByStatus(ctx context.Context, db database.Querier, actor auth.Actor, caseFilter *filter) (map[string]int, error) {
	return database.SelectValue[map[string]int](ctx, db, `
		SELECT coalesce(json_object_agg(status, case_count), '{}') FROM (
			SELECT status, count(*) AS case_count FROM cases c
			WHERE `+actor.BuildCaseScope("c", caseFilter.args)+` AND `+caseFilter.buildSQL()+` GROUP BY status) counts`,
		caseFilter.args)
}

func formatCursor(lastCase api.Case) string {
	return lastCase.CreatedAt.UTC().Format(time.RFC3339Nano) + "_" + lastCase.ID.String()
}

func parseCursor(cursor string) (time.Time, uuid.UUID, error) {
	timeText, idText, _ := strings.Cut(cursor, "_")
	createdAt, timeError := time.Parse(time.RFC3339Nano, timeText)
	caseID, idError := uuid.Parse(idText)
	if timeError != nil || idError != nil {
		return time.Time{}, uuid.Nil, problem.NewInvalidField("cursor", "is not a nextCursor of this API")
	}
	return createdAt, caseID, nil
}
