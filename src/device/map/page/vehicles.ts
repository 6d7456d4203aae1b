import { mdiHelp, mdiNavigation, mdiPause, mdiSignalOff } from '@mdi/js';
import * as L from 'leaflet';
import Supercluster from 'supercluster';

import colors from '../../../theme/colors.json';
import type { MapVehicle } from '../types';
import { sendMessage } from './bridge';
import { createElement, createGlyph, createIcon } from './elements';
import { doTargetsOverlap, getZIndexOffset } from './overlap';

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
/** The space of one vehicle with its label. */
const SLOT_SIZE = L.point(150, 72);
/** Where a marker may move to when its own position is taken, in pixels and nearest first. */
const SLOT_OFFSETS = [0, 1, -1, 2, -2]
  .flatMap((column) => [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5].map((row) => L.point(column, row).scaleBy(SLOT_SIZE)))
  .sort((first, second) => first.distanceTo([0, 0]) - second.distanceTo([0, 0]));

function createVehicleMarker(vehicle: MapVehicle): L.Marker {
  const { id, status, headingDegrees, label, accessibilityLabel, isSelected, lat, lng } = vehicle;
  const glyph = createGlyph(statusGlyphs[status], status === 'moving' ? headingDegrees : 0);
  const icon = createIcon(`vehicle ${status}${isSelected ? ' selected' : ''}`, glyph, label);
  const marker = L.marker([lat, lng], { icon });
  return marker
    .on('add', () => marker.getElement()?.setAttribute('aria-label', accessibilityLabel))
    .on('click', () => sendMessage({ type: 'pressMarker', id }));
}

/** Adds markers to layer. One that would overlap an earlier one moves aside, with a line to its position. */
function addWithoutOverlap(map: L.Map, layer: L.LayerGroup, markers: L.Marker[]): void {
  const takenPoints: L.Point[] = [];
  for (const marker of markers) {
    const position = marker.getLatLng();
    const point = map.project(position);
    const isFree = (offset: L.Point): boolean =>
      !takenPoints.some((taken) => doTargetsOverlap(taken, point.add(offset)));
    const shownPoint = point.add(SLOT_OFFSETS.find(isFree) ?? [0, 0]);
    takenPoints.push(shownPoint);
    if (!shownPoint.equals(point)) {
      marker.setLatLng(map.unproject(shownPoint));
      L.polyline([position, marker.getLatLng()], { color: colors.secondary, weight: 2, interactive: false }).addTo(
        layer,
      );
    }
    marker.setZIndexOffset(getZIndexOffset('vehicle')).addTo(layer);
  }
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
    const vehicles = features.flatMap(({ properties }) => ('cluster' in properties ? [] : properties));
    const clusterMarkers = features.flatMap(({ properties, geometry }) => {
      if (!('cluster' in properties)) return [];
      const [lng = 0, lat = 0] = geometry.coordinates;
      const icon = createIcon('cluster', createElement('', String(properties.point_count)));
      return L.marker([lat, lng], { icon }).on('click', () =>
        map.setView([lat, lng], index.getClusterExpansionZoom(properties.cluster_id)),
      );
    });
    // In a fixed order, neighbours keep their slots when one of them is selected.
    const vehicleMarkers = [...vehicles, ...selectedVehicles]
      .sort((first, second) => first.id.localeCompare(second.id))
      .map(createVehicleMarker);
    layer.clearLayers();
    addWithoutOverlap(map, layer, [...vehicleMarkers, ...clusterMarkers]);
  }

  map.on('moveend', drawVehicles);
  return (vehicles) => {
    selectedVehicles = vehicles.filter(({ isSelected }) => isSelected);
    index = buildClusterIndex(vehicles.filter(({ isSelected }) => !isSelected));
    drawVehicles();
  };
}
