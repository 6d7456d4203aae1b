package cases

import (
	"cmp"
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
	header, err := w.lockCaseHeader(ctx, input.CaseID)
	if err != nil {
		return nil, err
	}
	var tagError error
	input.TagNo, tagError = normalizeEarTag("tagNo", input.TagNo)
	isLate, accessError := w.admitEvidence(ctx, header)
	if err := cmp.Or(w.Actor.RequireRole(api.RoleCollector), accessError, tagError); err != nil {
		return nil, err
	}

	holder, err := w.insertEarTag(ctx, input, isLate)
	if err != nil {
		return nil, err
	}
	if holder.caseID != input.CaseID {
		return nil, w.refuseDuplicateTag(ctx, input.TagNo, holder.caseID)
	}
	if !holder.isNew {
		lockedCase, err := w.getCase(ctx, input.CaseID)
		return findValidEarTag(lockedCase, input.TagNo), err
	}
	created := &api.EarTag{
		ID: input.ID, CaseID: input.CaseID, TagNo: input.TagNo, Method: input.Method, IsSpare: input.IsSpare,
		ScannedAt: w.ResolveTime(input.ScannedAt), By: w.Actor.GetPerson(), IsLate: isLate, Version: 1,
	}
	if isLate {
		return created, nil
	}
	return created, w.storeEditsAfterCollection(ctx, header, anomaly.NewAddedTag(input.ID, input.TagNo))
}

// tagHolder is the row of ear_tags that has a number.
type tagHolder struct {
	caseID uuid.UUID
	isNew  bool
}

// insertEarTag stores a normalized tag unless its number is reserved, and returns the holder of the number.
// If that is on another case, it logs the anomaly. A late tag reserves nothing and is always stored.
func (w Writer) insertEarTag(ctx context.Context, tag api.NewEarTag, isLate bool) (holder tagHolder, err error) {
	// On a conflict the no-op update returns the row that holds the number. DO NOTHING would need a second
	// query, by which time a concurrent cancellation could have released it. Only an inserted row has no xmax.
	err = w.Tx.QueryRow(ctx, `
		INSERT INTO ear_tags (id, case_id, tag_no, method, is_spare, scanned_at, sent_at, received_at, by_user_id,
		                      is_late, is_reserved)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, NOT $10)
		ON CONFLICT (tag_no) WHERE is_reserved DO UPDATE SET is_reserved = true
		RETURNING case_id, xmax = 0`,
		tag.ID, tag.CaseID, tag.TagNo, tag.Method, tag.IsSpare,
		w.ResolveTime(tag.ScannedAt), tag.ScannedAt, w.Now, w.Actor.UserID, isLate).Scan(&holder.caseID, &holder.isNew)
	if err != nil {
		return tagHolder{}, fmt.Errorf("insert ear tag: %w", err)
	}
	if holder.caseID != tag.CaseID {
		err = anomaly.Store(ctx, w.Tx, tag.CaseID, w.Now, anomaly.NewDuplicateTag(tag.TagNo, holder.caseID))
	}
	return holder, err
}

// refuseDuplicateTag returns a refusal that commits the logged anomaly.
func (w Writer) refuseDuplicateTag(ctx context.Context, tagNo string, holderCaseID uuid.UUID) error {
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

// LogRefusedTag logs a tag that the phone refused offline as a duplicate, if another case still holds its number.
func (w Writer) LogRefusedTag(ctx context.Context, input api.NewTagRefusal) (api.TagRefusal, error) {
	header, err := w.lockCaseHeader(ctx, input.CaseID)
	if err != nil {
		return api.TagRefusal{}, err
	}
	tagNo, tagError := normalizeEarTag("tagNo", input.TagNo)
	_, accessError := w.admitEvidence(ctx, header)
	if err := cmp.Or(w.Actor.RequireRole(api.RoleCollector), accessError, tagError); err != nil {
		return api.TagRefusal{}, err
	}

	refusal := api.TagRefusal{ID: input.ID, CaseID: input.CaseID, TagNo: tagNo}
	holderCaseID, err := database.SelectValue[uuid.UUID](ctx, w.Tx,
		`SELECT case_id FROM ear_tags WHERE tag_no = $1 AND is_reserved AND case_id <> $2`, tagNo, input.CaseID)
	if errors.Is(err, pgx.ErrNoRows) {
		return refusal, nil
	}
	if err != nil {
		return api.TagRefusal{}, fmt.Errorf("read holder of tag %s: %w", tagNo, err)
	}
	refusal.IsLogged = true
	return refusal, anomaly.Store(ctx, w.Tx, input.CaseID, w.Now, anomaly.NewDuplicateTag(tagNo, holderCaseID))
}

// VoidEarTag marks a wrong tag and releases its number.
func (w Writer) VoidEarTag(ctx context.Context, id uuid.UUID, input api.Voiding) (*api.EarTag, error) {
	lockedCase, err := w.lockCaseOfRecord(ctx, "ear_tags", id)
	if err != nil {
		return nil, err
	}
	before := findEarTag(lockedCase, id)
	if err := cmp.Or(
		w.requireAuthorOrAssignedCollector(getHeader(lockedCase), before.By),
		requireVersion(lockedCase, before.Version, input.Version),
		requireEditable(getHeader(lockedCase), before.IsLate),
	); err != nil {
		return nil, err
	}

	if _, err := w.Tx.Exec(ctx,
		`UPDATE ear_tags SET void_reason = $2, is_reserved = false, version = version + 1 WHERE id = $1`,
		id, input.VoidReason); err != nil {
		return nil, fmt.Errorf("void ear tag %s: %w", id, err)
	}
	if isValidEarTag(*before) {
		if err := w.storeEditsAfterCollection(ctx, getHeader(lockedCase), anomaly.NewVoidedTag(id, before.TagNo)); err != nil {
			return nil, err
		}
	}
	after := *before
	after.VoidReason, after.Version = &input.VoidReason, before.Version+1
	return &after, w.storeRevision(ctx, revision{lockedCase.ID, api.RecordTypeEarTag, id, before, after})
}
