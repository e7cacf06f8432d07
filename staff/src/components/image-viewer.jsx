import { ImageOff, RotateCw, ZoomIn, ZoomOut } from "lucide-react";
import { useRef, useState } from "react";
import { flushSync } from "react-dom";
import { useTranslation } from "react-i18next";

import { useFile } from "@/api/files";
import { Button, IconButton } from "@/components/button";
import { RemoteImage } from "@/components/remote-image";

const ZOOM_LEVELS = [1, 1.5, 2, 3, 4, 6];

function dragToScroll(event) {
  if (event.pointerType !== "mouse" || event.buttons !== 1) return;
  event.currentTarget.scrollBy(-event.movementX, -event.movementY);
}

/** An image with zoom and rotation. A zoomed image pans by dragging or with the arrow keys. */
export function ImageViewer({ url, label, isHighlighted = false, extraControl }) {
  const { t } = useTranslation();
  const file = useFile(url);
  const viewportRef = useRef(null);
  const [zoom, setZoom] = useState(1);
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const lowerZoom = ZOOM_LEVELS.findLast((level) => level < zoom);
  const higherZoom = ZOOM_LEVELS.find((level) => level > zoom);

  function zoomAroundCentre(newZoom = zoom) {
    const { scrollLeft, scrollTop, clientWidth, clientHeight } = viewportRef.current;
    const scaleOffset = (offset, size) => ((offset + size / 2) * newZoom) / zoom - size / 2;
    flushSync(() => setZoom(newZoom));
    viewportRef.current.scrollTo(
      scaleOffset(scrollLeft, clientWidth),
      scaleOffset(scrollTop, clientHeight)
    );
  }

  return (
    <figure className="card viewer" aria-label={label} data-highlighted={isHighlighted}>
      <figcaption>
        {label}
        {url && extraControl}
      </figcaption>
      {url && !file.isError ? (
        <div
          ref={viewportRef}
          className="viewer-viewport"
          data-zoomed={zoom > 1}
          tabIndex={zoom > 1 ? 0 : undefined}
          onPointerMove={dragToScroll}
        >
          <div
            className="viewer-canvas"
            data-sideways={rotationDegrees % 180 !== 0}
            style={{ "--zoom": zoom, "--rotation": `${rotationDegrees}deg` }}
          >
            <RemoteImage url={url} alt={label} />
          </div>
        </div>
      ) : (
        <MissingImage file={file} />
      )}
      {file.isSuccess && (
        <div className="viewer-controls">
          <IconButton
            icon={ZoomOut}
            label={t("image.zoomOut")}
            aria-disabled={!lowerZoom}
            onClick={() => zoomAroundCentre(lowerZoom)}
          />
          <span className="caption">{t("image.zoomLevel", { percent: zoom * 100 })}</span>
          <IconButton
            icon={ZoomIn}
            label={t("image.zoomIn")}
            aria-disabled={!higherZoom}
            onClick={() => zoomAroundCentre(higherZoom)}
          />
          <IconButton
            icon={RotateCw}
            label={t("image.rotate")}
            onClick={() => setRotationDegrees((rotationDegrees + 90) % 360)}
          />
        </div>
      )}
    </figure>
  );
}

function MissingImage({ file }) {
  const { t } = useTranslation();
  const errorKey = file.error?.status === 404 ? "image.removed" : "image.loadFailed";
  return (
    <div className="empty-state muted">
      <ImageOff />
      {t(file.isError ? errorKey : "image.missing")}
      {file.error?.isTransient && <Button onClick={file.refetch}>{t("common.retry")}</Button>}
    </div>
  );
}
