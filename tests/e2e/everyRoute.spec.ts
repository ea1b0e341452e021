import { expect, test as base, type Page } from "@playwright/test";
import { PHONE_BROWSER } from "../../dev/run/browser";
import { APP_ROUTES } from "./support/appRoutes";
import { firstRun, pixelsNotRed, visit } from "./support/preview";

const SMALL_PHONE = { width: 320, height: 568 };

/** Tall enough that nothing is left below the fold. */
const UNROLLED = { width: 320, height: 2400 };

const CONTROLS =
  "button, input, [role=button], [role=tab], [role=radio], [role=switch], [role=slider]";

/** Each worker has one phone, set to night, that goes from route to route. */
const test = base.extend<object, { phone: Page }>({
  phone: [
    async ({ browser }, provide) => {
      const phone = await browser.newPage(PHONE_BROWSER);
      await firstRun(phone, "Night");
      await provide(phone);
    },
    { scope: "worker" },
  ],
});

function controls(phone: Page) {
  return phone.locator(CONTROLS).evaluateAll((elements) =>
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
    // The route is loaded once for all its checks.
    test.describe.configure({ mode: "default" });
    test.beforeAll(async ({ phone }) => {
      await phone.setViewportSize(UNROLLED);
      await visit(phone, route);
    });

    test("draws only black and red at night", async ({ phone }) => {
      const picture = await phone.screenshot({
        mask: [phone.getByTestId("camera-picture")],
        maskColor: "#000",
      });
      expect(await pixelsNotRed(picture)).toBe(0);
    });

    test("labels every control", async ({ phone }) => {
      expect((await controls(phone)).filter(({ label }) => !/\w/.test(label))).toEqual([]);
    });

    test("gives every control a 48 pt target", async ({ phone }) => {
      // Seven days cannot have more than a seventh of the screen each.
      const leastWidth = ({ isDayCell }) => (isDayCell ? Math.floor(SMALL_PHONE.width / 7) : 48);
      const small = (await controls(phone)).filter(
        (control) => control.width < leastWidth(control) || control.height < 48,
      );
      expect(small).toEqual([]);
    });

    test("cuts off no text at 320 pt", async ({ phone }) => {
      await phone.setViewportSize(SMALL_PHONE);
      const cutOff = await phone.locator("[dir=auto]:not(input)").evaluateAll((texts) =>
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
