package anomaly

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
	"clearherd/server/internal/write"
)

var supervisorLevelsAscending = []api.RegionLevel{api.RegionLevelCounty, api.RegionLevelCity, api.RegionLevelProvince}

// StoreFlag saves the actor's flag on a case whose row the caller has locked. Each flag is a cause of its own.
func StoreFlag(ctx context.Context, w write.Context, flag api.NewFlag) error {
	if _, err := w.Tx.Exec(ctx, `
		INSERT INTO anomalies (id, case_id, type, cause_key, figures, note, flagged_by, flag_level, created_at)
		VALUES ($1, $2, 'manual_flag', gen_random_uuid(), '{}', trim($3), $4, $5, $6)`,
		flag.ID, flag.CaseID, flag.Note, w.Actor.UserID, w.Actor.RegionLevel, w.Now); err != nil {
		return fmt.Errorf("insert flag: %w", err)
	}
	return nil
}

// Cause is an anomaly with the others that share its cause, as far as they are in the actor's scope.
type Cause struct {
	Target State
	// Members includes Target.
	Members []State
}

// State is what decides who may resolve an anomaly.
type State struct {
	ID, CaseID uuid.UUID
	Type       api.AnomalyType
	FlagLevel  *api.RegionLevel
	IsResolved bool
	// ResolverLevel is nil while the anomaly is open, and when the server resolved it.
	ResolverLevel   *api.RegionLevel
	ResolutionCount int
}

// GetCause returns the cause of anomalyID, or a not-found refusal if its case is outside the actor's scope.
func GetCause(ctx context.Context, w write.Context, anomalyID uuid.UUID) (Cause, error) {
	args := pgx.NamedArgs{"anomaly_id": anomalyID}
	// region_level is declared from the province down, so the least value is the highest level, and the last resolver's.
	members, err := database.SelectRows[State](ctx, w.Tx, `
		SELECT a.id, a.case_id, a.type, a.flag_level, a.resolved_at IS NOT NULL AS is_resolved, r.resolver_level,
		       greatest(r.resolution_count, (a.resolved_at IS NOT NULL)::integer) AS resolution_count
		FROM anomalies a JOIN cases c ON c.id = a.case_id,
		LATERAL (SELECT min(level) AS resolver_level, count(*) AS resolution_count FROM anomaly_resolutions WHERE anomaly_id = a.id) r
		WHERE a.cause_id = (SELECT cause_id FROM anomalies WHERE id = @anomaly_id) AND `+w.Actor.BuildCaseScope("c", args)+`
		ORDER BY a.sequence_no`, args)
	if err != nil {
		return Cause{}, fmt.Errorf("read cause of anomaly %s: %w", anomalyID, err)
	}
	targetIndex := slices.IndexFunc(members, func(member State) bool { return member.ID == anomalyID })
	if targetIndex < 0 {
		return Cause{}, problem.NewNotFound("anomaly", anomalyID)
	}
	return Cause{Target: members[targetIndex], Members: members}, nil
}

// ListCaseIDs returns the case of each member.
func (c Cause) ListCaseIDs() []uuid.UUID {
	caseIDs := make([]uuid.UUID, len(c.Members))
	for index, member := range c.Members {
		caseIDs[index] = member.CaseID
	}
	return caseIDs
}

// Resolve saves the actor's resolution of a cause that the caller has read after locking its cases. A first resolution
// covers the open members, and an overturning covers the resolved ones that the actor outranks.
func Resolve(ctx context.Context, w write.Context, cause Cause, input api.NewResolution) error {
	if err := requireResolvable(cause.Target, w.Actor.RegionLevel); err != nil {
		return err
	}
	if seenCount := input.SeenResolutionCount; seenCount != nil && *seenCount != cause.Target.ResolutionCount {
		return problem.New(api.ProblemCodeAlreadyResolved,
			"anomaly %s has %d resolutions, and seenResolutionCount is %d", cause.Target.ID, cause.Target.ResolutionCount, *seenCount)
	}

	var anomalyIDs []uuid.UUID
	for _, member := range cause.Members {
		isCovered := member.ID == cause.Target.ID || (!input.IsOnlyThisAnomaly && member.IsResolved == cause.Target.IsResolved)
		if isCovered && requireResolvable(member, w.Actor.RegionLevel) == nil {
			anomalyIDs = append(anomalyIDs, member.ID)
		}
	}
	if _, err := w.Tx.Exec(ctx, `
		WITH closed AS (UPDATE anomalies SET resolved_at = @now WHERE id = ANY(@anomaly_ids) AND resolved_at IS NULL)
		INSERT INTO anomaly_resolutions (anomaly_id, case_id, outcome, note, by_user_id, level, at)
		SELECT id, case_id, @outcome, trim(@note), @user_id, @level, @now FROM anomalies WHERE id = ANY(@anomaly_ids)`,
		pgx.NamedArgs{
			"anomaly_ids": anomalyIDs, "outcome": input.Outcome, "note": input.Note,
			"user_id": w.Actor.UserID, "level": w.Actor.RegionLevel, "now": w.Now,
		}); err != nil {
		return fmt.Errorf("resolve anomaly %s: %w", cause.Target.ID, err)
	}
	return nil
}

// requireResolvable refuses a supervisor of level who may neither resolve the anomaly nor overturn its resolution.
func requireResolvable(state State, level api.RegionLevel) error {
	if state.IsResolved && (state.ResolverLevel == nil || !isLevelAbove(level, *state.ResolverLevel)) {
		return problem.New(api.ProblemCodeAlreadyResolved, "anomaly %s has a resolution that level %s cannot overturn", state.ID, level)
	}
	if state.FlagLevel != nil && isLevelAbove(*state.FlagLevel, level) {
		return problem.New(api.ProblemCodeForbidden, "flag %s has level %s, which is above %s", state.ID, *state.FlagLevel, level)
	}
	return nil
}

func isLevelAbove(level, otherLevel api.RegionLevel) bool {
	return slices.Index(supervisorLevelsAscending, level) > slices.Index(supervisorLevelsAscending, otherLevel)
}
