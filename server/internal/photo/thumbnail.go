package photo

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"io"

	"github.com/bep/imagemeta"
	"github.com/kovidgoyal/imaging"
)

const (
	thumbnailEdgePixels  = 360
	thumbnailJPEGQuality = 75
)

// correctionByOrientation turns a picture with each value of the EXIF tag Orientation upright.
var correctionByOrientation = map[uint16]func(image.Image) image.Image{
	2: imaging.FlipH, 3: imaging.Rotate180, 4: imaging.FlipV,
	5: imaging.Transpose, 6: imaging.Rotate270, 7: imaging.Transverse, 8: imaging.Rotate90,
}

// makeThumbnail returns an upright JPEG without EXIF data, so that no viewer rotates it again. It avoids imaging.Decode,
// which decodes every frame of an animated PNG, and allocates gigabytes for an EXIF tag with a false count.
func makeThumbnail(file *io.SectionReader, format fileFormat) ([]byte, error) {
	picture, err := format.decode(readFromStart(file))
	if err != nil {
		return nil, newInvalidImage("file is damaged: %v", err)
	}
	thumbnail := imaging.Fit(picture, thumbnailEdgePixels, thumbnailEdgePixels, imaging.Box)
	if correct, isTurned := correctionByOrientation[readOrientation(file, format)]; isTurned {
		thumbnail = correct(thumbnail)
	}
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, thumbnail, &jpeg.Options{Quality: thumbnailJPEGQuality}); err != nil {
		return nil, fmt.Errorf("encode thumbnail: %w", err)
	}
	return encoded.Bytes(), nil
}

// readOrientation returns 0 if the EXIF data is missing or damaged, which leaves the picture usable.
func readOrientation(file *io.SectionReader, format fileFormat) (orientation uint16) {
	_, _ = imagemeta.Decode(imagemeta.Options{
		R: readFromStart(file), ImageFormat: format.metadataFormat, Sources: imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool { return tag.Tag == "Orientation" },
		HandleTag: func(tag imagemeta.TagInfo) error {
			orientation, _ = tag.Value.(uint16)
			return imagemeta.ErrStopWalking
		},
	})
	return orientation
}
