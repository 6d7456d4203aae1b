import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.75;

/** Returns the URI of a temporary JPEG whose long edge is at most 1,600 pixels. */
export async function shrinkPhoto(uri: string): Promise<string> {
  // The size comes from the rendered image, which is upright. The camera can report it before rotation.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(original.width, original.height));
  const resized = await ImageManipulator.manipulate(original)
    .resize({ width: Math.round(original.width * scale) })
    .renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  original.release();
  resized.release();
  return saved.uri;
}
