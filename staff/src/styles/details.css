.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 24rem), 1fr));
  align-content: start;
  gap: 16px;
}

.section {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
}

.properties {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px 16px;

  [data-full-width="true"] {
    grid-column: 1 / -1;
    width: 100%;
  }

  dd {
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
}

.photo-row {
  display: flex;
  align-items: start;
  gap: 16px;

  .thumbnail {
    flex: none;
    width: 96px;
    height: 96px;
  }

  > :last-child {
    flex: 1;
  }
}

.document-list li {
  min-height: var(--control-height);
  padding-block: 6px;
  border-top: 1px solid var(--border);
}

.timeline li {
  position: relative;
  padding-left: 24px;

  &::before {
    content: "";
    position: absolute;
    top: 6px;
    left: 0;
    width: 10px;
    height: 10px;
    border-radius: 50%;
    background: var(--accent);
  }

  &:not(:last-child) {
    padding-bottom: 14px;
  }

  &:not(:last-child)::after {
    content: "";
    position: absolute;
    inset: 20px auto -2px 4px;
    width: 2px;
    background: var(--border);
  }
}

.timeline-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 12px;
}

.messages {
  display: grid;
  gap: 8px;
}

.message {
  display: grid;
  justify-self: start;
  gap: 4px;
  max-width: 85%;
  padding: 8px 12px;
  border-radius: 16px 16px 16px 4px;
  background: var(--control);

  &[data-sender="provider"] {
    justify-self: end;
    border-radius: 16px 16px 4px;
    background: color-mix(in srgb, var(--accent) 14%, transparent);
  }
}
