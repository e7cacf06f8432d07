import { Image } from "expo-image";

import { useFileSource } from "@/api/files";
import { motion } from "@/design/tokens";

/** Shows the uploaded file at `url`, a path that the server serves only with the bearer token. */
export function RemoteImage({ url, ...imageProps }) {
  const source = useFileSource(url);

  return (
    <Image
      source={source}
      recyclingKey={url}
      contentFit="cover"
      transition={motion.transitionDurationMs}
      {...imageProps}
    />
  );
}
