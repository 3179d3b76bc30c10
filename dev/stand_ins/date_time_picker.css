.date-time-picker {
  box-sizing: border-box;
  width: 100%;
  height: 52px;
  padding: 0 14px;
  border: 1.5px solid light-dark(#e5e7eb, #374151);
  border-radius: 12px;
  background: none;
  color: light-dark(#111827, #e5e7eb);
  font:
    20px Roboto,
    sans-serif;
}
