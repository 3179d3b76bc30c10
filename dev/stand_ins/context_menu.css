.menu-trigger {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

.menu-trigger:active {
  opacity: 0.6;
}

.menu {
  inset: auto;
  min-width: 230px;
  max-height: 100%;
  margin: 0;
  padding: 0;
  border: 0;
  border-radius: 14px;
  background: light-dark(#ffffff, #323d4d);
  box-shadow: 0 8px 40px rgb(0 0 0 / 28%);
}

.menu button {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  width: 100%;
  height: 45px;
  padding: 0 16px;
  border: 0;
  background: none;
  color: light-dark(#111827, #e5e7eb);
  font:
    16px Roboto,
    sans-serif;
  white-space: nowrap;
  cursor: pointer;
}

.menu button + button {
  border-top: 1px solid rgb(128 128 128 / 16%);
}

.menu button:active {
  background: rgb(128 128 128 / 16%);
}

.menu button:disabled {
  opacity: 0.4;
  cursor: default;
}

.menu button.destructive {
  color: light-dark(#c62828, #ff8a80);
}

.menu button[aria-checked='true']::after {
  content: '';
  width: 5px;
  height: 11px;
  border: solid currentColor;
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}
