/** @type {import("@/adapters").UploadFileAdapter} */
export async function uploadFile({ url, fileUri, fields, headers, signal, onProgress }) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  const localFile = await fetch(fileUri);
  form.append("file", await localFile.blob(), "photo");

  const response = await fetch(url, { method: "POST", body: form, headers, signal });
  onProgress(1);
  return { status: response.status, body: await response.text() };
}
