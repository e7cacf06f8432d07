import { i18n } from "@/i18n";
import { formatCoordinates, formatTime } from "@/i18n/formats";

/**
 * Builds the text for an emergency contact. Its facts stay useful after the link at `url` closes.
 *
 * @param {object} options
 * @param {import("@/api/schema").JobDetail} options.job
 * @param {string} options.otherPartyName
 * @param {string} options.url
 * @param {import("@/adapters").Position | null} options.position
 * @param {string} options.at
 */
export function buildShareMessage({ job, otherPartyName, url, position, at }) {
  const t = i18n.getFixedT(null, "emergency", "message");
  const lines = [
    t("link", { url }),
    t(`otherParty.${job.role}`, { name: otherPartyName, context: job.request.service }),
    job.vehicle && t("vehicle", { replace: job.vehicle }),
    position && t("position", { time: formatTime(at), coordinates: formatCoordinates(position) })
  ];
  return lines.filter(Boolean).join("\n");
}
