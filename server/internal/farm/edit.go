package farm

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/geo"
	"clearherd/server/internal/phone"
	"clearherd/server/internal/plaintext"
	"clearherd/server/internal/problem"
	"clearherd/server/internal/region"
)

// NormalizeRegistrationNo returns the form in which a registration number is stored.
func NormalizeRegistrationNo(text string) string {
	return strings.ToUpper(plaintext.Compact(text))
}

// CreateFarm stores a farm in a village of the dispatcher's county.
func (w Writer) CreateFarm(ctx context.Context, input api.NewFarm) (api.Farm, error) {
	if err := w.Actor.RequireRole(api.RoleDispatcher); err != nil {
		return api.Farm{}, err
	}
	countyID, err := region.GetCountyOfVillage(ctx, w.Tx, w.Actor.RegionID, input.RegionID)
	if err != nil {
		return api.Farm{}, err
	}
	if err := w.lockCounty(ctx); err != nil {
		return api.Farm{}, err
	}
	if _, err := w.Tx.Exec(ctx, `
		INSERT INTO farms (id, county_id, region_id, keeper_name, phones, created_at, version) VALUES ($1, $2, $3, trim($4), '{}', $5, 0)`,
		input.ID, countyID, input.RegionID, input.KeeperName, w.Now); err != nil {
		return api.Farm{}, fmt.Errorf("insert farm %s: %w", input.ID, err)
	}
	if err := w.applyEdit(ctx, input.ID, api.FarmEdit{
		Phones: &input.Phones, Kind: input.Kind, Lat: input.Lat, Lng: input.Lng, HerdSizes: input.HerdSizes,
		RegistrationNo: input.RegistrationNo, Insurer: input.Insurer, PolicyNo: input.PolicyNo,
	}); err != nil {
		return api.Farm{}, err
	}
	return w.getFarm(ctx, input.ID)
}

// EditFarm changes a farm of the dispatcher's county. Its cases keep what they reported.
func (w Writer) EditFarm(ctx context.Context, farmID uuid.UUID, edit api.FarmEdit) (api.Farm, error) {
	if err := w.lockCounty(ctx); err != nil {
		return api.Farm{}, err
	}
	before, err := w.getFarm(ctx, farmID)
	if err != nil {
		return api.Farm{}, err
	}
	if err := cmp.Or(w.Actor.RequireRole(api.RoleDispatcher), requireVersion(before, farmID, edit.Version)); err != nil {
		return api.Farm{}, err
	}
	if edit.RegionID != nil {
		if _, err := region.GetCountyOfVillage(ctx, w.Tx, w.Actor.RegionID, *edit.RegionID); err != nil {
			return api.Farm{}, err
		}
	}
	if err := w.applyEdit(ctx, farmID, edit); err != nil {
		return api.Farm{}, err
	}
	return w.storeRevision(ctx, before, nil, nil)
}

func (w Writer) applyEdit(ctx context.Context, farmID uuid.UUID, edit api.FarmEdit) error {
	phones, phonesError := normalizePhones(*cmp.Or(edit.Phones, &[]string{}))
	if err := cmp.Or(phonesError, geo.RequireWholePosition(edit.Lat, edit.Lng)); err != nil {
		return err
	}
	if edit.RegistrationNo != nil {
		edit.RegistrationNo = new(NormalizeRegistrationNo(*edit.RegistrationNo))
	}
	_, err := w.Tx.Exec(ctx, `
		UPDATE farms SET
			region_id = coalesce(@region_id, region_id), keeper_name = coalesce(@keeper_name::text, keeper_name),
			other_names = array_remove(other_names || keeper_name::text, coalesce(@keeper_name, keeper_name)),
			phones = CASE WHEN @has_phones THEN @phones ELSE phones END,
			kind = coalesce(@kind, kind), herd_sizes = coalesce(@herd_sizes, herd_sizes),
			registration_no = nullif(coalesce(@registration_no::text, registration_no), ''),
			insurer = nullif(coalesce(@insurer::text, insurer), ''), policy_no = nullif(coalesce(@policy_no::text, policy_no), ''),
			is_provisional = false, version = version + 1
		WHERE id = @id`,
		pgx.StrictNamedArgs{
			"id": farmID, "region_id": edit.RegionID, "keeper_name": trimOptional(edit.KeeperName),
			"has_phones": edit.Phones != nil, "phones": phones, "kind": edit.Kind, "herd_sizes": edit.HerdSizes,
			"registration_no": edit.RegistrationNo, "insurer": trimOptional(edit.Insurer), "policy_no": trimOptional(edit.PolicyNo),
		})
	switch {
	case database.IsUniqueViolation(err):
		return problem.New(api.ProblemCodeRegistrationNoTaken, "another farm has registrationNo %s", *edit.RegistrationNo).WithField("registrationNo")
	case err != nil:
		return fmt.Errorf("update farm %s: %w", farmID, err)
	case edit.Lat == nil:
		return nil
	default:
		return w.correctPin(ctx, farmID, *edit.Lat, *edit.Lng, w.ResolveTime(*cmp.Or(edit.At, &w.Now)))
	}
}

