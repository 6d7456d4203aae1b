package cases

import "time"

const maxSentTimeAge = 30 * 24 * time.Hour

// resolveTime returns sentAt, or the receipt time if sentAt can only come from a wrong clock. Either is as PostgreSQL stores it.
func (w Writer) resolveTime(sentAt time.Time) time.Time {
	resolved := sentAt
	if sentAt.After(w.Now) || w.Now.Sub(sentAt) > maxSentTimeAge {
		resolved = w.Now
	}
	return resolved.UTC().Truncate(time.Microsecond)
}

// resolveOptionalTime is resolveTime for a field that an edit may leave out.
func (w Writer) resolveOptionalTime(sentAt *time.Time) *time.Time {
	if sentAt == nil {
		return nil
	}
	return new(w.resolveTime(*sentAt))
}
