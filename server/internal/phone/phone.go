// Package phone reads Chinese phone numbers. A number's normal form is its digits as they are dialled within China, and
// then any extension after a comma, at which a dialler pauses.
package phone

import (
	"regexp"
	"strings"

	"clearherd/server/internal/plaintext"
)

const areaCodePattern = `0(?:10|2\d|[3-9]\d\d)`

var (
	punctuation  = regexp.MustCompile(`[ ().]`)
	chinaPrefix  = regexp.MustCompile(`^(\+86|0086)0?|^86(1[3-9]\d{9})$`)
	mobileNumber = regexp.MustCompile(`^1[3-9]\d{9}$`)
	// The emergency numbers, the government's and the insurers' hotlines, and the 400 and 800 numbers.
	hotlineNumber = regexp.MustCompile(`^(` + areaCodePattern + `)?(11[09]|12[02]|(12|9[56])\d{3})$|^[48]00\d{7}$`)
	// The area code is optional, because earlier releases stored and queued numbers without one.
	landlineNumber = regexp.MustCompile(`^(0[1-9]\d{1,2})?[2-9]\d{6,7}$`)
	// Only after a number of exactly these lengths is a further group of digits an extension.
	switchboardNumber = regexp.MustCompile(`^(0(10|2\d)[2-9]\d{7}|(0[3-9]\d\d)?[2-9]\d{6,7})$`)
	lastDigitGroup    = regexp.MustCompile(`(?i)^(.+?)(?:[ (,;:=#]|转|分机号?|ext\.?|x)+(\d{1,6})[) ]*$`)
	areaCodeAndLocal  = regexp.MustCompile(`^` + areaCodePattern + `([2-9]\d{6,7})$`)
)

// Normalize returns the normal form of a mobile, landline or hotline number in any ordinary spelling.
func Normalize(text string) (number string, isValid bool) {
	folded := plaintext.Fold(text)
	digits := getDomesticDigits(folded)
	if IsMobile(digits) || hotlineNumber.MatchString(digits) {
		return digits, true
	}
	if groups := lastDigitGroup.FindStringSubmatch(folded); groups != nil {
		if mainNumber := getDomesticDigits(groups[1]); switchboardNumber.MatchString(mainNumber) {
			return mainNumber + "," + groups[2], true
		}
	}
	if landlineNumber.MatchString(digits) {
		return digits, true
	}
	return "", false
}

// IsMobile reports whether number, in its normal form, is a mobile phone's.
func IsMobile(number string) bool {
	return mobileNumber.MatchString(number)
}

// IsHotline reports whether number, in its normal form, is a hotline's.
func IsHotline(number string) bool {
	return hotlineNumber.MatchString(number)
}

// GetLocalNumber returns a landline number without its area code, or "" if number is no landline with one.
func GetLocalNumber(number string) string {
	if groups := areaCodeAndLocal.FindStringSubmatch(number); groups != nil {
		return groups[1]
	}
	return ""
}

// IsSameLine reports whether two numbers in their normal form differ at most in an extension or a missing area code.
func IsSameLine(first, second string) bool {
	firstMain, _, _ := strings.Cut(first, ",")
	secondMain, _, _ := strings.Cut(second, ",")
	return firstMain == secondMain || GetLocalNumber(firstMain) == secondMain || GetLocalNumber(secondMain) == firstMain
}

func getDomesticDigits(foldedText string) string {
	compact := punctuation.ReplaceAllString(foldedText, "")
	digits := chinaPrefix.ReplaceAllString(compact, "$2")
	if digits == compact || IsMobile(digits) {
		return digits
	}
	// The international form leaves out the 0 of the area code.
	return "0" + digits
}
