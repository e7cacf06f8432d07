const { API_URL } = require("./urls");

/** Calls the test server, as `user` if one is given, and returns the response's JSON. */
async function callApi(method, path, { user, body } = {}) {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      "Content-Type": "application/json",
      ...(user && { Authorization: `Bearer ${user.token}` })
    },
    body: body && JSON.stringify(body)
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

module.exports = { callApi, createProvider, createUser, fetchLatestCode };
