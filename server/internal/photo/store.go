package photo

import (
	"bytes"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"runtime"

	"github.com/natefinch/atomic"

	"clearherd/server/internal/api"
)

// Store keeps images in a directory, named by their content. Saving one twice is harmless.
type Store struct {
	Directory string
}

// Save writes both files of image. Each appears whole or not at all, and outlasts a power failure.
func (s Store) Save(image Image) error {
	if err := writeFile(s.getPath(image.Key, api.PhotoSizeThumbnail), bytes.NewReader(image.thumbnail)); err != nil {
		return fmt.Errorf("write thumbnail: %w", err)
	}
	if err := writeFile(s.getPath(image.Key, api.PhotoSizeOriginal), readFromStart(image.original)); err != nil {
		return fmt.Errorf("write original photo: %w", err)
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

func writeFile(path string, content io.Reader) error {
	directory := filepath.Dir(path)
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return err
	}
	if err := atomic.WriteFile(path, content); err != nil {
		return err
	}
	if err := os.Chmod(path, 0o640); err != nil {
		return err
	}
	return syncDirectory(directory)
}

// syncDirectory makes a rename durable. atomic.WriteFile syncs only the file's content.
func syncDirectory(path string) error {
	// Windows cannot sync a directory.
	if runtime.GOOS == "windows" {
		return nil
	}
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	defer directory.Close()
	return directory.Sync()
}
