// Package photo receives image files, keeps them on disk and makes their thumbnails.
package photo

import (
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"runtime"
	"time"

	"clearherd/server/internal/api"
)

const (
	directoryMode = 0o750
	fileMode      = 0o640

	// temporaryDirectoryName is inside the store, so that a finished file is renamed and not copied.
	temporaryDirectoryName = "incoming"
	// No request lasts this long, so an older temporary file is that of an instance that died.
	maxTemporaryFileAge = time.Hour
)

// Store keeps images in a directory, named by their content. Each file appears whole or not at all.
type Store struct {
	Directory string
}

// OpenOriginal opens the file with key, as it was uploaded.
func (s Store) OpenOriginal(key string) (*os.File, error) {
	return os.Open(s.getPath(key, api.PhotoSizeOriginal))
}

// DeleteAbandonedFiles deletes the temporary files that are older than maxTemporaryFileAge at now.
func (s Store) DeleteAbandonedFiles(now time.Time) error {
	directory := filepath.Join(s.Directory, temporaryDirectoryName)
	entries, err := os.ReadDir(directory)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("list temporary photo files: %w", err)
	}
	var deleteErrors []error
	for _, entry := range entries {
		// Info fails for a file that was saved after the listing.
		if info, err := entry.Info(); err == nil && now.Sub(info.ModTime()) > maxTemporaryFileAge {
			deleteErrors = append(deleteErrors, os.Remove(filepath.Join(directory, entry.Name())))
		}
	}
	return errors.Join(deleteErrors...)
}

func (s Store) getPath(key string, size api.PhotoSize) string {
	return filepath.Join(s.Directory, string(size), key[:2], key[2:4], key)
}

// writeTemporaryFile returns the path of a new file whose content is on the disk. It leaves no file if write fails.
func (s Store) writeTemporaryFile(write func(*os.File) error) (path string, err error) {
	path = filepath.Join(s.Directory, temporaryDirectoryName, rand.Text())
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return "", err
	}
	file, err := os.OpenFile(path, os.O_RDWR|os.O_CREATE|os.O_EXCL, fileMode)
	if err != nil {
		return "", err
	}
	if err = write(file); err == nil {
		err = file.Sync()
	}
	if err = errors.Join(err, file.Close()); err != nil {
		_ = os.Remove(path)
		return "", err
	}
	return path, nil
}

// moveFile renames a file, and creates the directories that toPath lacks. It returns the directories whose entries changed.
func moveFile(fromPath, toPath string) (changedDirectories []string, err error) {
	for directory := filepath.Dir(toPath); ; directory = filepath.Dir(directory) {
		changedDirectories = append(changedDirectories, directory)
		if _, err := os.Stat(directory); !errors.Is(err, fs.ErrNotExist) {
			break
		}
	}
	if err := os.MkdirAll(filepath.Dir(toPath), directoryMode); err != nil {
		return nil, err
	}
	return changedDirectories, os.Rename(fromPath, toPath)
}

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
