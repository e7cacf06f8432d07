import { File, UploadType } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { UnreadablePhotoError } from "@/api/files";

const MAX_IMAGE_DIMENSION_PX = 2048;
const JPEG_QUALITY = 0.85;

/** @type {import("@/adapters").UploadFileAdapter} */
export async function uploadFile({ url, fileUri, fields, headers, signal, onProgress }) {
  const jpegFile = new File(await convertToJpeg(fileUri));
  try {
    return await jpegFile.upload(url, {
      uploadType: UploadType.MULTIPART,
      // The default background session of iOS waits for a network instead of failing.
      sessionType: "foreground",
      fieldName: "file",
      mimeType: "image/jpeg",
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => {
        if (totalBytes > 0) onProgress(bytesSent / totalBytes);
      }
    });
  } finally {
    jpegFile.delete();
  }
}

/** Writes a downscaled JPEG copy to the cache directory, and returns its URI. */
async function convertToJpeg(fileUri) {
  const context = ImageManipulator.manipulate(fileUri);
  let image;
  try {
    image = await context.renderAsync();
    const longerSide = image.width >= image.height ? "width" : "height";
    if (image[longerSide] > MAX_IMAGE_DIMENSION_PX) {
      image = await context.resize({ [longerSide]: MAX_IMAGE_DIMENSION_PX }).renderAsync();
    }
  } catch (error) {
    throw new UnreadablePhotoError(`Cannot decode fileUri=${fileUri}: ${error.message}`);
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return uri;
}
