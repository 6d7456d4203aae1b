package cases

import (
	"clearherd/server/internal/phone"
	"clearherd/server/internal/problem"
)

// normalizePhone returns the normal form of text, or a refusal that names field.
func normalizePhone(field, text string) (string, error) {
	number, isValid := phone.Normalize(text)
	if !isValid {
		return "", problem.NewInvalidField(field, "is not an 11-digit mobile number, a landline number or a hotline")
	}
	return number, nil
}

// normalizeOptionalPhone is normalizePhone for a field that an edit may leave out.
func normalizeOptionalPhone(field string, text *string) (*string, error) {
	if text == nil {
		return text, nil
	}
	number, err := normalizePhone(field, *text)
	return &number, err
}
