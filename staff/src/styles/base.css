* {
  box-sizing: border-box;
  margin: 0;
  scrollbar-color: var(--border-strong) transparent;
}

body {
  background: var(--gradient-screen) no-repeat var(--background);
  color: var(--text);
  font:
    0.9375rem / 1.45 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}

#root {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: -0.015em;
}

h2 {
  font-size: 1.125rem;
}

h3 {
  font-size: 1rem;
}

strong {
  font-weight: 600;
}

ol,
ul {
  padding: 0;
  list-style: none;
}

a {
  color: var(--live);
  text-decoration: none;
  &:not([class]):hover {
    text-decoration: underline;
  }
}

button,
input,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

time,
a[href^="tel:"] {
  white-space: nowrap;
}

:focus-visible {
  outline: 2px solid var(--live);
  outline-offset: 2px;
}

dialog:focus-visible,
[tabindex="-1"]:focus-visible {
  outline: none;
}

.lucide {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
}

.muted,
.caption {
  color: var(--text-muted);
}

.caption {
  font-size: 0.8125rem;
}

.user-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.lines {
  display: flex;
  flex-direction: column;
  align-items: start;
  min-width: 0;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 8px;
}

.media,
.split-row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.split-row {
  justify-content: space-between;
}

.spinner {
  animation: spin 900ms linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
