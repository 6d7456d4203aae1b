package httpapi

import (
	"cmp"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"

	"clearherd/server/internal/api"
	"clearherd/server/internal/region"
)

func (s *server) ListRegions(w http.ResponseWriter, r *http.Request, params api.ListRegionsParams) {
	scopeID := getActor(r).RegionID
	rootID := *cmp.Or(params.RootID, &scopeID)
	maxLevel := *cmp.Or(params.MaxLevel, new(api.RegionLevelVillage))
	regions, err := region.ListSubtree(r.Context(), s.pool, scopeID, rootID, maxLevel)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	body, err := json.Marshal(api.RegionList{Items: regions})
	if err != nil {
		s.writeError(w, r, err)
		return
	}

	// The tag is weak because compression changes the bytes on the wire.
	etag := fmt.Sprintf(`W/"%x"`, sha256.Sum256(body))
	w.Header().Set("ETag", etag)
	if params.IfNoneMatch != nil && *params.IfNoneMatch == etag {
		w.WriteHeader(http.StatusNotModified)
		return
	}
	writeBody(w, http.StatusOK, "application/json", body)
}
