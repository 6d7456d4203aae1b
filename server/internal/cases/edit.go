package cases

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/geo"
	"clearherd/server/internal/region"
)

// EditCase changes the reported details. The county's dispatchers and the case's creator may do so.
func (w Writer) EditCase(ctx context.Context, caseID uuid.UUID, edit api.CaseEdit) (api.Case, error) {
	before, err := w.lockCase(ctx, caseID)
	if err != nil {
		return api.Case{}, err
	}
	reporterPhone, reporterPhoneError := normalizeOptionalPhone("reporterPhone", edit.ReporterPhone)
	sourceCallPhone, sourceCallPhoneError := normalizeOptionalPhone("sourceCallPhone", edit.SourceCallPhone)
	origin, reporterName := *cmp.Or(edit.Origin, before.Origin), strings.TrimSpace(*cmp.Or(edit.ReporterName, &before.ReporterName))
	if err := cmp.Or(
		w.requireCaseEditor(before, edit),
		requireVersion(before, before.Version, edit.Version),
		requireOpen(getHeader(before)),
		geo.RequireWholePosition(edit.Lat, edit.Lng),
		reporterPhoneError,
		sourceCallPhoneError,
		requireKeeperName(origin, reporterName),
		requireOriginChangeable(before, origin),
	); err != nil {
		return api.Case{}, err
	}
	if edit.RegionID != nil {
		// An editor's region is one county, so the village is in the county of the case number.
		if _, err := region.GetCountyOfVillage(ctx, w.Tx, w.Actor.RegionID, *edit.RegionID); err != nil {
			return api.Case{}, err
		}
	}
	if err := w.getFarmWriter().PrepareCaseEdit(ctx); err != nil {
		return api.Case{}, err
	}

	if _, err := w.Tx.Exec(ctx, `
		UPDATE cases SET
			region_id = coalesce(@region_id, region_id), lat = coalesce(@lat, lat), lng = coalesce(@lng, lng),
			reporter_name = nullif(@reporter_name, ''),
			origin = @origin::case_origin, farm_id = CASE WHEN @origin <> 'ownerless' THEN farm_id END,
			reporter_phone = coalesce(@reporter_phone, reporter_phone),
			source_call_phone = coalesce(@source_call_phone, source_call_phone),
			source_call_at = coalesce(@source_call_at, source_call_at),
			source_call_sent_at = coalesce(@source_call_sent_at, source_call_sent_at),
			species = coalesce(@species, species), reported_head = coalesce(@reported_head, reported_head),
			estimated_weight_kg = coalesce(@estimated_weight_kg, estimated_weight_kg),
			is_epidemic_suspected = coalesce(@is_epidemic_suspected, is_epidemic_suspected),
			is_brought_in_by_keeper = coalesce(@is_brought_in_by_keeper, is_brought_in_by_keeper),
			version = version + 1, updated_at = @now
		WHERE id = @id`,
		pgx.StrictNamedArgs{
			"id": caseID, "region_id": edit.RegionID, "lat": edit.Lat, "lng": edit.Lng,
			"origin": origin, "reporter_name": reporterName, "reporter_phone": reporterPhone,
			"source_call_phone": sourceCallPhone, "source_call_at": w.ResolveOptionalTime(edit.SourceCallAt),
			"source_call_sent_at": edit.SourceCallAt,
			"species":             edit.Species, "reported_head": edit.ReportedHead, "estimated_weight_kg": edit.EstimatedWeightKg,
			"is_epidemic_suspected": edit.IsEpidemicSuspected, "is_brought_in_by_keeper": edit.IsBroughtInByKeeper, "now": w.Now,
		}); err != nil {
		return api.Case{}, fmt.Errorf("update case %s: %w", caseID, err)
	}
	after, err := w.getCase(ctx, caseID)
	if err != nil {
		return api.Case{}, err
	}
	if err := w.storeRevision(ctx, revision{caseID, api.RecordTypeCase, caseID, before, after, false}); err != nil {
		return api.Case{}, err
	}
	if err := w.getFarmWriter().FollowCaseEdit(ctx, before, after); err != nil {
		return api.Case{}, err
	}
	if err := w.getChecker().CheckReportEdit(ctx, after); err != nil {
		return api.Case{}, err
	}
	return w.getResultCase(ctx, caseID)
}

func (w Writer) requireCaseEditor(lockedCase api.Case, edit api.CaseEdit) error {
	changesBroughtIn := edit.IsBroughtInByKeeper != nil && *edit.IsBroughtInByKeeper != lockedCase.IsBroughtInByKeeper
	if w.Actor.Role == api.RoleDispatcher || changesBroughtIn {
		return w.Actor.RequireRole(api.RoleDispatcher)
	}
	return cmp.Or(w.Actor.RequireRole(api.RoleCollector), w.requireAuthor(lockedCase.CreatedBy))
}
