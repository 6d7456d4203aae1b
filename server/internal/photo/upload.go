package photo

import (
	"bufio"
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"io"
	"os"

	"clearherd/server/internal/api"
	"clearherd/server/internal/problem"
)

const (
	// MaxFileBytes is the size limit of one uploaded file.
	MaxFileBytes = 10 << 20

	// An upload holds no more memory than this, however large and slow it is.
	writeBufferBytes = 64 << 10
)

// Upload is a received file with a valid structure. It is temporary until Save.
type Upload struct {
	// Key is the SHA-256 of the file, in hexadecimal.
	Key           string
	temporaryPath string
	path          string
}

// Receive writes, hashes and validates content in one pass, and decodes no pixel. The file stays as it was uploaded,
// since it is evidence. The caller must call Discard.
func (s Store) Receive(content io.Reader) (Upload, error) {
	digest := sha256.New()
	temporaryPath, err := s.writeTemporaryFile(func(file *os.File) error {
		return copyImage(file, io.TeeReader(content, digest))
	})
	if err != nil {
		return Upload{}, err
	}
	key := hex.EncodeToString(digest.Sum(nil))
	return Upload{Key: key, temporaryPath: temporaryPath, path: s.getPath(key, api.PhotoSizeOriginal)}, nil
}

func copyImage(file *os.File, content io.Reader) error {
	writer := bufio.NewWriterSize(file, writeBufferBytes)
	limitedContent := &io.LimitedReader{R: content, N: MaxFileBytes + 1}
	reader := bufio.NewReader(io.TeeReader(limitedContent, writer))

	format, structureError := walkImage(reader)
	// Bytes can follow the image. An invalid file is read to its end too, or its sender would not receive the refusal.
	_, readError := io.Copy(io.Discard, reader)
	if err := cmp.Or(writer.Flush(), readError); err != nil {
		return err
	}
	if limitedContent.N == 0 {
		return problem.New(api.ProblemCodeRequestTooLarge, "file is over %d bytes", MaxFileBytes).WithField("file")
	}
	if structureError != nil {
		return structureError
	}
	_, err := format.readPixelCount(readFromStart(file))
	return err
}

// Save gives the file its permanent name, which outlasts a power failure. Saving the same content twice is harmless.
func (u Upload) Save() error {
	changedDirectories, err := moveFile(u.temporaryPath, u.path)
	if err != nil {
		return fmt.Errorf("save photo %s: %w", u.Key, err)
	}
	for _, directory := range changedDirectories {
		if err := syncDirectory(directory); err != nil {
			return fmt.Errorf("save photo %s: %w", u.Key, err)
		}
	}
	return nil
}

// Discard deletes the file, unless it was saved.
func (u Upload) Discard() {
	_ = os.Remove(u.temporaryPath)
}
