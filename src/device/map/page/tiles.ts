import * as L from 'leaflet';

import type { MapState } from '../types';
import { sendMessage } from './bridge';
import { createElement } from './elements';

const TILE_RETRY_DELAY_MS = 10_000;

function sendTileAvailability(isAvailable: boolean): void {
  sendMessage({ type: 'tileAvailability', isAvailable });
}

/** Leaflet leaves a failed tile blank for as long as it is in view, also after the signal has returned. */
function scheduleTileRetry({ tile }: L.TileErrorEvent): void {
  const url = tile.src;
  setTimeout(() => {
    if (tile.isConnected) tile.src = url;
  }, TILE_RETRY_DELAY_MS);
}

export function renderTiles(layer: L.LayerGroup, tiles: MapState['tiles']): void {
  layer.clearLayers();
  const templates = tiles?.tileUrlTemplates ?? [];
  const attribution = createElement('', tiles?.tileAttribution).innerHTML;
  sendTileAvailability(templates.length > 0);
  for (const template of templates) {
    L.tileLayer(template, { subdomains: '01234567', attribution })
      .on('tileload', () => sendTileAvailability(true))
      .on('tileerror', () => sendTileAvailability(false))
      .on('tileerror', scheduleTileRetry)
      .addTo(layer);
  }
}
