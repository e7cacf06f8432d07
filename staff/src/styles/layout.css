.layout {
  display: grid;
  flex: 1;
  grid-template-columns: 16.25rem minmax(0, 1fr);
}

.skip-link {
  position: fixed;
  top: 12px;
  left: 12px;
  z-index: 2;

  &:not(:focus) {
    translate: 0 -200%;
  }
}

.brand strong {
  font-size: 1.25rem;
  font-weight: 800;
  line-height: 1.15;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100dvh;
  padding: 24px 16px 16px;
  border-right: 1px solid var(--border);
  background: var(--panel);
  overflow-y: auto;

  .brand {
    padding-inline: 8px;
  }

  nav,
  footer {
    display: flex;
    flex-direction: column;
    gap: 4px;
  }

  footer {
    gap: 12px;
    margin-top: auto;
  }

  nav a {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: var(--control-height);
    padding-inline: 12px;
    border-radius: var(--radius-control);
    color: var(--text-muted);
    font-weight: 600;

    &:hover {
      background: var(--control);
    }

    &[aria-current] {
      background: var(--selection);
      color: var(--live);
    }
  }

  .pill {
    margin-left: auto;
  }
}

.workspace > main {
  max-width: 88rem;
  margin-inline: auto;
  padding: 24px 32px 32px;
}

.workspace > .safety-alerts {
  position: sticky;
  top: 0;
  z-index: 1;
  background: var(--background);
}

.workspace:has(.drawer) > .safety-alerts {
  visibility: hidden;
}

.safety-alert,
.polling-warning {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 32px;
}

.safety-alert {
  background: var(--emergency);
  color: var(--text-on-fill);

  p {
    flex: 1;
    overflow-wrap: anywhere;
  }

  strong {
    margin-right: 8px;
    font-size: 1.0625rem;
    font-weight: 800;
  }

  .button {
    background: var(--text-on-fill);
    color: var(--background);
    outline-color: var(--text-on-fill);
  }
}

.polling-warning {
  background: var(--tone-fill);
  color: var(--tone);
}

.sign-in {
  width: min(100%, 29rem);
  margin: auto;
  padding: 16px;

  > .card {
    padding: clamp(16px, 4vw, 32px);
    border-radius: var(--radius-panel);
  }

  h1 {
    margin-top: 12px;
    line-height: 1;
  }
}

@media (width < 76rem) {
  .layout {
    display: block;
  }

  .sidebar {
    position: static;
    flex-flow: row wrap;
    justify-content: space-between;
    gap: 12px;
    height: auto;
    padding: 12px 16px;
    border-right: 0;
    border-bottom: 1px solid var(--border);

    nav,
    footer {
      flex-flow: row wrap;
    }

    nav {
      order: 1;
      width: 100%;
    }
  }

  .workspace > main,
  .safety-alert,
  .polling-warning {
    padding-inline: 16px;
  }
}
