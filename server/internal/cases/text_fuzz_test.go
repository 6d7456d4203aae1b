package cases

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
)

func addTextSeeds(f *testing.F) {
	for _, text := range []string{
		"", "\x00", "\xff", "+86 138-0000-0000", "(0713) 622 1234", "008671362212345", "１４２１１８２０００１２３４５",
		"https://tags.example/?n=142118200012345", "ab-12", "]C1142118200012345", "B0001-B0040", "421182 20270110 3", "Shi'an 桂芳", "100%_\\",
	} {
		f.Add(text)
	}
}

// The patterns below are the constraints of the columns that store the values.

func FuzzAcceptedPhoneFitsItsColumn(f *testing.F) {
	addTextSeeds(f)
	f.Fuzz(func(t *testing.T, text string) {
		if actual, err := normalizePhone("phone", text); err == nil {
			assert.Regexp(t, `^[0-9]{7,12}$`, actual)
		}
	})
}

func FuzzAcceptedEarTagFitsItsColumn(f *testing.F) {
	addTextSeeds(f)
	f.Fuzz(func(t *testing.T, text string) {
		if actual, err := normalizeEarTag("tagNo", text); err == nil {
			assert.Regexp(t, `^[A-Z0-9]{4,32}$`, actual)
		}
	})
}

// The app sends the normal form, which the server normalizes again.
func FuzzNormalEarTagStaysAsItIs(f *testing.F) {
	addTextSeeds(f)
	f.Fuzz(func(t *testing.T, text string) {
		if expected, err := normalizeEarTag("tagNo", text); err == nil {
			actual, _ := normalizeEarTag("tagNo", expected)
			assert.Equal(t, expected, actual)
		}
	})
}

func FuzzCaseNumberBecomesDigits(f *testing.F) {
	addTextSeeds(f)
	f.Fuzz(func(t *testing.T, text string) {
		assert.Regexp(t, `^[0-9]*$`, getCaseNoDigits(text))
	})
}

// PostgreSQL refuses an argument that is not UTF-8.
func FuzzSearchTextBecomesUTF8(f *testing.F) {
	addTextSeeds(f)
	f.Fuzz(func(t *testing.T, text string) {
		assert.True(t, utf8.ValidString(normalizeSearchText(text)))
	})
}
