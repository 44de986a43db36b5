.preview {
  align-items: center;
  background: light-dark(#e8ebe7, #111312);
  color: light-dark(#18181b, #fafafa);
  color-scheme: light dark;
  display: flex;
  flex: 1;
  font:
    14px/1.45 Inter_400Regular,
    system-ui;
  gap: 5vw;
  justify-content: center;
}

.preview iframe {
  border: 10px solid #202321;
  border-radius: 40px;
  box-shadow: 0 24px 60px rgb(0 0 0 / 22%);
  flex: none;
  height: min(844px, 100vh - 52px);
  width: 390px;
}

.preview aside {
  display: grid;
  gap: 8px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
  width: 340px;
}

.preview :is(h1, h2, button, output) {
  font-family: Inter_600SemiBold, system-ui;
  font-weight: normal;
}

.preview h1 {
  align-items: center;
  display: flex;
  font-size: 24px;
  gap: 8px;
  margin: 0;
}

.preview h2 {
  font-size: 14px;
  margin: 12px 0 0;
}

.preview :is(p, small) {
  color: light-dark(#52525b, #b4b4bc);
  display: block;
  font:
    13px/1.5 Inter_400Regular,
    system-ui;
  margin: 0;
}

.preview small::first-letter {
  text-transform: uppercase;
}

.preview :is(button, output) {
  background: light-dark(#fff, #1f2221);
  border: 1px solid transparent;
  border-radius: 12px;
  color: inherit;
  padding: 10px 14px;
}

.preview button {
  cursor: pointer;
  font-size: 14px;
  text-align: left;
}

.preview button:hover {
  border-color: #078930;
}

.preview output {
  font-size: 24px;
  letter-spacing: 0.3em;
  text-align: center;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}
