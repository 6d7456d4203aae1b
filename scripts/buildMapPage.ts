// Bundles the map page with Leaflet into one HTML string, so that the map opens without a network.
import { writeFileSync } from 'node:fs';

import { buildSync } from 'esbuild';

import colors from '../src/theme/colors.json';

const { outputFiles } = buildSync({
  entryPoints: ['src/device/map/page/index.ts'],
  bundle: true,
  minify: true,
  write: false,
  outdir: 'build',
  // The oldest Android System WebView in the field.
  target: 'chrome70',
  loader: { '.png': 'dataurl' },
});

function getOutput(extension: string): string {
  return outputFiles.find((file) => file.path.endsWith(extension))?.text ?? '';
}

const colorVariables = Object.entries(colors).map(([name, value]) => `--${name}:${value}`);
const html = `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>Map</title>
<meta name="viewport" content="width=device-width,initial-scale=1,maximum-scale=1">
<style>:root{${colorVariables.join(';')}}${getOutput('.css')}</style></head>
<body><div id="map"></div><script>${getOutput('.js')}</script></body></html>`;

writeFileSync('src/device/map/pageHtml.generated.json', JSON.stringify(html));
