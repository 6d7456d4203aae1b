package photoreuse

import (
	"context"
	"fmt"
	"image"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"clearherd/server/internal/database"
	"clearherd/server/internal/similarity"
)

// maxAge is the longest time between the receipt of a photo and that of a copy which is found.
const maxAge = 90 * 24 * time.Hour

// The fingerprints to compare with the one that has the city $1, the time of receipt $2 and the id $3. $4 is maxAge.
const (
	earlierPhotosSQL = `
		city_id = $1 AND (received_at, id) < ($2, $3) AND received_at BETWEEN $2 - $4::interval AND $2`
	laterCheckedPhotosSQL = `
		city_id = $1 AND (received_at, id) > ($2, $3) AND received_at BETWEEN $2 AND $2 + $4::interval AND is_checked`
)

// Subject is a decoded photo.
type Subject struct {
	Photo
	// JobID orders the photos that have one time of receipt.
	JobID int64
	// IsChecked is true if the photo must be no copy, and false if it is only compared with those that must.
	IsChecked bool
	Picture   image.Image
}

// search compares one stored fingerprint with others.
type search struct {
	pool          *pgxpool.Pool
	photo         Photo
	cityID        string
	receivedAt    time.Time
	fingerprintID int64
	// Most photos have nothing to be compared with, and a matcher is slow to make.
	getMatcher func() similarity.Matcher
}

// FindSimilar stores the subject's fingerprint, and returns the reuses between it and the photos of its city that have
// one. The subject can be either photo of a reuse, so the order of the calls hides none. Nor does a concurrent call:
// each commits its fingerprint before it searches, so at least one sees the other's.
func FindSimilar(ctx context.Context, pool *pgxpool.Pool, subject Subject) ([]Reuse, error) {
	fingerprint, hasDetail := similarity.NewFingerprint(subject.Picture)
	if !hasDetail {
		return nil, nil
	}
	s := search{pool: pool, photo: subject.Photo}
	s.getMatcher = sync.OnceValue(func() similarity.Matcher { return similarity.NewMatcher(subject.Picture) })
	if err := pool.QueryRow(ctx, `
		INSERT INTO photo_fingerprints AS stored (photo_id, id, is_checked, hash, quadrant_hashes, received_at, city_id)
		SELECT p.id, $2, $3, $4, $5, p.received_at, county.path[2]
		FROM photos p JOIN cases c ON c.id = p.case_id JOIN regions county ON county.id = c.county_id WHERE p.id = $1
		ON CONFLICT (photo_id) DO UPDATE SET is_checked = stored.is_checked OR excluded.is_checked
		RETURNING city_id, received_at, id`,
		subject.ID, subject.JobID, subject.IsChecked, fingerprint.Hash, fingerprint.QuadrantHashes,
	).Scan(&s.cityID, &s.receivedAt, &s.fingerprintID); err != nil {
		return nil, fmt.Errorf("store fingerprint of photo %s: %w", subject.ID, err)
	}

	var reuses []Reuse
	if subject.IsChecked {
		earlierPhotos, err := s.listMatches(ctx, earlierPhotosSQL)
		if err != nil {
			return nil, err
		}
		if len(earlierPhotos) > 0 {
			reuses = append(reuses, Reuse{Later: subject.Photo, Earlier: earlierPhotos[0]})
		}
	}
	laterPhotos, err := s.listMatches(ctx, laterCheckedPhotosSQL)
	for _, later := range laterPhotos {
		reuses = append(reuses, Reuse{Later: later, Earlier: subject.Photo})
	}
	return reuses, err
}

// listMatches returns the matching photos among those of condition, oldest first. It leaves the same file to FindIdentical.
func (s search) listMatches(ctx context.Context, condition string) (matches []Photo, err error) {
	candidateIDs, err := s.listCandidateIDs(ctx, condition)
	if len(candidateIDs) == 0 {
		return nil, err
	}
	candidates, err := database.SelectRows[struct {
		Photo
		similarity.Fingerprint
	}](ctx, s.pool, lineageSQL+`
		SELECT p.id, p.case_id, p.remote_key, f.hash, f.quadrant_hashes FROM photo_fingerprints f JOIN photos p ON p.id = f.photo_id
		WHERE f.id = ANY($3) AND p.remote_key <> $4 AND `+isUnrelatedSQL+`
		ORDER BY f.received_at, f.id`, s.photo.CaseID, s.photo.ID, candidateIDs, s.photo.RemoteKey)
	if err != nil {
		return nil, fmt.Errorf("read candidates for photo %s: %w", s.photo.ID, err)
	}
	for _, candidate := range candidates {
		if s.getMatcher().IsMatch(candidate.Fingerprint) {
			matches = append(matches, candidate.Photo)
		}
	}
	return matches, nil
}

// listCandidateIDs reads every hash of condition, so its time depends on one city's 90 days and not on the table's size.
// No index serves a Hamming distance to a hundred variants better, and two arrays are several times quicker to read than rows.
func (s search) listCandidateIDs(ctx context.Context, condition string) (candidateIDs []int64, err error) {
	var ids, hashes []int64
	if err := s.pool.QueryRow(ctx, `SELECT array_agg(id), array_agg(hash) FROM photo_fingerprints WHERE `+condition,
		s.cityID, s.receivedAt, s.fingerprintID, maxAge).Scan(&ids, &hashes); err != nil {
		return nil, fmt.Errorf("read photo hashes of city %s: %w", s.cityID, err)
	}
	for index, hash := range hashes {
		if s.getMatcher().IsCandidate(hash) {
			candidateIDs = append(candidateIDs, ids[index])
		}
	}
	return candidateIDs, nil
}
