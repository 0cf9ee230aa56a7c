import { AxeBuilder } from "@axe-core/playwright";

import { exportZip } from "@/services/csv/exportZip";
import { generateDiary } from "@/testing/generateDiary";

import { NOW, expect, test } from "./fixtures";

/** Targets under 48 points, and text that runs off the screen. */
const layoutFaults = () => {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .map((element) => ({ element, box: element.getBoundingClientRect() }));
  const targets =
    "button, input, select, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]";
  const small = shown(targets).filter(({ element, box }) => {
    const sharesItsRow = /^(severity-|day-2|week-2)/.test(element.dataset.testid ?? "");
    return box.height < 47.5 || box.width < (sharesItsRow ? 24 : 47.5);
  });
  const clipped = shown("[dir=auto]").filter(
    ({ element, box }) =>
      box.left < 0 || box.right > innerWidth + 0.5 || element.scrollWidth > element.clientWidth + 1,
  );
  return [...small, ...clipped].map(
    ({ element }) => element.outerHTML.slice(0, 60) + element.textContent,
  );
};

const LOOKS = [
  { name: "light, 390 wide", width: 390, colorScheme: "light" },
  { name: "dark, 820 wide", width: 820, colorScheme: "dark" },
  {
    name: "Calm Mode, 320 wide, twice the text size",
    width: 320,
    colorScheme: "light",
    isCalm: true,
  },
];

for (const { name, width, colorScheme, isCalm } of LOOKS) {
  test(`every screen is accessible and unclipped: ${name}`, async ({ newApp }) => {
    test.slow();
    const app = await newApp({ colorScheme, viewport: { width, height: 844 } });
    const { page } = app;
    if (isCalm) {
      const session = await page.context().newCDPSession(page);
      await session.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
    }
    const inspect = async (landmark) => {
      await landmark.first().hover();
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(
        ({ impact }) => impact === "serious" || impact === "critical",
      );
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
          page.url(),
        )
        .toEqual([]);
      expect.soft(await page.evaluate(layoutFaults), page.url()).toEqual([]);
    };

    await app.open("/");
    await inspect(app.id("onboarding-continue"));
    await app.id("onboarding-continue").click();
    await inspect(app.id("onboarding-finish"));
    await app.start(NOW);
    await app.import(
      "diary.zip",
      await exportZip(
        generateDiary(4, { days: 150, attacks: 30, doses: 30, periods: 5 }, Date.parse(NOW)),
      ),
    );
    if (isCalm) await app.id("calm-mode").click();
    await inspect(app.id("import-summary"));
    await app.id("delete-all").click();
    await inspect(app.id("delete-all-input"));

    await app.open("/");
    await app.id("log-migraine").click();
    await inspect(app.id("save-attack"));
    await app.id("save-attack").click();
    await inspect(app.id("finish"));
    await app.id("add-details").click();
    await app.id("add-dose").click();
    await inspect(app.id("save-dose"));
    await app.button("Cancel").click();
    await app.id("usual-dose").last().click();
    await app.id("dose").getByRole("button").first().click();
    await inspect(app.field("Time taken"));
    await app.id("end-attack").click();
    await inspect(app.id("earlier-1h"));
    await app.open("/history");
    await app.id("add-attack").click();
    await inspect(app.text("How long?"));
    await app.page.getByRole("radio", { name: "Still going" }).click();
    await app.id("save-details").click();
    await expect(app.id("save-details")).toHaveCount(0);

    for (const [path, landmark] of [
      ["/", app.id("ongoing-card")],
      ["/history", app.id("day-attack")],
      ["/insights", app.id("phase-around")],
      ["/periods", app.id("period")],
      ["/reports", app.id("create-pdf")],
      ["/settings/lists", app.button("aura")],
      ["/settings/about", app.text("Privacy")],
    ]) {
      await app.open(path);
      await inspect(landmark);
    }
    await app.open("/periods");
    await app.id("period").first().click();
    await inspect(app.id("save-period-changes"));
  });
}

test("no frame of a Calm Mode launch is bright, even on a device set to light", async ({ app }) => {
  await app.open("/settings");
  await app.id("calm-mode").click();
  await app.page.addInitScript(() => {
    window.brightest = 0;
    const look = () => {
      for (const element of document.querySelectorAll("*")) {
        const [red, green, blue, alpha = 1] = getComputedStyle(element)
          .backgroundColor.match(/[\d.]+/g)
          .map(Number);
        if (alpha > 0 && element.clientWidth > 100)
          window.brightest = Math.max(window.brightest, red, green, blue);
      }
    };
    new MutationObserver(look).observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
    });
  });
  await app.open("/");
  await expect(app.id("month-line")).toBeVisible();
  const brightest = await app.page.evaluate(() => window.brightest);
  expect(brightest).toBeGreaterThan(0);
  expect(brightest).toBeLessThan(64);
});
