package apitest

import (
	"fmt"
	"slices"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
)

// Each Build method returns a valid request, stamped with the clock's time. A test changes what matters to it
// with Request.With. Together they describe one pig of 500 kg at 30 N 115 E in "village".

const pinLat, pinLng = 30.0, 115.0

var lastTagSerial atomic.Int64

// A benchmark database that is kept holds the tags of earlier runs.
func init() {
	lastTagSerial.Store(time.Now().UnixMilli())
}

// BuildCase returns POST /cases.
func (s *Server) BuildCase() Request {
	return Post("/cases", Fields{
		"id": uuid.New(), "regionId": "village", "lat": pinLat, "lng": pinLng,
		"reporterName": "Wang Jianguo", "reporterPhone": "13800000000",
		"sourceCallPhone": "13800000000", "sourceCallAt": s.Clock.Now(),
		"species": "pig", "reportedHead": 1, "estimatedWeightKg": 500, "createdAt": s.Clock.Now(),
	})
}

// BuildTransition returns POST /cases/{id}/transition, with the fields that toStatus needs.
func (s *Server) BuildTransition(c api.Case, toStatus api.CaseStatus) Request {
	fieldsByStatus := map[api.CaseStatus]Fields{
		api.CaseStatusAssigned:  {"collectorId": "collector", "vehicleId": "vehicle"},
		api.CaseStatusOnSite:    {"lat": pinLat, "lng": pinLng},
		api.CaseStatusCancelled: {"reason": "Reported twice"},
	}
	return Post("/cases/"+c.ID.String()+"/transition", Fields{"version": c.Version, "toStatus": toStatus, "at": s.Clock.Now()}).
		With(fieldsByStatus[toStatus])
}

// BuildReassignment returns the transition that gives the case to the second collector and their vehicle.
func (s *Server) BuildReassignment(c api.Case) Request {
	return s.BuildTransition(c, c.Status).
		With(Fields{"collectorId": "second-collector", "vehicleId": "second-vehicle", "reason": "Flat tyre"})
}

// BuildAcceptance returns POST /cases/{id}/acceptance.
func (s *Server) BuildAcceptance(c api.Case) Request {
	return Post("/cases/"+c.ID.String()+"/acceptance", Fields{"at": s.Clock.Now()})
}

// BuildInspection returns POST /inspections.
func (s *Server) BuildInspection(c api.Case) Request {
	return Post("/inspections", Fields{
		"id": uuid.New(), "caseId": c.ID, "species": "pig", "head": 1, "weightKg": 500, "cause": "Disease",
		"sourceCallPhone": c.SourceCallPhone, "sourceCallAt": c.SourceCallAt, "at": s.Clock.Now(),
	})
}

// BuildEarTag returns POST /eartags with a number that no other request has.
func (s *Server) BuildEarTag(c api.Case) Request {
	tagNo := fmt.Sprintf("14%013d", lastTagSerial.Add(1))
	return Post("/eartags", Fields{"id": uuid.New(), "caseId": c.ID, "tagNo": tagNo, "method": "scan", "scannedAt": s.Clock.Now()})
}

// BuildTagRefusal returns POST /eartags/refusals.
func (s *Server) BuildTagRefusal(c api.Case, tagNo string) Request {
	return Post("/eartags/refusals", Fields{"id": uuid.New(), "caseId": c.ID, "tagNo": tagNo, "scannedAt": s.Clock.Now()})
}

// BuildDisinfection has the collector upload a photo, and returns POST /disinfections for the site with it.
func (s *Server) BuildDisinfection(c api.Case) Request {
	s.t.Helper()
	return s.buildDisinfectionAs(s.Collector, c)
}

func (s *Server) buildDisinfectionAs(collector *Client, c api.Case) Request {
	s.t.Helper()
	photo := Decode[api.Photo](collector.Send(s.BuildPhoto(c, api.PhotoKindDisinfection)))
	return s.BuildDisinfectionWithPhoto(c, photo.ID)
}

// BuildDisinfectionWithPhoto returns POST /disinfections for the site with a stored photo.
func (s *Server) BuildDisinfectionWithPhoto(c api.Case, photoID uuid.UUID) Request {
	return Post("/disinfections", Fields{
		"id": uuid.New(), "caseId": c.ID, "place": "site", "method": "spray", "agent": "Glutaraldehyde",
		"areaM2": 40, "photoId": photoID, "at": s.Clock.Now(),
	})
}

