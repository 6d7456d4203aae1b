import { Asset } from 'expo-asset';

const PICTURE_WIDTH = 2400;
const PICTURE_HEIGHT = 1800;

/** In the order in which a collector, and then an operator, photographs a case. */
const pictureUris = [
  require('./pictures/carcass.svg'),
  require('./pictures/site.svg'),
  require('./pictures/sprayer.svg'),
  require('./pictures/scale.svg'),
].map((source: number) => Asset.fromModule(source).uri);

// They load at launch, so that the camera also works once the browser is offline.
const pictures = pictureUris.map((uri) => Object.assign(new Image(), { src: uri }));
let captureCount = 0;

/** Draws the scene that the next capture will show. Each capture is framed a little differently. */
export function drawScene(canvas: HTMLCanvasElement): void {
  const picture = pictures[captureCount % pictures.length];
  const edge = Math.max(canvas.width, canvas.height) * (1.02 + Math.random() * 0.12);
  const getOffset = (length: number): number => (length - edge) * (0.4 + Math.random() * 0.2);
  if (picture?.complete)
    canvas.getContext('2d')?.drawImage(picture, getOffset(canvas.width), getOffset(canvas.height), edge, edge);
}

/** Returns a JPEG as large as a phone camera's, so that the app has to shrink it. */
export function captureScene(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: PICTURE_WIDTH, height: PICTURE_HEIGHT });
  drawScene(canvas);
  captureCount++;
  return canvas.toDataURL('image/jpeg', 0.8);
}
