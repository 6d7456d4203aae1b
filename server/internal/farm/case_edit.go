package farm

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
)

func getReport(c api.Case) Report {
	return Report{Origin: *c.Origin, VillageID: c.RegionID, KeeperName: c.ReporterName, Phone: c.ReporterPhone, Lat: c.Lat, Lng: c.Lng}
}

// PrepareCaseEdit runs before a locked case's row is updated. That update's trigger can lock the farm's row, which every
// other write locks only after the county.
func (w Writer) PrepareCaseEdit(ctx context.Context) error {
	return w.lockCounty(ctx)
}

// FollowCaseEdit links a locked case again after an edit of its report, and passes a dispatcher's move of its pin on to its farm.
func (w Writer) FollowCaseEdit(ctx context.Context, before, after api.Case) error {
	if getReport(before) == getReport(after) {
		return nil
	}
	if err := w.lockCounty(ctx); err != nil {
		return err
	}
	farmID, err := w.relinkCase(ctx, before, getReport(after))
	if err != nil {
		return err
	}
	if _, err := w.Tx.Exec(ctx, `UPDATE cases SET farm_id = $2 WHERE id = $1`, after.ID, farmID); err != nil {
		return fmt.Errorf("link case %s: %w", after.ID, err)
	}
	hasPinMoved := before.Lat != after.Lat || before.Lng != after.Lng
	if farmID != nil && hasPinMoved && w.Actor.Role == api.RoleDispatcher && !after.IsBroughtInByKeeper {
		if err := w.correctPin(ctx, *farmID, after.Lat, after.Lng, w.Now); err != nil {
			return err
		}
	}
	return w.refreshArrivals(ctx, before.FarmID, farmID)
}

// relinkCase returns the farm of a case whose report was before and is now report.
func (w Writer) relinkCase(ctx context.Context, before api.Case, report Report) (*uuid.UUID, error) {
	earlierID := before.FarmID
	if earlierID == nil {
		return w.LinkCase(ctx, nil, report)
	}
	matchedID, err := w.findFarm(ctx, nil, getReport(before))
	if err != nil {
		return nil, err
	}
	// A farm that was chosen for a call from another phone stays while the case is in the same village.
	if wasChosen := matchedID == nil || *matchedID != *earlierID; wasChosen && before.RegionID == report.VillageID {
		return w.LinkCase(ctx, earlierID, report)
	}
	isOnlySource, err := database.SelectValue[bool](ctx, w.Tx, `
		SELECT is_provisional AND NOT EXISTS (SELECT FROM cases WHERE farm_id = $1 AND id <> $2) FROM farms WHERE id = $1`,
		earlierID, before.ID)
	if err != nil {
		return nil, fmt.Errorf("read farm %s: %w", earlierID, err)
	}
	if isOnlySource && report.Origin != api.CaseOriginOwnerless {
		return w.correctProvisionalFarm(ctx, *earlierID, report)
	}
	return w.LinkCase(ctx, nil, report)
}

// correctProvisionalFarm keeps a mistyped report from leaving a farm behind. The farm that it created takes the corrected
// report, or becomes an alias of the farm that the corrected report belongs to.
func (w Writer) correctProvisionalFarm(ctx context.Context, farmID uuid.UUID, report Report) (*uuid.UUID, error) {
	matchedID, err := w.findFarm(ctx, nil, report)
	if err != nil {
		return nil, err
	}
	if _, err := w.Tx.Exec(ctx, `
		UPDATE farms SET region_id = get_farm_village(@village_id), keeper_name = @name, phones = `+reportedPhonesSQL+`, lat = @lat, lng = @lng,
		                 version = version + 1
		WHERE id = @id`, report.buildArgs(farmID)); err != nil {
		return nil, fmt.Errorf("correct farm %s: %w", farmID, err)
	}
	if matchedID == nil || *matchedID == farmID {
		return &farmID, nil
	}
	if err := w.convertToAlias(ctx, farmID, *matchedID); err != nil {
		return nil, err
	}
	return matchedID, w.addReport(ctx, *matchedID, report)
}

func (w Writer) refreshArrivals(ctx context.Context, firstID, secondID *uuid.UUID) error {
	if _, err := w.Tx.Exec(ctx, `SELECT refresh_farm_arrivals(ARRAY[$1::uuid, $2::uuid])`, firstID, secondID); err != nil {
		return fmt.Errorf("refresh arrivals of farms %v and %v: %w", firstID, secondID, err)
	}
	return nil
}
