package httpapi_test

import (
	"math"
	"math/rand/v2"
	"slices"
	"sort"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/api"
	"clearherd/server/internal/geo"
	"clearherd/server/internal/httpapi/apitest"
)

const weekPointCount = 40_320

// week is a generated track. Each day the truck drives six times for an hour on a winding road, and stands for
// 20 minutes between the drives. On three days one drive has no signal for 15 minutes.
type week struct {
	points []api.NewTrackPoint
	// road has the true position for each second in which the truck drove with signal.
	road []api.TrackPoint
}

const (
	weekStopCount = 7*6 + 1
	weekGapCount  = 3
)

func generateWeek() week {
	random := rand.New(rand.NewPCG(4, 2027))
	var generated week
	var eastM, northM, heading float64
	getPosition := func(noiseM float64) (lat, lng float64) {
		lat = 30 + (northM+random.NormFloat64()*noiseM)/111_195
		return lat, 114 + (eastM+random.NormFloat64()*noiseM)/96_297
	}
	for second := 0; len(generated.points) < weekPointCount; second++ {
		ts := apitest.StartTime.Add(time.Duration(second) * time.Second)
		dayIndex, workMinute := second/86_400, second%86_400/60-120
		isDriving := workMinute >= 0 && workMinute < 6*80 && workMinute%80 < 60
		hasSignal := dayIndex >= weekGapCount || workMinute < 20 || workMinute >= 35
		speedKmh := 0.0
		if isDriving {
			speedKmh = 42 + 12*math.Sin(float64(second)/50)
			heading += speedKmh / 3.6 / 650 * math.Sin(float64(second)/37)
			eastM, northM = eastM+speedKmh/3.6*math.Sin(heading), northM+speedKmh/3.6*math.Cos(heading)
		}
		if isDriving && hasSignal {
			lat, lng := getPosition(0)
			generated.road = append(generated.road, api.TrackPoint{TS: ts, Lat: lat, Lng: lng})
		}
		// The points that the gaps lack are made up for on the last day, at twice the rate.
		isExtraPoint := dayIndex == 6 && second%86_400 < weekGapCount*15*60 && second%15 == 7
		if hasSignal && (second%15 == 0 || isExtraPoint) {
			lat, lng := getPosition(2)
			delay := time.Duration(random.IntN(500)) * time.Millisecond
			generated.points = append(generated.points, api.NewTrackPoint{TS: ts.Add(delay), Lat: lat, Lng: lng, SpeedKmh: &speedKmh})
		}
	}
	return generated
}

// uploadWeek stores a generated week and returns it with the request that plays it back.
func uploadWeek(server *apitest.Server) (week, apitest.Request) {
	generated := generateWeek()
	server.Clock.Advance(7 * day)
	for batch := range slices.Chunk(generated.points, 5000) {
		server.UploadPoints(batch...)
	}
	return generated, apitest.BuildPlayback(apitest.StartTime, server.Clock.Now())
}

// measureDistanceFromLineM returns the distance from a true position to the drawn line around its time.
func measureDistanceFromLineM(line []api.TrackPoint, truth api.TrackPoint) float64 {
	origin := api.Position{Lat: truth.Lat, Lng: truth.Lng}
	nextIndex := sort.Search(len(line), func(index int) bool { return line[index].TS.After(truth.TS) })
	distanceM := math.Inf(1)
	for index := max(1, nextIndex-1); index <= min(len(line)-1, nextIndex+1); index++ {
		startX, startY := geo.MeasureOffsetM(origin, api.Position{Lat: line[index-1].Lat, Lng: line[index-1].Lng})
		endX, endY := geo.MeasureOffsetM(origin, api.Position{Lat: line[index].Lat, Lng: line[index].Lng})
		deltaX, deltaY := endX-startX, endY-startY
		fraction := min(max(-(startX*deltaX+startY*deltaY)/max(deltaX*deltaX+deltaY*deltaY, 1e-9), 0), 1)
		distanceM = min(distanceM, math.Hypot(startX+fraction*deltaX, startY+fraction*deltaY))
	}
	return distanceM
}

func TestWeekOfPoints(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	generated, playback := uploadWeek(server)
	require.Equal(t, weekPointCount, server.CountRows("track_points"))
	track := apitest.Decode[api.Track](server.Dispatcher.Send(playback))

	server.RunSubtest("is under 150 kB compressed", func(t *testing.T, server *apitest.Server) {
		actual := server.Dispatcher.MustSend(playback.WithHeader("Accept-Encoding", "gzip").WithoutResponseValidation())

		t.Logf("%d points in %d bytes", len(track.Points), len(actual.Body))
		assert.Less(t, len(actual.Body), 150_000)
	})

	t.Run("keeps every stop", func(t *testing.T) {
		assert.Len(t, track.Stops, weekStopCount)
	})

	t.Run("keeps every gap", func(t *testing.T) {
		assert.Len(t, track.Gaps, weekGapCount)
	})

	t.Run("is drawn within 20 m of the road", func(t *testing.T) {
		actual := 0.0
		for _, truth := range generated.road {
			isInGap := func(gap api.TrackGap) bool { return truth.TS.After(gap.StartedAt) && truth.TS.Before(gap.EndedAt) }
			if !slices.ContainsFunc(track.Gaps, isInGap) {
				actual = max(actual, measureDistanceFromLineM(track.Points, truth))
			}
		}

		t.Logf("at most %.1f m from the road", actual)
		assert.Less(t, actual, 20.0)
	})
}
