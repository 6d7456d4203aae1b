package report

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
)

func TestEveryEnumValueInAWorkbookHasALabel(t *testing.T) {
	t.Parallel()
	spec, err := api.GetSpec()
	require.NoError(t, err)

	for _, schemaName := range []string{"CaseStatus", "Species", "DisposalMethod", "AnomalyType", "Verification", "CaseOrigin", "FarmKind"} {
		for _, value := range spec.Components.Schemas[schemaName].Value.Enum {
			assert.Contains(t, labels, value, schemaName)
		}
	}
}
