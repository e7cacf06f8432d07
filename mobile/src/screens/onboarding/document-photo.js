import { StyleSheet } from "react-native";

import { ExpandableImage } from "@/components/photo/expandable-image";

/** A photo in the proportions of its framing guide. A tap shows all of it. */
export function DocumentPhoto({ shape, ...imageProps }) {
  return <ExpandableImage {...imageProps} style={styles[shape]} />;
}

const styles = StyleSheet.create({
  card: { width: "100%", aspectRatio: 3 / 2 },
  page: { width: "60%", aspectRatio: 3 / 4, alignSelf: "center" },
  face: { width: "76%", aspectRatio: 3 / 4, alignSelf: "center" }
});
