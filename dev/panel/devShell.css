.dev-shell {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #2a2d35;
}
.phone {
  position: relative;
  display: flex;
  flex: none;
  overflow: clip;
}
.phone input,
.phone textarea {
  outline: none;
}
.phone.framed {
  border-radius: 44px;
  box-shadow: 0 0 0 8px #000;
}
.notch,
.home-bar {
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}
.notch {
  top: 10px;
  width: 112px;
  height: 30px;
  background: #000;
}
.home-bar {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #fff8;
}
.lock-screen {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #000d;
  color: #fff;
  font:
    16px system-ui,
    sans-serif;
}
.dev-panel {
  box-sizing: border-box;
  width: 320px;
  max-height: 96vh;
  overflow-y: auto;
  padding: 16px 20px;
  border-radius: 16px;
  background: #101014;
  color: #fff;
  color-scheme: dark;
  font:
    13px system-ui,
    sans-serif;
}
.dev-panel.overlay {
  position: fixed;
  right: 14px;
}
.dev-panel h1 {
  margin: 0;
  font-size: 17px;
}
.dev-panel fieldset {
  margin: 12px 0 0;
  padding: 0;
  border: 0;
}
.dev-panel legend {
  padding: 0;
  color: #7fb0ff;
  font-weight: 600;
}
.dev-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 28px;
}
.dev-panel button,
.dev-panel select {
  padding: 5px 8px;
  border: 1px solid #30343f;
  border-radius: 8px;
  background: #1a1c22;
  color: inherit;
  font: inherit;
}
.dev-panel button {
  margin: 6px 6px 0 0;
  cursor: pointer;
}
.panel-handle {
  position: fixed;
  top: 45%;
  right: 0;
  width: 8px;
  height: 56px;
  padding: 0;
  border: 0;
  border-radius: 6px 0 0 6px;
  background: #7fb0ff99;
}
