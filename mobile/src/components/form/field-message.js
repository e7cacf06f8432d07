import { AppText } from "@/components/app-text";
import { useAnnouncement } from "@/components/use-announcement";

/** The line under a field: its `error` if it has one, otherwise its `hint`. */
export function FieldMessage({ error, hint, centered }) {
  useAnnouncement(error);
  if (!error && !hint) return null;

  return (
    <AppText
      accessibilityRole={error ? "alert" : undefined}
      variant="caption"
      tone={error ? "error" : "muted"}
      centered={centered}
    >
      {error || hint}
    </AppText>
  );
}
