package search

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
)

// PostgreSQL refuses an argument that is not UTF-8.
func FuzzQueryAndItsPrefixesAreUTF8(f *testing.F) {
	for _, text := range []string{"", "\xff", "+86 138-0000-0000", "Shi'an 桂芳", "100%_\\"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		query := NormalizeQuery(text)
		for _, actual := range append(listPrefixes(query), query) {
			assert.True(t, utf8.ValidString(actual))
		}
	})
}
