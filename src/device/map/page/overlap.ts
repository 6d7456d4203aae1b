// What keeps the things on the map from covering each other.
import type * as L from 'leaflet';

import type { MapMarker } from '../types';
import { TARGET_SIZE_PIXELS } from './elements';

/** From the bottom up. */
const STACKING_ORDER = ['plant', 'start', 'otherStop', 'user', 'pin', 'caseStop', 'gap', 'vehicle', 'cursor'] as const;
/** Leaflet adds a marker's y position in pixels to its z-index. A step must outweigh that for overlapping markers. */
const Z_INDEX_STEP = 1000;
/** Where two labels collide, that of the earlier class stays. The label of any other class always stays. */
const LABEL_PRIORITY = ['selected', 'vehicle:not(.selected)', 'gap', 'caseStop', 'plant', 'start', 'otherStop'];
const SYMBOLS_ABOVE_LABELS = '.caseStop .symbol, .vehicle .symbol, .cluster .symbol';

export function getZIndexOffset(kind: MapMarker['kind'] | 'vehicle' | 'cursor'): number {
  return STACKING_ORDER.indexOf(kind) * Z_INDEX_STEP;
}

/** Reports whether the touch targets around two pixel positions overlap. */
export function doTargetsOverlap(first: L.Point, second: L.Point): boolean {
  return Math.abs(first.x - second.x) < TARGET_SIZE_PIXELS && Math.abs(first.y - second.y) < TARGET_SIZE_PIXELS;
}

function doBoxesOverlap(first: DOMRect, second: DOMRect): boolean {
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}

function findElements(selector: string): HTMLElement[] {
  return Array.from(document.querySelectorAll<HTMLElement>(selector));
}

/** Hides each label that would cover another marker's symbol, or a label of higher priority. */
export function hideCollidingLabels(): void {
  const obstacles = findElements(SYMBOLS_ABOVE_LABELS).map(measureElement);
  const labels = LABEL_PRIORITY.flatMap((className) => findElements(`.${className} .label`)).map(measureElement);
  for (const label of labels) {
    const isColliding = obstacles.some(
      ({ element, box }) => element.parentElement !== label.element.parentElement && doBoxesOverlap(box, label.box),
    );
    label.element.style.visibility = isColliding ? 'hidden' : '';
    if (!isColliding) obstacles.push(label);
  }
}

function measureElement(element: HTMLElement): { element: HTMLElement; box: DOMRect } {
  return { element, box: element.getBoundingClientRect() };
}
