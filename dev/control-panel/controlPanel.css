.preview-page {
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: flex-start;
  justify-content: safe center;
  padding: 16px;
  overflow: auto;
  background: #dadae2;
  color: #15161c;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.preview-page > iframe {
  flex: none;
  max-height: calc(100vh - 44px);
  margin: 6px;
  border: 0;
  outline: 6px solid #15161c;
  border-radius: 32px;
  background: #f5f5f8;
}
.control-panel {
  flex: none;
  width: 360px;
  max-height: 100%;
  overflow: auto;
}
.control-panel fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 0 0 12px;
  padding: 12px 16px 16px;
  border: 0;
  border-radius: 16px;
  background: white;
}
.control-panel legend {
  float: left;
  padding: 0;
  font-weight: 700;
}
.control-panel label {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}
.control-panel :is(input, select, textarea, button, .file-button) {
  box-sizing: border-box;
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: #f0f0f4;
  color: inherit;
  font: inherit;
}
.control-panel :is(input, select) {
  flex: none;
  width: 224px;
}
.control-panel :is(button, .file-button) {
  position: relative;
  justify-content: center;
  background: #e7ebff;
  color: #3049d9;
  cursor: pointer;
}
.control-panel button:disabled {
  opacity: 0.5;
  cursor: default;
}
.control-panel .file-button:has(:focus-visible) {
  outline: 2px solid;
}
.control-panel .file-button input {
  position: absolute;
  opacity: 0;
  pointer-events: none;
}
.preview-page .control-panel li button {
  padding: 0 4px;
  background: none;
}
.control-panel :is(p, li) {
  margin: 0;
  color: #5d6070;
  overflow-wrap: anywhere;
}
.control-panel ul {
  display: grid;
  gap: 8px;
  max-height: 220px;
  margin: 0;
  padding: 0;
  overflow: auto;
}
