package cases

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
)

const markWrittenSQL = `UPDATE cases SET write_count = write_count + 1, write_transaction_id = pg_current_xact_id() `

// Writer makes one write, as one user, inside the caller's transaction.
type Writer struct {
	Tx    pgx.Tx
	Actor auth.Actor
	// Now is the time at which the server received the write.
	Now time.Time
	// OnCaseWritten is called for each case that the write touches, so that the caller can announce it after the commit.
	OnCaseWritten func(caseID uuid.UUID)
}

// lockCase locks a case in the actor's scope, marks it as written and returns it. Every write takes this lock first:
// it keeps the returned copy true until the commit, and orders concurrent writes so that they cannot deadlock.
func (w Writer) lockCase(ctx context.Context, caseID uuid.UUID) (api.Case, error) {
	if _, err := w.lockCaseHeader(ctx, caseID); err != nil {
		return api.Case{}, err
	}
	return w.getCase(ctx, caseID)
}

// lockCaseHeader is lockCase with only the fields that access.go reads: ID, CaseNo, Status and CollectorID.
// So the last tag of a large herd is stored as quickly as the first.
func (w Writer) lockCaseHeader(ctx context.Context, caseID uuid.UUID) (api.Case, error) {
	header := api.Case{ID: caseID}
	args := pgx.NamedArgs{"case_id": caseID}
	err := w.Tx.QueryRow(ctx, markWrittenSQL+`WHERE id = @case_id AND `+w.Actor.BuildCaseScope("cases", args)+`
		RETURNING case_no, status, collector_id`, args).Scan(&header.CaseNo, &header.Status, &header.CollectorID)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Case{}, problem.NewNotFound("case", caseID)
	}
	if err != nil {
		return api.Case{}, fmt.Errorf("lock case %s: %w", caseID, err)
	}
	w.OnCaseWritten(caseID)
	return header, nil
}

// lockCaseOfRecord is lockCase for the case that owns recordID in table.
func (w Writer) lockCaseOfRecord(ctx context.Context, table string, recordID uuid.UUID) (api.Case, error) {
	args := pgx.NamedArgs{"record_id": recordID}
	caseID, err := database.SelectValue[uuid.UUID](ctx, w.Tx, `
		SELECT c.id FROM `+table+` r JOIN cases c ON c.id = r.case_id
		WHERE r.id = @record_id AND `+w.Actor.BuildCaseScope("c", args), args)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Case{}, problem.NewNotFound("record", recordID)
	}
	if err != nil {
		return api.Case{}, fmt.Errorf("read %s row %s: %w", table, recordID, err)
	}
	return w.lockCase(ctx, caseID)
}

func (w Writer) getCase(ctx context.Context, caseID uuid.UUID) (api.Case, error) {
	return Get(ctx, w.Tx, w.Actor, caseID)
}

// requireVersion compares the version of the case, or of one of its records, with the one that the client saw.
func requireVersion(lockedCase api.Case, currentVersion, sentVersion int) error {
	if sentVersion == currentVersion {
		return nil
	}
	refusal := problem.New(api.ProblemCodeStaleVersion, "version is %d, not %d", currentVersion, sentVersion)
	// The refusal rolls back the count that lockCase raised.
	lockedCase.WriteCount--
	refusal.ServerCopy = &lockedCase
	return refusal
}

// getFirstError returns the first of a write's checks that failed.
func getFirstError(checkResults ...error) error {
	for _, err := range checkResults {
		if err != nil {
			return err
		}
	}
	return nil
}
