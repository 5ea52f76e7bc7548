.workbench {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: center;
  justify-content: center;
  background: #1c1c20;
  color: #fafafa;
  color-scheme: dark;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
.workbench iframe {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #000;
  border-radius: 48px;
  background: #09090b;
  box-shadow:
    0 0 0 1px #3f3f46,
    0 24px 60px #0009;
}
.workbench aside {
  width: 310px;
  height: min(860px, 100vh - 24px);
  overflow-y: auto;
}
.workbench h1 {
  font-size: 20px;
  font-weight: 600;
}
.workbench p,
.workbench h2 {
  color: #a1a1aa;
}
.workbench h2 {
  margin-bottom: 4px;
  font-weight: 600;
}
.workbench section {
  margin-top: 10px;
  padding: 10px 14px;
  border: 1px solid #ffffff17;
  border-radius: 14px;
  background: #111113;
}
.workbench label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 34px;
}
.workbench section div {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}
.workbench select,
.workbench button,
.workbench input[type='datetime-local'] {
  height: 28px;
  padding: 0 8px;
  border: 0;
  border-radius: 8px;
  background: #27272a;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.workbench select,
.workbench input[type='range'] {
  width: 140px;
  accent-color: #facc15;
}
.workbench button:hover {
  background: #3f3f46;
}
