.thumbnail {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 220px;
  max-width: 100%;
  height: 140px;
  border-radius: var(--radius-control);
  background: var(--control);
  color: var(--text-muted);
  overflow: hidden;
  cursor: zoom-in;

  img {
    width: 100%;
    height: 100%;
    object-fit: cover;
  }
}

.image-dialog {
  display: grid;
  width: 100%;
  height: 100%;
  margin: auto;
  border-radius: var(--radius-card);
}

.viewer {
  display: flex;
  flex-direction: column;
  min-width: 0;
  overflow: hidden;

  &[data-highlighted="true"] {
    border-color: var(--live);
  }

  figcaption {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: var(--control-height);
    padding-left: 16px;
    font-weight: 600;
  }

  :focus-visible {
    outline-offset: -3px;
  }
}

.viewer-viewport {
  container-type: size;
  flex: 1;
  background: var(--background);
  overflow: hidden;
  user-select: none;

  &[data-zoomed="true"] {
    overflow: auto;
    scrollbar-width: thin;
    cursor: grab;
  }
}

.viewer-canvas {
  position: relative;
  display: grid;
  place-items: center;
  width: calc(100cqw * var(--zoom));
  height: calc(100cqh * var(--zoom));
  overflow: hidden;

  img {
    position: absolute;
    top: 50%;
    left: 50%;
    width: 100%;
    height: 100%;
    object-fit: contain;
    translate: -50% -50%;
    rotate: var(--rotation);
  }

  /* A quarter turn swaps the axes that the image must fit. */
  &[data-sideways="true"] img {
    width: calc(100cqh * var(--zoom));
    height: calc(100cqw * var(--zoom));
  }
}

.viewer-controls {
  display: flex;
  align-items: center;
  justify-content: center;

  .caption {
    min-width: 3rem;
    text-align: center;
  }
}
