// Package cases holds the lifecycle of a case and the evidence collected on it.
package cases

import (
	"context"
	_ "embed"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
)

//go:embed select_cases.sql
var selectCasesSQL string

// Get returns a case with its records, or a not-found refusal if it is outside the actor's scope.
func Get(ctx context.Context, db database.Querier, actor auth.Actor, caseID uuid.UUID) (api.Case, error) {
	found, err := selectCases(ctx, db, actor, "c.id = @case_id", pgx.NamedArgs{"case_id": caseID})
	if err != nil {
		return api.Case{}, err
	}
	if len(found) == 0 {
		return api.Case{}, problem.NewNotFound("case", caseID)
	}
	return found[0], nil
}

// GetPhotoKey returns the storage key of a photo on a case in the actor's scope.
func GetPhotoKey(ctx context.Context, db database.Querier, actor auth.Actor, photoID uuid.UUID) (string, error) {
	args := pgx.NamedArgs{"photo_id": photoID}
	key, err := database.SelectValue[string](ctx, db, `
		SELECT p.remote_key FROM photos p JOIN cases c ON c.id = p.case_id
		WHERE p.id = @photo_id AND `+actor.BuildCaseScope("c", args), args)
	if errors.Is(err, pgx.ErrNoRows) {
		return "", problem.NewNotFound("photo", photoID)
	}
	return key, err
}

// selectCases returns the visible cases that match a condition on c, newest first.
func selectCases(ctx context.Context, db database.Querier, actor auth.Actor, condition string, args pgx.NamedArgs) ([]api.Case, error) {
	rows, err := selectCaseRows(ctx, db, actor, `SELECT *, -1 AS base_write_count FROM visible_cases c WHERE `+condition, args)
	found := make([]api.Case, len(rows))
	for index, row := range rows {
		found[index] = row.Document
	}
	return found, err
}

// caseRow is a row of select_cases.sql.
type caseRow struct {
	Document      api.Case
	IsWhole       bool
	HasNewDetails bool
}

// selectCaseRows runs select_cases.sql with pageSQL as its page.
func selectCaseRows(ctx context.Context, db database.Querier, actor auth.Actor, pageSQL string, args pgx.NamedArgs) ([]caseRow, error) {
	// pgx looks for named arguments in the whole text of each query, and the long part has none.
	startSQL, positionalArgs, err := args.RewriteQuery(ctx, nil, `WITH `+anomaly.BuildViewerSQL(actor, args)+`, page AS (`+pageSQL+`),`, nil)
	if err != nil {
		return nil, err
	}
	rows, err := database.SelectRows[caseRow](ctx, db, startSQL+anomaly.DocumentsSQL+","+selectCasesSQL, positionalArgs...)
	if err != nil {
		return nil, fmt.Errorf("select cases: %w", err)
	}
	for index := range rows {
		rows[index].Document.SchemaVersion = new(database.SchemaVersion)
	}
	return rows, nil
}
