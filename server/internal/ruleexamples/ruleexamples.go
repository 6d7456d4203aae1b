// Package ruleexamples loads the table of examples that holds the server and the app to the same rules.
package ruleexamples

import (
	"bytes"
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
)

// Text is an example of normalization. Expected is nil if the text is refused.
type Text struct {
	Text     string
	Expected *string
}

// Examples is the content of testdata/rule_examples.json.
type Examples struct {
	EarTags    []Text
	NewEarTags []struct {
		Text, Expected string
		Refusal        api.ProblemCode
		DigitCount     int
	}
	NearDuplicateTags []struct {
		TagNo, HeldTagNo string
		Expected         bool
	}
	CaseNumbers []struct{ Text, Expected string }
	Phones      []Text
	RegionNames []struct{ Name, Expected string }
	CaseSearch  struct {
		// Regions are in the county of the cases, parents first.
		Regions []api.Region
		Cases   []struct{ CaseNo, RegionID, ReporterName, ReporterPhone string }
		// Expected holds the reporters' names, in the order of Cases.
		Searches []struct {
			Text     string
			Expected []string
		}
	}
	AllowedTransitions map[api.CaseStatus][]api.CaseStatus
	Arrivals           []struct {
		Name              string
		Pin, Position     [2]float64
		ExpectedDistanceM int
		IsReasonRequired  bool
	}
	WeightGaps []struct {
		InspectedKg, ReceivedKg float64
		Expected                bool
	}
	WeightsPerHead []struct {
		Species  api.Species
		Head     int
		WeightKg float64
		Expected bool
	}
	BusinessDates []struct {
		Instant  time.Time
		Expected string
	}
	FixTimes []struct {
		Name                string
		Sent, Now, Expected time.Time
	}
	CollectRequirements []struct {
		Name     string
		Case     api.Case
		Expected []api.CollectRequirement
	}
}

// Load reads the examples for a test of a package directly under internal. A table that Examples lacks fails the test.
func Load(t testing.TB) Examples {
	t.Helper()
	content, err := os.ReadFile("../../../testdata/rule_examples.json")
	require.NoError(t, err)
	decoder := json.NewDecoder(bytes.NewReader(content))
	decoder.DisallowUnknownFields()
	var examples Examples
	require.NoError(t, decoder.Decode(&examples))
	return examples
}
