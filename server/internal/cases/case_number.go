package cases

import (
	"context"
	"fmt"
	"strings"
	"time"

	"golang.org/x/text/unicode/norm"

	"clearherd/server/internal/businessday"
)

// minNumberIntervalMs is below any county's average time between two new cases.
const minNumberIntervalMs = 100

// allocateCaseNo uses a counter row and not a sequence, so that a rolled-back creation leaves no gap.
//
// A restore loses numbers that are printed on slips, and the backup cannot tell how many. So a day that began before the
// last restore skips one number for each minNumberIntervalMs until that restore. A later restore skips further.
func (w Writer) allocateCaseNo(ctx context.Context, countyID string, createdAt time.Time) (string, error) {
	businessDate := formatBusinessDate(createdAt)
	dayStart := businessday.GetStart(createdAt.In(businessday.Zone))
	var countyCode string
	var sequence int
	if err := w.Tx.QueryRow(ctx, `
		INSERT INTO case_number_counters AS counter (county_id, business_date, last_sequence)
		VALUES ($1, $2::text::date, (SELECT greatest(epoch - $3, 0) / $4 + 1 FROM database_epoch))
		ON CONFLICT (county_id, business_date) DO UPDATE SET last_sequence = greatest(counter.last_sequence + 1, excluded.last_sequence)
		RETURNING (SELECT code FROM regions WHERE id = counter.county_id), last_sequence`,
		countyID, businessDate, dayStart.UnixMilli(), minNumberIntervalMs).Scan(&countyCode, &sequence); err != nil {
		return "", fmt.Errorf("allocate case number: %w", err)
	}
	return fmt.Sprintf("%s-%s-%03d", countyCode, businessDate, sequence), nil
}

func formatBusinessDate(instant time.Time) string {
	return instant.In(businessday.Zone).Format("20060102")
}

// getCaseNoDigits returns a typed case number without its separators. Its last part may lack the leading zeros.
func getCaseNoDigits(text string) string {
	const partCount, minSequenceLength = 3, 3
	parts := digitRun.FindAllString(norm.NFKC.String(text), -1)
	if len(parts) == partCount {
		parts[2] = strings.Repeat("0", max(0, minSequenceLength-len(parts[2]))) + parts[2]
	}
	return strings.Join(parts, "")
}
