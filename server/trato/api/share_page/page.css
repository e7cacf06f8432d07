:root {
  color-scheme: dark;
  --background: #0a0f1c;
  --card: #151e33;
  --border: rgb(150 175 240 / 16%);
  --text: #f3f6fd;
  --muted: #9ba8c5;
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
  gap: 12px;
}

body {
  max-width: 480px;
  min-height: 100dvh;
  margin: auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font-family: system-ui, sans-serif;
  font-variant-numeric: tabular-nums;
  line-height: 1.4;
  overflow-wrap: anywhere;
}

main {
  flex: 1;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.25;
}

h2 {
  font-size: 1.125rem;
}

.brand {
  color: #b3a1ff;
  font-size: 1.25rem;
  font-weight: 800;
}

.muted {
  color: var(--muted);
}

.card,
.warning {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  overflow: hidden;
}

.warning,
.vehicle,
.position > div {
  padding: 12px 16px;
}

.warning {
  color: var(--warning);
}

.stale,
.disconnected {
  --position: var(--warning);
}

.age {
  color: var(--position);
  font-weight: 600;
}

.disconnected .age {
  display: none;
}

.vehicle {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.plate {
  padding: 4px 10px;
  border-radius: 8px;
  background: var(--text);
  color: var(--background);
  font-weight: 800;
  letter-spacing: 0.05em;
}

.notice {
  display: grid;
  gap: 12px;
  margin: auto 0;
  text-align: center;
}

.button {
  padding: 15px;
  border-radius: 12px;
  background: linear-gradient(90deg, #6d4ae8, #3560e6, #0877ac);
  color: #fff;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.button:active {
  opacity: 0.8;
}

.emergency {
  position: sticky;
  bottom: 16px;
  background: #d92d4b;
}

svg {
  display: block;
  background: #0e1628;
}

svg text {
  fill: var(--muted);
  font-size: 12px;
}

polyline {
  fill: none;
  stroke: var(--position);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 4;
}

.grid {
  fill: none;
  stroke: var(--border);
}

.scale {
  fill: none;
  stroke: var(--muted);
}

.halo {
  fill: var(--position);
  opacity: 0.2;
}

.marker {
  fill: var(--position);
  stroke: var(--text);
  stroke-width: 3;
}
