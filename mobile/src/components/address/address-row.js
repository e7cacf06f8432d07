import { ListRow } from "@/components/list/list-row";

// A place is labelled "name, street address". The lookahead excludes a pair of coordinates.
const PLACE_LABEL_PATTERN = /^(.+), (?!-?[\d.]+$)(.+)$/;

/** A ListRow for the address `label`. A place shows its name above its street address. */
export function AddressRow({ label, ...rowProps }) {
  const [, placeName, streetAddress] = label.match(PLACE_LABEL_PATTERN) ?? [];
  return (
    <ListRow
      tone="muted"
      title={placeName ?? label}
      subtitle={streetAddress}
      accessibilityLabel={label}
      {...rowProps}
    />
  );
}
