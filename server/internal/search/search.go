// Package search turns typed text into SQL conditions on names, phone numbers and villages.
// testdata/rule_examples.json holds it to the results of the app's search.
package search

import (
	"context"
	_ "embed"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/database"
	"clearherd/server/internal/phone"
	"clearherd/server/internal/plaintext"
)

const trigramLength = 3

//go:embed villages.sql
var villagesSQLFormat string

var (
	punctuationRemover = strings.NewReplacer("ü", "v", "'", "", "’", "", "·", "", "•", "", ".", "", "(", "", ")", "")
	likeEscaper        = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)
)

// NormalizeText returns the form in which names are compared. The SQL function compact_name does the same to stored ones.
func NormalizeText(text string) string {
	return punctuationRemover.Replace(strings.ToLower(plaintext.Compact(text)))
}

// NormalizeQuery is NormalizeText for text that can also be a phone number, or the start of one.
func NormalizeQuery(text string) string {
	if number, isPhone := phone.Normalize(text); isPhone {
		return strings.Replace(number, ",", "", 1)
	}
	return strings.TrimPrefix(NormalizeText(text), "+86")
}

// BuildTextCondition returns the condition that a table's search_text contains the normalized query.
func BuildTextCondition(query string) (string, pgx.NamedArgs) {
	args := pgx.NamedArgs{"pattern": "%" + likeEscaper.Replace(query) + "%"}
	if utf8.RuneCountInString(query) < trigramLength {
		return `search_text LIKE split_characters(@pattern)`, args
	}
	return `search_text LIKE @pattern`, args
}

// FindVillageIDs returns the villages of countyIDs that the normalized query names, by their own name or their township's.
func FindVillageIDs(ctx context.Context, db database.Querier, countyIDs []string, query string) ([]string, error) {
	textCondition, args := BuildTextCondition(query)
	args["county_ids"], args["query"], args["query_prefixes"] = countyIDs, query, listPrefixes(query)
	villageIDs, err := database.SelectValue[[]string](ctx, db, fmt.Sprintf(villagesSQLFormat, textCondition), database.PlanForArguments, args)
	if err != nil {
		return nil, fmt.Errorf("search villages: %w", err)
	}
	return villageIDs, nil
}

// listPrefixes returns the prefixes of text that are neither empty nor all of it.
func listPrefixes(text string) []string {
	prefixes := []string{}
	for byteIndex := range text {
		if byteIndex > 0 {
			prefixes = append(prefixes, text[:byteIndex])
		}
	}
	return prefixes
}
