.card {
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
}

.pill,
.notice,
.icon-circle {
  border: 1px solid var(--tone-border);
  background: var(--tone-fill);
}

.pill {
  display: inline-block;
  flex: none;
  padding: 2px 10px;
  border-radius: var(--radius-full);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.notice {
  display: flex;
  gap: 10px;
  padding: 10px 14px;
  border-radius: var(--radius-control);

  .lucide,
  strong {
    color: var(--tone);
  }

  .lucide {
    margin-top: 1px;
  }
}

.icon-circle,
.avatar {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  overflow: hidden;
}

.icon-circle {
  color: var(--tone);
}

.avatar {
  background: var(--control);
  color: var(--text-muted);

  img {
    width: 100%;
    height: 100%;
    object-fit: cover;
  }

  + .lines {
    min-width: 7rem;
    overflow-wrap: anywhere;
  }
}

.plate {
  padding: 1px 8px;
  border-radius: 6px;
  background: var(--text);
  color: var(--background);
  font-size: 0.8125rem;
  font-weight: 800;
  letter-spacing: 0.04em;
  white-space: nowrap;
}

.external-link {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  font-size: 0.8125rem;
  font-weight: 600;

  .lucide {
    width: 1em;
    height: 1em;
  }
}

.empty-state {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 64px 24px;
  text-align: center;

  .icon-circle {
    width: 56px;
    height: 56px;
    margin-bottom: 8px;
  }

  p {
    max-width: 26rem;
  }

  > .button {
    margin-top: 8px;
  }
}

.paging {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 12px;
}
