const { expect, test } = require("@playwright/test");

const { backdateRecords, callApi } = require("../support/api");
const { getRow, openConsole, submitReason } = require("../support/console");
const { createStartedJob, sendMessage } = require("../support/jobs");

test("closes an abandoned job", async ({ page }) => {
  const { customer, customerName, job } = await createStartedJob();
  await backdateRecords({
    table: "jobs",
    where: { id: job.id },
    columns: ["assigned_at"],
    seconds: 86_400
  });
  await openConsole(page, "jobs");
  await getRow(page, customerName).getByRole("link").click();

  await submitReason(page, "Close abandoned job", "Neither party answers");
  await page.getByText("Job closed").waitFor();

  expect(await callApi("GET", `/jobs/${job.id}`, { user: customer })).toMatchObject({
    outcome: "ended_early",
    outcomeReason: "Neither party answers"
  });
});

test("withholds the chat of a job without a report or safety event", async ({ page }) => {
  const { customer, job } = await createStartedJob();
  await sendMessage(customer, job, { text: "I'm at the door" });

  await openConsole(page, `jobs/${job.id}`);

  const texts = page.getByRole("region", { name: "Chat" }).getByRole("paragraph");
  await expect(texts).toHaveText([/The chat stays private/]);
});
