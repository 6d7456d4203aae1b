package phone

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/ruleexamples"
)

func TestPhonesNormalizeAsInTheSharedExamples(t *testing.T) {
	t.Parallel()
	for _, example := range ruleexamples.Load(t).Phones {
		actual, isValid := Normalize(example.Text)

		if example.Expected == nil {
			assert.False(t, isValid, example.Text)
		} else {
			assert.Equal(t, *example.Expected, actual, example.Text)
		}
	}
}

func addSeeds(f *testing.F) {
	for _, example := range ruleexamples.Load(f).Phones {
		f.Add(example.Text)
	}
}

// The pattern is the constraint of the domain phone_number.
func FuzzAcceptedPhoneFitsItsColumn(f *testing.F) {
	addSeeds(f)
	f.Fuzz(func(t *testing.T, text string) {
		if actual, isValid := Normalize(text); isValid {
			assert.Regexp(t, `^[0-9]{3,12}(,[0-9]{1,6})?$`, actual)
		}
	})
}

// The app sends the normal form, which the server normalizes again.
func FuzzNormalPhoneStaysAsItIs(f *testing.F) {
	addSeeds(f)
	f.Fuzz(func(t *testing.T, text string) {
		if expected, isValid := Normalize(text); isValid {
			actual, _ := Normalize(expected)
			assert.Equal(t, expected, actual)
		}
	})
}
