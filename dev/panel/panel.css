.dev-layout {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}
.dev-app {
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}
.dev-panel {
  max-height: 50%;
  overflow-y: auto;
  background: #20262b;
  color: #e8ecef;
  color-scheme: dark;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
.dev-toggle {
  display: flex;
  justify-content: space-between;
  width: 100%;
  padding: 5px 16px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.dev-toggle span,
.dev-controls a {
  color: #ffc53d;
}
.dev-controls {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
  padding: 8px 16px 16px;
}
.dev-controls label {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
}
.dev-controls .dev-checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 4px 0;
  accent-color: #ffc53d;
}
.dev-controls select,
.dev-controls button,
.dev-controls ::file-selector-button {
  padding: 7px 8px;
  border: 1px solid #49535b;
  border-radius: 6px;
  background: #2d353b;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.dev-controls dl,
.dev-controls dd,
.dev-controls p {
  margin: 6px 0 0;
}
.dev-controls .dev-status {
  min-height: 2lh;
  margin: -8px 0;
  color: #b9c3ca;
}
.dev-controls code {
  display: block;
  color: #b9c3ca;
  user-select: all;
}
@media (min-width: 700px) {
  .dev-layout[data-open='true'] {
    flex-direction: row-reverse;
  }
  .dev-layout[data-open='true'] .dev-panel {
    box-sizing: border-box;
    width: 270px;
    max-height: none;
    padding-top: 10px;
  }
}
