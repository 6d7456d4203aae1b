package database

import (
	"maps"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"clearherd/server/internal/problem"
)

// PlanForArguments has PostgreSQL plan a query for the values of its arguments, and is passed before them.
// A cached plan cannot suit both one day of a village and a year of the province.
const PlanForArguments = pgx.QueryExecModeCacheDescribe

// Filter is a conjunction of SQL conditions, with their arguments.
type Filter struct {
	conditions []string
	Args       pgx.NamedArgs
}

// NewFilter returns a filter that every row passes.
func NewFilter() *Filter {
	return &Filter{conditions: []string{"true"}, Args: pgx.NamedArgs{}}
}

// AddCondition narrows the filter.
func (f *Filter) AddCondition(condition string, args pgx.NamedArgs) {
	f.conditions = append(f.conditions, condition)
	maps.Copy(f.Args, args)
}

// AddCursor narrows the filter to the rows of tableAlias that follow cursor in descending order of created_at and id.
func (f *Filter) AddCursor(tableAlias, cursor string) error {
	timeText, idText, _ := strings.Cut(cursor, "_")
	createdAt, timeError := time.Parse(time.RFC3339Nano, timeText)
	id, idError := uuid.Parse(idText)
	if timeError != nil || idError != nil {
		return problem.NewInvalidField("cursor", "is not a nextCursor of this API")
	}
	f.AddCondition("("+tableAlias+".created_at, "+tableAlias+".id) < (@cursor_time, @cursor_id)",
		pgx.NamedArgs{"cursor_time": createdAt, "cursor_id": id})
	return nil
}

// BuildSQL returns the conditions as one expression.
func (f *Filter) BuildSQL() string {
	return strings.Join(f.conditions, " AND ")
}

// FormatCursor returns the cursor of the page that follows the row with createdAt and id.
func FormatCursor(createdAt time.Time, id uuid.UUID) string {
	return createdAt.UTC().Format(time.RFC3339Nano) + "_" + id.String()
}
