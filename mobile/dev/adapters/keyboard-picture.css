.keyboard-picture {
  background: light-dark(#d5d8dd, #2b2b2d);
  box-sizing: border-box;
  color-scheme: light dark;
  display: grid;
  gap: 8px;
  grid-auto-rows: 1fr;
  inset: auto 0 0;
  padding: 36px 4px calc(6px + env(safe-area-inset-bottom));
  position: fixed;
  z-index: 10000;
}

.keyboard-picture div {
  display: flex;
  gap: 5px;
}

.keyboard-picture kbd {
  align-content: center;
  background: light-dark(#fff, #5c5c60);
  border-radius: 6px;
  color: light-dark(#18181b, #fafafa);
  flex: 1;
  font:
    20px Inter_400Regular,
    system-ui;
  text-align: center;
}
