import { createReadStream } from "node:fs";
import path from "node:path";

import axios from "axios";

export const PHOTO_PATH = path.join(__dirname, "../../assets/favicon.png");

/**
 * Uploads a file from disk to the real server.
 *
 * @type {import("@/adapters").UploadFileAdapter}
 */
export const uploadFile = jest.fn(async ({ url, fileUri, fields, headers }) => {
  const form = { ...fields, file: createReadStream(fileUri) };
  const { status, data } = await axios.postForm(url, form, { headers, responseType: "text" });
  return { status, body: data };
});
