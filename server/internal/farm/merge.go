package farm

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
	"clearherd/server/internal/write"
)

// MergeFarm makes a farm an alias of another, which gains its cases, and returns that other.
func (w Writer) MergeFarm(ctx context.Context, farmID uuid.UUID, input api.FarmMerge) (api.Farm, error) {
	if _, err := w.Tx.Exec(ctx, `SELECT FROM cases WHERE farm_id = $1 AND county_id = $2 ORDER BY id FOR NO KEY UPDATE`,
		farmID, w.Actor.RegionID); err != nil {
		return api.Farm{}, fmt.Errorf("lock cases of farm %s: %w", farmID, err)
	}
	if err := w.lockCounty(ctx); err != nil {
		return api.Farm{}, err
	}
	source, err := w.getFarm(ctx, farmID)
	if err != nil {
		return api.Farm{}, err
	}
	if err := w.Actor.RequireRole(api.RoleDispatcher); err != nil {
		return api.Farm{}, err
	}
	if input.IntoFarmID == farmID {
		return api.Farm{}, problem.NewInvalidField("intoFarmId", "is the farm itself")
	}
	target, err := w.getFarm(ctx, input.IntoFarmID)
	// Another dispatcher can have merged the two, in either direction.
	if err != nil || target.ID == source.ID {
		return target, err
	}
	if err := requireVersion(source, farmID, input.Version); err != nil {
		return api.Farm{}, err
	}
	if source.RegistrationNo != nil && target.RegistrationNo != nil {
		return api.Farm{}, problem.New(api.ProblemCodeFarmsBothRegistered,
			"the farms are registered as %s and %s", *source.RegistrationNo, *target.RegistrationNo).WithField("intoFarmId")
	}

	if err := w.convertToAlias(ctx, source.ID, target.ID); err != nil {
		return api.Farm{}, err
	}
	if err := w.copyValues(ctx, source.ID, target.ID); err != nil {
		return api.Farm{}, err
	}
	movedCaseIDs, err := w.moveCases(ctx, source.ID, target.ID)
	if err != nil {
		return api.Farm{}, err
	}
	return w.storeRevision(ctx, target, &source.ID, movedCaseIDs)
}

// convertToAlias also passes on the source's own aliases, so that no alias names another.
func (w Writer) convertToAlias(ctx context.Context, sourceID, targetID uuid.UUID) error {
	if _, err := w.Tx.Exec(ctx, `UPDATE farms SET merged_into_id = $2, version = version + 1 WHERE id = $1 OR merged_into_id = $1`,
		sourceID, targetID); err != nil {
		return fmt.Errorf("make farm %s an alias: %w", sourceID, err)
	}
	return nil
}

// copyValues adds the source's names and phones to the target's, and fills in what the target lacks.
func (w Writer) copyValues(ctx context.Context, sourceID, targetID uuid.UUID) error {
	if _, err := w.Tx.Exec(ctx, `
		UPDATE farms t SET
			other_names = t.other_names || ARRAY(
				SELECT name FROM unnest(s.keeper_name::text || s.other_names) name WHERE name <> ALL(t.keeper_name::text || t.other_names)),
			phones = t.phones || ARRAY(SELECT phone FROM unnest(s.phones) phone WHERE phone <> ALL(t.phones)),
			kind = greatest(t.kind, s.kind), herd_sizes = s.herd_sizes || t.herd_sizes,
			registration_no = coalesce(t.registration_no, s.registration_no),
			(insurer, policy_no) = (SELECT insurer, policy_no FROM farms WHERE id IN (t.id, s.id)
			                        ORDER BY coalesce(insurer, policy_no) IS NULL, id = s.id LIMIT 1),
			(lat, lng, pin_corrected_at) = (SELECT lat, lng, pin_corrected_at FROM farms WHERE id IN (t.id, s.id)
			                                ORDER BY pin_corrected_at DESC NULLS LAST, lat IS NULL, id = s.id LIMIT 1),
			is_provisional = false, version = t.version + 1
		FROM farms s WHERE s.id = $1 AND t.id = $2`, sourceID, targetID); err != nil {
		return fmt.Errorf("copy farm %s to farm %s: %w", sourceID, targetID, err)
	}
	return nil
}

// moveCases leaves each case's version as it is, so that no queued write conflicts with a merge.
func (w Writer) moveCases(ctx context.Context, sourceID, targetID uuid.UUID) ([]uuid.UUID, error) {
	caseIDs, err := database.SelectValue[[]uuid.UUID](ctx, w.Tx, `
		WITH moved AS (`+write.MarkCaseWrittenSQL+`, farm_id = $2 WHERE farm_id = $1 RETURNING id)
		SELECT ARRAY(SELECT id FROM moved ORDER BY id)`, sourceID, targetID)
	if err != nil {
		return nil, fmt.Errorf("move cases of farm %s: %w", sourceID, err)
	}
	for _, caseID := range caseIDs {
		w.AnnounceCase(caseID)
	}
	return caseIDs, w.refreshArrivals(ctx, &sourceID, &targetID)
}
