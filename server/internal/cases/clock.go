package cases

import "time"

const maxSentTimeAge = 30 * 24 * time.Hour

// businessZone defines the day on which a case is numbered and counted, wherever the server runs.
var businessZone = time.FixedZone("UTC+8", 8*60*60)

func formatBusinessDate(instant time.Time) string {
	return instant.In(businessZone).Format("20060102")
}

// getBusinessDayStart returns the first instant of the business day with the calendar date of date.
func getBusinessDayStart(date time.Time) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, businessZone)
}

// resolveTime returns sentAt, or the receipt time if sentAt can only come from a wrong clock.
func (w Writer) resolveTime(sentAt time.Time) time.Time {
	if sentAt.After(w.Now) || w.Now.Sub(sentAt) > maxSentTimeAge {
		return w.Now
	}
	return sentAt
}

// resolveOptionalTime is resolveTime for a field that an edit may leave out.
func (w Writer) resolveOptionalTime(sentAt *time.Time) *time.Time {
	if sentAt == nil {
		return nil
	}
	return new(w.resolveTime(*sentAt))
}
