package cases

import (
	"regexp"

	"golang.org/x/text/unicode/norm"
)

var (
	separators = regexp.MustCompile(`[\s\p{Pd}\p{Cf}]`)
	digitRun   = regexp.MustCompile(`\d+`)
)

// compactText folds full-width characters and removes spaces, dashes and invisible characters.
func compactText(text string) string {
	return separators.ReplaceAllString(norm.NFKC.String(text), "")
}
