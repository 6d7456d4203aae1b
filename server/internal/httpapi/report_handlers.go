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
	s.serveWorkbook(w, r, fmt.Sprintf("clearherd-%s-%s.xlsx", params.From, params.To), func() (*excelize.File, error) {
		return report.Export(r.Context(), s.reportPool, getActor(r), s.now(), params)
	})
}

func (s *server) serveWorkbook(w http.ResponseWriter, r *http.Request, fileName string, export func() (*excelize.File, error)) {
	workbook, err := s.buildWorkbook(r, export)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	defer workbook.Close()

	w.Header().Set("Content-Type", "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet")
	w.Header().Set("Content-Disposition", fmt.Sprintf(`attachment; filename="%s"`, fileName))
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
func (s *server) buildWorkbook(r *http.Request, export func() (*excelize.File, error)) (*excelize.File, error) {
	select {
	case s.exportSemaphore <- struct{}{}:
		defer func() { <-s.exportSemaphore }()
		return export()
	case <-r.Context().Done():
		return nil, r.Context().Err()
	}
}
