package verification

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/ruleexamples"
)

func TestWeightGapsAreThoseOfTheSharedExamples(t *testing.T) {
	t.Parallel()
	for _, example := range ruleexamples.Load(t).WeightGaps {
		actual := hasWeightGap(example.InspectedKg, example.ReceivedKg)

		assert.Equal(t, example.Expected, actual, "%v kg inspected, %v kg received", example.InspectedKg, example.ReceivedKg)
	}
}

func TestWeightsPerHeadAreJudgedAsInTheSharedExamples(t *testing.T) {
	t.Parallel()
	for _, example := range ruleexamples.Load(t).WeightsPerHead {
		actual := isWeightPlausible(example.Species, example.Head, example.WeightKg)

		assert.Equal(t, example.Expected, actual, "%d head of %s, %v kg", example.Head, example.Species, example.WeightKg)
	}
}
