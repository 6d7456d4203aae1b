package write

import "time"

const maxSentTimeAge = 30 * 24 * time.Hour

// ResolveTime returns sentAt, or the receipt time if sentAt can only come from a wrong clock. Either is as PostgreSQL
// stores it. A caller stores sentAt too.
func (c Context) ResolveTime(sentAt time.Time) time.Time {
	resolved := sentAt
	if sentAt.After(c.Now) || c.Now.Sub(sentAt) > maxSentTimeAge {
		resolved = c.Now
	}
	return resolved.UTC().Truncate(time.Microsecond)
}

// ResolveOptionalTime is ResolveTime for a field that an edit may leave out.
func (c Context) ResolveOptionalTime(sentAt *time.Time) *time.Time {
	if sentAt == nil {
		return nil
	}
	return new(c.ResolveTime(*sentAt))
}
