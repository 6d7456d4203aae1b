package httpapi

import (
	"net/http"
	"net/url"
	"os"
	"time"

	"clearherd/server/internal/api"
	"clearherd/server/internal/cases"
	"clearherd/server/internal/write"
)

func (s *server) CreatePhoto(w http.ResponseWriter, r *http.Request, params api.CreatePhotoParams) {
	if err := getActor(r).RequireRole(api.RoleCollector, api.RolePlant); err != nil {
		s.writeError(w, r, err)
		return
	}
	form := photoForm{texts: url.Values{}}
	defer form.discardUpload()
	if err := form.read(r, s.photos); err != nil {
		s.writeError(w, r, err)
		return
	}
	input, err := form.decodeInput()
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	body := []any{input, form.upload.Key}
	s.serveWrite(w, r, params.IdempotencyKey, body, http.StatusCreated, func(writeContext write.Context) (any, error) {
		return cases.Writer{Context: writeContext}.CreatePhoto(r.Context(), input, *form.upload)
	})
	s.photoWorker.Wake()
}

func (s *server) VoidPhoto(w http.ResponseWriter, r *http.Request, id api.RecordID, params api.VoidPhotoParams) {
	serveUpdate(s, w, r, params.IdempotencyKey, id, cases.Writer.VoidPhoto)
}

func (s *server) GetPhotoImage(w http.ResponseWriter, r *http.Request, id api.RecordID, params api.GetPhotoImageParams) {
	key, err := cases.GetPhotoKey(r.Context(), s.pool, getActor(r), id)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	var file *os.File
	if params.Size != nil && *params.Size == api.PhotoSizeThumbnail {
		file, err = s.photos.OpenThumbnail(r.Context(), key)
	} else {
		file, err = s.photos.OpenOriginal(key)
	}
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	defer file.Close()

	w.Header().Set("Cache-Control", "private, max-age=31536000, immutable")
	w.Header().Add("Vary", "Authorization")
	w.Header().Set("X-Content-Type-Options", "nosniff")
	http.ServeContent(w, r, "", time.Time{}, file)
}
