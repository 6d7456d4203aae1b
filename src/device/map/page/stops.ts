import * as L from 'leaflet';

import { groupNearItems } from '../../../domain/grouping';
import type { MapMarker } from '../types';
import { sendMessage } from './bridge';
import { createElement, createIcon } from './elements';
import { doTargetsOverlap, getZIndexOffset } from './overlap';

/** As many as fit a touch target. */
const MAX_TEXT_LENGTH = 5;

/** "4", "4,9", or "4…" where the numbers do not fit. */
function formatNumbers(stops: MapMarker[]): string {
  const text = stops.map((stop) => stop.text).join(',');
  return text.length <= MAX_TEXT_LENGTH ? text : `${stops[0]?.text}…`;
}

function createStopMarker(stops: [MapMarker, ...MapMarker[]]): L.Marker {
  const [{ lat, lng }] = stops;
  const ids = stops.flatMap(({ id }) => id ?? []);
  const labels = stops.flatMap(({ label }) => label ?? []);
  const icon = createIcon('caseStop', createElement('', formatNumbers(stops)), labels.length === 1 ? labels[0] : '');
  const isPressable = ids.length > 0;
  return L.marker([lat, lng], {
    icon,
    interactive: isPressable,
    keyboard: isPressable,
    zIndexOffset: getZIndexOffset('caseStop'),
  }).on('click', () => sendMessage({ type: 'pressStops', ids }));
}

/** Returns the function that replaces the case stops. Those that would overlap at the current zoom share a marker. */
export function createStopLayer(map: L.Map): (stops: MapMarker[]) => void {
  const layer = L.layerGroup().addTo(map);
  let currentStops: MapMarker[] = [];

  function drawStops(): void {
    layer.clearLayers();
    groupNearItems(currentStops, (first, second) => doTargetsOverlap(map.project(first), map.project(second))).forEach(
      (group) => createStopMarker(group).addTo(layer),
    );
  }

  map.on('zoomend', drawStops);
  return (stops) => {
    currentStops = stops;
    drawStops();
  };
}
