import { exportZip } from "@/services/csv/exportZip";
import { generateDiary } from "@/testing/generateDiary";

import { NOW, expect, test } from "./fixtures";

const SHAPE = { days: 3650, attacks: 1, doses: 0, periods: 130, tags: 240 };
/** Three screens' worth. Each list has over twice as many. */
const MOST_ROWS = 30;

test.beforeEach(async ({ app }) => {
  const diary = generateDiary(1, SHAPE, Date.parse(NOW));
  await app.import("diary.zip", await exportZip(diary));
});

/** The list adds its rows in batches, so it is given time to add too many. */
const countWhenDrawn = async (app, rows) => {
  await app.page.waitForTimeout(400);
  return rows.count();
};

const LISTS = {
  "/periods": (app) => app.id("period"),
  "/settings/lists": (app) => app.page.getByRole("button", { name: /^(aura|symptom \d+)$/ }),
};

for (const [path, rowsOf] of Object.entries(LISTS)) {
  test(`${path} draws only the rows near the screen, wherever it is scrolled to`, async ({
    app,
  }) => {
    await app.open(path);
    await rowsOf(app).first().hover();
    // In steps smaller than the space between two rows, through one row's height.
    for (let step = 0; step < 10; step++) {
      await app.page.mouse.wheel(0, 10);
      expect(await countWhenDrawn(app, rowsOf(app))).toBeLessThan(MOST_ROWS);
    }
  });
}

test("a saved period is listed first, and does not draw the whole list", async ({ app }) => {
  await app.open("/periods");
  await countWhenDrawn(app, app.id("period"));
  await app.logPeriod("2026-04-07");
  await expect(app.id("period").first()).toContainText("7 Apr 2026");
  expect(await countWhenDrawn(app, app.id("period"))).toBeLessThan(MOST_ROWS);
});
