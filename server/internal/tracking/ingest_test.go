package tracking

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/ruleexamples"
)

func TestFixTimesAreCorrectedAsInTheSharedExamples(t *testing.T) {
	t.Parallel()
	for _, example := range ruleexamples.Load(t).FixTimes {
		actual := correctWeekRollover(example.Sent, example.Now)

		assert.Equal(t, example.Expected, actual, example.Name)
	}
}
