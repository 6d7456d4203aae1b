package similarity

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"math"
	"math/rand/v2"

	"github.com/kovidgoyal/imaging"
)

// alterationByName lists what a person can do to a photo in a phone's gallery app.
var alterationByName = map[string]func(image.Image, *rand.Rand) image.Image{
	"half the size": func(picture image.Image, _ *rand.Rand) image.Image {
		return imaging.Resize(picture, picture.Bounds().Dx()/2, 0, imaging.Linear)
	},
	"JPEG quality 20": func(picture image.Image, _ *rand.Rand) image.Image {
		decoded, _ := jpeg.Decode(bytes.NewReader(encodeJPEG(picture, 20)))
		return decoded
	},
	"brightness and contrast": func(picture image.Image, random *rand.Rand) image.Image {
		return imaging.AdjustContrast(imaging.AdjustBrightness(picture, random.Float64()*30-15), random.Float64()*40-20)
	},
	"mirrored or turned": func(picture image.Image, random *rand.Rand) image.Image {
		transforms := []func(image.Image) image.Image{
			imaging.FlipH, imaging.FlipV, imaging.Rotate90, imaging.Rotate180, imaging.Rotate270, imaging.Transpose, imaging.Transverse,
		}
		return transforms[random.IntN(len(transforms))](picture)
	},
	"tilted by 2 degrees": func(picture image.Image, _ *rand.Rand) image.Image {
		size := picture.Bounds().Size()
		return imaging.CropCenter(imaging.Rotate(picture, 2, color.Black), size.X*94/100, size.Y*94/100)
	},
	"zoomed, up to 10% off every edge": func(picture image.Image, random *rand.Rand) image.Image {
		size := random.Float64() * 0.1
		return cropPicture(picture, margins{size, size, size, size})
	},
	"cropped, up to 5% off each edge": func(picture image.Image, random *rand.Rand) image.Image {
		return cropRandomly(picture, 0.05, random)
	},
	"cropped, up to 10% off each edge": func(picture image.Image, random *rand.Rand) image.Image {
		return cropRandomly(picture, 0.1, random)
	},
	"cropped up to 5%, mirrored and brightened": func(picture image.Image, random *rand.Rand) image.Image {
		return imaging.AdjustBrightness(imaging.FlipH(cropRandomly(picture, 0.05, random)), 10)
	},
}

// gainByLight gives the share of its light that a pixel keeps, by its distance from the centre in picture widths.
// All the pictures in one light have the same shading, which is what makes dark photos alike.
var gainByLight = map[string]func(distance float64) float64{
	"underexposed": func(float64) float64 { return 0.08 },
	"by torchlight": func(distance float64) float64 {
		return 0.05 + 0.95*math.Exp(-distance*distance/0.06)
	},
}

func cropRandomly(picture image.Image, maxSize float64, random *rand.Rand) image.Image {
	pickSize := func() float64 { return random.Float64() * maxSize }
	return cropPicture(picture, margins{pickSize(), pickSize(), pickSize(), pickSize()})
}

// simulateLight darkens picture and adds a sensor's noise.
func simulateLight(picture image.Image, getGain func(distance float64) float64, random *rand.Rand) image.Image {
	const noiseLevels = 3
	size := picture.Bounds().Size()
	dark := image.NewGray(image.Rectangle{Max: size})
	for y := range size.Y {
		for x := range size.X {
			gain := getGain(math.Hypot(float64(x)/float64(size.X)-0.5, float64(y)/float64(size.Y)-0.5))
			level := float64(color.GrayModel.Convert(picture.At(x, y)).(color.Gray).Y)*gain + random.NormFloat64()*noiseLevels
			dark.SetGray(x, y, color.Gray{Y: uint8(min(max(level, 0), 255))})
		}
	}
	return dark
}

func encodeJPEG(picture image.Image, quality int) []byte {
	var file bytes.Buffer
	_ = jpeg.Encode(&file, picture, &jpeg.Options{Quality: quality})
	return file.Bytes()
}
