package photo

import (
	"bufio"
	"encoding/binary"
	"errors"
	"image"
	"image/jpeg"
	"image/png"
	"io"

	"github.com/bep/imagemeta"

	"clearherd/server/internal/api"
	"clearherd/server/internal/problem"
)

const maxPixelCount = 25_000_000

type fileFormat struct {
	signature string
	// walk reads from after the signature to the end of the image. It fails if the file ends first.
	walk           func(*bufio.Reader) error
	decodeConfig   func(io.Reader) (image.Config, error)
	decode         func(io.Reader) (image.Image, error)
	metadataFormat imagemeta.ImageFormat
}

var acceptedFormats = []fileFormat{
	{"\xff\xd8", walkJPEGSegments, jpeg.DecodeConfig, jpeg.Decode, imagemeta.JPEG},
	{"\x89PNG\r\n\x1a\n", walkPNGChunks, png.DecodeConfig, png.Decode, imagemeta.PNG},
}

var errNoPixelData = errors.New("the image ends before any pixel data")

// IsUnreadable reports whether err is caused by a file's content, so that another attempt would fail too.
func IsUnreadable(err error) bool {
	refusal, isRefusal := errors.AsType[*problem.Error](err)
	return isRefusal && refusal.Code == api.ProblemCodeInvalidImage
}

func newInvalidImage(detailFormat string, args ...any) error {
	return problem.New(api.ProblemCodeInvalidImage, detailFormat, args...).WithField("file")
}

// readSignature consumes the first bytes of a file and returns their format.
func readSignature(reader *bufio.Reader) (fileFormat, error) {
	for _, format := range acceptedFormats {
		if start, _ := reader.Peek(len(format.signature)); string(start) == format.signature {
			_, err := reader.Discard(len(start))
			return format, err
		}
	}
	return fileFormat{}, newInvalidImage("file is not a JPEG or PNG image")
}

// readPixelCount reads the header of a file, and refuses an image that is too large to decode.
func (f fileFormat) readPixelCount(file io.Reader) (int64, error) {
	config, err := f.decodeConfig(file)
	if err != nil {
		return 0, newInvalidImage("file has an invalid header: %v", err)
	}
	pixelCount := int64(config.Width) * int64(config.Height)
	if pixelCount == 0 || pixelCount > maxPixelCount {
		return 0, newInvalidImage("file has %d×%d pixels, and must have 1 to %d", config.Width, config.Height, maxPixelCount)
	}
	return pixelCount, nil
}

// walkImage reads a file to the end of its image, which finds a truncated file at a small part of the cost of decoding it.
func walkImage(reader *bufio.Reader) (fileFormat, error) {
	format, err := readSignature(reader)
	if err != nil {
		return format, err
	}
	if err := format.walk(reader); err != nil {
		return format, newInvalidImage("file is truncated or damaged: %v", err)
	}
	return format, nil
}

// The JPEG markers, from table B.1 of ITU-T T.81. Each follows markerPrefix.
const (
	markerPrefix       = 0xff
	stuffedZero        = 0x00
	firstRestartMarker = 0xd0
	lastRestartMarker  = 0xd7
	endOfImageMarker   = 0xd9
	startOfScanMarker  = 0xda
)

// walkJPEGSegments skips each segment by its length, so that the end of a thumbnail inside one is not taken for the image's.
func walkJPEGSegments(reader *bufio.Reader) error {
	hasScan := false
	for {
		marker, err := readJPEGMarker(reader)
		switch {
		case err != nil:
			return err
		case marker == endOfImageMarker && hasScan:
			return nil
		case marker == endOfImageMarker:
			return errNoPixelData
		case marker == startOfScanMarker:
			hasScan = true
		}
		var length uint16
		if err := binary.Read(reader, binary.BigEndian, &length); err != nil {
			return err
		}
		if _, err := reader.Discard(int(length) - binary.Size(length)); err != nil {
			return err
		}
	}
}

// readJPEGMarker skips compressed data and padding, and returns the next marker that starts a segment or ends the image.
func readJPEGMarker(reader *bufio.Reader) (byte, error) {
	for {
		if _, err := reader.ReadSlice(markerPrefix); errors.Is(err, bufio.ErrBufferFull) {
			continue
		} else if err != nil {
			return 0, err
		}
		marker, err := reader.ReadByte()
		for err == nil && marker == markerPrefix {
			marker, err = reader.ReadByte()
		}
		isCompressedData := marker == stuffedZero || (marker >= firstRestartMarker && marker <= lastRestartMarker)
		if err != nil || !isCompressedData {
			return marker, err
		}
	}
}

func walkPNGChunks(reader *bufio.Reader) error {
	const checksumBytes = 4
	hasPixelData := false
	for {
		var header struct {
			Length uint32
			Type   [4]byte
		}
		if err := binary.Read(reader, binary.BigEndian, &header); err != nil {
			return err
		}
		if _, err := reader.Discard(int(header.Length) + checksumBytes); err != nil {
			return err
		}
		switch chunkType := string(header.Type[:]); {
		case chunkType == "IEND" && hasPixelData:
			return nil
		case chunkType == "IEND":
			return errNoPixelData
		case chunkType == "IDAT":
			hasPixelData = true
		}
	}
}
