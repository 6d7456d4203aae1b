package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func TestTagKeepsItsAnimalsWeight(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusOnSite)

	server.Collector.MustSend(server.BuildEarTag(c).With(apitest.Fields{"weightKg": 92.5}))

	assert.Equal(t, new(92.5), server.ReloadCase(c).EarTags[0].WeightKg)
}
