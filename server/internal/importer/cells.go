package importer

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"clearherd/server/internal/phone"
	"clearherd/server/internal/plaintext"
)

// The API's limit for a name.
const maxNameLength = 60

var (
	// A heading can carry a unit or a remark in brackets, and a mark for a required column.
	labelDecoration = regexp.MustCompile(`\(.*\)|[*_:.]`)
	idPattern       = regexp.MustCompile(`^[A-Za-z0-9_.:-]{1,64}$`)
	// A spreadsheet shows a long number as 4.21182E+11, and writes that text to a CSV file.
	roundedNumber = regexp.MustCompile(`(?i)^\d(\.\d{1,6})?e\+\d+$`)
	// Some programs store a whole number as 4.21182100201E11 or as 421182.0.
	storedFloat = regexp.MustCompile(`(?i)^\d+(\.0+|\.\d+e\+?\d+)$`)
)

// cleanText removes the invisible characters of a cell, and collapses its white space.
func cleanText(text string) string {
	visible := strings.Map(func(r rune) rune {
		if !unicode.IsSpace(r) && unicode.In(r, unicode.Cc, unicode.Cf) {
			return -1
		}
		return r
	}, text)
	return strings.Join(strings.Fields(visible), " ")
}

func normalizeLabel(text string) string {
	return labelDecoration.ReplaceAllString(strings.ToLower(plaintext.Compact(text)), "")
}

func parseName(_ tables, text string) (string, error) {
	if length := utf8.RuneCountInString(text); length > maxNameLength {
		return "", fmt.Errorf("has %d characters, and the limit is %d", length, maxNameLength)
	}
	return text, nil
}

func parseID(_ tables, text string) (string, error) {
	if !idPattern.MatchString(text) {
		return "", fmt.Errorf("%q is not 1 to 64 letters, digits and _ . : -; leave it blank for a new record", text)
	}
	return text, nil
}

// restoreDigits returns the text of an identifier that a spreadsheet may have taken for a number.
func restoreDigits(text string) (string, error) {
	text = strings.TrimPrefix(norm.NFKC.String(text), "'")
	if roundedNumber.MatchString(text) {
		return "", fmt.Errorf("%s has lost digits, because a spreadsheet rounded it; format the column as text and enter it again", text)
	}
	if !storedFloat.MatchString(text) {
		return text, nil
	}
	number, err := strconv.ParseFloat(text, 64)
	// A spreadsheet keeps 15 significant digits.
	if err != nil || number >= 1e15 {
		return "", fmt.Errorf("%s has more digits than a spreadsheet keeps; format the column as text and enter it again", text)
	}
	return strconv.FormatFloat(number, 'f', -1, 64), nil
}

func parsePhone(_ tables, text string) (string, error) {
	digits, err := restoreDigits(text)
	if err != nil {
		return "", err
	}
	number, isValid := phone.Normalize(digits)
	// A cell that holds a number drops the 0 of an area code.
	if !isValid && phone.GetLocalNumber("0"+digits) != "" {
		return "0" + digits, nil
	}
	if !isValid {
		return "", fmt.Errorf("%q is not a mobile number of 11 digits, or a landline with its area code", text)
	}
	return number, nil
}

// newDecimalParser returns a parser of a number from minimum to maximum, which it rounds to decimalCount decimals.
func newDecimalParser(minimum, maximum float64, decimalCount int) func(tables, string) (string, error) {
	return func(_ tables, text string) (string, error) {
		number, err := strconv.ParseFloat(strings.TrimRight(norm.NFKC.String(text), "° "), 64)
		if isInRange := number >= minimum && number <= maximum; err != nil || !isInRange {
			return "", fmt.Errorf("%q is not a decimal number from %.0f to %.0f", text, minimum, maximum)
		}
		rounded, err := strconv.ParseFloat(strconv.FormatFloat(number, 'f', decimalCount, 64), 64)
		return strconv.FormatFloat(rounded, 'f', -1, 64), err
	}
}

func newLatitudeColumn(isRequired bool) column {
	return column{key: "lat", label: label{"Latitude", "纬度"}, aliases: []string{"lat"}, isRequired: isRequired, parse: newDecimalParser(-90, 90, 7)}
}

func newLongitudeColumn(isRequired bool) column {
	return column{key: "lng", label: label{"Longitude", "经度"}, aliases: []string{"lng", "lon"}, isRequired: isRequired, parse: newDecimalParser(-180, 180, 7)}
}

// storedListSeparator joins the items of a list in its stored form.
const storedListSeparator = "; "

// parseList parses the items of a cell, between any of separators. It keeps their order and drops repeats.
func parseList(t tables, text, separators string, parseItem func(tables, string) (string, error)) (string, error) {
	var items []string
	for itemText := range strings.FieldsFuncSeq(text, func(r rune) bool { return strings.ContainsRune(separators, r) }) {
		item, err := parseItem(t, strings.TrimSpace(itemText))
		if err != nil {
			return "", err
		}
		if !slices.Contains(items, item) {
			items = append(items, item)
		}
	}
	return strings.Join(items, storedListSeparator), nil
}

func splitList(value string) []string {
	return strings.FieldsFunc(value, func(r rune) bool { return strings.ContainsRune(storedListSeparator, r) })
}
