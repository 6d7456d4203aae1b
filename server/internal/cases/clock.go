package cases

import (
	"time"

	"clearherd/server/internal/businessday"
)

const maxSentTimeAge = 30 * 24 * time.Hour

func formatBusinessDate(instant time.Time) string {
	return instant.In(businessday.Zone).Format("20060102")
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
