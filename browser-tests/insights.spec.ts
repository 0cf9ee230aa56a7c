import { exportZip } from "@/services/csv/exportZip";
import { generateDiary } from "@/testing/generateDiary";

import { NOW, attacksCsv, expect, test } from "./fixtures";

const dated = (days) => days.split(" ").map((day) => `2026-${day}`);

const importDiary = async (app, starts, attackDays) => {
  await app.import("periods.csv", ["startDate", ...dated(starts)].join("\n"));
  await app.import("attacks.csv", attacksCsv(dated(attackDays)));
};

const STARTS = "01-10 02-07 03-07 04-04";
const ANSWER = "Your attacks cluster around your period";

test("Today, Insights and a PDF of the whole diary give the same answer", async ({ app }) => {
  const count =
    "An attack began around 4 of your 4 periods since January. Chance alone would give about 1.";
  await importDiary(app, STARTS, "01-11 01-23 02-06 02-25 03-06 03-08 04-05");
  await app.open("/");
  await expect(app.id("cycle-answer")).toHaveText(ANSWER);
  await app.id("cycle-answer").click();
  await expect(app.id("cycle-verdict")).toHaveText(`${ANSWER} ${count}`);
  const row = "×3.5 more likely. Consistent pattern";
  await expect(app.id("phase-around")).toContainText(`5 of 7 attack days ${row}`);
  await expect(app.id("phase-follicular")).toContainText("No attacks");
  await expect(app.id("cycle-row").nth(2)).toHaveAccessibleName(
    "Period of 7 March 2026, 28 days until the next. Attacks: 1 day before, medium; day 2, medium.",
  );

  await app.open("/reports");
  await expect(app.page.getByRole("radio", { name: "3 months" })).toBeChecked();
  const text = (await app.pdfText()).replace(/\s+/g, " ");
  expect(text).toContain(`${ANSWER} ${count}`);
  expect(text).toContain(`18 of 89 5 of 7 ${row}`);
});

test("the answer on Today follows a save, and its card keeps its size", async ({ app }) => {
  await importDiary(app, STARTS, "01-11 02-06 03-06 03-08 04-05");
  await app.page.addInitScript(() => {
    window.heights = new Set();
    new MutationObserver(() => {
      const sentence = document.querySelector('[data-testid="cycle-answer"]');
      if (sentence?.offsetHeight) window.heights.add(sentence.offsetHeight);
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });
  await app.open("/");
  await expect(app.id("cycle-answer")).toHaveText(
    "Not enough data: 5 of 6 attacks on tracked days",
  );
  await app.quickLog(5);
  await expect(app.id("cycle-answer")).toHaveText(ANSWER);
  expect(await app.page.evaluate(() => window.heights.size)).toBe(1);
});

test("an attack that goes on overnight gains its second day with no save", async ({ app }) => {
  await importDiary(app, STARTS, "01-11 02-06 03-06 03-08 04-05");
  await app.open("/");
  await app.quickLog(5);
  await app.tab("Insights");
  await expect(app.id("phase-around")).toContainText("5 of 6 attack days");
  await app.returnAt("2026-04-09T00:00:00+02:00");
  await app.returnAt("2026-04-09T08:00:00+02:00");
  await expect(app.id("phase-around")).toContainText("5 of 7 attack days");
  await app.returnAt("2026-04-15T13:00:00+02:00");
  await expect(app.id("phase-around")).toContainText("5 of 13 attack days");
  await app.returnAt("2026-04-15T15:00:00+02:00");
  await expect(app.id("phase-around")).toContainText("5 of 6 attack days");
  await expect(app.id("month-card")).toContainText("1 attack with no end recorded");
});

test("long cycles get an answer, a reason for the missing bars, and no button", async ({ app }) => {
  await app.returnAt("2026-06-20T12:00:00+02:00");
  await importDiary(app, "01-05 02-24 04-18 06-05", "01-06 02-03 02-23 03-20 04-18 05-11 06-06");
  await app.open("/insights");
  await expect(app.id("cycle-verdict")).toContainText(ANSWER);
  await expect(app.id("phase-around")).toContainText("4 of 7 attack days ×5.3 more likely");
  await expect(app.id("phase-card")).toContainText(/Not enough data.*cycles of 21 to 45 days/);
  await expect(app.id("phase-card").getByRole("button")).toHaveCount(0);
  await expect(app.id("cycle-row")).toHaveCount(4);
});

test("before the first attack, months are blank and not zero", async ({ app }) => {
  await app.tab("Insights");
  await expect(app.text("No attacks yet")).toBeVisible();
  await expect(app.id("month-card")).toHaveCount(0);

  await importDiary(app, "01-10", "03-20");
  await app.open("/insights");
  await expect(app.id("cycle-row")).toHaveCount(1);
  await app.expectFigures({ attacks: "0" });
  const months = app.id("trend").getByRole("img");
  await expect(months.nth(3)).toHaveAccessibleName("February 2026: Before the first logged attack");
  await expect(months.last()).toHaveAccessibleName(
    "April 2026 so far: 0 attack days, 0 medication days",
  );
  await app.id("previous-month").click();
  await app.expectFigures({ attacks: "1" });
  await app.id("previous-month").click();
  await app.expectFigures({ attacks: "", "attack-days": "", hours: "" });
});

test("a name of 40 wide letters leaves its count in the card", async ({ app }) => {
  const name = "W".repeat(40);
  await app.import("attacks.csv", `startAt,severity,triggers\n2026-04-07 09:00,5,${name}`);
  await app.open("/insights");
  const { x, width } = await app.text(name).locator("+ *").boundingBox();
  expect(x + width).toBeLessThan(app.page.viewportSize().width - 16);
});

test("half a year of 120 attacks has its answer and medicines on page one", async ({ app }) => {
  const shape = { days: 178, attacks: 120, doses: 200, periods: 7, noteLength: 400 };
  await app.import("diary.zip", await exportZip(generateDiary(9, shape, Date.parse(NOW))));
  await app.open("/reports");
  await app.id("include-notes").click();
  for (const format of ["A4", "Letter"]) {
    const [first, second, ...rest] = (await app.pdfText(format)).trim().split("\f");
    expect(first).toMatch(
      /Chance alone.*By month.*April 2026.*Medication use.*Ibuprofen.*Naproxen.*Sumatriptan/s,
    );
    expect(`${first}${second}`).toMatch(/Cycle phases.*Cycle by cycle.*Attacks/s);
    // No attack is parted from its notes.
    for (const page of rest) expect(page).toMatch(/^\s*\d+ \w+ 202\d, \d\d:\d\d .*Severity/);
    expect(rest.length).toBeGreaterThan(10);
  }
});
