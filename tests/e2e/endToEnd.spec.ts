// The app in a browser, on the real server and PostgreSQL, with real touches.
import { expect, test } from "@playwright/test";
import { button, firstRun, flushStorage, pixelsNotRed, swipe, visit } from "./support/preview";

test.beforeEach(({ page }) => firstRun(page, "Day"));

test("a place is found by name, and its tides show", async ({ page }) => {
  await visit(page, "/add-location?kind=tide");
  await page.getByRole("textbox").fill("key west fl");
  await button(page, /Key West/)
    .first()
    .click();
  await button(page, /^Add Key West\./)
    .first()
    .click();
  await expect(page.getByLabel(/^High at \d/).first()).toBeVisible();
});

test("the stored forecast shows with its source", async ({ page }) => {
  await visit(page, "/weather");
  await expect(page.getByText(/^Source: Sample data/)).toBeVisible();
});

test("two fingers switch to night over a scrolling list, and it survives a restart", async ({
  page,
}) => {
  await visit(page, "/tides");
  await swipe(page, [150, 250, 150, 450], [230, 250, 230, 450]);
  await button(page, "Settings").click();
  await flushStorage(page);
  await visit(page, "/settings");
  await expect(page.getByRole("radio", { name: "Night" })).toBeChecked();
});

test("two fingers switch to night over the map", async ({ page }) => {
  await visit(page, "/map");
  await swipe(page, [150, 450, 150, 250], [230, 450, 230, 250]);
  await expect(button(page, "Switch to day display")).toBeVisible();
});

test("a pinch does not switch the theme", async ({ page }) => {
  await visit(page, "/navigate");
  await swipe(page, [200, 200, 200, 200], [200, 260, 200, 600]);
  await expect(button(page, "Switch to night display")).toBeVisible();
});

test("a sideways drag reads the tide curve", async ({ page }) => {
  await visit(page, "/tides");
  const { y } = await page.getByRole("slider").boundingBox();
  await swipe(page, [60, y + 100, 195, y + 100]);
  await expect(page.getByLabel(/ft at 12:00 PM|ft at 11:30 AM|ft at 12:30 PM/)).toBeVisible();
});

test("an upward drag on the tide curve scrolls the page", async ({ page }) => {
  await visit(page, "/tides");
  const curveTop = async () => (await page.getByRole("slider").boundingBox()).y;
  const before = await curveTop();
  await swipe(page, [200, before + 200, 200, before]);
  await expect.poll(curveTop).toBeLessThan(before - 100);
});

test("a cold start at night never flashes", async ({ page }) => {
  await page.getByRole("radio", { name: "Night" }).click();
  await flushStorage(page);
  const session = await page.context().newCDPSession(page);
  const frames: Buffer[] = [];
  session.on("Page.screencastFrame", ({ data, sessionId }) => {
    frames.push(Buffer.from(data, "base64"));
    session.send("Page.screencastFrameAck", { sessionId }).catch(() => {});
  });
  await session.send("Page.startScreencast", { format: "png" });
  await visit(page, "/");
  await session.send("Page.stopScreencast");
  expect(new Set(await Promise.all(frames.map(pixelsNotRed)))).toEqual(new Set([0]));
});
