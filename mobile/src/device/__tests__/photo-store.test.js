import { File, Paths } from "expo-file-system";

import { photoStore } from "@/device/photo-store";

function createCachedPhoto() {
  const file = new File(Paths.cache, "picked.jpg");
  file.write("pixels");
  return file;
}

it("keeps a photo after the cache is purged", () => {
  const cachedPhoto = createCachedPhoto();
  const uri = photoStore.savePhoto(cachedPhoto.uri);

  cachedPhoto.delete();

  expect(new File(uri).textSync()).toBe("pixels");
});

it("saves to the document directory", () => {
  expect(photoStore.savePhoto(createCachedPhoto().uri)).toContain(Paths.document.uri);
});

it("returns the original URI when the copy fails", () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const { uri } = new File(Paths.cache, "missing.jpg");

  expect(photoStore.savePhoto(uri)).toBe(uri);
});

it.each(["deletePhoto", "deleteAllPhotos"])("removes the copy on %s", (methodName) => {
  const uri = photoStore.savePhoto(createCachedPhoto().uri);

  photoStore[methodName](uri);

  expect(new File(uri).exists).toBe(false);
});
