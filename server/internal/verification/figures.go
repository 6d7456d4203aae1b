package verification

import (
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/geo"
	"clearherd/server/internal/tracking"
)

func (r record) toObservation() api.Observation {
	return newObservation(r.Step, r.At, r.Position)
}

func newObservation(step api.CheckedStep, at time.Time, position *api.Position) api.Observation {
	return api.Observation{Step: step, At: new(at.UTC()), Position: position}
}

func newTrackObservation(p tracking.Point) api.Observation {
	return newObservation(api.CheckedStepTrack, p.Time, &p.Position)
}

// newDistanceFigures returns the figures of two observations whose positions disagree.
func newDistanceFigures(first, second api.Observation) api.AnomalyFigures {
	return api.AnomalyFigures{
		Observations: &[]api.Observation{first, second},
		DistanceM:    new(int(math.Round(geo.MeasureDistanceM(*first.Position, *second.Position)))),
	}
}

// newCauseFinding returns the one finding of a check that has several rules. A supervisor's decision covers only that cause.
func newCauseFinding(keyPrefix string, cause api.AnomalyCause, figures api.AnomalyFigures) []anomaly.Finding {
	figures.Cause = &cause
	return []anomaly.Finding{{CauseKey: keyPrefix + string(cause), Figures: figures}}
}

// deriveCauseID returns the same id for every load that one event of a vehicle's track concerns.
func deriveCauseID(anomalyType api.AnomalyType, vehicleID string, startedAt, endedAt time.Time) *uuid.UUID {
	return new(uuid.NewSHA1(uuid.Nil, fmt.Appendf(nil, "%s %s %d %d", anomalyType, vehicleID, startedAt.UnixMicro(), endedAt.UnixMicro())))
}

// roundUpMinutes keeps a duration that is just over a limit from being shown as the limit itself.
func roundUpMinutes(duration time.Duration) int {
	return int(math.Ceil(duration.Minutes()))
}
