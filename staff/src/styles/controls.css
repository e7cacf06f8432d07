.button,
.icon-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  border-radius: var(--radius-control);
  font-weight: 600;
  transition:
    filter var(--duration),
    scale var(--duration);

  &:hover {
    filter: brightness(1.15);
  }

  &:active {
    scale: 0.97;
  }

  &[aria-disabled="true"] {
    opacity: 0.55;
    filter: none;
    scale: none;
    cursor: default;
  }
}

.button {
  padding: 8px 18px;
}

.button-primary {
  background: var(--gradient-primary);
  color: var(--text-on-fill);
}

.button-secondary {
  border: 1px solid var(--border);
  background: var(--control);
}

.button-danger {
  border: 1px solid color-mix(in srgb, var(--error) 35%, transparent);
  background: color-mix(in srgb, var(--error) 12%, transparent);
  color: var(--error);
}

.button-plain {
  padding-inline: 12px;
  color: var(--accent);

  &[aria-disabled="true"] {
    color: var(--text-muted);
    font-weight: 400;
    opacity: 1;
  }
}

.icon-button {
  flex: none;
  width: var(--control-height);
  color: var(--text-muted);

  &:hover {
    background: var(--control);
  }
}

kbd {
  min-width: 22px;
  margin-left: 4px;
  border: 1px solid color-mix(in srgb, currentcolor 40%, transparent);
  border-radius: 6px;
  font:
    600 0.75rem / 20px system-ui,
    sans-serif;
}

.chip {
  padding: 7px 12px;
  border: 1px solid var(--border);
  border-radius: var(--radius-full);
  background: var(--control);
  font-size: 0.8125rem;

  &:hover {
    border-color: var(--border-strong);
  }
}

.actions,
.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.actions {
  justify-content: end;
}

input:not([type="radio"]),
textarea {
  width: 100%;
  min-height: var(--control-height);
  padding: 10px 14px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-control);
  background: var(--control);
  outline-offset: -1px;
  resize: vertical;

  &::placeholder {
    color: var(--text-muted);
  }

  &[aria-invalid="true"] {
    border-color: var(--error);
    outline-color: var(--error);
  }
}

.field {
  display: grid;
  gap: 6px;

  label {
    font-size: 0.8125rem;
    font-weight: 600;
  }
}

.field-error {
  color: var(--error);
}

.code-input {
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: 0.4em;
  text-align: center;
}

.search-field {
  position: relative;
  flex: 0 1 24rem;

  .lucide {
    position: absolute;
    inset: 0 14px;
    margin-block: auto;
    color: var(--text-muted);
    pointer-events: none;
  }

  input[type="search"] {
    padding-left: 44px;
  }
}

/* The transparent native input covers its label and supplies the keyboard behaviour. */
.radio-label {
  position: relative;
  border-radius: 10px;
  font-weight: 600;

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    border-radius: inherit;
    outline-offset: -2px;
    appearance: none;
    cursor: pointer;
  }

  &:hover {
    background: var(--control);
  }

  &:has(:checked) {
    background: var(--selection);
    color: var(--live);
  }
}

.segments {
  display: flex;
  flex-wrap: wrap;
  gap: 2px;
  padding: 2px;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  background: var(--panel);
  color: var(--text-muted);

  label {
    padding: 8px 16px;
  }
}
