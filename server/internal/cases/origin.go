package cases

import (
	"clearherd/server/internal/api"
	"clearherd/server/internal/farm"
	"clearherd/server/internal/problem"
)

func (w Writer) getFarmWriter() farm.Writer {
	return farm.Writer{Context: w.Context}
}

func requireKeeperName(origin api.CaseOrigin, reporterName string) error {
	if reporterName == "" && origin != api.CaseOriginOwnerless {
		return problem.NewInvalidField("reporterName", "is required unless origin is ownerless")
	}
	return nil
}

// requireOriginChangeable keeps the origin of a collected case, because it decides who is paid.
func requireOriginChangeable(lockedCase api.Case, origin api.CaseOrigin) error {
	if origin != *lockedCase.Origin && lockedCase.Status.WasCollected() {
		return problem.NewInvalidField("origin", "cannot change after Collect")
	}
	return nil
}
