/* scripts/buildMapPage.ts defines a variable for each colour of the theme. */
html,
body,
#map {
  height: 100%;
  margin: 0;
  background: var(--panel);
  font-family: -apple-system, Roboto, sans-serif;
}

.leaflet-container .leaflet-control-attribution {
  padding-right: 12px;
  font-size: 10px;
}

.marker,
.symbol {
  display: flex;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
}

.marker {
  height: 100%;
}

.symbol {
  width: 32px;
  height: 32px;
  border: 2px solid var(--white);
  border-radius: 50%;
  background: var(--action);
  color: var(--white);
  font-size: 14px;
  font-weight: 700;
}

.glyph,
.glyph svg {
  display: block;
  width: 18px;
  height: 18px;
  fill: currentColor;
}

.label {
  position: absolute;
  top: 40px;
  color: var(--ink);
  font-size: 12px;
  font-weight: 700;
  white-space: nowrap;
  text-shadow:
    0 0 3px var(--white),
    0 0 3px var(--white);
}

/* A teardrop whose tip is on the position. */
.pin .symbol {
  width: 26px;
  height: 26px;
  border: 8.5px solid var(--brand);
  border-radius: 50% 50% 0;
  background: var(--white);
  transform: translateY(-18px) rotate(45deg);
}

.pin::before {
  content: '';
  position: absolute;
  margin: 10px;
  padding: 14px;
  border-radius: 50%;
  background: var(--brand);
  opacity: 0.18;
}

.pin .label {
  color: var(--brand);
}

.user .symbol,
.start .symbol,
.otherStop .symbol {
  width: 18px;
  height: 18px;
}

.user .label,
.start .label,
.otherStop .label {
  top: 34px;
}

.user .symbol {
  background: var(--info);
}

.otherStop .symbol,
.offline .symbol {
  background: var(--secondary);
}

.unknown .symbol {
  border-color: var(--secondary);
  background: var(--white);
  color: var(--secondary);
}

.otherStop .label {
  color: var(--secondary);
}

.caseStop .symbol {
  width: auto;
  min-width: 32px;
  padding: 0 5px;
  border-radius: 16px;
}

.plant .symbol {
  border-radius: 10px;
  background: var(--slate);
}

.gap .symbol {
  display: none;
}

.moving .symbol {
  background: var(--success);
}

.idle .symbol {
  background: var(--warning);
}

.vehicle .label,
.gap .label {
  padding: 2px 8px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--white);
  text-shadow: none;
}

.gap .label {
  top: -8px;
  border-color: var(--danger);
  color: var(--danger);
}

.selected .symbol,
.cursor .symbol,
.cluster .symbol {
  width: 42px;
  height: 42px;
  border-width: 3px;
  box-shadow: 0 1px 6px var(--scrim);
}

.selected .label {
  top: 47px;
  border-color: var(--action);
  background: var(--action);
  color: var(--white);
}

.cursor .symbol,
.cluster .symbol {
  background: var(--brand);
}
