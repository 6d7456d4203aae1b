package tracking

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/geo"
)

const (
	// MaxPointInterval is the longest time between two points that is not a gap.
	MaxPointInterval = 10 * time.Minute
	unknownSpeed     = -1.0

	maxGoodAccuracyM = 50
	// A fix that claims a worse accuracy is treated as having this one, so that no claim hides a detour.
	maxUncertaintyM = 2000
	// Poor fixes between two good ones that are this close in time add nothing to them.
	maxBridgedDuration = 2 * time.Minute
)

// Point is one position of a vehicle.
type Point struct {
	api.Position
	Time      time.Time
	VehicleID string
	IsMocked  bool

	speedKmh float64
	// uncertaintyM is the accuracy of a poor fix, and 0 for a good one or an unknown accuracy.
	uncertaintyM float64
	// isRequired protects the point from thinning.
	isRequired bool
}

// Points are in time order.
type Points []Point

// Clip returns the points between two inclusive times. It shares the memory of points.
func (points Points) Clip(from, to time.Time) Points {
	compareTime := func(p Point, at time.Time) int { return p.Time.Compare(at) }
	startIndex, _ := slices.BinarySearchFunc(points, from, compareTime)
	endIndex, _ := slices.BinarySearchFunc(points, to.Add(time.Nanosecond), compareTime)
	return points[startIndex:max(startIndex, endIndex)]
}

// FindNearest returns the point that is nearest to position, or nil if there is none.
func (points Points) FindNearest(position api.Position) (nearest *Point, distanceM float64) {
	for index, p := range points {
		if pointDistanceM := geo.MeasureDistanceM(p.Position, position); nearest == nil || pointDistanceM < distanceM {
			nearest, distanceM = &points[index], pointDistanceM
		}
	}
	return nearest, distanceM
}

// FindAt returns the point whose time is nearest to at, or nil if none is within tolerance.
func (points Points) FindAt(at time.Time, tolerance time.Duration) *Point {
	candidates := points.Clip(at.Add(-tolerance), at.Add(tolerance))
	if len(candidates) == 0 {
		return nil
	}
	return new(slices.MinFunc(candidates, func(a, b Point) int { return int(a.Time.Sub(at).Abs() - b.Time.Sub(at).Abs()) }))
}

// Gap is a time without a point.
type Gap struct {
	StartedAt, EndedAt time.Time
	// Before and After are nil at the ends of the period.
	Before, After *Point
}

// GetDuration returns the length of the gap.
func (g Gap) GetDuration() time.Duration {
	return g.EndedAt.Sub(g.StartedAt)
}

// ListGaps returns the times of over MaxPointInterval without a point. from and to count as points.
func (points Points) ListGaps(from, to time.Time) []Gap {
	var gaps []Gap
	gap := Gap{StartedAt: from}
	for _, p := range points.Clip(from, to) {
		if gap.EndedAt, gap.After = p.Time, &p; gap.GetDuration() > MaxPointInterval {
			gaps = append(gaps, gap)
		}
		gap = Gap{StartedAt: p.Time, Before: &p}
	}
	if gap.EndedAt = to; gap.GetDuration() > MaxPointInterval {
		gaps = append(gaps, gap)
	}
	return gaps
}

// selectPoints returns the stored points of spans.
func selectPoints(ctx context.Context, db database.Querier, spans []span) (Points, error) {
	var points Points
	for _, s := range spans {
		rows, err := db.Query(ctx, `
			SELECT ts, lat, lng, is_mocked, coalesce(speed_kmh, $4)::float8, coalesce(accuracy_m, 0)::float8 FROM track_points
			WHERE vehicle_id = $1 AND ts BETWEEN $2 AND $3 ORDER BY ts`, s.vehicleID, s.from, s.to, unknownSpeed)
		if err != nil {
			return nil, fmt.Errorf("select points of vehicle %s: %w", s.vehicleID, err)
		}
		p := Point{VehicleID: s.vehicleID}
		var accuracyM float64
		if _, err := pgx.ForEachRow(rows, []any{&p.Time, &p.Lat, &p.Lng, &p.IsMocked, &p.speedKmh, &accuracyM}, func() error {
			p.Time, p.uncertaintyM = p.Time.UTC(), getUncertaintyM(accuracyM)
			points = append(points, p)
			return nil
		}); err != nil {
			return nil, fmt.Errorf("read points of vehicle %s: %w", s.vehicleID, err)
		}
	}
	return points, nil
}

func getUncertaintyM(accuracyM float64) float64 {
	if accuracyM <= maxGoodAccuracyM {
		return 0
	}
	return min(accuracyM, maxUncertaintyM)
}

// cleanPoints returns the track that playback draws and the checks read, and the points that it left out as jumps.
func cleanPoints(storedPoints Points) (track, outliers Points) {
	return removeJumps(correctPoorFixes(storedPoints))
}

// correctPoorFixes keeps poor fixes from making a distance or splitting a stop. A short run of them is dropped. In a longer
// one, which would otherwise be a gap, the vehicle moves only as far as each fix's accuracy proves.
func correctPoorFixes(points Points) Points {
	corrected := make(Points, 0, len(points))
	nextGoodIndex := 0
	for index, p := range points {
		if p.uncertaintyM == 0 {
			corrected = append(corrected, p)
			continue
		}
		for nextGoodIndex < len(points) && (nextGoodIndex < index || points[nextGoodIndex].uncertaintyM > 0) {
			nextGoodIndex++
		}
		hasNextGood := nextGoodIndex < len(points)
		switch {
		case len(corrected) > 0:
			previous := corrected[len(corrected)-1]
			if hasNextGood && previous.uncertaintyM == 0 && points[nextGoodIndex].Time.Sub(previous.Time) <= maxBridgedDuration {
				continue
			}
			p.Position = geo.MoveTowards(p.Position, previous.Position, p.uncertaintyM)
		case hasNextGood:
			p.Position = geo.MoveTowards(p.Position, points[nextGoodIndex].Position, p.uncertaintyM)
		}
		corrected = append(corrected, p)
	}
	return corrected
}
