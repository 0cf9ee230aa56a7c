import JSZip from "jszip";

import { exportZip } from "@/services/csv/exportZip";
import { generateDiary } from "@/testing/generateDiary";

import { NOW, attacksCsv, expect, test } from "./fixtures";

const background = (app) =>
  app.id("calm-mode").evaluate((line) => getComputedStyle(line.parentElement).backgroundColor);

test("check 1, quick log: severity 7 is ongoing and a strong dot today", async ({ app }) => {
  await app.quickLog(7);
  await expect(app.id("ongoing-card")).toContainText("Severity 7");
  await expect(app.id("month-line")).toHaveText("1 attack, avg 7.0");
  await app.tab("History");
  await expect(app.id("day-2026-04-08")).toHaveAccessibleName(/strong/);
});

test("check 2, end attack: end time, duration and one medication day", async ({ app }) => {
  await app.quickLog(6);
  await app.text("Ongoing for").click();
  await app.page.getByRole("checkbox", { name: "nausea" }).click();
  await app.addFirstDose("Sumatriptan");
  await app.returnAt("2026-04-08T16:30:00+02:00");
  await app.page.getByRole("button", { name: "End attack" }).click();
  await expect(app.id("attack-summary")).toHaveText("Ended 16:30 · lasted 2 h 30 min");
  await expect(app.page.getByTestId("ongoing-card")).toHaveCount(0);
  await app.back();
  await app.tab("Insights");
  await app.expectFigures({ "medication-days": "1", hours: "2.5" });
  await expect(app.text("nausea")).toBeVisible();
});

test("check 3, invalid end time: save is blocked with an inline error", async ({ app }) => {
  await app.quickLog(5);
  await app.text("Ongoing for").click();
  await app.field("End").fill("2026-04-08T09:00");
  await app.id("save-details").click();
  await expect(app.text("The end can’t be before the start.")).toBeVisible();
  await app.open("/");
  await expect(app.id("ongoing-card")).toBeVisible();
});

test("check 4, phase display: day 17 is luteal", async ({ app }) => {
  await expect(app.id("cycle-status")).toHaveText("Log your first period");
  await app.button("Log period").click();
  await app.logPeriod("2026-03-23");
  await app.back();
  await expect(app.id("cycle-status")).toHaveText("Day 17 · Luteal");
});

test("check 5, phase thresholds: the bars appear with the third cycle", async ({ app }) => {
  const days = [
    "01-06",
    "01-12",
    "01-18",
    "01-29",
    "02-03",
    "02-11",
    "02-20",
    "03-01",
    "03-03",
    "03-15",
  ];
  await app.import("attacks.csv", attacksCsv(days.map((day) => `2026-${day}`)));
  await app.open("/periods");
  for (const start of ["2026-01-05", "2026-02-02", "2026-03-02"]) await app.logPeriod(start);
  await app.back();
  await app.tab("Insights");
  await expect(app.id("phase-card")).toContainText(/Not enough data.*2 of 3 complete cycles/);
  await app.id("phase-card").getByRole("button").click();
  await app.logPeriod("2026-03-30");
  await app.back();
  await expect(app.id("phase-menstrual")).toContainText("3 of 10 attack days");
  await expect(app.id("phase-card").locator("canvas")).toBeVisible({ timeout: 60_000 });
  expect(app.requests.some((url) => url.endsWith("/canvaskit.wasm"))).toBe(true);
});

