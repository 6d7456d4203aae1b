import { mdiHelp, mdiNavigation, mdiPause, mdiSignalOff } from '@mdi/js';
import * as L from 'leaflet';
import Supercluster from 'supercluster';

import type { MapVehicle } from '../types';
import { sendMessage } from './bridge';
import { createElement, createGlyph, createIcon } from './elements';

const statusGlyphs: Record<MapVehicle['status'], string> = {
  moving: mdiNavigation,
  idle: mdiPause,
  offline: mdiSignalOff,
  unknown: mdiHelp,
};
/** Wide enough that the plates of two vehicles do not cover each other. */
const CLUSTER_RADIUS_PIXELS = 64;
const TILE_SIZE_PIXELS = 256;
const MAX_CLUSTER_ZOOM = 16;
const SELECTED_Z_INDEX = 500;

function createVehicleMarker({
  id,
  status,
  headingDegrees,
  label,
  accessibilityLabel,
  isSelected,
  lat,
  lng,
}: MapVehicle): L.Marker {
  const glyph = createGlyph(statusGlyphs[status], status === 'moving' ? headingDegrees : 0);
  const icon = createIcon(`vehicle ${status}${isSelected ? ' selected' : ''}`, glyph, label);
  const marker = L.marker([lat, lng], { icon, zIndexOffset: isSelected ? SELECTED_Z_INDEX : 0 });
  return marker
    .on('add', () => marker.getElement()?.setAttribute('aria-label', accessibilityLabel))
    .on('click', () => sendMessage({ type: 'pressMarker', id }));
}

/** An index is immutable once loaded, so each list of vehicles needs its own. */
function buildClusterIndex(vehicles: MapVehicle[]): Supercluster<MapVehicle> {
  const options = { radius: CLUSTER_RADIUS_PIXELS, extent: TILE_SIZE_PIXELS, maxZoom: MAX_CLUSTER_ZOOM };
  return new Supercluster<MapVehicle>(options).load(
    vehicles.map((vehicle) => ({
      type: 'Feature',
      properties: vehicle,
      geometry: { type: 'Point', coordinates: [vehicle.lng, vehicle.lat] },
    })),
  );
}

/** Returns the function that replaces the vehicles. Only those in view are drawn, clustered for the current zoom. */
export function createVehicleLayer(map: L.Map): (vehicles: MapVehicle[]) => void {
  const layer = L.layerGroup().addTo(map);
  let index = buildClusterIndex([]);
  let selectedVehicles: MapVehicle[] = [];

  function drawVehicles(): void {
    const bounds = map.getBounds().pad(0.5);
    const features = index.getClusters(
      [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
      map.getZoom(),
    );
    layer.clearLayers();
    for (const { properties, geometry } of features) {
      if (!('cluster' in properties)) {
        createVehicleMarker(properties).addTo(layer);
        continue;
      }
      const [lng = 0, lat = 0] = geometry.coordinates;
      L.marker([lat, lng], { icon: createIcon('cluster', createElement('', String(properties.point_count))) })
        .on('click', () => map.setView([lat, lng], index.getClusterExpansionZoom(properties.cluster_id)))
        .addTo(layer);
    }
    selectedVehicles.forEach((vehicle) => createVehicleMarker(vehicle).addTo(layer));
  }

  map.on('moveend', drawVehicles);
  return (vehicles) => {
    selectedVehicles = vehicles.filter(({ isSelected }) => isSelected);
    index = buildClusterIndex(vehicles.filter(({ isSelected }) => !isSelected));
    drawVehicles();
  };
}
