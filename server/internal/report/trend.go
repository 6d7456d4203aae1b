package report

import (
	"time"

	"github.com/oapi-codegen/runtime/types"

	"clearherd/server/internal/api"
)

const (
	maxDailyTrendDayCount  = 31
	maxWeeklyTrendDayCount = 182
)

func countDays(firstDay, lastDay time.Time) int {
	return int(lastDay.Sub(firstDay).Hours()/24) + 1
}

// buildEmptyTrend divides a range of days into buckets. The first and the last bucket can be partial.
func buildEmptyTrend(firstDay, lastDay time.Time) (api.TrendBucket, []api.TrendRow) {
	bucket := chooseBucket(countDays(firstDay, lastDay))
	var rows []api.TrendRow
	for from := firstDay; !from.After(lastDay); from = getNextBucketStart(bucket, from) {
		to := getNextBucketStart(bucket, from).AddDate(0, 0, -1)
		if to.After(lastDay) {
			to = lastDay
		}
		rows = append(rows, api.TrendRow{From: types.Date{Time: from}, To: types.Date{Time: to}})
	}
	return bucket, rows
}

func chooseBucket(dayCount int) api.TrendBucket {
	switch {
	case dayCount <= maxDailyTrendDayCount:
		return api.TrendBucketDay
	case dayCount <= maxWeeklyTrendDayCount:
		return api.TrendBucketWeek
	default:
		return api.TrendBucketMonth
	}
}

func getNextBucketStart(bucket api.TrendBucket, day time.Time) time.Time {
	switch bucket {
	case api.TrendBucketDay:
		return day.AddDate(0, 0, 1)
	case api.TrendBucketWeek:
		daysSinceMonday := (int(day.Weekday()) + 6) % 7
		return day.AddDate(0, 0, 7-daysSinceMonday)
	default:
		return time.Date(day.Year(), day.Month()+1, 1, 0, 0, 0, 0, day.Location())
	}
}
