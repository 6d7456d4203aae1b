package cases

import (
	"context"
	"regexp"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/auth"
	"clearherd/server/internal/database"
	"clearherd/server/internal/phone"
	"clearherd/server/internal/search"
)

// The first line of a summary's search_text is the reporter's phone.
const phoneCondition = `split_part(search_text, E'\n', 1) = @phone`

// A county code, a date and a sequence number.
var wholeCaseNoDigits = regexp.MustCompile(`^\d{6}20\d{6}\d{3,}$`)

// buildSearchCondition returns the condition on case_summaries for a phone, case number, reporter, village or township.
func buildSearchCondition(ctx context.Context, db database.Querier, actor auth.Actor, searchText string) (string, pgx.NamedArgs, error) {
	query := search.NormalizeQuery(searchText)
	// Any three digits occur in thousands of cases, so a whole number has an index of its own.
	switch {
	case phone.IsMobile(query):
		return phoneCondition, pgx.NamedArgs{"phone": query}, nil
	case wholeCaseNoDigits.MatchString(query):
		return `case_id IN (SELECT id FROM cases WHERE replace(case_no, '-', '') = @digits)`, pgx.NamedArgs{"digits": query}, nil
	}

	condition, args := search.BuildTextCondition(query)
	// A case can have a landline without its area code.
	if localNumber := phone.GetLocalNumber(query); localNumber != "" {
		args["phone"] = localNumber
		return "(" + condition + " OR " + phoneCondition + ")", args, nil
	}
	// With a subquery in place of these ids, PostgreSQL could use no index for either side of the OR.
	villageIDs, err := search.FindVillageIDs(ctx, db, actor.CountyIDs, query)
	args["village_ids"] = villageIDs
	return "(" + condition + " OR region_id = ANY(@village_ids::text[]))", args, err
}
