import { Asset } from 'expo-asset';

import { planShot } from '../shot';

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

/** Draws the scene that the next capture will show. Each call is another shot of it. */
export function drawScene(canvas: HTMLCanvasElement): void {
  const picture = pictures[captureCount % pictures.length];
  const context = canvas.getContext('2d');
  if (!context) return;
  const { matrix, leaves } = planShot();
  const edge = Math.max(canvas.width, canvas.height);
  const fitToFrame = (): void => context.setTransform(edge, 0, 0, edge, canvas.width / 2, canvas.height / 2);

  fitToFrame();
  context.transform(...matrix);
  if (picture?.complete) context.drawImage(picture, -0.5, -0.5, 1, 1);
  fitToFrame();
  for (const { path, color } of leaves) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
}

/** Returns a JPEG as large as a phone camera's, so that the app has to shrink it. */
export function captureScene(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: PICTURE_WIDTH, height: PICTURE_HEIGHT });
  drawScene(canvas);
  captureCount++;
  return canvas.toDataURL('image/jpeg', 0.8);
}
