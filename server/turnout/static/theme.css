/* Fonts and colours of every server-rendered page. The values match the app's theme. */

@font-face {
  font-family: Outfit;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Outfit-Regular.ttf');
}

@font-face {
  font-family: Outfit;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Outfit-SemiBold.ttf');
}

@font-face {
  font-family: Outfit;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Outfit-Bold.ttf');
}

:root {
  color-scheme: dark;
  --bg-screen: #000000;
  --bg-card: #161616;
  --bg-control: #262626;
  --bg-input: #161616;
  --fg-default: #ffffff;
  --fg-muted: #a6adb6;
  --stroke-default: #292929;
  --stroke-strong: #414141;
  --stroke-focus: #ffcc00;
  --brand-fill: #ffcc00;
  --brand-pressed: #e6b800;
  --brand-on-fill: #000000;
  --brand-text: #ffcc00;
  --brand-subtle: #2a2304;
  --success-text: #4ade87;
  --success-subtle: #0f2b1a;
  --warning-text: #ffae4f;
  --warning-subtle: #33210a;
  --danger-fill: #d32a22;
  --danger-on-fill: #ffffff;
  --danger-text: #ff8078;
  --danger-subtle: #33120f;
}

/* A page with <html data-theme="dark"> stays dark. */
@media (prefers-color-scheme: light) {
  :root:not([data-theme='dark']) {
    color-scheme: light;
    --bg-screen: #ffffff;
    --bg-card: #ffffff;
    --bg-control: #f1f3f5;
    --bg-input: #f7f8fa;
    --fg-default: #111111;
    --fg-muted: #5a6069;
    --stroke-default: #e5e7eb;
    --stroke-strong: #cdd1d7;
    --stroke-focus: #111111;
    --brand-text: #111111;
    --brand-subtle: #fff6cf;
    --success-text: #0b6e36;
    --success-subtle: #e0f7e9;
    --warning-text: #8f4700;
    --warning-subtle: #fff0db;
    --danger-text: #b9211a;
    --danger-subtle: #fdeae8;
  }
}

*,
::before,
::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--bg-screen);
  color: var(--fg-default);
  font-family: Outfit, system-ui, sans-serif;
}
