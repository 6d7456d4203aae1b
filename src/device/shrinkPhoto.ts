import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.75;

/** Returns the URI of a temporary JPEG whose long edge is at most 1,600 pixels. */
export async function shrinkPhoto(uri: string): Promise<string> {
  // The size comes from the rendered image, which is upright. The camera can report it before rotation.
  const loadContext = ImageManipulator.manipulate(uri);
  const original = await loadContext.renderAsync();
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(original.width, original.height));
  const resizeContext = ImageManipulator.manipulate(original);
  const resized = await resizeContext.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A context also holds its bitmap, about 48 MB for a 12-megapixel photo, until it is released.
  [loadContext, original, resizeContext, resized].forEach((nativeObject) => nativeObject.release());
  return saved.uri;
}
