/* The app's frame loads this file too, so every rule is scoped to .preview. */
.preview {
  color-scheme: light dark;
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 24px 40px;
  justify-content: center;
  padding: 16px;
  overflow: auto;
  background: light-dark(#d6d1c4, #061417);
  color: light-dark(#14292c, #f5f0e5);
  font:
    14px/20px system-ui,
    sans-serif;
}

.preview .phone {
  position: sticky;
  top: 0;
  display: grid;
  place-items: center;
  width: 390px;
  height: clamp(640px, 100vh - 48px, 844px);
  overflow: hidden;
  border: 8px solid light-dark(#14292c, #26494f);
  border-radius: 18px;
  background: light-dark(#f4efe5, #0b2024);
}

.preview .phone iframe {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
}

.preview .phone p {
  z-index: 1;
}

.preview aside {
  width: 400px;
}

.preview aside h1 {
  margin: 8px 0 0;
  font-size: 20px;
}

.preview aside h2 {
  margin: 20px 0 8px;
  font-size: 14px;
}

.preview aside fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.preview aside nav,
.preview aside fieldset section > div {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 6px;
}

.preview aside :is(nav a, fieldset :is(button, select, label, pre)) {
  margin: 0;
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#fffcf6, #143136);
  color: inherit;
  font: inherit;
  text-decoration: none;
  white-space: pre-wrap;
  accent-color: light-dark(#0f6167, #86d5cd);
}

.preview aside :is(nav a, fieldset button):hover {
  background: light-dark(#d3e8e3, #1a4d51);
  cursor: pointer;
}

.preview aside fieldset:disabled {
  opacity: 0.5;
}
