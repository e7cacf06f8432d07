.review {
  display: grid;
  grid-template-columns: 17rem minmax(0, 1fr);
  gap: 24px;
  padding-left: 12px;

  .properties {
    display: flex;
    flex-wrap: wrap;
    column-gap: 32px;
  }
}

.review-title {
  font-size: 1.125rem;
}

.document-picker .split-row {
  gap: 8px;
  min-height: var(--control-height);
  margin-bottom: 2px;
  padding: 4px 12px;
  font-size: 0.875rem;
}

.evidence {
  display: grid;
  flex: 1;
  grid-auto-rows: minmax(17rem, 1fr);
  grid-template-columns: repeat(auto-fit, minmax(12rem, 1fr));
  gap: 12px;
}

@media (width < 60rem) {
  .review {
    grid-template-columns: minmax(0, 1fr);
    padding-left: 24px;
  }
}
