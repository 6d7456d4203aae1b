package photo

import (
	"bytes"
	"errors"
	"image/jpeg"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"testing"
	"testing/iotest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/photo/phototest"
)

var scene = phototest.NewScene(1, 24, 16)

func listFiles(t *testing.T, store Store) (paths []string) {
	t.Helper()
	require.NoError(t, fs.WalkDir(os.DirFS(store.Directory), ".", func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	}))
	return paths
}

func TestFileThatIsCutAnywhereIsRefused(t *testing.T) {
	t.Parallel()
	store := Store{t.TempDir()}

	for _, file := range [][]byte{phototest.EncodeJPEG(t, scene), phototest.EncodePNG(t, scene)} {
		for length := range file {
			_, err := store.Receive(bytes.NewReader(file[:length]))

			require.True(t, IsUnreadable(err), "%d of %d bytes: %v", length, len(file), err)
		}
	}
}

func TestEndOfAnEmbeddedThumbnailDoesNotEndItsJPEG(t *testing.T) {
	t.Parallel()
	const segmentWithThumbnail = "\xff\xe1\x00\x0a\xff\xd8\xff\xda\x00\x02\xff\xd9"
	file := slices.Insert(phototest.EncodeJPEG(t, scene), 2, []byte(segmentWithThumbnail)...)

	_, err := Store{t.TempDir()}.Receive(bytes.NewReader(file[:len(file)-10]))

	assert.True(t, IsUnreadable(err))
}

func TestJPEGWithPaddingRestartMarkersAndTrailingBytesIsReceived(t *testing.T) {
	t.Parallel()
	file := phototest.EncodeJPEG(t, scene)
	file = slices.Insert(file, len(file)-2, []byte("\xff\xd0\x01\xff\xff")...)

	_, err := Store{t.TempDir()}.Receive(bytes.NewReader(append(file, "a phone's motion clip"...)))

	assert.NoError(t, err)
}

func TestInterruptedUploadIsNoUnreadableFile(t *testing.T) {
	t.Parallel()
	store, expected := Store{t.TempDir()}, errors.New("connection reset")
	start := bytes.NewReader(phototest.EncodeJPEG(t, scene)[:100])

	_, actual := store.Receive(io.MultiReader(start, iotest.ErrReader(expected)))

	assert.ErrorIs(t, actual, expected)
	assert.Empty(t, listFiles(t, store))
}

type failingDisk struct{}

func (failingDisk) ReadAt([]byte, int64) (int, error) {
	return 0, errors.New("input/output error")
}

func TestReadErrorIsNoUnreadableFile(t *testing.T) {
	t.Parallel()

	_, err := MakeThumbnail(t.Context(), failingDisk{})

	require.Error(t, err)
	assert.False(t, IsUnreadable(err))
}

func TestFilesHaveThePathsOfEarlierReleases(t *testing.T) {
	t.Parallel()
	store := Store{t.TempDir()}
	upload, err := store.Receive(bytes.NewReader(phototest.EncodeJPEG(t, scene)))
	require.NoError(t, err)
	suffix := "/" + upload.Key[:2] + "/" + upload.Key[2:4] + "/" + upload.Key

	require.NoError(t, upload.Save())
	thumbnail, err := store.OpenThumbnail(t.Context(), upload.Key)

	require.NoError(t, err)
	defer thumbnail.Close()
	assert.Equal(t, []string{"original" + suffix, "thumbnail" + suffix}, listFiles(t, store))
}

func TestOnlyTemporaryFilesOverAnHourOldAreDeleted(t *testing.T) {
	t.Parallel()
	store := Store{t.TempDir()}
	abandoned, err := store.Receive(bytes.NewReader(phototest.EncodeJPEG(t, scene)))
	require.NoError(t, err)
	require.NoError(t, os.Chtimes(abandoned.temporaryPath, time.Time{}, time.Now().Add(-2*time.Hour)))
	inProgress, err := store.Receive(bytes.NewReader(phototest.EncodeJPEG(t, scene)))
	require.NoError(t, err)

	require.NoError(t, store.DeleteAbandonedFiles(time.Now()))

	assert.Equal(t, []string{"incoming/" + filepath.Base(inProgress.temporaryPath)}, listFiles(t, store))
}

func FuzzFileIsUnreadableOrGetsAThumbnail(f *testing.F) {
	const exifSegment = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"
	f.Add(phototest.EncodeJPEG(f, scene))
	f.Add(slices.Insert(phototest.EncodeJPEG(f, scene), 2, []byte(exifSegment)...))
	f.Add(phototest.EncodePNG(f, scene))
	f.Add(phototest.EncodeUnreadablePNG(f))
	store := Store{f.TempDir()}

	f.Fuzz(func(t *testing.T, file []byte) {
		var thumbnail []byte
		upload, err := store.Receive(bytes.NewReader(file))
		if err == nil {
			upload.Discard()
			thumbnail, err = MakeThumbnail(t.Context(), bytes.NewReader(file))
		}

		if err != nil {
			assert.True(t, IsUnreadable(err), err)
			return
		}
		_, err = jpeg.Decode(bytes.NewReader(thumbnail))
		assert.NoError(t, err)
	})
}
