import * as L from 'leaflet';

export const TARGET_SIZE_PIXELS = 48;

/** Leaflet reads a string as HTML, so all text is given to it inside an element. */
export function createElement(className: string, textContent = ''): HTMLElement {
  return Object.assign(document.createElement('span'), { className, textContent });
}

/** path is one of @mdi/js. */
export function createGlyph(path: string, rotationDegrees = 0): HTMLElement {
  const glyph = createElement('glyph');
  glyph.innerHTML = `<svg viewBox="0 0 24 24"><path d="${path}"/></svg>`;
  glyph.style.transform = `rotate(${rotationDegrees}deg)`;
  return glyph;
}

/** A symbol with a label under it, centred in a touch target. */
export function createIcon(className: string, content: HTMLElement, label?: string): L.DivIcon {
  const root = createElement('marker');
  const symbol = createElement('symbol');
  symbol.append(content);
  root.append(symbol, ...(label ? [createElement('label', label)] : []));
  return L.divIcon({ className, html: root, iconSize: [TARGET_SIZE_PIXELS, TARGET_SIZE_PIXELS] });
}
