package photo

import (
	"fmt"
	"os"
	"path/filepath"

	"github.com/google/renameio/v2/maybe"

	"clearherd/server/internal/api"
)

// Store keeps images in a directory, named by their content. Saving one twice is harmless.
type Store struct {
	Directory string
}

// Save writes both files of image. Each appears whole or not at all.
func (s Store) Save(image Image) error {
	files := map[api.PhotoSize][]byte{api.PhotoSizeOriginal: image.original, api.PhotoSizeThumbnail: image.thumbnail}
	for size, content := range files {
		path := s.getPath(image.Key, size)
		if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
			return fmt.Errorf("create photo directory: %w", err)
		}
		if err := maybe.WriteFile(path, content, 0o640); err != nil {
			return fmt.Errorf("write %s photo: %w", size, err)
		}
	}
	return nil
}

// Open opens one size of the image with key.
func (s Store) Open(key string, size api.PhotoSize) (*os.File, error) {
	return os.Open(s.getPath(key, size))
}

func (s Store) getPath(key string, size api.PhotoSize) string {
	return filepath.Join(s.Directory, string(size), key[:2], key[2:4], key)
}
