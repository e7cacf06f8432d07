.stale,
.disconnected {
  --position: var(--warning);
}

.vehicle,
.position > div {
  padding: 12px 16px;
}

.age {
  margin-bottom: 2px;
  color: var(--position);
  font-size: 0.875rem;
  font-weight: 600;
}

.age::before {
  content: "";
  display: inline-block;
  width: 0.65em;
  height: 0.65em;
  border-radius: 50%;
  background: currentcolor;
  margin-right: 2px;
}

.disconnected-age,
.disconnected .age {
  display: none;
}

.disconnected .disconnected-age {
  display: block;
}

.vehicle {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.vehicle > div {
  flex: 1 1 8rem;
}

.plate {
  padding: 4px 10px;
  border-radius: 8px;
  background: var(--text);
  color: var(--background);
  font-weight: 800;
  letter-spacing: 0.05em;
}

.trail {
  display: block;
  border-top: 1px solid var(--border);
  background: var(--panel);
  fill: none;
}

.trail text {
  fill: var(--muted);
  font-size: 13px;
}

.trail polyline {
  stroke: var(--position);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 4;
}

.grid {
  stroke: var(--border);
}

.scale {
  stroke: var(--muted);
}

.origin {
  fill: var(--panel);
  stroke: var(--position);
  stroke-width: 2;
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