// BuildReceipt returns POST /receipts for exactly what BuildInspection reports, with the case's tags.
func (s *Server) BuildReceipt(c api.Case) Request {
	return Post("/receipts", Fields{
		"id": uuid.New(), "caseId": c.ID, "version": c.Version, "receivedHead": 1, "receivedWeightKg": 500,
		"tagNos":         Map(c.EarTags, func(tag api.EarTag) string { return tag.TagNo }),
		"disposalMethod": "rendering", "disposedAt": s.Clock.Now(),
	})
}

// BuildVoiding returns the request that voids an unedited record of collection: "/eartags" or "/photos".
func (s *Server) BuildVoiding(collection string, id uuid.UUID) Request {
	return Patch(collection, id, Fields{"version": 1, "voidReason": "Entered by mistake"})
}

var lifecycle = []api.CaseStatus{
	api.CaseStatusNew, api.CaseStatusAssigned, api.CaseStatusOnSite,
	api.CaseStatusCollected, api.CaseStatusDelivered, api.CaseStatusDisposed,
}

// CreateCase has the dispatcher, the collector and the operator take a new case to status.
// An on-site case has no evidence yet, and a cancelled one was on site.
func (s *Server) CreateCase(status api.CaseStatus) api.Case {
	s.t.Helper()
	if status == api.CaseStatusCancelled {
		return s.MoveCase(s.CreateCase(api.CaseStatusOnSite), status)
	}
	c := Decode[api.Case](s.Dispatcher.Send(s.BuildCase()))
	for _, nextStatus := range lifecycle[1 : slices.Index(lifecycle, status)+1] {
		if nextStatus == api.CaseStatusCollected {
			s.AddEvidence(c)
		}
		c = s.MoveCase(c, nextStatus)
	}
	return c
}

// CreateOtherCase creates a new case in "other-county".
func (s *Server) CreateOtherCase() api.Case {
	s.t.Helper()
	return Decode[api.Case](s.OtherDispatcher.Send(s.BuildCase().With(Fields{"regionId": "other-village"})))
}

// MoveCase makes one transition as the user whose job it is. A disposed case is not pending: its photo jobs have
// run, and its queued checks are skipped.
func (s *Server) MoveCase(c api.Case, toStatus api.CaseStatus) api.Case {
	s.t.Helper()
	switch toStatus {
	case api.CaseStatusDisposed:
		s.RunPhotoJobs()
		s.Operator.MustSend(s.BuildReceipt(c))
		s.SkipChecks(c)
		return s.ReloadCase(c)
	case api.CaseStatusAssigned, api.CaseStatusCancelled:
		return Decode[api.Case](s.Dispatcher.Send(s.BuildTransition(c, toStatus)))
	default:
		return Decode[api.Case](s.Collector.Send(s.BuildTransition(c, toStatus)))
	}
}

// AddEvidence has the collector add all that Collect requires, and returns the case with it.
func (s *Server) AddEvidence(c api.Case) api.Case {
	s.t.Helper()
	return s.AddEvidenceAs(s.Collector, c)
}

// AddEvidenceAs is AddEvidence for any collector.
func (s *Server) AddEvidenceAs(collector *Client, c api.Case) api.Case {
	s.t.Helper()
	collector.MustSend(s.BuildInspection(c))
	collector.MustSend(s.BuildPhoto(c, api.PhotoKindCarcass))
	collector.MustSend(s.BuildPhoto(c, api.PhotoKindSite))
	collector.MustSend(s.BuildEarTag(c))
	collector.MustSend(s.buildDisinfectionAs(collector, c))
	return s.ReloadCase(c)
}

// ReloadCase returns the case as it is stored now.
func (s *Server) ReloadCase(c api.Case) api.Case {
	s.t.Helper()
	return Decode[api.Case](s.ProvinceSupervisor.Get("/cases/" + c.ID.String()))
}

// Map returns one value for each of items, so that a test can compare the part that matters to it.
func Map[Item, Value any](items []Item, getValue func(Item) Value) []Value {
	values := make([]Value, len(items))
	for index, item := range items {
		values[index] = getValue(item)
	}
	return values
}
