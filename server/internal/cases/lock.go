package cases

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
	"clearherd/server/internal/verification"
	"clearherd/server/internal/write"
)

// Writer has the writes to a case and its evidence.
type Writer struct{ write.Context }

func (w Writer) getChecker() verification.Checker {
	return verification.Checker{Context: w.Context}
}

// Header is the part of a case that decides who may write to it. Unlike the whole case, it is as quick to read
// for the last tag of a large herd as for the first.
type Header struct {
	ID          uuid.UUID
	CaseNo      string
	Status      api.CaseStatus
	CollectorID *string

	// mayBeFull is false for a case that cannot have MaxTagCount tags: a write adds at most one, unless it creates a follow-up.
	// A run adds more and does its own count, and Collect refuses a case that single tags have overfilled after one.
	mayBeFull bool
}

func getHeader(c api.Case) Header {
	return Header{ID: c.ID, CaseNo: c.CaseNo, Status: c.Status, CollectorID: c.CollectorID}
}

// Lock locks cases in the actor's scope, marks them as written and returns their headers in id order. A write calls it once,
// before it reads them: the locks keep what it reads true until the commit, and their order prevents a deadlock.
func Lock(ctx context.Context, writeContext write.Context, caseIDs ...uuid.UUID) ([]Header, error) {
	sortedIDs := slices.SortedFunc(slices.Values(caseIDs), func(a, b uuid.UUID) int { return slices.Compare(a[:], b[:]) })
	var headers []Header
	for _, caseID := range slices.Compact(sortedIDs) {
		header, err := Writer{writeContext}.lockCaseHeader(ctx, caseID)
		if err != nil {
			return nil, err
		}
		headers = append(headers, header)
	}
	return headers, nil
}

// lockCaseHeader is Lock for one case.
func (w Writer) lockCaseHeader(ctx context.Context, caseID uuid.UUID) (Header, error) {
	return w.markCase(ctx, caseID, write.MarkCaseWrittenSQL)
}

// lockCaseForRecord is lockCaseHeader for a write that only adds tags, photos, disinfections or anomalies. Its delta
// leaves out the case's details, unless it raises an anomaly.
func (w Writer) lockCaseForRecord(ctx context.Context, caseID uuid.UUID) (Header, error) {
	return w.markCase(ctx, caseID, write.MarkRecordsWrittenSQL)
}

func (w Writer) markCase(ctx context.Context, caseID uuid.UUID, markSQL string) (Header, error) {
	header := Header{ID: caseID}
	args := pgx.NamedArgs{"case_id": caseID, "max_tag_count": MaxTagCount}
	err := w.Tx.QueryRow(ctx, markSQL+`WHERE id = @case_id AND `+w.Actor.BuildCaseScope("cases", args)+`
		RETURNING case_no, status, collector_id, write_count > @max_tag_count OR original_case_id IS NOT NULL`,
		args).Scan(&header.CaseNo, &header.Status, &header.CollectorID, &header.mayBeFull)
	if errors.Is(err, pgx.ErrNoRows) {
		return Header{}, problem.NewNotFound("case", caseID)
	}
	if err != nil {
		return Header{}, fmt.Errorf("lock case %s: %w", caseID, err)
	}
	w.AnnounceCase(caseID)
	return header, nil
}

// lockCase locks a case, with any other cases that the write touches, and returns the whole of it.
func (w Writer) lockCase(ctx context.Context, caseID uuid.UUID, otherCaseIDs ...uuid.UUID) (api.Case, error) {
	if _, err := Lock(ctx, w.Context, append(otherCaseIDs, caseID)...); err != nil {
		return api.Case{}, err
	}
	return w.getCase(ctx, caseID)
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

// getResultCase returns the case as the result of a write. A batch keeps only its id and version, so it reads no more.
func (w Writer) getResultCase(ctx context.Context, caseID uuid.UUID) (api.Case, error) {
	if !w.IsBatched {
		return w.getCase(ctx, caseID)
	}
	version, err := database.SelectValue[int](ctx, w.Tx, `SELECT version FROM cases WHERE id = $1`, caseID)
	return api.Case{ID: caseID, Version: version}, err
}

// requireVersion compares the version of the case, or of one of its records, with the one that the client saw.
func requireVersion(lockedCase api.Case, currentVersion, sentVersion int) error {
	if sentVersion == currentVersion {
		return nil
	}
	return addServerCopy(problem.New(api.ProblemCodeStaleVersion, "version is %d, not %d", currentVersion, sentVersion), lockedCase)
}

func addServerCopy(refusal *problem.Error, lockedCase api.Case) error {
	// The refusal rolls back the count that the lock raised.
	lockedCase.WriteCount--
	refusal.ServerCopy = &lockedCase
	return refusal
}
