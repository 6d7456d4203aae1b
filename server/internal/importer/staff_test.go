package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/database"
	"clearherd/server/internal/httpapi/apitest"
)

func TestSpellingsOfAPlateAreOneVehicle(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	mustImport(t, server, workbook{"Vehicles": {{"Plate", "County"}, {"鄂J12345", "421182"}, {"鄂J·12345", "421182"}, {"鄂j 12345", "421182"}}})

	assert.Equal(t, []string{"鄂J·12345"}, selectTexts(t, server, `SELECT plate FROM vehicles WHERE plate LIKE '%12345'`))
}

func TestDatabaseRefusesAnotherSpellingOfAPlate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	_, err := server.Pool.Exec(t.Context(), `INSERT INTO vehicles (plate, county_id) VALUES ('鄂j·00001', 'county')`)

	assert.True(t, database.IsUniqueViolation(err), err)
}

func TestTwoVehiclesSwapTheirDrivers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	mustImport(t, server, workbook{"Vehicles": {{"Plate", "Driver"}, {"鄂J00001", "second-collector"}, {"鄂J00002", "collector"}}})

	assert.Equal(t, []string{"second-vehicle"}, selectTexts(t, server, `SELECT id FROM vehicles WHERE driver_user_id = 'collector'`))
}

func TestDriverMovesToAnotherCountyWithTheirVehicle(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	mustImport(t, server, workbook{
		"Users": {{"Username", "Region"}, {"collector", "枝江市"}}, "Vehicles": {{"Plate", "County"}, {"鄂J00001", "枝江市"}},
	})

	assert.Equal(t, []string{"other-county"}, selectTexts(t, server, `SELECT county_id FROM vehicles WHERE driver_user_id = 'collector'`))
}

func TestUpdatedUserKeepsTheirPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	mustImport(t, server, workbook{"Users": {{"Username", "Name"}, {"collector", "李伟"}}})

	server.SignIn("collector", apitest.Password).RequireSuccess()
}

func TestPlantIsRenamedThroughItsSystemID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	mustImport(t, server, workbook{"Plants": {{"Name", "System ID"}, {"武穴处理厂", "plant"}}})

	assert.Equal(t, []string{"武穴处理厂"}, selectTexts(t, server, `SELECT name FROM plants WHERE id = 'plant'`))
}

func TestCountyGetsAnotherDefaultPlant(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	mustImport(t, server, workbook{"Plants": {
		{"Name", "Default for counties", "Also serves"}, {"Main plant", "", "421182"}, {"Second plant", "421182", ""},
	}})

	assert.Equal(t, []string{"second-plant"}, selectTexts(t, server, `SELECT plant_id FROM plant_counties WHERE county_id = 'county' AND is_default`))
}

func TestBoundaryBetweenTwoSizeClassesMoves(t *testing.T) {
	t.Parallel()
	server := apitest.NewEmptyServer(t)
	book := buildProvince()
	mustImport(t, server, book)
	book["Size classes"][1][4], book["Size classes"][2][3] = 20, 20

	mustImport(t, server, book)

	assert.Equal(t, []string{"0.00", "20.00"}, selectTexts(t, server, `SELECT min_weight_kg FROM size_classes`))
}
