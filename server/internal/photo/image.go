// Package photo validates uploaded images, makes their thumbnails and keeps both on disk.
package photo

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"image"
	"image/png"
	"io"

	"github.com/kovidgoyal/imaging"
	"golang.org/x/sync/semaphore"

	"clearherd/server/internal/api"
	"clearherd/server/internal/problem"
)

const (
	// MaxFileBytes is the size limit of one uploaded file.
	MaxFileBytes = 10 << 20

	maxPixelCount        = 25_000_000
	thumbnailEdgePixels  = 360
	thumbnailJPEGQuality = 75
)

// pixelSemaphore bounds the memory of all the images that are being decoded to that of the largest one.
var pixelSemaphore = semaphore.NewWeighted(maxPixelCount)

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
	config, format, err := image.DecodeConfig(readFromStart(file))
	if err != nil || (format != "jpeg" && format != "png") {
		return Image{}, newInvalidImage("file is not a JPEG or PNG image")
	}
	pixelCount := int64(config.Width) * int64(config.Height)
	if pixelCount == 0 || pixelCount > maxPixelCount {
		return Image{}, newInvalidImage("file has %d×%d pixels, and must have 1 to %d", config.Width, config.Height, maxPixelCount)
	}

	if err := pixelSemaphore.Acquire(ctx, pixelCount); err != nil {
		return Image{}, err
	}
	defer pixelSemaphore.Release(pixelCount)
	thumbnail, err := makeThumbnail(readFromStart(file), format)
	if err != nil {
		return Image{}, err
	}
	digest := sha256.New()
	if _, err := io.Copy(digest, readFromStart(file)); err != nil {
		return Image{}, fmt.Errorf("read uploaded file: %w", err)
	}
	return Image{Key: hex.EncodeToString(digest.Sum(nil)), original: file, thumbnail: thumbnail}, nil
}

// makeThumbnail returns an upright JPEG without EXIF data, so that no viewer rotates it again.
func makeThumbnail(file io.Reader, format string) ([]byte, error) {
	upright, err := decodeUpright(file, format)
	if err != nil {
		return nil, newInvalidImage("file is damaged: %v", err)
	}
	var encoded bytes.Buffer
	resized := imaging.Fit(upright, thumbnailEdgePixels, thumbnailEdgePixels, imaging.Box)
	if err := imaging.Encode(&encoded, resized, imaging.JPEG, imaging.JPEGQuality(thumbnailJPEGQuality)); err != nil {
		return nil, fmt.Errorf("encode thumbnail: %w", err)
	}
	return encoded.Bytes(), nil
}

func decodeUpright(file io.Reader, format string) (image.Image, error) {
	// imaging would decode every frame of an animated PNG, and maxPixelCount limits only one.
	if format == "png" {
		return png.Decode(file)
	}
	return imaging.Decode(file, imaging.AutoOrientation(true),
		imaging.Backends(imaging.GO_IMAGE), imaging.ColorSpace(imaging.NO_CHANGE_OF_COLORSPACE))
}

func readFromStart(file *io.SectionReader) io.Reader {
	return io.NewSectionReader(file, 0, file.Size())
}

func newInvalidImage(detailFormat string, args ...any) error {
	return problem.New(api.ProblemCodeInvalidImage, detailFormat, args...).WithField("file")
}
