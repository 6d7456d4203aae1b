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
  // The size comes from the rendered image, which is upright. The camera can report it before rotation.
  const loadContext = ImageManipulator.manipulate(uri);
  const original = await loadContext.renderAsync();
  const scale = Math.min(1, maxEdgePixels / Math.max(original.width, original.height));
  const resizeContext = ImageManipulator.manipulate(original);
  const resized = await resizeContext.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, ...options });
  // A context also holds its bitmap, about 48 MB for a 12-megapixel photo, until it is released.
  [loadContext, original, resizeContext, resized].forEach((nativeObject) => nativeObject.release());
  return saved;
}
