package similarity

import (
	"bytes"
	"flag"
	"fmt"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"io/fs"
	"maps"
	"math"
	"math/rand/v2"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/kovidgoyal/imaging"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/photo"
)

// The largest city's 90 days have up to 60,000 cases, each with a carcass photo and two others.
const cityPhotoCount = 180_000

var (
	photoDirectory = flag.String("photo-directory", "", "JPEG and PNG photographs; a subdirectory such as burst-1 holds the shots of one scene")
	half           = flag.Uint("half", 1, "the half of the scenes to measure: 0 chose the limits, and 1 is reported")
)

// sample is a picture as the server compares it.
type sample struct {
	name, scene string
	fingerprint Fingerprint
	hasDetail   bool
	matcher     Matcher
}

func (s sample) isMatch(other sample) bool {
	return s.hasDetail && other.hasDetail && s.matcher.IsMatch(other.fingerprint)
}

// tally counts the matches among the comparisons of each group.
type tally map[string]struct{ matchCount, totalCount int }

func (t tally) add(group string, isMatch bool) {
	counts := t[group]
	counts.totalCount++
	if isMatch {
		counts.matchCount++
	}
	t[group] = counts
}

// BenchmarkAccuracy prints the figures of docs/anomalies.md.
func BenchmarkAccuracy(b *testing.B) {
	if *photoDirectory == "" {
		b.Skip("-photo-directory is not set")
	}
	results := tally{}
	samplesByLight := map[string][]sample{}
	for _, name := range listPhotographs(b) {
		picture, err := imaging.Open(*photoDirectory + "/" + name)
		require.NoError(b, err, name)
		original := newSample(b, name, picture)
		results.add("has enough detail: as taken", original.hasDetail)
		samplesByLight["as taken"] = append(samplesByLight["as taken"], releaseWindows(original))

		for alterationName, alter := range alterationByName {
			copied := newSample(b, name, alter(picture, newRandom(name+alterationName)))
			// The queue can reach either photo of a pair second.
			for _, isMatch := range []bool{copied.isMatch(original), original.isMatch(copied)} {
				results.add("copy: "+alterationName, isMatch)
				if isDark(picture) {
					results.add("copy of a dark photograph: any alteration", isMatch)
				}
			}
		}
		for light, getGain := range gainByLight {
			dark := newSample(b, name, simulateLight(picture, getGain, newRandom(name)))
			results.add("has enough detail: "+light, dark.hasDetail)
			samplesByLight[light] = append(samplesByLight[light], releaseWindows(dark))
		}
	}

	for _, light := range slices.Sorted(maps.Keys(samplesByLight)) {
		printProjection(light, comparePairs(light, samplesByLight[light], results))
	}
	for _, group := range slices.Sorted(maps.Keys(results)) {
		counts := results[group]
		fmt.Printf("%-60s %7d of %7d, %5.1f%%\n", group, counts.matchCount, counts.totalCount, 100*float64(counts.matchCount)/float64(counts.totalCount))
	}
}

// listPhotographs keeps the shots of a scene in one half.
func listPhotographs(b *testing.B) (names []string) {
	require.NoError(b, fs.WalkDir(os.DirFS(*photoDirectory), ".", func(name string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() && uint(crc32.ChecksumIEEE([]byte(getScene(name)))%2) == *half {
			names = append(names, name)
		}
		return err
	}))
	return names
}

func getScene(name string) string {
	scene, _, _ := strings.Cut(name, "/")
	return scene
}

func newRandom(seed string) *rand.Rand {
	return rand.New(rand.NewPCG(uint64(crc32.ChecksumIEEE([]byte(seed))), 0))
}

func newSample(t testing.TB, name string, picture image.Image) sample {
	file, err := photo.MakeThumbnail(t.Context(), bytes.NewReader(encodeJPEG(picture, 75)))
	require.NoError(t, err)
	thumbnail, err := jpeg.Decode(bytes.NewReader(file))
	require.NoError(t, err)
	fingerprint, hasDetail := NewFingerprint(thumbnail)
	return sample{name, getScene(name), fingerprint, hasDetail, NewMatcher(thumbnail)}
}

// releaseWindows computes every hash of s, after which it holds no pixels.
func releaseWindows(s sample) sample {
	for _, v := range s.matcher.variants {
		v.getQuadrantHashes()
	}
	return s
}

func isDark(picture image.Image) bool {
	const maxMeanLevel = 50
	return color.GrayModel.Convert(imaging.Resize(picture, 1, 1, imaging.Box).At(0, 0)).(color.Gray).Y <= maxMeanLevel
}

// comparePairs counts the false hits. It returns the least quadrant distance of each pair of different scenes, sorted,
// whether or not the pair is a candidate.
func comparePairs(light string, samples []sample, results tally) (distances []int) {
	for index, first := range samples {
		for _, second := range samples[:index] {
			isMatch := first.isMatch(second)
			if first.scene == second.scene {
				sceneKind, _, _ := strings.Cut(first.scene, "-")
				results.add("one scene, "+light+": "+sceneKind, isMatch)
				continue
			}
			results.add("different scenes, "+light, isMatch)
			if isMatch {
				fmt.Printf("%s: %s matches %s\n", light, first.name, second.name)
			}
			if first.hasDetail && second.hasDetail {
				distance := math.MaxInt
				for _, v := range first.matcher.variants {
					distance = min(distance, v.measureQuadrantDistance(second.fingerprint))
				}
				distances = append(distances, distance)
			}
		}
	}
	slices.Sort(distances)
	return distances
}

// printProjection extends the lower tail of distances to maxQuadrantDistance, on a straight line in the logarithm of
// the count. The line runs through the distances at which the count reaches 20 and 2,000.
func printProjection(light string, distances []int) {
	const nearRank, farRank = 20, 2000
	if len(distances) < 100*farRank {
		return
	}
	countWithin := func(distance int) float64 {
		count, _ := slices.BinarySearch(distances, distance+1)
		return float64(count)
	}
	near, far := distances[nearRank], distances[farRank]
	slope := math.Log(countWithin(far)/countWithin(near)) / float64(far-near)
	pairRate := countWithin(near) * math.Exp(slope*float64(maxQuadrantDistance-near)) / float64(len(distances))
	fmt.Printf("%s: least distances %v; %.0f pairs within %d bits and %.0f within %d; projected %.1e a pair, %.1e a carcass photo\n",
		light, distances[:5], countWithin(near), near, countWithin(far), far, pairRate, pairRate*cityPhotoCount)
}
