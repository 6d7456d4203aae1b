package cases

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
)

// CreateEarTag reserves a tag number for a case. A repeat within the case returns the existing tag.
func (w Writer) CreateEarTag(ctx context.Context, input api.NewEarTag) (*api.EarTag, error) {
	lockedCase, err := w.lockCase(ctx, input.CaseID)
	if err != nil {
		return nil, err
	}
	tagNo, tagError := normalizeEarTag("tagNo", input.TagNo)
	if err := getFirstError(w.requireAssignedCollector(lockedCase), requireOpen(lockedCase), tagError); err != nil {
		return nil, err
	}

	// On a conflict the no-op update returns the row that holds the number. DO NOTHING would need a second
	// query, by which time a concurrent cancellation could have released it.
	holderCaseID, err := database.SelectValue[uuid.UUID](ctx, w.Tx, `
		INSERT INTO ear_tags (id, case_id, tag_no, method, is_spare, scanned_at, sent_at, received_at, by_user_id)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
		ON CONFLICT (tag_no) WHERE is_reserved DO UPDATE SET is_reserved = true
		RETURNING case_id`,
		input.ID, input.CaseID, tagNo, input.Method, input.IsSpare,
		w.resolveTime(input.ScannedAt), input.ScannedAt, w.Now, w.Actor.UserID)
	if err != nil {
		return nil, fmt.Errorf("insert ear tag: %w", err)
	}
	if holderCaseID != input.CaseID {
		return nil, w.refuseDuplicateTag(ctx, input.CaseID, tagNo, holderCaseID)
	}
	updatedCase, err := w.getCase(ctx, input.CaseID)
	return findValidEarTag(updatedCase, tagNo), err
}

// refuseDuplicateTag logs the attempt and returns a refusal that commits that log.
func (w Writer) refuseDuplicateTag(ctx context.Context, caseID uuid.UUID, tagNo string, holderCaseID uuid.UUID) error {
	if err := anomaly.Store(ctx, w.Tx, caseID, w.Now, anomaly.NewDuplicateTag(tagNo, holderCaseID)); err != nil {
		return err
	}
	args := pgx.NamedArgs{"case_id": holderCaseID}
	visibleCaseNo, err := database.SelectValue[*string](ctx, w.Tx,
		`SELECT case_no FROM cases WHERE id = @case_id AND `+w.Actor.BuildCaseScope("cases", args), args)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("read case %s: %w", holderCaseID, err)
	}
	refusal := problem.New(api.ProblemCodeTagDuplicate, "tag %s belongs to another case", tagNo).WithField("tagNo")
	refusal.OtherCaseNo = visibleCaseNo
	refusal.CommitsTransaction = true
	return refusal
}

// VoidEarTag marks a wrong tag and releases its number.
func (w Writer) VoidEarTag(ctx context.Context, id uuid.UUID, input api.Voiding) (*api.EarTag, error) {
	lockedCase, err := w.lockCaseOfRecord(ctx, "ear_tags", id)
	if err != nil {
		return nil, err
	}
	before := findEarTag(lockedCase, id)
	if err := getFirstError(
		w.requireAuthorOrAssignedCollector(lockedCase, before.By),
		requireVersion(lockedCase, before.Version, input.Version),
		requireOpen(lockedCase),
	); err != nil {
		return nil, err
	}

	if _, err := w.Tx.Exec(ctx,
		`UPDATE ear_tags SET void_reason = $2, is_reserved = false, version = version + 1 WHERE id = $1`,
		id, input.VoidReason); err != nil {
		return nil, fmt.Errorf("void ear tag %s: %w", id, err)
	}
	after := *before
	after.VoidReason, after.Version = &input.VoidReason, before.Version+1
	return &after, w.storeRevision(ctx, revision{lockedCase.ID, api.RecordTypeEarTag, id, before, after})
}
