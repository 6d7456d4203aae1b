package auth

import (
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/problem"
)

// Actor is the authenticated user of a request.
type Actor struct {
	UserID      string
	Name        string
	SessionID   uuid.UUID
	Role        api.Role
	RegionID    string
	RegionLevel api.RegionLevel
	PlantID     *string
	// CountyIDs are the counties in the user's region, or those that an operator's plant serves.
	CountyIDs []string
}

// GetPerson returns the actor as the author of a record.
func (a Actor) GetPerson() api.Person {
	return api.Person{ID: a.UserID, Name: a.Name}
}

// RequireRole refuses an actor who has none of roles.
func (a Actor) RequireRole(roles ...api.Role) error {
	if !slices.Contains(roles, a.Role) {
		return problem.New(api.ProblemCodeForbidden, "role %s is not one of %v", a.Role, roles)
	}
	return nil
}

// CanSeeCase is the rule of BuildCaseScope for a case that is already in memory.
func (a Actor) CanSeeCase(countyID, plantID string) bool {
	if a.Role == api.RolePlant {
		return plantID == *a.PlantID
	}
	return slices.Contains(a.CountyIDs, countyID)
}

// BuildCaseScope returns the SQL condition for the rows of tableAlias whose case the actor may see, and adds its
// argument to args. That table has a case's county_id and plant_id. Every query on cases includes the condition.
func (a Actor) BuildCaseScope(tableAlias string, args pgx.NamedArgs) string {
	switch {
	case a.Role == api.RolePlant:
		args["actor_scope"] = a.PlantID
		return tableAlias + ".plant_id = @actor_scope"
	case len(a.CountyIDs) == 1:
		// Unlike ANY, an equality lets PostgreSQL read the county's index in order.
		args["actor_scope"] = a.CountyIDs[0]
		return tableAlias + ".county_id = @actor_scope"
	default:
		args["actor_scope"] = a.CountyIDs
		return tableAlias + ".county_id = ANY(@actor_scope::text[])"
	}
}
