package cases

import (
	"context"

	"github.com/google/uuid"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
)

// FlagCase stores a supervisor's suspicion about a case of any status.
func (w Writer) FlagCase(ctx context.Context, input api.NewFlag) (api.Case, error) {
	if _, err := w.lockCase(ctx, input.CaseID); err != nil {
		return api.Case{}, err
	}
	if err := w.Actor.RequireRole(api.RoleSupervisor); err != nil {
		return api.Case{}, err
	}
	if err := anomaly.StoreFlag(ctx, w.Tx, w.Actor.UserID, w.Now, input); err != nil {
		return api.Case{}, err
	}
	return w.getCase(ctx, input.CaseID)
}

// ResolveAnomaly closes an anomaly with a supervisor's note, and returns its case.
func (w Writer) ResolveAnomaly(ctx context.Context, anomalyID uuid.UUID, input api.NewResolution) (api.Case, error) {
	lockedCase, err := w.lockCaseOfRecord(ctx, "anomalies", anomalyID)
	if err != nil {
		return api.Case{}, err
	}
	if err := w.Actor.RequireRole(api.RoleSupervisor); err != nil {
		return api.Case{}, err
	}
	if err := anomaly.Resolve(ctx, w.Tx, w.Actor.UserID, w.Now, anomalyID, input.Note); err != nil {
		return api.Case{}, err
	}
	return w.getCase(ctx, lockedCase.ID)
}
