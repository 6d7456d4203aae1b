package cases

import (
	"regexp"
	"slices"
	"strings"

	"clearherd/server/internal/api"
	"clearherd/server/internal/plaintext"
	"clearherd/server/internal/problem"
)

// The rules for a new tag. src/domain/earTagInput.ts has the same ones.

// Two farms' shorter numbers often differ by one digit.
const minNearDuplicateLength = 8

var (
	// These two match text without separators.
	compactCaseCode = regexp.MustCompile(`^[0-9A-F]{12}[1-8][0-9A-F]{3}[89AB][0-9A-F]{15}$`)
	compactCaseNo   = regexp.MustCompile(`^\d{6}20[2-9]\d(0[1-9]|1[0-2])[0-3]\d{4,7}$`)
	separatedCaseNo = regexp.MustCompile(`^\d{6}\D+20\d\d(0[1-9]|1[0-2])[0-3]\d\D+\d{1,6}$`)

	// Each has the letters and the serial of a first and a last tag.
	separatedRange = regexp.MustCompile(`^([A-Z]*)(\d{3,})\s*(?:[\p{Pd}~至到]+|\.{2,}|TO)\s*([A-Z]*)(\d{3,})$`)
	compactRange   = regexp.MustCompile(`^([A-Z]+)(\d{3,})(?:[~至到]|\.{2,}|TO)?([A-Z]+)(\d{3,})$`)

	// One or two digits too few or too many, a national number with more after it, or two numbers run together.
	miscountedDigits = regexp.MustCompile(`^(\d{13,14}|\d{16,17}|[1237]\d{17,}|\d{28,})$`)
)

// parseNewEarTag returns the stored form of a tag, or the refusal of text that cannot be one animal's tag.
func parseNewEarTag(field, sentText string) (string, error) {
	text := strings.ToUpper(removeReaderFraming(sentText))
	compact := plaintext.Compact(text)
	if compactCaseCode.MatchString(compact) || compactCaseNo.MatchString(compact) || separatedCaseNo.MatchString(text) {
		return "", problem.New(api.ProblemCodeTagIsCaseCode, "%s is a case's code or number", field).WithField(field)
	}
	if isTagRange(separatedRange, text) || isTagRange(compactRange, compact) {
		return "", problem.New(api.ProblemCodeTagIsRange, "%s is a range of tags", field).WithField(field)
	}
	tagNo, err := normalizeEarTag(field, sentText)
	if digitCount := countMiscountedDigits(compact); digitCount > 0 && !isNationalTag(tagNo) {
		refusal := problem.New(api.ProblemCodeTagDigitCount, "%s has %d digits, and a national tag has %d", field, digitCount, nationalTagLength)
		refusal.DigitCount = digitCount
		return "", refusal.WithField(field)
	}
	return tagNo, err
}

// isTagRange leaves out a descending pair such as 2023-0045, which is a year and a serial.
func isTagRange(pattern *regexp.Regexp, text string) bool {
	parts := pattern.FindStringSubmatch(text)
	if parts == nil {
		return false
	}
	firstLetters, firstSerial, lastLetters, lastSerial := parts[1], parts[2], parts[3], parts[4]
	if lastLetters != "" {
		return firstLetters == lastLetters
	}
	return len(firstSerial) == len(lastSerial) && firstSerial < lastSerial
}

// countMiscountedDigits returns 0 if compact has no digits that are meant as a national number.
func countMiscountedDigits(compact string) int {
	digitCount := 0
	for _, run := range digitRun.FindAllString(compact, -1) {
		if len(run) == nationalTagLength || miscountedDigits.MatchString(run) {
			digitCount += len(run)
		}
	}
	return digitCount
}

// listNearDuplicates returns the numbers that tagNo could be, had a digit been added or dropped. A national number has
// none, because it is the right one of any such pair.
func listNearDuplicates(tagNo string) []string {
	if isNationalTag(tagNo) || len(tagNo) < minNearDuplicateLength {
		return nil
	}
	var tagNos []string
	for index := range len(tagNo) + 1 {
		for _, digit := range "0123456789" {
			tagNos = append(tagNos, tagNo[:index]+string(digit)+tagNo[index:])
		}
		if index < len(tagNo) && isDigitsOnly(tagNo[index:index+1]) {
			tagNos = append(tagNos, tagNo[:index]+tagNo[index+1:])
		}
	}
	return slices.DeleteFunc(tagNos, func(other string) bool { return len(other) < minNearDuplicateLength })
}
