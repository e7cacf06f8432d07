import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

function getPhotoDirectory() {
  return new Directory(Paths.document, "outbox");
}

function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

/** @type {import("@/adapters").PhotoStoreAdapter} */
export const photoStore = {
  savePhoto(uri) {
    try {
      const directory = getPhotoDirectory();
      const original = new File(uri);
      const copy = new File(directory, randomUUID() + original.extension);
      directory.create({ idempotent: true });
      original.copySync(copy);
      return copy.uri;
    } catch (error) {
      // The original can still be uploaded from a full disk.
      console.warn(`Photo copy failed for uri=${uri}`, error);
      return uri;
    }
  },

  deletePhoto: (uri) => deleteIfExists(new File(uri)),
  deleteAllPhotos: () => deleteIfExists(getPhotoDirectory())
};
