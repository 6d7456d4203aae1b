// Package farm holds the farms, and the rule by which a case belongs to one.
package farm

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/write"
)

// Writer has the writes to farms. Its actors each belong to one county.
type Writer struct{ write.Context }

// Report is what a case says about its farm. Phone is in its normal form.
type Report struct {
	Origin     api.CaseOrigin
	VillageID  string
	KeeperName string
	Phone      string
	Lat, Lng   float64
}

func (r Report) buildArgs(farmID uuid.UUID) pgx.NamedArgs {
	return pgx.NamedArgs{"id": farmID, "village_id": r.VillageID, "name": r.KeeperName, "phone": r.Phone, "lat": r.Lat, "lng": r.Lng}
}

const reportedPhonesSQL = `CASE WHEN get_phone_line(@phone) IS NULL THEN '{}' ELSE ARRAY[@phone::text] END`

// lockCounty serializes the writes that create, change or merge the county's farms, so that two first calls make one farm
// and no case joins a farm that is being merged. A write takes it after the locks of its cases.
func (w Writer) lockCounty(ctx context.Context) error {
	if _, err := w.Tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended('farms of ' || $1, 0))`, w.Actor.RegionID); err != nil {
		return fmt.Errorf("lock farms of county %s: %w", w.Actor.RegionID, err)
	}
	return nil
}

// LinkCase returns the farm of a new case: chosenID or the farm that it was merged into, else the farm with the report's
// phone and village, else a new one. A chosenID that the county lacks, as after a restore, is ignored and refuses no case.
// An ownerless case gets nil.
func (w Writer) LinkCase(ctx context.Context, chosenID *uuid.UUID, report Report) (farmID *uuid.UUID, err error) {
	if report.Origin == api.CaseOriginOwnerless {
		return farmID, nil
	}
	if err := w.lockCounty(ctx); err != nil {
		return nil, err
	}
	if farmID, err = w.findFarm(ctx, chosenID, report); err != nil {
		return nil, err
	}
	if farmID == nil {
		farmID = new(uuid.New())
		return farmID, w.insertProvisionalFarm(ctx, *farmID, report)
	}
	return farmID, w.addReport(ctx, *farmID, report)
}

func (w Writer) findFarm(ctx context.Context, chosenID *uuid.UUID, report Report) (*uuid.UUID, error) {
	farmID, err := database.SelectValue[*uuid.UUID](ctx, w.Tx, `
		SELECT coalesce((SELECT coalesce(merged_into_id, id) FROM farms WHERE id = $1 AND county_id = $2), find_farm($3, $4, $5))`,
		chosenID, w.Actor.RegionID, report.VillageID, report.Phone, report.KeeperName)
	if err != nil {
		return nil, fmt.Errorf("find farm in village %s: %w", report.VillageID, err)
	}
	return farmID, nil
}

func (w Writer) insertProvisionalFarm(ctx context.Context, farmID uuid.UUID, report Report) error {
	args := report.buildArgs(farmID)
	args["county_id"], args["now"] = w.Actor.RegionID, w.Now
	if _, err := w.Tx.Exec(ctx, `
		INSERT INTO farms (id, county_id, region_id, keeper_name, phones, lat, lng, is_provisional, created_at)
		VALUES (@id, @county_id, get_farm_village(@village_id), @name::text, `+reportedPhonesSQL+`, @lat, @lng, true, @now)`, args); err != nil {
		return fmt.Errorf("insert farm in village %s: %w", report.VillageID, err)
	}
	return nil
}

// addReport keeps a new spelling of the keeper's name, and the report's pin unless the farm has one that somebody entered.
func (w Writer) addReport(ctx context.Context, farmID uuid.UUID, report Report) error {
	args := report.buildArgs(farmID)
	for _, sql := range []string{
		`UPDATE farms SET other_names = other_names || @name::text WHERE id = @id AND @name::text <> ALL(keeper_name::text || other_names)`,
		`UPDATE farms SET lat = @lat::float8, lng = @lng::float8
		 WHERE id = @id AND (lat IS NULL OR (is_provisional AND pin_corrected_at IS NULL AND (lat, lng) <> (@lat, @lng)))`,
	} {
		if _, err := w.Tx.Exec(ctx, sql, args); err != nil {
			return fmt.Errorf("add report to farm %s: %w", farmID, err)
		}
	}
	return nil
}
