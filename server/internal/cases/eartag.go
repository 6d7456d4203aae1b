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
	"clearherd/server/internal/verification"
)

// CreateEarTag reserves a tag number for a case. A repeat within the case returns the existing tag.
// A late tag reserves nothing and is always stored.
func (w Writer) CreateEarTag(ctx context.Context, input api.NewEarTag) (*api.EarTag, error) {
	header, err := w.lockCaseForRecord(ctx, input.CaseID)
	if err != nil {
		return nil, err
	}
	var tagError error
	input.TagNo, tagError = parseNewEarTag("tagNo", input.TagNo)
	isLate, accessError := w.admitEvidence(ctx, header)
	if err := cmp.Or(w.Actor.RequireRole(api.RoleCollector), accessError, tagError); err != nil {
		return nil, err
	}
	if !isLate {
		if err := cmp.Or(w.refuseNearDuplicateTag(ctx, input), w.refuseTagOverLimit(ctx, header, input.TagNo)); err != nil {
			return nil, err
		}
	}

	tag := &api.EarTag{
		ID: input.ID, CaseID: input.CaseID, TagNo: input.TagNo, Method: input.Method, IsSpare: input.IsSpare,
		ScannedAt: w.ResolveTime(input.ScannedAt), By: w.Actor.GetPerson(), IsLate: isLate, Version: 1,
	}
	var holderCaseID uuid.UUID
	var isInserted bool
	// On a conflict the no-op update returns the row that holds the number. DO NOTHING would need a second
	// query, by which time a concurrent cancellation could have released it. Only an inserted row has no xmax.
	if err := w.Tx.QueryRow(ctx, `
		INSERT INTO ear_tags (id, case_id, tag_no, method, is_spare, scanned_at, sent_at, received_at, by_user_id,
		                      is_late, is_reserved, weight_kg)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, NOT $10, $11)
		ON CONFLICT (tag_no) WHERE is_reserved DO UPDATE SET is_reserved = true
		RETURNING case_id, xmax = 0, weight_kg, format_sent_at(sent_at, scanned_at), format_received_at(received_at, scanned_at)`,
		tag.ID, tag.CaseID, tag.TagNo, tag.Method, tag.IsSpare, tag.ScannedAt, input.ScannedAt, w.Now, w.Actor.UserID, isLate, input.WeightKg,
	).Scan(&holderCaseID, &isInserted, &tag.WeightKg, &tag.SentAt, &tag.ReceivedAt); err != nil {
		return nil, fmt.Errorf("insert ear tag: %w", err)
	}

	switch {
	case holderCaseID != input.CaseID:
		return nil, w.refuseDuplicateTag(ctx, input, holderCaseID)
	case !isInserted:
		lockedCase, err := w.getCase(ctx, input.CaseID)
		return findValidEarTag(lockedCase, input.TagNo), err
	case isLate:
		return tag, nil
	default:
		return tag, w.getChecker().CheckTagChange(ctx, header.Status, *tag)
	}
}

// refuseDuplicateTag logs the anomaly, and returns a refusal that commits it.
func (w Writer) refuseDuplicateTag(ctx context.Context, tag api.NewEarTag, holderCaseID uuid.UUID) error {
	if err := anomaly.Store(ctx, w.Tx, tag.CaseID, w.Now, verification.NewDuplicateTag(tag.TagNo, holderCaseID)); err != nil {
		return err
	}
	refusal := problem.New(api.ProblemCodeTagDuplicate, "tag %s belongs to another case", tag.TagNo)
	if !isNationalTag(tag.TagNo) {
		refusal.Detail += "; use a spare tag"
	}
	refusal.CommitsTransaction = true
	return w.nameTagHolder(ctx, refusal, holderCaseID)
}

// refuseNearDuplicateTag returns nil unless another case holds the number with a digit added or dropped.
// A number that is itself reserved is left to the duplicate check.
func (w Writer) refuseNearDuplicateTag(ctx context.Context, tag api.NewEarTag) error {
	tagNos := listNearDuplicates(tag.TagNo)
	if len(tagNos) == 0 {
		return nil
	}
	holderCaseID, err := database.SelectValue[uuid.UUID](ctx, w.Tx, `
		SELECT case_id FROM ear_tags WHERE tag_no = ANY($1) AND is_reserved AND case_id <> $2
		AND NOT EXISTS (SELECT FROM ear_tags WHERE tag_no = $3 AND is_reserved) LIMIT 1`, tagNos, tag.CaseID, tag.TagNo)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("select near duplicates of tag %s: %w", tag.TagNo, err)
	}
	refusal := problem.New(api.ProblemCodeTagNearDuplicate, "tag %s is another case's number with a digit added or dropped", tag.TagNo)
	return w.nameTagHolder(ctx, refusal, holderCaseID)
}

