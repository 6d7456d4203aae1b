package httpapi

import (
	"cmp"
	"io"
	"net/http"
	"time"

	"clearherd/server/internal/api"
	"clearherd/server/internal/cases"
	"clearherd/server/internal/photo"
	"clearherd/server/internal/write"
)

func (s *server) CreatePhoto(w http.ResponseWriter, r *http.Request, params api.CreatePhotoParams) {
	defer removeFormFiles(r)
	form, err := readPhotoForm(r)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	defer form.file.Close()
	// Decoding an image is slow, so it happens before the transaction takes a connection and the case's lock.
	image, err := photo.NewImage(r.Context(), io.NewSectionReader(form.file, 0, form.fileByteCount))
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	body := []any{form.input, image.Key}
	s.serveWrite(w, r, params.IdempotencyKey, body, http.StatusCreated, func(writeContext write.Context) (any, error) {
		return cases.Writer{Context: writeContext}.CreatePhoto(r.Context(), form.input, image, s.photos)
	})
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
	file, err := s.photos.Open(key, *cmp.Or(params.Size, new(api.PhotoSizeOriginal)))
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
