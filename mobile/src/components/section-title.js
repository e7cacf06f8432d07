import { AppText } from "./app-text";

export function SectionTitle({ title, style }) {
  return (
    <AppText accessibilityRole="header" variant="label" tone="muted" style={style}>
      {title}
    </AppText>
  );
}