// correctPin replaces the pin, also one that an arrival confirmed before correctedAt.
func (w Writer) correctPin(ctx context.Context, farmID uuid.UUID, lat, lng float64, correctedAt time.Time) error {
	if _, err := w.Tx.Exec(ctx, `UPDATE farms SET lat = $2, lng = $3, pin_corrected_at = $4 WHERE id = $1`,
		farmID, lat, lng, correctedAt); err != nil {
		return fmt.Errorf("correct pin of farm %s: %w", farmID, err)
	}
	return nil
}

// normalizePhones returns the normal forms of texts, each once.
func normalizePhones(texts []string) ([]string, error) {
	numbers := []string{}
	for index, text := range texts {
		number, isValid := phone.Normalize(text)
		if !isValid || phone.IsHotline(number) {
			return nil, problem.NewInvalidField("phones", "item %d is not an 11-digit mobile number or a landline number", index)
		}
		if !slices.Contains(numbers, number) {
			numbers = append(numbers, number)
		}
	}
	return numbers, nil
}

func trimOptional(text *string) *string {
	if text == nil {
		return nil
	}
	return new(strings.TrimSpace(*text))
}

func (w Writer) getFarm(ctx context.Context, farmID uuid.UUID) (api.Farm, error) {
	return Get(ctx, w.Tx, w.Actor, farmID)
}

// requireVersion refuses a write to sentID that was made before the last edit of current, or before sentID became its alias.
func requireVersion(current api.Farm, sentID uuid.UUID, sentVersion int) error {
	if current.ID == sentID && current.Version == sentVersion {
		return nil
	}
	refusal := problem.New(api.ProblemCodeStaleVersion,
		"farm %s of version %d is now farm %s of version %d", sentID, sentVersion, current.ID, current.Version)
	refusal.ServerFarm = &current
	return refusal
}

// storeRevision records what has changed since before, and returns the farm as it is now. mergedID is nil for an edit.
func (w Writer) storeRevision(ctx context.Context, before api.Farm, mergedID *uuid.UUID, movedCaseIDs []uuid.UUID) (api.Farm, error) {
	after, err := w.getFarm(ctx, before.ID)
	if err != nil {
		return api.Farm{}, err
	}
	if _, err := w.Tx.Exec(ctx, `
		INSERT INTO farm_revisions (farm_id, merged_farm_id, moved_case_ids, previous_values, new_values, by_user_id, at)
		SELECT @id, @merged_id::uuid, coalesce(@moved_case_ids::uuid[], '{}'),
		       coalesce(jsonb_object_agg(key, before.value), '{}'), coalesce(jsonb_object_agg(key, after.value), '{}'), @user_id, @now
		FROM jsonb_each(@before) before FULL JOIN jsonb_each(@after) after USING (key)
		WHERE before.value IS DISTINCT FROM after.value AND key <> 'version'
		HAVING count(*) > 0 OR @merged_id IS NOT NULL`,
		pgx.StrictNamedArgs{
			"id": before.ID, "merged_id": mergedID, "moved_case_ids": movedCaseIDs, "before": before, "after": after,
			"user_id": w.Actor.UserID, "now": w.Now,
		}); err != nil {
		return api.Farm{}, fmt.Errorf("insert revision of farm %s: %w", before.ID, err)
	}
	return after, nil
}
