package cases

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/businessday"
	"clearherd/server/internal/database"
	"clearherd/server/internal/region"
)

// listSource is a table that a list can be selected from. Its alias is c.
type listSource struct {
	table string
	// summaryConditionFormat wraps a condition on the case's summary, which holds the values that reports count.
	summaryConditionFormat string
}

var (
	caseSource    = listSource{"cases", "EXISTS (SELECT FROM case_summaries WHERE case_id = c.id AND %s)"}
	summarySource = listSource{"(SELECT case_id AS id, * FROM case_summaries)", "%s"}
)

// buildSummaryCondition returns condition, whose unqualified columns are those of case_summaries, as a condition on c.
func (s listSource) buildSummaryCondition(condition string) string {
	return fmt.Sprintf(s.summaryConditionFormat, condition)
}

// chooseSource reads a search or a range of days from the narrow summaries. Only cases has the columns for since and
// isOwn, and an index by plant.
func chooseSource(actor auth.Actor, params api.ListCasesParams) listSource {
	isRangeOfRegion := params.From != nil && actor.Role != api.RolePlant
	if params.Since == nil && !params.IsOwn && (params.SearchText != nil || isRangeOfRegion) {
		return summarySource
	}
	return caseSource
}

// buildFilter covers the actor's scope and every parameter that also narrows the status counts.
func buildFilter(ctx context.Context, db database.Querier, actor auth.Actor, source listSource, params api.ListCasesParams) (*database.Filter, error) {
	caseFilter := database.NewFilter()
	caseFilter.AddCondition(actor.BuildCaseScope("c", caseFilter.Args), nil)
	if params.IDs != nil {
		caseFilter.AddCondition("c.id = ANY(@ids)", pgx.NamedArgs{"ids": *params.IDs})
	}
	if params.FarmID != nil {
		caseFilter.AddCondition(`c.id IN (
			SELECT id FROM cases WHERE farm_id = (SELECT coalesce(merged_into_id, id) FROM farms WHERE id = @farm_id))`,
			pgx.NamedArgs{"farm_id": *params.FarmID})
	}
	if params.IsOwn {
		caseFilter.AddCondition("coalesce(c.collector_id, c.created_by) = @owner_id", pgx.NamedArgs{"owner_id": actor.UserID})
	}
	if params.DisposedFrom != nil {
		caseFilter.AddCondition("c.id IN (SELECT case_id FROM receipts WHERE disposed_at >= @disposed_from)",
			pgx.NamedArgs{"disposed_from": businessday.GetStart(params.DisposedFrom.Time)})
	}
	if params.Scope != nil {
		scope, err := region.GetScope(ctx, db, actor.RegionID, *params.Scope)
		if err != nil {
			return nil, err
		}
		caseFilter.AddCondition(scope.BuildCondition("c"))
	}
	if params.SearchText != nil {
		condition, args, err := buildSearchCondition(ctx, db, actor, *params.SearchText)
		if err != nil {
			return nil, err
		}
		caseFilter.AddCondition(source.buildSummaryCondition(condition), args)
	}
	businessday.AddRange(caseFilter, "c.created_at", params.From, params.To)
	if params.Species != nil {
		caseFilter.AddCondition(source.buildSummaryCondition("species = @species"), pgx.NamedArgs{"species": *params.Species})
	}
	if params.IsEpidemicSuspected != nil {
		caseFilter.AddCondition(source.buildSummaryCondition("is_epidemic_suspected = @is_epidemic_suspected"),
			pgx.NamedArgs{"is_epidemic_suspected": *params.IsEpidemicSuspected})
	}
	if params.Verification != nil {
		caseFilter.AddCondition(buildVerificationCondition(actor, source, *params.Verification))
	}
	if params.PlantID != nil {
		caseFilter.AddCondition("c.plant_id = @plant_id", pgx.NamedArgs{"plant_id": *params.PlantID})
	}
	return caseFilter, nil
}

// buildVerificationCondition counts a pending case with those that need review, as reports do.
func buildVerificationCondition(actor auth.Actor, source listSource, verification api.Verification) (string, pgx.NamedArgs) {
	verifications := []string{string(verification)}
	if verification == api.VerificationReview {
		verifications = append(verifications, string(api.VerificationPending))
	}
	const condition = "verification = ANY(@verifications)"
	args := pgx.NamedArgs{"verifications": verifications}
	if anomaly.CanSeeFlags(actor) {
		return source.buildSummaryCondition(condition), args
	}
	// The summaries count flags.
	return "c.status = 'disposed' AND EXISTS (SELECT FROM decide_verification(c.id, false) WHERE " + condition + ")", args
}
