dialog {
  padding: 0;
  border: 0;
  background: var(--panel);
  color: var(--text);
  white-space: normal;

  &::backdrop {
    background: var(--backdrop);
  }
}

body:has(dialog[open]) {
  overflow: hidden;
}

.dialog {
  width: 36rem;
  margin: auto;
  padding: 24px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-panel);
}

.drawer {
  display: flex;
  flex-direction: column;
  max-width: 100%;
  height: 100dvh;
  max-height: none;
  margin-left: auto;
  border-left: 1px solid var(--border-strong);
  animation: slide-in var(--duration) ease-out;

  > .notice {
    margin: 16px 24px 0;
  }
}

.drawer-small {
  width: 40rem;
}

.drawer-medium {
  width: 62rem;
}

.drawer-large {
  width: max(100% - 4rem, 60rem);
}

.drawer-header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 12px 10px 24px;
  border-bottom: 1px solid var(--border);

  h2 {
    font-size: 1.25rem;
    font-weight: 800;
    line-height: 1.25;
    overflow-wrap: anywhere;
  }

  .icon-button {
    margin-left: auto;
  }
}

.drawer-body {
  flex: 1;
  padding: 20px 24px;
  outline-offset: -2px;
  overflow-y: auto;
}

.drawer-footer {
  padding: 12px 24px;
  border-top: 1px solid var(--border);

  &:empty {
    display: none;
  }

  > .notice {
    flex: 1 1 14rem;
    order: -1;
  }
}

@keyframes slide-in {
  from {
    opacity: 0;
    translate: 32px;
  }
}
