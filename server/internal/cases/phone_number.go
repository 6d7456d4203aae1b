package cases

import (
	"regexp"

	"clearherd/server/internal/problem"
)

var (
	phonePunctuation = regexp.MustCompile(`[().]`)
	chinaPrefix      = regexp.MustCompile(`^(\+86|0086)0?|^86(1[3-9]\d{9})$`)
	mobileNumber     = regexp.MustCompile(`^1[3-9]\d{9}$`)
	landlineNumber   = regexp.MustCompile(`^(0[1-9]\d{1,2})?[2-9]\d{6,7}$`)
)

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
