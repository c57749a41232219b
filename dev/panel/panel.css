/* The panel takes its height from the app's root, so it covers none of the app. */
body:has(> #development-panel) {
  display: flex;
  flex-direction: column;
}

body:has(> #development-panel) > #root {
  min-height: 0;
}

#development-panel {
  flex: none;
  color-scheme: dark;
  background: #2b2140;
  color: #f4f0ff;
  font:
    12px/1.5 ui-monospace,
    monospace;
}

#development-panel summary {
  overflow: hidden;
  padding: 4px 12px;
  cursor: pointer;
  text-overflow: ellipsis;
  white-space: nowrap;
}

#development-panel .sections {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  gap: 8px;
  max-height: 35vh;
  overflow-y: auto;
  padding: 0 12px 12px;
}

#development-panel fieldset {
  min-width: 0;
  margin: 0;
  border: 1px solid #6b5b95;
  overflow-wrap: anywhere;
}

#development-panel :is(p, label) {
  margin: 0 0 4px;
}

#development-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

#development-panel :is(button, input, select) {
  box-sizing: border-box;
  min-height: 24px;
  font: inherit;
}

#development-panel :is(input, select) {
  flex: none;
  width: 55%;
}

#development-panel input:invalid {
  outline: 2px solid #ff8a80;
}

#development-panel code {
  color: #ffd966;
  font: inherit;
  user-select: all;
}
