import { X } from "lucide-react";
import { useTranslation } from "react-i18next";
import { useLocation, useNavigate } from "react-router";

import { IconButton } from "@/components/button";
import { Modal } from "@/components/modal";
import { SafetyAlert } from "@/components/safety-alert";

/**
 * The child route of a list. Closing it returns to the list with the same filters.
 *
 * @param {{size?: "small" | "medium" | "large"}} props
 */
export function Drawer({ title, status, size = "medium", children }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { search } = useLocation();
  const closeDrawer = () => navigate({ pathname: "..", search });
  return (
    <Modal
      className={`drawer drawer-${size}`}
      aria-label={title}
      closedby="any"
      onClose={closeDrawer}
    >
      {/* The layout's alert is inert behind a modal dialog. */}
      <SafetyAlert />
      <header className="drawer-header">
        <h2 tabIndex={-1} data-initial-focus>
          {title}
        </h2>
        {status}
        <IconButton icon={X} label={t("common.close")} onClick={closeDrawer} />
      </header>
      {children}
    </Modal>
  );
}
