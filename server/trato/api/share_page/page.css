:root {
  color-scheme: dark;
  --background: #0a0f1c;
  --panel: #0e1526;
  --card: #151e33;
  --border: rgb(150 175 240 / 16%);
  --text: #f3f6fd;
  --muted: #9ba8c5;
  --accent: #b3a1ff;
  --position: #35d6ee;
  --warning: #f6c560;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body,
main {
  display: flex;
  flex-direction: column;
}

body {
  max-width: 480px;
  min-height: 100dvh;
  margin: auto;
  padding: 0 16px;
  background: var(--background);
  color: var(--text);
  font-family: system-ui, sans-serif;
  font-variant-numeric: tabular-nums;
  line-height: 1.4;
  overflow-wrap: anywhere;
}

main {
  flex: 1;
  gap: 12px;
}

footer {
  position: sticky;
  bottom: 0;
  padding: 12px 0 16px;
  background: linear-gradient(transparent, var(--background) 12px);
}

h1 {
  margin-bottom: 4px;
  font-size: clamp(1.25rem, 6vw, 1.625rem);
  font-weight: 800;
  letter-spacing: -0.015em;
  line-height: 1.2;
  text-wrap: balance;
}

h2 {
  font-size: clamp(0.9375rem, 4.6vw, 1.125rem);
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 14px 0;
  font-size: 1.125rem;
  font-weight: 800;
}

.logo {
  width: 28px;
}

.muted,
.caption {
  color: var(--muted);
}

.caption {
  font-size: 0.8125rem;
}

.card {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  overflow: hidden;
}

.warning:not([hidden]) {
  position: sticky;
  top: 8px;
  z-index: 1;
  display: flex;
  gap: 10px;
  margin-bottom: 12px;
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--warning);
  color: var(--background);
  font-size: 0.875rem;
  font-weight: 600;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.icon-circle {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  margin-bottom: 8px;
  border-radius: 50%;
  background: rgb(179 161 255 / 12%);
  color: var(--accent);
  font-size: 22px;
}

.notice {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  gap: 8px;
  padding: 24px 16px;
  text-align: center;
  text-wrap: balance;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px;
  border-radius: 12px;
  background: linear-gradient(90deg, #6d4ae8, #3560e6, #0877ac);
  color: #fff;
  font-size: clamp(0.875rem, 4.4vw, 1rem);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.button:active {
  opacity: 0.8;
}

.emergency {
  background: #d92d4b;
}
