const { randomUUID } = require("node:crypto");
const { openAsBlob } = require("node:fs");

const { API_URL } = require("./urls");

const SAMPLE_IMAGE_PATH = require.resolve("../../mobile/assets/icon.png");

/** Calls the test server, as `user` if one is given, and returns the response's JSON. */
async function callApi(method, path, { user, body, form } = {}) {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      ...(body && { "Content-Type": "application/json" }),
      ...(user && { Authorization: `Bearer ${user.token}` })
    },
    body: form ?? JSON.stringify(body)
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

function createUser(options = {}) {
  return callApi("POST", "/test/users", { body: options });
}

function createProvider(options = {}) {
  return callApi("POST", "/test/providers", { body: options });
}

async function fetchLatestCode(phone) {
  return (await callApi("GET", `/test/codes?${new URLSearchParams({ phone })}`)).code;
}

/** Tests share one database, so a unique name identifies a test's own rows. */
function generateName(firstName) {
  return `${firstName} ${randomUUID().replace(/[^a-f]/g, "")}`;
}

async function uploadImage(user, purpose) {
  const form = new FormData();
  form.set("purpose", purpose);
  form.set("file", await openAsBlob(SAMPLE_IMAGE_PATH), "image.png");
  return (await callApi("POST", "/files", { user, form })).url;
}

function backdateRecords(options) {
  return callApi("POST", "/test/backdate", { body: options });
}

module.exports = {
  backdateRecords,
  callApi,
  createProvider,
  createUser,
  fetchLatestCode,
  generateName,
  uploadImage
};
