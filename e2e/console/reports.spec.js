const { expect, test } = require("@playwright/test");

const { callApi, uploadImage } = require("../support/api");
const { createReviewer, getRow, openConsole, submitReason } = require("../support/console");
const { createReport, createStartedJob, sendMessage } = require("../support/jobs");

async function openReport(page, { customer, job }) {
  const report = await createReport(customer, job);
  await openConsole(page, `reports/${report.id}`);
  await page.getByRole("region", { name: "Report" }).waitFor();
  return report;
}

test("shows the job's timeline", async ({ page }) => {
  await openReport(page, await createStartedJob());

  const entries = page.getByRole("region", { name: "Timeline" }).getByRole("listitem");
  await expect(entries).toContainText(["Request posted", "Assigned", "At the pickup", "Started"]);
});

test("shows the chat oldest first", async ({ page }) => {
  const { customer, provider, job } = await createStartedJob();
  await sendMessage(customer, job, { text: "Is my bag there?" });
  await sendMessage(provider, job, { text: "Yes, I have it" });

  await openReport(page, { customer, job });

  const texts = page.getByRole("region", { name: "Chat" }).getByRole("paragraph");
  await expect(texts).toHaveText(["Is my bag there?", "Yes, I have it"]);
});

test("enlarges a chat image", async ({ page }) => {
  const { customer, provider, job } = await createStartedJob();
  await sendMessage(provider, job, { imageUrl: await uploadImage(provider, "chat") });
  await openReport(page, { customer, job });

  await page.getByRole("button", { name: "Enlarge: Photo from Carlos" }).click();

  await expect(page.getByRole("figure").getByRole("img")).not.toHaveJSProperty("naturalWidth", 0);
});

test("lists a resolved report with its note", async ({ page }) => {
  const scenario = await createStartedJob();
  await openReport(page, scenario);

  await submitReason(page, "Resolve", "The bag was returned");
  await page.getByText("Report resolved").waitFor();
  await page.keyboard.press("Escape");
  await page.getByRole("radio", { name: "Resolved" }).click();
  await getRow(page, scenario.customerName).getByRole("link").click();

  await expect(page.getByRole("region", { name: "Report" })).toContainText("The bag was returned");
});

test("tells the second reviewer that a report is already resolved", async ({ page }) => {
  const report = await openReport(page, await createStartedJob());
  await callApi("POST", `/staff/reports/${report.id}/resolve`, {
    user: await createReviewer(),
    body: { note: "The bag was returned" }
  });

  await submitReason(page, "Resolve", "No answer from the provider");

  await expect(page.getByText("Another reviewer already resolved this report.")).toBeVisible();
});
