const { fetchLatestCode } = require("./api");
const { PREVIEW_URL } = require("./urls");

const PHONE_VIEWPORT = { width: 390, height: 844 };

function pressButton(page, name) {
  return page.getByRole("button", { name }).first().click();
}

/** Opens the preview in a browser context of its own, and signs `user` in. */
async function openPreview(browser, user) {
  const page = await browser.newPage({ viewport: PHONE_VIEWPORT });
  await page.goto(PREVIEW_URL);
  await page.getByRole("textbox", { name: "Phone number" }).fill(user.phone);
  await pressButton(page, "Send code");
  const codeInput = page.getByRole("textbox", { name: "6-digit code" });
  await codeInput.waitFor();
  await codeInput.fill(await fetchLatestCode(user.phone));
  return page;
}

module.exports = { openPreview, pressButton };
