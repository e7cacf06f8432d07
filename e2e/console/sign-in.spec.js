const { expect, test } = require("@playwright/test");

const { callApi, createUser, fetchLatestCode } = require("../support/api");
const { createReviewer, signIn, submitField } = require("../support/console");
const { CONSOLE_URL } = require("../support/urls");

async function signInAsReviewer(page, path = "") {
  await page.goto(CONSOLE_URL + path);
  await signIn(page, await createReviewer());
  await page.getByRole("button", { name: "Sign out" }).waitFor();
}

/** Runs `performSignIn`, and returns the session that the server issued during it. */
async function captureSession(page, performSignIn) {
  const [response] = await Promise.all([page.waitForResponse("**/auth/verify"), performSignIn()]);
  return response.json();
}

test("signs a reviewer in with a number in national format", async ({ page }) => {
  const { phone } = await createReviewer();
  await page.goto(CONSOLE_URL);

  await signIn(page, { phone, typedPhone: phone.replace(/^\+598(\d{2})(\d{3})/, "0$1 $2-") });

  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Documents");
});

test("shows the remaining attempts after a wrong code", async ({ page }) => {
  const { phone } = await createReviewer();
  await page.goto(CONSOLE_URL);
  await submitField(page, "Phone number", phone);
  await page.getByLabel("6-digit code").waitFor();
  const wrongCode = (await fetchLatestCode(phone)) === "000000" ? "111111" : "000000";

  await submitField(page, "6-digit code", wrongCode);

  await expect(page.getByRole("alert")).toHaveText("Wrong code. 4 attempts left.");
});

test("tells a non-reviewer why sign-in was refused", async ({ page }) => {
  await page.goto(CONSOLE_URL);

  await signIn(page, await createUser());

  await expect(page.getByRole("alert")).toContainText("doesn't have reviewer access");
});

test("revokes a non-reviewer's token", async ({ page }) => {
  const customer = await createUser();
  await page.goto(CONSOLE_URL);

  const session = await captureSession(page, () => signIn(page, customer));
  await page.getByLabel("Phone number").waitFor();

  await expect(callApi("GET", "/me", { user: session })).rejects.toThrow("returned 401");
});

test("keeps the session across a reload", async ({ page }) => {
  await signInAsReviewer(page, "providers");

  await page.reload();

  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Providers");
});

test("revokes the token on sign-out", async ({ page }) => {
  const session = await captureSession(page, () => signInAsReviewer(page));

  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByLabel("Phone number").waitFor();

  await expect(callApi("GET", "/me", { user: session })).rejects.toThrow("returned 401");
});

test("returns to sign-in when the server rejects the token", async ({ page }) => {
  const session = await captureSession(page, () => signInAsReviewer(page));

  await callApi("DELETE", "/auth/session", { user: session });

  await expect(page.getByText("Your session has ended. Sign in again.")).toBeVisible();
});

test.describe("with a Spanish browser", () => {
  test.use({ locale: "es-UY" });

  test("shows Spanish text", async ({ page }) => {
    await page.goto(CONSOLE_URL);

    await expect(page.getByRole("heading")).toHaveText("Iniciar sesión");
  });
});
