package httpapi

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/xuri/excelize/v2"

	"clearherd/server/internal/api"
	"clearherd/server/internal/auth"
	"clearherd/server/internal/farm"
	"clearherd/server/internal/report"
)

func (s *server) ListFarms(w http.ResponseWriter, r *http.Request, params api.ListFarmsParams) {
	list, err := farm.List(r.Context(), s.pool, getActor(r), params)
	s.writeResult(w, r, list, err)
}

func (s *server) ListFarmChanges(w http.ResponseWriter, r *http.Request, params api.ListFarmChangesParams) {
	changes, err := farm.ListChanges(r.Context(), s.pool, getActor(r), params)
	s.writeResult(w, r, changes, err)
}

func (s *server) GetFarm(w http.ResponseWriter, r *http.Request, id api.RecordID) {
	detail, err := s.readFarmDetail(r.Context(), getActor(r), id)
	s.writeResult(w, r, detail, err)
}

func (s *server) readFarmDetail(ctx context.Context, actor auth.Actor, farmID uuid.UUID) (detail api.FarmDetail, err error) {
	if detail.Farm, err = farm.Get(ctx, s.pool, actor, farmID); err != nil {
		return detail, err
	}
	if detail.FarmFigures, err = report.SumFarm(ctx, s.pool, actor, s.now(), detail.ID); err != nil {
		return detail, err
	}
	if detail.Revisions, err = farm.ListRevisions(ctx, s.pool, detail.ID); err != nil {
		return detail, err
	}
	detail.LikelyDuplicates, err = farm.ListLikelyDuplicates(ctx, s.pool, actor, detail.Farm)
	return detail, err
}

func (s *server) ExportFarm(w http.ResponseWriter, r *http.Request, id api.RecordID, params api.ExportFarmParams) {
	s.serveWorkbook(w, r, "clearherd-farm.xlsx", func() (*excelize.File, error) {
		return report.ExportFarm(r.Context(), s.reportPool, getActor(r), s.now(), id, params.Language)
	})
}

func (s *server) CreateFarm(w http.ResponseWriter, r *http.Request, params api.CreateFarmParams) {
	serveCreation(s, w, r, params.IdempotencyKey, farm.Writer.CreateFarm)
}

func (s *server) EditFarm(w http.ResponseWriter, r *http.Request, id api.RecordID, params api.EditFarmParams) {
	serveUpdate(s, w, r, params.IdempotencyKey, id, farm.Writer.EditFarm)
}

func (s *server) MergeFarm(w http.ResponseWriter, r *http.Request, id api.RecordID, params api.MergeFarmParams) {
	serveUpdate(s, w, r, params.IdempotencyKey, id, farm.Writer.MergeFarm)
}
