package verification

import (
	"strings"
	"unicode"

	"github.com/hbollon/go-edlib"
	"github.com/mozillazg/go-pinyin"
	"golang.org/x/text/unicode/norm"
)

const (
	// A name of this many letters may have two typing errors, and a shorter one may have one.
	minLongNameLength = 10
	// With one character changed, a shorter Chinese name keeps only the family name.
	minCorrectableCharacterCount = 3
)

// isSpellingOfName reports whether two texts can be one person's name: they sound alike, as a name taken over the phone
// does, or they differ by a typing error.
func isSpellingOfName(first, second string) bool {
	firstLetters, secondLetters := compactName(first), compactName(second)
	hasSameFamilyName := min(len(firstLetters), len(secondLetters)) >= minCorrectableCharacterCount && firstLetters[0] == secondLetters[0]
	if hasSameFamilyName && edlib.OSADamerauLevenshteinDistance(string(firstLetters), string(secondLetters)) <= 1 {
		return true
	}
	firstSound, secondSound := toPinyin(firstLetters), toPinyin(secondLetters)
	maxErrorCount := 1
	if min(len(firstSound), len(secondSound)) >= minLongNameLength {
		maxErrorCount = 2
	}
	return edlib.OSADamerauLevenshteinDistance(firstSound, secondSound) <= maxErrorCount
}

// compactName keeps the letters and digits, in lower case and without accents.
func compactName(name string) []rune {
	return []rune(strings.Map(func(r rune) rune {
		if unicode.IsLetter(r) || unicode.IsDigit(r) {
			return unicode.ToLower(r)
		}
		return -1
	}, norm.NFKD.String(name)))
}

func toPinyin(letters []rune) string {
	options := pinyin.NewArgs()
	options.Fallback = func(r rune, _ pinyin.Args) []string { return []string{string(r)} }
	return strings.Join(pinyin.LazyPinyin(string(letters), options), "")
}
