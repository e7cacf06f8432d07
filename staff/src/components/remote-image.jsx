import { ImageOff, LoaderCircle } from "lucide-react";
import { useEffect, useRef } from "react";

import { useFile } from "@/api/files";

/** Shows a file of the API, or `fallback` while there is none to show. */
export function RemoteImage({ url, alt, fallback }) {
  const { data: blob, isFetching } = useFile(url);
  if (blob) return <BlobImage key={url} blob={blob} alt={alt} />;
  return fallback ?? (isFetching ? <LoaderCircle className="spinner" /> : <ImageOff />);
}

function BlobImage({ blob, alt }) {
  const imageRef = useRef(null);
  useEffect(() => {
    const objectUrl = URL.createObjectURL(blob);
    imageRef.current.src = objectUrl;
    return () => URL.revokeObjectURL(objectUrl);
  }, [blob]);
  return <img ref={imageRef} alt={alt} draggable={false} />;
}
