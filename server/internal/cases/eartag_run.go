package cases

import (
	"cmp"
	"context"
	"encoding/binary"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
	"clearherd/server/internal/sparetag"
	"clearherd/server/internal/verification"
)

// runTag is the row that holds one number of a run after its insertion.
type runTag struct {
	TagNo      string
	CaseID     uuid.UUID
	IsInserted bool
}

var errRunMeetsUsedTag = errors.New("another case holds a tag of the run")

// CreateEarTagRun reserves a run of spare tags for a case, or none of them. A late run reserves nothing and is always stored.
func (w Writer) CreateEarTagRun(ctx context.Context, input api.NewEarTagRun) (api.EarTagRun, error) {
	header, err := w.lockCaseHeader(ctx, input.CaseID)
	if err != nil {
		return api.EarTagRun{}, err
	}
	tagNos, runError := parseRun(input)
	isLate, accessError := w.admitEvidence(ctx, header)
	if err := cmp.Or(w.Actor.RequireRole(api.RoleCollector), accessError, runError); err != nil {
		return api.EarTagRun{}, err
	}
	if !isLate {
		if err := w.refuseRunOverLimit(ctx, header, tagNos); err != nil {
			return api.EarTagRun{}, err
		}
	}
	run := api.EarTagRun{
		ID: input.ID, CaseID: input.CaseID, FirstTagNo: tagNos[0], LastTagNo: tagNos[len(tagNos)-1], TagCount: len(tagNos), IsLate: isLate,
	}

	var used runTag
	hasNewTag := false
	// The refusal commits its anomaly, so only the savepoint takes the run back.
	err = pgx.BeginFunc(ctx, w.Tx, func(savepoint pgx.Tx) error {
		tags, err := w.insertRun(ctx, savepoint, input, tagNos, isLate)
		for _, tag := range tags {
			if tag.CaseID != input.CaseID {
				used = tag
				return errRunMeetsUsedTag
			}
			hasNewTag = hasNewTag || tag.IsInserted
		}
		return err
	})
	switch {
	case errors.Is(err, errRunMeetsUsedTag):
		return api.EarTagRun{}, w.refuseRun(ctx, input.CaseID, used)
	case err != nil:
		return api.EarTagRun{}, fmt.Errorf("insert run of ear tags: %w", err)
	case isLate || !hasNewTag:
		return run, nil
	default:
		return run, w.getChecker().CheckTagRun(ctx, header.Status, run)
	}
}

func parseRun(input api.NewEarTagRun) ([]string, error) {
	firstTagNo, firstError := parseNewEarTag("firstTagNo", input.FirstTagNo)
	lastTagNo, lastError := parseNewEarTag("lastTagNo", input.LastTagNo)
	if err := cmp.Or(firstError, lastError); err != nil {
		return nil, err
	}
	return sparetag.ListRun(firstTagNo, lastTagNo)
}

func (w Writer) refuseRunOverLimit(ctx context.Context, header Header, tagNos []string) error {
	otherCount, err := database.SelectValue[int](ctx, w.Tx,
		`SELECT count(*) FROM ear_tags WHERE case_id = $1 AND is_reserved AND tag_no <> ALL($2)`, header.ID, tagNos)
	if err != nil {
		return fmt.Errorf("count ear tags of case %s: %w", header.ID, err)
	}
	if otherCount+len(tagNos) > MaxTagCount {
		return newTagLimitReached(header.CaseNo)
	}
	return nil
}

// insertRun returns the holder of each of tagNos, in their order. Two overlapping runs take their numbers in that
// order too, so they cannot deadlock.
func (w Writer) insertRun(ctx context.Context, savepoint pgx.Tx, input api.NewEarTagRun, tagNos []string, isLate bool) ([]runTag, error) {
	ids := make([]uuid.UUID, len(tagNos))
	for index := range ids {
		ids[index] = deriveRunTagID(input.ID, index)
	}
	return database.SelectRows[runTag](ctx, savepoint, `
		WITH holders AS (
			INSERT INTO ear_tags (id, tag_no, case_id, method, is_spare, scanned_at, sent_at, received_at, by_user_id, is_late, is_reserved)
			SELECT id, tag_no, $3, 'manual', true, $4, $5, $6, $7, $8, NOT $8 FROM unnest($1::uuid[], $2::text[]) AS run (id, tag_no)
			ON CONFLICT (tag_no) WHERE is_reserved DO UPDATE SET is_reserved = true
			RETURNING tag_no, case_id, xmax = 0 AS is_inserted)
		SELECT * FROM holders ORDER BY tag_no`,
		ids, tagNos, input.CaseID, w.ResolveTime(input.ScannedAt), input.ScannedAt, w.Now, w.Actor.UserID, isLate)
}

// deriveRunTagID returns the id that the phone gives the tag at index of a run.
func deriveRunTagID(runID uuid.UUID, index int) uuid.UUID {
	id := runID
	binary.BigEndian.PutUint16(id[4:], binary.BigEndian.Uint16(runID[4:])^uint16(index+1))
	return id
}

// refuseRun logs the anomaly, and returns a refusal that commits it.
func (w Writer) refuseRun(ctx context.Context, caseID uuid.UUID, used runTag) error {
	if err := anomaly.Store(ctx, w.Tx, caseID, w.Now, verification.NewDuplicateTag(used.TagNo, used.CaseID)); err != nil {
		return err
	}
	refusal := problem.New(api.ProblemCodeTagDuplicate, "tag %s of the run belongs to another case, so none was added", used.TagNo)
	refusal.TagNo, refusal.CommitsTransaction = used.TagNo, true
	return w.nameTagHolder(ctx, refusal, used.CaseID)
}