// refuseTagOverLimit returns nil unless tagNo is new to a case that has MaxTagCount others.
func (w Writer) refuseTagOverLimit(ctx context.Context, header Header, tagNo string) error {
	if !header.mayBeFull {
		return nil
	}
	otherCount, err := database.SelectValue[int](ctx, w.Tx,
		`SELECT count(*) FROM ear_tags WHERE case_id = $1 AND is_reserved AND tag_no <> $2`, header.ID, tagNo)
	if err != nil {
		return fmt.Errorf("count ear tags of case %s: %w", header.ID, err)
	}
	if otherCount >= MaxTagCount {
		return newTagLimitReached(header.CaseNo)
	}
	return nil
}

func newTagLimitReached(caseNo string) error {
	return problem.New(api.ProblemCodeTagLimitReached, "case %s cannot have more than %d ear tags", caseNo, MaxTagCount)
}

// nameTagHolder returns refusal with the number of the holding case, if that is in the actor's scope.
func (w Writer) nameTagHolder(ctx context.Context, refusal *problem.Error, holderCaseID uuid.UUID) (err error) {
	args := pgx.NamedArgs{"case_id": holderCaseID}
	refusal.OtherCaseNo, err = database.SelectValue[*string](ctx, w.Tx,
		`SELECT case_no FROM cases WHERE id = @case_id AND `+w.Actor.BuildCaseScope("cases", args), args)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("read case %s: %w", holderCaseID, err)
	}
	return refusal.WithField("tagNo")
}

// LogRefusedTag logs a tag that the phone refused offline as a duplicate, if another case still holds its number.
func (w Writer) LogRefusedTag(ctx context.Context, input api.NewTagRefusal) (api.TagRefusal, error) {
	header, err := w.lockCaseForRecord(ctx, input.CaseID)
	if err != nil {
		return api.TagRefusal{}, err
	}
	tagNo, tagError := normalizeEarTag("tagNo", input.TagNo)
	_, accessError := w.admitEvidence(ctx, header)
	if err := cmp.Or(w.Actor.RequireRole(api.RoleCollector), accessError, tagError); err != nil {
		return api.TagRefusal{}, err
	}

	isLogged, err := w.logDuplicateTags(ctx, input.CaseID, []string{tagNo})
	return api.TagRefusal{ID: input.ID, CaseID: input.CaseID, TagNo: tagNo, IsLogged: isLogged}, err
}

// logDuplicateTags raises tag_duplicate on a case for each of tagNos that another case holds.
func (w Writer) logDuplicateTags(ctx context.Context, caseID uuid.UUID, tagNos []string) (isLogged bool, err error) {
	type holder struct {
		TagNo  string
		CaseID uuid.UUID
	}
	holders, err := database.SelectRows[holder](ctx, w.Tx,
		`SELECT tag_no, case_id FROM ear_tags WHERE tag_no = ANY($1) AND is_reserved AND case_id <> $2 ORDER BY tag_no`, tagNos, caseID)
	if err != nil {
		return false, fmt.Errorf("select holders of ear tags: %w", err)
	}
	findings := make([]anomaly.Finding, len(holders))
	for index, h := range holders {
		findings[index] = verification.NewDuplicateTag(h.TagNo, h.CaseID)
	}
	return len(findings) > 0, anomaly.Store(ctx, w.Tx, caseID, w.Now, findings...)
}

// VoidEarTag marks a wrong tag and releases its number. A late voiding returns the tag unchanged.
func (w Writer) VoidEarTag(ctx context.Context, id uuid.UUID, input api.Voiding) (*api.EarTag, error) {
	lockedCase, err := w.lockCaseOfRecord(ctx, earTagTable, id)
	if err != nil {
		return nil, err
	}
	before := findEarTag(lockedCase, id)
	isApplied, err := w.admitVoiding(lockedCase, recordState{id, before.By.ID, before.Version, before.IsLate}, before.VoidReason != nil, input.Version)
	if err != nil {
		return nil, err
	}

	after := *before
	after.VoidReason, after.Version = &input.VoidReason, before.Version+1
	voiding := revision{lockedCase.ID, api.RecordTypeEarTag, id, before, after, before.IsLate || !isApplied}
	if err := w.storeEvidenceRevision(ctx, voiding, columns{"void_reason": input.VoidReason}); err != nil || !isApplied {
		return before, err
	}
	if _, err := w.Tx.Exec(ctx,
		`UPDATE ear_tags SET void_reason = $2, is_reserved = false, version = version + 1 WHERE id = $1`,
		id, input.VoidReason); err != nil {
		return nil, fmt.Errorf("void ear tag %s: %w", id, err)
	}
	if !isValidEarTag(*before) {
		return &after, nil
	}
	return &after, w.getChecker().CheckTagChange(ctx, lockedCase.Status, after)
}
