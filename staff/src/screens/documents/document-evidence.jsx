import { useTranslation } from "react-i18next";

import { EnlargeImageButton } from "@/components/enlarge-image-button";
import { ImageViewer } from "@/components/image-viewer";
import { Notice } from "@/components/notice";

import { listDocuments } from "./checklist";
import { DocumentProperties } from "./document-properties";

// The images that a decision compares, from left to right.
const IMAGES_BY_TYPE = {
  id_front: ["id_front", "face", "profile"],
  id_back: ["id_back", "id_front"],
  face: ["id_front", "face", "profile"],
  messaging_number: [],
  criminal_record: ["criminal_record", "id_front"],
  licence: ["licence", "id_front", "vehicle"],
  inspection: ["inspection", "vehicle"],
  insurance: ["insurance", "vehicle"]
};

const FACE_MATCH_TONES = {
  match: "success",
  uncertain: "warning",
  mismatch: "error",
  no_face: "warning",
  not_run: "warning",
  waiting: "muted"
};

export function DocumentEvidence({ provider, document }) {
  const { t } = useTranslation();
  const imageNames = IMAGES_BY_TYPE[document.type];
  const faceMatch = provider.faceMatch ?? "waiting";

  function getImage(name) {
    if (name === "profile") return { url: provider.user.photoUrl, label: t("review.profilePhoto") };
    if (name === "vehicle") return { url: provider.vehicle?.photoUrl, label: t("vehicle.title") };
    const source = [document, ...listDocuments(provider.checklist)].find(
      ({ type }) => type === name
    );
    return { url: source?.fileUrl, label: t(`documentTypes.${name}`) };
  }

  return (
    <section className="stack" aria-label={t(`documentTypes.${document.type}`)}>
      <header>
        <h3 className="review-title">{t(`documentTypes.${document.type}`)}</h3>
        <p className="muted">{t(`review.guidance.${document.type}`)}</p>
      </header>
      <DocumentProperties
        provider={provider}
        document={document}
        includesVehicle={imageNames.includes("vehicle")}
      />
      {imageNames.includes("face") && (
        <Notice tone={FACE_MATCH_TONES[faceMatch]}>
          <strong>{t(`faceMatch.${faceMatch}.title`)}</strong> {t(`faceMatch.${faceMatch}.message`)}
        </Notice>
      )}
      <div className="evidence">
        {imageNames.map((name) => (
          <ImageViewer
            key={name}
            {...getImage(name)}
            isHighlighted={name === document.type}
            extraControl={<EnlargeImageButton {...getImage(name)} />}
          />
        ))}
      </div>
    </section>
  );
}
