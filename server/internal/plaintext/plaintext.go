// Package plaintext removes what typing and pasting add to a number or a name.
package plaintext

import (
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"
)

var (
	invisibleCharacters = regexp.MustCompile(`[\p{Cf}\x{034F}\x{FE00}-\x{FE0F}]`)
	separators          = regexp.MustCompile(`[\s\v\p{Z}\p{Pd}\x{2212}]`)
)

// Fold folds full-width characters, removes invisible ones, and turns each dash and space into a plain space.
func Fold(text string) string {
	return separators.ReplaceAllString(invisibleCharacters.ReplaceAllString(norm.NFKC.String(text), ""), " ")
}

// Compact is Fold without the spaces.
func Compact(text string) string {
	return strings.ReplaceAll(Fold(text), " ", "")
}
