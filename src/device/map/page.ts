// Runs inside the map's web view. scripts/buildMapPage.ts bundles it with Leaflet into one HTML string.
import 'leaflet/dist/leaflet.css';
import './page.css';

import * as L from 'leaflet';

import type { MapMarker, MapState, PageMessage } from './types';

declare const ReactNativeWebView: { postMessage: (message: string) => void };

const markerIcons: Record<MapMarker['kind'], L.DivIcon> = {
  pin: L.divIcon({ className: 'pin', iconSize: [48, 56], iconAnchor: [24, 44], tooltipAnchor: [0, 6] }),
  user: L.divIcon({ className: 'user', iconSize: [18, 18], tooltipAnchor: [0, 6] }),
};

const map = L.map('map', { zoomControl: false, attributionControl: false, minZoom: 1, maxZoom: 18 });
const attributionControl = L.control.attribution({ prefix: false });
const tileLayers = L.layerGroup().addTo(map);
const markerLayers = L.layerGroup().addTo(map);
let previousState: MapState | undefined;

function sendMessage(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

function sendPickedPosition(latLng: L.LatLng): void {
  const { lat, lng } = latLng.wrap();
  sendMessage({ type: 'pickPosition', position: { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) } });
}

/** Leaflet reads a string as HTML, so text is given to it as an element. */
function createTextElement(text: string): HTMLElement {
  return Object.assign(document.createElement('span'), { textContent: text });
}

function renderTiles(tiles: MapState['tiles']): void {
  tileLayers.clearLayers();
  const templates = tiles?.tileUrlTemplates ?? [];
  sendMessage({ type: 'tileAvailability', isAvailable: templates.length > 0 });
  for (const template of templates) {
    L.tileLayer(template, {
      subdomains: '01234567',
      attribution: createTextElement(tiles?.tileAttribution ?? '').innerHTML,
    })
      .on('tileload', () => sendMessage({ type: 'tileAvailability', isAvailable: true }))
      .on('tileerror', () => sendMessage({ type: 'tileAvailability', isAvailable: false }))
      .addTo(tileLayers);
  }
}

function renderMarkers(markers: MapMarker[]): void {
  markerLayers.clearLayers();
  for (const { kind, lat, lng, label } of markers) {
    const marker = L.marker([lat, lng], { icon: markerIcons[kind], draggable: kind === 'pin', keyboard: false });
    marker.on('dragend', () => sendPickedPosition(marker.getLatLng())).addTo(markerLayers);
    if (label)
      marker.bindTooltip(createTextElement(label), { permanent: true, direction: 'bottom', className: 'label' });
  }
}

function renderState(state: MapState): void {
  const hasChanged = (key: keyof MapState): boolean =>
    !previousState || JSON.stringify(state[key]) !== JSON.stringify(previousState[key]);
  if (hasChanged('center') || hasChanged('zoom')) map.setView(state.center, state.zoom, { animate: false });
  if (hasChanged('tiles')) renderTiles(state.tiles);
  if (hasChanged('markers')) renderMarkers(state.markers);
  previousState = state;
}

attributionControl.addTo(map);
map.on('click', (event) => sendPickedPosition(event.latlng));
window.addEventListener('message', (event: MessageEvent<string>) => renderState(JSON.parse(event.data) as MapState));
sendMessage({ type: 'ready' });
