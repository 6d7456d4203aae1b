package photo

import (
	"bufio"
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	"io"
	"io/fs"
	"os"

	"github.com/bep/imagemeta"
	"github.com/kovidgoyal/imaging"
	"golang.org/x/sync/semaphore"

	"clearherd/server/internal/api"
)

const (
	thumbnailEdgePixels  = 360
	thumbnailJPEGQuality = 75
)

// pixelSemaphore bounds the memory of all the images that are being decoded to that of the largest one.
var pixelSemaphore = semaphore.NewWeighted(maxPixelCount)

// By default imaging spreads one picture over every core, which would delay the requests.
func init() {
	imaging.SetMaxProcs(1)
}

// correctionByOrientation turns a picture with each value of the EXIF tag Orientation upright.
var correctionByOrientation = map[uint16]func(image.Image) image.Image{
	2: imaging.FlipH, 3: imaging.Rotate180, 4: imaging.FlipV,
	5: imaging.Transpose, 6: imaging.Rotate270, 7: imaging.Transverse, 8: imaging.Rotate90,
}

// OpenThumbnail opens the thumbnail of the image with key, and first makes it if it is missing.
// If the original does not decode, IsUnreadable is true of the error.
func (s Store) OpenThumbnail(ctx context.Context, key string) (*os.File, error) {
	path := s.getPath(key, api.PhotoSizeThumbnail)
	if file, err := os.Open(path); !errors.Is(err, fs.ErrNotExist) {
		return file, err
	}
	if err := s.createThumbnail(ctx, key); err != nil {
		return nil, fmt.Errorf("create thumbnail of photo %s: %w", key, err)
	}
	return os.Open(path)
}

// createThumbnail syncs no directory, because a thumbnail that a power failure loses is made again.
func (s Store) createThumbnail(ctx context.Context, key string) error {
	original, err := s.OpenOriginal(key)
	if err != nil {
		return err
	}
	defer original.Close()
	thumbnail, err := MakeThumbnail(ctx, original)
	if err != nil {
		return err
	}
	temporaryPath, err := s.writeTemporaryFile(func(file *os.File) error {
		_, err := file.Write(thumbnail)
		return err
	})
	if err != nil {
		return err
	}
	defer os.Remove(temporaryPath)
	_, err = moveFile(temporaryPath, s.getPath(key, api.PhotoSizeThumbnail))
	return err
}

// MakeThumbnail returns an upright JPEG without EXIF data, so that no viewer rotates it again. It avoids imaging.Decode,
// which decodes every frame of an animated PNG, and allocates gigabytes for an EXIF tag with a false count.
func MakeThumbnail(ctx context.Context, original io.ReaderAt) ([]byte, error) {
	file := &errorRecorder{ReaderAt: original}
	thumbnail, err := decodeThumbnail(ctx, file)
	if file.readError != nil {
		return nil, file.readError
	}
	if err != nil {
		return nil, err
	}
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, thumbnail, &jpeg.Options{Quality: thumbnailJPEGQuality}); err != nil {
		return nil, fmt.Errorf("encode thumbnail: %w", err)
	}
	return encoded.Bytes(), nil
}

// errorRecorder tells a failing disk from a damaged file, which a decoder's error does not.
type errorRecorder struct {
	io.ReaderAt
	readError error
}

func (r *errorRecorder) ReadAt(buffer []byte, offset int64) (int, error) {
	byteCount, err := r.ReaderAt.ReadAt(buffer, offset)
	if err != nil && !errors.Is(err, io.EOF) {
		r.readError = err
	}
	return byteCount, err
}

func decodeThumbnail(ctx context.Context, file io.ReaderAt) (image.Image, error) {
	format, err := readSignature(bufio.NewReader(readFromStart(file)))
	if err != nil {
		return nil, err
	}
	pixelCount, err := format.readPixelCount(readFromStart(file))
	if err != nil {
		return nil, err
	}
	if err := pixelSemaphore.Acquire(ctx, pixelCount); err != nil {
		return nil, err
	}
	defer pixelSemaphore.Release(pixelCount)

	picture, err := format.decode(readFromStart(file))
	if err != nil {
		return nil, newInvalidImage("file is damaged: %v", err)
	}
	thumbnail := imaging.Fit(picture, thumbnailEdgePixels, thumbnailEdgePixels, imaging.Box)
	if correct, isTurned := correctionByOrientation[readOrientation(file, format)]; isTurned {
		thumbnail = correct(thumbnail)
	}
	return thumbnail, nil
}

func readFromStart(file io.ReaderAt) *io.SectionReader {
	return io.NewSectionReader(file, 0, MaxFileBytes)
}

// readOrientation returns 0 if the EXIF data is missing or damaged, which leaves the picture usable.
func readOrientation(file io.ReaderAt, format fileFormat) (orientation uint16) {
	_, _ = imagemeta.Decode(imagemeta.Options{
		R: readFromStart(file), ImageFormat: format.metadataFormat, Sources: imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool { return tag.Tag == "Orientation" },
		HandleTag: func(tag imagemeta.TagInfo) error {
			orientation, _ = tag.Value.(uint16)
			return imagemeta.ErrStopWalking
		},
	})
	return orientation
}
