const { createUser, fetchLatestCode } = require("./api");
const { CONSOLE_URL } = require("./urls");

const REVIEWER_NAME = "Lucía Fernández";

function createReviewer() {
  return createUser({ name: REVIEWER_NAME, isReviewer: true });
}

async function submitField(page, label, text) {
  await page.getByLabel(label).fill(text);
  await page.keyboard.press("Enter");
}

async function signIn(page, { phone, typedPhone = phone }) {
  await submitField(page, "Phone number", typedPhone);
  await page.getByLabel("6-digit code").waitFor();
  await submitField(page, "6-digit code", await fetchLatestCode(phone));
}

/** Opens `path` of the console with the stored session of a new reviewer. */
async function openConsole(page, path = "") {
  const { id, token } = await createReviewer();
  const session = { token, reviewer: { id, name: REVIEWER_NAME, photoUrl: null } };
  await page.addInitScript(
    (value) => window.sessionStorage.setItem("trato.session", value),
    JSON.stringify({ state: { session }, version: 0 })
  );
  await page.goto(CONSOLE_URL + path);
  await page.getByText(REVIEWER_NAME).first().waitFor();
}

function getRow(page, text) {
  return page.getByRole("row").filter({ hasText: text });
}

/** Presses the button named `action`, and confirms its dialog with `reason`. */
async function submitReason(page, action, reason) {
  await page.getByRole("button", { name: action, exact: true }).click();
  await page.getByRole("textbox").fill(reason);
  await page.keyboard.press("Control+Enter");
}

module.exports = {
  REVIEWER_NAME,
  createReviewer,
  getRow,
  openConsole,
  signIn,
  submitField,
  submitReason
};
