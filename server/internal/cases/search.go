package cases

import (
	"context"
	"fmt"
	"regexp"
	"strings"
	"unicode/utf8"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/auth"
	"clearherd/server/internal/database"
)

const trigramLength = 3

var (
	// A county code, a date and a sequence number.
	wholeCaseNoDigits = regexp.MustCompile(`^\d{6}20\d{6}\d{3,}$`)
	likeEscaper       = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)
)

// buildSearchCondition returns the condition on case_summaries for a part of a phone, case number, reporter or village.
func buildSearchCondition(ctx context.Context, db database.Querier, actor auth.Actor, searchText string) (string, pgx.NamedArgs, error) {
	text := normalizeSearchText(searchText)
	// Any three digits occur in thousands of cases, so a whole number has an index of its own.
	switch {
	case mobileNumber.MatchString(text):
		return `split_part(search_text, E'\n', 1) = @phone`, pgx.NamedArgs{"phone": text}, nil
	case wholeCaseNoDigits.MatchString(text):
		return `case_id IN (SELECT id FROM cases WHERE replace(case_no, '-', '') = @digits)`, pgx.NamedArgs{"digits": text}, nil
	}

	textCondition := `search_text LIKE @pattern`
	if utf8.RuneCountInString(text) < trigramLength {
		textCondition = `search_text LIKE split_characters(@pattern)`
	}
	args := pgx.NamedArgs{"pattern": "%" + likeEscaper.Replace(text) + "%", "county_ids": actor.CountyIDs}
	// With a subquery in place of these ids, PostgreSQL could use no index for either side of the OR.
	villageIDs, err := database.SelectValue[[]string](ctx, db,
		`SELECT ARRAY(SELECT id::text FROM regions WHERE county_id = ANY(@county_ids::text[]) AND `+textCondition+`)`,
		database.PlanForArguments, args)
	if err != nil {
		return "", nil, fmt.Errorf("search villages: %w", err)
	}
	args["village_ids"] = villageIDs
	return "(" + textCondition + " OR region_id = ANY(@village_ids::text[]))", args, nil
}

// normalizeSearchText returns the form in which phone numbers, case numbers and names are compared.
func normalizeSearchText(text string) string {
	if digits, err := normalizePhone("searchText", text); err == nil {
		return digits
	}
	return strings.ReplaceAll(strings.ToLower(compactText(text)), "'", "")
}
