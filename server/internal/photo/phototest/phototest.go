// Package phototest makes the pictures and image files of tests.
package phototest

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"math/rand/v2"
	"testing"

	"github.com/kovidgoyal/imaging"
	"github.com/stretchr/testify/require"
)

// NewScene returns a picture with shapes of several sizes, as a photograph has. Those of different seeds are unrelated.
func NewScene(seed uint64, width, height int) image.Image {
	random := rand.New(rand.NewPCG(seed, 0))
	newLayer := func(edgePixels int) image.Image {
		noise := image.NewGray(image.Rect(0, 0, edgePixels, edgePixels))
		for index := range noise.Pix {
			noise.Pix[index] = byte(random.UintN(256))
		}
		return imaging.Resize(noise, width, height, imaging.Linear)
	}
	return imaging.Overlay(newLayer(9), newLayer(24), image.Point{}, 0.4)
}

// EncodeJPEG returns picture at the quality that the app sends.
func EncodeJPEG(t testing.TB, picture image.Image) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, jpeg.Encode(&file, picture, &jpeg.Options{Quality: 75}))
	return file.Bytes()
}

// EncodePNG returns picture without loss.
func EncodePNG(t testing.TB, picture image.Image) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, picture))
	return file.Bytes()
}

// EncodeUnreadablePNG returns a file with a valid structure and damaged pixel data.
func EncodeUnreadablePNG(t testing.TB) []byte {
	t.Helper()
	file := EncodePNG(t, NewScene(0, 32, 24))
	file[len(file)/2] ^= 0xff
	return file
}
