.preview {
  display: flex;
  height: 100%;
  color-scheme: light dark;
  color: light-dark(#111827, #e5e7eb);
}

.device-screen {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
}

.preview.framed {
  align-items: center;
  justify-content: center;
  gap: 56px;
  background: light-dark(#dcdfe5, #0f141b);
}

.framed .device-screen {
  flex: none;
  border-radius: 44px;
  box-shadow:
    0 0 0 9px #05070a,
    0 0 0 10px #4b5563,
    0 24px 60px rgb(0 0 0 / 35%);
}

.status-bar,
.home-indicator {
  position: absolute;
  z-index: 1;
  pointer-events: none;
}

.status-bar {
  top: 18px;
  left: 34px;
  font-size: 15px;
  font-weight: 600;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.control-panel {
  display: grid;
  gap: 8px;
  width: 240px;
  font-size: 14px;
}

.control-panel h1 {
  margin: 0;
  font-size: 22px;
}

.control-panel h2 {
  margin: 16px 0 0;
  font-size: 13px;
}

.control-panel p {
  margin: 0;
  line-height: 1.4;
}

.control-panel button {
  padding: 10px 12px;
  border: 0;
  border-radius: 10px;
  background: light-dark(#ffffff, #27303d);
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.control-panel label {
  display: flex;
  align-items: center;
  gap: 6px;
  accent-color: #ff8800;
}
