package httpapi

import (
	"net/http"

	"clearherd/server/internal/api"
	"clearherd/server/internal/fleet"
)

func (s *server) GetSettings(w http.ResponseWriter, r *http.Request) {
	s.writeResult(w, r, s.settings, nil)
}

func (s *server) ListVehicles(w http.ResponseWriter, r *http.Request, params api.ListVehiclesParams) {
	vehicles, err := fleet.ListVehicles(r.Context(), s.pool, getActor(r), s.now(), params)
	s.writeResult(w, r, api.VehicleList{Items: vehicles}, err)
}

func (s *server) ListCollectors(w http.ResponseWriter, r *http.Request) {
	collectors, err := fleet.ListCollectors(r.Context(), s.pool, getActor(r).CountyIDs)
	s.writeResult(w, r, api.CollectorList{Items: collectors}, err)
}

func (s *server) ListDispatchers(w http.ResponseWriter, r *http.Request) {
	dispatchers, err := fleet.ListDispatchers(r.Context(), s.pool, getActor(r).CountyIDs)
	s.writeResult(w, r, api.DispatcherList{Items: dispatchers}, err)
}

func (s *server) ListPlants(w http.ResponseWriter, r *http.Request) {
	plants, err := fleet.ListPlants(r.Context(), s.pool, getActor(r).CountyIDs)
	s.writeResult(w, r, api.PlantList{Items: plants}, err)
}
