package similarity

import (
	"image"
	"math/bits"
	"slices"
	"sync"

	"github.com/kovidgoyal/imaging"
)

// The greatest Hamming distances of a copy: of the 64 bits of Hash, and of the 256 of QuadrantHashes.
const (
	maxHashDistance     = 10
	maxQuadrantDistance = 48
)

// Matcher compares one picture with stored fingerprints. A DCT hash changes with any crop, mirroring or rotation, so
// it holds the hashes of many variants of its picture.
type Matcher struct {
	variants []variant
}

type variant struct {
	hash int64
	// Few variants have a candidate, so these are computed on demand.
	getQuadrantHashes func() [4]int64
}

// NewMatcher returns the matcher of picture.
func NewMatcher(picture image.Image) Matcher {
	square := removeShading(resizeToSquare(picture))
	centre := extractWindow(square, centreWindow)
	windows := []image.Image{centre, imaging.Rotate90(centre), imaging.Rotate180(centre), imaging.Rotate270(centre)}
	for _, crop := range listCrops() {
		// Either of the two pictures can be the cropped one.
		windows = append(windows, extractWindow(square, locateCentreOfOriginal(crop)), extractWindow(square, locateCentreOfCopy(crop)))
	}

	var matcher Matcher
	for _, window := range windows {
		matcher.variants = append(matcher.variants, newVariant(window), newVariant(imaging.FlipH(window)))
	}
	return matcher
}

func newVariant(window image.Image) variant {
	return variant{hashPicture(window), sync.OnceValue(func() [4]int64 { return hashQuadrants(window) })}
}

// listCrops returns the crops that a matcher tries. The distance limits cover most of those between them.
func listCrops() []margins {
	var crops []margins
	for _, size := range []float64{0.025, 0.05, 0.075, 0.1} {
		crops = append(crops, margins{size, size, size, size})
	}
	for _, size := range []float64{0.05, 0.1} {
		crops = append(crops,
			margins{left: size}, margins{top: size}, margins{right: size}, margins{bottom: size},
			margins{left: size, right: size}, margins{top: size, bottom: size},
			margins{left: size, top: size}, margins{top: size, right: size},
			margins{right: size, bottom: size}, margins{bottom: size, left: size})
	}
	return crops
}

// locateCentreOfOriginal returns where an original's centre window lies in its copy with crop.
func locateCentreOfOriginal(crop margins) margins {
	width, height := 1-crop.left-crop.right, 1-crop.top-crop.bottom
	return margins{
		(centreWindow.left - crop.left) / width, (centreWindow.top - crop.top) / height,
		(centreWindow.right - crop.right) / width, (centreWindow.bottom - crop.bottom) / height,
	}
}

// locateCentreOfCopy returns where the centre window of a copy with crop lies in its original.
func locateCentreOfCopy(crop margins) margins {
	width, height := 1-crop.left-crop.right, 1-crop.top-crop.bottom
	return margins{
		crop.left + centreWindow.left*width, crop.top + centreWindow.top*height,
		crop.right + centreWindow.right*width, crop.bottom + centreWindow.bottom*height,
	}
}

// IsCandidate reports whether a fingerprint with hash can match. It is cheap enough to run on every photo of a city.
func (m Matcher) IsCandidate(hash int64) bool {
	return slices.ContainsFunc(m.variants, func(v variant) bool { return v.isCandidate(hash) })
}

// IsMatch reports whether the picture of fingerprint and the matcher's are copies of one picture.
func (m Matcher) IsMatch(fingerprint Fingerprint) bool {
	return slices.ContainsFunc(m.variants, func(v variant) bool {
		return v.isCandidate(fingerprint.Hash) && v.measureQuadrantDistance(fingerprint) <= maxQuadrantDistance
	})
}

func (v variant) isCandidate(hash int64) bool {
	return bits.OnesCount64(uint64(v.hash^hash)) <= maxHashDistance
}

func (v variant) measureQuadrantDistance(fingerprint Fingerprint) (distance int) {
	for index, hash := range v.getQuadrantHashes() {
		distance += bits.OnesCount64(uint64(hash ^ fingerprint.QuadrantHashes[index]))
	}
	return distance
}
