package database

import (
	"context"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"strings"

	"github.com/jackc/pgx/v5"
)

// listDropStatementsSQL selects one statement for each view, function and trigger in the schema.
const listDropStatementsSQL = `
	SELECT format('DROP %s IF EXISTS %s CASCADE', object.type, object.identity) FROM (
		SELECT tableoid, oid FROM pg_class WHERE relkind = 'v' AND relnamespace = current_schema()::regnamespace
		UNION ALL SELECT tableoid, oid FROM pg_proc WHERE pronamespace = current_schema()::regnamespace
		UNION ALL SELECT tableoid, oid FROM pg_trigger WHERE NOT tgisinternal AND tgparentid = 0
	) catalog (class_id, object_id), pg_identify_object(class_id, object_id, 0) object`

// definitions are the views, functions and triggers that change with the product. They are absent while migrations run,
// so a migration can alter any table that they read.
type definitions struct {
	sql      string
	checksum string
}

// readDefinitions joins the files of the directory "definitions" in the order of their names.
func readDefinitions(files fs.FS) (definitions, error) {
	fileNames, err := fs.Glob(files, "definitions/*.sql")
	if err != nil {
		return definitions{}, err
	}
	var sql strings.Builder
	for _, fileName := range fileNames {
		content, err := fs.ReadFile(files, fileName)
		if err != nil {
			return definitions{}, err
		}
		sql.Write(content)
	}
	return definitions{sql: sql.String(), checksum: fmt.Sprintf("%x", sha256.Sum256([]byte(sql.String())))}, nil
}

// apply creates the definitions, records how to drop them, and rebuilds the tables that a migration marked as stale.
func (d definitions) apply(ctx context.Context, tx pgx.Tx) error {
	earlierStatements, err := SelectValue[[]string](ctx, tx, `SELECT ARRAY(`+listDropStatementsSQL+`)`)
	if err != nil {
		return fmt.Errorf("list schema objects: %w", err)
	}
	if _, err := tx.Exec(ctx, d.sql); err != nil {
		return fmt.Errorf("apply definitions: %w", err)
	}
	if _, err := tx.Exec(ctx, `
		INSERT INTO schema_definitions (checksum, drop_statements)
		VALUES ($1, ARRAY(`+listDropStatementsSQL+` EXCEPT SELECT unnest($2::text[])))`, d.checksum, earlierStatements); err != nil {
		return fmt.Errorf("record definitions: %w", err)
	}
	return runSelectedStatements(ctx, tx, `
		WITH stale AS (DELETE FROM stale_tables RETURNING table_name)
		SELECT ARRAY(SELECT DISTINCT format('SELECT %I()', 'rebuild_' || table_name) FROM stale)`)
}

// dropDefinitions drops what the last apply created, which may be that of an earlier release.
func dropDefinitions(ctx context.Context, tx pgx.Tx) error {
	return runSelectedStatements(ctx, tx, `
		WITH applied AS (DELETE FROM schema_definitions RETURNING drop_statements)
		SELECT ARRAY(SELECT unnest(drop_statements) FROM applied)`)
}

// runSelectedStatements runs each statement of the array that sql selects.
func runSelectedStatements(ctx context.Context, tx pgx.Tx, sql string) error {
	statements, err := SelectValue[[]string](ctx, tx, sql)
	if err != nil {
		return fmt.Errorf("select statements: %w", err)
	}
	for _, statement := range statements {
		if _, err := tx.Exec(ctx, statement); err != nil {
			return fmt.Errorf("run %q: %w", statement, err)
		}
	}
	return nil
}
