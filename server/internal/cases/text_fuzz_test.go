package cases

import (
	"testing"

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

// The pattern is the constraint of the column that stores the value.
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
