package apitest

import (
	"math/rand/v2"
	"sync"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/photo/phototest"
	"clearherd/server/internal/photoqueue"
)

// BuildPhoto returns POST /photos with a small JPEG of a scene that no other request has.
func (s *Server) BuildPhoto(c api.Case, kind api.PhotoKind) Request {
	return s.BuildPhotoWithFile(c, kind, phototest.EncodeJPEG(s.t, phototest.NewScene(rand.Uint64(), 32, 24)))
}

// BuildPhotoWithFile returns POST /photos with file.
func (s *Server) BuildPhotoWithFile(c api.Case, kind api.PhotoKind, file []byte) Request {
	request := Post("/photos", Fields{"id": uuid.New(), "caseId": c.ID, "kind": kind, "takenAt": s.Clock.Now(), "file": file})
	request.isMultipart = true
	return request
}

// GetPhotoDirectory returns the directory that the server keeps photos in.
func (s *Server) GetPhotoDirectory() string {
	return s.options.PhotoDirectory
}

// GetPhotoWorker returns this instance's worker. It runs no job by itself until StartPhotoWorker.
func (s *Server) GetPhotoWorker() *photoqueue.Worker {
	return s.options.PhotoWorker
}

// StartPhotoWorker runs this instance's worker in the background until the test ends.
func (s *Server) StartPhotoWorker() {
	var worker sync.WaitGroup
	worker.Go(func() { s.GetPhotoWorker().Run(s.t.Context()) })
	s.t.Cleanup(worker.Wait)
}

// RunPhotoJobs runs every photo job that is due.
func (s *Server) RunPhotoJobs() {
	s.t.Helper()
	for {
		hasRun, err := s.GetPhotoWorker().RunNextJob(s.t.Context())
		require.NoError(s.t, err)
		if !hasRun {
			return
		}
	}
}
