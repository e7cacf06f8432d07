import { useTranslation } from "react-i18next";

const TONES = {
  documentStatus: { pending: "warning", approved: "success", rejected: "error", expired: "error" },
  providerStatus: { pending: "warning", verified: "success", suspended: "error" },
  reportStatus: { open: "warning", resolved: "success" },
  jobStatus: {
    scheduled: "accent",
    assigned: "live",
    arrived: "live",
    started: "live",
    picked_up: "live",
    completed: "success",
    ended_early: "warning",
    undeliverable: "warning"
  }
};

export function Pill({ tone = "muted", children }) {
  return (
    <span className="pill" data-tone={tone}>
      {children}
    </span>
  );
}

/** @param {{kind: keyof typeof TONES, status: string}} props */
export function StatusPill({ kind, status }) {
  const { t } = useTranslation();
  return <Pill tone={TONES[kind][status]}>{t(`${kind}.${status}`)}</Pill>;
}
