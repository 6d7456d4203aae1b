package cases

import (
	"errors"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/problem"
	"clearherd/server/internal/ruleexamples"
)

func assertNormalization(t *testing.T, examples []ruleexamples.Text, normalize func(field, text string) (string, error)) {
	t.Helper()
	require.NotEmpty(t, examples)
	for _, example := range examples {
		actual, err := normalize("field", example.Text)

		if example.Expected == nil {
			assert.Error(t, err, example.Text)
		} else {
			assert.Equal(t, *example.Expected, actual, example.Text)
		}
	}
}

func TestEarTagsNormalizeAsInTheSharedExamples(t *testing.T) {
	t.Parallel()
	assertNormalization(t, ruleexamples.Load(t).EarTags, normalizeEarTag)
}

func TestNewEarTagsAreJudgedAsInTheSharedExamples(t *testing.T) {
	t.Parallel()
	for _, expected := range ruleexamples.Load(t).NewEarTags {
		tagNo, err := parseNewEarTag("tagNo", expected.Text)

		actual := expected
		actual.Expected, actual.Refusal, actual.DigitCount = tagNo, "", 0
		if refusal, isRefused := errors.AsType[*problem.Error](err); isRefused {
			actual.Refusal, actual.DigitCount = refusal.Code, refusal.DigitCount
		}
		assert.Equal(t, expected, actual)
	}
}

func TestNearDuplicateTagsAreThoseOfTheSharedExamples(t *testing.T) {
	t.Parallel()
	for _, example := range ruleexamples.Load(t).NearDuplicateTags {
		actual := slices.Contains(listNearDuplicates(example.TagNo), example.HeldTagNo)

		assert.Equal(t, example.Expected, actual, "%s beside %s", example.TagNo, example.HeldTagNo)
	}
}

func TestCaseNumbersHaveTheDigitsOfTheSharedExamples(t *testing.T) {
	t.Parallel()
	for _, example := range ruleexamples.Load(t).CaseNumbers {
		assert.Equal(t, example.Expected, getCaseNoDigits(example.Text), example.Text)
	}
}

func TestTransitionsAreThoseOfTheSharedExamples(t *testing.T) {
	t.Parallel()
	allowedByStatus := ruleexamples.Load(t).AllowedTransitions
	for fromStatus, allowed := range allowedByStatus {
		for toStatus := range allowedByStatus {
			assert.Equal(t, slices.Contains(allowed, toStatus), canTransition(fromStatus, toStatus), "%s to %s", fromStatus, toStatus)
		}
	}
}

func TestArrivalsAreJudgedAsInTheSharedExamples(t *testing.T) {
	t.Parallel()
	for _, example := range ruleexamples.Load(t).Arrivals {
		actual := measureDistanceM(example.Position[0], example.Position[1], example.Pin[0], example.Pin[1])

		assert.Equal(t, example.ExpectedDistanceM, actual, example.Name)
		assert.Equal(t, example.IsReasonRequired, isArrivalReasonRequired(&actual), example.Name)
	}
}

func TestBusinessDatesAreThoseOfTheSharedExamples(t *testing.T) {
	t.Parallel()
	for _, example := range ruleexamples.Load(t).BusinessDates {
		assert.Equal(t, example.Expected, formatBusinessDate(example.Instant))
	}
}

func TestCollectRequirementsAreThoseOfTheSharedExamples(t *testing.T) {
	t.Parallel()
	for _, example := range ruleexamples.Load(t).CollectRequirements {
		assert.Equal(t, example.Expected, listMissingRequirements(example.Case), example.Name)
	}
}
