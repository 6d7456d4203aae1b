package httpapi

import (
	"fmt"
	"net/http"

	"github.com/klauspost/compress/gzhttp"
	"github.com/xuri/excelize/v2"

	"clearherd/server/internal/api"
	"clearherd/server/internal/report"
)

func (s *server) GetReport(w http.ResponseWriter, r *http.Request, params api.GetReportParams) {
	result, err := report.Get(r.Context(), s.reportPool, getActor(r), params)
	s.writeResult(w, r, result, err)
}

func (s *server) ExportReport(w http.ResponseWriter, r *http.Request, params api.ExportReportParams) {
	workbook, err := s.buildWorkbook(r, params)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	defer workbook.Close()

	w.Header().Set("Content-Type", "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet")
	w.Header().Set("Content-Disposition", fmt.Sprintf(`attachment; filename="clearherd-%s-%s.xlsx"`, params.From, params.To))
	w.Header().Set("Cache-Control", "no-store")
	// A workbook is a ZIP file already.
	w.Header().Set(gzhttp.HeaderNoCompression, "true")
	if err := workbook.Write(w); err != nil {
		if r.Context().Err() == nil {
			s.logger.ErrorContext(r.Context(), "write workbook", "error", err)
		}
		// Ending the response normally would pass a partial file off as a whole one.
		panic(http.ErrAbortHandler)
	}
}

// buildWorkbook waits for its turn, because a large export takes much memory, and holds a connection of the small pool for seconds.
func (s *server) buildWorkbook(r *http.Request, params api.ExportReportParams) (*excelize.File, error) {
	select {
	case s.exportSemaphore <- struct{}{}:
		defer func() { <-s.exportSemaphore }()
		return report.Export(r.Context(), s.reportPool, getActor(r), s.now(), params)
	case <-r.Context().Done():
		return nil, r.Context().Err()
	}
}
