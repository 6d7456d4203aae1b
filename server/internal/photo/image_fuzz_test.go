package photo

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"io"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clearherd/server/internal/problem"
)

func FuzzFileIsRefusedOrGetsAThumbnail(f *testing.F) {
	var jpegFile, pngFile bytes.Buffer
	picture := image.NewRGBA(image.Rect(0, 0, 16, 8))
	require.NoError(f, jpeg.Encode(&jpegFile, picture, nil))
	require.NoError(f, png.Encode(&pngFile, picture))
	const exifSegment = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"
	f.Add(jpegFile.Bytes())
	f.Add(slices.Insert(slices.Clone(jpegFile.Bytes()), 2, []byte(exifSegment)...))
	f.Add(pngFile.Bytes())

	f.Fuzz(func(t *testing.T, file []byte) {
		actual, err := NewImage(t.Context(), io.NewSectionReader(bytes.NewReader(file), 0, int64(len(file))))

		if err != nil {
			assert.IsType(t, &problem.Error{}, err)
			return
		}
		_, err = jpeg.Decode(bytes.NewReader(actual.thumbnail))
		assert.NoError(t, err)
	})
}
