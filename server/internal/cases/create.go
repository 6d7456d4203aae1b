package cases

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/farm"
	"clearherd/server/internal/region"
)

// CreateCase stores a report in a village of the actor's county and gives it a case number.
func (w Writer) CreateCase(ctx context.Context, input api.NewCase) (api.Case, error) {
	reporterPhone, reporterPhoneError := normalizePhone("reporterPhone", input.ReporterPhone)
	sourceCallPhone, sourceCallPhoneError := normalizePhone("sourceCallPhone", input.SourceCallPhone)
	roleError := w.Actor.RequireRole(api.RoleDispatcher, api.RoleCollector)
	if err := cmp.Or(roleError, reporterPhoneError, sourceCallPhoneError); err != nil {
		return api.Case{}, err
	}
	countyID, err := region.GetCountyOfVillage(ctx, w.Tx, w.Actor.RegionID, input.RegionID)
	if err != nil {
		return api.Case{}, err
	}
	// source is the case that this one follows up or shares a visit with, if any.
	var source api.Case
	var evidenceTakeover takeover
	switch {
	case input.VisitCaseID != nil:
		source, err = w.lockVisit(ctx, input)
	case input.OriginalCaseID != nil:
		evidenceTakeover, err = w.prepareTakeover(ctx, *input.OriginalCaseID)
		source = evidenceTakeover.original
	}
	if err != nil {
		return api.Case{}, err
	}
	if input.IsBroughtInByKeeper && !source.IsBroughtInByKeeper {
		if err := w.Actor.RequireRole(api.RoleDispatcher); err != nil {
			return api.Case{}, err
		}
	}
	origin := *cmp.Or(source.Origin, input.Origin, new(api.CaseOriginFarm))
	reporterName := strings.TrimSpace(*cmp.Or(input.ReporterName, new("")))
	if err := requireKeeperName(origin, reporterName); err != nil {
		return api.Case{}, err
	}
	farmID, err := w.getFarmWriter().LinkCase(ctx, cmp.Or(input.FarmID, source.FarmID), farm.Report{
		Origin: origin, VillageID: input.RegionID, KeeperName: reporterName, Phone: reporterPhone, Lat: input.Lat, Lng: input.Lng,
	})
	if err != nil {
		return api.Case{}, err
	}
	createdAt := w.ResolveTime(input.CreatedAt)
	caseNo, err := w.allocateCaseNo(ctx, countyID, createdAt)
	if err != nil {
		return api.Case{}, err
	}

	if _, err := w.Tx.Exec(ctx, `
		INSERT INTO cases (id, case_no, county_id, region_id, origin, farm_id, lat, lng, reporter_name, reporter_phone,
		                   source_call_phone, source_call_at, source_call_sent_at, species, reported_head, estimated_weight_kg,
		                   is_epidemic_suspected, is_brought_in_by_keeper, plant_id, original_case_id, created_by, created_at, updated_at)
		VALUES (@id, @case_no, @county_id::text, @region_id, @origin, @farm_id, @lat, @lng, nullif(@reporter_name, ''), @reporter_phone,
		        @source_call_phone, @source_call_at, @source_call_sent_at, @species, @reported_head, @estimated_weight_kg,
		        @is_epidemic_suspected, @is_brought_in_by_keeper,
		        (SELECT plant_id FROM plant_counties WHERE county_id = @county_id AND is_default),
		        @original_case_id, @user_id, @created_at, @now)`,
		pgx.StrictNamedArgs{
			"id": input.ID, "case_no": caseNo, "county_id": countyID, "region_id": input.RegionID, "origin": origin, "farm_id": farmID,
			"lat": input.Lat, "lng": input.Lng, "reporter_name": reporterName, "reporter_phone": reporterPhone,
			"source_call_phone": sourceCallPhone, "source_call_at": w.ResolveTime(input.SourceCallAt),
			"species": input.Species, "reported_head": input.ReportedHead, "estimated_weight_kg": input.EstimatedWeightKg,
			"is_epidemic_suspected": input.IsEpidemicSuspected, "source_call_sent_at": input.SourceCallAt,
			"is_brought_in_by_keeper": input.IsBroughtInByKeeper || source.IsBroughtInByKeeper,
			"original_case_id":        input.OriginalCaseID, "user_id": w.Actor.UserID, "created_at": createdAt, "now": w.Now,
		}); err != nil {
		return api.Case{}, fmt.Errorf("insert case: %w", err)
	}
	if err := w.insertEvent(ctx, input.ID, event{toStatus: api.CaseStatusNew, at: createdAt, sentAt: input.CreatedAt}); err != nil {
		return api.Case{}, err
	}
	switch {
	case input.VisitCaseID != nil:
		err = w.joinVisit(ctx, source, input.ID)
	case input.OriginalCaseID != nil:
		err = w.completeTakeover(ctx, evidenceTakeover, input.ID)
	}
	if err != nil {
		return api.Case{}, err
	}
	w.AnnounceCase(input.ID)
	return w.getResultCase(ctx, input.ID)
}
