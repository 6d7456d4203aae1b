/* scripts/buildMapPage.ts defines a variable for each colour of the theme. */
html,
body,
#map {
  height: 100%;
  margin: 0;
  background: var(--panel);
  font-family: -apple-system, Roboto, sans-serif;
}

.pin::before,
.pin::after {
  content: '';
  position: absolute;
  box-sizing: border-box;
}

.pin::before {
  left: 10px;
  top: 30px;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--brand);
  opacity: 0.18;
}

.pin::after {
  left: 11px;
  top: 12px;
  width: 26px;
  height: 26px;
  border: 8.5px solid var(--brand);
  border-radius: 50% 50% 0;
  background: var(--white);
  transform: rotate(45deg);
}

.user {
  box-sizing: border-box;
  border: 3px solid var(--white);
  border-radius: 50%;
  background: var(--info);
}

.leaflet-tooltip.label {
  padding: 0;
  border: 0;
  background: none;
  box-shadow: none;
  color: var(--ink);
  font-size: 12px;
  font-weight: 600;
  text-shadow: 0 0 4px var(--white);
}

.leaflet-tooltip.label::before {
  display: none;
}

.leaflet-container .leaflet-control-attribution {
  padding-right: 12px;
  font-size: 10px;
}
