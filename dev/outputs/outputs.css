.outputs {
  color-scheme: light dark;
  flex: 1;
  /* The widest widget is 350px. */
  padding: 20px clamp(0px, (100vw - 350px) / 2, 20px);
  overflow-y: auto;
  background: light-dark(#c4d6cf, #040d0f);
  color: light-dark(#14292c, #f5f0e5);
  font:
    14px/20px Roboto,
    sans-serif;
}

.outputs .shade {
  margin: 0 0 12px;
  padding: 0;
}

.outputs .shade li {
  display: flex;
  gap: 12px;
  margin-bottom: 4px;
  padding: 14px 16px;
  border-radius: 24px;
  background: light-dark(#fffcf6, #143136);
}

.outputs .shade span {
  flex: 0 0 36px;
  height: 36px;
  border-radius: 50%;
  color: #fff;
  font:
    700 17px/36px Roboto,
    sans-serif;
  text-align: center;
}

.outputs .shade img {
  width: 24px;
  margin: 6px;
}

.outputs .shade p {
  margin: 0;
  white-space: pre-line;
}

.outputs .shade b {
  display: block;
  font-weight: 500;
}

.outputs .widgets {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
}

.outputs .overlap {
  position: relative;
}

.outputs .overlap > * {
  position: absolute;
}

.glow {
  position: absolute;
  inset: 0;
  opacity: 0;
  pointer-events: none;
}
