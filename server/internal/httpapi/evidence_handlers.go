package httpapi

import (
	"net/http"

	"clearherd/server/internal/api"
	"clearherd/server/internal/cases"
)

func (s *server) CreateInspection(w http.ResponseWriter, r *http.Request, params api.CreateInspectionParams) {
	serveCreation(s, w, r, params.IdempotencyKey, cases.Writer.CreateInspection)
}

func (s *server) EditInspection(w http.ResponseWriter, r *http.Request, id api.RecordID, params api.EditInspectionParams) {
	serveUpdate(s, w, r, params.IdempotencyKey, id, cases.Writer.EditInspection)
}

func (s *server) CreateEarTag(w http.ResponseWriter, r *http.Request, params api.CreateEarTagParams) {
	serveCreation(s, w, r, params.IdempotencyKey, cases.Writer.CreateEarTag)
}

func (s *server) LogRefusedTag(w http.ResponseWriter, r *http.Request, params api.LogRefusedTagParams) {
	serveCreation(s, w, r, params.IdempotencyKey, cases.Writer.LogRefusedTag)
}

func (s *server) VoidEarTag(w http.ResponseWriter, r *http.Request, id api.RecordID, params api.VoidEarTagParams) {
	serveUpdate(s, w, r, params.IdempotencyKey, id, cases.Writer.VoidEarTag)
}

func (s *server) CreateDisinfection(w http.ResponseWriter, r *http.Request, params api.CreateDisinfectionParams) {
	serveCreation(s, w, r, params.IdempotencyKey, cases.Writer.CreateDisinfection)
}

func (s *server) EditDisinfection(w http.ResponseWriter, r *http.Request, id api.RecordID, params api.EditDisinfectionParams) {
	serveUpdate(s, w, r, params.IdempotencyKey, id, cases.Writer.EditDisinfection)
}
