// Package similarity tells whether one picture is a lightly altered copy of another. docs/anomalies.md has its accuracy.
package similarity

import (
	"image"
	"image/draw"
	"math"
	"slices"

	"github.com/corona10/goimagehash"
	"github.com/kovidgoyal/imaging"
)

const (
	// Every picture is first resized to this square, from which a window is cheap to cut.
	squareEdgePixels = 200
	// goimagehash hashes this size without resizing it.
	windowEdgePixels = 64

	// minDetail is the least Laplacian, in grey levels, that a quarter of a window's pixels must reach. Below it, the
	// hashes describe the lens and the light and not the scene, and those of unrelated pictures agree.
	minDetail = 5
)

// margins are the fractions of a picture's width and height that lie outside a rectangle.
type margins struct{ left, top, right, bottom float64 }

// centreWindow is the part of a picture that its fingerprint describes. A slightly cropped copy still has all of it.
var centreWindow = margins{0.1, 0.1, 0.1, 0.1}

// Fingerprint is what is stored of a picture. Its values are signed, as PostgreSQL's bigint is.
type Fingerprint struct {
	// Hash is the DCT hash (pHash) of the centre window. It finds the candidates.
	Hash int64
	// QuadrantHashes are those of the window's four quadrants. They confirm a candidate.
	QuadrantHashes [4]int64
}

// NewFingerprint returns the fingerprint of picture, or false if it is too dark or featureless to be compared.
func NewFingerprint(picture image.Image) (fingerprint Fingerprint, hasDetail bool) {
	square := resizeToSquare(picture)
	if measureDetail(extractWindow(square, centreWindow)) < minDetail {
		return Fingerprint{}, false
	}
	window := extractWindow(removeShading(square), centreWindow)
	return Fingerprint{Hash: hashPicture(window), QuadrantHashes: hashQuadrants(window)}, true
}

func resizeToSquare(picture image.Image) image.Image {
	return imaging.Resize(picture, squareEdgePixels, squareEdgePixels, imaging.Linear)
}

// removeShading divides each pixel by the brightness around it. Otherwise the beam of a torch or a flash would
// decide most bits of the hashes, and make all the photos of a night alike.
func removeShading(square image.Image) image.Image {
	const (
		blurEdgePixels  = 40
		blurSigmaPixels = 2.5
		// offsetLevels keeps the noise of a black area from being amplified.
		offsetLevels = 16
		meanLevel    = 100
	)
	blurred := imaging.Blur(imaging.Resize(square, blurEdgePixels, blurEdgePixels, imaging.Box), blurSigmaPixels)
	shading, grey := convertToGrey(resizeToSquare(blurred)), convertToGrey(square)
	for index, level := range grey.Pix {
		grey.Pix[index] = uint8(min(meanLevel*(int(level)+offsetLevels)/(int(shading.Pix[index])+offsetLevels), math.MaxUint8))
	}
	return grey
}

func convertToGrey(picture image.Image) *image.Gray {
	grey := image.NewGray(picture.Bounds())
	draw.Draw(grey, grey.Rect, picture, image.Point{}, draw.Src)
	return grey
}

func extractWindow(square image.Image, window margins) image.Image {
	return imaging.Resize(cropPicture(square, window), windowEdgePixels, windowEdgePixels, imaging.Linear)
}

func cropPicture(picture image.Image, crop margins) image.Image {
	bounds := picture.Bounds()
	toPixels := func(fraction float64, length int) int { return int(fraction*float64(length) + 0.5) }
	return imaging.Crop(picture, image.Rect(
		bounds.Min.X+toPixels(crop.left, bounds.Dx()), bounds.Min.Y+toPixels(crop.top, bounds.Dy()),
		bounds.Max.X-toPixels(crop.right, bounds.Dx()), bounds.Max.Y-toPixels(crop.bottom, bounds.Dy())))
}

// measureDetail returns the upper quartile of the absolute Laplacian, which neither a gradient nor one lamp raises.
func measureDetail(window image.Image) int {
	grey := convertToGrey(window)
	getLevel := func(x, y int) int { return int(grey.GrayAt(x, y).Y) }

	var magnitudes []int
	for y := 1; y < windowEdgePixels-1; y++ {
		for x := 1; x < windowEdgePixels-1; x++ {
			laplacian := 4*getLevel(x, y) - getLevel(x-1, y) - getLevel(x+1, y) - getLevel(x, y-1) - getLevel(x, y+1)
			magnitudes = append(magnitudes, max(laplacian, -laplacian))
		}
	}
	slices.Sort(magnitudes)
	return magnitudes[len(magnitudes)*3/4]
}

func hashPicture(picture image.Image) int64 {
	// goimagehash is several times quicker on this type, and fails only for a nil picture.
	converted := image.NewRGBA(picture.Bounds())
	draw.Draw(converted, converted.Rect, imaging.AsNRGBA(picture), image.Point{}, draw.Src)
	hash, _ := goimagehash.PerceptionHash(converted)
	return int64(hash.GetHash())
}

func hashQuadrants(window image.Image) (hashes [4]int64) {
	for index, quadrant := range []margins{{0, 0, 0.5, 0.5}, {0.5, 0, 0, 0.5}, {0, 0.5, 0.5, 0}, {0.5, 0.5, 0, 0}} {
		hashes[index] = hashPicture(cropPicture(window, quadrant))
	}
	return hashes
}
