// Package sparetag reads the ranges of spare tags that collectors were issued, and spells out a run of them.
package sparetag

import (
	"context"
	"fmt"
	"regexp"
	"strconv"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
)

// MaxRunLength is the most tags of one run. src/domain/tagRuns.ts has the same rules.
const MaxRunLength = 1000

// A longer serial is a national number, or a miscounted one.
var serialTag = regexp.MustCompile(`^([A-Z0-9]*[A-Z])?(\d{1,12})$`)

// ListRanges returns the active ranges of the actor, if that is a collector, and otherwise of the collectors in their scope.
func ListRanges(ctx context.Context, db database.Querier, actor auth.Actor) ([]api.SpareTagRange, error) {
	return database.SelectRows[api.SpareTagRange](ctx, db, `
		SELECT first_tag_no, last_tag_no, collector_id FROM spare_tag_ranges r JOIN users u ON u.id = collector_id
		WHERE r.active AND u.region_id = ANY($1::text[]) AND (u.id = $2 OR NOT $3) ORDER BY first_tag_no`,
		actor.CountyIDs, actor.UserID, actor.Role == api.RoleCollector)
}

// ListRun returns every number from firstTagNo to lastTagNo, which are in their stored form.
func ListRun(firstTagNo, lastTagNo string) ([]string, error) {
	first, last := serialTag.FindStringSubmatch(firstTagNo), serialTag.FindStringSubmatch(lastTagNo)
	if first == nil {
		return nil, problem.NewInvalidField("firstTagNo", "does not end in a serial of 1 to 12 digits")
	}
	if last == nil || last[1] != first[1] || len(lastTagNo) != len(firstTagNo) {
		return nil, problem.NewInvalidField("lastTagNo", "does not have the prefix and length of firstTagNo")
	}
	// The pattern admits only digits that fit.
	firstSerial, _ := strconv.Atoi(first[2])
	lastSerial, _ := strconv.Atoi(last[2])
	if lastSerial < firstSerial || lastSerial-firstSerial >= MaxRunLength {
		return nil, problem.NewInvalidField("lastTagNo", "must end a run of 1 to %d tags", MaxRunLength)
	}
	var tagNos []string
	for serial := firstSerial; serial <= lastSerial; serial++ {
		tagNos = append(tagNos, fmt.Sprintf("%s%0*d", first[1], len(first[2]), serial))
	}
	return tagNos, nil
}
