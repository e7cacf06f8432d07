import { CircleAlert, CircleCheck, Info, TriangleAlert } from "lucide-react";
import { useEffect, useRef } from "react";

import { getErrorMessage } from "@/i18n/error-messages";

const ICONS = { success: CircleCheck, warning: TriangleAlert, error: CircleAlert, muted: Info };

/** Set `takesFocus` where the notice reports an action whose button no longer exists. */
export function Notice({ tone, takesFocus = false, children }) {
  const noticeRef = useRef(null);
  const Icon = ICONS[tone];

  useEffect(() => {
    if (takesFocus) noticeRef.current.focus();
  }, [takesFocus]);

  return (
    <div
      ref={noticeRef}
      className="notice"
      data-tone={tone}
      role={tone === "error" ? "alert" : "status"}
      tabIndex={-1}
    >
      <Icon />
      <div>{children}</div>
    </div>
  );
}

export function ErrorNotice({ error, takesFocus }) {
  if (!error) return null;
  return (
    <Notice tone="error" takesFocus={takesFocus}>
      {getErrorMessage(error)}
    </Notice>
  );
}
