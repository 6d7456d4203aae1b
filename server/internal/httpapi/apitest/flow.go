package apitest

import (
	"clearherd/server/internal/api"
)

// Crew is the staff who take a case in one village to the plant.
type Crew struct {
	Dispatcher, Collector, Operator *Client
	VillageID, VehicleID            string
}

// GetCrew returns the crew of "village".
func (s *Server) GetCrew() Crew {
	return Crew{Dispatcher: s.Dispatcher, Collector: s.Collector, Operator: s.Operator, VillageID: "village", VehicleID: "vehicle"}
}

// BuildAssignment returns the transition that assigns the case to the crew's collector and vehicle.
func (s *Server) BuildAssignment(c api.Case, crew Crew) Request {
	return s.BuildTransition(c, api.CaseStatusAssigned).With(Fields{"collectorId": crew.Collector.Username, "vehicleId": crew.VehicleID})
}

// RunCaseFlow makes the 13 writes of one case, from the call to the receipt, each through send. It reads nothing else.
func (s *Server) RunCaseFlow(crew Crew, send func(*Client, Request) Response) {
	c := Decode[api.Case](send(crew.Dispatcher, s.BuildCase().With(Fields{"regionId": crew.VillageID})))
	c = Decode[api.Case](send(crew.Dispatcher, s.BuildAssignment(c, crew)))
	send(crew.Collector, s.BuildAcceptance(c)).RequireSuccess()
	c = Decode[api.Case](send(crew.Collector, s.BuildTransition(c, api.CaseStatusOnSite)))

	send(crew.Collector, s.BuildInspection(c)).RequireSuccess()
	send(crew.Collector, s.BuildPhoto(c, api.PhotoKindCarcass)).RequireSuccess()
	send(crew.Collector, s.BuildPhoto(c, api.PhotoKindSite)).RequireSuccess()
	send(crew.Collector, s.BuildEarTag(c)).RequireSuccess()
	photo := Decode[api.Photo](send(crew.Collector, s.BuildPhoto(c, api.PhotoKindDisinfection)))
	send(crew.Collector, s.BuildDisinfectionWithPhoto(c, photo.ID)).RequireSuccess()

	c = Decode[api.Case](send(crew.Collector, s.BuildTransition(c, api.CaseStatusCollected)))
	c = Decode[api.Case](send(crew.Collector, s.BuildTransition(c, api.CaseStatusDelivered)))
	send(crew.Operator, s.BuildReceipt(c)).RequireSuccess()
}
