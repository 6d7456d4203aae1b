// Package photo validates uploaded images, makes their thumbnails and keeps both on disk.
package photo

import (
	"bytes"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"image"
	"runtime"

	"github.com/kovidgoyal/imaging"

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

// decodeSemaphore bounds the memory held by decoded images when many uploads arrive together.
var decodeSemaphore = make(chan struct{}, runtime.GOMAXPROCS(0))

// Image is a validated upload.
type Image struct {
	// Key is the SHA-256 of the original, in hexadecimal.
	Key       string
	original  []byte
	thumbnail []byte
}

// NewImage validates an uploaded file and makes its thumbnail. The original stays as uploaded, since it is evidence.
func NewImage(file []byte) (Image, error) {
	if len(file) > MaxFileBytes {
		return Image{}, problem.New(api.ProblemCodeRequestTooLarge, "file is over %d bytes", MaxFileBytes).WithField("file")
	}
	config, format, err := image.DecodeConfig(bytes.NewReader(file))
	if err != nil || (format != "jpeg" && format != "png") {
		return Image{}, newInvalidImage("file is not a JPEG or PNG image")
	}
	if config.Width*config.Height > maxPixelCount {
		return Image{}, newInvalidImage("file has %d×%d pixels; the limit is %d", config.Width, config.Height, maxPixelCount)
	}

	thumbnail, err := makeThumbnail(file)
	if err != nil {
		return Image{}, err
	}
	digest := sha256.Sum256(file)
	return Image{Key: hex.EncodeToString(digest[:]), original: file, thumbnail: thumbnail}, nil
}

// makeThumbnail returns an upright JPEG without EXIF data, so that no viewer rotates it again.
func makeThumbnail(file []byte) ([]byte, error) {
	decodeSemaphore <- struct{}{}
	defer func() { <-decodeSemaphore }()

	upright, err := imaging.Decode(bytes.NewReader(file), imaging.AutoOrientation(true),
		imaging.Backends(imaging.GO_IMAGE), imaging.ColorSpace(imaging.NO_CHANGE_OF_COLORSPACE))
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

func newInvalidImage(detailFormat string, args ...any) error {
	return problem.New(api.ProblemCodeInvalidImage, detailFormat, args...).WithField("file")
}
