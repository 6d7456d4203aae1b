package cases

import (
	"context"

	"github.com/google/uuid"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/problem"
	"clearherd/server/internal/verification"
)

// FlagCase stores a supervisor's suspicion about a case of any status.
func (w Writer) FlagCase(ctx context.Context, input api.NewFlag) (api.Case, error) {
	if _, err := w.lockCase(ctx, input.CaseID); err != nil {
		return api.Case{}, err
	}
	if err := w.Actor.RequireRole(api.RoleSupervisor); err != nil {
		return api.Case{}, err
	}
	if err := anomaly.StoreFlag(ctx, w.Context, input); err != nil {
		return api.Case{}, err
	}
	return w.getResultCase(ctx, input.CaseID)
}

// ResolveAnomaly stores a supervisor's decision on the cause of an anomaly, and returns the anomaly's case.
func (w Writer) ResolveAnomaly(ctx context.Context, anomalyID uuid.UUID, input api.NewResolution) (api.Case, error) {
	cause, err := w.lockCause(ctx, anomalyID)
	if err != nil {
		return api.Case{}, err
	}
	if err := w.Actor.RequireRole(api.RoleSupervisor); err != nil {
		return api.Case{}, err
	}
	if err := anomaly.Resolve(ctx, w.Context, cause, input); err != nil {
		return api.Case{}, err
	}
	if err := w.updateApprovedPlace(ctx, cause.Target, input); err != nil {
		return api.Case{}, err
	}
	return w.getResultCase(ctx, cause.Target.CaseID)
}

func (w Writer) updateApprovedPlace(ctx context.Context, target anomaly.State, input api.NewResolution) error {
	isStop := target.Type == api.AnomalyTypeUnexplainedStop
	switch {
	case input.ApprovesPlace && (!isStop || input.Outcome != api.OutcomeCleared):
		return problem.NewInvalidField("approvesPlace", "needs a cleared unexplained_stop, not a %s %s", input.Outcome, target.Type)
	case input.ApprovesPlace:
		return verification.ApproveStopPlace(ctx, w.Context, target.ID)
	case isStop && input.Outcome == api.OutcomeRejected:
		return verification.WithdrawStopPlace(ctx, w.Tx, target.ID)
	default:
		return nil
	}
}

// lockCause reads the cause again after the locks, because another resolution can commit while it waits for them.
// One transaction stores all the anomalies of a cause, so both reads have the same cases.
func (w Writer) lockCause(ctx context.Context, anomalyID uuid.UUID) (anomaly.Cause, error) {
	cause, err := anomaly.GetCause(ctx, w.Context, anomalyID)
	if err != nil {
		return anomaly.Cause{}, err
	}
	if _, err := Lock(ctx, w.Context, cause.ListCaseIDs()...); err != nil {
		return anomaly.Cause{}, err
	}
	return anomaly.GetCause(ctx, w.Context, anomalyID)
}
