// Runs inside the map's web view. scripts/buildMapPage.ts bundles it with Leaflet into one HTML string.
import 'leaflet/dist/leaflet.css';
import './page.css';

import * as L from 'leaflet';

import type { MapViewpoint, PartMessage } from '../types';
import { sendMessage } from './bridge';
import { createCursor, renderLines, renderMarkers, sendPickedPosition } from './markers';
import { hideCollidingLabels } from './overlap';
import { createStopLayer } from './stops';
import { renderTiles } from './tiles';
import { createVehicleLayer } from './vehicles';

const MAX_FIT_ZOOM = 15;
const FIT_MARGIN_PIXELS = 36;

const map = L.map('map', {
  zoomControl: false,
  attributionControl: false,
  center: [0, 0],
  zoom: 1,
  minZoom: 1,
  maxZoom: 18,
});
L.control.attribution({ prefix: false }).addTo(map);
const tileLayer = L.layerGroup().addTo(map);
const lineLayer = L.layerGroup().addTo(map);
const markerLayer = L.layerGroup().addTo(map);
const renderStops = createStopLayer(map);
const renderVehicles = createVehicleLayer(map);
const moveCursor = createCursor(map);

function moveView(viewpoint: MapViewpoint): void {
  map.invalidateSize();
  if ('center' in viewpoint) {
    map.setView(viewpoint.center, viewpoint.zoom, { animate: false });
  } else if (viewpoint.positions.length > 0) {
    const { top = 0, bottom = 0 } = viewpoint.paddingPixels ?? {};
    map.fitBounds(L.latLngBounds(viewpoint.positions), {
      animate: false,
      maxZoom: MAX_FIT_ZOOM,
      paddingTopLeft: [FIT_MARGIN_PIXELS, FIT_MARGIN_PIXELS + top],
      paddingBottomRight: [FIT_MARGIN_PIXELS, FIT_MARGIN_PIXELS + bottom],
    });
  }
}

function renderPart(part: PartMessage): void {
  switch (part.name) {
    case 'viewpoint':
      return moveView(part.value);
    case 'tiles':
      return renderTiles(tileLayer, part.value);
    case 'lines':
      return renderLines(lineLayer, part.value ?? []);
    case 'markers':
      renderMarkers(markerLayer, part.value?.filter(({ kind }) => kind !== 'caseStop') ?? []);
      renderStops(part.value?.filter(({ kind }) => kind === 'caseStop') ?? []);
      return hideCollidingLabels();
    case 'vehicles':
      renderVehicles(part.value ?? []);
      return hideCollidingLabels();
    case 'cursor':
      return moveCursor(part.value);
  }
}

// The layers' own listeners were added first, so they have redrawn by now.
map.on('moveend', hideCollidingLabels);
map.on('click', (event) => sendPickedPosition(event.latlng));
window.addEventListener('message', (event: MessageEvent<string>) => renderPart(JSON.parse(event.data) as PartMessage));
sendMessage({ type: 'ready' });
