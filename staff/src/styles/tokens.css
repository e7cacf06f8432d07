/* The values match mobile/src/design/tokens.js. */
:root {
  --background: #0a0f1c;
  --panel: #0e1526;
  --card: #151e33;
  --control: rgb(150 175 240 / 9%);
  --border: rgb(150 175 240 / 16%);
  --border-strong: rgb(150 175 240 / 36%);
  --backdrop: rgb(4 7 14 / 70%);
  --text: #f3f6fd;
  --text-muted: #9ba8c5;
  --text-on-fill: #fff;
  --accent: #b3a1ff;
  --live: #35d6ee;
  --success: #45dfa2;
  --warning: #f6c560;
  --error: #ff7488;
  --emergency: #d92d4b;
  --selection: color-mix(in srgb, var(--live) 12%, transparent);
  --gradient-primary: linear-gradient(90deg, #6d4ae8, #3560e6, #0877ac);
  --gradient-screen: linear-gradient(#131a38, var(--background) 420px);
  --radius-control: 12px;
  --radius-card: 16px;
  --radius-panel: 24px;
  --radius-full: 999px;
  --control-height: 44px;
  --duration: 180ms;
}

[data-tone] {
  --tone-fill: color-mix(in srgb, var(--tone) 12%, transparent);
  --tone-border: color-mix(in srgb, var(--tone) 35%, transparent);
}

[data-tone="muted"] {
  --tone: var(--text-muted);
}

[data-tone="accent"] {
  --tone: var(--accent);
}

[data-tone="live"] {
  --tone: var(--live);
}

[data-tone="success"] {
  --tone: var(--success);
}

[data-tone="warning"] {
  --tone: var(--warning);
}

[data-tone="error"] {
  --tone: var(--error);
}
