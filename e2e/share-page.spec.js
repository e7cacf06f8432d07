const { expect, test } = require("@playwright/test");

const { callApi } = require("./support/api");
const { DROPOFF, PICKUP, createStartedJob, sendPosition } = require("./support/jobs");
const { API_URL } = require("./support/urls");

const REFRESH_INTERVAL_MS = 3000;

async function openSharePage(page, options) {
  const scenario = await createStartedJob(options);
  await sendPosition(scenario.provider, PICKUP);
  await page.clock.install();
  await page.goto(`${API_URL}/t/${scenario.job.shareToken}`);
  return scenario;
}

async function setOffline(page, isOffline) {
  await page.context().setOffline(isOffline);
  await page.clock.fastForward(REFRESH_INTERVAL_MS);
}

test("follows a moving job, and then closes", async ({ page }) => {
  const { provider, job } = await openSharePage(page);

  await test.step("the page starts at the pickup", async () => {
    await expect(page.getByText("-34.90440, -56.18820")).toBeVisible();
  });

  await test.step("the page follows the provider", async () => {
    await sendPosition(provider, DROPOFF);
    await page.clock.fastForward(REFRESH_INTERVAL_MS);
    await expect(page.getByText("-34.92370, -56.15890")).toBeVisible();
  });

  await test.step("the page shows only a notice after completion", async () => {
    await callApi("POST", `/jobs/${job.id}/complete`, { user: provider, body: {} });
    await page.clock.fastForward(REFRESH_INTERVAL_MS);
    await expect(page.getByRole("heading")).toHaveText(["This trip has ended"]);
  });
});

test("shows a name that contains HTML as text", async ({ page }) => {
  await openSharePage(page, { customerName: "<b>Ana</b> Pereira" });

  await expect(page.getByRole("heading", { level: 1 })).toHaveText(
    "<b>Ana</b> is sharing their location"
  );
});

test("stops claiming to be live while the connection is lost", async ({ page }) => {
  await openSharePage(page);
  await page.getByText("Live · updated").waitFor();

  await setOffline(page, true);
  await page.getByRole("alert").waitFor();

  await expect(page.getByText("Live · updated")).toBeHidden();
});

test("removes the connection warning after reconnection", async ({ page }) => {
  await openSharePage(page);
  await setOffline(page, true);
  await page.getByRole("alert").waitFor();

  await setOffline(page, false);

  await expect(page.getByRole("alert")).toBeHidden();
});
