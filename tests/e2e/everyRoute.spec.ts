import { expect, test, type Page } from "@playwright/test";
import { APP_ROUTES } from "./support/appRoutes";
import { firstRun, pixelsNotRed, visit } from "./support/preview";

const SMALL_PHONE = { width: 320, height: 568 };

/** Tall enough that nothing is left below the fold. */
const UNROLLED = { width: 320, height: 2400 };

const CONTROLS =
  "button, input, [role=button], [role=tab], [role=radio], [role=switch], [role=slider]";

// One phone goes from route to route, and each route is loaded once for all its checks.
test.describe.configure({ mode: "default" });
let page: Page;

test.beforeAll(async ({ browser }) => {
  page = await browser.newPage();
  await firstRun(page, "Night");
});

function controls() {
  return page.locator(CONTROLS).evaluateAll((elements) =>
    elements
      .filter((element) => element.checkVisibility() && !element.closest("[data-testid=dev-strip]"))
      .map((element) => ({
        label: element.getAttribute("aria-label") ?? element.textContent,
        isDayCell: element.closest("[aria-label=Day]") !== null,
        width: element.getBoundingClientRect().width,
        height: element.getBoundingClientRect().height,
      })),
  );
}

for (const route of APP_ROUTES) {
  test.describe(route, () => {
    test.beforeAll(async () => {
      await page.setViewportSize(UNROLLED);
      await visit(page, route);
    });

    test("draws only black and red at night", async () => {
      const picture = await page.screenshot({
        mask: [page.getByTestId("camera-picture")],
        maskColor: "#000",
      });
      expect(await pixelsNotRed(picture)).toBe(0);
    });

    test("labels every control", async () => {
      expect((await controls()).filter(({ label }) => !/\w/.test(label))).toEqual([]);
    });

    test("gives every control a 48 pt target", async () => {
      // Seven days cannot have more than a seventh of the screen each.
      const leastWidth = ({ isDayCell }) => (isDayCell ? Math.floor(SMALL_PHONE.width / 7) : 48);
      const small = (await controls()).filter(
        (control) => control.width < leastWidth(control) || control.height < 48,
      );
      expect(small).toEqual([]);
    });

    test("cuts off no text at 320 pt", async () => {
      await page.setViewportSize(SMALL_PHONE);
      const cutOff = await page.locator("[dir=auto]:not(input)").evaluateAll((texts) =>
        texts
          .filter((text) => text.checkVisibility() && !text.closest("[data-testid=map]"))
          .filter((text) => {
            const { left, right } = text.getBoundingClientRect();
            return left < -1 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 1;
          })
          .map((text) => text.textContent),
      );
      expect(cutOff).toEqual([]);
    });
  });
}
