package database

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func FuzzCursorNeverEntersTheSQL(f *testing.F) {
	f.Add("2027-01-10T02:00:00.123456Z_0b0e7d3c-5a51-4c0e-8f0a-3a1f6c1d2e4f")
	f.Add("2027-01-10T02:00:00Z_'; --")

	f.Fuzz(func(t *testing.T, cursor string) {
		filter := NewFilter()
		expected := "true AND (c.created_at, c.id) < (@cursor_time, @cursor_id)"
		if filter.AddCursor("c", cursor) != nil {
			expected = "true"
		}

		assert.Equal(t, expected, filter.BuildSQL())
	})
}
