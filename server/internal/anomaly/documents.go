package anomaly

import (
	_ "embed"

	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
)

// DocumentsSQL defines the CTE anomaly_documents. It follows BuildViewerSQL.
//
//go:embed documents.sql
var DocumentsSQL string

// listedAnomaliesSQL defines the CTE listed_anomalies, whose documents have the shape of the API's ListedAnomaly.
// It follows DocumentsSQL.
const listedAnomaliesSQL = `
	listed_anomalies AS NOT MATERIALIZED (
		SELECT d.id, d.cause_id, d.sequence_no, d.created_at, d.document || jsonb_build_object(
			'caseNo', c.case_no,
			'village', (SELECT region_name FROM region_names WHERE id = c.region_id),
			'county', (SELECT region_name FROM region_names WHERE id = c.county_id)) AS document
		FROM anomaly_documents d JOIN cases c ON c.id = d.case_id)`

// CanSeeFlags reports whether the actor may know that a case is flagged. Those who handle the load may be the suspects.
func CanSeeFlags(actor auth.Actor) bool {
	return actor.Role == api.RoleDispatcher || actor.Role == api.RoleSupervisor
}

// CanReadFlags reports whether the actor may read the note and the author of a flag and of its resolutions.
func CanReadFlags(actor auth.Actor) bool {
	return actor.Role == api.RoleSupervisor
}

// BuildViewerSQL defines the CTEs viewer and visible_cases for the actor, and adds their arguments to args.
func BuildViewerSQL(actor auth.Actor, args pgx.NamedArgs) string {
	args["can_see_flags"], args["can_read_flags"] = CanSeeFlags(actor), CanReadFlags(actor)
	return `
		viewer AS NOT MATERIALIZED (SELECT @can_see_flags::boolean AS can_see_flags, @can_read_flags::boolean AS can_read_flags),
		visible_cases AS NOT MATERIALIZED (SELECT * FROM cases WHERE ` + actor.BuildCaseScope("cases", args) + `)`
}
