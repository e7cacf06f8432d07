const { expect, test } = require("@playwright/test");

const { getRow, openConsole } = require("../support/console");
const { PICKUP, createSafetyEvent, createStartedJob } = require("../support/jobs");

const POLL_INTERVAL_MS = 5000;

async function openNewEvent(page) {
  const scenario = await createStartedJob();
  await createSafetyEvent(scenario.customer, scenario.job);
  await openConsole(page);
  await page.getByRole("link", { name: "Open event" }).click();
  await page.getByRole("region", { name: "Raised by" }).waitFor();
  return scenario;
}

test("announces a new event on another screen without a reload", async ({ page }) => {
  const { customer, customerName, job } = await createStartedJob();
  await page.clock.install();
  await Promise.all([
    page.waitForResponse("**/staff/safety-events"),
    openConsole(page, "providers")
  ]);

  await createSafetyEvent(customer, job);
  await page.clock.fastForward(POLL_INTERVAL_MS);

  await expect(page.getByRole("alert")).toContainText(`${customerName} pressed Call emergency.`);
});

test("shows a desktop notification while another window has the focus", async ({ page }) => {
  const { customer, job } = await createStartedJob();
  const event = await createSafetyEvent(customer, job);
  await page.addInitScript(() => {
    document.hasFocus = () => false;
    window.Notification = class extends EventTarget {
      static permission = "granted";
      constructor(_title, { tag }) {
        super();
        window.notificationTag = tag;
      }
      close() {}
    };
  });

  await openConsole(page);

  await expect.poll(() => page.evaluate(() => window.notificationTag)).toBe(event.id);
});

test("opens an event from the alert above another drawer", async ({ page }) => {
  const { customer, customerName, provider, job } = await createStartedJob();
  await createSafetyEvent(customer, job);
  await openConsole(page, `providers/${provider.id}`);

  await page.getByRole("link", { name: "Open event" }).click();

  await expect(page.getByRole("region", { name: "Raised by" })).toContainText(customerName);
});

test("links to both parties' phone numbers", async ({ page }) => {
  const { customer, provider } = await openNewEvent(page);

  const links = page.getByRole("region", { name: "People and vehicle" }).locator("a[href^=tel]");
  expect(await links.evaluateAll((elements) => elements.map(({ href }) => href))).toEqual([
    `tel:${customer.phone}`,
    `tel:${provider.phone}`
  ]);
});

test("links to the event's position", async ({ page }) => {
  await openNewEvent(page);

  const link = page.getByRole("region", { name: "Raised by" }).getByRole("link");
  expect(await link.getAttribute("href")).toContain(`query=${PICKUP.lat},${PICKUP.lng}`);
});

test("remembers across a reload that an event was opened", async ({ page }) => {
  const { customerName } = await openNewEvent(page);
  const newerScenario = await createStartedJob();
  await createSafetyEvent(newerScenario.customer, newerScenario.job);
  await page.getByRole("button", { name: "Close", exact: true }).click();

  await page.reload();
  await getRow(page, newerScenario.customerName).getByText("New").waitFor();

  await expect(getRow(page, customerName)).not.toContainText("New");
});

test("warns when new events cannot be fetched", async ({ page }) => {
  await page.route("**/staff/safety-events", (route) => route.abort());

  await openConsole(page);

  await expect(page.getByText("new safety events won't show")).toBeVisible();
});
