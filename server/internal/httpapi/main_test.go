package httpapi_test

import (
	"testing"

	"clearherd/server/internal/database/databasetest"
)

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}
