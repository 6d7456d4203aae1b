package cases

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/unicode/norm"

	"clearherd/server/internal/plaintext"
	"clearherd/server/internal/problem"
)

const nationalTagLength = 15

var (
	digitRun = regexp.MustCompile(`\d+`)
	plainTag = regexp.MustCompile(`^[A-Z0-9]{4,32}$`)
	// A keyboard-mode reader can frame its text in control characters, and start it with an AIM identifier such as "]C1".
	readerFraming = regexp.MustCompile(`^[\x01-\x20]*(\][A-Za-z][0-9A-Za-z])?|[\x01-\x20]+$`)
)

// normalizeEarTag returns the stored form of a typed or scanned tag. It also accepts what parseNewEarTag refuses, so that
// every stored number can be searched and re-scanned.
func normalizeEarTag(field, sentText string) (string, error) {
	text := removeReaderFraming(sentText)
	compact := strings.ToUpper(plaintext.Compact(text))
	// A scanned URL or label wraps the national number in other text. Its digit runs are read first as
	// written, then without separators, because a separator can either end the number or group its digits.
	for _, candidate := range []string{text, compact} {
		if tagNo, ok := findNationalTag(candidate); ok && !isDigitsOnly(compact) {
			return tagNo, nil
		}
	}
	if !plainTag.MatchString(compact) {
		return "", problem.NewInvalidField(field, "is not 4 to 32 letters and digits")
	}
	return compact, nil
}

// normalizeEarTags returns the distinct tag numbers of texts, sorted.
func normalizeEarTags(field string, texts []string) ([]string, error) {
	tagNos := make([]string, len(texts))
	for index, text := range texts {
		tagNo, err := normalizeEarTag(fmt.Sprintf("%s.%d", field, index), text)
		if err != nil {
			return nil, err
		}
		tagNos[index] = tagNo
	}
	slices.Sort(tagNos)
	return slices.Compact(tagNos), nil
}

func removeReaderFraming(text string) string {
	return readerFraming.ReplaceAllString(norm.NFKC.String(text), "")
}

func isNationalTag(tagNo string) bool {
	return len(tagNo) == nationalTagLength && isDigitsOnly(tagNo)
}

func findNationalTag(text string) (tagNo string, isOnlyRun bool) {
	runCount := 0
	for _, run := range digitRun.FindAllString(text, -1) {
		if len(run) == nationalTagLength {
			tagNo = run
			runCount++
		}
	}
	return tagNo, runCount == 1
}

func isDigitsOnly(text string) bool {
	return digitRun.FindString(text) == text
}
