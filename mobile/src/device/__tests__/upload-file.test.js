import { File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";

import { uploadFile } from "@/device/upload-file";

jest.mock("expo-file-system", () => ({ File: jest.fn(), UploadType: { MULTIPART: 1 } }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" }
}));

const OPTIONS = { url: "https://api.trato.test/files", fileUri: "file:///photo.heic" };

function mockImage(size = { width: 800, height: 600 }) {
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/copy.${format}` });
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ ...size, saveAsync })
  };
  const file = { upload: jest.fn(), delete: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  File.mockImplementation(() => file);
  return { context, file };
}

it.each([
  [{ width: 4032, height: 3024 }, [{ width: 2048 }]],
  [{ width: 3024, height: 4032 }, [{ height: 2048 }]],
  [{ width: 2048, height: 1000 }, []]
])("resizes an image of %j with %j", async (size, expectedResizes) => {
  const { context } = mockImage(size);

  await uploadFile(OPTIONS);

  expect(context.resize.mock.calls.flat()).toEqual(expectedResizes);
});

it("uploads a JPEG copy", async () => {
  mockImage();

  await uploadFile(OPTIONS);

  expect(File).toHaveBeenCalledWith("file:///cache/copy.jpeg");
});

it("deletes the copy when the upload fails", async () => {
  const { file } = mockImage();
  file.upload.mockRejectedValue(new Error("Connection lost"));

  await Promise.allSettled([uploadFile(OPTIONS)]);

  expect(file.delete).toHaveBeenCalledTimes(1);
});

it("uses a session that fails without a network", async () => {
  const { file } = mockImage();

  await uploadFile(OPTIONS);

  expect(file.upload.mock.lastCall[1].sessionType).toBe("foreground");
});

it("rejects with code=photo_unreadable for a missing file", async () => {
  const { context } = mockImage();
  context.renderAsync = () => Promise.reject(new Error("No such file"));

  await expect(uploadFile(OPTIONS)).rejects.toMatchObject({ code: "photo_unreadable" });
});
