import { expect, type Page } from "@playwright/test";
import sharp from "sharp";

export function button(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

/** Goes through the first run, and leaves an explicit theme saved. */
export async function firstRun(page: Page, theme: "Day" | "Night") {
  await page.goto("/settings");
  await button(page, "Allow location").click();
  await page.getByRole("radio", { name: theme }).click();
  await flushStorage(page);
}

/** Writes reach SQLite in order, so once a help request has been read back, all before it are in. */
export async function flushStorage(page: Page) {
  const requests = button(page, /^Help requests/);
  const before = await requests.innerText();
  await button(page, "Help").click();
  await button(page, /^Call dispatch/).click();
  await button(page, "Close").click();
  await expect(requests).not.toHaveText(before, { useInnerText: true });
}

export async function visit(page: Page, route: string) {
  await page.goto(route);
  await expect(page.getByRole("heading").first()).toBeVisible();
  await page.waitForLoadState("networkidle");
}

/** How many pixels of a picture have any green or blue in them. */
export async function pixelsNotRed(picture: Buffer) {
  const pixels = await sharp(picture).removeAlpha().raw().toBuffer();
  let count = 0;
  for (let at = 0; at < pixels.length; at += 3) if (pixels[at + 1] + pixels[at + 2] > 0) count++;
  return count;
}

/** Moves real touches, one for each `[x, y, toX, toY]`. */
export async function swipe(page: Page, ...fingers: number[][]) {
  const session = await page.context().newCDPSession(page);
  const touchesAt = (share: number) =>
    fingers.map(([x, y, toX, toY], id) => ({
      id,
      x: x + (toX - x) * share,
      y: y + (toY - y) * share,
    }));
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: touchesAt(0) });
  for (let step = 1; step <= 20; step++) {
    await session.send("Input.dispatchTouchEvent", {
      type: "touchMove",
      touchPoints: touchesAt(step / 20),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
