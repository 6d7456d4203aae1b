package cases

import (
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"

	"clearherd/server/internal/problem"
)

var (
	separators       = regexp.MustCompile(`[\s\p{Pd}\p{Cf}]`)
	phonePunctuation = regexp.MustCompile(`[().]`)
	chinaPrefix      = regexp.MustCompile(`^(\+86|0086)0?|^86(1[3-9]\d{9})$`)
	mobileNumber     = regexp.MustCompile(`^1[3-9]\d{9}$`)
	landlineNumber   = regexp.MustCompile(`^(0[1-9]\d{1,2})?[2-9]\d{6,7}$`)
	digitRun         = regexp.MustCompile(`\d+`)
	plainTag         = regexp.MustCompile(`^[A-Z0-9]{4,32}$`)
)

const nationalTagLength = 15

// compactText folds full-width characters and removes spaces, dashes and invisible characters.
func compactText(text string) string {
	return separators.ReplaceAllString(norm.NFKC.String(text), "")
}

// normalizeSearchText returns the form in which phone numbers, case numbers and names are compared.
func normalizeSearchText(text string) string {
	if digits, err := normalizePhone("searchText", text); err == nil {
		return digits
	}
	return strings.ReplaceAll(strings.ToLower(compactText(text)), "'", "")
}

// normalizePhone returns the digits of a mobile or landline number as it is dialled within China.
func normalizePhone(field, text string) (string, error) {
	compact := phonePunctuation.ReplaceAllString(compactText(text), "")
	digits := chinaPrefix.ReplaceAllString(compact, "$2")
	if mobileNumber.MatchString(digits) {
		return digits, nil
	}
	if digits != compact {
		// The international form leaves out the 0 of the area code.
		digits = "0" + digits
	}
	if !landlineNumber.MatchString(digits) {
		return "", problem.NewInvalidField(field, "is not an 11-digit mobile number or a landline number")
	}
	return digits, nil
}

// normalizeOptionalPhone is normalizePhone for a field that an edit may leave out.
func normalizeOptionalPhone(field string, text *string) (*string, error) {
	if text == nil {
		return text, nil
	}
	digits, err := normalizePhone(field, *text)
	return &digits, err
}

// normalizeEarTag returns the stored form of a typed or scanned tag.
func normalizeEarTag(field, text string) (string, error) {
	compact := strings.ToUpper(compactText(text))
	// A scanned URL or label wraps the national number in other text. Its digit runs are read first as
	// written, then without separators, because a separator can either end the number or group its digits.
	for _, candidate := range []string{norm.NFKC.String(text), compact} {
		if tagNo, ok := findNationalTag(candidate); ok && !isDigitsOnly(compact) {
			return tagNo, nil
		}
	}
	if !plainTag.MatchString(compact) {
		return "", problem.NewInvalidField(field, "is not 4 to 32 letters and digits")
	}
	return compact, nil
}

// getCaseNoDigits returns a typed case number without its separators. Its last part may lack the leading zeros.
func getCaseNoDigits(text string) string {
	const partCount, minSequenceLength = 3, 3
	parts := digitRun.FindAllString(norm.NFKC.String(text), -1)
	if len(parts) == partCount {
		parts[2] = strings.Repeat("0", max(0, minSequenceLength-len(parts[2]))) + parts[2]
	}
	return strings.Join(parts, "")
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
