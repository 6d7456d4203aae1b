package apitest

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
)

// BuildBatch returns POST /writes. A request without an Idempotency-Key gets a new one.
func BuildBatch(requests ...Request) Request {
	return Post("/writes", Fields{"writes": Map(requests, func(r Request) Fields {
		return Fields{"route": r.Method + " " + r.Path, "idempotencyKey": cmp.Or(r.headers["Idempotency-Key"], uuid.NewString()), "body": r.Body}
	})})
}

// BuildCaseBatch is BuildBatch from a phone whose copy is c, and which asks for its delta.
func BuildCaseBatch(c api.Case, requests ...Request) Request {
	return BuildBatch(requests...).With(Fields{"case": api.CaseStamp{ID: c.ID, WriteCount: c.WriteCount}})
}

// BuildDeltaQuery returns GET /case-deltas from a phone whose copy is c.
func BuildDeltaQuery(c api.Case) Request {
	return Get(fmt.Sprintf("/case-deltas?ids=%s&writeCounts=%d", c.ID, c.WriteCount))
}

// InsertTags gives the case tagCount more tags, as if its collector had sent each, and returns it.
func (s *Server) InsertTags(c api.Case, tagCount int) api.Case {
	s.t.Helper()
	s.ExecSQL(`UPDATE cases SET write_count = write_count + $2 WHERE id = $1`, c.ID, tagCount)
	s.ExecSQL(`
		INSERT INTO ear_tags (id, case_id, tag_no, method, scanned_at, sent_at, received_at, by_user_id)
		SELECT gen_random_uuid(), $1, '14' || $2::bigint - serial, 'scan', $4, $4, $4, $5 FROM generate_series(0, $3::integer - 1) serial`,
		c.ID, lastTagSerial.Add(int64(tagCount)), tagCount, s.Clock.Now(), c.CollectorID)
	return s.ReloadCase(c)
}
