package httpapi_test

import (
	"testing"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func assertRefusedByDatabase(t *testing.T, server *apitest.Server, expectedCode, sql string) {
	t.Helper()
	_, err := server.Pool.Exec(t.Context(), sql)
	var actual *pgconn.PgError
	if assert.ErrorAs(t, err, &actual, sql) {
		assert.Equal(t, expectedCode, actual.Code, "%s: %s", sql, actual.Message)
	}
}

func TestDatabaseRefusesToDeleteTraceData(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusDisposed)

	for _, table := range []string{
		"cases", "case_events", "inspections", "ear_tags", "photos", "disinfections", "receipts", "revisions", "anomalies",
	} {
		assertRefusedByDatabase(t, server, pgerrcode.RestrictViolation, "DELETE FROM "+table)
		assertRefusedByDatabase(t, server, pgerrcode.RestrictViolation, "TRUNCATE "+table+" CASCADE")
	}
}

func TestDatabaseRefusesToRewriteHistory(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusDisposed)

	for _, table := range []string{"case_events", "revisions", "receipts"} {
		assertRefusedByDatabase(t, server, pgerrcode.RestrictViolation, "UPDATE "+table+" SET by_user_id = 'dispatcher'")
	}
}

func TestDatabaseRefusesAnAdministratorsInvalidRows(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCase(api.CaseStatusAssigned)
	const insertRegion = `INSERT INTO regions (id, parent_id, level, code, name) VALUES `
	statementsByCode := map[string][]string{
		pgerrcode.CheckViolation: {
			insertRegion + `('new', 'village', 'county', '99', 'County under a village')`,
			insertRegion + `('new', 'city', 'village', '99', 'Village outside a county')`,
			insertRegion + `('new', NULL, 'city', '99', 'City without a parent')`,
			`UPDATE regions SET parent_id = 'other-county' WHERE id = 'village'`,
			`UPDATE regions SET parent_id = 'other-city' WHERE id = 'county'`,
			`UPDATE regions SET lat = 30 WHERE id = 'county'`,
			`UPDATE regions SET name = ' ' WHERE id = 'county'`,
			`UPDATE plants SET lat = 115.6, lng = 29.9`,
			`UPDATE users SET password_hash = 'plain text' WHERE id = 'collector'`,
			`UPDATE users SET username = 'Upper' WHERE id = 'collector'`,
			`UPDATE users SET phone = '139-0000-0000' WHERE id = 'collector'`,
			`UPDATE users SET region_id = 'city' WHERE id = 'dispatcher'`,
			`UPDATE users SET region_id = 'township' WHERE id = 'county-supervisor'`,
			`UPDATE users SET plant_id = NULL WHERE id = 'operator'`,
			`UPDATE users SET plant_id = 'plant' WHERE id = 'dispatcher'`,
			`UPDATE vehicles SET driver_user_id = 'dispatcher' WHERE id = 'vehicle'`,
			`UPDATE vehicles SET county_id = 'other-county' WHERE id = 'vehicle'`,
			`UPDATE users SET region_id = 'other-county' WHERE id = 'second-collector'`,
			`UPDATE users SET role = 'dispatcher' WHERE id = 'second-collector'`,
		},
		pgerrcode.ForeignKeyViolation: {
			insertRegion + `('new', 'missing', 'village', '99', 'Unknown parent')`,
			`INSERT INTO plant_counties (county_id, plant_id) VALUES ('city', 'plant')`,
			`INSERT INTO vehicles (plate, county_id) VALUES ('鄂J00009', 'township')`,
			`DELETE FROM users WHERE id = 'dispatcher'`,
			`DELETE FROM vehicles WHERE id = 'vehicle'`,
		},
		pgerrcode.UniqueViolation: {
			insertRegion + `('new', 'city', 'county', '421182', 'Repeated code')`,
			`UPDATE plant_counties SET is_default = true`,
			`UPDATE users SET username = 'collector' WHERE id = 'dispatcher'`,
			`UPDATE vehicles SET plate = '鄂J00001' WHERE id = 'second-vehicle'`,
			`UPDATE vehicles SET driver_user_id = 'collector' WHERE id = 'second-vehicle'`,
		},
	}

	for expectedCode, statements := range statementsByCode {
		for _, sql := range statements {
			assertRefusedByDatabase(t, server, expectedCode, sql)
		}
	}
}

func TestDatabaseRefusesOverlappingSizeClassesAndSpareTagRanges(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	const insertClass = `INSERT INTO size_classes (region_id, species, name, min_weight_kg, max_weight_kg) VALUES `
	const insertRange = `INSERT INTO spare_tag_ranges (collector_id, first_tag_no, last_tag_no) VALUES `

	for _, sql := range []string{
		insertClass + `('county', 'pig', 'Small', 0, 30), ('county', 'pig', 'Large', 29.99, NULL)`,
		insertRange + `('collector', 'B0001', 'B0040'), ('second-collector', 'B0040', 'B0080')`,
	} {
		assertRefusedByDatabase(t, server, pgerrcode.ExclusionViolation, sql)
	}
}

func TestDatabaseRefusesASpareTagRangeThatIsNoAscendingRun(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, ends := range []string{`'B0040', 'B0001'`, `'B0001', 'C0040'`, `'B0001', 'B00040'`, `'b0001', 'b0040'`, `'B001A', 'B040A'`} {
		assertRefusedByDatabase(t, server, pgerrcode.CheckViolation,
			`INSERT INTO spare_tag_ranges (collector_id, first_tag_no, last_tag_no) VALUES ('collector', `+ends+`)`)
	}
}
