// Package businessday defines the day on which a case is numbered and counted, wherever the server runs.
package businessday

import (
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/runtime/types"

	"clearherd/server/internal/database"
)

// Zone is the time zone of business days.
var Zone = time.FixedZone("UTC+8", 8*60*60)

// GetStart returns the first instant of the business day with the calendar date of date.
func GetStart(date time.Time) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, Zone)
}

// GetEnd returns the first instant after the business day with the calendar date of date.
func GetEnd(date time.Time) time.Time {
	return GetStart(date).AddDate(0, 0, 1)
}

// IsSameDay reports whether two instants are in one business day.
func IsSameDay(first, second time.Time) bool {
	return GetStart(first.In(Zone)).Equal(GetStart(second.In(Zone)))
}

// AddRange narrows filter to the rows whose timeColumn is between two inclusive business days. A nil day sets no limit.
func AddRange(filter *database.Filter, timeColumn string, firstDay, lastDay *types.Date) {
	if firstDay != nil {
		filter.AddCondition(timeColumn+" >= @from", pgx.NamedArgs{"from": GetStart(firstDay.Time)})
	}
	if lastDay != nil {
		filter.AddCondition(timeColumn+" < @to", pgx.NamedArgs{"to": GetEnd(lastDay.Time)})
	}
}
