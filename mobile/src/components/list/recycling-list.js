import { FlashList } from "@shopify/flash-list";
import { useState } from "react";

/**
 * A FlashList that remounts when `data` gets shorter. FlashList 2 throws if a row's layout event
 * arrives after the last index has been removed.
 */
export function RecyclingList({ data, ...listProps }) {
  const [{ key, rowCount }, setInstance] = useState({ key: 0, rowCount: data.length });
  if (data.length !== rowCount) {
    setInstance({ key: data.length < rowCount ? key + 1 : key, rowCount: data.length });
  }
  return <FlashList key={key} data={data} {...listProps} />;
}
