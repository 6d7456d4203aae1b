import { readFileSync } from 'node:fs';

import { initWasm, Resvg } from '@resvg/resvg-wasm';

import { planShot } from '../stand-ins/shot';
import { readSeedFile } from './organisation';

const EDGE_PIXELS = 720;
const SAMPLE_EDGE = 120;

let rendererLoad: Promise<void> | undefined;

/** Returns a PNG that is no copy of an earlier one. */
export async function renderCarcassPicture(): Promise<Uint8Array> {
  await (rendererLoad ??= initWasm(readFileSync(require.resolve('@resvg/resvg-wasm/index_bg.wasm'))));
  const sample = readSeedFile('../stand-ins/device/pictures/carcass.svg').toString();
  const { matrix, leaves } = planShot();
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${EDGE_PIXELS}" height="${EDGE_PIXELS}" viewBox="-0.5 -0.5 1 1">
      <g transform="matrix(${matrix.join(' ')}) translate(-0.5 -0.5) scale(${1 / SAMPLE_EDGE})">${sample}</g>
      ${leaves.map(({ path, color }) => `<path d="${path}" fill="${color}"/>`).join('')}
    </svg>`;
  return new Resvg(svg).render().asPng();
}
