/* A phone draws no focus ring inside an input's pill. */
input:focus,
textarea:focus {
  outline: none;
}

/* A phone's screen does not scroll to a view that is parked outside it. */
#root {
  overflow: clip;
}

/* A phone keeps the layout of a screen that is not in front. Without it, a list measures its rows as empty and draws all. */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.workbench {
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: center;
  justify-content: center;
  padding: 16px;
  min-height: 0;
  background: #e9ecf1;
  color: #030e25;
  font:
    14px/20px system-ui,
    sans-serif;
}

.workbench iframe {
  box-sizing: content-box;
  flex: none;
  width: 390px;
  height: min(844px, calc(100% - 20px));
  border: 10px solid #17262c;
  border-radius: 36px;
  background: white;
}

.panel {
  display: grid;
  gap: 12px;
  width: 340px;
  max-height: 100%;
  overflow: auto;
}

.panel fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 0;
  padding: 12px;
  border: 0;
  border-radius: 16px;
  background: white;
  overflow-wrap: anywhere;
}

.panel legend {
  float: left;
  padding: 0;
  font-weight: 700;
}

.panel label,
.panel form {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}

.panel select,
.panel button,
.panel input:not([type]) {
  min-width: 0;
  padding: 6px 10px;
  border: 1px solid #c9d0dc;
  border-radius: 8px;
  background: #f4f4f4;
  font: inherit;
}

/* Tailwind's browser reset would replace the colour that the app gives its placeholders. */
:placeholder-shown,
::placeholder {
  color: var(--placeholderTextColor) !important;
}

.time-picker {
  display: flex;
  gap: 8px;
}

.time-picker label {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 4px;
  color: #54617d;
  font:
    500 14px/20px Roboto,
    system-ui,
    sans-serif;
  text-align: center;
}

.time-picker select {
  height: 64px;
  border: 1px solid #c9d0dc;
  border-radius: 16px;
  background: #f4f4f4;
  color: #030e25;
  font: inherit;
  font-size: 28px;
  font-weight: 700;
  text-align: center;
}
