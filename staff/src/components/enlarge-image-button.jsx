import { Maximize2, X } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/button";
import { ImageViewer } from "@/components/image-viewer";
import { Modal } from "@/components/modal";
import { RemoteImage } from "@/components/remote-image";

/** An icon, or with `hasThumbnail` a preview, that opens the image across the window. */
export function EnlargeImageButton({ url, label, hasThumbnail = false }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeImage = () => setIsOpen(false);
  return (
    <>
      <button
        type="button"
        className={hasThumbnail ? "thumbnail" : "icon-button"}
        aria-label={t("image.enlarge", { label })}
        title={t("image.enlarge", { label })}
        onClick={() => setIsOpen(true)}
      >
        {hasThumbnail ? <RemoteImage url={url} alt={label} /> : <Maximize2 />}
      </button>
      {isOpen && (
        <Modal className="image-dialog" aria-label={label} closedby="any" onClose={closeImage}>
          <ImageViewer
            url={url}
            label={label}
            extraControl={<IconButton icon={X} label={t("common.close")} onClick={closeImage} />}
          />
        </Modal>
      )}
    </>
  );
}
