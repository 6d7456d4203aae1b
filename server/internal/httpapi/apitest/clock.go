package apitest

import (
	"sync"
	"time"
)

// StartTime is where every Clock starts: 10:00 on the business day 10 January 2027.
var StartTime = time.Date(2027, time.January, 10, 2, 0, 0, 0, time.UTC)

// Clock is the server's clock. It moves only when the test moves it.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// Now returns the current time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
}
