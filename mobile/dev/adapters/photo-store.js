/**
 * A picked photo is an object URL, which lasts until the page closes and needs no copy.
 *
 * @type {import("@/adapters").PhotoStoreAdapter}
 */
export const photoStore = {
  savePhoto: (uri) => uri,
  deletePhoto() {},
  deleteAllPhotos() {}
};
