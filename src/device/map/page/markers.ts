import { mdiFactory, mdiTruck } from '@mdi/js';
import * as L from 'leaflet';

import colors from '../../../theme/colors.json';
import type { MapLine, MapMarker, MapState } from '../types';
import { sendMessage } from './bridge';
import { createElement, createGlyph, createIcon } from './elements';
import { getZIndexOffset } from './overlap';

export function sendPickedPosition(latLng: L.LatLng): void {
  const { lat, lng } = latLng.wrap();
  sendMessage({ type: 'pickPosition', position: { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) } });
}

export function renderMarkers(layer: L.LayerGroup, markers: MapMarker[]): void {
  layer.clearLayers();
  for (const { kind, id, text, label, lat, lng } of markers) {
    const icon = createIcon(kind, kind === 'plant' ? createGlyph(mdiFactory) : createElement('', text), label);
    const isDraggable = kind === 'pin' && id === undefined;
    const marker = L.marker([lat, lng], {
      icon,
      draggable: isDraggable,
      interactive: isDraggable || id !== undefined,
      keyboard: id !== undefined,
      zIndexOffset: getZIndexOffset(kind),
    });
    marker.on('dragend', () => sendPickedPosition(marker.getLatLng())).addTo(layer);
    if (id !== undefined) marker.on('click', () => sendMessage({ type: 'pressMarker', id }));
  }
}

export function renderLines(layer: L.LayerGroup, lines: MapLine[]): void {
  layer.clearLayers();
  for (const { positions, isGap } of lines) {
    const style = isGap
      ? { className: 'gap-line', color: colors.danger, weight: 4, dashArray: '4 9' }
      : { className: 'track-line', color: colors.brand, weight: 5 };
    L.polyline(positions, { ...style, interactive: false }).addTo(layer);
  }
}

/** Returns the function that moves the playback's marker, and touches nothing else on the map. */
export function createCursor(map: L.Map): (position: MapState['cursor']) => void {
  const icon = createIcon('cursor', createGlyph(mdiTruck));
  const marker = L.marker([0, 0], {
    icon,
    interactive: false,
    keyboard: false,
    zIndexOffset: getZIndexOffset('cursor'),
  });
  return (position) => {
    if (position) marker.setLatLng(position).addTo(map);
    else marker.remove();
  };
}
