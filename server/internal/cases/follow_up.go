package cases

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/problem"
)

// A follow-up case takes the animals that a collector loaded offline, after their case was cancelled, on to the plant.

func (w Writer) lockOriginalCase(ctx context.Context, caseID uuid.UUID) (api.Case, error) {
	original, err := w.lockCase(ctx, caseID)
	if err != nil {
		return api.Case{}, err
	}
	wasAssigned, err := w.wasEverAssigned(ctx, caseID)
	switch {
	case err != nil:
		return api.Case{}, err
	case !wasAssigned:
		return api.Case{}, problem.New(api.ProblemCodeForbidden, "case %s was never assigned to this user", original.CaseNo)
	case original.Status != api.CaseStatusCancelled:
		return api.Case{}, problem.NewInvalidField("originalCaseId", "case %s is not cancelled", original.CaseNo)
	case original.FollowUpCase != nil:
		return api.Case{}, problem.NewInvalidField("originalCaseId", "case %s already has a follow-up", original.CaseNo)
	default:
		return original, nil
	}
}

// copyEvidence gives the follow-up case the original's evidence that is not voided: what counted there, and the
// actor's late records. A tag that another case has reserved since is logged as a duplicate and left out.
func (w Writer) copyEvidence(ctx context.Context, original api.Case, followUpID uuid.UUID) error {
	// A copy's id is derived from its source's, so that a disinfection can name the copy of its photo.
	if _, err := w.Tx.Exec(ctx, `
		WITH copied_inspection AS (
			INSERT INTO inspections (id, case_id, species, head, weight_kg, cause, notes, source_call_phone, source_call_at,
			                         is_epidemic_suspected, at, sent_at, received_at, lat, lng, by_user_id)
			SELECT md5(@follow_up_id::uuid::text || id)::uuid, @follow_up_id, species, head, weight_kg, cause, notes,
			       source_call_phone, source_call_at, is_epidemic_suspected, at, sent_at, received_at, lat, lng, by_user_id
			FROM inspections WHERE case_id = @original_id AND (NOT is_late OR by_user_id = @user_id)
			ORDER BY received_at DESC LIMIT 1
		), copied_photos AS (
			INSERT INTO photos (id, case_id, kind, remote_key, taken_at, sent_at, received_at, lat, lng, by_user_id)
			SELECT md5(@follow_up_id::uuid::text || id)::uuid, @follow_up_id, kind, remote_key,
			       taken_at, sent_at, received_at, lat, lng, by_user_id
			FROM photos WHERE case_id = @original_id AND (NOT is_late OR by_user_id = @user_id) AND void_reason IS NULL
			RETURNING id
		)
		INSERT INTO disinfections (id, case_id, place, method, agent, area_m2, photo_id, at, sent_at, received_at, by_user_id)
		SELECT md5(@follow_up_id::uuid::text || d.id)::uuid, @follow_up_id, place, method, agent, area_m2,
		       copied_photos.id, at, sent_at, received_at, by_user_id
		FROM disinfections d JOIN copied_photos ON copied_photos.id = md5(@follow_up_id::uuid::text || photo_id)::uuid
		WHERE case_id = @original_id AND (NOT is_late OR by_user_id = @user_id)`,
		pgx.StrictNamedArgs{"original_id": original.ID, "follow_up_id": followUpID, "user_id": w.Actor.UserID}); err != nil {
		return fmt.Errorf("copy evidence of case %s: %w", original.ID, err)
	}

	for _, tag := range original.EarTags {
		if tag.VoidReason != nil || (tag.IsLate && tag.By.ID != w.Actor.UserID) {
			continue
		}
		copiedTag := api.NewEarTag{
			ID: uuid.New(), CaseID: followUpID, TagNo: tag.TagNo, Method: tag.Method, IsSpare: tag.IsSpare, ScannedAt: tag.ScannedAt,
		}
		if _, err := w.insertEarTag(ctx, copiedTag, false); err != nil {
			return err
		}
	}
	return nil
}
