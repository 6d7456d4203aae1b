// Package photo validates uploaded images, makes their thumbnails and keeps both on disk.
package photo

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"image"
	"image/jpeg"
	"image/png"
	"io"

	"github.com/bep/imagemeta"
	"golang.org/x/sync/semaphore"

	"clearherd/server/internal/api"
	"clearherd/server/internal/problem"
)

const (
	// MaxFileBytes is the size limit of one uploaded file.
	MaxFileBytes = 10 << 20

	maxPixelCount = 25_000_000
)

// pixelSemaphore bounds the memory of all the images that are being decoded to that of the largest one.
var pixelSemaphore = semaphore.NewWeighted(maxPixelCount)

type fileFormat struct {
	decodeConfig   func(io.Reader) (image.Config, error)
	decode         func(io.Reader) (image.Image, error)
	metadataFormat imagemeta.ImageFormat
}

var acceptedFormats = []fileFormat{{jpeg.DecodeConfig, jpeg.Decode, imagemeta.JPEG}, {png.DecodeConfig, png.Decode, imagemeta.PNG}}

// Image is a validated upload.
type Image struct {
	// Key is the SHA-256 of the original, in hexadecimal.
	Key       string
	original  *io.SectionReader
	thumbnail []byte
}

// NewImage validates an uploaded file and makes its thumbnail. The original stays as uploaded, since it is evidence.
// file must stay open until the image is saved.
func NewImage(ctx context.Context, file *io.SectionReader) (Image, error) {
	if file.Size() > MaxFileBytes {
		return Image{}, problem.New(api.ProblemCodeRequestTooLarge, "file is over %d bytes", MaxFileBytes).WithField("file")
	}
	format, config, err := readHeader(file)
	if err != nil {
		return Image{}, err
	}
	pixelCount := int64(config.Width) * int64(config.Height)
	if pixelCount == 0 || pixelCount > maxPixelCount {
		return Image{}, newInvalidImage("file has %d×%d pixels, and must have 1 to %d", config.Width, config.Height, maxPixelCount)
	}

	if err := pixelSemaphore.Acquire(ctx, pixelCount); err != nil {
		return Image{}, err
	}
	defer pixelSemaphore.Release(pixelCount)
	thumbnail, err := makeThumbnail(file, format)
	if err != nil {
		return Image{}, err
	}
	digest := sha256.New()
	if _, err := io.Copy(digest, readFromStart(file)); err != nil {
		return Image{}, fmt.Errorf("read uploaded file: %w", err)
	}
	return Image{Key: hex.EncodeToString(digest.Sum(nil)), original: file, thumbnail: thumbnail}, nil
}

func readHeader(file *io.SectionReader) (fileFormat, image.Config, error) {
	for _, format := range acceptedFormats {
		if config, err := format.decodeConfig(readFromStart(file)); err == nil {
			return format, config, nil
		}
	}
	return fileFormat{}, image.Config{}, newInvalidImage("file is not a JPEG or PNG image")
}

func readFromStart(file *io.SectionReader) io.ReadSeeker {
	return io.NewSectionReader(file, 0, file.Size())
}

func newInvalidImage(detailFormat string, args ...any) error {
	return problem.New(api.ProblemCodeInvalidImage, detailFormat, args...).WithField("file")
}
