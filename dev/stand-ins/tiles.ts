// Stands in for the national map service: SVG tiles of schematic roads, fields and ponds.
import type { RequestListener } from 'node:http';

import type { Position } from '@/types/position';

import {
  getRoadPoint,
  HIGHWAY_INTERVAL,
  MAX_ROAD_OFFSET_DEGREES,
  PAVED_INTERVAL,
  type Road,
  ROAD_SPACING_DEGREES,
} from './roads';

const TILE_SIZE = 256;
const MIN_ROAD_GAP_PIXELS = 44;
const SAMPLE_COUNT = 24;

interface Tile {
  west: number;
  east: number;
  south: number;
  north: number;
}

/** From the narrowest up, so that wider roads are drawn on top. */
const roadStyles = [
  { interval: 1, color: '#FFFFFF', casing: '#E4E7E0', width: 2.5 },
  { interval: PAVED_INTERVAL, color: '#FFFFFF', casing: '#DADFD6', width: 5 },
  { interval: HIGHWAY_INTERVAL, color: '#FBF0CB', casing: '#EBDBA4', width: 7 },
];

export function buildTileSettings(host: string, port: number): Record<string, string> {
  return { MAP_TILE_URLS: `http://${host}:${port}/{z}/{x}/{y}.svg`, MAP_ATTRIBUTION: 'Schematic map' };
}

export const serveTile: RequestListener = (request, response) => {
  const [zoom = 0, x = 0, y = 0] = (request.url?.match(/\d+/g) ?? []).map(Number);
  const getLng = (column: number): number => (column / 2 ** zoom) * 360 - 180;
  const getLat = (row: number): number => (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** zoom))) * 180) / Math.PI;
  const tile = { west: getLng(x), east: getLng(x + 1), south: getLat(y + 1), north: getLat(y) };

  response.writeHead(200, { 'Content-Type': 'image/svg+xml', 'Cache-Control': 'max-age=3600' });
  response.end(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${TILE_SIZE}">` +
      `<rect width="100%" height="100%" fill="#F0F2EC"/>${drawLand(tile)}<g fill="none">${drawRoads(tile)}</g></svg>`,
  );
};

function toPixel(tile: Tile, { lat, lng }: Position): string {
  const x = ((lng - tile.west) / (tile.east - tile.west)) * TILE_SIZE;
  const y = ((tile.north - lat) / (tile.north - tile.south)) * TILE_SIZE;
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}

function listMultiples(from: number, to: number, step: number): number[] {
  const firstIndex = Math.ceil(from / step);
  return Array.from({ length: Math.floor(to / step) - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

function drawRoads(tile: Tile): string {
  const pixelsPerRoad = (ROAD_SPACING_DEGREES / (tile.east - tile.west)) * TILE_SIZE;
  return roadStyles
    .filter(({ interval }) => interval * pixelsPerRoad >= MIN_ROAD_GAP_PIXELS / 2)
    .map(({ interval, color, casing, width }) => {
      const path = traceRoads(tile, 'eastWest', interval) + traceRoads(tile, 'northSouth', interval);
      const scaledWidth = width * Math.min(1, (interval * pixelsPerRoad) / (MIN_ROAD_GAP_PIXELS * 3));
      return `<path d="${path}" stroke="${casing}" stroke-width="${scaledWidth + 1.5}"/><path d="${path}" stroke="${color}" stroke-width="${scaledWidth}"/>`;
    })
    .join('');
}

function traceRoads(tile: Tile, direction: Road['direction'], interval: number): string {
  const [start, end, low, high] =
    direction === 'eastWest'
      ? [tile.west, tile.east, tile.south, tile.north]
      : [tile.south, tile.north, tile.west, tile.east];
  const samples = Array.from(
    { length: SAMPLE_COUNT + 3 },
    (_, step) => start + ((end - start) * (step - 1)) / SAMPLE_COUNT,
  );
  return listMultiples(low - MAX_ROAD_OFFSET_DEGREES, high + MAX_ROAD_OFFSET_DEGREES, interval * ROAD_SPACING_DEGREES)
    .map((multiple) =>
      samples.map((along) => toPixel(tile, getRoadPoint({ direction, index: multiple * interval }, along))),
    )
    .map((pixels) => `M${pixels.join('L')}`)
    .join('');
}

/** Scatters fields and ponds on a grid that halves with each zoom level, so that every level has some. */
function drawLand(tile: Tile): string {
  const cellDegrees = (tile.east - tile.west) / 2;
  const columns = listMultiples(tile.west - cellDegrees, tile.east + cellDegrees, cellDegrees);
  const rows = listMultiples(tile.south - cellDegrees, tile.north + cellDegrees, cellDegrees);
  return columns
    .flatMap((column) =>
      rows.map((row) => ({ column, row, noise: Math.abs(Math.sin(column * 12.9898 + row * 78.233) * 43758.5) % 1 })),
    )
    .map(({ column, row, noise }) => {
      const transform = `translate(${toPixel(tile, { lat: row * cellDegrees, lng: column * cellDegrees })}) rotate(${noise * 900})`;
      if (noise < 0.12)
        return `<path transform="${transform}" d="M-34 0c0-26 30-34 48-22s30 30 8 44-56 6-56-22z" fill="#CDDFF3"/>`;
      return noise < 0.6 ? `<path transform="${transform}" d="M-52-34l98-10 8 70-88 16z" fill="#DFEADB"/>` : '';
    })
    .join('');
}
