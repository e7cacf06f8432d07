.table-card {
  overflow-x: auto;
}

table {
  width: 100%;
  min-width: 44rem;
  border-collapse: collapse;
}

th,
td {
  padding: 12px 16px;
  font-weight: 400;
  text-align: left;
}

thead th {
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

tbody th {
  width: 26%;
}

tbody tr {
  position: relative;
  border-top: 1px solid var(--border);

  &:has([data-unseen="true"]) {
    background: color-mix(in srgb, var(--emergency) 12%, transparent);
  }

  &:hover,
  &:has(:focus-visible) {
    background: var(--control);
  }
}

/* The pseudo-element extends the link across its row. */
.row-link {
  display: block;
  color: inherit;
  outline: none;
  scroll-margin-block: 96px;

  &::after {
    content: "";
    position: absolute;
    inset: 0;
    border-radius: var(--radius-control);
  }

  &:focus-visible::after {
    outline: 2px solid var(--live);
    outline-offset: -3px;
  }
}

.excerpt {
  display: -webkit-box;
  min-width: 9rem;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
