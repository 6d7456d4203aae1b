package tracking

import (
	"slices"

	"clearherd/server/internal/geo"
)

const (
	maxTruckSpeedKmh = 150
	// An impossible move costs as much as omitting this many points. A detour needs two such moves, so one of fewer
	// than 2*jumpPenalty points is omitted. A longer one is kept, and its two moves become gaps.
	jumpPenalty = 4
)

func isReachable(from, to Point) bool {
	return MeasureJumpM(from, to) <= 0
}

// MeasureJumpM returns by how much the move between two points exceeds what a truck and their accuracies explain.
func MeasureJumpM(from, to Point) float64 {
	reachM := maxTruckSpeedKmh*1000*to.Time.Sub(from.Time).Abs().Hours() + from.uncertaintyM + to.uncertaintyM
	return geo.MeasureDistanceM(from.Position, to.Position) - reachM
}

// removeJumps returns the subsequence with the best score: one per point, less jumpPenalty per impossible move.
// Comparing each point with the last accepted one instead would trust an outlier that comes first.
func removeJumps(points Points) (kept, omitted Points) {
	// scores[i] is the best score of a subsequence that ends at i, and predecessors[i] its previous index.
	scores, predecessors := make([]int, len(points)), make([]int, len(points))
	bestIndex := -1
	for index := range points {
		scores[index], predecessors[index] = 1, -1
		for candidate := index - 1; candidate >= max(0, index-2*jumpPenalty); candidate-- {
			score := scores[candidate] + 1
			if score > scores[index] && !isReachable(points[candidate], points[index]) {
				score -= jumpPenalty
			}
			if score > scores[index] {
				scores[index], predecessors[index] = score, candidate
			}
		}
		if bestIndex < 0 || scores[index] > scores[bestIndex] {
			bestIndex = index
		}
	}

	kept = make(Points, 0, len(points))
	for index, p := range slices.Backward(points) {
		if index == bestIndex {
			kept, bestIndex = append(kept, p), predecessors[index]
		} else {
			omitted = append(omitted, p)
		}
	}
	slices.Reverse(kept)
	slices.Reverse(omitted)
	return kept, omitted
}
