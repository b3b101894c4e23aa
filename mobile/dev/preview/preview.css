html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: #000;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
.loading {
  margin: auto;
  color: #a6adb6;
  font-family: system-ui, sans-serif;
}

/* A desktop browser reports every env(safe-area-inset-*) as 0. These are a phone's values. */
[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

@media (max-height: 700px) {
  [style*='safe-area-inset'] {
    padding: 20px 0 0 !important;
  }
}

.workspace {
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: center;
  justify-content: center;
  overflow: clip;
  padding: 16px;
  background: #2a2b2e;
  color: #fff;
  font:
    14px/20px system-ui,
    sans-serif;
  color-scheme: dark;
}
.phone {
  position: relative;
  flex: none;
  overflow: hidden;
  border: 8px solid #0a0a0a;
  border-radius: 52px;
  box-shadow: 0 0 0 1px #55575c;
}
.phone iframe {
  display: block;
  width: 390px;
  height: 844px;
  border: 0;
}

/* The camera cutout and the home indicator. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  width: 124px;
  border-radius: 16px;
  transform: translateX(-50%);
  pointer-events: none;
}
.phone::before {
  top: 10px;
  height: 30px;
  background: #0a0a0a;
}
.phone::after {
  bottom: 8px;
  height: 5px;
  background: #8b9199;
}

.controls {
  flex: none;
  width: 280px;
  height: min(100%, 860px);
  overflow: auto;
}
.controls h1 {
  margin: 0;
  font-size: 18px;
}
.controls h2 {
  margin: 0;
  color: #a6adb6;
  font-size: 14px;
}
.controls section,
.controls form {
  display: grid;
  gap: 8px;
  margin-top: 12px;
  padding: 12px;
  border-radius: 14px;
  background: #161616;
}
.controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.controls :is(button, input, select) {
  min-width: 0;
  padding: 6px 10px;
  border: 1px solid #414141;
  border-radius: 8px;
  background: #262626;
  font: inherit;
  accent-color: #fc0;
}
.controls .notification {
  display: grid;
  font-size: 12px;
  line-height: 16px;
  text-align: left;
}
.controls time {
  color: #a6adb6;
}