test("check 6, cycle tracking off: no shading, phases or phase section", async ({ app }) => {
  await app.import("periods.csv", "startDate\n2026-01-07\n2026-02-04\n2026-03-04\n2026-04-01");
  await app.import("attacks.csv", attacksCsv(["2026-03-20"]));
  await app.open("/history");
  await expect(app.id("day-2026-04-02")).toHaveAccessibleName(/period/);
  await app.open("/reports");
  expect(await app.pdfText()).toContain("Cycle phases");

  await app.open("/settings");
  await app.id("cycle-tracking").click();
  await app.open("/");
  await expect(app.id("month-line")).toBeVisible();
  await expect(app.text(/period|cycle|Day 8/i)).toHaveCount(0);
  await app.tab("History");
  await expect(app.id("day-2026-04-02")).toHaveAccessibleName("2 Apr 2026");
  await app.tab("Insights");
  await expect(app.id("stat-attacks")).toBeVisible();
  await expect(app.text(/cycle|phase|period/i)).toHaveCount(0);
  await app.open("/reports");
  expect(await app.pdfText()).not.toMatch(/cycle|phase|period/i);

  await app.open("/settings");
  await app.id("cycle-tracking").click();
  await app.open("/");
  await expect(app.id("cycle-status")).toHaveText("Day 8 · Follicular");
  await app.tab("Insights");
  await expect(app.id("phase-card")).toContainText("3 of 3 complete cycles");
  await app.open("/periods");
  await expect(app.id("period")).toHaveCount(4);
});

test("check 7, Calm Mode: new palette, nothing moves, and it survives a restart", async ({
  app,
}) => {
  await app.open("/settings");
  expect(await background(app)).toBe("rgb(249, 250, 246)");
  await app.id("calm-mode").click();
  await expect.poll(() => background(app)).toBe("rgb(22, 27, 23)");
  await app.page.reload();
  await expect(app.id("calm-mode")).toBeChecked();
  expect(await background(app)).toBe("rgb(22, 27, 23)");

  await app.back();
  expect(await app.watchSheetOpen()).toEqual([expect.any(Number)]);
});

test("check 8, PDF: five attacks, no notes, and the disclaimer", async ({ app }) => {
  const days = ["2026-03-08", "2026-03-10", "2026-03-17", "2026-03-24", "2026-04-01", "2026-04-07"];
  await app.import("attacks.csv", attacksCsv(days, "<b>private</b> words"));
  await app.open("/reports");
  await app.page.getByRole("radio", { name: "1 month" }).click();
  const text = await app.pdfText();
  expect(text.match(/09:00 2 h, until 11:00 Severity 6/g)).toHaveLength(5);
  expect(text).not.toContain("private");
  expect(text).toContain("It gives no medical advice");
  await app.id("include-notes").click();
  expect((await app.pdfText()).match(/<b>private<\/b> words/g)).toHaveLength(5);
});

test("check 9, CSV round trip: the same rows, none skipped", async ({ app }) => {
  const diary = generateDiary(9, { days: 90, attacks: 12, doses: 15, periods: 3 }, Date.parse(NOW));
  await app.import("diary.zip", await exportZip(diary));
  const rowsOf = async (bytes) => {
    const files = Object.values((await JSZip.loadAsync(bytes)).files);
    const text = (await Promise.all(files.map((file) => file.async("string")))).join("");
    return text
      .split("\r\n")
      .map((line) => line.replace(/,[^,]*$/, ""))
      .sort();
  };
  const exported = await app.export();
  await app.id("delete-all").click();
  await expect(app.id("delete-all-confirm")).toBeDisabled();
  await app.id("delete-all-input").fill("DELETE");
  await app.id("delete-all-confirm").click();
  await expect(app.text("Your diary has been deleted.")).toBeVisible();
  // Four headers, the six starter tags and the last line's end.
  expect(await rowsOf(await app.export())).toHaveLength(11);
  await app.import("diary.zip", exported);
  await expect(app.id("import-summary")).toContainText(/^45 imported, 0 skipped/);
  expect(await rowsOf(await app.export())).toEqual(await rowsOf(exported));
});

test("check 10, bad CSV row: named, and the others are imported", async ({ app }) => {
  await app.import(
    "attacks.csv",
    `${attacksCsv(["2026-04-01", "2026-04-02"])}\n2026-04-03 09:00,,12,`,
  );
  await expect(app.id("import-summary")).toContainText(/2 imported, 1 skipped.*row 4: severity 12/);
  await app.back();
  await expect(app.id("month-line")).toHaveText("2 attacks, avg 6.0");
});
