package similarity

import (
	"image"
	"image/color"
	"testing"

	"github.com/kovidgoyal/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/photo/phototest"
)

func newScene(seed uint64) image.Image {
	return phototest.NewScene(seed, 480, 360)
}

func TestAlteredCopyMatchesInBothDirections(t *testing.T) {
	t.Parallel()
	picture := newScene(1)
	original := newSample(t, "original", picture)

	for name, alteredPicture := range map[string]image.Image{
		"resized":          imaging.Resize(picture, 200, 150, imaging.Linear),
		"brightened":       imaging.AdjustBrightness(picture, 15),
		"mirrored":         imaging.FlipH(picture),
		"turned":           imaging.Rotate90(picture),
		"upside down":      imaging.FlipV(picture),
		"zoomed":           cropPicture(picture, margins{0.08, 0.08, 0.08, 0.08}),
		"cropped unevenly": cropPicture(picture, margins{0.04, 0, 0.01, 0.05}),
	} {
		copied := newSample(t, name, alteredPicture)

		assert.True(t, copied.isMatch(original), name)
		assert.True(t, original.isMatch(copied), name)
	}
}

func TestUnrelatedPicturesDoNotMatch(t *testing.T) {
	t.Parallel()
	matcher := NewMatcher(newScene(0))

	for seed := range uint64(20) {
		fingerprint, hasDetail := NewFingerprint(newScene(seed + 1))

		require.True(t, hasDetail)
		assert.False(t, matcher.IsMatch(fingerprint), "seed %d", seed+1)
	}
}

func TestCandidateWithOtherQuadrantsDoesNotMatch(t *testing.T) {
	t.Parallel()
	fingerprint, _ := NewFingerprint(newScene(1))
	otherFingerprint, _ := NewFingerprint(newScene(2))
	fingerprint.QuadrantHashes = otherFingerprint.QuadrantHashes

	matcher := NewMatcher(newScene(1))

	assert.True(t, matcher.IsCandidate(fingerprint.Hash))
	assert.False(t, matcher.IsMatch(fingerprint))
}

func TestFeaturelessPictureHasNoFingerprint(t *testing.T) {
	t.Parallel()
	black, grey := imaging.New(480, 360, color.Black), imaging.New(480, 360, color.Gray{Y: 160})

	for name, picture := range map[string]image.Image{
		"black":                black,
		"one pixel":            imaging.New(1, 1, color.White),
		"a lamp in the dark":   imaging.PasteCenter(black, imaging.New(40, 40, color.White)),
		"a wall by torchlight": simulateLight(grey, gainByLight["by torchlight"], newRandom("")),
		"sensor noise":         simulateLight(grey, gainByLight["underexposed"], newRandom("")),
	} {
		assert.False(t, newSample(t, name, picture).hasDetail, name)
	}
}
