import { ImageManipulator, type ImageResult, SaveFormat, type SaveOptions } from 'expo-image-manipulator';

const MAX_EDGE_PIXELS = 1600;
const THUMBNAIL_EDGE_PIXELS = 480;
const JPEG_QUALITY = 0.75;

/** Returns the URI of a temporary JPEG whose long edge is at most 1,600 pixels. */
export async function shrinkPhoto(uri: string): Promise<string> {
  return (await saveResized(uri, MAX_EDGE_PIXELS)).uri;
}

export async function readThumbnailDataUri(uri: string): Promise<string> {
  const { base64 } = await saveResized(uri, THUMBNAIL_EDGE_PIXELS, { base64: true });
  return `data:image/jpeg;base64,${base64}`;
}

async function saveResized(uri: string, maxEdgePixels: number, options?: SaveOptions): Promise<ImageResult> {
  // Unlike resize(), these bounds apply while decoding. Android's camera takes its largest size, and a bitmap
  // of 50 megapixels needs 200 MB.
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxEdgePixels, maxHeight: maxEdgePixels });
  const image = await context.renderAsync().finally(() => context.release());
  return image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, ...options })
    .finally(() => image.release());
}
