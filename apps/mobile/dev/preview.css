@font-face {
  font-family: 'DMSans-Bold';
  src: url('../assets/fonts/DMSans-Bold.ttf');
}
@font-face {
  font-family: 'DMSans-ExtraBold';
  src: url('../assets/fonts/DMSans-ExtraBold.ttf');
}
@font-face {
  font-family: 'DMSans-Medium';
  src: url('../assets/fonts/DMSans-Medium.ttf');
}
@font-face {
  font-family: 'DMSans-Regular';
  src: url('../assets/fonts/DMSans-Regular.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-ExtraBold';
  src: url('../assets/fonts/PlusJakartaSans-ExtraBold.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-Medium';
  src: url('../assets/fonts/PlusJakartaSans-Medium.ttf');
}

body {
  display: flex;
  gap: 32px;
  align-items: center;
  justify-content: center;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #dce2ec;
}

#phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 32px);
  overflow: clip;
  border-radius: 48px;
  box-shadow:
    0 0 0 8px #0f172a,
    0 24px 64px #0f172a55;
}
#app {
  display: flex;
  height: 100%;
}
/* A phone draws no focus ring or scroll bar. */
#app :is(input, textarea) {
  outline: none;
}
#app * {
  scrollbar-width: none;
}

/* The camera cutout and the home indicator, which the safe area insets keep content clear of. */
#phone::before,
#phone::after {
  content: '';
  position: absolute;
  left: 50%;
  z-index: 2;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}
#phone::before {
  top: 11px;
  width: 108px;
  height: 28px;
  background: #000;
}
#phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #7c8799;
}
#phone iframe {
  position: absolute;
  inset: 0;
  z-index: 1;
  width: 100%;
  height: 100%;
  border: 0;
  background: #fff;
}

#controls {
  font:
    14px 'DMSans-Regular',
    sans-serif;
  color: #0f172a;
}
#controls details {
  box-sizing: border-box;
  width: 340px;
  max-height: calc(100dvh - 32px);
  padding: 16px 20px;
  overflow: auto;
  border-radius: 20px;
  background: #fff;
}
#controls summary {
  font: 16px 'DMSans-ExtraBold';
  cursor: pointer;
}
#controls h2 {
  margin: 14px 0 6px;
  font: 12px 'DMSans-Bold';
  letter-spacing: 0.04em;
  text-transform: uppercase;
  color: #475569;
}
#controls p {
  display: flex;
  justify-content: space-between;
  margin: 3px 0;
}
#controls code {
  font: inherit;
  font-family: 'DMSans-Bold';
  user-select: all;
}
#controls .latest-code {
  font-size: 26px;
  letter-spacing: 0.15em;
  color: #1e3a8a;
}
#controls .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
#controls :is(button, select, input:not([type])) {
  padding: 6px 10px;
  border: 1px solid #cbd5e1;
  border-radius: 10px;
  background: #f8fafc;
  font: inherit;
  color: inherit;
}
#controls button:hover {
  background: #dbeafe;
  cursor: pointer;
}
#controls label {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  margin: 6px 0;
}
#controls output {
  display: block;
  min-height: 18px;
  margin-top: 12px;
  font-family: 'DMSans-Bold';
  color: #166534;
}

@media (max-width: 800px) {
  #phone {
    width: 100vw;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }
  #controls {
    position: fixed;
    top: 10px;
    right: 8px;
    z-index: 3;
  }
  #controls details {
    max-width: calc(100vw - 16px);
    box-shadow: 0 4px 24px #0f172a44;
  }
  #controls details:not([open]) {
    width: auto;
    padding: 4px 8px;
  }
  #controls details:not([open]) summary {
    font-size: 11px;
  }
}
